import { userLabel } from '@consign/domain/accounts/schemas';
import { giveBack } from '@consign/domain/items/give-back';
import * as routes from '@consign/domain/items/routes';
import type { Clash, Item } from '@consign/domain/items/schemas';
import { writeOff } from '@consign/domain/items/write-off';

import { writeShop } from '../../db/shop-write';
import type { Db } from '../../db/tables';
import type { Feature } from '../../feature';
import { repeat } from '../../repeat';

import { applyOnce, saveMerge } from './edits';
import { findItems } from './find-items';
import { checkItemLimit } from './item-limit';
import { reindexSearchWords } from './reindex';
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

const withClashes = (items: Item[], clashes: Clash[]) =>
  clashes.length > 0 ? { items, clashes } : { items };

export const itemsFeature: Feature = {
  routes(api, ctx) {
    api.handle(routes.putItems, ({ session, body }) =>
      writeShop(ctx, session, async write => {
        const clashes: Clash[] = [];
        const items = await saveItems(write, body.items, { clashes });
        return withClashes(items, clashes);
      }),
    );

    api.handle(routes.listItems, async ({ session, query }) => ({
      items: await findItems(ctx.db, session.shopId, query),
    }));

    api.handle(routes.mergeItems, ({ session, params, body }) =>
      writeShop(ctx, session, async write => {
        const read = (id: string) => readItem(write.db, write.shopId, id);
        const clashes = await applyOnce(write, body.editId, () =>
          saveMerge(write, params.id, body),
        );
        const items = [await read(params.id), await read(body.otherId)];
        return withClashes(items, clashes);
      }),
    );

    api.handle(routes.writeOffItem, ({ session, params, body }) =>
      writeShop(ctx, session, async write => {
        let item = await readItem(write.db, write.shopId, params.id);
        await applyOnce(write, body.editId, async () => {
          const before = item;
          item = writeOff(before, body.reason, write.now);
          if (item !== before && item.status === 'in_stock')
            await checkItemLimit(write.db, write.shop, new Date(write.now), 1);
          await updateItem(write, before, item);
          return [];
        });
        return { items: [item] };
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

  start: ctx => repeat(ctx, 3_600_000, () => reindexSearchWords(ctx)),
};
