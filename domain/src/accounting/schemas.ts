import { z } from 'zod';

import { id, instant, month, requiredText } from '../api/fields';
import { creditNoteFigures } from '../sales/figures';
import { methodAmount } from '../sales/methods';
import { lineScheme } from '../sales/schemas';

/** Sums of stored lines, net of refunds. */
const vatFigures = z.object({
  gross: z.int(),
  refunds: z.int(),
  net: z.int(),
  vat: z.int(),
});

export const vatRow = vatFigures.extend({
  scheme: lineScheme,
  vatRate: z.number(),
  cost: z.int(),
  commission: z.int(),
  /** Margin pieces sold with no known cost, which counted as 0. */
  withoutCost: z.int(),
});
export type VatRow = z.infer<typeof vatRow>;

export const vatSummary = vatFigures.extend({ rows: z.array(vatRow) });
export type VatSummary = z.infer<typeof vatSummary>;

export const noteDraft = z.object({
  id,
  period: month,
  text: requiredText(2000),
});
export type NoteDraft = z.infer<typeof noteDraft>;

export const accountantNote = noteDraft.extend({
  shopId: id,
  createdAt: instant,
});
export type AccountantNote = z.infer<typeof accountantNote>;

export const moneySummary = z.object({
  /** Taken less given back, gift cards and deposits included. */
  methods: z.array(methodAmount),
  creditNotes: creditNoteFigures,
});
