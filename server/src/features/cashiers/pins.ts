import { userLabel } from '@consign/domain/accounts/schemas';
import { forbidden, notFound } from '@consign/domain/api/refusal';
import { cashiersReasons } from '@consign/domain/cashiers/reasons';
import {
  type Cashier,
  MAX_PIN_MISSES,
  type Proof,
} from '@consign/domain/cashiers/schemas';

import type { Context } from '../../context';
import type { Db } from '../../db/tables';
import { forgetRate, limitRate } from '../../http/rate-limit';
import { passwordMatches } from '../accounts/passwords';
import { unlockPin } from '../accounts/users';

// A wrong PIN or password is a 403: a 401 would sign the till out.

interface Member {
  shopId: string;
  userId: string;
}

const membersOf = (db: Db, shopId: string) =>
  db
    .selectFrom('members as m')
    .innerJoin('users', 'users.id', 'm.userId')
    .leftJoin('pins', join =>
      join
        .onRef('pins.shopId', '=', 'm.shopId')
        .onRef('pins.userId', '=', 'm.userId'),
    )
    .where('m.shopId', '=', shopId);

const pinOf = (db: Db, { shopId, userId }: Member) =>
  db
    .updateTable('pins')
    .where('shopId', '=', shopId)
    .where('userId', '=', userId);

export async function readCashiers(db: Db, shopId: string): Promise<Cashier[]> {
  const rows = await membersOf(db, shopId)
    .select(['users.id', 'name', 'email', 'role', 'misses'])
    .orderBy('m.createdAt')
    .execute();
  return rows.map(({ id, role, misses, ...person }) => {
    const state = (misses ?? 0) < MAX_PIN_MISSES ? 'set' : 'locked';
    return {
      id,
      role,
      name: userLabel(person),
      pin: misses === null ? 'none' : state,
    };
  });
}

export async function savePin(
  db: Db,
  { shopId, userId }: Member,
  pinHash: string,
): Promise<void> {
  await db
    .insertInto('pins')
    .values({ shopId, userId, pinHash, misses: 0 })
    .onConflict(clash =>
      clash.columns(['shopId', 'userId']).doUpdateSet({ pinHash, misses: 0 }),
    )
    .execute();
}

async function checkPin(db: Db, member: Member, pin: string) {
  // Counted before it is checked, so that guesses sent together get no more tries.
  const tried = await pinOf(db, member)
    .set(row => ({ misses: row('misses', '+', 1) }))
    .where('misses', '<', MAX_PIN_MISSES)
    .returning(['pinHash', 'misses'])
    .executeTakeFirst();
  if (tried && (await passwordMatches(tried.pinHash, pin))) return;
  const left = MAX_PIN_MISSES - (tried?.misses ?? MAX_PIN_MISSES);
  throw left > 0
    ? forbidden(cashiersReasons.wrongPin({ left }), 'wrong_pin')
    : forbidden(cashiersReasons.pinLocked(), 'pin_locked');
}

/** Throws unless this is a member of the shop, and an owner if asked, with their PIN or password. */
export async function checkProof(
  ctx: Context,
  shopId: string,
  proof: Proof,
  { ownerOnly = false } = {},
): Promise<void> {
  const member = { shopId, userId: proof.userId };
  const row = await membersOf(ctx.db, shopId)
    .select(['role', 'passwordHash', 'misses'])
    .where('m.userId', '=', proof.userId)
    .executeTakeFirst();
  if (!row) throw notFound(cashiersReasons.notFound());
  if (ownerOnly && row.role !== 'owner')
    throw forbidden(cashiersReasons.notAnOwner());
  if ('pin' in proof) {
    if (row.misses === null) throw forbidden(cashiersReasons.noPin(), 'no_pin');
    await checkPin(ctx.db, member, proof.pin);
  } else {
    const guesses = `password at a till ${shopId} ${row.passwordHash ?? proof.userId}`;
    await limitRate(ctx, guesses, { max: 10, minutes: 15 });
    if (!(await passwordMatches(row.passwordHash, proof.password)))
      throw forbidden(cashiersReasons.wrongPassword(), 'wrong_credentials');
    await forgetRate(ctx, guesses);
  }
  await unlockPin(ctx.db, member);
}
