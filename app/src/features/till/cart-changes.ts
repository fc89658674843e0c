import { current } from '@reduxjs/toolkit';

import type { CartOutcome } from '@consign/card-methods/checkout/setup';
import type { Reason } from '@consign/domain/language/reason';
import {
  afterOwnSale,
  type Cart,
  dueOf,
  hasGoods,
  isEmpty,
  priceOf,
  withoutOutdatedAgreements,
} from '@consign/domain/till/cart';
import { plainChoice } from '@consign/domain/till/payment-plan';
import { tillReasons } from '@consign/domain/till/reasons';

import type { Notice, TillState } from './state';

/** The one way to change the cart, so that all that depends on it follows. */
export function edit(
  state: TillState,
  changed: Cart,
  notice: Notice | null = null,
): void {
  const cart = withoutOutdatedAgreements(changed);
  const { choice } = state;
  const due = dueOf(cart);
  if (choice.tendered !== null && due !== dueOf(state.cart))
    choice.tendered = null;
  if (choice.part !== null && choice.part >= due) choice.part = null;
  state.cart = cart;
  state.notice = notice;
}

/** Makes way for another customer's cart. */
export function replace(
  state: TillState,
  cart: Cart,
  notice: Notice | null = null,
): void {
  const missed = state.missed.filter(scan => scan.duringPayment);
  Object.assign(state, { cart, notice, missed, choice: plainChoice });
}

/** Starts on a cart that brings its own credit. The open one may be another customer's, so it is parked. */
export function openCart(
  state: TillState,
  cart: Cart,
  parkedId: string,
  notice: Notice | null = null,
): void {
  const open = current(state.cart);
  if (isEmpty(open)) return replace(state, cart, notice);
  const name = open.customer?.name || open.pieces[0]?.item.title || '…';
  state.parked.push({ id: parkedId, name, cart: open });
  replace(state, cart, {
    reason: tillReasons.openCartParked(),
    action:
      open.hold && cart.hold ? undefined : { name: 'same-customer', parkedId },
  });
}

export function removalReason(before: Cart, after: Cart): Reason {
  if (before.discount && !after.discount && after.pieces.length > 0) {
    return tillReasons.removedWithDiscount({
      amount: priceOf(before).cartDiscount,
    });
  }
  const [only, second] = before.pieces.filter(
    piece => !after.pieces.includes(piece),
  );
  return only && !second
    ? tillReasons.pieceRemoved({ title: only.item.title })
    : tillReasons.piecesRemoved();
}

export function endCartSale(
  state: TillState,
  { sale, kept }: CartOutcome,
): void {
  const itemIds = sale.lines.map(line => line.itemId);
  if (sale.paidAt)
    state.lastSale = { id: sale.id, itemIds, paidAt: sale.paidAt };
  const before = current(state.cart);
  const cart = afterOwnSale(before, sale, kept);
  if (cart === before) return;
  if (kept) return edit(state, cart);
  const unpaid = {
    reason: tillReasons.notInEarlierSale(),
    warns: true,
    urgent: true,
  };
  replace(state, cart, hasGoods(cart) ? unpaid : null);
  state.removedIds = [];
}
