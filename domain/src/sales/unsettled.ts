import { z } from 'zod';

import { id, instant } from '../api/fields';

import type { Sale } from './schemas';
import { piecesTitle } from './title';
import { isLive, transfersOf } from './transfers';

const unsettledReason = z.enum([
  'pending',
  'live_payment',
  'live_refund',
  'to_return',
  'refunded_twice',
  'contradiction',
]);
export type UnsettledReason = z.infer<typeof unsettledReason>;

export const unsettledLabels: Record<UnsettledReason, string> = {
  pending: 'Payment to check',
  live_payment: 'Payment to stop',
  live_refund: 'Refund to check',
  to_return: 'Money to return',
  refunded_twice: 'Refunded twice',
  contradiction: 'Card device disagrees',
};

export const unsettled = z.object({
  saleId: id,
  reason: unsettledReason,
  amount: z.int(),
  number: z.int().nullable(),
  createdAt: instant,
  /** Its pieces and its seller, which tell equal amounts apart. */
  title: z.string(),
  userName: z.string(),
});
export type Unsettled = z.infer<typeof unsettled>;

/** The Payment screen settles these; the Sale screen shows the other two. */
export const settlesAtTill = (reason: UnsettledReason): boolean =>
  reason !== 'refunded_twice' && reason !== 'contradiction';

/** What somebody still has to do about a sale. */
export function unsettledOf(sale: Sale): Unsettled[] {
  const livePayment = sale.payments.find(isLive);
  const doubted = transfersOf(sale).find(
    transfer => transfer.check && !transfer.check.reviewed,
  );
  const pending = sale.status === 'pending';
  const amounts: Record<UnsettledReason, number | undefined> = {
    pending: pending ? sale.balance : 0,
    live_payment: pending ? 0 : livePayment?.amount,
    live_refund: sale.refunds.find(isLive)?.amount,
    to_return: sale.toReturn || sale.returns.find(isLive)?.amount,
    refunded_twice: sale.refundedTwice - sale.overpaidReviewed,
    contradiction: doubted?.amount,
  };
  const { id: saleId, number, createdAt, userName } = sale;
  const title = piecesTitle(sale);
  return unsettledReason.options
    .map(reason => {
      const amount = amounts[reason] ?? 0;
      return { saleId, reason, amount, number, createdAt, title, userName };
    })
    .filter(entry => entry.amount > 0);
}
