import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons/static';
import type { TextProps, ViewProps } from 'react-native';

type Shared =
  'children' | 'style' | 'role' | 'aria-label' | 'aria-hidden' | 'aria-live';

export type BoxProps = Pick<ViewProps, Shared>;

export interface BareTextProps extends Pick<
  TextProps,
  Shared | 'numberOfLines' | 'selectable' | 'maxFontSizeMultiplier'
> {
  'aria-level'?: 1 | 2 | 3;
}

export type SpanProps = Pick<TextProps, 'children' | 'style'>;

export interface GlyphProps {
  name: MaterialDesignIconsIconName;
  size: number;
  color: string;
}
