import { randomUUID } from 'node:crypto';

import { accountsReasons } from '@consign/domain/accounts/reasons';
import type { User } from '@consign/domain/accounts/schemas';
import { conflict, notFound } from '@consign/domain/api/refusal';

import type { Db } from '../../db/tables';

import type { UserRow } from './tables';

export async function insertUser(
  db: Db,
  fields: Pick<UserRow, 'email' | 'passwordHash' | 'createdAt'> &
    Partial<UserRow>,
): Promise<string> {
  const inserted = await db
    .insertInto('users')
    .values({
      id: randomUUID(),
      name: '',
      aiConsent: 0,
      language: null,
      ...fields,
    })
    .onConflict(clash => clash.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (inserted) return inserted.id;
  throw conflict('email_taken', accountsReasons.emailTaken());
}

export const findUserByEmail = (
  db: Db,
  email: string,
): Promise<UserRow | undefined> =>
  db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();

/** The user as a member of one shop: `shopId`, or else their first. */
export async function readMember(
  db: Db,
  userId: string,
  shopId?: string,
): Promise<{ user: User; shopId: string } | undefined> {
  const rows = await db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .select(['shopId', 'role', 'email', 'name', 'aiConsent', 'language'])
    .where('userId', '=', userId)
    .orderBy('members.createdAt')
    .execute();
  const row = rows.find(member => member.shopId === shopId) ?? rows[0];
  if (!row) return undefined;
  const { email, name, role, language } = row;
  const shopIds = rows.map(member => member.shopId);
  return {
    shopId: row.shopId,
    user: {
      id: userId,
      email,
      name,
      role,
      shopIds,
      language,
      aiConsent: row.aiConsent === 1,
    },
  };
}

export async function readUser(
  db: Db,
  who: { userId: string; shopId: string },
): Promise<User> {
  const member = await readMember(db, who.userId, who.shopId);
  if (member?.shopId !== who.shopId)
    throw notFound(accountsReasons.shopNotFound());
  return member.user;
}

/** The right password, or the right PIN, forgives the misses so far. */
export const unlockPin = (
  db: Db,
  who: { shopId: string; userId: string },
): Promise<unknown> =>
  db
    .updateTable('pins')
    .set({ misses: 0 })
    .where('shopId', '=', who.shopId)
    .where('userId', '=', who.userId)
    .execute();
