import type { Item } from '@consign/domain/items/schemas';
import type { Lot } from '@consign/domain/lots/schemas';
import type { RegisterContent } from '@consign/domain/police-register/schemas';

import type { PreparedRequest } from '../api/request';

import { LIST, type Sql } from './database';
import { keepServerCopies, rebuildItems } from './overlay';
import { storeLots, storeRegisterLines } from './store-records';

// A write is `waiting`, then `sent` or `refused`. A sent one stays until a pull
// brings its result, so that the screen never falls back to the old value.

/** A request to send, and what it does to the device's records meanwhile. */
export interface NewWrite {
  /** How the Sync screen names it, such as “Add Wool coat”. */
  label: string;
  request: PreparedRequest;
  added?: Item[];
  /** By item id. An empty change only ties the write to its piece. */
  changed?: Record<string, Partial<Item>>;
  registerLines?: RegisterContent[];
  lots?: Lot[];
}

export async function enqueue(
  tx: Sql,
  writes: readonly NewWrite[],
  now: string,
): Promise<void> {
  const effects: [number, string, Item | null, Partial<Item> | null][] = [];
  for (const { label, request, ...write } of writes) {
    const row = await tx.first<{ id: number }>(
      `INSERT INTO outbox (label, method, url, type, body, queued_at)
       VALUES (?, ?, ?, ?, ?, ?) RETURNING id`,
      [
        label,
        request.method,
        request.url,
        request.type ?? null,
        request.body ?? null,
        now,
      ],
    );
    if (!row) throw new Error('The change could not be saved on this device.');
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
  { code, message }: { code: string; message: string },
): Promise<void> {
  await tx.run(
    "UPDATE outbox SET state = 'refused', code = ?, reason = ? WHERE id = ?",
    [code, message, id],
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

export interface UnsentWrite {
  id: number;
  label: string;
  queuedAt: string;
  /** The server's reason, once it has refused. */
  code: string | null;
  reason: string | null;
}

export const listUnsent = (
  db: Sql,
  state: 'waiting' | 'refused',
  limit: number,
): Promise<UnsentWrite[]> =>
  db.all(
    `SELECT id, label, queued_at AS queuedAt, code, reason FROM outbox
     WHERE state = ? ORDER BY id LIMIT ?`,
    [state, limit],
  );
