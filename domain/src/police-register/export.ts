import type { Shop } from '../accounts/schemas';
import { amountCell, type CsvCell } from '../csv/write';
import type { Language } from '../money/format';
import { shopClock } from '../time/shop-time';

import { identityDocument, missingDetails } from './lines';
import type { HeldLine } from './schemas';
import { registerWords } from './words';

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
] as const;
export type ExportColumn = (typeof exportColumns)[number];

/** The missing details, as the middle of a sentence. */
export const missingText = (line: HeldLine, language: Language): string =>
  missingDetails(line)
    .map(name => registerWords[language][name].toLowerCase())
    .join(', ');

function remarks(line: HeldLine, language: Language): string {
  const words = registerWords[language];
  const missing = missingText(line, language);
  return [
    line.seq === undefined && words.pending,
    line.correctsId &&
      `${words.corrects} ${line.correctsSeq ?? '…'}: ${line.note}`,
    line.correction && `${words.correctedBy} ${line.correction.seq ?? '…'}`,
    missing && !line.correction && `${words.missing}: ${missing}`,
  ]
    .filter(Boolean)
    .join('. ');
}

/** One line of the CSV or PDF, in the shop's language and time zone. */
export const exportCells = (
  line: HeldLine,
  { language, timeZone }: Pick<Shop, 'language' | 'timeZone'>,
): Record<ExportColumn, CsvCell> => ({
  number: line.seq ?? null,
  entered: shopClock(line.enteredAt, timeZone),
  sku: line.sku,
  description: line.description,
  seller: line.seller.name,
  address: line.seller.address,
  document: identityDocument(line.seller),
  price: amountCell(line.purchasePrice),
  paidBy: line.paidBy && registerWords[language].methods[line.paidBy],
  value: amountCell(line.estimatedValue),
  remarks: remarks(line, language),
  hash: line.hash ?? null,
});
