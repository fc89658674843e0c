import { type JSX, useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';
import type { z } from 'zod';

import { createPromotion } from '@consign/domain/promotions/routes';
import { promotionRequest } from '@consign/domain/promotions/schemas';
import { addDays, shopDay } from '@consign/domain/time/shop-time';

import { useApiMutation } from '@app/api/hooks';
import { newId } from '@app/api/ids';
import { confirm } from '@app/components/Dialog/dialogs';
import {
  ChoiceField,
  DateField,
  PercentField,
  PickerField,
  TextField,
} from '@app/components/Fields/Fields';
import { Group } from '@app/components/Group/Group';
import { FieldError } from '@app/components/Input/FieldError';
import { ModalScreen } from '@app/components/Modal/ModalScreen';
import { optionsOf } from '@app/components/Picker/option';
import { Row } from '@app/components/Row/Row';
import { useLocalQuery } from '@app/db/useLocalQuery';
import { flushWritesFor } from '@app/db/writes';
import { useShop } from '@app/features/session/hooks/useSession';
import { useConsignorOptions } from '@app/features/stock/hooks/useConsignorOptions';
import { usedValues } from '@app/features/stock/stock-queries';
import { i18n } from '@app/language/i18n';
import { goBack } from '@app/navigation/navigate';

import { PiecesPopup } from '../components/PiecesPopup';

/** French sales last four weeks. */
const USUAL_DAYS = 28;

export function NewPromotionScreen(): JSX.Element {
  const { timeZone } = useShop();
  const [defaultValues] = useState(() => {
    const from = shopDay(Date.now(), timeZone);
    const to = addDays(from, USUAL_DAYS - 1);
    return { id: newId(), name: '', from, to, borneBy: 'shared' as const };
  });
  const { control, formState, handleSubmit } = useForm<
    z.input<typeof promotionRequest>,
    unknown,
    z.output<typeof promotionRequest>
  >({
    resolver: zodResolver(promotionRequest),
    defaultValues,
  });
  const chosen = useController({ control, name: 'itemIds' });
  const itemIds = chosen.field.value ?? [];
  const [choosing, setChoosing] = useState(false);
  const brands = useLocalQuery(['brands'], db => usedValues(db, 'brand')).data;
  const consignors = useConsignorOptions();
  const create = useApiMutation(createPromotion, { onSavedLate: goBack });

  const save = handleSubmit(async body => {
    const { brand, consignorId, enteredBefore } = body;
    const everything = !(brand || consignorId || enteredBefore || body.itemIds);
    const agreed =
      !everything ||
      (await confirm({
        title: i18n.t('Take {percent} off every piece in the shop?', {
          percent: i18n.percent(body.percent),
        }),
        confirmLabel: i18n.t('Yes, every piece'),
      }));
    if (!agreed) return;
    await flushWritesFor(body.itemIds ?? []);
    await create.mutateAsync({ body });
    goBack();
  });

  return (
    <ModalScreen dirty={formState.isDirty} onSave={save}>
      <Group footer={i18n.t('The name is printed on receipts.')}>
        <TextField control={control} name="name" label={i18n.t('Name')} />
        <PercentField
          control={control}
          name="percent"
          label={i18n.t('Reduction')}
        />
        <DateField control={control} name="from" label={i18n.t('First day')} />
        <DateField control={control} name="to" label={i18n.t('Last day')} />
      </Group>
      <Group
        caption={i18n.t('Which pieces')}
        footer={i18n.t(
          'Leave these empty for the whole shop. If you fill in several, a piece must match them all.',
        )}
      >
        <PickerField
          control={control}
          name="brand"
          label={i18n.t('Brand')}
          noneLabel={i18n.t('Any brand')}
          options={(brands ?? []).map(value => ({ value, label: value }))}
        />
        <PickerField
          control={control}
          name="consignorId"
          label={i18n.t('Consignor')}
          noneLabel={i18n.t('Anyone')}
          options={consignors}
        />
        <DateField
          control={control}
          name="enteredBefore"
          label={i18n.t('Entered before')}
        />
        <Row
          label={i18n.t('Chosen pieces')}
          value={
            itemIds.length > 0 ? i18n.number(itemIds.length) : i18n.t('Choose')
          }
          onPress={() => setChoosing(true)}
        />
        <FieldError row message={chosen.fieldState.error?.message} />
      </Group>
      <Group caption={i18n.t('On consigned pieces')}>
        <ChoiceField
          list
          control={control}
          name="borneBy"
          label={i18n.t('On consigned pieces')}
          options={optionsOf({
            shared: i18n.t('Shared with the consignor'),
            shop: i18n.t('Borne by the shop'),
          })}
        />
      </Group>
      {choosing && (
        <PiecesPopup
          itemIds={itemIds}
          onSave={ids => chosen.field.onChange(ids.length > 0 ? ids : null)}
          onClose={() => setChoosing(false)}
        />
      )}
    </ModalScreen>
  );
}
