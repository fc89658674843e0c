import { randomUUID } from 'node:crypto';

import { accountsReasons } from '@consign/domain/accounts/reasons';
import { defaultSettings, type Shop } from '@consign/domain/accounts/schemas';
import { notFound } from '@consign/domain/api/refusal';
import { emptyChain } from '@consign/domain/chain/hash-chain';
import { SERVER_DEVICE_NUMBER } from '@consign/domain/items/sku';
import { effectivePlan, takesCards } from '@consign/domain/plans/plans';
import { laterOf } from '@consign/domain/server-status/clock';
import { shopDay } from '@consign/domain/time/shop-time';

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
    staffRefundLimit: row.staffRefundLimit,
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
  if (!row) throw notFound(accountsReasons.shopNotFound());
  return row;
}

export async function todayIn(ctx: Context, shopId: string): Promise<string> {
  const { timeZone, lastEntryDay } = await readShop(ctx.db, shopId);
  return laterOf(shopDay(ctx.now(), timeZone), lastEntryDay);
}

export async function hasRealShop(db: Db): Promise<boolean> {
  const real = db.selectFrom('shops').select('id').where('practice', '=', 0);
  return (await real.limit(1).executeTakeFirst()) !== undefined;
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
    unverified: 0,
    numberFloor: 0,
    lostFrom: null,
    lostUntil: null,
    lastEntryAt: '',
    lastEntryDay: '',
    entriesHeldAt: null,
    openMonth: '',
    firstUnsealedSeq: 1,
    promotionsStamp: null,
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
