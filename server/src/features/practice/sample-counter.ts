import { randomUUID } from 'node:crypto';

import type { Item } from '@consign/domain/items/schemas';
import { translatorFor } from '@consign/domain/language/translators';
import type {
  PaymentRequest,
  SaleRequest,
} from '@consign/domain/sales/requests';
import { addDays } from '@consign/domain/time/shop-time';

import type { ShopWrite } from '../../db/shop-write';
import { createHold } from '../holds/actions';
import { spendableBalance } from '../ledger/purchases';
import { createPromotion } from '../promotions/save-promotions';
import { createSale } from '../sales/create-sale';

import { sampleCustomers } from './sample-people';

const sell = (
  write: ShopWrite,
  pieces: Item[],
  payment: PaymentRequest,
  more: Partial<SaleRequest> = {},
) =>
  createSale(write, {
    id: randomUUID(),
    lines: pieces.map(piece => ({ itemId: piece.id })),
    payment: { id: randomUUID(), ...payment },
    ...more,
  });

async function holdFor(
  write: ShopWrite,
  customer: number,
  pieces: Item[],
  days: number,
) {
  return createHold(write, {
    id: randomUUID(),
    name: '',
    ...sampleCustomers[customer],
    phone: `06 39 98 00 0${customer}`,
    itemIds: pieces.map(piece => piece.id),
    until: addDays(write.today, days),
  });
}

type Sample = (
  write: ShopWrite,
  rail: Item[],
  consignorIds: string[],
) => Promise<unknown>;

/** What the counter does beyond a plain sale, by how many days ago. */
export const counterSamples: Record<number, Sample> = {
  12: (write, rail) => holdFor(write, 1, rail.splice(0, 1), 7),

  9: (write, rail) =>
    sell(write, rail.splice(0, 1), { method: 'cheque', reference: '0004217' }),

  8: (write, rail) => sell(write, rail.splice(0, 1), { method: 'transfer' }),

  async 6(write, rail, consignorIds) {
    const [piece] = rail;
    for (const consignorId of consignorIds) {
      const funds = await spendableBalance(write, consignorId);
      if (!piece || funds < piece.salePrice) continue;
      const payment = { method: 'consignor_balance', consignorId } as const;
      await sell(write, rail.splice(0, 1), payment);
      return;
    }
  },

  5: write =>
    sell(
      write,
      [],
      { method: 'cash' },
      { vouchers: [{ id: randomUUID(), amount: 5000 }] },
    ),

  async 3(write, rail) {
    const hold = await holdFor(write, 0, rail.splice(0, 2), 14);
    const amount = Math.ceil(hold.total / 4000) * 1000;
    const vouchers = [{ id: randomUUID(), amount, holdId: hold.id }];
    await sell(write, [], { method: 'cash' }, { vouchers });
  },

  2(write) {
    const i18n = translatorFor(write.shop.language);
    return createPromotion(write, {
      id: randomUUID(),
      name: i18n.t('{brand} fortnight', { brand: 'Maje' }),
      percent: 20,
      brand: 'Maje',
      from: write.today,
      to: addDays(write.today, 16),
    });
  },
};
