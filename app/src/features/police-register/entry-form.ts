import { z } from 'zod';

import { cents, day } from '@consign/domain/api/fields';
import { unknownSeller } from '@consign/domain/police-register/lines';
import { paidBy, seller } from '@consign/domain/police-register/schemas';

/** How a piece came in, as the `entry` of a form. A cleared date is null there. */
export const entryForm = z.object({
  seller: seller.extend({
    documentDate: z
      .union([z.literal(''), day], { error: 'Enter a date' })
      .nullable()
      .transform(value => value ?? ''),
  }),
  paidBy: paidBy.nullable(),
  estimatedValue: cents.nullable(),
});
export type EntryValues = z.input<typeof entryForm>;

export const blankEntry = {
  seller: unknownSeller,
  paidBy: null,
  estimatedValue: null,
} satisfies EntryValues;
