import { z } from 'zod';

import { shopSettings } from '../accounts/schemas';
import { idParams } from '../api/fields';
import { defineRoute, emptyReply, fileReply } from '../api/route';

import { period } from './period';
import { accountantNote, moneySummary, noteDraft, vatSummary } from './schemas';

export const getVatSummary = defineRoute({
  method: 'GET',
  path: '/accounting/vat',
  summary:
    'VAT by scheme and rate for a month, a quarter or a year, net of refunds',
  access: 'owner',
  query: z.object({ period }),
  reply: vatSummary,
});

export const getMoneySummary = defineRoute({
  method: 'GET',
  path: '/accounting/money',
  summary:
    'A period’s money by method, and its credit notes, gift cards and deposits',
  access: 'owner',
  query: z.object({ period }),
  reply: moneySummary,
});

export const listNotes = defineRoute({
  method: 'GET',
  path: '/accounting/notes',
  summary: 'The notes to the accountant for a period',
  access: 'owner',
  query: z.object({ period }),
  reply: z.object({ notes: z.array(accountantNote) }),
});

export const saveNote = defineRoute({
  method: 'PUT',
  path: '/accounting/notes',
  summary: 'Add a note to the accountant, or change one',
  access: 'owner',
  body: noteDraft,
  reply: accountantNote,
});

export const deleteNote = defineRoute({
  method: 'DELETE',
  path: '/accounting/notes/:id',
  summary: 'Delete a note to the accountant',
  access: 'owner',
  params: idParams,
  reply: emptyReply,
});

export const exportAccounts = defineRoute({
  method: 'GET',
  path: '/accounting/export',
  summary:
    'The accountant’s file: a zip of CSV files for a spreadsheet in `language`, by default the shop’s',
  access: 'owner',
  query: z.object({ period, language: shopSettings.shape.language.optional() }),
  reply: fileReply,
});
