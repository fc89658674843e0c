import type { ShopWrite } from '../../db/shop-write';

import { wake } from './long-poll';
import type { CardRequestRow } from './tables';

export function findRequest(
  { db, shopId }: Pick<ShopWrite, 'db' | 'shopId'>,
  paymentId: string,
): Promise<CardRequestRow | undefined> {
  return db
    .selectFrom('cardRequests')
    .selectAll()
    .where('shopId', '=', shopId)
    .where('paymentId', '=', paymentId)
    .executeTakeFirst();
}

/** Changes a request, and tells the tills that watch it. */
export async function updateRequest(
  write: ShopWrite,
  paymentId: string,
  changes: Partial<CardRequestRow>,
): Promise<void> {
  await write.db
    .updateTable('cardRequests')
    .set(changes)
    .where('shopId', '=', write.shopId)
    .where('paymentId', '=', paymentId)
    .execute();
  wake(write, paymentId);
}
