import { type JSX, memo } from 'react';
import { StyleSheet } from 'react-native';

import { Box } from '@app/device/bare-views';
import { hasKeyboard } from '@app/device/keyboard';
import type { Palette } from '@app/theme/colors';
import { space } from '@app/theme/metrics';
import { useWide } from '@app/theme/useWide';

import { Text } from '../Text/Text';

/** Shortcuts work everywhere, and are shown where there is a keyboard and room. */
export const useShowsShortcuts = (): boolean => useWide() && hasKeyboard;

interface Props {
  shortcut: string;
  color?: keyof Palette;
}

/** Shows a control's key in its corner. It lies beside the control, out of its name. */
export const KeyHint = memo(function Hint({
  shortcut,
  color = 'onFill',
}: Props): JSX.Element | null {
  if (!useShowsShortcuts()) return null;
  return (
    <Box aria-hidden style={styles.corner}>
      <Text variant="tiny" color={color}>
        {shortcut}
      </Text>
    </Box>
  );
});

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    top: space.xs,
    right: 7,
    pointerEvents: 'none',
  },
});
