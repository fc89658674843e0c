import { sql } from 'kysely';

import { filterNames } from '@consign/domain/assistant/language/filters';
import type {
  Grouping,
  MeasureOf,
  Period,
  Query,
} from '@consign/domain/assistant/query';
import type { Tally } from '@consign/domain/assistant/tallies';
import { cardOption } from '@consign/domain/card-devices/links';
import { sum } from '@consign/domain/money/arithmetic';
import type { SalesFigures } from '@consign/domain/sales/figures';
import { type DayRange, shopClock } from '@consign/domain/time/shop-time';

import {
  figuresByPeriod,
  inDays,
  lineValues,
  salesFigures,
} from '../../sales/reports';
import type { Scope } from '../scope';

import {
  inHours,
  oneOf,
  pieceFilter,
  pieceKeys,
  sameHour,
  within,
} from './filters';
import { addUp, allOf, daySlices, type Rows, type Sql } from './slices';

type Figure =
  keyof SalesFigures | 'refundCount' | 'piecesRefunded' | 'piecesBeforeRefunds';

/** The first figure less any others, and for an average what it is divided by. */
const formulas: Record<MeasureOf<'sales'>, { top: Figure[]; per?: Figure }> = {
  revenue: { top: ['net'] },
  moneyTaken: { top: ['net'] },
  grossRevenue: { top: ['gross'] },
  revenueWithoutVat: { top: ['net', 'vat'] },
  saleCount: { top: ['count'] },
  piecesSold: { top: ['pieces'] },
  averageSale: { top: ['gross'], per: 'count' },
  averagePiece: { top: ['net'], per: 'pieces' },
  piecesPerSale: { top: ['piecesBeforeRefunds'], per: 'count' },
  refundTotal: { top: ['refunds'] },
  refundCount: { top: ['refundCount'] },
  piecesRefunded: { top: ['piecesRefunded'] },
  vat: { top: ['vat'] },
  margin: { top: ['net', 'cost', 'consignorShare'] },
  marginRate: { top: ['net', 'cost', 'consignorShare'], per: 'net' },
  commission: { top: ['commission'] },
  consignorShare: { top: ['consignorShare'] },
  costOfSales: { top: ['cost'] },
  discounts: { top: ['discounts'] },
};

const formulaOf = ({ measure }: Query): { top: Figure[]; per?: Figure } =>
  formulas[measure as MeasureOf<'sales'>];

const isShared = (figure: Figure): figure is keyof SalesFigures =>
  figure in lineValues;

const ofItsSale = (column: string) =>
  sql`(select ${sql.raw(column)} from sales where sales.shop_id = sale_lines.shop_id and sales.id = sale_lines.sale_id)`;

/** Of the pieces sold in a period, a refund takes back only those that were sold in it. */
const goesBySale = ({ measure, period, shape }: Query) =>
  (measure === 'piecesSold' || measure === 'averagePiece') &&
  (period !== null || shape.kind !== 'total');

/** The day and the instant that a line counts on. */
const lineTime = (query: Query) =>
  goesBySale(query)
    ? {
        day: sql`case when kind = 'sale' then day else ${ofItsSale('sales.day')} end`,
        at: sql`case when kind = 'sale' then at else ${ofItsSale('paid_at')} end`,
      }
    : { day: sql`day`, at: sql`at` };

/** The lines that a query is about, its payment method aside. */
export function lineRows(
  scope: Scope,
  query: Query,
  options: {
    latestFirst?: boolean;
    also?: (days: Partial<DayRange>) => Sql;
  } = {},
): Rows {
  const { measure, filters, period } = query;
  const { day, at } = lineTime(query);
  const ofPieces = pieceFilter(scope, 'sale_lines', filters);
  const priced = (slice: Sql) =>
    measure === 'piecesSold'
      ? within(sql`price`, filters.price)
      : sql`case when kind = 'sale'
          then journal_seq in (select journal_seq from sale_lines where ${slice}
            group by day, journal_seq having ${within(sql`sum(price)`, filters.price)})
          else ${within(ofItsSale('total - voucher_total'), filters.price)} end`;
  async function* slices() {
    for await (const days of daySlices(scope, { ...period }, options)) {
      const slice = sql`shop_id = ${scope.shop.id} and ${inDays(days)}`;
      yield await ofPieces(
        allOf(
          slice,
          goesBySale(query) && sql`${day} >= ${period?.from ?? ''}`,
          inHours(scope, at, period),
          oneOf(sql`user_id`, filters.staff),
          oneOf(sql`customer_key`, filters.customer),
          filters.price && priced(slice),
          options.also?.(days),
        ),
      );
    }
  }
  return { table: 'sale_lines', slices: slices() };
}

const countOf = (kind: string) =>
  `count(distinct case when kind = '${kind}' then journal_seq end)`;

/** A query's two sums over `sale_lines`. */
export function lineSums(query: Query, by?: Grouping): { top: Sql; per: Sql } {
  const { top, per = 'pieces' } = formulaOf(query);
  const someLines = [...filterNames(query.filters), by].some(
    name => name && (name === 'title' || name in pieceKeys),
  );
  function total(figure: Figure): string {
    // A sale is counted by its first line, which a filter on pieces may leave out.
    if (figure === 'count' && someLines)
      return `(${countOf('sale')} - ${countOf('void')})`;
    if (figure === 'refundCount') return countOf('refund');
    const value = {
      ...lineValues,
      piecesRefunded: `case when kind = 'refund' then 1 end`,
      piecesBeforeRefunds: `case when kind <> 'refund' then quantity end`,
    }[figure];
    return `coalesce(sum(${value}), 0)`;
  }
  return { top: sql.raw(top.map(total).join(' - ')), per: sql.raw(total(per)) };
}

async function lineTallies(scope: Scope, query: Query, by?: Grouping) {
  const { day, at } = lineTime(query);
  const keys: Partial<Record<Grouping, Sql>> = {
    ...pieceKeys,
    day,
    hour: sameHour(scope, at),
    staff: sql`user_id`,
    customer: sql`customer_key || ''`,
  };
  return addUp(scope, lineRows(scope, query), {
    keys: [by && keys[by]],
    ...lineSums(query, by),
  });
}

export const methodsOf = ({ filters }: Query): string[] | undefined =>
  filters.method?.flatMap<string>(method =>
    method === 'card' ? cardOption.options : method,
  );

/** The money that moved by a query's payment methods. */
export function moneyRows(
  scope: Scope,
  query: Query,
  options: { latestFirst?: boolean } = {},
): Rows {
  const { filters, period } = query;
  async function* slices() {
    for await (const days of daySlices(scope, { ...period }, options))
      yield allOf(
        sql`shop_id = ${scope.shop.id} and ${inDays(days)} and status = 'paid' and voided = 0`,
        oneOf(sql`method`, methodsOf(query)),
        inHours(scope, sql`paid_at`, period),
        oneOf(sql`user_id`, filters.staff),
      );
  }
  return { table: 'payments', slices: slices() };
}

/** A query's two sums over `payments`. Money taken for a sale that was never paid in full is in `net` alone. */
export async function moneySums(
  { db, shop }: Scope,
  query: Query,
): Promise<{ top: Sql; per: Sql }> {
  // The second test of status names the partial index.
  const { rows } = await sql<{ id: string }>`
    select id from sales where shop_id = ${shop.id} and status in ('pending', 'failed') and status <> 'paid'
    and (select count(*) from payments where payments.shop_id = sales.shop_id
      and payments.sale_id = sales.id and payments.status = 'paid' and voided = 0) > 0`.execute(
    db,
  );
  // A gift card or a deposit is no sale. On a sale of both, each payment pays for its share of it.
  const forVouchers = sql`case when sale_id not in (select sale_id from vouchers where shop_id = ${shop.id}) then 0
    when kind = 'payment' then (select (2 * applied * voucher_total + total) / (2 * total)
      from sales where sales.shop_id = payments.shop_id and sales.id = payments.sale_id)
    when kind = 'refund' then (select coalesce(sum(vouchers.amount), 0) from vouchers where vouchers.shop_id = payments.shop_id
      and vouchers.sale_id = payments.sale_id and payments.item_ids like '%' || vouchers.id || '%')
    else 0 end`;
  const amount =
    query.measure === 'moneyTaken'
      ? sql`amount`
      : sql`(amount - ${forVouchers})`;
  const paysASale = sql`kind = 'payment' and sale_id not in (${sql.join(['', ...rows.map(({ id }) => id)])})`;
  const sums: Partial<Record<Figure, Sql>> = {
    net: sql`sum(case when kind = 'payment' then 1 else -1 end * ${amount})`,
    gross: sql`sum(case when ${paysASale} then applied - ${forVouchers} end)`,
    refunds: sql`sum(case when kind = 'refund' then ${amount} end)`,
    count: sql`count(distinct case when ${paysASale} and (applied = 0 or applied > ${forVouchers}) then sale_id end)`,
    refundCount: sql`count(case when kind = 'refund' and (amount = 0 or ${amount} > 0) then 1 end)`,
  };
  const { top, per } = formulaOf(query);
  return {
    top: sums[top[0] ?? 'net'] ?? sql`0`,
    per: (per && sums[per]) ?? sql`0`,
  };
}

/** By method, money counts as it does at Close register: a split sale is in each of its methods. */
async function moneyTallies(scope: Scope, query: Query, by?: Grouping) {
  const keys: Partial<Record<Grouping, Sql>> = {
    day: sql`day`,
    hour: sameHour(scope, sql`paid_at`),
    staff: sql`user_id`,
    method: query.filters.method?.includes('card')
      ? sql`case when ${oneOf(sql`method`, cardOption.options)} then 'card' else method end`
      : sql`method`,
  };
  return addUp(scope, moneyRows(scope, query), {
    keys: [by && keys[by]],
    ...(await moneySums(scope, query)),
  });
}

/** From the day totals that Home and the Sales screen show. */
async function sharedTallies(
  { db, shop }: Scope,
  period: Period | null,
  byDay: boolean,
  top: (keyof SalesFigures)[],
  per: keyof SalesFigures,
): Promise<Tally[]> {
  const range = { from: period?.from, to: period?.to };
  const rows = byDay
    ? await figuresByPeriod(db, shop.id, 'day', range)
    : [{ ...(await salesFigures(db, shop.id, range)), period: '' }];
  return rows.map(row => {
    const [first = 0, ...less] = top.map(figure => row[figure]);
    return {
      key: row.period,
      label: '',
      top: first - sum(less),
      per: row[per],
    };
  });
}

export const isByMethod = ({ filters }: Query, by?: Grouping): boolean =>
  Boolean(filters.method) || by === 'method';

export async function salesTallies(
  scope: Scope,
  query: Query,
  by?: Grouping,
): Promise<Tally[]> {
  const { filters, period } = query;
  const { top, per = 'pieces' } = formulaOf(query);
  const isPlain =
    filterNames(filters).length === 0 &&
    !period?.hours &&
    !goesBySale(query) &&
    (!by || by === 'day');
  if (isPlain && top.every(isShared) && isShared(per))
    return sharedTallies(scope, period, by === 'day', top, per);
  const read = isByMethod(query, by) ? moneyTallies : lineTallies;
  return (await read(scope, query, by)).map(({ key, ...sums }) => ({
    key:
      by === 'hour' ? shopClock(key, scope.shop.timeZone).slice(11, 13) : key,
    label: '',
    top: sums.top,
    per: sums.per,
  }));
}
