import { z } from 'zod';

import { id, instant, optionalEmail, text } from '../api/fields';
import { answerReason, cardDetails } from '../card-devices/answer';
import { cardLink } from '../card-devices/links';
import { condition } from '../items/schemas';

import { methodAmount, paymentMethod } from './methods';
import { refundReason } from './refund-reasons';

export const saleStatus = z.enum(['pending', 'paid', 'failed', 'refunded']);
export type SaleStatus = z.infer<typeof saleStatus>;

export const paymentStatus = z.enum([
  'open',
  'unknown',
  'paid',
  'declined',
  'cancelled',
]);
export type PaymentStatus = z.infer<typeof paymentStatus>;

/** What VAT is due on. A consigned line is always `commission`. */
export const lineScheme = z.enum(['margin', 'standard', 'commission']);
export type LineScheme = z.infer<typeof lineScheme>;

/**
 * Who gave a result: a cashier, the card device, a payment app's unsigned
 * callback, or the server's own timer.
 */
const answerSource = z.enum(['hand', 'device', 'callback', 'server']);
export type AnswerSource = z.infer<typeof answerSource>;

export const customer = z.object({
  name: text(120).default(''),
  email: optionalEmail.default(''),
});
export type Customer = z.infer<typeof customer>;

/** Whether a consignor shares a reduction, or the shop bears it alone. */
export const bearer = z.enum(['shared', 'shop']);
export type Bearer = z.infer<typeof bearer>;

const appliedPromotion = z.object({
  id,
  name: z.string(),
  percent: z.number(),
  borneBy: bearer,
  /** The piece's lowest price in the 30 days before the reduction. */
  referencePrice: z.int(),
});

/** What a piece is on sale for, before any cashier's discount. */
export const offer = z.object({
  listPrice: z.int(),
  promotion: appliedPromotion.nullable(),
  /** What staff lately took off its price, which counts toward their ceiling. */
  staffMarkdown: z.int(),
});
export type Offer = z.infer<typeof offer>;

/** A gift card or, with a hold, a deposit: a credit note that the customer pays for. */
export const voucher = z.object({
  id,
  amount: z.int(),
  holdId: id.nullable(),
  /** Null until the sale is paid. */
  code: z.string().nullable(),
  /** What can be spent of it now. */
  balance: z.int(),
});
export type Voucher = z.infer<typeof voucher>;

/** Frozen when the sale is created. */
export const saleLine = z.object({
  itemId: id,
  sku: z.string(),
  title: z.string(),
  brand: z.string(),
  size: z.string(),
  condition: condition.nullable(),
  /** The piece's price before discounts. */
  listPrice: z.int(),
  /** Its promotion, its own discount and its part of the cart's. */
  discount: z.int(),
  promotion: appliedPromotion.optional(),
  price: z.int(),
  /** Null when not known, and on a consigned piece. */
  cost: z.int().nullable(),
  scheme: lineScheme,
  vatRate: z.number(),
  vat: z.int(),
  consignorId: id.nullable(),
  /** The shop's share of a consigned piece, VAT included. */
  commission: z.int().nullable(),
  consignorShare: z.int().nullable(),
  popUpId: id.nullable(),
});
export type SaleLine = z.infer<typeof saleLine>;

/** What a payment, a refund and a return have in common: money on the move. */
const transferFields = z.object({
  id,
  method: paymentMethod,
  /** What was asked; once paid, what really moved. */
  amount: z.int(),
  status: paymentStatus,
  /** A device's reference, or the one typed for a cheque or a transfer. */
  providerRef: z.string().nullable(),
  reason: answerReason.nullable(),
  /** The credit note that was spent or issued. */
  code: z.string().optional(),
  /** Whose balance was spent, or given back to. */
  consignorId: id.optional(),
  deviceId: id.nullable(),
  /** How a card device was reached; null for other methods. */
  link: cardLink.nullable(),
  card: cardDetails.nullable(),
  /** Who started it. */
  userId: id,
  confirmedBy: answerSource.nullable(),
  confirmedByUserId: id.nullable(),
  /** What the device said, where it contradicts a hand confirmation. */
  check: z
    .object({ status: paymentStatus, amount: z.int(), reviewed: z.boolean() })
    .nullable(),
  createdAt: instant,
  paidAt: instant.nullable(),
  /** The owner undid its hand confirmation. */
  voided: z.boolean(),
  /** On a payment whose money never reached the shop, and on the return that reverses it. */
  neverCame: z.literal(true).optional(),
  /** The drawer, from opening to close, that it counts in, once paid. */
  drawerId: id.nullable(),
});

export const payment = transferFields.extend({
  kind: z.literal('payment'),
  /** The part that went toward the total. The rest is to be returned. */
  applied: z.int(),
  /** The cash handed over. */
  tendered: z.int().nullable(),
  /** The cashier confirmed that the customer is not a French resident. */
  notResident: z.boolean(),
});
export type Payment = z.infer<typeof payment>;

export const refund = transferFields.extend({
  kind: z.literal('refund'),
  /** Pieces and vouchers. Once paid, only those that it took effect on. */
  itemIds: z.array(id),
  /** The price of those. It passes `amount` in a refund in parts. */
  value: z.int(),
  /** Missing on one made by an earlier release. */
  refundReason: refundReason.optional(),
  /** The owner who allowed it above the staff limit. */
  approvedBy: id.optional(),
  number: z.int().nullable(),
});
export type Refund = z.infer<typeof refund>;

/** Money given back that the sale did not need. */
const moneyReturn = transferFields.extend({
  kind: z.literal('return'),
  /** The card method that took the money, where the owner gave it back another way. */
  insteadOf: paymentMethod.optional(),
});
export type MoneyReturn = z.infer<typeof moneyReturn>;

export type Transfer = Payment | Refund | MoneyReturn;
export type TransferKind = Transfer['kind'];

/** What is stored of a sale. */
const saleRecord = z.object({
  id,
  shopId: id,
  /** Rises with every change, so that a till can drop a stale reply. */
  version: z.int(),
  userId: id,
  userName: z.string(),
  customer: customer.nullable(),
  /** The owner who allowed a discount above the staff ceiling. */
  approvedBy: id.nullable(),
  /** The number of the device that rang it up, as in its SKUs. */
  till: z.int().nullable(),
  /** The hold that it collects. */
  holdId: id.nullable(),
  lines: z.array(saleLine),
  vouchers: z.array(voucher),
  /** What the customer pays, vouchers included. Only `lines` are sales. */
  total: z.int(),
  status: saleStatus,
  number: z.int().nullable(),
  createdAt: instant,
  paidAt: instant.nullable(),
  /** A voided sale is `failed`, and keeps its number. */
  voidedAt: instant.nullable(),
  /** How much of the money refunded twice the owner has dealt with. */
  overpaidReviewed: z.int(),
  payments: z.array(payment),
  refunds: z.array(refund),
  returns: z.array(moneyReturn),
});
export type SaleRecord = z.infer<typeof saleRecord>;

export const sale = saleRecord.extend({
  /** Those of its largest payment. */
  method: paymentMethod,
  providerRef: z.string().nullable(),
  /** What is left to pay; 0 unless pending. */
  balance: z.int(),
  change: z.int(),
  toReturn: z.int(),
  /** `toReturn`, by the method that must give it back. */
  toReturnBy: z.array(methodAmount),
  /** The most that each of the sale's own methods can still refund. */
  refundable: z.array(methodAmount),
  /** Money given back beyond what the customer was owed. */
  refundedTwice: z.int(),
});
export type Sale = z.infer<typeof sale>;

export const creditNote = z.object({
  code: z.string(),
  amount: z.int(),
  balance: z.int(),
  /** The sale that it refunded, or on which it was bought. */
  saleId: id,
  /** Set on a gift card or a deposit. */
  voucherId: id.nullable(),
  /** A deposit is spent only on this hold, for as long as that is open. */
  holdId: id.nullable(),
  createdAt: instant,
});
export type CreditNote = z.infer<typeof creditNote>;
