import { isFinalRefusal, type Refusal } from '../api/refusal';

/** One saved answer on its way to the server, from a till or from a bridge. */
export interface Delivery {
  /** True only for our own server's acknowledgement of this very answer. */
  send(): Promise<boolean>;
  /** Has it listed on Home instead. Null if it cannot be an approval. */
  reportUnmatched: (() => Promise<boolean>) | null;
  onRefused(refusal: Refusal): void;
  running(): boolean;
  /** Waits before the next try. */
  pause(): Promise<unknown>;
}

/**
 * Gives true once the saved answer may be forgotten. An approval is forgotten
 * only when the server has it: on its sale or, if that is refused, on Home.
 */
export async function deliverAnswer(delivery: Delivery): Promise<boolean> {
  let refused = false;
  while (delivery.running()) {
    const step = refused ? delivery.reportUnmatched : delivery.send;
    if (!step) return true;
    try {
      if (await step()) return true;
    } catch (error) {
      // A refusal after a stop may only mean that another shop is signed in.
      if (isFinalRefusal(error) && delivery.running()) {
        if (refused) return false;
        refused = true;
        delivery.onRefused(error);
        continue;
      }
    }
    await delivery.pause();
  }
  return false;
}
