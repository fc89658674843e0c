import { z } from 'zod';

import { vatScheme } from '../accounts/schemas';
import {
  cents,
  day,
  id,
  instant,
  percent,
  requiredText,
  text,
} from '../api/fields';
import { stockEntry } from '../police-register/schemas';

export const condition = z.enum(['new_tags', 'very_good', 'good', 'fair']);
export type Condition = z.infer<typeof condition>;

/** `returned` means given back to its consignor; a refund leads to `in_stock`. */
export const itemStatus = z.enum([
  'to_receive',
  'in_stock',
  'reserved',
  'sold',
  'returned',
  'merged',
  'written_off',
]);
export type ItemStatus = z.infer<typeof itemStatus>;

export const MAX_PHOTOS = 12;

/** What a user can edit. */
export const itemFields = z.object({
  title: requiredText(200),
  brand: text(100),
  size: text(40),
  condition: condition.nullable(),
  /** Photo ids, the main one first. */
  photos: z.array(text(64)).max(MAX_PHOTOS),
  purchasePrice: cents.nullable(),
  salePrice: cents,
  ownership: z.enum(['own', 'consigned']),
  consignorId: id.nullable(),
  /** Null follows the shop's VAT mode. */
  vatScheme: vatScheme.nullable(),
  /** A barcode that the piece carried before it came here. */
  code: text(64).nullable(),
  labelPrintedPrice: cents.nullable(),
  /** The size on its label; null stands for the piece's own. */
  labelPrintedSize: text(40).nullable(),
});
export type ItemFields = z.infer<typeof itemFields>;

export const writeOffReason = z.enum(['lost', 'stolen', 'donated', 'mistake']);
export type WriteOffReason = z.infer<typeof writeOffReason>;

/** A piece that is `lent` stays so once the pop-up has sold it. */
export const offSaleReason = z.enum(['being_paid', 'held', 'lent']);

export const pastPrice = z.object({
  price: z.int(),
  /** The day on which it was changed. */
  until: day,
  /** Whether it was staff, and not an owner, who changed it. */
  byStaff: z.boolean(),
  /** What promotions knew the piece by, if staff changed that. */
  was: z
    .object({
      brand: z.string(),
      consignorId: z.string().nullable(),
      depositedOn: day.nullish(),
    })
    .optional(),
});
export type PastPrice = z.infer<typeof pastPrice>;

const source = z.enum(['manual', 'marketplace', 'lot']);

export const item = itemFields.extend({
  id,
  shopId: id,
  sku: z.string(),
  status: itemStatus,
  source,
  lotId: id.nullable(),
  suggestedPrice: cents.nullable(),
  mergedIntoId: id.nullable(),
  /** The sale that holds the piece or sold it. */
  saleId: id.nullable(),
  soldAt: instant.nullable(),
  soldPrice: cents.nullable(),
  /** Set in both shops while the piece is lent to a pop-up. */
  popUpId: id.nullable(),
  // A device's copy lacks these three until the piece next changes.
  /** Why it is `reserved`. */
  offSaleReason: offSaleReason.nullish(),
  holdId: id.nullish(),
  /** Oldest first. */
  pastPrices: z.array(pastPrice).optional(),
  writeOffReason: writeOffReason.nullable(),
  writtenOffAt: instant.nullable(),
  // These three come only from an imported file.
  depositedOn: day.nullable(),
  /** Takes the place of its consignor's commission. */
  commissionPct: percent.nullable(),
  importId: z.string().nullable(),
  createdAt: instant,
  updatedAt: instant,
});
export type Item = z.infer<typeof item>;

/** A new piece (it needs `title` and `salePrice`), or the fields that change. */
export const itemDraft = itemFields.partial().extend({
  id,
  /** The values that the edit started from. A field changed since is left alone. */
  base: itemFields
    .extend({ title: text(200) })
    .partial()
    .optional(),
  /** With `base`: an edit that is sent again under this id is not applied again. */
  editId: id.optional(),
  // These four count only when the piece is new.
  sku: requiredText(64)
    .regex(
      /^[ -~]*$/,
      /* i18n */ 'Use only letters without accents, digits and signs',
    )
    .optional(),
  source: source.optional(),
  lotId: id.nullable().optional(),
  entry: stockEntry.optional(),
});
export type ItemDraft = z.infer<typeof itemDraft>;

/** The values of an edit that a piece did not take, for a person to decide on. */
export const clash = z.object({ itemId: id, fields: itemFields.partial() });
export type Clash = z.infer<typeof clash>;

export const MAX_DRAFTS = 1000;
export const ITEMS_BODY_LIMIT = 4_000_000;
export const itemDrafts = z
  .array(itemDraft)
  .max(MAX_DRAFTS, /* i18n */ 'Send at most 1,000 pieces at a time');
