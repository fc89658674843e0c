import { type JSX, useState } from 'react';

import { i18n } from '@app/language/i18n';

import type { Option } from '../Picker/option';
import { Picker } from '../Picker/Picker';

import { Chip } from './Chips';

interface Props<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => unknown;
}

/** A chip that shows one filter's value and opens its choices. */
export function FilterChip<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): JSX.Element {
  const [open, setOpen] = useState(false);
  const chosen = options.find(option => option.value === value)?.label ?? value;
  return (
    <>
      <Chip
        label={
          chosen === undefined
            ? label
            : i18n.t('{filter}: {choice}', { filter: label, choice: chosen })
        }
        selected={value !== undefined}
        icon="expand"
        onPress={() => setOpen(true)}
      />
      {open && (
        <Picker
          title={label}
          options={options}
          value={value ?? null}
          noneLabel={i18n.t('All')}
          onPick={picked => onChange(picked ?? undefined)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
