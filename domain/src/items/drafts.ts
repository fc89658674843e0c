import { badInput, conflict, type Refusal } from '../api/refusal';

import { itemsReasons } from './reasons';
import {
  type Item,
  type ItemDraft,
  type ItemFields,
  itemFields,
} from './schemas';

export const fieldNames = itemFields.keyof().options;

export const same = (a: unknown, b: unknown) =>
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

/** The editable fields of a piece or a draft. */
export const fieldsOf = (item: Partial<ItemFields>): Partial<ItemFields> =>
  changedFields({}, item);

type Owner = Pick<ItemFields, 'ownership' | 'consignorId'>;

/** Either field implies the other, so that they can never disagree. */
export function ownerAfter(
  consignorId: string | null,
  draft: Partial<ItemFields>,
): Owner {
  const named =
    draft.consignorId === undefined ? consignorId : draft.consignorId;
  if (draft.ownership === 'own' && draft.consignorId) {
    throw badInput(itemsReasons.ownWithConsignor());
  }
  if (draft.ownership === 'consigned' && !named) {
    throw badInput(itemsReasons.consignorNeeded());
  }
  return named && draft.ownership !== 'own'
    ? { ownership: 'consigned', consignorId: named }
    : { ownership: 'own', consignorId: null };
}

/** A draft, with what only an import can say of a piece. */
export interface NewPiece extends ItemDraft {
  imported?: Pick<Item, 'depositedOn' | 'commissionPct' | 'importId'>;
}

export interface NewItemFacts {
  shopId: string;
  /** The draft's own, or the next one of this device or server. */
  sku: string;
  now: string;
  suggestedPrice?: number | null;
}

/** A draft entering stock. It keeps the time at which its device saved it. */
export function newItem(draft: NewPiece, facts: NewItemFacts): Item {
  const { title, salePrice } = draft;
  if (title === undefined || salePrice === undefined) {
    throw badInput(itemsReasons.titleAndPriceNeeded(), {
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
    labelPrintedSize: draft.labelPrintedSize ?? null,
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
    offSaleReason: null,
    holdId: null,
    writeOffReason: null,
    writtenOffAt: null,
    depositedOn: draft.imported?.depositedOn ?? null,
    commissionPct: draft.imported?.commissionPct ?? null,
    importId: draft.imported?.importId ?? null,
    createdAt: entryTime(draft.entry?.enteredAt, facts.now),
    updatedAt: facts.now,
  };
}

/** A device's clock is believed, except when it is ahead. */
export function entryTime(claimed: string | undefined, now: string): string {
  const time = claimed && new Date(claimed).toISOString();
  return time && time < now ? time : now;
}

/** Why this field of the piece can no longer change, or null if it can. */
export function whyFixed(item: Item, field: keyof ItemFields): Refusal | null {
  const { id, title, status, popUpId } = item;
  const reason =
    field === 'salePrice' && status === 'sold'
      ? itemsReasons.priceFixed({ title })
      : field === 'consignorId' && (status !== 'in_stock' || popUpId)
        ? itemsReasons.ownerFixed({ title })
        : null;
  return reason && conflict('item_unavailable', reason, { itemIds: [id] });
}

/** A new size leaves the old one on the label, until a label is printed again. */
function labelSizeAfter(item: Item, edit: Partial<ItemFields>) {
  if (typeof edit.labelPrintedSize === 'string') return edit.labelPrintedSize;
  const printed =
    edit.labelPrintedPrice !== undefined && edit.labelPrintedSize === undefined;
  if (printed || item.labelPrintedPrice === null) return null;
  const resized = (edit.size ?? item.size) !== item.size;
  return item.labelPrintedSize ?? (resized ? item.size : null);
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
    labelPrintedSize: labelSizeAfter(item, edit),
  });
  const names = fieldNames.filter(name => name in changes);
  for (const name of names) {
    const refusal = whyFixed(item, name);
    if (refusal) throw refusal;
  }
  if (names.length === 0) return item;
  // A piece's own commission was agreed with its former consignor.
  const terms = 'consignorId' in changes && { commissionPct: null };
  return { ...item, ...changes, ...terms, updatedAt: now };
}
