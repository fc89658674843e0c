import { z } from 'zod';

import { email, id, idParams } from '../api/fields';
import { defineRoute, fileReply } from '../api/route';
import { mailState } from '../mail/schemas';

import { handedOver, receiptSubject, shopIdentity } from './schemas';

export const getReceipt = defineRoute({
  method: 'GET',
  path: '/sales/:id/receipt',
  summary:
    'The shop’s identity at the sale, and whether its receipt was handed over',
  access: 'staff',
  params: idParams,
  query: receiptSubject,
  reply: z.object({ identity: shopIdentity, handedOver }),
});

export const issueReceipt = defineRoute({
  method: 'POST',
  path: '/sales/:id/receipts',
  summary:
    'Note that a receipt was printed, or send it to `email`. Once one is handed over, the next are copies',
  access: 'staff',
  params: idParams,
  body: receiptSubject.extend({
    id,
    email: email.optional(),
    /** Whether it was marked as a copy, where the cashier had to say. */
    copy: z.boolean().optional(),
    byDialog: z.boolean().optional(),
  }),
  reply: z.object({ copy: z.boolean(), mail: mailState.nullable() }),
});

export const getFont = defineRoute({
  method: 'GET',
  path: '/fonts/:name',
  summary: 'A font for documents that name someone in another script',
  access: 'staff',
  params: z.object({ name: z.enum(['arabic', 'unicode']) }),
  reply: fileReply,
});
