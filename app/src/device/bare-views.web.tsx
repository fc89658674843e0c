import './bare-views.css';

import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import type { JSX } from 'react';
import { StyleSheet } from 'react-native-web';

import type {
  BareTextProps,
  BoxProps,
  GlyphProps,
  SpanProps,
} from './bare-view-props';

// react-native-web's View and Text each set up touches, refs and layout events, which
// is much of the time that a slow tablet takes to draw a list. These take only its styles.

export function Box({ style, ...rest }: BoxProps): JSX.Element {
  const [classes, inline] = StyleSheet.resolve(style);
  return (
    <div {...rest} className={`box ${classes}`} style={inline ?? undefined} />
  );
}

export function BareText({
  style,
  numberOfLines: lines = 0,
  selectable,
  maxFontSizeMultiplier: _,
  'aria-level': level = 1,
  ...rest
}: BareTextProps): JSX.Element {
  const Tag = rest.role === 'heading' ? (`h${level}` as const) : 'div';
  const [classes, inline] = StyleSheet.resolve([
    style,
    selectable === false && styles.unselectable,
  ]);
  const clipped = ['', 'one-line'][lines] ?? 'few-lines';
  return (
    <Tag
      {...rest}
      className={`text ${clipped} ${classes}`}
      style={
        lines > 1
          ? { ...inline, WebkitLineClamp: lines }
          : (inline ?? undefined)
      }
    />
  );
}

export function Span({ style, children }: SpanProps): JSX.Element {
  const [classes, inline] = StyleSheet.resolve(style);
  return (
    <span className={classes} style={inline ?? undefined}>
      {children}
    </span>
  );
}

export function Glyph({ name, size, color }: GlyphProps): JSX.Element {
  return (
    <div aria-hidden className="icon" style={{ fontSize: size, color }}>
      {String.fromCodePoint(glyphs[name])}
    </div>
  );
}

const styles = StyleSheet.create({ unselectable: { userSelect: 'none' } });
