import pLimit from 'p-limit';

import { deliverAnswer } from '@consign/domain/card-devices/delivery';
import type { Callback } from '@consign/domain/card-devices/hand-off-answer';
import {
  forwardHandOff,
  reportUnmatched,
} from '@consign/domain/card-devices/routes';
import type { UnmatchedReport } from '@consign/domain/card-devices/unmatched';
import type { ConfirmRequest } from '@consign/domain/sales/requests';
import { confirmPayment, getSale } from '@consign/domain/sales/routes';
import type { Sale } from '@consign/domain/sales/schemas';
import { findTransfer } from '@consign/domain/sales/transfers';

import { pause, type ServerCall } from './server-call';

export interface Confirmation {
  saleId: string;
  body: ConfirmRequest;
  /** What Home shows of it, should the server no longer know the payment. */
  asked?: Pick<UnmatchedReport, 'amount' | 'action' | 'deviceId'>;
}

export type SavedAnswer = Confirmation | Callback;

const isConfirmation = (answer: SavedAnswer): answer is Confirmation =>
  'body' in answer;

/** Storage that outlives the app. */
export interface AnswerStore {
  load(): Promise<SavedAnswer[]>;
  save(answers: SavedAnswer[]): Promise<void>;
}

export interface OutboxStatus {
  waiting: Confirmation[];
  /** The last try did not reach the server. */
  cutOff: boolean;
}

export interface OutboxSetup {
  call: ServerCall;
  store: AnswerStore;
  retryMs: number;
  onSale(sale: Sale): void;
  onOutbox(status: OutboxStatus): void;
  onRefused(error: Error): void;
}

export interface AnswerOutbox {
  /** Resolves once the server has the answer, or has refused it for good. */
  deliver(answer: SavedAnswer): Promise<void>;
  /** Leaves what is not acknowledged in the store, for the next outbox. */
  stop(): void;
}

/** Null for an answer that moved no money. Only the server can read a callback. */
function unmatchedReportOf(answer: SavedAnswer): UnmatchedReport | null {
  if (!isConfirmation(answer))
    return { key: answer.token, callback: answer.query };
  const { body, asked } = answer;
  if (body.status !== 'paid') return null;
  return {
    ...asked,
    key: body.paymentId,
    amount: body.amount ?? asked?.amount,
    words: body.providerRef ?? '',
  };
}

/** Saves each answer, then confirms it until acknowledged. */
export function createAnswerOutbox(setup: OutboxSetup): AnswerOutbox {
  const { call, store } = setup;
  let queue: SavedAnswer[] = [];
  let cutOff = false;
  let stopped = false;
  // In order within a sale, so that one sale's trouble holds up no other.
  const lines = new Map<string, pLimit.Limit>();

  const report = () => {
    if (stopped) return;
    setup.onOutbox({ waiting: queue.filter(isConfirmation), cutOff });
  };

  // Each change is read, applied and written in turn, since a device can still
  // answer a stopped outbox while the next one uses the same store. A store
  // that fails must not keep the answer from the server.
  const storeInTurn = pLimit(1);
  const rewrite = (change: (saved: SavedAnswer[]) => SavedAnswer[]) =>
    storeInTurn(async () => store.save(change(await store.load()))).catch(
      () => {},
    );

  async function send(answer: SavedAnswer): Promise<boolean> {
    let sale: Sale | null;
    if (isConfirmation(answer)) {
      const { saleId: id, body } = answer;
      sale = await call(confirmPayment, { params: { id }, body });
      if (sale.id !== id || !findTransfer(sale, body.paymentId)) return false;
    } else {
      const { query, ...params } = answer;
      const reply = await call(forwardHandOff, { params, body: { query } });
      if (reply.received !== params.token) return false;
      const id = reply.saleId;
      sale = id ? await call(getSale, { params: { id } }) : null;
    }
    if (sale && !stopped) setup.onSale(sale);
    return true;
  }

  async function deliver(answer: SavedAnswer) {
    const body = unmatchedReportOf(answer);
    const delivered = await deliverAnswer({
      send: () => send(answer),
      reportUnmatched:
        body &&
        (async () =>
          (await call(reportUnmatched, { body })).received === body.key),
      onRefused: setup.onRefused,
      running: () => !stopped,
      pause() {
        cutOff = true;
        report();
        return pause(setup.retryMs);
      },
    });
    queue = queue.filter(other => other !== answer);
    cutOff = false;
    report();
    if (!delivered) return;
    const text = JSON.stringify(answer);
    void rewrite(all => all.filter(other => JSON.stringify(other) !== text));
  }

  async function enqueue(answer: SavedAnswer, saved?: Promise<void>) {
    queue = [...queue, answer];
    report();
    const key = isConfirmation(answer) ? answer.saleId : answer.token;
    const inTurn = lines.get(key) ?? pLimit(1);
    lines.set(key, inTurn);
    await inTurn(async () => {
      await saved;
      await deliver(answer);
      if (inTurn.pendingCount === 0) lines.delete(key);
    });
  }

  storeInTurn(async () => {
    for (const answer of await store.load()) void enqueue(answer);
  }).catch(() => {});

  return {
    deliver: answer =>
      enqueue(
        answer,
        rewrite(all => [...all, answer]),
      ),
    stop() {
      stopped = true;
    },
  };
}
