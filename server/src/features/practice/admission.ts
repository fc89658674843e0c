import type { FastifyRequest } from 'fastify';

import { accountsReasons } from '@consign/domain/accounts/reasons';

import type { Context } from '../../context';
import { bearerToken } from '../../http/api';
import { limitRate } from '../../http/rate-limit';
import { findSession } from '../accounts/sessions';
import {
  admission,
  limitAllVisitors,
  signUpsClosed,
} from '../accounts/visitors';

/** Refuses a caller who may not have a practice shop now. Says whether they are a visitor. */
export async function admitToPractice(
  ctx: Context,
  request: FastifyRequest,
): Promise<boolean> {
  const token = bearerToken(request);
  const session = token ? await findSession(ctx, token) : undefined;
  if (session && !session.shop.practice && !session.shop.unverified) {
    await limitRate(ctx, `practice ${session.shopId}`, {
      max: 10,
      minutes: 60,
    });
    return false;
  }
  const caller = await admission(ctx, request);
  if (caller === 'closed')
    throw signUpsClosed(accountsReasons.practiceNeedsSignIn());
  await limitRate(ctx, `practice ${request.ip}`, { max: 10, minutes: 60 });
  await limitRate(ctx, 'practice', { max: 30, minutes: 60 });
  if (caller === 'visitor') await limitAllVisitors(ctx, 'practice shops', 100);
  return caller === 'visitor';
}
