import { sql } from 'kysely';

import { filterNames } from '@consign/domain/assistant/language/filters';
import type {
  Filters,
  Grouping,
  MeasureOf,
  Period,
  Query,
} from '@consign/domain/assistant/query';
import type { Tally } from '@consign/domain/assistant/tallies';
import { cardOption } from '@consign/domain/card-devices/links';
import { sum } from '@consign/domain/money/arithmetic';
import type { SalesFigures } from '@consign/domain/sales/figures';
import { dayStart, shopClock } from '@consign/domain/time/shop-time';

import {
  figuresByPeriod,
  inDays,
  lineValues,
  monthByMonth,
  salesFigures,
} from '../../sales/reports';
import type { Scope } from '../scope';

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

type Figure =
  keyof SalesFigures | 'refundCount' | 'piecesRefunded' | 'piecesBeforeRefunds';

/** The first figure less any others, and for an average what it is divided by. */
const formulas: Record<MeasureOf<'sales'>, { top: Figure[]; per?: Figure }> = {
  revenue: { top: ['net'] },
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

const isShared = (figure: Figure): figure is keyof SalesFigures =>
  figure in lineValues;

function lineSum(figure: Figure, someLines: boolean): string {
  const receipts = (kind: string) =>
    `count(distinct case when kind = '${kind}' then journal_seq end)`;
  // A sale is counted by its first line, which a filter on pieces may leave out.
  if (figure === 'count' && someLines)
    return `(${receipts('sale')} - ${receipts('void')})`;
  if (figure === 'refundCount') return receipts('refund');
  if (isShared(figure)) return `coalesce(sum(${lineValues[figure]}), 0)`;
  return figure === 'piecesRefunded'
    ? `count(case when kind = 'refund' then 1 end)`
    : `sum(case when kind <> 'refund' then quantity end)`;
}

/** By method, money counts as it does at Close register: a split sale is in each of its methods. */
const paymentSums: Partial<Record<Figure, string>> = {
  net: `sum(case when kind = 'payment' then amount else -amount end)`,
  gross: `sum(case when kind = 'payment' then applied end)`,
  count: `count(distinct case when kind = 'payment' then sale_id end)`,
  refunds: `sum(case when kind = 'refund' then amount end)`,
  refundCount: `count(case when kind = 'refund' then 1 end)`,
};

function inHours(
  column: string,
  period: Period | null,
  timeZone: string,
): Condition | undefined {
  if (!period?.hours) return undefined;
  const start = Date.parse(dayStart(period.from, timeZone));
  const [from, to] = period.hours.map(hour => {
    const guess = start + hour * 3_600_000;
    // On the two days when clocks change, the guess is an hour out.
    const drift =
      hour % 24 === 0
        ? hour / -12
        : Number(shopClock(guess, timeZone).slice(11, 13)) - hour;
    return new Date(guess - drift * 3_600_000).toISOString();
  });
  return sql`${sql.raw(column)} >= ${from} and ${sql.raw(column)} < ${to}`;
}

export const expandMethods = (
  methods: Filters['method'],
): string[] | undefined =>
  methods?.flatMap<string>(method =>
    method === 'card' ? cardOption.options : method,
  );

/** Which of `sale_lines` a query is about, its days and payment method aside. */
export function lineConditions(
  { shop }: Scope,
  { measure, filters, period }: Query,
): Condition {
  const byTotal = filters.price && measure !== 'piecesSold';
  return allOf([
    pieceConditions(shop.id, 'sale_lines', filters),
    oneOf('user_id', filters.staff),
    oneOf('customer_key', filters.customer),
    inHours('at', period, shop.timeZone),
    byTotal
      ? sql`exists (select 1 from sales where sales.shop_id = sale_lines.shop_id and sales.id = sale_lines.sale_id and ${within('total', filters.price)})`
      : within('abs(price)', filters.price),
  ]);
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

function keyFor(
  scope: Scope,
  by: Grouping | undefined,
  filters: Filters,
  instant: string,
): string | undefined {
  if (by === 'hour') return instantKey(instant, scope);
  if (by === 'method' && filters.method?.includes('card'))
    return `case when method in ('cash', 'credit_note') then method else 'card' end`;
  const keys = {
    ...pieceKeys,
    day: 'day',
    method: 'method',
    staff: 'user_id',
    customer: 'customer_key',
  };
  return by && (keys as typeof pieceKeys)[by];
}

export async function salesTallies(
  scope: Scope,
  query: Query,
  by?: Grouping,
): Promise<Tally[]> {
  const { db, shop } = scope;
  const { filters, period } = query;
  const { top, per = 'pieces' } = formulas[query.measure as MeasureOf<'sales'>];
  const used = filterNames(filters);
  if (
    used.length === 0 &&
    !period?.hours &&
    (!by || by === 'day') &&
    top.every(isShared) &&
    isShared(per)
  ) {
    return sharedTallies(scope, period, by === 'day', top, per);
  }

  const someLines = [...used, by].some(
    name => name && (name in pieceKeys || name === 'title' || name === 'sku'),
  );
  const sums =
    filters.method || by === 'method'
      ? {
          table: 'payments',
          where: allOf([
            sql`status = 'paid' and voided = 0`,
            oneOf('method', expandMethods(filters.method)),
            oneOf('user_id', filters.staff),
            inHours('paid_at', period, shop.timeZone),
          ]),
          top: top.map(figure => paymentSums[figure]).join(' - '),
          per: paymentSums[per] ?? '0',
          key: keyFor(scope, by, filters, 'paid_at'),
        }
      : {
          table: 'sale_lines',
          where: lineConditions(scope, query),
          top: top.map(figure => lineSum(figure, someLines)).join(' - '),
          per: lineSum(per, someLines),
          key: keyFor(scope, by, filters, 'at'),
        };
  const tallies = await monthByMonth(
    db,
    shop.id,
    { from: period?.from, to: period?.to },
    days =>
      tallyRows(scope, { ...sums, where: allOf([inDays(days), sums.where]) }),
  );
  return by === 'hour' ? onShopClock(tallies, 'hour', scope) : tallies;
}
