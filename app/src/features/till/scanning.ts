import { AccessibilityInfo } from 'react-native';

import { cartIsHeld } from '@consign/card-methods/checkout/state';
import { pause } from '@consign/card-methods/flow/server-call';
import type { Item } from '@consign/domain/items/schemas';
import { readSaleCode, type SaleCode } from '@consign/domain/sales/codes';
import { MAX_LINES } from '@consign/domain/sales/requests';
import { listSales } from '@consign/domain/sales/routes';
import { afterSale, whyNotForSale } from '@consign/domain/till/availability';
import { holds, isFull, itemIdsOf } from '@consign/domain/till/cart';

import { call } from '@app/api/client';
import { errorMessage } from '@app/api/errors';
import { isOnline } from '@app/api/online';
import { localDb } from '@app/db/current';
import { findItemByCode } from '@app/db/items';
import { syncNow } from '@app/db/writes';
import { haptic } from '@app/device/haptics';
import { spendableCreditNote } from '@app/features/payment/credit-notes';
import { go } from '@app/navigation/navigate';
import type { AppThunk } from '@app/store/store';

import { type Notice, tillActions } from './slice';

const warn =
  (text: string, sale?: Notice['sale']): AppThunk =>
  dispatch => {
    haptic('error');
    dispatch(tillActions.noticeSet({ tone: 'warning', text, sale }));
  };

/** Puts a piece in the cart, or says why not. True if it is there afterwards. */
export const addPiece =
  (found: Item): AppThunk<boolean> =>
  (dispatch, getState) => {
    const { till, session, payment } = getState();
    const item = afterSale(found, till.lastSale);
    const notice = (tone: Notice['tone'], text: string) =>
      dispatch(tillActions.noticeSet({ tone, text }));

    if (cartIsHeld(payment)) return false;
    if (holds(till.cart, item.id)) {
      notice('info', `“${item.title}” is already in the cart`);
      return true;
    }
    const whyNot = whyNotForSale(item, session.account?.shop.timeZone ?? 'UTC');
    if (whyNot) {
      const finished = item.status === 'sold';
      const sale = item.saleId ? { id: item.saleId, finished } : undefined;
      dispatch(warn(`“${item.title}” ${whyNot}`, sale));
      return false;
    }
    if (isFull(till.cart)) {
      dispatch(warn(`A sale holds at most ${MAX_LINES} pieces`));
      return false;
    }
    haptic('scan');
    AccessibilityInfo.announceForAccessibility(`${item.title} added`);
    dispatch(tillActions.pieceAdded({ item, listPrice: item.salePrice }));
    const parked = till.parked.find(({ cart }) => holds(cart, item.id));
    if (parked) {
      notice(
        'warning',
        `“${item.title}” is also in the parked cart “${parked.name}”`,
      );
    }
    return true;
  };

const takeSaleCode =
  (code: SaleCode): AppThunk<Promise<void>> =>
  async dispatch => {
    if (code.kind === 'credit_note') {
      dispatch(
        tillActions.creditNoteAdded(await spendableCreditNote(code.code)),
      );
      return haptic('scan');
    }
    const query = { number: code.number };
    const [sale] = (await call(listSales, { query })).sales;
    if (!sale) throw new Error('This receipt is not from this shop.');
    go('Sale', { id: sale.id });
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
    const { notice } = getState().till;
    await Promise.race([syncNow(), pause(SECOND_LOOK_MS)]);
    const item = await dispatch(findByCode(readings));
    const { till } = getState();
    const forSale =
      item && afterSale(item, till.lastSale).status === 'in_stock';
    if (forSale && till.notice === notice) dispatch(addPiece(item));
  };

let lastScan = Promise.resolve();

/** Acts on a label, a receipt or a credit note. Scans are taken in their order. */
export const takeScan =
  (readings: string[]): AppThunk<Promise<void>> =>
  (dispatch, getState) => {
    const fail = (error: unknown) => dispatch(warn(errorMessage(error)));
    async function take() {
      if (cartIsHeld(getState().payment)) return;
      const item = await dispatch(findByCode(readings));
      const saleCode = readings.map(readSaleCode).find(Boolean);
      if (!item && saleCode)
        return void dispatch(takeSaleCode(saleCode)).catch(fail);
      if (item && dispatch(addPiece(item))) return;
      if (!item) {
        const code =
          readings.find(reading => /^\d+$/.test(reading)) ?? readings[0];
        dispatch(warn(`No piece has the code ${code}. Try its name.`));
      }
      if (isOnline()) dispatch(lookAgain(readings)).catch(fail);
    }
    lastScan = lastScan.then(take).catch(fail);
    return lastScan;
  };
