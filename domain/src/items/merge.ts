import { z } from 'zod';

import { id } from '../api/fields';
import { badInput, conflict } from '../api/refusal';

import { editItem } from './drafts';
import { requireOnShelf } from './give-back';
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
});
export type MergeRequest = z.infer<typeof mergeRequest>;

/** Gives `[kept, merged]`. Asked again, it gives both back unchanged. */
export function mergePair(
  kept: Item,
  other: Item,
  fields: MergeRequest['fields'],
  now: string,
): [Item, Item] {
  if (kept.id === other.id) throw badInput('Choose two different pieces.');
  if (other.mergedIntoId === kept.id) return [kept, other];
  requireOnShelf(kept);
  requireOnShelf(other);
  if (kept.consignorId !== other.consignorId) {
    throw conflict(
      'different_owners',
      'Only pieces with the same owner can be merged.',
    );
  }
  return [
    editItem(kept, fields, now),
    { ...other, status: 'merged', mergedIntoId: kept.id, updatedAt: now },
  ];
}
