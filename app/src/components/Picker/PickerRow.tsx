import { type JSX, useState } from 'react';

import { i18n } from '@app/language/i18n';

import { FieldError } from '../Input/FieldError';
import { Row } from '../Row/Row';

import { Picker, type PickerProps } from './Picker';

export interface PickerRowProps<Value extends string> extends Pick<
  PickerProps<Value>,
  'options' | 'value' | 'noneLabel' | 'action'
> {
  label: string;
  onChange: (value: Value | null) => unknown;
  error?: string;
  disabled?: boolean;
}

/** A row that shows its choice and opens a picker. */
export function PickerRow<Value extends string>({
  label,
  onChange,
  error,
  disabled,
  ...picker
}: PickerRowProps<Value>): JSX.Element {
  const [open, setOpen] = useState(false);
  const chosen = picker.options.find(option => option.value === picker.value);
  return (
    <>
      <Row
        label={label}
        value={chosen?.label ?? picker.noneLabel ?? i18n.t('Choose')}
        disabled={disabled}
        onPress={() => setOpen(true)}
      />
      <FieldError row message={error} />
      {open && (
        <Picker
          {...picker}
          title={label}
          onPick={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
