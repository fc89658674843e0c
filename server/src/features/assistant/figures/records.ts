import { sql } from 'kysely';

import { methodNames } from '@consign/domain/assistant/describe';
import {
  measures,
  type Order,
  type Query,
} from '@consign/domain/assistant/query';
import type { AnswerRow } from '@consign/domain/assistant/schemas';
import { counted } from '@consign/domain/text/words';
import { daysBetween } from '@consign/domain/time/calendar';
import { formatDay } from '@consign/domain/time/format';
import { shopDay } from '@consign/domain/time/shop-time';

import { inDays, monthByMonth } from '../../sales/reports';
import type { Scope } from '../scope';

import { payoutConditions } from './consignors';
import { itemConditions } from './pieces';
import { expandMethods, lineConditions } from './sales';
import { allOf, oneOf } from './sql-parts';

interface Wanted {
  order: Order;
  limit: number;
}

const isRising = (order: Order) => order === 'lowest' || order === 'oldest';
const byAmount = (order: Order) => order === 'highest' || order === 'lowest';

/** For a query that selects `value` and `at`. */
const sorting = (order: Order) =>
  sql.raw(
    `${byAmount(order) ? 'value' : 'at'} ${isRising(order) ? 'asc' : 'desc'}, at desc`,
  );

const facts = (...parts: string[]) => parts.filter(Boolean).join(' | ');

const entered = (day: string, today: string) =>
  `Entered ${formatDay(day)}, ${counted(daysBetween(day, today), 'day')} ago`;

async function pieceRecords(
  scope: Scope,
  query: Query,
  { order, limit }: Wanted,
): Promise<AnswerRow[]> {
  const bought =
    query.measure === 'purchases' || query.measure === 'piecesBought';
  const rows = await scope.db
    .selectFrom('items')
    .select([
      'id',
      'title',
      'brand',
      'size',
      'createdAt as at',
      sql<number>`${sql.raw(bought ? 'purchase_price' : 'sale_price')}`.as(
        'value',
      ),
    ])
    .where('shopId', '=', scope.shop.id)
    .where(await itemConditions(scope, query))
    .$if(bought, found => found.where('purchasePrice', 'is not', null))
    .orderBy(sorting(order))
    .limit(limit)
    .execute();
  return rows.map(({ id, title, brand, size, at, value }) => ({
    label: title,
    detail: facts(
      brand,
      size,
      entered(shopDay(at, scope.shop.timeZone), scope.today),
    ),
    value,
    link: `stock/${id}`,
  }));
}

interface Sold {
  saleId: string;
  label: string;
  brand: string;
  day: string;
  at: string;
  value: number;
}

async function salesRecords(
  scope: Scope,
  query: Query,
  { order, limit }: Wanted,
): Promise<AnswerRow[]> {
  const { db, shop } = scope;
  const { measure, period, filters } = query;
  const refunds = ['refundTotal', 'refundCount', 'piecesRefunded'].includes(
    measure,
  );
  const ofPieces = measure === 'piecesSold' || measure === 'piecesRefunded';
  const methods = oneOf('payments.method', expandMethods(filters.method));
  const columns = ofPieces
    ? sql`sale_id, item_id, title as label, brand, day, at, abs(price) as value`
    : sql`min(sale_id) as sale_id, ${refunds ? sql`'Refund '` : sql`'Receipt '`} || min(number) as label, '' as brand, day, min(at) as at, abs(sum(price)) as value`;
  // A voided sale never happened, and a refunded piece was not sold in the end.
  const stands = ofPieces
    ? sql`exists (select 1 from items where items.shop_id = ${shop.id} and items.id = sold.item_id and items.status = 'sold' and items.sale_id = sold.sale_id)`
    : sql`not exists (select 1 from sales where sales.shop_id = ${shop.id} and sales.id = sold.sale_id and voided_at is not null)`;
  const paidBy =
    methods &&
    sql<boolean>`exists (select 1 from payments where payments.shop_id = ${shop.id} and payments.sale_id = sold.sale_id
      and payments.status = 'paid' and payments.kind = ${refunds ? 'refund' : 'payment'} and ${methods})`;
  const where = allOf([
    sql`kind = ${refunds ? 'refund' : 'sale'}`,
    lineConditions(scope, query),
  ]);
  const rank = (row: Sold) =>
    (byAmount(order) ? row.value : Date.parse(row.at)) *
    (isRising(order) ? 1 : -1);

  let best: Sold[] = [];
  await monthByMonth(
    db,
    shop.id,
    { from: period?.from, to: period?.to },
    async days => {
      // Months come latest first. Only rows that beat the list so far are looked up further.
      const last = best[limit - 1];
      if (last && order === 'newest') return [];
      const beats =
        last &&
        byAmount(order) &&
        sql<boolean>`value ${sql.raw(isRising(order) ? '<' : '>')} ${last.value}`;
      const { rows } = await sql<Sold>`
      select * from (
        select ${columns} from sale_lines where shop_id = ${shop.id} and ${inDays(days)} and ${where}
        ${sql.raw(ofPieces ? '' : 'group by day, journal_seq')}
      ) as sold
      where ${allOf([beats, paidBy, !refunds && sql`${stands}`])}
      order by ${sorting(order)} limit ${limit}`.execute(db);
      best = [...best, ...rows]
        .sort((a, b) => rank(a) - rank(b))
        .slice(0, limit);
      return [];
    },
  );
  return best.map(({ saleId, label, brand, day, value }) => ({
    label,
    detail: facts(brand, formatDay(day)),
    value,
    link: `sales/${saleId}`,
  }));
}

async function payoutRecords(
  { db, shop }: Scope,
  query: Query,
  { order, limit }: Wanted,
): Promise<AnswerRow[]> {
  const rows = await db
    .selectFrom('payouts')
    .select([
      'consignorId',
      'consignorName',
      'method',
      'day',
      'createdAt as at',
      'amount as value',
    ])
    .where('shopId', '=', shop.id)
    .where(payoutConditions(query))
    .orderBy(sorting(order))
    .limit(limit)
    .execute();
  return rows.map(row => ({
    label: row.consignorName,
    detail: facts(methodNames[row.method], formatDay(row.day)),
    value: row.value,
    link: `consignors/${row.consignorId}`,
  }));
}

/** The pieces, receipts, payouts or consignors behind a query. Values are in cents. */
export async function readRecords(
  scope: Scope,
  query: Query,
  wanted: Wanted,
): Promise<AnswerRow[]> {
  const { source } = measures[query.measure];
  if (source === 'sales') return salesRecords(scope, query, wanted);
  if (source === 'payouts') return payoutRecords(scope, query, wanted);
  if (source !== 'shop') return pieceRecords(scope, query, wanted);
  return scope.names.consignor
    .map(({ id, name }) => ({ label: name, link: `consignors/${id}` }))
    .sort((a, b) => a.label.localeCompare(b.label))
    .slice(0, wanted.limit);
}
