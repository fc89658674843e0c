import { type AliasedRawBuilder, type RawBuilder, sql } from 'kysely';

import type { TotalsPeriod } from '@consign/domain/journal/schemas';
import { sum } from '@consign/domain/money/arithmetic';
import {
  type SalesFigures,
  salesFigures as figuresSchema,
  type SalesSummary,
} from '@consign/domain/sales/figures';
import type { LineScheme } from '@consign/domain/sales/schemas';
import { type DayRange, monthDays } from '@consign/domain/time/shop-time';

import type { Db } from '../../db/tables';
import { letOthersRun } from '../../let-others-run';

import { customerMatches } from './customers';

// The figures that screens, Home, accounting and the assistant share.

type Figure = keyof SalesFigures;

export interface FiguresFilter extends Partial<DayRange> {
  userId?: string;
  /** Part of a name or an e-mail address. */
  customer?: string;
}

export const inDays = ({ from, to }: Partial<DayRange>): RawBuilder<boolean> =>
  sql<boolean>`day between ${from ?? '0000-00-00'} and ${to ?? '9999-99-99'}`;

const summed = (valueOf: (name: Figure) => RawBuilder<unknown>) =>
  figuresSchema
    .keyof()
    .options.map((name): AliasedRawBuilder<number, Figure> =>
      sql<number>`coalesce(sum(${valueOf(name)}), 0)`.as(name),
    );

const daySums = summed(name => sql.ref(name));

/** What one row of `saleLines` adds to each figure. */
export const lineValues: Record<Figure, string> = {
  count: `case when position = 0 and kind <> 'refund' then quantity end`,
  pieces: 'quantity',
  gross: `case when kind <> 'refund' then price end`,
  refunds: `case when kind = 'refund' then -price end`,
  net: 'price',
  discounts: 'discount',
  vat: 'vat',
  cost: 'cost',
  commission: 'commission',
  consignorShare: 'consignor_share',
};
const lineSums = summed(name => sql.raw(lineValues[name]));

/** Day, month or year totals, the latest first. Periods with no sale are left out. */
export function figuresByPeriod(
  db: Db,
  shopId: string,
  by: TotalsPeriod,
  { limit, ...range }: Partial<DayRange> & { limit?: number } = {},
): Promise<(SalesFigures & { period: string })[]> {
  const length = sql.lit({ day: 10, month: 7, year: 4 }[by]);
  const query = db
    .selectFrom('saleDays')
    .select([sql<string>`substr(day, 1, ${length})`.as('period'), ...daySums])
    .where('shopId', '=', shopId)
    .where(inDays(range))
    .groupBy('period')
    .orderBy('period', 'desc');
  return (limit ? query.limit(limit) : query).execute();
}

/** Reads lines a month at a time, so that a long range never holds up a till. */
async function monthByMonth<Row>(
  db: Db,
  shopId: string,
  range: Partial<DayRange>,
  read: (days: DayRange) => Promise<Row[]>,
): Promise<Row[]> {
  const rows: Row[] = [];
  const { from: first = '', to: last = '9999' } = range;
  for (const { period } of await figuresByPeriod(db, shopId, 'month', range)) {
    const { from, to } = monthDays(period);
    const days = {
      from: from < first ? first : from,
      to: to > last ? last : to,
    };
    rows.push(...(await read(days)));
    await letOthersRun();
  }
  return rows;
}

function addUp<Name extends string>(
  names: readonly Name[],
  rows: readonly Record<Name, number>[],
) {
  const totals = names.map(name => [name, sum(rows.map(row => row[name]))]);
  return Object.fromEntries(totals) as Record<Name, number>;
}

export async function salesFigures(
  db: Db,
  shopId: string,
  { userId, customer, from, to }: FiguresFilter = {},
): Promise<SalesFigures> {
  if (!userId && !customer) {
    return db
      .selectFrom('saleDays')
      .select(daySums)
      .where('shopId', '=', shopId)
      .where(inDays({ from, to }))
      .executeTakeFirstOrThrow();
  }
  let lines = db
    .selectFrom('saleLines')
    .select(lineSums)
    .where('shopId', '=', shopId);
  if (userId) lines = lines.where('userId', '=', userId);
  if (customer) lines = lines.where(customerMatches(db, shopId, customer));
  const months = await monthByMonth(db, shopId, { from, to }, days =>
    lines.where(inDays(days)).execute(),
  );
  return addUp(figuresSchema.keyof().options, months);
}

export interface SchemeFigures extends SalesFigures {
  scheme: LineScheme;
  vatRate: number;
  /** Margin pieces sold with no known cost, which the accountant should see. */
  withoutCost: number;
}

/** One row for each VAT scheme and rate that was used. Ignore its `count`. */
export async function vatByScheme(
  db: Db,
  shopId: string,
  range: Partial<DayRange>,
): Promise<SchemeFigures[]> {
  const withoutCost = sql<number>`coalesce(sum(
    case when scheme = 'margin' and cost is null and kind = 'sale' then 1 end), 0)`;
  const months = await monthByMonth(db, shopId, range, days =>
    db
      .selectFrom('saleLines')
      .select(['scheme', 'vatRate', withoutCost.as('withoutCost'), ...lineSums])
      .where('shopId', '=', shopId)
      .where(inDays(days))
      .groupBy(['scheme', 'vatRate'])
      .execute(),
  );
  const keyOf = (row: SchemeFigures) => `${row.scheme} ${row.vatRate}`;
  const groups = new Map(months.map(row => [keyOf(row), row]));
  const names = [...figuresSchema.keyof().options, 'withoutCost' as const];
  return [...groups]
    .sort(([a], [b]) => a.localeCompare(b))
    .map(([key, { scheme, vatRate }]) => ({
      scheme,
      vatRate,
      ...addUp(
        names,
        months.filter(row => keyOf(row) === key),
      ),
    }));
}

/** Refunds go by their own day, which may not be their sale's. */
export function latestRefunds(
  db: Db,
  shopId: string,
  { userId, customer, ...range }: FiguresFilter,
): Promise<SalesSummary['latestRefunds']> {
  let sales = db
    .selectFrom('sales')
    .select('id')
    .whereRef('sales.shopId', '=', sql.ref('payments.shopId'))
    .whereRef('sales.id', '=', sql.ref('payments.saleId'));
  if (userId) sales = sales.where('sales.userId', '=', userId);
  if (customer) sales = sales.where(customerMatches(db, shopId, customer));
  return (
    db
      .selectFrom('payments')
      .select(['saleId', 'number', 'method', 'applied as value', 'paidAt'])
      .where('shopId', '=', shopId)
      .where('number', 'is not', null)
      // As an expression, this keeps SQLite on the small index of refunds.
      .where(sql`day || ''`, '>=', range.from ?? '')
      .where(sql`day || ''`, '<=', range.to ?? '9999')
      .where(({ exists }) => exists(sales))
      .orderBy('number', 'desc')
      .limit(50)
      .$narrowType<{ number: number; paidAt: string }>()
      .execute()
  );
}
