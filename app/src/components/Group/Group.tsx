import { StyleSheet } from 'react-native';
import type { JSX, ReactNode } from 'react';

import { Box } from '@app/device/bare-views';
import { useBackgrounds } from '@app/theme/color-styles';
import { HAIRLINE, radius, space } from '@app/theme/metrics';

import { GroupCaption, GroupFooter } from './GroupText';

interface Props {
  caption?: string;
  /** Help, in grey below the group. */
  footer?: string;
  /** For content that is not rows. */
  padded?: boolean;
  children: ReactNode;
}

/** A white card of rows on the grey page. */
export function Group({
  caption,
  footer,
  padded,
  children,
}: Props): JSX.Element {
  const backgrounds = useBackgrounds();
  return (
    <Box style={styles.group}>
      {caption ? <GroupCaption>{caption}</GroupCaption> : null}
      <Box style={[styles.card, backgrounds.group]}>
        <Box style={padded ? styles.padded : styles.rows}>{children}</Box>
      </Box>
      {footer ? <GroupFooter>{footer}</GroupFooter> : null}
    </Box>
  );
}

const styles = StyleSheet.create({
  group: { marginBottom: space.xl },
  card: {
    marginHorizontal: space.l,
    borderRadius: radius.group,
    overflow: 'hidden',
  },
  // Every row ends in a separator; this clips the last one.
  rows: { marginBottom: -HAIRLINE },
  padded: { padding: space.l, gap: space.m },
});
