import { type JSX, useState } from 'react';

import { decimalAmount } from '@consign/domain/money/format';
import { readAmount } from '@consign/domain/money/read-amount';

import { selectOnFocus } from '@app/device/select-on-focus';
import { i18n } from '@app/language/i18n';

import { TextRow, type TextRowProps } from './TextRow';

interface Unit {
  show: (value: number) => string;
  read: (typed: string) => number;
  /** Why some text that cannot be read is refused. */
  problem: (typed: string) => string;
  input: () => Partial<TextRowProps>;
}

function hundredths(typed: string) {
  const { cents } = readAmount(typed);
  return typeof cents === 'number' && cents >= 0 ? cents : NaN;
}

function amountProblem(typed: string) {
  const { cents, problem } = readAmount(typed);
  if (problem === 'tooLarge') return i18n.t('Cannot be above €1,000,000');
  if (problem === 'ambiguous')
    return i18n.t(
      'This could be thousands or cents. Write it like 1200 or 1.20',
    );
  return cents
    ? i18n.t('Cannot be below {limit}', { limit: 0 })
    : i18n.t('Write an amount like 12 or 12.50');
}

const withLocalMark = (decimal: string) =>
  i18n.language === 'fr' ? decimal.replace('.', ',') : decimal;

/** As an amount field shows it: `1234.50`, or `1234,50` in French. */
export const amountFieldText = (cents: number): string =>
  withLocalMark(decimalAmount(cents));

const units = {
  amount: {
    show: amountFieldText,
    read: hundredths,
    problem: amountProblem,
    input: () => ({
      inputMode: 'decimal',
      [i18n.language === 'fr' ? 'suffix' : 'prefix']: '€',
    }),
  },
  percent: {
    show: value => withLocalMark(String(value)),
    read: typed => hundredths(typed.replace('%', '')) / 100,
    problem: () => i18n.t('Write a percentage like 20 or 5.5'),
    input: () => ({ inputMode: 'decimal', suffix: '%' }),
  },
  count: {
    show: String,
    read: typed => (/^\d{1,9}$/.test(typed) ? Number(typed) : NaN),
    problem: () => i18n.t('Enter a whole number'),
    input: () => ({ inputMode: 'numeric' }),
  },
} satisfies Record<string, Unit>;

export interface NumberRowProps extends Omit<
  TextRowProps,
  'value' | 'onChange' | 'kind'
> {
  /** An amount is held in cents. */
  unit: keyof typeof units;
  /** Null while empty, and NaN for text that is no number, which schemas refuse. */
  value: number | null;
  onChange: (value: number | null) => unknown;
}

export function NumberRow({
  unit,
  value,
  onChange,
  ...row
}: NumberRowProps): JSX.Element {
  const { show, read, problem, input } = units[unit];
  const parse = (text: string) => (text.trim() ? read(text.trim()) : null);
  // "12," must stay as typed, for as long as it means the form's value.
  const [typed, setTyped] = useState<string | null>(null);
  const tidy = value === null || Number.isNaN(value) ? '' : show(value);
  return (
    <TextRow
      autoComplete="off"
      {...selectOnFocus}
      maxLength={16}
      refusesScans
      {...input()}
      {...row}
      error={
        row.error && typed && Number.isNaN(value) ? problem(typed) : row.error
      }
      value={typed !== null && Object.is(parse(typed), value) ? typed : tidy}
      onChange={text => {
        setTyped(text);
        onChange(parse(text));
      }}
      onBlur={event => {
        if (!Number.isNaN(value)) setTyped(null);
        row.onBlur?.(event);
      }}
    />
  );
}
