import { cartIsHeld } from '@consign/card-methods/checkout/state';
import { holdsReasons } from '@consign/domain/holds/reasons';
import { getHold, releaseHold } from '@consign/domain/holds/routes';
import { offerOnHold } from '@consign/domain/holds/rules';
import type { Hold } from '@consign/domain/holds/schemas';
import { storedText } from '@consign/domain/language/reason';
import { type Cart, cartPiece, emptyCart } from '@consign/domain/till/cart';
import { tillReasons } from '@consign/domain/till/reasons';

import { call } from '@app/api/client';
import { errorMessage, isUnreachable } from '@app/api/errors';
import { newId } from '@app/api/ids';
import { refreshServerData } from '@app/api/query-client';
import { choose, openDialogs } from '@app/components/Dialog/dialogs';
import { getHold as getSavedHold } from '@app/db/counter';
import { localDb } from '@app/db/current';
import { getItems } from '@app/db/items';
import { syncNow } from '@app/db/writes';
import { haptic } from '@app/device/haptics';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';
import type { AppThunk } from '@app/store/store';

import { tillPrices } from './prices';
import { tillActions } from './slice';

/** The server's copy, since another till may have taken a deposit; offline, the device's. */
export async function readHold(id: string): Promise<Hold> {
  try {
    return await call(getHold, { params: { id } });
  } catch (error) {
    const saved =
      isUnreachable(error) && (await getSavedHold(await localDb(), id));
    if (!saved) throw error;
    return saved;
  }
}

const customerOf = ({ name, email }: Hold) => ({ name, email });

export const depositCart = (hold: Hold, amount: number): Cart => ({
  ...emptyCart,
  customer: customerOf(hold),
  vouchers: [{ id: newId(), amount, holdId: hold.id, holdName: hold.name }],
});

/** Says why a hold cannot be acted on, if it cannot. */
export const isClosedToTill =
  (hold: Hold): AppThunk<boolean> =>
  (dispatch, getState) => {
    const { status, pendingSaleId: saleId } = hold;
    if (status !== 'open') {
      dispatch(
        tillActions.noticeSet({ reason: holdsReasons[status](), warns: true }),
      );
    } else if (saleId) {
      const action = { name: 'open-sale', saleId, finished: false } as const;
      dispatch(
        tillActions.noticeSet({
          reason: holdsReasons.beingPaid(),
          warns: true,
          action,
        }),
      );
    }
    return (
      status !== 'open' || saleId !== null || cartIsHeld(getState().payment)
    );
  };

/** Makes a cart of a hold's pieces and deposits. */
export const collectHold =
  (hold: Hold): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    if (dispatch(isClosedToTill(hold))) return;
    const read = async () => getItems(await localDb(), hold.itemIds);
    let items = await read();
    if (items.length < hold.itemIds.length) items = await syncNow().then(read);
    if (items.length < hold.itemIds.length) {
      return void dispatch(
        tillActions.noticeSet({
          reason: tillReasons.holdNotSynced(),
          warns: true,
        }),
      );
    }
    const offerFor = tillPrices(
      getState().session.account?.shop.timeZone ?? 'UTC',
    );
    const pieces = items.map(item =>
      cartPiece(item, offerOnHold(hold, item.id, offerFor(item))),
    );
    haptic('scan');
    dispatch(
      tillActions.cartOpened({
        ...emptyCart,
        pieces,
        hold,
        customer: customerOf(hold),
      }),
    );
  };

const release =
  ({ id, name, deposited }: Hold): AppThunk<Promise<void>> =>
  async dispatch => {
    // The hold's own screen asks what becomes of its deposits.
    if (deposited > 0) return go('Hold', { id });
    try {
      await call(releaseHold, { params: { id } });
      await syncNow();
      dispatch(
        tillActions.noticeSet({ reason: tillReasons.holdReleased({ name }) }),
      );
    } catch (error) {
      const reason = isUnreachable(error)
        ? tillReasons.releaseNotKnown()
        : storedText(errorMessage(error));
      dispatch(tillActions.noticeSet({ reason, warns: true }));
    }
    void refreshServerData();
  };

/** For a held piece that was scanned or picked: says whose it is, and asks what to do. */
export const offerHold =
  (holdId: string, title: string): AppThunk<Promise<void>> =>
  async dispatch => {
    haptic('error');
    const hold = await readHold(holdId);
    // The camera goes on reading labels behind the question.
    if (dispatch(isClosedToTill(hold)) || openDialogs.get().length > 0) return;
    const choice = await choose({
      title: i18n.t('“{title}” is on hold for {name}', {
        title,
        name: hold.name,
      }),
      message: i18n.t(
        '{count, plural, one {# piece} other {# pieces}} until {day}. Paid so far: {amount}.',
        {
          count: hold.itemIds.length,
          day: i18n.day(hold.until),
          amount: i18n.money(hold.deposited),
        },
      ),
      choices: [
        {
          value: 'collect',
          label: i18n.t('Collect the hold'),
          kind: 'primary',
        },
        { value: 'release', label: i18n.t('Release the hold') },
      ],
    });
    if (choice)
      await dispatch(choice === 'collect' ? collectHold(hold) : release(hold));
  };
