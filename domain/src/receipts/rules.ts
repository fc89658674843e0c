import { conflict, notFound } from '../api/refusal';
import type { Refund, Sale } from '../sales/schemas';

export interface Receipt {
  number: number;
  paidAt: string;
  /** Set on a refund's receipt. */
  refund?: Refund;
}

/** A sale or a refund has a receipt once it has been given its number. */
export function findReceipt(sale: Sale, refundId?: string): Receipt {
  const refund = sale.refunds.find(each => each.id === refundId);
  if (refundId && !refund) throw notFound('refund');
  const { number, paidAt } = refund ?? sale;
  if (number === null || paidAt === null) {
    throw conflict(
      'no_receipt',
      'There is no receipt until the money has moved.',
    );
  }
  return { number, paidAt, refund };
}
