import { badInput, conflict, forbidden } from '@consign/domain/api/refusal';
import type {
  CardAction,
  DeviceAnswer,
} from '@consign/domain/card-devices/answer';
import {
  type CardLink,
  type CardOption,
  isTyped,
  linkRules,
  linksFor,
  TYPED_LINK,
} from '@consign/domain/card-devices/links';
import { cardDevicesReasons } from '@consign/domain/card-devices/reasons';
import type { CardDevice } from '@consign/domain/card-devices/schemas';
import type { AnswerSource } from '@consign/domain/sales/schemas';
import { instantAfter } from '@consign/domain/time/shop-time';

import type { ShopWrite } from '../../db/shop-write';

import { announceWork } from './bridge-rows';
import { readDevice, updateDeviceRow } from './device-rows';
import { findRequest, updateRequest } from './request-rows';

// What a sale calls, within its own transaction.

export function assertFree({ id, name, busyWith }: CardDevice): void {
  if (!busyWith) return;
  throw conflict(
    'device_busy',
    cardDevicesReasons.busy({ name, amount: busyWith.amount }),
    { deviceId: id, ...busyWith },
  );
}

/** The old address may now be another counter's terminal. */
export function assertAddressInUse({ name, staleAddress }: CardDevice): void {
  if (!staleAddress) return;
  throw conflict(
    'bridge_address',
    cardDevicesReasons.oldAddress({ name, address: staleAddress }),
  );
}

export function assertLinkAllowed(
  write: ShopWrite,
  { method, link }: { method: CardOption; link: CardLink },
): void {
  const practice = write.shop.practice === 1;
  if (linksFor(method, practice).includes(link)) return;
  if (practice) throw forbidden(cardDevicesReasons.realDeviceInPractice());
  throw linkRules[link].pretend
    ? forbidden(cardDevicesReasons.pretendInRealShop())
    : badInput(cardDevicesReasons.wrongLink());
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
  assertLinkAllowed(write, device);
  if (device.method !== method) {
    throw badInput(cardDevicesReasons.wrongMethod({ name: device.name }));
  }
  // A template only asks for money, so the cashier refunds in the payment app itself.
  const typed = linkRules[device.link].opensApp && action === 'refund';
  const link = typed ? TYPED_LINK : device.link;
  const rules = linkRules[link];
  assertFree(device);
  assertAddressInUse(device);

  const deadline = instantAfter(
    write.ctx.now(),
    write.ctx.config.PAYMENT_TIMEOUT_MS,
  );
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
      stage: rules.heardBy === 'server' ? 'waiting' : 'handed',
      feePercent: device.feePercent,
      feeFixed: device.feeFixed,
      deadline: isTyped(link) ? null : deadline,
    })
    .execute();
  if (rules.caisseAp) {
    await updateDeviceRow(write, deviceId, { busyPaymentId: paymentId });
  }
  if (rules.bridged) await announceWork(write, deviceId);
  return link;
}

export interface NotedAnswer extends Pick<DeviceAnswer, 'status' | 'reason'> {
  paymentId: string;
  by: AnswerSource;
}

/**
 * Follows every answer to a card payment, even one that changes nothing. Any
 * answer withdraws what was not yet handed over. Once it was, only the
 * device's own result frees the device. A payment app can go on to a second
 * card, so only its approval is final.
 */
export async function noteAnswer(
  write: ShopWrite,
  { paymentId, status, by, reason }: NotedAnswer,
): Promise<void> {
  const request = await findRequest(write, paymentId);
  if (!request) return;
  const deviceAnswered =
    by === 'callback'
      ? status === 'paid'
      : by === 'device' && status !== 'unknown';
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
