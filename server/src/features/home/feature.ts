import { getHome } from '@consign/domain/home/routes';
import { shopDay } from '@consign/domain/time/shop-time';

import type { Feature } from '../../feature';
import { readShop } from '../accounts/shops';
import { consignorsToPay } from '../consignors/todo';
import { unclosedSince } from '../drawer/todo';
import { countOrdersToReceive } from '../marketplace/todo';
import { countParcelsReady } from '../parcels/todo';
import { salesTodo } from '../sales/todo';

export const homeFeature: Feature = {
  routes(api, { db, now }) {
    api.handle(getHome, async ({ session: { shopId } }) => {
      const today = shopDay(now(), (await readShop(db, shopId)).timeZone);
      return {
        today,
        ...(await salesTodo(db, shopId, today)),
        consignorsToPay: await consignorsToPay(db, shopId, today),
        registerOpenSince: await unclosedSince(db, shopId),
        parcelsReady: await countParcelsReady(db, shopId),
        itemsToReceive: await countOrdersToReceive(db, shopId),
      };
    });
  },
};
