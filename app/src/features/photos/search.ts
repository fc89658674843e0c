import pLimit from 'p-limit';

import type { Item } from '@consign/domain/items/schemas';
import { closest, readDescriptors } from '@consign/domain/photos/photo-index';
import { DESCRIPTOR_LENGTH } from '@consign/domain/photos/schemas';

import type { Sql } from '@app/db/database';

const PAGE = 10_000;
const RESULTS = 10;

/** Every descriptor of a shop, in memory: 6.4 MB for 100,000 photos. */
interface Index {
  values: Uint8Array;
  /** The `n` of each descriptor's row. */
  rows: number[];
}

const indexes = new WeakMap<Sql, Index>();
const inTurn = pLimit(1);

/** Reads the descriptors that came since the last time. Rows are only ever added. */
export const loadIndex = (db: Sql): Promise<Index> =>
  inTurn(async () => {
    let index = indexes.get(db) ?? { values: new Uint8Array(), rows: [] };
    // In pages, so that a scan at the till never waits long for the database.
    for (;;) {
      const page = await db.first<{ rows: string; joined: string | null }>(
        `SELECT json_group_array(n) AS rows, group_concat(descriptor, '') AS joined
         FROM (SELECT n, descriptor FROM photos WHERE n > ? ORDER BY n LIMIT ${PAGE})`,
        [index.rows.at(-1) ?? 0],
      );
      if (!page?.joined) return index;
      const rows = index.rows.concat(JSON.parse(page.rows));
      const values = new Uint8Array(rows.length * DESCRIPTOR_LENGTH);
      values.set(index.values);
      values.set(readDescriptors(page.joined), index.values.length);
      index = { values, rows };
      indexes.set(db, index);
    }
  });

/** The pieces in stock that still have these photos, in the photos' order. */
async function piecesShownIn(db: Sql, rows: number[]): Promise<Item[]> {
  const found = await db.all<{ photoId: string; data: string }>(
    `SELECT photos.id AS photoId, items.data FROM json_each(?) AS wanted
     CROSS JOIN photos ON photos.n = wanted.value
     CROSS JOIN item_photos ON item_photos.photo_id = photos.id
     CROSS JOIN items ON items.id = item_photos.item_id
     WHERE +items.status = 'in_stock' ORDER BY wanted.key LIMIT 500`,
    [JSON.stringify(rows)],
  );
  const pieces = new Map<string, Item>();
  for (const { photoId, data } of found) {
    const item: Item = JSON.parse(data);
    if (item.photos.includes(photoId)) pieces.set(item.id, item);
  }
  return [...pieces.values()];
}

/** The pieces in stock that look most like a photo, the closest first. */
export async function searchByPhoto(
  db: Sql,
  descriptor: string,
): Promise<Item[]> {
  const { values, rows } = await loadIndex(db);
  // In an old shop, most of the closest photos are of pieces long sold.
  for (let count = 60; ; count *= 10) {
    const matches = closest(values, descriptor, count);
    const pieces = await piecesShownIn(
      db,
      matches.map(match => rows[match.place]!),
    );
    if (pieces.length >= RESULTS || count >= rows.length)
      return pieces.slice(0, RESULTS);
  }
}
