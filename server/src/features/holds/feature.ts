import * as routes from '@consign/domain/holds/routes';

import { writeShop } from '../../db/shop-write';
import type { Feature } from '../../feature';
import { todayIn } from '../accounts/shops';
import { listHolds, readHold } from '../sales/holds/read-holds';

import { createHold, extendHold, releaseHold } from './actions';

export const holdsFeature: Feature = {
  routes(api, ctx) {
    api.handle(routes.createHold, ({ session, body }) =>
      writeShop(ctx, session, write => createHold(write, body)),
    );

    api.handle(routes.extendHold, ({ session, params, body }) =>
      writeShop(ctx, session, write =>
        extendHold(write, params.id, body.until),
      ),
    );

    api.handle(routes.releaseHold, ({ session, params }) =>
      writeShop(ctx, session, write => releaseHold(write, params.id)),
    );

    api.handle(routes.getHold, ({ session, params }) =>
      readHold(ctx.db, session.shopId, params.id),
    );

    api.handle(routes.listHolds, async ({ session: { shopId }, query }) => ({
      holds: await listHolds(ctx.db, shopId, query),
      today: await todayIn(ctx, shopId),
    }));
  },
};
