import { conflict } from '@consign/domain/api/refusal';
import { consignorsReasons } from '@consign/domain/consignors/reasons';
import type { Adjustment } from '@consign/domain/consignors/schemas';
import { entryState } from '@consign/domain/ledger/rules';
import type { LedgerEntry } from '@consign/domain/ledger/schemas';

import type { Context } from '../../context';
import { findRow } from '../../db/find-row';
import type { ShopWrite } from '../../db/shop-write';
import type { Db } from '../../db/tables';
import { todayIn } from '../accounts/shops';

import { readConsignor } from './consignors';

export interface LedgerScope {
  shopId: string;
  consignorId: string;
  today: string;
}

/** Refuses a consignor who is not this shop's. */
export async function ledgerScope(
  ctx: Context,
  shopId: string,
  consignorId: string,
): Promise<LedgerScope> {
  await readConsignor(ctx.db, shopId, consignorId);
  return { shopId, consignorId, today: await todayIn(ctx, shopId) };
}

const entriesOf = (db: Db, { shopId, consignorId }: LedgerScope) =>
  db
    .selectFrom('ledgerEntries')
    .select([
      'id',
      'kind',
      'consignorId',
      'saleId',
      'itemId',
      'sku',
      'title',
      'price',
      'amount',
      'day',
      'dueDate',
      'payoutId',
      'createdAt',
    ])
    .where('shopId', '=', shopId)
    .where('consignorId', '=', consignorId);

const withStates = (rows: Omit<LedgerEntry, 'state'>[], today: string) =>
  rows.map(row => ({
    ...row,
    saleId: row.saleId || null,
    itemId: row.itemId || null,
    state: entryState(row, today),
  }));

/** Unpaid and due, oldest first. */
export async function dueEntries(
  db: Db,
  scope: LedgerScope,
): Promise<LedgerEntry[]> {
  const rows = await entriesOf(db, scope)
    .where('payoutId', 'is', null)
    .where('dueDate', '<=', scope.today)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  return withStates(rows, scope.today);
}

export async function latestEntries(
  db: Db,
  scope: LedgerScope,
  { limit, offset }: { limit: number; offset: number },
): Promise<{ entries: LedgerEntry[]; more: boolean }> {
  const rows = await entriesOf(db, scope)
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .limit(limit + 1)
    .offset(offset)
    .execute();
  return {
    entries: withStates(rows.slice(0, limit), scope.today),
    more: rows.length > limit,
  };
}

/** Adds an opening balance or an adjustment, once for each id. The caller checks that the owner asks. */
export async function adjustBalance(
  { db, shopId, today, now }: ShopWrite,
  consignorId: string,
  { id, kind, amount, reason }: Adjustment,
): Promise<void> {
  if (await findRow(db, 'ledgerEntries', shopId, id)) return;
  const opened =
    kind === 'opening' &&
    (await entriesOf(db, { shopId, consignorId, today })
      .where('kind', '=', kind)
      .executeTakeFirst());
  if (opened)
    throw conflict('already_opened', consignorsReasons.alreadyOpened());
  await db
    .insertInto('ledgerEntries')
    .values({
      shopId,
      id,
      kind,
      consignorId,
      saleId: '',
      itemId: '',
      sku: '',
      title: reason,
      price: 0,
      amount,
      day: today,
      dueDate: today,
      payoutId: null,
      createdAt: now,
    })
    .execute();
}
