import pLimit from 'p-limit';

import { health } from '@consign/domain/accounts/routes';
import { versionOf } from '@consign/domain/sync/cursor';
import type { Changes } from '@consign/domain/sync/routes';

import { call } from '@app/api/client';
import { errorMessage, isUnreachable } from '@app/api/errors';
import { onlineChanged, setOnline } from '@app/api/online';
import {
  LOCAL_DATA,
  queryClient,
  SERVER_DATA,
  serverWritten,
} from '@app/api/query-client';
import { serverTime } from '@app/db/clock';
import { syncWanted } from '@app/db/current';
import { readMeta } from '@app/db/meta';
import { countToReview, countUnsent } from '@app/db/outbox';
import { pull } from '@app/db/pull';
import { push } from '@app/db/push';
import type { Replica } from '@app/db/replica';
import { claimDeviceNumber } from '@app/db/skus';
import { watchNetwork } from '@app/device/network';
import { noteUnsentCount } from '@app/device/storage';
import { accountRefreshed } from '@app/features/session/slice';
import type { AppDispatch } from '@app/store/store';

import { syncChanged, type SyncState } from './slice';

const EVERY_MS = 4000;
const SECOND_LOOK_MS = 1000;
const PROBE_TIMEOUT_MS = 5000;

const ignore = () => {};

/** Calls made during a run share the one run that follows it. */
function oneAtATime(work: () => Promise<void>): () => Promise<void> {
  const inTurn = pLimit(1);
  let queued: Promise<void> | null = null;
  return () =>
    (queued ??= inTurn(() => {
      queued = null;
      return work().catch(console.warn);
    }));
}

const refreshFromServer = () =>
  void queryClient.invalidateQueries(
    { queryKey: [SERVER_DATA] },
    { cancelRefetch: false },
  );

/** Reads queries again, also those whose first read began before the change. */
async function refreshFromDevice() {
  await queryClient.cancelQueries({ queryKey: [LOCAL_DATA], type: 'active' });
  await queryClient.invalidateQueries({ queryKey: [LOCAL_DATA] });
}

/** Syncs now, after every write and every few seconds, until it is stopped. */
export function keepInSync(
  replica: Replica,
  dispatch: AppDispatch,
): () => void {
  let stopped = false;
  let busy = false;
  /** A page asked for before a save would bring the old settings back. */
  let savedMeanwhile = false;
  const report = (change: Partial<SyncState>) => {
    if (!stopped) dispatch(syncChanged(change));
  };

  const showChanges = oneAtATime(async () => {
    if (stopped) return;
    const [, counts, toReview, filled, stock] = await Promise.all([
      refreshFromDevice(),
      countUnsent(replica.db),
      countToReview(replica.db),
      readMeta(replica.db, 'filled'),
      readMeta(replica.db, 'stock'),
    ]);
    if (!stopped && !replica.inMemory)
      noteUnsentCount(replica.shopId, counts.waiting + counts.refused);
    report({
      ...counts,
      ...toReview,
      filled: filled !== null,
      stockIsPartial: Boolean(stock?.after),
    });
  });

  report({ inMemory: replica.inMemory ?? false });
  let shown = showChanges();

  function onPage(page: Changes, moved: boolean) {
    if (stopped) return;
    const { shop, user, more, cursor, latest } = page;
    if (!savedMeanwhile) dispatch(accountRefreshed({ shop, user }));
    report({
      progress: more
        ? Math.floor((100 * versionOf(cursor)) / versionOf(latest))
        : null,
    });
    if (moved && !more) refreshFromServer();
  }

  const sync = oneAtATime(async () => {
    if (stopped) return;
    busy = true;
    savedMeanwhile = false;
    try {
      await claimDeviceNumber(replica);
      // A write that fails must not keep the others' changes out.
      const pushed = push(replica);
      await pushed.catch(ignore);
      await pull(replica, onPage);
      await pushed;
      await shown;
      report({
        problem: null,
        syncedAt: await serverTime(replica.db, replica),
        clockOffset: (await readMeta(replica.db, 'clockOffset')) ?? 0,
      });
    } catch (error) {
      report({ problem: isUnreachable(error) ? null : errorMessage(error) });
    } finally {
      busy = false;
    }
  });

  /** A sync that is still running may be a long one, or a dead link. */
  function tick() {
    if (stopped) return;
    if (!busy) return void sync();
    call(health, {}, { timeoutMs: PROBE_TIMEOUT_MS }).catch(() =>
      setOnline(false),
    );
  }

  const timer = setInterval(tick, EVERY_MS);
  const listeners = [
    replica.changed.listen(() => (shown = showChanges())),
    syncWanted.listen(tell => tell(sync())),
    serverWritten.listen(() => {
      savedMeanwhile = true;
      void sync();
    }),
    watchNetwork(tick),
    onlineChanged.listen(online => {
      if (online) refreshFromServer();
      // One dropped call should not keep Pay switched off for long.
      else setTimeout(tick, SECOND_LOOK_MS);
    }),
  ];
  void sync();

  return () => {
    stopped = true;
    clearInterval(timer);
    listeners.forEach(stop => stop());
  };
}
