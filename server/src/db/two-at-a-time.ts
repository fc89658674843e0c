import pLimit, { type Limit } from 'p-limit';

const queues = new Map<string, { limit: Limit; writes: number }>();

/**
 * Runs a shop's writes two at a time: one that has its lock, and one ready to
 * take it. More would only wait in PostgreSQL, on connections that others need.
 */
export function twoAtATime<T>(
  shopId: string,
  work: () => Promise<T>,
): Promise<T> {
  const queue = queues.get(shopId) ?? { limit: pLimit(2), writes: 0 };
  queues.set(shopId, queue);
  queue.writes += 1;
  return queue.limit(work).finally(() => {
    if (--queue.writes === 0) queues.delete(shopId);
  });
}
