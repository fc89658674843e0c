import type { JSX, ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';
import { z } from 'zod';

import { AmountField } from '@app/components/Fields/Fields';
import { Group } from '@app/components/Group/Group';
import { FormPopup } from '@app/components/Modal/FormPopup';
import { i18n } from '@app/language/i18n';

interface Props {
  title: string;
  label: string;
  help: string;
  initial: number | null;
  rule: z.ZodNumber;
  onDone: (cents: number) => void;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks for one amount. */
export function AmountPopup(props: Props): JSX.Element {
  const { title, label, help, initial, rule, onDone, onClose } = props;
  const form = useForm<{ amount: number }>({
    resolver: zodResolver(z.object({ amount: rule })),
    defaultValues: { amount: initial ?? undefined },
  });
  return (
    <FormPopup
      form={form}
      title={title}
      saveLabel={i18n.t('Done')}
      dirty={false}
      onSubmit={({ amount }) => onDone(amount)}
      onClose={onClose}
    >
      <Group footer={help}>
        <AmountField
          control={form.control}
          name="amount"
          label={label}
          autoFocus
        />
      </Group>
      {props.children}
    </FormPopup>
  );
}
