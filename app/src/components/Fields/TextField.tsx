import type { JSX } from 'react';
import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { TextRow, type TextRowProps } from '../Input/TextRow';

import { useWatchedField } from './hidden-errors';

/** A row's props, with its value and error taken from a form. */
export type Bound<Values extends FieldValues, Output, RowProps> = {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
} & Omit<RowProps, 'value' | 'onChange' | 'error' | 'ref'>;

export function useBinding<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
  name: FieldPath<Values>,
  label: string,
) {
  useWatchedField(control, name, label);
  const { field, fieldState } = useController({ control, name });
  const row = {
    value: field.value ?? null,
    onChange: field.onChange,
    error: fieldState.error?.message,
  };
  return { row, focus: { ref: field.ref, onBlur: field.onBlur } };
}

/** In a file of its own, so that the sign-in page loads no picker and no list. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Bound<Values, Output, TextRowProps>): JSX.Element {
  const { row, focus } = useBinding(control, name, rest.label);
  return <TextRow {...row} {...focus} {...rest} value={row.value ?? ''} />;
}
