import type { Sale } from '@consign/domain/sales/schemas';

import { updateRows } from '../../../db/insert-rows';
import type { ShopWrite } from '../../../db/shop-write';

import { readHold } from './read-holds';
import type { HoldRow } from './tables';

/** With no changes, it still sends the hold to every till again. */
export async function updateHold(
  write: ShopWrite,
  id: string,
  changes: Partial<HoldRow> = {},
): Promise<void> {
  const { db, shopId } = write;
  const version = write.nextVersion();
  await updateRows(db, 'holds', { shopId, id }, { ...changes, version });
}

/** Puts pieces on a hold or, with none, back on sale. */
export async function setPiecesHeld(
  write: ShopWrite,
  itemIds: readonly string[],
  holdId: string | null,
): Promise<void> {
  if (itemIds.length === 0) return;
  await write.db
    .updateTable('items')
    .set({
      status: holdId ? 'reserved' : 'in_stock',
      offSaleReason: holdId ? 'held' : null,
      holdId,
      updatedAt: write.now,
      version: write.nextVersion(),
    })
    .where('shopId', '=', write.shopId)
    .where('id', 'in', itemIds)
    .execute();
}

/**
 * Keeps a hold in step with the sale that collects it. Pieces that the sale
 * left out stay on hold, and a sale that fails or is voided gives back its own.
 */
export async function followCollection(
  write: ShopWrite,
  holdId: string,
  sale: Sale,
): Promise<void> {
  if (sale.status === 'refunded') return;
  if (sale.status === 'pending') {
    return updateHold(write, holdId, { pendingSaleId: sale.id });
  }
  const hold = await readHold(write.db, write.shopId, holdId);
  if (hold.status === 'released') return;
  const inSale = new Set(sale.lines.map(line => line.itemId));
  const own = hold.pieces.filter(
    ({ itemId, saleId }) =>
      inSale.has(itemId) && (saleId === null || saleId === sale.id),
  );
  const paid = sale.status === 'paid';
  for (const piece of own) piece.saleId = paid ? sale.id : null;
  const ids = own.map(piece => piece.itemId);
  if (!paid) await setPiecesHeld(write, ids, holdId);
  const done = hold.pieces.every(piece => piece.saleId !== null);
  await updateHold(write, holdId, {
    pieces: JSON.stringify(hold.pieces),
    status: done ? 'collected' : 'open',
    closedAt: done ? write.now : null,
    pendingSaleId: hold.pendingSaleId === sale.id ? null : hold.pendingSaleId,
  });
}
