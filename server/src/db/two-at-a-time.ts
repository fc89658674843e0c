const waiting = new Map<string, { running: number; next: (() => void)[] }>();

/**
 * Runs a shop's writes two at a time: one that has its lock, and one ready to
 * take it. More would only wait in PostgreSQL, on connections that others need.
 */
export async function twoAtATime<T>(
  shopId: string,
  work: () => Promise<T>,
): Promise<T> {
  const line = waiting.get(shopId) ?? { running: 0, next: [] };
  waiting.set(shopId, line);
  if (line.running < 2) line.running += 1;
  else await new Promise<void>(start => line.next.push(start));
  try {
    return await work();
  } finally {
    const start = line.next.shift();
    if (start) start();
    else if (--line.running === 0) waiting.delete(shopId);
  }
}
