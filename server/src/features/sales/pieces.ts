import { sql } from 'kysely';

import { conflict, notFound } from '@consign/domain/api/refusal';
import type { ItemStatus } from '@consign/domain/items/schemas';
import type { SaleLine } from '@consign/domain/sales/schemas';

import { type Params, prepared } from '../../db/prepared';
import type { ShopWrite } from '../../db/shop-write';
import type { ItemRow } from '../items/tables';
import { lenderOf } from '../pop-ups/lent-sales';

const columns = [
  'id',
  'sku',
  'title',
  'brand',
  'size',
  'condition',
  'salePrice',
  'purchasePrice',
  'vatScheme',
  'consignorId',
  'popUpId',
  'status',
  'saleId',
] as const;

export type Piece = Pick<ItemRow, (typeof columns)[number]> & {
  commissionPct: number | null;
};

const whyGone: Record<Exclude<ItemStatus, 'in_stock'>, string> = {
  to_receive: 'has not been received yet',
  reserved: 'is held by a sale that is being paid',
  sold: 'is already sold',
  returned: 'was given back',
  written_off: 'was written off',
  merged: 'was merged into another piece',
};

/** The consignor of a piece lent to a pop-up is known to the lender only. */
async function withLendersTerms(write: ShopWrite, pieces: Piece[]) {
  for (const piece of pieces) {
    if (!piece.popUpId || !piece.consignorId) continue;
    const lender = await lenderOf(write, piece.popUpId);
    const { commissionPct } = await write.db
      .selectFrom('consignors')
      .select('commissionPct')
      .where('shopId', '=', lender.shopId)
      .where('id', '=', piece.consignorId)
      .executeTakeFirstOrThrow();
    piece.commissionPct = commissionPct;
  }
  return pieces;
}

const selectPieces = prepared(
  (db, { value, among }: Params<{ shopId: string; ids: readonly string[] }>) =>
    db
      .selectFrom('items as i')
      .leftJoin('consignors as c', join =>
        join
          .onRef('c.shopId', '=', 'i.shopId')
          .onRef('c.id', '=', 'i.consignorId'),
      )
      .select([...columns.map(name => `i.${name}` as const), 'c.commissionPct'])
      .where('i.shopId', '=', value('shopId'))
      .where(among('i.id', 'ids')),
);

/** The cart's pieces in its order, or a refusal that names those that are gone. */
export async function piecesOnSale(
  write: ShopWrite,
  ids: readonly string[],
): Promise<Piece[]> {
  const { rows } = await selectPieces(write.db, { shopId: write.shopId, ids });
  const byId = new Map(rows.map(row => [row.id, row]));
  const pieces = ids.flatMap(id => byId.get(id) ?? []);
  if (pieces.length < ids.length) throw notFound('piece');
  const gone = pieces.flatMap(({ id, title, status, saleId }) =>
    status === 'in_stock' ? [] : { itemId: id, title, status, saleId },
  );
  if (gone.length === 0) return withLendersTerms(write, pieces);
  const reasons = gone
    .slice(0, 3)
    .map(({ title, status }) => `${title} ${whyGone[status]}.`);
  throw conflict('item_unavailable', reasons.join(' '), { items: gone });
}

type Claim = Pick<
  ItemRow,
  'shopId' | 'id' | 'status' | 'soldAt' | 'soldPrice' | 'updatedAt' | 'version'
> & { saleId: string };

const updateClaimed = prepared((db, { value }: Params<Claim>) =>
  db
    .updateTable('items')
    .set({
      status: value('status'),
      saleId: value('saleId'),
      soldAt: value('soldAt'),
      soldPrice: value('soldPrice'),
      updatedAt: value('updatedAt'),
      version: value('version'),
    })
    .where('shopId', '=', value('shopId'))
    .where('id', '=', value('id'))
    .where(
      sql<boolean>`(status = 'in_stock' or (status = 'reserved' and sale_id = ${value('saleId')}))`,
    ),
);

const touched = (write: ShopWrite) => ({
  updatedAt: write.now,
  version: write.nextVersion(),
});

/** Reserves or sells all of a sale's pieces, or fails the whole transaction. */
export async function claimPieces(
  write: ShopWrite,
  { id: saleId, lines }: { id: string; lines: readonly SaleLine[] },
  status: 'reserved' | 'sold',
): Promise<void> {
  const sold = status === 'sold';
  const soldAt = sold ? write.now : null;
  const { updatedAt, version } = touched(write);
  for (const { itemId, price } of lines) {
    const { numAffectedRows } = await updateClaimed(write.db, {
      shopId: write.shopId,
      id: itemId,
      status,
      saleId,
      soldAt,
      soldPrice: sold ? price : null,
      updatedAt,
      version,
    });
    if (!numAffectedRows) {
      throw new Error(`Sale ${saleId} does not hold all of its pieces`);
    }
  }
}

export async function releasePieces(
  write: ShopWrite,
  saleId: string,
  lines: readonly SaleLine[],
): Promise<void> {
  const ids = lines.map(line => line.itemId);
  await write.db
    .updateTable('items')
    .set({ status: 'in_stock', saleId: null, soldAt: null, soldPrice: null })
    .set(touched(write))
    .where('shopId', '=', write.shopId)
    .where('id', 'in', ids)
    .where('saleId', '=', saleId)
    .execute();
}
