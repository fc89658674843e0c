import { percentOf } from '../money/arithmetic';

import type { CardEntry, CardTotals } from './schemas';

/** Rounded once for each payment, as providers do. A refund has no fee and gives none back. */
export const feeOn = (
  amount: number,
  { feePercent, feeFixed }: { feePercent: number; feeFixed: number },
): number => (amount > 0 ? percentOf(amount, feePercent) + feeFixed : 0);

export function totalsOf(entries: readonly CardEntry[]): CardTotals {
  const totals = {
    payments: 0,
    gross: 0,
    refunds: 0,
    fees: 0,
    handConfirmed: 0,
    unverified: 0,
    unsettled: 0,
  };
  for (const { amount, fee, paid, mark } of entries) {
    if (mark) totals[mark] += 1;
    if (!paid) continue;
    totals.fees += fee;
    totals.payments += amount > 0 ? 1 : 0;
    totals[amount > 0 ? 'gross' : 'refunds'] += Math.abs(amount);
  }
  return { ...totals, net: totals.gross - totals.refunds - totals.fees };
}

/** The values under each key, in the order met. */
export function groupBy<T>(
  values: readonly T[],
  keyOf: (value: T) => string,
): Map<string, [T, ...T[]]> {
  const groups = new Map<string, [T, ...T[]]>();
  for (const value of values) {
    const key = keyOf(value);
    const group = groups.get(key);
    if (group) group.push(value);
    else groups.set(key, [value]);
  }
  return groups;
}
