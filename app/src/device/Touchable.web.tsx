import './bare-views.css';

import type { JSX, KeyboardEvent, MouseEvent } from 'react';
import { StyleSheet } from 'react-native-web';

import { usePalette } from '@app/theme/usePalette';

import type { TouchableProps } from './touchable-props';

/** Leaves presses and hovering to the browser, where `Pressable` follows them in script. */
export function Touchable({
  feedback = 'fade',
  style,
  disabled,
  onPress,
  ...rest
}: TouchableProps): JSX.Element {
  const { hovered, pressed } = usePalette();
  const [classes, inline] = StyleSheet.resolve(style);
  const colors = feedback === 'highlight' && {
    '--hovered': hovered,
    '--pressed': pressed,
  };

  function press(event: MouseEvent) {
    event.stopPropagation();
    onPress(event);
  }
  return (
    <button
      {...rest}
      type="button"
      // Without it, Safari gives a button no focus.
      tabIndex={0}
      disabled={disabled}
      aria-disabled={disabled || undefined}
      className={`box touchable ${feedback} ${classes}`}
      style={{ ...inline, ...colors }}
      onClick={press}
      onKeyDown={keepPressingKeys}
    />
  );
}

function keepPressingKeys(event: KeyboardEvent) {
  if (event.key === 'Enter' || event.key === ' ') event.stopPropagation();
}
