import { createLot, listLots } from '@consign/domain/lots/routes';

import { writeShop } from '../../db/shop-write';
import type { Feature } from '../../feature';

import { addSampleLot, drawSampleLot } from './practice';
import { toLot } from './rows';
import { saveLot } from './save-lot';

export const lotsFeature: Feature = {
  preparePractice: drawSampleLot,
  fillPractice: addSampleLot,
  routes(api, ctx) {
    api.handle(createLot, ({ session, body }) =>
      writeShop(ctx, session, write => saveLot(write, body)),
    );

    api.handle(listLots, async ({ session, query }) => {
      const rows = await ctx.db
        .selectFrom('lots')
        .selectAll()
        .where('shopId', '=', session.shopId)
        .orderBy('version', 'desc')
        .limit(query.limit)
        .execute();
      return { lots: rows.map(toLot) };
    });
  },
};
