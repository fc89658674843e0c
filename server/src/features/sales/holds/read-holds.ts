import { notFound } from '@consign/domain/api/refusal';
import { holdsReasons } from '@consign/domain/holds/reasons';
import type {
  Deposit,
  HeldPiece,
  Hold,
  HoldStatus,
} from '@consign/domain/holds/schemas';
import { sum } from '@consign/domain/money/arithmetic';
import { compactCode } from '@consign/domain/sales/codes';

import { batches } from '../../../db/batches';
import { findRow } from '../../../db/find-row';
import type { Db } from '../../../db/tables';

import type { HoldRow } from './tables';

async function depositsByHold(db: Db, shopId: string, holdIds: string[]) {
  const byHold = new Map<string | null, Deposit[]>(holdIds.map(id => [id, []]));
  for (const ids of batches(holdIds)) {
    const rows = await db
      .selectFrom('vouchers as v')
      .innerJoin('creditNotes as n', join =>
        join.onRef('n.shopId', '=', 'v.shopId').onRef('n.code', '=', 'v.code'),
      )
      .select(['v.holdId', 'v.id', 'v.saleId', 'v.amount'])
      .select(['n.code', 'n.balance', 'n.createdAt as paidAt'])
      .where('v.shopId', '=', shopId)
      .where('v.holdId', 'in', ids)
      .where('v.state', '=', 'issued')
      .orderBy('n.createdAt')
      .orderBy('v.id')
      .execute();
    for (const { holdId, ...deposit } of rows)
      byHold.get(holdId)?.push(deposit);
  }
  return byHold;
}

export async function toHolds(
  db: Db,
  shopId: string,
  rows: readonly HoldRow[],
): Promise<Hold[]> {
  const ids = rows.map(row => row.id);
  const byHold = await depositsByHold(db, shopId, ids);
  return rows.map(({ shopId: _, version, ...row }) => {
    const pieces = JSON.parse(row.pieces) as HeldPiece[];
    const left = pieces.filter(piece => piece.saleId === null);
    const deposits = byHold.get(row.id) ?? [];
    return {
      ...row,
      pieces,
      itemIds: left.map(piece => piece.itemId),
      total: sum(left.map(piece => piece.price)),
      deposits,
      deposited: sum(deposits.map(deposit => deposit.balance)),
    };
  });
}

export async function findHold(
  db: Db,
  shopId: string,
  id: string,
): Promise<Hold | undefined> {
  const row = await findRow(db, 'holds', shopId, id);
  return row && (await toHolds(db, shopId, [row]))[0];
}

export async function readHold(
  db: Db,
  shopId: string,
  id: string,
): Promise<Hold> {
  const hold = await findHold(db, shopId, id);
  if (!hold) throw notFound(holdsReasons.notFound());
  return hold;
}

export async function listHolds(
  db: Db,
  shopId: string,
  filter: { status: HoldStatus; code?: string; limit: number },
): Promise<Hold[]> {
  const { status, code, limit } = filter;
  const all = db.selectFrom('holds').selectAll().where('shopId', '=', shopId);
  const listed = all.where('status', '=', status).limit(limit);
  const query = code
    ? all.where('code', '=', compactCode(code))
    : status === 'open'
      ? listed.orderBy('until').orderBy('createdAt')
      : listed.orderBy('closedAt', 'desc');
  return toHolds(db, shopId, await query.execute());
}

export async function countOverdueHolds(
  db: Db,
  shopId: string,
  today: string,
): Promise<number> {
  const { count } = await db
    .selectFrom('holds')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('shopId', '=', shopId)
    .where('status', '=', 'open')
    .where('until', '<', today)
    .executeTakeFirstOrThrow();
  return count;
}
