import { notFound } from '@consign/domain/api/refusal';
import { payoutsReasons } from '@consign/domain/payouts/reasons';
import type { Payout } from '@consign/domain/payouts/schemas';

import { findRow } from '../../db/find-row';
import type { Db } from '../../db/tables';
import { withMails } from '../mail/outbox';

import type { PayoutRow } from './tables';

interface Filter {
  id?: string;
  consignorId?: string;
  runId?: string;
  limit: number;
}

/** Newest first. */
export async function findPayouts(
  db: Db,
  shopId: string,
  { id, consignorId, runId, limit }: Filter,
): Promise<Payout[]> {
  let query = db
    .selectFrom('payouts')
    .select([
      'id',
      'number',
      'consignorId',
      'amount',
      'method',
      'createdAt',
      'reopenedAt',
      'mailId',
      'runId',
    ])
    .where('shopId', '=', shopId);
  if (id) query = query.where('id', '=', id);
  if (consignorId) query = query.where('consignorId', '=', consignorId);
  if (runId) query = query.where('runId', '=', runId);
  const rows = await query.orderBy('number', 'desc').limit(limit).execute();
  return (await withMails(db, shopId, rows)).map(({ mail, ...row }) => ({
    ...row,
    receipt: mail,
    receiptSentAt: mail?.sentAt ?? null,
  }));
}

export async function readPayout(
  db: Db,
  shopId: string,
  id: string,
): Promise<Payout> {
  const [payout] = await findPayouts(db, shopId, { id, limit: 1 });
  if (!payout) throw notFound(payoutsReasons.notFound());
  return payout;
}

export async function readPayoutRow(
  db: Db,
  shopId: string,
  id: string,
): Promise<PayoutRow> {
  const row = await findRow(db, 'payouts', shopId, id);
  if (!row) throw notFound(payoutsReasons.notFound());
  return row;
}
