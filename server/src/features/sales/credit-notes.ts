import { randomInt } from 'node:crypto';

import { notFound } from '@consign/domain/api/refusal';
import {
  compactCode,
  CREDIT_NOTE_DIGITS,
  creditNoteCode,
} from '@consign/domain/sales/codes';
import type { CreditNote } from '@consign/domain/sales/schemas';

import type { ShopWrite } from '../../db/shop-write';
import type { Db } from '../../db/tables';

export async function readCreditNote(
  db: Db,
  shopId: string,
  code: string,
): Promise<CreditNote> {
  const note = await db
    .selectFrom('creditNotes')
    .select(['code', 'amount', 'balance', 'saleId', 'createdAt'])
    .where('shopId', '=', shopId)
    .where('code', '=', compactCode(code))
    .executeTakeFirst();
  if (!note) throw notFound('credit note');
  return note;
}

/** Gives the new note's code. */
export async function issueCreditNote(
  write: ShopWrite,
  saleId: string,
  amount: number,
): Promise<string> {
  const issued = await write.db
    .insertInto('creditNotes')
    .values({
      shopId: write.shopId,
      code: creditNoteCode(randomInt(10 ** CREDIT_NOTE_DIGITS)),
      saleId,
      amount,
      balance: amount,
      createdAt: write.now,
    })
    .onConflict(clash => clash.doNothing())
    .returning('code')
    .executeTakeFirst();
  return issued?.code ?? issueCreditNote(write, saleId, amount);
}

export async function spendCreditNote(
  write: ShopWrite,
  code: string,
  amount: number,
): Promise<void> {
  await write.db
    .updateTable('creditNotes')
    .set(column => ({ balance: column('balance', '-', amount) }))
    .where('shopId', '=', write.shopId)
    .where('code', '=', code)
    .execute();
}
