import { z } from 'zod';

import { role } from '../accounts/schemas';
import { cents, id } from '../api/fields';

export const PIN_LENGTH = 4;
/** After this many wrong PINs in a row, only the password is taken. */
export const MAX_PIN_MISSES = 5;
/** Everyone's in a practice shop, whose users have no password. */
export const PRACTICE_PIN = '1234';

export const pin = z.string().regex(/^\d{4}$/, /* i18n */ 'Enter four digits');

export const cashier = z.object({
  id,
  name: z.string(),
  role,
  pin: z.enum(['set', 'none', 'locked']),
});
export type Cashier = z.infer<typeof cashier>;

/** How a user shows who they are on a till that is already signed in. */
export const proof = z.union([
  z.object({ userId: id, pin }),
  z.object({ userId: id, password: z.string().min(1).max(200) }),
]);
export type Proof = z.infer<typeof proof>;

/** What an owner allows a cashier to do to one sale. */
export const approvalScope = z.object({
  kind: z.enum(['refund', 'correction']),
  saleId: id,
  /** The most that it covers. */
  amount: cents,
});
export type ApprovalScope = z.infer<typeof approvalScope>;
