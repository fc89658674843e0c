import {
  createAction,
  createSlice,
  original,
  type PayloadAction,
} from '@reduxjs/toolkit';

import {
  type CheckoutEvent,
  nextCheckout,
} from '@consign/card-methods/checkout/machine';
import type { CartOutcome } from '@consign/card-methods/checkout/setup';
import {
  type CheckoutState,
  initialCheckout,
  savedCheckoutKeys,
} from '@consign/card-methods/checkout/state';
import type { Reason } from '@consign/domain/language/reason';
import type { TillMethod } from '@consign/domain/sales/methods';
import type { HeldCreditNote } from '@consign/domain/till/cart';

export interface PaymentState extends CheckoutState {
  /** Kept from sale to sale, which saves a step. */
  method: TillMethod;
  /** Why the server turned down the last thing done on the payment screen. */
  refusal: string | null;
}

const initialState: PaymentState = {
  ...initialCheckout,
  method: 'cash',
  refusal: null,
};

export const paymentSlice = createSlice({
  name: 'payment',
  initialState,
  reducers: {
    checkoutEvent(draft, { payload: event }: PayloadAction<CheckoutEvent>) {
      const state = original(draft) ?? initialState;
      const outdated = event.type === 'tapped' || event.type === 'saved';
      const refusal = outdated ? null : state.refusal;
      return { ...state, ...nextCheckout(state, event), refusal };
    },
    methodChosen(state, { payload }: PayloadAction<TillMethod>) {
      state.method = payload;
    },
    refusalChanged(state, { payload }: PayloadAction<string | null>) {
      state.refusal = payload;
    },
  },
});

export const { checkoutEvent, methodChosen, refusalChanged } =
  paymentSlice.actions;

// The till listens for these, so that no other feature has to know of it.
export const cartSaleEnded = createAction<CartOutcome>('payment/cartSaleEnded');
/** A refund's credit note, which its customer spends at once. */
export const exchangeStarted = createAction<HeldCreditNote>(
  'payment/exchangeStarted',
);
/** The readings of a code that was scanned on a sale's last screen. */
export const scanPassedOn = createAction<string[]>('payment/scanPassedOn');
export const scanTurnedAway = createAction<{
  readings: string[];
  reason: Reason;
}>('payment/scanTurnedAway');

export const savedKeys: (keyof PaymentState)[] = [
  ...savedCheckoutKeys,
  'method',
];
