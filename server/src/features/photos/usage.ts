import { Refusal } from '@consign/domain/api/refusal';
import { photosReasons } from '@consign/domain/photos/reasons';

import type { ShopWrite } from '../../db/shop-write';

/** Anyone can make a practice shop, with no account. */
const PRACTICE_QUOTA_GB = 0.1;

/** Adds to what a shop's pictures take up, and gives the new total. */
export async function addUsage(
  { db, shopId }: ShopWrite,
  bytes: number,
): Promise<number> {
  const usage = await db
    .insertInto('photoUsage')
    .values({ shopId, bytes })
    .onConflict(clash =>
      clash
        .column('shopId')
        .doUpdateSet(row => ({ bytes: row('photoUsage.bytes', '+', bytes) })),
    )
    .returning('bytes')
    .executeTakeFirstOrThrow();
  return usage.bytes;
}

/** One shop's photos must not fill the disk on which every shop's sales are saved. */
export function checkQuota({ shop, ctx }: ShopWrite, usedBytes: number): void {
  const quota = Math.min(
    ctx.config.PHOTO_QUOTA_GB,
    shop.practice ? PRACTICE_QUOTA_GB : Infinity,
  );
  if (usedBytes <= quota * 1e9) return;
  throw new Refusal(
    413,
    'photo_quota',
    photosReasons.quotaFull({ gigabytes: quota }),
  );
}
