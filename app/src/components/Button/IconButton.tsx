import { StyleSheet } from 'react-native';
import type { JSX } from 'react';

import type { Palette } from '@app/theme/colors';
import type { IconName } from '@app/theme/icons';
import { TARGET } from '@app/theme/metrics';

import { Icon } from '../Icon/Icon';
import { Tappable } from '../Tappable/Tappable';

export interface IconAction {
  icon: IconName;
  /** Read out by screen readers. */
  label: string;
  onPress: () => unknown;
  color?: keyof Palette | 'white';
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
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
      style={styles.target}
    >
      <Icon name={icon} size={size} color={disabled ? 'separator' : color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: TARGET,
    height: TARGET,
    borderRadius: TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
