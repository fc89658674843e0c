import type { SaleRequest } from '../sales/requests';

import { type Cart, totalOf } from './cart';

/** A sale's request, apart from what is new at each try at paying. */
export type CartRequest = Omit<SaleRequest, 'id' | 'payment'> & {
  expectedTotal: number;
};

export const cartRequestOf = (cart: Cart): CartRequest => ({
  lines: cart.pieces.map(({ item, discount }) => ({
    itemId: item.id,
    discount,
  })),
  vouchers: cart.vouchers.map(({ id, amount, holdId }) => ({
    id,
    amount,
    holdId,
  })),
  holdId: cart.hold?.id,
  discount: cart.discount,
  expectedTotal: totalOf(cart),
  customer: cart.customer,
  approvalId: cart.approvalId,
  newItems: cart.pieces.flatMap(piece => piece.draft ?? []),
});

export const lineIdsOf = ({ lines, vouchers = [] }: CartRequest): string[] => [
  ...lines.map(line => line.itemId),
  ...vouchers.map(voucher => voucher.id),
];
