import { accountsReasons } from '@consign/domain/accounts/reasons';
import type { SignedIn } from '@consign/domain/accounts/schemas';
import { Refusal } from '@consign/domain/api/refusal';
import { teamReasons } from '@consign/domain/team/reasons';
import { instantAfter } from '@consign/domain/time/shop-time';

import type { Context } from '../../context';
import { type ShopWrite, writeShop } from '../../db/shop-write';
import type { Db } from '../../db/tables';
import { hashSecret, newShopToken, shopOfToken } from '../../secrets';
import { hashPassword, passwordMatches } from '../accounts/passwords';
import { type Session, startSession } from '../accounts/sessions';
import { findUserByEmail, readMember } from '../accounts/users';
import { queueMail } from '../mail/outbox';

import { resetLetter } from './letters';

const RESET_LASTS_MS = 3_600_000;

/** Also ends the user's reset codes and, but for `keptToken`, every sign-in that acts as them. */
async function savePassword(
  db: Db,
  userId: string,
  passwordHash: string,
  keptToken = '',
) {
  await db
    .updateTable('users')
    .set({ passwordHash })
    .where('id', '=', userId)
    .execute();
  await db
    .deleteFrom('sessions')
    .where(row => row.or({ userId, cashierId: userId }))
    .where('tokenHash', '<>', keptToken)
    // A removed user's devices have yet to hear that they must erase the shop.
    .where('removed', '=', 0)
    .execute();
  await db.deleteFrom('passwordResets').where('userId', '=', userId).execute();
}

export async function replacePassword(
  ctx: Context,
  { userId, tokenHash }: Session,
  { current, password }: { current: string; password: string },
): Promise<void> {
  const user = await ctx.db
    .selectFrom('users')
    .select('passwordHash')
    .where('id', '=', userId)
    .executeTakeFirst();
  if (!(await passwordMatches(user?.passwordHash, current))) {
    throw new Refusal(400, 'wrong_password', teamReasons.notCurrentPassword());
  }
  const passwordHash = await hashPassword(password);
  await ctx.db
    .transaction()
    .execute(db => savePassword(db, userId, passwordHash, tokenHash));
}

/** Gives a code that works once, for an hour; null if the address has no account. */
export async function createResetCode(
  ctx: Context,
  email: string,
  deliver?: (write: ShopWrite, code: string) => Promise<unknown>,
): Promise<string | null> {
  const user = await findUserByEmail(ctx.db, email.trim().toLowerCase());
  const member = user && (await readMember(ctx.db, user.id));
  if (!member) return null;
  const { shopId } = member;
  return writeShop(ctx, { shopId }, async write => {
    const code = newShopToken(shopId);
    await write.db
      .insertInto('passwordResets')
      .values({
        shopId,
        codeHash: hashSecret(code),
        userId: member.user.id,
        expiresAt: instantAfter(ctx.now(), RESET_LASTS_MS),
      })
      .execute();
    await deliver?.(write, code);
    return code;
  });
}

export async function mailResetCode(
  ctx: Context,
  email: string,
): Promise<void> {
  await createResetCode(ctx, email, (write, code) =>
    queueMail(write, {
      to: email,
      // A reply would quote the code, so it must not go to the shop.
      replyTo: email,
      forAccount: true,
      ...resetLetter(ctx.config, write.shop, code),
    }),
  );
}

export async function redeemResetCode(
  ctx: Context,
  { code, password }: { code: string; password: string },
): Promise<SignedIn> {
  const passwordHash = await hashPassword(password);
  return ctx.db.transaction().execute(async db => {
    const reset = await db
      .deleteFrom('passwordResets')
      .where('shopId', '=', shopOfToken(code))
      .where('codeHash', '=', hashSecret(code))
      .where('expiresAt', '>', ctx.now().toISOString())
      .returning(['shopId', 'userId'])
      .executeTakeFirst();
    const member = reset && (await readMember(db, reset.userId, reset.shopId));
    if (!member) {
      throw new Refusal(400, 'bad_code', accountsReasons.wrongEmailCode());
    }
    const userId = member.user.id;
    await savePassword(db, userId, passwordHash);
    // Whoever knew the old password could have chosen the PIN.
    await db.deleteFrom('pins').where('userId', '=', userId).execute();
    return startSession(db, { userId, shopId: member.shopId }, ctx.now());
  });
}
