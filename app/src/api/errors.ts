import { isRefusal } from '@consign/domain/api/refusal';
import { explain } from '@consign/domain/language/reason';

import { i18n } from '@app/language/i18n';

/** No answer came. The server may or may not have done what was asked. */
export class Unreachable extends Error {
  constructor(readonly timedOut = false) {
    super(
      timedOut
        ? 'The server took too long to answer. Try again.'
        : 'No connection to the server. Check the network, then try again.',
    );
    this.name = 'Unreachable';
  }
}

export const isUnreachable = (error: unknown): error is Unreachable =>
  error instanceof Unreachable;

/** What to tell the user. */
export function errorMessage(error: unknown): string {
  if (isRefusal(error)) return explain(i18n, error.reason);
  return error instanceof Error && error.message
    ? error.message
    : i18n.t('Something went wrong. Try again.');
}
