import { conflict, notFound } from '../api/refusal';
import { sum } from '../money/arithmetic';

import { balanceOf, withBalances } from './balances';
import { usesDevice } from './methods';
import { salesReasons } from './reasons';
import { type ConfirmRequest, MAX_LINES } from './requests';
import type {
  AnswerSource,
  MoneyReturn,
  Payment,
  Refund,
  SaleRecord,
  Transfer,
} from './schemas';
import { failSale, type Step, withTransfer } from './step';
import {
  findTransfer,
  isLive,
  isPaid,
  isUnspent,
  transfersOf,
  unrefundedLines,
  unrefundedVouchers,
} from './transfers';

export type Answer = Omit<ConfirmRequest, 'source'> & { source: AnswerSource };

const isDevice = (source: AnswerSource | null) =>
  source === 'device' || source === 'callback';

function applyPayment(sale: SaleRecord, paid: Payment, step: Step): SaleRecord {
  const applied = Math.min(paid.amount, balanceOf(sale));
  const next = withTransfer(sale, { ...paid, applied });
  if (sale.status !== 'pending' || balanceOf(next) > 0) return next;
  return { ...next, status: 'paid', paidAt: step.at, number: step.nextNumber };
}

function applyRefund(sale: SaleRecord, paid: Refund, step: Step): SaleRecord {
  const asked = (id: string) =>
    sale.status === 'paid' && paid.itemIds.includes(id);
  const [linesLeft, vouchersLeft] = [
    unrefundedLines(sale),
    unrefundedVouchers(sale),
  ];
  const lines = linesLeft.filter(line => asked(line.itemId));
  const vouchers = vouchersLeft.filter(
    each => asked(each.id) && isUnspent(each),
  );
  const itemIds = [
    ...lines.map(line => line.itemId),
    ...vouchers.map(each => each.id),
  ];
  const next = withTransfer(sale, {
    ...paid,
    itemIds,
    value:
      sum(lines.map(line => line.price)) +
      sum(vouchers.map(each => each.amount)),
    number: itemIds.length > 0 ? step.nextNumber : null,
  });
  const tookTheLast =
    itemIds.length > 0 &&
    itemIds.length === linesLeft.length + vouchersLeft.length;
  return tookTheLast ? { ...next, status: 'refunded' } : next;
}

/** A late approval that was given back leaves nothing for the owner to look into. */
function applyReturn(sale: SaleRecord, paid: MoneyReturn): SaleRecord {
  const next = withTransfer(sale, paid);
  if (withBalances(next).toReturn > 0) return next;
  const payments = next.payments.map(payment => {
    const { check, confirmedBy, applied, amount } = payment;
    return check && !check.reviewed && isDevice(confirmedBy) && applied < amount
      ? { ...payment, check: { ...check, reviewed: true } }
      : payment;
  });
  return { ...next, payments };
}

const answeredBy = (answer: Answer, step: Step) => ({
  confirmedBy: answer.source,
  confirmedByUserId: answer.source === 'hand' ? step.userId : null,
  reason: answer.reason ?? null,
});

/** Records that the money moved, and lets it take effect on the sale. */
function approve(
  sale: SaleRecord,
  transfer: Transfer,
  answer: Answer,
  step: Step,
): SaleRecord {
  const paid = {
    ...transfer,
    ...answeredBy(answer, step),
    status: 'paid' as const,
    amount: answer.amount ?? transfer.amount,
    providerRef: answer.providerRef || null,
    card: answer.card ?? null,
    paidAt: step.at,
    voided: false,
    drawerId: step.drawerId,
  };
  if (paid.kind === 'payment') return applyPayment(sale, paid, step);
  if (paid.kind === 'refund') return applyRefund(sale, paid, step);
  return applyReturn(sale, paid);
}

/** Enough to refund the largest cart line by line, and to try each line twice. */
const MAX_TRANSFERS = 4 * MAX_LINES;

/** Adds a new transfer. A card waits for its device; any other is paid at once. */
export function addTransfer(
  sale: SaleRecord,
  transfer: Transfer,
  step: Step,
): SaleRecord {
  if (transfersOf(sale).length >= MAX_TRANSFERS) {
    throw conflict('too_many_payments', salesReasons.tooManyAttempts());
  }
  if (usesDevice(transfer.method)) return withTransfer(sale, transfer);
  const { id: paymentId, providerRef } = transfer;
  const byHand: Answer = {
    paymentId,
    providerRef,
    status: 'paid',
    source: 'hand',
  };
  return approve(sale, transfer, byHand, step);
}

function answerLive(
  sale: SaleRecord,
  transfer: Transfer,
  answer: Answer,
  step: Step,
): SaleRecord {
  if (answer.status === 'paid') return approve(sale, transfer, answer, step);
  if (answer.status === 'timeout') {
    if (transfer.status === 'unknown') return sale;
    const reason = answer.reason ?? null;
    return withTransfer(sale, { ...transfer, status: 'unknown', reason });
  }
  const next = withTransfer(sale, {
    ...transfer,
    ...answeredBy(answer, step),
    status: answer.status,
  });
  const nothingElsePays =
    answer.status === 'declined' &&
    next.status === 'pending' &&
    !next.payments.some(payment => isPaid(payment) || isLive(payment));
  return nothingElsePays ? failSale(next) : next;
}

/** What the device said, if it and a cashier disagree on the money moved. */
function contradiction(transfer: Transfer, answer: Answer): Transfer['check'] {
  if (answer.status === 'timeout') return null;
  // A card payment since corrected to cash is taken to have moved nothing by card.
  const byCard = usesDevice(transfer.method) && !transfer.neverCame;
  const status = byCard ? transfer.status : 'cancelled';
  const before = { status, amount: transfer.amount };
  const now = { status: answer.status, amount: answer.amount ?? before.amount };
  const agree = isPaid(before)
    ? isPaid(now) && now.amount === before.amount
    : !isPaid(now);
  if (agree) return null;
  if (transfer.confirmedBy === 'hand' && isDevice(answer.source)) {
    return { ...now, reviewed: false };
  }
  const overruled =
    isDevice(transfer.confirmedBy) &&
    answer.source === 'hand' &&
    !isPaid(before);
  return overruled ? { ...before, reviewed: false } : null;
}

function answerClosed(
  sale: SaleRecord,
  transfer: Transfer,
  answer: Answer,
  step: Step,
): SaleRecord {
  // A repeat of the wrong tap must not undo the owner's correction of it.
  if (transfer.voided && !isDevice(answer.source)) return sale;
  // A payment app may decline one card, and then approve another.
  const isNewApproval =
    answer.status === 'paid' &&
    isDevice(answer.source) &&
    transfer.check?.status !== 'paid';
  const raised =
    !transfer.check || isNewApproval ? contradiction(transfer, answer) : null;
  const checked = raised ? { ...transfer, check: raised } : transfer;
  if (answer.status === 'paid' && !isPaid(transfer)) {
    return approve(sale, checked, answer, step);
  }
  if (raised) return withTransfer(sale, checked);
  if (!isNewApproval || transfer.confirmedBy !== 'hand') return sale;
  return withTransfer(sale, {
    ...transfer,
    confirmedBy: answer.source,
    check: null,
    providerRef: transfer.providerRef ?? (answer.providerRef || null),
    card: answer.card ?? null,
  });
}

/**
 * Takes a result for a payment, a refund or a return. An approval always
 * counts, however late; no answer reopens a paid or failed sale. Gives back
 * the same object when nothing changes.
 */
export function takeAnswer(
  sale: SaleRecord,
  answer: Answer,
  step: Step,
): SaleRecord {
  const transfer = findTransfer(sale, answer.paymentId);
  if (!transfer) throw notFound(salesReasons.paymentNotFound());
  return isLive(transfer)
    ? answerLive(sale, transfer, answer, step)
    : answerClosed(sale, transfer, answer, step);
}
