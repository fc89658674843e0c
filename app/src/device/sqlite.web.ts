import { conflict } from '@consign/domain/api/refusal';
import { syncReasons } from '@consign/domain/sync/reasons';

import { createEvent } from '@app/api/event';
import type { SqlDriver, SqlValue } from '@app/db/database';

import {
  lentBuffers,
  poolHasFiles,
  type StorageKind,
  type WorkerReply,
  type WorkerRequest,
  type WorkerValue,
} from './sqlite-pool';

/** A browser gives no sign when it removes a site's files, and writes may seem to go on. */
const WATCH_MS = 3000;
/** A start that hangs gives no sign either. This leaves time to download SQLite on a poor link. */
const START_MS = 30_000;

export const filesRemoved = createEvent<void>();

interface Engine {
  kind: StorageKind;
  ask(request: WorkerRequest): Promise<unknown>;
}

let running: Promise<Engine> | null = null;

const LONG_TEXT = 10_000;
let spareBuffer: ArrayBuffer | undefined;

/**
 * Long texts travel in one buffer that goes back and forth. As strings, the pages of
 * a download would pile up in the worker, by 50 MB between two garbage collections.
 */
function forWorker(value: SqlValue): WorkerValue {
  if (typeof value !== 'string' || value.length < LONG_TEXT) return value;
  const mostBytes = 3 * value.length;
  const buffer =
    spareBuffer && spareBuffer.byteLength >= mostBytes
      ? spareBuffer
      : new ArrayBuffer(mostBytes);
  spareBuffer = undefined;
  const { written } = new TextEncoder().encodeInto(
    value,
    new Uint8Array(buffer),
  );
  return new DataView(buffer, 0, written);
}

const notLoaded = () =>
  conflict('no_database', syncReasons.databaseNotLoaded());

async function startEngine(): Promise<Engine> {
  const worker = new Worker(new URL('./sqlite.worker.ts', import.meta.url), {
    type: 'module',
  });
  const waiting = new Map<
    number,
    { resolve(result: unknown): void; reject(error: Error): void }
  >();
  let lastId = 0;
  let stopped: Error | null = null;
  let watch: ReturnType<typeof setInterval> | undefined;

  /** The next database to be opened starts another worker. */
  function stop(why: Error) {
    if (stopped) return;
    stopped = why;
    running = null;
    clearInterval(watch);
    worker.terminate();
    waiting.forEach(({ reject }) => reject(why));
  }
  async function checkFiles() {
    if (!watch || (await poolHasFiles().catch(() => true)) || stopped) return;
    stop(conflict('files_removed', syncReasons.filesRemoved()));
    filesRemoved.emit();
  }
  const ask = (request: WorkerRequest) =>
    new Promise((resolve, reject) => {
      if (stopped)
        return request.action === 'close' ? resolve(null) : reject(stopped);
      waiting.set(++lastId, { resolve, reject });
      worker.postMessage({ ...request, id: lastId }, lentBuffers(request));
    });

  worker.onerror = () => stop(notLoaded());
  worker.onmessage = async ({
    data: { id, result, error, givenBack },
  }: MessageEvent<WorkerReply>) => {
    spareBuffer = givenBack[0] ?? spareBuffer;
    if (error !== undefined) await checkFiles();
    if (error === undefined) waiting.get(id)?.resolve(result);
    else waiting.get(id)?.reject(new Error(error));
    waiting.delete(id);
  };

  const deadline = setTimeout(() => stop(notLoaded()), START_MS);
  try {
    const kind = (await ask({ action: 'start' }).catch(() => {
      throw notLoaded();
    })) as StorageKind;
    if (kind === 'held') throw conflict('files_held', syncReasons.filesHeld());
    if (kind === 'files')
      watch = setInterval(() => void checkFiles(), WATCH_MS);
    return { kind, ask };
  } catch (error) {
    stop(error as Error);
    throw error;
  } finally {
    clearTimeout(deadline);
  }
}

const engine = () => (running ??= startEngine());

export const hasFileStorage = async (): Promise<boolean> =>
  (await engine()).kind === 'files';

export async function openSqlite(name: string): Promise<SqlDriver> {
  const { ask } = await engine();
  const db = (await ask({ action: 'open', name })) as number;
  return {
    execute: (sql, params) =>
      ask({
        action: 'execute',
        db,
        sql,
        params: params.map(forWorker),
      }) as Promise<unknown[]>,
    close: async () => void (await ask({ action: 'close', db })),
  };
}
