import { badInput, conflict } from '@consign/domain/api/refusal';
import type {
  CardAction,
  DeviceAnswer,
} from '@consign/domain/card-devices/answer';
import {
  assertLinkAllowed,
  type CardLink,
  speaksCaisseAp,
} from '@consign/domain/card-devices/links';
import type { CardDevice } from '@consign/domain/card-devices/schemas';
import { formatMoney } from '@consign/domain/money/format';
import type { AnswerSource } from '@consign/domain/sales/schemas';
import { instantAfter } from '@consign/domain/time/shop-time';

import type { ShopWrite } from '../../db/shop-write';
import { announceWork } from '../bridge/bridges';

import { readDevice, updateDeviceRow } from './device-rows';
import { findRequest, updateRequest } from './request-rows';

// What a sale calls, within its own transaction.

export function assertFree({ id, name, busyWith }: CardDevice): void {
  if (!busyWith) return;
  throw conflict(
    'device_busy',
    `${name} may still be showing ${formatMoney(busyWith.amount)}. Press its red key, then clear it.`,
    { deviceId: id, ...busyWith },
  );
}

export interface DeviceClaim {
  deviceId: string;
  method: string;
  paymentId: string;
  saleId: string;
  action: CardAction;
  amount: number;
}

/** Checks a device, puts a new payment, refund or return to it, and gives the link used. */
export async function claimDevice(
  write: ShopWrite,
  { deviceId, method, paymentId, saleId, action, amount }: DeviceClaim,
): Promise<CardLink> {
  const device = await readDevice(write, deviceId);
  assertLinkAllowed(device, write.shop.practice === 1);
  if (device.method !== method) {
    throw badInput(`${device.name} does not take this kind of payment.`);
  }
  assertFree(device);

  // A template only asks for money, so the cashier refunds in the payment app itself.
  const link =
    device.link === 'hand_off' && action === 'refund' ? 'keyed' : device.link;
  const deadline = instantAfter(write.now, write.ctx.config.PAYMENT_TIMEOUT_MS);
  await write.db
    .insertInto('cardRequests')
    .values({
      shopId: write.shopId,
      paymentId,
      saleId,
      deviceId,
      link,
      action,
      amount,
      stage: link === 'bridge' || link === 'hand_off' ? 'waiting' : 'handed',
      feePercent: device.feePercent,
      feeFixed: device.feeFixed,
      deadline: link === 'keyed' ? null : deadline,
    })
    .execute();
  if (speaksCaisseAp(link)) {
    await updateDeviceRow(write, deviceId, { busyPaymentId: paymentId });
  }
  if (link === 'bridge') await announceWork(write, deviceId);
  return link;
}

export interface NotedAnswer extends Pick<DeviceAnswer, 'status' | 'reason'> {
  paymentId: string;
  by: AnswerSource;
}

/**
 * Follows every answer to a card payment, even one that changes nothing. Any
 * answer withdraws what was not yet handed over. Once it was, only the
 * device's own result frees the device.
 */
export async function noteAnswer(
  write: ShopWrite,
  { paymentId, status, by, reason }: NotedAnswer,
): Promise<void> {
  const request = await findRequest(write, paymentId);
  if (!request) return;
  const deviceAnswered =
    status !== 'unknown' && (by === 'device' || by === 'callback');
  const ends = request.stage === 'waiting' || deviceAnswered;
  const keepsReason = request.stage === 'ended' || by === 'hand';
  await updateRequest(write, paymentId, {
    deadline: null,
    stage: ends ? 'ended' : request.stage,
    reason: keepsReason ? request.reason : (reason ?? null),
  });
  if (!ends) return;
  await write.db
    .updateTable('cardDevices')
    .set({ busyPaymentId: null })
    .where('shopId', '=', write.shopId)
    .where('id', '=', request.deviceId)
    .where('busyPaymentId', '=', paymentId)
    .execute();
}
