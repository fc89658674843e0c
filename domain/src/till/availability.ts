import type { Item } from '../items/schemas';
import type { Reason } from '../language/reason';
import { isBorrowed, isLent } from '../pop-ups/rules';

import { tillReasons } from './reasons';

/** Why a piece cannot go into a cart; null if it can. */
export function whyNotForSale(
  item: Pick<Item, 'title' | 'status' | 'soldAt'> &
    Partial<Pick<Item, 'popUpId' | 'offSaleReason'>>,
  timeZone: string,
): Reason | null {
  const { title, soldAt } = item;
  switch (item.status) {
    case 'in_stock':
      return null;
    case 'sold':
      return soldAt
        ? tillReasons.soldOn({ title, at: soldAt, timeZone })
        : tillReasons.sold({ title });
    case 'reserved':
      if (isLent(item)) return tillReasons.lent({ title });
      return item.offSaleReason === 'held'
        ? tillReasons.onHold({ title })
        : tillReasons.beingPaid({ title });
    case 'to_receive':
      return tillReasons.notReceived({ title });
    case 'returned':
      return isBorrowed(item)
        ? tillReasons.backWithLender({ title })
        : tillReasons.givenBack({ title });
    case 'merged':
      return tillReasons.merged({ title });
    case 'written_off':
      return tillReasons.writtenOff({ title });
  }
}

export interface FinishedSale {
  id: string;
  itemIds: string[];
  paidAt: string;
}

/** A piece sold a moment ago counts as sold before the next sync says so. */
export function afterSale(item: Item, sale: FinishedSale | null): Item {
  const stale = sale?.itemIds.includes(item.id) && item.updatedAt < sale.paidAt;
  return sale && stale
    ? { ...item, status: 'sold', saleId: sale.id, soldAt: sale.paidAt }
    : item;
}
