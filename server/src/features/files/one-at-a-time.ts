import pLimit from 'p-limit';

import { Refusal } from '@consign/domain/api/refusal';
import { csvReasons } from '@consign/domain/csv/reasons';

const MAX_WAITING = 32;

const reading = pLimit(1);

export const serverBusy = (): Refusal =>
  new Refusal(429, 'rate_limited', csvReasons.busy(), { retryAfter: 60 });

/** Files are worked on one at a time, so that their memory never adds up. */
export async function oneFileAtATime<T>(work: () => Promise<T>): Promise<T> {
  if (reading.pendingCount >= MAX_WAITING) throw serverBusy();
  return reading(work);
}
