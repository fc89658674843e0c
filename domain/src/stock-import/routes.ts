import { z } from 'zod';

import { id, queryInt } from '../api/fields';
import { defineRoute, fileBody } from '../api/route';
import { csvOptions, fileReport, MAX_FILE_BYTES } from '../csv/schemas';
import { item } from '../items/schemas';
import { reasonSchema } from '../language/reason';

export const MAX_ITEMS_IN_REPLY = 5000;
export const MAX_LOOK_ALIKES = 500;

const lookAlike = item.pick({ title: true, salePrice: true }).extend({
  row: z.int(),
  /** Names the piece that it may be. */
  reason: reasonSchema,
});

const importResult = fileReport.extend({
  /** The new pieces. In a preview, their SKUs are empty. */
  items: z.array(item),
  /** How many there are, their sale prices added up, and how many are consigned. */
  count: z.int(),
  total: z.int(),
  consigned: z.int(),
  /** Pieces left out because this very file has brought them in already. */
  alreadyImported: z.int(),
  /** Rows left out because they are, or may be, pieces that the shop knows. */
  repeatedRows: z.array(z.int()),
  /** Rows that may be known pieces, whether `addRows` takes them or not. */
  lookAlikes: z.array(lookAlike),
  lookAlikeCount: z.int(),
  /** How many rows another file brought in just as they are. */
  unchangedRows: z.int(),
  /** The consignors that the file names and the shop lacked, and the commission that they get. */
  newConsignors: z.array(z.object({ id, name: z.string() })),
  usualCommission: z.number(),
});
export type ImportResult = z.infer<typeof importResult>;

export const importItems = defineRoute({
  method: 'POST',
  path: '/items/import',
  summary:
    'Import a stock file (CSV, .xlsx or .ods). `preview` saves nothing; `limit` shortens `items` in the reply',
  access: 'staff',
  query: csvOptions.extend({
    /** Sent again under one id, an import counts the pieces of every attempt. */
    id: id.optional(),
    preview: z.stringbool().default(false),
    createConsignors: z.stringbool().default(false),
    anyStatus: z.stringbool().default(false),
    /** The look-alike rows that are new pieces: `4,9`, or `all`. */
    addRows: z
      .string()
      .max(4000)
      .regex(/^(all|(\d{1,7}(,|$))*)$/, /* i18n */ 'Write it as 4,9 or all')
      .default(''),
    /** Takes every row for a new piece, unless this very file brought it in. */
    addRepeats: z.stringbool().default(false),
    limit: queryInt.optional(),
  }),
  upload: 'text/csv',
  body: fileBody,
  bodyLimit: MAX_FILE_BYTES,
  reply: importResult,
});
