import { itemStatus } from '@consign/domain/items/schemas';
import {
  checkLimit,
  plans,
  uncountedStatuses,
} from '@consign/domain/plans/plans';

import type { Db } from '../../db/tables';
import { toShop } from '../accounts/shops';
import type { ShopRow } from '../accounts/tables';

import { notSold } from './rows';

const countedStatuses = itemStatus.exclude(uncountedStatuses).options;

/** The pieces that count toward the plan's limit. */
export async function countItems(db: Db, shopId: string): Promise<number> {
  const { count } = await db
    .selectFrom('items')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('shopId', '=', shopId)
    .where('status', 'in', countedStatuses)
    .where(notSold)
    .executeTakeFirstOrThrow();
  return count;
}

export async function checkItemLimit(
  db: Db,
  shop: ShopRow,
  now: Date,
  adding: number,
): Promise<void> {
  const plan = toShop(shop, now).effectivePlan;
  if (adding === 0 || plans[plan].item === Infinity) return;
  checkLimit(plan, 'item', (await countItems(db, shop.id)) + adding);
}
