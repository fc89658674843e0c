import { isFinalRefusal, isRefusal } from '@consign/domain/api/refusal';
import { putItems } from '@consign/domain/items/routes';
import type { Clash, ItemDraft } from '@consign/domain/items/schemas';

import {
  type CallOptions,
  prepare,
  type PreparedRequest,
} from '../api/request';

import { storeClashes } from './clashes';
import { LIST, type LocalDb, type Sql } from './database';
import { markRefused } from './outbox';
import type { Replica } from './replica';

const BATCH = 200;
/** After this many server faults a write is set aside, so that the rest can go. */
const MAX_FAULTS = 5;

interface Write {
  id: number;
  method: string;
  url: string;
  type: string | null;
  /** Null for a file, which is read only when its turn comes. */
  json: string | null;
  faults: number;
  userId: string | null;
}

interface PushOptions extends CallOptions {
  /** Stops after this write, and leaves files for later. */
  upTo?: number;
}

/** Waiting writes, in order, but for those to a piece whose entry was refused. */
const nextWrites = (db: Sql, upTo?: number) =>
  db.all<Write>(
    `SELECT id, method, url, type, faults, user_id AS userId,
            iif(typeof(body) = 'text', body, NULL) AS json
     FROM outbox WHERE state = 'waiting'
       ${upTo ? `AND id <= ${upTo} AND typeof(body) <> 'blob'` : ''}
       AND NOT EXISTS (
         SELECT 1 FROM outbox_items own
         CROSS JOIN outbox_items entry USING (item_id)
         CROSS JOIN outbox earlier ON earlier.id = entry.write_id
         WHERE own.write_id = outbox.id AND entry.added IS NOT NULL
           AND earlier.state = 'refused')
     ORDER BY id LIMIT ${BATCH}`,
  );

const draftOf = (write: Write): ItemDraft | undefined =>
  write.method === putItems.method && write.url === putItems.path && write.json
    ? JSON.parse(write.json).items[0]
    : undefined;

/** The first writes that fit in one `PUT /items`, by one user and with a piece only once. */
function leadingDrafts(writes: Write[]): ItemDraft[] {
  const drafts = new Map<string, ItemDraft>();
  for (const write of writes) {
    const draft = draftOf(write);
    if (!draft || drafts.has(draft.id) || write.userId !== writes[0]?.userId)
      break;
    drafts.set(draft.id, draft);
  }
  return [...drafts.values()];
}

async function requestOf(db: Sql, write: Write): Promise<PreparedRequest> {
  const { id, method, url, type, json } = write;
  if (!type) return { method, url };
  if (json !== null) return { method, url, type, body: json };
  const file = await db.first<{ body: ArrayBuffer }>(
    'SELECT body FROM outbox WHERE id = ?',
    [id],
  );
  return { method, url, type, body: new Uint8Array(file?.body ?? []) };
}

const markSent = (db: LocalDb, writes: Write[], reply: unknown) =>
  db.transaction(async tx => {
    await storeClashes(
      tx,
      (reply as { clashes?: Clash[] } | undefined)?.clashes ?? [],
    );
    await tx.run(`UPDATE outbox SET state = 'sent' WHERE id IN ${LIST}`, [
      JSON.stringify(writes.map(write => write.id)),
    ]);
  });

const isFault = (error: unknown) => isRefusal(error) && error.status === 500;

async function sendOne(
  { db, send }: Replica,
  write: Write,
  options: CallOptions,
) {
  let reply;
  try {
    reply = await send(await requestOf(db, write), {
      ...options,
      madeBy: write.userId,
    });
  } catch (error) {
    if (isFault(error) && write.faults + 1 < MAX_FAULTS) {
      await db.run('UPDATE outbox SET faults = faults + 1 WHERE id = ?', [
        write.id,
      ]);
    } else if (isRefusal(error) && (isFinalRefusal(error) || isFault(error))) {
      return db.transaction(tx => markRefused(tx, write.id, error));
    }
    throw error;
  }
  await markSent(db, [write], reply);
}

/** False if the server turned the batch down, without saying for which write. */
async function sendBatch(
  { db, send }: Replica,
  writes: Write[],
  drafts: ItemDraft[],
  options: CallOptions,
) {
  let reply;
  try {
    reply = await send(prepare(putItems, { body: { items: drafts } }), {
      ...options,
      madeBy: writes[0]?.userId,
    });
  } catch (error) {
    if (isFinalRefusal(error) || isFault(error)) return false;
    throw error;
  }
  await markSent(db, writes.slice(0, drafts.length), reply);
  return true;
}

/** Sends the outbox. It throws, with nothing lost, if the server is out of reach. */
export async function push(
  replica: Replica,
  { upTo, ...options }: PushOptions = {},
): Promise<void> {
  let singlyUpTo = -Infinity;
  const step = async () => {
    const writes = await nextWrites(replica.db, upTo);
    const [first] = writes;
    if (!first) return false;
    const drafts = first.id > singlyUpTo ? leadingDrafts(writes) : [];
    if (drafts.length < 2) await sendOne(replica, first, options);
    else if (!(await sendBatch(replica, writes, drafts, options))) {
      singlyUpTo = writes[drafts.length - 1]?.id ?? first.id;
    }
    return true;
  };
  while (await replica.sending(step)) replica.changed.emit();
}
