import { isTyped } from '@consign/domain/card-devices/links';
import { sum } from '@consign/domain/money/arithmetic';
import type { Sale, Transfer } from '@consign/domain/sales/schemas';
import {
  isLive,
  isPaid,
  transfersOf,
  unrefundedLines,
} from '@consign/domain/sales/transfers';

import type { CardResult } from './card-method';
import type { OutboxStatus } from './flow/answer-outbox';
import type { Attempt } from './flow/payment-flow';

/** Where a sale stands for the person at the till. */
export type Stage =
  /** A result is saved on this till, and on its way to the server. */
  | { name: 'confirming'; transfer: Transfer; result: CardResult['status'] }
  | { name: 'connecting' | 'waiting' | 'unanswered'; transfer: Transfer }
  /** Still pending with nothing live: cancelled, or paid in part. */
  | { name: 'balance'; transfer: Transfer }
  | { name: 'declined' | 'abandoned' | 'paid'; transfer: Transfer }
  | { name: 'to_return'; transfer: Transfer }
  /** The last thing done was a refund or a return. */
  | { name: 'given_back' | 'not_given_back'; transfer: Transfer };

export interface TillKnowledge {
  attempts: Record<string, Attempt | undefined>;
  outbox: OutboxStatus;
}

/** A refund stopped because an earlier try went through must not read as a failure. */
function latestThatMatters(sale: Sale): Transfer {
  // The reversal of money that never came gave nothing back.
  const byAge = transfersOf(sale)
    .filter(each => each.kind === 'payment' || !each.neverCame)
    .sort((a, b) => a.createdAt.localeCompare(b.createdAt));
  const last = byAge[byAge.length - 1];
  if (!last) throw new Error('A sale always has a payment');
  if (last.kind === 'payment' || isPaid(last) || isNeeded(sale, last))
    return last;
  const done = byAge.filter(other => other.kind !== 'payment' && isPaid(other));
  return done[done.length - 1] ?? last;
}

/** False once a late approval of an earlier try has done this one's work. */
export function isNeeded(sale: Sale, transfer: Transfer): boolean {
  if (transfer.kind === 'payment') return sale.status === 'pending';
  if (transfer.kind === 'return') return sale.toReturn >= transfer.amount;
  const left = unrefundedLines(sale).map(line => line.itemId);
  return transfer.itemIds.every(itemId => left.includes(itemId));
}

/** The amount never reached the device, or the device takes none by its link. */
export const linkFailed = ({ status, reason }: Transfer): boolean =>
  status === 'cancelled' && (reason === 'unreachable' || reason === 'set_up');

/** A collection that fails puts the hold's deposits back by itself. */
const restoresDeposit = (sale: Sale, { kind, code }: Transfer) =>
  kind === 'return' &&
  code !== undefined &&
  sale.payments.some(payment => payment.code === code);

/** What cancelling a pending sale would leave the cashier to give back by hand. */
export const paidBeyondDeposits = ({ payments, holdId }: Sale): number =>
  sum(
    payments
      .filter(({ method }) => !holdId || method !== 'credit_note')
      .map(payment => payment.applied),
  );

function liveStage(sale: Sale, transfer: Transfer, till: TillKnowledge): Stage {
  const saved = till.outbox.waiting.find(
    ({ body }) => body.paymentId === transfer.id && body.status !== 'timeout',
  );
  if (saved) return { name: 'confirming', transfer, result: saved.body.status };
  if (transfer.status === 'unknown' || !isNeeded(sale, transfer)) {
    return { name: 'unanswered', transfer };
  }
  const phase = till.attempts[transfer.id]?.phase;
  return {
    name: phase ?? (isTyped(transfer.link) ? 'waiting' : 'connecting'),
    transfer,
  };
}

/** Drawn from the server's record, so that any till shows the same thing. */
export function stageOf(sale: Sale, till: TillKnowledge): Stage {
  const live = transfersOf(sale).find(isLive);
  if (live) return liveStage(sale, live, till);

  const transfer = latestThatMatters(sale);
  if (sale.status === 'pending') return { name: 'balance', transfer };
  if (sale.toReturn > 0) return { name: 'to_return', transfer };
  if (transfer.kind !== 'payment' && !restoresDeposit(sale, transfer)) {
    return {
      name: isPaid(transfer) ? 'given_back' : 'not_given_back',
      transfer,
    };
  }
  if (sale.status !== 'failed') return { name: 'paid', transfer };
  return {
    name: transfer.status === 'declined' ? 'declined' : 'abandoned',
    transfer,
  };
}

/** What the cashier tapped as accepted, and its device then denied. */
export const isDenied = (transfer: Transfer): boolean =>
  isPaid(transfer) &&
  transfer.confirmedBy === 'hand' &&
  transfer.check?.reviewed === false;
