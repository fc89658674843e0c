import type { Db } from '../../db/tables';

export async function countParcelsReady(
  db: Db,
  shopId: string,
): Promise<number> {
  const { count } = await db
    .selectFrom('parcels')
    .select(eb => eb.fn.countAll<number>().as('count'))
    .where('shopId', '=', shopId)
    .where('status', '=', 'ready')
    .executeTakeFirstOrThrow();
  return count;
}
