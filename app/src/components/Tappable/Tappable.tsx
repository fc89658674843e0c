import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';
import type { JSX, Ref } from 'react';

import { usePalette } from '@app/theme/usePalette';

export interface TappableProps extends Omit<
  PressableProps,
  'style' | 'onPress'
> {
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
  /** Rows darken when pressed; everything else fades. */
  feedback?: 'fade' | 'highlight';
  ref?: Ref<React.ComponentRef<typeof View>>;
}

const TOGGLES = ['radio', 'checkbox', 'switch', 'tab'];

/** The base of every control: pressed and hovered looks, and the Space key. */
export function Tappable({
  role = 'button',
  feedback = 'fade',
  style,
  onPress,
  ...rest
}: TappableProps): JSX.Element {
  const palette = usePalette();
  const webKeys = Platform.OS === 'web' &&
    TOGGLES.includes(role) && {
      onKeyDown(event: {
        nativeEvent: { key: string };
        preventDefault(): void;
      }) {
        if (event.nativeEvent.key !== ' ' || rest.disabled) return;
        event.preventDefault();
        onPress?.();
      },
    };
  const look = (state: { pressed: boolean; hovered?: boolean }) => {
    if (feedback === 'fade') return state.pressed && styles.faded;
    if (state.pressed) return { backgroundColor: palette.pressed };
    return state.hovered && { backgroundColor: palette.hovered };
  };
  return (
    <Pressable
      role={role}
      onPress={() => onPress?.()}
      style={state => [styles.ring, style, look(state)]}
      {...webKeys}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  // Groups clip their rows, so the focus ring is drawn inside.
  ring: { outlineOffset: -2 },
  faded: { opacity: 0.6 },
});
