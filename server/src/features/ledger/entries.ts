import { hash } from 'node:crypto';

import { reversalDueDate } from '@consign/domain/ledger/rules';
import type { SaleLine } from '@consign/domain/sales/schemas';
import { addDays } from '@consign/domain/time/shop-time';

import { insertRows } from '../../db/insert-rows';
import type { ShopWrite } from '../../db/shop-write';

import type { LedgerEntryRow } from './tables';

/** Made from the line, so that the table's key refuses a second credit or reversal. */
export const entryId = (
  kind: 'credit' | 'reversal' | 'purchase',
  saleId: string,
  itemId: string,
): string =>
  hash('sha256', `${kind} ${saleId} ${itemId}`, 'hex').replace(
    /^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/,
    '$1-$2-8$3-8$4-$5',
  );

export const unpaidNow = (
  write: ShopWrite,
): Pick<LedgerEntryRow, 'day' | 'createdAt' | 'payoutId'> => ({
  day: write.today,
  createdAt: write.now,
  payoutId: null,
});

/** Credits the consignors of a paid sale's lines. */
export async function creditConsignors(
  write: ShopWrite,
  saleId: string,
  lines: readonly SaleLine[],
): Promise<void> {
  const entries = lines.flatMap(({ itemId, sku, title, price, ...line }) =>
    line.consignorId === null || line.consignorShare === null
      ? []
      : {
          shopId: write.shopId,
          id: entryId('credit', saleId, itemId),
          kind: 'sale' as const,
          consignorId: line.consignorId,
          saleId,
          itemId,
          sku,
          title,
          price,
          amount: line.consignorShare,
          dueDate: addDays(write.today, write.shop.payoutDelayDays),
          ...unpaidNow(write),
        },
  );
  await insertRows(write.db, 'ledgerEntries', entries);
}

/** Negates what these pieces of a sale were credited. */
export async function reverseCredits(
  write: ShopWrite,
  saleId: string,
  itemIds: readonly string[],
): Promise<void> {
  const ids = itemIds.map(itemId => entryId('credit', saleId, itemId));
  const credits = await write.db
    .selectFrom('ledgerEntries')
    .selectAll()
    .where('shopId', '=', write.shopId)
    .where('id', 'in', ids)
    .execute();
  const entries = credits.map(credit => ({
    ...credit,
    id: entryId('reversal', saleId, credit.itemId),
    price: 0 - credit.price,
    amount: 0 - credit.amount,
    dueDate: reversalDueDate(credit, write.today),
    ...unpaidNow(write),
  }));
  await insertRows(write.db, 'ledgerEntries', entries);
}
