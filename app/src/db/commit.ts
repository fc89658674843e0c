import { conflict } from '@consign/domain/api/refusal';
import { syncReasons } from '@consign/domain/sync/reasons';

import { isUnreachable } from '../api/errors';

import { serverTime } from './clock';
import { LIST, type Sql } from './database';
import { discardWrite, enqueue, markRefused, type NewWrite } from './outbox';
import { push } from './push';
import type { Replica } from './replica';

/** Sends writes that nothing would keep, and takes back those that did not get through. */
async function sendOrUndo(replica: Replica, ids: number[]) {
  await push(replica).catch(error => {
    if (!isUnreachable(error)) console.warn(error);
  });
  const refusal = await replica.sending(() =>
    replica.db.transaction(async tx => {
      const unsent = await tx.all<{ id: number; reason: string | null }>(
        `SELECT id, reason FROM outbox WHERE state <> 'sent' AND id IN ${LIST}`,
        [JSON.stringify(ids)],
      );
      if (unsent.length === 0) return null;
      const reason = unsent[0]?.reason;
      const failure = conflict(
        'not_sent',
        reason ? JSON.parse(reason) : syncReasons.onlineOnly(),
      );
      for (const { id } of unsent) {
        await markRefused(tx, id, failure);
        await discardWrite(tx, id);
      }
      return failure;
    }),
  );
  if (refusal) throw refusal;
}

/** Queues writes, together with whatever they read, in one transaction. */
export async function commit<T>(
  replica: Replica,
  work: (tx: Sql, now: string) => Promise<[writes: NewWrite[], result: T]>,
): Promise<T> {
  const [ids, result] = await replica.db.transaction(async tx => {
    const now = await serverTime(tx, replica);
    const [writes, value] = await work(tx, now);
    return [
      await enqueue(tx, writes, { now, userId: replica.userId() }),
      value,
    ];
  });
  try {
    if (replica.inMemory) await sendOrUndo(replica, ids);
  } finally {
    replica.changed.emit();
  }
  return result;
}
