import { StyleSheet, View } from 'react-native';
import type { JSX } from 'react';

import { PIN_LENGTH } from '@consign/domain/cashiers/schemas';

import { Icon } from '@app/components/Icon/Icon';
import { Tappable } from '@app/components/Tappable/Tappable';
import { Text } from '@app/components/Text/Text';
import { i18n } from '@app/language/i18n';
import { radius, space } from '@app/theme/metrics';
import { usePalette } from '@app/theme/usePalette';

const ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

interface Props {
  value: string;
  onChange: (value: string) => void;
}

export function PinPad({ value, onChange }: Props): JSX.Element {
  const backgroundColor = usePalette().fill;
  const key = (digit: string) => (
    <Tappable
      key={digit}
      // The last digit closes the pad.
      repeats={value.length < PIN_LENGTH - 1}
      onPress={() => onChange(value + digit)}
      style={[styles.key, { backgroundColor }]}
    >
      <Text variant="title">{digit}</Text>
    </Tappable>
  );
  return (
    <View style={styles.pad}>
      {ROWS.map(row => (
        <View key={row[0]} style={styles.row}>
          {row.map(key)}
        </View>
      ))}
      <View style={styles.row}>
        <View style={styles.key} />
        {key('0')}
        <Tappable
          repeats
          aria-label={i18n.t('Delete the last digit')}
          onPress={() => onChange(value.slice(0, -1))}
          style={styles.key}
        >
          <Icon name="backspace" />
        </Tappable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { gap: space.s, width: '100%', maxWidth: 360, alignSelf: 'center' },
  row: { flexDirection: 'row', gap: space.s },
  key: {
    flex: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
  },
});
