import { sql } from 'kysely';

import type { SalesSubtotal } from '@consign/domain/sales/figures';
import { filterDays } from '@consign/domain/sales/filter';
import type { PaymentMethod } from '@consign/domain/sales/methods';
import type { SalesFilter } from '@consign/domain/sales/requests';
import { addDays, type DayRange } from '@consign/domain/time/shop-time';

import type { Db } from '../../db/tables';
import { letOthersRun } from '../../let-others-run';

import { salesPassing, vouchersOfKind } from './list-sales';
import { inDays } from './reports';

/** Read at once, which is few enough never to hold up a till. */
const DAYS_AT_A_TIME = 14;

type Filter = SalesFilter & DayRange;

const listedSales = (db: Db, shopId: string, filter: Filter) =>
  salesPassing(db, shopId, filter)
    .select([
      sql<number>`count(case when voucher_total = 0 or lines <> '[]' then 1 end)`.as(
        'count',
      ),
      sql<number>`coalesce(sum(total - voucher_total), 0)`.as('amount'),
    ])
    .executeTakeFirstOrThrow();

/** The listed sales' vouchers, less those that were refunded or voided. */
const vouchersSold = (db: Db, shopId: string, filter: Filter) =>
  vouchersOfKind(db, shopId, filter.sold)
    .select([
      sql<number>`count(distinct sale_id)`.as('count'),
      sql<number>`coalesce(sum(amount), 0)`.as('amount'),
    ])
    .where('state', '=', 'issued')
    .where(
      'saleId',
      'in',
      salesPassing(db, shopId, { ...filter, sold: undefined }).select('id'),
    )
    .executeTakeFirstOrThrow();

/** As at Close register: a split sale adds only this method's part, and money counts on the day it moved. */
function moneyBy(
  db: Db,
  shopId: string,
  method: PaymentMethod,
  { userId, customer, from, to }: Filter,
) {
  let moved = db
    .selectFrom('payments')
    .select([
      sql<number>`count(distinct case when kind = 'payment' then sale_id end)`.as(
        'count',
      ),
      sql<number>`coalesce(sum(case when kind = 'payment' then amount else -amount end), 0)`.as(
        'amount',
      ),
    ])
    .where('shopId', '=', shopId)
    .where(inDays({ from, to }))
    .where('method', '=', method)
    .where('status', '=', 'paid')
    .where('voided', '=', 0);
  if (userId || customer) {
    const itsSale = salesPassing(db, shopId, { userId, customer })
      .select('id')
      .where('sales.id', '=', sql.ref<string>('payments.saleId'));
    moved = moved.where(({ exists }) => exists(itsSale));
  }
  return moved.executeTakeFirstOrThrow();
}

/** Under a method alone, the money that it took less what it gave back. Otherwise the sum of the listed sales. */
export async function salesSubtotal(
  db: Db,
  shop: { id: string; today: string },
  filter: SalesFilter,
): Promise<SalesSubtotal> {
  const method = filter.status || filter.sold ? undefined : filter.method;
  const { from = '', to = shop.today } = filterDays(filter, shop.today);
  const last = to < shop.today ? to : shop.today;
  const first = await db
    .selectFrom(method ? 'payments' : 'sales')
    .select('day')
    .where('shopId', '=', shop.id)
    .where('day', '>=', from)
    .orderBy('day')
    .limit(1)
    .executeTakeFirst();

  const total = { count: 0, amount: 0 };
  for (
    let day = first?.day;
    day && day <= last;
    day = addDays(day, DAYS_AT_A_TIME)
  ) {
    const end = addDays(day, DAYS_AT_A_TIME - 1);
    const days = { ...filter, from: day, to: end < last ? end : last };
    const { count, amount } = await (method
      ? moneyBy(db, shop.id, method, days)
      : (filter.sold ? vouchersSold : listedSales)(db, shop.id, days));
    total.count += count;
    total.amount += amount;
    await letOthersRun();
  }
  return total;
}
