import { readRate } from '../csv/amounts';
import { columnNames } from '../csv/reasons';
import type { CsvFields } from '../csv/schemas';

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

export type RateField = keyof typeof rateFields;

/** The shop's part in percent, or null if the row gives none. */
export function readCommission(
  cells: Record<RateField, string>,
): number | null {
  const commission = readRate(cells.commission);
  const share = commission === null ? readRate(cells.share) : null;
  return share === null ? commission : Math.round((100 - share) * 100) / 100;
}
