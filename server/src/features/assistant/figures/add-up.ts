import type { Tally } from '@consign/domain/assistant/tallies';

import type { Scan } from '../copies/scan';
import type { Columns } from '../copies/source';

/** What the row that is being visited adds to its group, which is numbered from 1. */
export type Term = (group: number) => number;

/** Counts each receipt once in a group. 0 stands for no receipt. */
export function receipts(receipt: () => number, sign: () => number): Term {
  // Few receipts are in two groups, and an array is far faster than a set.
  let firstGroups = new Int32Array(1024);
  const others = new Set<number>();
  return group => {
    const step = sign();
    if (step === 0 || receipt() === 0) return 0;
    // A void has the number of the sale that it takes back.
    const place = 2 * receipt() + (step < 0 ? 1 : 0);
    if (place >= firstGroups.length) {
      const longer = new Int32Array(2 * place);
      longer.set(firstGroups);
      firstGroups = longer;
    }
    if (firstGroups[place] === group) return 0;
    const pair = group * 2 ** 32 + place;
    if (firstGroups[place] === 0) firstGroups[place] = group;
    else if (others.has(pair)) return 0;
    else others.add(pair);
    return step;
  };
}

/** One tally for each `key` in a scan. `top` is its first term less the others. */
export async function addUp<C extends Columns>(
  scan: Scan<C>,
  { key, top, per }: { key?: () => string; top: Term[]; per?: Term },
): Promise<Tally[]> {
  const groups = new Map<string, { number: number; tally: Tally }>();
  await scan.run(() => {
    const name = key?.() ?? '';
    let group = groups.get(name);
    if (!group) {
      const tally = { key: name, label: '', top: 0, per: 0 };
      groups.set(name, (group = { number: groups.size + 1, tally }));
    }
    let sign = 1;
    for (const term of top) {
      group.tally.top += sign * term(group.number);
      sign = -1;
    }
    if (per) group.tally.per += per(group.number);
  });
  return [...groups.values()].map(({ tally }) => tally);
}
