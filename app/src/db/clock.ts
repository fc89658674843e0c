import type { Sql } from './database';
import { readMeta, writeMeta } from './meta';
import type { Replica } from './replica';

/** Less drift than this is not worth a write. */
const TOLERANCE_MS = 2000;

/** Notes how far the device's clock is from the time in a reply that was asked for at `askedAt`. */
export async function learnServerTime(
  { db, clock }: Replica,
  askedAt: number,
  now: string,
): Promise<void> {
  const [server, answeredAt] = [Date.parse(now), clock()];
  const known = await readMeta(db, 'clockOffset');
  const fits =
    known !== null &&
    server - known >= askedAt - TOLERANCE_MS &&
    server - known <= answeredAt + TOLERANCE_MS;
  if (fits) return;
  const agrees = server >= askedAt && server <= answeredAt;
  const offset = agrees ? 0 : server - answeredAt;
  await writeMeta(db, 'clockOffset', offset);
  await writeMeta(db, 'heardAt', server);
}

/** The server's time, as near as the device can tell, even offline. */
export async function serverTime(
  db: Sql,
  { clock }: Pick<Replica, 'clock'>,
): Promise<string> {
  const offset = (await readMeta(db, 'clockOffset')) ?? 0;
  // A flat battery can send the clock back while there is no server to ask.
  const heardAt = (await readMeta(db, 'heardAt')) ?? 0;
  return new Date(Math.max(clock() + offset, heardAt)).toISOString();
}
