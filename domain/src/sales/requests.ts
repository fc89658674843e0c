import { z } from 'zod';

import { cents, day, id, percent, text } from '../api/fields';
import { answerReason, cardDetails } from '../card-devices/answer';
import { proof } from '../cashiers/schemas';
import { type ItemDraft, itemDraft } from '../items/schemas';

import { correctableMethod, paymentMethod } from './methods';
import { refundReason } from './refund-reasons';
import { bearer, customer, saleStatus } from './schemas';

export const MAX_LINES = 500;
export const MAX_VOUCHERS = 50;

const bearers = {
  borneBy: bearer.default('shared'),
  /** The cents of a shared discount that the shop bears alone. */
  borneByShop: cents.optional(),
};

// Strict, so that a discount naming both an amount and a percent is refused.
export const discount = z.union(
  [
    z.strictObject({ amount: cents, ...bearers }),
    z.strictObject({ percent, ...bearers }),
    /** An agreed price: what the customer pays for the line or the cart's pieces. */
    z.strictObject({ price: cents, ...bearers }),
  ],
  {
    error:
      /* i18n */ 'Give an amount or a price in cents, or a percent from 0 to 100',
  },
);
export type Discount = z.input<typeof discount>;

/** A cheque's number, or a transfer's wording. */
const reference = text(100).nullish();

export const itemIds = z
  .array(id)
  .min(1, /* i18n */ 'Choose at least one piece')
  .max(MAX_LINES)
  .refine(
    ids => new Set(ids).size === ids.length,
    /* i18n */ 'A piece is listed twice',
  );

export const paymentRequest = z
  .object({
    /** Only a credit note may go without one. */
    id: id.optional(),
    method: paymentMethod,
    /** By default the balance, or what is left on the note or due to the consignor if less. */
    amount: cents.optional(),
    tendered: cents.optional(),
    deviceId: id.nullish(),
    code: text(40).optional(),
    consignorId: id.optional(),
    reference,
    /** A private customer who lives abroad, for whom the cash limit is higher. */
    notResident: z.boolean().optional(),
  })
  .refine(given => given.method === 'credit_note' || given.id, {
    path: ['id'],
    message: /* i18n */ 'A payment needs an id',
  })
  .refine(given => given.method !== 'credit_note' || given.code, {
    path: ['code'],
    message: /* i18n */ 'Enter the credit note’s code',
  })
  .refine(given => given.method !== 'consignor_balance' || given.consignorId, {
    path: ['consignorId'],
    message: /* i18n */ 'Choose the consignor',
  });
export type PaymentRequest = z.input<typeof paymentRequest>;

const voucherRequest = z.object({
  id,
  amount: cents.min(1, /* i18n */ 'Must be above 0'),
  /** Makes it a deposit on this hold. */
  holdId: id.nullish(),
});
export type VoucherRequest = z.input<typeof voucherRequest>;

export const saleRequest = z
  .object({
    id,
    lines: z
      .array(z.object({ itemId: id, discount: discount.nullish() }))
      .max(MAX_LINES)
      .refine(
        lines => new Set(lines.map(line => line.itemId)).size === lines.length,
        /* i18n */ 'A piece is in the cart twice',
      )
      .default([]),
    vouchers: z.array(voucherRequest).max(MAX_VOUCHERS).optional(),
    /** Collects this hold, and spends its deposits first. With no lines, all of it. */
    holdId: id.nullish(),
    discount: discount.nullish(),
    expectedTotal: z.int().min(0).optional(),
    /** It can be left out, and is ignored, where a hold's deposits cover the total. */
    payment: paymentRequest.optional(),
    till: z.int().min(0).max(999_999_999).nullish(),
    customer: customer.nullish(),
    /** From `POST /discount-approvals`, for a discount above the staff ceiling. */
    approvalId: id.nullish(),
    /** Pieces of this cart that the server may not know yet. No plan limit applies. */
    newItems: z.array(itemDraft).max(MAX_LINES).optional(),
  })
  .refine(
    sale => sale.lines.length > 0 || sale.vouchers?.length || sale.holdId,
    {
      path: ['lines'],
      message: /* i18n */ 'Add a piece first',
    },
  );
export type SaleRequest = Omit<
  z.input<typeof saleRequest>,
  'newItems' | 'lines'
> & {
  lines: NonNullable<z.input<typeof saleRequest>['lines']>;
  newItems?: ItemDraft[];
};

const answerStatus = z.enum(['paid', 'declined', 'timeout', 'cancelled']);
export type AnswerStatus = z.infer<typeof answerStatus>;

export const confirmRequest = z.object({
  /** The id of a payment, a refund or a return. */
  paymentId: id,
  status: answerStatus,
  providerRef: text(100).nullish(),
  /** What the device took, if it differs from what was asked. */
  amount: cents.min(1, /* i18n */ 'Must be above 0').optional(),
  card: cardDetails.optional(),
  reason: answerReason.nullish(),
  /** `device` when the app passes on a device's own answer; `hand` by default. */
  source: z.enum(['hand', 'device']).optional(),
});
export type ConfirmRequest = z.input<typeof confirmRequest>;

export const refundRequest = z.object({
  id,
  /** Pieces, and the ids of vouchers of which nothing is spent. */
  itemIds,
  method: paymentMethod,
  reference,
  deviceId: id.nullish(),
  /** Gives what this method can, and leaves the rest as `toReturn`. */
  inParts: z.boolean().optional(),
  /** By default that of the try before, or `other`. */
  reason: refundReason.nullish(),
  /** From `POST /approvals`, for staff above the shop's refund limit. */
  approvalId: id.nullish(),
});
export type RefundRequest = z.input<typeof refundRequest>;

export const returnRequest = z.object({
  id,
  method: paymentMethod,
  reference,
  deviceId: id.nullish(),
  /** For the owner: gives a card method's part back in cash or by transfer. */
  insteadOf: paymentMethod.optional(),
});
export type ReturnRequest = z.input<typeof returnRequest>;

/** Staff need one, from `POST /approvals`, and it covers only their own taps. */
export const correctionApproval = z.object({ approvalId: id.nullish() });

export const neverCameRequest = z.object({ id, paymentId: id });
export type NeverCameRequest = z.infer<typeof neverCameRequest>;

export const methodCorrection = correctionApproval.extend({
  paymentId: id,
  method: correctableMethod,
  notResident: z.boolean().optional(),
});
export type MethodCorrection = z.infer<typeof methodCorrection>;

const approvalRequest = z.object({
  email: text(254).toLowerCase().min(1, /* i18n */ 'Enter the owner’s e-mail'),
  password: z.string().min(1, /* i18n */ 'Enter the owner’s password').max(200),
  itemIds,
  /** The cart's `staffDiscount`, in cents. */
  discount: cents,
});

/** The till sends an owner's PIN. A program may send their e-mail and password. */
export const discountApproval = z.union([
  approvalRequest
    .omit({ email: true, password: true })
    .extend({ owner: proof }),
  approvalRequest,
]);
export type ApprovalRequest = z.infer<typeof discountApproval>;

export const salesFilter = z
  .object({
    day: z.union([z.enum(['today', 'yesterday']), day]),
    from: day,
    to: day,
    method: paymentMethod,
    status: saleStatus,
    /** Sales that hold such a voucher. */
    sold: z.enum(['gift_card', 'deposit']),
    userId: id,
    /** Part of a customer's name or e-mail address. */
    customer: text(254),
  })
  .partial();
export type SalesFilter = z.infer<typeof salesFilter>;
