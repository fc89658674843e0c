import type { JSX } from 'react';
import { useForm } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';

import { requestPasswordReset } from '@consign/domain/team/routes';

import { call } from '@app/api/client';
import { Banner } from '@app/components/Banner/Banner';
import { Button } from '@app/components/Button/Button';
import { TextField } from '@app/components/Fields/TextField';
import { Block } from '@app/components/Group/Block';
import { Group } from '@app/components/Group/Group';
import { i18n } from '@app/language/i18n';

import { WelcomePage } from '../components/WelcomePage';
import { useAttempt } from '../hooks/useAttempt';
import { useServerField } from '../hooks/useServerField';

interface Props {
  /** Moves on to the code, with what became of the e-mail. */
  onNext: (notice?: string) => void;
  onBack: () => void;
}

export function ForgotPasswordScreen({ onNext, onBack }: Props): JSX.Element {
  const server = useServerField();
  const { running, problem, attempt } = useAttempt();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(requestPasswordReset.body),
    defaultValues: { email: '' },
  });

  const send = handleSubmit(body =>
    attempt('send', async () => {
      if (!(await server.apply())) return;
      const { serverSendsMail } = await call(requestPasswordReset, { body });
      onNext(
        serverSendsMail
          ? i18n.t('If {email} has an account, a code is on its way.', body)
          : i18n.t(
              'E-mail saved, not sent: this server has no mail server set. Ask whoever runs it to reset your password.',
            ),
      );
    }),
  );

  return (
    <WelcomePage
      icon="password"
      title={i18n.t('Reset your password')}
      message={i18n.t('We e-mail you a code with which to choose a new one.')}
    >
      {problem && <Banner tone="danger" message={problem} />}
      {server.field}
      <Group>
        <TextField
          control={control}
          name="email"
          label={i18n.t('E-mail')}
          kind="email"
          autoFocus
          onSubmitEditing={() => send()}
        />
      </Group>
      <Block>
        <Button
          label={i18n.t('Send the code')}
          busy={running !== null}
          onPress={() => send()}
        />
        <Button
          label={i18n.t('I have a code')}
          kind="secondary"
          onPress={() => onNext()}
        />
        <Button label={i18n.t('Back')} kind="plain" onPress={onBack} />
      </Block>
    </WelcomePage>
  );
}
