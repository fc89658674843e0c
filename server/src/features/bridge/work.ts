import type { FastifyReply } from 'fastify';

import { type BridgeWork, WORK_WAIT_MS } from '@consign/domain/bridge/schemas';
import { instantAfter } from '@consign/domain/time/shop-time';

import type { Context } from '../../context';
import { type ShopWrite, writeShop } from '../../db/shop-write';
import { bridgeOfToken, updateBridge } from '../card-requests/bridge-rows';
import type { BridgeRow } from '../card-requests/bridge-tables';
import { readDevice } from '../card-requests/device-rows';
import { hasHungUp, longPoll } from '../card-requests/long-poll';
import { findRequest, updateRequest } from '../card-requests/request-rows';

import { handOverJobs } from './jobs';

/** The time that a bridge has to call again before it counts as offline. */
const GRACE_MS = 5000;

/** Leaves `waiting` under the shop's lock, so no second call can get it too. */
async function handOverPayment(
  write: ShopWrite,
  deviceId: string,
): Promise<BridgeWork[]> {
  const { busyWith, staleAddress, tillNumber, lineEnding } = await readDevice(
    write,
    deviceId,
  );
  if (staleAddress) return [];
  const request = busyWith && (await findRequest(write, busyWith.paymentId));
  if (request?.stage !== 'waiting' || !request.deadline) return [];
  const liveForMs = Date.parse(request.deadline) - write.ctx.now().getTime();
  if (liveForMs <= 0) return [];

  const { paymentId: id, action, amount } = request;
  await updateRequest(write, id, { stage: 'handed', handedAt: write.now });
  return [
    {
      kind: 'payment',
      id,
      liveForMs,
      request: { action, amount, tillNumber, lineEnding },
    },
  ];
}

/** Marks a bridge online, and offline as soon as it hangs up on this call. */
async function markOnline(
  ctx: Context,
  { shopId, id }: BridgeRow,
  { printer, terminal, wait, reply }: WorkCall,
): Promise<void> {
  const onlineFor = GRACE_MS + (wait ? WORK_WAIT_MS : 0);
  const onlineUntil = instantAfter(ctx.now(), onlineFor);
  await updateBridge({ db: ctx.db, shopId }, id, {
    onlineUntil,
    printer: printer ? 1 : 0,
    ...(terminal && { terminalAddress: terminal }),
  });
  reply.raw.once('close', () => {
    if (reply.raw.writableEnded || ctx.closing.aborted) return;
    ctx.db
      .updateTable('bridges')
      .set({ onlineUntil: null })
      .where('shopId', '=', shopId)
      .where('id', '=', id)
      .where('onlineUntil', '=', onlineUntil)
      .execute()
      .catch((err: unknown) =>
        ctx.log.error({ err }, 'Could not mark a bridge offline'),
      );
  });
}

export interface WorkCall {
  token: string;
  printer: boolean;
  terminal?: string;
  wait: boolean;
  reply: FastifyReply;
}

export async function takeWork(
  ctx: Context,
  call: WorkCall,
): Promise<BridgeWork[]> {
  const { token, wait, reply } = call;
  const bridge = await bridgeOfToken(ctx.db, token);
  const { shopId, id } = bridge;
  await markOnline(ctx, bridge, call);
  const { hasWork } = await longPoll(ctx, {
    shopId,
    id,
    reply,
    waitMs: wait ? WORK_WAIT_MS : 0,
    read: () => bridgeOfToken(ctx.db, token),
    ready: row => row.hasWork === 1,
  });
  if (!hasWork) return [];

  return writeShop(ctx, { shopId }, async write => {
    await bridgeOfToken(write.db, token);
    // Work handed to a caller that has left would be unknown for nothing.
    if (hasHungUp(reply)) return [];
    await updateBridge(write, id, { hasWork: 0 });
    const payments = bridge.terminal ? await handOverPayment(write, id) : [];
    return [...payments, ...(await handOverJobs(write, id))];
  });
}
