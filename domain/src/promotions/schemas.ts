import { z } from 'zod';

import { day, id, instant, percent, requiredText } from '../api/fields';
import { bearer } from '../sales/schemas';

const MAX_CHOSEN_PIECES = 5000;

export const promotion = z.object({
  id,
  name: z.string(),
  percent: z.number(),
  /** Both days are included. */
  from: day,
  to: day,
  borneBy: bearer,
  // A piece must pass each of these four that is set.
  brand: z.string().nullable(),
  consignorId: id.nullable(),
  enteredBefore: day.nullable(),
  itemIds: z.array(id).nullable(),
  createdAt: instant,
  /** The first day on which it could apply: `from`, or the day it was made. */
  startsOn: day,
  /** The day on which an owner stopped it early. */
  stoppedOn: day.nullable(),
});
export type Promotion = z.infer<typeof promotion>;

export const promotionRequest = z
  .object({
    id,
    name: requiredText(60),
    percent: percent.refine(value => value > 0, /* i18n */ 'Must be above 0'),
    from: day,
    to: day,
    borneBy: bearer.default('shared'),
    brand: requiredText(100).nullish(),
    consignorId: id.nullish(),
    enteredBefore: day.nullish(),
    itemIds: z
      .array(id)
      .min(1, /* i18n */ 'Choose at least one piece')
      .max(MAX_CHOSEN_PIECES, /* i18n */ 'Choose at most 5,000 pieces')
      .nullish(),
  })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    message: /* i18n */ 'Cannot be before the first day',
  });
export type PromotionRequest = z.input<typeof promotionRequest>;

export type PromotionStatus = 'planned' | 'running' | 'ended';

export function promotionStatus(
  { from, to, stoppedOn }: Promotion,
  today: string,
): PromotionStatus {
  if (stoppedOn || today > to) return 'ended';
  return today < from ? 'planned' : 'running';
}
