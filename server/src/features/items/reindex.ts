import { itemWords } from '@consign/domain/items/search';

import type { Context } from '../../context';
import { insertRows } from '../../db/insert-rows';
import { type ShopWrite, writeShop } from '../../db/shop-write';
import { letOthersRun } from '../../let-others-run';

const PAGE = 200;

async function reindexPage({ db, shopId }: ShopWrite, afterSku: string) {
  const rows = await db
    .selectFrom('items')
    .select(['sku', 'title', 'brand', 'size', 'words'])
    .where('shopId', '=', shopId)
    .where('sku', '>', afterSku)
    .orderBy('sku')
    .limit(PAGE)
    .execute();
  for (const { sku, words: old, ...piece } of rows) {
    const list = itemWords(piece);
    const words = list.map(word => ` ${word}`).join('');
    if (words === old) continue;
    await db
      .updateTable('items')
      .set({ words })
      .where('shopId', '=', shopId)
      .where('sku', '=', sku)
      .execute();
    await db
      .deleteFrom('itemWords')
      .where('shopId', '=', shopId)
      .where('word', 'in', [...old.split(' '), ...list])
      .where('sku', '=', sku)
      .execute();
    await insertRows(
      db,
      'itemWords',
      list.map(word => ({ shopId, word, sku, words })),
    );
  }
  const last = rows[PAGE - 1];
  await (
    last
      ? db
          .updateTable('shopsToReindex')
          .set({ afterSku: last.sku })
          .where('shopId', '=', shopId)
      : db.deleteFrom('shopsToReindex').where('shopId', '=', shopId)
  ).execute();
}

/** Brings search words up to date a page at a time, so that no till waits on it. */
export async function reindexSearchWords(ctx: Context): Promise<void> {
  while (!ctx.closing.aborted) {
    const next = await ctx.db
      .selectFrom('shopsToReindex')
      .selectAll()
      .limit(1)
      .executeTakeFirst();
    if (!next) return;
    await writeShop(ctx, next, write => reindexPage(write, next.afterSku));
    await letOthersRun();
  }
}
