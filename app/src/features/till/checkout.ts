import { z } from 'zod';

import { isRefusal, type Refusal } from '@consign/domain/api/refusal';
import { itemStatus } from '@consign/domain/items/schemas';
import { formatMoney } from '@consign/domain/money/format';
import type { PaymentRequest } from '@consign/domain/sales/requests';
import { createSale } from '@consign/domain/sales/routes';
import { itemIdsOf, priceOf, saleRequestOf } from '@consign/domain/till/cart';

import { call } from '@app/api/client';
import { newId } from '@app/api/ids';
import { choose, tell } from '@app/components/Dialog/dialogs';
import { flushWritesFor, syncNow } from '@app/db/writes';
import { haptic } from '@app/device/haptics';
import {
  type PayOrder,
  transfersFor,
  withCashLimitChecked,
} from '@app/features/payment/payments';
import { sendTransfers } from '@app/features/payment/send-transfers';
import { knownSale } from '@app/features/payment/slice';
import { go } from '@app/navigation/navigate';
import type { AppThunk } from '@app/store/store';

import { tillActions } from './slice';

const unavailable = z.object({
  items: z.array(
    z.object({
      itemId: z.string(),
      status: itemStatus.nullish().catch(null),
      saleId: z.string().nullish(),
    }),
  ),
});

const newPrices = z.object({
  total: z.int(),
  prices: z.array(z.object({ itemId: z.string(), salePrice: z.int() })),
});

const explainUnavailable =
  (refusal: Refusal): AppThunk<Promise<void>> =>
  async dispatch => {
    const { items } = unavailable.parse(refusal.details);
    const held = items.find(item => item.status === 'reserved')?.saleId;
    const remove = items.length > 1 ? 'Take them out' : 'Take it out';
    const choice = await choose({
      title: refusal.message,
      message: 'Nothing was charged.',
      choices: [
        { value: 'remove', label: `${remove} of the cart`, kind: 'primary' },
        ...(held ? [{ value: 'open', label: 'Open the other sale' }] : []),
      ],
    });
    if (choice === 'remove') {
      dispatch(tillActions.piecesRemoved(items.map(item => item.itemId)));
    } else if (choice && held) go('Payment', { saleId: held });
  };

const explainPrices =
  (refusal: Refusal, shown: number): AppThunk<Promise<void>> =>
  dispatch => {
    const { total, prices } = newPrices.parse(refusal.details);
    dispatch(tillActions.pricesCorrected(prices));
    return tell({
      title: 'A price has changed',
      message: `The total is now ${formatMoney(total)}, not ${formatMoney(shown)}. Nothing was charged.`,
    });
  };

/**
 * Makes a sale of the cart and starts paying it. Each try is a new sale: one
 * whose reply was lost holds its pieces, so a second try cannot charge for them.
 */
export const payCart =
  (given: PayOrder): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const { cart } = getState().till;
    const { total } = priceOf(cart);
    const order = await withCashLimitChecked(given, total);
    const { till, payment } = getState();
    if (!order || till.paying || payment.sending) return;
    // The camera can add a piece while that question is open.
    if (priceOf(till.cart).total !== total) return;

    const saleId = newId();
    async function create(first: PaymentRequest) {
      const refusedEntry = await flushWritesFor(itemIdsOf(cart));
      const body = saleRequestOf(cart, saleId, first);
      body.newItems?.push(...refusedEntry);
      return call(createSale, { body });
    }

    let refusal: unknown;
    dispatch(tillActions.checkoutStarted(saleId));
    try {
      await dispatch(sendTransfers(transfersFor(saleId, order, create)));
    } catch (error) {
      refusal = error;
    }
    if (!knownSale(getState(), saleId)) {
      dispatch(tillActions.checkoutDropped(saleId));
      if (refusal) go('Till');
    }
    if (!refusal) return;

    haptic('error');
    void syncNow();
    if (isRefusal(refusal, 'item_unavailable') && refusal.details?.items) {
      await dispatch(explainUnavailable(refusal));
    } else if (isRefusal(refusal, 'price_changed')) {
      await dispatch(explainPrices(refusal, total));
    } else {
      throw refusal;
    }
  };
