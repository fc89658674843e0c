import { AccessibilityInfo } from 'react-native';

import pLimit from 'p-limit';

import { cartIsHeld } from '@consign/card-methods/checkout/state';
import { pause } from '@consign/card-methods/flow/server-call';
import type { Item } from '@consign/domain/items/schemas';
import { storedText } from '@consign/domain/language/reason';
import { readSaleCode, type SaleCode } from '@consign/domain/sales/codes';
import { MAX_LINES } from '@consign/domain/sales/requests';
import { getCreditNote, listSales } from '@consign/domain/sales/routes';
import { afterSale, whyNotForSale } from '@consign/domain/till/availability';
import { holds, isFull, itemIdsOf } from '@consign/domain/till/cart';
import { tillReasons } from '@consign/domain/till/reasons';
import { shownCode } from '@consign/domain/till/scanner';

import { call } from '@app/api/client';
import { errorMessage } from '@app/api/errors';
import { isOnline } from '@app/api/online';
import { localDb } from '@app/db/current';
import { findItemByCode } from '@app/db/items';
import { syncNow } from '@app/db/writes';
import { haptic } from '@app/device/haptics';
import { turnScanAway } from '@app/features/payment/turn-scan-away';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';
import type { AppThunk } from '@app/store/store';

import { tillActions } from './slice';
import type { Notice } from './state';

const miss =
  (readings: string[], notice: Notice): AppThunk<false> =>
  dispatch => {
    haptic('error');
    dispatch(tillActions.scanMissed({ ...notice, readings }));
    return false;
  };

/** Puts a piece in the cart, or says why not. True if it is there afterwards. */
export const addPiece =
  (found: Item, scanned: string[] = []): AppThunk<boolean> =>
  (dispatch, getState) => {
    const { till, session, payment } = getState();
    const item = afterSale(found, till.lastSale);
    const { title, saleId } = item;
    const readings = [...scanned, item.sku];

    if (cartIsHeld(payment)) {
      dispatch(turnScanAway(readings));
      return false;
    }
    if (holds(till.cart, item.id)) {
      dispatch(tillActions.missedScanCleared(readings));
      dispatch(
        tillActions.noticeSet({ reason: tillReasons.alreadyInCart({ title }) }),
      );
      return true;
    }
    const reason = whyNotForSale(item, session.account?.shop.timeZone ?? 'UTC');
    if (reason) {
      const finished = item.status === 'sold';
      const action = saleId
        ? ({ name: 'open-sale', saleId, finished } as const)
        : undefined;
      return dispatch(miss(readings, { reason, action }));
    }
    if (isFull(till.cart)) {
      return dispatch(
        miss(readings, { reason: tillReasons.cartFull({ most: MAX_LINES }) }),
      );
    }
    dispatch(tillActions.pieceAdded({ item, listPrice: item.salePrice }));
    if (till.missed.length > 0)
      dispatch(tillActions.missedScanCleared(readings));
    haptic('scan');
    AccessibilityInfo.announceForAccessibility(
      i18n.t('{title} added', { title }),
    );
    const parked = till.parked.find(({ cart }) => holds(cart, item.id));
    if (parked) {
      const also = tillReasons.alsoParked({ title, name: parked.name });
      dispatch(tillActions.noticeSet({ reason: also, warns: true }));
    }
    return true;
  };

const takeSaleCode =
  (code: SaleCode, readings: string[]): AppThunk<Promise<unknown>> =>
  async (dispatch, getState) => {
    dispatch(tillActions.missedScanCleared(readings));
    if (code.kind === 'credit_note') {
      const note = await call(getCreditNote, { params: { code: code.code } });
      if (cartIsHeld(getState().payment))
        return dispatch(turnScanAway(readings));
      dispatch(tillActions.creditNoteAdded(note));
      return haptic(note.balance > 0 ? 'scan' : 'error');
    }
    const query = { number: code.number };
    const [sale] = (await call(listSales, { query })).sales;
    return sale
      ? go('Sale', { id: sale.id })
      : dispatch(miss(readings, { reason: tillReasons.unknownReceipt() }));
  };

export const findByCode =
  (readings: string[]): AppThunk<Promise<Item | null>> =>
  async (_, getState) => {
    const db = await localDb();
    const { cart, lastSale } = getState().till;
    const except = [...itemIdsOf(cart), ...(lastSale?.itemIds ?? [])];
    for (const reading of readings) {
      const item = await findItemByCode(db, reading, { except });
      if (item) return item;
    }
    return null;
  };

/** After this long, the cashier has moved on from a scan that found nothing. */
const SECOND_LOOK_MS = 2000;

/** The piece may have been entered, or refunded, on another till a moment ago. */
const lookAgain =
  (readings: string[]): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const warning = getState().till.missed.at(-1);
    await Promise.race([syncNow(), pause(SECOND_LOOK_MS)]);
    const item = await dispatch(findByCode(readings));
    const { till } = getState();
    const forSale =
      item && afterSale(item, till.lastSale).status === 'in_stock';
    const stillWanted = warning && till.missed.includes(warning);
    if (forSale && stillWanted) dispatch(addPiece(item, readings));
  };

const inScanOrder = pLimit(1);

/** Acts on a label, a receipt or a credit note. */
export const takeScan =
  (readings: string[], { byCamera = false } = {}): AppThunk<Promise<unknown>> =>
  (dispatch, getState) => {
    const fail = (error: unknown) =>
      dispatch(miss(readings, { reason: storedText(errorMessage(error)) }));
    // Asked now: by the time that its turn comes, the payment may be over.
    if (cartIsHeld(getState().payment)) {
      return Promise.resolve(dispatch(turnScanAway(readings)));
    }
    async function take() {
      const item = await dispatch(findByCode(readings));
      const saleCode = readings.map(readSaleCode).find(Boolean);
      if (!item && saleCode) {
        return void dispatch(takeSaleCode(saleCode, readings)).catch(fail);
      }
      const { removedIds, cart } = getState().till;
      if (
        item &&
        byCamera &&
        removedIds.includes(item.id) &&
        !holds(cart, item.id)
      ) {
        const reason = tillReasons.justRemoved({ title: item.title });
        const action = { name: 'add-again', readings } as const;
        return void dispatch(tillActions.noticeSet({ reason, action }));
      }
      if (item && dispatch(addPiece(item, readings))) return;
      if (cartIsHeld(getState().payment)) {
        return item ? undefined : dispatch(turnScanAway(readings));
      }
      if (!item) {
        const reason = tillReasons.unknownCode({ code: shownCode(readings) });
        dispatch(miss(readings, { reason }));
      }
      if (isOnline()) dispatch(lookAgain(readings)).catch(fail);
    }
    return inScanOrder(take).catch(fail);
  };
