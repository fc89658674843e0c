import { type JSX, memo } from 'react';

import { Glyph } from '@app/device/bare-views';
import { type Palette, WHITE } from '@app/theme/colors';
import { type IconName, icons } from '@app/theme/icons';
import { usePalette } from '@app/theme/usePalette';

interface Props {
  name: IconName;
  size?: number;
  color?: keyof Palette | 'white';
}

/** Decoration only: the control around it carries the name. */
export const Icon = memo(function Named({
  name,
  size = 24,
  color = 'tint',
}: Props): JSX.Element {
  const palette = usePalette();
  return (
    <Glyph
      name={icons[name]}
      size={size}
      color={color === 'white' ? WHITE : palette[color]}
    />
  );
});
