import type { Pause } from '../csv/rows';

import { addToGroup, type Groups } from './totals';

const VALUES_BETWEEN_PAUSES = 2000;

/** Visits each value, with pauses, so that a long statement holds up no till. */
export async function eachInSteps<T>(
  values: Iterable<T>,
  pause: Pause | undefined,
  visit: (value: T) => void,
): Promise<void> {
  let visited = 0;
  for (const value of values) {
    if (visited++ % VALUES_BETWEEN_PAUSES === 0) await pause?.();
    visit(value);
  }
}

/** `groupBy`, with pauses. */
export async function groupInSteps<T>(
  values: readonly T[],
  pause: Pause | undefined,
  keyOf: (value: T) => string,
): Promise<Groups<T>> {
  const groups: Groups<T> = new Map();
  await eachInSteps(values, pause, value =>
    addToGroup(groups, keyOf(value), value),
  );
  return groups;
}
