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
import { getSale } from '@consign/domain/sales/routes';

import { call } from '@app/api/client';
import { errorMessage, Unreachable } from '@app/api/errors';
import { setApiData } from '@app/api/hooks';
import { newId } from '@app/api/ids';
import { refreshServerData } from '@app/api/query-client';
import { localDb } from '@app/db/current';
import { readMeta } from '@app/db/meta';
import { flushWritesFor } from '@app/db/writes';
import { paymentApp } from '@app/device/payment-app';
import { canOpenSockets, connect } from '@app/device/socket';
import { openCashDrawer } from '@app/features/receipts/cash-drawer';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';
import type { AppStore } from '@app/store/store';

import { tellOfLateAnswer } from './late-answers';
import { questions } from './questions';
import { cartSaleEnded, checkoutEvent, refusalChanged } from './slice';

const RETRY_MS = 1000;
/** The result is drawn first; lists and the sync follow. */
const REFRESH_AFTER_MS = 150;

export const standIn = createStandIn();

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
    tillNumber: async () => readMeta(await localDb(), 'deviceNumber'),
    showPayment: saleId => go('Payment', { saleId }),
    showTill: () => go('Till'),
    onCart: outcome => dispatch(cartSaleEnded(outcome)),
    onCash: () => dispatch(openCashDrawer()),
    onRefused: error => dispatch(refusalChanged(errorMessage(error))),
    onSaleChanged(sale, before) {
      if (before) tellOfLateAnswer(before, sale);
      setApiData(getSale, { params: { id: sale.id } }, sale);
      setTimeout(() => void refreshServerData(), REFRESH_AFTER_MS);
    },
  });
}
