import { StyleSheet, View } from 'react-native';
import type { JSX, ReactNode } from 'react';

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
    <View style={styles.group}>
      {caption ? <GroupCaption>{caption}</GroupCaption> : null}
      <View style={[styles.card, backgrounds.group]}>
        <View style={padded ? styles.padded : styles.rows}>{children}</View>
      </View>
      {footer ? <GroupFooter>{footer}</GroupFooter> : null}
    </View>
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
