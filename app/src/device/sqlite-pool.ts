import type { SqlValue } from '@app/db/database';

/** Where a browser holds the databases. Released versions saved them under this name. */
export const POOL = 'opsqlite-opfs-sahpool';

/** `held`: the files exist, and something else has them open. */
export type StorageKind = 'files' | 'memory' | 'held';

/** A `DataView` is a long text as UTF-8, in a buffer that is lent to the worker. */
export type WorkerValue = SqlValue | DataView<ArrayBuffer>;

export type WorkerRequest =
  | { action: 'start' }
  | { action: 'open'; name: string }
  | { action: 'close'; db: number }
  | { action: 'execute'; db: number; sql: string; params: WorkerValue[] };

export interface WorkerReply {
  id: number;
  result?: unknown;
  error?: string;
  givenBack: ArrayBuffer[];
}

export const lentBuffers = (request: WorkerRequest): ArrayBuffer[] =>
  request.action === 'execute'
    ? request.params.flatMap(value =>
        value instanceof DataView ? [value.buffer] : [],
      )
    : [];

/** Throws if the browser will not say. */
export async function poolHasFiles(): Promise<boolean> {
  type Folder = FileSystemDirectoryHandle & { keys(): AsyncIterable<string> };
  let folder = await navigator.storage.getDirectory();
  for (const wanted of [`.${POOL}`, '.opaque']) {
    const names: string[] = [];
    for await (const name of (folder as Folder).keys()) names.push(name);
    if (!names.includes(wanted)) return false;
    folder = await folder.getDirectoryHandle(wanted);
  }
  const first = await (folder as Folder).keys()[Symbol.asyncIterator]().next();
  return !first.done;
}
