import { randomUUID } from 'node:crypto';

import { refusalFrom } from '@consign/domain/api/refusal';

import { isUnreachable, Unreachable } from '../../app/src/api/errors';
import { createLocalDb } from '../../app/src/db/database';
import { migrate } from '../../app/src/db/migrations';
import { pull } from '../../app/src/db/pull';
import { push } from '../../app/src/db/push';
import { createReplica } from '../../app/src/db/replica';
import { claimDeviceNumber } from '../../app/src/db/skus';
import { nodeSqlite } from '../../app/test/node-sqlite';

/** What the network does to a request. A `late` one arrives long after its sender gave up. */
export type Fate = 'fine' | 'lost' | 'replyLost' | 'repeated' | 'late';

/** The app's own database and sync, over any way of sending. */
export async function deviceOver(send, shopId: string) {
  const db = createLocalDb(nodeSqlite());
  await migrate(db);
  /** How far the device's clock is ahead. */
  const skew = { ms: 0 };
  const replica = createReplica({
    shopId,
    db,
    send,
    newId: randomUUID,
    clock: () => Date.now() + skew.ms,
    userId: () => null,
  });
  return {
    ...replica,
    skew,
    records: async (table: string) =>
      (await db.all(`SELECT data FROM ${table} ORDER BY id`)).map(row =>
        JSON.parse(row.data),
      ),
    /** Sends and receives at once, as a payment does during a download. */
    async syncBothWays() {
      for (const result of await Promise.allSettled([
        push(replica),
        pull(replica),
      ])) {
        if (result.status === 'rejected' && !isUnreachable(result.reason))
          throw result.reason;
      }
    },
    async sync() {
      await claimDeviceNumber(replica);
      await push(replica);
      await pull(replica);
    },
  };
}

/** A device on a network that meets `fates`, one request at a time. */
export async function newDevice(client) {
  const fates: Fate[] = [];
  const late: (() => Promise<unknown>)[] = [];

  async function send({ method, url, type, body }) {
    const payload = body instanceof Uint8Array ? Buffer.from(body) : body;
    const deliver = () =>
      client.send(method, url, payload, type ? { 'content-type': type } : {});
    const fate = fates.shift() ?? 'fine';
    if (fate === 'late') late.push(deliver);
    if (fate === 'late' || fate === 'lost') throw new Unreachable();
    if (fate === 'repeated') await deliver();
    const reply = await deliver();
    if (fate === 'replyLost') throw new Unreachable();
    if (reply.status < 300) return reply.body;
    throw refusalFrom(reply.status, reply.body);
  }

  return {
    ...(await deviceOver(send, client.shop.id)),
    fates,
    async deliverLate() {
      for (const deliver of late.splice(0)) await deliver();
    },
  };
}

export const draft = (fields = {}) => ({
  id: randomUUID(),
  title: 'Wool coat',
  salePrice: 5000,
  ...fields,
});

export const cashSale = (itemId: string, newItems = []) => ({
  id: randomUUID(),
  lines: [{ itemId }],
  newItems,
  payment: { id: randomUUID(), method: 'cash' },
});
