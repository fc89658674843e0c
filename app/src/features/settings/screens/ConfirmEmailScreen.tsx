import type { JSX } from 'react';
import { useForm } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';

import { describeMail } from '@consign/domain/mail/schemas';
import { confirmEmail, requestEmailCode } from '@consign/domain/team/routes';

import { useApiMutation } from '@app/api/hooks';
import { TextField } from '@app/components/Fields/Fields';
import { Group } from '@app/components/Group/Group';
import { ModalScreen } from '@app/components/Modal/ModalScreen';
import { Row } from '@app/components/Row/Row';
import { toast, toastError } from '@app/components/Toast/toast';
import { useMailState } from '@app/features/receipts/hooks/useMailState';
import { useSession } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import { goBack } from '@app/navigation/navigate';

export function ConfirmEmailScreen(): JSX.Element {
  const { email } = useSession().user;
  const request = useApiMutation(requestEmailCode);
  const confirm = useApiMutation(confirmEmail);
  const mail = useMailState(request.data ?? null);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(confirmEmail.body),
    defaultValues: { code: '' },
  });
  const save = handleSubmit(async body => {
    await confirm.mutateAsync({ body });
    toast(i18n.t('Address confirmed'));
    goBack();
  });

  return (
    <ModalScreen onSave={save} saveLabel={i18n.t('Confirm')}>
      <Group
        footer={
          mail
            ? describeMail(i18n, mail)
            : i18n.t(
                'Until {email} is confirmed, the shop can store little and send few e-mails.',
                { email },
              )
        }
      >
        <Row
          label={i18n.t('Send the code')}
          icon="send"
          tone="tint"
          busy={request.isPending}
          onPress={() => request.mutateAsync({}).catch(toastError)}
        />
      </Group>
      <Group>
        <TextField
          control={control}
          name="code"
          label={i18n.t('Code')}
          kind="code"
          autoComplete="one-time-code"
        />
      </Group>
    </ModalScreen>
  );
}
