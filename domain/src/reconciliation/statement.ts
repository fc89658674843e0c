import { badInput, tooLarge } from '../api/refusal';
import { maskCardNumbers } from '../card-devices/card-numbers';
import { amountReader } from '../csv/amounts';
import { chooseMapping, type Mapping, missingColumns } from '../csv/mapping';
import {
  columnValues,
  describeColumns,
  quoted,
  readRecords,
} from '../csv/records';
import type { CsvOptions } from '../csv/schemas';
import { type CsvTable, readTable } from '../csv/table';
import { sum } from '../money/arithmetic';
import { formatMonth } from '../time/format';
import { addDays, type DayRange, monthDays } from '../time/shop-time';

import {
  type DateOrder,
  MAX_LISTED,
  type StatementReading,
  type StatementRow,
} from './schemas';
import { readMoment, shownDateOrder } from './statement-dates';
import { statementFields } from './statement-fields';

const MAX_ROWS = 50_000;
const SHOWN_ROWS = 20;

const NOT_TAKEN =
  /fail|declin|refus|reject|rejet|cancel|annul|[ée]ch(ec|ou)|abandon|expir|void|unsuccess|unpaid|not paid/i;
const NOT_A_CARD =
  /payout|transfer|virement|versement|^(cash|espèces|fees?|frais|commissions?)$/i;
// Not "credit", which is a refund to a terminal and money in to a bank.
const GIVEN_BACK = /refund|rembours|chargeback|impayé|annulation/i;
const TOTAL_ROW = /^((sub|sous|grand)[- ]?)?tota(l|ls|ux)\b/i;

/** A month and a day either side, since two clocks can disagree at midnight. */
export function daysAround(period: string): DayRange {
  const { from, to } = monthDays(period);
  return { from: addDays(from, -1), to: addDays(to, 1) };
}

export interface StatementOptions extends CsvOptions {
  period: string;
  timeZone: string;
  dateOrder?: DateOrder;
}

type Columns = Mapping<keyof typeof statementFields>;

/** Reads one row of this table. Null for one that is no card payment or refund. */
function rowReader(
  table: CsvTable,
  mapping: Columns,
  options: StatementOptions,
) {
  const { period, timeZone, decimalMark } = options;
  const amountIn = amountReader(
    columnValues(table, mapping.amount),
    decimalMark,
  );
  const feeIn = amountReader(columnValues(table, mapping.fee), decimalMark);
  const order =
    options.dateOrder ??
    shownDateOrder(columnValues(table, mapping.date), period);

  return (
    cells: Record<keyof Columns, string>,
    row: number,
  ): StatementRow | null => {
    if (NOT_TAKEN.test(cells.status) || NOT_A_CARD.test(cells.type))
      return null;
    if (!/^(eur(os?)?|€|978)?$/i.test(cells.currency)) {
      throw badInput(`It is in ${quoted(cells.currency)}, not in euros.`);
    }
    const moment = readMoment(cells, order, timeZone);
    const amount = amountIn(cells.amount);
    if (amount === null) throw badInput('It has no amount.');
    if (amount === 0) return null;
    const fee = feeIn(cells.fee);
    return {
      row,
      ...moment,
      amount: GIVEN_BACK.test(cells.type) ? -Math.abs(amount) : amount,
      reference: maskCardNumbers(cells.reference).slice(0, 100),
      fee: fee === null ? null : Math.abs(fee),
    };
  };
}

/** Reads a statement: what to show its owner, and the rows to keep. */
export async function readStatement(
  bytes: Uint8Array,
  options: StatementOptions,
  pause?: () => Promise<unknown>,
): Promise<{ reading: StatementReading; kept: StatementRow[] }> {
  const { period } = options;
  const table = readTable(bytes, statementFields, options);
  if (table.rows.length > MAX_ROWS) {
    throw tooLarge(
      'A statement can have 50,000 rows at most. Export one month at a time.',
    );
  }
  await pause?.();
  const mapping = chooseMapping(
    table.headings,
    statementFields,
    options.mapping,
  );
  const missing = missingColumns(mapping, statementFields);
  const readRow = rowReader(table, mapping, options);

  const movements = table.rows.filter(
    ({ cells }) => !missing && !TOTAL_ROW.test(cells.find(Boolean) ?? ''),
  );
  const { records, problems } = await readRecords(
    { ...table, rows: movements },
    mapping,
    readRow,
    pause,
  );
  const all = records.filter(row => row !== null);
  const rows = all.filter(row => row.day.startsWith(period));
  const { from, to } = daysAround(period);
  const columns = describeColumns(table, mapping);
  const [first] = problems;
  const noRows = first
    ? `Row ${first.row}: ${first.message}`
    : `This file has no card payment in ${formatMonth(period)}.`;
  return {
    kept: all.filter(({ day }) => day >= from && day <= to),
    reading: {
      columns: { ...columns, samples: columns.samples.map(maskCardNumbers) },
      blocker: missing ?? (rows.length === 0 ? maskCardNumbers(noRows) : null),
      rowCount: rows.length,
      total: sum(rows.map(row => row.amount)),
      rows: rows.slice(0, SHOWN_ROWS),
      otherMonths: all.length - rows.length,
      skipped: missing ? 0 : table.rows.length - all.length - problems.length,
      problemCount: problems.length,
      problems: problems.slice(0, MAX_LISTED).map(({ row, message }) => ({
        row,
        message: maskCardNumbers(message),
      })),
    },
  };
}
