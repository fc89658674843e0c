import type { SaleLine, SaleRecord, Transfer } from './schemas';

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

/** The lines that no refund has taken effect on. */
export function unrefundedLines(
  sale: Pick<SaleRecord, 'lines' | 'refunds'>,
): SaleLine[] {
  const refunded = new Set(
    sale.refunds.filter(isPaid).flatMap(refund => refund.itemIds),
  );
  return sale.lines.filter(line => !refunded.has(line.itemId));
}
