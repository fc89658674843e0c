import type { Condition } from '../items/schemas';
import type { Reason } from '../language/reason';
import type { DayRange } from '../time/shop-time';

/** The records that a measure is worked out from. */
export type Source =
  'sales' | 'stock' | 'entries' | 'ledger' | 'payouts' | 'shop';

export type Unit = 'money' | 'count' | 'decimal' | 'days' | 'percent';

const measure = <S extends Source>(source: S, unit: Unit) => ({ source, unit });

export const measures = {
  revenue: measure('sales', 'money'),
  /** By payment method only. Unlike `revenue`, it counts gift cards and deposits when they are paid for. */
  moneyTaken: measure('sales', 'money'),
  grossRevenue: measure('sales', 'money'),
  revenueWithoutVat: measure('sales', 'money'),
  saleCount: measure('sales', 'count'),
  piecesSold: measure('sales', 'count'),
  averageSale: measure('sales', 'money'),
  averagePiece: measure('sales', 'money'),
  piecesPerSale: measure('sales', 'decimal'),
  refundTotal: measure('sales', 'money'),
  refundCount: measure('sales', 'count'),
  piecesRefunded: measure('sales', 'count'),
  vat: measure('sales', 'money'),
  margin: measure('sales', 'money'),
  marginRate: measure('sales', 'percent'),
  commission: measure('sales', 'money'),
  consignorShare: measure('sales', 'money'),
  costOfSales: measure('sales', 'money'),
  discounts: measure('sales', 'money'),
  stockCount: measure('stock', 'count'),
  piecesHeld: measure('stock', 'count'),
  stockValue: measure('stock', 'money'),
  stockCost: measure('stock', 'money'),
  stockAveragePrice: measure('stock', 'money'),
  stockAge: measure('stock', 'days'),
  piecesEntered: measure('entries', 'count'),
  piecesBought: measure('entries', 'count'),
  purchases: measure('entries', 'money'),
  averagePurchase: measure('entries', 'money'),
  owed: measure('ledger', 'money'),
  toPay: measure('ledger', 'money'),
  dueLater: measure('ledger', 'money'),
  payoutTotal: measure('payouts', 'money'),
  payoutCount: measure('payouts', 'count'),
  consignorCount: measure('shop', 'count'),
  lotCount: measure('shop', 'count'),
  lotTotal: measure('shop', 'money'),
  drawerCash: measure('shop', 'money'),
  pendingSales: measure('shop', 'count'),
  piecesReserved: measure('shop', 'count'),
  labelsToReprint: measure('shop', 'count'),
  ordersToReceive: measure('shop', 'count'),
  parcelsReady: measure('shop', 'count'),
};
export type Measure = keyof typeof measures;
const ratios: Measure[] = [
  'averageSale',
  'averagePiece',
  'piecesPerSale',
  'marginRate',
  'stockAveragePrice',
  'stockAge',
  'averagePurchase',
];

/** Whether a measure is an average or a rate, which cannot be added up. */
export const isRatio = (measure: Measure): boolean => ratios.includes(measure);

/** Whether a measure is a sum over days, rather than the state of things now. */
export const hasPeriod = (measure: Measure): boolean =>
  ['sales', 'entries', 'payouts'].includes(measures[measure].source) ||
  measure === 'lotCount' ||
  measure === 'lotTotal';

export type MeasureOf<S extends Source> = {
  [M in Measure]: (typeof measures)[M]['source'] extends S ? M : never;
}[Measure];

export const timeGroupings = [
  'day',
  'week',
  'month',
  'year',
  'weekday',
] as const;
export type TimeGrouping = (typeof timeGroupings)[number];
export const isTimeGrouping = (name?: string): name is TimeGrouping =>
  timeGroupings.some(grouping => grouping === name);

export type Method =
  | 'cash'
  | 'card'
  | 'tap'
  | 'terminal'
  | 'reader'
  | 'cheque'
  | 'consignor_balance'
  | 'credit_note'
  | 'transfer'
  | 'sepa_file';

/** Something of the shop's that a question can name. */
export interface Named {
  id: string;
  name: string;
  /** Tells people of one name apart: a consignor's number, or an e-mail address. */
  tag?: string;
}
export type NameKind =
  'brand' | 'consignor' | 'staff' | 'customer' | 'supplier';
export type ShopNames = Record<NameKind, Named[]>;

/** Both ends are included. */
export interface Bounds {
  min?: number;
  max?: number;
}

/** Several values of one filter mean any of them. */
export interface Filters extends Partial<ShopNames> {
  method?: Method[];
  size?: string[];
  condition?: Condition[];
  ownership?: ('own' | 'consigned')[];
  /** A title must hold one word of each of these lists. */
  title?: string[][];
  sku?: string;
  /** In cents. */
  price?: Bounds;
  /** In days since the piece was entered. */
  age?: Bounds;
  marketplace?: true;
}

export type Grouping =
  | TimeGrouping
  | NameKind
  | 'hour'
  | 'method'
  | 'size'
  | 'condition'
  | 'ownership';

/** Stands for "no start" in a period such as "before March". */
export const EARLIEST_DAY = '2000-01-01';

export interface Period extends DayRange {
  /** Part of a single day: from the first hour up to, not including, the second. */
  hours?: [number, number];
}

export type Order = 'highest' | 'lowest' | 'newest' | 'oldest';

/** What is made of the measure. */
export type Shape =
  | { kind: 'total' }
  | {
      kind: 'groups';
      by: Grouping;
      order?: 'highest' | 'lowest';
      limit?: number;
    }
  /** How many brands, customers and so on have any of it. */
  | { kind: 'groupCount'; by: Grouping }
  | { kind: 'average'; per: 'day' | 'week' | 'month' }
  /** The filtered figure as a percentage of the unfiltered one. */
  | { kind: 'share' }
  | { kind: 'comparison'; other: Period }
  /** The sales, pieces or payouts themselves. */
  | { kind: 'records'; order: Order; limit?: number };

export interface Query {
  measure: Measure;
  /** Null means all time, or now for a balance. */
  period: Period | null;
  filters: Filters;
  shape: Shape;
}

export type PriceChange =
  /** With a `direction`, a price that is already beyond it stays. */
  | { to: number; direction?: -1 | 1 }
  /** Negative for a drop. */
  | { byCents: number }
  | { byPercent: number };

export type ActionRequest =
  | { kind: 'payout'; consignor: Named | null; method: Method | null }
  | { kind: 'price_change'; filters: Filters; change: PriceChange };

/** Thrown wherever a question cannot be read with confidence. */
export class Unclear extends Error {
  constructor(readonly reason: Reason) {
    super(reason.code);
  }
}
