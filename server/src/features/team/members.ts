import { accountsReasons } from '@consign/domain/accounts/reasons';
import { type Role, userLabel } from '@consign/domain/accounts/schemas';
import { conflict, forbidden, notFound } from '@consign/domain/api/refusal';
import { teamReasons } from '@consign/domain/team/reasons';
import type { Member } from '@consign/domain/team/routes';

import type { ShopWrite } from '../../db/shop-write';
import type { Db } from '../../db/tables';
import { readMember } from '../accounts/users';
import { rememberSeller } from '../sales/sellers';

export const listMembers = (db: Db, shopId: string): Promise<Member[]> =>
  db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .select(['users.id', 'email', 'name', 'role'])
    .where('shopId', '=', shopId)
    .orderBy('members.createdAt')
    .execute();

/** An owner can change anyone but themselves, so a shop always keeps one. */
async function otherMember(write: ShopWrite, userId: string) {
  const members = await listMembers(write.db, write.shopId);
  // Checked again under the lock, for two owners who remove each other at once.
  if (members.find(({ id }) => id === write.userId)?.role !== 'owner') {
    throw forbidden(accountsReasons.ownerOnly());
  }
  if (userId === write.userId) {
    throw conflict('own_account', teamReasons.ownAccount());
  }
  const member = members.find(({ id }) => id === userId);
  if (!member) throw notFound(teamReasons.userNotFound());
  return member;
}

/** Whoever made an invitation knows its code, and could come back with it. */
const withdrawInvitationsBy = ({ db, shopId }: ShopWrite, userId: string) =>
  db
    .deleteFrom('invitations')
    .where('shopId', '=', shopId)
    .where('invitedBy', '=', userId)
    .execute();

export async function setRole(
  write: ShopWrite,
  userId: string,
  role: Role,
): Promise<void> {
  await otherMember(write, userId);
  await write.db
    .updateTable('members')
    .set({ role })
    .where('shopId', '=', write.shopId)
    .where('userId', '=', userId)
    .execute();
  if (role !== 'owner') await withdrawInvitationsBy(write, userId);
  write.nextVersion();
}

export async function removeMember(
  write: ShopWrite,
  userId: string,
): Promise<void> {
  const { db, shopId } = write;
  const member = await otherMember(write, userId);
  await rememberSeller(write, userId);
  await db
    .deleteFrom('members')
    .where('shopId', '=', shopId)
    .where('userId', '=', userId)
    .execute();
  // The rows stay, so that each device learns why and erases its copy.
  await db
    .updateTable('sessions')
    .set({ removed: 1 })
    .where('shopId', '=', shopId)
    .where('userId', '=', userId)
    .execute();
  await withdrawInvitationsBy(write, userId);
  write.nextVersion();

  if (await readMember(db, userId)) return;
  // Past sales keep the name, and the address is free for a new account.
  await db
    .updateTable('users')
    .set({
      name: userLabel(member),
      email: `removed:${userId}`,
      passwordHash: null,
    })
    .where('id', '=', userId)
    .execute();
}
