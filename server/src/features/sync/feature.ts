import {
  getChanges,
  getStock,
  registerDevice,
} from '@consign/domain/sync/routes';

import { type ShopWrite, writeShop } from '../../db/shop-write';
import type { Feature } from '../../feature';

import { readChanges } from './changes';
import { readStock } from './stock';

async function deviceNumber(write: ShopWrite, id: string): Promise<number> {
  const { db, shopId } = write;
  const known = await db
    .selectFrom('devices')
    .select('number')
    .where('shopId', '=', shopId)
    .where('id', '=', id)
    .executeTakeFirst();
  if (known) return known.number;
  const number = write.shop.lastDeviceNumber + 1;
  write.setShop({ lastDeviceNumber: number });
  await db.insertInto('devices').values({ shopId, id, number }).execute();
  return number;
}

export const syncFeature: Feature = {
  routes(api, ctx) {
    api.handle(getChanges, ({ session, query }) =>
      readChanges(ctx, session, query),
    );

    api.handle(getStock, ({ session, query }) =>
      readStock(ctx.db, session.shopId, query),
    );

    api.handle(registerDevice, ({ session, body: { id } }) =>
      writeShop(ctx, session, async write => ({
        id,
        number: await deviceNumber(write, id),
        now: write.now,
      })),
    );
  },
};
