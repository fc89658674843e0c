import { z } from 'zod';

import {
  canExplain,
  explain,
  type Reason,
  reasonSchema,
  storedText,
} from '../language/reason';
import { english } from '../language/translator';

export const errorReply = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    reason: reasonSchema.optional(),
    details: z.record(z.string(), z.unknown()).optional(),
  }),
});

type Details = Record<string, unknown>;

/**
 * A request that the rules turn down. Rules and routes throw it, the server
 * sends it as `{error}`, and the app's client throws it again. Programs read
 * its code, and people its reason, of which the message is the English.
 */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly reason: Reason,
    readonly details?: Details,
  ) {
    super(explain(english, reason));
    this.name = 'Refusal';
  }
}

/** The refusal that a reply carries. A newer server's reason is shown in its English. */
export function refusalFrom(
  status: number,
  { error }: z.infer<typeof errorReply>,
): Refusal {
  const { code, message, reason, details } = error;
  const known = reason && canExplain(reason) ? reason : storedText(message);
  return new Refusal(status, code, known, details);
}

export const badInput = (reason: Reason, details?: Details): Refusal =>
  new Refusal(400, 'bad_input', reason, details);

export const forbidden = (reason: Reason, code = 'forbidden'): Refusal =>
  new Refusal(403, code, reason);

/** Also the answer for another shop's ids. */
export const notFound = (reason: Reason): Refusal =>
  new Refusal(404, 'not_found', reason);

export const conflict = (
  code: string,
  reason: Reason,
  details?: Details,
): Refusal => new Refusal(409, code, reason, details);

export const tooLarge = (reason: Reason): Refusal =>
  new Refusal(413, 'too_large', reason);

export const isRefusal = (error: unknown, code?: string): error is Refusal =>
  error instanceof Refusal && (code === undefined || error.code === code);

/** Whether sending the same request again, even signed in anew, would change nothing. */
export const isFinalRefusal = (error: unknown): error is Refusal =>
  isRefusal(error) &&
  error.status < 500 &&
  ![401, 408, 429].includes(error.status);
