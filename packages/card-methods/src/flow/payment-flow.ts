import type {
  AnswerReason,
  DeviceAnswer,
} from '@consign/domain/card-devices/answer';
import type { Callback } from '@consign/domain/card-devices/hand-off-answer';
import type { CardLink } from '@consign/domain/card-devices/links';
import type { CardProgress } from '@consign/domain/card-devices/schemas';
import type { AnswerStatus } from '@consign/domain/sales/requests';
import type { PaymentStatus } from '@consign/domain/sales/schemas';
import { findTransfer } from '@consign/domain/sales/transfers';

import type { CardRequest, CardResult } from '../card-method';

import {
  type Confirmation,
  createAnswerOutbox,
  type OutboxSetup,
} from './answer-outbox';
import { type DeviceLink, type LinkReport, unknown } from './device-link';
import { watchServer } from './watch-server';

const ANSWER_TIMEOUT_MS = 60_000;
/** How long the server is watched for a late answer. */
const LISTEN_MS = 600_000;

/** What this till knows of a request, beyond the sale's own record. */
export interface Attempt {
  phase: 'connecting' | 'waiting' | 'unanswered';
  reason?: AnswerReason;
  /** What a payment app last said, in its own words. */
  words?: string;
  /** The bridge that should take the request is not running. */
  deviceOffline?: boolean;
}

export interface FlowSetup extends OutboxSetup {
  links: Record<CardLink, DeviceLink>;
  timeoutMs?: number;
  onAttempt(paymentId: string, attempt: Attempt): void;
}

export interface PaymentFlow {
  start(request: CardRequest): Promise<CardResult>;
  resume(request: CardRequest): Promise<CardResult>;
  /** The cashier's word on a payment. Resolves once the server has it. */
  answerByHand(
    saleId: string,
    paymentId: string,
    result: CardResult,
  ): Promise<void>;
  passOnCallback(callback: Callback): Promise<void>;
  stop(): void;
}

interface Running {
  result: Promise<CardResult>;
  /** Only the first result is the outcome of `start`. */
  settle(result: CardResult): void;
  withdrawn: boolean;
  asked: Confirmation['asked'];
}

const asAnswerStatus = (
  status: Exclude<PaymentStatus, 'open'>,
): AnswerStatus => (status === 'unknown' ? 'timeout' : status);

const askedOf = ({ amount, action, device }: CardRequest) => ({
  amount,
  action,
  deviceId: device?.id,
});

const confirmationOf = (
  request: CardRequest,
  { status, amount, card, reason }: DeviceAnswer,
): Confirmation => ({
  saleId: request.saleId,
  asked: askedOf(request),
  body: {
    paymentId: request.paymentId,
    status: asAnswerStatus(status),
    providerRef: card?.authorisation,
    source: 'device',
    amount,
    card,
    reason,
  },
});

/** The waiting, timing out and confirming that every method and link share. */
export function createPaymentFlow(setup: FlowSetup): PaymentFlow {
  const outbox = createAnswerOutbox(setup);
  const running = new Map<string, Running>();
  let stopped = false;

  function run(request: CardRequest, step: 'ask' | 'resume') {
    const { paymentId } = request;
    const earlier = running.get(paymentId);
    if (earlier) return earlier.result;

    const link = setup.links[request.link];
    let attempt: Attempt = { phase: 'connecting' };
    const show = (change: Partial<Attempt>) => {
      const late = attempt.phase === 'unanswered';
      attempt = { ...attempt, ...change, ...(late && { phase: 'unanswered' }) };
      if (!stopped) setup.onAttempt(paymentId, attempt);
    };

    let settle: Running['settle'] = () => {};
    const result = new Promise<CardResult>(resolve => (settle = resolve));
    const state: Running = {
      result,
      settle,
      withdrawn: false,
      asked: askedOf(request),
    };
    running.set(paymentId, state);

    const answered = (answer: DeviceAnswer) => {
      const { reason } = answer;
      show(
        answer.status === 'unknown'
          ? { phase: 'unanswered', reason }
          : { reason },
      );
      const confirmation = confirmationOf(request, answer);
      void outbox.deliver(confirmation);
      settle({
        status: confirmation.body.status,
        providerRef: answer.card?.authorisation,
      });
    };

    const heard = ({
      sale,
      stage,
      status,
      reason,
      words,
      deviceOnline,
    }: CardProgress) => {
      if (stopped) return;
      setup.onSale(sale);
      show({
        ...(stage === 'sent' && { phase: 'waiting' }),
        reason: reason ?? attempt.reason,
        words,
        deviceOffline: stage === 'waiting' && !deviceOnline,
      });
      if (status === 'open') return;
      settle({
        status: asAnswerStatus(status),
        providerRef: findTransfer(sale, paymentId)?.providerRef ?? undefined,
      });
    };

    const timer = setTimeout(() => {
      if (stopped) return;
      if (!link.timedByServer) return answered(unknown('no_answer'));
      show({ phase: 'unanswered' });
      settle({ status: 'timeout' });
    }, setup.timeoutMs ?? ANSWER_TIMEOUT_MS);
    void result.then(() => clearTimeout(timer));

    const listenUntil = Date.now() + LISTEN_MS;
    const report: LinkReport = {
      sent: () => show({ phase: 'waiting' }),
      answered,
      stillWanted: () => !state.withdrawn && !stopped,
      watchServer: () =>
        void watchServer({
          call: setup.call,
          paymentId,
          retryMs: setup.retryMs,
          listening: () => !stopped && Date.now() < listenUntil,
          onProgress: heard,
        }),
    };
    show({});
    link[step](request, report);
    return result;
  }

  return {
    start: request => run(request, 'ask'),
    resume: request => run(request, 'resume'),
    answerByHand(saleId, paymentId, result) {
      const state = running.get(paymentId);
      if (state) state.withdrawn = true;
      state?.settle(result);
      const body = { paymentId, ...result, source: 'hand' } as const;
      return outbox.deliver({ saleId, body, asked: state?.asked });
    },
    passOnCallback: outbox.deliver,
    stop() {
      stopped = true;
      outbox.stop();
      for (const { settle } of running.values()) settle({ status: 'timeout' });
    },
  };
}
