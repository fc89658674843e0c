import { setImmediate as otherWork } from 'node:timers/promises';

import { badInput } from '@consign/domain/api/refusal';
import * as routes from '@consign/domain/reconciliation/routes';
import { readStatement } from '@consign/domain/reconciliation/statement';

import { writeShop } from '../../db/shop-write';
import type { Feature } from '../../feature';
import { readShop } from '../accounts/shops';

import { entriesOfDay } from './entries';
import { reconcile } from './reconcile';
import { deleteStatement, saveStatement } from './statements';

export const reconciliationFeature: Feature = {
  routes(api, ctx) {
    api.handle(routes.getReconciliation, ({ session, query }) =>
      reconcile(ctx.db, session.shopId, query.period),
    );
    api.handle(routes.listCardEntries, async ({ session, params }) => ({
      entries: await entriesOfDay(
        ctx.db,
        await readShop(ctx.db, session.shopId),
        params.day,
      ),
    }));
    api.handle(routes.loadStatement, async ({ session, query, body }) => {
      const { timeZone } = await readShop(ctx.db, session.shopId);
      const { reading, kept } = await readStatement(
        body,
        { ...query, timeZone },
        otherWork,
      );
      if (query.preview === '1') return reading;
      if (reading.blocker) throw badInput(reading.blocker);
      await writeShop(ctx, session, write =>
        saveStatement(write, { ...query, rows: kept }),
      );
      return reading;
    });
    api.handle(routes.removeStatement, async ({ session, params }) => {
      await writeShop(ctx, session, write => deleteStatement(write, params.id));
      return {};
    });
  },
};
