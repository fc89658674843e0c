import type { Item } from '../items/schemas';

import type { PopUpStatus } from './schemas';

type Standing = Pick<Item, 'status'> &
  Partial<Pick<Item, 'popUpId' | 'saleId'>>;

/** The lender's record of a piece at a pop-up: held or sold by no sale of its own. */
export const isLent = ({ popUpId, status, saleId }: Standing): boolean =>
  Boolean(popUpId) && !saleId && (status === 'reserved' || status === 'sold');

/** The host's record of it, also once it is sold or has gone home. */
export const isBorrowed = (item: Standing): boolean =>
  Boolean(item.popUpId) && !isLent(item);

/** Where the dates put a pop-up on a day. Both of its days are included. */
export function statusOn(today: string, from: string, to: string): PopUpStatus {
  if (today < from) return 'planned';
  return today > to ? 'ended' : 'open';
}
