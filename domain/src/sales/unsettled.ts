import { z } from 'zod';

import { id, instant } from '../api/fields';
import { english, type Translator } from '../language/translator';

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

const labels: Record<UnsettledReason, (i18n: Translator) => string> = {
  pending: i18n => i18n.t('Payment to check'),
  live_payment: i18n => i18n.t('Payment to stop'),
  live_refund: i18n => i18n.t('Refund to check'),
  to_return: i18n => i18n.t('Money to return'),
  refunded_twice: i18n => i18n.t('Refunded twice'),
  contradiction: i18n => i18n.t('Card device disagrees'),
};

export const unsettledLabel = (
  i18n: Translator,
  reason: UnsettledReason,
): string => labels[reason](i18n);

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
export function unsettledOf(sale: Sale, i18n = english): Unsettled[] {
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
  return unsettledReason.options.flatMap(reason => {
    const amount = amounts[reason] ?? 0;
    if (amount <= 0) return [];
    const title = piecesTitle(i18n, sale);
    return { saleId, reason, amount, number, createdAt, title, userName };
  });
}
