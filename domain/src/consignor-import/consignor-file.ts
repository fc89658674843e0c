import { email as emailSchema } from '../api/fields';
import { badInput, tooLarge } from '../api/refusal';
import { nameKey } from '../consignors/rules';
import { consignorFields, consignorNumber } from '../consignors/schemas';
import { amountReader } from '../csv/amounts';
import { fitting, isBlank, isTotalRow, readCode } from '../csv/cells';
import { guessMapping, missingColumns } from '../csv/mapping';
import { csvReasons } from '../csv/reasons';
import { describeColumns, quoting, readRecords, RowList } from '../csv/records';
import type { CsvColumns, CsvOptions } from '../csv/schemas';
import { readTable, type TableFile } from '../csv/table';
import { iban as ibanSchema } from '../money/iban';

import { readPhone } from './cells';
import { readCommission } from './commission';
import { consignorColumns } from './fields';
import { settleColumns } from './rate-columns';
import { consignorImportReasons as reasons } from './reasons';
import { MAX_CONSIGNORS } from './routes';

/** What a file can fill in on a record that lacks it. Empty where it gives none. */
export const detailNames = [
  'email',
  'phone',
  'address',
  'iban',
  'documentType',
  'documentNumber',
] as const;

export interface ConsignorRow extends Record<
  (typeof detailNames)[number],
  string
> {
  row: number;
  name: string;
  number: string;
  commissionPct: number | null;
  balance: number;
}

export interface ConsignorFile {
  columns: CsvColumns;
  rows: ConsignorRow[];
  problems: RowList;
  notes: RowList;
}

const joined = (separator: string, ...cells: string[]) =>
  cells.filter(cell => !isBlank(cell)).join(separator);

/** A “full name” column may stand beside a first name. */
function wholeName(firstName: string, name: string): string {
  const words = nameKey(name).split(' ');
  const repeats =
    words.length > 1 &&
    nameKey(firstName)
      .split(' ')
      .every(word => words.includes(word));
  return repeats ? name : joined(' ', firstName, name);
}

/** Reads a file of consignors. Only a file that is unusable as a whole throws. */
export async function readConsignorFile(
  file: TableFile,
  options: CsvOptions,
): Promise<ConsignorFile> {
  const table = await readTable(file, consignorColumns, options.sheet);
  if (table.rowCount > MAX_CONSIGNORS)
    throw tooLarge(reasons.tooMany({ most: MAX_CONSIGNORS }));
  const guess = guessMapping(table.headings, consignorColumns);
  const [problems, notes] = [new RowList(), new RowList()];
  const mapping = await settleColumns(table, guess, options.mapping, notes);
  const rows: ConsignorRow[] = [];
  const read = {
    columns: describeColumns(table, mapping),
    rows,
    problems,
    notes,
  };
  const missing = missingColumns(mapping, consignorColumns);
  if (missing) {
    problems.add(table.headingRow, missing);
    return read;
  }

  const amountIn = await amountReader(
    table,
    [mapping.balance],
    options.decimalMark,
  );
  const limits = { ...consignorFields.shape, number: consignorNumber };
  const text = (
    name: Exclude<keyof typeof limits & keyof typeof mapping, 'email'>,
    cell: string,
  ) => fitting(joined('', cell), limits[name], consignorColumns[name].label);

  await readRecords(table, mapping, problems, (cells, whole) => {
    const { row } = whole;
    if (isTotalRow(whole)) throw badInput(csvReasons.total());
    const name = text('name', wholeName(cells.firstName, cells.name));
    if (!name) throw badInput(reasons.noName());
    const email = emailSchema.safeParse(cells.email).data ?? '';
    const iban = ibanSchema.safeParse(cells.iban).data ?? '';
    const town = joined(' ', cells.postcode, cells.town);
    rows.push({
      row,
      name,
      number: text('number', readCode(cells.number)),
      email,
      phone: text('phone', readPhone(cells.phone)),
      address: text('address', joined(', ', cells.address, town)),
      iban,
      documentType: text('documentType', cells.documentType),
      documentNumber: text('documentNumber', readCode(cells.documentNumber)),
      commissionPct: readCommission(cells),
      balance: isBlank(cells.balance) ? 0 : (amountIn(cells.balance) ?? 0),
    });
    if (!email && !isBlank(cells.email))
      notes.add(row, reasons.notAnEmail(quoting(cells.email)));
    if (!iban && !isBlank(cells.iban)) notes.add(row, reasons.notAnIban());
  });
  return read;
}
