import { StyleSheet, View } from 'react-native';
import type { JSX } from 'react';

import {
  formatPeriod,
  lastMonth,
  periodKind,
  periodOf,
  shiftPeriod,
} from '@consign/domain/accounting/period';

import { IconButton } from '@app/components/Button/IconButton';
import { Group } from '@app/components/Group/Group';
import { optionsOf } from '@app/components/Picker/option';
import { Segments } from '@app/components/Segments/Segments';
import { Text } from '@app/components/Text/Text';

const kinds = optionsOf({ month: 'Month', quarter: 'Quarter', year: 'Year' });

interface Props {
  period: string;
  /** The month to keep in view when the kind of period changes. */
  month: string;
  thisMonth: string;
  onChange: (period: string) => void;
}

export function PeriodPicker({
  period,
  month,
  thisMonth,
  onChange,
}: Props): JSX.Element {
  return (
    <Group padded>
      <Segments
        label="Period"
        options={kinds}
        value={periodKind(period)}
        onChange={kind => onChange(periodOf(month, kind))}
      />
      <View style={styles.stepper}>
        <IconButton
          icon="back"
          label="Earlier period"
          onPress={() => onChange(shiftPeriod(period, -1))}
        />
        <Text variant="headline">{formatPeriod(period)}</Text>
        <IconButton
          icon="forward"
          label="Later period"
          disabled={lastMonth(period) >= thisMonth}
          onPress={() => onChange(shiftPeriod(period, 1))}
        />
      </View>
    </Group>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: -8,
  },
});
