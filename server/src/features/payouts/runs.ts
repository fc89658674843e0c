import { randomUUID } from 'node:crypto';

import { conflict, notFound } from '@consign/domain/api/refusal';
import { payoutsReasons } from '@consign/domain/payouts/reasons';
import { payoutReference } from '@consign/domain/payouts/rules';
import {
  type DuePayout,
  MOST_IN_A_RUN,
  type PayoutRun,
  type PayoutRunRequest,
} from '@consign/domain/payouts/schemas';
import { sepaProblem } from '@consign/domain/payouts/sepa';

import type { ShopWrite } from '../../db/shop-write';
import type { Db } from '../../db/tables';
import type { SentFile } from '../../http/api';
import { zipStream } from '../../http/zip';
import type { ShopRow } from '../accounts/tables';
import { balanceOf, consignorSummaries } from '../consignors/balances';
import { readConsignor } from '../consignors/consignors';

import { payOut, payoutProblem } from './pay-out';
import { findPayouts } from './read-payouts';

export const sepaFileName = (number: number): string =>
  `sepa-${payoutReference(number)}.xml`;

export async function duePayouts(
  db: Db,
  shop: ShopRow,
  today: string,
): Promise<DuePayout[]> {
  const due: DuePayout[] = [];
  for (const { id, name, number, toPay: amount } of await consignorSummaries(
    db,
    shop.id,
    today,
  )) {
    if (amount <= 0) continue;
    const consignor = await readConsignor(db, shop.id, id);
    const [last] = await findPayouts(db, shop.id, {
      consignorId: id,
      limit: 1,
    });
    // Never cash unasked: it cannot be undone.
    const method =
      last?.method ?? (sepaProblem(shop, consignor) ? 'transfer' : 'sepa_file');
    const problem = await payoutProblem(db, shop, today, consignor, {
      method,
      amount,
    });
    due.push({ consignorId: id, name, number, amount, method, problem });
  }
  return due;
}

const ofRun = (db: Db, shopId: string, runId: string) =>
  db
    .selectFrom('payouts')
    .where(eb => eb.and({ shopId, runId }))
    .orderBy('number');

export async function readRun(
  db: Db,
  shopId: string,
  id: string,
): Promise<PayoutRun> {
  const rows = await ofRun(db, shopId, id)
    .select(['id', 'consignorName'])
    .execute();
  if (rows.length === 0) throw notFound(payoutsReasons.notFound());
  const names = new Map(rows.map(row => [row.id, row.consignorName]));
  const payouts = await findPayouts(db, shopId, {
    runId: id,
    limit: MOST_IN_A_RUN,
  });
  return {
    id,
    payouts: payouts.reverse().map(payout => ({
      ...payout,
      consignorName: names.get(payout.id) ?? '',
    })),
  };
}

/** With a known id, it pays nobody again. */
export async function payEveryone(
  write: ShopWrite,
  { id, payouts }: PayoutRunRequest,
): Promise<PayoutRun> {
  const { db, shopId, today } = write;
  const [known] = await findPayouts(db, shopId, { runId: id, limit: 1 });
  for (const payout of known ? [] : payouts) {
    const { toPay } = await balanceOf(db, shopId, today, payout.consignorId);
    if (toPay !== (payout.expectedAmount ?? toPay))
      throw conflict('amount_changed', payoutsReasons.listChanged());
    await payOut(write, { ...payout, id: randomUUID() }, id);
  }
  return readRun(db, shopId, id);
}

export async function runFiles(
  db: Db,
  shopId: string,
  id: string,
): Promise<SentFile> {
  const rows = await ofRun(db, shopId, id)
    .select(['number', 'day', 'sepaFile'])
    .where('sepaFile', 'is not', null)
    .where('reopenedAt', 'is', null)
    .$narrowType<{ sepaFile: string }>()
    .execute();
  const [first] = rows;
  if (!first) throw notFound(payoutsReasons.noSepaFile());
  return {
    name: `sepa-${first.day}-${payoutReference(first.number)}.zip`,
    type: 'application/zip',
    bytes: zipStream(
      rows.map(row => ({
        name: sepaFileName(row.number),
        text: [row.sepaFile],
      })),
    ),
  };
}
