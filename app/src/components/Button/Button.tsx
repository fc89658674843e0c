import { StyleSheet } from 'react-native';
import type { JSX } from 'react';

import { useBackgrounds } from '@app/theme/color-styles';
import type { Palette } from '@app/theme/colors';
import type { IconName } from '@app/theme/icons';
import { radius, space, TARGET } from '@app/theme/metrics';

import { Icon } from '../Icon/Icon';
import { Spinner } from '../Spinner/Spinner';
import { Tappable, type TappableProps } from '../Tappable/Tappable';
import { Text } from '../Text/Text';

type Kind = 'primary' | 'secondary' | 'danger' | 'plain';

interface Props extends Pick<TappableProps, 'onPress' | 'style' | 'repeats'> {
  label: string;
  kind?: Kind;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

const looks: Record<Kind, { ink: keyof Palette; ground?: keyof Palette }> = {
  primary: { ink: 'onTint', ground: 'tint' },
  secondary: { ink: 'tintOnFill', ground: 'fill' },
  danger: { ink: 'danger', ground: 'dangerSoft' },
  plain: { ink: 'tint' },
};

export function Button({
  label,
  kind = 'primary',
  icon,
  disabled,
  busy,
  style,
  ...rest
}: Props): JSX.Element {
  const backgrounds = useBackgrounds();
  const { ground } = looks[kind];
  const ink = disabled ? 'onFill' : looks[kind].ink;
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        styles[kind],
        ground && backgrounds[disabled ? 'fill' : ground],
        style,
      ]}
      {...rest}
    >
      {busy ? (
        <Spinner color={ink} />
      ) : (
        icon && <Icon name={icon} size={21} color={ink} />
      )}
      <Text
        variant={kind === 'primary' ? 'headline' : 'callout'}
        color={ink}
        centered
        style={[styles.label, kind !== 'primary' && styles.medium]}
      >
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radius.button,
    outlineOffset: 1,
  },
  primary: { minHeight: 54 },
  secondary: { minHeight: 50 },
  danger: { minHeight: 50 },
  plain: { minHeight: TARGET },
  label: { flexShrink: 1 },
  medium: { fontWeight: '500' },
});
