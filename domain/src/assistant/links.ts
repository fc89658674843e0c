import { addDays } from '../time/shop-time';

import { filterNames } from './language/filters';
import {
  EARLIEST_DAY,
  type Filters,
  type Measure,
  measures,
  type Period,
  type Query,
} from './query';

const fixedLinks: Partial<Record<Measure, string>> = {
  consignorCount: 'consignors',
  drawerCash: 'close-register',
  pendingSales: 'sales?status=pending',
  piecesReserved: 'stock?status=reserved',
  labelsToReprint: 'labels',
  ordersToReceive: 'to-receive',
  parcelsReady: 'parcels',
};

function withParams(
  path: string,
  params: Record<string, string | undefined>,
): string {
  const query = Object.entries(params).flatMap(([name, value]) =>
    value ? `${name}=${encodeURIComponent(value)}` : [],
  );
  return query.length > 0 ? `${path}?${query.join('&')}` : path;
}

/** A screen's filter takes one value. */
const only = <T>(values?: T[]) =>
  values?.length === 1 ? values[0] : undefined;

function salesDays(period: Period | null, today: string) {
  if (!period) return { from: EARLIEST_DAY, to: today };
  if (period.from !== period.to) return { from: period.from, to: period.to };
  if (period.from === today) return { day: 'today' };
  return {
    day: period.from === addDays(today, -1) ? 'yesterday' : period.from,
  };
}

/** Whether every filter is one that a screen has, with the one value that it takes. */
const fitsScreen = (filters: Filters, ...names: (keyof Filters)[]) =>
  filterNames(filters).every(name => {
    const values = filters[name];
    return (
      names.includes(name) && (!Array.isArray(values) || values.length === 1)
    );
  });

export function stockLink(filters: Filters, today: string): string {
  const enteredOn = (daysAgo?: number) =>
    daysAgo === undefined ? undefined : addDays(today, -daysAgo);
  return withParams('stock', {
    status: 'in_stock',
    brand: only(filters.brand)?.name,
    size: only(filters.size)?.toUpperCase(),
    consignorId: only(filters.consignor)?.id,
    from: enteredOn(filters.age?.max),
    to: enteredOn(filters.age?.min),
  });
}

function salesLink({ measure, period, filters }: Query, today: string) {
  const method = only(filters.method);
  const isShown = method
    ? measure === 'moneyTaken' &&
      method !== 'card' &&
      fitsScreen(filters, 'method')
    : (measure === 'revenue' || measure === 'saleCount') &&
      fitsScreen(filters, 'staff');
  return isShown && !period?.hours
    ? withParams('sales', {
        ...salesDays(period, today),
        method,
        userId: only(filters.staff)?.id,
      })
    : null;
}

function ledgerLink({ measure, filters, shape }: Query) {
  const consignor = only(filters.consignor);
  const isTotal = shape.kind === 'total';
  if (filters.consignor)
    return consignor && isTotal ? `consignors/${consignor.id}` : null;
  if (measure === 'owed') return isTotal ? 'consignors' : null;
  return `consignors?due=${measure === 'toPay' ? 'now' : 'later'}`;
}

/** The everyday screen that shows this very figure, under all of its filters. Null if there is none. */
export function screenLinkFor(query: Query, today: string): string | null {
  const { measure, filters, shape } = query;
  const isTotal = shape.kind === 'total';
  switch (measures[measure].source) {
    case 'sales':
      return isTotal ? salesLink(query, today) : null;
    case 'stock':
      return measure === 'stockCount' &&
        (isTotal || (shape.kind === 'records' && shape.order === 'newest')) &&
        fitsScreen(filters, 'brand', 'size', 'consignor', 'age')
        ? stockLink(filters, today)
        : null;
    case 'ledger':
      return shape.kind === 'share' ? null : ledgerLink(query);
    case 'shop':
      return fixedLinks[measure] ?? null;
    case 'entries':
    case 'payouts':
      return null;
  }
}
