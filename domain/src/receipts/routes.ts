import { z } from 'zod';

import { email, id, idParams } from '../api/fields';
import { defineRoute, fileReply } from '../api/route';
import { mailState } from '../mail/schemas';

export const issueReceipt = defineRoute({
  method: 'POST',
  path: '/sales/:id/receipts',
  summary:
    'Note that a receipt is printed, or send it to `email`. All but the first are copies',
  access: 'staff',
  params: idParams,
  body: z.object({ id, refundId: id.optional(), email: email.optional() }),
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
