import type { JSX } from 'react';
import { useForm } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';

import { updateMe } from '@consign/domain/accounts/routes';

import { TextField } from '@app/components/Fields/Fields';
import { Group } from '@app/components/Group/Group';
import { FormPopup } from '@app/components/Modal/FormPopup';
import { i18n } from '@app/language/i18n';

interface Props {
  name: string;
  onSave: (change: { name?: string }) => Promise<void>;
  onClose: () => void;
}

export function NamePopup({ name, onSave, onClose }: Props): JSX.Element {
  const form = useForm({
    resolver: zodResolver(updateMe.body),
    defaultValues: { name },
  });
  return (
    <FormPopup
      title={i18n.t('Your name')}
      form={form}
      onSubmit={onSave}
      onClose={onClose}
    >
      <Group footer={i18n.t('It shows on the sales that you make.')}>
        <TextField
          control={form.control}
          name="name"
          label={i18n.t('Name')}
          kind="name"
          autoFocus
        />
      </Group>
    </FormPopup>
  );
}
