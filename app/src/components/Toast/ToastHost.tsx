import { type JSX, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { i18n } from '@app/language/i18n';
import { palettes } from '@app/theme/colors';
import { radius, space } from '@app/theme/metrics';
import { SchemeContext } from '@app/theme/usePalette';

import { Button } from '../Button/Button';
import { Icon } from '../Icon/Icon';
import { useShared } from '../KitProvider/shared-value';
import { TopLayer } from '../KitProvider/TopLayer';
import { Text } from '../Text/Text';

import { shownToast } from './toast';

const BRIEF_MS = 3500;
const LONG_MS = 7000;

/** Toasts show at the top, where they never cover Pay or the keyboard. */
export function ToastHost(): JSX.Element {
  const shown = useShared(shownToast);
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!shown) return;
    const stay = shown.onUndo || shown.failed ? LONG_MS : BRIEF_MS;
    const timer = setTimeout(() => shownToast.set(null), stay);
    return () => clearTimeout(timer);
  }, [shown]);

  return (
    <TopLayer>
      <View
        aria-live="polite"
        pointerEvents="box-none"
        style={[styles.layer, { top: top + space.s }]}
      >
        {shown && (
          <SchemeContext value="dark">
            <View
              role="status"
              pointerEvents={shown.onUndo ? 'auto' : 'none'}
              style={styles.toast}
            >
              {shown.failed && <Icon name="error" color="danger" size={20} />}
              <Text variant="subhead" style={styles.message}>
                {shown.message}
              </Text>
              {shown.onUndo && (
                <Button
                  kind="plain"
                  label={i18n.t('Undo')}
                  style={styles.undo}
                  onPress={() => {
                    shownToast.set(null);
                    shown.onUndo?.();
                  }}
                />
              )}
            </View>
          </SchemeContext>
        )}
      </View>
    </TopLayer>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: space.l,
    right: space.l,
    alignItems: 'center',
    zIndex: 10_000,
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    maxWidth: 480,
    paddingHorizontal: space.l,
    borderRadius: radius.card,
    backgroundColor: palettes.dark.fill,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.25)',
  },
  message: { flexShrink: 1, paddingVertical: space.m },
  undo: { marginRight: -space.s },
});
