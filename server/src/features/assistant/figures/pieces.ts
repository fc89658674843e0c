import { setImmediate as letOthersRun } from 'node:timers/promises';

import { sql } from 'kysely';

import {
  type Filters,
  type Grouping,
  type MeasureOf,
  measures,
  type Period,
  type Query,
} from '@consign/domain/assistant/query';
import type { Tally } from '@consign/domain/assistant/tallies';
import { fold } from '@consign/domain/text/words';
import { daysBetween, unitAround } from '@consign/domain/time/calendar';
import { addDays, dayStart, shopDay } from '@consign/domain/time/shop-time';

import type { Scope } from '../scope';
import { supplierSpellings } from '../shop-names';

import {
  allOf,
  type Condition,
  instantKey,
  oneOf,
  onShopClock,
  pieceConditions,
  pieceKeys,
  tallyRows,
  within,
} from './sql-parts';

const COST = 'sum(case when consignor_id is null then purchase_price end)';

/** `top`, then `per`. */
const sums: Record<
  Exclude<MeasureOf<'stock' | 'entries'>, 'stockAge'>,
  [string, string]
> = {
  stockCount: ['count(*)', 'count(*)'],
  stockValue: ['sum(sale_price)', 'count(*)'],
  stockCost: [COST, 'count(case when consignor_id is null then 1 end)'],
  stockAveragePrice: ['sum(sale_price)', 'count(*)'],
  piecesEntered: ['count(*)', 'count(*)'],
  piecesBought: ['count(*)', 'count(*)'],
  purchases: [COST, 'count(*)'],
  averagePurchase: [COST, 'count(purchase_price)'],
};

const SUPPLIER =
  '(select supplier from lots where lots.shop_id = items.shop_id and lots.id = items.lot_id)';

export function createdIn(
  { shop }: Scope,
  days: Partial<Period> | null,
): Condition {
  return allOf([
    days?.from && sql`created_at >= ${dayStart(days.from, shop.timeZone)}`,
    days?.to &&
      sql`created_at < ${dayStart(addDays(days.to, 1), shop.timeZone)}`,
  ]);
}

async function filterConditions(
  scope: Scope,
  filters: Filters,
): Promise<Condition> {
  const { db, shop, today } = scope;
  const { age, supplier } = filters;
  const daysAgo = (days?: number) =>
    days === undefined ? undefined : addDays(today, -days);
  const spellings =
    supplier &&
    (await supplierSpellings(db, shop.id)).filter(({ id }) =>
      supplier.some(named => named.id === id),
    );
  return allOf([
    pieceConditions(shop.id, 'items', filters),
    within('sale_price', filters.price),
    age && createdIn(scope, { from: daysAgo(age.max), to: daysAgo(age.min) }),
    spellings &&
      sql`lot_id in (select id from lots where shop_id = ${shop.id} and ${oneOf(
        'supplier',
        spellings.map(({ name }) => name),
      )})`,
    filters.marketplace && sql`source = 'marketplace'`,
  ]);
}

export const inStock = async (
  scope: Scope,
  filters: Filters,
): Promise<Condition> =>
  allOf([sql`status = 'in_stock'`, await filterConditions(scope, filters)]);

/** Which of `items` a query is about. */
export async function itemConditions(
  scope: Scope,
  { measure, period, filters }: Query,
): Promise<Condition> {
  const notBorrowed = sql`(pop_up_id is null or pop_up_id not in (select id from pop_ups where shop_id = ${scope.shop.id}))`;
  // As in the accountant's file, a piece at a pop-up is still its lender's.
  if (measure === 'stockCost') {
    return allOf([
      sql`status in ('in_stock', 'reserved') and (status = 'in_stock' or pop_up_id is not null) and ${notBorrowed}`,
      await filterConditions(scope, filters),
    ]);
  }
  if (measures[measure].source === 'stock') return inStock(scope, filters);
  return allOf([
    sql`status <> 'merged'`,
    measure !== 'piecesEntered' && sql`consignor_id is null and ${notBorrowed}`,
    createdIn(scope, period),
    await filterConditions(scope, filters),
  ]);
}

/** Days in stock, added up from how many pieces were entered on each day. */
async function ageTallies(
  scope: Scope,
  where: Condition,
  key = `''`,
): Promise<Tally[]> {
  const both = `${instantKey('created_at', scope)} || '|' || coalesce(${key}, '')`;
  const rows = await tallyRows(scope, {
    table: 'items',
    where,
    top: 'count(*)',
    per: 'count(*)',
    key: both,
  });
  const split = rows.map(row => ({
    ...row,
    key: row.key.slice(0, row.key.indexOf('|')),
    label: row.key.slice(row.key.indexOf('|') + 1),
  }));
  return onShopClock(split, 'day', scope).map(({ key: day, label, per }) => ({
    key: label,
    label: '',
    top: per * daysBetween(day, scope.today),
    per,
  }));
}

/** A query on entries cut into months, so that a long one never holds up a till. */
async function inSlices(
  { db, shop, today }: Scope,
  query: Query,
): Promise<Query[]> {
  if (measures[query.measure].source === 'stock') return [query];
  const oldest = await db
    .selectFrom('items')
    .select('createdAt')
    .where('shopId', '=', shop.id)
    .orderBy('createdAt')
    .limit(1)
    .executeTakeFirst();
  const first = oldest ? shopDay(oldest.createdAt, shop.timeZone) : today;
  const { from = first, to: last = today } = query.period ?? {};
  const slices: Query[] = [];
  for (let day = from < first ? first : from; day <= last;) {
    const { to } = unitAround(day, 'month');
    slices.push({ ...query, period: { from: day, to: to < last ? to : last } });
    day = addDays(to, 1);
  }
  return slices;
}

export async function pieceTallies(
  scope: Scope,
  query: Query,
  by?: Grouping,
): Promise<Tally[]> {
  const key =
    by &&
    { ...pieceKeys, supplier: SUPPLIER, day: instantKey('created_at', scope) }[
      by
    ];
  const [top, per] = sums[query.measure as keyof typeof sums] ?? [];
  const tallies: Tally[] = [];
  for (const slice of await inSlices(scope, query)) {
    const where = await itemConditions(scope, slice);
    tallies.push(
      ...(top && per
        ? await tallyRows(scope, { table: 'items', where, top, per, key })
        : await ageTallies(scope, where, key)),
    );
    await letOthersRun();
  }
  if (by === 'day') return onShopClock(tallies, 'day', scope);
  return by === 'supplier'
    ? tallies.map(tally => ({ ...tally, key: fold(tally.key) }))
    : tallies;
}
