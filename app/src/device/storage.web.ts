const NAME = 'consign-till-database';
/** After a reload, the old page holds the lock for a moment. */
const GRACE_MS = 800;

export async function claimStorage(
  onBlocked: (block: 'insecure' | 'unsupported' | 'otherTab') => void,
): Promise<void> {
  if (!isSecureContext || !navigator.locks) {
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
}

export function takeOverStorage(): void {
  const channel = new BroadcastChannel(NAME);
  channel.postMessage('let go');
  channel.close();
}

export function protectStorage(): void {
  navigator.storage?.persist?.().catch(() => {});
}

export const isStorageProtected = async (): Promise<boolean> =>
  (await navigator.storage?.persisted?.().catch(() => false)) ?? false;

// In a cookie, the one thing that a browser leaves when it evicts a site.
const cookieName = (shopId: string) => `unsent-${shopId}`;
const YEAR_S = 365 * 86_400;

export function noteUnsentCount(shopId: string, count: number): void {
  if (count === lastUnsentCount(shopId)) return;
  const age = count > 0 ? YEAR_S : 0;
  document.cookie = `${cookieName(shopId)}=${count}; Path=/app/; Max-Age=${age}; SameSite=Strict`;
}

export const lastUnsentCount = (shopId: string): number =>
  Number(
    new RegExp(`${cookieName(shopId)}=(\\d+)`).exec(document.cookie)?.[1] ?? 0,
  );
