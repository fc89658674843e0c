import type { SaleLine } from '@consign/domain/sales/schemas';

import type { ShopWrite } from '../../db/shop-write';
import { creditConsignors, reverseCredits } from '../ledger/entries';
import { lenderOf, noteLentSale } from '../pop-ups/lent-sales';

/**
 * Tells the lines' owners that they were sold, or came back. A piece lent to a
 * pop-up is credited by the shop that lent it.
 */
export async function accountToOwners(
  write: ShopWrite,
  saleId: string,
  lines: readonly SaleLine[],
  sold: boolean,
): Promise<void> {
  for (const popUpId of new Set(lines.map(line => line.popUpId))) {
    const theirs = lines.filter(line => line.popUpId === popUpId);
    const keeper = popUpId ? await lenderOf(write, popUpId) : write;
    const itemIds = theirs.map(line => line.itemId);
    await (sold
      ? creditConsignors(keeper, saleId, theirs)
      : reverseCredits(keeper, saleId, itemIds));
    if (!popUpId) continue;
    for (const { itemId, price } of theirs) {
      const soldPrice = sold ? price : null;
      await noteLentSale(write, { popUpId, itemId, soldPrice });
    }
  }
}
