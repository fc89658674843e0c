import { conflict, Refusal } from '@consign/domain/api/refusal';
import { translatorFor } from '@consign/domain/language/translators';
import { marketplaceReasons } from '@consign/domain/marketplace/reasons';
import type { MarketplaceStatus } from '@consign/domain/marketplace/schemas';

import type { Context } from '../../context';
import { type ShopWrite, type Writer } from '../../db/shop-write';
import type { Db } from '../../db/tables';
import type {
  Marketplace,
  RemoteOrder,
  RemoteThread,
} from '../../outside/marketplace/marketplace';
import { practiceMarketplace } from '../../outside/marketplace/practice-marketplace';
import { readShop } from '../accounts/shops';
import type { ShopRow } from '../accounts/tables';

import { saveInvoice } from './invoices';
import { importOrders, readOrders } from './orders';
import { importThreads } from './threads';

/** A real shop has none to link yet, and must never meet the stand-in. */
export const marketplaceFor = (shop: ShopRow): Marketplace | null =>
  shop.practice
    ? practiceMarketplace(shop.createdAt, translatorFor(shop.language))
    : null;

const readLink = (db: Db, shopId: string) =>
  db
    .selectFrom('marketplaceLinks')
    .select('syncedAt')
    .where('shopId', '=', shopId)
    .executeTakeFirst();

export async function readStatus(
  db: Db,
  shopId: string,
): Promise<MarketplaceStatus> {
  const link = await readLink(db, shopId);
  return {
    name: marketplaceFor(await readShop(db, shopId))?.name ?? null,
    linked: Boolean(link),
    syncedAt: link?.syncedAt ?? null,
  };
}

export async function setLinked(
  { db, shop, shopId }: ShopWrite,
  linked: boolean,
): Promise<void> {
  if (!linked) {
    await db
      .deleteFrom('marketplaceLinks')
      .where('shopId', '=', shopId)
      .execute();
    return;
  }
  if (!marketplaceFor(shop))
    throw conflict('no_marketplace', marketplaceReasons.noMarketplace());
  await db
    .insertInto('marketplaceLinks')
    .values({ shopId })
    .onConflict(clash => clash.doNothing())
    .execute();
}

/** Calls the linked marketplace. Never do so inside a write, which would hold up the till. */
export async function reach<T>(
  ctx: Context,
  shopId: string,
  call: (marketplace: Marketplace) => Promise<T>,
): Promise<T> {
  const marketplace = marketplaceFor(await readShop(ctx.db, shopId));
  if (!marketplace || !(await readLink(ctx.db, shopId))) {
    throw conflict('not_linked', marketplaceReasons.notLinked());
  }
  return call(marketplace).catch((error: unknown) => {
    ctx.log.warn(
      { shopId, cause: String(error) },
      'The marketplace could not be reached',
    );
    throw new Refusal(
      424,
      'marketplace_unreachable',
      marketplaceReasons.unreachable(),
    );
  });
}

export const fetchRecords = (
  marketplace: Marketplace,
): Promise<[RemoteOrder[], RemoteThread[]]> =>
  Promise.all([marketplace.orders(), marketplace.threads()]);

export async function saveRecords(
  write: ShopWrite,
  [orders, threads]: [RemoteOrder[], RemoteThread[]],
): Promise<void> {
  await importOrders(write, orders);
  await importThreads(write, threads);
  await write.db
    .updateTable('marketplaceLinks')
    .set({ syncedAt: write.now })
    .where('shopId', '=', write.shopId)
    .execute();
}

/** Fetches the invoices that were asked for and have been sent since. */
export async function fetchInvoices(
  ctx: Context,
  writer: Writer,
): Promise<void> {
  for (const { id, externalId, invoiceStatus } of await readOrders(
    ctx.db,
    writer.shopId,
  )) {
    if (!externalId || invoiceStatus !== 'requested') continue;
    const pdf = await reach(ctx, writer.shopId, marketplace =>
      marketplace.invoice(externalId),
    );
    if (pdf) await saveInvoice(ctx, writer, id, pdf);
  }
}
