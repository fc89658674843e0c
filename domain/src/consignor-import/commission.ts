import { readRate } from '../csv/amounts';
import { isTotalRow } from '../csv/cells';
import type { Mapping } from '../csv/mapping';
import { columnNames } from '../csv/reasons';
import { cellAt } from '../csv/records';
import type { CsvFields } from '../csv/schemas';
import type { CsvTable } from '../csv/table';
import { readAmount } from '../money/read-amount';

/** A file gives the shop's part of a price, or the consignor's. */
export const rateFields = {
  commission: {
    label: columnNames.commission(),
    headings: `commission %, taux de commission, taux commission,
      commission rate, commission pct, pourcentage de commission, commission,
      commission boutique, comm, com, part boutique, part magasin, boutique %,
      magasin %, store split, store %, shop %, shop share, taux`,
  },
  share: {
    label: columnNames.share(),
    headings: `part déposant, part déposante, part du déposant,
      part de la déposante, déposant %, déposante %, taux déposant,
      taux de reversement, reversement %, split, default split, consignor split,
      consignor share, consignor %, payout %`,
  },
} satisfies CsvFields<string>;

type RateField = keyof typeof rateFields;

/** The shop's part in percent, or null if the row gives none. */
export function readCommission(
  cells: Record<RateField, string>,
): number | null {
  const commission = readRate(cells.commission);
  const share = commission === null ? readRate(cells.share) : null;
  return share === null ? commission : Math.round((100 - share) * 100) / 100;
}

function holdsAmounts(table: CsvTable, column: number, price: number | null) {
  const heading = table.headings[column] ?? '';
  if (/%|taux|rate|pct|pourcent|percent/i.test(heading)) return false;
  const rows = table.firstRows.filter(
    row => cellAt(row, column) && !isTotalRow(row),
  );
  const cells = rows.map(row => cellAt(row, column));
  if (cells.some(cell => cell.includes('%'))) return false;
  if ([heading, ...cells].some(cell => /€|\beur/i.test(cell))) return true;

  const cents = (cell: string) => readAmount(cell, { rounds: true }).cents ?? 0;
  const values = cells.map(cents);
  const isUnlikelyRate = (value: number) =>
    value > 10_000 || (value > 100 && value % 50 !== 0 && value !== 3333);
  if (values.some(isUnlikelyRate)) return true;
  // Amounts go up and down with the price, and rates do not.
  const parts = rows.map(row =>
    Math.round((100 * cents(cellAt(row, column))) / cents(cellAt(row, price))),
  );
  return price !== null && new Set(parts).size < new Set(values).size;
}

/** “Commission” heads euros as often as percentages. A column of euros is left unread. */
export function withoutAmountsAsRates<Guess extends Mapping<RateField>>(
  table: CsvTable,
  guess: Guess,
  priceColumn: number | null = null,
): Guess {
  const ifRates = (column: number | null) =>
    column === null || holdsAmounts(table, column, priceColumn) ? null : column;
  return {
    ...guess,
    commission: ifRates(guess.commission),
    share: ifRates(guess.share),
  };
}
