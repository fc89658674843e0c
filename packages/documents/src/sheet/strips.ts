import { type TextStyle, wrap } from '../font/measure';
import { type Mark, MM, ruleMark, textMark } from '../page/page';

import type { Column, SheetBlock, Table } from './sheet';

/** A piece of a page that is never split. */
export interface Strip {
  height: number;
  marks: (top: number) => Mark[];
  /** Room that must be left under it, so that no heading ends a page. */
  keep?: number;
  /** Drawn first if this strip starts a page: a table's headings. */
  repeat?: Strip;
}

/** Where text may go across the page. */
export interface Span {
  left: number;
  width: number;
}

const LEADING = 1.4;
const CELL_GAP = 6;

export const gap = (height: number): Strip => ({ height, marks: () => [] });

export const textStrips = (
  text: string,
  span: Span,
  style: TextStyle,
): Strip[] =>
  wrap(text, span.width, style).map(line => ({
    height: style.size * LEADING,
    marks: top => [textMark(line, span.left, top + style.size, style)],
  }));

function rowStrip(
  cells: readonly string[],
  columns: readonly Column[],
  span: Span,
  style: TextStyle,
): Strip {
  const unit =
    (span.width + CELL_GAP) / columns.reduce((all, c) => all + c.weight, 0);
  let next = span.left;
  const laidOut = columns.map((column, i) => {
    const left = next;
    const width = column.weight * unit - CELL_GAP;
    next += column.weight * unit;
    return {
      lines: wrap(cells[i] ?? '', width, style),
      x: column.align ? left + width : left,
      anchor: column.align ? ('end' as const) : ('start' as const),
    };
  });
  const leading = style.size * 1.3;
  const height = Math.max(...laidOut.map(c => c.lines.length)) * leading + 7;
  return {
    height,
    marks: top => [
      ...laidOut.flatMap(({ lines, x, anchor }) =>
        lines.map((line, i) =>
          textMark(
            line,
            x,
            top + 3.5 + style.size + i * leading,
            style,
            anchor,
          ),
        ),
      ),
      ruleMark(span.left, top + height, span.width, style.bold ? 0.7 : 0.15),
    ],
  };
}

function* tableStrips(table: Table, span: Span): Generator<Strip> {
  const { columns } = table;
  const size = columns.length > 5 ? 7.5 : 9;
  const headings = columns.map(column => column.heading);
  const repeat = rowStrip(headings, columns, span, { size, bold: true });
  yield { ...repeat, keep: 30 };
  for (const row of table.rows) {
    yield { ...rowStrip(row, columns, span, { size }), repeat };
  }
  if (table.total) {
    yield rowStrip(table.total, columns, span, { size, bold: true });
  }
}

export function* blockStrips(block: SheetBlock, span: Span): Generator<Strip> {
  switch (block.kind) {
    case 'heading':
      for (const strip of textStrips(block.text, span, {
        size: 10.5,
        bold: true,
      })) {
        yield { ...strip, keep: 30 };
      }
      return;
    case 'paragraph':
      yield* textStrips(block.text, span, { size: 10 });
      break;
    case 'table':
      yield* tableStrips(block, span);
      break;
    case 'signature': {
      const width = 70 * MM;
      const scale = width / block.pad.width;
      const height = block.pad.height * scale;
      yield {
        height: height + 4,
        keep: 45,
        marks: top => [
          ...block.strokes.map(stroke => ({
            kind: 'stroke' as const,
            points: stroke.map((v, i) => v * scale + (i % 2 ? top : span.left)),
          })),
          ruleMark(span.left, top + height, width),
        ],
      };
      yield* textStrips(block.caption, span, { size: 9 });
    }
  }
  yield gap(9);
}
