import { TYPED_LINK } from '../card-devices/links';

import { type PaymentMethod, tenders, usesDevice } from './methods';
import type { MoneyReturn, SaleRecord, Transfer } from './schemas';

/** What a rule needs to know of the moment at which a sale changes. */
export interface Step {
  at: string;
  /** Null when a device or the server acts alone. */
  userId: string | null;
  /** A step takes one receipt number at most. */
  nextNumber: number;
  /** The open drawer, or the one that a payment would open. */
  drawerId: string;
}

export type UserStep = Step & { userId: string };

export interface TransferStart {
  id: string;
  method: PaymentMethod;
  deviceId?: string | null;
  reference?: string | null;
}

export function openTransfer(
  start: TransferStart,
  amount: number,
  step: UserStep,
): Omit<MoneyReturn, 'kind'> {
  const card = usesDevice(start.method);
  return {
    id: start.id,
    method: start.method,
    amount,
    status: 'open',
    providerRef:
      (tenders[start.method].takesReference && start.reference) || null,
    reason: null,
    deviceId: (card && start.deviceId) || null,
    link: card ? TYPED_LINK : null,
    card: null,
    userId: step.userId,
    confirmedBy: null,
    confirmedByUserId: null,
    check: null,
    createdAt: step.at,
    paidAt: null,
    voided: false,
    drawerId: null,
  };
}

/** The sale with this payment, refund or return added or replaced. */
export function withTransfer(sale: SaleRecord, next: Transfer): SaleRecord {
  const put = <T extends Transfer>(list: readonly T[], transfer: T) =>
    list.some(old => old.id === transfer.id)
      ? list.map(old => (old.id === transfer.id ? transfer : old))
      : [...list, transfer];
  switch (next.kind) {
    case 'payment':
      return { ...sale, payments: put(sale.payments, next) };
    case 'refund':
      return { ...sale, refunds: put(sale.refunds, next) };
    case 'return':
      return { ...sale, returns: put(sale.returns, next) };
  }
}

/** What its payments took is then all to be returned. */
export const failSale = (sale: SaleRecord): SaleRecord => ({
  ...sale,
  status: 'failed',
  payments: sale.payments.map(payment =>
    payment.applied > 0 ? { ...payment, applied: 0 } : payment,
  ),
});
