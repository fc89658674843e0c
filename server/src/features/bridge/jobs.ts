import { conflict, notFound } from '@consign/domain/api/refusal';
import { bridgeReasons } from '@consign/domain/bridge/reasons';
import {
  type BridgeJob,
  type BridgeWork,
  isRunning,
} from '@consign/domain/bridge/schemas';
import { instantAfter } from '@consign/domain/time/shop-time';

import { findRow } from '../../db/find-row';
import type { ShopWrite } from '../../db/shop-write';
import type { Db } from '../../db/tables';
import { announceWork, isOnline } from '../card-requests/bridge-rows';
import type { ShopView } from '../card-requests/device-rows';
import { wake } from '../card-requests/long-poll';

/** A receipt that could not be printed by then must not come out later. */
const JOB_MS = 15_000;
const KEPT_MS = 3_600_000;
const MAX_WAITING = 20;

const selectJobs = (db: Db, shopId: string) =>
  db.selectFrom('bridgeJobs').where('shopId', '=', shopId);

export async function findJob(
  { db, shopId, ctx }: ShopView,
  id: string,
): Promise<BridgeJob | undefined> {
  const job = await selectJobs(db, shopId)
    .select(['id', 'status', 'deadline'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (!job) return undefined;
  const now = ctx.now().toISOString();
  return {
    id,
    status: isRunning(job) && job.deadline <= now ? 'lost' : job.status,
  };
}

/** Queues a print, or with no data a connection test. */
export async function queueJob(
  write: ShopWrite,
  bridgeId: string,
  { id, data }: { id: string; data?: string },
): Promise<BridgeJob> {
  const { db, shopId } = write;
  const now = write.ctx.now().toISOString();
  const known = await findJob(write, id);
  if (known) return known;
  const bridge = await findRow(db, 'bridges', shopId, bridgeId);
  if (!bridge?.[data ? 'printer' : 'terminal']) {
    throw notFound(
      data ? bridgeReasons.printerNotFound() : bridgeReasons.deviceNotFound(),
    );
  }
  if (!isOnline(bridge.onlineUntil, now)) {
    throw conflict('bridge_offline', bridgeReasons.offline());
  }
  await db
    .deleteFrom('bridgeJobs')
    .where('shopId', '=', shopId)
    .where(({ or, and, eb }) =>
      or([
        eb('deadline', '<', instantAfter(now, -KEPT_MS)),
        and([eb('deadline', '<', now), eb('status', '=', 'waiting')]),
      ]),
    )
    .execute();
  const waiting = await selectJobs(db, shopId)
    .select('id')
    .where('bridgeId', '=', bridgeId)
    .where('status', '=', 'waiting')
    .execute();
  if (waiting.length >= MAX_WAITING) {
    throw conflict('bridge_busy', bridgeReasons.overloaded());
  }
  await db
    .insertInto('bridgeJobs')
    .values({
      shopId,
      id,
      bridgeId,
      data,
      status: 'waiting',
      deadline: instantAfter(now, JOB_MS),
    })
    .execute();
  await announceWork(write, bridgeId);
  return { id, status: 'waiting' };
}

export async function handOverJobs(
  write: ShopWrite,
  bridgeId: string,
): Promise<BridgeWork[]> {
  const jobs = await selectJobs(write.db, write.shopId)
    .select(['id', 'data'])
    .where('bridgeId', '=', bridgeId)
    .where('status', '=', 'waiting')
    .where('deadline', '>', write.ctx.now().toISOString())
    .orderBy('deadline')
    .execute();
  if (jobs.length === 0) return [];
  await write.db
    .updateTable('bridgeJobs')
    .set({ status: 'handed', data: null })
    .where('shopId', '=', write.shopId)
    .where(
      'id',
      'in',
      jobs.map(job => job.id),
    )
    .execute();
  return jobs.map(({ id, data }) =>
    data ? { kind: 'print', id, data } : { kind: 'test', id },
  );
}

export async function endJob(
  write: ShopWrite,
  bridgeId: string,
  { id, done }: { id: string; done: boolean },
): Promise<void> {
  await write.db
    .updateTable('bridgeJobs')
    .set({ status: done ? 'done' : 'failed' })
    .where('shopId', '=', write.shopId)
    .where('id', '=', id)
    .where('bridgeId', '=', bridgeId)
    .where('status', '=', 'handed')
    .execute();
  wake(write, id);
}
