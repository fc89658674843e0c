import { z } from 'zod';

import { day, id, instant } from '../api/fields';
import { chainCheck } from '../chain/schemas';

const journalKind = z.enum([
  'sale',
  'refund',
  'void',
  /** A receipt for gift cards or deposits alone, which sells nothing. */
  'voucher',
  'voucher_refund',
  'correction',
  'float',
  'close',
  /** A backup was put back, so receipt numbers skip ahead. */
  'restore',
  'month_seal',
  'year_seal',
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

/** The details of a seal: the totals of a month (`2027-01`) or a year. */
export const seal = z.object({
  period: z.string(),
  entries: z.int(),
  amount: z.int(),
  vat: z.int(),
  /** At the period's end. */
  grandTotal: z.int(),
});
export type Seal = z.infer<typeof seal>;

export const journalCheck = chainCheck.extend({
  /** The first entry dated before the one that it follows, as version 0.1 allowed. */
  backdatedAt: z.int().optional(),
});
export type JournalCheck = z.infer<typeof journalCheck>;

export const totalsPeriod = z.enum(['day', 'month', 'year']);
export type TotalsPeriod = z.infer<typeof totalsPeriod>;
