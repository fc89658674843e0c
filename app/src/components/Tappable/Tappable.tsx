import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';
import type { JSX, Ref } from 'react';

import { blockSecondTap, isSecondTap } from '@app/device/second-tap';
import { usePalette } from '@app/theme/usePalette';

export interface TappableProps extends Omit<
  PressableProps,
  'style' | 'onPress'
> {
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
  /** Rows darken when pressed; everything else fades. */
  feedback?: 'fade' | 'highlight';
  /** For a keypad or a stepper, which stays put and is meant to be tapped twice. */
  repeats?: boolean;
  ref?: Ref<React.ComponentRef<typeof View>>;
}

/** The base of every control: pressed and hovered looks, and no double tap. */
export function Tappable({
  role = 'button',
  feedback = 'fade',
  style,
  repeats,
  onPress,
  ...rest
}: TappableProps): JSX.Element {
  const palette = usePalette();
  function press(event?: GestureResponderEvent) {
    const place = event?.nativeEvent;
    // A key or a screen reader presses at no place.
    if (place?.pageX || place?.pageY) {
      if (isSecondTap(place)) return;
      if (!repeats) blockSecondTap(place);
    }
    onPress?.();
  }
  const look = (state: { pressed: boolean; hovered?: boolean }) => {
    if (feedback === 'fade') return state.pressed && styles.faded;
    if (state.pressed) return { backgroundColor: palette.pressed };
    return state.hovered && { backgroundColor: palette.hovered };
  };
  return (
    <Pressable
      role={role}
      onPress={press}
      style={state => [styles.ring, style, look(state)]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  // Groups clip their rows, so the focus ring is drawn inside.
  ring: { outlineOffset: -2 },
  faded: { opacity: 0.6 },
});
