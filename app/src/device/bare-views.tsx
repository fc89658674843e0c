import { Text, View } from 'react-native';
import type { ComponentType } from 'react';

import type { BareTextProps, BoxProps, SpanProps } from './bare-view-props';

/** A View that only lays out and paints: no ref, touch or layout event. */
export const Box: ComponentType<BoxProps> = View;

export const BareText: ComponentType<BareTextProps> = Text;

/** Part of a text, in a style of its own. */
export const Span: ComponentType<SpanProps> = Text;
