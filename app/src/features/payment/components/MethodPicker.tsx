import { type JSX, memo } from 'react';
import { StyleSheet } from 'react-native';

import {
  methodName,
  type TillMethod,
  tillMethod,
} from '@consign/domain/sales/methods';

import { KeyHint } from '@app/components/Button/KeyHint';
import { Icon } from '@app/components/Icon/Icon';
import { Tappable } from '@app/components/Tappable/Tappable';
import { Text } from '@app/components/Text/Text';
import { Box } from '@app/device/bare-views';
import { keys } from '@app/device/function-keys';
import { useShortcuts } from '@app/device/keyboard';
import { i18n } from '@app/language/i18n';
import { radius, space, TARGET } from '@app/theme/metrics';
import { usePalette } from '@app/theme/usePalette';

interface Props {
  /** Null while one of the further tenders is chosen. */
  value: TillMethod | null;
  onChange: (method: TillMethod) => void;
  onMore: () => void;
}

/** The four main methods, and the button that the others sit behind. */
export const MethodPicker = memo(function Picker({
  value,
  onChange,
  onMore,
}: Props): JSX.Element {
  const palette = usePalette();
  const look = (chosen: boolean) =>
    chosen
      ? { backgroundColor: palette.tintSoft, borderColor: palette.tint }
      : { backgroundColor: palette.fill, borderColor: palette.fill };

  useShortcuts({
    ...Object.fromEntries(
      tillMethod.options.map(method => [keys[method], () => onChange(method)]),
    ),
    [keys.otherTender]: onMore,
  });
  return (
    <Box style={styles.row}>
      <Box
        role="radiogroup"
        aria-label={i18n.t('Payment method')}
        style={[styles.row, styles.cell]}
      >
        {tillMethod.options.map(method => {
          const chosen = method === value;
          const ink = chosen ? 'tint' : 'text';
          const name = methodName(i18n, method);
          return (
            <Box key={method} style={styles.method}>
              <Tappable
                role="radio"
                aria-label={name}
                aria-checked={chosen}
                onPress={() => onChange(method)}
                style={[styles.button, look(chosen)]}
              >
                <Icon name={method} color={ink} size={26} />
                <Text
                  variant="footnote"
                  color={ink}
                  centered
                  style={styles.label}
                >
                  {name}
                </Text>
              </Tappable>
              <KeyHint shortcut={keys[method]} />
            </Box>
          );
        })}
      </Box>
      <Box>
        <Tappable
          aria-label={i18n.t('More ways to pay')}
          onPress={onMore}
          style={[styles.button, styles.more, look(value === null)]}
        >
          <Icon
            name="more"
            color={value === null ? 'tint' : 'text'}
            size={24}
          />
        </Tappable>
        <KeyHint shortcut={keys.otherTender} />
      </Box>
    </Box>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  cell: { flex: 1 },
  // A long name takes the room that a short one leaves.
  method: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 'auto',
    minWidth: TARGET + space.s,
  },
  button: {
    flexGrow: 1,
    minHeight: 66,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderWidth: 2,
    borderRadius: radius.button,
    outlineOffset: 1,
  },
  more: { width: TARGET },
  label: { fontWeight: '500' },
});
