import { z } from 'zod';

import { cents, id } from '@consign/domain/api/fields';
import {
  condition,
  type Item,
  type ItemDraft,
  itemDraft,
  itemFields,
} from '@consign/domain/items/schemas';
import { paidBy } from '@consign/domain/police-register/schemas';

import {
  blankEntry,
  entryForm,
} from '@app/features/police-register/entry-form';

import type { ItemPrefill } from './params';

/** An amount field is null while empty. */
export const neededAmount = cents.nullable().pipe(cents);

export const itemForm = itemFields
  .omit({ labelPrintedPrice: true, labelPrintedSize: true })
  .extend({ salePrice: neededAmount, entry: entryForm })
  .refine(values => values.ownership === 'own' || values.consignorId, {
    path: ['consignorId'],
    error: /* i18n */ 'Choose a consignor',
    // Shown together with the other fields' errors.
    when: () => true,
  });
export type ItemValues = z.input<typeof itemForm>;
export type CheckedValues = z.output<typeof itemForm>;

export const valuesOf = (item: Item): ItemValues => ({
  ...item,
  entry: blankEntry,
});

/** A link may hold anything, so what does not fit is left empty. */
export function prefilledValues(prefill: ItemPrefill): ItemValues {
  const consignorId = id.safeParse(prefill.consignorId).data ?? null;
  const price = prefill.purchasePrice ? Number(prefill.purchasePrice) : null;
  return {
    title: prefill.title ?? '',
    brand: prefill.brand ?? '',
    size: prefill.size ?? '',
    condition: condition.safeParse(prefill.condition).data ?? null,
    photos:
      itemFields.shape.photos.safeParse(
        prefill.photos?.split(',').filter(Boolean),
      ).data ?? [],
    purchasePrice: cents.safeParse(price).data ?? null,
    salePrice: null,
    ownership: consignorId ? 'consigned' : 'own',
    consignorId,
    vatScheme: null,
    code: null,
    entry: {
      ...blankEntry,
      seller: { ...blankEntry.seller, name: prefill.sellerName ?? '' },
      paidBy: paidBy.safeParse(prefill.paidBy).data ?? null,
    },
  };
}

export const prefilledSource = (prefill: ItemPrefill): ItemDraft['source'] =>
  itemDraft.shape.source.safeParse(prefill.source).data;

/** In a batch, the next piece keeps its kind and who it came from. */
export const nextInBatch = (last: CheckedValues): ItemValues => ({
  ...last,
  title: '',
  photos: [],
  purchasePrice: null,
  salePrice: null,
  code: null,
  entry: { ...last.entry, estimatedValue: null, marks: '' },
});

/** Leaves out what was typed for the other kind of owner and is now hidden. */
export function draftFields(values: CheckedValues): Omit<ItemDraft, 'id'> {
  return values.ownership === 'own'
    ? { ...values, consignorId: null }
    : {
        ...values,
        purchasePrice: null,
        vatScheme: null,
        entry: { marks: values.entry.marks },
      };
}
