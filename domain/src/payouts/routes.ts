import { z } from 'zod';

import { id, idParams, pageSize } from '../api/fields';
import { defineRoute, fileReply } from '../api/route';
import { ledgerEntry } from '../ledger/schemas';

import { payout, payoutRequest } from './schemas';

export const listDueEntries = defineRoute({
  method: 'GET',
  path: '/consignors/:id/due-entries',
  summary: 'The entries that a payout can take today, oldest first',
  access: 'owner',
  params: idParams,
  reply: z.object({ entries: z.array(ledgerEntry) }),
});

export const createPayout = defineRoute({
  method: 'POST',
  path: '/payouts',
  summary:
    'Pay a consignor and e-mail the receipt. 409 if nothing is due; 400 if a SEPA file lacks an IBAN',
  access: 'owner',
  body: payoutRequest,
  bodyLimit: 1_000_000,
  reply: payout,
});

export const listPayouts = defineRoute({
  method: 'GET',
  path: '/payouts',
  summary: 'Payouts, newest first',
  access: 'owner',
  query: z.object({ consignorId: id.optional(), limit: pageSize }),
  reply: z.object({ payouts: z.array(payout) }),
});

export const getPayout = defineRoute({
  method: 'GET',
  path: '/payouts/:id',
  summary: 'A payout',
  access: 'owner',
  params: idParams,
  reply: payout,
});

export const getPayoutFile = defineRoute({
  method: 'GET',
  path: '/payouts/:id/file',
  summary: 'The SEPA transfer file, the same bytes each time',
  access: 'owner',
  params: idParams,
  reply: fileReply,
});

export const getPayoutReceipt = defineRoute({
  method: 'GET',
  path: '/payouts/:id/receipt',
  summary: 'The receipt, as a PDF',
  access: 'owner',
  params: idParams,
  reply: fileReply,
});

export const sendPayoutReceipt = defineRoute({
  method: 'POST',
  path: '/payouts/:id/receipt',
  summary: 'E-mail the receipt again, to the consignor’s present address',
  access: 'owner',
  params: idParams,
  reply: payout,
});

export const reopenPayout = defineRoute({
  method: 'POST',
  path: '/payouts/:id/reopen',
  summary: 'Make the entries of a transfer that the bank rejected due again',
  access: 'owner',
  params: idParams,
  reply: payout,
});
