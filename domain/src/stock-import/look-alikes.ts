import { plainWords } from '../csv/mapping';
import type { Pause } from '../csv/rows';
import type { Item } from '../items/schemas';

type Described = Pick<
  Item,
  'code' | 'title' | 'brand' | 'size' | 'salePrice' | 'consignorId'
>;

/** A row or a piece, as the two are compared. */
export interface Look {
  code: string;
  title: string;
  brand: string;
  size: string;
  price: number;
  owner: string;
}

export const lookOf = (piece: Described): Look => ({
  // A spreadsheet drops leading zeros.
  code: plainWords(piece.code ?? '').replace(/^0+(?=.)/, ''),
  title: plainWords(piece.title),
  brand: plainWords(piece.brand),
  size: plainWords(piece.size),
  price: piece.salePrice,
  owner: piece.consignorId ?? '',
});

/** The same, or missing on one side, as when a column was not read the first time. */
const agree = (one: string, other: string) => !one || !other || one === other;

/** One title has words added, or a letter or two changed in one place. */
function areCloseTitles(one: string, other: string): boolean {
  const [short, long] = one.length < other.length ? [one, other] : [other, one];
  const words = long.split(' ');
  if (short.split(' ').every(word => words.includes(word))) return true;
  let [start, end] = [0, 0];
  while (start < short.length && short[start] === long[start]) start += 1;
  while (start + end < short.length && short.at(-1 - end) === long.at(-1 - end))
    end += 1;
  const changed = long.slice(start, long.length - end);
  return changed.length <= Math.min(2, long.length / 3) && !/\d/.test(changed);
}

interface Rule {
  same: (keyof Look)[];
  /** `isRevision`: most of the file is known, so it is an earlier one, mended. */
  and(row: Look, piece: Look, isRevision: boolean): boolean;
}

const codesAgree = (row: Look, piece: Look) => agree(row.code, piece.code);
const ownersAgree = (row: Look, piece: Look) => agree(row.owner, piece.owner);

// The surest first. Each consignor may number their own pieces from 1.
const rules: Rule[] = [
  { same: ['code', 'owner'], and: row => row.code !== '' },
  { same: ['title', 'brand', 'size', 'owner'], and: codesAgree },
  {
    same: ['code', 'title', 'price'],
    and: (row, piece, isRevision) =>
      ownersAgree(row, piece) || row.code !== '' || isRevision,
  },
  {
    same: ['code'],
    and: (row, piece) =>
      row.code !== '' &&
      ownersAgree(row, piece) &&
      (row.price === piece.price || areCloseTitles(row.title, piece.title)),
  },
  {
    same: ['title', 'price'],
    and: (row, piece, isRevision) =>
      ownersAgree(row, piece) && (isRevision || codesAgree(row, piece)),
  },
  {
    same: ['title'],
    and: (row, piece, isRevision) =>
      ownersAgree(row, piece) &&
      codesAgree(row, piece) &&
      (isRevision ||
        (agree(row.brand, piece.brand) && agree(row.size, piece.size))),
  },
  {
    same: ['brand', 'size', 'price', 'owner'],
    and: (row, piece, isRevision) =>
      codesAgree(row, piece) &&
      (isRevision ||
        Boolean(row.brand && row.owner) ||
        areCloseTitles(row.title, piece.title)),
  },
  {
    same: ['brand', 'size', 'owner'],
    and: (row, piece, isRevision) =>
      isRevision &&
      codesAgree(row, piece) &&
      areCloseTitles(row.title, piece.title),
  },
];

/** As the key of a map, a small number takes a tenth of a text's memory. */
function smallHash(text: string): number {
  let hash = 0;
  for (let at = 0; at < text.length; at += 1)
    hash = (hash * 131 + text.charCodeAt(at)) % 1_073_741_789;
  return hash;
}

/** How many pieces of one group a row is compared with. */
const MOST_COMPARED = 100;
const STEPS_BETWEEN_PAUSES = 2000;

/**
 * For each row, the known pieces that it may be: at most `wanted`, and each
 * piece for one row only. `certain` counts the file's other, surely known rows.
 */
export async function findLookAlikes<Row extends Described, Piece extends Look>(
  rows: readonly Row[],
  pieces: readonly Piece[],
  {
    wanted,
    certain,
    pause,
  }: {
    wanted: (row: Row) => number;
    certain: number;
    pause?: Pause;
  },
): Promise<Map<Row, Piece[]>> {
  const found = new Map<Row, Piece[]>();
  const taken = new Set<Piece>();
  let steps = 0;
  function isTimeToPause(more: number) {
    steps += more;
    if (steps < STEPS_BETWEEN_PAUSES) return false;
    steps = 0;
    return true;
  }

  for (const { same, and } of rules) {
    if (taken.size === pieces.length) break;
    const keyOf = (look: Look) =>
      smallHash(same.map(name => look[name]).join());
    const groups = new Map<number, Piece[]>();
    for (const piece of pieces) {
      if (taken.has(piece)) continue;
      const key = keyOf(piece);
      if (!groups.get(key)?.push(piece)) groups.set(key, [piece]);
      if (isTimeToPause(1)) await pause?.();
    }

    const isRevision = 2 * (certain + found.size) >= certain + rows.length;
    for (const row of rows) {
      let own = found.get(row) ?? [];
      if (own.length === wanted(row)) continue;
      const look = lookOf(row);
      const group = groups.get(keyOf(look)) ?? [];
      const last = Math.max(0, group.length - MOST_COMPARED - wanted(row));
      const compared = group.length - last;
      for (let at = group.length - 1; at >= last; at -= 1) {
        const piece = group[at];
        if (own.length === wanted(row)) break;
        if (!piece || same.some(name => piece[name] !== look[name])) continue;
        if (!and(look, piece, isRevision)) continue;
        group.splice(at, 1);
        taken.add(piece);
        own = own.concat(piece);
        found.set(row, own);
      }
      if (isTimeToPause(10 + compared)) await pause?.();
    }
  }
  return found;
}
