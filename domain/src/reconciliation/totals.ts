import { percentOf, sum } from '../money/arithmetic';

import type {
  CardEntry,
  CardMark,
  CardTotals,
  Reconciliation,
} from './schemas';

/** Rounded once for each payment, as providers do. A refund has no fee and gives none back. */
export const feeOn = (
  amount: number,
  { feePercent, feeFixed }: { feePercent: number; feeFixed: number },
): number => (amount > 0 ? percentOf(amount, feePercent) + feeFixed : 0);

export function totalsOf(entries: readonly CardEntry[]): CardTotals {
  const paid = entries.filter(entry => entry.paid);
  const taken = paid.filter(entry => entry.amount > 0);
  const gross = sum(taken.map(entry => entry.amount));
  const refunds = gross - sum(paid.map(entry => entry.amount));
  const fees = sum(paid.map(entry => entry.fee));
  const marked = (mark: CardMark) =>
    entries.filter(entry => entry.mark === mark).length;
  return {
    payments: taken.length,
    gross,
    refunds,
    fees,
    net: gross - refunds - fees,
    handConfirmed: marked('handConfirmed'),
    unverified: marked('unverified'),
    unsettled: marked('unsettled'),
  };
}

export type Groups<T> = Map<string, [T, ...T[]]>;

export function addToGroup<T>(groups: Groups<T>, key: string, value: T): void {
  const group = groups.get(key);
  if (group) group.push(value);
  else groups.set(key, [value]);
}

/** The values under each key, in the order met. */
export function groupBy<T>(
  values: readonly T[],
  keyOf: (value: T) => string,
): Groups<T> {
  const groups: Groups<T> = new Map();
  for (const value of values) addToGroup(groups, keyOf(value), value);
  return groups;
}

export const totalsByDevice = (
  entries: readonly CardEntry[],
): Reconciliation['devices'] =>
  [...groupBy(entries, entry => entry.deviceId ?? entry.method).values()]
    .map(group => {
      const [{ method, deviceId, deviceName }] = group;
      return { method, deviceId, deviceName, ...totalsOf(group) };
    })
    .sort((a, b) => a.deviceName.localeCompare(b.deviceName));

export const totalsByDay = (
  entries: readonly CardEntry[],
): Reconciliation['days'] =>
  [...groupBy(entries, entry => entry.day)].flatMap(([day, group]) =>
    totalsByDevice(group).map(totals => ({ day, ...totals })),
  );
