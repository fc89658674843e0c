import { readSaleCode } from '@consign/domain/sales/codes';
import { listSales } from '@consign/domain/sales/routes';

import { call } from '@app/api/client';
import { localDb } from '@app/db/current';
import { findItemByCode } from '@app/db/items';
import { go } from '@app/navigation/navigate';

/** Opens what a label or a receipt stands for. Other text opens nothing. */
export async function openCode(code: string): Promise<void> {
  const item = await findItemByCode(await localDb(), code);
  if (item) return go('Item', { id: item.id });
  const scanned = readSaleCode(code);
  if (scanned?.kind !== 'receipt') return;
  const { sales } = await call(listSales, {
    query: { number: scanned.number },
  });
  if (sales[0]) go('Sale', { id: sales[0].id });
}
