import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import type { Formats, Reading } from './reading-thread';

const TIME_LIMIT_MS = 15_000;
const MEMORY_LIMIT = 120 * 2 ** 20;
const LOOK_EVERY_MS = 2;

/** Reads a compressed file in a thread, which is ended if it takes too much time or memory. */
export async function readInThread<Format extends keyof Formats>(
  format: Format,
  bytes: Uint8Array,
  limits: Formats[Format]['limits'],
): Promise<Reading<Formats[Format]['value']>> {
  const { threadUrl } = await import('./reading-thread');
  const ceiling = process.memoryUsage.rss() + MEMORY_LIMIT;
  const copy = new Uint8Array(bytes);
  const thread = new Worker(new URL(threadUrl), {
    workerData: { format, bytes: copy, ...limits },
    transferList: [copy.buffer],
    execArgv: [],
    // Above the ceiling: a heap that fills up within one large array ends the whole process.
    resourceLimits: {
      maxOldGenerationSizeMb: 256,
      maxYoungGenerationSizeMb: 8,
    },
  });
  // Inflated bytes lie outside the heap, so the process as a whole is watched.
  const stop = new AbortController();
  const deadline = performance.now() + TIME_LIMIT_MS;
  const watch = setInterval(() => {
    if (process.memoryUsage.rss() > ceiling || performance.now() > deadline)
      stop.abort();
  }, LOOK_EVERY_MS);
  try {
    const [reading] = await once(thread, 'message', { signal: stop.signal });
    return reading as Reading<Formats[Format]['value']>;
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code !== 'ABORT_ERR' && code !== 'ERR_WORKER_OUT_OF_MEMORY')
      throw error;
    return { problem: 'tooHeavy' };
  } finally {
    clearInterval(watch);
    thread.on('error', () => {});
    await thread.terminate();
  }
}
