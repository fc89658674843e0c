import { badInput, conflict, notFound } from '@consign/domain/api/refusal';
import { maskCardNumbers } from '@consign/domain/card-devices/card-numbers';
import {
  type CallbackKind,
  type HandOffPlatform,
  type HandOffTemplate,
  readCallback,
} from '@consign/domain/card-devices/hand-off';
import type { Transfer } from '@consign/domain/sales/schemas';
import { findTransfer } from '@consign/domain/sales/transfers';

import type { Context } from '../../context';
import { type ShopWrite, writeShop } from '../../db/shop-write';
import type { Db } from '../../db/tables';
import { hashSecret, newShopToken, shopOfToken } from '../../secrets';
import { readSale } from '../sales/read-sales';

import { recordAnswer } from './answers';
import { readDevice } from './device-rows';
import { findRequest, updateRequest } from './request-rows';

const MAX_REFERENCE_LENGTH = 100;

/** Gives a payment's callback token, once, so that no reload opens the app again. */
export async function startHandOff(
  write: ShopWrite,
  paymentId: string,
  platform: HandOffPlatform,
): Promise<string> {
  const request = await findRequest(write, paymentId);
  if (request?.link !== 'hand_off') throw notFound('payment');
  if (request.stage !== 'waiting') {
    throw conflict(
      'already_sent',
      'This payment can no longer be sent to the payment app.',
    );
  }
  const device = await readDevice(write, request.deviceId);
  const template = device.handOff[platform];
  if (!template)
    throw badInput(`${device.name} has no link for this kind of phone.`);

  const token = newShopToken(write.shopId);
  await updateRequest(write, paymentId, {
    stage: 'handed',
    callbackHash: hashSecret(token),
    template: JSON.stringify(template),
  });
  return token;
}

async function requestOfToken(db: Db, token: string) {
  const request = await db
    .selectFrom('cardRequests')
    .selectAll()
    .where('shopId', '=', shopOfToken(token))
    .where('callbackHash', '=', hashSecret(token))
    .executeTakeFirst();
  if (!request?.template) throw notFound('payment');
  return { ...request, template: request.template };
}

export interface Callback {
  token: string;
  kind: CallbackKind;
  query: string;
}

/**
 * Records a payment app's callback. The token is spent by its first clear
 * result, and not by a cancel or a timeout, so a late approval still counts.
 */
export async function receiveCallback(
  ctx: Context,
  { token, kind, query }: Callback,
): Promise<{ saleId: string; payment: Transfer }> {
  const { shopId } = await requestOfToken(ctx.db, token);
  return writeShop(ctx, { shopId }, async write => {
    const request = await requestOfToken(write.db, token);
    const { saleId, paymentId } = request;
    const { status, reference } = readCallback(
      JSON.parse(request.template) as HandOffTemplate,
      kind,
      new Map(new URLSearchParams(query)),
    );
    const printable = maskCardNumbers(reference.replace(/[^ -~]/g, '').trim());
    const sale =
      request.stage === 'ended'
        ? await readSale(write.db, shopId, saleId)
        : await recordAnswer(write, request, 'callback', {
            status,
            reason: status === 'unknown' ? 'unclear' : undefined,
            providerRef: printable.slice(0, MAX_REFERENCE_LENGTH) || undefined,
          });
    const payment = findTransfer(sale, paymentId);
    if (!payment) throw notFound('payment');
    return { saleId, payment };
  });
}
