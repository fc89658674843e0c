import {
  type ShopIdentity,
  shopIdentity,
} from '@consign/domain/receipts/schemas';

import type { ShopWrite } from '../../db/shop-write';
import type { Db } from '../../db/tables';

import type { ShopRow } from './tables';

const identityOf = (shop: ShopIdentity): ShopIdentity =>
  Object.fromEntries(
    shopIdentity.keyof().options.map(field => [field, shop[field]]),
  ) as ShopIdentity;

/** Before settings change: keeps the identity that the receipts so far were issued under. */
export async function keepIdentity(
  { db, shop, shopId }: ShopWrite,
  changes: Partial<ShopIdentity>,
): Promise<void> {
  const identity = JSON.stringify(identityOf(shop));
  if (identity === JSON.stringify(identityOf({ ...shop, ...changes }))) return;
  await db
    .insertInto('formerIdentities')
    .values({ shopId, lastReceiptNumber: shop.lastReceiptNumber, identity })
    .onConflict(clash => clash.doNothing())
    .execute();
}

/** The shop as it was when a receipt got its number. */
export async function identityAt(
  db: Db,
  shop: Readonly<ShopRow>,
  number: number | null,
): Promise<ShopIdentity> {
  const former =
    number !== null &&
    (await db
      .selectFrom('formerIdentities')
      .select('identity')
      .where('shopId', '=', shop.id)
      .where('lastReceiptNumber', '>=', number)
      .orderBy('lastReceiptNumber')
      .limit(1)
      .executeTakeFirst());
  return former
    ? (JSON.parse(former.identity) as ShopIdentity)
    : identityOf(shop);
}
