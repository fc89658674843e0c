import { useMemo } from 'react';

import {
  type PriceList,
  priceList,
} from '@consign/domain/promotions/price-list';
import type { CartLine } from '@consign/domain/sales/pricing';
import { shopDay } from '@consign/domain/time/shop-time';

import { LOCAL_DATA, queryClient } from '@app/api/query-client';
import type { BadgeProps } from '@app/components/Badge/Badge';
import { serverTime } from '@app/db/clock';
import { selectPromotions } from '@app/db/counter';
import type { Sql } from '@app/db/database';
import { useLocalQuery } from '@app/db/useLocalQuery';
import { useShop } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';

const KEY = 'till-prices';
/** So that a promotion starts and ends at midnight on a till that is left open. */
const REREAD_MS = 60_000;

async function readTerms(db: Sql, timeZone: string) {
  const [promotions, now] = await Promise.all([
    selectPromotions(db),
    serverTime(db, { clock: Date.now }),
  ]);
  return { promotions, timeZone, today: shopDay(now, timeZone) };
}
type Terms = Awaited<ReturnType<typeof readTerms>>;

const lists = new WeakMap<Terms, PriceList>();

function listOf(terms: Terms | undefined, timeZone: string): PriceList {
  // Until the promotions are read, the server's check of the total stands in.
  if (!terms) return priceList([], shopDay(Date.now(), timeZone), timeZone);
  const list =
    lists.get(terms) ?? priceList(terms.promotions, terms.today, timeZone);
  lists.set(terms, list);
  return list;
}

/** Today's prices and day, by the server's clock. They stay the same objects until they change. */
export function useTillPrices(): { offerFor: PriceList; today: string } {
  const { timeZone } = useShop();
  const { data } = useLocalQuery(
    [KEY, timeZone],
    db => readTerms(db, timeZone),
    {
      refetchInterval: REREAD_MS,
    },
  );
  return useMemo(
    () => ({
      offerFor: listOf(data, timeZone),
      today: data?.today ?? shopDay(Date.now(), timeZone),
    }),
    [data, timeZone],
  );
}

/** What `useTillPrices` last read, so that a scan waits for nothing more. */
export const tillPrices = (timeZone: string): PriceList =>
  listOf(queryClient.getQueryData([LOCAL_DATA, KEY, timeZone]), timeZone);

/** A percent is announced only where it is true of the reference price. */
export function promotionBadge(offer: CartLine): BadgeProps | undefined {
  const { promotion, listPrice } = offer;
  if (!promotion) return undefined;
  const label =
    promotion.referencePrice === listPrice
      ? i18n.percent(-promotion.percent)
      : i18n.t('Promotion');
  return { label, tone: 'success' };
}
