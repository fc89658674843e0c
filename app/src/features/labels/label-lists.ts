import { z } from 'zod';

import { itemsWhere, type RecordSource } from '@app/db/record-source';

export const labelList = z.enum(['changed', 'unprinted']);
export type LabelList = z.infer<typeof labelList>;

// Worded as the `items_reprint` index is, so that SQLite uses it.
const unlikeTheirLabel = (neverPrinted: boolean, importId?: string) =>
  itemsWhere(
    [
      `status = 'in_stock' AND (label_printed_price IS NOT sale_price OR label_size_differs)
     AND (label_printed_price IS NULL) = ${Number(neverPrinted)}`,
    ],
    importId && [`data ->> 'importId' = ?`, importId],
  );

/** The pieces on sale whose price or size is not the one on their label. */
export const labelListsOf = (
  importId?: string,
): Record<LabelList, RecordSource> => ({
  changed: unlikeTheirLabel(false, importId),
  unprinted: unlikeTheirLabel(true, importId),
});

export const labelLists = labelListsOf();
