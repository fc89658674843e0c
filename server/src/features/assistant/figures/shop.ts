import { type RawBuilder, sql } from 'kysely';

import type { MeasureOf, Period, Query } from '@consign/domain/assistant/query';
import type { Tally } from '@consign/domain/assistant/tallies';
import { sum } from '@consign/domain/money/arithmetic';
import { addDays, dayStart } from '@consign/domain/time/shop-time';

import { runningReport } from '../../drawer/report';
import { countOrdersToReceive } from '../../marketplace/todo';
import { countParcelsReady } from '../../parcels/todo';
import type { Scope } from '../scope';

import { pieceRows } from './pieces';
import { addUp } from './slices';

async function totalIn(
  { db, shop }: Scope,
  table: string,
  where: RawBuilder<unknown>,
  figure = 'count(*)',
) {
  const { rows } = await sql<{ value: number | null }>`
    select ${sql.raw(figure)} as value from ${sql.raw(table)}
    where shop_id = ${shop.id} and ${where}`.execute(db);
  return rows[0]?.value ?? 0;
}

export const createdIn = (
  { shop }: Scope,
  period: Period | null,
): RawBuilder<boolean> =>
  period
    ? sql`created_at >= ${dayStart(period.from, shop.timeZone)}
        and created_at < ${dayStart(addDays(period.to, 1), shop.timeZone)}`
    : sql`true`;

async function labelsToReprint(scope: Scope) {
  const rows = await pieceRows(scope, {
    measure: 'stockCount',
    period: null,
    filters: {},
  });
  const sums = await addUp(scope, rows, {
    keys: [],
    top: sql`count(case when label_printed_price <> sale_price
      or (label_printed_price is not null and label_printed_size <> size) then 1 end)`,
    per: sql`0`,
  });
  return sum(sums.map(({ top }) => top));
}

const figures: Record<
  MeasureOf<'shop'>,
  (scope: Scope, query: Query) => Promise<number>
> = {
  consignorCount: async ({ names }) => names.consignor.length,
  lotCount: (scope, { period }) =>
    totalIn(scope, 'lots', createdIn(scope, period)),
  lotTotal: (scope, { period }) =>
    totalIn(scope, 'lots', createdIn(scope, period), 'sum(total_cost)'),
  drawerCash: async ({ db, shop }) =>
    (await runningReport(db, shop)).expectedCash,
  pendingSales: scope =>
    totalIn(scope, 'sales', sql`status = 'pending' and status <> 'paid'`),
  piecesReserved: scope => totalIn(scope, 'items', sql`status = 'reserved'`),
  labelsToReprint,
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
