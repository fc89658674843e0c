import type { Item, ItemStatus } from '@consign/domain/items/schemas';
import { searchWords } from '@consign/domain/text/words';

import { LIST, selectRecords, type Sql, type SqlValue } from './database';

/** `clauses` is the SQL that follows `FROM items`. */
export const selectItems = (
  db: Sql,
  clauses: string,
  params?: SqlValue[],
): Promise<Item[]> =>
  selectRecords(db, `SELECT items.data FROM items ${clauses}`, params);

/** In the order asked; unknown ids are left out. */
export async function getItems(
  db: Sql,
  ids: readonly string[],
): Promise<Item[]> {
  const found = await selectItems(db, `WHERE id IN ${LIST}`, [
    JSON.stringify(ids),
  ]);
  const byId = new Map(found.map(item => [item.id, item]));
  return ids.flatMap(id => byId.get(id) ?? []);
}

/**
 * The piece that a label stands for. A merged piece's label finds the one that
 * was kept. Imported pieces can share a code: one in stock, and not among
 * `except`, comes first.
 */
export async function findItemByCode(
  db: Sql,
  code: string,
  { except = [] }: { except?: readonly string[] } = {},
): Promise<Item | null> {
  const [item] = await selectRecords<Item>(
    db,
    `WITH RECURSIVE found (id, status, data, own) AS (
       SELECT id, status, data, sku = ? FROM items WHERE sku = ? OR code = ?
       UNION
       SELECT items.id, items.status, items.data, own FROM found
       JOIN items ON items.id = found.data ->> 'mergedIntoId'
       WHERE found.status = 'merged')
     SELECT data FROM found
     ORDER BY status = 'merged', own DESC, status <> 'in_stock', id IN ${LIST}
     LIMIT 1`,
    [code.trim(), code.trim(), code.trim(), JSON.stringify(except)],
  );
  return item ?? null;
}

/** A condition on `items` for pieces whose words start with those typed. */
export function wordsCondition(text: string): [sql: string, param: string] {
  return [
    'items.n IN (SELECT rowid FROM item_words WHERE item_words MATCH ?)',
    wordsQuery(text),
  ];
}

export const wordsQuery = (text: string) =>
  searchWords(text)
    .slice(0, 12)
    .map(word => `"${word}"*`)
    .join(' ') || '""';

const SKU_START = /^\d{5,}$/;

/** Finds by code, by the start of a SKU, or by the starts of words; newest first. */
export async function searchItems(
  db: Sql,
  text: string,
  { status, limit = 50 }: { status?: ItemStatus; limit?: number } = {},
): Promise<Item[]> {
  const typed = text.trim();
  if (!typed) return [];
  // The plus sign keeps SQLite from walking the status index instead.
  const wanted = status ? '+status = ?' : '+status <> ?';
  const rest = [status ?? 'merged', limit];

  const [labelled, bySku, byWords] = await Promise.all([
    findItemByCode(db, typed),
    SKU_START.test(typed)
      ? selectItems(
          db,
          `WHERE sku >= ? AND sku < ? AND ${wanted} ORDER BY sku DESC LIMIT ?`,
          [typed, `${typed}:`, ...rest],
        )
      : [],
    selectRecords<Item>(
      db,
      `SELECT data FROM item_words CROSS JOIN items ON n = item_words.rowid
       WHERE item_words MATCH ? AND ${wanted}
       ORDER BY item_words.rowid DESC LIMIT ?`,
      [wordsQuery(typed), ...rest],
    ),
  ]);
  const first =
    labelled && (!status || labelled.status === status) ? [labelled] : [];
  const once = new Map(
    [...first, ...bySku, ...byWords].map(item => [item.id, item]),
  );
  return [...once.values()].slice(0, limit);
}
