import { sql } from 'kysely';

import { Refusal } from '@consign/domain/api/refusal';
import { counted } from '@consign/domain/text/words';
import { instantAfter } from '@consign/domain/time/shop-time';

import type { Context } from '../context';
import { hashSecret } from '../secrets';

/**
 * Counts one attempt at `what`, and refuses past `max` in the window. Counts
 * live in the database so that servers share them; call it outside a write.
 */
export async function limitRate(
  ctx: Context,
  what: string,
  { max, minutes }: { max: number; minutes: number },
): Promise<void> {
  if (!ctx.config.RATE_LIMITS) return;
  const now = ctx.now();
  const endsAt = instantAfter(now, minutes * 60_000);
  const ended = sql`rate_limits.ends_at <= ${now.toISOString()}`;
  const window = await ctx.db
    .insertInto('rateLimits')
    .values({ key: hashSecret(what), count: 1, endsAt })
    .onConflict(clash =>
      clash.column('key').doUpdateSet({
        count: sql`case when ${ended} then 1 else rate_limits.count + 1 end`,
        endsAt: sql`case when ${ended} then ${endsAt} else rate_limits.ends_at end`,
      }),
    )
    .returning(['count', 'endsAt'])
    .executeTakeFirstOrThrow();
  if (window.count <= max) return;
  const seconds = Math.ceil((Date.parse(window.endsAt) - now.getTime()) / 1000);
  const wait = counted(Math.ceil(seconds / 60), 'minute');
  throw new Refusal(429, 'rate_limited', `Too many tries. Wait ${wait}.`, {
    retryAfter: seconds,
  });
}

/** Starts the count again, after a right password for instance. */
export async function forgetRate(ctx: Context, what: string): Promise<void> {
  if (!ctx.config.RATE_LIMITS) return;
  await ctx.db
    .deleteFrom('rateLimits')
    .where('key', '=', hashSecret(what))
    .execute();
}

export async function forgetEndedLimits(ctx: Context): Promise<void> {
  await ctx.db
    .deleteFrom('rateLimits')
    .where('endsAt', '<', ctx.now().toISOString())
    .execute();
}
