import type { TextStyle } from '../font/measure';

/** Points in a millimetre. Every position is in points, from the top left. */
export const MM = 72 / 25.4;

export const A4 = { width: 210 * MM, height: 297 * MM };

/** One line. `y` is its baseline; `x` is its start, middle or end, as in SVG. */
export interface TextMark extends TextStyle {
  kind: 'text';
  text: string;
  x: number;
  y: number;
  anchor: 'start' | 'middle' | 'end';
}

/** A filled black rectangle: a bar of a barcode, or a rule. */
export interface BoxMark {
  kind: 'box';
  x: number;
  y: number;
  width: number;
  height: number;
}

/** A pen stroke through `x, y, x, y, …`. */
export interface StrokeMark {
  kind: 'stroke';
  points: number[];
}

export type Mark = TextMark | BoxMark | StrokeMark;

/** A finished layout, which a PDF or a preview only has to draw. */
export interface Page<M extends Mark = Mark> {
  width: number;
  height: number;
  marks: M[];
}

export const textMark = (
  text: string,
  x: number,
  y: number,
  style: TextStyle,
  anchor: TextMark['anchor'] = 'start',
): TextMark => ({ kind: 'text', text, x, y, anchor, ...style });

export const ruleMark = (
  x: number,
  y: number,
  width: number,
  height = 0.5,
): BoxMark => ({ kind: 'box', x, y, width, height });
