import type { Shop } from '@consign/domain/accounts/schemas';
import { badInput } from '@consign/domain/api/refusal';
import type { FileReply } from '@consign/domain/api/route';
import { CSV_TYPE, type CsvCell, csvText } from '@consign/domain/csv/write';
import { formatMoney } from '@consign/domain/money/format';
import {
  exportCells,
  type ExportColumn,
  exportColumns,
} from '@consign/domain/police-register/export';
import type { HeldLine } from '@consign/domain/police-register/schemas';
import { registerWords } from '@consign/domain/police-register/words';
import type { DayRange } from '@consign/domain/time/shop-time';

import { LIST, type Sql } from '@app/db/database';
import { readRecords } from '@app/db/record-source';

import { linesEntered } from './register-queries';

export type ExportFormat = 'csv' | 'pdf';

const PAGE = 1000;
/** About 500 pages: more would not fit in a phone's memory. */
const MAX_PDF_LINES = 5000;

const pdfWeights: Record<ExportColumn, number> = {
  number: 4,
  entered: 8,
  sku: 10,
  description: 15,
  seller: 9,
  address: 11,
  document: 17,
  price: 7,
  paidBy: 7,
  value: 7,
  remarks: 12,
  hash: 7,
};

async function readRows(
  db: Sql,
  shop: Shop,
  days: Partial<DayRange>,
  most: number,
) {
  const source = linesEntered(days, shop.timeZone);
  const keys = await db.all<{ n: number }>(
    `SELECT n FROM register_lines WHERE ${source.where} ORDER BY ${source.orderBy}`,
    source.params,
  );
  if (keys.length === 0) throw badInput('No line was entered on these days.');
  if (keys.length > most) {
    throw badInput('A PDF holds up to 5,000 lines. Choose fewer days, or CSV.');
  }
  const rows: Record<ExportColumn, CsvCell>[] = [];
  for (let start = 0; start < keys.length; start += PAGE) {
    const page = keys.slice(start, start + PAGE).map(key => key.n);
    const params = [JSON.stringify(page)];
    const lines = await readRecords<HeldLine>(
      db,
      { ...source, where: `n IN ${LIST}`, params },
      PAGE,
    );
    rows.push(...lines.map(line => exportCells(line, shop)));
  }
  return rows;
}

/** Makes the file on the device, so that it can be shown with no connection. */
export async function exportRegister(
  db: Sql,
  shop: Shop,
  days: Partial<DayRange>,
  format: ExportFormat,
): Promise<FileReply> {
  const words = registerWords[shop.language];
  const rows = await readRows(
    db,
    shop,
    days,
    format === 'pdf' ? MAX_PDF_LINES : Infinity,
  );
  const parts = [
    shop.practice && 'practice',
    'police-register',
    days.from,
    days.to,
  ];
  const name = `${parts.filter(Boolean).join('-')}.${format}`;
  if (format === 'csv') {
    const table = [words, ...rows].map(row =>
      exportColumns.map(column => row[column]),
    );
    return {
      name,
      type: CSV_TYPE,
      bytes: new TextEncoder().encode(csvText(table, shop.language)),
    };
  }

  const shown = (cell: CsvCell) =>
    typeof cell === 'object' && cell
      ? formatMoney(cell.cents, shop.language)
      : String(cell ?? '');
  const { tablePdf } = await import('@consign/documents/sheet/pdf');
  const bytes = await tablePdf({
    shop,
    title: words.title,
    subtitle:
      days.from || days.to
        ? `${days.from ?? '…'} – ${days.to ?? '…'}`
        : undefined,
    columns: exportColumns.map(column => ({
      heading: words[column],
      weight: pdfWeights[column],
      align: column === 'price' || column === 'value' ? 'right' : undefined,
    })),
    rows: rows.map(row =>
      exportColumns.map(column =>
        shown(row[column]).slice(0, column === 'hash' ? 8 : undefined),
      ),
    ),
  });
  return { name, type: 'application/pdf', bytes };
}
