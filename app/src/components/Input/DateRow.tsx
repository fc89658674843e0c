import { type JSX, useState } from 'react';
import { Platform } from 'react-native';
import DateTimePicker from '@react-native-community/datetimepicker';

import dayjs from 'dayjs';

import { formatDay } from '@consign/domain/time/format';

import { Row } from '../Row/Row';

import type { DateRowProps } from './date-row-props';
import { FieldError } from './FieldError';

export function DateRow({
  label,
  hint,
  error,
  value,
  onChange,
}: DateRowProps): JSX.Element {
  const [open, setOpen] = useState(false);
  const finish = (day: string | null) => {
    setOpen(false);
    onChange(day);
  };
  return (
    <>
      <Row
        label={label}
        detail={hint}
        value={value ? formatDay(value) : 'Choose'}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <DateTimePicker
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          value={dayjs(value ?? undefined).toDate()}
          neutralButton={{ label: 'Clear' }}
          onValueChange={(_, date) => finish(dayjs(date).format('YYYY-MM-DD'))}
          onNeutralButtonPress={() => finish(null)}
          onDismiss={() => setOpen(false)}
        />
      )}
      {open && value && Platform.OS === 'ios' ? (
        <Row label="Clear date" tone="tint" onPress={() => finish(null)} />
      ) : null}
      <FieldError row message={error} />
    </>
  );
}
