import { MAX_CENTS } from '../api/fields';

export type DecimalMark = 'point' | 'comma';

/** `ambiguous` is `1,200` or `1.200`: thousands, or three decimals. */
export type AmountProblem = 'notAnAmount' | 'ambiguous' | 'tooLarge';

/** `cents` is null for an empty text, and may be below 0. */
export type AmountReading =
  | { cents: number | null; problem?: undefined }
  | { cents?: undefined; problem: AmountProblem };

interface Options {
  /** Settles `1,200`. It never changes how a clear amount is read. */
  mark?: DecimalMark;
  /** Rounds further decimals, which a spreadsheet's sums leave, instead of refusing them. */
  rounds?: boolean;
}

// Thousands come in threes, so `12 50` fits neither shape.
const shapes: Record<DecimalMark, RegExp> = {
  point: /^(\d*|[1-9]\d{0,2}(?:[, '’]\d{3})+)(?:\.(\d*))?$/,
  comma: /^(\d*|[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:,(\d*))?$/,
};

const MAX_LENGTH = 60;
const CURRENCY_AT_AN_END =
  /^([(+-]?) ?(?:€|euros?|eur)|(?:€|euros?|eur) ?([)-]?)$/gi;

/** Takes off the currency and the sign: `-5`, `5-`, `(5)`, `€-5`, `12€50`. */
function unsigned(text: string) {
  const bare = text
    .normalize('NFKC')
    .replace(/[−–]/g, '-')
    .trim()
    .replace(/^'/, '')
    .replace(/^(-?[\d ]*\d) ?(?:€|euros?|eur) ?(\d\d)$/i, '$1.$2')
    .replace(CURRENCY_AT_AN_END, '$1$2')
    .replace(/[.,]--?\s*$/, '')
    .trim();
  const negative = /^-(.*)$|^(.*)-$|^\((.*)\)$/.exec(bare);
  const digits = negative
    ? negative.slice(1).join('')
    : bare.replace(/^\+/, '');
  return { digits: digits.trim(), sign: negative ? -1 : 1 };
}

function withMark(mark: DecimalMark, digits: string) {
  const match = shapes[mark].exec(digits);
  if (!match || !/\d/.test(digits)) return null;
  const [, whole = '', decimals = ''] = match;
  const mills = Number(decimals.padEnd(3, '0').slice(0, 3));
  return {
    cents:
      Number(whole.replace(/\D/g, '')) * 100 + Math.floor((mills + 5) / 10),
    exact: !/[1-9]/.test(decimals.slice(2)),
  };
}

/** The decimal mark that an amount shows beyond doubt, as `12,50` does. */
export function markShownBy(text: string): DecimalMark | undefined {
  if (text.length > MAX_LENGTH) return undefined;
  const { digits } = unsigned(text);
  const point = withMark('point', digits) !== null;
  if (point === (withMark('comma', digits) !== null)) return undefined;
  return point ? 'point' : 'comma';
}

/** The one rule for an amount in euros, whether it was typed or is in a file. */
export function readAmount(
  text: string,
  { mark, rounds }: Options = {},
): AmountReading {
  if (text.length > MAX_LENGTH) return { problem: 'notAnAmount' };
  const { digits, sign } = unsigned(text);
  if (digits === '') return { cents: null };
  const readings = {
    point: withMark('point', digits),
    comma: withMark('comma', digits),
  };
  const { point, comma } = readings;
  let read = point ?? comma;
  if (point && comma && point.cents !== comma.cents) {
    if (!mark) return { problem: 'ambiguous' };
    read = readings[mark];
  }
  if (!read || !(read.exact || rounds)) return { problem: 'notAnAmount' };
  if (read.cents > MAX_CENTS) return { problem: 'tooLarge' };
  return { cents: read.cents === 0 ? 0 : sign * read.cents };
}
