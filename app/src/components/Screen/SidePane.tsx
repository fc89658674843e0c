import { ScrollView, StyleSheet } from 'react-native';
import type { JSX, ReactNode } from 'react';

import { space } from '@app/theme/metrics';
import { useScreenWidth } from '@app/theme/useWide';

export const useSidePane = (): boolean => useScreenWidth() >= 820;

/** For a `Screen`'s `aside`: groups that scroll, above the screen's main buttons. */
export function SidePane(props: {
  children: ReactNode;
  bottom: ReactNode;
}): JSX.Element {
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {props.children}
      </ScrollView>
      {props.bottom}
    </>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: space.xl } });
