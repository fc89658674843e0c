import { badInput, isRefusal } from '../api/refusal';

import type { Mapping } from './mapping';
import type { CsvColumns, RowProblem } from './schemas';
import type { CsvRow, CsvTable } from './table';

export const describeColumns = (
  { headings, rows }: CsvTable,
  mapping: Mapping<string>,
): CsvColumns => ({
  headings: headings.map(heading => heading.slice(0, 100)),
  samples: headings.map((_, column) =>
    (
      rows.slice(0, 100).find(({ cells }) => cells[column])?.cells[column] ?? ''
    ).slice(0, 100),
  ),
  mapping,
});

/** Every value of a column; none if the column is not mapped. */
export const columnValues = (
  table: CsvTable,
  column: number | null,
): string[] =>
  column === null ? [] : table.rows.map(({ cells }) => cells[column] ?? '');

/** A cell as a message quotes it. */
export const quoted = (cell: string): string =>
  `“${cell.length > 40 ? `${cell.slice(0, 40)}…` : cell}”`;

function namedCells<Name extends string>(
  { cells }: CsvRow,
  width: number,
  mapping: Mapping<Name>,
): Record<Name, string> {
  if (cells.slice(width).some(Boolean)) {
    throw badInput(
      'It has more cells than there are headings. Put quotation marks around any value that holds the separator.',
    );
  }
  return Object.fromEntries(
    Object.entries<number | null>(mapping).map(([name, column]) => [
      name,
      column === null ? '' : (cells[column] ?? ''),
    ]),
  ) as Record<Name, string>;
}

const PAGE = 500;

/**
 * Reads each row with `read`. A `Refusal` that it throws becomes a problem.
 * `pause` is awaited between pages, so that a long file holds up no other work.
 */
export async function readRecords<Name extends string, Value>(
  table: CsvTable,
  mapping: Mapping<Name>,
  read: (cells: Record<Name, string>, row: number) => Value,
  pause?: () => Promise<unknown>,
): Promise<{ records: Value[]; problems: RowProblem[] }> {
  const records: Value[] = [];
  const problems: RowProblem[] = [];
  for (const [index, row] of table.rows.entries()) {
    if (index % PAGE === 0) await pause?.();
    try {
      records.push(
        read(namedCells(row, table.headings.length, mapping), row.row),
      );
    } catch (error) {
      if (!isRefusal(error)) throw error;
      problems.push({ row: row.row, message: error.message });
    }
  }
  return { records, problems };
}
