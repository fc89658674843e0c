import { conflict } from '@consign/domain/api/refusal';
import { lastCounterAmong, makeSku } from '@consign/domain/items/sku';
import { syncReasons } from '@consign/domain/sync/reasons';
import { registerDevice } from '@consign/domain/sync/routes';

import { callWith } from '../api/request';

import { learnServerTime } from './clock';
import type { Sql } from './database';
import { readMeta, writeMeta } from './meta';
import type { Replica } from './replica';

/** Asks the server, once, for the number that makes this device's SKUs its own. */
export async function claimDeviceNumber(replica: Replica): Promise<void> {
  const { db, send, newId } = replica;
  if (await readMeta(db, 'deviceNumber')) return;
  const id = await db.transaction(async tx => {
    const known = (await readMeta(tx, 'deviceId')) ?? newId();
    await writeMeta(tx, 'deviceId', known);
    return known;
  });
  const askedAt = replica.clock();
  const { number, now } = await callWith(send)(registerDevice, {
    body: { id },
  });
  await learnServerTime(replica, askedAt, now);
  await writeMeta(db, 'deviceNumber', number);
}

/** Uses up `count` SKUs, and gives the function that hands them out. */
export async function takeSkus(tx: Sql, count: number): Promise<() => string> {
  const number = await readMeta(tx, 'deviceNumber');
  if (!number) throw conflict('never_synced', syncReasons.connectFirst());
  let counter = (await readMeta(tx, 'skuCounter')) ?? 0;
  const ahead = await tx.all<{ code: string }>(
    'SELECT code FROM items WHERE code > ? AND code < ?',
    [makeSku(number, counter), `${number}:`],
  );
  counter = Math.max(
    counter,
    lastCounterAmong(
      ahead.map(row => row.code),
      number,
    ),
  );
  await writeMeta(tx, 'skuCounter', counter + count);
  return () => makeSku(number, ++counter);
}
