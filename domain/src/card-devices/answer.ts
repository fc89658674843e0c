import { z } from 'zod';

import { cents } from '../api/fields';

/** All that is ever kept of a card. Nothing here can hold its full number. */
export const cardDetails = z
  .object({
    authorisation: z.string().max(12),
    contract: z.string().max(12),
    entry: z.enum(['chip', 'contactless']),
    lastFour: z.string().regex(/^\d{4}$/),
  })
  .partial();
export type CardDetails = z.infer<typeof cardDetails>;

export const answerReason = z.enum([
  // With `cancelled`: nothing was taken.
  'unreachable',
  'not_sent',
  'stopped',
  'set_up',
  // With `unknown`: money may have been taken.
  'no_answer',
  'link_lost',
  'unclear',
]);
export type AnswerReason = z.infer<typeof answerReason>;

/** What came of asking a device. */
export const deviceAnswer = z.object({
  status: z.enum(['paid', 'declined', 'cancelled', 'unknown']),
  /** What the device took, which can be less than it was asked. */
  amount: cents.min(1).optional(),
  reason: answerReason.optional(),
  card: cardDetails.optional(),
});
export type DeviceAnswer = z.infer<typeof deviceAnswer>;

export const cardAction = z.enum(['debit', 'refund']);
export type CardAction = z.infer<typeof cardAction>;

/** What a Caisse-AP terminal is asked. */
export const terminalRequest = z.object({
  action: cardAction,
  amount: cents.min(1),
  tillNumber: z.int().min(1).max(99),
  /** One maker's terminals want CR LF after a request. */
  lineEnding: z.boolean(),
});
export type TerminalRequest = z.infer<typeof terminalRequest>;
