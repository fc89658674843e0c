import { badInput, conflict, type Refusal } from '../api/refusal';
import { formatMoney } from '../money/format';

import { addTransfer } from './answers';
import { balanceOf } from './balances';
import type { PaymentRequest } from './requests';
import type { CreditNote, SaleRecord } from './schemas';
import { failSale, openTransfer, type UserStep } from './step';
import { isLive } from './transfers';

export type PaymentStart = PaymentRequest & {
  id: string;
  /** The credit note that `code` names. */
  note?: Pick<CreditNote, 'code' | 'balance'>;
};

export const inProgress = (what: string): Refusal =>
  conflict(
    'payment_in_progress',
    `A card ${what} on this sale has no result yet. Settle it first.`,
  );

const saleClosed = (sale: SaleRecord) =>
  conflict(
    'sale_closed',
    sale.status === 'failed'
      ? 'This sale was abandoned or declined. Start a new one.'
      : 'This sale is already paid.',
  );

function amountToAsk(sale: SaleRecord, start: PaymentStart): number {
  const balance = balanceOf(sale);
  const { note } = start;
  const amount = start.amount ?? Math.min(balance, note?.balance ?? balance);
  if (amount > balance) {
    throw badInput(`Only ${formatMoney(balance)} is left to pay.`);
  }
  if (note && (note.balance === 0 || amount > note.balance)) {
    throw conflict(
      'credit_note_spent',
      `This credit note has ${formatMoney(note.balance)} left.`,
      { balance: note.balance },
    );
  }
  if (amount === 0 && !(start.method === 'cash' && sale.total === 0)) {
    throw badInput(
      sale.total === 0
        ? 'There is nothing to pay. Choose Cash to finish this sale.'
        : 'A payment must be above 0.',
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
  const amount = amountToAsk(sale, start);
  const tendered = start.method === 'cash' ? (start.tendered ?? amount) : null;
  if (tendered !== null && tendered < amount) {
    throw badInput(`The cash handed over is less than ${formatMoney(amount)}.`);
  }
  return addTransfer(
    sale,
    {
      kind: 'payment',
      applied: 0,
      tendered,
      notResident: start.notResident ?? false,
      ...openTransfer(start, amount, step),
      ...(start.note && { code: start.note.code }),
    },
    step,
  );
}

export function abandonSale(sale: SaleRecord): SaleRecord {
  if (sale.status === 'failed') return sale;
  if (sale.status !== 'pending') throw saleClosed(sale);
  if (sale.payments.some(isLive)) throw inProgress('payment');
  return failSale(sale);
}
