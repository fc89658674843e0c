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
import { i18n } from '@app/language/i18n';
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
  const [earlier, later] = (
    {
      month: [i18n.t('Earlier month'), i18n.t('Later month')],
      quarter: [i18n.t('Earlier quarter'), i18n.t('Later quarter')],
      year: [i18n.t('Earlier year'), i18n.t('Later year')],
    } as const
  )[periodKind(period)];
  return (
    <Group>
      <View style={styles.stepper}>
        <IconButton
          repeats
          icon="back"
          label={earlier}
          onPress={() => onChange(shiftPeriod(period, -1))}
        />
        <Text variant="headline">{formatPeriod(i18n, period)}</Text>
        <IconButton
          repeats
          icon="forward"
          label={later}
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
