import { Children, type JSX, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@app/theme/metrics';

/** Buttons of equal width, side by side. */
export function ButtonRow({ children }: { children: ReactNode }): JSX.Element {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child => child && <View style={styles.cell}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.s },
  cell: { flex: 1 },
});
