import { Text as NativeText, type TextProps } from 'react-native';
import type { JSX } from 'react';

import type { Palette } from '@app/theme/colors';
import { typeScale } from '@app/theme/metrics';
import { usePalette } from '@app/theme/usePalette';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  color?: keyof Palette;
  centered?: boolean;
  bold?: boolean;
}

const CENTERED = { textAlign: 'center' } as const;
const BOLD = { fontWeight: '600' } as const;

export function Text({
  variant = 'body',
  color = 'text',
  centered,
  bold,
  style,
  ...rest
}: Props): JSX.Element {
  const palette = usePalette();
  return (
    <NativeText
      style={[
        typeScale[variant],
        { color: palette[color] },
        centered && CENTERED,
        bold && BOLD,
        style,
      ]}
      {...rest}
    />
  );
}
