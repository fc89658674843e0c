import { z } from 'zod';

import { id } from '../api/fields';
import { defineRoute, fileBody } from '../api/route';
import { consignorFields } from '../consignors/schemas';
import { csvOptions, fileReport, MAX_FILE_BYTES } from '../csv/schemas';

export const MAX_CONSIGNORS = 5000;

const importedConsignor = consignorFields.extend({
  id,
  /** Empty in a preview, for one who will get the next number. */
  number: z.string(),
  iban: z.string().nullable(),
  openingBalance: z.int(),
});
export type ImportedConsignor = z.infer<typeof importedConsignor>;

const consignorImport = fileReport.extend({
  /** The new ones. */
  consignors: z.array(importedConsignor),
  /** How many the shop had: those whose empty details the file fills, and the others. */
  completed: z.int(),
  unchanged: z.int(),
  /** The opening balances that it adds to the ledger. */
  total: z.int(),
});
export type ConsignorImport = z.infer<typeof consignorImport>;

export const importConsignors = defineRoute({
  method: 'POST',
  path: '/consignors/import',
  summary:
    'Import consignors with their opening balances (CSV, .xlsx or .ods). `preview` saves nothing, and the same file again adds nothing',
  access: 'owner',
  query: csvOptions.extend({ preview: z.stringbool().default(false) }),
  upload: 'text/csv',
  body: fileBody,
  bodyLimit: MAX_FILE_BYTES,
  reply: consignorImport,
});
