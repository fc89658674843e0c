import { forbidden } from '@consign/domain/api/refusal';
import { assistantReasons } from '@consign/domain/assistant/reasons';

import type { Context } from '../../context';
import type { Db } from '../../db/tables';

interface Asker {
  userId: string;
}

/** Inside a write it also holds the user's row, so that a withdrawal waits and then erases what is written. */
export async function checkConsent(
  db: Db,
  { engine }: Context,
  { userId }: Asker,
): Promise<void> {
  const user = await db
    .selectFrom('users')
    .select('aiConsent')
    .where('id', '=', userId)
    .$if(engine === 'postgres', query => query.forShare())
    .executeTakeFirst();
  if (!user?.aiConsent) throw forbidden(assistantReasons.noConsent());
}

/** Withdrawing it erases the user's questions and their answers, in every shop. */
export const saveConsent = (
  { db }: Context,
  { userId }: Asker,
  given: boolean,
): Promise<void> =>
  db.transaction().execute(async trx => {
    await trx
      .updateTable('users')
      .set({ aiConsent: given ? 1 : 0 })
      .where('id', '=', userId)
      .execute();
    if (!given)
      await trx
        .deleteFrom('assistantTurns')
        .where('userId', '=', userId)
        .execute();
  });
