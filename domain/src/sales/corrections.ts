import { conflict, notFound } from '../api/refusal';

import { withBalances } from './balances';
import { tenders, usesDevice } from './methods';
import { checkCashLimit, inProgress, type PaymentStart } from './paying';
import { salesReasons } from './reasons';
import type { MethodCorrection } from './requests';
import type { Payment, SaleRecord } from './schemas';
import { failSale, type Step, withTransfer } from './step';
import { isLive, isPaid, isUnspent, transfersOf } from './transfers';

/** Paid on a cashier's word alone, so it may have been a wrong tap. */
const isTapped = (payment: Payment) =>
  isPaid(payment) &&
  payment.confirmedBy === 'hand' &&
  tenders[payment.method].paid !== 'from_records';

const hasGivenBack = (sale: SaleRecord) =>
  [...sale.refunds, ...sale.returns].some(
    transfer => isPaid(transfer) || isLive(transfer),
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
    link: usesDevice(method) ? 'keyed' : null,
    deviceId: null,
    providerRef: null,
    card: null,
    check: reviewed(payment.check),
    confirmedByUserId: step.userId,
  });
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
  if (sale.payments.some(isLive)) throw inProgress('payment');
  if (sale.status === 'paid' && !sale.vouchers.every(isUnspent)) {
    throw conflict('voucher_spent', salesReasons.voucherSpent());
  }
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

/** The owner has looked into what this sale flagged. */
export function markReviewed(sale: SaleRecord): SaleRecord {
  const overpaidReviewed = withBalances(sale).refundedTwice;
  return transfersOf(sale)
    .filter(transfer => transfer.check && !transfer.check.reviewed)
    .map(transfer => ({ ...transfer, check: reviewed(transfer.check) }))
    .reduce(withTransfer, { ...sale, overpaidReviewed });
}
