import { sum } from '../money/arithmetic';

import type { MethodAmount, PaymentMethod } from './methods';
import type { Payment, Sale, SaleRecord, Transfer } from './schemas';
import {
  isLive,
  isPaid,
  unrefundedLines,
  unrefundedVouchers,
} from './transfers';

const moved = (transfers: readonly Transfer[]) =>
  sum(transfers.filter(isPaid).map(transfer => transfer.amount));

const applied = (payments: readonly Payment[]) =>
  sum(payments.map(payment => payment.applied));

export const balanceOf = (sale: SaleRecord): number =>
  sale.status === 'pending' ? sale.total - applied(sale.payments) : 0;

/** Above 0 the shop holds too much; below, it has given too much back. */
function surplusOf(sale: SaleRecord): number {
  const earned =
    sale.status === 'paid'
      ? sum(unrefundedLines(sale).map(line => line.price)) +
        sum(unrefundedVouchers(sale).map(voucher => voucher.amount))
      : sale.status === 'pending'
        ? applied(sale.payments)
        : 0;
  const held = moved(sale.payments) - moved(sale.refunds) - moved(sale.returns);
  return held - earned;
}

interface MethodMoney {
  method: PaymentMethod;
  /** Taken but never needed, and not yet given back. */
  spare: number;
  /** Paid toward the total, and not yet given back. */
  room: number;
  owed: number;
}

function moneyOf(sale: SaleRecord, method: PaymentMethod): MethodMoney {
  const own = <T extends Transfer>(transfers: readonly T[]) =>
    transfers.filter(transfer => transfer.method === method);
  const payments = own(sale.payments);
  const unneeded = moved(payments) - applied(payments);
  const returned = moved(
    sale.returns.filter(back => (back.insteadOf ?? back.method) === method),
  );
  const held = Math.max(
    moved(payments) - returned - moved(own(sale.refunds)),
    0,
  );
  const spare = Math.min(Math.max(unneeded - returned, 0), held);
  return { method, spare, room: held - spare, owed: 0 };
}

/** Shares out what is to be returned: unneeded money first, then refunds' rest. */
function shareOut(sale: SaleRecord, toReturn: number): MethodMoney[] {
  const paid = sale.payments.filter(isPaid);
  // A refund that a device approved in part is finished by the same method.
  const shortFirst = sale.refunds.filter(
    refund => isPaid(refund) && refund.amount < refund.value,
  );
  const methods = [...shortFirst, ...paid].map(transfer => transfer.method);
  const byMethod = [...new Set(methods)].map(method => moneyOf(sale, method));
  let left = toReturn;
  for (const source of ['spare', 'room'] as const) {
    for (const money of byMethod) {
      const taken = Math.min(money[source], left);
      money[source] -= taken;
      money.owed += taken;
      left -= taken;
    }
  }
  return byMethod;
}

const listed = (
  byMethod: MethodMoney[],
  amountOf: (money: MethodMoney) => number,
): MethodAmount[] =>
  byMethod
    .map(money => ({ method: money.method, amount: amountOf(money) }))
    .filter(entry => entry.amount > 0);

export const amountFor = (
  amounts: readonly MethodAmount[],
  method: PaymentMethod,
): number => amounts.find(entry => entry.method === method)?.amount ?? 0;

function largestPayment(payments: readonly Payment[]): Payment | undefined {
  const rank = (payment: Payment) =>
    isPaid(payment) ? 2 : Number(isLive(payment));
  return [...payments].sort(
    (a, b) => rank(b) - rank(a) || b.amount - a.amount || b.applied - a.applied,
  )[0];
}

/** Adds the figures that follow from what is stored. */
export function withBalances(sale: SaleRecord): Sale {
  const surplus = surplusOf(sale);
  const toReturn = Math.max(surplus, 0);
  const byMethod = shareOut(sale, toReturn);
  const largest = largestPayment(sale.payments);
  const changes = sale.payments
    .filter(isPaid)
    .map(({ tendered, amount }) => (tendered ?? amount) - amount);
  // On Node 20, each field added after a leading spread costs microseconds.
  return Object.assign({}, sale, {
    method: largest?.method ?? 'cash',
    providerRef: largest?.providerRef ?? null,
    balance: balanceOf(sale),
    change: sum(changes),
    toReturn,
    toReturnBy: listed(byMethod, money => money.owed),
    refundable:
      sale.status === 'paid'
        ? listed(byMethod, money => money.room + money.spare)
        : [],
    refundedTwice: Math.max(-surplus, 0),
  });
}
