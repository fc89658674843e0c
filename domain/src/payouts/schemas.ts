import { z } from 'zod';

import { id, instant } from '../api/fields';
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
});
export type Payout = z.infer<typeof payout>;
