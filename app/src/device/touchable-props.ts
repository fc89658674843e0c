import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import type { TapPlace } from './second-tap-zone';

export interface TouchableProps extends Pick<
  ViewProps,
  'style' | 'role' | 'aria-label' | 'aria-checked' | 'aria-busy'
> {
  onPress: (event?: { nativeEvent: TapPlace }) => void;
  /** Rows darken when pressed; everything else fades. */
  feedback?: 'fade' | 'highlight';
  disabled?: boolean;
  children?: ReactNode;
}
