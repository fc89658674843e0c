import { isAnyOf, type Middleware } from '@reduxjs/toolkit';

import {
  cartIsHeld,
  type CheckoutState,
} from '@consign/card-methods/checkout/state';

import { checkoutEvent } from '@app/features/payment/slice';

import { tillActions } from './slice';

const changesTheSale = isAnyOf(
  tillActions.pieceAdded,
  tillActions.piecesRemoved,
  tillActions.cartCleared,
  tillActions.undone,
  tillActions.discountSet,
  tillActions.customerSet,
  tillActions.creditNoteAdded,
  tillActions.creditNoteRemoved,
  tillActions.voucherAdded,
  tillActions.voucherRemoved,
  tillActions.cartOpened,
  tillActions.holdMade,
  tillActions.cartParked,
  tillActions.cartResumed,
);

/** A cart cannot change while it is being paid, and once changed it is no longer that sale's. */
export const cartLock: Middleware<object, { payment: CheckoutState }> =
  store => next => action => {
    const { payment } = store.getState();
    if (!payment.cartSale || !changesTheSale(action)) return next(action);
    if (cartIsHeld(payment)) return action;
    next(checkoutEvent({ type: 'cartReleased', kept: false }));
    return next(action);
  };
