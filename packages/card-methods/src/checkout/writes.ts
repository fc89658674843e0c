import type { CardDevice } from '@consign/domain/card-devices/schemas';
import type { MethodAmount } from '@consign/domain/sales/methods';
import type {
  PaymentRequest,
  RefundRequest,
  ReturnRequest,
} from '@consign/domain/sales/requests';
import {
  addPayment,
  createSale,
  refundSale,
  returnMoney,
} from '@consign/domain/sales/routes';
import type { Sale } from '@consign/domain/sales/schemas';
import { type CartRequest, lineIdsOf } from '@consign/domain/till/cart-request';
import type { PaymentPlan } from '@consign/domain/till/payment-plan';

import type { CheckoutSetup } from './setup';
import type { CartSale, Write } from './state';

/** Null for any tender but a card, and for an amount typed on the device by hand. */
interface OnDevice {
  device: CardDevice | null;
}

/** One tap on Pay. */
export interface PayOrder extends OnDevice {
  plan: Pick<PaymentPlan, 'credit' | 'payment'>;
  notResident?: boolean;
}

type GivingBack<Request> = Omit<Request, 'id' | 'deviceId'> &
  MethodAmount &
  OnDevice;
export type RefundOrder = GivingBack<RefundRequest>;
export type ReturnOrder = GivingBack<ReturnRequest>;

export interface UnsentWrite extends OnDevice {
  write: Write;
  cartSale?: CartSale;
  /** Safe to repeat, since it carries the write's id. */
  send(added?: Pick<PaymentRequest, 'notResident'>): Promise<Sale>;
}

/** Credit notes first, then the chosen method. With a cart, the first makes the sale. */
export function paymentWrites(
  { call, newId, flushPieces, tillNumber }: CheckoutSetup,
  saleId: string,
  { plan, device, notResident }: PayOrder,
  cart?: { request: CartRequest; retryOf?: string },
): UnsentWrite[] {
  async function create(request: CartRequest, payment: PaymentRequest) {
    const [entered, till] = await Promise.all([
      flushPieces(request.lines.map(line => line.itemId)),
      tillNumber(),
    ]);
    const newItems = [...(request.newItems ?? []), ...entered];
    const body = { ...request, id: saleId, newItems, till, payment };
    return call(createSale, { body });
  }
  const payments = [
    ...plan.credit.map(note => ({ ...note, method: 'credit_note' as const })),
    ...(plan.payment
      ? [{ ...plan.payment, deviceId: device?.id, notResident }]
      : []),
  ];
  return payments.map((payment, index) => {
    const body = { ...payment, id: newId() };
    const { id, method, amount } = body;
    const made = index === 0 ? cart : undefined;
    const lineIds = made ? lineIdsOf(made.request) : [];
    return {
      write: { id, saleId, kind: 'payment', method, amount, lineIds },
      cartSale: made && { ...made, id: saleId, holdsCart: true },
      device,
      send: added =>
        made
          ? create(made.request, { ...body, ...added })
          : call(addPayment, {
              params: { id: saleId },
              body: { ...body, ...added },
            }),
    };
  });
}

export function refundWrite(
  { call, newId }: CheckoutSetup,
  saleId: string,
  { device, amount, ...request }: RefundOrder,
): UnsentWrite {
  const body = { ...request, id: newId(), deviceId: device?.id };
  const { id, method } = body;
  return {
    write: { id, saleId, kind: 'refund', method, amount, lineIds: [] },
    device,
    send: () => call(refundSale, { params: { id: saleId }, body }),
  };
}

export function returnWrite(
  { call, newId }: CheckoutSetup,
  saleId: string,
  { device, amount, ...request }: ReturnOrder,
): UnsentWrite {
  const body = { ...request, id: newId(), deviceId: device?.id };
  const { id, method } = body;
  return {
    write: { id, saleId, kind: 'return', method, amount, lineIds: [] },
    device,
    send: () => call(returnMoney, { params: { id: saleId }, body }),
  };
}
