import { setTimeout as sleep } from 'node:timers/promises';

import type { Context } from './context';

/** Runs background work again and again, logging failures. Returns what stops it. */
export function repeat(
  ctx: Context,
  everyMs: number,
  work: () => Promise<unknown>,
  { waitFirst = false } = {},
): () => Promise<void> {
  const stop = new AbortController();
  const wait = () =>
    sleep(everyMs, undefined, { signal: stop.signal }).catch(() => {});
  const loop = (async () => {
    if (waitFirst) await wait();
    while (!stop.signal.aborted) {
      await work().catch((err: unknown) =>
        ctx.log.error({ err }, 'Background work failed'),
      );
      await wait();
    }
  })();
  return () => {
    stop.abort();
    return loop;
  };
}
