import type { CardDevice } from '@consign/domain/card-devices/schemas';
import { formatMoney } from '@consign/domain/money/format';
import { CASH_LIMIT, needsResidencyCheck } from '@consign/domain/sales/methods';
import type { PaymentRequest } from '@consign/domain/sales/requests';
import { addPayment } from '@consign/domain/sales/routes';
import type { Sale } from '@consign/domain/sales/schemas';
import type { PaymentPlan } from '@consign/domain/till/payment-plan';

import { call } from '@app/api/client';
import { newId } from '@app/api/ids';
import { confirm } from '@app/components/Dialog/dialogs';
import type { AppThunk } from '@app/store/store';

import { sendTransfers, type UnsentTransfer } from './send-transfers';

/** One tap on Pay. */
export interface PayOrder {
  plan: Pick<PaymentPlan, 'credit' | 'payment'>;
  device: CardDevice | null;
  notResident?: boolean;
}

/** The order once the law's question is answered; null if it cannot go on. */
export async function withCashLimitChecked(
  order: PayOrder,
  saleTotal: number,
): Promise<PayOrder | null> {
  const { payment } = order.plan;
  const asked = payment && needsResidencyCheck(payment.method, saleTotal);
  if (!asked || order.notResident) return order;
  const notResident = await confirm({
    title: 'Does the customer live outside France?',
    message: `French residents may not pay any cash on a sale above ${formatMoney(CASH_LIMIT)}. Ask to see a passport.`,
    confirmLabel: 'Not a French resident',
    cancelLabel: 'Pay another way',
  });
  return notResident ? { ...order, notResident } : null;
}

/** Credit notes first, then the chosen method. `first` may create the sale. */
export function transfersFor(
  saleId: string,
  { plan, device, notResident }: PayOrder,
  first?: (payment: PaymentRequest) => Promise<Sale>,
): UnsentTransfer[] {
  const add = (body: PaymentRequest) =>
    call(addPayment, { params: { id: saleId }, body });
  const payments = [
    ...plan.credit.map(note => ({ ...note, method: 'credit_note' as const })),
    ...(plan.payment
      ? [{ ...plan.payment, deviceId: device?.id, notResident }]
      : []),
  ];
  return payments.map((payment, index) => {
    const id = newId();
    const { method, amount } = payment;
    const save = index === 0 && first ? first : add;
    return {
      id,
      saleId,
      method,
      amount,
      device,
      send: () => save({ ...payment, id }),
    };
  });
}

/** Retries, switches method or pays the next part of a pending sale. */
export const payBalance =
  (sale: Sale, order: PayOrder): AppThunk<Promise<void>> =>
  async dispatch => {
    const checked = await withCashLimitChecked(order, sale.total);
    if (checked) await dispatch(sendTransfers(transfersFor(sale.id, checked)));
  };
