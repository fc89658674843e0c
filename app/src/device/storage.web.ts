const NAME = 'consign-till-database';
/** After a reload, the old page holds the lock for a moment. */
const GRACE_MS = 800;
const RETRY_MS = 50;
const MAX_RETRIES = 100;

/** True while a closing page's worker still has the database's files open. */
async function filesAreHeld(): Promise<boolean> {
  try {
    const root = await navigator.storage.getDirectory();
    const pool = await root.getDirectoryHandle('.opsqlite-opfs-sahpool');
    const files = await pool.getDirectoryHandle('.opaque');
    const listing = files as unknown as { keys(): AsyncIterable<string> };
    const names: string[] = [];
    for await (const name of listing.keys()) names.push(name);
    await Promise.all(
      names.map(async name => {
        const file = await files.getFileHandle(name);
        await (await file.createWritable()).abort();
      }),
    );
    return false;
  } catch (error) {
    return (error as Error).name === 'NoModificationAllowedError';
  }
}

export async function claimStorage(
  onBlocked: (block: 'insecure' | 'unsupported' | 'otherTab') => void,
): Promise<void> {
  if (
    !isSecureContext ||
    !navigator.locks ||
    !navigator.storage?.getDirectory
  ) {
    onBlocked(isSecureContext ? 'unsupported' : 'insecure');
    return new Promise(() => {});
  }
  const timer = setTimeout(() => onBlocked('otherTab'), GRACE_MS);
  await new Promise<void>(granted =>
    navigator.locks.request(NAME, () => {
      granted();
      // Held until the page goes.
      return new Promise(() => {});
    }),
  );
  clearTimeout(timer);
  // Reloading lets go, and brings this tab back as the one that waits.
  new BroadcastChannel(NAME).onmessage = () => location.reload();

  // SQLite gives up for good if it finds a file in use.
  for (let tries = 0; tries < MAX_RETRIES && (await filesAreHeld()); tries++) {
    await new Promise(resolve => setTimeout(resolve, RETRY_MS));
  }
}

export function takeOverStorage(): void {
  const channel = new BroadcastChannel(NAME);
  channel.postMessage('let go');
  channel.close();
}

export function protectStorage(): void {
  navigator.storage.persist?.().catch(() => {});
}
