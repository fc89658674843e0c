import { isTotalRow } from '../csv/cells';
import { type Mapping, withChoices } from '../csv/mapping';
import { cellAt, quoting, type RowList } from '../csv/records';
import type { CsvRow } from '../csv/rows';
import type { CsvTable } from '../csv/table';
import { readAmount } from '../money/read-amount';

import type { RateField } from './commission';
import { consignorImportReasons as reasons } from './reasons';

type Content = 'rates' | 'likelyRates' | 'maybeEuros' | 'euros';

const ROWS_WEIGHED = 100;

const centsIn = (cell: string) => readAmount(cell, { rounds: true }).cents;
const isUnlikelyRate = (cents: number) =>
  cents > 10_000 || (cents > 100 && cents % 50 !== 0 && cents !== 3333);

// These take the shop's part of a price, in percent.
const isImpossible = (part: number) => part < 0 || part > 100;
const isExtreme = (part: number) => part <= 2 || part >= 98;
const isOdd = (part: number) => part < 10 || part > 75;
const isUsual = (part: number) => part % 5 === 0 && part >= 30 && part <= 60;

/** Compares the shop's part of each row under the two readings. */
function weigh(asRates: number[], asEuros: number[]): Content {
  if (asRates.every((part, at) => part === asEuros[at])) return 'rates';
  if (2 * asEuros.filter(isExtreme).length > asEuros.length) return 'rates';
  // A shop has few rates, so the right reading gives fewer different ones.
  const lead = new Set(asEuros).size - new Set(asRates).size;
  if (lead < 0) return 'maybeEuros';
  if (asEuros.filter(isOdd).length > asRates.filter(isOdd).length)
    return lead > 0 || asEuros.some(isImpossible) ? 'rates' : 'likelyRates';
  return lead > 0 || (asRates.every(isUsual) && !asEuros.every(isUsual))
    ? 'likelyRates'
    : 'maybeEuros';
}

async function contentOf(
  table: CsvTable,
  field: RateField,
  column: number,
  priceColumn: number | null,
): Promise<Content> {
  const heading = table.headings[column] ?? '';
  if (/%|taux|rate|pct|pourcent|percent/i.test(heading)) return 'rates';
  const rows: CsvRow[] = [];
  await table.eachRow(row => {
    const isWanted = rows.length < ROWS_WEIGHED;
    if (isWanted && /[1-9%€]/.test(cellAt(row, column)) && !isTotalRow(row))
      rows.push(row);
  });
  const cells = rows.map(row => cellAt(row, column));
  if (cells.some(cell => cell.includes('%'))) return 'rates';
  if ([heading, ...cells].some(cell => /€|\beur/i.test(cell))) return 'euros';

  const figures = rows.flatMap(row => {
    const value = centsIn(cellAt(row, column));
    return value
      ? { value, price: centsIn(cellAt(row, priceColumn)) ?? 0 }
      : [];
  });
  if (figures.some(({ value }) => isUnlikelyRate(value))) return 'maybeEuros';
  // A spreadsheet keeps 40% as 0.4.
  const whole = figures.filter(({ value }) => value >= 100);
  const shopPart = (part: number) =>
    Math.round(field === 'share' ? 100 - part : part);
  const asRate = ({ value }: { value: number }) => shopPart(value / 100);
  const priced = whole.filter(({ price }) => price > 0);
  if (priced.length === 0)
    return whole.map(asRate).some(isOdd) ? 'likelyRates' : 'rates';
  return weigh(
    priced.map(asRate),
    priced.map(({ value, price }) => shopPart((100 * value) / price)),
  );
}

/**
 * The columns to read, after the user's choices. “Commission” heads euros as
 * often as percentages: euros are left unread, and a doubt is put in `notes`.
 */
export async function settleColumns<Name extends string>(
  table: CsvTable,
  guess: Mapping<Name | RateField>,
  choices: string | undefined,
  notes: RowList,
): Promise<Mapping<Name | RateField>> {
  const { headings, headingRow } = table;
  const kept: Mapping<Name | RateField> = { ...guess };
  const chosen: Mapping<string> = withChoices(guess, headings, choices);
  const price = chosen.salePrice ?? null;
  const weighed = [];
  for (const field of ['commission', 'share'] as const) {
    const column = kept[field];
    if (column === null) continue;
    const content = await contentOf(table, field, column, price);
    if (content === 'euros' || content === 'maybeEuros') kept[field] = null;
    weighed.push({ field, column, content });
  }
  const mapping = withChoices(kept, headings, choices);
  for (const { field, column, content } of weighed) {
    const heading = quoting(headings[column] ?? '');
    if (content === 'likelyRates' && mapping[field] === column)
      notes.add(headingRow, reasons.readAsRates(heading));
    if (content === 'maybeEuros' && !Object.values(mapping).includes(column))
      notes.add(headingRow, reasons.mayHoldEuros(heading));
  }
  return mapping;
}
