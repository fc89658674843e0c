import { z } from 'zod';

import { id, instant } from '../api/fields';

import { paymentMethod } from './methods';

/** Sums of stored lines. All but `gross` and `refunds` are net of refunds. */
export const salesFigures = z.object({
  /** Paid sales, less voided ones. */
  count: z.int(),
  pieces: z.int(),
  /** Sold, less voided. */
  gross: z.int(),
  /** As a positive amount. */
  refunds: z.int(),
  net: z.int(),
  discounts: z.int(),
  vat: z.int(),
  /** What the shop paid for its own pieces. */
  cost: z.int(),
  commission: z.int(),
  consignorShare: z.int(),
});
export type SalesFigures = z.infer<typeof salesFigures>;

export const salesSummary = salesFigures.extend({
  latestRefunds: z.array(
    z.object({
      saleId: id,
      number: z.int(),
      method: paymentMethod,
      value: z.int(),
      paidAt: instant,
    }),
  ),
});
export type SalesSummary = z.infer<typeof salesSummary>;

export const salesSubtotal = z.object({ count: z.int(), amount: z.int() });
export type SalesSubtotal = z.infer<typeof salesSubtotal>;

/** Credit notes, gift cards and deposits over a period. */
export const creditNoteFigures = z.object({
  /** What customers held before its first day. */
  opening: z.int(),
  /** Paid for, as gift cards and deposits. */
  sold: z.int(),
  /** Given for a refund or for money to return. */
  issued: z.int(),
  /** Less deposits that a failed collection put back. */
  spent: z.int(),
  /** Gift cards and deposits that were refunded or voided. */
  cancelled: z.int(),
  /** What customers held after its last day. */
  outstanding: z.int(),
});
export type CreditNoteFigures = z.infer<typeof creditNoteFigures>;
