import { addDays } from '../time/shop-time';

import type { Item, PastPrice } from './schemas';

type Priced = Pick<Item, 'salePrice' | 'pastPrices'>;

/** What decides a piece's price at the till, and staff can edit. */
export type PriceFacts = Pick<
  Item,
  'salePrice' | 'brand' | 'consignorId' | 'depositedOn'
>;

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
  let { was } = ended;
  for (let last = kept.at(-1); last; last = kept.at(-1)) {
    if (last.until !== ended.until || last.byStaff !== ended.byStaff) break;
    prices.push(last.price);
    was = last.was ?? was;
    kept.pop();
  }
  const extremes = new Set([Math.max(...prices), Math.min(...prices)]);
  return [...kept, ...[...extremes].map(price => ({ ...ended, price, was }))];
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

/**
 * The piece without staff's recent edits, if no owner has priced it since: at
 * its highest price, and with its first brand, consignor and date of deposit.
 */
export function beforeStaffEdits<Piece extends Priced & PriceFacts>(
  piece: Piece,
  today: string,
): Piece {
  if (!piece.pastPrices?.length) return piece;
  const oldest = addDays(today, -STAFF_MARKDOWN_DAYS);
  let before = piece;
  for (const past of [...piece.pastPrices].reverse()) {
    if (!past.byStaff || past.until < oldest) break;
    const salePrice = Math.max(before.salePrice, past.price);
    before = { ...before, ...past.was, salePrice };
  }
  return before;
}
