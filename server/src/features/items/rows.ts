import { sql } from 'kysely';

import { notFound } from '@consign/domain/api/refusal';
import { itemsReasons } from '@consign/domain/items/reasons';
import type { Item } from '@consign/domain/items/schemas';
import { itemWords } from '@consign/domain/items/search';
import { brandKey } from '@consign/domain/items/suggested-price';

import { batches } from '../../db/batches';
import type { Db } from '../../db/tables';

import type { ItemRow } from './tables';

/** The index by status leaves sold pieces out, and serves only a query that says so. */
export const notSold = sql<boolean>`status <> 'sold'`;

export const toPastPrices = (stored: string | null): Item['pastPrices'] =>
  stored === null ? undefined : (JSON.parse(stored) as Item['pastPrices']);

export function toItem(row: ItemRow): Item {
  const { brandKey, words, version, ...item } = row;
  return {
    ...item,
    photos: JSON.parse(row.photos) as string[],
    pastPrices: toPastPrices(row.pastPrices),
  };
}

export const toItemRow = (item: Item, version: number): ItemRow => ({
  brandKey: brandKey(item.brand),
  words: itemWords(item)
    .map(word => ` ${word}`)
    .join(''),
  version,
  ...item,
  photos: JSON.stringify(item.photos),
  pastPrices: item.pastPrices ? JSON.stringify(item.pastPrices) : null,
});

/** The pieces that exist among `ids`, by id. */
export async function readItems(
  db: Db,
  shopId: string,
  ids: readonly string[],
): Promise<Map<string, Item>> {
  const items = new Map<string, Item>();
  for (const batch of batches(ids)) {
    const rows = await db
      .selectFrom('items')
      .selectAll()
      .where('shopId', '=', shopId)
      .where('id', 'in', batch)
      .execute();
    for (const row of rows) items.set(row.id, toItem(row));
  }
  return items;
}

export async function readItem(
  db: Db,
  shopId: string,
  id: string,
): Promise<Item> {
  const item = (await readItems(db, shopId, [id])).get(id);
  if (!item) throw notFound(itemsReasons.notFound());
  return item;
}
