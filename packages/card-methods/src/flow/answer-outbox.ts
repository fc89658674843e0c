import { isFinalRefusal } from '@consign/domain/api/refusal';
import type { CallbackKind } from '@consign/domain/card-devices/hand-off';
import { forwardHandOff } from '@consign/domain/card-devices/routes';
import type { ConfirmRequest } from '@consign/domain/sales/requests';
import { confirmPayment, getSale } from '@consign/domain/sales/routes';
import type { Sale } from '@consign/domain/sales/schemas';

import { pause, type ServerCall } from './server-call';

export interface Confirmation {
  saleId: string;
  body: ConfirmRequest;
}

/** What a payment app sent back to the phone app. */
export interface Callback {
  token: string;
  kind: CallbackKind;
  query: string;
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

async function send(call: ServerCall, answer: SavedAnswer): Promise<Sale> {
  if (isConfirmation(answer)) {
    const { saleId: id, body } = answer;
    return call(confirmPayment, { params: { id }, body });
  }
  const { query, ...params } = answer;
  const { saleId } = await call(forwardHandOff, { params, body: { query } });
  return call(getSale, { params: { id: saleId } });
}

/** Saves each answer, then confirms it until acknowledged. */
export function createAnswerOutbox(setup: OutboxSetup): AnswerOutbox {
  let queue: SavedAnswer[] = [];
  let cutOff = false;
  let stopped = false;
  // In order within a sale, so that one sale's trouble holds up no other.
  const lastDelivery = new Map<string, Promise<void>>();

  const report = () => {
    if (stopped) return;
    setup.onOutbox({ waiting: queue.filter(isConfirmation), cutOff });
  };

  // Each change is read, applied and written in turn, since a device can still
  // answer a stopped outbox while the next one uses the same store. A store
  // that fails must not keep the answer from the server.
  let lastWrite = Promise.resolve();
  const rewrite = (change: (saved: SavedAnswer[]) => SavedAnswer[]) => {
    lastWrite = lastWrite
      .then(async () => setup.store.save(change(await setup.store.load())))
      .catch(() => {});
    return lastWrite;
  };

  async function sendUntilAcknowledged(answer: SavedAnswer) {
    while (!stopped) {
      try {
        const sale = await send(setup.call, answer);
        if (!stopped) setup.onSale(sale);
        return true;
      } catch (error) {
        // A refusal after a stop may only mean that another shop is signed in.
        if (isFinalRefusal(error) && !stopped) {
          setup.onRefused(error);
          return true;
        }
        cutOff = true;
        report();
        await pause(setup.retryMs);
      }
    }
    return false;
  }

  function enqueue(answer: SavedAnswer, saved: Promise<void>) {
    queue = [...queue, answer];
    report();
    const line = isConfirmation(answer) ? answer.saleId : answer.token;
    const delivery = Promise.all([lastDelivery.get(line), saved]).then(
      async () => {
        if (!(await sendUntilAcknowledged(answer))) return;
        queue = queue.filter(other => other !== answer);
        cutOff = false;
        if (lastDelivery.get(line) === delivery) lastDelivery.delete(line);
        report();
        const text = JSON.stringify(answer);
        rewrite(all => all.filter(other => JSON.stringify(other) !== text));
      },
    );
    lastDelivery.set(line, delivery);
    return delivery;
  }

  const loaded = setup.store.load().then(
    saved => saved.forEach(answer => enqueue(answer, Promise.resolve())),
    () => {},
  );
  lastWrite = loaded;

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
