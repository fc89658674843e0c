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
import { Popup } from '@app/components/Modal/Popup';
import { useOpenDrawer } from '@app/features/receipts/hooks/useOpenDrawer';

import { words } from '../wording';

const examples = {
  in: 'Coins from the bank',
  out: 'Stamps, or a bank deposit',
};

export function CashMovePopup(props: {
  kind: CashMoveRequest['kind'];
  onClose: () => void;
}): JSX.Element {
  const { kind, onClose } = props;
  const [id] = useState(newId);
  const { mutateAsync } = useApiMutation(moveCash);
  const openDrawer = useOpenDrawer();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(cashMoveRequest),
    defaultValues: { id, kind, reason: '' },
  });
  const save = handleSubmit(async body => {
    await mutateAsync({ body });
    openDrawer();
    onClose();
  });
  return (
    <Popup
      title={words.cash[kind]}
      dirty={Object.keys(formState.dirtyFields).length > 0}
      onSave={save}
      onClose={onClose}
    >
      <Group footer="It changes the expected cash, and is not a sale or a refund.">
        <AmountField control={control} name="amount" label="Amount" autoFocus />
        <TextField
          control={control}
          name="reason"
          label="Reason"
          placeholder={examples[kind]}
        />
      </Group>
    </Popup>
  );
}

export function FloatPopup(props: {
  amount: number;
  onClose: () => void;
}): JSX.Element {
  const { amount, onClose } = props;
  const { mutateAsync } = useApiMutation(setFloat);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(setFloat.body),
    defaultValues: { amount },
  });
  const save = handleSubmit(async body => {
    await mutateAsync({ body });
    onClose();
  });
  return (
    <Popup
      title={words.cash.float}
      dirty={formState.isDirty}
      onSave={save}
      onClose={onClose}
    >
      <Group footer="The cash that was in the drawer before the first sale.">
        <AmountField control={control} name="amount" label="Amount" autoFocus />
      </Group>
    </Popup>
  );
}
