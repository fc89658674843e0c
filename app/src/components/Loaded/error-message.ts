/** Refusals and connection errors carry a message written for the user. */
export const errorMessage = (error: unknown): string =>
  error instanceof Error && error.message
    ? error.message
    : 'Something went wrong. Try again.';
