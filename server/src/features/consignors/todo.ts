import type { Db } from '../../db/tables';

import { balancesByConsignor, totalBalance } from './balances';

/** How many consignors can be paid today, and how much in all. */
export async function consignorsToPay(
  db: Db,
  shopId: string,
  today: string,
): Promise<{ count: number; amount: number }> {
  const balances = await balancesByConsignor(db, shopId, today);
  const due = [...balances.values()].filter(balance => balance.toPay > 0);
  return { count: due.length, amount: totalBalance(due).toPay };
}
