import { useState } from 'react';

import { getMail } from '@consign/domain/mail/routes';
import type { MailState } from '@consign/domain/mail/schemas';

import { useApi } from '@app/api/hooks';

/** Follows an e-mail for as long as it waits to go out. */
export function useMailState(mail: MailState | null): MailState | null {
  const [seen, setSeen] = useState<MailState>();
  const latest =
    mail?.status === 'queued' && seen?.id === mail.id ? seen : mail;
  const { data } = useApi(
    getMail,
    { params: { id: mail?.id ?? '' } },
    {
      enabled: latest?.status === 'queued',
      refetchInterval: latest?.problem ? 5000 : 700,
    },
  );
  if (data && data !== seen) setSeen(data);
  return latest;
}
