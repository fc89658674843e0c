import { z } from 'zod';

export const MAX_CSV_BYTES = 10_000_000;
export const MAX_CSV_COLUMNS = 500;

const csvEncoding = z.enum(['utf-8', 'windows-1252', 'utf-16le']);
export const decimalMark = z.enum(['point', 'comma']);
export type DecimalMark = z.infer<typeof decimalMark>;

/** What a user can say about a file, as fields of a query string. */
export const csvOptions = z.object({
  /** Overrides the guess: `title:0,brand:3`, from 0; `size:` means no column. */
  mapping: z
    .string()
    .max(1000)
    .regex(/^(\w+:\d{0,3}(,|$))*$/, 'Write it as title:0,salePrice:3')
    .optional(),
  encoding: csvEncoding.optional(),
  decimalMark: decimalMark.optional(),
});
export type CsvOptions = z.infer<typeof csvOptions>;

/** How a file's columns were read, for the user to check. */
export const csvColumns = z.object({
  headings: z.array(z.string()),
  /** The first value of each column. */
  samples: z.array(z.string()),
  mapping: z.record(z.string(), z.int().nullable()),
});
export type CsvColumns = z.infer<typeof csvColumns>;

/** `row` is the number that a spreadsheet shows. */
export const rowProblem = z.object({ row: z.int(), message: z.string() });
export type RowProblem = z.infer<typeof rowProblem>;

/** One thing that a file may hold a column for. */
export interface CsvField {
  label: string;
  required?: boolean;
  /** The headings that mean it, the likeliest first. */
  headings: readonly string[];
}
export type CsvFields<Name extends string> = Record<Name, CsvField>;
