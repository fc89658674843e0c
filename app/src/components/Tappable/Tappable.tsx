import type { JSX } from 'react';

import { blockSecondTap, isSecondTap } from '@app/device/second-tap';
import { Touchable } from '@app/device/Touchable';
import type { TouchableProps } from '@app/device/touchable-props';

export interface TappableProps extends Omit<TouchableProps, 'onPress'> {
  onPress?: () => unknown;
  /** For a keypad or a stepper, which stays put and is meant to be tapped twice. */
  repeats?: boolean;
}

/** The base of every control: pressed and hovered looks, and no double tap. */
export function Tappable({
  role = 'button',
  repeats,
  onPress,
  ...rest
}: TappableProps): JSX.Element {
  const press: TouchableProps['onPress'] = event => {
    const place = event?.nativeEvent;
    // A key or a screen reader presses at no place.
    if (place?.pageX || place?.pageY) {
      if (isSecondTap(place)) return;
      if (!repeats) blockSecondTap(place);
    }
    onPress?.();
  };
  return <Touchable role={role} onPress={press} {...rest} />;
}
