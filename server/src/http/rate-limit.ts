import { sql } from 'kysely';

import { httpReasons } from '@consign/domain/api/http-reasons';
import { Refusal } from '@consign/domain/api/refusal';
import { instantAfter } from '@consign/domain/time/shop-time';

import type { Context } from '../context';
import { hashSecret } from '../secrets';

interface Limit {
  max: number;
  minutes: number;
  /** What this attempt counts for, such as its bytes. By default, 1. */
  cost?: number;
}

/**
 * Counts an attempt at `what`, unless that would pass `max` in the window. Counts
 * live in the database so that servers share them; call it outside a write.
 */
export async function isWithinRate(
  ctx: Context,
  what: string,
  { max, minutes, cost = 1 }: Limit,
): Promise<boolean> {
  if (!ctx.config.RATE_LIMITS) return true;
  if (cost > max) return false;
  const now = ctx.now();
  const endsAt = instantAfter(now, minutes * 60_000);
  // A window that ends too far ahead was opened before the clock went back.
  const ended = sql<boolean>`(rate_limits.ends_at <= ${now.toISOString()}
    or rate_limits.ends_at > ${instantAfter(endsAt, 60_000)})`;
  const count = sql<number>`case when ${ended} then ${cost} else rate_limits.count + ${cost} end`;
  const counted = await ctx.db
    .insertInto('rateLimits')
    .values({ key: hashSecret(what), count: cost, endsAt })
    .onConflict(clash =>
      clash
        .column('key')
        .doUpdateSet({
          count,
          endsAt: sql`case when ${ended} then ${endsAt} else rate_limits.ends_at end`,
        })
        .where(count, '<=', max),
    )
    .returning('count')
    .executeTakeFirst();
  return counted !== undefined;
}

/** The same, refusing with the time to wait. */
export async function limitRate(
  ctx: Context,
  what: string,
  limit: Limit,
): Promise<void> {
  if (await isWithinRate(ctx, what, limit)) return;
  const window = await ctx.db
    .selectFrom('rateLimits')
    .select('endsAt')
    .where('key', '=', hashSecret(what))
    .executeTakeFirst();
  const left = window ? Date.parse(window.endsAt) - ctx.now().getTime() : 0;
  const retryAfter = Math.max(Math.ceil(left / 1000), 1);
  const reason = httpReasons.tooManyTries({
    minutes: Math.ceil(retryAfter / 60),
  });
  throw new Refusal(429, 'rate_limited', reason, { retryAfter });
}

/** Starts the count again, after a right password for instance. */
export async function forgetRate(ctx: Context, what: string): Promise<void> {
  if (!ctx.config.RATE_LIMITS) return;
  await ctx.db
    .deleteFrom('rateLimits')
    .where('key', '=', hashSecret(what))
    .execute();
}

/** Takes back one attempt that turned out to be fair. */
export async function refundRate(ctx: Context, what: string): Promise<void> {
  if (!ctx.config.RATE_LIMITS) return;
  await ctx.db
    .updateTable('rateLimits')
    .set(row => ({ count: row('count', '-', 1) }))
    .where('key', '=', hashSecret(what))
    .where('count', '>', 0)
    .execute();
}

export async function forgetEndedLimits(ctx: Context): Promise<void> {
  await ctx.db
    .deleteFrom('rateLimits')
    .where('endsAt', '<', ctx.now().toISOString())
    .execute();
}
