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
import { unclear } from '../unclear';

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
  'piecesHeld',
  'stockValue',
  'stockAge',
  'piecesEntered',
  'piecesBought',
  'purchases',
  'payoutTotal',
  'payoutCount',
  'consignorCount',
];

/** Refuses a query whose parts were each understood, but do not go together. */
export function checkQuery({ measure, period, filters, shape }: Query): void {
  const { source } = measures[measure];
  const notBy = (part: keyof Filters | Grouping) =>
    new Unclear(unclear.notBy({ measure, part }));
  const by = 'by' in shape ? shape.by : undefined;
  const used = [...filterNames(filters), ...(by ? [by] : [])];

  const misfit =
    filterNames(filters).find(name => !filtersOf[source].includes(name)) ??
    (by && !groupingsOf[source].includes(by) ? by : undefined);
  if (misfit) throw notBy(misfit);
  if (period && !hasPeriod(measure))
    throw new Unclear(unclear.notForPeriod({ measure }));
  if (source !== 'sales' && period?.hours)
    throw new Unclear(unclear.notForHours({ measure }));

  const ofLines = used.some(name => [...findsPiece, 'price'].includes(name));
  if (
    source === 'sales' &&
    used.includes('method') &&
    (ofLines || !byMethod.includes(measure))
  ) {
    throw new Unclear(unclear.paymentIsWhole());
  }
  if (
    source === 'sales' &&
    filters.price &&
    measure !== 'piecesSold' &&
    measure !== 'saleCount'
  )
    throw notBy('price');
  if (used.includes('method') && used.includes('customer'))
    throw new Unclear(unclear.notByCustomerAndMethod({ measure }));
  if (source === 'entries' && measure !== 'piecesEntered' && filters.consignor)
    throw new Unclear(unclear.notBought({ measure }));
  const wrongMethods =
    source === 'sales'
      ? ['sepa_file']
      : ['card', 'tap', 'terminal', 'reader', 'cheque', 'credit_note'];
  if (filters.method?.some(method => wrongMethods.includes(method)))
    throw new Unclear(unclear.notThatMethod({ measure }));

  if (shape.kind === 'records' && !withRecords.includes(measure))
    throw new Unclear(unclear.notListed({ measure }));
  if (
    shape.kind === 'average' &&
    (!hasPeriod(measure) || source === 'shop' || isRatio(measure))
  )
    throw notBy(shape.per);
  if (shape.kind === 'share' && (isRatio(measure) || used.length !== 1))
    throw new Unclear(unclear.notAsShare({ measure }));
  if (
    shape.kind === 'groupCount' &&
    by !== 'day' &&
    (isTimeGrouping(by) || by === 'hour')
  )
    throw notBy(by);
}
