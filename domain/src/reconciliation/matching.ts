import type { Pause } from '../csv/rows';

import type { Movement, StatementRow } from './schemas';
import { eachInSteps, groupInSteps } from './steps';
import { groupBy } from './totals';

const DAY = 24 * 60;

interface Side<T> {
  value: T;
  /** On the shop's wall clock. */
  minute: number;
  matched: boolean;
}

async function sideOf<T extends Movement>(
  values: readonly T[],
  pause?: Pause,
): Promise<Side<T>[]> {
  const side: Side<T>[] = [];
  await eachInSteps(values, pause, value => {
    const minute =
      Date.parse(`${value.day}T${value.time ?? '12:00'}Z`) / 60_000;
    side.push({ value, minute, matched: false });
  });
  return side.sort((a, b) => a.minute - b.minute);
}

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
export async function unmatched<
  Ours extends Movement & { id: string },
  Theirs extends Movement,
>(
  entries: readonly Ours[],
  rows: readonly Theirs[],
  pause?: Pause,
): Promise<{ entries: Ours[]; rows: Theirs[] }> {
  let ours = await sideOf(entries, pause);
  let theirs = await sideOf(rows, pause);
  for (const { ourKey, theirKey, withinMinutes } of PASSES) {
    const candidates = await groupInSteps(theirs, pause, row =>
      theirKey(row.value),
    );
    const groups = await groupInSteps(ours, pause, entry =>
      ourKey(entry.value),
    );
    await eachInSteps(groups, pause, ([key, group]) => {
      if (key) pairUp(group, candidates.get(key) ?? [], withinMinutes);
    });
    ours = ours.filter(entry => !entry.matched);
    theirs = theirs.filter(row => !row.matched);
  }
  return {
    entries: ours.map(entry => entry.value),
    rows: theirs.map(row => row.value),
  };
}

const identity = ({ day, time, amount, reference }: Movement) =>
  [day, time, amount, plain(reference)].join(' ');

const isBare = ({ time, reference }: Movement) => !time && !reference;

/** The rows of `later` that `earlier` lacks, twins counted one by one. */
async function notAmong<T extends Movement>(
  later: readonly T[],
  earlier: readonly Movement[],
  pause?: Pause,
): Promise<T[]> {
  const known = await groupInSteps(earlier, pause, identity);
  const fresh: T[] = [];
  await eachInSteps(later, pause, row => {
    if (!known.get(identity(row))?.pop()) fresh.push(row);
  });
  return fresh;
}

/**
 * Rows of only a day and an amount may be two providers' by chance. They are
 * one's when, on every day that both lists cover, one holds all of the other's.
 */
async function agreeOnSharedDays(
  one: readonly Movement[],
  other: readonly Movement[],
  pause?: Pause,
) {
  const byDay = [one, other].map(rows => groupBy(rows, row => row.day));
  const days = byDay.map(rows => [...rows.keys()].sort());
  const isShared = (day: string) =>
    days.every(list => day >= (list[0] ?? '') && day <= (list.at(-1) ?? ''));
  for (const day of days.flat().filter(isShared)) {
    const [ours = [], theirs = []] = byDay.map(rows => rows.get(day));
    const [onlyOurs] = await notAmong(ours, theirs, pause);
    const [onlyTheirs] = await notAmong(theirs, ours, pause);
    if (onlyOurs && onlyTheirs) return false;
  }
  return true;
}

type Merged = Movement & Pick<StatementRow, 'refundedSoFar'>;

/** A later export's refunded amount includes an earlier one's. */
function withLatestRefunded<T extends Merged>(rows: T[]): T[] {
  const isTotal = (row: T) => row.refundedSoFar && row.reference;
  const rising = rows.filter(isTotal).sort((a, b) => b.amount - a.amount);
  const latest = new Map(rising.map(row => [row.reference, row]));
  return rows.filter(row => !isTotal(row) || latest.get(row.reference) === row);
}

/** The rows of several statements. One that two share, as a mid-month and a full export do, counts once. */
export async function mergeStatements<T extends Merged>(
  statements: readonly (readonly T[])[],
  pause?: Pause,
): Promise<T[]> {
  if (statements.length === 1) return statements.flat();
  let identified: T[] = [];
  let bareByProvider: T[][] = [];
  for (const rows of statements) {
    const fresh = await notAmong(
      rows.filter(row => !isBare(row)),
      identified,
      pause,
    );
    identified = identified.concat(fresh);
    const bare = rows.filter(isBare);
    const overlapping: T[][] = [];
    for (const known of bareByProvider) {
      if (await agreeOnSharedDays(known, bare, pause)) overlapping.push(known);
    }
    const others = bareByProvider.filter(known => !overlapping.includes(known));
    const known = overlapping.flat();
    bareByProvider = [
      ...others,
      known.concat(await notAmong(bare, known, pause)),
    ];
  }
  return withLatestRefunded(identified).concat(bareByProvider.flat());
}
