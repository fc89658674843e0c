import type { Item } from '../items/schemas';

import type { PopUpStatus } from './schemas';

/** A borrowed piece cannot be lent on. */
export const canLend = (item: Item): boolean =>
  item.status === 'in_stock' && item.popUpId === null;

/** Where the dates put a pop-up on a day. Both of its days are included. */
export function statusOn(today: string, from: string, to: string): PopUpStatus {
  if (today < from) return 'planned';
  return today > to ? 'ended' : 'open';
}
