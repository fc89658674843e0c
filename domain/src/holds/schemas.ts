import { z } from 'zod';

import {
  day,
  id,
  instant,
  optionalEmail,
  requiredText,
  text,
} from '../api/fields';
import { itemDraft } from '../items/schemas';
import { itemIds, MAX_LINES } from '../sales/requests';
import { offer } from '../sales/schemas';

export const holdStatus = z.enum(['open', 'collected', 'released']);
export type HoldStatus = z.infer<typeof holdStatus>;

/** With the offer of the day of the hold. */
const heldPiece = offer.extend({
  itemId: id,
  sku: z.string(),
  title: z.string(),
  /** After any promotion. */
  price: z.int(),
  /** The paid sale that collected it. */
  saleId: id.nullable(),
});
export type HeldPiece = z.infer<typeof heldPiece>;

export const deposit = z.object({
  /** Its voucher. To give it back, refund this id on its sale. */
  id,
  saleId: id,
  code: z.string(),
  amount: z.int(),
  /** What is not spent. */
  balance: z.int(),
  paidAt: instant,
});
export type Deposit = z.infer<typeof deposit>;

export const hold = z.object({
  id,
  /** The barcode of its slip. */
  code: z.string(),
  name: z.string(),
  phone: z.string(),
  email: z.string(),
  /** Its last day. */
  until: day,
  status: holdStatus,
  pieces: z.array(heldPiece),
  /** The pieces not yet collected, and their price on the day of the hold. */
  itemIds: z.array(id),
  total: z.int(),
  deposits: z.array(deposit),
  /** The sum of the deposits' balances. */
  deposited: z.int(),
  /** The sale that is collecting it, until that is paid or fails. */
  pendingSaleId: id.nullable(),
  userId: id.nullable(),
  createdAt: instant,
  closedAt: instant.nullable(),
});
export type Hold = z.infer<typeof hold>;

export const holdRequest = z.object({
  id,
  itemIds,
  name: requiredText(120),
  until: day,
  phone: text(40).optional(),
  email: optionalEmail.optional(),
  /** Pieces made at the till, which the server may not know yet. */
  newItems: z.array(itemDraft).max(MAX_LINES).optional(),
});
export type HoldRequest = z.infer<typeof holdRequest>;
