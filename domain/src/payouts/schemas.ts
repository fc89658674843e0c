import { z } from 'zod';

import { id, instant } from '../api/fields';
import { reasonSchema } from '../language/reason';
import type { Translator } from '../language/translator';
import type { LedgerEntry } from '../ledger/schemas';
import { mailState } from '../mail/schemas';

export const payoutMethod = z.enum(['cash', 'transfer', 'sepa_file']);
export type PayoutMethod = z.infer<typeof payoutMethod>;

export const payoutMethodName = (
  i18n: Translator,
  method: PayoutMethod,
): string =>
  ({
    cash: i18n.t('Cash'),
    transfer: i18n.t('Transfer'),
    sepa_file: i18n.t('SEPA file'),
  })[method];

const MAX_PAYOUT_ENTRIES = 20_000;

export const payoutRequest = z.object({
  id,
  consignorId: id,
  method: payoutMethod,
  /** All that is due, by default. Negative entries are always taken in. */
  entryIds: z.array(id).max(MAX_PAYOUT_ENTRIES).optional(),
  /** What the owner agreed to. Any other total is refused. */
  expectedAmount: z.int().optional(),
});
export type PayoutRequest = z.infer<typeof payoutRequest>;

/** What a receipt keeps of an entry, even after its payout is reopened. */
export type PayoutLine = Pick<
  LedgerEntry,
  'id' | 'sku' | 'title' | 'price' | 'amount' | 'createdAt'
> & {
  /** Missing from those of the first release, which were all of sales. */
  kind?: LedgerEntry['kind'];
};

export const payout = z.object({
  id,
  number: z.int(),
  consignorId: id,
  amount: z.int(),
  method: payoutMethod,
  createdAt: instant,
  /** Set once the bank has rejected it: its entries are to pay again. */
  reopenedAt: instant.nullable(),
  /** The latest e-mail of its receipt; null if the consignor has no address. */
  receipt: mailState.nullable(),
  receiptSentAt: instant.nullable(),
  /** Shared by those that were made in one step. */
  runId: id.nullable(),
});
export type Payout = z.infer<typeof payout>;

export const MOST_IN_A_RUN = 500;

/** Several consignors paid in one step, each of all that is due. */
export const payoutRunRequest = z.object({
  id,
  payouts: z
    .array(
      payoutRequest.pick({
        consignorId: true,
        method: true,
        expectedAmount: true,
      }),
    )
    .min(1)
    .max(MOST_IN_A_RUN),
});
export type PayoutRunRequest = z.infer<typeof payoutRunRequest>;

export const payoutRun = z.object({
  id,
  payouts: z.array(payout.extend({ consignorName: z.string() })),
});
export type PayoutRun = z.infer<typeof payoutRun>;

export const duePayout = z.object({
  consignorId: id,
  name: z.string(),
  number: z.string(),
  amount: z.int(),
  /** Their last one. For a first payout, a SEPA file if one can be made, or else a transfer. */
  method: payoutMethod,
  /** Why that method would be refused now. */
  problem: reasonSchema.nullable(),
});
export type DuePayout = z.infer<typeof duePayout>;
