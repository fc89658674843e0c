import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  type Checkout,
  startCheckout,
} from '@consign/card-methods/checkout/checkout';
import type { ServerCall } from '@consign/card-methods/flow/server-call';
import { bridgeLink } from '@consign/card-methods/links/bridge';
import { createDirectLink } from '@consign/card-methods/links/direct';
import { createHandOffLink } from '@consign/card-methods/links/hand-off';
import { keyedLink } from '@consign/card-methods/links/keyed';
import { createStandIn } from '@consign/card-methods/links/stand-in';
import type { Sale } from '@consign/domain/sales/schemas';
import { isPaid } from '@consign/domain/sales/transfers';

import { call } from '@app/api/client';
import { errorMessage, Unreachable } from '@app/api/errors';
import { newId } from '@app/api/ids';
import { refreshServerData } from '@app/api/query-client';
import { toast } from '@app/components/Toast/toast';
import { flushWritesFor } from '@app/db/writes';
import { paymentApp } from '@app/device/payment-app';
import { canOpenSockets, connect } from '@app/device/socket';
import { openCashDrawer } from '@app/features/receipts/cash-drawer';
import { i18n } from '@app/language/i18n';
import { go, navigationRef } from '@app/navigation/navigate';
import type { AppStore } from '@app/store/store';

import { questions } from './questions';
import { cartSaleEnded, checkoutEvent, refusalChanged } from './slice';

const RETRY_MS = 1000;
/** The result is drawn first; lists and the sync follow. */
const REFRESH_AFTER_MS = 150;

export const standIn = createStandIn();

/** The customer may still be in the shop, though the cashier has moved on. */
function warnOfLateCharge(before: Sale, sale: Sale): void {
  const paidCount = ({ payments }: Sale) => payments.filter(isPaid).length;
  const extra = sale.toReturn - before.toReturn;
  if (extra <= 0 || paidCount(sale) <= paidCount(before)) return;
  const shown = navigationRef.isReady() && navigationRef.getCurrentRoute();
  const params: { saleId?: string } = (shown && shown.params) || {};
  if (params.saleId === sale.id) return;
  toast(
    i18n.t(
      'A card was charged {amount} after all. See Money to return on Home.',
      { amount: i18n.money(extra) },
    ),
    { failed: true },
  );
}

/** Joins a shop's checkout to the app's store, screens and devices. */
export function startAppCheckout(
  { dispatch, getState }: AppStore,
  shopId: string,
): Checkout {
  // Another shop's sign-in would have this shop's answers refused.
  const callShop = ((...args: Parameters<typeof call>) =>
    getState().session.account?.shop.id === shopId
      ? call(...args)
      : Promise.reject(new Unreachable())) as ServerCall;
  const answersKey = `card-answers:${shopId}`;

  return startCheckout({
    ...questions,
    abilities: { handOffPlatform: paymentApp.platform, canOpenSockets },
    i18n,
    newId,
    call: callShop,
    retryMs: RETRY_MS,
    store: {
      load: async () =>
        JSON.parse((await AsyncStorage.getItem(answersKey)) ?? '[]'),
      save: answers =>
        AsyncStorage.setItem(answersKey, JSON.stringify(answers)),
    },
    links: {
      keyed: keyedLink,
      hand_off: createHandOffLink(callShop, paymentApp),
      direct: createDirectLink(connect),
      bridge: bridgeLink,
      stand_in: standIn,
    },
    state: () => getState().payment,
    emit: event => dispatch(checkoutEvent(event)),
    flushPieces: flushWritesFor,
    showPayment: saleId => go('Payment', { saleId }),
    showTill: () => go('Till'),
    onCart: outcome => dispatch(cartSaleEnded(outcome)),
    onCash: () => dispatch(openCashDrawer()),
    onRefused: error => dispatch(refusalChanged(errorMessage(error))),
    onSaleChanged(sale, before) {
      if (before) warnOfLateCharge(before, sale);
      setTimeout(() => void refreshServerData(), REFRESH_AFTER_MS);
    },
  });
}
