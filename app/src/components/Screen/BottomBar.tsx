import { StyleSheet } from 'react-native';
import type { JSX, ReactNode } from 'react';

import { Box } from '@app/device/bare-views';
import { HAIRLINE, PAGE_WIDTH, space } from '@app/theme/metrics';
import { usePalette } from '@app/theme/usePalette';

/** A white panel under the content, for a screen's main buttons. */
export function BottomBar({ children }: { children: ReactNode }): JSX.Element {
  const { group, separator } = usePalette();
  return (
    <Box
      style={[styles.bar, { backgroundColor: group, borderColor: separator }]}
    >
      <Box style={styles.column}>{children}</Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', borderTopWidth: HAIRLINE },
  column: {
    width: '100%',
    maxWidth: PAGE_WIDTH,
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: 14,
  },
});
