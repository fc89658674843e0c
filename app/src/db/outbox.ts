import { conflict, type Refusal } from '@consign/domain/api/refusal';
import type { Item } from '@consign/domain/items/schemas';
import type { Reason } from '@consign/domain/language/reason';
import type { Lot } from '@consign/domain/lots/schemas';
import type { RegisterContent } from '@consign/domain/police-register/schemas';
import { syncReasons } from '@consign/domain/sync/reasons';

import type { PreparedRequest } from '../api/request';

import { LIST, selectRecords, type Sql } from './database';
import { type ItemChange, keepServerCopies, rebuildItems } from './overlay';
import { storeLots, storeRegisterLines } from './store-records';

// A write is `waiting`, then `sent` or `refused`. A sent one stays until a pull
// brings its result, so that the screen never falls back to the old value.

/** A request to send, and what it does to the device's records meanwhile. */
export interface NewWrite {
  /** How the Sync screen names it: one of `writeLabels`. */
  label: Reason;
  request: PreparedRequest;
  added?: Item[];
  /** By item id. An empty change only ties the write to its piece. */
  changed?: Record<string, ItemChange>;
  registerLines?: RegisterContent[];
  lots?: Lot[];
}

/** The code of a write that gives back what a restore lost. Like a refused one, it waits for a person. */
const OFFERED = 'lost_in_restore';

interface Queuing {
  now: string;
  userId: string | null;
  offered?: boolean;
}

/** Gives the writes' ids. */
export async function enqueue(
  tx: Sql,
  writes: readonly NewWrite[],
  { now, userId, offered }: Queuing,
): Promise<number[]> {
  const effects: [number, string, Item | null, ItemChange | null][] = [];
  const writeIds: number[] = [];
  // What is offered back is older than all else in the outbox, so it goes first.
  const lowest = offered
    ? await tx.first<{ id: number }>(
        'SELECT min(0, coalesce(min(id), 0)) AS id FROM outbox',
      )
    : null;
  for (const { label, request, ...write } of writes) {
    const row = await tx.first<{ id: number }>(
      `INSERT INTO outbox (id, label, method, url, type, body, queued_at, user_id, state, code)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?) RETURNING id`,
      [
        lowest && lowest.id - writes.length + writeIds.length,
        JSON.stringify(label),
        request.method,
        request.url,
        request.type ?? null,
        request.body ?? null,
        now,
        userId,
        offered ? 'refused' : 'waiting',
        offered ? OFFERED : null,
      ],
    );
    if (!row) throw conflict('not_saved', syncReasons.notSaved());
    writeIds.push(row.id);
    for (const item of write.added ?? [])
      effects.push([row.id, item.id, item, null]);
    for (const [id, change] of Object.entries(write.changed ?? {})) {
      effects.push([row.id, id, null, change]);
    }
    await storeRegisterLines(tx, write.registerLines ?? [], row.id);
    await storeLots(tx, write.lots ?? [], row.id);
  }
  const ids = effects.map(([, id]) => id);
  await keepServerCopies(tx, ids);
  await tx.run(
    `INSERT INTO outbox_items
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?)`,
    [JSON.stringify(effects)],
  );
  await rebuildItems(tx, ids);
  return writeIds;
}

async function itemsTouchedBy(tx: Sql, writeIds: readonly number[]) {
  const rows = await tx.all<{ id: string }>(
    `SELECT DISTINCT item_id AS id FROM outbox_items WHERE write_id IN ${LIST}`,
    [JSON.stringify(writeIds)],
  );
  return rows.map(row => row.id);
}

export async function selectWriteIds(
  db: Sql,
  condition: string,
  params: (string | number)[] = [],
): Promise<number[]> {
  const rows = await db.all<{ id: number }>(
    `SELECT id FROM outbox WHERE ${condition} ORDER BY id`,
    params,
  );
  return rows.map(row => row.id);
}

export async function removeWrites(
  tx: Sql,
  ids: readonly number[],
): Promise<void> {
  if (ids.length === 0) return;
  const itemIds = await itemsTouchedBy(tx, ids);
  const list = [JSON.stringify(ids)];
  await tx.run(`DELETE FROM outbox_items WHERE write_id IN ${LIST}`, list);
  await tx.run(`DELETE FROM outbox WHERE id IN ${LIST}`, list);
  await rebuildItems(tx, itemIds);
}

export async function markRefused(
  tx: Sql,
  id: number,
  { code, reason }: Pick<Refusal, 'code' | 'reason'>,
): Promise<void> {
  await tx.run(
    "UPDATE outbox SET state = 'refused', code = ?, reason = ? WHERE id = ?",
    [code, JSON.stringify(reason), id],
  );
  await rebuildItems(tx, await itemsTouchedBy(tx, [id]));
}

export async function retryWrites(
  tx: Sql,
  ids: readonly number[],
): Promise<void> {
  await tx.run(
    `UPDATE outbox SET state = 'waiting', faults = 0
     WHERE state = 'refused' AND id IN ${LIST}`,
    [JSON.stringify(ids)],
  );
  await rebuildItems(tx, await itemsTouchedBy(tx, ids));
}

/** Sends a refused correction again, over the one that came first. */
export async function overruleCorrection(tx: Sql, id: number): Promise<void> {
  await tx.run(
    `UPDATE outbox SET body = json_set(body, '$.overrule', json('true'))
     WHERE id = ? AND code = 'line_corrected'`,
    [id],
  );
  await retryWrites(tx, [id]);
}

/** Gives up a refused write, with what it added and the later writes to that. */
export async function discardWrite(tx: Sql, id: number): Promise<void> {
  const refused = await selectWriteIds(tx, "id = ? AND state = 'refused'", [
    id,
  ]);
  if (refused.length === 0) return;
  const ids = await selectWriteIds(
    tx,
    `id = ? OR id IN (
       SELECT later.write_id FROM outbox_items own
       JOIN outbox_items later USING (item_id)
       JOIN server_items ON server_items.id = item_id AND data IS NULL
       WHERE own.write_id = ? AND own.added IS NOT NULL)`,
    [id, id],
  );
  const list = [JSON.stringify(ids)];
  await tx.run(
    `UPDATE outbox SET state = 'discarded' WHERE id IN ${LIST}`,
    list,
  );
  await tx.run(
    `DELETE FROM register_lines WHERE seq IS NULL AND write_id IN ${LIST}`,
    list,
  );
  await tx.run(`DELETE FROM lots WHERE write_id IN ${LIST}`, list);
  await removeWrites(tx, ids);
}

export interface UnsentCounts {
  waiting: number;
  refused: number;
}

export const countUnsent = async (db: Sql): Promise<UnsentCounts> =>
  (await db.first<UnsentCounts>(
    `SELECT (SELECT count(*) FROM outbox WHERE state = 'waiting') AS waiting,
            (SELECT count(*) FROM outbox WHERE state = 'refused') AS refused`,
  )) ?? { waiting: 0, refused: 0 };

export interface ToReview {
  offered: number;
  clashes: number;
  lostSales: number;
}

export const countToReview = async (db: Sql): Promise<ToReview> =>
  (await db.first<ToReview>(
    `SELECT (SELECT count(*) FROM outbox WHERE ${unsentOfKind.offered}) AS offered,
            (SELECT count(*) FROM clashes CROSS JOIN items ON id = item_id) AS clashes,
            (SELECT count(*) FROM lost_sales) AS lostSales`,
  )) ?? { offered: 0, clashes: 0, lostSales: 0 };

/** What would be gone for good if the device's copy were erased. */
export async function countOnlyHere(db: Sql): Promise<number> {
  const { waiting, refused } = await countUnsent(db);
  const { clashes, lostSales } = await countToReview(db);
  return waiting + refused + clashes + lostSales;
}

export interface UnsentWrite {
  id: number;
  label: Reason;
  queuedAt: string;
  /** The server's reason, once it has refused. */
  code: string | null;
  reason: Reason | null;
}

export type UnsentKind = 'waiting' | 'refused' | 'offered';

export const unsentOfKind: Record<UnsentKind, string> = {
  waiting: "state = 'waiting'",
  refused: `state = 'refused' AND code <> '${OFFERED}'`,
  offered: `state = 'refused' AND code = '${OFFERED}'`,
};

export const listUnsent = (
  db: Sql,
  kind: UnsentKind,
  limit: number,
): Promise<UnsentWrite[]> =>
  selectRecords(
    db,
    `SELECT json_object('id', id, 'label', json(label), 'queuedAt', queued_at,
       'code', code, 'reason', json(reason)) AS data
     FROM outbox WHERE ${unsentOfKind[kind]} ORDER BY id LIMIT ?`,
    [limit],
  );
