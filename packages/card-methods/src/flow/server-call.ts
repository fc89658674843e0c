import type { Route, RouteInput, RouteReply } from '@consign/domain/api/route';

/** The app's typed client. It throws a `Refusal`, or anything else if cut off. */
export type ServerCall = <R extends Route>(
  route: R,
  input: RouteInput<R>,
  options?: { timeoutMs?: number },
) => Promise<RouteReply<R>>;

export const pause = (ms: number): Promise<void> =>
  new Promise(resolve => setTimeout(resolve, ms));
