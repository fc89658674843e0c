import { badInput } from '../api/refusal';
import { quoted } from '../csv/records';
import type { Condition } from '../items/schemas';
import { fold, searchWords } from '../text/words';
import { MONTH } from '../time/month-names';

const MAX_QUANTITY = 1000;

const conditionWords: [Condition, RegExp][] = [
  [
    'very_good',
    /^(very good|tres bon|tbe|excellent|like new|as new|mint|comme neu|parfait|new without|new w o|neuf sans|nwot|great)/,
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
  /^(sold|returned|given back|donated|lost|stolen|out of stock|merged|archived|(vendu|rendu|perdu|restitue|retourne|recupere|repris|donne|vole|epuise|archive)e?s?)\b/.test(
    plain(status),
  );

export const isOnSale = (status: string): boolean =>
  /^(|in stock|on sale|for sale|available|unsold|active|draft|en (stock|vente|rayon|boutique|depot)|a vendre|dispo(nible)?|invendue?|actif)$/.test(
    plain(status),
  );

/** A “Sold” column holds a tick, a yes, a date or a price; anything but a no. */
export const saysSold = (cell: string): boolean =>
  !/^(|-|n|no|non|false|faux|n\/a|☐|[€ ]*0([.,]0+)?[€ ]*)$/i.test(cell);

export const isTotalLabel = (cell: string): boolean =>
  /^(grand |sous |sub ?)?((total|totals|totaux)\b(?! look)|(somme|sum)$)/.test(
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

const SIZE_AS_DATE = new RegExp(
  `^(\\d{1,2}-${MONTH}\\.?|${MONTH}\\.?-\\d\\d|\\d{1,2}/\\d{1,2}/\\d{4})$`,
);

/** A spreadsheet takes the size 10/12 for a day of the year. */
export function readSize(cell: string): string {
  if (!SIZE_AS_DATE.test(fold(cell))) return cell;
  throw badInput(
    `The spreadsheet turned its size into the date ${quoted(cell)}. Format that column as text, type the size again, and save.`,
  );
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
