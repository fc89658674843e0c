import type { JSX } from 'react';
import { useForm } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';

import { acceptInvitation, resetPassword } from '@consign/domain/team/routes';

import { call } from '@app/api/client';
import { Banner } from '@app/components/Banner/Banner';
import { Button } from '@app/components/Button/Button';
import { TextField } from '@app/components/Fields/TextField';
import { Block } from '@app/components/Group/Block';
import { Group } from '@app/components/Group/Group';
import { i18n } from '@app/language/i18n';

import type { CodeLink } from '../code-links';
import { WelcomePage } from '../components/WelcomePage';
import { useAttempt } from '../hooks/useAttempt';
import { useServerField } from '../hooks/useServerField';
import { adoptSignIn } from '../session';

const pages = () =>
  ({
    join: {
      heading: {
        icon: 'users',
        title: i18n.t('Join a shop'),
        message: i18n.t('Use the invitation that its owner sent you.'),
      },
      password: i18n.t('Password'),
      help: i18n.t(
        'Choose at least 8 characters. If you already have an account, enter its password.',
      ),
      action: i18n.t('Join'),
    },
    'reset-password': {
      heading: {
        icon: 'password',
        title: i18n.t('New password'),
        message: i18n.t('This signs you out on your other devices.'),
      },
      password: i18n.t('New password'),
      help: i18n.t('Choose at least 8 characters.'),
      action: i18n.t('Save password'),
    },
  }) as const;

interface Props {
  page: CodeLink['page'];
  /** From the link. Without one, the user pastes it. */
  code?: string;
  notice?: string;
  onDone: () => void;
  onBack: () => void;
}

/** Turns an e-mailed code and a password into a sign-in. */
export function CodeScreen({
  page,
  code,
  notice,
  onDone,
  onBack,
}: Props): JSX.Element {
  const { heading, password, help, action } = pages()[page];
  const server = useServerField();
  const { running, problem, attempt } = useAttempt();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(acceptInvitation.body),
    defaultValues: { code: code ?? '', name: '', password: '' },
  });

  const submit = handleSubmit(body =>
    attempt('submit', async () => {
      if (!(await server.apply())) return;
      const signedIn = await (page === 'join'
        ? call(acceptInvitation, { body })
        : call(resetPassword, { body }));
      const adopted = adoptSignIn(signedIn);
      onDone();
      await adopted;
    }),
  );

  return (
    <WelcomePage {...heading}>
      {problem ? (
        <Banner tone="danger" message={problem} />
      ) : (
        notice && <Banner tone="tint" icon="email" message={notice} />
      )}
      {server.field}
      <Group footer={help}>
        {!code && (
          <TextField
            control={control}
            name="code"
            label={i18n.t('Code')}
            placeholder={i18n.t('Paste it from the e-mail')}
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
        {page === 'join' && (
          <TextField
            control={control}
            name="name"
            label={i18n.t('Your name')}
            kind="name"
            autoComplete="name"
          />
        )}
        <TextField
          control={control}
          name="password"
          label={password}
          kind="password"
          autoComplete="new-password"
          onSubmitEditing={() => submit()}
        />
      </Group>
      <Block>
        <Button
          label={action}
          busy={running !== null}
          onPress={() => submit()}
        />
        <Button label={i18n.t('Back')} kind="plain" onPress={onBack} />
      </Block>
    </WelcomePage>
  );
}
