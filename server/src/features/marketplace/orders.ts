import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { conflict, notFound } from '@consign/domain/api/refusal';
import { marketplaceReasons } from '@consign/domain/marketplace/reasons';
import type {
  InvoiceReading,
  NewOrder,
  Order,
  OrderedPiece,
} from '@consign/domain/marketplace/schemas';

import type { ShopWrite } from '../../db/shop-write';
import type { Db } from '../../db/tables';
import type { RemoteOrder } from '../../outside/marketplace/marketplace';
import { addDrawnPhotos } from '../photos/drawn-photos';

import type { OrderRow } from './tables';

/** An order is in stock once a piece has its id, whichever device saved it. */
export const selectOrders = (db: Db, shopId: string) =>
  db
    .selectFrom('marketplaceOrders as orders')
    .leftJoin('items', join =>
      join
        .onRef('items.shopId', '=', 'orders.shopId')
        .onRef('items.id', '=', 'orders.id'),
    )
    .where('orders.shopId', '=', shopId);

function toOrder({
  shopId: _,
  itemId,
  ...row
}: OrderRow & { itemId: string | null }): Order {
  return {
    ...row,
    itemDraft: JSON.parse(row.itemDraft) as OrderedPiece,
    sellerIsPro: row.sellerIsPro === 1,
    invoice: row.invoice ? (JSON.parse(row.invoice) as InvoiceReading) : null,
    invoiceConfirmed: row.invoiceConfirmed === 1,
    receivedConfirmed: row.receivedConfirmed === 1,
    inStock: itemId !== null,
  };
}

export async function readOrders(db: Db, shopId: string): Promise<Order[]> {
  const rows = await selectOrders(db, shopId)
    .selectAll('orders')
    .select('items.id as itemId')
    .orderBy(sql`items.id is not null`)
    .orderBy('orderedAt', 'desc')
    .limit(500)
    .execute();
  return rows.map(toOrder);
}

export async function readOrder(
  db: Db,
  shopId: string,
  id: string,
): Promise<Order> {
  const row = await selectOrders(db, shopId)
    .selectAll('orders')
    .select('items.id as itemId')
    .where('orders.id', '=', id)
    .executeTakeFirst();
  if (!row) throw notFound(marketplaceReasons.orderNotFound());
  return toOrder(row);
}

export async function insertOrder(
  { db, shopId, now }: ShopWrite,
  order: NewOrder & { externalId?: string; orderedAt?: string },
): Promise<void> {
  await db
    .insertInto('marketplaceOrders')
    .values({
      orderedAt: now,
      ...order,
      shopId,
      itemDraft: JSON.stringify(order.itemDraft),
      sellerIsPro: order.sellerIsPro ? 1 : 0,
      invoiceStatus: 'none',
      invoiceConfirmed: 0,
      receivedConfirmed: 0,
    })
    .onConflict(clash => clash.doNothing())
    .execute();
}

/** Saves the orders that the shop does not have yet. */
export async function importOrders(
  write: ShopWrite,
  orders: RemoteOrder[],
): Promise<void> {
  const saved = await write.db
    .selectFrom('marketplaceOrders')
    .select('externalId')
    .where('shopId', '=', write.shopId)
    .execute();
  const known = new Set(saved.map(row => row.externalId));
  for (const {
    externalId,
    picture,
    sellerName,
    sellerIsPro,
    orderedAt,
    ...piece
  } of orders) {
    if (known.has(externalId)) continue;
    const itemDraft = {
      ...piece,
      photos: await addDrawnPhotos(write, [picture]),
    };
    await insertOrder(write, {
      id: randomUUID(),
      externalId,
      itemDraft,
      sellerName,
      sellerIsPro,
      orderedAt,
    });
  }
}

export async function changeOrder(
  { db, shopId }: ShopWrite,
  id: string,
  changes: Partial<OrderRow>,
): Promise<Order> {
  await db
    .updateTable('marketplaceOrders')
    .set(changes)
    .where('shopId', '=', shopId)
    .where('id', '=', id)
    .execute();
  return readOrder(db, shopId, id);
}

export async function deleteOrder(
  { db, shopId }: ShopWrite,
  id: string,
): Promise<void> {
  const order = await readOrder(db, shopId, id);
  if (order.externalId || order.inStock) {
    throw conflict('order_kept', marketplaceReasons.orderKept());
  }
  await db
    .deleteFrom('marketplaceInvoices')
    .where('shopId', '=', shopId)
    .where('orderId', '=', id)
    .execute();
  await db
    .deleteFrom('marketplaceOrders')
    .where('shopId', '=', shopId)
    .where('id', '=', id)
    .execute();
}
