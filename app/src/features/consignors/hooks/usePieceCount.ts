import { useLocalQuery } from '@app/db/useLocalQuery';

/** How many of a consignor's pieces are in the shop. */
export function usePieceCount(consignorId: string): number | undefined {
  return useLocalQuery(['consignor-pieces', consignorId], async db => {
    const row = await db.first<{ count: number }>(
      `SELECT count(*) AS count FROM items
       WHERE consignor_id = ? AND +status = 'in_stock'`,
      [consignorId],
    );
    return row?.count ?? 0;
  }).data;
}
