import { StyleSheet } from 'react-native';
import type { JSX } from 'react';

import { Box } from '@app/device/bare-views';
import type { Tone } from '@app/theme/colors';
import { radius } from '@app/theme/metrics';
import { usePalette } from '@app/theme/usePalette';

import { Text } from '../Text/Text';

export interface BadgeProps {
  label: string;
  /** Grey without one. */
  tone?: Tone;
}

/** A status in one or two words. */
export function Badge({ label, tone }: BadgeProps): JSX.Element {
  const backgroundColor =
    usePalette()[tone ? (`${tone}Soft` as const) : 'fill'];
  return (
    <Box style={[styles.badge, { backgroundColor }]}>
      <Text variant="tiny" bold color={tone ?? 'onFill'} numberOfLines={1}>
        {label}
      </Text>
    </Box>
  );
}

const styles = StyleSheet.create({
  badge: {
    borderRadius: radius.thumbnail,
    paddingHorizontal: 6,
    paddingVertical: 2,
  },
});
