import type { Language } from '../language/language';
import { decimalAmount } from '../money/format';

/** Text, a plain number, an amount, or nothing. */
export type CsvCell = string | number | { cents: number } | null;

export const CSV_TYPE = 'text/csv; charset=utf-8';

/** An amount cell; empty if the amount is not known. */
export const amountCell = (cents: number | null): CsvCell =>
  cents === null ? null : { cents };

// A spreadsheet in the other language splits on the other separator and ignores
// the quotes, so a formula is also disarmed after a separator or a line break.
const FORMULA_START = /(?:^|[,;\t\r\n])[\s"]{0,100}(?=[=+\-@])/g;

/** Few cells have any of these, and looking once is what keeps a long export quick. */
const NEEDS_CARE = /^[\s=+\-@]|[,;"\t\r\n\ufeff]| $/;

function textCell(text: string, separator: string): string {
  if (!NEEDS_CARE.test(text)) return text;
  const safe = text.replace(FORMULA_START, "$&'");
  return safe.includes(separator) || /["\r\n\ufeff]|^ | $/.test(safe)
    ? `"${safe.replaceAll('"', '""')}"`
    : safe;
}

const separators: Record<Language, string> = { en: ',', fr: ';' };

function cellText(cell: CsvCell, language: Language): string {
  if (cell === null) return '';
  if (typeof cell === 'string') return textCell(cell, separators[language]);
  const number =
    typeof cell === 'number' ? String(cell) : decimalAmount(cell.cents);
  return language === 'fr' ? number.replace('.', ',') : number;
}

/** Rows with their line ends, to follow `csvText` when a file is made in pages. */
export const csvLines = (
  rows: readonly (readonly CsvCell[])[],
  language: Language,
): string =>
  rows
    .map(row => {
      const cells = row.map(cell => cellText(cell, language));
      return `${cells.join(separators[language])}\r\n`;
    })
    .join('');

/**
 * A file that opens by double-click in a spreadsheet of that language: French
 * gets semicolons and decimal commas. The byte-order mark keeps the accents.
 */
export const csvText = (
  rows: readonly (readonly CsvCell[])[],
  language: Language,
): string => `\ufeff${csvLines(rows, language)}`;
