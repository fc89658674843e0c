import { sql } from 'kysely';

import { badInput, conflict, notFound } from '@consign/domain/api/refusal';
import type { Item, ItemDraft } from '@consign/domain/items/schemas';
import type { Reason } from '@consign/domain/language/reason';
import { salesReasons } from '@consign/domain/sales/reasons';
import type { SaleLine, SaleRecord } from '@consign/domain/sales/schemas';

import { type Params, prepared } from '../../db/prepared';
import type { ShopWrite } from '../../db/shop-write';
import { toPastPrices } from '../items/rows';
import { saveItems } from '../items/save-items';
import type { ItemRow } from '../items/tables';
import { lenderOf } from '../pop-ups/lent-sales';

import { readHold } from './holds/read-holds';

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
  'offSaleReason',
  'saleId',
  'holdId',
  'pastPrices',
  'createdAt',
  'depositedOn',
  'commissionPct',
] as const;

/** Its `commissionPct` is the one that applies, and null on the shop's own. */
export type Piece = Pick<Item, (typeof columns)[number]>;

const whyGone = {
  to_receive: salesReasons.pieceToReceive,
  sold: salesReasons.pieceSold,
  returned: salesReasons.pieceGivenBack,
  merged: salesReasons.pieceMerged,
  written_off: salesReasons.pieceWrittenOff,
};

async function whyNotOnSale(write: ShopWrite, piece: Piece): Promise<Reason> {
  const { title, status, offSaleReason, holdId } = piece;
  if (status !== 'reserved' && status !== 'in_stock') {
    return whyGone[status]({ title });
  }
  if (offSaleReason === 'lent') return salesReasons.pieceLent({ title });
  if (offSaleReason !== 'held') return salesReasons.pieceBeingPaid({ title });
  const { name } = await readHold(write.db, write.shopId, holdId ?? '');
  return salesReasons.pieceHeld({ title, name });
}

/** Brings in the pieces that were made at the till. No plan limit applies. */
export async function addNewPieces(
  write: ShopWrite,
  drafts: readonly ItemDraft[] | undefined,
  inCart: readonly string[],
): Promise<void> {
  if (!drafts?.length) return;
  if (drafts.some(draft => !inCart.includes(draft.id))) {
    throw badInput(salesReasons.newPieceOffSale());
  }
  await saveItems(write, drafts, { waiveLimit: true, createOnly: true });
}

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
    piece.commissionPct ??= commissionPct;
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
      .select([
        ...columns.map(name => `i.${name}` as const),
        'c.commissionPct as usualPct',
      ])
      .where('i.shopId', '=', value('shopId'))
      .where(among('i.id', 'ids')),
);

/**
 * The cart's pieces in its order, or a refusal that lists those that are gone.
 * Those on hold are on sale only to the sale that collects it.
 */
export async function piecesOnSale(
  write: ShopWrite,
  ids: readonly string[],
  collectedHoldId?: string,
): Promise<Piece[]> {
  const { rows } = await selectPieces(write.db, { shopId: write.shopId, ids });
  const byId = new Map<string, Piece>();
  for (const row of rows) {
    const { consignorId, popUpId, commissionPct, usualPct } = row;
    const terms = {
      pastPrices: toPastPrices(row.pastPrices),
      commissionPct: consignorId
        ? (commissionPct ?? (popUpId ? null : usualPct))
        : null,
    };
    byId.set(row.id, Object.assign(row, terms));
  }
  const pieces = ids.flatMap(id => byId.get(id) ?? []);
  if (pieces.length < ids.length) throw notFound(salesReasons.pieceNotFound());
  const gone = pieces.filter(
    ({ status, offSaleReason, holdId }) =>
      status !== 'in_stock' &&
      !(offSaleReason === 'held' && holdId === collectedHoldId),
  );
  const [first] = gone;
  if (!first) return withLendersTerms(write, pieces);
  const items = gone.map(
    ({ id, title, status, offSaleReason, saleId, holdId }) => ({
      itemId: id,
      title,
      status,
      offSaleReason,
      saleId,
      holdId,
    }),
  );
  throw conflict('item_unavailable', await whyNotOnSale(write, first), {
    items,
  });
}

type Claim = Pick<
  ItemRow,
  'shopId' | 'id' | 'status' | 'soldAt' | 'soldPrice' | 'updatedAt' | 'version'
> & {
  saleId: string;
  offSaleReason: 'being_paid' | null;
  collectedHoldId: string | null;
};

const updateClaimed = prepared((db, { value }: Params<Claim>) =>
  db
    .updateTable('items')
    .set({
      status: value('status'),
      offSaleReason: value('offSaleReason'),
      holdId: null,
      saleId: value('saleId'),
      soldAt: value('soldAt'),
      soldPrice: value('soldPrice'),
      updatedAt: value('updatedAt'),
      version: value('version'),
    })
    .where('shopId', '=', value('shopId'))
    .where('id', '=', value('id'))
    .where(
      sql<boolean>`(status = 'in_stock' or (status = 'reserved' and
        (sale_id = ${value('saleId')} or hold_id = ${value('collectedHoldId')})))`,
    ),
);

const touched = (write: ShopWrite) => ({
  updatedAt: write.now,
  version: write.nextVersion(),
});

/** Reserves or sells all of a sale's pieces, or fails the whole transaction. */
export async function claimPieces(
  write: ShopWrite,
  { id: saleId, lines, holdId }: SaleRecord,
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
      offSaleReason: sold ? null : 'being_paid',
      collectedHoldId: holdId,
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
  if (lines.length === 0) return;
  const ids = lines.map(line => line.itemId);
  await write.db
    .updateTable('items')
    .set({
      status: 'in_stock',
      offSaleReason: null,
      saleId: null,
      soldAt: null,
      soldPrice: null,
    })
    .set(touched(write))
    .where('shopId', '=', write.shopId)
    .where('id', 'in', ids)
    .where('saleId', '=', saleId)
    .execute();
}
