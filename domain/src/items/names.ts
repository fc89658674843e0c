import type { VatScheme } from '../accounts/schemas';
import { isBorrowed, isLent } from '../pop-ups/rules';

import type { Condition, Item, ItemStatus } from './schemas';

export const conditionNames: Record<Condition, string> = {
  new_tags: 'New with tags',
  very_good: 'Very good',
  good: 'Good',
  fair: 'Fair',
};

export const statusNames: Record<ItemStatus, string> = {
  to_receive: 'To receive',
  in_stock: 'In stock',
  reserved: 'Reserved',
  sold: 'Sold',
  returned: 'Given back',
  merged: 'Merged',
};

/** The known ones of brand, size and condition, for a row's grey line. */
export const itemFacts = (
  item: Pick<Item, 'brand' | 'size' | 'condition'>,
): string[] =>
  [item.brand, item.size, item.condition && conditionNames[item.condition]]
    .map(fact => fact ?? '')
    .filter(Boolean);

/** The status in words, which tell a pop-up's pieces apart. */
export function statusName(item: Item): string {
  if (isBorrowed(item) && item.status === 'in_stock') return 'Borrowed';
  if (isLent(item)) return item.status === 'sold' ? 'Sold at a pop-up' : 'Lent';
  return statusNames[item.status];
}

export const vatSchemeNames: Record<VatScheme, string> = {
  margin: 'On the margin',
  standard: 'Standard',
};
