import { accountsReasons } from '@consign/domain/accounts/reasons';
import type { Role, SignedIn } from '@consign/domain/accounts/schemas';
import { Refusal } from '@consign/domain/api/refusal';

import type { Context } from '../../context';
import { type Params, prepared } from '../../db/prepared';
import type { Db } from '../../db/tables';
import { hashSecret, newShopToken, shopOfToken } from '../../secrets';

import { readShop, toShop } from './shops';
import type { ShopRow } from './tables';
import { readUser } from './users';

const DAY_MS = 86_400_000;
/** A sign-in ends after this long without use. */
const IDLE_MS = 60 * DAY_MS;

export interface Session {
  shopId: string;
  userId: string;
  role: Role;
  tokenHash: string;
  /** The user took over from the one who signed in on this device. */
  handedOver: boolean;
  shop: Pick<ShopRow, 'practice' | 'unverified'>;
}

/** Signs a member in to a shop. */
export async function startSession(
  db: Db,
  who: { userId: string; shopId: string },
  now: Date,
): Promise<SignedIn> {
  const { userId, shopId } = who;
  const user = await readUser(db, who);
  const token = newShopToken(shopId);
  await db
    .insertInto('sessions')
    .values({
      shopId,
      userId,
      tokenHash: hashSecret(token),
      usedAt: now.toISOString(),
      removed: 0,
    })
    .execute();
  return { token, user, shop: toShop(await readShop(db, shopId), now) };
}

const readSession = prepared(
  (db, { value }: Params<Record<'shopId' | 'tokenHash', string>>) =>
    db
      .selectFrom('sessions as s')
      .innerJoin('shops', 'shops.id', 's.shopId')
      .leftJoin('members as m', join =>
        join
          .onRef('m.shopId', '=', 's.shopId')
          .onRef('m.userId', '=', 's.userId'),
      )
      .leftJoin('members as c', join =>
        join
          .onRef('c.shopId', '=', 's.shopId')
          .onRef('c.userId', '=', 's.cashierId'),
      )
      .select(['s.userId', 's.usedAt', 's.removed', 'm.role'])
      .select(['s.cashierId', 'c.role as cashierRole'])
      .select(['shops.practice', 'shops.unverified'])
      .where('s.shopId', '=', value('shopId'))
      .where('s.tokenHash', '=', value('tokenHash')),
);

export async function findSession(
  ctx: Context,
  token: string,
): Promise<Session> {
  const shopId = shopOfToken(token);
  const tokenHash = hashSecret(token);
  const [row] = (await readSession(ctx.db, { shopId, tokenHash })).rows;
  if (row && (row.removed || !row.role)) {
    throw new Refusal(401, 'user_removed', accountsReasons.removed());
  }
  const idle = row ? ctx.now().getTime() - Date.parse(row.usedAt) : Infinity;
  // Once its cashier is removed, a till never falls back to the rights of who signed in.
  const role = row?.cashierId ? row.cashierRole : row?.role;
  if (!row || !role || idle > IDLE_MS) {
    throw new Refusal(401, 'unauthorized', accountsReasons.signInNeeded());
  }
  if (idle > DAY_MS) {
    await ctx.db
      .updateTable('sessions')
      .set({ usedAt: ctx.now().toISOString() })
      .where('shopId', '=', shopId)
      .where('tokenHash', '=', tokenHash)
      .execute();
  }
  const { practice, unverified } = row;
  const userId = row.cashierId ?? row.userId;
  const handedOver = userId !== row.userId;
  return {
    shopId,
    tokenHash,
    userId,
    role,
    handedOver,
    shop: { practice, unverified },
  };
}

export async function endSession(db: Db, session: Session): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('shopId', '=', session.shopId)
    .where('tokenHash', '=', session.tokenHash)
    .execute();
}
