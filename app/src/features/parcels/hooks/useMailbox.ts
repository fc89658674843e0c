import { useEffect, useState } from 'react';

import type { UseQueryResult } from '@tanstack/react-query';

import type { RouteReply } from '@consign/domain/api/route';
import { getMailbox } from '@consign/domain/parcels/routes';

import { useApi } from '@app/api/hooks';

/** The linked mailbox, followed closely while the server is at work on it. */
export function useMailbox(): UseQueryResult<RouteReply<typeof getMailbox>> {
  const [busy, setBusy] = useState(false);
  const query = useApi(
    getMailbox,
    {},
    { keepSaved: true, refetchInterval: busy ? 1000 : 60_000 },
  );
  const state = query.data?.mailbox?.state;
  useEffect(
    () => setBusy(state === 'checking' || state === 'waiting'),
    [state],
  );
  return query;
}
