import { z } from 'zod';

export const chainCheck = z.object({
  entries: z.int(),
  /** The first entry that was altered or removed; null if the chain is whole. */
  brokenAt: z.int().nullable(),
});
export type ChainCheck = z.infer<typeof chainCheck>;
