import { userLabel } from '@consign/domain/accounts/schemas';
import { conflict, forbidden } from '@consign/domain/api/refusal';
import { drawerReasons } from '@consign/domain/drawer/reasons';
import type { CashMove, CashMoveRequest } from '@consign/domain/drawer/schemas';

import type { ShopWrite } from '../../db/shop-write';
import { readUser } from '../accounts/users';
import { appendToJournal } from '../journal/append';
import { currentDrawer, openDrawer } from '../sales/open-drawer';

import { runningReport } from './report';
import { cashHasMoved } from './todo';

export async function writerName(write: ShopWrite): Promise<string> {
  const { db, shopId, userId } = write;
  return userId ? userLabel(await readUser(db, { shopId, userId })) : '';
}

async function addMove(
  write: ShopWrite,
  move: Pick<CashMove, 'id' | 'kind' | 'amount' | 'reason'>,
) {
  const known = await write.db
    .selectFrom('cashMoves')
    .select('id')
    .where('shopId', '=', write.shopId)
    .where('id', '=', move.id)
    .executeTakeFirst();
  if (known) return;
  if (move.kind === 'out') {
    const expected = (await runningReport(write.db, write.shop)).expectedCash;
    if (-move.amount > expected)
      throw conflict(
        'too_little_cash',
        drawerReasons.tooLittleCash({ expected }),
      );
  }
  write.nextVersion();
  const drawerId = await openDrawer(write);
  const userName = await writerName(write);
  const made = { shopId: write.shopId, createdAt: write.now };
  await write.db
    .insertInto('cashMoves')
    .values({ ...move, ...made, drawerId, userName })
    .execute();
}

export const moveCash = (
  write: ShopWrite,
  { amount, ...move }: CashMoveRequest,
): Promise<void> =>
  addMove(write, { ...move, amount: move.kind === 'in' ? amount : -amount });

/** Takes a consignor's payout out of the drawer, once for each id. */
export const payOutCash = (
  write: ShopWrite,
  { id, amount, reason }: Pick<CashMove, 'id' | 'amount' | 'reason'>,
): Promise<void> =>
  addMove(write, { id, kind: 'payout', amount: -amount, reason });

/** A changed float changes the expected cash, so the journal keeps a trace of it. */
export async function setFloat(
  write: ShopWrite,
  amount: number,
  byOwner: boolean,
): Promise<void> {
  const { openingFloat } = await currentDrawer(write.db, write.shop);
  if (amount === openingFloat) return;
  if (!byOwner && (await cashHasMoved(write.db, write.shopId))) {
    throw forbidden(drawerReasons.floatIsOwners());
  }
  write.nextVersion();
  const id = await openDrawer(write);
  await write.db
    .updateTable('drawers')
    .set({ openingFloat: amount })
    .where('shopId', '=', write.shopId)
    .where('id', '=', id)
    .execute();
  const details = { from: openingFloat, to: amount };
  await appendToJournal(write, { kind: 'float', details });
}
