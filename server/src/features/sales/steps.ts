import { randomUUID } from 'node:crypto';

import { notFound } from '@consign/domain/api/refusal';
import type { PaymentStart } from '@consign/domain/sales/paying';
import type { PaymentRequest } from '@consign/domain/sales/requests';
import type { Step, UserStep } from '@consign/domain/sales/step';

import type { ShopWrite } from '../../db/shop-write';

import { readCreditNote } from './credit-notes';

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

export async function paymentStart(
  write: ShopWrite,
  request: PaymentRequest,
): Promise<PaymentStart> {
  const start = { ...request, id: request.id ?? randomUUID() };
  if (request.method === 'consignor_balance') throw notFound('consignor');
  if (request.method !== 'credit_note') return start;
  const code = request.code ?? '';
  return { ...start, note: await readCreditNote(write.db, write.shopId, code) };
}
