import { z } from 'zod';

import { day, idParams, month, text } from '../api/fields';
import { defineRoute, emptyReply, fileBody } from '../api/route';
import { csvOptions, MAX_FILE_BYTES } from '../csv/schemas';

import {
  cardEntry,
  meanings,
  reconciliation,
  statementReading,
} from './schemas';

export const getReconciliation = defineRoute({
  method: 'GET',
  path: '/accounting/card-reconciliation',
  summary: 'A month’s card payments by day and device, against any statements',
  access: 'owner',
  query: z.object({ period: month }),
  reply: reconciliation,
});

export const listCardEntries = defineRoute({
  method: 'GET',
  path: '/accounting/card-days/:day',
  summary: 'One day’s card payments, refunds and returns',
  access: 'owner',
  params: z.object({ day }),
  reply: z.object({ entries: z.array(cardEntry) }),
});

export const loadStatement = defineRoute({
  method: 'POST',
  path: '/accounting/card-statements',
  summary:
    'Load a card provider’s statement (CSV, .xlsx or .ods) for a month. `preview=1` saves nothing, and the same rows again add nothing',
  access: 'owner',
  query: csvOptions.extend({
    period: month,
    name: text(200).default('statement.csv'),
    /** Classes words, for good once loaded: `status:remise=paid,type:avoir=refund`. */
    meanings: z
      .string()
      .max(4000)
      .transform(list =>
        Object.fromEntries(
          list
            .split(',')
            .filter(Boolean)
            .map(pair => pair.split('=')),
        ),
      )
      .pipe(meanings)
      .optional(),
    preview: z.enum(['0', '1']).optional(),
  }),
  body: fileBody,
  upload: 'text/csv',
  bodyLimit: MAX_FILE_BYTES,
  reply: statementReading,
});

export const removeStatement = defineRoute({
  method: 'DELETE',
  path: '/accounting/card-statements/:id',
  summary: 'Forget a loaded statement',
  access: 'owner',
  params: idParams,
  reply: emptyReply,
});
