import { sum } from '../money/arithmetic';

import type { StatementRow } from './schemas';

/** Providers print a fee as a cost or as a deduction. The other sign is a fee given back. */
function withFeesAsCosts(rows: StatementRow[]): StatementRow[] {
  const onPayments = rows.filter(row => row.amount > 0 && row.fee);
  const deducted = sum(onPayments.map(row => Math.sign(row.fee ?? 0))) < 0;
  if (!deducted) return rows;
  return rows.map(row => (row.fee ? { ...row, fee: -row.fee } : row));
}

/** A file that signs no fee gives one back by printing it again, on a refund of the same amount. */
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

/** Where refunds have rows of their own, a payment's refunded amount only repeats them. */
const withRefundsOnce = (rows: StatementRow[]) =>
  rows.some(row => row.amount < 0 && !row.refundedSoFar)
    ? rows.filter(row => !row.refundedSoFar)
    : rows;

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
  areArticles: boolean,
): StatementRow[] {
  const rows = withRefundsOnce(read);
  return withRepeatedFeesGivenBack(
    withFeesAsCosts(areArticles ? joinArticles(rows) : rows),
  );
}
