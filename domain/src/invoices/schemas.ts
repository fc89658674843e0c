import { z } from 'zod';

import { id, instant, optionalEmail, requiredText, text } from '../api/fields';
import { mailState } from '../mail/schemas';
import { saleLine, voucher } from '../sales/schemas';

export const invoiceCustomer = z.object({
  name: requiredText(120),
  address: requiredText(300),
  /** The SIREN or SIRET, in France. */
  registrationNumber: text(30).default(''),
  vatNumber: text(30).default(''),
  /** Each invoice of the sale is sent here. */
  email: optionalEmail.default(''),
});
export type InvoiceCustomer = z.infer<typeof invoiceCustomer>;

/** What an invoice says. It is stored whole, and never changes. */
export const invoiceContent = z.object({
  id,
  number: z.int(),
  /** On a credit invoice, the number of the invoice that it corrects. */
  credits: z.int().nullable(),
  createdAt: instant,
  customer: invoiceCustomer,
  /** The sale's receipt or, on a credit invoice, the refund's. */
  receipt: z.object({ number: z.int(), paidAt: instant }),
  lines: z.array(
    saleLine.pick({
      title: true,
      sku: true,
      discount: true,
      price: true,
      scheme: true,
      vatRate: true,
      vat: true,
    }),
  ),
  vouchers: z.array(voucher.pick({ amount: true, holdId: true })),
  /** Above 0 on a credit invoice too. */
  total: z.int(),
});
export type InvoiceContent = z.infer<typeof invoiceContent>;

export const invoice = invoiceContent
  .pick({
    id: true,
    number: true,
    credits: true,
    createdAt: true,
    customer: true,
    total: true,
  })
  .extend({ mail: mailState.nullable() });
export type Invoice = z.infer<typeof invoice>;

/** `F000012`. Invoices and credit invoices share the series. */
export const invoiceReference = (number: number): string =>
  `F${String(number).padStart(6, '0')}`;
