import { type JSX, type ReactNode, useDeferredValue } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useNavigationState, useRoute } from '@react-navigation/native';

import { useFocusReturn } from '@app/device/focus-return';

/** Whether this is its own navigator's current route, whatever lies over that navigator. */
export function useOnTop(): boolean {
  const { key } = useRoute();
  return useNavigationState(state => state.routes[state.index]?.key === key);
}

interface Props {
  /** Stays in sight under the next route, as the tabs do under a modal. */
  seenThrough?: boolean;
  children: ReactNode;
}

/**
 * On the web, takes a covered route out of reach of mouse and keyboard. It is
 * hidden with `visibility`, as `display: none` would make lists lose their place.
 */
export function Layer({ seenThrough, children }: Props): JSX.Element {
  const onTop = useOnTop();
  const covered = Platform.OS === 'web' && !onTop;
  const focus = useFocusReturn(covered);
  // Making a screen inert restyles all of it, which need not hold up the one above.
  const inert = useDeferredValue(covered) && covered;
  const web: object = {
    ...focus,
    inert,
    'aria-hidden': covered || undefined,
    style: [styles.fill, covered && !seenThrough && HIDDEN],
  };
  return <View {...web}>{children}</View>;
}

const HIDDEN = { visibility: 'hidden' };

const styles = StyleSheet.create({ fill: { flex: 1 } });
