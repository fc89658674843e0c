import { z } from 'zod';

import { id, idParams } from '../api/fields';
import { defineRoute, fileReply } from '../api/route';

import { invoice, invoiceCustomer } from './schemas';

const invoices = z.object({ invoices: z.array(invoice) });

export const listInvoices = defineRoute({
  method: 'GET',
  path: '/sales/:id/invoices',
  summary: 'A sale’s invoice, then a credit invoice for each refund',
  access: 'staff',
  params: idParams,
  reply: invoices,
});

export const createInvoice = defineRoute({
  method: 'POST',
  path: '/sales/:id/invoices',
  summary: 'Make a paid sale’s one invoice. It adds nothing to sales',
  access: 'staff',
  params: idParams,
  body: invoiceCustomer.extend({ id }),
  reply: invoices,
});

export const getInvoiceFile = defineRoute({
  method: 'GET',
  path: '/invoices/:id/file',
  summary: 'An invoice or a credit invoice, as a PDF',
  access: 'staff',
  params: idParams,
  reply: fileReply,
});
