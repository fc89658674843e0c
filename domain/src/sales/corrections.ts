import { conflict, notFound } from '../api/refusal';
import { TYPED_LINK } from '../card-devices/links';

import { withBalances } from './balances';
import { tenders, usesDevice } from './methods';
import { checkCashLimit, inProgress, type PaymentStart } from './paying';
import { salesReasons } from './reasons';
import type { MethodCorrection, NeverCameRequest } from './requests';
import type { Payment, SaleRecord } from './schemas';
import {
  failSale,
  openTransfer,
  type Step,
  type UserStep,
  withTransfer,
} from './step';
import { isLive, isPaid, isUnspent, transfersOf } from './transfers';

/** Paid on a cashier's word alone, so it may have been a wrong tap. */
const isTapped = (payment: Payment) =>
  isPaid(payment) &&
  !payment.neverCame &&
  payment.confirmedBy === 'hand' &&
  tenders[payment.method].paid !== 'from_records';

export const isOwnTap = (payment: Payment, userId: string | null): boolean =>
  payment.confirmedByUserId === userId;

const hasGivenBack = (sale: SaleRecord) =>
  [...sale.refunds, ...sale.returns].some(
    transfer => !transfer.neverCame && (isPaid(transfer) || isLive(transfer)),
  );

/** The payments that the owner can still put right, while this drawer is open. */
export const correctablePayments = (
  sale: SaleRecord,
  drawerId: string | null,
): Payment[] =>
  hasGivenBack(sale)
    ? []
    : sale.payments.filter(
        payment => isTapped(payment) && payment.drawerId === drawerId,
      );

function whyNot(sale: SaleRecord, payments: readonly Payment[]) {
  if (!payments.some(isTapped)) {
    return conflict('not_correctable', salesReasons.notByHand());
  }
  return hasGivenBack(sale)
    ? conflict('not_correctable', salesReasons.alreadyGivenBack())
    : conflict('register_closed', salesReasons.registerClosed());
}

const reviewed = (check: Payment['check']) =>
  check && { ...check, reviewed: true };

export function changeMethod(
  sale: SaleRecord,
  correction: MethodCorrection & Pick<PaymentStart, 'holdTotal'>,
  step: Step,
): SaleRecord {
  const { paymentId, method, notResident = false } = correction;
  const payment = sale.payments.find(each => each.id === paymentId);
  if (!payment) throw notFound(salesReasons.paymentNotFound());
  if (payment.method === method) return sale;
  if (!correctablePayments(sale, step.drawerId).includes(payment)) {
    throw whyNot(sale, [payment]);
  }
  if (payment.amount === 0) {
    throw conflict('not_correctable', salesReasons.nothingPaid());
  }
  if (method === 'cash') checkCashLimit(sale, correction);
  return withTransfer(sale, {
    ...payment,
    method,
    notResident,
    tendered: method === 'cash' ? payment.amount : null,
    link: usesDevice(method) ? TYPED_LINK : null,
    deviceId: null,
    providerRef: null,
    card: null,
    check: reviewed(payment.check),
    confirmedByUserId: step.userId,
  });
}

function checkCanVoid(sale: SaleRecord): void {
  if (sale.payments.some(isLive)) throw inProgress('payment');
  if (sale.status === 'paid' && !sale.vouchers.every(isUnspent)) {
    throw conflict('voucher_spent', salesReasons.voucherSpent());
  }
}

/**
 * Undoes the payments that never really happened, and with them the sale. What
 * a device, a credit note or a balance did take, or a closed drawer counted, is then to
 * be returned.
 */
export function undoSale(sale: SaleRecord, step: Step): SaleRecord {
  if (sale.voidedAt) return sale;
  const wrong = correctablePayments(sale, step.drawerId);
  if (wrong.length === 0) throw whyNot(sale, sale.payments);
  checkCanVoid(sale);
  const payments = sale.payments.map(payment =>
    wrong.includes(payment)
      ? {
          ...payment,
          status: 'cancelled' as const,
          voided: true,
          paidAt: null,
          drawerId: null,
          check: reviewed(payment.check),
          confirmedByUserId: step.userId,
        }
      : payment,
  );
  return failSale({ ...sale, payments, voidedAt: step.at });
}

/** No drawer counted it, and no device vouched for it: a payment app's word is unsigned. */
const isOnTrust = (payment: Payment) =>
  tenders[payment.method].countedIn !== 'drawer' &&
  (isTapped(payment) ||
    (isPaid(payment) &&
      !payment.neverCame &&
      payment.confirmedBy === 'callback'));

/** The payments whose money may turn out never to have reached the shop. */
export const paymentsOnTrust = (sale: SaleRecord): Payment[] =>
  hasGivenBack(sale) ? [] : sale.payments.filter(isOnTrust);

/**
 * A closed day's figures never change, so the payment stays on its day and is
 * reversed on this one. A sale that needed it is voided with it.
 */
export function reverseNeverCame(
  sale: SaleRecord,
  { id, paymentId }: NeverCameRequest,
  step: UserStep,
): SaleRecord {
  const payment = sale.payments.find(each => each.id === paymentId);
  if (!payment) throw notFound(salesReasons.paymentNotFound());
  if (payment.neverCame) return sale;
  if (!isOnTrust(payment))
    throw conflict('not_correctable', salesReasons.didCome());
  if (hasGivenBack(sale))
    throw conflict('not_correctable', salesReasons.alreadyGivenBack());
  const needed = payment.applied > 0;
  if (needed) checkCanVoid(sale);

  const marked = {
    ...payment,
    neverCame: true as const,
    check: reviewed(payment.check),
  };
  const reversed = withTransfer(withTransfer(sale, marked), {
    ...openTransfer({ id, method: payment.method }, payment.amount, step),
    kind: 'return',
    status: 'paid',
    neverCame: true,
    confirmedBy: 'hand',
    confirmedByUserId: step.userId,
    paidAt: step.at,
    drawerId: step.drawerId,
  });
  return needed ? failSale({ ...reversed, voidedAt: step.at }) : reversed;
}

/** The owner has looked into what this sale flagged. */
export function markReviewed(sale: SaleRecord): SaleRecord {
  const overpaidReviewed = withBalances(sale).refundedTwice;
  return transfersOf(sale)
    .filter(transfer => transfer.check && !transfer.check.reviewed)
    .map(transfer => ({ ...transfer, check: reviewed(transfer.check) }))
    .reduce(withTransfer, { ...sale, overpaidReviewed });
}
