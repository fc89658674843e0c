import { type JSX, useState } from 'react';

import { TARGET } from '@app/theme/metrics';
import { usePalette, useScheme } from '@app/theme/usePalette';

import type { DateRowProps } from './date-row-props';
import { FieldFrame } from './FieldFrame';

/** The browser's own date input, with its calendar and its local order. */
export function DateRow({
  value,
  onChange,
  ...text
}: DateRowProps): JSX.Element {
  const [focused, setFocused] = useState(false);
  const look = { color: usePalette().text, colorScheme: useScheme() };
  return (
    <FieldFrame {...text} focused={focused}>
      <input
        type="date"
        aria-label={text.label}
        aria-invalid={Boolean(text.error)}
        max="2999-12-31"
        value={value ?? ''}
        onChange={event => onChange(event.target.value || null)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{ ...inputStyle, ...look }}
      />
    </FieldFrame>
  );
}

const inputStyle = {
  position: 'relative',
  height: TARGET,
  marginTop: -10,
  padding: 0,
  border: 0,
  outline: 0,
  background: 'none',
  font: '17px -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
} as const;
