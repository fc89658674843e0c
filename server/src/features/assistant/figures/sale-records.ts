import { sql } from 'kysely';

import { type Measure, type Query } from '@consign/domain/assistant/query';
import type { DayRange } from '@consign/domain/time/shop-time';

import { inDays } from '../../sales/reports';
import type { PaymentRow, SaleLineRow } from '../../sales/tables';
import type { Scope } from '../scope';

import { oneOf } from './filters';
import { lineRows, lineSums, methodsOf, moneyRows, moneySums } from './sales';
import {
  allOf,
  byAmount,
  firstRows,
  orderBy,
  type Sql,
  type Wanted,
} from './slices';

/** A line, or the lines of one receipt that a query is about. */
export type Sold = Pick<
  SaleLineRow,
  'day' | 'kind' | 'number' | 'saleId' | 'title' | 'brand'
> & { value: number; time: string };

const isRefund = ({ measure }: Query) =>
  ['refundTotal', 'refundCount', 'piecesRefunded'].includes(measure);

export const isByPiece = ({ measure }: Query): boolean =>
  measure === 'piecesSold' || measure === 'piecesRefunded';

function paidBy({ shop }: Scope, query: Query, days: Partial<DayRange>) {
  const methods = methodsOf(query);
  if (!methods) return undefined;
  const slice = sql`shop_id = ${shop.id} and ${inDays(days)}`;
  const anyMethod = methods.map(method => sql`methods like ${`%${method}%`}`);
  return isRefund(query)
    ? sql`number in (select number from payments where ${slice} and ${oneOf(sql`method`, methods)})`
    : sql`number in (select number from sales where ${slice} and (${sql.join(anyMethod, sql` or `)}))`;
}

/**
 * Selects a `Sold` for each line or receipt, whose `value` is a sum over its
 * lines. The other columns are read only for those that pass `having`.
 */
const selectSold = (
  { shop }: Scope,
  query: Query,
  { value, where, having }: Record<'value' | 'where' | 'having', Sql>,
) => sql`
  select line.day, kind, number, sale_id, item_id, title, brand, value,
    at || (1000000000 + line.journal_seq) as time
  from (
    select day, journal_seq, min(position) as position, ${value} as value
    from sale_lines where ${where}
    group by day, journal_seq ${sql.raw(isByPiece(query) ? ', position' : '')}
    having ${having}
  ) as sums cross join sale_lines as line
  where line.shop_id = ${shop.id} and line.day = sums.day
    and line.journal_seq = sums.journal_seq and line.position = sums.position`;

/** The first receipts, refunds or sold pieces behind a query. */
export function rankedSales(
  scope: Scope,
  query: Query,
  wanted: Wanted,
): Promise<Sold[]> {
  const { order } = wanted;
  const shopId = scope.shop.id;
  const rows = lineRows(scope, query, {
    latestFirst: order !== 'oldest',
    also: days =>
      allOf(
        sql`kind = ${isRefund(query) ? 'refund' : 'sale'}`,
        paidBy(scope, query, days),
      ),
  });
  // A voided sale never happened, and a refunded piece was not sold in the end.
  const standing = isByPiece(query)
    ? sql`select count(*) from items where items.shop_id = ${shopId} and items.id = ranked.item_id
        and items.sale_id = ranked.sale_id and items.status || '' = 'sold'`
    : sql`select count(*) from sales where sales.shop_id = ${shopId}
        and sales.id = ranked.sale_id and voided_at is null`;
  const value = sql`abs(sum(price))`;
  return firstRows(
    scope,
    rows,
    { ...wanted, inOrder: !byAmount(order) },
    (slice, mayRank) => {
      const where = allOf(slice, isByPiece(query) && mayRank(sql`abs(price)`));
      const sold = selectSold(scope, query, {
        value,
        where,
        having: mayRank(value),
      });
      // The inner limit has the rows sorted first, so that only the best few are looked up.
      return sql<Sold>`
        select * from (${sold} ${orderBy(order)} limit 1000000) as ranked
        where kind = 'refund' or (${standing}) > 0`;
    },
  );
}

/** A count is made of the same receipts as an amount, which says more about each. */
const amountBehind: Partial<Record<Measure, Measure>> = {
  saleCount: 'grossRevenue',
  piecesPerSale: 'grossRevenue',
  piecesSold: 'revenue',
  refundCount: 'refundTotal',
  piecesRefunded: 'refundTotal',
};
const inMoney = (query: Query): Query => ({
  ...query,
  measure: amountBehind[query.measure] ?? query.measure,
});

/** The latest receipts or lines that add to a query's figure, each with what it adds. */
export function contributingLines(
  scope: Scope,
  query: Query,
  limit: number,
): Promise<Sold[]> {
  const value = lineSums(inMoney(query)).top;
  const having = sql`${lineSums(query).top} <> 0`;
  return firstRows(
    scope,
    lineRows(scope, query, { latestFirst: true }),
    { order: 'newest', limit, inOrder: true },
    where =>
      sql<Sold>`${selectSold(scope, query, { value, where, having })} ${orderBy('newest')}`,
  );
}

type Moved = Pick<PaymentRow, 'day' | 'kind' | 'method' | 'saleId'> & {
  value: number;
  time: string;
};

/** The same for a query by payment method. */
export async function contributingPayments(
  scope: Scope,
  query: Query,
  limit: number,
): Promise<Moved[]> {
  const { top } = await moneySums(scope, inMoney(query));
  return firstRows(
    scope,
    moneyRows(scope, query, { latestFirst: true }),
    { order: 'newest', limit, inOrder: true },
    where => sql<Moved>`
      select day, kind, method, sale_id, max(paid_at) as time, ${top} as value from payments
      where ${where} group by day, sale_id, kind, method, number having ${top} <> 0 ${orderBy('newest')}`,
  );
}
