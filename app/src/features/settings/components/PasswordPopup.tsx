import type { JSX } from 'react';
import { useForm } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';

import { isRefusal } from '@consign/domain/api/refusal';
import { changePassword } from '@consign/domain/team/routes';

import { errorMessage } from '@app/api/errors';
import { useApiMutation } from '@app/api/hooks';
import { TextField } from '@app/components/Fields/Fields';
import { Group } from '@app/components/Group/Group';
import { Popup } from '@app/components/Modal/Popup';
import { toast } from '@app/components/Toast/toast';
import { i18n } from '@app/language/i18n';

export function PasswordPopup({
  onClose,
}: {
  onClose: () => void;
}): JSX.Element {
  const { control, handleSubmit, formState, setError } = useForm({
    resolver: zodResolver(changePassword.body),
    defaultValues: { current: '', password: '' },
  });
  const { mutateAsync } = useApiMutation(changePassword, {
    name: () => i18n.t('New password'),
  });
  const save = handleSubmit(async body => {
    try {
      await mutateAsync({ body });
    } catch (error) {
      if (!isRefusal(error, 'wrong_password')) throw error;
      return setError(
        'current',
        { message: errorMessage(error) },
        { shouldFocus: true },
      );
    }
    toast(i18n.t('Password changed'));
    onClose();
  });
  return (
    <Popup
      title={i18n.t('Change password')}
      enterSaves
      dirty={formState.isDirty}
      onSave={save}
      onClose={onClose}
    >
      <Group
        footer={i18n.t(
          'Choose at least 8 characters. Your other devices will ask you to sign in again.',
        )}
      >
        <TextField
          control={control}
          name="current"
          label={i18n.t('Current password')}
          kind="password"
          autoComplete="current-password"
          autoFocus
        />
        <TextField
          control={control}
          name="password"
          label={i18n.t('New password')}
          kind="password"
          autoComplete="new-password"
        />
      </Group>
    </Popup>
  );
}
