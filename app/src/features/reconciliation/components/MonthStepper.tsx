import { StyleSheet, View } from 'react-native';
import type { JSX } from 'react';

import { formatMonth } from '@consign/domain/time/format';
import { addMonths } from '@consign/domain/time/shop-time';

import { IconButton } from '@app/components/Button/IconButton';
import { Group } from '@app/components/Group/Group';
import { Text } from '@app/components/Text/Text';
import { space } from '@app/theme/metrics';

interface Props {
  month: string;
  latest: string;
  onChange: (month: string) => void;
}

export function MonthStepper({ month, latest, onChange }: Props): JSX.Element {
  return (
    <Group>
      <View style={styles.stepper}>
        <IconButton
          icon="back"
          label="Earlier month"
          onPress={() => onChange(addMonths(month, -1))}
        />
        <Text variant="headline">{formatMonth(month)}</Text>
        <IconButton
          icon="forward"
          label="Later month"
          disabled={month >= latest}
          onPress={() => onChange(addMonths(month, 1))}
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
