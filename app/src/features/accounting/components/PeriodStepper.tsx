import { StyleSheet, View } from 'react-native';
import type { JSX } from 'react';

import {
  formatPeriod,
  lastMonth,
  periodKind,
  shiftPeriod,
} from '@consign/domain/accounting/period';

import { IconButton } from '@app/components/Button/IconButton';
import { Group } from '@app/components/Group/Group';
import { Text } from '@app/components/Text/Text';
import { space } from '@app/theme/metrics';

interface Props {
  period: string;
  thisMonth: string;
  onChange: (period: string) => void;
}

export function PeriodStepper({
  period,
  thisMonth,
  onChange,
}: Props): JSX.Element {
  return (
    <Group>
      <View style={styles.stepper}>
        <IconButton
          repeats
          icon="back"
          label={`Earlier ${periodKind(period)}`}
          onPress={() => onChange(shiftPeriod(period, -1))}
        />
        <Text variant="headline">{formatPeriod(period)}</Text>
        <IconButton
          repeats
          icon="forward"
          label={`Later ${periodKind(period)}`}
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
    padding: space.xs,
  },
});
