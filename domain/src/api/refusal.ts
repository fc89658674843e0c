import { z } from 'zod';

export const errorReply = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    details: z.record(z.string(), z.unknown()).optional(),
  }),
});

type Details = Record<string, unknown>;

/**
 * A request that the rules turn down. Rules and routes throw it, the server
 * sends it as `{error}`, and the app's client throws it again. The message is
 * written for the person at the till.
 */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details?: Details,
  ) {
    super(message);
    this.name = 'Refusal';
  }
}

export const badInput = (message: string, details?: Details): Refusal =>
  new Refusal(400, 'bad_input', message, details);

export const forbidden = (message: string, code = 'forbidden'): Refusal =>
  new Refusal(403, code, message);

/** Also the answer for another shop's ids. */
export const notFound = (what: string): Refusal =>
  new Refusal(404, 'not_found', `This ${what} was not found.`);

export const conflict = (
  code: string,
  message: string,
  details?: Details,
): Refusal => new Refusal(409, code, message, details);

export const tooLarge = (message: string): Refusal =>
  new Refusal(413, 'too_large', message);

export const isRefusal = (error: unknown, code?: string): error is Refusal =>
  error instanceof Refusal && (code === undefined || error.code === code);

/** Whether sending the same request again, even signed in anew, would change nothing. */
export const isFinalRefusal = (error: unknown): error is Refusal =>
  isRefusal(error) &&
  error.status < 500 &&
  ![401, 408, 429].includes(error.status);
