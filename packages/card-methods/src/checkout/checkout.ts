import { type CardOption, linkRules } from '@consign/domain/card-devices/links';
import { clearCardDevice } from '@consign/domain/card-devices/routes';
import type { CardDevice } from '@consign/domain/card-devices/schemas';
import { needsResidencyCheck, usesDevice } from '@consign/domain/sales/methods';
import type { AnswerStatus } from '@consign/domain/sales/requests';
import { cancelSale } from '@consign/domain/sales/routes';
import type { Sale, Transfer } from '@consign/domain/sales/schemas';
import {
  findTransfer,
  isLive,
  transfersOf,
} from '@consign/domain/sales/transfers';
import { vouchersAfter } from '@consign/domain/till/cart';
import type { CartRequest } from '@consign/domain/till/cart-request';

import type { CardMethod } from '../card-method';
import { createPaymentFlow, type PaymentFlow } from '../flow/payment-flow';
import { createCardMethod } from '../methods/by-name';
import { linkOf } from '../methods/shared';
import { isNeeded, paidBeyondDeposits } from '../stage';

import { createSaleTracker } from './sale-tracker';
import { createSender, type StillWanted } from './sender';
import type { CheckoutSetup } from './setup';
import { cartIsHeld, hasCartOf, knownSale } from './state';
import {
  paymentWrites,
  type PayOrder,
  type RefundOrder,
  refundWrite,
  type ReturnOrder,
  returnWrite,
} from './writes';

/** After a spell offline, the device and the customer may have moved on. */
const STILL_AT_THE_COUNTER_MS = 20_000;

type Device = CardDevice | null;

/**
 * All that a cashier does with money. One action runs at a time, and a tap
 * made meanwhile is dropped. An action rejects with what the server refused.
 */
export interface Checkout {
  /** `cart` is read again after any question, in case it has changed. */
  payCart(cart: () => CartRequest, order: PayOrder): Promise<void>;
  /** Retries, switches method or pays the next part of a pending sale. */
  payBalance(sale: Sale, order: PayOrder): Promise<void>;
  refund(saleId: string, order: RefundOrder): Promise<void>;
  /** Gives back money that the sale did not need. */
  giveBack(saleId: string, order: ReturnOrder): Promise<void>;
  /** The cashier's word on a live transfer. */
  answer(sale: Sale, live: Transfer, status: AnswerStatus): Promise<void>;
  /** The same, once the cashier has seen that the device is free again. */
  settle(sale: Sale, live: Transfer, status: AnswerStatus): Promise<void>;
  /** Gives up a live transfer, and asks again. */
  retry(sale: Sale, live: Transfer, device: Device): Promise<void>;
  /** Asks again after a transfer that moved no money. */
  again(sale: Sale, failed: Transfer, device: Device): Promise<void>;
  abandon(sale: Sale): Promise<void>;
  /** Frees the till. A pending sale waits on Home; a write with no reply is asked about. */
  leave(saleId: string): void;
  /** The payment screen shows this sale, until the function that it gives is called. */
  watch(saleId: string): () => void;
  takeSale(sale: Sale): void;
  /** Hears of a late answer to a sale that is not on screen. */
  listenTo(sale: Sale): void;
  /** For its checks and prompts. Only the checkout starts one. */
  cardMethod(
    option: CardOption,
    device: Device,
  ): Omit<CardMethod, 'start' | 'resume'>;
  passOnCallback: PaymentFlow['passOnCallback'];
  stop(): void;
}

/** Starts a shop's checkout, which first picks up what the last one left unfinished. */
export function startCheckout(setup: CheckoutSetup): Checkout {
  const { state, emit, call, abilities, i18n } = setup;
  emit({ type: 'launched' });

  const tracker = createSaleTracker(setup, (sale, live) => {
    if (usesDevice(live.method)) {
      void cardMethod(live.method, null).resume(live.amount, sale.id, live);
    }
  });
  const flow = createPaymentFlow({
    ...setup,
    onSale: tracker.take,
    onAttempt: (transferId, attempt) =>
      emit({ type: 'attemptChanged', transferId, attempt }),
    onOutbox: outbox => emit({ type: 'outboxChanged', outbox }),
  });
  const cardMethod = (option: CardOption, device: Device): CardMethod =>
    createCardMethod(option, { flow, device, abilities, i18n });
  const send = createSender(setup, tracker, (sale, saved, device) => {
    if (usesDevice(saved.method)) {
      void cardMethod(saved.method, device).start(saved.amount, sale.id, saved);
    }
  });
  tracker.askAboutUnanswered();

  let turn = 0;
  let stopped = false;
  const latest = (sale: Sale) => knownSale(state(), sale.id) ?? sale;

  async function alone(action: (wanted: StillWanted) => Promise<unknown>) {
    if (stopped || state().phase !== 'ready') return;
    const mine = ++turn;
    const wanted = () => turn === mine && !stopped;
    emit({ type: 'tapped' });
    try {
      await action(wanted);
    } finally {
      if (wanted()) emit({ type: 'finished' });
    }
  }

  function interrupt() {
    turn += 1;
    emit({ type: 'left' });
    tracker.askAboutUnanswered();
  }

  /** The order once the law's question is answered; null if it cannot go on. */
  async function withinCashLimit(order: PayOrder, total: number) {
    const { payment } = order.plan;
    const asked = payment && needsResidencyCheck(payment.method, total);
    if (!asked || order.notResident) return order;
    return (await setup.askIfNotResident())
      ? { ...order, notResident: true }
      : null;
  }

  function answer(sale: Sale, live: Transfer, status: AnswerStatus) {
    const { slip } = state();
    const typed = slip?.transferId === live.id && status !== 'cancelled';
    const providerRef = (typed && slip.text) || undefined;
    return flow.answerByHand(sale.id, live.id, { status, providerRef });
  }

  async function settle(sale: Sale, live: Transfer, status: AnswerStatus) {
    const asked = Date.now();
    await answer(sale, live, status);
    const stillThere = Date.now() - asked < STILL_AT_THE_COUNTER_MS;
    if (live.deviceId && stillThere && linkRules[linkOf(live)].caisseAp) {
      const body = { paymentId: live.id };
      await call(clearCardDevice, { params: { id: live.deviceId }, body });
    }
    return stillThere;
  }

  function writesToTryAgain(sale: Sale, failed: Transfer, device: Device) {
    const { method, amount } = failed;
    if (!usesDevice(method)) return [];
    if (failed.kind === 'return') {
      return [returnWrite(setup, sale.id, { method, amount, device })];
    }
    if (failed.kind === 'refund') {
      const { itemIds, value } = failed;
      const order = {
        itemIds,
        method,
        amount,
        device,
        inParts: value > amount,
      };
      return [refundWrite(setup, sale.id, order)];
    }
    const orderOf = (due: number) => ({
      plan: { credit: [], payment: { method, amount: due } },
      device,
    });
    if (sale.status === 'pending') {
      // A late approval of an earlier try may have paid a part since.
      return paymentWrites(
        setup,
        sale.id,
        orderOf(Math.min(amount, sale.balance)),
      );
    }
    const { cartSale } = state();
    if (cartSale?.id !== sale.id || !cartSale.request) return [];
    const vouchers = vouchersAfter(sale.id, cartSale.request.vouchers ?? []);
    const cart = {
      request: { ...cartSale.request, vouchers },
      retryOf: sale.id,
    };
    return paymentWrites(setup, setup.newId(), orderOf(amount), cart);
  }

  return {
    payCart: (cart, given) =>
      alone(async wanted => {
        if (cartIsHeld(state())) return;
        const total = cart().expectedTotal;
        const order = await withinCashLimit(given, total);
        const request = cart();
        if (!order || request.expectedTotal !== total) return;
        await send(
          paymentWrites(setup, setup.newId(), order, { request }),
          wanted,
        );
      }),
    payBalance: (sale, given) =>
      alone(async wanted => {
        const order = await withinCashLimit(given, sale.total);
        if (order) await send(paymentWrites(setup, sale.id, order), wanted);
      }),
    refund: (saleId, order) =>
      alone(wanted => send([refundWrite(setup, saleId, order)], wanted)),
    giveBack: (saleId, order) =>
      alone(wanted => send([returnWrite(setup, saleId, order)], wanted)),
    answer: (sale, live, status) => alone(() => answer(sale, live, status)),
    settle: (sale, live, status) => alone(() => settle(sale, live, status)),
    again: (sale, failed, device) =>
      alone(wanted =>
        send(writesToTryAgain(latest(sale), failed, device), wanted),
      ),
    retry: (sale, live, device) =>
      alone(async wanted => {
        if (!(await settle(sale, live, 'cancelled'))) return;
        // An approval may have come first.
        const now = latest(sale);
        const cancelled = findTransfer(now, live.id)?.status === 'cancelled';
        if (!cancelled || !isNeeded(now, live)) return;
        await send(writesToTryAgain(now, live, device), wanted);
      }),
    abandon: sale =>
      alone(async wanted => {
        const paid = paidBeyondDeposits(sale);
        if (paid > 0 && !(await setup.askToAbandon(paid))) return;
        const failed = await call(cancelSale, { params: { id: sale.id } });
        tracker.take(failed);
        const backToCart = failed.toReturn === 0 && hasCartOf(state(), sale.id);
        if (backToCart && wanted()) setup.showTill();
      }),
    leave(saleId) {
      interrupt();
      const sale = knownSale(state(), saleId);
      if (sale?.payments.some(isLive)) emit({ type: 'saleSetAside', saleId });
      if (cartIsHeld(state()) && state().cartSale?.id === saleId) {
        // With no word of its sale, the cart stays: Pay then asks about that sale first.
        emit({ type: 'cartReleased', kept: !sale });
        if (sale) setup.onCart({ sale, kept: false });
      }
      setup.showTill();
    },
    watch(saleId) {
      if (state().setAside.includes(saleId))
        emit({ type: 'saleLookedAt', saleId });
      tracker.watch(saleId);
      return () => {
        tracker.watch(null);
        // An answer that waits for the connection must not keep the till busy.
        const { phase, outbox } = state();
        const waits = outbox.waiting.some(saved => saved.saleId === saleId);
        if (phase === 'working' && waits && !stopped) interrupt();
      };
    },
    takeSale: tracker.take,
    listenTo(sale) {
      // One that is still open belongs to the till that is waiting on it.
      const late = transfersOf(sale).find(({ status }) => status === 'unknown');
      if (stopped || !late || !usesDevice(late.method)) return;
      if (linkRules[linkOf(late)].heardBy !== 'server') return;
      tracker.take(sale);
      void cardMethod(late.method, null).resume(late.amount, sale.id, late);
    },
    cardMethod,
    passOnCallback: flow.passOnCallback,
    stop() {
      stopped = true;
      tracker.stop();
      flow.stop();
    },
  };
}
