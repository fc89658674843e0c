import { badInput, conflict, type Refusal } from '../api/refusal';
import { sum } from '../money/arithmetic';

import { addTransfer } from './answers';
import { balanceOf } from './balances';
import { CASH_LIMIT, NON_RESIDENT_CASH_LIMIT } from './methods';
import { salesReasons } from './reasons';
import type { PaymentRequest } from './requests';
import type { SaleRecord, TransferKind } from './schemas';
import { failSale, openTransfer, type UserStep } from './step';
import { isLive, isPaid } from './transfers';

export type PaymentStart = PaymentRequest & {
  id: string;
  /** What is left on the credit note, or due to the consignor. */
  funds?: number;
  /** The total of the hold that this sale takes a deposit on. */
  holdTotal?: number;
};

const inProgressReasons = {
  payment: salesReasons.paymentInProgress,
  refund: salesReasons.refundInProgress,
  return: salesReasons.returnInProgress,
};

export const inProgress = (kind: TransferKind): Refusal =>
  conflict('payment_in_progress', inProgressReasons[kind]());

const saleClosed = (sale: SaleRecord) =>
  conflict(
    'sale_closed',
    sale.status === 'failed'
      ? salesReasons.saleFailed()
      : salesReasons.salePaid(),
  );

/** The law looks at the whole debt, however little of it is paid in cash. */
export function checkCashLimit(
  sale: Pick<SaleRecord, 'total'>,
  {
    notResident,
    holdTotal = 0,
  }: Pick<PaymentStart, 'notResident' | 'holdTotal'>,
): void {
  const debt = Math.max(sale.total, holdTotal);
  if (debt <= (notResident ? NON_RESIDENT_CASH_LIMIT : CASH_LIMIT)) return;
  const barredToAll = debt > NON_RESIDENT_CASH_LIMIT;
  const limit = barredToAll ? NON_RESIDENT_CASH_LIMIT : CASH_LIMIT;
  const why = barredToAll
    ? salesReasons.cashLimitAbroad
    : salesReasons.cashLimit;
  throw conflict('cash_limit', why({ amount: limit }), { limit });
}

/** What credit notes can still pay: the pieces, and never a gift card or a deposit. */
export function payableByNotes(sale: SaleRecord): number {
  const notes = sale.payments.filter(each => each.method === 'credit_note');
  const room =
    sum(sale.lines.map(line => line.price)) -
    sum(notes.map(note => note.applied));
  return Math.min(room, balanceOf(sale));
}

function checkFunds(sale: SaleRecord, start: PaymentStart, amount: number) {
  const { funds, method, consignorId } = start;
  if (funds === undefined) return;
  const tooLow = funds <= 0 || amount > funds;
  const balance = Math.max(funds, 0);
  if (method === 'credit_note') {
    if (tooLow) {
      const why = salesReasons.noteTooLow({ amount: balance });
      throw conflict('credit_note_spent', why, { balance });
    }
    const room = payableByNotes(sale);
    if (sale.vouchers.length > 0 && (room === 0 || amount > room)) {
      throw conflict('note_for_voucher', salesReasons.noteForVoucher());
    }
    return;
  }
  if (tooLow) {
    const why = salesReasons.balanceTooLow({ amount: balance });
    throw conflict('balance_too_low', why, { balance });
  }
  // A refund by this method must know whose balance it goes back to.
  const earlier = sale.payments.find(each => each.consignorId)?.consignorId;
  if (earlier && earlier !== consignorId) {
    throw conflict('second_consignor', salesReasons.secondConsignor());
  }
}

function amountToAsk(sale: SaleRecord, start: PaymentStart): number {
  const balance = balanceOf(sale);
  const most = start.method === 'credit_note' ? payableByNotes(sale) : balance;
  const amount = start.amount ?? Math.min(most, start.funds ?? most);
  if (amount > balance) {
    throw badInput(salesReasons.onlyLeftToPay({ amount: balance }));
  }
  checkFunds(sale, start, amount);
  if (amount === 0 && !(start.method === 'cash' && sale.total === 0)) {
    throw badInput(
      sale.total === 0
        ? salesReasons.nothingToPay()
        : salesReasons.paymentOfNothing(),
    );
  }
  return amount;
}

export function startPayment(
  sale: SaleRecord,
  start: PaymentStart,
  step: UserStep,
): SaleRecord {
  if (sale.status !== 'pending') throw saleClosed(sale);
  if (sale.payments.some(isLive)) throw inProgress('payment');
  const { method, code, consignorId } = start;
  const amount = amountToAsk(sale, start);
  if (method === 'cash') checkCashLimit(sale, start);
  const tendered = method === 'cash' ? (start.tendered ?? amount) : null;
  if (tendered !== null && tendered < amount) {
    throw badInput(salesReasons.tenderedTooLow({ amount }));
  }
  return addTransfer(
    sale,
    {
      kind: 'payment',
      applied: 0,
      tendered,
      notResident: start.notResident ?? false,
      ...openTransfer(start, amount, step),
      ...(method === 'credit_note' && { code }),
      ...(method === 'consignor_balance' && { consignorId }),
    },
    step,
  );
}

/** A hold's deposit, with the id of the transfer that will move it. */
export interface DepositMove {
  id: string;
  code: string;
  balance: number;
}

/** Collecting a hold spends its deposits first, as far as they are needed. */
export function spendDeposits(
  unpaid: SaleRecord,
  deposits: readonly DepositMove[],
  step: UserStep,
): SaleRecord {
  let sale = unpaid;
  for (const { id, code, balance: funds } of deposits) {
    if (funds === 0 || payableByNotes(sale) === 0) continue;
    sale = startPayment(sale, { id, method: 'credit_note', code, funds }, step);
  }
  return sale;
}

/** A collection that failed puts each deposit back, with nobody having to ask. */
export function restoreDeposits(
  failed: SaleRecord,
  deposits: readonly DepositMove[],
  step: UserStep,
): SaleRecord {
  let sale = failed;
  for (const { id, code } of deposits) {
    const spent = failed.payments.filter(
      each => isPaid(each) && each.code === code,
    );
    const amount = sum(spent.map(each => each.amount));
    if (amount === 0) continue;
    const back = openTransfer({ id, method: 'credit_note' }, amount, step);
    sale = addTransfer(sale, { ...back, kind: 'return', code }, step);
  }
  return sale;
}

export function abandonSale(sale: SaleRecord): SaleRecord {
  if (sale.status === 'failed') return sale;
  if (sale.status !== 'pending') throw saleClosed(sale);
  if (sale.payments.some(isLive)) throw inProgress('payment');
  return failSale(sale);
}
