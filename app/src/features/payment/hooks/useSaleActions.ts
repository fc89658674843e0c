import type { Checkout } from '@consign/card-methods/checkout/checkout';
import type {
  PayOrder,
  ReturnOrder,
} from '@consign/card-methods/checkout/writes';
import type { AnswerStatus } from '@consign/domain/sales/requests';
import type { Sale, Transfer } from '@consign/domain/sales/schemas';

import { errorMessage } from '@app/api/errors';
import { useAppDispatch } from '@app/store/hooks';

import { checkoutEvent, refusalChanged } from '../slice';

import { useCardChoices } from './useCardChoices';
import { useCheckout, useCheckoutBusy } from './useCheckout';

export interface SaleActions {
  busy: boolean;
  answer(status: AnswerStatus): void;
  settle(status: AnswerStatus): void;
  /** `keyed` has the amount typed on the device by hand. */
  retry(keyed?: boolean): void;
  again(keyed?: boolean): void;
  pay(order: PayOrder): void;
  abandon(): void;
  giveBack(part: Omit<ReturnOrder, 'device'>): void;
  serveNext(): void;
  setStopping(stopping: boolean): void;
  setSlip(text: string): void;
}

/** The checkout's actions for the transfer on screen, where a refusal also shows. */
export function useSaleActions(sale: Sale, transfer: Transfer): SaleActions {
  const dispatch = useAppDispatch();
  const checkout = useCheckout();
  const cards = useCardChoices();
  const transferId = transfer.id;

  const run = (action: Promise<void>) =>
    void action.catch(error => dispatch(refusalChanged(errorMessage(error))));

  function askAgain(action: Checkout['again'], keyed = false) {
    const { kind, method, amount } = transfer;
    if (keyed) return run(action(sale, transfer, null));
    const { withDevice } =
      kind === 'payment'
        ? cards.toPay(method, amount)
        : cards.toGiveBack(sale, method, kind);
    withDevice(device => run(action(sale, transfer, device)));
  }

  return {
    busy: useCheckoutBusy(),
    answer: status => run(checkout.answer(sale, transfer, status)),
    settle: status => run(checkout.settle(sale, transfer, status)),
    retry: keyed => askAgain(checkout.retry, keyed),
    again: keyed => askAgain(checkout.again, keyed),
    pay: order => run(checkout.payBalance(sale, order)),
    abandon: () => run(checkout.abandon(sale)),
    giveBack: part =>
      cards
        .toGiveBack(sale, part.method, 'return')
        .withDevice(device =>
          run(checkout.giveBack(sale.id, { ...part, device })),
        ),
    serveNext: () => checkout.leave(sale.id),
    setStopping: stopping =>
      dispatch(
        checkoutEvent({
          type: 'stoppingChanged',
          transferId: stopping ? transferId : null,
        }),
      ),
    setSlip: text =>
      dispatch(checkoutEvent({ type: 'slipTyped', transferId, text })),
  };
}
