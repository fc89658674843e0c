import { codeForms, codeStarts } from '@consign/domain/items/code-forms';
import type { Item, ItemStatus } from '@consign/domain/items/schemas';
import {
  nameTerms,
  searchReadings,
  type SearchTerm,
  SHORTEST_NAME,
} from '@consign/domain/text/search-terms';

import { LIST, selectRecords, type Sql, type SqlValue } from './database';
import type { Clause } from './record-source';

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

/** The `n` of the piece that `findItemByCode` gives. */
const byLabel = (code: string, except: readonly string[] = []): Clause => [
  `WITH RECURSIVE forms AS (SELECT key AS place, value FROM json_each(?)),
   found (n, place) AS (
     SELECT n, 2 * place FROM forms CROSS JOIN items ON sku = value
     UNION
     SELECT n, 2 * place + 1 FROM forms CROSS JOIN items ON code = value
     UNION
     SELECT kept.n, place FROM found CROSS JOIN items merged USING (n)
     CROSS JOIN items kept ON kept.id = merged.data ->> 'mergedIntoId'
     WHERE merged.status = 'merged')
   SELECT n FROM found CROSS JOIN items USING (n)
   ORDER BY status = 'merged', place > 0, status <> 'in_stock', id IN ${LIST}, place
   LIMIT 1`,
  JSON.stringify(codeForms(code)),
  JSON.stringify(except),
];

/**
 * The piece that a label stands for. A merged piece's label finds the one that
 * was kept. Imported pieces can share a code: one in stock, and not among
 * `except`, comes first.
 */
export async function findItemByCode(
  db: Sql,
  code: string,
  { except }: { except?: readonly string[] } = {},
): Promise<Item | null> {
  const [labelled, ...params] = byLabel(code, except);
  const [item] = await selectItems(db, `WHERE n = (${labelled})`, params);
  return item ?? null;
}

const termQuery = ({ start, others }: SearchTerm) =>
  `(${[`"${start}"*`, ...others.map(word => `"${word}"`)].join(' OR ')})`;

/** A search, as FTS5 takes it. */
export const wordsQuery = (text: string): string =>
  searchReadings(text)
    .map(terms => `(${terms.map(termQuery).join(' AND ')})`)
    .join(' OR ') || '""';

const BY_WORDS = 'SELECT rowid FROM item_words WHERE item_words MATCH ?';

/**
 * The `n` of pieces for which some words name the consignor, and the rest the
 * piece. Where words alone find pieces, a name must be whole: `robe` is not Robert.
 */
function byConsignor(text: string): Clause {
  const terms = nameTerms(text);
  const leading = terms.filter(({ start }) => start.length >= SHORTEST_NAME);
  const named = `' ' || replace(name_key, '-', ' ') || ' ' LIKE '% ' || ? || (SELECT * FROM ending)`;
  return [
    `WITH ending AS MATERIALIZED (SELECT iif(EXISTS (${BY_WORDS}), ' %', '%'))
     SELECT n FROM consignors CROSS JOIN items ON consignor_id = consignors.id
     WHERE (${leading.map(() => named).join(' OR ') || 'false'})
       ${terms.map(() => `AND (${named} OR +n IN (${BY_WORDS}))`).join(' ')}`,
    wordsQuery(text),
    ...leading.map(({ start }) => start),
    ...terms.flatMap(term => [term.start, termQuery(term)]),
  ];
}

const startingWith = (column: 'sku' | 'code') =>
  `SELECT n FROM json_each(?) CROSS JOIN items
   ON ${column} >= value AND ${column} < value || char(0x10ffff)`;

/** A condition on `items` for all that `searchItems` would find. */
export function searchClause(typed: string): Clause {
  const [consigned, ...names] = byConsignor(typed);
  const forms = JSON.stringify(codeForms(typed));
  const starts = JSON.stringify(codeStarts(typed));
  return [
    // The plus sign keeps SQLite on its index, from which it reads no record.
    `+items.n IN (${BY_WORDS}
       UNION ALL SELECT n FROM items WHERE sku IN ${LIST} OR code IN ${LIST}
       UNION ALL ${startingWith('sku')} UNION ALL ${startingWith('code')}
       UNION ALL SELECT n FROM (${consigned}))`,
    wordsQuery(typed),
    forms,
    forms,
    starts,
    starts,
    ...names,
  ];
}

/** Finds by code, then by words, by the start of a code and by consignor; newest first. */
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

  const [labelled, ...forms] = byLabel(typed);
  const [consigned, ...names] = byConsignor(typed);
  const ways: Clause[] = [
    [`items WHERE n = (${labelled}) AND ${wanted}`, ...forms],
    [
      `item_words CROSS JOIN items ON n = item_words.rowid
       WHERE item_words MATCH ? AND ${wanted} ORDER BY item_words.rowid DESC`,
      wordsQuery(typed),
    ],
    ...codeStarts(typed).flatMap(start =>
      ['sku', 'code'].map((column): Clause => [
        `items WHERE ${column} >= ? AND ${column} < ? AND ${wanted} ORDER BY ${column} DESC`,
        start,
        `${start}\u{10ffff}`,
      ]),
    ),
    [`items WHERE n IN (${consigned}) AND ${wanted} ORDER BY n DESC`, ...names],
  ];
  // One trip to the database, which tries each way in turn and stops once it has enough.
  const inTurn = ways
    .map(([way]) => `SELECT data FROM (SELECT data FROM ${way} LIMIT ?)`)
    .join(' UNION ALL ');
  return selectRecords(db, `SELECT DISTINCT data FROM (${inTurn}) LIMIT ?`, [
    ...ways.flatMap(([, ...params]) => [...params, ...rest]),
    limit,
  ]);
}
