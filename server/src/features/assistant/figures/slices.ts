import { type RawBuilder, sql } from 'kysely';

import type { Order } from '@consign/domain/assistant/query';
import { addDays, type DayRange } from '@consign/domain/time/shop-time';

import { letOthersRun } from '../../../let-others-run';
import { inDays } from '../../sales/reports';
import type { Scope } from '../scope';

// SQLite blocks every till while a query runs, so long tables are read in slices.

export const sliceSizes = { sales: 2000, pieces: 4000 };

export type Sql = RawBuilder<unknown>;

export const allOf = (...conditions: (Sql | false | undefined)[]): Sql =>
  sql`(${sql.join([sql`true`, ...conditions.filter(Boolean)], sql` and `)})`;

/** Cuts a range of days wherever enough has been sold. */
export async function* daySlices(
  { db, shop }: Scope,
  range: Partial<DayRange>,
  { latestFirst = false } = {},
): AsyncGenerator<Partial<DayRange>> {
  const days = await db
    .selectFrom('saleDays')
    .select(['day', 'count'])
    .where('shopId', '=', shop.id)
    .where(inDays(range))
    .orderBy('day')
    .execute();
  const slices: Partial<DayRange>[] = [];
  let { from } = range;
  let sales = 0;
  for (const { day, count } of days) {
    if (sales >= sliceSizes.sales) {
      slices.push({ from, to: addDays(day, -1) });
      [from, sales] = [day, 0];
    }
    sales += count;
  }
  slices.push({ from, to: range.to });
  for (const slice of latestFirst ? slices.reverse() : slices) {
    yield slice;
    await letOthersRun();
  }
}

/**
 * Conditions that cut `items` by order of entry, since an import enters
 * thousands in one instant. Each has one lower and one upper bound: given
 * two, SQLite may follow the wider.
 */
export async function* pieceSlices(
  { db, shop }: Scope,
  {
    start,
    end,
    status,
  }: { start: string; end: string; status?: 'in_stock' | 'reserved' },
): AsyncGenerator<Sql> {
  // The second test of status names the partial index.
  const pieces = allOf(
    sql`shop_id = ${shop.id}`,
    status && sql`status = ${sql.lit(status)} and status <> 'sold'`,
  );
  let lower = sql`created_at >= ${start}`;
  for (;;) {
    const rest = allOf(pieces, lower, sql`created_at < ${end}`);
    const { rows } = await sql<{ createdAt: string; sku: string }>`
      select created_at, sku from items where ${rest} order by created_at, sku
      limit 1 offset ${sql.lit(sliceSizes.pieces)}`.execute(db);
    const [last] = rows;
    if (!last) return yield rest;
    const bound = sql`(${last.createdAt}, ${last.sku})`;
    yield allOf(pieces, lower, sql`(created_at, sku) <= ${bound}`);
    lower = sql`(created_at, sku) > ${bound}`;
    await letOthersRun();
  }
}

/** The rows of one table that a query is about, a slice at a time. */
export interface Rows {
  table: 'sale_lines' | 'payments' | 'items';
  slices: AsyncIterable<Sql>;
}

interface Sums {
  key: string;
  subKey: string;
  top: number;
  per: number;
}

/** Sums for each value of the `keys`, which come back as `key` and `subKey`. A group may come several times. */
export async function addUp(
  { db }: Scope,
  { table, slices }: Rows,
  { keys, top, per }: { keys: (Sql | undefined)[]; top: Sql; per: Sql },
): Promise<Sums[]> {
  const [key, subKey] = [0, 1].map(
    at => sql`coalesce(${keys[at] ?? sql`''`}, '')`,
  );
  const groups = keys.flatMap((each, at) => (each ? at + 1 : []));
  const groupBy = groups.length > 0 ? `group by ${groups.join()}` : '';
  const sums: Sums[][] = [];
  for await (const where of slices) {
    const { rows } = await sql<Sums>`
      select ${key} as key, ${subKey} as sub_key,
        coalesce(${top}, 0) as top, coalesce(${per}, 0) as per
      from ${sql.raw(table)} where ${where} ${sql.raw(groupBy)}`.execute(db);
    sums.push(rows);
  }
  return sums.flat();
}

export interface Wanted {
  order: Order;
  limit: number;
}

export const byAmount = (order: Order): boolean =>
  order === 'highest' || order === 'lowest';
export const isRising = (order: Order): boolean =>
  order === 'lowest' || order === 'oldest';

/** For rows with a `value` and a `time`. Of equal amounts, the latest goes first. */
export const orderBy = (order: Order): Sql =>
  sql.raw(
    `order by ${byAmount(order) ? 'value' : 'time'} ${isRising(order) ? 'asc' : 'desc'}, time desc`,
  );

/**
 * The first rows of all slices, given the first of each. It stops early
 * if the slices come `inOrder`.
 */
export async function firstRows<Row extends { value: number; time: string }>(
  { db }: Scope,
  { slices }: Rows,
  { order, limit, inOrder }: Wanted & { inOrder: boolean },
  select: (where: Sql, mayRank: (value: Sql) => Sql) => RawBuilder<Row>,
): Promise<Row[]> {
  const sign = isRising(order) ? 1 : -1;
  const byTime = (a: Row, b: Row) =>
    Number(a.time > b.time) - Number(a.time < b.time);
  let first: Row[] = [];
  // Rows that cannot beat the last one kept are dropped before they are sorted.
  function mayRank(value: Sql) {
    const last = first[limit - 1];
    return last && byAmount(order)
      ? sql`${value} ${sql.raw(sign > 0 ? '<=' : '>=')} ${sql.lit(last.value)}`
      : sql`true`;
  }
  for await (const where of slices) {
    const { rows } =
      await sql<Row>`${select(where, mayRank)} limit ${sql.lit(limit)}`.execute(
        db,
      );
    first = [...first, ...rows]
      .sort(
        (a, b) =>
          sign * (byAmount(order) ? a.value - b.value : byTime(a, b)) ||
          byTime(b, a),
      )
      .slice(0, limit);
    if (inOrder && first.length === limit) break;
  }
  return first;
}
