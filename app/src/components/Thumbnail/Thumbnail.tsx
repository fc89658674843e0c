import { type JSX, memo } from 'react';
import { Image, StyleSheet } from 'react-native';

import { Box } from '@app/device/bare-views';
import { radius } from '@app/theme/metrics';

import { Icon } from '../Icon/Icon';

export const THUMBNAIL_SIZE = 40;

const GROUNDS = [
  '#9C8463',
  '#3E5A8A',
  '#B5536B',
  '#7A9A7E',
  '#6B452F',
  '#6F6A8F',
  '#4F8590',
  '#B0794A',
];

const grounds = StyleSheet.create(
  Object.fromEntries(
    GROUNDS.map((backgroundColor, n) => [n, { backgroundColor }]),
  ),
);

function groundFor(seed: string) {
  const sum = [...seed].reduce((total, char) => total + char.charCodeAt(0), 0);
  return grounds[sum % GROUNDS.length];
}

interface Props {
  uri?: string | null;
  /** Without a picture, this text picks the colour behind the hanger. */
  seed?: string;
  size?: number;
}

export const Thumbnail = memo(function Square({
  uri,
  seed = '',
  size = THUMBNAIL_SIZE,
}: Props): JSX.Element {
  const square = { width: size, height: size };
  return (
    <Box aria-hidden style={[styles.frame, square, !uri && groundFor(seed)]}>
      {uri ? (
        <Image source={{ uri }} style={square} />
      ) : (
        <Icon name="stock" color="white" size={size * 0.55} />
      )}
    </Box>
  );
});

const styles = StyleSheet.create({
  frame: {
    borderRadius: radius.thumbnail,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
