import { formatCode, formatReceiptNumber } from '@consign/domain/sales/codes';
import { methodName, usesDevice } from '@consign/domain/sales/methods';
import { refundReasonName } from '@consign/domain/sales/refund-reasons';
import type { Sale, SaleStatus, Transfer } from '@consign/domain/sales/schemas';
import { isPaid } from '@consign/domain/sales/transfers';
import { unsettledLabel, unsettledOf } from '@consign/domain/sales/unsettled';
import { facts } from '@consign/domain/text/facts';

import type { BadgeProps } from '@app/components/Badge/Badge';
import { i18n } from '@app/language/i18n';

export const saleStatusNames = (): Record<SaleStatus, string> => ({
  paid: i18n.t({ id: 'Paid (sale)', message: 'Paid' }),
  pending: i18n.t('Pending'),
  refunded: i18n.t({ id: 'Refunded (sale)', message: 'Refunded' }),
  failed: i18n.t({ id: 'Failed (sale)', message: 'Failed' }),
});

export const saleTitle = ({ number }: Pick<Sale, 'number'>): string =>
  number === null
    ? i18n.t('Unpaid sale')
    : i18n.t('Receipt {number}', { number: formatReceiptNumber(number) });

export const refundTitle = (number: number | null): string =>
  number === null
    ? i18n.t({ id: 'Refund (noun)', message: 'Refund' })
    : i18n.t('Refund {number}', { number: formatReceiptNumber(number) });

/** Null for a sale that is simply paid. */
export function saleBadge(sale: Sale): BadgeProps | null {
  const [todo] = unsettledOf(sale);
  if (todo)
    return { label: unsettledLabel(i18n, todo.reason), tone: 'warning' };
  if (sale.voidedAt) return { label: i18n.t('Voided'), tone: 'danger' };
  const label = saleStatusNames()[sale.status];
  if (sale.status === 'failed') return { label, tone: 'danger' };
  if (sale.status === 'refunded') return { label };
  return sale.refunds.some(isPaid)
    ? { label: i18n.t('Partly refunded') }
    : null;
}

/** `Cash + Terminal` */
export function methodsUsed(sale: Sale): string {
  const paid = sale.payments.filter(isPaid).map(payment => payment.method);
  const methods = new Set(paid.length > 0 ? paid : [sale.method]);
  return [...methods].map(method => methodName(i18n, method)).join(' + ');
}

export function unpaidLabel(transfer: Transfer): string | null {
  if (transfer.neverCame && transfer.kind === 'payment')
    return i18n.t('Never came');
  if (transfer.voided)
    return i18n.t({ id: 'Voided (payment)', message: 'Voided' });
  return {
    open: i18n.t('Waiting'),
    unknown: i18n.t('No answer yet'),
    paid: null,
    declined: i18n.t('Declined'),
    cancelled: i18n.t('Cancelled'),
  }[transfer.status];
}

const proofs = () => ({
  hand: i18n.t('Confirmed by hand'),
  device: i18n.t('Confirmed by the device'),
  callback: i18n.t('Reported by the payment app'),
  server: null,
});

/** What is known of a payment, refund or return, for its row's grey line. */
export function transferFacts(transfer: Transfer, deviceName?: string): string {
  const { method, amount, confirmedBy, providerRef, card, code } = transfer;
  const tendered = transfer.kind === 'payment' ? transfer.tendered : null;
  const refund = transfer.kind === 'refund' ? transfer : null;
  const byCard = usesDevice(method);
  if (transfer.kind === 'return' && transfer.neverCame) return '';
  return facts(
    refund?.refundReason && refundReasonName(i18n, refund.refundReason),
    refund?.approvedBy && i18n.t('Approved by the owner'),
    deviceName,
    byCard && isPaid(transfer) && confirmedBy && proofs()[confirmedBy],
    card?.lastFour && i18n.t('Card ending {digits}', { digits: card.lastFour }),
    providerRef &&
      (byCard
        ? i18n.t('Slip {reference}', { reference: providerRef })
        : i18n.t('Ref. {reference}', { reference: providerRef })),
    code && formatCode(code),
    tendered !== null &&
      tendered > amount &&
      i18n.t('{given} given, {change} change', {
        given: i18n.money(tendered),
        change: i18n.money(tendered - amount),
      }),
  );
}
