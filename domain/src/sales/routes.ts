import { z } from 'zod';

import { day, id, idParams, pageSize, queryInt, text } from '../api/fields';
import { defineRoute } from '../api/route';

import { salesSubtotal, salesSummary } from './figures';
import {
  confirmRequest,
  correctionApproval,
  discountApproval,
  methodCorrection,
  neverCameRequest,
  paymentRequest,
  refundRequest,
  returnRequest,
  saleRequest,
  salesFilter,
} from './requests';
import { creditNote, customer, sale } from './schemas';
import { unsettled } from './unsettled';

export const createSale = defineRoute({
  method: 'POST',
  path: '/sales',
  summary:
    'Reserve a cart and start its first payment. Refusals: `item_unavailable` (details.items), `price_changed` (details.total, details.prices), `discount_ceiling`, `device_busy`, `cash_limit`, `balance_too_low`, `credit_note_spent`, `deposit_too_high`, `hold_closed`',
  access: 'staff',
  body: saleRequest,
  bodyLimit: 1_000_000,
  reply: sale,
});

export const addPayment = defineRoute({
  method: 'POST',
  path: '/sales/:id/payments',
  summary: 'Retry, switch method or pay the next part of a pending sale',
  access: 'staff',
  params: idParams,
  body: paymentRequest,
  reply: sale,
});

export const confirmPayment = defineRoute({
  method: 'POST',
  path: '/sales/:id/confirm',
  summary:
    'Record the result of a card payment, refund or return. Safe to repeat',
  access: 'staff',
  params: idParams,
  body: confirmRequest,
  reply: sale,
});

export const cancelSale = defineRoute({
  method: 'POST',
  path: '/sales/:id/cancel',
  summary: 'Abandon a pending sale and put its pieces back in stock',
  access: 'staff',
  params: idParams,
  reply: sale,
});

export const refundSale = defineRoute({
  method: 'POST',
  path: '/sales/:id/refunds',
  summary:
    'Refund whole lines and unspent vouchers, to a credit note or by a method that paid. 403 `refund_limit` (details.amount) asks for an approval',
  access: 'staff',
  params: idParams,
  body: refundRequest,
  reply: sale,
});

export const returnMoney = defineRoute({
  method: 'POST',
  path: '/sales/:id/returns',
  summary: 'Give back the part of `toReturn` that this method took',
  access: 'staff',
  params: idParams,
  body: returnRequest,
  reply: sale,
});

export const correctMethod = defineRoute({
  method: 'POST',
  path: '/sales/:id/corrections',
  summary:
    'Change the method of a cash or hand-confirmed payment, until the register is closed',
  access: 'staff',
  params: idParams,
  body: methodCorrection,
  reply: sale,
});

export const voidSale = defineRoute({
  method: 'POST',
  path: '/sales/:id/void',
  summary: 'Undo a sale marked paid by mistake, until the register is closed',
  access: 'staff',
  params: idParams,
  body: correctionApproval,
  reply: sale,
});

export const recordNeverCame = defineRoute({
  method: 'POST',
  path: '/sales/:id/never-came',
  summary:
    'Record that a payment taken on trust never reached the shop. It is reversed today, and the sale with it',
  access: 'owner',
  params: idParams,
  body: neverCameRequest,
  reply: sale,
});

export const reviewSale = defineRoute({
  method: 'POST',
  path: '/sales/:id/review',
  summary: 'Mark a device’s contradiction or a double refund as dealt with',
  access: 'owner',
  params: idParams,
  reply: sale,
});

export const getSale = defineRoute({
  method: 'GET',
  path: '/sales/:id',
  summary: 'One sale, with its payments, refunds and returns',
  access: 'staff',
  params: idParams,
  reply: sale,
});

export const listSales = defineRoute({
  method: 'GET',
  path: '/sales',
  summary: 'Sales, the latest first. `number` finds a receipt or a refund',
  access: 'staff',
  query: salesFilter.extend({
    number: queryInt.max(999_999_999).optional(),
    limit: pageSize,
    /** The `next` of the page before. */
    after: text(100).optional(),
  }),
  reply: z.object({
    sales: z.array(sale),
    next: z.string().nullable(),
    /** By the server's clock, which a device's may not match. */
    today: day,
  }),
});

export const getSalesSummary = defineRoute({
  method: 'GET',
  path: '/sales-summary',
  summary: 'The totals and latest refunds of a period',
  access: 'staff',
  query: salesFilter.omit({ method: true, status: true, sold: true }),
  reply: salesSummary,
});

export const getSalesSubtotal = defineRoute({
  method: 'GET',
  path: '/sales-subtotal',
  summary:
    'The count and sum of the listed sales. Under a method alone, what it took less what it gave back',
  access: 'staff',
  query: salesFilter,
  reply: salesSubtotal,
});

export const listUnsettled = defineRoute({
  method: 'GET',
  path: '/unsettled-sales',
  summary: 'Pending sales, live payments, money to return and checks',
  access: 'staff',
  reply: z.object({ unsettled: z.array(unsettled) }),
});

export const getCreditNote = defineRoute({
  method: 'GET',
  path: '/credit-notes/:code',
  summary: 'What is left on a credit note',
  access: 'staff',
  params: z.object({ code: text(40) }),
  reply: creditNote,
});

export const listCustomers = defineRoute({
  method: 'GET',
  path: '/customers',
  summary: 'Customers named on earlier sales',
  access: 'staff',
  query: z.object({ q: text(254).default(''), limit: pageSize }),
  reply: z.object({ customers: z.array(customer) }),
});

export const listSellers = defineRoute({
  method: 'GET',
  path: '/sellers',
  summary:
    'The people who can sell in this shop, then those who did and were removed',
  access: 'staff',
  reply: z.object({
    sellers: z.array(z.object({ id, name: z.string(), removed: z.boolean() })),
  }),
});

export const approveDiscount = defineRoute({
  method: 'POST',
  path: '/discount-approvals',
  summary:
    'An owner allows, for an hour, a discount above the staff ceiling on these pieces',
  access: 'staff',
  body: discountApproval,
  reply: z.object({ approvalId: id }),
});
