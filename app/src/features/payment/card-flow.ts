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
import { formatMoney } from '@consign/domain/money/format';
import type { Sale } from '@consign/domain/sales/schemas';
import { isPaid } from '@consign/domain/sales/transfers';

import { call } from '@app/api/client';
import { Unreachable } from '@app/api/errors';
import { refreshServerData } from '@app/api/query-client';
import { toast } from '@app/components/Toast/toast';
import { paymentApp } from '@app/device/payment-app';
import { canOpenSockets, connect } from '@app/device/socket';
import { navigationRef } from '@app/navigation/navigate';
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

/** The customer may still be in the shop, though the cashier has moved on. */
function warnOfLateCharge(before: Sale, sale: Sale): void {
  const paidCount = ({ payments }: Sale) => payments.filter(isPaid).length;
  const extra = sale.toReturn - before.toReturn;
  if (extra <= 0 || paidCount(sale) <= paidCount(before)) return;
  const shown = navigationRef.isReady() && navigationRef.getCurrentRoute();
  const params: { saleId?: string } = (shown && shown.params) || {};
  if (params.saleId === sale.id) return;
  toast(
    `A card was charged ${formatMoney(extra)} after all. See Money to return on Home.`,
    { failed: true },
  );
}

/** Takes in a reply that holds a sale. */
export const noteSale =
  (sale: Sale): AppThunk =>
  (dispatch, getState) => {
    const known = knownSale(getState(), sale.id);
    if (known && known.version >= sale.version) return;
    dispatch(saleSeen(sale));
    if (known) warnOfLateCharge(known, sale);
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
