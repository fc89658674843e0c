import { type CsvCell, csvLines, csvText } from '@consign/domain/csv/write';
import type { Translator } from '@consign/domain/language/translator';
import type { DayRange } from '@consign/domain/time/shop-time';

import type { Db } from '../../../db/tables';
import { letOthersRun } from '../../../let-others-run';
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
  /** The file's language. */
  i18n: Translator;
  consignorName(id: string | null): string;
}

export type Column<Row> = [heading: string, cell: (row: Row) => CsvCell];

/** One CSV file of the export, written a page at a time. */
export interface Sheet {
  name: string;
  text: AsyncGenerator<string>;
}

export function sheet<Row>(
  { i18n }: Scope,
  name: string,
  read: () => AsyncGenerator<Row[]> | Promise<Row[]>,
  columns: Column<NoInfer<Row>>[],
): Sheet {
  async function* text() {
    yield csvText([columns.map(([heading]) => heading)], i18n.language);
    const found = await read();
    for await (const rows of Array.isArray(found) ? [found] : found) {
      yield csvLines(
        rows.map(row => columns.map(([, cell]) => cell(row))),
        i18n.language,
      );
      await letOthersRun();
    }
  }
  return { name, text: text() };
}

export const pieceColumns = ({
  i18n,
}: Scope): Column<{ sku: string; title: string }>[] => [
  [i18n.t('SKU'), row => row.sku],
  [i18n.t('Piece'), row => row.title],
];

export const dateColumn = <Row>(
  { i18n, clock }: Scope,
  at: (row: Row) => string,
): Column<Row> => [i18n.t('Date'), row => clock(at(row))];
