import type { JSX } from 'react';
import { useForm } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';
import { z } from 'zod';

import { AmountField } from '@app/components/Fields/Fields';
import { Group } from '@app/components/Group/Group';
import { Popup } from '@app/components/Modal/Popup';

interface Props {
  title: string;
  label: string;
  help: string;
  initial: number | null;
  rule: z.ZodNumber;
  onDone: (cents: number) => void;
  onClose: () => void;
}

/** Asks for one amount. */
export function AmountPopup(props: Props): JSX.Element {
  const { title, label, help, initial, rule, onDone, onClose } = props;
  const { control, handleSubmit } = useForm<{ amount: number }>({
    resolver: zodResolver(z.object({ amount: rule })),
    defaultValues: { amount: initial ?? undefined },
  });
  const save = handleSubmit(({ amount }) => {
    onDone(amount);
    onClose();
  });
  return (
    <Popup title={title} saveLabel="Done" onSave={save} onClose={onClose}>
      <Group footer={help}>
        <AmountField
          control={control}
          name="amount"
          label={label}
          autoFocus
          onSubmitEditing={() => save()}
        />
      </Group>
    </Popup>
  );
}
