import { formatMoney } from '@consign/domain/money/format';
import { formatCode, formatReceiptNumber } from '@consign/domain/sales/codes';
import {
  methodLabels,
  type PaymentMethod,
  usesDevice,
} from '@consign/domain/sales/methods';
import type {
  AnswerSource,
  PaymentStatus,
  Sale,
  SaleStatus,
  Transfer,
} from '@consign/domain/sales/schemas';
import { isPaid } from '@consign/domain/sales/transfers';
import { unsettledLabel, unsettledOf } from '@consign/domain/sales/unsettled';
import { facts } from '@consign/domain/text/facts';

import type { BadgeProps } from '@app/components/Badge/Badge';
import { i18n } from '@app/language/i18n';
import type { IconName } from '@app/theme/icons';

export const saleStatusLabels: Record<SaleStatus, string> = {
  paid: 'Paid',
  pending: 'Pending',
  refunded: 'Refunded',
  failed: 'Failed',
};

export function methodIcon(method: PaymentMethod): IconName {
  if (method === 'consignor_balance') return 'consignor';
  return method === 'credit_note' ? 'creditNote' : method;
}

export const saleTitle = ({ number }: Pick<Sale, 'number'>): string =>
  number === null ? 'Unpaid sale' : `Receipt ${formatReceiptNumber(number)}`;

/** Null for a sale that is simply paid. */
export function saleBadge(sale: Sale): BadgeProps | null {
  const [todo] = unsettledOf(sale);
  if (todo)
    return { label: unsettledLabel(i18n, todo.reason), tone: 'warning' };
  if (sale.voidedAt) return { label: 'Voided', tone: 'danger' };
  if (sale.status === 'failed') return { label: 'Failed', tone: 'danger' };
  if (sale.status === 'refunded') return { label: 'Refunded' };
  return sale.refunds.some(isPaid) ? { label: 'Partly refunded' } : null;
}

/** `Cash + Terminal` */
export function methodsUsed(sale: Sale): string {
  const paid = sale.payments.filter(isPaid).map(payment => payment.method);
  const methods = new Set(paid.length > 0 ? paid : [sale.method]);
  return [...methods].map(method => methodLabels[method]).join(' + ');
}

const unpaidLabels: Record<PaymentStatus, string | null> = {
  open: 'Waiting',
  unknown: 'No answer yet',
  paid: null,
  declined: 'Declined',
  cancelled: 'Cancelled',
};

export const unpaidLabel = (transfer: Transfer): string | null =>
  transfer.voided ? 'Voided' : unpaidLabels[transfer.status];

const proofs: Record<AnswerSource, string | null> = {
  hand: 'Confirmed by hand',
  device: 'Confirmed by the device',
  callback: 'Reported by the payment app',
  server: null,
};

/** What is known of a payment, refund or return, for its row's grey line. */
export function transferFacts(transfer: Transfer): string {
  const { method, amount, confirmedBy, providerRef, card, code } = transfer;
  const tendered = transfer.kind === 'payment' ? transfer.tendered : null;
  return facts(
    usesDevice(method) &&
      isPaid(transfer) &&
      confirmedBy &&
      proofs[confirmedBy],
    card?.lastFour && `Card ending ${card.lastFour}`,
    providerRef && `Slip ${providerRef}`,
    code && formatCode(code),
    tendered !== null &&
      tendered > amount &&
      `${formatMoney(tendered)} given, ${formatMoney(tendered - amount)} change`,
  );
}
