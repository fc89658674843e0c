/** Long enough to bridge the frames in which a shaking label is not read. */
const OUT_OF_VIEW_MS = 1500;

/** Lets a code through once, and again only after it has left the view. */
export function createScanGate(): (code: string, now: number) => boolean {
  const lastSeen = new Map<string, number>();
  return (code, now) => {
    const before = lastSeen.get(code) ?? -Infinity;
    lastSeen.set(code, now);
    return now - before > OUT_OF_VIEW_MS;
  };
}
