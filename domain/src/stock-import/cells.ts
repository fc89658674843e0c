import { badInput } from '../api/refusal';
import { saysNo } from '../csv/cells';
import { plainWords } from '../csv/mapping';
import { quoting } from '../csv/records';
import type { Condition } from '../items/schemas';
import { fold } from '../text/words';
import { MONTH } from '../time/month-names';

import { stockImportReasons as reasons } from './reasons';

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

export function readCondition(cell: string): Condition | null {
  const words = plainWords(cell);
  return conditionWords.find(([, known]) => known.test(words))?.[0] ?? null;
}

export const hasLeftStock = (status: string): boolean =>
  /^(sold|paid|settled|returned|given back|picked up|donated|lost|stolen|written off|out of stock|merged|archived|deleted|a payer|a regler|(vendu|rendu|paye|regle|reverse|sorti|retire|perdu|restitue|retourne|recupere|repris|donne|vole|epuise|archive|supprime)e?s?)\b/.test(
    plainWords(status),
  );

export const isOnSale = (status: string): boolean =>
  /^(|in stock|on sale|for sale|available|unsold|active|draft|unlisted|published|in store|on floor|en (stock|vente|rayon|boutique|magasin|vitrine|depot|ligne|cours)|stock|depot|a vendre|dispo(nible)?|(invendu|non vendu|depose)e?|actif)$/.test(
    plainWords(status),
  );

export function readQuantity(cell: string): number {
  if (/^(|y|yes|oui|true|vrai)$/i.test(cell)) return 1;
  // Three zeros after the mark may be thousands.
  const digits = /^\+?(-?\d+)(?:[.,](?:00?|0{4,}))?$/.exec(cell)?.[1];
  const quantity = saysNo(cell) ? 0 : Number(digits);
  if (Number.isNaN(quantity))
    throw badInput(reasons.notAQuantity(quoting(cell)));
  if (quantity < 1) throw badInput(reasons.noneLeft({ quantity }));
  if (quantity > MAX_QUANTITY) throw badInput(reasons.quantityTooHigh());
  return quantity;
}

const SIZE_AS_DATE = new RegExp(
  `^(\\d{1,2}-${MONTH}\\.?|${MONTH}\\.?-\\d\\d|\\d{1,2}/\\d{1,2}/\\d{4}|\\d{4}-\\d\\d-\\d\\d)$`,
);

/** A spreadsheet takes the size 10/12 for a day of the year. */
export function readSize(cell: string): string {
  if (cell.length < 5 || !SIZE_AS_DATE.test(fold(cell))) return cell;
  throw badInput(reasons.sizeAsDate(quoting(cell)));
}

/** A till's variation is a size, more of the title, or its word for none. */
export function withVariation(
  title: string,
  size: string,
  variation: string,
): { title: string; size: string } {
  if (/^(|regular|standard|normal|de base|default)$/i.test(variation))
    return { title, size };
  const isSize = /^(t?\d[\d.,/ -]*(ans|mois)?|x*[sml]|\dx[sl]|tu)$/i;
  return !size && isSize.test(variation)
    ? { title, size: variation }
    : { title: `${title}, ${variation}`, size };
}
