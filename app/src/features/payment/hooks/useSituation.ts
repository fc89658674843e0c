import { shallowEqual } from 'react-redux';

import {
  type CheckoutState,
  hasCartOf,
} from '@consign/card-methods/checkout/state';
import { actionOf, linkOf } from '@consign/card-methods/methods/shared';
import { stageOf } from '@consign/card-methods/stage';
import { watchCardPayment } from '@consign/domain/card-devices/routes';
import { usesDevice } from '@consign/domain/sales/methods';
import type { Sale } from '@consign/domain/sales/schemas';

import { useApi } from '@app/api/hooks';
import { useCardDevices } from '@app/features/card-devices/hooks/useCardDevices';
import { useAppSelector } from '@app/store/hooks';

import type { Situation } from '../situation';

import { useCheckout } from './useCheckout';

const sameButForPhase = (a: CheckoutState, b: CheckoutState) =>
  shallowEqual({ ...a, phase: b.phase }, b);

/** Where a sale stands, as this till's checkout knows it. */
export function useSituation(sale: Sale): Situation {
  const checkout = useCheckout();
  const state: Omit<CheckoutState, 'phase'> = useAppSelector(
    ({ payment }) => payment,
    sameButForPhase,
  );
  const devices = useCardDevices().data?.devices;

  const stage = stageOf(sale, state);
  const { transfer } = stage;
  const method = checkout.cardMethod(
    usesDevice(transfer.method) ? transfer.method : 'terminal',
    devices?.find(({ id }) => id === transfer.deviceId) ?? null,
  );
  const attempt = state.attempts[transfer.id];
  // A phone may reload the till on its way back from the payment app.
  const progress = useApi(
    watchCardPayment,
    { params: { id: transfer.id }, query: {} },
    {
      enabled:
        transfer.status === 'declined' &&
        transfer.confirmedBy === 'callback' &&
        !attempt?.words,
    },
  );
  const hasCart = hasCartOf(state, sale.id);
  const justMoved = state.lastSentId === transfer.id;
  const paying = transfer.kind === 'payment' && sale.status === 'pending';
  return {
    sale,
    stage,
    attempt,
    appWords: attempt?.words || progress.data?.words,
    hasCart,
    justMoved,
    setAside: !hasCart && (paying || !justMoved),
    recovered: state.recoveredId === transfer.id,
    prompts: method.prompts(linkOf(transfer), actionOf(transfer)),
    cutOff: state.outbox.cutOff,
    stopping: state.stoppingId === transfer.id,
    slip: state.slip?.transferId === transfer.id ? state.slip.text : '',
  };
}
