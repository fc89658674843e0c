import { badInput, tooLarge } from '../api/refusal';
import { maskCardNumbers } from '../card-devices/card-numbers';
import { amountReader } from '../csv/amounts';
import { isTotalRow } from '../csv/cells';
import { readMoment, shownDateOrder } from '../csv/dates';
import {
  type Mapping,
  missingColumns,
  plainWords,
  withChoices,
} from '../csv/mapping';
import { csvReasons } from '../csv/reasons';
import { describeColumns, quoting, readRecords, RowList } from '../csv/records';
import type { CsvOptions } from '../csv/schemas';
import { type CsvTable, readTable, type TableFile } from '../csv/table';
import { explain } from '../language/reason';
import { english } from '../language/translator';
import { sum } from '../money/arithmetic';
import { addDays, type DayRange, monthDays } from '../time/shop-time';

import { reconciliationReasons as reasons } from './reasons';
import {
  MAX_LISTED,
  type Meanings,
  type StatementReading,
  type StatementRow,
} from './schemas';
import { guessStatementMapping, listsArticles } from './statement-columns';
import { type StatementField, statementFields } from './statement-fields';
import { settleRows } from './statement-rows';
import { roughAmount, wordJudge } from './statement-words';

const MAX_ROWS = 50_000;
const MAX_WORDS = 40;
const SHOWN_ROWS = 20;

/** A month and a day either side, since two clocks can disagree at midnight. */
export function daysAround(period: string): DayRange {
  const { from, to } = monthDays(period);
  return { from: addDays(from, -1), to: addDays(to, 1) };
}

export interface StatementOptions extends CsvOptions {
  period: string;
  timeZone: string;
  /** The owner's own classing of words. */
  meanings?: Meanings;
}

type Columns = Mapping<StatementField>;
type Cells = Record<StatementField, string>;

async function movementReader(
  table: CsvTable,
  mapping: Columns,
  { period, timeZone, decimalMark, dateOrder }: StatementOptions,
) {
  const amountIn = await amountReader(
    table,
    [mapping.amount, mapping.fee],
    decimalMark,
  );
  const order =
    dateOrder ??
    (await shownDateOrder(table, mapping.date, day => day.startsWith(period)));
  const utcHeading = [mapping.date, mapping.time].some(column =>
    /\b(utc|gmt)\b/.test(plainWords(table.headings[column ?? -1] ?? '')),
  );

  return (cells: Cells, row: number, isRefund: boolean): StatementRow[] => {
    if (!/^(eur(os?)?|€|978)?$/i.test(cells.currency))
      throw badInput(reasons.notEuros(quoting(cells.currency)));
    if (!cells.date) throw badInput(reasons.noDate());
    const inUtc = utcHeading || /^(utc|gmt)$/i.test(cells.timeZone);
    const when = (date: string, time = '') =>
      readMoment({ date, time, inUtc }, order, timeZone);
    const moment = when(cells.date, cells.time);
    const amount = amountIn(cells.amount);
    if (amount === null) throw badInput(reasons.noAmount());
    const reference = maskCardNumbers(cells.reference).slice(0, 100);
    const refunded = isRefund || amount < 0 ? 0 : amountIn(cells.refunded);
    const movements: StatementRow[] = [
      {
        row,
        ...moment,
        amount: isRefund ? -Math.abs(amount) : amount,
        reference,
        fee: amountIn(cells.fee),
      },
    ];
    if (refunded) {
      const undated = { day: moment.day, time: null };
      movements.push({
        row,
        ...(cells.refundedOn ? when(cells.refundedOn) : undated),
        amount: -Math.abs(refunded),
        reference,
        fee: null,
        refundedSoFar: true,
      });
    }
    return movements.filter(movement => movement.amount !== 0);
  };
}

/** No card number may leave in what is quoted from the file. */
const masked = <T>(value: T): T =>
  JSON.parse(JSON.stringify(value), (_, inner: unknown) =>
    typeof inner === 'string' ? maskCardNumbers(inner) : inner,
  ) as T;

/** Reads a statement: what to show its owner, and the rows to keep. */
export async function readStatement(
  file: TableFile,
  options: StatementOptions,
): Promise<{ reading: StatementReading; kept: StatementRow[] }> {
  const { period } = options;
  const table = await readTable(file, statementFields, options.sheet);
  if (table.rowCount > MAX_ROWS) throw tooLarge(reasons.tooManyRows());
  const guess = guessStatementMapping(table);
  const mapping = withChoices(guess, table.headings, options.mapping);
  let blocker = missingColumns(mapping, statementFields);

  const { judge, words } = await wordJudge(table, mapping, options.meanings);
  const movementsOf = await movementReader(table, mapping, options);
  const problems = new RowList();
  const read: StatementRow[] = [];
  let skipped = 0;
  let isSigned = false;
  await readRecords(table, mapping, problems, (cells, row) => {
    if (blocker) return;
    const meaning = isTotalRow(row) ? 'ignored' : judge(cells);
    const movements =
      meaning === 'ignored'
        ? []
        : movementsOf(cells, row.row, meaning === 'refund');
    read.push(...movements);
    if (movements.length === 0) skipped += 1;
    else
      isSigned ||= [cells.amount, cells.fee].some(
        cell => roughAmount(cell) < 0,
      );
    if (words.size <= MAX_WORDS) return;
    const column = mapping[[...words.values()].pop()?.column ?? 'status'];
    blocker = reasons.tooManyWords({
      heading: table.headings[column ?? -1] ?? '',
    });
    words.clear();
  });

  const all = settleRows(read, { areArticles: listsArticles(table), isSigned });
  const rows = all.filter(row => row.day.startsWith(period));
  const listed = problems.inOrder().slice(0, MAX_LISTED);
  const [first] = listed;
  if (rows.length === 0) {
    blocker ??= first
      ? csvReasons.atRow({ row: first.row, why: first.reason })
      : reasons.noPayments({ period });
  }
  const { from, to } = daysAround(period);
  return {
    kept: all.filter(({ day }) => day >= from && day <= to),
    reading: masked({
      columns: describeColumns(table, mapping),
      blocker: blocker && explain(english, blocker),
      blockerReason: blocker,
      rowCount: rows.length,
      total: sum(rows.map(row => row.amount)),
      rows: rows.slice(0, SHOWN_ROWS),
      otherMonths: all.length - rows.length,
      skipped,
      words: [...words.values()],
      problemCount: problems.count,
      problems: listed,
    }),
  };
}
