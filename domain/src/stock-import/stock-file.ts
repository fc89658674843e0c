import { badInput, tooLarge } from '../api/refusal';
import { settleColumns } from '../consignor-import/rate-columns';
import { consignorImportReasons } from '../consignor-import/reasons';
import { missingColumns } from '../csv/mapping';
import { describeColumns, quoting, readRecords, RowList } from '../csv/records';
import type { CsvColumns } from '../csv/schemas';
import { type CsvTable, readTable, type TableFile } from '../csv/table';

import { isOnSale } from './cells';
import {
  consignorFinder,
  type Found,
  type People,
  type Person,
} from './consignor-finder';
import { guessStockMapping, stockFields } from './fields';
import { namingIn, numbersByName } from './named-consignors';
import { stockImportReasons as reasons } from './reasons';
import { pieceReader, type RowOptions, type StockRow } from './stock-row';
import { flattenVariants } from './variants';

const MAX_PIECES = 100_000;

export interface StockOptions extends RowOptions {
  createConsignors?: boolean;
  isOwner: boolean;
}

export interface StockFile {
  columns: CsvColumns;
  rows: StockRow[];
  /** Those that the file names and the shop does not have, by id. */
  newConsignors: Map<string, Person>;
  /** Rows that make no piece, and why. */
  problems: RowList;
  /** What else the user should know. */
  notes: RowList;
}

/** In a file without headings, a piece is taken for them. */
const piecesAboveHeadings = (
  { above, headingRow, headings }: CsvTable,
  priceColumn: number | null,
) =>
  [...above, { row: headingRow, cells: headings }].filter(({ cells }) =>
    /^[€ ]*\d[\d., €]*$/.test(cells[priceColumn ?? -1] ?? ''),
  );

/** Reads a stock file. Only a file that is unusable as a whole throws. */
export async function readStockFile(
  file: TableFile,
  people: People,
  options: StockOptions,
): Promise<StockFile> {
  const [problems, notes] = [new RowList(), new RowList()];
  const { table, columnsUsed } = await flattenVariants(
    await readTable(file, stockFields, options.sheet),
    notes,
  );
  const { headingRow } = table;
  const guess = guessStockMapping(table);
  const mapping = await settleColumns(table, guess, options.mapping, notes);
  const columns = describeColumns(table, mapping, columnsUsed);
  const rows: StockRow[] = [];
  const newConsignors = new Map<string, Person>();
  const read = { columns, rows, newConsignors, problems, notes };
  const missing = missingColumns(mapping, stockFields);
  if (missing) {
    problems.add(headingRow, missing);
    return read;
  }

  for (const { row } of piecesAboveHeadings(table, mapping.salePrice))
    problems.add(row, reasons.aboveHeadings());
  const namesNobody = (mapping.consignor ?? mapping.consignorNumber) === null;
  if (namesNobody && people.known.length > 0)
    notes.add(headingRow, reasons.noConsignorColumn());

  const readPiece = await pieceReader(table, mapping, options);
  const findConsignor = consignorFinder(
    people,
    await numbersByName(table, mapping),
  );
  let pieces = 0;
  const foundBy = new Set<Found['onlyBy']>();
  await readRecords(table, mapping, problems, (cells, { row }) => {
    const piece = readPiece(cells, row);
    const naming = namingIn(cells);
    const found = findConsignor(naming);
    if (found) {
      const { person, isNew, isNamesake, onlyBy } = found;
      const isLower = (piece.commissionPct ?? 100) < person.commissionPct;
      if (isLower && !options.isOwner)
        throw badInput(reasons.commissionTooLow());
      if (isNamesake && !newConsignors.has(person.id))
        notes.add(row, consignorImportReasons.namesake({ name: person.name }));
      if (isNew) newConsignors.set(person.id, person);
      if (isNew && !options.createConsignors)
        throw badInput(
          isNamesake
            ? reasons.unknownNumber(quoting(person.number))
            : reasons.unknownConsignor(quoting(person.name)),
        );
      foundBy.add(onlyBy);
      // The register's seller is the consignor, whoever else the row names.
      Object.assign(piece, { consignorId: person.id, sellerName: '' });
    } else {
      piece.commissionPct = null;
      // Some sheets write a name only beside the first of its pieces.
      if (
        !(cells.consignor || cells.consignorFirstName) &&
        table.samples[mapping.consignor ?? mapping.consignorNumber ?? -1]
      )
        notes.add(row, reasons.namesNobody());
    }

    if (!piece.condition && !isOnSale(cells.condition))
      notes.add(row, reasons.unknownCondition(quoting(cells.condition)));
    pieces += piece.quantity;
    if (pieces > MAX_PIECES) throw tooLarge(reasons.tooManyPieces());
    rows.push(piece);
  });
  if (foundBy.has('number')) notes.add(headingRow, reasons.foundByNumber());
  if (foundBy.has('name')) notes.add(headingRow, reasons.foundByName());
  return read;
}
