import { setTimeout as sleep } from 'node:timers/promises';

import type { Context } from './context';

/** Runs background work again and again, logging failures. Returns what stops it. */
export function repeat(
  ctx: Context,
  everyMs: number,
  work: () => Promise<unknown>,
): () => Promise<void> {
  const stop = new AbortController();
  const loop = (async () => {
    while (!stop.signal.aborted) {
      await work().catch((err: unknown) =>
        ctx.log.error({ err }, 'Background work failed'),
      );
      await sleep(everyMs, undefined, { signal: stop.signal }).catch(() => {});
    }
  })();
  return () => {
    stop.abort();
    return loop;
  };
}
