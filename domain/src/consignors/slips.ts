import { z } from 'zod';

import { day, id, idParams, instant, pageSize } from '../api/fields';
import { defineRoute, fileReply } from '../api/route';
import type { Translator } from '../language/translator';
import { mailState } from '../mail/schemas';

const MOST_PIECES = 1000;

/** What a consignor left with the shop, or took back. */
export const slipKind = z.enum(['deposit', 'return']);

const slipRequest = z.object({
  id,
  kind: slipKind,
  itemIds: z.array(id).min(1).max(MOST_PIECES),
});
export type SlipRequest = z.infer<typeof slipRequest>;

const slipSummary = z.object({
  id,
  kind: slipKind,
  number: z.int(),
  createdAt: instant,
  /** Set on a return slip whose pieces were put back on sale. */
  undoneAt: instant.nullable(),
});

/** It keeps each piece as it was on the day. */
const consignorSlip = slipSummary.extend({
  consignorId: id,
  pieces: z.array(
    z.object({
      id,
      sku: z.string(),
      title: z.string(),
      brand: z.string(),
      size: z.string(),
      price: z.int(),
      commissionPct: z.number(),
      depositedOn: day,
    }),
  ),
  mail: mailState.nullable(),
});
export type ConsignorSlip = z.infer<typeof consignorSlip>;

export const slipTitle = (
  i18n: Translator,
  { kind, number }: Pick<ConsignorSlip, 'kind' | 'number'>,
): string =>
  kind === 'deposit'
    ? i18n.t('Deposit slip {number}', { number })
    : i18n.t('Return slip {number}', { number });

export const createSlip = defineRoute({
  method: 'POST',
  path: '/consignors/:id/slips',
  summary:
    'List pieces on a deposit slip, or give them back, all or none, on a return slip',
  access: 'staff',
  params: idParams,
  body: slipRequest,
  reply: consignorSlip,
});

export const listSlips = defineRoute({
  method: 'GET',
  path: '/consignors/:id/slips',
  summary: 'A consignor’s deposit and return slips, newest first',
  access: 'staff',
  params: idParams,
  query: z.object({ limit: pageSize }),
  reply: z.object({ slips: z.array(slipSummary) }),
});

export const getSlip = defineRoute({
  method: 'GET',
  path: '/consignor-slips/:id',
  summary: 'A deposit or return slip',
  access: 'staff',
  params: idParams,
  reply: consignorSlip,
});

export const getSlipPdf = defineRoute({
  method: 'GET',
  path: '/consignor-slips/:id/pdf',
  summary: 'The slip, as a PDF',
  access: 'staff',
  params: idParams,
  reply: fileReply,
});

export const sendSlip = defineRoute({
  method: 'POST',
  path: '/consignor-slips/:id/mail',
  summary: 'E-mail the slip to its consignor',
  access: 'staff',
  params: idParams,
  reply: consignorSlip,
});

export const undoSlip = defineRoute({
  method: 'POST',
  path: '/consignor-slips/:id/undo',
  summary: 'Cancel a return slip, and put its pieces back on sale',
  access: 'staff',
  params: idParams,
  reply: consignorSlip,
});
