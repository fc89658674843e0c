import { isSurelyCode, QUICK_GAP_MS } from './scanner';

/**
 * Notices a scan in a field that is meant for something else. It goes by the
 * field's text, since a phone reports no keys. Times are in milliseconds.
 */
export interface StrayScanWatch {
  changed(from: string, to: string, at: number): void;
  /** On Enter or Tab: the text from before the scan that this ends, if it ends one. */
  ended(at: number): string | null;
}

/** The character that one key added, even in place of a selection. */
const keyBetween = (from: string, to: string) =>
  to.split('').find((key, place) => key !== from[place]) ?? to.slice(-1);

export function watchForStrayScans(): StrayScanWatch {
  let run = { before: '', text: '', keys: '', at: -Infinity };
  const goesOn = (at: number) => at - run.at <= QUICK_GAP_MS;
  return {
    changed(from, to, at) {
      if (!goesOn(at) || to.length !== run.text.length + 1) {
        run = { before: from, text: from, keys: '', at };
      }
      run = { ...run, text: to, keys: run.keys + keyBetween(run.text, to), at };
    },
    ended(at) {
      if (!goesOn(at) || !isSurelyCode(run.keys)) return null;
      // The run is kept, since some scanners end with two keys.
      run = { ...run, text: run.before, at };
      return run.before;
    },
  };
}
