import { sql } from 'kysely';

import { expectedCash } from '@consign/domain/drawer/rules';
import type { DrawerReport } from '@consign/domain/drawer/schemas';
import { paymentMethod } from '@consign/domain/sales/methods';
import type { Voucher } from '@consign/domain/sales/schemas';

import type { Db } from '../../db/tables';
import type { ShopRow } from '../accounts/tables';
import { currentDrawer } from '../sales/open-drawer';

const total = (value: string) =>
  sql<number>`coalesce(sum(${sql.raw(value)}), 0)`;

async function methodTotals(db: Db, shopId: string, drawerId: string) {
  // Only paid rows have a drawer.
  const rows = await db
    .selectFrom('payments')
    .select([
      'method',
      total(`case when kind = 'payment' then amount end`).as('taken'),
      total(`case when kind <> 'payment' then amount end`).as('givenBack'),
    ])
    .where('shopId', '=', shopId)
    .where('drawerId', '=', drawerId)
    .groupBy('method')
    .execute();
  return paymentMethod.options.flatMap(method =>
    rows.filter(row => row.method === method),
  );
}

async function voucherTotals(db: Db, shopId: string, afterSeq: number) {
  const entries = await db
    .selectFrom('journal')
    .select(['kind', 'details'])
    .where('shopId', '=', shopId)
    .where('seq', '>', afterSeq)
    .where('details', 'like', '%"vouchers":[%')
    .execute();
  const totals = { giftCards: 0, deposits: 0 };
  for (const { kind, details } of entries) {
    const sign = kind === 'sale' || kind === 'voucher' ? 1 : -1;
    const { vouchers = [] } = JSON.parse(details) as {
      vouchers?: Pick<Voucher, 'amount' | 'holdId'>[];
    };
    for (const { amount, holdId } of vouchers)
      totals[holdId ? 'deposits' : 'giftCards'] += sign * amount;
  }
  return totals;
}

export async function runningReport(
  db: Db,
  shop: ShopRow,
): Promise<DrawerReport> {
  const { id, seq, openedAt, openingFloat, afterJournalSeq } =
    await currentDrawer(db, shop);
  const journal = await db
    .selectFrom('journal')
    .select([
      total(`case kind when 'sale' then 1 when 'void' then -1 end`).as(
        'salesCount',
      ),
      total(`case when kind <> 'refund' then amount end`).as('sales'),
      total(`case when kind = 'refund' then -amount end`).as('refunds'),
      total('vat').as('vat'),
    ])
    .where('shopId', '=', shop.id)
    .where('seq', '>', afterJournalSeq)
    .executeTakeFirstOrThrow();
  const moves = await db
    .selectFrom('cashMoves')
    .select(['id', 'kind', 'amount', 'reason', 'userName', 'createdAt'])
    .where('shopId', '=', shop.id)
    .where('drawerId', '=', id)
    .orderBy('createdAt')
    .execute();
  const methods = await methodTotals(db, shop.id, id);
  return {
    seq,
    openedAt,
    openingFloat,
    ...journal,
    vouchers: await voucherTotals(db, shop.id, afterJournalSeq),
    methods,
    moves,
    expectedCash: expectedCash({ openingFloat, methods, moves }),
    grandTotal: shop.grandTotal,
  };
}
