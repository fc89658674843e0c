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

import { figuresByPeriod, lineValues, salesFigures } from '../../sales/reports';
import { Scan } from '../copies/scan';
import { paidMoney, pieceColumns, soldLines } from '../copies/sources';
import type { Scope } from '../scope';

import { addUp, receipts, type Term } from './add-up';
import { keepPieces, oneOf, within } from './filters';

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

const formulaOf = ({ measure }: Query) =>
  formulas[measure as MeasureOf<'sales'>];

const isShared = (figure: Figure): figure is keyof SalesFigures =>
  figure in lineValues;

const inHours = (hours: Period['hours']) =>
  hours &&
  ((hour: string) => Number(hour) >= hours[0] && Number(hour) < hours[1]);

const signs =
  (byKind: Record<string, number>) =>
  (kind: string): number =>
    byKind[kind] ?? 0;

/** The lines that a query is about, its payment method aside. */
export function scanLines(
  scope: Scope,
  { measure, filters, period }: Query,
): Scan<typeof soldLines.columns> {
  const scan = new Scan(scope, soldLines)
    .keepDays({ ...period })
    .keep('hour', inHours(period?.hours))
    .keep('staff', oneOf(filters.staff))
    .keep('customer', oneOf(filters.customer))
    .keep(
      measure === 'piecesSold' ? 'net' : 'saleTotal',
      within(filters.price),
    );
  keepPieces(scan, filters);
  return scan;
}

function lineTallies(scope: Scope, query: Query, by?: Grouping) {
  const scan = scanLines(scope, query);
  const { top, per = 'pieces' } = formulaOf(query);
  const byKind = (kinds: Record<string, number>) =>
    scan.read('kind', signs(kinds));
  const someLines = [...filterNames(query.filters), by].some(
    name => name && name in pieceColumns,
  );
  function term(figure: Figure): Term {
    // A sale is counted by its first line, which a filter on pieces may leave out.
    if (figure === 'count' && someLines)
      return receipts(scan.read('receipt'), byKind({ sale: 1, void: -1 }));
    if (figure === 'refundCount')
      return receipts(scan.read('receipt'), byKind({ refund: 1 }));
    if (figure === 'piecesRefunded') return byKind({ refund: 1 });
    if (figure === 'piecesBeforeRefunds') return byKind({ sale: 1, void: -1 });
    return scan.read(figure);
  }
  return addUp(scan, {
    key: by && scan.read(by as 'day'),
    top: top.map(term),
    per: term(per),
  });
}

/** The money that moved by a query's payment methods, at any time. */
export const scanMoney = (
  scope: Scope,
  { filters }: Query,
): Scan<typeof paidMoney.columns> =>
  new Scan(scope, paidMoney).keep(
    'method',
    oneOf(
      filters.method?.flatMap<string>(method =>
        method === 'card' ? cardOption.options : method,
      ),
    ),
  );

/** By method, money counts as it does at Close register: a split sale is in each of its methods. */
function moneyTallies(scope: Scope, query: Query, by?: Grouping) {
  const { filters, period } = query;
  const scan = scanMoney(scope, query)
    .keepDays({ ...period })
    .keep('hour', inHours(period?.hours))
    .keep('staff', oneOf(filters.staff));
  const { top, per } = formulaOf(query);
  function term(figure: Figure): Term {
    if (figure === 'count')
      return receipts(
        scan.read('receipt'),
        scan.read('kind', signs({ payment: 1 })),
      );
    if (figure === 'refundCount')
      return scan.read('kind', signs({ refund: 1 }));
    return scan.read(figure as 'net' | 'gross' | 'refunds');
  }
  const cardsAsOne = by === 'method' && filters.method?.includes('card');
  const isCardOption = oneOf(cardOption.options);
  return addUp(scan, {
    key:
      by &&
      scan.read(by as 'day', key =>
        cardsAsOne && isCardOption?.(key) ? 'card' : key,
      ),
    top: top.map(term),
    per: per && term(per),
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

export function salesTallies(
  scope: Scope,
  query: Query,
  by?: Grouping,
): Promise<Tally[]> {
  const { filters, period } = query;
  if (filters.method || by === 'method') return moneyTallies(scope, query, by);
  const { top, per = 'pieces' } = formulaOf(query);
  const isPlain =
    filterNames(filters).length === 0 &&
    !period?.hours &&
    (!by || by === 'day');
  return isPlain && top.every(isShared) && isShared(per)
    ? sharedTallies(scope, period, by === 'day', top, per)
    : lineTallies(scope, query, by);
}
