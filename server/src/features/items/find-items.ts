import { type Expression, sql } from 'kysely';

import type { RouteParsed } from '@consign/domain/api/route';
import type { listItems } from '@consign/domain/items/routes';
import type { Item } from '@consign/domain/items/schemas';
import { searchWords } from '@consign/domain/text/words';

import type { Db } from '../../db/tables';

import { notSold, readItem, readItems, toItem } from './rows';
import type { ItemRow } from './tables';

type Query = RouteParsed<typeof listItems>['query'];

const MAX_WORDS = 8;
/** Counting a word's pieces stops here: it is common enough. */
const COMMON = 3000;
const LAST_CHARACTER = '\u{10ffff}';

const matching = (db: Db, shopId: string, query: Query) =>
  db
    .selectFrom('items')
    .selectAll()
    .where('shopId', '=', shopId)
    .where(({ and }) =>
      and({
        id: query.id,
        status: query.status,
        consignorId: query.consignorId,
      }),
    )
    .$if((query.status ?? 'sold') !== 'sold', unsold => unsold.where(notSold));

async function newestOf(pieces: ReturnType<typeof matching>, limit: number) {
  const rows = await pieces
    .orderBy('createdAt', 'desc')
    .orderBy('sku', 'desc')
    .limit(limit)
    .execute();
  return rows.map(toItem);
}

const fits = (item: Item, query: Query) =>
  (['id', 'status', 'consignorId'] as const).every(
    name => query[name] === undefined || query[name] === item[name],
  );

const startingWith = (db: Db, shopId: string, word: string) =>
  db
    .selectFrom('itemWords')
    .where('itemWords.shopId', '=', shopId)
    .where('word', '>=', word)
    .where('word', '<', word + LAST_CHARACTER);

/** How many rows a query has, counting no further than `most`. */
async function countUpTo(
  db: Db,
  rows: { limit(most: number): Expression<unknown> },
  most: number,
) {
  const counted = await sql<{ count: number }>`
    select count(*) as count from ${rows.limit(most)} as found`.execute(db);
  return counted.rows[0]?.count ?? 0;
}

/** The word with the fewest pieces; null if the filters leave fewer still. */
async function rarestWord(
  db: Db,
  shopId: string,
  words: string[],
  query: Query,
) {
  const filtered = Boolean(query.id ?? query.status ?? query.consignorId);
  let rarest = words[0] ?? null;
  if (!filtered && words.length === 1) return rarest;
  let fewest = COMMON;
  for (const word of words) {
    const count = await countUpTo(
      db,
      startingWith(db, shopId, word).select('word'),
      fewest,
    );
    if (count < fewest) [rarest, fewest] = [word, count];
  }
  const kept = matching(db, shopId, query).clearSelect().select('shopId');
  return filtered && (await countUpTo(db, kept, fewest)) < fewest
    ? null
    : rarest;
}

/** Walks the shortest list that holds every match, and stops at the limit. */
async function byWords(db: Db, shopId: string, text: string, query: Query) {
  const words = [...new Set(searchWords(text))].slice(0, MAX_WORDS);
  if (words.length === 0) return [];
  const hasWords = sql<boolean>`${sql.join(
    words.map(word => sql`words like ${`% ${word}%`}`),
    sql` and `,
  )}`;
  const lead = await rarestWord(db, shopId, words, query);
  if (lead === null)
    return newestOf(matching(db, shopId, query).where(hasWords), query.limit);

  // As a scalar subquery, it is a lookup by key whatever the planner believes.
  const piece = matching(db, shopId, query)
    .clearSelect()
    .select('id')
    .where('sku', '=', sql.ref<string>('itemWords.sku'));
  const rows = await startingWith(db, shopId, lead)
    .select(piece.as('id'))
    .where(hasWords)
    .where(piece, 'is not', null)
    .orderBy('word')
    .orderBy('sku')
    // A piece with two words that start alike comes twice.
    .limit(query.limit * 2)
    .execute();
  const ids = [...new Set(rows.flatMap(row => row.id ?? []))].slice(
    0,
    query.limit,
  );
  return [...(await readItems(db, shopId, ids)).values()].sort((a, b) =>
    b.createdAt + b.sku > a.createdAt + a.sku ? 1 : -1,
  );
}

/** The label of a merged piece finds the piece that was kept. */
async function byCode(db: Db, shopId: string, code: string, query: Query) {
  const all = db.selectFrom('items').selectAll().where('shopId', '=', shopId);
  const { rows } = await sql<ItemRow>`select * from ${all
    .where('sku', '=', code)
    .unionAll(all.where('code', '=', code))} as found limit 5000`.execute(db);
  const items: Item[] = [];
  for (const row of rows) {
    let item = toItem(row);
    while (item.mergedIntoId && query.status !== 'merged') {
      item = await readItem(db, shopId, item.mergedIntoId);
    }
    if (fits(item, query)) items.push(item);
  }
  const onSale = (item: Item) => Number(item.status === 'in_stock');
  return items.sort((a, b) => onSale(b) - onSale(a));
}

export async function findItems(
  db: Db,
  shopId: string,
  query: Query,
): Promise<Item[]> {
  if (query.q) {
    const found = [
      ...(await byCode(db, shopId, query.q, query)),
      ...(await byWords(db, shopId, query.q, query)),
    ];
    const once = new Map(found.map(item => [item.id, item]));
    return [...once.values()].slice(0, query.limit);
  }
  const last = query.before && (await readItem(db, shopId, query.before));
  let page = matching(db, shopId, query);
  if (last) {
    page = page.where(
      sql<boolean>`(created_at, sku) < (${last.createdAt}, ${last.sku})`,
    );
  }
  return newestOf(page, query.limit);
}
