import { conflict, type Refusal } from '../api/refusal';

import { itemsReasons } from './reasons';
import type { Item } from './schemas';

/** In stock, and neither lent to a pop-up nor borrowed for one. */
export const isOnShelf = (item: Item): boolean =>
  item.status === 'in_stock' && item.popUpId === null;

export const notOnShelf = (item: Item): Refusal =>
  conflict(
    'item_unavailable',
    itemsReasons[item.popUpId ? 'atPopUp' : 'notInStock']({
      title: item.title,
    }),
    { itemIds: [item.id] },
  );

/** Asked again, it gives the piece back unchanged. */
export function giveBack(item: Item, now: string): Item {
  if (item.status === 'returned') return item;
  if (!isOnShelf(item)) throw notOnShelf(item);
  if (item.ownership !== 'consigned') {
    throw conflict('not_consigned', itemsReasons.notConsigned());
  }
  return { ...item, status: 'returned', updatedAt: now };
}
