import { type JSX, memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { HAIRLINE, space } from '@app/theme/metrics';
import { usePalette } from '@app/theme/usePalette';

/** The hairline along the bottom of a row. */
export const Separator = memo(function Line({
  inset = space.l,
}: {
  inset?: number;
}): JSX.Element {
  const backgroundColor = usePalette().separator;
  return <View style={[styles.line, { left: inset, backgroundColor }]} />;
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
