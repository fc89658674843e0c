import { badInput } from '../api/refusal';
import { quoted } from '../csv/records';
import type { Condition } from '../items/schemas';
import { searchWords } from '../text/words';

const MAX_QUANTITY = 1000;

const conditionWords: [Condition, RegExp][] = [
  [
    'very_good',
    /^(very good|tres bon|tbe|excellent|like new|as new|mint|comme neu|parfait|new without|neuf sans|nwot|great)/,
  ],
  ['new_tags', /^(new|brand new|neuf|neuve|nwt|bnwt|etat neuf)\b/],
  ['good', /^(good|bon|be)\b/],
  [
    'fair',
    /^(fair|satisfa|correct|etat correct|moyen|etat moyen|passable|acceptable|worn|use$)/,
  ],
];

const plain = (cell: string) => searchWords(cell).join(' ');

export const readCondition = (cell: string): Condition | null =>
  conditionWords.find(([, words]) => words.test(plain(cell)))?.[0] ?? null;

export const hasLeftStock = (status: string): boolean =>
  /^(sold|vendue?s?|returned|given back|rendue?|restituee?|merged|archived)\b/.test(
    plain(status),
  );

export const isTotalLabel = (cell: string): boolean =>
  /^(grand |sous |sub ?)?(total|totals|totaux|somme|sum)( general| ttc| stock)?$/.test(
    plain(cell),
  );

export function readQuantity(cell: string): number {
  if (cell === '') return 1;
  // Three zeros after the mark may be thousands.
  const quantity = Number(/^\+?(-?\d+)(?:[.,]00?)?$/.exec(cell)?.[1]);
  if (Number.isNaN(quantity)) {
    throw badInput(`The quantity ${quoted(cell)} is not a plain whole number.`);
  }
  if (quantity < 1) throw badInput(`Its quantity is ${quantity}.`);
  if (quantity > MAX_QUANTITY) {
    throw badInput('A row can make at most 1,000 pieces.');
  }
  return quantity;
}

/** Exports keep leading zeros by writing `'0123` or `="0123"`. */
export function readCode(cell: string): string | null {
  if (/^\d([.,]\d+)?E\+\d+$/i.test(cell)) {
    throw badInput(
      `The spreadsheet shortened its code to ${quoted(
        cell,
      )}. Format that column as text, with the whole codes, and save again.`,
    );
  }
  return cell.replace(/^'|^="|"$/g, '') || null;
}
