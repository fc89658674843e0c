import { type JSX, useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';

import { fieldMessage } from '@consign/domain/api/field-errors';
import { isOnShelf } from '@consign/domain/items/give-back';
import { createPopUp, listMyShops } from '@consign/domain/pop-ups/routes';
import { popUpRequest } from '@consign/domain/pop-ups/schemas';
import { addDays, shopDay } from '@consign/domain/time/shop-time';

import { useApi, useApiMutation } from '@app/api/hooks';
import { newId } from '@app/api/ids';
import { Banner } from '@app/components/Banner/Banner';
import { DateField, PickerField } from '@app/components/Fields/Fields';
import { Group } from '@app/components/Group/Group';
import { ModalScreen } from '@app/components/Modal/ModalScreen';
import { flushWritesFor } from '@app/db/writes';
import { useShop } from '@app/features/session/hooks/useSession';
import { PieceChecklist } from '@app/features/stock/components/PieceChecklist';
import { i18n } from '@app/language/i18n';
import { goBack } from '@app/navigation/navigate';

export function NewPopUpScreen(): JSX.Element {
  const shop = useShop();
  const [defaultValues] = useState(() => {
    const from = shopDay(Date.now(), shop.timeZone);
    return { id: newId(), hostId: '', from, to: addDays(from, 6), itemIds: [] };
  });
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(popUpRequest),
    defaultValues,
  });
  const { field: chosen, fieldState } = useController({
    control,
    name: 'itemIds',
  });
  const create = useApiMutation(createPopUp, { onSavedLate: () => goBack() });
  const hosts = (useApi(listMyShops).data?.shops ?? [])
    .filter(each => each.role === 'owner' && each.id !== shop.id)
    .map(each => ({ value: each.id, label: each.name }));

  const save = handleSubmit(async body => {
    await flushWritesFor(body.itemIds);
    await create.mutateAsync({ body });
    goBack();
  });

  return (
    <ModalScreen
      scroll={false}
      dirty={formState.isDirty}
      saveLabel={i18n.t('Lend')}
      onSave={save}
    >
      <PieceChecklist
        chosen={chosen.value}
        onChange={chosen.onChange}
        only={isOnShelf}
        header={
          <>
            <Group>
              <PickerField
                control={control}
                name="hostId"
                label={i18n.t('Lend to')}
                options={hosts}
              />
              <DateField
                control={control}
                name="from"
                label={i18n.t('First day')}
              />
              <DateField
                control={control}
                name="to"
                label={i18n.t('Last day')}
              />
            </Group>
            {fieldState.error?.message && (
              <Banner
                tone="danger"
                message={fieldMessage(i18n, fieldState.error.message)}
              />
            )}
          </>
        }
      />
    </ModalScreen>
  );
}
