import { z } from 'zod';

import { cents, day, id, instant, requiredText, text } from '../api/fields';
import { itemFields } from '../items/schemas';

/** The piece as it was bought. `purchasePrice` is the price paid. */
const orderedPiece = itemFields
  .pick({ title: true, brand: true, size: true, condition: true, photos: true })
  .extend({ purchasePrice: cents });
export type OrderedPiece = z.infer<typeof orderedPiece>;

export const invoiceDetails = z
  .object({ number: requiredText(60), date: day, total: cents, vat: cents })
  .refine(({ total, vat }) => vat <= total, {
    path: ['vat'],
    error: /* i18n */ 'Cannot be above the total',
  });
export type InvoiceDetails = z.infer<typeof invoiceDetails>;

/** What could be read from an invoice; null where it was not clear. */
const invoiceReading = z.object({
  number: z.string().nullable(),
  date: day.nullable(),
  total: cents.nullable(),
  vat: cents.nullable(),
});
export type InvoiceReading = z.infer<typeof invoiceReading>;

export const newOrder = z.object({
  id,
  itemDraft: orderedPiece,
  sellerName: text(120),
  sellerIsPro: z.boolean(),
});
export type NewOrder = z.infer<typeof newOrder>;

/** Its piece enters stock under the order's own id, so it can enter only once. */
export const order = newOrder.extend({
  /** Null for an order added by hand. */
  externalId: z.string().nullable(),
  invoiceStatus: z.enum(['none', 'requested', 'received']),
  invoice: invoiceReading.nullable(),
  invoiceConfirmed: z.boolean(),
  receivedConfirmed: z.boolean(),
  inStock: z.boolean(),
  orderedAt: instant,
});
export type Order = z.infer<typeof order>;

export const messageText = requiredText(2000);

export const message = z.object({
  id: z.string(),
  from: z.enum(['seller', 'shop']),
  text: z.string(),
  sentAt: instant,
});
export type Message = z.infer<typeof message>;

export const offer = z.object({
  price: cents,
  status: z.enum(['open', 'accepted', 'declined']),
});
export type Offer = z.infer<typeof offer>;

export const thread = z.object({
  id,
  sellerName: z.string(),
  subject: z.string(),
  offer: offer.nullable(),
  /** Oldest first. */
  messages: z.array(message),
  updatedAt: instant,
});
export type Thread = z.infer<typeof thread>;

export const marketplaceStatus = z.object({
  /** The marketplace that this shop can link, if there is one. */
  name: z.string().nullable(),
  linked: z.boolean(),
  syncedAt: instant.nullable(),
});
export type MarketplaceStatus = z.infer<typeof marketplaceStatus>;
