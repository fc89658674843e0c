import { MAX_CENTS } from '../api/fields';
import { badInput } from '../api/refusal';

import { quoted } from './records';
import type { DecimalMark } from './schemas';

const shapes: Record<DecimalMark, RegExp> = {
  point: /^(\d*|[1-9]\d{0,2}(?:[, '’]\d{3})+)(?:\.(\d*))?$/,
  comma: /^(\d*|[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:,(\d*))?$/,
};

/** Takes off the currency and the sign: `-5`, `5-`, `(5)`, `€-5`, `12€50`. */
function unsigned(cell: string) {
  const bare = cell
    .slice(0, 60)
    .normalize('NFKC')
    .replace(/^(\d+) ?€ ?(\d\d)$/, '$1.$2')
    .replace(/€|euros?|eur|^'/gi, '')
    .replace(/[−–]/g, '-')
    .replace(/[.,]--?\s*$/, '')
    .trim();
  const negative = /^-(.*)$|^(.*)-$|^\((.*)\)$/.exec(bare);
  const digits = negative
    ? negative.slice(1).join('')
    : bare.replace(/^\+/, '');
  return { digits: digits.trim(), sign: negative ? -1 : 1 };
}

function centsWith(mark: DecimalMark, digits: string): number | null {
  const match = digits.length < 40 && shapes[mark].exec(digits);
  if (!match || !/\d/.test(digits)) return null;
  const [, whole = '', decimals = ''] = match;
  const mills = Number(decimals.padEnd(3, '0').slice(0, 3));
  return Number(whole.replace(/\D/g, '')) * 100 + Math.floor((mills + 5) / 10);
}

/** The mark that a file's amounts show beyond doubt, if they agree on one. */
function shownMark(values: readonly string[]): DecimalMark | undefined {
  const shown = new Set<DecimalMark>();
  for (const value of new Set(values)) {
    if (!/[.,]/.test(value)) continue;
    const { digits } = unsigned(value);
    const point = centsWith('point', digits) !== null;
    if (point !== (centsWith('comma', digits) !== null)) {
      shown.add(point ? 'point' : 'comma');
    }
  }
  return shown.size === 1 ? [...shown][0] : undefined;
}

/**
 * Makes a reader of euro amounts, in cents, for a file whose amounts are
 * `values`. An empty cell gives null; an unclear one throws a `Refusal`.
 */
export function amountReader(
  values: readonly string[],
  chosen?: DecimalMark,
): (cell: string) => number | null {
  const shown = shownMark(values);
  return cell => {
    const { digits, sign } = unsigned(cell);
    if (digits === '' || /^(n\/?a|null|none)$/i.test(digits)) return null;
    const point = centsWith('point', digits);
    const comma = centsWith('comma', digits);
    let cents = point ?? comma;
    if (point !== null && comma !== null && point !== comma) {
      // Prices rarely have three decimals, so only the user can say they do.
      const groups = digits.includes(shown === 'point' ? ',' : '.');
      const mark = chosen ?? (groups ? shown : undefined);
      if (!mark) {
        throw badInput(
          `${quoted(
            cell,
          )} could be thousands or decimals. Choose the decimal mark, or write it with two decimals.`,
        );
      }
      cents = mark === 'point' ? point : comma;
    }
    if (cents === null) {
      throw badInput(`${quoted(cell)} is not an amount in euros.`);
    }
    if (cents > MAX_CENTS) {
      throw badInput(`${quoted(cell)} is above €1,000,000.`);
    }
    return cents === 0 ? 0 : sign * cents;
  };
}
