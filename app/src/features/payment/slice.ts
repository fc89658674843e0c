import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { OutboxStatus } from '@consign/card-methods/flow/answer-outbox';
import type { Attempt } from '@consign/card-methods/flow/payment-flow';
import type { PaymentMethod } from '@consign/domain/sales/methods';
import type { Sale } from '@consign/domain/sales/schemas';

/** A payment, refund or return that the server has not acknowledged yet. */
export interface Sending {
  id: string;
  saleId: string;
  method: PaymentMethod;
  amount: number;
  /** A try got no reply, so it may or may not have been saved. */
  lost?: boolean;
}

export interface PaymentState {
  /** The newest known copy of the last few sales, oldest first. */
  sales: Sale[];
  sending: Sending | null;
  /** The last one that this till began, whose receipt and drawer are its own. */
  lastSentId: string | null;
  attempts: Record<string, Attempt | undefined>;
  outbox: OutboxStatus;
  /** Why the server turned a result down. */
  refusal: string | null;
}

const KEPT_SALES = 10;

const initialState: PaymentState = {
  sales: [],
  sending: null,
  lastSentId: null,
  attempts: {},
  outbox: { waiting: [], cutOff: false },
  refusal: null,
};

export const paymentSlice = createSlice({
  name: 'payment',
  initialState,
  reducers: {
    /** Replies can cross, so an older copy never replaces a newer one. */
    saleSeen(state, { payload: sale }: PayloadAction<Sale>) {
      const known = state.sales.find(({ id }) => id === sale.id);
      if (known && known.version >= sale.version) return;
      const others = state.sales.filter(({ id }) => id !== sale.id);
      state.sales = [...others, sale].slice(-KEPT_SALES);
    },
    sendingStarted(state, { payload }: PayloadAction<Sending>) {
      state.sending = payload;
      state.lastSentId = payload.id;
      state.refusal = null;
    },
    sendingLost(state) {
      if (state.sending) state.sending.lost = true;
    },
    sendingEnded(state) {
      state.sending = null;
    },
    attemptChanged(
      state,
      { payload }: PayloadAction<{ paymentId: string; attempt: Attempt }>,
    ) {
      state.attempts[payload.paymentId] = payload.attempt;
    },
    outboxChanged(state, { payload }: PayloadAction<OutboxStatus>) {
      state.outbox = payload;
    },
    refusalChanged(state, { payload }: PayloadAction<string | null>) {
      state.refusal = payload;
    },
  },
});

export const {
  saleSeen,
  sendingStarted,
  sendingLost,
  sendingEnded,
  attemptChanged,
  outboxChanged,
  refusalChanged,
} = paymentSlice.actions;

export const knownSale = (
  state: { payment: PaymentState },
  saleId: string | null,
): Sale | undefined => state.payment.sales.find(({ id }) => id === saleId);

/** A device's answers are saved apart, before they are confirmed. */
export const savedKeys: (keyof PaymentState)[] = [];
