import { EventEmitter } from 'node:events';

import type { FastifyReply } from 'fastify';

import type { Context } from '../../context';
import type { ShopWrite } from '../../db/shop-write';

/** How late a change made through another server can be seen. */
const RECHECK_MS = 250;

/** Only a shortcut within this process: the database holds the truth. */
const changes = new EventEmitter().setMaxListeners(0);

/** Wakes the calls that wait on this payment, job or bridge, once the write commits. */
export function wake(write: ShopWrite, id: string): void {
  write.afterCommit(() => changes.emit(`${write.shopId}/${id}`));
}

export const hasHungUp = (reply: FastifyReply): boolean => reply.raw.destroyed;

export interface LongPoll<T> {
  shopId: string;
  id: string;
  waitMs: number;
  reply: FastifyReply;
  read(): Promise<T>;
  ready(value: T): boolean;
}

/**
 * Reads until the value is ready, the time is up, the caller leaves or the
 * server closes, and gives the last value. It holds no lock while it waits.
 */
export async function longPoll<T>(
  ctx: Context,
  { shopId, id, waitMs, reply, read, ready }: LongPoll<T>,
): Promise<T> {
  const until = performance.now() + waitMs;
  const key = `${shopId}/${id}`;
  let timer: NodeJS.Timeout | undefined;
  let resume = (): void => {};
  const onChange = () => resume();
  changes.on(key, onChange);
  reply.raw.once('close', onChange);
  try {
    for (;;) {
      // Armed before the read, so that a change during it is not missed.
      const changed = new Promise<void>(resolve => (resume = resolve));
      const value = await read();
      if (ready(value) || performance.now() >= until || hasHungUp(reply))
        return value;
      // Or the caller would come straight back on the same connection.
      if (ctx.closing.aborted) {
        reply.header('connection', 'close');
        return value;
      }
      timer = setTimeout(onChange, RECHECK_MS);
      await changed;
      clearTimeout(timer);
      if (hasHungUp(reply)) return value;
    }
  } finally {
    changes.off(key, onChange);
    reply.raw.off('close', onChange);
  }
}
