import { z } from 'zod';

import { id, idParams, pageSize, queryInt } from '../api/fields';
import { defineRoute, fileReply } from '../api/route';
import { balance, ledgerEntry } from '../ledger/schemas';
import { iban } from '../money/iban';

import { contractTerms, signature } from './contract';
import {
  adjustment,
  consignorFields,
  consignorNumber,
  consignorRecord,
  consignorSummary,
} from './schemas';

const consignorChanges = consignorFields
  .extend({ iban: iban.nullable(), number: consignorNumber })
  .partial();
export type ConsignorChanges = z.infer<typeof consignorChanges>;

const newConsignor = consignorChanges.extend({
  id,
  name: consignorFields.shape.name,
  commissionPct: consignorFields.shape.commissionPct,
});
export type NewConsignor = z.infer<typeof newConsignor>;

export const createConsignor = defineRoute({
  method: 'POST',
  path: '/consignors',
  summary:
    'Add a consignor, under the next free number by default. Only the owner may give an IBAN, or a commission below the shop’s usual one',
  access: 'staff',
  body: newConsignor,
  reply: consignorRecord,
});

export const updateConsignor = defineRoute({
  method: 'PATCH',
  path: '/consignors/:id',
  summary:
    'Change a consignor. Only the owner may change the IBAN, the commission or, while money is owed, the e-mail address',
  access: 'staff',
  params: idParams,
  body: consignorChanges,
  reply: consignorRecord,
});

export const listConsignors = defineRoute({
  method: 'GET',
  path: '/consignors',
  summary: 'Every consignor’s balance, by name, and the totals',
  access: 'staff',
  reply: balance.extend({ consignors: z.array(consignorSummary) }),
});

export const getConsignor = defineRoute({
  method: 'GET',
  path: '/consignors/:id',
  summary: 'A consignor, with what is due later and what is to pay',
  access: 'staff',
  params: idParams,
  reply: consignorRecord,
});

export const listLedgerEntries = defineRoute({
  method: 'GET',
  path: '/consignors/:id/entries',
  summary: 'A consignor’s ledger, newest first',
  access: 'staff',
  params: idParams,
  query: z.object({
    limit: pageSize,
    offset: queryInt.max(10_000_000).default(0),
  }),
  reply: z.object({ entries: z.array(ledgerEntry), more: z.boolean() }),
});

export const adjustBalance = defineRoute({
  method: 'POST',
  path: '/consignors/:id/entries',
  summary:
    'Add an opening balance, or an adjustment with its reason, due at once',
  access: 'owner',
  params: idParams,
  body: adjustment,
  reply: consignorRecord,
});

export const getContractTerms = defineRoute({
  method: 'GET',
  path: '/consignors/:id/contract-terms',
  summary: 'The contract as it would be signed now',
  access: 'staff',
  params: idParams,
  reply: contractTerms,
});

export const signContract = defineRoute({
  method: 'POST',
  path: '/consignors/:id/contracts',
  summary:
    'Store a signature with the terms that were shown, and e-mail the PDF. 409 if the terms have changed',
  access: 'staff',
  params: idParams,
  body: z.object({ id, terms: contractTerms, signature }),
  reply: consignorRecord,
});

export const getContractPdf = defineRoute({
  method: 'GET',
  path: '/consignors/:id/contract',
  summary: 'The latest signed contract, as a PDF',
  access: 'staff',
  params: idParams,
  reply: fileReply,
});

export const sendContract = defineRoute({
  method: 'POST',
  path: '/consignors/:id/contract-mail',
  summary: 'E-mail the latest signed contract again',
  access: 'staff',
  params: idParams,
  reply: consignorRecord,
});
