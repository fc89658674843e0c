import { randomUUID } from 'node:crypto';

import { reversalDueDate } from '@consign/domain/ledger/rules';
import type { SaleLine } from '@consign/domain/sales/schemas';
import { addDays } from '@consign/domain/time/shop-time';

import type { ShopWrite } from '../../db/shop-write';

import type { LedgerEntryRow } from './tables';

async function insertEntries(
  write: ShopWrite,
  entries: readonly Omit<LedgerEntryRow, 'id' | 'day' | 'createdAt'>[],
) {
  if (entries.length === 0) return;
  const dated = { day: write.today, createdAt: write.now };
  await write.db
    .insertInto('ledgerEntries')
    .values(entries.map(entry => ({ ...entry, ...dated, id: randomUUID() })))
    .execute();
}

/** Credits the consignors of a paid sale's lines. */
export function creditConsignors(
  write: ShopWrite,
  saleId: string,
  lines: readonly SaleLine[],
): Promise<void> {
  const dueDate = addDays(write.today, write.shop.payoutDelayDays);
  return insertEntries(
    write,
    lines.flatMap(({ itemId, sku, title, price, consignorId, ...line }) =>
      consignorId === null || line.consignorShare === null
        ? []
        : {
            shopId: write.shopId,
            consignorId,
            saleId,
            itemId,
            sku,
            title,
            price,
            amount: line.consignorShare,
            dueDate,
            payoutId: null,
          },
    ),
  );
}

/** Negates what these pieces of a sale were credited. A line is reversed once. */
export async function reverseCredits(
  write: ShopWrite,
  saleId: string,
  itemIds: readonly string[],
): Promise<void> {
  const credits = await write.db
    .selectFrom('ledgerEntries')
    .selectAll()
    .where('shopId', '=', write.shopId)
    .where('saleId', '=', saleId)
    .where('itemId', 'in', itemIds)
    .execute();
  await insertEntries(
    write,
    credits.map(credit => ({
      ...credit,
      price: 0 - credit.price,
      amount: 0 - credit.amount,
      dueDate: reversalDueDate(credit, write.today),
      payoutId: null,
    })),
  );
}
