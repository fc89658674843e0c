import { useEffect, useRef } from 'react';

import { queryClient, SERVER_DATA } from '@app/api/query-client';
import { localDb } from '@app/db/current';
import { forgetSavedReplies } from '@app/db/saved-replies';
import { useSession } from '@app/features/session/hooks/useSession';

import { stackOf } from './menu';
import { closeFind, navigationRef, openStack, TABS } from './navigate';

/** What an owner left open, and what it had read, is not for the next cashier. */
export function useCloseScreensOnHandOver(): void {
  const { user, isOwner } = useSession();
  const before = useRef({ id: user.id, isOwner });
  useEffect(() => {
    const ownerLeft = before.current.isOwner && before.current.id !== user.id;
    before.current = { id: user.id, isOwner };
    if (!ownerLeft || !navigationRef.isReady()) return;
    const tab = stackOf(
      openStack()?.name === stackOf('Home') ? 'Home' : 'Till',
    );
    closeFind();
    navigationRef.resetRoot({
      routes: [{ name: TABS, state: { routes: [{ name: tab }] } }],
    });
    void localDb()
      .then(forgetSavedReplies)
      .catch(console.warn)
      .then(() => queryClient.resetQueries({ queryKey: [SERVER_DATA] }));
  }, [user.id, isOwner]);
}
