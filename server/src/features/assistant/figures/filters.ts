import { sql } from 'kysely';

import type {
  Bounds,
  Filters,
  Grouping,
  Named,
  Period,
} from '@consign/domain/assistant/query';
import { hasWords, titleWords } from '@consign/domain/assistant/titles';
import { instantAfter, shopClock } from '@consign/domain/time/shop-time';

import type { Scope } from '../scope';

import { allOf, type Rows, type Sql } from './slices';

/** Undefined, and so no condition, without values. */
export const oneOf = (
  column: Sql | undefined,
  values?: readonly (string | Named)[],
): Sql | undefined =>
  values &&
  sql`${column} in (${sql.join([null, ...values.map(value => (typeof value === 'string' ? value : value.id))])})`;

export const within = (amount: Sql, bounds?: Bounds): Sql | undefined =>
  bounds &&
  allOf(
    bounds.min !== undefined && sql`abs(${amount}) >= ${sql.lit(bounds.min)}`,
    bounds.max !== undefined && sql`abs(${amount}) <= ${sql.lit(bounds.max)}`,
  );

/** What `items` and `sale_lines` both say of a piece. As expressions, they keep a slice on its own index. */
export const pieceKeys: Partial<Record<Grouping | 'sku', Sql>> = {
  sku: sql`sku`,
  brand: sql`brand_key || ''`,
  size: sql`upper(size)`,
  condition: sql`condition`,
  consignor: sql`consignor_id || ''`,
  ownership: sql`case when consignor_id is null then 'own' else 'consigned' end`,
};

/** Gives what narrows a slice by the filters that mean the same for a piece and for a line that sold it. */
export function pieceFilter(
  { db }: Scope,
  table: Rows['table'],
  { sku, size, title, ...filters }: Filters,
): (slice: Sql) => Promise<Sql> {
  const plain = allOf(
    oneOf(pieceKeys.brand, filters.brand),
    oneOf(
      pieceKeys.size,
      size?.map(each => each.toUpperCase()),
    ),
    oneOf(pieceKeys.condition, filters.condition),
    oneOf(pieceKeys.ownership, filters.ownership),
    oneOf(pieceKeys.consignor, filters.consignor),
    oneOf(pieceKeys.sku, sku ? [sku] : undefined),
  );
  const matches = title && hasWords(title);
  const verdicts = new Map<string, boolean>();
  return async slice => {
    const where = allOf(slice, plain);
    if (!matches) return where;
    // SQL cannot fold accents or tell a T-shirt from a shirt.
    const { rows } = await sql<{ title: string }>`
      select distinct title from ${sql.raw(table)} where ${where}`.execute(db);
    const titles = rows.map(row => row.title);
    for (const each of titles)
      if (!verdicts.has(each)) verdicts.set(each, matches(titleWords(each)));
    return allOf(
      where,
      oneOf(
        sql`title`,
        titles.filter(each => verdicts.get(each)),
      ),
    );
  };
}

/** An instant of the same hour on the shop's clock, which `shopClock` can then read. */
export function sameHour({ shop, today }: Scope, instant: Sql): Sql {
  const offset = Number(shopClock(today, shop.timeZone).slice(14));
  if (offset === 0) return sql`substr(${instant}, 1, 14) || '00Z'`;
  const turn = sql.lit(String(60 - offset));
  return sql`substr(${instant}, 1, 14) || case when substr(${instant}, 15, 2) < ${turn} then '00Z' else '59Z' end`;
}

export function inHours(
  { shop }: Scope,
  instant: Sql,
  period: Period | null,
): Sql | undefined {
  if (!period?.hours) return undefined;
  const asUtc = (moment: string) =>
    Date.parse(`${shopClock(moment, shop.timeZone).replace(' ', 'T')}Z`);
  const [start, end] = period.hours.map(hour => {
    const wanted = instantAfter(period.from, hour * 3_600_000);
    const nearer = (guess: string) =>
      instantAfter(guess, Date.parse(wanted) - asUtc(guess));
    // Twice, since the first step may cross a change of the clocks.
    return nearer(nearer(wanted));
  });
  return sql`${instant} >= ${start} and ${instant} < ${end}`;
}
