import { ActivityIndicator } from 'react-native';
import type { JSX } from 'react';

import type { Palette } from '@app/theme/colors';
import { usePalette } from '@app/theme/usePalette';

export function Spinner({
  color = 'secondary',
}: {
  color?: keyof Palette;
}): JSX.Element {
  return <ActivityIndicator aria-label="Loading" color={usePalette()[color]} />;
}
