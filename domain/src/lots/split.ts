import { badInput } from '../api/refusal';
import { entryTime } from '../items/drafts';
import type { Item, ItemDraft } from '../items/schemas';
import type { Reason } from '../language/reason';
import { spread, sum } from '../money/arithmetic';
import { unknownSeller } from '../police-register/lines';

import { lotsReasons } from './reasons';
import type { Lot, LotDraft } from './schemas';

export const equalCosts = (totalCost: number, count: number): number[] =>
  spread(totalCost, Array<number>(count).fill(1));

/** Why these costs do not make the total, or null if they do. */
export function splitProblem(
  totalCost: number,
  costs: readonly number[],
): Reason | null {
  const left = totalCost - sum(costs);
  if (left === 0) return null;
  return left > 0
    ? lotsReasons.costsShort({ cents: left })
    : lotsReasons.costsOver({ cents: -left });
}

type Costed = Pick<Item, 'id' | 'purchasePrice' | 'status'>;

/** A record that was merged away is no piece of its own, and bears no cost. */
const bearingCost = (pieces: readonly Costed[]) =>
  pieces.filter(piece => piece.status !== 'merged');

const costsOf = (pieces: readonly Costed[]) =>
  pieces.map(piece => piece.purchasePrice ?? 0);

export const lotProblem = (
  lot: Lot,
  pieces: readonly Costed[],
): Reason | null => splitProblem(lot.totalCost, costsOf(bearingCost(pieces)));

/**
 * New costs for the pieces in stock, but for `exceptId`, in their present
 * proportions, that make the lot's total again. Null if none could.
 */
export function costsToBalance(
  lot: Lot,
  pieces: readonly Costed[],
  exceptId?: string,
): ItemDraft[] | null {
  const counted = bearingCost(pieces);
  const free = counted.filter(
    ({ id, status }) => status === 'in_stock' && id !== exceptId,
  );
  const weights = costsOf(free);
  const left = lot.totalCost - sum(costsOf(counted)) + sum(weights);
  if (free.length === 0 || left < 0) return null;
  const costs =
    sum(weights) > 0 ? spread(left, weights) : equalCosts(left, free.length);
  return free.map(({ id }, index) => ({ id, purchasePrice: costs[index] }));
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
