import { plainWords } from '../csv/mapping';
import type { Pause } from '../csv/rows';
import type { Item } from '../items/schemas';
import { areCloseTexts } from '../text/close-texts';

type Described = Pick<
  Item,
  | 'code'
  | 'title'
  | 'brand'
  | 'size'
  | 'salePrice'
  | 'consignorId'
  | 'depositedOn'
>;

/** A row or a piece, as the two are compared. */
export interface Look {
  code: string;
  title: string;
  brand: string;
  size: string;
  price: number;
  owner: string;
  day: string;
}

export const lookOf = (piece: Described): Look => ({
  // A spreadsheet drops leading zeros.
  code: plainWords(piece.code ?? '').replace(/^0+(?=.)/, ''),
  title: plainWords(piece.title),
  brand: plainWords(piece.brand),
  size: plainWords(piece.size),
  price: piece.salePrice,
  owner: piece.consignorId ?? '',
  day: piece.depositedOn ?? '',
});

/** The same, or missing on one side, as when a column was not read the first time. */
const agree = (one: string, other: string) => !one || !other || one === other;

interface Setting {
  /** Most of the file is known, so it is an earlier one, mended. */
  isRevision: boolean;
  /** Those that several consignors use, as when each numbers their pieces from 1. */
  sharedCodes: ReadonlySet<string>;
}

interface Rule {
  same: (keyof Look)[];
  and(row: Look, piece: Look, setting: Setting): boolean;
}

const codesAgree = (row: Look, piece: Look) => agree(row.code, piece.code);
const ownersAgree = (row: Look, piece: Look) => agree(row.owner, piece.owner);
/** More than a bare “Robe”, which anyone may bring. */
const isDetailed = ({ title, brand }: Look) =>
  brand !== '' || title.includes(' ');

// The surest first.
const rules: Rule[] = [
  { same: ['code', 'owner'], and: row => row.code !== '' },
  { same: ['title', 'brand', 'size', 'owner'], and: codesAgree },
  {
    same: ['code', 'title', 'price'],
    and: (row, piece, { isRevision }) =>
      ownersAgree(row, piece) || row.code !== '' || isRevision,
  },
  {
    same: ['code'],
    and: (row, piece) =>
      row.code !== '' &&
      ownersAgree(row, piece) &&
      (row.price === piece.price || areCloseTexts(row.title, piece.title)),
  },
  {
    same: ['title', 'price'],
    and: (row, piece, { isRevision }) =>
      ownersAgree(row, piece) && (isRevision || codesAgree(row, piece)),
  },
  {
    same: ['title'],
    and: (row, piece, { isRevision }) =>
      ownersAgree(row, piece) &&
      codesAgree(row, piece) &&
      (isRevision ||
        (agree(row.brand, piece.brand) && agree(row.size, piece.size))),
  },
  {
    same: ['brand', 'size', 'price', 'owner'],
    and: (row, piece, { isRevision }) =>
      codesAgree(row, piece) &&
      (isRevision ||
        Boolean(row.brand && row.owner) ||
        areCloseTexts(row.title, piece.title)),
  },
  {
    same: ['brand', 'size', 'owner'],
    and: (row, piece, { isRevision }) =>
      isRevision &&
      codesAgree(row, piece) &&
      areCloseTexts(row.title, piece.title),
  },
  // What is left may be a piece whose consignor was mended.
  {
    same: ['code'],
    and: (row, piece, { sharedCodes }) =>
      row.code !== '' &&
      !sharedCodes.has(row.code) &&
      areCloseTexts(row.title, piece.title),
  },
  {
    same: ['code', 'title', 'brand', 'size'],
    and: (row, _, { isRevision }) =>
      isRevision || (row.code !== '' && isDetailed(row)),
  },
  {
    same: ['title', 'brand', 'size', 'price'],
    and: (row, piece) => codesAgree(row, piece) && agree(row.day, piece.day),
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

  const sharedCodes = new Set<string>();
  const owners = new Map<string, string>();
  for (const { code, owner } of pieces) {
    if (isTimeToPause(1)) await pause?.();
    if (!code || !owner) continue;
    if ((owners.get(code) ?? owner) !== owner) sharedCodes.add(code);
    owners.set(code, owner);
  }
  owners.clear();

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
    const setting = { isRevision, sharedCodes };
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
        if (!and(look, piece, setting)) continue;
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
