import { StyleSheet } from 'react-native';
import type { JSX, ReactNode } from 'react';

import { Box } from '@app/device/bare-views';
import { space } from '@app/theme/metrics';

/** Buttons, tiles or text on the page itself, with a group's margins. */
export function Block({
  children,
  row,
}: {
  children: ReactNode;
  row?: boolean;
}): JSX.Element {
  return <Box style={[styles.block, row && styles.row]}>{children}</Box>;
}

const styles = StyleSheet.create({
  block: { marginHorizontal: space.l, marginBottom: space.xl, gap: space.s },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.l },
});
