import { badInput, conflict } from '@consign/domain/api/refusal';
import type { Reason } from '@consign/domain/language/reason';
import { payoutsReasons } from '@consign/domain/payouts/reasons';
import {
  methodProblem,
  payoutReference,
  planPayout,
  totalOf,
} from '@consign/domain/payouts/rules';
import type {
  Payout,
  PayoutLine,
  PayoutRequest,
} from '@consign/domain/payouts/schemas';

import { batches } from '../../db/batches';
import type { ShopWrite } from '../../db/shop-write';
import type { Db } from '../../db/tables';
import type { ShopRow } from '../accounts/tables';
import { readConsignor } from '../consignors/consignors';
import { dueEntries } from '../consignors/entries';
import type { ConsignorRow } from '../consignors/tables';
import { payOutCash } from '../drawer/moves';

import { findPayouts, readPayout } from './read-payouts';
import { mailReceipt } from './receipt';
import { sepaFile } from './sepa-file';
import type { PayoutRow } from './tables';

const toLine = ({
  id,
  kind,
  sku,
  title,
  price,
  amount,
  createdAt,
}: PayoutLine) => ({
  id,
  kind,
  sku,
  title,
  price,
  amount,
  createdAt,
});

/** Why this payout would be refused. Cash counts by the day, so that cutting it in two changes nothing. */
export async function payoutProblem(
  db: Db,
  shop: Readonly<ShopRow>,
  today: string,
  consignor: ConsignorRow,
  { method, amount }: Pick<Payout, 'method' | 'amount'>,
): Promise<Reason | null> {
  const earlier =
    method === 'cash'
      ? await db
          .selectFrom('payouts')
          .select(['id', 'amount'])
          .where(eb =>
            eb.and({
              shopId: shop.id,
              consignorId: consignor.id,
              day: today,
              method,
            }),
          )
          .execute()
      : [];
  return methodProblem(method, amount + totalOf(earlier), shop, consignor);
}

/**
 * Pays a consignor and queues the receipt. The shop's lock is what keeps two
 * devices from paying one entry twice. The caller checks that the owner asks.
 */
export async function payOut(
  write: ShopWrite,
  request: PayoutRequest,
  runId: string | null = null,
): Promise<Payout> {
  const { db, shopId, shop, today, now } = write;
  const { id, consignorId, method } = request;
  const [known] = await findPayouts(db, shopId, { id, limit: 1 });
  if (known) return known;

  const consignor = await readConsignor(db, shopId, consignorId);
  const due = await dueEntries(db, { shopId, consignorId, today });
  const entries = planPayout(due, request);
  const [last] = await findPayouts(db, shopId, { limit: 1 });
  const facts = {
    number: write.numberAfter(last?.number),
    amount: totalOf(entries),
    createdAt: now,
  };
  const problem = await payoutProblem(db, shop, today, consignor, {
    method,
    amount: facts.amount,
  });
  if (problem)
    throw method === 'cash'
      ? conflict('cash_limit', problem)
      : badInput(problem);
  const byFile = method === 'sepa_file';
  const row: PayoutRow = {
    ...facts,
    shopId,
    id,
    consignorId,
    method,
    userId: write.userId,
    day: today,
    reopenedAt: null,
    mailId: null,
    runId,
    consignorName: consignor.name,
    accountEnding: byFile ? (consignor.iban?.slice(-4) ?? null) : null,
    lines: JSON.stringify(entries.map(toLine)),
    sepaFile: byFile ? sepaFile({ shop, consignor, ...facts }) : null,
  };
  await db.insertInto('payouts').values(row).execute();
  for (const ids of batches(entries.map(entry => entry.id))) {
    await db
      .updateTable('ledgerEntries')
      .set({ payoutId: id })
      .where('shopId', '=', shopId)
      .where('id', 'in', ids)
      .execute();
  }
  if (method === 'cash') {
    const reason = `${payoutReference(row.number)} ${consignor.name}`;
    await payOutCash(write, { id, amount: row.amount, reason });
  }
  if (consignor.email) await mailReceipt(write, row, consignor.email);
  return readPayout(db, shopId, id);
}

/** Undoes a transfer that the bank rejected. The payout stays on record. */
export async function reopenPayout(
  write: ShopWrite,
  id: string,
): Promise<Payout> {
  const { db, shopId, now } = write;
  const payout = await readPayout(db, shopId, id);
  if (payout.reopenedAt) return payout;
  if (payout.method === 'cash') {
    throw conflict('paid_in_cash', payoutsReasons.paidInCash());
  }
  await db
    .updateTable('ledgerEntries')
    .set({ payoutId: null })
    .where('shopId', '=', shopId)
    .where('payoutId', '=', id)
    .execute();
  await db
    .updateTable('payouts')
    .set({ reopenedAt: now })
    .where('shopId', '=', shopId)
    .where('id', '=', id)
    .execute();
  return { ...payout, reopenedAt: now };
}
