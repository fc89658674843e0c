import { notFound } from '@consign/domain/api/refusal';
import { drawerReasons } from '@consign/domain/drawer/reasons';
import * as routes from '@consign/domain/drawer/routes';

import { writeShop } from '../../db/shop-write';
import type { Feature } from '../../feature';
import { readShop } from '../accounts/shops';

import { closeRegister, readCloses } from './close';
import { moveCash, setFloat } from './moves';
import { runningReport } from './report';

export const drawerFeature: Feature = {
  routes(api, ctx) {
    api.handle(routes.getDrawer, async ({ session }) =>
      runningReport(ctx.db, await readShop(ctx.db, session.shopId)),
    );

    api.handle(routes.getOpenDrawerId, async ({ session }) => ({
      drawerId: (await readShop(ctx.db, session.shopId)).openDrawerId,
    }));

    api.handle(routes.setFloat, ({ session, body }) =>
      writeShop(ctx, session, async write => {
        await setFloat(write, body.amount, session.role === 'owner');
        return runningReport(write.db, write.shop);
      }),
    );

    api.handle(routes.moveCash, ({ session, body }) =>
      writeShop(ctx, session, async write => {
        await moveCash(write, body);
        return runningReport(write.db, write.shop);
      }),
    );

    api.handle(routes.closeRegister, ({ session, body }) =>
      writeShop(ctx, session, write => closeRegister(write, body)),
    );

    api.handle(routes.listCloses, async ({ session, query }) => ({
      closes: await readCloses(ctx.db, session.shopId, query),
    }));

    api.handle(routes.getClose, async ({ session, params }) => {
      const [close] = await readCloses(ctx.db, session.shopId, params);
      if (!close) throw notFound(drawerReasons.closeNotFound());
      return close;
    });
  },
};
