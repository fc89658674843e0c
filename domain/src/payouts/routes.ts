import { z } from 'zod';

import { id, idParams, pageSize } from '../api/fields';
import { defineRoute, fileReply } from '../api/route';
import { ledgerEntry } from '../ledger/schemas';

import {
  duePayout,
  payout,
  payoutRequest,
  payoutRun,
  payoutRunRequest,
} from './schemas';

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
    'Pay a consignor and e-mail the receipt. 409 if nothing is due or cash is over the limit; 400 if no SEPA file can be made',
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

export const listDuePayouts = defineRoute({
  method: 'GET',
  path: '/due-payouts',
  summary: 'Everyone who can be paid today, by name, with their last method',
  access: 'owner',
  reply: z.object({ payouts: z.array(duePayout) }),
});

export const createPayoutRun = defineRoute({
  method: 'POST',
  path: '/payout-runs',
  summary: 'Pay several consignors all that is due to them, all or none',
  access: 'owner',
  body: payoutRunRequest,
  reply: payoutRun,
});

export const getPayoutRun = defineRoute({
  method: 'GET',
  path: '/payout-runs/:id',
  summary: 'The payouts that were made in one step',
  access: 'owner',
  params: idParams,
  reply: payoutRun,
});

export const getPayoutRunFiles = defineRoute({
  method: 'GET',
  path: '/payout-runs/:id/files',
  summary: 'Their SEPA files in one zip, without those reopened since',
  access: 'owner',
  params: idParams,
  reply: fileReply,
});
