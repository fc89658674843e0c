import { notFound } from '@consign/domain/api/refusal';
import { withBalances } from '@consign/domain/sales/balances';
import type { Sale } from '@consign/domain/sales/schemas';

import type { Db } from '../../db/tables';

import { type StoredSale, toSaleRecord } from './rows';
import type { PaymentRow } from './tables';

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
  const rows = await db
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
      's.lines',
      's.total',
      's.status as saleStatus',
      's.number as saleNumber',
      's.createdAt as saleCreatedAt',
      's.paidAt as salePaidAt',
      's.voidedAt',
      's.overpaidReviewed',
    ])
    .where('p.shopId', '=', shopId)
    .where('p.saleId', 'in', ids)
    .execute();
  const found = new Map<string, [StoredSale, PaymentRow[]]>();
  for (const row of rows) {
    const [, payments = []] = found.get(row.saleId) ?? [];
    const sale = {
      ...row,
      id: row.saleId,
      userId: row.sellerId,
      status: row.saleStatus,
      number: row.saleNumber,
      createdAt: row.saleCreatedAt,
      paidAt: row.salePaidAt,
    };
    found.set(row.saleId, [sale, [...payments, row]]);
  }
  return ids.flatMap(id => {
    const stored = found.get(id);
    return stored ? withBalances(toSaleRecord(...stored)) : [];
  });
}

export async function readSale(
  db: Db,
  shopId: string,
  id: string,
): Promise<Sale> {
  const [sale] = await readSales(db, shopId, [id]);
  if (!sale) throw notFound('sale');
  return sale;
}
