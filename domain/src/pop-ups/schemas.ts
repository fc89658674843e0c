import { z } from 'zod';

import { role } from '../accounts/schemas';
import { day, id } from '../api/fields';

const MAX_LENT = 2000;

export const memberShop = z.object({ id, name: z.string(), role });
export type MemberShop = z.infer<typeof memberShop>;

const popUpStatus = z.enum(['planned', 'open', 'ended']);
export type PopUpStatus = z.infer<typeof popUpStatus>;

export const popUpRequest = z
  .object({
    id,
    hostId: z.guid(/* i18n */ 'Choose a shop').toLowerCase(),
    from: day,
    to: day,
    itemIds: z
      .array(id)
      .min(1, /* i18n */ 'Choose at least one piece')
      .max(MAX_LENT)
      .refine(
        ids => new Set(ids).size === ids.length,
        /* i18n */ 'A piece is listed twice',
      ),
  })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    message: /* i18n */ 'Cannot be before the first day',
  });
export type PopUpRequest = z.infer<typeof popUpRequest>;

export const popUp = z.object({
  id,
  lenderId: id,
  lenderName: z.string(),
  hostId: id,
  hostName: z.string(),
  from: day,
  to: day,
  status: popUpStatus,
  /** How many pieces were chosen, are still at the host, and were sold there. */
  pieces: z.int(),
  out: z.int(),
  sold: z.int(),
  /** Pieces that got a new SKU at the host, which had theirs already. */
  relabelled: z.int(),
});
export type PopUp = z.infer<typeof popUp>;

export const popUpPiece = z.object({
  id,
  sku: z.string(),
  title: z.string(),
  salePrice: z.int(),
  /** `not_there` is one that has come home, or that left the shelf before it could go. */
  state: z.enum(['planned', 'there', 'sold', 'not_there']),
});
export type PopUpPiece = z.infer<typeof popUpPiece>;
