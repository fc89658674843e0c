import { z } from 'zod';

import { cents, day } from '@consign/domain/api/fields';
import { unknownSeller } from '@consign/domain/police-register/lines';
import {
  paidBy,
  seller,
  stockEntry,
} from '@consign/domain/police-register/schemas';

/** A date row gives null once it is cleared, where a record holds no text. */
export const documentDate = z
  .union([z.literal(''), day], { error: /* i18n */ 'Enter a date' })
  .nullable()
  .transform(value => value ?? '');

/** How a piece came in, as the `entry` of a form. */
export const entryForm = z.object({
  seller: seller.extend({ documentDate }),
  paidBy: paidBy.nullable(),
  estimatedValue: cents.nullable(),
  marks: stockEntry.shape.marks,
});
export type EntryValues = z.input<typeof entryForm>;

export const blankEntry = {
  seller: { ...unknownSeller, capacity: '', company: '', companyAddress: '' },
  paidBy: null,
  estimatedValue: null,
  marks: '',
} satisfies EntryValues;
