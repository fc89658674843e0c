import { addDays } from '../time/shop-time';

import type { Item, PastPrice } from './schemas';

type Priced = Pick<Item, 'salePrice' | 'pastPrices'>;

/** Long enough for the 30 days before a promotion that lasts a year. */
const KEPT_DAYS = 400;
const STAFF_MARKDOWN_DAYS = 30;

/** A piece's past prices once `ended` has joined them. */
export function withPastPrice(
  earlier: Priced['pastPrices'],
  ended: PastPrice,
): PastPrice[] {
  const oldest = addDays(ended.until, -KEPT_DAYS);
  const kept = (earlier ?? []).filter(past => past.until >= oldest);
  // Of one day's changes in a row, only the highest and lowest can matter.
  const prices = [ended.price];
  for (let last = kept.at(-1); last; last = kept.at(-1)) {
    if (last.until !== ended.until || last.byStaff !== ended.byStaff) break;
    prices.push(last.price);
    kept.pop();
  }
  const extremes = new Set([Math.max(...prices), Math.min(...prices)]);
  return [...kept, ...[...extremes].map(price => ({ ...ended, price }))];
}

/** The lowest price that the piece had at any moment of these days. */
export function lowestPrice(item: Priced, from: string, to: string): number {
  let lowest = Infinity;
  for (const { price, until } of item.pastPrices ?? []) {
    if (until >= from) lowest = Math.min(lowest, price);
    if (until > to) return lowest;
  }
  return Math.min(lowest, item.salePrice);
}

/** What staff have lately taken off the price, with no owner pricing it since. */
export function staffMarkdown(item: Priced, today: string): number {
  if (!item.pastPrices?.length) return 0;
  const oldest = addDays(today, -STAFF_MARKDOWN_DAYS);
  let highest = item.salePrice;
  for (const past of [...item.pastPrices].reverse()) {
    if (!past.byStaff || past.until < oldest) break;
    highest = Math.max(highest, past.price);
  }
  return highest - item.salePrice;
}
