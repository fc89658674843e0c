import { type Expression, sql } from 'kysely';

import type { RouteParsed } from '@consign/domain/api/route';
import { codeForms, codeStarts } from '@consign/domain/items/code-forms';
import type { listItems } from '@consign/domain/items/routes';
import type { Item } from '@consign/domain/items/schemas';
import {
  nameTerms,
  searchReadings,
  type SearchTerm,
  SHORTEST_NAME,
} from '@consign/domain/text/search-terms';
import { searchWords } from '@consign/domain/text/words';

import type { Db } from '../../db/tables';

import { notSold, readItem, readItems, toItem } from './rows';
import type { ItemRow } from './tables';

type Query = RouteParsed<typeof listItems>['query'];

const MOST_CONSIGNORS = 10;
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

/** What every word that matches a term starts with. */
function sharedStart({ start, others }: SearchTerm): string {
  let shared = start;
  while (!others.every(word => word.startsWith(shared)))
    shared = shared.slice(0, -1);
  return shared;
}

function hasTerms(terms: SearchTerm[]) {
  const hasTerm = ({ start, others }: SearchTerm) =>
    sql`(${sql.join(
      [`% ${start}%`, ...others.map(word => `% ${word} %`)].map(
        pattern => sql`words || ' ' like ${pattern}`,
      ),
      sql` or `,
    )})`;
  return sql<boolean>`${sql.join([sql`true`, ...terms.map(hasTerm)], sql` and `)}`;
}

/** Walks the shortest list that holds every match, and stops at the limit. */
async function byWords(
  db: Db,
  shopId: string,
  terms: SearchTerm[],
  query: Query,
) {
  const hasWords = hasTerms(terms);
  const lead = await rarestWord(db, shopId, terms.map(sharedStart), query);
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
  const forms = codeForms(code);
  if (forms.length === 0) return [];
  const all = db.selectFrom('items').selectAll().where('shopId', '=', shopId);
  const { rows } = await sql<ItemRow>`select * from ${all
    .where('sku', 'in', forms)
    .unionAll(all.where('code', 'in', forms))} as found limit 5000`.execute(db);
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

async function byCodeStart(
  db: Db,
  shopId: string,
  start: string,
  query: Query,
) {
  // The range finds the rows by the index, in any collation, and `substr` makes sure.
  const from = (column: 'sku' | 'code') =>
    matching(db, shopId, query)
      .where(column, '>=', start)
      .where(column, '<=', `${start}zzzz`)
      .where(
        sql`substr(${sql.ref(column)}, 1, ${sql.lit([...start].length)})`,
        '=',
        start,
      )
      .orderBy(column, 'desc')
      .limit(query.limit)
      .execute();
  return [...(await from('sku')), ...(await from('code'))].map(toItem);
}

/** Some words name the consignor, and the rest the piece. With `whole`, `robe` is not Robert. */
async function byConsignor(
  db: Db,
  shopId: string,
  terms: SearchTerm[],
  query: Query,
  whole: boolean,
) {
  const consignors = await db
    .selectFrom('consignors')
    .select(['id', 'name'])
    .where('shopId', '=', shopId)
    .execute();
  const named = consignors.flatMap(({ id, name }) => {
    const own = searchWords(name);
    const inName = terms.filter(({ start }) =>
      own.some(word => (whole ? word === start : word.startsWith(start))),
    );
    return inName.some(({ start }) => start.length >= SHORTEST_NAME)
      ? { id, rest: terms.filter(term => !inName.includes(term)) }
      : [];
  });
  named.sort((a, b) => a.rest.length - b.rest.length);
  const items: Item[] = [];
  for (const { id, rest } of named.slice(0, MOST_CONSIGNORS)) {
    const theirs = matching(db, shopId, query)
      .where('consignorId', '=', id)
      .where(hasTerms(rest));
    items.push(...(await newestOf(theirs, query.limit)));
  }
  return items;
}

/** By code, then by words, by the start of a code and by consignor, until there are enough. */
async function search(db: Db, shopId: string, text: string, query: Query) {
  const labelled = await byCode(db, shopId, text, query);
  const found = new Map(labelled.map(item => [item.id, item]));
  const ways = [
    ...searchReadings(text).map(
      terms => () => byWords(db, shopId, terms, query),
    ),
    ...(labelled.length > 0
      ? []
      : [
          ...codeStarts(text).map(
            start => () => byCodeStart(db, shopId, start, query),
          ),
          () => byConsignor(db, shopId, nameTerms(text), query, found.size > 0),
        ]),
  ];
  for (const find of ways) {
    if (found.size >= query.limit) break;
    for (const item of await find()) found.set(item.id, item);
  }
  return [...found.values()].slice(0, query.limit);
}

export async function findItems(
  db: Db,
  shopId: string,
  query: Query,
): Promise<Item[]> {
  if (query.q) return search(db, shopId, query.q, query);
  const last = query.before && (await readItem(db, shopId, query.before));
  let page = matching(db, shopId, query);
  if (last) {
    page = page.where(
      sql<boolean>`(created_at, sku) < (${last.createdAt}, ${last.sku})`,
    );
  }
  return newestOf(page, query.limit);
}
