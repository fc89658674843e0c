import { AccessibilityInfo } from 'react-native';

import pLimit from 'p-limit';

import { cartIsHeld } from '@consign/card-methods/checkout/state';
import { pause } from '@consign/card-methods/flow/server-call';
import { holdsReasons } from '@consign/domain/holds/reasons';
import { listHolds } from '@consign/domain/holds/routes';
import { offerOnHold } from '@consign/domain/holds/rules';
import type { Item } from '@consign/domain/items/schemas';
import { storedText } from '@consign/domain/language/reason';
import {
  readHoldCode,
  readSaleCode,
  type SaleCode,
} from '@consign/domain/sales/codes';
import { MAX_LINES } from '@consign/domain/sales/requests';
import { getCreditNote, listSales } from '@consign/domain/sales/routes';
import type { CreditNote } from '@consign/domain/sales/schemas';
import { syncReasons } from '@consign/domain/sync/reasons';
import { afterSale, whyNotForSale } from '@consign/domain/till/availability';
import { cartPiece, holds, isFull, itemIdsOf } from '@consign/domain/till/cart';
import { tillReasons } from '@consign/domain/till/reasons';
import { shownCode } from '@consign/domain/till/scanner';

import { call } from '@app/api/client';
import { errorMessage } from '@app/api/errors';
import { isOnline } from '@app/api/online';
import { findHoldByCode } from '@app/db/counter';
import { currentReplica, localDb } from '@app/db/current';
import { fetchByCodes } from '@app/db/first-sync';
import { findItemByCode } from '@app/db/items';
import { syncNow } from '@app/db/writes';
import { haptic } from '@app/device/haptics';
import { turnScanAway } from '@app/features/payment/turn-scan-away';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';
import type { AppThunk } from '@app/store/store';

import { collectHold, offerHold, readHold } from './holds';
import { tillPrices } from './prices';
import { tillActions } from './slice';
import type { Notice } from './state';

const miss =
  (readings: string[], notice: Notice): AppThunk<false> =>
  dispatch => {
    haptic('error');
    dispatch(tillActions.scanMissed({ ...notice, readings }));
    return false;
  };

const failed = (readings: string[], error: unknown) =>
  miss(readings, { reason: storedText(errorMessage(error)) });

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
    const timeZone = session.account?.shop.timeZone ?? 'UTC';
    const { hold } = till.cart;
    const collected = hold?.itemIds.includes(item.id);
    if (item.offSaleReason === 'held' && item.holdId && !collected) {
      dispatch(offerHold(item.holdId, title)).catch(error =>
        dispatch(failed(readings, error)),
      );
      return false;
    }
    const reason = collected ? null : whyNotForSale(item, timeZone);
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
    dispatch(
      tillActions.pieceAdded(
        cartPiece(item, offerOnHold(hold, item.id, tillPrices(timeZone)(item))),
      ),
    );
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

/** A deposit is spent only by collecting its hold, for as long as that is open. */
export const takeCreditNote =
  (note: CreditNote): AppThunk<Promise<void>> =>
  async dispatch => {
    const hold = note.holdId ? await readHold(note.holdId) : null;
    if (hold?.status === 'open') return dispatch(collectHold(hold));
    dispatch(tillActions.creditNoteAdded(note));
    haptic(note.balance > 0 ? 'scan' : 'error');
  };

const takeHoldSlip =
  (code: string, readings: string[]): AppThunk<Promise<unknown>> =>
  async dispatch => {
    const saved = await findHoldByCode(await localDb(), code);
    const hold = saved
      ? await readHold(saved.id)
      : (await call(listHolds, { query: { code } })).holds[0];
    if (!hold)
      return dispatch(miss(readings, { reason: holdsReasons.notFound() }));
    dispatch(tillActions.missedScanCleared(readings));
    return dispatch(collectHold(hold));
  };

const takeSaleCode =
  (code: SaleCode, readings: string[]): AppThunk<Promise<unknown>> =>
  async (dispatch, getState) => {
    dispatch(tillActions.missedScanCleared(readings));
    if (code.kind === 'credit_note') {
      const note = await call(getCreditNote, { params: { code: code.code } });
      if (cartIsHeld(getState().payment))
        return dispatch(turnScanAway(readings));
      return dispatch(takeCreditNote(note));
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

/** Acts on a label, a receipt, a credit note or a hold's slip. */
export const takeScan =
  (readings: string[], { byCamera = false } = {}): AppThunk<Promise<unknown>> =>
  (dispatch, getState) => {
    const fail = (error: unknown) => dispatch(failed(readings, error));
    // Asked now: by the time that its turn comes, the payment may be over.
    if (cartIsHeld(getState().payment)) {
      return Promise.resolve(dispatch(turnScanAway(readings)));
    }
    async function take() {
      let item = await dispatch(findByCode(readings));
      const saleCode = readings.map(readSaleCode).find(Boolean);
      let isSure = true;
      if (!item && !saleCode && !getState().sync.filled) {
        isSure =
          isOnline() &&
          (await fetchByCodes(await currentReplica(), readings).then(
            () => true,
            () => false,
          ));
        item = await dispatch(findByCode(readings));
      }
      if (!item && saleCode) {
        return void dispatch(takeSaleCode(saleCode, readings)).catch(fail);
      }
      const holdCode = readings.map(readHoldCode).find(Boolean);
      // In its turn, so that pieces scanned next join the hold's cart.
      if (!item && holdCode) return dispatch(takeHoldSlip(holdCode, readings));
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
        const code = shownCode(readings);
        const reason = isSure
          ? tillReasons.unknownCode({ code })
          : syncReasons.notDownloadedYet({ code });
        dispatch(miss(readings, { reason }));
      }
      if (isOnline() && item?.offSaleReason !== 'held')
        dispatch(lookAgain(readings)).catch(fail);
    }
    return inScanOrder(take).catch(fail);
  };
