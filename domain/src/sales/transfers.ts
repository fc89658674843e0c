import type { SaleLine, SaleRecord, Transfer, Voucher } from './schemas';

type Transfers = Pick<SaleRecord, 'payments' | 'refunds' | 'returns'>;

/** A device may still answer it. */
export const isLive = (transfer: Pick<Transfer, 'status'>): boolean =>
  transfer.status === 'open' || transfer.status === 'unknown';

export const isPaid = (transfer: Pick<Transfer, 'status'>): boolean =>
  transfer.status === 'paid';

/** A sale's payments, refunds and returns, which share one set of ids. */
export const transfersOf = (sale: Transfers): Transfer[] => [
  ...sale.payments,
  ...sale.refunds,
  ...sale.returns,
];

export const findTransfer = (
  sale: Transfers,
  id: string,
): Transfer | undefined =>
  transfersOf(sale).find(transfer => transfer.id === id);

const refundedIds = ({ refunds }: Pick<SaleRecord, 'refunds'>) =>
  new Set(refunds.filter(isPaid).flatMap(refund => refund.itemIds));

/** The lines that no refund has taken effect on. */
export function unrefundedLines(
  sale: Pick<SaleRecord, 'lines' | 'refunds'>,
): SaleLine[] {
  const refunded = refundedIds(sale);
  return sale.lines.filter(line => !refunded.has(line.itemId));
}

export function unrefundedVouchers(
  sale: Pick<SaleRecord, 'vouchers' | 'refunds'>,
): Voucher[] {
  const refunded = refundedIds(sale);
  return sale.vouchers.filter(voucher => !refunded.has(voucher.id));
}

/** A voucher can be refunded while none of it is spent. */
export const isUnspent = (
  voucher: Pick<Voucher, 'amount' | 'balance'>,
): boolean => voucher.balance === voucher.amount;
