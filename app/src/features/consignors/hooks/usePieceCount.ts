import type { ItemStatus } from '@consign/domain/items/schemas';

import { useLocalQuery } from '@app/db/useLocalQuery';

/** How many of a consignor's pieces have this status. */
export function usePieceCount(
  consignorId: string,
  status: ItemStatus,
): number | undefined {
  return useLocalQuery(['consignor-pieces', consignorId, status], async db => {
    const row = await db.first<{ count: number }>(
      `SELECT count(*) AS count FROM items
       WHERE consignor_id = ? AND +status = ?`,
      [consignorId, status],
    );
    return row?.count ?? 0;
  }).data;
}
