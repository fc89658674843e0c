import { isFinalRefusal } from '@consign/domain/api/refusal';
import {
  WATCH_MS,
  watchCardPayment,
} from '@consign/domain/card-devices/routes';
import type { CardProgress } from '@consign/domain/card-devices/schemas';
import { isLive } from '@consign/domain/sales/transfers';

import { pause, type ServerCall } from './server-call';

export interface Watch {
  call: ServerCall;
  paymentId: string;
  retryMs: number;
  listening(): boolean;
  onProgress(progress: CardProgress): void;
}

/** A device that still has the amount can answer, whatever the cashier has said. */
const isOver = ({ stage, status }: CardProgress) =>
  stage === 'ended' && status !== 'unknown';

/** Passes on each change to a payment that the server hears of. */
export async function watchServer(watch: Watch): Promise<void> {
  let seen: string | undefined;
  let live = true;
  while (watch.listening()) {
    try {
      const progress = await watch.call(
        watchCardPayment,
        { params: { id: watch.paymentId }, query: live ? { seen } : {} },
        { timeoutMs: 2 * WATCH_MS },
      );
      if (progress.version !== seen) watch.onProgress(progress);
      if (isOver(progress)) return;
      seen = progress.version;
      // A browser has six connections, which held calls for past sales would use up.
      live = isLive(progress);
      if (!live) await pause(watch.retryMs);
    } catch (error) {
      if (isFinalRefusal(error)) return;
      await pause(watch.retryMs);
    }
  }
}
