import { useRef, useState } from 'react';

import { linkOf } from '@consign/card-methods/methods/shared';
import { isNeeded } from '@consign/card-methods/stage';
import { speaksCaisseAp } from '@consign/domain/card-devices/links';
import { clearCardDevice } from '@consign/domain/card-devices/routes';
import { formatMoney } from '@consign/domain/money/format';
import { type MethodAmount, usesDevice } from '@consign/domain/sales/methods';
import type { AnswerStatus } from '@consign/domain/sales/requests';
import { cancelSale } from '@consign/domain/sales/routes';
import type { Sale, Transfer } from '@consign/domain/sales/schemas';
import { findTransfer } from '@consign/domain/sales/transfers';

import { call } from '@app/api/client';
import { errorMessage } from '@app/api/errors';
import { confirm } from '@app/components/Dialog/dialogs';
import { payCart } from '@app/features/till/checkout';
import { tillActions } from '@app/features/till/slice';
import { go } from '@app/navigation/navigate';
import { useAppDispatch, useAppStore } from '@app/store/hooks';

import { cardFlow, noteSale } from '../card-flow';
import { payBalance, type PayOrder } from '../payments';
import { knownSale, refusalChanged } from '../slice';

import { useCardChoice } from './useCardChoice';
import { useGiveBack } from './useGiveBack';

export interface SaleActions {
  busy: boolean;
  /** The cashier's word on the live transfer. */
  answer(status: AnswerStatus, slip?: string): void;
  /** The same, once the cashier has seen that the device is free again. */
  settle(status: AnswerStatus): void;
  /** Gives up the live transfer and asks again; `keyed` leaves the device out. */
  retry(keyed?: boolean): void;
  /** Asks again after a transfer that moved no money. */
  again(): void;
  /** The same, with the amount typed on the device by hand. */
  againKeyed(): void;
  pay(order: PayOrder): void;
  abandon(): void;
  giveBack(part: MethodAmount): void;
  serveNext(): void;
}

/** What the cashier can do about a sale. One action runs at a time. */
export function useSaleActions(sale: Sale, transfer: Transfer): SaleActions {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const choiceFor = useCardChoice();
  const { refund, giveBack } = useGiveBack();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const latest = () => knownSale(store.getState(), sale.id) ?? sale;

  const alone =
    <Args extends unknown[]>(action: (...args: Args) => Promise<unknown>) =>
    async (...args: Args) => {
      if (running.current) return;
      running.current = true;
      setBusy(true);
      dispatch(refusalChanged(null));
      try {
        await action(...args);
      } catch (error) {
        dispatch(refusalChanged(errorMessage(error)));
      }
      running.current = false;
      setBusy(false);
    };

  const answer = (status: AnswerStatus, slip?: string) =>
    dispatch(cardFlow()).answerByHand(sale.id, transfer.id, {
      status,
      providerRef: slip || undefined,
    });

  async function settle(status: AnswerStatus) {
    const asked = Date.now();
    await answer(status);
    // After a spell offline, the device and the customer may have moved on.
    const stillThere = Date.now() - asked < 20_000;
    const id = transfer.deviceId;
    if (id && stillThere && speaksCaisseAp(linkOf(transfer))) {
      const body = { paymentId: transfer.id };
      await call(clearCardDevice, { params: { id }, body });
    }
    return stillThere;
  }

  async function again(keyed = false) {
    const now = latest();
    const { method, amount } = transfer;
    if (!usesDevice(method)) return;
    if (transfer.kind === 'return') {
      return giveBack(sale.id, { method, amount, keyed });
    }
    if (transfer.kind === 'refund') {
      const { itemIds, value } = transfer;
      return refund(sale.id, {
        itemIds,
        method,
        amount,
        keyed,
        inParts: value > amount,
      });
    }
    // A late approval of an earlier try may have paid a part since.
    const due =
      now.status === 'pending' ? Math.min(amount, now.balance) : amount;
    const order = {
      plan: { credit: [], payment: { method, amount: due } },
      device: keyed ? null : choiceFor(method, due).device,
    };
    return dispatch(
      now.status === 'failed' ? payCart(order) : payBalance(now, order),
    );
  }

  async function retry(keyed?: boolean) {
    if (!(await settle('cancelled'))) return;
    // An approval may have come first.
    const now = latest();
    const cancelled = findTransfer(now, transfer.id)?.status === 'cancelled';
    if (cancelled && isNeeded(now, transfer)) await again(keyed);
  }

  async function abandon() {
    const paid = sale.total - sale.balance;
    const sure =
      paid === 0 ||
      (await confirm({
        title: 'Cancel this sale?',
        message: `The ${formatMoney(paid)} already paid must then be given back.`,
        confirmLabel: 'Cancel the sale',
        cancelLabel: 'Keep it',
        destructive: true,
      }));
    if (!sure) return;
    const failed = await call(cancelSale, { params: { id: sale.id } });
    dispatch(noteSale(failed));
    if (failed.toReturn === 0 && store.getState().till.saleId === sale.id)
      go('Till');
  }

  return {
    busy,
    answer: alone(answer),
    settle: alone(settle),
    retry: alone(retry),
    again: alone(() => again()),
    againKeyed: alone(() => again(true)),
    pay: alone((order: PayOrder) => dispatch(payBalance(sale, order))),
    abandon: alone(abandon),
    giveBack: alone((part: MethodAmount) => giveBack(sale.id, part)),
    serveNext() {
      dispatch(tillActions.saleSetAside(sale.id));
      go('Till');
    },
  };
}
