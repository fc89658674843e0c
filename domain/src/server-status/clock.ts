/** Servers that share a database never agree to the millisecond. */
const TOLERANCE_MS = 60_000;

/** Whether an instant is before another by more than two good clocks differ. */
export const isWellBefore = (instant: string, other: string): boolean =>
  Date.parse(other) - Date.parse(instant) > TOLERANCE_MS;

/** Of two ISO instants, or two days. */
export const laterOf = (a: string, b: string): string => (a > b ? a : b);
