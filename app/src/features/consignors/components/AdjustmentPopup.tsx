import { type JSX, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';
import { z } from 'zod';

import { adjustBalance } from '@consign/domain/consignors/routes';
import { adjustment } from '@consign/domain/consignors/schemas';

import { useApiMutation } from '@app/api/hooks';
import { newId } from '@app/api/ids';
import {
  AmountField,
  ChoiceField,
  TextField,
} from '@app/components/Fields/Fields';
import { Group } from '@app/components/Group/Group';
import { FormPopup } from '@app/components/Modal/FormPopup';
import { optionsOf } from '@app/components/Picker/option';
import { i18n } from '@app/language/i18n';

const fields = adjustment.safeExtend({ owedBy: z.enum(['shop', 'consignor']) });

interface Props {
  consignorId: string;
  onClose: () => void;
}

export function AdjustmentPopup({ consignorId, onClose }: Props): JSX.Element {
  const [id] = useState(newId);
  const { mutateAsync } = useApiMutation(adjustBalance, {
    name: ({ body }) =>
      i18n.t('Adjustment of {amount}', { amount: i18n.money(body.amount) }),
    onSavedLate: onClose,
  });
  const form = useForm({
    resolver: zodResolver(fields),
    defaultValues: { id, kind: 'adjustment', owedBy: 'shop', reason: '' },
  });
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });

  const save = ({ owedBy, amount, ...body }: z.output<typeof fields>) =>
    mutateAsync({
      params: { id: consignorId },
      body: { ...body, amount: owedBy === 'shop' ? amount : -amount },
    });

  return (
    <FormPopup
      form={form}
      title={i18n.t('Adjust the balance')}
      onSubmit={save}
      onClose={onClose}
    >
      <Group
        footer={i18n.t(
          'It is due at once, and stays in the ledger and in the accountant’s file.',
        )}
      >
        <ChoiceField
          control={control}
          name="kind"
          label={i18n.t('Type')}
          options={optionsOf({
            adjustment: i18n.t('Adjustment'),
            opening: i18n.t('Opening balance'),
          })}
        />
        <ChoiceField
          control={control}
          name="owedBy"
          label={i18n.t('Owed by')}
          options={optionsOf({
            shop: i18n.t('The shop'),
            consignor: i18n.t('The consignor'),
          })}
        />
        <AmountField
          control={control}
          name="amount"
          label={i18n.t('Amount')}
          autoFocus
        />
        {kind !== 'opening' && (
          <TextField control={control} name="reason" label={i18n.t('Reason')} />
        )}
      </Group>
    </FormPopup>
  );
}
