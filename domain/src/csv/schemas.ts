import { z } from 'zod';

import { queryInt } from '../api/fields';
import { type Reason, reasonSchema } from '../language/reason';

export const MAX_FILE_BYTES = 10_000_000;
export const MAX_COLUMNS = 500;

export const csvEncoding = z.enum(['utf-8', 'windows-1252', 'utf-16le']);
export type CsvEncoding = z.infer<typeof csvEncoding>;

export const dateOrder = z.enum(['day-first', 'month-first']);
export type DateOrder = z.infer<typeof dateOrder>;

/** What a user can say about a file, as fields of a query string. */
export const csvOptions = z.object({
  /** Overrides the guess: `title:0,brand:3`, from 0; `size:` means no column. */
  mapping: z
    .string()
    .max(1000)
    .regex(
      /^(\w+:\d{0,3}(,|$))*$/,
      /* i18n */ 'Write it as title:0,salePrice:3',
    )
    .optional(),
  /** A workbook's sheet, from 0. */
  sheet: queryInt.optional(),
  encoding: csvEncoding.optional(),
  decimalMark: z.enum(['point', 'comma']).optional(),
  dateOrder: dateOrder.optional(),
});
export type CsvOptions = z.infer<typeof csvOptions>;

/** How a file was read, for the user to check. */
export const csvColumns = z.object({
  headings: z.array(z.string()),
  /** The first value of each column. */
  samples: z.array(z.string()),
  mapping: z.record(z.string(), z.int().nullable()),
  /** The columns that hold something and were not read. */
  unread: z.array(z.int()),
  /** The names of a workbook's sheets that hold something, and the one read. */
  sheets: z.array(z.string()),
  sheet: z.int(),
  /** Null for a workbook. */
  encoding: csvEncoding.nullable(),
});
export type CsvColumns = z.infer<typeof csvColumns>;

/** `row` is the number that a spreadsheet shows, and `message` the reason in English. */
export const rowProblem = z.object({
  row: z.int(),
  message: z.string(),
  reason: reasonSchema,
});
export type RowProblem = z.infer<typeof rowProblem>;

/** What any import says of its file. Each cause is listed for 500 rows at most. */
export const fileReport = z.object({
  columns: csvColumns,
  /** Rows that were left out, and why. */
  problems: z.array(rowProblem),
  problemCount: z.int(),
  /** What else the user should know. */
  notes: z.array(rowProblem),
});
export type FileReport = z.infer<typeof fileReport>;

/** One thing that a file may hold a column for. */
export interface CsvField {
  label: Reason;
  required?: boolean;
  /**
   * The headings that mean it, the likeliest first, with commas between. A `?`,
   * `%` or `#` must be in the file's heading too, and a last `*` is any ending.
   */
  headings: string;
}
/** An earlier field has the first pick of the columns. */
export type CsvFields<Name extends string> = Record<Name, CsvField>;
