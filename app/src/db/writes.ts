import { isRefusal } from '@consign/domain/api/refusal';
import type { Route, RouteInput } from '@consign/domain/api/route';
import type { Reason } from '@consign/domain/language/reason';

import { planLimitReached } from '@app/api/client';
import { prepare } from '@app/api/request';

import { dropClash, type HeldClash } from './clashes';
import { commit } from './commit';
import { currentReplica, syncWanted } from './current';
import type { Sql } from './database';
import * as flush from './flush';
import {
  discardWrite,
  type NewWrite,
  overruleCorrection,
  retryWrites,
  selectWriteIds,
  unsentOfKind,
} from './outbox';
import { push } from './push';
import type { Replica } from './replica';
import { startOver } from './start-over';
import * as stock from './stock-writes';

// The writes that work offline, on the shop that is open.

const onOpenShop =
  <Args extends unknown[], Result>(
    write: (replica: Replica, ...args: Args) => Promise<Result>,
  ) =>
  async (...args: Args): Promise<Result> => {
    try {
      return await write(await currentReplica(), ...args);
    } catch (error) {
      if (isRefusal(error, 'plan_limit')) planLimitReached.emit(error);
      throw error;
    } finally {
      void syncNow();
    }
  };

export const saveItems = onOpenShop(stock.saveItems);
export const saveLot = onOpenShop(stock.saveLot);
export const saveMerge = onOpenShop(stock.saveMerge);
export const saveGiveBack = onOpenShop(stock.saveGiveBack);
export const saveWriteOff = onOpenShop(stock.saveWriteOff);
export const saveCorrections = onOpenShop(stock.saveCorrections);

export const flushWritesFor = async (
  itemIds: readonly string[],
): ReturnType<typeof flush.flushWritesFor> =>
  flush.flushWritesFor(await currentReplica(), itemIds);

export const queueWrites = onOpenShop((replica, writes: NewWrite[]) =>
  commit(replica, async () => [writes, undefined]),
);

/** Sends what waits in the outbox, but for photos. */
export const sendWaitingWrites = async (): Promise<void> =>
  push(await currentReplica(), { upTo: Number.MAX_SAFE_INTEGER, quiet: true });

/** Queues any call that is safe to repeat. It is sent in order, once online. */
export function queueWrite<R extends Route>(
  route: R,
  input: RouteInput<R>,
  { label, itemIds = [] }: { label: Reason; itemIds?: readonly string[] },
): Promise<void> {
  const write = {
    label,
    request: prepare(route, input as object),
    changed: Object.fromEntries(itemIds.map(id => [id, {}])),
  };
  return queueWrites([write]);
}

/** A person's decision on something that the Sync screen lists. */
const decision = <Args extends unknown[]>(
  decide: (tx: Sql, ...args: Args) => Promise<void>,
) =>
  onOpenShop((replica, ...args: Args) =>
    commit(replica, async tx => [[], await decide(tx, ...args)]),
  );

/** Sends a refused write again; with no id, all of them. */
export const retryRefused = decision(async (tx, id?: number) =>
  retryWrites(tx, id ? [id] : await selectWriteIds(tx, unsentOfKind.refused)),
);

export const discardRefused = decision(discardWrite);
export const insistOnCorrection = decision(overruleCorrection);

/** With them go the writes that were refused for want of those records. */
export const sendOffered = decision(async tx =>
  retryWrites(
    tx,
    await selectWriteIds(tx, `${unsentOfKind.offered} OR code = 'not_found'`),
  ),
);

export const discardOffered = decision(async tx => {
  for (const id of await selectWriteIds(tx, unsentOfKind.offered))
    await discardWrite(tx, id);
});

export const forgetLostSales = decision(tx => tx.run('DELETE FROM lost_sales'));

export const keepCurrentValue = decision(dropClash);

export const applyOwnValue = ({ item, own }: HeldClash): Promise<unknown> =>
  saveItems([
    {
      id: item.id,
      ...own,
      ...(own.photos && {
        photos: [...new Set([...item.photos, ...own.photos])],
      }),
    },
  ]);

export const downloadAgain = onOpenShop(replica =>
  replica.pulling(() => startOver(replica)),
);

/** Resolves once a sync that began after this call has ended, well or not. */
export function syncNow(): Promise<void> {
  let finished = Promise.resolve();
  syncWanted.emit(run => (finished = run));
  return finished;
}
