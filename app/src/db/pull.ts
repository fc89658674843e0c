import { isRefusal } from '@consign/domain/api/refusal';
import { getServerStatus } from '@consign/domain/server-status/routes';
import { type Changes, getChanges } from '@consign/domain/sync/routes';

import { callWith } from '../api/request';

import { learnServerTime } from './clock';
import type { Sql } from './database';
import { downloadStock, nextHistoryN, PAGE_TIMEOUT_MS } from './first-sync';
import { offerLostRecords } from './lost-records';
import { readMeta, writeMeta } from './meta';
import { removeWrites, retryWrites, selectWriteIds } from './outbox';
import { storeServerItems } from './overlay';
import type { Replica } from './replica';
import { startOver } from './start-over';
import {
  storeConsignors,
  storeHolds,
  storeLots,
  storePhotos,
  storePromotions,
  storeRegisterLines,
} from './store-records';

/** More would keep a save waiting too long for the database. */
const MOST_PAGES_AT_ONCE = 3;

/** Pages as one. A record that comes twice is stored in that order. */
const joined = (earlier: Changes[], last: Changes): Changes => {
  const pages = [...earlier, last];
  return {
    ...last,
    items: pages.flatMap(page => page.items),
    registerLines: pages.flatMap(page => page.registerLines),
    consignors: pages.flatMap(page => page.consignors),
    lots: pages.flatMap(page => page.lots),
    holds: pages.flatMap(page => page.holds),
    promotions: pages.flatMap(page => page.promotions),
    photos: pages.flatMap(page => page.photos),
  };
};

/** A scan waits for one statement at most, and SQLite's memory stays small. */
const ROWS_PER_STATEMENT = 400;

const slices = <T>(records: T[]) =>
  Array.from(
    { length: Math.ceil(records.length / ROWS_PER_STATEMENT) },
    (_, at) =>
      records.slice(at * ROWS_PER_STATEMENT, (at + 1) * ROWS_PER_STATEMENT),
  );

async function storePage(tx: Sql, page: Changes) {
  const isHistory = !(await readMeta(tx, 'filled'));
  for (const items of slices(page.items)) {
    await storeServerItems(
      tx,
      items,
      isHistory ? await nextHistoryN(tx) : undefined,
    );
  }
  for (const lines of slices(page.registerLines))
    await storeRegisterLines(tx, lines, null);
  await storeConsignors(tx, page.consignors);
  await storeLots(tx, page.lots, null);
  await storeHolds(tx, page.holds);
  await storePromotions(tx, page.promotions);
  await storePhotos(tx, page.photos);
  await writeMeta(tx, 'cursor', page.cursor);
  await writeMeta(tx, 'heardAt', Date.parse(page.now));
  if (!page.more) await writeMeta(tx, 'filled', true);

  if (page.shop.effectivePlan !== (await readMeta(tx, 'plan'))) {
    await writeMeta(tx, 'plan', page.shop.effectivePlan);
    await retryWrites(tx, await selectWriteIds(tx, "code = 'plan_limit'"));
  }
}

/** Hears of each page, and whether the shop had moved on. */
type PageListener = (page: Changes, moved: boolean) => void;

/**
 * Downloads while `store` works. The pages that came meanwhile go to it as one,
 * since each commit writes the indexes of random ids out again.
 */
async function download(
  replica: Replica,
  { since, stockAt }: { since: number; stockAt?: number },
  store: (page: Changes) => Promise<void>,
) {
  const waiting: Changes[] = [];
  let stored = Promise.resolve();
  let storing = false;
  try {
    for (let more = true; more;) {
      const askedAt = replica.clock();
      const page = await callWith(replica.send)(
        getChanges,
        { query: { since, stockAt } },
        { timeoutMs: PAGE_TIMEOUT_MS },
      );
      ({ cursor: since, more } = page);
      if (!more) await learnServerTime(replica, askedAt, page.now);
      if (more && storing && waiting.length + 1 < MOST_PAGES_AT_ONCE) {
        waiting.push(page);
        continue;
      }
      await stored;
      storing = true;
      stored = store(joined(waiting.splice(0), page)).finally(
        () => (storing = false),
      );
      stored.catch(() => {});
    }
  } finally {
    await stored;
  }
}

async function pullPages(replica: Replica, onPage?: PageListener) {
  const { db } = replica;
  // The last page holds the result of every write that was sent before now.
  const sent = await selectWriteIds(db, "state = 'sent'");
  const stockAt = await downloadStock(replica);
  const plan = await readMeta(db, 'plan');
  let cursor = await readMeta(db, 'cursor');

  await download(replica, { since: cursor ?? 0, stockAt }, async page => {
    const moved = page.cursor !== cursor;
    if (moved || sent.length > 0 || page.shop.effectivePlan !== plan) {
      await db.transaction(
        async tx => {
          await storePage(tx, page);
          if (page.more) return;
          await removeWrites(tx, sent);
          await offerLostRecords(tx, replica, page.now);
        },
        { readsJoin: page.more },
      );
      replica.changed.emit();
    }
    cursor = page.cursor;
    onPage?.(page, moved);
  });
}

/** Takes in the server's changes, or all of it again if it went back in time. */
export const pull = (replica: Replica, onPage?: PageListener): Promise<void> =>
  replica.pulling(() =>
    pullPages(replica, onPage).catch(async error => {
      if (!isRefusal(error, 'cursor_ahead')) throw error;
      const { lostPeriod } = await callWith(replica.send)(getServerStatus);
      if (lostPeriod) await writeMeta(replica.db, 'lostSince', lostPeriod.from);
      await startOver(replica);
      await pullPages(replica, onPage);
    }),
  );
