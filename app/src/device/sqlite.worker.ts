import initSqlite, {
  type Database,
  type SAHPoolUtil,
  type Sqlite3Static,
} from '@sqlite.org/sqlite-wasm';

import {
  lentBuffers,
  POOL,
  poolHasFiles,
  type StorageKind,
  type WorkerReply,
  type WorkerRequest,
  type WorkerValue,
} from './sqlite-pool';

// op-sqlite's own worker lets a failed start delete every database, so the web has this one.

/** After a reload, the old page holds the files for a moment. */
const RETRY_MS = 50;
const GIVE_UP_MS = 5000;
/** Four shops, and the journals of two. */
const POOL_FILES = 6;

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
  const canOpenFiles =
    'createSyncAccessHandle' in
    (globalThis.FileSystemFileHandle?.prototype ?? {});
  const hasFiles = canOpenFiles ? await poolHasFiles().catch(() => null) : null;
  const sqlite3 = await sqlite;
  if (hasFiles === null) return 'memory';
  const options = {
    name: POOL,
    preserveOnInitFailure: true,
    forceReinitIfPreviouslyFailed: true,
  };
  const deadline = performance.now() + GIVE_UP_MS;
  for (;;) {
    pool = await sqlite3.installOpfsSAHPoolVfs(options).catch(() => undefined);
    if (pool) {
      // The library leaves a pool as it is if its first start was cut short.
      await pool.reserveMinimumCapacity(POOL_FILES);
      return 'files';
    }
    if (!hasFiles) return 'memory';
    if (performance.now() > deadline) return 'held';
    await new Promise(resolve => setTimeout(resolve, RETRY_MS));
  }
}

function execute(
  { capi }: Sqlite3Static,
  db: Database,
  sql: string,
  params: WorkerValue[],
): unknown[] {
  const statement = db.prepare(sql);
  try {
    params.forEach((value, at) => {
      if (!(value instanceof DataView)) return statement.bind(at + 1, value);
      const text = new Uint8Array(value.buffer, 0, value.byteLength);
      db.checkRc(
        capi.sqlite3_bind_text(
          statement,
          at + 1,
          text,
          text.length,
          capi.SQLITE_TRANSIENT,
        ),
      );
    });
    const names = statement.columnCount > 0 ? statement.getColumnNames() : [];
    const rows: unknown[] = [];
    while (statement.step())
      rows.push(
        Object.fromEntries(names.map((name, at) => [name, statement.get(at)])),
      );
    return rows;
  } finally {
    statement.finalize();
  }
}

async function answer(request: WorkerRequest): Promise<unknown> {
  if (request.action === 'start') return start();
  const sqlite3 = await sqlite;
  if (request.action === 'open') {
    const { DB } = sqlite3.oo1;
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
  return execute(sqlite3, db, request.sql, request.params);
}

onmessage = async ({ data }: MessageEvent<WorkerRequest & { id: number }>) => {
  const outcome = await answer(data).then(
    result => ({ result }),
    (error: Error) => ({ error: error.message }),
  );
  const reply: WorkerReply = {
    id: data.id,
    ...outcome,
    givenBack: lentBuffers(data),
  };
  postMessage(reply, { transfer: reply.givenBack });
};
