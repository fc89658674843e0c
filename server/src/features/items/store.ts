import type { Item } from '@consign/domain/items/schemas';
import { itemWords } from '@consign/domain/items/search';

import { batches } from '../../db/batches';
import type { ShopWrite } from '../../db/shop-write';

import { toItemRow } from './rows';
import type { ItemRow } from './tables';

async function indexWords(write: ShopWrite, items: readonly Item[]) {
  const rows = items.flatMap(item =>
    itemWords(item).map(word => ({
      shopId: write.shopId,
      word,
      itemId: item.id,
    })),
  );
  for (const batch of batches(rows)) {
    await write.db.insertInto('itemWords').values(batch).execute();
  }
}

/** Stores new pieces as they are: no limit, SKU or register line. */
export async function insertItems(
  write: ShopWrite,
  items: readonly Item[],
): Promise<void> {
  const rows = items.map(item => toItemRow(item, write.nextVersion()));
  for (const batch of batches(rows, 50)) {
    await write.db.insertInto('items').values(batch).execute();
  }
  await indexWords(write, items);
}

/** Stores a changed piece, with its search words and any price change. */
export async function updateItem(
  write: ShopWrite,
  before: Item,
  after: Item,
): Promise<void> {
  if (after === before) return;
  const { db, shopId } = write;
  const old = toItemRow(before, 0);
  const row = toItemRow(after, write.nextVersion());
  // An unchanged column left out is an index left alone.
  const changes = Object.entries(row).filter(
    ([name, value]) => value !== old[name as keyof ItemRow],
  );
  await db
    .updateTable('items')
    .set(Object.fromEntries(changes))
    .where('shopId', '=', shopId)
    .where('id', '=', row.id)
    .execute();
  if (row.words !== old.words) {
    await db
      .deleteFrom('itemWords')
      .where('shopId', '=', shopId)
      .where('word', 'in', old.words.split(' '))
      .where('itemId', '=', row.id)
      .execute();
    await indexWords(write, [after]);
  }
  if (row.salePrice === old.salePrice) return;
  await db
    .insertInto('priceChanges')
    .values({
      shopId,
      itemId: row.id,
      version: row.version,
      oldPrice: old.salePrice,
      newPrice: row.salePrice,
      userId: write.userId,
      changedAt: write.now,
    })
    .execute();
}
