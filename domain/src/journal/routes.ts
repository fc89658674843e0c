import { z } from 'zod';

import { pageSize, queryInt } from '../api/fields';
import { defineRoute, fileReply } from '../api/route';
import { salesFigures } from '../sales/figures';

import { journalCheck, journalEntry, seal, totalsPeriod } from './schemas';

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
  reply: journalCheck,
});

export const listSeals = defineRoute({
  method: 'GET',
  path: '/journal/seals',
  summary: 'The sealed months and years, the oldest first',
  access: 'staff',
  reply: z.object({ seals: z.array(seal.extend({ seq: z.int() })) }),
});

export const getYearArchive = defineRoute({
  method: 'GET',
  path: '/journal/archive',
  summary: 'A year’s journal as a zip, with a French notice and its hashes',
  access: 'owner',
  query: z.object({ year: z.string().regex(/^\d{4}$/) }),
  reply: fileReply,
});
