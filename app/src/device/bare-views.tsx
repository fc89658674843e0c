import { Text, View } from 'react-native';
import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ComponentType, JSX } from 'react';

import type {
  BareTextProps,
  BoxProps,
  GlyphProps,
  SpanProps,
} from './bare-view-props';

/** A View that only lays out and paints: no ref, touch or layout event. */
export const Box: ComponentType<BoxProps> = View;

export const BareText: ComponentType<BareTextProps> = Text;

/** Part of a text, in a style of its own. */
export const Span: ComponentType<SpanProps> = Text;

export function Glyph(props: GlyphProps): JSX.Element {
  // iOS names a button from the texts inside it, hidden or not.
  return <MaterialDesignIcons aria-hidden aria-label=" " {...props} />;
}
