import type { Consignor } from '@consign/domain/consignors/schemas';
import type { Hold } from '@consign/domain/holds/schemas';
import { labelSizeDiffers } from '@consign/domain/items/label';
import type { Item } from '@consign/domain/items/schemas';
import { itemWords } from '@consign/domain/items/search';
import { brandKey } from '@consign/domain/items/suggested-price';
import type { Lot } from '@consign/domain/lots/schemas';
import type { Photo } from '@consign/domain/photos/schemas';
import type { RegisterContent } from '@consign/domain/police-register/schemas';
import type { Promotion } from '@consign/domain/promotions/schemas';
import { fold } from '@consign/domain/text/words';

import { LIST, type Sql } from './database';

/** During a download, a search waits for the statement under way. */
const ROWS_AT_ONCE = 500;

type Columns<T> = Record<string, (record: T, place: number) => unknown>;

/**
 * Writes any number of records by id, many to a statement, far faster than a batch.
 * With `json_each`, a row would be parsed again for each of its columns.
 */
async function upsert<T extends { id: string }>(
  tx: Sql,
  table: string,
  records: readonly T[],
  own: Columns<T>,
  replaceIf = 'true',
): Promise<void> {
  if (records.length === 0) return;
  const columns: Columns<T> = { ...own, data: record => record };
  const names = Object.keys(columns);
  const readers = Object.values(columns);
  const rows = records.map((record, place) => [
    record.id,
    ...readers.map(read => read(record, place)),
  ]);
  const statement = `INSERT INTO ${table} (id, ${names.join()})
     SELECT value ->> 0, ${names.map((_, at) => `value ->> ${at + 1}`).join()}
     FROM jsonb_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE
     SET ${names
       .filter(name => name !== 'n')
       .map(name => `${name} = excluded.${name}`)
       .join()}
     WHERE ${replaceIf}`;
  for (let at = 0; at < rows.length; at += ROWS_AT_ONCE)
    await tx.run(statement, [
      JSON.stringify(rows.slice(at, at + ROWS_AT_ONCE)),
    ]);
}

async function insertPairs(tx: Sql, into: string, pairs: string[][]) {
  if (pairs.length === 0) return;
  await tx.run(
    `INSERT OR IGNORE INTO ${into} SELECT value ->> 0, value ->> 1 FROM json_each(?)`,
    [JSON.stringify(pairs)],
  );
}

/** New pieces are numbered from `firstN`, or else after the last. */
export async function storeItems(
  tx: Sql,
  items: readonly Item[],
  firstN?: number,
): Promise<void> {
  if (items.length === 0) return;
  const stored = upsert(tx, 'items', items, {
    n: (_, place) => firstN && firstN + place,
    sku: item => item.sku,
    code: item => item.code,
    status: item => item.status,
    brand: item => item.brand,
    brand_key: item => brandKey(item.brand),
    size: item => item.size,
    condition: item => item.condition,
    consignor_id: item => item.consignorId,
    lot_id: item => item.lotId,
    created_at: item => item.createdAt,
    sale_price: item => item.salePrice,
    label_printed_price: item => item.labelPrintedPrice,
    label_size_differs: item => Number(labelSizeDiffers(item)),
    sold_price: item => item.soldPrice,
  });
  // Worked out while the database writes.
  const words = items.map(item => [item.id, itemWords(item).join(' ')]);
  await stored;
  await tx.run(
    `INSERT OR REPLACE INTO item_words (rowid, words)
     SELECT n, value FROM json_each(?) CROSS JOIN items ON items.id = key
     ORDER BY n`,
    [JSON.stringify(Object.fromEntries(words))],
  );
  const photos = items.flatMap(item => item.photos.map(id => [id, item.id]));
  await insertPairs(tx, 'item_photos', photos);
}

const REINDEXED_AT_ONCE = 5000;

/** For a database whose pieces were indexed by an earlier `itemWords`. */
export async function reindexItems(tx: Sql): Promise<void> {
  for (let after = 0; ;) {
    const rows = await tx.all<{
      n: number;
      title: string;
      brand: string;
      size: string;
    }>(
      `SELECT n, data ->> 'title' AS title, brand, size FROM items
       WHERE n > ? ORDER BY n LIMIT ${REINDEXED_AT_ONCE}`,
      [after],
    );
    const last = rows.at(-1);
    if (!last) return;
    await tx.run(
      `INSERT OR REPLACE INTO item_words (rowid, words)
       SELECT value ->> 0, value ->> 1 FROM json_each(?)`,
      [JSON.stringify(rows.map(row => [row.n, itemWords(row).join(' ')]))],
    );
    after = last.n;
  }
}

export async function removeItems(
  tx: Sql,
  ids: readonly string[],
): Promise<void> {
  if (ids.length === 0) return;
  const list = [JSON.stringify(ids)];
  await tx.run(
    `DELETE FROM item_words WHERE rowid IN (SELECT n FROM items WHERE id IN ${LIST})`,
    list,
  );
  await tx.run(`DELETE FROM items WHERE id IN ${LIST}`, list);
}

export const storeConsignors = (
  tx: Sql,
  consignors: readonly Consignor[],
): Promise<void> =>
  upsert(tx, 'consignors', consignors, {
    name: consignor => consignor.name,
    name_key: consignor => fold(consignor.name),
  });

/** `writeId` is the outbox write that made them, or null for the server's. */
export const storeLots = (
  tx: Sql,
  lots: readonly Lot[],
  writeId: number | null,
): Promise<void> =>
  upsert(tx, 'lots', lots, {
    created_at: lot => lot.createdAt,
    write_id: () => writeId,
  });

export const storeHolds = (tx: Sql, holds: readonly Hold[]): Promise<void> =>
  upsert(tx, 'holds', holds, { code: hold => hold.code });

export const storePromotions = (
  tx: Sql,
  promotions: readonly Promotion[],
): Promise<void> => upsert(tx, 'promotions', promotions, {});

export const storeRegisterLines = (
  tx: Sql,
  lines: readonly (RegisterContent & { seq?: number })[],
  writeId: number | null,
): Promise<void> =>
  upsert(
    tx,
    'register_lines',
    lines,
    {
      item_id: line => line.itemId,
      corrects_id: line => line.correctsId,
      seq: line => line.seq,
      entered_at: line => line.enteredAt,
      write_id: () => writeId,
    },
    'seq IS NULL AND excluded.seq IS NOT NULL',
  );

export const storePhotos = (tx: Sql, photos: readonly Photo[]): Promise<void> =>
  insertPairs(
    tx,
    'photos (id, descriptor)',
    photos.map(photo => [photo.id, photo.descriptor]),
  );
