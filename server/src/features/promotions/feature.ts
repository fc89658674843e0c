import * as routes from '@consign/domain/promotions/routes';

import { writeShop } from '../../db/shop-write';
import type { Feature } from '../../feature';
import { todayIn } from '../accounts/shops';

import { readPromotions } from './read-promotions';
import { createPromotion, stopPromotion } from './save-promotions';

export const promotionsFeature: Feature = {
  routes(api, ctx) {
    api.handle(routes.createPromotion, ({ session, body }) =>
      writeShop(ctx, session, write => createPromotion(write, body)),
    );

    api.handle(routes.stopPromotion, ({ session, params }) =>
      writeShop(ctx, session, write => stopPromotion(write, params.id)),
    );

    api.handle(routes.listPromotions, async ({ session: { shopId } }) => ({
      promotions: await readPromotions(ctx.db, shopId),
      today: await todayIn(ctx, shopId),
    }));
  },
};
