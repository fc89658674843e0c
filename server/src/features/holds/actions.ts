import { randomInt } from 'node:crypto';

import { requireOpen } from '@consign/domain/holds/rules';
import type {
  HeldPiece,
  Hold,
  HoldRequest,
} from '@consign/domain/holds/schemas';
import { HOLD_DIGITS, holdCode } from '@consign/domain/sales/codes';
import { offerPrice } from '@consign/domain/sales/pricing';

import { insertRows } from '../../db/insert-rows';
import type { ShopWrite } from '../../db/shop-write';
import { shopPrices } from '../promotions/read-promotions';
import { findHold, readHold } from '../sales/holds/read-holds';
import { setPiecesHeld, updateHold } from '../sales/holds/store';
import type { HoldRow } from '../sales/holds/tables';
import { addNewPieces, piecesOnSale } from '../sales/pieces';

/** The code is random, so that no restored backup can give one twice. */
async function insertHold(write: ShopWrite, row: Omit<HoldRow, 'code'>) {
  const coded = { ...row, code: holdCode(randomInt(10 ** HOLD_DIGITS)) };
  const options = { skipKnown: true };
  if (await insertRows(write.db, 'holds', [coded], options)) return;
  await insertHold(write, row);
}

export async function createHold(
  write: ShopWrite,
  request: HoldRequest,
): Promise<Hold> {
  const { db, shopId } = write;
  const { id, itemIds, name, until } = request;
  const known = await findHold(db, shopId, id);
  if (known) return known;

  await addNewPieces(write, request.newItems, itemIds);
  const offerFor = await shopPrices(write);
  const pieces = (await piecesOnSale(write, itemIds)).map(
    (piece): HeldPiece => {
      const { id: itemId, sku, title } = piece;
      const offer = offerFor(piece);
      const price = offerPrice(offer);
      return { itemId, sku, title, ...offer, price, saleId: null };
    },
  );
  await insertHold(write, {
    shopId,
    id,
    name,
    phone: request.phone ?? '',
    email: request.email ?? '',
    until,
    status: 'open',
    pieces: JSON.stringify(pieces),
    pendingSaleId: null,
    userId: write.userId,
    createdAt: write.now,
    closedAt: null,
    version: write.nextVersion(),
  });
  await setPiecesHeld(write, itemIds, id);
  return readHold(db, shopId, id);
}

export async function extendHold(
  write: ShopWrite,
  id: string,
  until: string,
): Promise<Hold> {
  const hold = await readHold(write.db, write.shopId, id);
  requireOpen(hold);
  await updateHold(write, id, { until });
  return { ...hold, until };
}

export async function releaseHold(write: ShopWrite, id: string): Promise<Hold> {
  const hold = await readHold(write.db, write.shopId, id);
  if (hold.status === 'released') return hold;
  requireOpen(hold);
  const changes = { status: 'released' as const, closedAt: write.now };
  await setPiecesHeld(write, hold.itemIds, null);
  await updateHold(write, id, changes);
  return { ...hold, ...changes };
}
