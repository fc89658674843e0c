import { sql } from 'kysely';

import { conflict, notFound } from '@consign/domain/api/refusal';
import type { ItemStatus } from '@consign/domain/items/schemas';
import type { SaleLine } from '@consign/domain/sales/schemas';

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

/** The cart's pieces in its order, or a refusal that names those that are gone. */
export async function piecesOnSale(
  write: ShopWrite,
  ids: readonly string[],
): Promise<Piece[]> {
  const rows = await write.db
    .selectFrom('items as i')
    .leftJoin('consignors as c', join =>
      join
        .onRef('c.shopId', '=', 'i.shopId')
        .onRef('c.id', '=', 'i.consignorId'),
    )
    .select([...columns.map(name => `i.${name}` as const), 'c.commissionPct'])
    .where('i.shopId', '=', write.shopId)
    .where('i.id', 'in', ids)
    .execute();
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

function updatePieces(write: ShopWrite, lines: readonly SaleLine[]) {
  return write.db
    .updateTable('items')
    .set({ updatedAt: write.now, version: write.nextVersion() })
    .where('shopId', '=', write.shopId)
    .where(
      'id',
      'in',
      lines.map(line => line.itemId),
    );
}

function priceOfEach(lines: readonly SaleLine[]) {
  const cases = lines.map(
    line => sql`when ${line.itemId} then cast(${line.price} as integer)`,
  );
  return sql<number>`case id ${sql.join(cases, sql` `)} end`;
}

/** Reserves or sells all of a sale's pieces, or fails the whole transaction. */
export async function claimPieces(
  write: ShopWrite,
  { id: saleId, lines }: { id: string; lines: readonly SaleLine[] },
  from: 'in_stock' | 'reserved',
  to: 'reserved' | 'sold',
): Promise<void> {
  const { numUpdatedRows } = await updatePieces(write, lines)
    .set({
      status: to,
      saleId,
      ...(to === 'sold' && {
        soldAt: write.now,
        soldPrice: priceOfEach(lines),
      }),
    })
    // As an expression, this keeps SQLite on the primary key, off the status index.
    .where(sql`status || ''`, '=', from)
    .$if(from === 'reserved', query => query.where('saleId', '=', saleId))
    .executeTakeFirstOrThrow();
  if (Number(numUpdatedRows) !== lines.length) {
    throw new Error(`Sale ${saleId} does not hold all of its pieces`);
  }
}

export async function releasePieces(
  write: ShopWrite,
  saleId: string,
  lines: readonly SaleLine[],
): Promise<void> {
  await updatePieces(write, lines)
    .set({ status: 'in_stock', saleId: null, soldAt: null, soldPrice: null })
    .where('saleId', '=', saleId)
    .execute();
}
