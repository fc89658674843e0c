import { z } from 'zod';

import { id, instant } from '../api/fields';

/**
 * `saved` means written to a file because no mail server is set. `practice`
 * and `capped` were never handed to one.
 */
export const mailStatus = z.enum([
  'queued',
  'sent',
  'saved',
  'failed',
  'practice',
  'capped',
]);
export type MailStatus = z.infer<typeof mailStatus>;

export const mailState = z.object({
  id,
  to: z.string(),
  status: mailStatus,
  /** Why the last try did not go through. */
  problem: z.string().nullable(),
  sentAt: instant.nullable(),
});
export type MailState = z.infer<typeof mailState>;

/** What to tell the person who asked for the e-mail. */
export function describeMail({ status, to, problem }: MailState): string {
  switch (status) {
    case 'queued':
      return problem
        ? `Not sent to ${to} yet. ${problem} We keep trying.`
        : `Sending to ${to}…`;
    case 'sent':
      return `Sent to ${to}`;
    case 'saved':
      return 'E-mail saved, not sent: this server has no mail server set.';
    case 'failed':
      return `Not sent to ${to}. ${problem ?? ''}`.trim();
    case 'practice':
      return 'Not sent: a practice shop never sends e-mail.';
    case 'capped':
      return 'Not sent: the shop has reached today’s e-mail limit.';
  }
}
