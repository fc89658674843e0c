import type { Condition } from '../items/schemas';
import type { DayRange } from '../time/shop-time';

/** The records that a measure is worked out from. */
export type Source =
  'sales' | 'stock' | 'entries' | 'ledger' | 'payouts' | 'shop';

export type Unit = 'money' | 'count' | 'decimal' | 'days' | 'percent';

const measure = <S extends Source>(source: S, unit: Unit, label: string) => ({
  source,
  unit,
  label,
});

export const measures = {
  revenue: measure('sales', 'money', 'Sales'),
  grossRevenue: measure('sales', 'money', 'Sales before refunds'),
  revenueWithoutVat: measure('sales', 'money', 'Sales without VAT'),
  saleCount: measure('sales', 'count', 'Number of sales'),
  piecesSold: measure('sales', 'count', 'Pieces sold'),
  averageSale: measure('sales', 'money', 'Average sale'),
  averagePiece: measure('sales', 'money', 'Average price of a piece sold'),
  piecesPerSale: measure('sales', 'decimal', 'Pieces per sale'),
  refundTotal: measure('sales', 'money', 'Refunds'),
  refundCount: measure('sales', 'count', 'Number of refunds'),
  piecesRefunded: measure('sales', 'count', 'Pieces refunded'),
  vat: measure('sales', 'money', 'VAT on sales'),
  margin: measure('sales', 'money', 'Margin'),
  marginRate: measure('sales', 'percent', 'Margin as a share of sales'),
  commission: measure('sales', 'money', 'Commission'),
  consignorShare: measure('sales', 'money', 'Consignors’ share of sales'),
  costOfSales: measure('sales', 'money', 'Cost of the own pieces sold'),
  discounts: measure('sales', 'money', 'Discounts'),
  stockCount: measure('stock', 'count', 'Pieces in stock'),
  stockValue: measure('stock', 'money', 'Stock value at sale prices'),
  stockCost: measure('stock', 'money', 'Stock value at cost'),
  stockAveragePrice: measure('stock', 'money', 'Average price in stock'),
  stockAge: measure('stock', 'days', 'Average time in stock'),
  piecesEntered: measure('entries', 'count', 'Pieces entered'),
  piecesBought: measure('entries', 'count', 'Pieces bought'),
  purchases: measure('entries', 'money', 'Purchases'),
  averagePurchase: measure('entries', 'money', 'Average purchase price'),
  owed: measure('ledger', 'money', 'Owed to consignors'),
  toPay: measure('ledger', 'money', 'To pay now'),
  dueLater: measure('ledger', 'money', 'Due later'),
  payoutTotal: measure('payouts', 'money', 'Payouts'),
  payoutCount: measure('payouts', 'count', 'Number of payouts'),
  consignorCount: measure('shop', 'count', 'Consignors'),
  lotCount: measure('shop', 'count', 'Purchase lots'),
  lotTotal: measure('shop', 'money', 'Cost of purchase lots'),
  drawerCash: measure('shop', 'money', 'Cash expected in the register'),
  pendingSales: measure('shop', 'count', 'Sales waiting for payment'),
  piecesReserved: measure('shop', 'count', 'Reserved pieces'),
  labelsToReprint: measure('shop', 'count', 'Labels to reprint'),
  ordersToReceive: measure('shop', 'count', 'Items to receive'),
  parcelsReady: measure('shop', 'count', 'Parcels ready to collect'),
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
  | 'credit_note'
  | 'transfer'
  | 'sepa_file';

/** Something of the shop's that a question can name. */
export interface Named {
  id: string;
  name: string;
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
  | { to: number }
  /** Negative for a drop. */
  | { byCents: number }
  | { byPercent: number };

export type ActionRequest =
  | { kind: 'payout'; consignor: Named | null; method: Method | null }
  | { kind: 'price_change'; filters: Filters; change: PriceChange };

/** Thrown wherever a question cannot be read with confidence. */
export class Unclear extends Error {}
