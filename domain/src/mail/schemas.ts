import { z } from 'zod';

import { id, instant } from '../api/fields';
import { explain, reasonSchema } from '../language/reason';
import type { Translator } from '../language/translator';

/**
 * `saved` means written to a file because no mail server is set. `practice`
 * and `capped` were never handed to one.
 */
const mailStatus = z.enum([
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
  /** The same, for any language. */
  reason: reasonSchema.optional(),
  sentAt: instant.nullable(),
});
export type MailState = z.infer<typeof mailState>;

/** What to tell the person who asked for the e-mail. */
export function describeMail(
  i18n: Translator,
  { status, to, reason }: MailState,
): string {
  const problem = reason ? explain(i18n, reason) : '';
  switch (status) {
    case 'queued':
      return problem
        ? i18n.t('Not sent to {to} yet. {problem} We keep trying.', {
            to,
            problem,
          })
        : i18n.t('Sending to {to}…', { to });
    case 'sent':
      return i18n.t('Sent to {to}', { to });
    case 'saved':
      return i18n.t(
        'E-mail saved, not sent: this server has no mail server set.',
      );
    case 'practice':
      return i18n.t('Not sent: a practice shop never sends e-mail.');
    case 'capped':
    case 'failed':
      return status === 'capped' && !problem
        ? i18n.t('Not sent: the shop has reached today’s e-mail limit.')
        : i18n.t('Not sent to {to}. {problem}', { to, problem }).trim();
  }
}
