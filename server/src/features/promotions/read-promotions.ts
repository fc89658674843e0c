import {
  type PriceList,
  priceList,
} from '@consign/domain/promotions/price-list';
import type { Promotion } from '@consign/domain/promotions/schemas';

import type { ShopWrite } from '../../db/shop-write';
import type { Db } from '../../db/tables';

import type { PromotionRow } from './tables';

export function toPromotion(row: PromotionRow): Promotion {
  const { shopId, version, firstDay, lastDay, itemIds, ...fields } = row;
  return {
    ...fields,
    from: firstDay,
    to: lastDay,
    itemIds: itemIds === null ? null : (JSON.parse(itemIds) as string[]),
  };
}

export async function readPromotions(
  db: Db,
  shopId: string,
): Promise<Promotion[]> {
  const rows = await db
    .selectFrom('promotions')
    .selectAll()
    .where('shopId', '=', shopId)
    .orderBy('lastDay', 'desc')
    .orderBy('createdAt', 'desc')
    .execute();
  return rows.map(toPromotion);
}

const KEPT_SHOPS = 500;
const kept = new Map<string, { key: string; prices: PriceList }>();

/**
 * Today's prices. The shop's row, which every write has just read, says whether
 * the kept list still holds, so a sale makes no query for promotions.
 */
export async function shopPrices(write: ShopWrite): Promise<PriceList> {
  const { shopId, today } = write;
  const { promotionsStamp, timeZone } = write.shop;
  if (!promotionsStamp) return priceList([], today, timeZone);
  const key = `${promotionsStamp} ${today} ${timeZone}`;
  const known = kept.get(shopId);
  if (known?.key === key) return known.prices;
  const promotions = await readPromotions(write.db, shopId);
  const prices = priceList(promotions, today, timeZone);
  if (kept.size >= KEPT_SHOPS) kept.clear();
  kept.set(shopId, { key, prices });
  return prices;
}
