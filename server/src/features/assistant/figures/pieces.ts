import {
  type Grouping,
  type MeasureOf,
  measures,
  type Query,
} from '@consign/domain/assistant/query';
import type { Tally } from '@consign/domain/assistant/tallies';
import { fold } from '@consign/domain/text/words';
import { daysBetween } from '@consign/domain/time/calendar';
import { addDays } from '@consign/domain/time/shop-time';

import { Scan } from '../copies/scan';
import { pieces } from '../copies/sources';
import type { Scope } from '../scope';

import { addUp } from './add-up';
import { keepPieces, oneOf, within } from './filters';

type PieceScan = Scan<typeof pieces.columns>;
export type PieceQuery = Omit<Query, 'shape'>;

type Figure = 'count' | 'price' | 'cost' | 'withCost' | 'own' | 'age';

/** `top`, then `per`. */
const formulas: Record<MeasureOf<'stock' | 'entries'>, [Figure, Figure]> = {
  stockCount: ['count', 'count'],
  stockValue: ['price', 'count'],
  stockCost: ['cost', 'own'],
  stockAveragePrice: ['price', 'count'],
  stockAge: ['age', 'count'],
  piecesEntered: ['count', 'count'],
  piecesBought: ['count', 'count'],
  purchases: ['cost', 'count'],
  averagePurchase: ['cost', 'withCost'],
};

const figures: Record<
  Figure,
  (scan: PieceScan, today: string) => () => number
> = {
  count: () => () => 1,
  price: scan => scan.read('price'),
  cost: scan => scan.read('cost', cost => Math.max(cost, 0)),
  withCost: scan => scan.read('cost', cost => Number(cost >= 0)),
  own: scan => scan.read('ownership', owner => Number(owner === 'own')),
  age: (scan, today) => scan.read('day', day => daysBetween(day, today)),
};

/** Gives a lot's supplier, as `ShopNames` knows it. */
async function readSuppliers({ db, shop }: Scope) {
  const lots = await db
    .selectFrom('lots')
    .select(['id', 'supplier'])
    .where('shopId', '=', shop.id)
    .execute();
  const suppliers = new Map(lots.map(lot => [lot.id, fold(lot.supplier)]));
  return (lotId: string) => suppliers.get(lotId) ?? '';
}

/** As in the accountant's file, a piece at a pop-up is still its lender's. */
async function dropBorrowed({ db, shop }: Scope, scan: PieceScan) {
  const hosted = await db
    .selectFrom('popUps')
    .select('id')
    .where('shopId', '=', shop.id)
    .execute();
  if (hosted.length > 0)
    scan.keep('popUp', popUp => !hosted.some(({ id }) => id === popUp));
}

/** The pieces that a query is about. */
export async function scanPieces(
  scope: Scope,
  { measure, period, filters }: PieceQuery,
): Promise<PieceScan> {
  const { age, supplier, marketplace } = filters;
  const daysAgo = (days?: number) =>
    days === undefined ? undefined : addDays(scope.today, -days);
  const scan = new Scan(scope, pieces)
    .keepDays({ ...period })
    .keepDays({ from: daysAgo(age?.max), to: daysAgo(age?.min) })
    .keep('price', within(filters.price))
    .keep('source', oneOf(marketplace && ['marketplace']));
  keepPieces(scan, filters);
  if (supplier) {
    const supplierOf = await readSuppliers(scope);
    scan.keep('lot', lot => supplier.some(({ id }) => id === supplierOf(lot)));
  }

  if (measure === 'stockCost') {
    await dropBorrowed(scope, scan);
    return scan.keep('status', oneOf(['in_stock', 'lent']));
  }
  if (measures[measure].source === 'stock')
    return scan.keep('status', oneOf(['in_stock']));
  if (measure !== 'piecesEntered') {
    await dropBorrowed(scope, scan);
    scan.keep('ownership', oneOf(['own']));
  }
  return scan.keep('status', status => status !== 'merged');
}

export async function pieceTallies(
  scope: Scope,
  query: Query,
  by?: Grouping,
): Promise<Tally[]> {
  const scan = await scanPieces(scope, query);
  const [top, per] = formulas[query.measure as keyof typeof formulas];
  const term = (figure: Figure) => figures[figure](scan, scope.today);
  return addUp(scan, {
    key:
      by === 'supplier'
        ? scan.read('lot', await readSuppliers(scope))
        : by && scan.read(by as 'day'),
    top: [term(top)],
    per: term(per),
  });
}
