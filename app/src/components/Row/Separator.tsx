import { type JSX, memo } from 'react';
import { StyleSheet } from 'react-native';

import { Box } from '@app/device/bare-views';
import { useBackgrounds } from '@app/theme/color-styles';
import { HAIRLINE, space } from '@app/theme/metrics';

/** The hairline along the bottom of a row. */
export const Separator = memo(function Line({
  inset = space.l,
}: {
  inset?: number;
}): JSX.Element {
  const { separator } = useBackgrounds();
  return <Box style={[styles.line, separator, { left: inset }]} />;
});

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    height: HAIRLINE,
    opacity: HAIRLINE < 1 ? 1 : 0.6,
  },
});
