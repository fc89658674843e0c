import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';

import type { CartOutcome } from '@consign/card-methods/checkout/setup';
import type { Item } from '@consign/domain/items/schemas';
import type { Reason } from '@consign/domain/language/reason';
import type { Discount } from '@consign/domain/sales/requests';
import type { Customer } from '@consign/domain/sales/schemas';
import {
  afterOwnSale,
  type Cart,
  type CartPiece,
  dueOf,
  emptyCart,
  type HeldCreditNote,
  isEmpty,
  priceOf,
  refreshed,
  repriced,
  withCreditNote,
  withDiscount,
  withoutCreditNote,
  withoutPieces,
  withPiece,
} from '@consign/domain/till/cart';
import { tillReasons } from '@consign/domain/till/reasons';

import {
  cartSaleEnded,
  exchangeStarted,
  scanPassedOn,
  scanTurnedAway,
} from '@app/features/payment/slice';

import {
  initialTill,
  type MissedScan,
  type Notice,
  type TillState,
} from './state';

/** The one way to change the cart, so that all that depends on it follows. */
function edit(state: TillState, cart: Cart, notice: Notice | null = null) {
  const due = dueOf(cart);
  if (due !== dueOf(state.cart)) state.tendered = null;
  if (state.part !== null && state.part >= due) state.part = null;
  state.cart = cart;
  state.notice = notice;
}

/** Makes way for another customer's cart. */
function replace(state: TillState, cart: Cart, notice: Notice | null = null) {
  const missed = state.missed.filter(scan => scan.duringPayment);
  Object.assign(state, { cart, notice, missed, part: null, tendered: null });
}

const isSameScan = (scan: MissedScan, readings: string[]) =>
  scan.readings.some(reading => readings.includes(reading));

function miss(state: TillState, scan: MissedScan) {
  const others = state.missed.filter(
    other => !isSameScan(other, scan.readings),
  );
  state.missed = [...others, scan];
}

function removalReason(before: Cart, after: Cart): Reason {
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

function endCartSale(state: TillState, { sale, kept }: CartOutcome) {
  const itemIds = sale.lines.map(line => line.itemId);
  if (sale.paidAt)
    state.lastSale = { id: sale.id, itemIds, paidAt: sale.paidAt };
  const before = current(state.cart);
  const cart = afterOwnSale(before, sale, kept);
  if (cart === before) return;
  if (kept) return edit(state, cart);
  replace(state, cart);
  state.removedIds = [];
}

export const tillSlice = createSlice({
  name: 'till',
  initialState: initialTill,
  reducers: {
    pieceAdded(state, { payload }: PayloadAction<CartPiece>) {
      edit(state, withPiece(current(state.cart), payload));
    },
    piecesRemoved(state, { payload: itemIds }: PayloadAction<string[]>) {
      const undo = current(state.cart);
      const rest = withoutPieces(undo, itemIds);
      const reason = removalReason(undo, rest);
      edit(state, rest, { reason, action: { name: 'undo', cart: undo } });
      state.removedIds.push(...itemIds);
    },
    cartCleared(state) {
      const cart = current(state.cart);
      const reason = tillReasons.cartCleared();
      replace(state, emptyCart, { reason, action: { name: 'undo', cart } });
      state.removedIds.push(...cart.pieces.map(piece => piece.item.id));
    },
    undone(state, { payload }: PayloadAction<Cart>) {
      edit(state, payload);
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
    /** Also takes in a note's new balance. */
    creditNoteAdded(
      state,
      { payload: { code, balance } }: PayloadAction<HeldCreditNote>,
    ) {
      if (balance > 0)
        return edit(state, withCreditNote(state.cart, { code, balance }));
      const notice = { reason: tillReasons.creditNoteUsedUp(), warns: true };
      edit(state, withoutCreditNote(state.cart, code), notice);
    },
    creditNoteRemoved(state, { payload: code }: PayloadAction<string>) {
      edit(state, withoutCreditNote(state.cart, code));
    },
    itemsRefreshed(state, { payload }: PayloadAction<Item[]>) {
      const latest = new Map(payload.map(item => [item.id, item]));
      const cart = current(state.cart);
      const pieces = cart.pieces.map(piece => {
        const item = latest.get(piece.item.id);
        const same =
          !item || JSON.stringify(item) === JSON.stringify(piece.item);
        return same ? piece : refreshed(piece, item);
      });
      if (pieces.some((piece, index) => piece !== cart.pieces[index])) {
        edit(state, { ...cart, pieces }, state.notice);
      }
    },
    pricesCorrected(
      state,
      { payload }: PayloadAction<{ itemId: string; salePrice: number }[]>,
    ) {
      const prices = new Map(payload.map(p => [p.itemId, p.salePrice]));
      const pieces = state.cart.pieces.map(piece =>
        repriced(piece, prices.get(piece.item.id) ?? piece.listPrice),
      );
      edit(state, { ...state.cart, pieces });
    },
    cartParked(
      state,
      { payload }: PayloadAction<{ id: string; name: string }>,
    ) {
      state.parked.push({ ...payload, cart: state.cart });
      const reason = tillReasons.parked({ name: payload.name });
      replace(state, emptyCart, { reason });
    },
    /** Credit in the open cart stays, for a customer whose cart an exchange parked. */
    cartResumed(state, { payload: id }: PayloadAction<string>) {
      const parked = state.parked.find(other => other.id === id);
      if (!parked || state.cart.pieces.length > 0) return;
      state.parked = state.parked.filter(other => other.id !== id);
      replace(
        state,
        state.cart.creditNotes.reduce(withCreditNote, parked.cart),
      );
    },
    parkedCartDeleted(state, { payload: id }: PayloadAction<string>) {
      state.parked = state.parked.filter(other => other.id !== id);
    },
    partSet(state, { payload }: PayloadAction<number | null>) {
      if (state.part !== payload) state.tendered = null;
      state.part = payload;
    },
    tenderedSet(state, { payload }: PayloadAction<number | null>) {
      state.tendered = payload;
    },
    noticeSet(state, { payload }: PayloadAction<Notice | null>) {
      state.notice = payload;
    },
    scanMissed(state, { payload }: PayloadAction<MissedScan>) {
      miss(state, payload);
    },
    missedScanCleared(state, { payload: readings }: PayloadAction<string[]>) {
      if (!state.missed.some(scan => isSameScan(scan, readings))) return;
      state.missed = state.missed.filter(scan => !isSameScan(scan, readings));
    },
    passedScansTaken(state) {
      state.passedScans = [];
    },
    cameraOpened(state) {
      state.removedIds = [];
    },
  },
  extraReducers: builder =>
    builder
      .addCase(scanPassedOn, (state, { payload }) => {
        state.passedScans.push(payload);
      })
      .addCase(scanTurnedAway, (state, { payload }) =>
        miss(state, { ...payload, duringPayment: true }),
      )
      .addCase(exchangeStarted, (state, { payload: { code, balance } }) => {
        if (state.cart.creditNotes.some(note => note.code === code)) return;
        const cart = withCreditNote(emptyCart, { code, balance });
        const amount = balance;
        if (isEmpty(state.cart)) {
          return replace(state, cart, {
            reason: tillReasons.exchangeStarted({ amount }),
          });
        }
        // The open cart may be another customer's, who must not get this credit.
        const name =
          state.cart.customer?.name || state.cart.pieces[0]?.item.title;
        state.parked.push({ id: code, name: name ?? code, cart: state.cart });
        replace(state, cart, {
          reason: tillReasons.exchangeParkedCart({ amount }),
          action: { name: 'same-customer', parkedId: code },
        });
      })
      .addCase(cartSaleEnded, (state, { payload }) =>
        endCartSale(state, payload),
      ),
});

export const tillActions = tillSlice.actions;

export const savedKeys: (keyof TillState)[] = [
  'cart',
  'parked',
  'part',
  'tendered',
];
