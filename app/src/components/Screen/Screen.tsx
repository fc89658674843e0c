import { type JSX, type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Box } from '@app/device/bare-views';
import { HAIRLINE, PAGE_WIDTH, space } from '@app/theme/metrics';
import { usePalette } from '@app/theme/usePalette';

import { UnansweredWrites } from '../Banner/UnansweredWrites';
import type { IconAction } from '../Button/IconButton';

import { FrameContext } from './frame';
import { ScreenHeader } from './ScreenHeader';

interface Props {
  /** By default, the title in the feature's `screens.ts`. */
  title?: string;
  actions?: IconAction[];
  /** Stays under the title: a search field, chips. */
  top?: ReactNode;
  /** Stays at the bottom: a flush Banner, a BottomBar. */
  bottom?: ReactNode;
  /** A second pane, at full height on the right. */
  aside?: ReactNode;
  /** False when the content scrolls by itself, as a LongList does. */
  scroll?: boolean;
  children: ReactNode;
}

/** The shell of a tab or a pushed screen. */
export function Screen({
  title,
  actions,
  top,
  bottom,
  aside,
  scroll = true,
  children,
}: Props): JSX.Element {
  const frame = useContext(FrameContext);
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const page = {
    backgroundColor: palette.page,
    paddingBottom: frame.reachesBottom ? insets.bottom : 0,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Box role="main" style={[styles.fill, styles.panes, page]}>
        <Box style={styles.fill}>
          <Box style={styles.column}>
            <ScreenHeader
              title={title ?? frame.title}
              back={frame.back}
              subtitle={frame.subtitle}
              accessory={frame.accessory}
              actions={actions}
            />
            <UnansweredWrites />
            {top ? <Box style={styles.top}>{top}</Box> : null}
          </Box>
          {scroll ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.column, styles.content]}
            >
              {children}
            </ScrollView>
          ) : (
            <Box style={[styles.fill, styles.column]}>{children}</Box>
          )}
          {bottom}
        </Box>
        {aside ? (
          <Box
            style={[
              styles.aside,
              { paddingTop: insets.top, borderColor: palette.separator },
            ]}
          >
            {aside}
          </Box>
        ) : null}
      </Box>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panes: { flexDirection: 'row' },
  column: { width: '100%', maxWidth: PAGE_WIDTH, alignSelf: 'center' },
  top: { paddingTop: space.xs },
  content: { paddingTop: space.s },
  aside: { width: '44%', maxWidth: 480, borderLeftWidth: HAIRLINE },
});
