import { type JSX, memo } from 'react';
import { StyleSheet } from 'react-native';

import type { Palette } from '@app/theme/colors';
import type { IconName } from '@app/theme/icons';
import { space, TARGET } from '@app/theme/metrics';

import { Icon } from '../Icon/Icon';
import { Tappable } from '../Tappable/Tappable';
import { Text } from '../Text/Text';

export interface IconAction {
  icon: IconName;
  /** Read out by screen readers. */
  label: string;
  /** A word of the label, shown beside the icon where there is room. */
  caption?: string;
  onPress: () => unknown;
  color?: keyof Palette | 'white';
  disabled?: boolean;
}

export const IconButton = memo(function Target({
  icon,
  label,
  caption,
  onPress,
  color,
  disabled,
  size,
  repeats,
}: IconAction & { size?: number; repeats?: boolean }): JSX.Element {
  return (
    <Tappable
      aria-label={label}
      onPress={onPress}
      repeats={repeats}
      disabled={disabled}
      style={[styles.target, caption ? styles.captioned : null]}
    >
      <Icon name={icon} size={size} color={disabled ? 'separator' : color} />
      {caption ? (
        <Text variant="subhead" color="tintOnFill">
          {caption}
        </Text>
      ) : null}
    </Tappable>
  );
});

const styles = StyleSheet.create({
  target: {
    minWidth: TARGET,
    height: TARGET,
    borderRadius: TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  captioned: {
    flexDirection: 'row',
    gap: space.xs,
    paddingHorizontal: space.s,
  },
});
