import { sum } from '../money/arithmetic';

import type { StatementRow } from './schemas';
import { groupBy } from './totals';

/** Providers print a fee as a cost or as a deduction. The other sign is a fee given back. */
function withFeesAsCosts(rows: StatementRow[]): StatementRow[] {
  const onPayments = rows.filter(row => row.amount > 0 && row.fee);
  const deducted = sum(onPayments.map(row => Math.sign(row.fee ?? 0))) < 0;
  if (!deducted) return rows;
  return rows.map(row => (row.fee ? { ...row, fee: -row.fee } : row));
}

/** A file that signs nothing gives a fee back by printing it again, on a refund of the same amount. */
function withRepeatedFeesGivenBack(rows: StatementRow[]): StatementRow[] {
  const keyOf = ({ amount, fee }: StatementRow) =>
    [Math.abs(amount), fee].join();
  const charged = new Set(
    rows.filter(row => row.amount > 0 && row.fee).map(keyOf),
  );
  return rows.map(row =>
    row.fee && row.amount < 0 && charged.has(keyOf(row))
      ? { ...row, fee: -row.fee }
      : row,
  );
}

/** A payment's refunded amount may only repeat refunds that have rows of their own. */
function withRefundsOnce(rows: StatementRow[]): StatementRow[] {
  const total = (some: StatementRow[]) => sum(some.map(row => row.amount));
  const own = rows.filter(row => row.amount < 0 && !row.refundedSoFar);
  const allRepeat = total(own) === total(rows.filter(row => row.refundedSoFar));
  const references = new Set(own.map(row => row.reference).filter(Boolean));
  const byAmount = groupBy(own, row => String(row.amount));
  const repeats = ({ reference, amount }: StatementRow) =>
    allRepeat ||
    byAmount.get(String(amount))?.pop() ||
    references.has(reference);
  return rows.filter(row => !(row.refundedSoFar && repeats(row)));
}

function joinArticles(rows: StatementRow[]): StatementRow[] {
  const payments = new Map<string | number, StatementRow>();
  for (const row of rows) {
    const key = row.reference
      ? [row.reference, row.day, row.time].join()
      : row.row;
    const payment = payments.get(key);
    if (!payment) payments.set(key, { ...row });
    else {
      payment.amount += row.amount;
      if (row.fee !== null) payment.fee = (payment.fee ?? 0) + row.fee;
    }
  }
  return [...payments.values()];
}

/** Settles what only the whole file shows: each payment and refund once, and each fee as a cost. */
export function settleRows(
  read: StatementRow[],
  { areArticles, isSigned }: { areArticles: boolean; isSigned: boolean },
): StatementRow[] {
  const once = withRefundsOnce(read);
  const rows = areArticles ? joinArticles(once) : once;
  return isSigned ? withFeesAsCosts(rows) : withRepeatedFeesGivenBack(rows);
}
