import { randomUUID } from 'node:crypto';

import { defaultSettings, type Shop } from '@consign/domain/accounts/schemas';
import { forbidden, notFound } from '@consign/domain/api/refusal';
import { emptyChain } from '@consign/domain/chain/hash-chain';
import { SERVER_DEVICE_NUMBER } from '@consign/domain/items/sku';
import { effectivePlan, takesCards } from '@consign/domain/plans/plans';
import { shopDay } from '@consign/domain/time/shop-time';

import type { Config } from '../../config';
import type { Context } from '../../context';
import type { Db } from '../../db/tables';

import type { ShopRow } from './tables';

/** The shop as staff and devices may see it: without its IBAN. */
export function toShop(row: ShopRow, now: Date): Shop {
  const cardPaymentsActive = takesCards(row.lastCardPaymentAt, now);
  return {
    id: row.id,
    name: row.name,
    address: row.address,
    phone: row.phone,
    email: row.email,
    registrationNumber: row.registrationNumber,
    vatNumber: row.vatNumber,
    receiptFooter: row.receiptFooter,
    plan: row.plan,
    vatMode: row.vatMode,
    vatRate: row.vatRate,
    language: row.language,
    timeZone: row.timeZone,
    payoutDelayDays: row.payoutDelayDays,
    staffDiscountCeiling: row.staffDiscountCeiling,
    practice: row.practice === 1,
    cardPaymentsActive,
    effectivePlan: effectivePlan(row.plan, cardPaymentsActive),
    createdAt: row.createdAt,
  };
}

export async function readShop(db: Db, shopId: string): Promise<ShopRow> {
  const row = await db
    .selectFrom('shops')
    .selectAll()
    .where('id', '=', shopId)
    .executeTakeFirst();
  if (!row) throw notFound('shop');
  return row;
}

export const todayIn = async (ctx: Context, shopId: string): Promise<string> =>
  shopDay(ctx.now(), (await readShop(ctx.db, shopId)).timeZone);

export function checkSignUpsOpen(config: Config): void {
  if (!config.SIGN_UPS)
    throw forbidden('This server takes no new shops.', 'sign_ups_closed');
}

/** Adds an empty shop with its owner. */
export async function insertShop(
  db: Db,
  ownerId: string,
  fields: Pick<ShopRow, 'name' | 'createdAt'> & Partial<ShopRow>,
): Promise<ShopRow> {
  const row: ShopRow = {
    ...defaultSettings,
    id: randomUUID(),
    practice: 0,
    iban: null,
    version: 0,
    syncEra: 0,
    firstDeviceNumber: SERVER_DEVICE_NUMBER,
    lastDeviceNumber: SERVER_DEVICE_NUMBER,
    lastSkuCounter: 0,
    registerSeq: emptyChain.seq,
    registerHash: emptyChain.hash,
    lastReceiptNumber: 0,
    journalSeq: emptyChain.seq,
    journalHash: emptyChain.hash,
    grandTotal: 0,
    openDrawerId: null,
    lastCardPaymentAt: null,
    ...fields,
  };
  await db.insertInto('shops').values(row).execute();
  await db
    .insertInto('members')
    .values({
      shopId: row.id,
      userId: ownerId,
      role: 'owner',
      createdAt: row.createdAt,
    })
    .execute();
  return row;
}
