import { z } from 'zod';

import { pageSize, queryInt } from '../api/fields';
import { defineRoute } from '../api/route';
import { chainCheck } from '../chain/schemas';
import { salesFigures } from '../sales/figures';

import { journalEntry, totalsPeriod } from './schemas';

export const listJournal = defineRoute({
  method: 'GET',
  path: '/journal',
  summary: 'The sales journal, the latest entry first',
  access: 'staff',
  query: z.object({
    before: queryInt.max(2_000_000_000).optional(),
    limit: pageSize,
  }),
  reply: z.object({ entries: z.array(journalEntry) }),
});

export const getJournalTotals = defineRoute({
  method: 'GET',
  path: '/journal/totals',
  summary:
    'Totals by day, month or year, the latest first, and the grand total',
  access: 'staff',
  query: z.object({ by: totalsPeriod.default('day'), limit: pageSize }),
  reply: z.object({
    totals: z.array(salesFigures.extend({ period: z.string() })),
    grandTotal: z.int(),
  }),
});

export const checkJournal = defineRoute({
  method: 'GET',
  path: '/journal/check',
  summary: 'Walk the journal’s hash chain and name the first altered entry',
  access: 'staff',
  reply: chainCheck,
});
