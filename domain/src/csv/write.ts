import Papa from 'papaparse';

import { decimalAmount, type Language } from '../money/format';

/** Text, a plain number, an amount, or nothing. */
export type CsvCell = string | number | { cents: number } | null;

export const CSV_TYPE = 'text/csv; charset=utf-8';

/** An amount cell; empty if the amount is not known. */
export const amountCell = (cents: number | null): CsvCell =>
  cents === null ? null : { cents };

// A spreadsheet in the other language splits on the other separator and ignores
// the quotes, so a formula is also disarmed after a separator or a line break.
const FORMULA_START = /(^|[,;\t\r\n])([\s"]{0,100})(?=[=+\-@])/g;

function cellText(cell: CsvCell, language: Language): string {
  if (cell === null) return '';
  if (typeof cell === 'string') return cell.replace(FORMULA_START, "$1'$2");
  const number =
    typeof cell === 'number' ? String(cell) : decimalAmount(cell.cents);
  return language === 'fr' ? number.replace('.', ',') : number;
}

/** Rows with their line ends, to follow `csvText` when a file is made in pages. */
export function csvLines(
  rows: readonly (readonly CsvCell[])[],
  language: Language,
): string {
  if (rows.length === 0) return '';
  const cells = rows.map(row => row.map(cell => cellText(cell, language)));
  const delimiter = language === 'fr' ? ';' : ',';
  return `${Papa.unparse(cells, { delimiter })}\r\n`;
}

/**
 * A file that opens by double-click in a spreadsheet of that language: French
 * gets semicolons and decimal commas. The byte-order mark keeps the accents.
 */
export const csvText = (
  rows: readonly (readonly CsvCell[])[],
  language: Language,
): string => `\ufeff${csvLines(rows, language)}`;
