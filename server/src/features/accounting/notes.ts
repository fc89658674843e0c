import { periodMonths } from '@consign/domain/accounting/period';
import { accountingReasons } from '@consign/domain/accounting/reasons';
import type {
  AccountantNote,
  NoteDraft,
} from '@consign/domain/accounting/schemas';
import { conflict, notFound } from '@consign/domain/api/refusal';

import type { ShopWrite } from '../../db/shop-write';
import type { Db } from '../../db/tables';

const NOTES_A_MONTH = 200;

export const readNotes = (
  db: Db,
  shopId: string,
  period: string,
): Promise<AccountantNote[]> =>
  db
    .selectFrom('accountantNotes')
    .selectAll()
    .where('shopId', '=', shopId)
    .where('period', 'in', periodMonths(period))
    .orderBy('period')
    .orderBy('createdAt')
    .execute();

export async function saveNote(
  { db, shopId, now }: ShopWrite,
  { id, ...note }: NoteDraft,
): Promise<AccountantNote> {
  const others = (await readNotes(db, shopId, note.period)).filter(
    each => each.id !== id,
  );
  if (others.length >= NOTES_A_MONTH) {
    throw conflict(
      'too_many_notes',
      accountingReasons.tooManyNotes({ most: NOTES_A_MONTH }),
    );
  }
  return db
    .insertInto('accountantNotes')
    .values({ ...note, id, shopId, createdAt: now })
    .onConflict(clash => clash.columns(['shopId', 'id']).doUpdateSet(note))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function deleteNote(
  { db, shopId }: ShopWrite,
  id: string,
): Promise<void> {
  const { numDeletedRows } = await db
    .deleteFrom('accountantNotes')
    .where('shopId', '=', shopId)
    .where('id', '=', id)
    .executeTakeFirst();
  if (!numDeletedRows) throw notFound(accountingReasons.noNote());
}
