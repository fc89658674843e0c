import { randomUUID } from 'node:crypto';

import { conflict } from '@consign/domain/api/refusal';
import { holdsReasons } from '@consign/domain/holds/reasons';
import type { Deposit } from '@consign/domain/holds/schemas';
import type { PaymentStart } from '@consign/domain/sales/paying';
import { salesReasons } from '@consign/domain/sales/reasons';
import type { PaymentRequest } from '@consign/domain/sales/requests';
import type { SaleRecord } from '@consign/domain/sales/schemas';
import type { Step, UserStep } from '@consign/domain/sales/step';
import { isLive } from '@consign/domain/sales/transfers';

import type { ShopWrite } from '../../db/shop-write';
import { spendableBalance } from '../ledger/purchases';

import { readCreditNote } from './credit-notes';
import { readHold } from './holds/read-holds';
import { readSale } from './read-sales';
import { largestHoldTotal } from './vouchers';

export const stepOf = (write: ShopWrite): Step => ({
  at: write.now,
  userId: write.userId,
  nextNumber: write.shop.lastReceiptNumber + 1,
  drawerId: write.shop.openDrawerId ?? randomUUID(),
});

export function userStepOf(write: ShopWrite): UserStep {
  if (!write.userId) throw new Error('Only a user can start moving money');
  return { ...stepOf(write), userId: write.userId };
}

/** A voucher cannot be spent while a card device may be giving its money back. */
export async function requireNoLiveRefund(
  { db, shopId }: ShopWrite,
  { id, saleId }: Pick<Deposit, 'id' | 'saleId'>,
): Promise<void> {
  const { refunds } = await readSale(db, shopId, saleId);
  if (refunds.some(refund => isLive(refund) && refund.itemIds.includes(id))) {
    const why = salesReasons.noteBeingRefunded();
    throw conflict('note_being_refunded', why, { saleId });
  }
}

async function spendableNote(write: ShopWrite, sale: SaleRecord, typed = '') {
  const { db, shopId } = write;
  const note = await readCreditNote(db, shopId, typed);
  const { code, balance, voucherId, holdId, saleId } = note;
  if (voucherId) await requireNoLiveRefund(write, { id: voucherId, saleId });
  if (holdId && holdId !== sale.holdId && balance > 0) {
    const { status, name } = await readHold(db, shopId, holdId);
    if (status === 'open') {
      const why = holdsReasons.depositHeld({ name });
      throw conflict('deposit_held', why, { holdId });
    }
  }
  return { code, funds: balance };
}

/** Adds what the rules must know from outside the sale. */
export async function paymentStart(
  write: ShopWrite,
  sale: SaleRecord,
  request: PaymentRequest,
): Promise<PaymentStart> {
  const start = { ...request, id: request.id ?? randomUUID() };
  if (request.method === 'credit_note') {
    return { ...start, ...(await spendableNote(write, sale, request.code)) };
  }
  if (request.method === 'consignor_balance') {
    const funds = await spendableBalance(write, request.consignorId ?? '');
    return { ...start, funds };
  }
  if (sale.vouchers.length === 0) return start;
  return { ...start, holdTotal: await largestHoldTotal(write, sale) };
}
