import { sql } from 'kysely';

import {
  type Grouping,
  type MeasureOf,
  measures,
  type Query,
} from '@consign/domain/assistant/query';
import type { Tally } from '@consign/domain/assistant/tallies';
import type { Item } from '@consign/domain/items/schemas';
import { fold } from '@consign/domain/text/words';
import { daysBetween } from '@consign/domain/time/calendar';
import { addDays, dayStart, shopDay } from '@consign/domain/time/shop-time';

import { readItems } from '../../items/rows';
import type { Scope } from '../scope';

import { oneOf, pieceFilter, pieceKeys, sameHour, within } from './filters';
import {
  addUp,
  allOf,
  byAmount,
  firstRows,
  orderBy,
  pieceSlices,
  type Rows,
  type Sql,
  type Wanted,
} from './slices';

type PieceQuery = Omit<Query, 'shape'>;

const COUNT = 'count(*)';
const PRICE = 'sum(sale_price)';
const OWN_COST = 'case when consignor_id is null then purchase_price end';

/** `top`, then `per`. */
const formulas: Record<MeasureOf<'stock' | 'entries'>, [string, string]> = {
  stockCount: [COUNT, COUNT],
  piecesHeld: [COUNT, COUNT],
  stockValue: [PRICE, COUNT],
  stockCost: [`sum(${OWN_COST})`, 'count(*) - count(consignor_id)'],
  stockAveragePrice: [PRICE, COUNT],
  // Each day's count is then multiplied by its age.
  stockAge: [COUNT, COUNT],
  piecesEntered: [COUNT, COUNT],
  piecesBought: [COUNT, COUNT],
  purchases: [`sum(${OWN_COST})`, COUNT],
  averagePurchase: [`sum(${OWN_COST})`, `count(${OWN_COST})`],
};

/** Each lot's supplier, as `ShopNames` knows it. */
async function readSuppliers({ db, shop }: Scope) {
  const lots = await db
    .selectFrom('lots')
    .select(['id', 'supplier'])
    .where('shopId', '=', shop.id)
    .execute();
  return new Map(lots.map(lot => [lot.id, fold(lot.supplier)]));
}

function statusOf(measure: Query['measure']) {
  if (measure === 'piecesHeld') return 'reserved';
  return measures[measure].source === 'stock' && measure !== 'stockCost'
    ? 'in_stock'
    : undefined;
}

/** Purchases are dated by their record, as in the accountant's file. All else goes by `entryDay`. */
export const isAboutPurchases = ({ measure }: PieceQuery): boolean =>
  ['purchases', 'piecesBought', 'averagePurchase'].includes(measure);

/** The day of an earlier deposit where that dates a piece, or else `recorded`. */
const dated = (query: PieceQuery, recorded: Sql): Sql =>
  isAboutPurchases(query)
    ? recorded
    : sql`case when deposited_on < created_at then deposited_on else ${recorded} end`;

/** Which pieces a measure counts, beyond their status. */
function counted({ shop }: Scope, { measure }: PieceQuery): Sql | undefined {
  // As in the accountant's file, a piece at a pop-up is still its lender's.
  const notBorrowed = sql`coalesce(pop_up_id, '') not in (select id from pop_ups where shop_id = ${shop.id})`;
  if (measure === 'stockCost')
    return sql`${notBorrowed} and (status || '' = 'in_stock' or (status || '' = 'reserved' and off_sale_reason in ('lent', 'held')))`;
  if (measure === 'piecesHeld') return sql`off_sale_reason = 'held'`;
  if (measures[measure].source === 'stock') return undefined;
  return allOf(
    sql`status <> 'merged'`,
    measure !== 'piecesEntered' && sql`${notBorrowed} and consignor_id is null`,
  );
}

/** The pieces that a query is about. */
export async function pieceRows(
  scope: Scope,
  query: PieceQuery,
): Promise<Rows> {
  const { measure, period, filters } = query;
  const { age, supplier, marketplace } = filters;
  const daysAgo = (days?: number) =>
    days === undefined ? undefined : addDays(scope.today, -days);
  const known = (...days: (string | undefined)[]) =>
    days.flatMap(day => day ?? []).sort();
  const { timeZone } = scope.shop;
  const endOf = (day: string) => dayStart(addDays(day, 1), timeZone);
  const [recorded, entered] = isAboutPurchases(query)
    ? [period, null]
    : [null, period];
  const from = known(entered?.from, daysAgo(age?.max)).at(-1);
  const [to] = known(entered?.to, daysAgo(age?.min));
  // No piece enters after it is recorded, so earlier records need no reading.
  const first = known(from, recorded?.from).at(-1);
  const lots =
    supplier &&
    [...(await readSuppliers(scope))]
      .filter(([, name]) => supplier.some(({ id }) => id === name))
      .map(([id]) => id);
  const conditions = allOf(
    counted(scope, query),
    from !== undefined &&
      sql`(deposited_on is null or deposited_on >= ${from})`,
    to !== undefined &&
      sql`(created_at < ${endOf(to)} or deposited_on <= ${to})`,
    within(sql`sale_price`, filters.price),
    marketplace && sql`source = 'marketplace'`,
    oneOf(sql`lot_id`, lots),
  );
  const ofPieces = pieceFilter(scope, 'items', filters);
  async function* slices() {
    for await (const slice of pieceSlices(scope, {
      start: first ? dayStart(first, timeZone) : '',
      end: recorded ? endOf(recorded.to) : '9999',
      status: statusOf(measure),
    }))
      yield await ofPieces(allOf(slice, conditions));
  }
  return { table: 'items', slices: slices() };
}

export async function pieceTallies(
  scope: Scope,
  query: Query,
  by?: Grouping,
): Promise<Tally[]> {
  const [top, per] = formulas[query.measure as keyof typeof formulas];
  const isAge = query.measure === 'stockAge';
  const suppliers = by === 'supplier' ? await readSuppliers(scope) : undefined;
  const sums = await addUp(scope, await pieceRows(scope, query), {
    keys: [
      suppliers ? sql`lot_id` : by && pieceKeys[by],
      isAge || by === 'day'
        ? dated(query, sameHour(scope, sql`created_at`))
        : undefined,
    ],
    top: sql.raw(top),
    per: sql.raw(per),
  });
  return sums.map(({ key, subKey: entered, ...group }) => {
    const day = entered.includes('T')
      ? shopDay(entered, scope.shop.timeZone)
      : entered;
    return {
      key: by === 'day' ? day : suppliers ? (suppliers.get(key) ?? '') : key,
      label: '',
      top: isAge ? group.top * daysBetween(day, scope.today) : group.top,
      per: group.per,
    };
  });
}

export const isAboutCost = (query: PieceQuery): boolean =>
  isAboutPurchases(query) || query.measure === 'stockCost';

export async function rankedPieces(
  scope: Scope,
  query: PieceQuery,
  wanted: Wanted,
): Promise<Item[]> {
  const value = sql.raw(isAboutCost(query) ? OWN_COST : 'sale_price');
  // A piece whose cost is not known is counted, but is not the cheapest.
  const costless =
    isAboutCost(query) &&
    (query.measure !== 'piecesBought' || byAmount(wanted.order))
      ? sql`and ${value} is not null`
      : sql``;
  const first = await firstRows(
    scope,
    await pieceRows(scope, query),
    {
      ...wanted,
      inOrder: wanted.order === 'oldest' && isAboutPurchases(query),
    },
    where => sql<{ id: string; value: number; time: string }>`
      select id, coalesce(${value}, 0) as value,
        ${dated(query, sql`created_at`)} || sku as time from items
      where ${where} ${costless} ${orderBy(wanted.order)}`,
  );
  const ids = first.map(({ id }) => id);
  const items = await readItems(scope.db, scope.shop.id, ids);
  return ids.flatMap(each => items.get(each) ?? []);
}
