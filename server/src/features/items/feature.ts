import { userLabel } from '@consign/domain/accounts/schemas';
import { giveBack } from '@consign/domain/items/give-back';
import { mergePair } from '@consign/domain/items/merge';
import * as routes from '@consign/domain/items/routes';

import { writeShop } from '../../db/shop-write';
import type { Db } from '../../db/tables';
import type { Feature } from '../../feature';

import { findItems } from './find-items';
import { readItem } from './rows';
import { saveItems } from './save-items';
import { updateItem } from './store';

async function priceChanges(db: Db, shopId: string, itemId: string) {
  await readItem(db, shopId, itemId);
  const rows = await db
    .selectFrom('priceChanges')
    .leftJoin('users', 'users.id', 'priceChanges.userId')
    .select(['oldPrice', 'newPrice', 'userId', 'changedAt', 'name', 'email'])
    .where('shopId', '=', shopId)
    .where('itemId', '=', itemId)
    .orderBy('version', 'desc')
    .limit(100)
    .execute();
  return rows.map(({ name, email, ...change }) => ({
    ...change,
    userName: userLabel({ name: name ?? '', email: email ?? '' }),
  }));
}

export const itemsFeature: Feature = {
  routes(api, ctx) {
    api.handle(routes.putItems, ({ session, body }) =>
      writeShop(ctx, session, async write => ({
        items: await saveItems(write, body.items),
      })),
    );

    api.handle(routes.listItems, async ({ session, query }) => ({
      items: await findItems(ctx.db, session.shopId, query),
    }));

    api.handle(routes.mergeItems, ({ session, params, body }) =>
      writeShop(ctx, session, async write => {
        const kept = await readItem(write.db, write.shopId, params.id);
        const other = await readItem(write.db, write.shopId, body.otherId);
        const items = mergePair(kept, other, body.fields, write.now);
        await updateItem(write, kept, items[0]);
        await updateItem(write, other, items[1]);
        return { items };
      }),
    );

    api.handle(routes.giveBackItem, ({ session, params }) =>
      writeShop(ctx, session, async write => {
        const before = await readItem(write.db, write.shopId, params.id);
        const after = giveBack(before, write.now);
        await updateItem(write, before, after);
        return { items: [after] };
      }),
    );

    api.handle(routes.listPriceChanges, async ({ session, params }) => ({
      priceChanges: await priceChanges(ctx.db, session.shopId, params.id),
    }));
  },
};
