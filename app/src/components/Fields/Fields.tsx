import { type JSX, useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import type { FieldValues } from 'react-hook-form';

import { Box } from '@app/device/bare-views';
import { space } from '@app/theme/metrics';

import type { DateRowProps } from '../Input/date-row-props';
import { DateRow } from '../Input/DateRow';
import { FieldError } from '../Input/FieldError';
import { FieldFrame } from '../Input/FieldFrame';
import { NumberRow, type NumberRowProps } from '../Input/NumberRow';
import type { Option } from '../Picker/option';
import { PickerRow, type PickerRowProps } from '../Picker/PickerRow';
import { Row } from '../Row/Row';
import { SwitchRow, type SwitchRowProps } from '../Row/SwitchRow';
import { Segments } from '../Segments/Segments';

import { type Bound, useBinding } from './TextField';

export { TextField } from './TextField';

/** A whole number, unless another unit is given. */
export function NumberField<Values extends FieldValues, Output>({
  control,
  name,
  unit = 'count',
  ...rest
}: Bound<
  Values,
  Output,
  Omit<NumberRowProps, 'unit'> & Partial<Pick<NumberRowProps, 'unit'>>
>): JSX.Element {
  const { row, focus } = useBinding(control, name, rest.label);
  // Unreadable text leaves with its field, or it would block Save unseen.
  const dropUnreadable = useEffectEvent(() => {
    if (Number.isNaN(row.value)) row.onChange(null);
  });
  useEffect(() => () => dropUnreadable(), []);
  return <NumberRow {...row} {...focus} {...rest} unit={unit} />;
}

/** Holds cents, or null while empty. */
export function AmountField<Values extends FieldValues, Output>(
  props: Bound<Values, Output, Omit<NumberRowProps, 'unit'>>,
): JSX.Element {
  return <NumberField {...props} unit="amount" />;
}

export function PercentField<Values extends FieldValues, Output>(
  props: Bound<Values, Output, Omit<NumberRowProps, 'unit'>>,
): JSX.Element {
  return <NumberField {...props} unit="percent" />;
}

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Bound<Values, Output, DateRowProps>): JSX.Element {
  return <DateRow {...useBinding(control, name, rest.label).row} {...rest} />;
}

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Bound<Values, Output, SwitchRowProps & { label: string }>): JSX.Element {
  const { value, onChange } = useBinding(control, name, rest.label).row;
  return <SwitchRow {...rest} value={Boolean(value)} onChange={onChange} />;
}

export function PickerField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Bound<Values, Output, PickerRowProps<string>>): JSX.Element {
  return <PickerRow {...useBinding(control, name, rest.label).row} {...rest} />;
}

interface ChoiceProps {
  label: string;
  hint?: string;
  options: readonly Option[];
  /** One ticked row for each option, for long labels or details. */
  list?: boolean;
  disabled?: boolean;
}

/** A few choices, all in sight. */
export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  list,
  hint,
  ...choice
}: Bound<Values, Output, ChoiceProps>): JSX.Element {
  const { value, onChange, error } = useBinding(
    control,
    name,
    choice.label,
  ).row;
  if (list) {
    return (
      <Box role="radiogroup" aria-label={choice.label}>
        {choice.options.map(option => (
          <Row
            key={option.value}
            label={option.label}
            detail={option.detail}
            checked={option.value === value}
            disabled={choice.disabled}
            onPress={() => onChange(option.value)}
          />
        ))}
        <FieldError row message={error} />
      </Box>
    );
  }
  return (
    <FieldFrame label={choice.label} hint={hint} error={error}>
      <Box style={styles.segments}>
        <Segments {...choice} value={value} onChange={onChange} />
      </Box>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  segments: { paddingTop: 6, paddingBottom: space.m },
});
