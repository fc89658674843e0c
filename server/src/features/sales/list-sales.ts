import { type SelectQueryBuilder, sql, type SqlBool } from 'kysely';

import type { RouteParsed, RouteReply } from '@consign/domain/api/route';
import { filterDays } from '@consign/domain/sales/filter';
import type { SalesFilter } from '@consign/domain/sales/requests';
import type * as routes from '@consign/domain/sales/routes';

import type { Db, Tables } from '../../db/tables';

import { customerMatches } from './customers';
import { readSales } from './read-sales';

type ListQuery = RouteParsed<typeof routes.listSales>['query'];

/** The sale whose own receipt, or one of whose refunds, has this number. */
async function saleWithNumber(db: Db, shopId: string, number: number) {
  const found = await db
    .selectFrom('sales')
    .select('id')
    .where('shopId', '=', shopId)
    .where('number', '=', number)
    .unionAll(
      db
        .selectFrom('payments')
        .select('saleId as id')
        .where('shopId', '=', shopId)
        .where('number', '=', number),
    )
    .executeTakeFirst();
  return found?.id ?? '';
}

export const vouchersOfKind = (
  db: Db,
  shopId: string,
  sold: SalesFilter['sold'],
): SelectQueryBuilder<Tables, 'vouchers', object> =>
  db
    .selectFrom('vouchers')
    .where('shopId', '=', shopId)
    .where('holdId', sold === 'deposit' ? 'is not' : 'is', null);

/** The rows of `sales` that pass a filter. */
export function salesPassing(
  db: Db,
  shopId: string,
  {
    from,
    to,
    status,
    method,
    sold,
    userId,
    customer,
  }: Omit<SalesFilter, 'day'>,
): SelectQueryBuilder<Tables, 'sales', object> {
  let query = db.selectFrom('sales').where('shopId', '=', shopId);
  if (from) query = query.where('day', '>=', from);
  if (to) query = query.where('day', '<=', to);
  if (userId) query = query.where('userId', '=', userId);
  if (method) query = query.where('methods', 'like', `%${method}%`);
  if (customer) query = query.where(customerMatches(db, shopId, customer));
  if (sold)
    query = query.where(
      'id',
      'in',
      vouchersOfKind(db, shopId, sold).select('saleId'),
    );
  if (status) query = query.where('status', '=', status);
  if (status && status !== 'paid') {
    // Spelled out, so that the partial index is seen to apply.
    query = query.where('status', '<>', sql.lit('paid' as const));
  }
  return query;
}

export async function listSales(
  db: Db,
  shop: { id: string; today: string },
  filter: ListQuery,
): Promise<RouteReply<typeof routes.listSales>> {
  const { number, after, limit } = filter;
  const days = filterDays(filter, shop.today);
  let query = salesPassing(db, shop.id, { ...filter, ...days }).select([
    'day',
    'rank',
    'id',
  ]);
  if (number !== undefined) {
    query = query.where('id', '=', await saleWithNumber(db, shop.id, number));
  }
  if (after) {
    const [day = '', rank = ''] = after.split('_');
    query = query.where(sql<SqlBool>`(day, rank) < (${day}, ${rank})`);
  }
  const rows = await query
    .orderBy('day', 'desc')
    .orderBy('rank', 'desc')
    .limit(limit + 1)
    .execute();
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  const ids = rows.slice(0, limit).map(row => row.id);
  return {
    sales: await readSales(db, shop.id, ids),
    today: shop.today,
    next: last ? `${last.day}_${last.rank}` : null,
  };
}
