import type { DeviceAnswer } from '@consign/domain/card-devices/answer';
import { linkRules } from '@consign/domain/card-devices/links';
import type { CardDevice } from '@consign/domain/card-devices/schemas';
import type { AnswerSource, Sale } from '@consign/domain/sales/schemas';

import type { Context } from '../../context';
import { type ShopWrite, writeShop } from '../../db/shop-write';
import { readDevice, updateDeviceRow } from '../card-requests/device-rows';
import { findRequest } from '../card-requests/request-rows';
import type { CardRequestRow } from '../card-requests/tables';
import { confirmPayment } from '../sales/actions';

/** Gives a sale an answer that reached the server without passing through a till. */
export function recordAnswer(
  write: ShopWrite,
  { saleId, paymentId }: CardRequestRow,
  source: AnswerSource,
  { status, ...answer }: DeviceAnswer & { providerRef?: string },
): Promise<Sale> {
  return confirmPayment(write, saleId, {
    paymentId,
    source,
    status: status === 'unknown' ? 'timeout' : status,
    providerRef: answer.card?.authorisation,
    ...answer,
  });
}

export async function clearDevice(
  write: ShopWrite,
  id: string,
  onlyOf?: string,
): Promise<CardDevice> {
  const device = await readDevice(write, id);
  const held = device.busyWith?.paymentId;
  if (!held || held !== (onlyOf ?? held)) return device;
  const request = await findRequest(write, held);
  if (request?.stage === 'waiting') {
    await recordAnswer(write, request, 'server', {
      status: 'cancelled',
      reason: 'not_sent',
    });
  }
  await updateDeviceRow(write, id, { busyPaymentId: null });
  return { ...device, busyWith: null };
}

/** What was never handed over cannot have been charged. Anything else may have. */
function overdueAnswer({ stage, link }: CardRequestRow): DeviceAnswer {
  if (stage !== 'waiting') return { status: 'unknown', reason: 'no_answer' };
  return { status: 'cancelled', reason: linkRules[link].notTaken };
}

/** The server owns the time limit, so it holds when a till or a bridge has died. */
export async function timeOutPayments(ctx: Context): Promise<void> {
  const overdue = await ctx.db
    .selectFrom('cardRequests')
    .select(['shopId', 'paymentId'])
    .where('deadline', '<=', ctx.now().toISOString())
    .orderBy('deadline')
    .limit(100)
    .execute();
  for (const { shopId, paymentId } of overdue) {
    await writeShop(ctx, { shopId }, async write => {
      const request = await findRequest(write, paymentId);
      if (!request?.deadline) return;
      await recordAnswer(write, request, 'server', overdueAnswer(request));
    }).catch((err: unknown) =>
      ctx.log.error({ err }, 'Could not time a payment out'),
    );
  }
}
