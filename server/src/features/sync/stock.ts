import { sql } from 'kysely';

import type { RouteParsed, RouteReply } from '@consign/domain/api/route';
import { cursorAt } from '@consign/domain/sync/cursor';
import type { getStock } from '@consign/domain/sync/routes';

import type { Db } from '../../db/tables';
import { readShop } from '../accounts/shops';
import { toConsignor } from '../consignors/consignors';
import { notSold, readItem, toItem } from '../items/rows';
import { toPromotion } from '../promotions/read-promotions';

import { versionIn } from './changes';

const PIECES_PER_PAGE = 2000;

/** The pieces in stock, oldest first, and with the first page all that prices them. */
export async function readStock(
  db: Db,
  shopId: string,
  { stockAt, after }: RouteParsed<typeof getStock>['query'],
): Promise<RouteReply<typeof getStock>> {
  // Read first: a piece that changes from here on comes again with the history.
  const shop = await readShop(db, shopId);
  const version =
    stockAt === undefined ? shop.version : versionIn(shop, stockAt);
  const last = after && (await readItem(db, shopId, after));
  let pieces = db
    .selectFrom('items')
    .selectAll()
    .where('shopId', '=', shopId)
    .where('status', '=', 'in_stock')
    .where(notSold);
  if (last)
    pieces = pieces.where(
      sql<boolean>`(created_at, sku) > (${last.createdAt}, ${last.sku})`,
    );
  const rows = await pieces
    .orderBy('createdAt')
    .orderBy('sku')
    .limit(PIECES_PER_PAGE)
    .execute();
  const page = {
    items: rows.map(toItem),
    stockAt: cursorAt(shop.syncEra, version),
    after: rows[PIECES_PER_PAGE - 1]?.id ?? null,
  };
  if (last) return { ...page, consignors: [], promotions: [] };

  const consignors = db
    .selectFrom('consignors')
    .selectAll()
    .where('shopId', '=', shopId);
  const promotions = db
    .selectFrom('promotions')
    .selectAll()
    .where('shopId', '=', shopId);
  return {
    ...page,
    consignors: (await consignors.execute()).map(toConsignor),
    promotions: (await promotions.execute()).map(toPromotion),
  };
}
