import { type JSX, useState } from 'react';

import { decimalAmount } from '@consign/domain/money/format';
import { readAmount } from '@consign/domain/money/read-amount';

import { selectOnFocus } from '@app/device/select-on-focus';

import { TextRow, type TextRowProps } from './TextRow';

interface Unit {
  show: (value: number) => string;
  read: (typed: string) => number;
  input: Partial<TextRowProps>;
}

function hundredths(typed: string) {
  const { cents } = readAmount(typed);
  return typeof cents === 'number' && cents >= 0 ? cents : NaN;
}

const units = {
  amount: {
    show: decimalAmount,
    read: hundredths,
    input: { inputMode: 'decimal', prefix: '€' },
  },
  percent: {
    show: String,
    read: typed => hundredths(typed.replace('%', '')) / 100,
    input: { inputMode: 'decimal', suffix: '%' },
  },
  count: {
    show: String,
    read: typed => (/^\d{1,9}$/.test(typed) ? Number(typed) : NaN),
    input: { inputMode: 'numeric' },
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
  const { show, read, input } = units[unit];
  const parse = (text: string) => (text.trim() ? read(text.trim()) : null);
  // "12," must stay as typed, for as long as it means the form's value.
  const [typed, setTyped] = useState<string | null>(null);
  const tidy = value === null || Number.isNaN(value) ? '' : show(value);
  return (
    <TextRow
      autoComplete="off"
      {...selectOnFocus}
      maxLength={16}
      {...input}
      {...row}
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
