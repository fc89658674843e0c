import { z } from 'zod';

import { cents, id, instant, text } from '../api/fields';

import { cardAction } from './answer';
import { MAX_QUERY_LENGTH } from './hand-off-answer';

/** An approval that no payment on the server would take, as after a restore. */
export const unmatchedReport = z.object({
  /** The payment's id or its callback token, so that a repeat adds nothing. */
  key: text(100).min(1),
  amount: cents.nullish(),
  action: cardAction.nullish(),
  deviceId: id.nullish(),
  /** The authorisation or slip number. */
  words: text(100).default(''),
  /** Instead, the query string of a payment app's callback. */
  callback: z.string().max(MAX_QUERY_LENGTH).optional(),
});
export type UnmatchedReport = z.input<typeof unmatchedReport>;

export const unmatchedApproval = z.object({
  id: z.string(),
  amount: z.int().nullable(),
  action: cardAction.nullable(),
  deviceName: z.string().nullable(),
  words: z.string(),
  reportedAt: instant,
});
export type UnmatchedApproval = z.infer<typeof unmatchedApproval>;

/** Names what was received, so that no other program's 200 passes for it. */
export const acknowledgement = z.object({ received: z.string() });
