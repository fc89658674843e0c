import { maskCardNumbers } from '@consign/domain/card-devices/card-numbers';
import { callbackText } from '@consign/domain/card-devices/hand-off-answer';
import type {
  UnmatchedApproval,
  UnmatchedReport,
} from '@consign/domain/card-devices/unmatched';

import type { ShopWrite } from '../../db/shop-write';
import type { Db } from '../../db/tables';
import { hashSecret } from '../../secrets';

/** Dealing with some brings up the next ones. */
const MOST_LISTED = 200;

export async function addUnmatched(
  write: ShopWrite,
  { key, amount, action, deviceId, callback, ...report }: UnmatchedReport,
): Promise<{ received: string }> {
  const words = callback
    ? callbackText(callback)
    : maskCardNumbers(report.words ?? '');
  await write.db
    .insertInto('unmatchedApprovals')
    .values({
      shopId: write.shopId,
      // A payment app can give several answers under one token.
      id: hashSecret(`${key} ${words}`),
      amount,
      action,
      deviceId,
      words,
      reportedAt: write.now,
    })
    .onConflict(clash => clash.doNothing())
    .execute();
  return { received: key };
}

export const listUnmatched = (
  db: Db,
  shopId: string,
): Promise<UnmatchedApproval[]> =>
  db
    .selectFrom('unmatchedApprovals as a')
    .leftJoin('cardDevices as d', join =>
      join.onRef('d.shopId', '=', 'a.shopId').onRef('d.id', '=', 'a.deviceId'),
    )
    .select(['a.id', 'a.amount', 'a.action', 'a.words', 'a.reportedAt'])
    .select('d.name as deviceName')
    .where('a.shopId', '=', shopId)
    .where('a.reviewedAt', 'is', null)
    .orderBy('a.reportedAt')
    .limit(MOST_LISTED)
    .execute();

export async function reviewUnmatched(
  write: ShopWrite,
  id: string,
): Promise<void> {
  await write.db
    .updateTable('unmatchedApprovals')
    .set({ reviewedAt: write.now, reviewedBy: write.userId })
    .where('shopId', '=', write.shopId)
    .where('id', '=', id)
    .where('reviewedAt', 'is', null)
    .execute();
}
