import { StyleSheet, View } from 'react-native';
import type { JSX, ReactNode } from 'react';

import { HAIRLINE, PAGE_WIDTH, space } from '@app/theme/metrics';
import { usePalette } from '@app/theme/usePalette';

/** A white panel under the content, for a screen's main buttons. */
export function BottomBar({ children }: { children: ReactNode }): JSX.Element {
  const { group, separator } = usePalette();
  return (
    <View
      style={[styles.bar, { backgroundColor: group, borderColor: separator }]}
    >
      <View style={styles.column}>{children}</View>
    </View>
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
