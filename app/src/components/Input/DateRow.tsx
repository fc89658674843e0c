import { type JSX, useState } from 'react';
import { Platform } from 'react-native';
import DateTimePicker from '@react-native-community/datetimepicker';

import dayjs from 'dayjs';

import { i18n } from '@app/language/i18n';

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
        value={value ? i18n.day(value) : i18n.t('Choose')}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <DateTimePicker
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          value={dayjs(value ?? undefined).toDate()}
          neutralButton={{ label: i18n.t('Clear') }}
          onValueChange={(_, date) => finish(dayjs(date).format('YYYY-MM-DD'))}
          onNeutralButtonPress={() => finish(null)}
          onDismiss={() => setOpen(false)}
        />
      )}
      {open && value && Platform.OS === 'ios' ? (
        <Row
          label={i18n.t('Clear date')}
          tone="tint"
          onPress={() => finish(null)}
        />
      ) : null}
      <FieldError row message={error} />
    </>
  );
}
