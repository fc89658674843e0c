import { z } from 'zod';

import { id } from '../api/fields';
import { defineRoute } from '../api/route';
import { mailState } from '../mail/schemas';

const unsentReceipt = z.object({ saleId: id, mail: mailState });
export type UnsentReceipt = z.infer<typeof unsentReceipt>;

export const listUnsentReceipts = defineRoute({
  method: 'GET',
  path: '/unsent-receipts',
  summary:
    'Receipt e-mails of the last week that failed, and were not sent again or printed since',
  access: 'staff',
  reply: z.object({ receipts: z.array(unsentReceipt) }),
});
