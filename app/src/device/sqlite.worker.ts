import initSqlite, {
  type BindingSpec,
  type Database,
  type SAHPoolUtil,
} from '@sqlite.org/sqlite-wasm';

import {
  POOL,
  poolHasFiles,
  type StorageKind,
  type WorkerReply,
  type WorkerRequest,
} from './sqlite-pool';

// op-sqlite's own worker lets a failed start delete every database, so the web has this one.

/** After a reload, the old page holds the files for a moment. */
const RETRY_MS = 50;
const GIVE_UP_MS = 5000;

// These two unused drivers would each start a worker from this one, at an address that
// the offline copy lacks. Firefox can hang there for good, and a dead link costs 8 s.
Object.assign(globalThis, {
  sqlite3ApiConfig: { disable: { vfs: { opfs: true, 'opfs-wl': true } } },
});

const sqlite = initSqlite();
sqlite.catch(() => {});
const databases = new Map<number, Database>();
let lastDatabase = 0;
let pool: SAHPoolUtil | undefined;

async function start(): Promise<StorageKind> {
  const sqlite3 = await sqlite;
  const canOpenFiles =
    'createSyncAccessHandle' in
    (globalThis.FileSystemFileHandle?.prototype ?? {});
  const hasFiles = canOpenFiles ? await poolHasFiles().catch(() => null) : null;
  if (hasFiles === null) return 'memory';
  const options = {
    name: POOL,
    preserveOnInitFailure: true,
    forceReinitIfPreviouslyFailed: true,
  };
  const deadline = performance.now() + GIVE_UP_MS;
  for (;;) {
    pool = await sqlite3.installOpfsSAHPoolVfs(options).catch(() => undefined);
    if (pool) return 'files';
    if (!hasFiles) return 'memory';
    if (performance.now() > deadline) return 'held';
    await new Promise(resolve => setTimeout(resolve, RETRY_MS));
  }
}

async function answer(request: WorkerRequest): Promise<unknown> {
  if (request.action === 'start') return start();
  if (request.action === 'open') {
    const { DB } = (await sqlite).oo1;
    databases.set(
      ++lastDatabase,
      pool ? new pool.OpfsSAHPoolDb(request.name) : new DB(':memory:'),
    );
    return lastDatabase;
  }
  const db = databases.get(request.db);
  if (request.action === 'close') {
    databases.delete(request.db);
    return void db?.close();
  }
  if (!db) throw new Error('The database is closed');
  const { sql, params } = request;
  return db.selectObjects(
    sql,
    params.length > 0 ? (params as BindingSpec) : undefined,
  );
}

onmessage = async ({ data }: MessageEvent<WorkerRequest & { id: number }>) => {
  const reply: WorkerReply = await answer(data).then(
    result => ({ id: data.id, result }),
    (error: Error) => ({ id: data.id, error: error.message }),
  );
  postMessage(reply);
};
