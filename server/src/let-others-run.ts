import { setImmediate as nextTurn } from 'node:timers/promises';

/** A sale is read in one turn of the event loop, written in the next, and then committed. */
const TURNS_OF_A_SALE = 3;

/** A pause between two steps of long work, so that a till waits for one step at most. */
export async function letOthersRun(): Promise<void> {
  for (let turn = 0; turn < TURNS_OF_A_SALE; turn++) await nextTurn();
}
