import { StyleSheet } from 'react-native';
import type { JSX } from 'react';

import { Box } from '@app/device/bare-views';
import type { Tone } from '@app/theme/colors';
import type { IconName } from '@app/theme/icons';
import { radius, space } from '@app/theme/metrics';
import { usePalette } from '@app/theme/usePalette';

import { Icon } from '../Icon/Icon';
import { Tappable } from '../Tappable/Tappable';
import { Text } from '../Text/Text';

interface Props {
  icon: IconName;
  tone?: Tone;
  value: string;
  label: string;
  onPress?: () => unknown;
}

/** A figure on a dashboard. Tiles go side by side in a `<Block row>`. */
export function Tile({
  icon,
  tone,
  value,
  label,
  onPress,
}: Props): JSX.Element {
  const style = [styles.tile, { backgroundColor: usePalette().group }];
  const content = (
    <>
      <Text variant="subhead" color="secondary">
        {label}
      </Text>
      <Box style={styles.top}>
        <Icon name={icon} color={tone} size={26} />
        <Text variant="title" style={styles.value}>
          {value}
        </Text>
      </Box>
    </>
  );
  if (!onPress) return <Box style={style}>{content}</Box>;
  return (
    <Tappable
      aria-label={`${label}: ${value}`}
      feedback="highlight"
      onPress={onPress}
      style={style}
    >
      {content}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    // The label is read first, and shown last.
    flexDirection: 'column-reverse',
    justifyContent: 'flex-end',
    flexGrow: 1,
    flexBasis: 150,
    gap: space.s,
    padding: space.m,
    borderRadius: radius.tile,
  },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  value: { flex: 1, textAlign: 'right' },
});
