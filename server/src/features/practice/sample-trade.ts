import { randomUUID } from 'node:crypto';

import { isRefusal } from '@consign/domain/api/refusal';
import type { Item } from '@consign/domain/items/schemas';
import type { Sale } from '@consign/domain/sales/schemas';

import type { ShopWrite } from '../../db/shop-write';
import { closeRegister } from '../drawer/close';
import { runningReport } from '../drawer/report';
import { payOut } from '../payouts/pay-out';
import { confirmPayment } from '../sales/actions';
import { createSale } from '../sales/create-sale';

import type { Dice } from './dice';
import { sampleCustomers } from './sample-people';

/** Sells one or two pieces off the rail, by any method. */
export async function sellFrom(
  write: ShopWrite,
  dice: Dice,
  rail: Item[],
): Promise<Sale> {
  const take = () => rail.splice(dice.between(0, rail.length - 1), 1);
  const pieces = [...take(), ...(dice.chance(0.2) ? take() : [])];
  const method = dice.pick([
    'cash',
    'cash',
    'terminal',
    'terminal',
    'reader',
    'tap',
  ] as const);
  const paymentId = randomUUID();
  const sale = await createSale(write, {
    id: randomUUID(),
    lines: pieces.map(piece => ({ itemId: piece.id })),
    discount: dice.chance(0.1) ? { percent: 10 } : null,
    customer: dice.chance(0.25) ? dice.pick(sampleCustomers) : null,
    payment: { id: paymentId, method },
  });
  if (method === 'cash') return sale;
  const providerRef = String(dice.between(100_000, 999_999));
  return confirmPayment(write, sale.id, {
    paymentId,
    status: 'paid',
    source: 'hand',
    providerRef,
  });
}

/** Closes the register, now and then €2 short. */
export async function closeDay(write: ShopWrite, dice: Dice): Promise<void> {
  const { expectedCash } = await runningReport(write.db, write.shop);
  await closeRegister(write, {
    id: randomUUID(),
    countedCash: expectedCash - (dice.chance(0.06) ? 200 : 0),
  });
}

export async function payConsignor(
  write: ShopWrite,
  consignorId: string,
): Promise<void> {
  await payOut(write, {
    id: randomUUID(),
    consignorId,
    method: 'transfer',
  }).catch((error: unknown) => {
    if (!isRefusal(error, 'nothing_due')) throw error;
  });
}
