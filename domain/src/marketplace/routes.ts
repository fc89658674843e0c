import { z } from 'zod';

import { id, idParams } from '../api/fields';
import { defineRoute, emptyReply, fileBody, fileReply } from '../api/route';

import {
  invoiceDetails,
  marketplaceStatus,
  messageText,
  newOrder,
  order,
  thread,
} from './schemas';

export const MAX_INVOICE_BYTES = 5_000_000;

export const getMarketplace = defineRoute({
  method: 'GET',
  path: '/marketplace',
  summary: 'Whether a marketplace can be linked, and whether it is',
  access: 'staff',
  reply: marketplaceStatus,
});

export const linkMarketplace = defineRoute({
  method: 'PUT',
  path: '/marketplace',
  summary: 'Link or unlink the marketplace',
  access: 'owner',
  body: z.object({ linked: z.boolean() }),
  reply: marketplaceStatus,
});

export const refreshMarketplace = defineRoute({
  method: 'POST',
  path: '/marketplace/refresh',
  summary: 'Fetch new orders, messages and requested invoices',
  access: 'staff',
  reply: marketplaceStatus,
});

export const listOrders = defineRoute({
  method: 'GET',
  path: '/marketplace/orders',
  summary:
    'Up to 500 orders as last saved: those not yet in stock, then the newest',
  access: 'staff',
  reply: z.object({ orders: z.array(order) }),
});

export const getOrder = defineRoute({
  method: 'GET',
  path: '/marketplace/orders/:id',
  summary: 'One order',
  access: 'staff',
  params: idParams,
  reply: order,
});

export const addOrder = defineRoute({
  method: 'POST',
  path: '/marketplace/orders',
  summary:
    'Add an order by hand. To put it in stock, `PUT /items` under its id',
  access: 'staff',
  body: newOrder,
  reply: order,
});

export const correctOrder = defineRoute({
  method: 'PUT',
  path: '/marketplace/orders/:id',
  summary: 'Correct an order. Its piece in stock stays as it is',
  access: 'staff',
  params: idParams,
  body: newOrder.omit({ id: true }),
  reply: order,
});

export const removeOrder = defineRoute({
  method: 'DELETE',
  path: '/marketplace/orders/:id',
  summary: 'Remove an order that was added by hand and is not in stock',
  access: 'staff',
  params: idParams,
  reply: emptyReply,
});

export const confirmReceipt = defineRoute({
  method: 'POST',
  path: '/marketplace/orders/:id/received',
  summary: 'Confirm receipt, on the marketplace too',
  access: 'staff',
  params: idParams,
  reply: order,
});

export const requestInvoice = defineRoute({
  method: 'POST',
  path: '/marketplace/orders/:id/invoice-request',
  summary: 'Ask a professional seller for the invoice',
  access: 'staff',
  params: idParams,
  reply: order,
});

export const uploadInvoice = defineRoute({
  method: 'PUT',
  path: '/marketplace/orders/:id/invoice-file',
  summary: 'Add the invoice as a PDF, and read it',
  access: 'staff',
  params: idParams,
  body: fileBody,
  upload: 'application/pdf',
  bodyLimit: MAX_INVOICE_BYTES,
  reply: order,
});

export const getInvoiceFile = defineRoute({
  method: 'GET',
  path: '/marketplace/orders/:id/invoice-file',
  summary: 'The invoice as it was received',
  access: 'staff',
  params: idParams,
  reply: fileReply,
});

export const confirmInvoice = defineRoute({
  method: 'PUT',
  path: '/marketplace/orders/:id/invoice',
  summary: 'Confirm or correct what was read from the invoice',
  access: 'staff',
  params: idParams,
  body: invoiceDetails,
  reply: order,
});

export const listThreads = defineRoute({
  method: 'GET',
  path: '/marketplace/threads',
  summary: 'The 200 latest conversations with sellers, as last saved',
  access: 'staff',
  reply: z.object({ threads: z.array(thread) }),
});

export const replyToThread = defineRoute({
  method: 'POST',
  path: '/marketplace/threads/:id/messages',
  summary: 'Reply to a seller',
  access: 'staff',
  params: idParams,
  body: z.object({ id, text: messageText }),
  reply: thread,
});

export const answerOffer = defineRoute({
  method: 'POST',
  path: '/marketplace/threads/:id/offer',
  summary: 'Accept or decline the open offer, if it is still at `price`',
  access: 'staff',
  params: idParams,
  body: z.object({ accept: z.boolean(), price: z.int() }),
  reply: thread,
});
