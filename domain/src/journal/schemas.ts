import { z } from 'zod';

import { day, id, instant } from '../api/fields';

export const journalKind = z.enum([
  'sale',
  'refund',
  'void',
  /** A receipt for gift cards or deposits alone, which sells nothing. */
  'voucher',
  'voucher_refund',
  'correction',
  'float',
  'close',
]);
export type JournalKind = z.infer<typeof journalKind>;

export const journalEntry = z.object({
  seq: z.int(),
  kind: journalKind,
  at: instant,
  day,
  /** The receipt that it records or puts right. */
  number: z.int().nullable(),
  saleId: id.nullable(),
  userId: id.nullable(),
  /** Negative on a refund or a void, and 0 where nothing was sold. */
  amount: z.int(),
  vat: z.int(),
  /** The sum of every amount so far. It never resets. */
  grandTotal: z.int(),
  hash: z.string(),
});
export type JournalEntry = z.infer<typeof journalEntry>;

export const totalsPeriod = z.enum(['day', 'month', 'year']);
export type TotalsPeriod = z.infer<typeof totalsPeriod>;
