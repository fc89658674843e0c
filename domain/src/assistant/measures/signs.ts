import type { Clues } from '../language/clues';
import { type NameKind, Unclear } from '../query';
import { unclear } from '../unclear';

export const noSubject = (): Unclear => new Unclear(unclear.noSubject());

export const twoSubjects = (): Unclear => new Unclear(unclear.twoSubjects());

/** A kind of piece stands for "pieces", as in "how many coats". */
export const aboutPieces = (clues: Clues): boolean =>
  clues.has('piece') || clues.hasFilter('title', 'sku');

/** By the word, or by someone's name. */
export const mentions = (clues: Clues, kind: NameKind): boolean =>
  clues.has(kind) || clues.hasFilter(kind);

export const saysMoney = (clues: Clues): boolean =>
  clues.says('money|argent|(?<!\\d )€');

export const saysUnsold = (clues: Clues): boolean =>
  clues.says('unsold|still|left|remain\\w*|invendue?s?|encore|reste\\w*');

const countedNouns = {
  piece: 'items|pieces|articles|things|units|products|garments|unites|produits',
  sale: 'sales|transactions|ventes',
  refund: 'refunds|returns|remboursements|retours',
};

/** Whether a ranking is by how many rather than how much: "most pieces", "le plus de ventes". */
export const ranksByCount = (
  clues: Clues,
  noun: keyof typeof countedNouns,
): boolean =>
  clues.says(
    `(?:most|fewest|least|plus de?|moins de?) (?:_ )?(?:${countedNouns[noun]})`,
  );
