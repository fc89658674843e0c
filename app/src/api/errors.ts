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
export const errorMessage = (error: unknown): string =>
  error instanceof Error && error.message
    ? error.message
    : 'Something went wrong. Try again.';
