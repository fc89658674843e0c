import { StyleSheet, View } from 'react-native';
import type { JSX, ReactNode } from 'react';

import { HAIRLINE, space } from '@app/theme/metrics';
import { usePalette } from '@app/theme/usePalette';

/** A white panel under the content, for a screen's main buttons. */
export function BottomBar({ children }: { children: ReactNode }): JSX.Element {
  const { group, separator } = usePalette();
  return (
    <View
      style={[styles.bar, { backgroundColor: group, borderColor: separator }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: 14,
    borderTopWidth: HAIRLINE,
  },
});
