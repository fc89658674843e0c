import { badInput, conflict } from '../api/refusal';
import { sum } from '../money/arithmetic';
import { formatMoney } from '../money/format';

import { addTransfer } from './answers';
import { amountFor, withBalances } from './balances';
import { methodLabels, type PaymentMethod } from './methods';
import { inProgress } from './paying';
import type { RefundRequest, ReturnRequest } from './requests';
import type { Sale, SaleRecord } from './schemas';
import { openTransfer, type UserStep } from './step';
import { isLive, unrefundedLines } from './transfers';

/** How much of a refund of `value` this method can give. */
export const refundPart = (
  sale: Pick<Sale, 'refundable'>,
  method: PaymentMethod,
  value: number,
): number =>
  method === 'credit_note'
    ? value
    : Math.min(value, amountFor(sale.refundable, method));

function valueToRefund(sale: SaleRecord, itemIds: readonly string[]): number {
  if (sale.status === 'pending' || sale.status === 'failed') {
    throw conflict('sale_not_paid', 'Only a paid sale can be refunded.');
  }
  const left = new Set(unrefundedLines(sale));
  const prices = itemIds.map(itemId => {
    const line = sale.lines.find(each => each.itemId === itemId);
    if (!line) throw badInput('One of these pieces is not on this sale.');
    if (left.has(line)) return line.price;
    throw conflict('already_refunded', `${line.title} is already refunded.`, {
      itemId,
    });
  });
  return sum(prices);
}

export function startRefund(
  sale: SaleRecord,
  start: RefundRequest,
  step: UserStep,
): SaleRecord {
  const value = valueToRefund(sale, start.itemIds);
  if (sale.refunds.some(isLive)) throw inProgress('refund');
  // Taking back a free piece moves no money, so no device is asked.
  const method = value === 0 ? 'cash' : start.method;
  const figures = withBalances(sale);
  const amount = refundPart(figures, method, value);
  if (amount < value && !(start.inParts && amount > 0)) {
    throw conflict(
      'method_too_low',
      `${methodLabels[method]} can refund ${formatMoney(amount)} of this sale. Use a credit note, or refund in parts.`,
      { refundable: figures.refundable },
    );
  }
  return addTransfer(
    sale,
    {
      ...openTransfer({ ...start, method }, amount, step),
      kind: 'refund',
      itemIds: start.itemIds,
      value,
      number: null,
    },
    step,
  );
}

export function startReturn(
  sale: SaleRecord,
  start: ReturnRequest,
  step: UserStep,
): SaleRecord {
  if (sale.returns.some(isLive)) throw inProgress('return');
  const { toReturn, toReturnBy } = withBalances(sale);
  const amount = amountFor(toReturnBy, start.method);
  if (amount === 0) {
    throw conflict(
      'nothing_to_return',
      toReturn === 0
        ? 'There is nothing to return on this sale.'
        : 'Money goes back by the method that took it.',
      { toReturnBy },
    );
  }
  const transfer = openTransfer(start, amount, step);
  return addTransfer(sale, { ...transfer, kind: 'return' }, step);
}
