import { Children, type JSX, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Box } from '@app/device/bare-views';
import { space } from '@app/theme/metrics';

/** Buttons of equal width, side by side. */
export function ButtonRow({ children }: { children: ReactNode }): JSX.Element {
  return (
    <Box style={styles.row}>
      {Children.map(
        children,
        child => child && <Box style={styles.cell}>{child}</Box>,
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.s },
  cell: { flex: 1 },
});
