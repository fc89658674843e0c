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
import { dimensionNames } from '../vocabulary/concepts';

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

/** Whether the best one is asked for, rather than a table of the best. */
const asksForOne = (clues: Clues) =>
  !/\b(?:top(?! (?:selling )?(?:brand|seller|customer|consignor|day|size)\b)|rank\w*|leaderboard|classement|palmares|meilleure?s|pires|quel(?:le)?s|les plus|days|weeks|months|hours|brands|sizes|sellers|bestsellers|customers|clients|consignors|suppliers|spenders|(?<!most |fewest )(?:items|pieces|sales|articles|payouts|refunds|purchases)|ventes(?<! de ventes))\b/.test(
    clues.text,
  );

function takeLimit(clues: Clues): number | undefined {
  const limit = clues.numbers.shift();
  if (limit === 0) throw new Unclear('I could not make out that number.');
  return limit ?? (asksForOne(clues) ? 1 : undefined);
}

function takeRank(clues: Clues): 'highest' | 'lowest' | undefined {
  const high = clues.take('top', 'popular', 'bestSeller');
  const low = clues.take('bottom', 'unpopular');
  if (high && low && !/top \d/.test(clues.text))
    throw new Unclear('Please ask for the best or the worst, one at a time.');
  if (low) return 'lowest';
  return high ? 'highest' : undefined;
}

/** Whom "who" means. */
function whoIs(clues: Clues, measure: Measure): Grouping {
  const { source } = measures[measure];
  if (source === 'sales') {
    if (clues.has('commission', 'consignorShare') || /whose/.test(clues.text))
      return 'consignor';
    return clues.has('buy', 'spend') ? 'customer' : 'staff';
  }
  return source === 'entries' && measure !== 'piecesEntered'
    ? 'supplier'
    : 'consignor';
}

function takeGrouping(clues: Clues, measure: Measure): Grouping | undefined {
  const { source } = measures[measure];
  const pointed = clues.has(
    'per',
    'breakdown',
    'top',
    'bottom',
    'popular',
    'unpopular',
    'bestSeller',
    'which',
    'who',
    'list',
    'chart',
    'compare',
  );
  const named = dimensionNames.filter(name => {
    if (!clues.take(name)) return false;
    if (
      clues.follows('per', name) ||
      clues.follows('howMany', name) ||
      clues.follows('what', name)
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
    // "What did customers spend" is about every sale.
    return (
      name !== 'customer' ||
      pointed ||
      clues.has('show') ||
      clues.concepts.length === 1
    );
  });
  const [first, second] = named;
  if (second) throw new Unclear('I can split a figure one way at a time.');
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
    (clues.has('list', 'breakdown', 'top') || /each|chacun/.test(clues.text))
  )
    return 'consignor';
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
  if (said.length > 1)
    throw new Unclear('I can sort a list one way at a time.');
  const order = said[0] ?? rank;
  const wantsFigure = clues.has('howMany', 'total', 'average');
  if (order) {
    const limit = takeLimit(clues);
    if (wantsFigure || (clues.has('howMuch') && limit !== 1))
      throw new Unclear('I can list those, but not add them up.');
    clues.take('when');
    return { kind: 'records', order, limit };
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
      !clues.has('sale') &&
      ['revenue', 'purchases', 'piecesEntered'].includes(measure));
  return listed ? { kind: 'records', order: 'newest' } : null;
}

/** What to make of the measure: a total, a split, a ranking or a list. */
export function chooseShape(clues: Clues, measure: Measure): Shape {
  const [period, other, third] = clues.periods;
  if (other) {
    if (third || !(clues.take('compare') || / (?:and|et) /.test(clues.text)))
      throw new Unclear('I could not make out that period.');
    return { kind: 'comparison', other };
  }

  if (measure === 'consignorCount') {
    return clues.has('howMany', 'total')
      ? { kind: 'total' }
      : { kind: 'records', order: 'newest' };
  }

  const grouping = takeGrouping(clues, measure);
  const rank = takeRank(clues);
  if (clues.take('share') && !grouping) return { kind: 'share' };

  if (
    (grouping === 'day' || grouping === 'week' || grouping === 'month') &&
    clues.unused.includes('average') &&
    !rank
  ) {
    clues.take('average', 'per');
    return { kind: 'average', per: grouping };
  }
  if (grouping) {
    clues.take('per', 'breakdown', 'chart', 'who');
    if (!isTimeGrouping(grouping)) clues.take('compare');
    if (clues.follows('howMany', grouping) && !rank)
      return { kind: 'groupCount', by: grouping };
    if (
      clues.has('howMany') &&
      !clues.has('per', 'breakdown', 'compare', 'chart', 'who') &&
      !rank &&
      clues.hasFilter(...groupable.filter(name => name === grouping))
    ) {
      return { kind: 'total' };
    }
    return {
      kind: 'groups',
      by: grouping,
      order: rank,
      limit: rank && takeLimit(clues),
    };
  }
  if (clues.take('chart', 'breakdown'))
    return { kind: 'groups', by: chartUnit(period) };
  // "Sold by Marie" and "paid by card".
  if (clues.hasFilter(...groupable)) clues.take('per');
  return takeRecords(clues, measure, rank) ?? { kind: 'total' };
}
