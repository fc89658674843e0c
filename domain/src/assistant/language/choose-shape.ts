import { daysBetween } from '../../time/calendar';
import {
  type Grouping,
  isTimeGrouping,
  type Measure,
  measures,
  type Order,
  type Period,
  type Shape,
  Unclear,
} from '../query';
import { unclear } from '../unclear';
import { dimensionNames } from '../vocabulary/concepts';
import { kindWords, withPlurals } from '../vocabulary/pieces';

import type { Clues } from './clues';

const groupable = [
  'method',
  'brand',
  'size',
  'condition',
  'ownership',
  'staff',
  'consignor',
  'customer',
  'supplier',
] as const;

const manyGroups =
  'days|weeks|months|years|hours|brands|sizes|conditions|methods|sellers|employees|staff(?! member)|members|customers|consignors|suppliers|spenders|jours|heures|marques|tailles|vendeu(?:r|se)s|clientes|clients|deposante?s|fournisseurs|meilleure?s|quel(?:le)?s|rank\\w*|leaderboard|classement|palmares|top des';
const manyRecords = [
  'items|pieces|articles|products|things|garments|clothes|arrivals|sales|transactions|receipts|payments|payouts|refunds|returns|purchases|(?:best ?)?sellers',
  'produits|vetements|arrivages|ventes|tickets|paniers|paiements|(?:re)?versements|remboursements|retours|achats',
  'stock(?<!(?:in|en|du) stock)|meilleure?s|quel(?:le)?s|les (?:plus|moins)',
  ...kindWords.flat().flatMap(word => withPlurals(word).slice(1)),
].join('|');
const listsBalances =
  'balances|soldes|^(?:the |les )?(?:consignors|deposante?s) (?:to pay|due|owed|a (?:payer|regler))';

/** The number said, or 1 if the best one is asked for rather than a table of the best. */
function takeLimit(clues: Clues, plurals: string): number | undefined {
  const limit = clues.numbers.shift();
  if (limit === 0) throw new Unclear(unclear.badNumber());
  return limit ?? (clues.says(plurals) ? undefined : 1);
}

function takeRank(clues: Clues): 'highest' | 'lowest' | undefined {
  const high = clues.take('top', 'popular', 'bestSeller');
  const low = clues.take('bottom', 'unpopular');
  if (high && low && !clues.says('top \\d+'))
    throw new Unclear(unclear.bestOrWorst());
  if (low) return 'lowest';
  return high ? 'highest' : undefined;
}

const unclearPeriod = () => new Unclear(unclear.badPeriod());

/** Whom "who" means. */
function whoIs(clues: Clues, measure: Measure): Grouping {
  const { source } = measures[measure];
  if (source === 'sales') {
    if (clues.has('commission', 'consignorShare') || clues.says('whose'))
      return 'consignor';
    return clues.has('buy', 'spend') ? 'customer' : 'staff';
  }
  return source === 'entries' && measure !== 'piecesEntered'
    ? 'supplier'
    : 'consignor';
}

function takeGrouping(clues: Clues, measure: Measure): Grouping | undefined {
  const { source } = measures[measure];
  // "By card" and "quel montant" point at no group.
  const pointed =
    clues.has(
      'breakdown',
      'top',
      'bottom',
      'popular',
      'unpopular',
      'bestSeller',
      'who',
      'list',
      'chart',
      'compare',
    ) ||
    (clues.has('which') && !clues.follows('which', 'howMuch')) ||
    (clues.has('per') && !clues.hasFilter('method'));
  const spoken = clues.unused;
  const named = dimensionNames.filter(name => {
    if (!spoken.includes(name)) return false;
    clues.take(name);
    if (
      clues.follows('per', name) ||
      clues.follows('howMany', name) ||
      clues.follows('what', name)
    )
      return true;
    if (
      name === 'consignor' &&
      !clues.has('total', 'howMuch') &&
      !clues.hasFilter(name) &&
      clues.says(listsBalances)
    )
      return true;
    // "The brand Sézane" and "payment method cash" only introduce a filter.
    if (groupable.some(filter => filter === name && clues.hasFilter(filter)))
      return false;
    if (name === 'consignor' && !pointed) {
      if (source === 'ledger' || source === 'payouts') return clues.has('show');
      clues.filters.ownership ??= ['consigned'];
      return false;
    }
    if (
      name === 'supplier' &&
      !pointed &&
      (source === 'entries' || source === 'shop')
    )
      return clues.has('show');
    // A stray "week" or "day" is part of a period that was not understood.
    if (isTimeGrouping(name) && !pointed && !clues.follows('average', name))
      throw unclearPeriod();
    // "What did customers spend" is about every sale.
    return (
      name !== 'customer' ||
      source !== 'sales' ||
      pointed ||
      clues.has('show') ||
      clues.concepts.length === 1
    );
  });
  const [first, second] = named;
  if (second) throw new Unclear(unclear.oneSplit());
  if (first) return first;
  if (clues.has('who')) return whoIs(clues, measure);
  if (
    clues.has('when') &&
    clues.has('top', 'bottom', 'popular', 'unpopular') &&
    clues.take('when')
  )
    return 'day';
  if (
    source === 'ledger' &&
    (clues.has('list', 'breakdown', 'top') || clues.says('each|chacun'))
  )
    return 'consignor';
  if (
    clues.has('breakdown') &&
    clues.has('payment') &&
    source === 'sales' &&
    !clues.hasFilter('method')
  )
    return 'method';
  // "Cash or card" puts the two side by side.
  return groupable.find(name => (clues.filters[name]?.length ?? 0) > 1);
}

function chartUnit(period: Period | undefined): Grouping {
  if (!period) return 'month';
  const days = daysBetween(period.from, period.to);
  if (days === 0) return 'hour';
  return days <= 45 ? 'day' : 'month';
}

function takeRecords(
  clues: Clues,
  measure: Measure,
  rank?: 'highest' | 'lowest',
): Shape | null {
  const orders: [boolean, Order][] = [
    [clues.take('dearest'), 'highest'],
    [clues.take('cheapest'), 'lowest'],
    [clues.take('oldest'), 'oldest'],
    [clues.take('newest'), 'newest'],
  ];
  const said = orders.filter(([found]) => found).map(([, order]) => order);
  if (said.length > 1) throw new Unclear(unclear.oneOrder());
  const order = said[0] ?? rank;
  const wantsFigure = clues.has('howMany', 'total', 'average');
  if (order) {
    const limit = takeLimit(clues, manyRecords);
    if (wantsFigure || (clues.has('howMuch') && limit !== 1))
      throw new Unclear(unclear.listOnly());
    clues.take('when');
    return { kind: 'records', order, limit };
  }
  if (
    clues.hasFilter('title', 'sku') &&
    measure === 'stockValue' &&
    clues.says('how much (?:is|are) (?:the|this|that|an?)') &&
    !clues.has('value', 'total', 'stock')
  ) {
    return { kind: 'records', order: 'newest' };
  }
  if (
    wantsFigure ||
    clues.has('howMuch', 'value', 'revenue') ||
    measures[measure].source === 'shop'
  )
    return null;
  const ofPieces = clues.has('piece') || clues.hasFilter('title', 'sku');
  const listed =
    clues.has('list') ||
    (clues.has('which', 'show', 'what') &&
      ofPieces &&
      !clues.has('cost', 'sale', 'spend', 'pay') &&
      measures[measure].unit === 'count') ||
    (clues.has('price') && ofPieces && measure === 'stockValue') ||
    (clues.has('what', 'show') && measure === 'stockCount') ||
    (clues.has('what') &&
      clues.has('sell', 'buy', 'enter') &&
      !clues.has('sale', 'spend', 'pay') &&
      ['revenue', 'purchases', 'piecesEntered'].includes(measure));
  return listed ? { kind: 'records', order: 'newest' } : null;
}

/** "November and December combined" is one period. */
function joinPeriods(clues: Clues): void {
  const [first, second, third] = clues.periods;
  if (!first || !second || third || !clues.has('total') || clues.has('compare'))
    return;
  if (daysBetween(first.to, second.from) === 1)
    clues.periods.splice(0, 2, { from: first.from, to: second.to });
}

/** What to make of the measure: a total, a split, a ranking or a list. */
export function chooseShape(clues: Clues, measure: Measure): Shape {
  joinPeriods(clues);
  const [period, other, third] = clues.periods;
  if (other) {
    if (third || !(clues.take('compare') || clues.says('and|et')))
      throw unclearPeriod();
    return { kind: 'comparison', other };
  }

  if (measure === 'consignorCount') {
    return clues.has('howMany', 'total')
      ? { kind: 'total' }
      : { kind: 'records', order: 'newest' };
  }

  const grouping = takeGrouping(clues, measure);
  const rank = takeRank(clues);
  if (clues.unused.includes('share') && clues.take('share') && !grouping)
    return { kind: 'share' };

  if (
    (grouping === 'day' || grouping === 'week' || grouping === 'month') &&
    clues.unused.includes('average') &&
    !rank
  ) {
    clues.take('average', 'per');
    return { kind: 'average', per: grouping };
  }
  if (grouping) {
    // "Who made the biggest sale" is about one receipt, not about who sold most.
    if (
      clues.says(
        '(?:biggest|largest|highest|best|smallest|grosse|petite|meilleure) (?:single )?(?:sale|transaction|basket|refund|vente|panier)',
      )
    ) {
      throw new Unclear(unclear.openTheSale());
    }
    clues.take('per', 'breakdown', 'chart', 'who');
    if (!isTimeGrouping(grouping)) clues.take('compare');
    if (clues.follows('howMany', grouping) && !rank)
      return { kind: 'groupCount', by: grouping };
    // "How many Maje and Zara" adds the two up.
    const isSum =
      clues.has('howMany', 'total') &&
      !clues.has('per', 'breakdown', 'compare', 'chart', 'who');
    if (
      isSum &&
      !rank &&
      clues.hasFilter(...groupable.filter(name => name === grouping))
    )
      return { kind: 'total' };
    return {
      kind: 'groups',
      by: grouping,
      order: rank,
      limit: rank && takeLimit(clues, manyGroups),
    };
  }
  if (clues.take('chart', 'breakdown'))
    return { kind: 'groups', by: chartUnit(period) };
  // "Sold by Marie" and "paid by card".
  if (clues.hasFilter(...groupable)) clues.take('per');
  return takeRecords(clues, measure, rank) ?? { kind: 'total' };
}
