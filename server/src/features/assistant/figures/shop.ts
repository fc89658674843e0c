import { type RawBuilder, sql } from 'kysely';

import type { MeasureOf, Period, Query } from '@consign/domain/assistant/query';
import type { Tally } from '@consign/domain/assistant/tallies';
import { addDays, dayStart } from '@consign/domain/time/shop-time';

import { runningReport } from '../../drawer/report';
import { countOrdersToReceive } from '../../marketplace/todo';
import { countParcelsReady } from '../../parcels/todo';
import { Scan } from '../copies/scan';
import { pieces } from '../copies/sources';
import type { Scope } from '../scope';

async function addUp(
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

const createdIn = ({ shop }: Scope, period: Period | null) =>
  period
    ? sql`created_at >= ${dayStart(period.from, shop.timeZone)}
        and created_at < ${dayStart(addDays(period.to, 1), shop.timeZone)}`
    : sql`true`;

async function labelsToReprint(scope: Scope) {
  let count = 0;
  await new Scan(scope, pieces)
    .keep('status', status => status === 'in_stock')
    .keep('labelIsOld', Boolean)
    .run(() => (count += 1));
  return count;
}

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
