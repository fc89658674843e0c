import type { Movement } from './schemas';
import { groupBy } from './totals';

const DAY = 24 * 60;

interface Side<T> {
  value: T;
  /** On the shop's wall clock. */
  minute: number;
  matched: boolean;
}

const sideOf = <T extends Movement>(values: readonly T[]): Side<T>[] =>
  values
    .map(value => ({
      value,
      minute: Date.parse(`${value.day}T${value.time ?? '12:00'}Z`) / 60_000,
      matched: false,
    }))
    .sort((a, b) => a.minute - b.minute);

/** Spreadsheets drop leading zeros, and people change case. */
const plain = (reference: string) =>
  reference.toUpperCase().replace(/\s/g, '').replace(/^0+/, '');

interface Pass<Ours> {
  /** Movements can pair up when their keys are the same and not empty. */
  ourKey(entry: Ours): string;
  theirKey(row: Movement): string;
  withinMinutes: number;
}

const withAmount = (part: string, { amount }: Movement) =>
  part && `${part} ${amount}`;
const byReference = (movement: Movement) =>
  withAmount(plain(movement.reference), movement);
const byAmount = ({ amount }: Movement) => String(amount);
const byTime = (row: Movement) => (row.time ? byAmount(row) : '');

const PASSES: Pass<Movement & { id: string }>[] = [
  {
    ourKey: entry => withAmount(plain(entry.id), entry),
    theirKey: byReference,
    withinMinutes: Infinity,
  },
  // Slip numbers come round again, so the near ones pair up first.
  { ourKey: byReference, theirKey: byReference, withinMinutes: DAY },
  { ourKey: byReference, theirKey: byReference, withinMinutes: Infinity },
  { ourKey: byAmount, theirKey: byTime, withinMinutes: 2 },
  { ourKey: byAmount, theirKey: byTime, withinMinutes: 15 },
  // A statement in UTC that does not say so is up to two hours out in France.
  { ourKey: byAmount, theirKey: byTime, withinMinutes: 135 },
  {
    ourKey: entry => withAmount(entry.day, entry),
    theirKey: row => (row.time ? '' : withAmount(row.day, row)),
    withinMinutes: DAY,
  },
];

/** Both lists are in time order, so one walk finds the most pairs that there can be. */
function pairUp(
  ours: Side<Movement>[],
  theirs: Side<Movement>[],
  withinMinutes: number,
): void {
  let next = 0;
  for (const entry of ours) {
    let row = theirs[next];
    while (row && entry.minute - row.minute > withinMinutes)
      row = theirs[++next];
    if (!row || row.minute - entry.minute > withinMinutes) continue;
    entry.matched = row.matched = true;
    next += 1;
  }
}

/**
 * Pairs our payments with a statement's rows, by reference and then by amount
 * and time, and gives what is left. A pair always has the same amount, so a
 * mistyped one is left on both sides.
 */
export function unmatched<
  Ours extends Movement & { id: string },
  Theirs extends Movement,
>(
  entries: readonly Ours[],
  rows: readonly Theirs[],
): { entries: Ours[]; rows: Theirs[] } {
  let ours = sideOf(entries);
  let theirs = sideOf(rows);
  for (const { ourKey, theirKey, withinMinutes } of PASSES) {
    const candidates = groupBy(theirs, row => theirKey(row.value));
    for (const [key, group] of groupBy(ours, entry => ourKey(entry.value))) {
      if (key) pairUp(group, candidates.get(key) ?? [], withinMinutes);
    }
    ours = ours.filter(entry => !entry.matched);
    theirs = theirs.filter(row => !row.matched);
  }
  return {
    entries: ours.map(entry => entry.value),
    rows: theirs.map(row => row.value),
  };
}

/**
 * The rows of several statements. A row that two of them share, as a mid-month
 * and a full export do, counts once, if a time or a reference identifies it.
 */
export function mergeStatements<T extends Movement>(
  statements: readonly (readonly T[])[],
): T[] {
  const merged: T[] = [];
  const kept = new Map<string, number>();
  const identity = ({ day, time, amount, reference }: Movement) =>
    time || reference ? [day, time, amount, plain(reference)].join(' ') : '';
  for (const rows of statements) {
    for (const [key, same] of groupBy(rows, identity)) {
      const known = key ? (kept.get(key) ?? 0) : 0;
      for (const row of same.slice(known)) merged.push(row);
      kept.set(key, Math.max(known, same.length));
    }
  }
  return merged;
}
