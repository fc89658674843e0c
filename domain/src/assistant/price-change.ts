import { percentOf } from '../money/arithmetic';

import type { PriceChange } from './query';

export function changedPrice(price: number, change: PriceChange): number {
  if ('to' in change) return change.to;
  if ('byCents' in change) return price + change.byCents;
  return (
    price +
    Math.sign(change.byPercent) * percentOf(price, Math.abs(change.byPercent))
  );
}
