import { z } from 'zod';

import { badInput, conflict, notFound } from '@consign/domain/api/refusal';
import {
  templateFields,
  type TillKind,
  tillKind,
  TRIAL_AMOUNT,
} from '@consign/domain/card-devices/hand-off';
import {
  type Callback,
  readCallback,
} from '@consign/domain/card-devices/hand-off-answer';
import { linkRules } from '@consign/domain/card-devices/links';
import { cardDevicesReasons } from '@consign/domain/card-devices/reasons';
import type { HandOffStart } from '@consign/domain/card-devices/routes';
import { handOffTrial } from '@consign/domain/card-devices/schemas';
import type { PaymentStatus } from '@consign/domain/sales/schemas';
import { findTransfer } from '@consign/domain/sales/transfers';

import type { Context } from '../../context';
import { type ShopWrite, writeShop } from '../../db/shop-write';
import type { Db } from '../../db/tables';
import { hashSecret, newShopToken, shopOfToken } from '../../secrets';
import { readDevice, updateDeviceRow } from '../card-requests/device-rows';
import { findRequest, updateRequest } from '../card-requests/request-rows';
import { readSale } from '../sales/read-sales';

import { recordAnswer } from './answers';

const storedTrial = handOffTrial.extend({
  template: templateFields,
  till: tillKind,
});

async function templateOf(
  write: ShopWrite,
  deviceId: string,
  { platform }: HandOffStart,
) {
  const { name, link, handOff } = await readDevice(write, deviceId);
  const template = linkRules[link].opensApp && handOff[platform];
  if (!template) throw badInput(cardDevicesReasons.noTemplate({ name }));
  return template;
}

/** Gives a payment's callback token, once, so that no reload opens the app again. */
export async function startHandOff(
  write: ShopWrite,
  paymentId: string,
  start: HandOffStart,
): Promise<string> {
  const request = await findRequest(write, paymentId);
  if (!request || !linkRules[request.link].opensApp)
    throw notFound(cardDevicesReasons.paymentNotFound());
  if (request.stage !== 'waiting')
    throw conflict('already_sent', cardDevicesReasons.alreadySent());

  const template = await templateOf(write, request.deviceId, start);
  const token = newShopToken(write.shopId);
  await updateRequest(write, paymentId, {
    stage: 'handed',
    callbackHash: hashSecret(token),
    template: JSON.stringify(template),
    openedFrom: start.till,
  });
  return token;
}

/** Gives a token whose answer is only shown to the owner. It replaces the last trial. */
export async function startTrial(
  write: ShopWrite,
  deviceId: string,
  start: HandOffStart,
): Promise<string> {
  const trial: z.infer<typeof storedTrial> = {
    startedAt: write.now,
    result: null,
    template: await templateOf(write, deviceId, start),
    till: start.till,
  };
  const token = newShopToken(write.shopId);
  await updateDeviceRow(write, deviceId, {
    trialHash: hashSecret(token),
    trial: JSON.stringify(trial),
  });
  return token;
}

const requestOfToken = (db: Db, token: string) =>
  db
    .selectFrom('cardRequests')
    .selectAll()
    .where('shopId', '=', shopOfToken(token))
    .where('callbackHash', '=', hashSecret(token))
    .executeTakeFirst();

const trialOfToken = (db: Db, token: string) =>
  db
    .selectFrom('cardDevices')
    .select(['id', 'trial'])
    .where('shopId', '=', shopOfToken(token))
    .where('trialHash', '=', hashSecret(token))
    .executeTakeFirst();

/** Where a callback leaves its payment. */
export interface HeardCallback {
  /** Null for a trial. */
  saleId: string | null;
  deviceId: string;
  amount: number;
  status: PaymentStatus;
  /** The sale did not need this money. */
  toReturn: boolean;
  words: string;
  till: TillKind;
}

async function answerPayment(
  write: ShopWrite,
  callback: Callback,
): Promise<HeardCallback | null> {
  const request = await requestOfToken(write.db, callback.token);
  if (!request?.template) return null;
  const { saleId, paymentId, deviceId } = request;
  const template = templateFields.parse(JSON.parse(request.template));
  const { status, reference, words } = readCallback(template, callback);
  const spent = request.stage === 'ended';
  if (!spent) await updateRequest(write, paymentId, { words });
  const sale = spent
    ? await readSale(write.db, write.shopId, saleId)
    : await recordAnswer(write, request, 'callback', {
        status,
        reason: status === 'unknown' ? 'unclear' : undefined,
        providerRef: reference || undefined,
      });
  const payment = findTransfer(sale, paymentId);
  if (!payment) return null;
  return {
    saleId,
    deviceId,
    amount: payment.amount,
    // A cashier's "accepted" must not pass for the app's.
    status: spent ? payment.status : status,
    toReturn: sale.toReturn > 0,
    words: spent ? (request.words ?? '') : words,
    till: request.openedFrom ?? 'tab',
  };
}

async function answerTrial(
  write: ShopWrite,
  callback: Callback,
): Promise<HeardCallback | null> {
  const device = await trialOfToken(write.db, callback.token);
  if (!device?.trial) return null;
  const trial = storedTrial.parse(JSON.parse(device.trial));
  const result =
    trial.result?.status === 'paid'
      ? trial.result
      : readCallback(trial.template, callback);
  await updateDeviceRow(write, device.id, {
    trial: JSON.stringify({ ...trial, result }),
  });
  return {
    saleId: null,
    deviceId: device.id,
    amount: TRIAL_AMOUNT,
    status: result.status,
    toReturn: false,
    words: result.words,
    till: trial.till,
  };
}

/**
 * Records a payment app's callback; null for a token that is not known. Only an
 * approval spends a token, so one still counts after any other answer.
 */
export async function receiveCallback(
  ctx: Context,
  callback: Callback,
): Promise<HeardCallback | null> {
  const { token } = callback;
  // Looked up first, so that a stranger never takes a shop's lock.
  const isPayment = Boolean(await requestOfToken(ctx.db, token));
  if (!isPayment && !(await trialOfToken(ctx.db, token))) return null;
  return writeShop(ctx, { shopId: shopOfToken(token) }, write =>
    (isPayment ? answerPayment : answerTrial)(write, callback),
  );
}
