import type { JSX } from 'react';
import { useForm } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';

import { updateMe } from '@consign/domain/accounts/routes';

import { TextField } from '@app/components/Fields/Fields';
import { Group } from '@app/components/Group/Group';
import { Popup } from '@app/components/Modal/Popup';

interface Props {
  name: string;
  onSave: (change: { name?: string }) => Promise<void>;
  onClose: () => void;
}

export function NamePopup({ name, onSave, onClose }: Props): JSX.Element {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(updateMe.body),
    defaultValues: { name },
  });
  const save = handleSubmit(async change => {
    await onSave(change);
    onClose();
  });
  return (
    <Popup
      title="Your name"
      dirty={formState.isDirty}
      onSave={save}
      onClose={onClose}
    >
      <Group footer="It shows on the sales that you make.">
        <TextField
          control={control}
          name="name"
          label="Name"
          kind="name"
          autoFocus
        />
      </Group>
    </Popup>
  );
}
