import { isRefusal } from '@consign/domain/api/refusal';
import type { Route, RouteInput, RouteReply } from '@consign/domain/api/route';

/** The app's typed client. It throws a `Refusal`, or anything else if cut off. */
export type ServerCall = <R extends Route>(
  route: R,
  input: RouteInput<R>,
  options?: { timeoutMs?: number },
) => Promise<RouteReply<R>>;

/** An expired sign-in or a busy server will pass; these will not. */
export const isFinalRefusal = (error: unknown): error is Error =>
  isRefusal(error) &&
  error.status < 500 &&
  ![401, 408, 429].includes(error.status);

export const pause = (ms: number): Promise<void> =>
  new Promise(resolve => setTimeout(resolve, ms));
