import type { z } from 'zod';

import { badInput } from '../api/refusal';
import type { Reason } from '../language/reason';

import { plainWords } from './mapping';
import { csvReasons } from './reasons';
import { quoting } from './records';
import type { CsvRow } from './rows';

export const saysNo = (cell: string): boolean =>
  /^(n|no|non|false|faux|☐|[€ ]*0([.,]0+)?[€ ]*)$/i.test(cell);

export const isBlank = (cell: string): boolean =>
  /^(|[-–—]|n\/a|null|none)$/i.test(cell);

export const isTotalLabel = (cell: string): boolean =>
  /^(grand |sous |sub ?)?((total|totals|totaux)\b(?! look)|(somme|sum)$)/.test(
    plainWords(cell),
  );

export const isTotalRow = ({ cells }: CsvRow): boolean =>
  isTotalLabel(cells.find(Boolean) ?? '');

/** Exports keep leading zeros by writing `'0123` or `="0123"`. Those that take a code for a number write `123.0`. */
export function readCode(cell: string): string {
  if (/^\d([.,]\d+)?E\+\d+$/i.test(cell))
    throw badInput(csvReasons.shortenedCode(quoting(cell)));
  return cell.replace(/^'|^="|"$/g, '').replace(/^(\d+)[.,]00?$/, '$1');
}

/** A text that is no longer than its field in a form may be. */
export function fitting(
  cell: string,
  { maxLength: most }: z.ZodString,
  column: Reason,
): string {
  if (most === null || cell.length <= most) return cell;
  throw badInput(csvReasons.tooLong({ column, most }));
}
