import {
  createSlice,
  current,
  nanoid,
  type PayloadAction,
} from '@reduxjs/toolkit';

import type { Hold } from '@consign/domain/holds/schemas';
import { type Discount, MAX_VOUCHERS } from '@consign/domain/sales/requests';
import type { Customer, Offer } from '@consign/domain/sales/schemas';
import {
  type Cart,
  type CartPiece,
  type CartVoucher,
  emptyCart,
  type HeldCreditNote,
  isEmpty,
  joined,
  withCreditNote,
  withDiscount,
  withoutCreditNote,
  withoutPieces,
  withPiece,
} from '@consign/domain/till/cart';
import { repriced } from '@consign/domain/till/cart-refresh';
import type { PayChoice } from '@consign/domain/till/payment-plan';
import { tillReasons } from '@consign/domain/till/reasons';

import {
  cartSaleEnded,
  exchangeStarted,
  scanPassedOn,
  scanTurnedAway,
} from '@app/features/payment/slice';

import {
  edit,
  endCartSale,
  openCart,
  removalReason,
  replace,
} from './cart-changes';
import {
  initialTill,
  type MissedScan,
  type Notice,
  type TillState,
} from './state';

const isSameScan = (scan: MissedScan, readings: string[]) =>
  scan.readings.some(reading => readings.includes(reading));

function miss(state: TillState, scan: MissedScan) {
  const others = state.missed.filter(
    other => !isSameScan(other, scan.readings),
  );
  state.missed = [...others, scan];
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
    voucherAdded(state, { payload }: PayloadAction<CartVoucher>) {
      const { cart } = state;
      if (cart.vouchers.length < MAX_VOUCHERS) {
        return edit(state, { ...cart, vouchers: [...cart.vouchers, payload] });
      }
      state.notice = {
        reason: tillReasons.tooManyVouchers({ most: MAX_VOUCHERS }),
        warns: true,
      };
    },
    voucherRemoved(state, { payload: id }: PayloadAction<string>) {
      const vouchers = state.cart.vouchers.filter(voucher => voucher.id !== id);
      edit(state, { ...state.cart, vouchers });
    },
    /** A hold to collect, or a deposit to take. */
    cartOpened: {
      prepare: (cart: Cart) => ({ payload: { cart, parkedId: nanoid() } }),
      reducer(
        state,
        { payload }: PayloadAction<{ cart: Cart; parkedId: string }>,
      ) {
        const { cart, parkedId } = payload;
        if (cart.hold && cart.hold.id === state.cart.hold?.id) {
          return edit(
            state,
            cart.pieces.reduce(withPiece, { ...state.cart, hold: cart.hold }),
          );
        }
        openCart(state, cart, parkedId);
      },
    },
    holdMade(
      state,
      {
        payload: { hold, next },
      }: PayloadAction<{ hold: Hold; next: Cart | null }>,
    ) {
      const rest = withoutPieces(current(state.cart), hold.itemIds);
      const cart = next ? joined(rest, next) : rest;
      replace(state, isEmpty(cart) ? emptyCart : cart, {
        reason: tillReasons.holdMade({ name: hold.name, until: hold.until }),
        // After a deposit, the slip is printed with it.
        action: next ? undefined : { name: 'print-slip', hold },
      });
    },
    /** This device's latest word on the cart's pieces and hold. */
    cartRefreshed(
      state,
      { payload }: PayloadAction<Pick<Cart, 'pieces' | 'hold'>>,
    ) {
      edit(state, { ...state.cart, ...payload }, state.notice);
    },
    pricesCorrected(
      state,
      {
        payload,
      }: PayloadAction<
        ({ itemId: string } & Pick<Offer, 'listPrice' | 'promotion'>)[]
      >,
    ) {
      const offers = new Map(
        payload.map(({ itemId, ...offer }) => [itemId, offer]),
      );
      const pieces = state.cart.pieces.map(piece => {
        const offer = offers.get(piece.item.id);
        return offer ? repriced(piece, offer) : piece;
      });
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
    /** What is in the open cart joins it: the cashier has said that they are one customer's. */
    cartResumed(state, { payload: id }: PayloadAction<string>) {
      const parked = state.parked.find(other => other.id === id);
      if (!parked) return;
      state.parked = state.parked.filter(other => other.id !== id);
      const open = isEmpty(state.cart) ? emptyCart : current(state.cart);
      replace(state, joined(parked.cart, open));
    },
    parkedCartDeleted(state, { payload: id }: PayloadAction<string>) {
      state.parked = state.parked.filter(other => other.id !== id);
    },
    choiceChanged(state, { payload }: PayloadAction<Partial<PayChoice>>) {
      Object.assign(state.choice, payload);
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
        const reason = tillReasons.exchangeStarted({ amount: balance });
        openCart(state, withCreditNote(emptyCart, { code, balance }), code, {
          reason,
        });
      })
      .addCase(cartSaleEnded, (state, { payload }) =>
        endCartSale(state, payload),
      ),
});

export const tillActions = tillSlice.actions;

export const savedKeys: (keyof TillState)[] = ['cart', 'parked', 'choice'];
