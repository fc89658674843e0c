import { accountsReasons } from '@consign/domain/accounts/reasons';
import type { SignedIn } from '@consign/domain/accounts/schemas';
import { Refusal } from '@consign/domain/api/refusal';

import type { Context } from '../../context';
import { forgetRate, limitRate, refundRate } from '../../http/rate-limit';

import { passwordMatches } from './passwords';
import { startSession } from './sessions';
import { hasRealShop } from './shops';
import { findUserByEmail, readMember, unlockPin } from './users';

export const signInsFrom = (ip: string): string => `sign-in ${ip}`;

export async function signIn(
  ctx: Context,
  ip: string,
  body: { email: string; password: string; shopId?: string },
): Promise<SignedIn> {
  const user = await findUserByEmail(ctx.db, body.email);
  // Guesses are counted against one password, so a new one lifts the lock everywhere.
  const atAccount = `sign-in ${body.email} ${user?.passwordHash}`;
  // The tight limit is per address, so a stranger's guesses don't lock a shop out.
  const atAccountFromHere = `${atAccount} ${ip}`;
  await limitRate(ctx, signInsFrom(ip), { max: 100, minutes: 15 });
  await limitRate(ctx, atAccountFromHere, { max: 10, minutes: 15 });
  await limitRate(ctx, atAccount, { max: 200, minutes: 60 });
  if (!(await passwordMatches(user?.passwordHash, body.password)) || !user) {
    const reason = (await hasRealShop(ctx.db))
      ? accountsReasons.wrongCredentials()
      : accountsReasons.serverHasNoShop();
    throw new Refusal(401, 'wrong_credentials', reason);
  }
  await forgetRate(ctx, atAccountFromHere);
  await refundRate(ctx, signInsFrom(ip));
  await refundRate(ctx, atAccount);
  const member = await readMember(ctx.db, user.id, body.shopId);
  if (!member) throw new Refusal(401, 'no_shop', accountsReasons.noShop());
  const who = { userId: user.id, shopId: member.shopId };
  await unlockPin(ctx.db, who);
  return startSession(ctx.db, who, ctx.now());
}
