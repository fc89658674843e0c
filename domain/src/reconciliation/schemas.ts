import { z } from 'zod';

import { day, id, month } from '../api/fields';
import { cardOption } from '../card-devices/links';
import { csvColumns, rowProblem } from '../csv/schemas';
import { reasonSchema } from '../language/reason';

/** The longest that any list of payments or rows gets. Counts are never cut. */
export const MAX_LISTED = 200;

const cardTotals = z.object({
  payments: z.int(),
  /** All that cards paid, money to return included. */
  gross: z.int(),
  /** Refunds and money returned, as a positive amount. */
  refunds: z.int(),
  fees: z.int(),
  net: z.int(),
  /** How many results a cashier confirmed. */
  handConfirmed: z.int(),
  /** How many came from a payment app's unsigned callback. */
  unverified: z.int(),
  /** How many still have no result, or are contradicted by their device. */
  unsettled: z.int(),
});
export type CardTotals = z.infer<typeof cardTotals>;

const cardMark = z.enum(['handConfirmed', 'unverified', 'unsettled']);
export type CardMark = z.infer<typeof cardMark>;

const source = z.object({
  method: cardOption,
  /** Null for amounts that were keyed with no device chosen. */
  deviceId: id.nullable(),
  deviceName: z.string(),
});

/** One movement of money, on our side or the provider's, on the shop's clock. */
const movement = z.object({
  day,
  /** `HH:mm`. Some statements give none. */
  time: z.string().nullable(),
  /** Negative when money went back to a card. */
  amount: z.int(),
  reference: z.string(),
});
export type Movement = z.infer<typeof movement>;

export const cardEntry = movement.extend({
  ...source.shape,
  id,
  saleId: id,
  paid: z.boolean(),
  fee: z.int(),
  mark: cardMark.nullable(),
});
export type CardEntry = z.infer<typeof cardEntry>;

const statementRow = movement.extend({
  row: z.int(),
  fee: z.int().nullable(),
  /** All that its payment had had refunded when the file was made. */
  refundedSoFar: z.literal(true).optional(),
});
export type StatementRow = z.infer<typeof statementRow>;

export const comparison = z.object({
  matched: z.int(),
  /** The statements' own sums for the month. */
  total: z.int(),
  fees: z.int().nullable(),
  onlyInTillCount: z.int(),
  onlyInTill: z.array(cardEntry),
  onlyInStatementCount: z.int(),
  onlyInStatement: z.array(statementRow),
});
export type Comparison = z.infer<typeof comparison>;

export const reconciliation = cardTotals.extend({
  period: month,
  devices: z.array(cardTotals.extend(source.shape)),
  /** One for each day and device. */
  days: z.array(cardTotals.extend({ day, ...source.shape })),
  unsettledPayments: z.array(cardEntry),
  statements: z.array(z.object({ id, name: z.string(), rows: z.int() })),
  /** Null until a statement is loaded. */
  comparison: comparison.nullable(),
});
export type Reconciliation = z.infer<typeof reconciliation>;

/** The columns whose words say whether a row is card money. */
export const wordColumn = z.enum(['type', 'method', 'status']);
export type WordColumn = z.infer<typeof wordColumn>;

export const meaning = z.enum(['paid', 'refund', 'ignored']);
export type Meaning = z.infer<typeof meaning>;

/** By a word's `key`. */
export const meanings = z.record(
  z
    .string()
    .max(200)
    .regex(/^(type|method|status):[\p{L}\p{N} ]*$/u),
  meaning,
);
export type Meanings = z.infer<typeof meanings>;

const statementWord = z.object({
  key: z.string(),
  column: wordColumn,
  word: z.string(),
  /** Null until the owner has classed it. Its rows do not count meanwhile. */
  meaning: meaning.nullable(),
  rows: z.int(),
  total: z.int(),
});
export type StatementWord = z.infer<typeof statementWord>;

export const statementReading = z.object({
  columns: csvColumns,
  /** What stops the file being loaded as it is read now. */
  blocker: z.string().nullable(),
  blockerReason: reasonSchema.nullable(),
  rowCount: z.int(),
  total: z.int(),
  /** The month's first rows. */
  rows: z.array(statementRow),
  otherMonths: z.int(),
  /** Failed payments, payouts to the bank, and totals. */
  skipped: z.int(),
  words: z.array(statementWord),
  problemCount: z.int(),
  problems: z.array(rowProblem),
});
export type StatementReading = z.infer<typeof statementReading>;
