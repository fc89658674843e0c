import {
  type Filters,
  type Grouping,
  hasPeriod,
  isRatio,
  isTimeGrouping,
  type Measure,
  measures,
  type Query,
  type Source,
  timeGroupings,
  Unclear,
} from '../query';

import { filterNames } from './filters';

const ofPiece = [
  'brand',
  'size',
  'condition',
  'ownership',
  'consignor',
] as const;
const findsPiece = [...ofPiece, 'title', 'sku'] as const;

const filtersOf: Record<Source, readonly (keyof Filters)[]> = {
  sales: [...findsPiece, 'price', 'method', 'staff', 'customer'],
  stock: [...findsPiece, 'price', 'age', 'supplier', 'marketplace'],
  entries: [...findsPiece, 'supplier', 'marketplace'],
  ledger: ['consignor'],
  payouts: ['consignor', 'method'],
  shop: [],
};

const groupingsOf: Record<Source, readonly Grouping[]> = {
  sales: [...ofPiece, ...timeGroupings, 'hour', 'method', 'staff', 'customer'],
  stock: [...ofPiece, 'supplier'],
  entries: [...ofPiece, 'supplier', ...timeGroupings],
  ledger: ['consignor'],
  payouts: ['consignor', 'method', ...timeGroupings],
  shop: [],
};

/** A payment covers a whole sale, so it cannot be shared out between pieces. */
const byMethod: Measure[] = [
  'revenue',
  'grossRevenue',
  'saleCount',
  'averageSale',
  'refundTotal',
  'refundCount',
];
const withRecords: Measure[] = [
  'revenue',
  'saleCount',
  'piecesSold',
  'refundTotal',
  'refundCount',
  'piecesRefunded',
  'stockCount',
  'stockValue',
  'stockAge',
  'piecesEntered',
  'piecesBought',
  'purchases',
  'payoutTotal',
  'payoutCount',
  'consignorCount',
];

const filterLabels: Partial<Record<keyof Filters | Grouping, string>> = {
  method: 'payment method',
  title: 'kind of piece',
  sku: 'piece',
  age: 'time in stock',
  staff: 'staff member',
};

/** Refuses a query whose parts were each understood, but do not go together. */
export function checkQuery({ measure, period, filters, shape }: Query): void {
  const { source, label } = measures[measure];
  const refuse = (reason: string) =>
    new Unclear(`I cannot give “${label}” ${reason}.`);
  const by = 'by' in shape ? shape.by : undefined;
  const used = [...filterNames(filters), ...(by ? [by] : [])];

  const misfit =
    filterNames(filters).find(name => !filtersOf[source].includes(name)) ??
    (by && !groupingsOf[source].includes(by) ? by : undefined);
  if (misfit) throw refuse(`by ${filterLabels[misfit] ?? misfit}`);
  if (period && !hasPeriod(measure))
    throw refuse('for a period, only as it stands now');
  if (source !== 'sales' && period?.hours) throw refuse('for part of a day');

  const ofLines = used.some(name => [...findsPiece, 'price'].includes(name));
  if (
    source === 'sales' &&
    used.includes('method') &&
    (ofLines || !byMethod.includes(measure))
  ) {
    throw new Unclear(
      'A payment covers a whole sale, so I cannot split pieces, VAT or margin by payment method.',
    );
  }
  if (
    source === 'sales' &&
    filters.price &&
    measure !== 'piecesSold' &&
    measure !== 'saleCount'
  )
    throw refuse('by price');
  if (used.includes('method') && used.includes('customer'))
    throw refuse('by customer and payment method at once');
  if (source === 'entries' && measure !== 'piecesEntered' && filters.consignor)
    throw refuse('for a consignor, whose pieces the shop does not buy');
  const wrongMethods =
    source === 'sales'
      ? ['transfer', 'sepa_file']
      : ['card', 'tap', 'terminal', 'reader', 'credit_note'];
  if (filters.method?.some(method => wrongMethods.includes(method)))
    throw refuse('for that payment method');

  if (shape.kind === 'records' && !withRecords.includes(measure))
    throw refuse('piece by piece');
  if (
    shape.kind === 'average' &&
    (!hasPeriod(measure) || source === 'shop' || isRatio(measure))
  )
    throw refuse(`per ${shape.per}`);
  if (shape.kind === 'share' && (isRatio(measure) || used.length !== 1))
    throw refuse('as that percentage');
  if (
    shape.kind === 'groupCount' &&
    by !== 'day' &&
    (isTimeGrouping(by) || by === 'hour')
  )
    throw refuse(`by ${by}`);
}
