import { amountCell, type CsvCell } from '../csv/write';
import type { Translator } from '../language/translator';
import { shopClock } from '../time/shop-time';

import { identityDocument, missingDetails } from './lines';
import type { HeldLine } from './schemas';
import { descriptionIn, paidByNames } from './words';

export const exportColumns = [
  'number',
  'entered',
  'sku',
  'description',
  'seller',
  'address',
  'document',
  'price',
  'paidBy',
  'value',
  'remarks',
  'hash',
  // After the others, so that a spreadsheet built on those keeps working.
  'capacity',
  'company',
  'companyAddress',
] as const;
export type ExportColumn = (typeof exportColumns)[number];

export const columnNames = (
  i18n: Translator,
): Record<ExportColumn, string> => ({
  number: i18n.t('No.'),
  entered: i18n.t({ id: 'Entered (register)', message: 'Entered' }),
  sku: i18n.t('SKU'),
  description: i18n.t('Description'),
  seller: i18n.t('Seller’s name'),
  address: i18n.t('Address'),
  document: i18n.t('Identity document'),
  price: i18n.t('Price paid'),
  paidBy: i18n.t({
    id: 'Payment method (register)',
    message: 'Payment method',
  }),
  value: i18n.t('Estimated value'),
  remarks: i18n.t('Remarks'),
  hash: i18n.t('Hash'),
  capacity: i18n.t('Capacity'),
  company: i18n.t('Company'),
  companyAddress: i18n.t('Registered office'),
});

/** Names what a line lacks; null if it is whole. */
export function missingText(i18n: Translator, line: HeldLine): string | null {
  const missing = missingDetails(line);
  if (missing.length === 0) return null;
  const names = columnNames(i18n);
  const details = missing.map(name => names[name].toLowerCase()).join(', ');
  return i18n.t('Missing: {details}', { details });
}

const remarks = (i18n: Translator, line: HeldLine) =>
  [
    line.seq === undefined && i18n.t('Not numbered yet'),
    line.correctsId &&
      i18n.t('Corrects line {seq}: {note}', {
        seq: line.correctsSeq ?? '…',
        note: line.note,
      }),
    line.correction
      ? i18n.t('Corrected by line {seq}', { seq: line.correction.seq ?? '…' })
      : missingText(i18n, line),
  ]
    .filter(Boolean)
    .join('. ');

/** One line of the CSV, with dates that a spreadsheet can sort. */
export const exportCells = (
  i18n: Translator,
  line: HeldLine,
  timeZone: string,
): Record<ExportColumn, CsvCell> => ({
  number: line.seq ?? null,
  entered: shopClock(line.enteredAt, timeZone),
  sku: line.sku,
  description: descriptionIn(i18n, line.description),
  seller: line.seller.name,
  address: line.seller.address,
  document: identityDocument(line.seller),
  price: amountCell(line.purchasePrice),
  paidBy: line.paidBy && paidByNames(i18n)[line.paidBy],
  value: amountCell(line.estimatedValue),
  remarks: remarks(i18n, line),
  hash: line.hash ?? null,
  capacity: line.seller.capacity ?? '',
  company: line.seller.company ?? '',
  companyAddress: line.seller.companyAddress ?? '',
});

/** One line of the PDF, with its dates in the document's language. */
export function printedCells(
  i18n: Translator,
  line: HeldLine,
  timeZone: string,
): Record<ExportColumn, CsvCell> {
  const { seller } = line;
  const documentDate = seller.documentDate && i18n.day(seller.documentDate);
  return {
    ...exportCells(i18n, line, timeZone),
    entered: i18n.instant(line.enteredAt, timeZone),
    document: identityDocument({ ...seller, documentDate }),
  };
}
