import { userLabel } from '@consign/domain/accounts/schemas';
import type { RouteReply } from '@consign/domain/api/route';
import type * as routes from '@consign/domain/sales/routes';

import type { ShopWrite } from '../../db/shop-write';
import type { Db } from '../../db/tables';

/** Keeps a leaving user's name for the Sales filter, if they ever sold. */
export async function rememberSeller(
  { db, shopId }: ShopWrite,
  userId: string,
): Promise<void> {
  const latest = await db
    .selectFrom('sales')
    .select('userName as name')
    .where('shopId', '=', shopId)
    .where('userId', '=', userId)
    .orderBy('day', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!latest) return;
  await db
    .insertInto('formerSellers')
    .values({ shopId, userId, ...latest })
    .onConflict(clash =>
      clash.columns(['shopId', 'userId']).doUpdateSet(latest),
    )
    .execute();
}

export async function listSellers(
  db: Db,
  shopId: string,
): Promise<RouteReply<typeof routes.listSellers>['sellers']> {
  const members = await db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .select(['id', 'name', 'email'])
    .where('shopId', '=', shopId)
    .orderBy('members.createdAt')
    .execute();
  const former = await db
    .selectFrom('formerSellers')
    .select(['userId as id', 'name'])
    .where('shopId', '=', shopId)
    .orderBy('name')
    .execute();
  return [
    ...members.map(user => ({
      id: user.id,
      name: userLabel(user),
      removed: false,
    })),
    ...former
      .filter(({ id }) => !members.some(member => member.id === id))
      .map(seller => ({ ...seller, removed: true })),
  ];
}
