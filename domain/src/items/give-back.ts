import { conflict } from '../api/refusal';

import type { Item } from './schemas';

/** In stock, and neither lent to a pop-up nor borrowed for one. */
export const isOnShelf = (item: Item): boolean =>
  item.status === 'in_stock' && item.popUpId === null;

export function requireOnShelf(item: Item): void {
  if (isOnShelf(item)) return;
  const reason = item.popUpId ? 'is part of a pop-up' : 'is no longer in stock';
  throw conflict('item_unavailable', `“${item.title}” ${reason}.`, {
    itemIds: [item.id],
  });
}

/** Asked again, it gives the piece back unchanged. */
export function giveBack(item: Item, now: string): Item {
  if (item.status === 'returned') return item;
  requireOnShelf(item);
  if (item.ownership !== 'consigned') {
    throw conflict(
      'not_consigned',
      'Only a consigned piece can be given back.',
    );
  }
  return { ...item, status: 'returned', updatedAt: now };
}
