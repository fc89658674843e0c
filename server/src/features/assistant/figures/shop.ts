import { sql } from 'kysely';

import type { MeasureOf, Query } from '@consign/domain/assistant/query';
import { type Tally, totalOf } from '@consign/domain/assistant/tallies';

import { runningReport } from '../../drawer/report';
import { countOrdersToReceive } from '../../marketplace/todo';
import { countParcelsReady } from '../../parcels/todo';
import type { Scope } from '../scope';

import { createdIn } from './pieces';
import { type Condition, tallyRows } from './sql-parts';

const addUp = async (
  scope: Scope,
  table: string,
  where: Condition,
  top = 'count(*)',
) => totalOf(await tallyRows(scope, { table, where, top, per: '0' })).top;

const figures: Record<
  MeasureOf<'shop'>,
  (scope: Scope, query: Query) => Promise<number>
> = {
  consignorCount: async ({ names }) => names.consignor.length,
  lotCount: (scope, { period }) =>
    addUp(scope, 'lots', createdIn(scope, period)),
  lotTotal: (scope, { period }) =>
    addUp(scope, 'lots', createdIn(scope, period), 'sum(total_cost)'),
  drawerCash: async ({ db, shop }) =>
    (await runningReport(db, shop)).expectedCash,
  pendingSales: scope =>
    addUp(scope, 'sales', sql`status = 'pending' and status <> 'paid'`),
  piecesReserved: scope => addUp(scope, 'items', sql`status = 'reserved'`),
  labelsToReprint: scope =>
    addUp(
      scope,
      'items',
      sql`status = 'in_stock' and label_printed_price <> sale_price`,
    ),
  ordersToReceive: ({ db, shop }) => countOrdersToReceive(db, shop.id),
  parcelsReady: ({ db, shop }) => countParcelsReady(db, shop.id),
};

export async function shopTallies(
  scope: Scope,
  query: Query,
): Promise<Tally[]> {
  const top = await figures[query.measure as MeasureOf<'shop'>](scope, query);
  return [{ key: '', label: '', top, per: 0 }];
}
