import { StyleSheet } from 'react-native';
import type { JSX } from 'react';

import { Box } from '@app/device/bare-views';
import { type SquareColor, squareColors } from '@app/theme/colors';
import type { IconName } from '@app/theme/icons';

import { Icon } from './Icon';

interface Props {
  name: IconName;
  color: SquareColor;
  size?: number;
}

export function IconSquare({ name, color, size = 29 }: Props): JSX.Element {
  const shape = { width: size, height: size, borderRadius: size * 0.23 };
  return (
    <Box
      style={[styles.square, shape, { backgroundColor: squareColors[color] }]}
    >
      <Icon name={name} color="white" size={Math.round(size * 0.66)} />
    </Box>
  );
}

const styles = StyleSheet.create({
  square: { alignItems: 'center', justifyContent: 'center' },
});
