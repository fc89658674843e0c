import { type JSX, useState } from 'react';
import { useForm } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';

import { setPin } from '@consign/domain/cashiers/routes';
import { PIN_LENGTH } from '@consign/domain/cashiers/schemas';

import { useApiMutation } from '@app/api/hooks';
import { TextField } from '@app/components/Fields/Fields';
import { Group } from '@app/components/Group/Group';
import { FormPopup } from '@app/components/Modal/FormPopup';
import { Row } from '@app/components/Row/Row';
import { toast } from '@app/components/Toast/toast';
import { useSession } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';

import { useCashiers } from '../hooks/useCashiers';

function PinPopup({
  onSaved,
  onClose,
}: Record<'onSaved' | 'onClose', () => void>): JSX.Element {
  const { mutateAsync } = useApiMutation(setPin, {
    name: () => i18n.t('Your PIN'),
  });
  const form = useForm({
    resolver: zodResolver(setPin.body),
    defaultValues: { pin: '', password: '' },
  });
  return (
    <FormPopup
      form={form}
      title={i18n.t('Your PIN')}
      onSubmit={body => mutateAsync({ body }).then(onSaved)}
      onClose={onClose}
    >
      <Group
        footer={i18n.t(
          'It lets you take over a till of this shop that is signed in. An owner’s PIN also gives approvals.',
        )}
      >
        <TextField
          control={form.control}
          name="pin"
          label={i18n.t('New PIN, four digits')}
          kind="password"
          inputMode="numeric"
          autoComplete="one-time-code"
          maxLength={PIN_LENGTH}
          autoFocus
          onSubmitEditing={() => form.setFocus('password')}
        />
        <TextField
          control={form.control}
          name="password"
          label={i18n.t('Your password')}
          kind="password"
          autoComplete="off"
        />
      </Group>
    </FormPopup>
  );
}

export function PinRow(): JSX.Element {
  const { user } = useSession();
  const cashiers = useCashiers();
  const [open, setOpen] = useState(false);
  const state = cashiers.data?.find(({ id }) => id === user.id)?.pin;
  const words = {
    set: '••••',
    none: i18n.t('Not set'),
    locked: i18n.t('Locked'),
  };
  function saved() {
    toast(i18n.t('PIN saved'));
    void cashiers.refetch();
  }
  return (
    <>
      <Row
        label={i18n.t('Your PIN')}
        value={state && words[state]}
        onPress={() => setOpen(true)}
      />
      {open && <PinPopup onSaved={saved} onClose={() => setOpen(false)} />}
    </>
  );
}
