import { percentOf } from '../money/arithmetic';
import { formatMoney } from '../money/format';
import { counted } from '../text/words';

import type { PriceChange } from './query';

export function changedPrice(price: number, change: PriceChange): number {
  if ('to' in change) return change.to;
  if ('byCents' in change) return price + change.byCents;
  return (
    price +
    Math.sign(change.byPercent) * percentOf(price, Math.abs(change.byPercent))
  );
}

/** What the user is asked to confirm: `Lower the price of 3 pieces by 20%`. */
export function describeChange(change: PriceChange, count: number): string {
  const subject = `the price of ${counted(count, 'piece')}`;
  if ('to' in change) return `Set ${subject} to ${formatMoney(change.to)}`;
  const [step, size] =
    'byCents' in change
      ? [change.byCents, formatMoney(Math.abs(change.byCents))]
      : [change.byPercent, `${Math.abs(change.byPercent)}%`];
  return `${step < 0 ? 'Lower' : 'Raise'} ${subject} by ${size}`;
}
