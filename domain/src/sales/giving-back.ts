import { badInput, conflict } from '../api/refusal';
import { sum } from '../money/arithmetic';

import { addTransfer } from './answers';
import { amountFor, withBalances } from './balances';
import { type PaymentMethod, usesDevice } from './methods';
import { inProgress } from './paying';
import { salesReasons } from './reasons';
import type { RefundRequest, ReturnRequest } from './requests';
import type { Refund, Sale, SaleRecord, Voucher } from './schemas';
import { openTransfer, type UserStep } from './step';
import {
  isLive,
  isPaid,
  isUnspent,
  unrefundedLines,
  unrefundedVouchers,
} from './transfers';

/** How much of a refund of `value` this method can give. */
export const refundPart = (
  sale: Pick<Sale, 'refundable'>,
  method: PaymentMethod,
  value: number,
): number =>
  method === 'credit_note'
    ? value
    : Math.min(value, amountFor(sale.refundable, method));

function voucherValue(sale: SaleRecord, voucher: Voucher): number {
  const details = { itemId: voucher.id };
  if (!unrefundedVouchers(sale).includes(voucher)) {
    throw conflict('already_refunded', salesReasons.voucherRefunded(), details);
  }
  if (isUnspent(voucher)) return voucher.amount;
  throw conflict('voucher_spent', salesReasons.voucherSpent(), details);
}

/** Money that goes back to a balance goes to the one that paid. */
const whoseBalance = (sale: SaleRecord, method: PaymentMethod) =>
  method === 'consignor_balance' && {
    consignorId: sale.payments.find(each => each.consignorId)?.consignorId,
  };

function valueToRefund(sale: SaleRecord, itemIds: readonly string[]): number {
  if (sale.status === 'pending' || sale.status === 'failed') {
    throw conflict('sale_not_paid', salesReasons.saleNotPaid());
  }
  const left = new Set(unrefundedLines(sale));
  const prices = itemIds.map(itemId => {
    const voucher = sale.vouchers.find(each => each.id === itemId);
    if (voucher) return voucherValue(sale, voucher);
    const line = sale.lines.find(each => each.itemId === itemId);
    if (!line) throw badInput(salesReasons.pieceNotOnSale());
    if (left.has(line)) return line.price;
    throw conflict(
      'already_refunded',
      salesReasons.pieceRefunded({ title: line.title }),
      {
        itemId,
      },
    );
  });
  return sum(prices);
}

/** What the staff limit counts: all but credit notes, with the whole of a refund in parts. */
export const refundedAsMoney = (sale: Pick<SaleRecord, 'refunds'>): number =>
  sum(
    sale.refunds
      .filter(
        each => (isPaid(each) || isLive(each)) && each.method !== 'credit_note',
      )
      .map(each => each.value),
  );

/** The sale's last refund, if this one only tries it again. */
export function earlierTryOf(
  sale: SaleRecord,
  { method, itemIds }: RefundRequest,
): Refund | undefined {
  const last = sale.refunds[sale.refunds.length - 1];
  const same =
    last?.method === method && itemIds.every(id => last.itemIds.includes(id));
  return same ? last : undefined;
}

export const OTHER_WAYS_BACK = ['cash', 'transfer'] as const;

export function startRefund(
  sale: SaleRecord,
  start: RefundRequest & Pick<Refund, 'approvedBy'>,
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
      salesReasons.methodTooLow({ method, amount }),
      { refundable: figures.refundable },
    );
  }
  return addTransfer(
    sale,
    {
      ...openTransfer({ ...start, method }, amount, step),
      ...whoseBalance(sale, method),
      kind: 'refund',
      itemIds: start.itemIds,
      value,
      number: null,
      refundReason:
        start.reason ?? earlierTryOf(sale, start)?.refundReason ?? 'other',
      ...(start.approvedBy && { approvedBy: start.approvedBy }),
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
  const { method, insteadOf } = start;
  const mayStandIn = OTHER_WAYS_BACK.some(way => way === method);
  if (insteadOf && !(usesDevice(insteadOf) && mayStandIn))
    throw badInput(salesReasons.otherWayIsCashOrTransfer());
  const amount = amountFor(toReturnBy, insteadOf ?? method);
  if (amount === 0) {
    throw conflict(
      'nothing_to_return',
      toReturn === 0
        ? salesReasons.nothingToReturn()
        : salesReasons.returnBySameMethod(),
      { toReturnBy },
    );
  }
  const transfer = openTransfer(start, amount, step);
  return addTransfer(
    sale,
    {
      ...transfer,
      ...whoseBalance(sale, method),
      ...(insteadOf && { insteadOf }),
      kind: 'return',
    },
    step,
  );
}
