import { Pressable, StyleSheet } from 'react-native';
import type { JSX } from 'react';

import { useBackgrounds } from '@app/theme/color-styles';

import type { TouchableProps } from './touchable-props';

export function Touchable({
  feedback,
  style,
  ...rest
}: TouchableProps): JSX.Element {
  const backgrounds = useBackgrounds();
  const held = feedback === 'highlight' ? backgrounds.pressed : styles.faded;
  return (
    <Pressable style={({ pressed }) => [style, pressed && held]} {...rest} />
  );
}

const styles = StyleSheet.create({ faded: { opacity: 0.6 } });
