import { badInput, isRefusal } from '../api/refusal';
import { explain, type Reason } from '../language/reason';
import { english } from '../language/translator';

import type { Mapping } from './mapping';
import { csvReasons } from './reasons';
import type { CsvRow } from './rows';
import type { CsvColumns, FileReport, RowProblem } from './schemas';
import type { CsvTable } from './table';

const LISTED_PER_CAUSE = 500;

/** What is said about rows. Each cause has its own limit, so that a common one hides no other. */
export class RowList {
  count = 0;
  readonly #listed: RowProblem[] = [];
  readonly #causes = new Map<string, number>();

  add(row: number, reason: Reason): void {
    this.count += 1;
    const before = this.#causes.get(reason.code) ?? 0;
    this.#causes.set(reason.code, before + 1);
    if (before < LISTED_PER_CAUSE)
      this.#listed.push({ row, reason, message: explain(english, reason) });
  }

  inOrder(): RowProblem[] {
    return [...this.#listed].sort((a, b) => a.row - b.row);
  }
}

export const reportOn = (file: {
  columns: CsvColumns;
  problems: RowList;
  notes: RowList;
}): FileReport => ({
  columns: file.columns,
  problems: file.problems.inOrder(),
  problemCount: file.problems.count,
  notes: file.notes.inOrder(),
});

export function describeColumns(
  { headings, samples, sheets, sheet, encoding }: CsvTable,
  mapping: Mapping<string>,
  alsoRead: readonly number[] = [],
): CsvColumns {
  const read = new Set([...Object.values(mapping), ...alsoRead]);
  return {
    headings: headings.map(heading => heading.slice(0, 100)),
    samples,
    mapping,
    unread: samples.flatMap((sample, at) =>
      sample && !read.has(at) ? at : [],
    ),
    sheets,
    sheet,
    encoding,
  };
}

export const cellAt = ({ cells }: CsvRow, column: number | null): string =>
  column === null ? '' : (cells[column] ?? '');

/** A cell as a reason quotes it. */
export const quoting = (cell: string): { cell: string } => ({
  cell: cell.length > 40 ? `${cell.slice(0, 40)}…` : cell,
});

/** Gives `read` each row's cells by field. A `Refusal` that it throws becomes a problem. */
export async function readRecords<Name extends string>(
  table: CsvTable,
  mapping: Mapping<Name>,
  problems: RowList,
  read: (cells: Record<Name, string>, row: CsvRow) => void,
): Promise<void> {
  const columns = Object.entries<number | null>(mapping);
  await table.eachRow(row => {
    try {
      if (row.cells.slice(table.headings.length).some(Boolean))
        throw badInput(csvReasons.extraCells());
      const cells: Record<string, string> = {};
      for (const [name, column] of columns) cells[name] = cellAt(row, column);
      read(cells, row);
    } catch (error) {
      if (!isRefusal(error) || error.status !== 400) throw error;
      problems.add(row.row, error.reason);
    }
  });
}
