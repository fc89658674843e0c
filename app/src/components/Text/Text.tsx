import { StyleSheet } from 'react-native';
import type { JSX } from 'react';

import type { BareTextProps } from '@app/device/bare-view-props';
import { BareText } from '@app/device/bare-views';
import { useTextColors } from '@app/theme/color-styles';
import type { Palette } from '@app/theme/colors';
import { typeScale } from '@app/theme/metrics';

interface Props extends BareTextProps {
  variant?: keyof typeof typeScale;
  color?: keyof Palette;
  centered?: boolean;
  bold?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  centered,
  bold,
  style,
  ...rest
}: Props): JSX.Element {
  const colors = useTextColors();
  return (
    <BareText
      style={[
        styles[variant],
        colors[color],
        centered && styles.centered,
        bold && styles.bold,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  centered: { textAlign: 'center' },
  bold: { fontWeight: '600' },
});
