import type { FastifyRequest } from 'fastify';

import { accountsReasons } from '@consign/domain/accounts/reasons';
import { forbidden, Refusal } from '@consign/domain/api/refusal';

import type { Context } from '../../context';
import { isWithinRate, limitRate } from '../../http/rate-limit';

import { allowanceSpent } from './allowance';
import type { Session } from './sessions';
import { hasRealShop } from './shops';

const MB = 1_000_000;
const DAY = 24 * 60;
const FOR_GOOD = 3650 * DAY;

const LOOPBACK_ADDRESS = /^(::1|(::ffff:)?127(\.\d+){3})$/;
const LOOPBACK_HOST =
  /^(https?:\/\/)?(localhost|127(\.\d+){3}|\[::1\])(:\d+)?$/i;
const PROXY_HEADER = /^(x-forwarded-|forwarded$|x-real-ip$|via$)/;

/**
 * A proxy on this computer connects from loopback too, whoever it speaks for.
 * So any sign of one counts: its headers, a public name, or nginx's HTTP/1.0.
 */
function isFromThisComputer({ raw, headers }: FastifyRequest): boolean {
  const { host = '', origin = host } = headers;
  return (
    LOOPBACK_ADDRESS.test(raw.socket.remoteAddress ?? '') &&
    LOOPBACK_HOST.test(host) &&
    LOOPBACK_HOST.test(origin) &&
    raw.httpVersion !== '1.0' &&
    !Object.keys(headers).some(name => PROXY_HEADER.test(name))
  );
}

/** On what terms a caller with no sign-in may open a shop. */
export async function admission(
  { config, db }: Context,
  request: FastifyRequest,
): Promise<'trusted' | 'visitor' | 'closed'> {
  if (config.SIGN_UPS === false) return 'closed';
  if (!(await hasRealShop(db))) return 'trusted';
  if (config.SIGN_UPS) return 'visitor';
  return isFromThisComputer(request) ? 'trusted' : 'closed';
}

export const signUpsClosed = (
  reason = accountsReasons.signUpsClosed(),
): Refusal => forbidden(reason, 'sign_ups_closed');

/** Counts toward what all visitors together may use in a day. */
export async function limitAllVisitors(
  ctx: Context,
  what: string,
  max: number,
  cost = 1,
): Promise<void> {
  const limit = { max, minutes: DAY, cost };
  if (await isWithinRate(ctx, `visitors ${what}`, limit)) return;
  throw new Refusal(429, 'rate_limited', accountsReasons.tooManyVisitors(), {
    retryAfter: DAY * 60,
  });
}

/** Counts a write of a practice or unverified shop, before its body is read. */
export async function chargeWrite(
  ctx: Context,
  { shopId, shop }: Session,
  bytes: number,
): Promise<void> {
  if (!shop.practice && !shop.unverified) return;
  // The smallest request still leaves rows.
  const cost = Math.max(bytes, 2000);
  await limitRate(ctx, `writes ${shopId}`, { max: 300, minutes: 1 });
  const allowance = { max: 20 * MB, minutes: FOR_GOOD, cost };
  if (!(await isWithinRate(ctx, `bytes ${shopId}`, allowance)))
    throw allowanceSpent(shop);
  if (shop.unverified) await limitAllVisitors(ctx, 'bytes', 200 * MB, cost);
}
