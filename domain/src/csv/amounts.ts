import { badInput } from '../api/refusal';
import {
  type DecimalMark,
  markShownBy,
  readAmount,
} from '../money/read-amount';

import { csvReasons } from './reasons';
import { cellAt, quoting } from './records';
import type { CsvTable } from './table';

/** Cents, or null for an empty cell. An unclear one throws a `Refusal`. */
export type AmountReader = (cell: string) => number | null;

/** The decimal mark that these columns show beyond doubt, if they agree on one. */
async function shownMark(table: CsvTable, columns: (number | null)[]) {
  const shown = new Set<DecimalMark>();
  await table.eachRow(row => {
    for (const column of columns) {
      const cell = cellAt(row, column);
      const mark = /[.,]/.test(cell) && markShownBy(cell);
      if (mark) shown.add(mark);
    }
  });
  return shown.size === 1 ? [...shown][0] : undefined;
}

export async function amountReader(
  table: CsvTable,
  columns: (number | null)[],
  chosen?: DecimalMark,
): Promise<AmountReader> {
  const shown = await shownMark(table, columns);
  return cell => {
    if (/^(|n\/?a|null|none)$/i.test(cell)) return null;
    // Prices rarely have three decimals, so only the user can say that they do.
    const groups = cell.includes(shown === 'point' ? ',' : '.');
    const mark = chosen ?? (groups ? shown : undefined);
    const { cents, problem } = readAmount(cell, { mark, rounds: true });
    if (problem) throw badInput(csvReasons[problem](quoting(cell)));
    return cents;
  };
}

/** A percentage, or null for an empty cell. A spreadsheet keeps 40% as 0.4. */
export function readRate(cell: string): number | null {
  if (/^(|-|n\/?a)$/i.test(cell)) return null;
  const [, digits = 'x', sign] = /^(\d*[.,]?\d+) ?(%)?$/.exec(cell) ?? [];
  const value = Number(digits.replace(',', '.'));
  const rate = !sign && value < 1 ? value * 100 : value;
  if (!(rate <= 100) || (!sign && value === 1))
    throw badInput(csvReasons.notARate(quoting(cell)));
  return Math.round(rate * 100) / 100;
}
