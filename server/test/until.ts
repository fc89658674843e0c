import { setTimeout as sleep } from 'node:timers/promises';

/** Reads until the value is truthy. Only the test's own time limit ends the wait. */
export async function until(read) {
  for (;;) {
    const value = await read();
    if (value) return value;
    await sleep(25);
  }
}
