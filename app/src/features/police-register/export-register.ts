import type { Shop } from '@consign/domain/accounts/schemas';
import { badInput } from '@consign/domain/api/refusal';
import {
  CSV_TYPE,
  type CsvCell,
  csvLines,
  csvText,
} from '@consign/domain/csv/write';
import type { Translator } from '@consign/domain/language/translator';
import {
  columnNames,
  exportCells,
  type ExportColumn,
  exportColumns,
  printedCells,
} from '@consign/domain/police-register/export';
import { policeRegisterReasons } from '@consign/domain/police-register/reasons';
import type { HeldLine } from '@consign/domain/police-register/schemas';
import type { DayRange } from '@consign/domain/time/shop-time';

import { LIST, type Sql } from '@app/db/database';
import { readRecords } from '@app/db/record-source';
import type { FileToSave } from '@app/device/file-to-save';
import { loadTranslator } from '@app/language/i18n';

import { allLines, linesEntered } from './register-queries';

export type ExportFormat = 'csv' | 'pdf';

interface ExportOptions {
  days: Partial<DayRange>;
  format: ExportFormat;
  /** The last sync, if the server could not be asked for newer lines. */
  staleSince?: string | null;
}

type Cells = Record<ExportColumn, CsvCell>;

/** Larger pages outlive the quick garbage collections, and the heap grows. */
const PAGE = 250;
/** About 500 pages: more would not fit in a phone's memory. */
const MAX_PDF_LINES = 5000;

/** On paper, the capacity and the company share the seller's two columns. */
const pdfWeights = {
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
} satisfies Partial<Record<ExportColumn, number>>;
const pdfColumns = Object.keys(pdfWeights) as (keyof typeof pdfWeights)[];

export const staleNotice = (
  i18n: Translator,
  syncedAt: string,
  timeZone: string,
): string =>
  i18n.t(
    'This device last reached the server on {time}. Lines entered on other devices since then are missing.',
    {
      time: i18n.instant(syncedAt, timeZone),
    },
  );

/** A page at a time, so that a long register is never in memory as records. */
async function* pagesOfCells(
  db: Sql,
  i18n: Translator,
  { timeZone }: Shop,
  { days, format }: ExportOptions,
): AsyncGenerator<Cells[]> {
  const { where, orderBy, params } = linesEntered(days, timeZone);
  const found = await db.first<{ keys: string }>(
    `SELECT json_group_array(n) AS keys FROM
       (SELECT n FROM register_lines WHERE ${where} ORDER BY ${orderBy})`,
    params,
  );
  const keys: number[] = JSON.parse(found?.keys ?? '[]');
  if (keys.length === 0) throw badInput(policeRegisterReasons.noLines());
  if (format === 'pdf' && keys.length > MAX_PDF_LINES)
    throw badInput(policeRegisterReasons.tooLongForPdf());
  const cellsOf = format === 'pdf' ? printedCells : exportCells;
  for (let start = 0; start < keys.length; start += PAGE) {
    const page = [JSON.stringify(keys.slice(start, start + PAGE))];
    const source = {
      ...allLines,
      where: `n IN ${LIST}`,
      params: page,
      orderBy,
    };
    const lines = await readRecords<HeldLine>(db, source, PAGE);
    yield lines.map(line => cellsOf(i18n, line, timeZone));
  }
}

async function* csvParts(
  i18n: Translator,
  pages: AsyncIterable<Cells[]>,
  notice?: string,
) {
  const encoder = new TextEncoder();
  const part = (rows: Partial<Cells>[], write = csvLines) => {
    const table = rows.map(row => exportColumns.map(name => row[name] ?? null));
    return encoder.encode(write(table, i18n.language));
  };
  yield part([columnNames(i18n)], csvText);
  for await (const rows of pages) yield part(rows);
  if (notice) yield part([{ remarks: notice }]);
}

function pdfRow(i18n: Translator, cells: Cells): string[] {
  const text = (...names: ExportColumn[]) =>
    names
      .map(name => cells[name])
      .map(cell =>
        typeof cell === 'object' && cell
          ? i18n.money(cell.cents)
          : String(cell ?? ''),
      )
      .filter(Boolean)
      .join(', ');
  const joined: Partial<Record<ExportColumn, string>> = {
    seller: text('company', 'seller', 'capacity'),
    address: text('companyAddress', 'address'),
    hash: text('hash').slice(0, 8),
  };
  return pdfColumns.map(name => joined[name] ?? text(name));
}

/** Makes the file on the device, in the shop's language, so that it can be shown with no connection. */
export async function exportRegister(
  db: Sql,
  shop: Shop,
  options: ExportOptions,
): Promise<FileToSave> {
  const { days, format, staleSince } = options;
  const i18n = await loadTranslator(shop.language);
  const pages = pagesOfCells(db, i18n, shop, options);
  const notice = staleSince
    ? staleNotice(i18n, staleSince, shop.timeZone)
    : undefined;
  const parts = [
    shop.practice && 'practice',
    'police-register',
    days.from,
    days.to,
  ];
  const name = `${parts.filter(Boolean).join('-')}.${format}`;
  if (format === 'csv')
    return { name, type: CSV_TYPE, bytes: csvParts(i18n, pages, notice) };

  const rows: string[][] = [];
  for await (const page of pages)
    rows.push(...page.map(cells => pdfRow(i18n, cells)));
  const period =
    (days.from || days.to) &&
    [days.from, days.to].map(day => (day ? i18n.day(day) : '…')).join(' – ');
  const headings = columnNames(i18n);
  const { tablePdf } = await import('@consign/documents/sheet/pdf');
  const bytes = await tablePdf({
    shop,
    title: i18n.t('Police register'),
    subtitle: [period, notice].filter(Boolean).join('. ') || undefined,
    columns: pdfColumns.map(column => ({
      heading: headings[column],
      weight: pdfWeights[column],
      align: column === 'price' || column === 'value' ? 'right' : undefined,
    })),
    rows,
  });
  return { name, type: 'application/pdf', bytes };
}
