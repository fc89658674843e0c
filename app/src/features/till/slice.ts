import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';

import type { Item } from '@consign/domain/items/schemas';
import type { Discount } from '@consign/domain/sales/requests';
import type { Customer } from '@consign/domain/sales/schemas';
import { isPaid } from '@consign/domain/sales/transfers';
import type { FinishedSale } from '@consign/domain/till/availability';
import {
  type Cart,
  type CartPiece,
  emptyCart,
  type HeldCreditNote,
  holds,
  isEmpty,
  refreshed,
  repriced,
  withCreditNote,
  withDiscount,
  withoutPieces,
  withPiece,
} from '@consign/domain/till/cart';

import {
  cartSaleEnded,
  exchangeStarted,
  scanPassedOn,
} from '@app/features/payment/slice';
import { i18n } from '@app/language/i18n';

export interface ParkedCart {
  id: string;
  name: string;
  cart: Cart;
}

/** The one message above the Pay button, until the next thing happens. */
export interface Notice {
  tone: 'info' | 'warning';
  text: string;
  /** The cart that Undo brings back. */
  undo?: Cart;
  /** The sale that it speaks of. */
  sale?: { id: string; finished: boolean };
}

export interface TillState {
  cart: Cart;
  parked: ParkedCart[];
  /** The first part of a split. */
  part: number | null;
  lastSale: FinishedSale | null;
  notice: Notice | null;
  /** Codes scanned on the payment screen, for the till to take. */
  passedScans: string[][];
}

const fresh = {
  cart: emptyCart,
  part: null,
  notice: null,
};

const initialState: TillState = {
  ...fresh,
  parked: [],
  lastSale: null,
  passedScans: [],
};

function edit(state: TillState, cart: Cart, notice: Notice | null = null) {
  state.cart = cart;
  if (isEmpty(cart)) state.part = null;
  state.notice = notice;
}

export const tillSlice = createSlice({
  name: 'till',
  initialState,
  reducers: {
    pieceAdded(state, { payload }: PayloadAction<CartPiece>) {
      edit(state, withPiece(state.cart, payload));
    },
    piecesRemoved(state, { payload: itemIds }: PayloadAction<string[]>) {
      const undo = state.cart;
      const first = undo.pieces.find(({ item }) => item.id === itemIds[0]);
      const what = itemIds.length > 1 ? 'Pieces' : first?.item.title;
      const text = `${what} removed`;
      const rest = withoutPieces(undo, itemIds);
      edit(state, isEmpty(rest) ? emptyCart : rest, {
        tone: 'info',
        text,
        undo,
      });
    },
    cartCleared(state) {
      const undo = state.cart;
      edit(state, emptyCart, { tone: 'info', text: 'Cart cleared', undo });
    },
    undone(state) {
      if (state.notice?.undo) edit(state, state.notice.undo);
    },
    discountSet(
      state,
      action: PayloadAction<{
        itemId: string | null;
        discount: Discount | null;
      }>,
    ) {
      const { itemId, discount } = action.payload;
      const cart = withDiscount(state.cart, itemId, discount);
      edit(state, { ...cart, approvalId: null });
    },
    discountApproved(state, { payload }: PayloadAction<string>) {
      state.cart.approvalId = payload;
    },
    customerSet(state, { payload }: PayloadAction<Customer | null>) {
      edit(state, { ...state.cart, customer: payload });
    },
    /** Also how an exchange starts. */
    creditNoteAdded(state, { payload }: PayloadAction<HeldCreditNote>) {
      const { code, balance } = payload;
      edit(state, withCreditNote(state.cart, { code, balance }));
    },
    creditNoteRemoved(state, { payload }: PayloadAction<string>) {
      const creditNotes = state.cart.creditNotes.filter(
        n => n.code !== payload,
      );
      edit(state, { ...state.cart, creditNotes });
    },
    itemsRefreshed(state, { payload }: PayloadAction<Item[]>) {
      const latest = new Map(payload.map(item => [item.id, item]));
      current(state.cart.pieces).forEach((piece, index) => {
        const item = latest.get(piece.item.id);
        if (item && JSON.stringify(item) !== JSON.stringify(piece.item)) {
          state.cart.pieces[index] = refreshed(piece, item);
        }
      });
    },
    pricesCorrected(
      state,
      { payload }: PayloadAction<{ itemId: string; salePrice: number }[]>,
    ) {
      const prices = new Map(payload.map(p => [p.itemId, p.salePrice]));
      state.cart.pieces = state.cart.pieces.map(piece =>
        repriced(piece, prices.get(piece.item.id) ?? piece.listPrice),
      );
    },
    cartParked(state, { payload }: PayloadAction<Omit<ParkedCart, 'cart'>>) {
      state.parked.push({ ...payload, cart: state.cart });
      const text = `Parked as “${payload.name}”`;
      edit(state, emptyCart, { tone: 'info', text });
    },
    cartResumed(state, { payload: id }: PayloadAction<string>) {
      const parked = state.parked.find(other => other.id === id);
      if (!parked || !isEmpty(state.cart)) return;
      state.parked = state.parked.filter(other => other.id !== id);
      edit(state, parked.cart);
    },
    parkedCartDeleted(state, { payload: id }: PayloadAction<string>) {
      state.parked = state.parked.filter(other => other.id !== id);
    },
    passedScansTaken(state) {
      state.passedScans = [];
    },
    partSet(state, { payload }: PayloadAction<number | null>) {
      state.part = payload;
    },
    noticeSet(state, { payload }: PayloadAction<Notice | null>) {
      state.notice = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(scanPassedOn, (state, { payload }) => {
        state.passedScans.push(payload);
      })
      .addCase(exchangeStarted, (state, { payload }) => {
        const text = i18n.t('{amount} of credit. Scan the new pieces.', {
          amount: i18n.money(payload.balance),
        });
        edit(state, withCreditNote(state.cart, payload), {
          tone: 'info',
          text,
        });
      })
      .addCase(cartSaleEnded, (state, { payload: { sale, kept } }) => {
        const { cart } = state;
        const itemIds = sale.lines.map(line => line.itemId);
        if (sale.paidAt)
          state.lastSale = { id: sale.id, itemIds, paidAt: sale.paidAt };
        // What a credit note paid for a failed sale comes back as a new one.
        const spent = sale.payments.filter(isPaid).map(({ code }) => code);
        cart.creditNotes = cart.creditNotes.filter(
          n => !spent.includes(n.code),
        );
        if (kept || !itemIds.some(id => holds(cart, id))) return;
        const { pieces } = withoutPieces(cart, itemIds);
        Object.assign(state, fresh, { cart: { ...emptyCart, pieces } });
      }),
});

export const tillActions = tillSlice.actions;

export const savedKeys: (keyof TillState)[] = ['cart', 'parked', 'part'];
