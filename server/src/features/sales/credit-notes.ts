import { randomInt } from 'node:crypto';

import { sql } from 'kysely';

import { notFound } from '@consign/domain/api/refusal';
import {
  compactCode,
  CREDIT_NOTE_DIGITS,
  creditNoteCode,
} from '@consign/domain/sales/codes';
import type { CreditNoteFigures } from '@consign/domain/sales/figures';
import { salesReasons } from '@consign/domain/sales/reasons';
import type { DayRange } from '@consign/domain/time/shop-time';

import { insertRows } from '../../db/insert-rows';
import type { ShopWrite } from '../../db/shop-write';
import type { Db } from '../../db/tables';

import type { CreditNoteMoveRow, CreditNoteRow } from './tables';

type Move = Omit<CreditNoteMoveRow, 'shopId' | 'day' | 'at'>;

export async function readCreditNote(
  db: Db,
  shopId: string,
  code: string,
): Promise<Omit<CreditNoteRow, 'shopId'> & { holdId: string | null }> {
  const note = await db
    .selectFrom('creditNotes as n')
    .leftJoin('vouchers as v', join =>
      join.onRef('v.shopId', '=', 'n.shopId').onRef('v.id', '=', 'n.voucherId'),
    )
    .select(['n.code', 'n.amount', 'n.balance', 'n.saleId', 'n.createdAt'])
    .select(['n.voucherId', 'v.holdId'])
    .where('n.shopId', '=', shopId)
    .where('n.code', '=', compactCode(code))
    .executeTakeFirst();
  if (!note) throw notFound(salesReasons.noteNotFound());
  return note;
}

const recordMove = (write: ShopWrite, move: Move) =>
  insertRows(write.db, 'creditNoteMoves', [
    { shopId: write.shopId, day: write.today, at: write.now, ...move },
  ]);

/** Gives the new note's code. */
export async function issueCreditNote(
  write: ShopWrite,
  move: Omit<Move, 'code'> & { kind: 'issued' | 'sold' },
): Promise<string> {
  const code = creditNoteCode(randomInt(10 ** CREDIT_NOTE_DIGITS));
  const note = {
    shopId: write.shopId,
    code,
    saleId: move.saleId,
    voucherId: move.kind === 'sold' ? move.sourceId : null,
    amount: move.amount,
    balance: move.amount,
    createdAt: write.now,
  };
  const options = { skipKnown: true };
  if (!(await insertRows(write.db, 'creditNotes', [note], options))) {
    return issueCreditNote(write, move);
  }
  await recordMove(write, { ...move, code });
  return code;
}

/** The table refuses a balance below 0. */
export async function moveCreditNote(
  write: ShopWrite,
  move: Move,
): Promise<void> {
  await write.db
    .updateTable('creditNotes')
    .set(column => ({ balance: column('balance', '+', move.amount) }))
    .where('shopId', '=', write.shopId)
    .where('code', '=', move.code)
    .execute();
  await recordMove(write, move);
}

export function creditNoteFigures(
  db: Db,
  shopId: string,
  { from, to }: DayRange,
): Promise<CreditNoteFigures> {
  const total = (when: unknown, sign = 1) =>
    sql<number>`coalesce(sum(case when ${when} then ${sql.lit(sign)} * amount end), 0)`;
  const inPeriod = (...kinds: Move['kind'][]) =>
    sql`day >= ${from} and kind in (${sql.join(kinds)})`;
  return db
    .selectFrom('creditNoteMoves')
    .select([
      total(sql`day < ${from}`).as('opening'),
      total(inPeriod('sold')).as('sold'),
      total(inPeriod('issued')).as('issued'),
      total(inPeriod('spent', 'restored'), -1).as('spent'),
      total(inPeriod('cancelled'), -1).as('cancelled'),
      total(sql`true`).as('outstanding'),
    ])
    .where('shopId', '=', shopId)
    .where('day', '<=', to)
    .executeTakeFirstOrThrow();
}
