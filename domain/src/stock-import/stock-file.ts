import { badInput, tooLarge } from '../api/refusal';
import { amountReader } from '../csv/amounts';
import { chooseMapping, missingColumns } from '../csv/mapping';
import {
  columnValues,
  describeColumns,
  quoted,
  readRecords,
} from '../csv/records';
import type { CsvColumns, CsvOptions, RowProblem } from '../csv/schemas';
import { type CsvTable, readTable } from '../csv/table';
import { itemFields } from '../items/schemas';
import { sum } from '../money/arithmetic';
import { fold } from '../text/words';

import {
  hasLeftStock,
  isOnSale,
  isTotalLabel,
  readCode,
  readCondition,
  readQuantity,
  readSize,
  saysSold,
} from './cells';
import { type StockField, stockFields } from './fields';
import { flattenShopify } from './shopify';

const MAX_PIECES = 100_000;

const rowFields = itemFields.pick({
  title: true,
  brand: true,
  size: true,
  condition: true,
  purchasePrice: true,
  salePrice: true,
  consignorId: true,
  code: true,
});

export interface StockRow {
  row: number;
  quantity: number;
  sellerName: string;
  fields: ReturnType<typeof rowFields.parse>;
}

export interface StockFile {
  columns: CsvColumns;
  rows: StockRow[];
  /** Rows that make no piece, and why. */
  problems: RowProblem[];
  /** What else the user should know. */
  notes: RowProblem[];
}

type Person = { id: string; name: string; email: string };

function consignorFinder(consignors: readonly Person[]) {
  const ids = new Map<string, string[]>();
  for (const { id, name, email } of consignors) {
    for (const key of new Set([fold(name), fold(email)])) {
      ids.set(key, [...(ids.get(key) ?? []), id]);
    }
  }
  return (cell: string) => {
    if (/^(|-|n\/a)$/i.test(cell)) return null;
    const [id, second] = ids.get(fold(cell)) ?? [];
    if (id && !second) return id;
    throw badInput(
      second
        ? `Several consignors match ${quoted(cell)}. Write their e-mail instead.`
        : `No consignor is named ${quoted(cell)}. Add them, then import again.`,
    );
  };
}

function checkedFields(fields: Record<string, unknown>) {
  const { data, error } = rowFields.safeParse(fields);
  if (data) return data;
  const issue = error.issues[0];
  const label = stockFields[issue?.path[0] as StockField].label;
  throw badInput(`${label}: ${issue?.message}.`);
}

/** In a file without headings, a piece is taken for them. */
const piecesAboveHeadings = (
  { above, headingRow, headings }: CsvTable,
  priceColumn: number | null,
): RowProblem[] =>
  [...above, { row: headingRow, cells: headings }]
    .filter(({ cells }) =>
      /^[€ ]*\d[\d., €]*$/.test(cells[priceColumn ?? -1] ?? ''),
    )
    .map(({ row }) => ({
      row,
      message:
        'It has a price, but no heading row comes before it. Put the headings in the first row.',
    }));

/** Reads a stock file. Only a file that is unusable as a whole throws. */
export async function readStockFile(
  bytes: Uint8Array,
  consignors: readonly Person[],
  options: CsvOptions = {},
  pause?: () => Promise<void>,
): Promise<StockFile> {
  const { table, notes } = flattenShopify(
    readTable(bytes, stockFields, options),
  );
  const mapping = chooseMapping(table.headings, stockFields, options.mapping);
  const columns = describeColumns(table, mapping);
  const missing = missingColumns(mapping, stockFields);
  if (missing) {
    const problems = [{ row: table.headingRow, message: missing }];
    return { columns, rows: [], problems, notes: [] };
  }

  if (mapping.consignor === null && consignors.length > 0) {
    notes.unshift({
      row: table.headingRow,
      message:
        'No column is taken for the consignor, so every piece will be the shop’s own.',
    });
  }

  const findConsignor = consignorFinder(consignors);
  const readAmount = amountReader(
    [mapping.salePrice, mapping.purchasePrice].flatMap(column =>
      columnValues(table, column),
    ),
    options.decimalMark,
  );
  const readRow = (cells: Record<StockField, string>, row: number) => {
    if (isTotalLabel(cells.title))
      throw badInput('It is a total, not a piece.');
    if (!cells.title) throw badInput('It has no title.');
    // “État” heads a status as often as a condition.
    const gone = [cells.status, cells.condition].find(hasLeftStock);
    if (gone) throw badInput(`Its status is ${quoted(gone)}.`);
    if (saysSold(cells.sold)) {
      throw badInput(`It is marked as sold: ${quoted(cells.sold)}.`);
    }
    const salePrice = readAmount(cells.salePrice);
    if (salePrice === null) throw badInput('It has no sale price.');
    const quantity = readQuantity(cells.quantity);
    const fields = checkedFields({
      title: cells.title,
      brand: cells.brand,
      size: readSize(cells.size),
      condition: readCondition(cells.condition),
      purchasePrice: readAmount(cells.purchasePrice),
      salePrice,
      consignorId: findConsignor(cells.consignor),
      code: readCode(cells.code || cells.reference),
    });
    if (cells.condition && !fields.condition) {
      const message = `The condition ${quoted(
        cells.condition,
      )} is not known, so it is left empty.`;
      notes.push({ row, message });
    }
    if (!isOnSale(cells.status)) {
      const message = `The status ${quoted(cells.status)} is not known, so the piece goes on sale.`;
      notes.push({ row, message });
    }
    return { row, quantity, sellerName: cells.seller.slice(0, 120), fields };
  };
  const { records, problems } = await readRecords(
    table,
    mapping,
    readRow,
    pause,
  );
  if (sum(records.map(row => row.quantity)) > MAX_PIECES) {
    throw tooLarge('A file can make at most 100,000 pieces. Split it in two.');
  }
  const above = piecesAboveHeadings(table, mapping.salePrice);
  return { columns, rows: records, problems: [...above, ...problems], notes };
}
