import { type JSX, memo } from 'react';
import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';

import { type Palette, WHITE } from '@app/theme/colors';
import { type IconName, icons } from '@app/theme/icons';
import { usePalette } from '@app/theme/usePalette';

interface Props {
  name: IconName;
  size?: number;
  color?: keyof Palette | 'white';
}

/** Decoration only: the control around it carries the name. */
export const Icon = memo(function Glyph({
  name,
  size = 24,
  color = 'tint',
}: Props): JSX.Element {
  const palette = usePalette();
  return (
    <MaterialDesignIcons
      aria-hidden
      // iOS names a button from the texts inside it, hidden or not.
      aria-label=" "
      name={icons[name]}
      size={size}
      color={color === 'white' ? WHITE : palette[color]}
    />
  );
});
