import { badInput } from '../api/refusal';
import { entryTime } from '../items/drafts';
import type { ItemDraft } from '../items/schemas';
import { spread, sum } from '../money/arithmetic';
import { formatMoney } from '../money/format';
import { unknownSeller } from '../police-register/lines';

import type { Lot, LotDraft } from './schemas';

export const equalCosts = (totalCost: number, count: number): number[] =>
  spread(totalCost, Array<number>(count).fill(1));

/** Why these costs do not make the total, or null if they do. */
export function splitProblem(
  totalCost: number,
  costs: readonly number[],
): string | null {
  const left = totalCost - sum(costs);
  if (left === 0) return null;
  return left > 0
    ? `${formatMoney(left)} of the total is left to share out.`
    : `The pieces cost ${formatMoney(-left)} more than the total.`;
}

export const newLot = (draft: LotDraft, now: string): Lot => ({
  id: draft.id,
  supplier: draft.supplier,
  totalCost: draft.totalCost,
  splitMode: draft.splitMode,
  createdAt: entryTime(draft.entry?.enteredAt, now),
});

/** The lot's pieces, each with its share of the cost and the supplier as seller. */
export function lotItemDrafts(draft: LotDraft): ItemDraft[] {
  const costs =
    draft.splitMode === 'equal'
      ? equalCosts(draft.totalCost, draft.items.length)
      : draft.items.map(item => item.purchasePrice ?? 0);
  const problem = splitProblem(draft.totalCost, costs);
  if (problem) throw badInput(problem);
  const seller = draft.entry?.seller ?? unknownSeller;
  const entry = {
    ...draft.entry,
    seller: { ...seller, name: seller.name || draft.supplier },
  };
  return draft.items.map((item, index) => ({
    ...item,
    purchasePrice: costs[index],
    lotId: draft.id,
    entry,
  }));
}
