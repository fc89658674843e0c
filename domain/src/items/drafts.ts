import { badInput, conflict } from '../api/refusal';

import {
  type Item,
  type ItemDraft,
  type ItemFields,
  itemFields,
} from './schemas';

const fieldNames = itemFields.keyof().options;

const same = (a: unknown, b: unknown) =>
  a === b || (Array.isArray(a) && JSON.stringify(a) === JSON.stringify(b));

/** The fields of `after` that are given and differ: all that an edit sends. */
export function changedFields(
  before: Partial<ItemFields>,
  after: Partial<ItemFields>,
): Partial<ItemFields> {
  return Object.fromEntries(
    fieldNames
      .filter(
        name => after[name] !== undefined && !same(before[name], after[name]),
      )
      .map(name => [name, after[name]]),
  );
}

type Owner = Pick<ItemFields, 'ownership' | 'consignorId'>;

/** Either field implies the other, so that they can never disagree. */
function ownerAfter(
  consignorId: string | null,
  draft: Partial<ItemFields>,
): Owner {
  const named =
    draft.consignorId === undefined ? consignorId : draft.consignorId;
  if (draft.ownership === 'own' && draft.consignorId) {
    throw badInput('A piece that the shop owns cannot have a consignor.');
  }
  if (draft.ownership === 'consigned' && !named) {
    throw badInput('Choose the consignor of this piece.');
  }
  return named && draft.ownership !== 'own'
    ? { ownership: 'consigned', consignorId: named }
    : { ownership: 'own', consignorId: null };
}

export interface NewItemFacts {
  shopId: string;
  /** The draft's own, or the next one of this device or server. */
  sku: string;
  now: string;
  suggestedPrice?: number | null;
}

/** A draft entering stock. It keeps the time at which its device saved it. */
export function newItem(draft: ItemDraft, facts: NewItemFacts): Item {
  const { title, salePrice } = draft;
  if (title === undefined || salePrice === undefined) {
    throw badInput('A new piece needs a title and a sale price.', {
      itemId: draft.id,
    });
  }
  const { ownership, consignorId } = ownerAfter(null, draft);
  return {
    id: draft.id,
    shopId: facts.shopId,
    sku: facts.sku,
    title,
    brand: draft.brand ?? '',
    size: draft.size ?? '',
    condition: draft.condition ?? null,
    photos: draft.photos ?? [],
    purchasePrice: draft.purchasePrice ?? null,
    salePrice,
    labelPrintedPrice: draft.labelPrintedPrice ?? null,
    ownership,
    consignorId,
    vatScheme: draft.vatScheme ?? null,
    code: draft.code || null,
    status: 'in_stock',
    source: draft.source ?? (draft.lotId ? 'lot' : 'manual'),
    lotId: draft.lotId ?? null,
    suggestedPrice: facts.suggestedPrice ?? null,
    mergedIntoId: null,
    saleId: null,
    soldAt: null,
    soldPrice: null,
    popUpId: null,
    createdAt: entryTime(draft.entry?.enteredAt, facts.now),
    updatedAt: facts.now,
  };
}

/** A device's clock is believed, except when it is ahead. */
export function entryTime(claimed: string | undefined, now: string): string {
  const time = claimed && new Date(claimed).toISOString();
  return time && time < now ? time : now;
}

/** Applies the fields sent. Gives the same object back if nothing changes. */
export function editItem(
  item: Item,
  edit: Partial<ItemFields>,
  now: string,
): Item {
  const changes = changedFields(item, {
    ...edit,
    ...ownerAfter(item.consignorId, edit),
    code: edit.code === '' ? null : edit.code,
  });
  if (Object.keys(changes).length === 0) return item;
  if (
    'consignorId' in changes &&
    (item.status !== 'in_stock' || item.popUpId)
  ) {
    throw conflict(
      'item_unavailable',
      `The owner of “${item.title}” can change only while it is in stock here.`,
      { itemIds: [item.id] },
    );
  }
  return { ...item, ...changes, updatedAt: now };
}

/**
 * What a draft does to a piece that exists. A draft dated by a device is a
 * creation sent again, which must not undo the edits made since.
 */
export function applyDraft(item: Item, draft: ItemDraft, now: string): Item {
  if (!draft.entry?.enteredAt) return editItem(item, draft, now);
  // Two devices can check in one marketplace order, and each print its own SKU.
  const secondLabel = draft.sku !== item.sku && !item.code;
  return secondLabel ? editItem(item, { code: draft.sku }, now) : item;
}
