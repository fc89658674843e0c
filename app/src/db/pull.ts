import { isRefusal } from '@consign/domain/api/refusal';
import { type Changes, getChanges } from '@consign/domain/sync/routes';

import { callWith } from '../api/request';

import type { Sql } from './database';
import { readMeta, writeMeta } from './meta';
import { removeWrites, retryWrites, selectWriteIds } from './outbox';
import { storeServerItems } from './overlay';
import type { Replica } from './replica';
import { startOver } from './start-over';
import {
  storeConsignors,
  storeLots,
  storePhotos,
  storeRegisterLines,
} from './store-records';

const PAGE_TIMEOUT_MS = 90_000;

async function storePage(tx: Sql, page: Changes) {
  await storeServerItems(tx, page.items);
  await storeRegisterLines(tx, page.registerLines, null);
  await storeConsignors(tx, page.consignors);
  await storeLots(tx, page.lots, null);
  await storePhotos(tx, page.photos);
  await writeMeta(tx, 'cursor', page.cursor);
  if (!page.more) await writeMeta(tx, 'filled', true);

  if (page.shop.effectivePlan !== (await readMeta(tx, 'plan'))) {
    await writeMeta(tx, 'plan', page.shop.effectivePlan);
    await retryWrites(tx, await selectWriteIds(tx, "code = 'plan_limit'"));
  }
}

/** Hears of each page, and whether the shop had moved on. */
type PageListener = (page: Changes, moved: boolean) => void;

async function pullPages(replica: Replica, onPage?: PageListener) {
  const { db } = replica;
  const fetchPage = (since: number) =>
    callWith(replica.send)(
      getChanges,
      { query: { since } },
      { timeoutMs: PAGE_TIMEOUT_MS },
    );
  // The last page holds the result of every write that was sent before now.
  const sent = await selectWriteIds(db, "state = 'sent'");
  const plan = await readMeta(db, 'plan');
  let cursor = await readMeta(db, 'cursor');

  let next: Promise<Changes> | null = fetchPage(cursor ?? 0);
  while (next) {
    const page: Changes = await next;
    // The next page downloads while this one is stored.
    next = page.more ? fetchPage(page.cursor) : null;
    next?.catch(() => {});

    const moved = page.cursor !== cursor;
    if (moved || sent.length > 0 || page.shop.effectivePlan !== plan) {
      await db.transaction(async tx => {
        await storePage(tx, page);
        if (!page.more) await removeWrites(tx, sent);
      });
      replica.changed.emit();
    }
    cursor = page.cursor;
    onPage?.(page, moved);
  }
}

/** Takes in the server's changes, or all of it again if it went back in time. */
export const pull = (replica: Replica, onPage?: PageListener): Promise<void> =>
  replica.pulling(() =>
    pullPages(replica, onPage).catch(async error => {
      if (!isRefusal(error, 'cursor_ahead')) throw error;
      await startOver(replica);
      await pullPages(replica, onPage);
    }),
  );
