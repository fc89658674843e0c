import type { Letterhead } from '../letterhead';

export interface Column {
  heading: string;
  /** Its share of the page's width, against the other columns'. */
  weight: number;
  align?: 'right';
}

export interface Table {
  columns: readonly Column[];
  /** Read as the pages are drawn, so it may be a generator. */
  rows: Iterable<readonly string[]>;
  /** A last row, in bold. */
  total?: readonly string[];
}

export type SheetBlock =
  | { kind: 'heading'; text: string }
  | { kind: 'paragraph'; text: string }
  | ({ kind: 'table' } & Table)
  | {
      kind: 'signature';
      caption: string;
      /** Each is `x, y, x, y, …` on a pad of this size. */
      strokes: readonly number[][];
      pad: { width: number; height: number };
    };

/** An A4 document under the shop's letterhead, on as many pages as it takes. */
export interface Sheet {
  shop: Letterhead;
  title: string;
  subtitle?: string;
  landscape?: boolean;
  blocks: SheetBlock[];
}
