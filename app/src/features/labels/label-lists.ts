import { z } from 'zod';

import { itemsWhere, type RecordSource } from '@app/db/record-source';

export const labelList = z.enum(['changed', 'unprinted']);
export type LabelList = z.infer<typeof labelList>;

// Worded as the `items_reprint` index is, so that SQLite uses it.
const unlikeTheirLabel = (neverPrinted: boolean) =>
  itemsWhere([
    `status = 'in_stock' AND (label_printed_price IS NOT sale_price OR label_size_differs)
     AND (label_printed_price IS NULL) = ${Number(neverPrinted)}`,
  ]);

/** The pieces on sale whose price or size is not the one on their label. */
export const labelLists: Record<LabelList, RecordSource> = {
  changed: unlikeTheirLabel(false),
  unprinted: unlikeTheirLabel(true),
};
