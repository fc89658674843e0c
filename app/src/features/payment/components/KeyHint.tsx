import { StyleSheet, View } from 'react-native';
import type { JSX } from 'react';

import { Text } from '@app/components/Text/Text';
import type { Palette } from '@app/theme/colors';
import { space } from '@app/theme/metrics';

import { useShowsShortcuts } from '../hooks/useShowsShortcuts';

interface Props {
  shortcut: string;
  color?: keyof Palette;
}

/** Shows a control's key in its corner. It lies beside the control, out of its name. */
export function KeyHint({
  shortcut,
  color = 'onFill',
}: Props): JSX.Element | null {
  if (!useShowsShortcuts()) return null;
  return (
    <View aria-hidden style={styles.corner}>
      <Text variant="tiny" color={color}>
        {shortcut}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    top: space.xs,
    right: 7,
    pointerEvents: 'none',
  },
});
