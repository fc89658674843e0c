/**
 * A keyboard scanner presses the keys of an American keyboard, and the device
 * reads them with its own layout: in France, 123 arrives as `&é"`.
 */

import { bareCode } from '../items/code-forms';
import { checkDigit } from '../items/sku';
import { readHoldCode, readSaleCode } from '../sales/codes';

/** What the keys 1 to 9 and 0 type on layouts where they are not digits. */
const digitRows = [
  `&é"'(-è_çà`, // French
  `&é"'(§è!çà`, // Belgian, and French on Apple keyboards
  `&É"'(-È_ÇÀ`, // French with Caps Lock, on Linux
  `àéèê()‘’«»`, // French, the 2019 standard
  `"«»()@+-/*`, // Bépo
  `+ěščřžýáíé`, // Czech
  `+ľščťžýáíé`, // Slovak
  `ąčęėįšųū90`, // Lithuanian
  // A scanner set to French holds Shift for digits.
  `!@#$%^&*()`, // American
  `!"£$%^&*()`, // British
  `!"§$%&/()=`, // German
];
const DIGITS = '1234567890';

const SHORTEST_CODE = 4;
const LONGEST_CODE = 64;

function throughRow(typed: string, row: string): string | null {
  const digits = [...typed].map(key => DIGITS[row.indexOf(key)]);
  return digits.includes(undefined) ? null : digits.join('');
}

/** What a French keyboard types, above what the scanner meant. */
const AZERTY = `aqzwAQZW,?)°:!$&é"'(-è_çà§`;
const QWERTY = 'qawzQAWZmM--./]12345678906';

/** A code with letters. Only text that shows the layout is changed, or `A17` would find `Q17`. */
function throughAzerty(typed: string): string[] {
  if (typed.includes(' ') || !/[&é"'(èçà§)°]/.test(typed)) return [];
  const code = [...typed]
    .map(key => QWERTY[AZERTY.indexOf(key)] ?? key)
    .join('');
  return /\d\d/.test(code) ? [bareCode(code)] : [];
}

/** The codes that some typed text may stand for, the likeliest first. */
export function codeReadings(typed: string): string[] {
  const text = bareCode(typed);
  if (text === '' || text.length > LONGEST_CODE) return [];
  const decoded = digitRows.flatMap(row => throughRow(text, row) ?? []);
  return [...new Set([text, ...decoded, ...throughAzerty(text)])];
}

/** True for digits on any layout: text that may be a scan under way. */
export const looksLikeCode = (typed: string): boolean =>
  codeReadings(typed).some(reading => /^\d+$/.test(reading));

/** The reading to name in a message. */
export const shownCode = (readings: string[]): string =>
  readings.find(reading => /^\d+$/.test(reading)) ?? readings[0] ?? '';

/** With no key for this long, a scanner has sent all that it will. */
export const SCAN_OVER_MS = 140;

/** A whole label, receipt, note or slip of ours, which needs no Enter: its check digit ends it. */
export const isOwnCode = (typed: string): boolean =>
  codeReadings(typed).some(
    code =>
      readSaleCode(code) ||
      readHoldCode(code) ||
      (/^[1-9]\d{11}$/.test(code) &&
        code.endsWith(checkDigit(code.slice(0, -1)))),
  );

/** Fewer digits may be a size or a model, as in 501. */
const LONG_CODE = 8;

export const isLongCode = (typed: string): boolean =>
  typed.length >= LONG_CODE && looksLikeCode(typed);

/** A fast typist's last keys also pass for a scan, but not for a long code. */
export const isSurelyCode = (quickKeys: string): boolean =>
  isLongCode(quickKeys) ||
  (quickKeys.length >= LONG_CODE && /^[^\s@]*\d[^\s@]*$/.test(quickKeys));

export interface KeyPress {
  /** The character, or a name such as `Enter` or `Dead`. */
  key: string;
  /** The key's place on the keyboard, such as `Digit1`. */
  code: string;
  shift: boolean;
  /** In milliseconds. */
  at: number;
}

/** Given as a key once the keys have stopped for `SCAN_OVER_MS`. */
export const QUIET = 'Quiet';

export interface Scan {
  /** The last quick run of keys, as the device read them. */
  typed: string;
  readings: string[];
}

/** Scanners beat this even over Bluetooth, except when something stalls. */
export const QUICK_GAP_MS = 120;
const LONGEST_STALL_MS = 1500;

const punctuation: Record<string, string> = {
  BracketRight: ']',
  Minus: '-',
  Period: '.',
  Slash: '/',
  Space: ' ',
};

/** What the key types on an American keyboard, whatever the real layout. */
function americanKey({ code, key, shift }: KeyPress): string {
  const [, digit, letter] = /^(?:Digit|Numpad)(\d)$|^Key(\w)$/.exec(code) ?? [];
  if (letter) return shift ? letter : letter.toLowerCase();
  return digit ?? punctuation[code] ?? key;
}

const isCharacter = ({ key }: KeyPress) => key.length === 1 || key === 'Dead';

function readKeys(keys: KeyPress[]): Scan {
  const typed = keys.map(({ key }) => (key === 'Dead' ? '' : key)).join('');
  const byPlace = keys.map(americanKey).join('');
  return { typed, readings: [bareCode(byPlace), ...codeReadings(typed)] };
}

/** The keys since the last pause. */
function lastBurst(keys: KeyPress[]): KeyPress[] {
  const paused = keys.map(
    ({ at }, index) => at - (keys[index - 1]?.at ?? at) > QUICK_GAP_MS,
  );
  return keys.slice(Math.max(paused.lastIndexOf(true), 0));
}

/**
 * Give it every key: it returns what may be a scan when Enter ends a run of
 * characters, and null otherwise. A pause inside the run is either a scanner
 * that stalled or the end of a person's typing, so both readings are given.
 */
export function createScanReader(): (press: KeyPress) => Scan | null {
  let run: KeyPress[] = [];
  return press => {
    const gap = press.at - (run[run.length - 1]?.at ?? press.at);
    if (gap > LONGEST_STALL_MS || press.key === 'Backspace') run = [];
    if (isCharacter(press)) {
      run = [...run.slice(1 - LONGEST_CODE), press];
      return null;
    }
    const endsOwnCode =
      press.key === QUIET && isOwnCode(readKeys(lastBurst(run)).typed);
    if (press.key !== 'Enter' && press.key !== 'Tab' && !endsOwnCode)
      return null;
    const keys = run;
    run = [];
    if (keys.length < SHORTEST_CODE) return null;

    const burst = lastBurst(keys);
    const whole = readKeys(keys);
    const tail = burst.length < SHORTEST_CODE ? whole : readKeys(burst);
    // Some scanners end with Tab, which people also press after a word.
    const byScanner =
      gap <= QUICK_GAP_MS && tail.readings.some(r => /\d/.test(r));
    if (press.key === 'Tab' && !byScanner) return null;
    const readings = [...new Set([...whole.readings, ...tail.readings])];
    return { typed: tail.typed, readings };
  };
}
