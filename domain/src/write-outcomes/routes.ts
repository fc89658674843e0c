import { z } from 'zod';

import { id } from '../api/fields';
import { defineRoute } from '../api/route';

/** A random UUID in this header lets a caller ask later what became of a write. */
export const WRITE_KEY_HEADER = 'x-write-key';

/** How long a write can be asked about. */
export const OUTCOME_KEPT_MS = 7 * 86_400_000;

const writeOutcome = z.object({
  /** `uncertain`: the server stopped in the middle of it. */
  state: z.enum(['saved', 'not_saved', 'running', 'uncertain']),
  /** What a saved write answered, unless that was very long. */
  reply: z.unknown().optional(),
});
export type WriteOutcome = z.infer<typeof writeOutcome>;

export const askWriteOutcome = defineRoute({
  method: 'POST',
  path: '/write-outcomes',
  summary: `What became of the write sent with this ${WRITE_KEY_HEADER}. One that has not arrived never will be saved`,
  access: 'staff',
  body: z.object({ key: id }),
  reply: writeOutcome,
});
