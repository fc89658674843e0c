import {
  type ChainEntry,
  type ChainHead,
  emptyChain,
  firstBrokenLink,
} from '@consign/domain/chain/hash-chain';
import type { ChainCheck } from '@consign/domain/chain/schemas';

import { letOthersRun } from '../../let-others-run';

const PAGE = 250;

/**
 * Works out every hash of a chain again, a page at a time so that tills carry
 * on. `end` is kept apart from the entries, which shows if the last were cut.
 */
export async function walkChain(
  end: ChainHead,
  readPage: (page: { after: number; limit: number }) => Promise<ChainEntry[]>,
): Promise<ChainCheck> {
  const entries = end.seq;
  let head = emptyChain;
  while (head.seq < entries) {
    const limit = Math.min(PAGE, entries - head.seq);
    const page = await readPage({ after: head.seq, limit });
    const last = page.at(-1);
    if (!last) return { entries, brokenAt: head.seq + 1 };
    const brokenAt = firstBrokenLink(head, page);
    if (brokenAt !== null) return { entries, brokenAt };
    head = last;
    await letOthersRun();
  }
  return { entries, brokenAt: head.hash === end.hash ? null : entries };
}
