import Papa from 'papaparse';

import { badInput, Refusal, tooLarge } from '../api/refusal';
import { counted } from '../text/words';

import { guessMapping } from './mapping';
import { type CsvFields, type CsvOptions, MAX_CSV_COLUMNS } from './schemas';

export interface CsvRow {
  /** The number that a spreadsheet shows. */
  row: number;
  cells: string[];
}

export interface CsvTable {
  /** Usually a title or notes. */
  above: CsvRow[];
  headingRow: number;
  headings: string[];
  rows: CsvRow[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_ROWS = 200_000;
const MAX_CELLS = 5_000_000;
/** Longer than any field allows, so cutting a cell here hides no fault. */
const LONGEST_CELL = 2000;
/** Titles and notes may come before the headings. */
const HEADING_SEARCH_ROWS = 30;

const notText = () =>
  new Refusal(
    400,
    'file_encoding',
    'This file is not CSV text in the chosen encoding (UTF-8 unless you chose another). In your spreadsheet, save it as “CSV UTF-8”, or choose its encoding.',
  );

function decode(bytes: Uint8Array, encoding = 'utf-8'): string {
  try {
    const decoder = new TextDecoder(encoding, { fatal: true });
    // Without `stream`, Node 20 reads windows-1252 as Latin-1 and loses the €.
    return decoder.decode(bytes, { stream: true }) + decoder.decode();
  } catch {
    throw notText();
  }
}

const tidy = (cell: string) =>
  cell
    .slice(0, LONGEST_CELL)
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize();

function parse(text: string, delimiter: string, preview: number) {
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    preview,
  });
  const rows = data
    .map((cells, index) => ({ row: index + 1, cells: cells.map(tidy) }))
    .filter(({ cells }) => cells.some(Boolean));
  return { rows, errors, count: data.length };
}

/** The row and delimiter that give most known headings, then most columns. */
function findHeadings(text: string, fields: CsvFields<string>) {
  let best: (CsvRow & { delimiter: string; score: number }) | undefined;
  const start = text.slice(0, 50_000);
  for (const delimiter of DELIMITERS) {
    for (const row of parse(start, delimiter, HEADING_SEARCH_ROWS).rows) {
      const cells = row.cells.slice(0, MAX_CSV_COLUMNS);
      const known = Object.values(guessMapping(cells, fields)).filter(
        column => column !== null,
      ).length;
      // One known word is as likely to be a value or a note as a heading.
      const score =
        (known > 1 ? known : 0) * MAX_CSV_COLUMNS +
        cells.filter(Boolean).length;
      if (!best || score > best.score) best = { ...row, delimiter, score };
    }
  }
  return best;
}

/** Reads a spreadsheet's CSV: its headings and the rows below them. */
export function readTable(
  bytes: Uint8Array,
  fields: CsvFields<string>,
  { encoding }: Pick<CsvOptions, 'encoding'> = {},
): CsvTable {
  const text = decode(bytes, encoding).replace(/\r{1,2}\n|\r/g, '\n');
  if (text.includes('\0')) throw notText();
  const found = findHeadings(text, fields);
  if (!found) throw badInput('This file is empty.');
  if (found.cells.length > MAX_CSV_COLUMNS) {
    throw tooLarge(`A file can have at most ${MAX_CSV_COLUMNS} columns.`);
  }
  const mostRows = Math.min(
    MAX_ROWS,
    Math.floor(MAX_CELLS / found.cells.length),
  );
  const { rows, errors, count } = parse(text, found.delimiter, mostRows + 1);
  if (count > mostRows) {
    throw tooLarge(
      `A file with these columns can have at most ${counted(mostRows, 'row')}. Split it in two.`,
    );
  }
  // A stray quote swallows the rows after it, so nothing below can be trusted.
  const [broken] = errors;
  if (broken) {
    throw badInput(
      `Row ${
        (broken.row ?? 0) + 1
      } has a quotation mark that is not closed. Fix it, or save the file again from a spreadsheet.`,
    );
  }
  const headings = found.cells;
  const repeatsHeadings = ({ cells }: CsvRow) =>
    headings.every((heading, index) => heading === (cells[index] ?? ''));
  return {
    above: rows.filter(({ row }) => row < found.row),
    headingRow: found.row,
    headings,
    rows: rows.filter(row => row.row > found.row && !repeatsHeadings(row)),
  };
}
