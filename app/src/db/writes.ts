import { isRefusal } from '@consign/domain/api/refusal';
import type { Route, RouteInput } from '@consign/domain/api/route';

import { planLimitReached } from '@app/api/client';
import { prepare } from '@app/api/request';

import { currentReplica, syncWanted } from './current';
import * as flush from './flush';
import { discardWrite, retryWrites, selectWriteIds } from './outbox';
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
export const saveCorrection = onOpenShop(stock.saveCorrection);

export const flushWritesFor = async (
  itemIds: readonly string[],
): ReturnType<typeof flush.flushWritesFor> =>
  flush.flushWritesFor(await currentReplica(), itemIds);

/** Queues any call that is safe to repeat. It is sent in order, once online. */
export function queueWrite<R extends Route>(
  route: R,
  input: RouteInput<R>,
  { label, itemIds = [] }: { label: string; itemIds?: readonly string[] },
): Promise<void> {
  const write = {
    label,
    request: prepare(route, input as object),
    changed: Object.fromEntries(itemIds.map(id => [id, {}])),
  };
  return onOpenShop(stock.commit<void>)(async () => [[write], undefined]);
}

/** Sends a refused write again; with no id, all of them. */
export const retryRefused = onOpenShop((replica, id?: number) =>
  stock.commit(replica, async tx => [
    [],
    await retryWrites(
      tx,
      id ? [id] : await selectWriteIds(tx, "state = 'refused'"),
    ),
  ]),
);

export const discardRefused = onOpenShop((replica, id: number) =>
  stock.commit(replica, async tx => [[], await discardWrite(tx, id)]),
);

export const downloadAgain = onOpenShop(replica =>
  replica.pulling(() => startOver(replica)),
);

/** Resolves once a sync that began after this call has ended, well or not. */
export function syncNow(): Promise<void> {
  let finished = Promise.resolve();
  syncWanted.emit(run => (finished = run));
  return finished;
}
