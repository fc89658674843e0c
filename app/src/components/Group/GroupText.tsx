import { StyleSheet } from 'react-native';
import type { JSX } from 'react';

import { space } from '@app/theme/metrics';

import { Text } from '../Text/Text';

export function GroupCaption({ children }: { children: string }): JSX.Element {
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="footnote"
      color="secondary"
      style={styles.caption}
    >
      {children}
    </Text>
  );
}

export function GroupFooter({ children }: { children: string }): JSX.Element {
  return (
    <Text variant="footnote" color="secondary" style={styles.footer}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  caption: {
    marginHorizontal: space.xxl,
    marginBottom: 6,
    textTransform: 'uppercase',
  },
  footer: { marginHorizontal: space.xxl, marginTop: space.s },
});
