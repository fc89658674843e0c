import { sum } from '@consign/domain/money/arithmetic';
import {
  mergeStatements,
  unmatched,
} from '@consign/domain/reconciliation/matching';
import {
  type CardEntry,
  type Comparison,
  MAX_LISTED,
  type Movement,
  type Reconciliation,
  type StatementRow,
} from '@consign/domain/reconciliation/schemas';
import { daysAround } from '@consign/domain/reconciliation/statement';
import {
  totalsByDay,
  totalsByDevice,
  totalsOf,
} from '@consign/domain/reconciliation/totals';

import type { Db } from '../../db/tables';
import { letOthersRun } from '../../let-others-run';
import { readShop } from '../accounts/shops';

import { entriesOfDays } from './entries';
import { readStatements } from './statements';

const within = <T extends Movement>(period: string, movements: T[]) =>
  movements.filter(({ day }) => day.startsWith(period));

async function compare(
  period: string,
  entries: CardEntry[],
  rows: StatementRow[],
): Promise<Comparison> {
  const left = await unmatched(
    entries.filter(entry => entry.paid),
    rows,
    letOthersRun,
  );
  const onlyInTill = within(period, left.entries);
  const onlyInStatement = within(period, left.rows);
  const month = within(period, rows);
  const fees = month.flatMap(row => row.fee ?? []);
  return {
    matched: month.length - onlyInStatement.length,
    total: sum(month.map(row => row.amount)),
    fees: fees.length ? sum(fees) : null,
    onlyInTillCount: onlyInTill.length,
    onlyInTill: onlyInTill.slice(0, MAX_LISTED),
    onlyInStatementCount: onlyInStatement.length,
    onlyInStatement: onlyInStatement.slice(0, MAX_LISTED),
  };
}

export async function reconcile(
  db: Db,
  shopId: string,
  period: string,
): Promise<Reconciliation> {
  const shop = await readShop(db, shopId);
  const statements = await readStatements(db, shopId, period);
  const around = await entriesOfDays(db, shop, daysAround(period));
  const entries = within(period, around);
  const rows = await mergeStatements(
    statements.map(statement => statement.rows),
    letOthersRun,
  );
  return {
    period,
    ...totalsOf(entries),
    devices: totalsByDevice(entries),
    days: totalsByDay(entries),
    unsettledPayments: entries
      .filter(entry => entry.mark === 'unsettled')
      .slice(0, MAX_LISTED),
    statements: statements.map(statement => ({
      ...statement,
      rows: within(period, statement.rows).length,
    })),
    comparison: statements.length ? await compare(period, around, rows) : null,
  };
}
