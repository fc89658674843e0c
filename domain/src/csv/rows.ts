import Papa from 'papaparse';

import { badInput, Refusal, tooLarge } from '../api/refusal';

import { csvReasons } from './reasons';
import { type CsvEncoding, MAX_COLUMNS } from './schemas';

export interface CsvRow {
  /** The number that a spreadsheet shows. */
  row: number;
  cells: string[];
}

/** Awaited between small pieces of work, so that a long file holds up no till. */
export type Pause = () => Promise<unknown>;

const PIECE_BYTES = 16_000;
const LONGEST_ROW = 200_000;
/** Longer than any field allows, so cutting a cell here hides no fault. */
const LONGEST_CELL = 2000;
/** Empty rows included, of which a spreadsheet can leave a million. */
const LAST_ROW = 1_100_000;

const notText = () => new Refusal(400, 'file_encoding', csvReasons.notText());

/** The text in pieces, with `\n` for every line end. */
export function* textPieces(
  bytes: Uint8Array,
  encoding: CsvEncoding,
): Generator<string> {
  const decoder = new TextDecoder(encoding, { fatal: true });
  let held = '';
  for (let at = 0; at < bytes.length; at += PIECE_BYTES) {
    const isLast = at + PIECE_BYTES >= bytes.length;
    let text = held;
    try {
      // Without `stream`, Node 20 reads windows-1252 as Latin-1 and loses the €.
      text += decoder.decode(bytes.subarray(at, at + PIECE_BYTES), {
        stream: true,
      });
      if (isLast) text += decoder.decode();
    } catch {
      throw notText();
    }
    if (text.includes('\0')) throw notText();
    held = isLast ? '' : (/\r{1,2}$/.exec(text.slice(-2))?.[0] ?? '');
    yield text
      .slice(0, text.length - held.length)
      .replace(/\r{1,2}\n|\r/g, '\n')
      .replace(/[\u200b\ufeff]/g, '');
  }
}

const tidy = (cell: string) =>
  cell &&
  cell
    .slice(0, LONGEST_CELL)
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize();

/** A row's cells, tidied, so that none holds a tab or a line break. */
export function tidyCells(cells: readonly string[]): string[] {
  const kept = cells.slice(0, MAX_COLUMNS).map(tidy);
  const beyond = cells.slice(MAX_COLUMNS).find(cell => cell.trim());
  return beyond ? [...kept, tidy(beyond)] : kept;
}

/** Calls `visit` with each row that holds something. The text is never held whole. */
export async function parseRows(
  pieces: Iterable<string>,
  delimiter: string,
  visit: (row: CsvRow) => void,
  pause?: Pause,
): Promise<void> {
  let row = 0;
  let unfinished = '';
  let inQuotes = false;

  function parse(text: string, isLast: boolean) {
    let done = 0;
    Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
      step({ data, errors, meta }) {
        inQuotes = errors.length > 0;
        if (!isLast && meta.cursor >= text.length) return;
        done = meta.cursor;
        row += 1;
        // A stray quote swallows the rows after it, so nothing below can be trusted.
        if (inQuotes) throw badInput(csvReasons.openQuote({ row }));
        const cells = tidyCells(data);
        if (cells.some(Boolean)) visit({ row, cells });
      },
    });
    unfinished = text.slice(done);
  }

  for (const piece of pieces) {
    parse(unfinished + piece, false);
    if (unfinished.length > LONGEST_ROW) {
      throw inQuotes
        ? badInput(csvReasons.openQuote({ row: row + 1 }))
        : tooLarge(csvReasons.rowTooLong({ row: row + 1, most: LONGEST_ROW }));
    }
    if (row > LAST_ROW)
      throw tooLarge(csvReasons.tooManyRows({ most: LAST_ROW }));
    await pause?.();
  }
  parse(unfinished, true);
}
