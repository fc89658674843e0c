import { z } from 'zod';

import { cents, id, instant, requiredText } from '../api/fields';
import { itemDraft, MAX_DRAFTS } from '../items/schemas';
import { stockEntry } from '../police-register/schemas';

export const splitMode = z.enum(['equal', 'manual']);

const lotFields = z.object({
  id,
  supplier: requiredText(120),
  totalCost: cents,
  splitMode,
});

export const lot = lotFields.extend({ createdAt: instant });
export type Lot = z.infer<typeof lot>;

/** A lot with its new pieces. A manual split gives each a `purchasePrice`. */
export const lotDraft = lotFields.extend({
  entry: stockEntry.optional(),
  items: z
    .array(
      itemDraft.omit({
        ownership: true,
        consignorId: true,
        source: true,
        lotId: true,
        entry: true,
        base: true,
        editId: true,
      }),
    )
    .min(1, /* i18n */ 'Add at least one piece')
    .max(MAX_DRAFTS, /* i18n */ 'A lot holds at most 1,000 pieces'),
});
export type LotDraft = z.infer<typeof lotDraft>;
