import type { Tally } from '@consign/domain/assistant/tallies';

import type { Scan } from '../copies/scan';
import type { Columns } from '../copies/source';

/** Makes, for one group, what gives the amount that each row adds to it. */
export type Term = () => () => number;

export const summed =
  (amount: () => number): Term =>
  () =>
    amount;

/** Counts each receipt once in a group. 0 stands for no receipt. */
export const receipts =
  (receipt: () => number, sign: () => number): Term =>
  () => {
    const seen = new Set<number>();
    return () => {
      const [number, step] = [receipt(), sign()];
      // A void has the number of the sale that it takes back.
      if (number * step === 0 || seen.has(number * step)) return 0;
      seen.add(number * step);
      return step;
    };
  };

/** One tally for each `key` in a scan. `top` is its first term less the others. */
export async function addUp<C extends Columns>(
  scan: Scan<C>,
  { key, top, per }: { key?: () => string; top: Term[]; per?: Term },
): Promise<Tally[]> {
  const open = (name: string) => ({
    tally: { key: name, label: '', top: 0, per: 0 },
    terms: top.map(term => term()),
    per: per?.(),
  });
  const groups = new Map<string, ReturnType<typeof open>>();
  await scan.run(() => {
    const name = key?.() ?? '';
    let group = groups.get(name);
    if (!group) groups.set(name, (group = open(name)));
    let sign = 1;
    for (const term of group.terms) {
      group.tally.top += sign * term();
      sign = -1;
    }
    if (group.per) group.tally.per += group.per();
  });
  return [...groups.values()].map(({ tally }) => tally);
}
