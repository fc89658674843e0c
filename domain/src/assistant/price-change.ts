import type { Translator } from '../language/translator';
import { percentOf } from '../money/arithmetic';

import type { PriceChange } from './query';

export function changedPrice(price: number, change: PriceChange): number {
  if ('to' in change)
    return (change.to - price) * (change.direction ?? 0) < 0
      ? price
      : change.to;
  if ('byCents' in change) return price + change.byCents;
  return (
    price +
    Math.sign(change.byPercent) * percentOf(price, Math.abs(change.byPercent))
  );
}

/** What the user is asked to confirm: `Lower the price of 3 pieces by 20%`. */
export function describeChange(
  i18n: Translator,
  change: PriceChange,
  count: number,
): string {
  const pieces = i18n.t('{count, plural, one {# piece} other {# pieces}}', {
    count,
  });
  if ('to' in change) {
    const to = { pieces, price: i18n.money(change.to) };
    if (!change.direction)
      return i18n.t('Set the price of {pieces} to {price}', to);
    return change.direction < 0
      ? i18n.t('Lower the price of {pieces} to {price}', to)
      : i18n.t('Raise the price of {pieces} to {price}', to);
  }
  const [step, size] =
    'byCents' in change
      ? [change.byCents, i18n.money(Math.abs(change.byCents))]
      : [change.byPercent, i18n.percent(Math.abs(change.byPercent))];
  return step < 0
    ? i18n.t('Lower the price of {pieces} by {size}', { pieces, size })
    : i18n.t('Raise the price of {pieces} by {size}', { pieces, size });
}
