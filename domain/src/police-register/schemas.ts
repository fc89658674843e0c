import { z } from 'zod';

import { cents, day, id, instant, requiredText, text } from '../api/fields';

/** What is not known stays empty. */
export const seller = z.object({
  name: text(120).default(''),
  address: text(300).default(''),
  documentType: text(60).default(''),
  documentNumber: text(60).default(''),
  documentDate: z.union([z.literal(''), day]).default(''),
  documentIssuer: text(120).default(''),
  // Earlier lines lack these three.
  /** Their trade, or their role in the company. */
  capacity: text(120).optional(),
  /** The company that this person represents, and its registered office. */
  company: text(120).optional(),
  companyAddress: text(300).optional(),
});
export type Seller = z.infer<typeof seller>;

export const paidBy = z.enum([
  'cash',
  'card',
  'transfer',
  'cheque',
  'gift',
  'deposit',
]);
export type PaidBy = z.infer<typeof paidBy>;

/** How a piece came into the shop. It goes to the register, not to the item. */
export const stockEntry = z.object({
  seller: seller.optional(),
  paidBy: paidBy.nullable().optional(),
  estimatedValue: cents.nullable().optional(),
  /** Signatures, serial numbers and other marks. They end the line's description. */
  marks: text(200).optional(),
  /** For a line that was written before, these two take the place of the piece's. */
  description: requiredText(800).optional(),
  purchasePrice: cents.nullable().optional(),
  /** When a device saved it, which may be long before it reaches the server. */
  enteredAt: instant.optional(),
});
export type StockEntry = z.infer<typeof stockEntry>;

/** A line as a device saves it. A piece's first line has the piece's own id. */
const registerContent = z.object({
  id,
  itemId: id,
  sku: z.string(),
  description: z.string(),
  seller,
  /** The seller on one line. */
  sellerIdentity: z.string(),
  purchasePrice: cents.nullable(),
  paidBy: paidBy.nullable(),
  estimatedValue: cents.nullable(),
  /** The line that this one corrects, and why. */
  correctsId: id.nullable(),
  note: z.string(),
  enteredAt: instant,
});
export type RegisterContent = z.infer<typeof registerContent>;

export const registerLine = registerContent.extend({
  shopId: id,
  seq: z.int(),
  hash: z.string(),
});
export type RegisterLine = z.infer<typeof registerLine>;

/** A new line that puts an earlier one right. What is left out is carried over. */
export const correction = stockEntry.omit({ marks: true }).extend({
  id,
  correctsId: id,
  note: requiredText(500),
  /** Also replaces details that another correction has changed meanwhile. */
  overrule: z.boolean().optional(),
});
export type Correction = z.infer<typeof correction>;

/** A line on a device, which has no number or hash until the server gives them. */
export interface HeldLine extends RegisterContent {
  seq?: number;
  hash?: string;
  correctsSeq: number | null;
  /** The latest line that corrects this one. */
  correction: { id: string; seq: number | null } | null;
}
