import {
  methodsCountedIn,
  type PaymentMethod,
  paymentMethod,
} from '@consign/domain/sales/methods';

import type { Db } from '../../db/tables';

/** When the open drawer opened, if it has since had a cash move or money by one of these methods. */
async function usedSince(
  db: Db,
  shopId: string,
  methods: PaymentMethod[],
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
            .where('p.method', 'in', methods)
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

/** Null while there is nothing to close. A day of card sales alone needs its report too. */
export const unclosedSince = (db: Db, shopId: string): Promise<string | null> =>
  usedSince(db, shopId, paymentMethod.options);

export const cashHasMoved = async (db: Db, shopId: string): Promise<boolean> =>
  (await usedSince(db, shopId, methodsCountedIn('drawer'))) !== null;
