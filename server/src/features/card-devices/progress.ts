import type { FastifyReply } from 'fastify';

import { notFound } from '@consign/domain/api/refusal';
import { linkRules } from '@consign/domain/card-devices/links';
import { cardDevicesReasons } from '@consign/domain/card-devices/reasons';
import { WATCH_MS } from '@consign/domain/card-devices/routes';
import type { CardProgress } from '@consign/domain/card-devices/schemas';
import { findTransfer } from '@consign/domain/sales/transfers';

import type { Context } from '../../context';
import { hashSecret } from '../../secrets';
import { isOnline } from '../card-requests/bridge-rows';
import { longPoll } from '../card-requests/long-poll';
import { readSale } from '../sales/read-sales';

async function readState(ctx: Context, shopId: string, paymentId: string) {
  const row = await ctx.db
    .selectFrom('payments as p')
    .innerJoin('sales as s', join =>
      join.onRef('s.shopId', '=', 'p.shopId').onRef('s.id', '=', 'p.saleId'),
    )
    .leftJoin('cardRequests as r', join =>
      join.onRef('r.shopId', '=', 'p.shopId').onRef('r.paymentId', '=', 'p.id'),
    )
    .leftJoin('bridges as b', join =>
      join.onRef('b.shopId', '=', 'p.shopId').onRef('b.id', '=', 'p.deviceId'),
    )
    .select([
      'p.saleId',
      'p.link',
      's.version',
      'r.stage',
      'r.reason',
      'r.words',
      'b.onlineUntil',
    ])
    .where('p.shopId', '=', shopId)
    .where('p.id', '=', paymentId)
    .executeTakeFirst();
  if (!row) throw notFound(cardDevicesReasons.paymentNotFound());
  const { saleId, reason } = row;
  const stage = row.stage ?? 'handed';
  const words = row.words ?? '';
  const bridged = row.link !== null && linkRules[row.link].bridged;
  const deviceOnline =
    !bridged || isOnline(row.onlineUntil, ctx.now().toISOString());
  const said = words && hashSecret(words).slice(0, 8);
  const version = [row.version, stage, reason, deviceOnline, said].join('.');
  return { version, saleId, stage, reason, words, deviceOnline };
}

export interface Watch {
  shopId: string;
  id: string;
  seen: string | undefined;
  reply: FastifyReply;
}

export async function watchPayment(
  ctx: Context,
  { seen, ...watch }: Watch,
): Promise<CardProgress> {
  const state = await longPoll(ctx, {
    ...watch,
    waitMs: WATCH_MS,
    read: () => readState(ctx, watch.shopId, watch.id),
    ready: ({ version }) => version !== seen,
  });
  // Read second, so that the sale is never older than the version.
  const sale = await readSale(ctx.db, watch.shopId, state.saleId);
  const payment = findTransfer(sale, watch.id);
  if (!payment) throw notFound(cardDevicesReasons.paymentNotFound());
  return { ...state, sale, status: payment.status, card: payment.card ?? {} };
}
