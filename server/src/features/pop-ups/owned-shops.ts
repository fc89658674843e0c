import { shopSettings } from '@consign/domain/accounts/schemas';
import { conflict, forbidden } from '@consign/domain/api/refusal';
import { deviceNumberOf } from '@consign/domain/items/sku';
import { checkLimit } from '@consign/domain/plans/plans';
import { popUpsReasons } from '@consign/domain/pop-ups/reasons';
import type { MemberShop } from '@consign/domain/pop-ups/schemas';

import type { ShopWrite } from '../../db/shop-write';
import type { Db } from '../../db/tables';
import { allowanceSpent } from '../accounts/allowance';
import { insertShop } from '../accounts/shops';
import type { ShopRow } from '../accounts/tables';

/** Room for each shop's devices, so that a lent piece's label stays unique. */
export const DEVICE_NUMBERS_PER_SHOP = 10_000;

/** Whether one of the shop's devices, present or future, may make this SKU offline. */
export function isKeptForDevices(
  { firstDeviceNumber: first }: Pick<ShopRow, 'firstDeviceNumber'>,
  sku: string,
): boolean {
  const block = (number: number) =>
    Math.floor(number / DEVICE_NUMBERS_PER_SHOP);
  const device = deviceNumberOf(sku);
  return device > first && block(device) === block(first);
}

export function shopsOf(db: Db, userId: string): Promise<MemberShop[]> {
  return db
    .selectFrom('members')
    .innerJoin('shops', 'shops.id', 'members.shopId')
    .select(['shops.id', 'shops.name', 'members.role'])
    .where('userId', '=', userId)
    .orderBy('members.createdAt')
    .execute();
}

/** Another shop for the same owner, starting from this one's settings. */
export async function openAnotherShop(
  write: ShopWrite,
  ownerId: string,
  { id, name }: { id: string; name: string },
): Promise<MemberShop> {
  const { db, shop } = write;
  const mine = await shopsOf(db, ownerId);
  const known = mine.find(each => each.id === id);
  if (known) return known;
  if (shop.practice) throw forbidden(popUpsReasons.practice());
  if (shop.unverified) throw allowanceSpent(shop);
  const owned = mine.filter(each => each.role === 'owner');
  checkLimit(shop.plan, 'shop', owned.length + 1);
  if (
    await db
      .selectFrom('shops')
      .select('id')
      .where('id', '=', id)
      .executeTakeFirst()
  ) {
    throw conflict('id_taken', popUpsReasons.shopIdTaken());
  }
  const firstDeviceNumber = owned.length * DEVICE_NUMBERS_PER_SHOP;
  await insertShop(db, ownerId, {
    ...shopSettings.parse(shop),
    id,
    name,
    // Each establishment has its own, and receipts print them.
    address: '',
    phone: '',
    email: '',
    registrationNumber: '',
    vatNumber: '',
    receiptFooter: '',
    iban: shop.iban,
    createdAt: write.now,
    firstDeviceNumber,
    lastDeviceNumber: firstDeviceNumber,
  });
  return { id, name, role: 'owner' };
}
