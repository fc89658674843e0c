import type { ShopWrite } from '../../db/shop-write';

/**
 * The shop that lent a pop-up's pieces, locked in the host's own transaction.
 * It holds their consignors, and it is the one that credits them.
 */
export async function lenderOf(
  host: ShopWrite,
  popUpId: string,
): Promise<ShopWrite> {
  const { lenderId } = await host.db
    .selectFrom('popUps')
    .select('lenderId')
    .where('shopId', '=', host.shopId)
    .where('id', '=', popUpId)
    .executeTakeFirstOrThrow();
  return host.other(lenderId);
}

/** Tells the lender that the host sold a piece or, with no price, has it back. */
export async function noteLentSale(
  host: ShopWrite,
  {
    popUpId,
    itemId,
    soldPrice,
  }: { popUpId: string; itemId: string; soldPrice: number | null },
): Promise<void> {
  const lender = await lenderOf(host, popUpId);
  const sold = soldPrice !== null;
  await host.db
    .updateTable('items')
    .set({
      status: sold ? 'sold' : 'reserved',
      soldAt: sold ? host.now : null,
      soldPrice,
      updatedAt: host.now,
      version: lender.nextVersion(),
    })
    .where('shopId', '=', lender.shopId)
    .where('id', '=', itemId)
    .execute();
  const step = sold ? 1 : -1;
  await host.db
    .updateTable('popUps')
    .set(row => ({
      piecesSold: row('piecesSold', '+', step),
      piecesOut: row('piecesOut', '-', step),
    }))
    .where('shopId', '=', host.shopId)
    .where('id', '=', popUpId)
    .execute();
}
