import type { Item } from '../items/schemas';
import { isBorrowed, isLent } from '../pop-ups/rules';
import { formatInstant } from '../time/format';

/** Why a piece cannot go into a cart, as the end of a sentence; else null. */
export function whyNotForSale(
  item: Pick<Item, 'status' | 'soldAt'> &
    Partial<Pick<Item, 'popUpId' | 'offSaleReason'>>,
  timeZone: string,
): string | null {
  switch (item.status) {
    case 'in_stock':
      return null;
    case 'sold':
      return item.soldAt
        ? `was sold on ${formatInstant(item.soldAt, timeZone)}`
        : 'is already sold';
    case 'reserved':
      return isLent(item)
        ? 'is lent to a pop-up'
        : 'is held by a sale that is not finished';
    case 'to_receive':
      return 'has not been checked into stock yet';
    case 'returned':
      return isBorrowed(item)
        ? 'went back to the shop that lent it'
        : 'was given back to its consignor';
    case 'written_off':
      return 'was written off';
    case 'merged':
      return 'was merged into another piece';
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
