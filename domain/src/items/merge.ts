import { z } from 'zod';

import { id } from '../api/fields';
import { badInput, conflict, type Refusal } from '../api/refusal';

import { editItem } from './drafts';
import { isOnShelf, notOnShelf } from './give-back';
import { withTwinLabel } from './label';
import { itemsReasons } from './reasons';
import { type Item, itemFields } from './schemas';

export const mergeableFields = itemFields.pick({
  title: true,
  brand: true,
  size: true,
  condition: true,
  photos: true,
  purchasePrice: true,
  salePrice: true,
  vatScheme: true,
});

export const mergeRequest = z.object({
  otherId: id,
  /** The values that the kept piece takes. */
  fields: mergeableFields.partial().default({}),
  /** Both records as they were when those values were chosen. Edits made since are kept. */
  base: z.object({ kept: mergeableFields, other: mergeableFields }).optional(),
  /** With `base`: a merge that is sent again under this id is not applied again. */
  editId: id.optional(),
});
export type MergeRequest = z.infer<typeof mergeRequest>;

/** Why two pieces cannot be merged, or null if they can. */
export function mergeProblem(kept: Item, other: Item): Refusal | null {
  if (kept.id === other.id) return badInput(itemsReasons.samePiece());
  const away = [kept, other].find(item => !isOnShelf(item));
  if (away) return notOnShelf(away);
  return kept.consignorId === other.consignorId
    ? null
    : conflict('different_owners', itemsReasons.differentOwners());
}

/** Gives `[kept, merged]`. Asked again, it gives both back unchanged. */
export function mergePair(
  kept: Item,
  other: Item,
  fields: MergeRequest['fields'],
  now: string,
): [Item, Item] {
  if (other.mergedIntoId === kept.id) return [kept, other];
  const problem = mergeProblem(kept, other);
  if (problem) throw problem;
  return [
    {
      ...withTwinLabel(editItem(kept, fields, now), other),
      // What was agreed with the consignor holds, whichever record is kept.
      commissionPct: kept.commissionPct ?? other.commissionPct,
      depositedOn: kept.depositedOn ?? other.depositedOn,
      updatedAt: now,
    },
    { ...other, status: 'merged', mergedIntoId: kept.id, updatedAt: now },
  ];
}
