import { z } from 'zod';

import { cartIsHeld } from '@consign/card-methods/checkout/state';
import { isRefusal, type Refusal } from '@consign/domain/api/refusal';
import { itemStatus } from '@consign/domain/items/schemas';
import { offer } from '@consign/domain/sales/schemas';
import { totalOf } from '@consign/domain/till/cart';

import { errorMessage } from '@app/api/errors';
import { refreshServerData } from '@app/api/query-client';
import { choose, tell } from '@app/components/Dialog/dialogs';
import { haptic } from '@app/device/haptics';
import { refusalChanged } from '@app/features/payment/slice';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';
import type { AppThunk } from '@app/store/store';

import { tillActions } from './slice';

const unavailable = z.object({
  items: z.array(
    z.object({
      itemId: z.string(),
      status: itemStatus.nullish().catch(null),
      saleId: z.string().nullish(),
      holdId: z.string().nullish(),
    }),
  ),
});

const newPrices = z.object({
  total: z.int(),
  prices: z.array(
    z.object({
      itemId: z.string(),
      salePrice: z.int(),
      promotion: offer.shape.promotion.default(null),
    }),
  ),
});

const explainUnavailable =
  (refusal: Refusal): AppThunk<Promise<void>> =>
  async dispatch => {
    const { items } = unavailable.parse(refusal.details);
    const { saleId, holdId } =
      items.find(item => item.status === 'reserved') ?? {};
    const other = saleId
      ? i18n.t('Open the other sale')
      : holdId && i18n.t('Open the hold');
    const remove =
      items.length > 1
        ? i18n.t('Take them out of the cart')
        : i18n.t('Take it out of the cart');
    const choice = await choose({
      title: errorMessage(refusal),
      message: i18n.t('Nothing was charged.'),
      choices: [
        { value: 'remove', label: remove, kind: 'primary' },
        ...(other ? [{ value: 'open', label: other }] : []),
      ],
    });
    if (choice === 'remove') {
      dispatch(tillActions.piecesRemoved(items.map(item => item.itemId)));
    } else if (choice && saleId) go('Payment', { saleId });
    else if (choice && holdId) go('Hold', { id: holdId });
  };

const explainPrices =
  (refusal: Refusal, shown: number): AppThunk<Promise<void>> =>
  dispatch => {
    const { total, prices } = newPrices.parse(refusal.details);
    dispatch(
      tillActions.pricesCorrected(
        prices.map(({ salePrice, ...rest }) => ({
          ...rest,
          listPrice: salePrice,
        })),
      ),
    );
    return tell({
      title: i18n.t('A price has changed'),
      message: i18n.t(
        'The total is now {total}, not {shown}. Nothing was charged.',
        { total: i18n.money(total), shown: i18n.money(shown) },
      ),
    });
  };

/** Tells the cashier why Pay started nothing, and offers the way on. */
export const explainPayRefusal =
  (
    error: unknown,
    askOwner: (discount?: number) => void,
  ): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const { payment, till } = getState();
    haptic('error');
    // A credit note was spent before the rest was refused, so the sale is on screen.
    if (cartIsHeld(payment))
      return void dispatch(refusalChanged(errorMessage(error)));
    go('Till');
    void refreshServerData();
    if (isRefusal(error, 'discount_ceiling'))
      return askOwner(z.int().optional().parse(error.details?.discount));
    if (isRefusal(error, 'item_unavailable') && error.details?.items) {
      return dispatch(explainUnavailable(error));
    }
    if (isRefusal(error, 'price_changed')) {
      return dispatch(explainPrices(error, totalOf(till.cart)));
    }
    return tell({
      title: i18n.t('The payment did not start'),
      message: errorMessage(error),
    });
  };
