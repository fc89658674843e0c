import type { Role, SignedIn } from '@consign/domain/accounts/schemas';
import { conflict, forbidden, Refusal } from '@consign/domain/api/refusal';
import { checkLimit } from '@consign/domain/plans/plans';
import { teamReasons } from '@consign/domain/team/reasons';
import type { Invitation } from '@consign/domain/team/routes';
import { instantAfter } from '@consign/domain/time/shop-time';

import type { Context } from '../../context';
import { type ShopWrite, writeShop } from '../../db/shop-write';
import type { Db } from '../../db/tables';
import { limitRate } from '../../http/rate-limit';
import { hashSecret, newShopToken, shopOfToken } from '../../secrets';
import { hashPassword, passwordMatches } from '../accounts/passwords';
import { startSession } from '../accounts/sessions';
import { toShop } from '../accounts/shops';
import { findUserByEmail, insertUser } from '../accounts/users';
import { queueMail, withMails } from '../mail/outbox';

import { invitationLetter } from './letters';
import { listMembers } from './members';

const LASTS_MS = 7 * 86_400_000;

const openInvitations = (db: Db, shopId: string, now: Date) =>
  db
    .selectFrom('invitations')
    .select(['id', 'email', 'role', 'expiresAt', 'mailId'])
    .where('shopId', '=', shopId)
    .where('expiresAt', '>', now.toISOString())
    .orderBy('expiresAt');

export async function listInvitations(
  db: Db,
  shopId: string,
  now: Date,
): Promise<Invitation[]> {
  return withMails(
    db,
    shopId,
    await openInvitations(db, shopId, now).execute(),
  );
}

const checkSeats = (write: ShopWrite, users: number) =>
  checkLimit(toShop(write.shop, write.ctx.now()).effectivePlan, 'user', users);

/** An open invitation holds a seat. A second one to an address replaces the first. */
export async function invite(
  write: ShopWrite,
  invitedBy: string,
  { id, email, role }: { id: string; email: string; role: Role },
): Promise<Invitation & { code: string | null }> {
  const { db, shopId, ctx } = write;
  if (write.shop.practice) {
    throw forbidden(teamReasons.practiceCannotInvite());
  }
  const open = await listInvitations(db, shopId, ctx.now());
  const known = open.find(invitation => invitation.id === id);
  if (known) return { ...known, code: null };

  const members = await listMembers(db, shopId);
  if (members.some(member => member.email === email)) {
    throw conflict('already_member', teamReasons.alreadyMember({ email }));
  }
  const others = open.filter(invitation => invitation.email !== email);
  checkSeats(write, members.length + others.length + 1);

  await db
    .deleteFrom('invitations')
    .where('shopId', '=', shopId)
    .where(row =>
      row.or([
        row('email', '=', email),
        row('expiresAt', '<=', ctx.now().toISOString()),
      ]),
    )
    .execute();
  const code = newShopToken(shopId);
  const mail = await queueMail(write, {
    to: email,
    ...invitationLetter(ctx.config, write.shop, code),
  });
  const expiresAt = instantAfter(ctx.now(), LASTS_MS);
  await db
    .insertInto('invitations')
    .values({
      shopId,
      id,
      email,
      role,
      expiresAt,
      invitedBy,
      codeHash: hashSecret(code),
      mailId: mail.id,
    })
    .execute();
  return { id, email, role, expiresAt, mail, code };
}

export async function deleteInvitation(
  db: Db,
  shopId: string,
  id: string,
): Promise<boolean> {
  const deleted = await db
    .deleteFrom('invitations')
    .where('shopId', '=', shopId)
    .where('id', '=', id)
    .returning('id')
    .execute();
  return deleted.length > 0;
}

const badCode = () => new Refusal(400, 'bad_code', teamReasons.badInvitation());

export async function accept(
  ctx: Context,
  { code, name, password }: { code: string; name: string; password: string },
): Promise<SignedIn> {
  const shopId = shopOfToken(code);
  const invitation = await openInvitations(ctx.db, shopId, ctx.now())
    .where('codeHash', '=', hashSecret(code))
    .executeTakeFirst();
  if (!invitation) throw badCode();
  const { id, email, role } = invitation;

  // The inviter holds the code too, so it never opens an account that exists.
  const account = await findUserByEmail(ctx.db, email);
  if (account) {
    await limitRate(ctx, `join ${email}`, { max: 10, minutes: 15 });
    if (!(await passwordMatches(account.passwordHash, password))) {
      throw new Refusal(
        400,
        'wrong_password',
        teamReasons.accountExists({ email }),
      );
    }
  }
  const passwordHash = account ? null : await hashPassword(password);

  return writeShop(ctx, { shopId }, async write => {
    const { db, now: createdAt } = write;
    if (!(await deleteInvitation(db, shopId, id))) throw badCode();
    checkSeats(write, (await listMembers(db, shopId)).length + 1);
    const userId =
      account?.id ??
      (await insertUser(db, { email, name, passwordHash, createdAt }));
    await db
      .insertInto('members')
      .values({ shopId, userId, role, createdAt })
      .execute();
    write.nextVersion();
    return startSession(db, { shopId, userId }, ctx.now());
  });
}
