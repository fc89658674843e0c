import { type RawBuilder, sql } from 'kysely';

import { pages } from '../../../db/pages';
import type { Db, Tables } from '../../../db/tables';
import type { ShopRow } from '../../accounts/tables';

import type { Value } from './packing';

export interface Column<T extends Value = Value> {
  /** An expression on one row. It is never a user's text. */
  sql: string;
  convert(stored: unknown, timeZone: string): T;
}

export const numberColumn = (expression: string): Column<number> => ({
  sql: expression,
  convert: stored => Number(stored ?? 0),
});

export const textColumn = (
  expression: string,
  convert: (text: string, timeZone: string) => string = text => text,
): Column<string> => ({
  sql: expression,
  convert: (stored, timeZone) => convert(String(stored ?? ''), timeZone),
});

export interface ShopDb {
  db: Db;
  shop: ShopRow;
}

/** What a copy can no longer be trusted for. */
export interface Changes {
  /** This day and all after it. */
  fromDay?: string | null;
  /** These rows, which are read afresh and hide copied ones with the same `id`. */
  rows?: Stretch;
}

/** Rows that follow an index, from the first key's value `from`. */
export interface Stretch {
  keys: [string, ...string[]];
  from?: string;
  where: RawBuilder<boolean>;
}

export type Columns = Record<string, Column> & { day: Column<string> };

/** A table too long to scan for each question. */
export interface Source<C extends Columns = Columns> {
  table: keyof Tables;
  columns: C;
  /** The rows from one day up to, not including, another, in order of day. */
  days(since: string, until: string, timeZone: string): Stretch;
  /** A counter of the shop's, which moves with each change. */
  mark(shop: ShopRow): number;
  changesSince(from: ShopDb, mark: number): Promise<Changes>;
  /** The first day that is not to be copied yet. */
  openFrom(from: ShopDb, now: Date): Promise<string>;
}

/** Before and after every day. */
export const DAWN = '';
export const DUSK = '9999';

/** Reads some of a source's columns from its own table, a page at a time. */
export async function* readRows(
  { db, shop }: ShopDb,
  source: Source,
  names: readonly string[],
  { keys, from, where }: Stretch,
): AsyncGenerator<Value[][]> {
  const columns = names.map((name, at) => ({
    ...(source.columns[name] as Column),
    alias: `c${at}`,
  }));
  const query = db
    .selectFrom(source.table)
    .select([
      ...keys.map(key => sql.ref(key).as(key)),
      ...columns.map(column => sql.raw(column.sql).as(column.alias)),
    ])
    .where(sql.ref('shopId'), '=', shop.id)
    .where(where)
    .$castTo<Record<string, unknown>>();
  for await (const rows of pages(query, keys, from)) {
    yield rows.map(row =>
      columns.map(({ convert, alias }) => convert(row[alias], shop.timeZone)),
    );
  }
}
