import { day } from '@consign/domain/api/fields';
import { type Condition, itemStatus } from '@consign/domain/items/schemas';
import { brandKey, suggestPrice } from '@consign/domain/items/suggested-price';
import {
  addDays,
  type DayRange,
  dayStart,
} from '@consign/domain/time/shop-time';

import type { Sql } from '@app/db/database';
import { searchClause } from '@app/db/items';
import {
  type Clause,
  itemsWhere,
  type RecordSource,
} from '@app/db/record-source';

import type { StockFilters } from './params';

export function textClause(text: string): Clause | undefined {
  const typed = text.trim();
  return typed ? searchClause(typed) : undefined;
}

/** The status that a URL asks for; undefined stands for all of them. */
export const filteredStatus = ({ status }: StockFilters): string | undefined =>
  status === 'all' ? undefined : itemStatus.catch('in_stock').parse(status);

/** The days that a URL asks for; one that is no date is left out. */
export const filteredDays = (filters: StockFilters): Partial<DayRange> => ({
  from: day.safeParse(filters.from).data,
  to: day.safeParse(filters.to).data,
});

/** Answered from an index, so that no record is read. */
const DEPOSITED_BEFORE = `SELECT n FROM items WHERE data ->> 'depositedOn' < ?`;

export function stockSource(
  filters: StockFilters,
  text: string,
  timeZone: string,
): RecordSource {
  const { brand, size, consignorId } = filters;
  const status = filteredStatus(filters);
  const { from, to } = filteredDays(filters);
  const after = to && addDays(to, 1);
  // Without statistics, SQLite would walk a status's pieces to find a consignor's.
  const statusColumn = consignorId ? '+status' : 'status';
  return itemsWhere(
    status && [`${statusColumn} = ?`, status],
    brand && ['brand_key = ?', brandKey(brand)],
    size && ['size = ? COLLATE NOCASE', size],
    consignorId && ['consignor_id = ?', consignorId],
    // By `entryDay`: the earlier of a piece's record and its deposit.
    from && [
      `created_at >= ? AND +n NOT IN (${DEPOSITED_BEFORE})`,
      dayStart(from, timeZone),
      from,
    ],
    after && [
      `(created_at < ? OR +n IN (${DEPOSITED_BEFORE}))`,
      dayStart(after, timeZone),
      after,
    ],
    textClause(text),
  );
}

/** Every brand or size in the shop, by jumping through its index. */
export async function usedValues(
  db: Sql,
  column: 'brand' | 'size',
): Promise<string[]> {
  const key = column === 'brand' ? 'brand_key' : column;
  const rows = await db.all<{ value: string }>(
    `WITH RECURSIVE used (key) AS (
       SELECT min(${key}) FROM items WHERE ${key} > ''
       UNION ALL
       SELECT (SELECT min(${key}) FROM items WHERE ${key} > key)
       FROM used WHERE key IS NOT NULL)
     SELECT (SELECT ${column} FROM items WHERE ${key} = key LIMIT 1) AS value
     FROM used WHERE key IS NOT NULL`,
  );
  return rows.map(row => row.value);
}

export async function suggestedPrice(
  db: Sql,
  brand: string,
  condition: Condition | null,
): Promise<number | null> {
  if (!brandKey(brand) || !condition) return null;
  const sold = await db.all<{ price: number }>(
    `SELECT sold_price AS price FROM items
     WHERE brand_key = ? AND status = 'sold' AND condition = ?
       AND sold_price IS NOT NULL`,
    [brandKey(brand), condition],
  );
  return suggestPrice(sold.map(row => row.price));
}
