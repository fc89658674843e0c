import { badInput, conflict, notFound } from '@consign/domain/api/refusal';
import { isOnShelf } from '@consign/domain/items/give-back';
import type { Item } from '@consign/domain/items/schemas';
import { popUpsReasons } from '@consign/domain/pop-ups/reasons';
import { statusOn } from '@consign/domain/pop-ups/rules';
import type {
  PopUp,
  PopUpPiece,
  PopUpRequest,
  PopUpStatus,
} from '@consign/domain/pop-ups/schemas';
import { shopDay } from '@consign/domain/time/shop-time';

import type { Context } from '../../context';
import { type ShopWrite, writeShop } from '../../db/shop-write';
import type { Db } from '../../db/tables';
import { readItems } from '../items/rows';

import { lendPieces, takeBackPieces } from './move-pieces';
import type { PopUpRow } from './tables';

/** The pop-ups that a shop lends to or hosts, or one of them. */
export function findPopUps(
  db: Db,
  shopId: string,
  id?: string,
): Promise<PopUp[]> {
  return db
    .selectFrom('popUps as p')
    .innerJoin('shops as host', 'host.id', 'p.shopId')
    .innerJoin('shops as lender', 'lender.id', 'p.lenderId')
    .select([
      'p.id',
      'p.lenderId',
      'lender.name as lenderName',
      'p.shopId as hostId',
      'host.name as hostName',
      'p.fromDay as from',
      'p.toDay as to',
      'p.status',
      'p.pieces',
      'p.piecesOut as out',
      'p.piecesSold as sold',
      'p.relabelled',
    ])
    .where(row =>
      row.or([row('p.shopId', '=', shopId), row('p.lenderId', '=', shopId)]),
    )
    .$if(id !== undefined, query => query.where('p.id', '=', id ?? ''))
    .orderBy('p.createdAt', 'desc')
    .limit(100)
    .execute();
}

export async function readPopUp(
  db: Db,
  shopId: string,
  id: string,
): Promise<PopUp> {
  const [found] = await findPopUps(db, shopId, id);
  if (!found) throw notFound(popUpsReasons.notFound());
  return found;
}

/** By the lender's records, in the order chosen. */
export async function readPopUpPieces(
  db: Db,
  popUp: PopUp,
): Promise<PopUpPiece[]> {
  const { itemIds } = await db
    .selectFrom('popUps')
    .select('itemIds')
    .where(eb => eb.and({ shopId: popUp.hostId, id: popUp.id }))
    .executeTakeFirstOrThrow();
  const ids = JSON.parse(itemIds) as string[];
  const pieces = await readItems(db, popUp.lenderId, ids);
  function stateOf(piece: Item): PopUpPiece['state'] {
    if (piece.popUpId === popUp.id)
      return piece.status === 'sold' ? 'sold' : 'there';
    return popUp.status === 'planned' &&
      (isOnShelf(piece) || piece.status === 'reserved')
      ? 'planned'
      : 'not_there';
  }
  return ids
    .flatMap(id => pieces.get(id) ?? [])
    .map(piece => ({
      id: piece.id,
      sku: piece.sku,
      title: piece.title,
      salePrice: piece.salePrice,
      state: stateOf(piece),
    }));
}

/** Moves a pop-up on to a status, with its pieces. It never goes back. */
export async function advancePopUp(
  host: ShopWrite,
  id: string,
  status: PopUpStatus,
): Promise<void> {
  const key = { shopId: host.shopId, id };
  const row = await host.db
    .selectFrom('popUps')
    .selectAll()
    .where(eb => eb.and(key))
    .executeTakeFirstOrThrow();
  let moved: Partial<PopUpRow>;
  if (status === 'ended') moved = await takeBackPieces(host, row);
  else if (status === 'open' && row.status === 'planned')
    moved = await lendPieces(host, row);
  else return;
  await host.db
    .updateTable('popUps')
    .set({ ...moved, status })
    .where(eb => eb.and(key))
    .execute();
}

async function checkNotPromised(
  { db, shopId }: ShopWrite,
  { from, to }: PopUpRequest,
  pieces: Map<string, Item>,
): Promise<void> {
  const overlapping = await db
    .selectFrom('popUps')
    .select(['itemIds', 'fromDay as from', 'toDay as to'])
    .where('lenderId', '=', shopId)
    .where('status', '=', 'planned')
    .where('fromDay', '<=', to)
    .where('toDay', '>=', from)
    .execute();
  for (const { itemIds, ...days } of overlapping) {
    const [piece] = (JSON.parse(itemIds) as string[]).flatMap(
      id => pieces.get(id) ?? [],
    );
    if (piece)
      throw conflict(
        'item_unavailable',
        popUpsReasons.promised({ title: piece.title, ...days }),
        { itemIds: [piece.id] },
      );
  }
}

export async function planPopUp(
  lender: ShopWrite,
  request: PopUpRequest,
): Promise<void> {
  const { db } = lender;
  const { id, from, to, itemIds } = request;
  const host = lender.other(request.hostId);
  if ((await findPopUps(db, lender.shopId, id)).length > 0) return;
  if ((await findPopUps(db, host.shopId, id)).length > 0)
    throw conflict('id_taken', popUpsReasons.idTaken());
  const status = statusOn(host.today, from, to);
  if (status === 'ended') throw badInput(popUpsReasons.over());
  const pieces = await readItems(db, lender.shopId, itemIds);
  if (pieces.size < itemIds.length) throw notFound(popUpsReasons.noPiece());
  const held = [...pieces.values()].find(piece => !isOnShelf(piece));
  if (held) {
    throw conflict(
      'item_unavailable',
      popUpsReasons.notLendable({ title: held.title }),
      { itemIds: [held.id] },
    );
  }
  await checkNotPromised(lender, request, pieces);
  await db
    .insertInto('popUps')
    .values({
      shopId: host.shopId,
      id,
      lenderId: lender.shopId,
      fromDay: from,
      toDay: to,
      status: 'planned',
      itemIds: JSON.stringify(itemIds),
      pieces: itemIds.length,
      piecesOut: 0,
      piecesSold: 0,
      relabelled: 0,
      createdAt: lender.now,
    })
    .execute();
  await advancePopUp(host, id, status);
}

/** Opens and ends pop-ups by their dates, and brings home pieces refunded after the end. */
export async function followDates(ctx: Context): Promise<void> {
  const unfinished = await ctx.db
    .selectFrom('popUps as p')
    .innerJoin('shops', 'shops.id', 'p.shopId')
    .select([
      'p.shopId',
      'p.id',
      'p.status',
      'p.fromDay',
      'p.toDay',
      'shops.timeZone',
    ])
    .select(outer =>
      outer
        .selectFrom('members as here')
        .innerJoin('members as there', 'there.userId', 'here.userId')
        .select('here.userId')
        .whereRef('here.shopId', '=', 'p.shopId')
        .whereRef('there.shopId', '=', 'p.lenderId')
        .where('here.role', '=', 'owner')
        .where('there.role', '=', 'owner')
        .limit(1)
        .as('ownerOfBoth'),
    )
    .where(row =>
      row.or([row('p.status', '!=', 'ended'), row('p.piecesOut', '>', 0)]),
    )
    // Pieces come home from one pop-up before the next day's takes them.
    .orderBy('p.toDay')
    .execute();
  for (const row of unfinished) {
    // An owner who is removed from the lender does not keep its stock.
    const status =
      row.status === 'ended' || row.ownerOfBoth === null
        ? 'ended'
        : statusOn(shopDay(ctx.now(), row.timeZone), row.fromDay, row.toDay);
    if (status === row.status && status !== 'ended') continue;
    await writeShop(ctx, row, host => advancePopUp(host, row.id, status)).catch(
      (err: unknown) => ctx.log.error({ err }, 'Could not move a pop-up on'),
    );
  }
}
