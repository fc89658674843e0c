import { z } from 'zod';

import { day, id, instant } from '../api/fields';

const ledgerState = z.enum(['due_later', 'to_pay', 'paid']);
export type LedgerState = z.infer<typeof ledgerState>;

/** `sale` covers its refund too. The others are about no piece, and have a `price` of 0. */
export const ledgerKind = z.enum(['sale', 'opening', 'adjustment', 'purchase']);

export const ledgerEntry = z.object({
  id,
  kind: ledgerKind,
  consignorId: id,
  saleId: id.nullable(),
  itemId: id.nullable(),
  sku: z.string(),
  /** The piece's title, or an adjustment's reason. */
  title: z.string(),
  /** What the piece sold for. Like `amount`, negative after a refund. */
  price: z.int(),
  amount: z.int(),
  state: ledgerState,
  /** The day of the sale or the refund. */
  day,
  dueDate: day,
  payoutId: id.nullable(),
  createdAt: instant,
});
export type LedgerEntry = z.infer<typeof ledgerEntry>;

/** `toPay` is negative when refunds outweigh what is due. */
export const balance = z.object({ dueLater: z.int(), toPay: z.int() });
export type Balance = z.infer<typeof balance>;
