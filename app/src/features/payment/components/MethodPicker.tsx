import { StyleSheet, View } from 'react-native';
import type { JSX } from 'react';

import {
  methodLabels,
  type TillMethod,
  tillMethod,
} from '@consign/domain/sales/methods';

import { Icon } from '@app/components/Icon/Icon';
import { Tappable } from '@app/components/Tappable/Tappable';
import { Text } from '@app/components/Text/Text';
import { useShortcuts } from '@app/device/keyboard';
import { radius, space } from '@app/theme/metrics';
import { usePalette } from '@app/theme/usePalette';

import { useShowsShortcuts } from '../hooks/useShowsShortcuts';
import { keys } from '../shortcuts';

interface Props {
  value: TillMethod;
  onChange: (method: TillMethod) => void;
}

export function MethodPicker({ value, onChange }: Props): JSX.Element {
  const palette = usePalette();
  const showsKeys = useShowsShortcuts();
  useShortcuts(
    Object.fromEntries(
      tillMethod.options.map(method => [keys[method], () => onChange(method)]),
    ),
  );
  return (
    <View role="radiogroup" aria-label="Payment method" style={styles.row}>
      {tillMethod.options.map(method => {
        const chosen = method === value;
        const ink = chosen ? 'tint' : 'text';
        const look = chosen
          ? { backgroundColor: palette.tintSoft, borderColor: palette.tint }
          : { backgroundColor: palette.fill, borderColor: palette.fill };
        return (
          <Tappable
            key={method}
            role="radio"
            aria-label={methodLabels[method]}
            aria-checked={chosen}
            onPress={() => onChange(method)}
            style={[styles.method, look]}
          >
            <Icon name={method} color={ink} size={26} />
            <Text variant="footnote" color={ink} centered style={styles.label}>
              {methodLabels[method]}
            </Text>
            {showsKeys && (
              <Text variant="tiny" color="onFill" style={styles.key}>
                {keys[method]}
              </Text>
            )}
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.s },
  method: {
    flex: 1,
    minHeight: 66,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderWidth: 2,
    borderRadius: radius.button,
    outlineOffset: 1,
  },
  label: { fontWeight: '500' },
  key: { position: 'absolute', top: 3, right: 5 },
});
