import { type JSX, memo } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  methodLabels,
  type TillMethod,
  tillMethod,
} from '@consign/domain/sales/methods';

import { Icon } from '@app/components/Icon/Icon';
import { Tappable } from '@app/components/Tappable/Tappable';
import { Text } from '@app/components/Text/Text';
import { useShortcuts } from '@app/device/keyboard';
import { i18n } from '@app/language/i18n';
import { radius, space } from '@app/theme/metrics';
import { usePalette } from '@app/theme/usePalette';

import { keys } from '../shortcuts';

import { KeyHint } from './KeyHint';

interface Props {
  value: TillMethod;
  onChange: (method: TillMethod) => void;
}

export const MethodPicker = memo(function Picker({
  value,
  onChange,
}: Props): JSX.Element {
  const palette = usePalette();

  useShortcuts(
    Object.fromEntries(
      tillMethod.options.map(method => [keys[method], () => onChange(method)]),
    ),
  );
  return (
    <View
      role="radiogroup"
      aria-label={i18n.t('Payment method')}
      style={styles.row}
    >
      {tillMethod.options.map(method => {
        const chosen = method === value;
        const ink = chosen ? 'tint' : 'text';
        const look = chosen
          ? { backgroundColor: palette.tintSoft, borderColor: palette.tint }
          : { backgroundColor: palette.fill, borderColor: palette.fill };
        return (
          <View key={method} style={styles.cell}>
            <Tappable
              role="radio"
              aria-label={methodLabels[method]}
              aria-checked={chosen}
              onPress={() => onChange(method)}
              style={[styles.method, look]}
            >
              <Icon name={method} color={ink} size={26} />
              <Text
                variant="footnote"
                color={ink}
                centered
                style={styles.label}
              >
                {methodLabels[method]}
              </Text>
            </Tappable>
            <KeyHint shortcut={keys[method]} />
          </View>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.s },
  cell: { flex: 1 },
  method: {
    flexGrow: 1,
    minHeight: 66,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderWidth: 2,
    borderRadius: radius.button,
    outlineOffset: 1,
  },
  label: { fontWeight: '500' },
});
