/** Where a browser holds the databases. Released versions saved them under this name. */
export const POOL = 'opsqlite-opfs-sahpool';

/** `held`: the files exist, and something else has them open. */
export type StorageKind = 'files' | 'memory' | 'held';

export type WorkerRequest =
  | { action: 'start' }
  | { action: 'open'; name: string }
  | { action: 'close'; db: number }
  | { action: 'execute'; db: number; sql: string; params: unknown[] };

export interface WorkerReply {
  id: number;
  result?: unknown;
  error?: string;
}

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
