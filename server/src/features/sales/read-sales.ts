import { sql } from 'kysely';

import { notFound } from '@consign/domain/api/refusal';
import { withBalances } from '@consign/domain/sales/balances';
import { salesReasons } from '@consign/domain/sales/reasons';
import type { Sale } from '@consign/domain/sales/schemas';

import { type Params, prepared } from '../../db/prepared';
import type { Db } from '../../db/tables';

import { toSaleRecord } from './rows';
import { readVouchers } from './vouchers';

const selectSales = prepared(
  (db, { value, among }: Params<{ shopId: string; ids: readonly string[] }>) =>
    db
      .selectFrom('payments as p')
      .innerJoin('sales as s', join =>
        join.onRef('s.shopId', '=', 'p.shopId').onRef('s.id', '=', 'p.saleId'),
      )
      .selectAll('p')
      .select([
        's.version',
        's.userId as sellerId',
        's.userName',
        's.customerKey',
        's.customerName',
        's.customerEmail',
        's.approvedBy',
        's.till',
        's.holdId',
        's.voucherTotal',
        // Once for each sale, however many payments it has.
        sql<string>`case when p.position = 1 then s.lines end`.as('lines'),
        's.total',
        's.status as saleStatus',
        's.number as saleNumber',
        's.createdAt as saleCreatedAt',
        's.paidAt as salePaidAt',
        's.voidedAt',
        's.overpaidReviewed',
      ])
      .where('p.shopId', '=', value('shopId'))
      .where(among('p.saleId', 'ids')),
);

/**
 * Whole sales, in the order of their ids, which must not pass 1,000. It is one
 * statement, so a sale and its payments are never read half changed.
 */
export async function readSales(
  db: Db,
  shopId: string,
  ids: readonly string[],
): Promise<Sale[]> {
  if (ids.length === 0) return [];
  const { rows } = await selectSales(db, { shopId, ids });
  const bySale = new Map<string, typeof rows>(ids.map(id => [id, []]));
  for (const row of rows.sort((a, b) => a.position - b.position)) {
    bySale.get(row.saleId)?.push(row);
  }
  const withVouchers = rows
    .filter(row => row.position === 1 && row.voucherTotal > 0)
    .map(row => row.saleId);
  const vouchers = await readVouchers(db, shopId, withVouchers);
  return [...bySale].flatMap(([id, payments]) => {
    const [first] = payments;
    if (!first) return [];
    const sale = {
      ...first,
      id,
      userId: first.sellerId,
      status: first.saleStatus,
      number: first.saleNumber,
      createdAt: first.saleCreatedAt,
      paidAt: first.salePaidAt,
    };
    return withBalances(toSaleRecord(sale, payments, vouchers.get(id) ?? []));
  });
}

export async function readSale(
  db: Db,
  shopId: string,
  id: string,
): Promise<Sale> {
  const [sale] = await readSales(db, shopId, [id]);
  if (!sale) throw notFound(salesReasons.saleNotFound());
  return sale;
}
