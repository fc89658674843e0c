import { z } from 'zod';

import { queryInt } from '../api/fields';
import { defineRoute, fileBody } from '../api/route';
import {
  csvColumns,
  csvOptions,
  MAX_CSV_BYTES,
  rowProblem,
} from '../csv/schemas';
import { item } from '../items/schemas';

const importResult = z.object({
  /** The new pieces. In a preview, their SKUs are empty. */
  items: z.array(item),
  /** How many there are, and their sale prices added up. */
  count: z.int(),
  total: z.int(),
  /** Rows that make no piece, and why. */
  problems: z.array(rowProblem),
  notes: z.array(rowProblem),
  /** Pieces left out because this very file has brought them in already. */
  alreadyImported: z.int(),
  /** Rows left out because another file brought in the same pieces. */
  repeatedRows: z.array(z.int()),
  columns: csvColumns,
});
export type ImportResult = z.infer<typeof importResult>;

export const importItems = defineRoute({
  method: 'POST',
  path: '/items/import',
  summary:
    'Import a stock file. `preview` saves nothing; `addRepeats` also takes rows that another file brought in; `limit` shortens `items` in the reply',
  access: 'staff',
  query: csvOptions.extend({
    preview: z.stringbool().default(false),
    addRepeats: z.stringbool().default(false),
    limit: queryInt.optional(),
  }),
  upload: 'text/csv',
  body: fileBody,
  bodyLimit: MAX_CSV_BYTES,
  reply: importResult,
});
