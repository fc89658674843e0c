import type { Db } from '../../db/tables';

import { selectOrders } from './orders';

export async function countOrdersToReceive(
  db: Db,
  shopId: string,
): Promise<number> {
  const { count } = await selectOrders(db, shopId)
    .select(eb => eb.fn.countAll<number>().as('count'))
    .where('items.id', 'is', null)
    .executeTakeFirstOrThrow();
  return count;
}
