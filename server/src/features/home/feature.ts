import { getHome } from '@consign/domain/home/routes';

import type { Feature } from '../../feature';
import { todayIn } from '../accounts/shops';
import { listUnmatched } from '../card-devices/unmatched';
import { consignorsToPay } from '../consignors/todo';
import { unclosedSince } from '../drawer/todo';
import { countOrdersToReceive } from '../marketplace/todo';
import { countParcelsReady } from '../parcels/todo';
import { countOverdueHolds } from '../sales/holds/read-holds';
import { salesTodo } from '../sales/todo';
import { serverTodos } from '../server-status/status';

export const homeFeature: Feature = {
  routes(api, ctx) {
    const { db } = ctx;
    api.handle(getHome, async ({ session, i18n }) => {
      const { shopId } = session;
      const today = await todayIn(ctx, shopId);
      return {
        today,
        serverTodos: await serverTodos(ctx, session),
        ...(await salesTodo(db, shopId, today, i18n)),
        unmatchedApprovals: (await listUnmatched(db, shopId)).length,
        consignorsToPay: await consignorsToPay(db, shopId, today),
        registerOpenSince: await unclosedSince(db, shopId),
        overdueHolds: await countOverdueHolds(db, shopId, today),
        parcelsReady: await countParcelsReady(db, shopId),
        itemsToReceive: await countOrdersToReceive(db, shopId),
      };
    });
  },
};
