import { randomInt } from 'node:crypto';

import { ERAS } from '@consign/domain/sync/cursor';

import type { Context } from '../context';
import { type ShopWrite, writeShop } from '../db/shop-write';
import type { ShopRow } from '../features/accounts/tables';
import { appendToJournal } from '../features/journal/append';
import { DEVICE_NUMBERS_PER_SHOP } from '../features/pop-ups/owned-shops';

const CLOCK_START = Date.UTC(2026, 0, 1);
const MARGIN = 1000;

interface Restore {
  /** When the backup was made, if it says. */
  madeAt?: string;
  earlierRestores: number;
}

/**
 * A number above all that were given since the backup. Nothing in a backup can
 * know those, nor how often it was restored elsewhere, so it is the count of
 * seconds since 2026: no shop gives numbers faster than the clock does. The
 * margins cover a burst between two restores that are moments apart.
 */
function floorFor(shop: ShopRow, now: Date, earlierRestores: number): number {
  const seconds = Math.floor((now.getTime() - CLOCK_START) / 1000);
  const known = Math.max(shop.numberFloor, shop.lastReceiptNumber);
  return Math.max(seconds + earlierRestores * MARGIN, known + MARGIN);
}

async function recordInShop(
  write: ShopWrite,
  place: number,
  { madeAt, earlierRestores }: Restore,
): Promise<void> {
  const { shop } = write;
  const from = madeAt ?? (shop.lastEntryAt || shop.createdAt);
  const numberFloor = floorFor(shop, write.ctx.now(), earlierRestores);
  await appendToJournal(write, {
    kind: 'restore',
    details: {
      backupMadeAt: from,
      lastReceiptNumber: shop.lastReceiptNumber,
      nextReceiptNumber: numberFloor + 1,
    },
  });
  // The open drawer may have been closed since, under its number.
  await write.db
    .updateTable('drawers')
    .set({ seq: numberFloor + 1 })
    .where('shopId', '=', shop.id)
    .where('closedAt', 'is', null)
    .execute();
  // SKUs start with a device number, and shops that lend must not share one.
  const deviceNumber = Math.max(
    numberFloor + place * DEVICE_NUMBERS_PER_SHOP,
    shop.lastDeviceNumber + MARGIN,
  );
  write.setShop({
    numberFloor,
    lastReceiptNumber: numberFloor,
    firstDeviceNumber: deviceNumber,
    lastDeviceNumber: deviceNumber,
    lastSkuCounter: 0,
    syncEra: randomInt(1, ERAS),
    lostFrom: shop.lostFrom ?? from,
    lostUntil: write.now,
  });
}

/** Makes a restored database safe to trade on, given that its last hours are lost. */
export async function recordRestore(
  ctx: Context,
  restore: Restore,
): Promise<void> {
  const { db } = ctx;
  // Any of these may have been ended since. A removed user's devices must still hear of it.
  await db.deleteFrom('sessions').where('removed', '=', 0).execute();
  await db.deleteFrom('invitations').execute();
  await db.deleteFrom('passwordResets').execute();
  // So may a consent to the assistant, which erases its questions.
  await db.updateTable('users').set({ aiConsent: 0 }).execute();
  await db.deleteFrom('assistantTurns').execute();
  const shops = await db
    .selectFrom('shops')
    .select('id')
    .where('practice', '=', 0)
    .orderBy('createdAt')
    .execute();
  for (const [place, { id }] of shops.entries()) {
    await writeShop(ctx, { shopId: id }, write =>
      recordInShop(write, place, restore),
    );
  }
}
