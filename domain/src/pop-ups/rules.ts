import type { Item } from '../items/schemas';

import type { PopUpStatus } from './schemas';

type Standing = Partial<Pick<Item, 'popUpId' | 'offSaleReason'>>;

/** The lender's record of a piece at a pop-up, also once it is sold there. */
export const isLent = (item: Standing): boolean =>
  item.offSaleReason === 'lent';

/** The host's record of it, also once it is sold or has gone home. */
export const isBorrowed = (item: Standing): boolean =>
  Boolean(item.popUpId) && !isLent(item);

/** Where the dates put a pop-up on a day. Both of its days are included. */
export function statusOn(today: string, from: string, to: string): PopUpStatus {
  if (today < from) return 'planned';
  return today > to ? 'ended' : 'open';
}
