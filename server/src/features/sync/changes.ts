import { sql } from 'kysely';

import { conflict } from '@consign/domain/api/refusal';
import type { RouteParsed } from '@consign/domain/api/route';
import { cursorAt, versionOf } from '@consign/domain/sync/cursor';
import { syncReasons } from '@consign/domain/sync/reasons';
import type { Changes, getChanges } from '@consign/domain/sync/routes';

import type { Context } from '../../context';
import { entryTimeNow } from '../../db/shop-write';
import type { Tables } from '../../db/tables';
import type { Session } from '../accounts/sessions';
import { readShop, toShop } from '../accounts/shops';
import type { ShopRow } from '../accounts/tables';
import { readUser } from '../accounts/users';
import { toConsignor } from '../consignors/consignors';
import { toItem } from '../items/rows';
import { toLot } from '../lots/rows';
import { toRegisterLine } from '../police-register/rows';
import { toPromotion } from '../promotions/read-promotions';
import { toHolds } from '../sales/holds/read-holds';

/** Rows have a version each, so a range of versions bounds a page's size. */
const VERSIONS_PER_PAGE = 4000;

/** The version that a cursor stands for, unless the server has gone back in time since. */
export function versionIn(shop: ShopRow, cursor: number): number {
  const version = versionOf(cursor);
  const sameEra = version === 0 || cursor === cursorAt(shop.syncEra, version);
  if (!sameEra || version > shop.version) {
    throw conflict('cursor_ahead', syncReasons.restored());
  }
  return version;
}

/** The rows whose version is above `since`, a page at a time. */
export async function readChanges(
  ctx: Context,
  session: Session,
  query: RouteParsed<typeof getChanges>['query'],
): Promise<Changes> {
  const { db } = ctx;
  const { shopId } = session;
  // Read first: every version up to the shop's is committed by now.
  const shop = await readShop(db, shopId);
  const since = versionIn(shop, query.since);
  const stockVersion = versionIn(shop, query.stockAt ?? 0);
  const reached = Math.min(since + VERSIONS_PER_PAGE, shop.version);
  const more = reached < shop.version;
  const page: Changes = {
    items: [],
    registerLines: [],
    consignors: [],
    lots: [],
    holds: [],
    promotions: [],
    photos: [],
    shop: toShop(shop, ctx.now()),
    user: await readUser(db, session),
    cursor: cursorAt(shop.syncEra, reached),
    more,
    now: entryTimeNow(ctx, shop),
    latest: cursorAt(shop.syncEra, shop.version),
  };
  if (reached === since) return page;

  // The last page has no upper end, or a row that changes while it is read
  // would be missing from it. Such a row simply comes again next time.
  const upTo = more ? reached : Number.MAX_SAFE_INTEGER;
  const changed = <
    Table extends
      | 'items'
      | 'registerLines'
      | 'consignors'
      | 'lots'
      | 'holds'
      | 'promotions'
      | 'photos',
  >(
    table: Table,
  ) =>
    db
      .selectFrom(table as 'lots')
      .selectAll()
      .where('shopId', '=', shopId)
      .where('version', '>', since)
      .where('version', '<=', upTo)
      .orderBy('version')
      .$if(table === 'items' && stockVersion > since, items =>
        items.where(
          sql<boolean>`(status <> 'in_stock' or version > ${stockVersion})`,
        ),
      )
      .$castTo<Tables[Table]>()
      .execute();

  return {
    ...page,
    items: (await changed('items')).map(toItem),
    registerLines: (await changed('registerLines')).map(toRegisterLine),
    consignors: (await changed('consignors')).map(toConsignor),
    lots: (await changed('lots')).map(toLot),
    holds: await toHolds(db, shopId, await changed('holds')),
    promotions: (await changed('promotions')).map(toPromotion),
    photos: (await changed('photos')).map(({ id, descriptor }) => ({
      id,
      descriptor,
    })),
  };
}
