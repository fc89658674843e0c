import { type RawBuilder, sql, type SqlBool } from 'kysely';

import type {
  Bounds,
  Filters,
  Grouping,
  Named,
} from '@consign/domain/assistant/query';
import type { Tally } from '@consign/domain/assistant/tallies';
import { withPlurals } from '@consign/domain/assistant/vocabulary/pieces';
import { shopClock } from '@consign/domain/time/shop-time';

import type { Scope } from '../scope';

export type Condition = RawBuilder<SqlBool>;

type PieceTable = 'items' | 'sale_lines';

export const allOf = (
  conditions: (Condition | undefined | false | null | '')[],
): Condition =>
  sql`${sql.join([sql`true`, ...conditions.filter(Boolean)], sql` and `)}`;

/** Undefined, and so no condition, without values. `column` is never a user's text. */
export const oneOf = (
  column: string,
  values?: readonly (string | Named)[],
): Condition | undefined =>
  values &&
  sql`${sql.raw(column)} in (${sql.join(values.map(value => (typeof value === 'string' ? value : value.id)))})`;

export const within = (
  column: string,
  bounds?: Bounds,
): Condition | undefined =>
  bounds &&
  sql`${sql.raw(column)} between ${bounds.min ?? 0} and ${bounds.max ?? 2_000_000_000}`;

/** The title must hold the letters, and the word index says whether they are a whole word. */
function titled(shopId: string, table: PieceTable, group: string[]): Condition {
  const indexed = [
    ...group,
    ...(group.includes('tshirt') ? ['shirt'] : []),
  ].flatMap(withPlurals);
  // SQLite cannot ignore accents, so the one letter of these words that takes any is a wildcard.
  const patterns = group.flatMap(word =>
    word === 'tshirt' ? [word, 't_shirt'] : word.replace(/e/g, '_'),
  );
  const inTitle = patterns.map(
    pattern => sql`lower(title) like ${`%${pattern}%`}`,
  );
  return sql`(${sql.join(inTitle, sql` or `)}) and exists (select 1 from item_words
    where item_words.shop_id = ${shopId} and word in (${sql.join(indexed)}) and item_words.sku = ${sql.raw(table)}.sku)`;
}

const OWNERSHIP = `case when consignor_id is null then 'own' else 'consigned' end`;

/** The columns that `items` and `sale_lines` share. */
export const pieceKeys: Partial<Record<Grouping, string>> = {
  brand: 'brand_key',
  size: 'upper(size)',
  condition: 'condition',
  ownership: OWNERSHIP,
  consignor: 'consignor_id',
};

export const pieceConditions = (
  shopId: string,
  table: PieceTable,
  filters: Filters,
): Condition =>
  allOf([
    oneOf('brand_key', filters.brand),
    oneOf('lower(size)', filters.size),
    oneOf('condition', filters.condition),
    oneOf(OWNERSHIP, filters.ownership),
    oneOf('consignor_id', filters.consignor),
    filters.sku && sql`sku = ${filters.sku}`,
    ...(filters.title ?? []).map(group => titled(shopId, table, group)),
  ]);

/** A key that cuts UTC instants finely enough for `onShopClock` to place them. */
export function instantKey(column: string, { shop }: Scope): string {
  const isWholeHours =
    shopClock(shop.createdAt, shop.timeZone).slice(14) ===
    shop.createdAt.slice(14, 16);
  return `substr(${column}, 1, ${isWholeHours ? 13 : 16})`;
}

/** Turns `instantKey`s into the shop's days or hours. */
export const onShopClock = (
  tallies: Tally[],
  part: 'day' | 'hour',
  { shop }: Scope,
): Tally[] =>
  tallies.map(tally => {
    const clock = shopClock(`${tally.key.padEnd(16, ':00')}Z`, shop.timeZone);
    return {
      ...tally,
      key: part === 'day' ? clock.slice(0, 10) : clock.slice(11, 13),
    };
  });

export interface Sums {
  table: string;
  where: Condition;
  /** Aggregates. These three are never a user's text. */
  top: string;
  per: string;
  key?: string;
}

export async function tallyRows(
  { db, shop }: Scope,
  { table, where, top, per, key }: Sums,
): Promise<Tally[]> {
  const { rows } = await sql<Omit<Tally, 'key'> & { key: string | null }>`
    select ${sql.raw(key ?? `''`)} as key, '' as label, coalesce(${sql.raw(top)}, 0) as top, coalesce(${sql.raw(per)}, 0) as per
    from ${sql.raw(table)} where shop_id = ${shop.id} and ${where} ${sql.raw(key ? 'group by 1' : '')}`.execute(
    db,
  );
  return rows.map(row => ({ ...row, key: row.key ?? '' }));
}
