import type { PayOrder } from '@consign/card-methods/checkout/writes';
import type { MethodAmount } from '@consign/domain/sales/methods';
import type { AnswerStatus } from '@consign/domain/sales/requests';
import type { Sale, Transfer } from '@consign/domain/sales/schemas';

import { errorMessage } from '@app/api/errors';
import { useAppDispatch } from '@app/store/hooks';

import { checkoutEvent, refusalChanged } from '../slice';

import { useCardChoice } from './useCardChoice';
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
  giveBack(part: MethodAmount): void;
  serveNext(): void;
  setStopping(stopping: boolean): void;
  setSlip(text: string): void;
}

/** The checkout's actions for the transfer on screen, where a refusal also shows. */
export function useSaleActions(sale: Sale, transfer: Transfer): SaleActions {
  const dispatch = useAppDispatch();
  const checkout = useCheckout();
  const choiceFor = useCardChoice();
  const transferId = transfer.id;

  const run = (action: Promise<void>) =>
    void action.catch(error => dispatch(refusalChanged(errorMessage(error))));
  const deviceFor = ({ method, amount }: MethodAmount, keyed = false) =>
    keyed ? null : choiceFor(method, amount).device;

  return {
    busy: useCheckoutBusy(),
    answer: status => run(checkout.answer(sale, transfer, status)),
    settle: status => run(checkout.settle(sale, transfer, status)),
    retry: keyed =>
      run(checkout.retry(sale, transfer, deviceFor(transfer, keyed))),
    again: keyed =>
      run(checkout.again(sale, transfer, deviceFor(transfer, keyed))),
    pay: order => run(checkout.payBalance(sale, order)),
    abandon: () => run(checkout.abandon(sale)),
    giveBack: part =>
      run(checkout.giveBack(sale.id, { ...part, device: deviceFor(part) })),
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
