import { type JSX, useState } from 'react';
import { useForm } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';

import { isRefusal } from '@consign/domain/api/refusal';
import { inviteUser } from '@consign/domain/team/routes';

import { useApiMutation } from '@app/api/hooks';
import { newId } from '@app/api/ids';
import { Button } from '@app/components/Button/Button';
import { ChoiceField, TextField } from '@app/components/Fields/Fields';
import { Block } from '@app/components/Group/Block';
import { Group } from '@app/components/Group/Group';
import { Popup } from '@app/components/Modal/Popup';
import { Text } from '@app/components/Text/Text';
import { toast, toastError } from '@app/components/Toast/toast';
import { passText, passVerb } from '@app/device/pass-text';
import { joinLink } from '@app/features/session/code-links';
import { i18n } from '@app/language/i18n';

import { roleNames } from '../names';

const roles = () => [
  {
    value: 'staff',
    label: roleNames().staff,
    detail: i18n.t('Sells, enters stock and prints labels'),
  },
  {
    value: 'owner',
    label: roleNames().owner,
    detail: i18n.t('Also pays consignors, and changes settings and users'),
  },
];

export function InvitePopup({ onClose }: { onClose: () => void }): JSX.Element {
  const [id] = useState(newId);
  const invite = useApiMutation(inviteUser);
  const [made, setMade] = useState<{ email: string; code: string | null }>();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(inviteUser.body.omit({ id: true })),
    defaultValues: { email: '', role: 'staff' as const },
  });
  const send = handleSubmit(async fields => {
    try {
      setMade(await invite.mutateAsync({ body: { ...fields, id } }));
    } catch (error) {
      if (!isRefusal(error, 'plan_limit')) throw error;
      // The upgrade prompt takes over.
      onClose();
    }
  });

  if (made?.code) {
    const link = joinLink(made.code);
    return (
      <Popup
        title={i18n.t('Invitation made')}
        cancelLabel={i18n.t('Done')}
        onClose={onClose}
      >
        <Group
          padded
          caption={i18n.t('Link for {email}', { email: made.email })}
          footer={i18n.t(
            'If the e-mail does not reach them, pass this link on yourself. They open it, or paste it under “Join a shop”. It works once, for 7 days.',
          )}
        >
          <Text selectable variant="subhead">
            {link}
          </Text>
        </Group>
        <Block>
          <Button
            label={
              passVerb === 'Copy'
                ? i18n.t('Copy the link')
                : i18n.t('Share the link')
            }
            kind="secondary"
            onPress={() =>
              passText(link).then(
                () => passVerb === 'Copy' && toast(i18n.t('Link copied')),
                toastError,
              )
            }
          />
        </Block>
      </Popup>
    );
  }
  return (
    <Popup
      title={i18n.t('Invite a user')}
      saveLabel={i18n.t('Invite')}
      enterSaves
      dirty={formState.isDirty}
      onSave={send}
      onClose={onClose}
    >
      <Group>
        <TextField
          control={control}
          name="email"
          label={i18n.t('E-mail')}
          kind="email"
          autoFocus
        />
      </Group>
      <Group caption={i18n.t('Role')}>
        <ChoiceField
          list
          control={control}
          name="role"
          label={i18n.t('Role')}
          options={roles()}
        />
      </Group>
    </Popup>
  );
}
