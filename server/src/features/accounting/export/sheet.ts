import { setImmediate as otherWork } from 'node:timers/promises';

import { type CsvCell, csvLines, csvText } from '@consign/domain/csv/write';
import type { Language } from '@consign/domain/money/format';
import type { DayRange } from '@consign/domain/time/shop-time';

import type { Db } from '../../../db/tables';
import type { ShopRow } from '../../accounts/tables';

/** What one export covers. */
export interface Scope extends DayRange {
  db: Db;
  shop: ShopRow;
  period: string;
  /** The period's first instant, and the first one after it. */
  start: string;
  end: string;
  /** An instant on the shop's clock. */
  clock(instant: string): string;
  /** A stored word, such as a method or a VAT scheme, in the file's language. */
  say(word: string): string;
  consignorName(id: string | null): string;
}

export type Column<Row> = [
  english: string,
  french: string,
  cell: (row: Row, scope: Scope) => CsvCell,
];

/** One CSV file of the export, written a page at a time. */
export interface Sheet {
  names: Record<Language, string>;
  text(scope: Scope, language: Language): AsyncGenerator<string>;
}

export function sheet<Row>(
  names: Sheet['names'],
  read: (scope: Scope) => AsyncGenerator<Row[]> | Promise<Row[]>,
  columns: Column<NoInfer<Row>>[],
): Sheet {
  async function* text(scope: Scope, language: Language) {
    yield csvText(
      [columns.map(([en, fr]) => ({ en, fr })[language])],
      language,
    );
    const found = await read(scope);
    for await (const rows of Array.isArray(found) ? [found] : found) {
      yield csvLines(
        rows.map(row => columns.map(([, , cell]) => cell(row, scope))),
        language,
      );
      await otherWork();
    }
  }
  return { names, text };
}

export const pieceColumns: Column<{ sku: string; title: string }>[] = [
  ['SKU', 'Référence', row => row.sku],
  ['Piece', 'Article', row => row.title],
];
