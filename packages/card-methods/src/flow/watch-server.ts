import { isFinalRefusal } from '@consign/domain/api/refusal';
import {
  WATCH_MS,
  watchCardPayment,
} from '@consign/domain/card-devices/routes';
import type { CardProgress } from '@consign/domain/card-devices/schemas';

import { pause, type ServerCall } from './server-call';

export interface Watch {
  call: ServerCall;
  paymentId: string;
  retryMs: number;
  listening(): boolean;
  onProgress(progress: CardProgress): void;
}

/** A device that still has the amount can approve it, even after a cancel. */
const isOver = ({ stage, status }: CardProgress) =>
  status === 'paid' || (stage === 'ended' && status !== 'unknown');

/** Passes on each change to a payment that the server hears of. */
export async function watchServer(watch: Watch): Promise<void> {
  let seen: string | undefined;
  while (watch.listening()) {
    try {
      const progress = await watch.call(
        watchCardPayment,
        { params: { id: watch.paymentId }, query: { seen } },
        { timeoutMs: 2 * WATCH_MS },
      );
      if (progress.version !== seen) watch.onProgress(progress);
      if (isOver(progress)) return;
      seen = progress.version;
    } catch (error) {
      if (isFinalRefusal(error)) return;
      await pause(watch.retryMs);
    }
  }
}
