import AsyncStorage from '@react-native-async-storage/async-storage';

import type { CardMethod } from '@consign/card-methods/card-method';
import {
  createPaymentFlow,
  type PaymentFlow,
} from '@consign/card-methods/flow/payment-flow';
import type { ServerCall } from '@consign/card-methods/flow/server-call';
import { bridgeLink } from '@consign/card-methods/links/bridge';
import { createDirectLink } from '@consign/card-methods/links/direct';
import { createHandOffLink } from '@consign/card-methods/links/hand-off';
import { keyedLink } from '@consign/card-methods/links/keyed';
import { createStandIn } from '@consign/card-methods/links/stand-in';
import { createCardMethod } from '@consign/card-methods/methods/by-name';
import type { CardOption } from '@consign/domain/card-devices/links';
import type { CardDevice } from '@consign/domain/card-devices/schemas';
import type { Sale } from '@consign/domain/sales/schemas';

import { call } from '@app/api/client';
import { Unreachable } from '@app/api/errors';
import { refreshServerData } from '@app/api/query-client';
import { paymentApp } from '@app/device/payment-app';
import { canOpenSockets, connect } from '@app/device/socket';
import type { AppThunk } from '@app/store/store';

import {
  attemptChanged,
  knownSale,
  outboxChanged,
  refusalChanged,
  saleSeen,
} from './slice';

export const RETRY_MS = 1000;
/** The result is drawn first; lists and the sync follow. */
const REFRESH_AFTER_MS = 150;

export const standIn = createStandIn();

/** Takes in a reply that holds a sale. */
export const noteSale =
  (sale: Sale): AppThunk =>
  (dispatch, getState) => {
    const known = knownSale(getState(), sale.id);
    if (known && known.version >= sale.version) return;
    dispatch(saleSeen(sale));
    setTimeout(refreshServerData, REFRESH_AFTER_MS);
  };

let open: { shopId: string; flow: PaymentFlow } | null = null;

export function closeCardFlow(): void {
  open?.flow.stop();
  open = null;
}

/** The open shop's flow. Making it sends the answers that a crash left behind. */
export const cardFlow = (): AppThunk<PaymentFlow> => (dispatch, getState) => {
  const openShop = () => getState().session.account?.shop.id ?? '';
  const shopId = openShop();
  if (open?.shopId === shopId) return open.flow;
  closeCardFlow();

  // Another shop's sign-in would have this shop's answers refused and dropped.
  const callShop = ((...args: Parameters<typeof call>) =>
    openShop() === shopId
      ? call(...args)
      : Promise.reject(new Unreachable())) as ServerCall;
  const key = `card-answers:${shopId}`;
  const flow = createPaymentFlow({
    call: callShop,
    retryMs: RETRY_MS,
    store: {
      load: async () => JSON.parse((await AsyncStorage.getItem(key)) ?? '[]'),
      save: answers => AsyncStorage.setItem(key, JSON.stringify(answers)),
    },
    links: {
      keyed: keyedLink,
      hand_off: createHandOffLink(callShop, paymentApp),
      direct: createDirectLink(connect),
      bridge: bridgeLink,
      stand_in: standIn,
    },
    onSale: sale => dispatch(noteSale(sale)),
    onAttempt: (paymentId, attempt) =>
      dispatch(attemptChanged({ paymentId, attempt })),
    onOutbox: status => dispatch(outboxChanged(status)),
    onRefused: error => dispatch(refusalChanged(error.message)),
  });
  open = { shopId, flow };
  return flow;
};

const abilities = { handOffPlatform: paymentApp.platform, canOpenSockets };

export const cardMethod =
  (option: CardOption, device: CardDevice | null): AppThunk<CardMethod> =>
  dispatch =>
    createCardMethod(option, {
      abilities,
      device,
      flow: {
        start: request => dispatch(cardFlow()).start(request),
        resume: request => dispatch(cardFlow()).resume(request),
      },
    });
