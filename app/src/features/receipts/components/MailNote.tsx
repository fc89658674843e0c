import type { JSX } from 'react';

import { describeMail, type MailState } from '@consign/domain/mail/schemas';

import { Text } from '@app/components/Text/Text';
import { i18n } from '@app/language/i18n';

import { useMailState } from '../hooks/useMailState';

const colorOf = ({ status, problem }: MailState) => {
  if (status === 'sent') return 'success';
  return status === 'queued' && !problem ? 'secondary' : 'warning';
};

/** One line that says, as it happens, whether an e-mail has gone out. */
export function MailNote({ mail }: { mail: MailState }): JSX.Element {
  const state = useMailState(mail) ?? mail;
  return (
    <Text
      role="status"
      aria-live="polite"
      variant="subhead"
      centered
      color={colorOf(state)}
    >
      {describeMail(i18n, state)}
    </Text>
  );
}
