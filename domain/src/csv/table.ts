import Papa from 'papaparse';

import { badInput, tooLarge } from '../api/refusal';

import { guessMapping } from './mapping';
import { csvReasons } from './reasons';
import {
  type CsvRow,
  parseRows,
  type Pause,
  textPieces,
  tidyCells,
} from './rows';
import {
  type CsvColumns,
  type CsvEncoding,
  type CsvFields,
  MAX_COLUMNS,
} from './schemas';

/** A CSV file, or a workbook whose sheets were each written out as UTF-8 CSV. */
export interface TableFile {
  sheets: { name: string; bytes: Uint8Array }[];
  /** Null for a workbook. */
  encoding: CsvEncoding | null;
  pause?: Pause;
}

export interface CsvTable extends Pick<
  CsvColumns,
  'headings' | 'samples' | 'sheets' | 'sheet' | 'encoding'
> {
  /** Usually a title or notes. */
  above: CsvRow[];
  headingRow: number;
  rowCount: number;
  firstRows: CsvRow[];
  eachRow(visit: (row: CsvRow) => void): Promise<void>;
}

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_ROWS = 200_000;
/** Titles and notes may come before the headings. */
const HEADING_SEARCH = { rows: 30, characters: 30_000 };
const FIRST_ROWS = 100;
const CELLS_BETWEEN_PAUSES = 1000;

type Headings = CsvRow & { sheet: number; delimiter: string; score: number };

function startOf(pieces: Iterable<string>): string {
  let start = '';
  for (const piece of pieces) {
    start += piece;
    if (start.length > HEADING_SEARCH.characters) break;
  }
  return start;
}

function scoreOf(cells: string[], fields: CsvFields<string>): number {
  const known = Object.entries(guessMapping(cells, fields))
    .filter(([, column]) => column !== null)
    .map(([name]) => (fields[name]?.required ? 2 : 1));
  // One known word is as likely to be a value or a note as a heading.
  const weight = known.length > 1 ? known.reduce((a, b) => a + b, 0) : 0;
  return weight * MAX_COLUMNS + cells.filter(Boolean).length;
}

/** The sheet, row and delimiter that give most known headings, then most columns. */
async function findHeadings(
  { sheets, encoding, pause }: TableFile,
  fields: CsvFields<string>,
  chosenSheet?: number,
): Promise<Headings | undefined> {
  let best: Headings | undefined;
  for (const [sheet, { bytes }] of sheets.entries()) {
    if (sheet !== (chosenSheet ?? sheet)) continue;
    const start = startOf(textPieces(bytes, encoding ?? 'utf-8'));
    for (const delimiter of encoding ? DELIMITERS : [',']) {
      const { data } = Papa.parse<string[]>(start, {
        delimiter,
        newline: '\n',
        preview: HEADING_SEARCH.rows,
      });
      for (const [index, raw] of data.entries()) {
        const cells = tidyCells(raw);
        const score = scoreOf(cells, fields);
        if (score > (best?.score ?? 0))
          best = { row: index + 1, cells, sheet, delimiter, score };
        await pause?.();
      }
    }
  }
  return best;
}

/** Reads a file's headings and the rows below them. */
export async function readTable(
  file: TableFile,
  fields: CsvFields<string>,
  chosenSheet?: number,
): Promise<CsvTable> {
  const { sheets, encoding, pause } = file;
  if (chosenSheet && chosenSheet >= sheets.length)
    throw badInput(csvReasons.noSuchSheet());
  const found = await findHeadings(file, fields, chosenSheet);
  const bytes = sheets[found?.sheet ?? 0]?.bytes ?? new Uint8Array();
  const headings = found?.cells ?? [];
  if (headings.length > MAX_COLUMNS)
    throw tooLarge(csvReasons.tooManyColumns({ most: MAX_COLUMNS }));

  const above: CsvRow[] = [];
  const samples = headings.map(() => '');
  // One string a row takes a fraction of the memory of one a cell.
  const lines: string[] = [];
  const rowNumbers: number[] = [];
  function keep({ row, cells }: CsvRow) {
    if (found && row < found.row) above.push({ row, cells });
    if (!found || row <= found.row) return;
    if (headings.every((heading, at) => heading === (cells[at] ?? ''))) return;
    if (lines.length === MAX_ROWS)
      throw tooLarge(csvReasons.tooManyRows({ most: MAX_ROWS }));
    cells.forEach((cell, at) => {
      if (samples[at] === '') samples[at] = cell.slice(0, 100);
    });
    lines.push(cells.join('\t'));
    rowNumbers.push(row);
  }
  // Read even with no headings, so that a file of separators is told its real fault.
  const pieces = textPieces(bytes, encoding ?? 'utf-8');
  await parseRows(pieces, found?.delimiter ?? ',', keep, pause);
  if (!found) throw badInput(csvReasons.empty());

  const rowOf = (line: string, index: number): CsvRow => ({
    row: rowNumbers[index] ?? 0,
    cells: line.split('\t'),
  });
  const pauseEvery = Math.ceil(CELLS_BETWEEN_PAUSES / (headings.length + 10));
  return {
    sheets: encoding ? [] : sheets.map(({ name }) => name),
    sheet: found.sheet,
    encoding,
    above,
    headingRow: found.row,
    headings,
    samples,
    rowCount: lines.length,
    firstRows: lines.slice(0, FIRST_ROWS).map(rowOf),
    async eachRow(visit) {
      for (const [index, line] of lines.entries()) {
        if (index % pauseEvery === 0) await pause?.();
        visit(rowOf(line, index));
      }
    },
  };
}
