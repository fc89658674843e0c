import { type JSX, useState } from 'react';
import { useForm } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';

import { moveCash, setFloat } from '@consign/domain/drawer/routes';
import {
  type CashMoveRequest,
  cashMoveRequest,
} from '@consign/domain/drawer/schemas';

import { useApiMutation } from '@app/api/hooks';
import { newId } from '@app/api/ids';
import { AmountField, TextField } from '@app/components/Fields/Fields';
import { Group } from '@app/components/Group/Group';
import { FormPopup } from '@app/components/Modal/FormPopup';
import { openCashDrawer } from '@app/features/receipts/cash-drawer';
import { i18n } from '@app/language/i18n';
import { useAppDispatch } from '@app/store/hooks';

import { words } from '../wording';

export function CashMovePopup(props: {
  kind: CashMoveRequest['kind'];
  onClose: () => void;
}): JSX.Element {
  const { kind, onClose } = props;
  const [id] = useState(newId);
  const { mutateAsync } = useApiMutation(moveCash, {
    name({ body }) {
      const amount = i18n.money(body.amount);
      return kind === 'in'
        ? i18n.t('Cash in of {amount}', { amount })
        : i18n.t('Cash out of {amount}', { amount });
    },
  });
  const dispatch = useAppDispatch();
  const form = useForm({
    resolver: zodResolver(cashMoveRequest),
    defaultValues: { id, kind, reason: '' },
  });

  async function save(body: CashMoveRequest) {
    await mutateAsync({ body });
    dispatch(openCashDrawer());
  }

  return (
    <FormPopup
      form={form}
      title={words().cash[kind]}
      onSubmit={save}
      onClose={onClose}
    >
      <Group
        footer={i18n.t(
          'It changes the expected cash, and is not a sale or a refund.',
        )}
      >
        <AmountField
          control={form.control}
          name="amount"
          label={i18n.t('Amount')}
          autoFocus
          onSubmitEditing={() => form.setFocus('reason')}
        />
        <TextField
          control={form.control}
          name="reason"
          label={i18n.t('Reason')}
          placeholder={
            kind === 'in'
              ? i18n.t('Coins from the bank')
              : i18n.t('Stamps, or a bank deposit')
          }
        />
      </Group>
    </FormPopup>
  );
}

export function FloatPopup(props: {
  amount: number;
  onClose: () => void;
}): JSX.Element {
  const { amount, onClose } = props;
  const { mutateAsync } = useApiMutation(setFloat, {
    name: ({ body }) =>
      i18n.t('Opening float of {amount}', { amount: i18n.money(body.amount) }),
  });
  const form = useForm({
    resolver: zodResolver(setFloat.body),
    defaultValues: { amount },
  });
  return (
    <FormPopup
      form={form}
      title={words().cash.float}
      onSubmit={body => mutateAsync({ body })}
      onClose={onClose}
    >
      <Group
        footer={i18n.t(
          'The cash that was in the drawer before the first sale.',
        )}
      >
        <AmountField
          control={form.control}
          name="amount"
          label={i18n.t('Amount')}
          autoFocus
        />
      </Group>
    </FormPopup>
  );
}
