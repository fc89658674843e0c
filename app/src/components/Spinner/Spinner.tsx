import { ActivityIndicator } from 'react-native';
import type { JSX } from 'react';

import { i18n } from '@app/language/i18n';
import type { Palette } from '@app/theme/colors';
import { usePalette } from '@app/theme/usePalette';

export function Spinner({
  color = 'secondary',
}: {
  color?: keyof Palette;
}): JSX.Element {
  return (
    <ActivityIndicator
      aria-label={i18n.t('Loading')}
      color={usePalette()[color]}
    />
  );
}
