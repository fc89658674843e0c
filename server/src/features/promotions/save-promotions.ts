import { randomUUID } from 'node:crypto';

import { notFound } from '@consign/domain/api/refusal';
import { promotionsReasons } from '@consign/domain/promotions/reasons';
import {
  type Promotion,
  type PromotionRequest,
  promotionStatus,
} from '@consign/domain/promotions/schemas';
import { salesReasons } from '@consign/domain/sales/reasons';

import { findRow } from '../../db/find-row';
import { insertRows, updateRows } from '../../db/insert-rows';
import type { ShopWrite } from '../../db/shop-write';
import { readConsignor } from '../consignors/consignors';
import { readItems } from '../items/rows';

import { toPromotion } from './read-promotions';
import type { PromotionRow } from './tables';

/** Gives the changed row's version, and outdates every server's kept prices. */
function markChanged(write: ShopWrite): number {
  write.setShop({ promotionsStamp: randomUUID() });
  return write.nextVersion();
}

export async function createPromotion(
  write: ShopWrite,
  request: PromotionRequest,
): Promise<Promotion> {
  const { db, shopId, today } = write;
  const { id, from, consignorId = null } = request;
  const known = await findRow(db, 'promotions', shopId, id);
  if (known) return toPromotion(known);

  if (consignorId) await readConsignor(db, shopId, consignorId);
  const itemIds = request.itemIds ? [...new Set(request.itemIds)] : null;
  if (itemIds && (await readItems(db, shopId, itemIds)).size < itemIds.length) {
    throw notFound(salesReasons.pieceNotFound());
  }
  const row: PromotionRow = {
    shopId,
    id,
    name: request.name,
    percent: request.percent,
    firstDay: from,
    lastDay: request.to,
    borneBy: request.borneBy ?? 'shared',
    brand: request.brand ?? null,
    consignorId,
    enteredBefore: request.enteredBefore ?? null,
    itemIds: itemIds && JSON.stringify(itemIds),
    createdAt: write.now,
    startsOn: from > today ? from : today,
    stoppedOn: null,
    version: markChanged(write),
  };
  await insertRows(db, 'promotions', [row]);
  return toPromotion(row);
}

/** It is kept, since the prices that it gave count toward later reference prices. */
export async function stopPromotion(
  write: ShopWrite,
  id: string,
): Promise<Promotion> {
  const { db, shopId, today } = write;
  const row = await findRow(db, 'promotions', shopId, id);
  if (!row) throw notFound(promotionsReasons.notFound());
  const promotion = toPromotion(row);
  if (promotionStatus(promotion, today) === 'ended') return promotion;
  const changes = { stoppedOn: today, version: markChanged(write) };
  await updateRows(db, 'promotions', { shopId, id }, changes);
  return { ...promotion, stoppedOn: today };
}
