import type { Payout } from '@consign/domain/payouts/schemas';

export interface PayoutRow extends Omit<Payout, 'receipt' | 'receiptSentAt'> {
  shopId: string;
  userId: string | null;
  /** The shop's day at `createdAt`. */
  day: string;
  /** As they were then, for the receipt. */
  consignorName: string;
  accountEnding: string | null;
  /** JSON of its `PayoutLine`s. */
  lines: string;
  sepaFile: string | null;
  /** The latest e-mail of its receipt. */
  mailId: string | null;
}

export interface PayoutsTables {
  payouts: PayoutRow;
}
