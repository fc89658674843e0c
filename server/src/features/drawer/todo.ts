import type { Db } from '../../db/tables';

/** When the open drawer opened, if cash has moved in it since; otherwise null. */
export async function unclosedSince(
  db: Db,
  shopId: string,
): Promise<string | null> {
  const drawer = await db
    .selectFrom('shops')
    .innerJoin('drawers as d', join =>
      join
        .onRef('d.shopId', '=', 'shops.id')
        .onRef('d.id', '=', 'openDrawerId'),
    )
    .select('d.openedAt')
    .where('shops.id', '=', shopId)
    .where(({ or, exists, selectFrom }) =>
      or([
        exists(
          selectFrom('payments as p')
            .select('p.method')
            .whereRef('p.shopId', '=', 'd.shopId')
            .whereRef('p.drawerId', '=', 'd.id')
            .where('p.method', '=', 'cash')
            .where('p.amount', '>', 0),
        ),
        exists(
          selectFrom('cashMoves as m')
            .select('m.drawerId')
            .whereRef('m.shopId', '=', 'd.shopId')
            .whereRef('m.drawerId', '=', 'd.id'),
        ),
      ]),
    )
    .executeTakeFirst();
  return drawer?.openedAt ?? null;
}
