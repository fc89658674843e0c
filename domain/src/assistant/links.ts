import { addDays } from '../time/shop-time';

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
  lotCount: 'lots',
  lotTotal: 'lots',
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

const pieceParams = (filters: Filters) => ({
  brand: only(filters.brand)?.name,
  size: only(filters.size)?.toUpperCase(),
  consignorId: only(filters.consignor)?.id,
});

export function stockLink(filters: Filters, today: string): string {
  const enteredOn = (daysAgo?: number) =>
    daysAgo === undefined ? undefined : addDays(today, -daysAgo);
  return withParams('stock', {
    status: 'in_stock',
    ...pieceParams(filters),
    from: enteredOn(filters.age?.max),
    to: enteredOn(filters.age?.min),
  });
}

/** The screen that shows a query's records, with every filter that it has. */
export function screenLinkFor(
  { measure, period, filters }: Query,
  today: string,
): string {
  const consignor = only(filters.consignor);
  switch (measures[measure].source) {
    case 'sales': {
      const pieces = pieceParams(filters);
      if (!period && Object.values(pieces).some(Boolean))
        return withParams('stock', { status: 'sold', ...pieces });
      const method = only(filters.method);
      return withParams('sales', {
        ...salesDays(period, today),
        method: method === 'card' ? undefined : method,
        userId: only(filters.staff)?.id,
        customer: only(filters.customer)?.name,
      });
    }
    case 'stock':
      return stockLink(filters, today);
    case 'entries':
      return filters.supplier
        ? 'lots'
        : withParams('stock', {
            status: 'all',
            ...pieceParams(filters),
            from: period?.from,
            to: period?.to,
          });
    case 'ledger':
    case 'payouts':
      if (consignor) return `consignors/${consignor.id}`;
      return withParams('consignors', {
        due:
          measure === 'toPay'
            ? 'now'
            : measure === 'dueLater'
              ? 'later'
              : undefined,
      });
    case 'shop':
      return fixedLinks[measure] ?? 'home';
  }
}
