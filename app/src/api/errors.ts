import { isRefusal } from '@consign/domain/api/refusal';
import { explain } from '@consign/domain/language/reason';

import { i18n } from '@app/language/i18n';

/** No answer came. The server may or may not have done what was asked. */
export class Unreachable extends Error {
  constructor(readonly timedOut = false) {
    super(
      timedOut
        ? i18n.t('The server took too long to answer. Try again.')
        : i18n.t(
            'No connection to the server. Check the network, then try again.',
          ),
    );
    this.name = 'Unreachable';
  }
}

/** A write has no answer, and the server cannot yet be asked what became of it. */
export class NotKnownYet extends Unreachable {
  constructor(readonly writeKey: string) {
    super();
    this.message = i18n.t(
      'No answer came, so it is not known yet whether this was saved.',
    );
    this.name = 'NotKnownYet';
  }
}

/** A form was changed and sent again, after its first values had reached the server. */
export class FirstValuesStand extends Error {
  constructor(name: string, surely: boolean) {
    super(
      surely
        ? i18n.t(
            'Your first entry was already saved, and stands: {name}. The changes made since were not saved.',
            { name },
          )
        : i18n.t(
            'Your first entry may have been saved: {name}. Close this form and check before entering it again.',
            { name },
          ),
    );
    this.name = 'FirstValuesStand';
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
