import { type JSX, memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Box } from '@app/device/bare-views';
import type { Tone } from '@app/theme/colors';
import type { IconName } from '@app/theme/icons';
import { space } from '@app/theme/metrics';
import { usePalette } from '@app/theme/usePalette';

import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';

interface Props {
  icon: IconName;
  tone?: Tone;
  amount?: string;
  title: string;
  message?: string;
  children?: ReactNode;
}

/** A state that fills its screen: a disc, an amount in large type, what to do. */
export const Outcome = memo(function State({
  icon,
  tone = 'tint',
  amount,
  title,
  message,
  children,
}: Props): JSX.Element {
  const backgroundColor = usePalette()[`${tone}Soft`];
  const low = useWindowDimensions().height < 740;
  const side = low ? 56 : 104;
  return (
    <Box style={[styles.outcome, low && styles.tight]}>
      <Box
        style={[styles.disc, { backgroundColor, width: side, height: side }]}
      >
        <Icon name={icon} color={tone} size={low ? 32 : 56} />
      </Box>
      {amount ? (
        <Text
          variant={amount.length > 9 ? 'largeTitle' : 'amount'}
          maxFontSizeMultiplier={1.2}
          centered
        >
          {amount}
        </Text>
      ) : null}
      <Text role="heading" aria-level={2} variant="title" bold centered>
        {title}
      </Text>
      {message ? (
        <Text
          variant="callout"
          color="secondary"
          centered
          style={styles.message}
        >
          {message}
        </Text>
      ) : null}
      {children}
    </Box>
  );
});

const styles = StyleSheet.create({
  outcome: { alignItems: 'center', gap: 10, padding: space.xl },
  tight: { gap: 6, padding: space.m },
  disc: {
    borderRadius: 52,
    alignItems: 'center',
    justifyContent: 'center',
  },
  message: { maxWidth: 420 },
});
