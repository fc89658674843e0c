import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

import pLimit from 'p-limit';

import { Refusal } from '@consign/domain/api/refusal';
import { csvReasons } from '@consign/domain/csv/reasons';

const MAX_WAITING = 32;

const TIDY_ABOVE = 200 * 2 ** 20;

const reading = pLimit(1);

export const serverBusy = (): Refusal =>
  new Refusal(429, 'rate_limited', csvReasons.busy(), { retryAfter: 60 });

/** V8 would keep what the last file left until the heap grew again. */
function collectGarbage(): void {
  setFlagsFromString('--expose-gc');
  (runInNewContext('gc') as () => void)();
}

/** Files are worked on one at a time, so that their memory never adds up. */
export async function oneFileAtATime<T>(work: () => Promise<T>): Promise<T> {
  if (reading.pendingCount >= MAX_WAITING) throw serverBusy();
  return reading(() => {
    if (process.memoryUsage.rss() > TIDY_ABOVE) collectGarbage();
    return work();
  });
}
