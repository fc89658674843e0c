import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

/** The end of a chain: its last number and hash. */
export interface ChainHead {
  seq: number;
  hash: string;
}

export const emptyChain: ChainHead = { seq: 0, hash: '' };

/**
 * Adds a link. `content` is the entry's data as the text that is stored, or
 * that is rebuilt from what is stored; it must never change for a saved entry.
 */
export function nextLink(head: ChainHead, content: string): ChainHead {
  const seq = head.seq + 1;
  const hashed = utf8ToBytes(`${head.hash}\n${seq}\n${content}`);
  return { seq, hash: bytesToHex(sha256(hashed)) };
}

export type ChainEntry = ChainHead & { content: string };

/** The number of the first altered or missing entry after `head`, or null. */
export function firstBrokenLink(
  head: ChainHead,
  entries: readonly ChainEntry[],
): number | null {
  let expected = head;
  for (const entry of entries) {
    expected = nextLink(expected, entry.content);
    if (entry.seq !== expected.seq || entry.hash !== expected.hash) {
      return expected.seq;
    }
  }
  return null;
}
