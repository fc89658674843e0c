import { z } from 'zod';

import { id, idParams } from '../api/fields';
import { defineRoute } from '../api/route';
import { balance } from '../ledger/schemas';
import { iban } from '../money/iban';

import { consignorFields, consignorRecord, consignorSummary } from './schemas';

const consignorChanges = consignorFields
  .extend({ iban: iban.nullable() })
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
  summary: 'Add a consignor. Only the owner may give an IBAN',
  access: 'staff',
  body: newConsignor,
  reply: consignorRecord,
});

export const updateConsignor = defineRoute({
  method: 'PATCH',
  path: '/consignors/:id',
  summary:
    'Change a consignor. Only the owner may change the IBAN or the commission',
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
