import { listItems } from '@consign/domain/items/routes';
import { getStock } from '@consign/domain/sync/routes';

import { callWith } from '../api/request';

import type { Sql } from './database';
import { readMeta, writeMeta } from './meta';
import { storeServerItems } from './overlay';
import type { Replica } from './replica';
import { storeConsignors, storePromotions } from './store-records';

// A new device takes what is in stock first, so that it can sell while the history comes.

export const PAGE_TIMEOUT_MS = 90_000;

/** Searches list by falling `n`, so the history is numbered below the stock that came before it. */
const FIRST_STOCK_N = 2 ** 30;

async function nextN(tx: Sql, from: number, below: number) {
  const last = await tx.first<{ n: number | null }>(
    'SELECT max(n) AS n FROM items WHERE n < ?',
    [below],
  );
  return Math.max(from, (last?.n ?? 0) + 1);
}

export const nextHistoryN = (tx: Sql): Promise<number> =>
  nextN(tx, 1, FIRST_STOCK_N);

/** Gives the cursor at which the device holds the stock, or nothing once it holds the history too. */
export async function downloadStock({
  db,
  send,
  changed,
}: Replica): Promise<number | undefined> {
  if (await readMeta(db, 'filled')) return undefined;
  let reached = await readMeta(db, 'stock');
  let stored = Promise.resolve();
  try {
    while (reached?.after !== null) {
      const query = { stockAt: reached?.stockAt, after: reached?.after };
      const page = await callWith(send)(
        getStock,
        { query },
        { timeoutMs: PAGE_TIMEOUT_MS },
      );
      const { stockAt, after } = page;
      await stored;
      // The next page downloads while this one is stored.
      stored = db
        .transaction(async tx => {
          await storeServerItems(
            tx,
            page.items,
            await nextN(tx, FIRST_STOCK_N, Number.MAX_SAFE_INTEGER),
          );
          await storeConsignors(tx, page.consignors);
          await storePromotions(tx, page.promotions);
          await writeMeta(tx, 'stock', { stockAt, after });
        })
        .then(changed.emit);
      stored.catch(() => {});
      reached = { stockAt, after };
    }
  } finally {
    await stored;
  }
  return reached.stockAt;
}

/** Fetches the pieces that wear these codes, ahead of a first download that has not reached them. */
export async function fetchByCodes(
  { db, send }: Replica,
  codes: readonly string[],
): Promise<void> {
  const replies = await Promise.all(
    codes.flatMap(q =>
      // A merged record leads from its label to the piece that was kept.
      ([undefined, 'merged'] as const).map(status =>
        callWith(send)(
          listItems,
          { query: { q, status, limit: 20 } },
          { timeoutMs: 5000 },
        ),
      ),
    ),
  );
  await db.transaction(async tx => {
    // By now the download may hold newer copies, which would not come again.
    if (await readMeta(tx, 'filled')) return;
    const items = replies.flatMap(reply => reply.items);
    await storeServerItems(tx, items, await nextHistoryN(tx));
  });
}
