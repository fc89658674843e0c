import { randomUUID } from 'node:crypto';

import type { ShopWrite } from '../../db/shop-write';
import type { Db, Tables } from '../../db/tables';
import type { ShopRow } from '../accounts/tables';

export type Drawer = Pick<
  Tables['drawers'],
  'id' | 'seq' | 'openingFloat' | 'afterJournalSeq'
> & { openedAt: string | null };

/** The open drawer or, with no `openedAt`, the one that the next sale will open. */
export async function currentDrawer(db: Db, shop: ShopRow): Promise<Drawer> {
  const last = await db
    .selectFrom('drawers')
    .selectAll()
    .where('shopId', '=', shop.id)
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (last && last.closedAt === null) return last;
  return {
    id: randomUUID(),
    seq: Math.max(last?.seq ?? 0, shop.numberFloor) + 1,
    openedAt: null,
    openingFloat: last?.floatLeft ?? 0,
    afterJournalSeq: shop.journalSeq,
  };
}

/** Gives the open drawer's id, opening it with the float left at the last close. */
export async function openDrawer(
  write: ShopWrite,
  chosenId?: string | null,
): Promise<string> {
  if (write.shop.openDrawerId) return write.shop.openDrawerId;
  const next = await currentDrawer(write.db, write.shop);
  const id = chosenId ?? next.id;
  await write.db
    .insertInto('drawers')
    .values({ ...next, id, shopId: write.shopId, openedAt: write.now })
    .execute();
  write.setShop({ openDrawerId: id });
  return id;
}
