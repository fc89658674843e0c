import { filterNames } from '../language/filters';
import { type Measure, measures, type Query } from '../query';

import type { Doubt } from './doubt';

const refunds: Measure[] = ['refundTotal', 'refundCount', 'piecesRefunded'];
const takings: Measure[] = ['revenue', 'grossRevenue', 'averageSale'];
const toDo: Measure[] = ['parcelsReady', 'labelsToReprint', 'ordersToReceive'];

const groupingOf = ({ shape }: Query) => ('by' in shape ? shape.by : undefined);
const uses = (query: Query, name: 'staff' | 'customer') =>
  Boolean(query.filters[name]) || groupingOf(query) === name;

/** "How many payouts are due" wants a count, and "how much are the items" an amount. */
const otherUnit: Doubt = (clues, { measure, shape }) => {
  const { unit } = measures[measure];
  const swapped =
    unit === 'money'
      ? shape.kind !== 'groupCount' &&
        clues.says('how many(?! €)|number of|nombre de?')
      : unit === 'count' &&
        shape.kind === 'total' &&
        clues.says(
          'how much (?:is|are|was|were|do|does|did)(?! (?:in|left|there|i|we)(?: |$))',
        );
  return swapped && 'I could not tell whether you want a count or an amount.';
};

/** "Which pieces were discounted" is not answered by a sum. */
const sumForList: Doubt = (clues, { shape }) =>
  shape.kind === 'total' &&
  clues.says(
    '(?:which|quel(?:le)?s) (?:items?|pieces?|articles?|sales|ventes)',
  ) &&
  'I can add those up, but not list them.';

const WHOLE =
  'sales|takings|revenue|turnover|payments|transactions|stock|inventory|items|pieces|refunds|returns|margin|profit|commission|purchases|ventes|ca|chiffre|paiements|articles|marge|achats';
const FATE =
  'sold|sell|unsold|left|in stock|refunded|returned|vendue?s?|invendue?s?|en stock|remboursee?s?';

/**
 * A percentage is always of the whole figure. One of something else, as in a
 * refund rate or "how much of Zara has sold", cannot be given.
 */
const otherWhole: Doubt = (clues, query) => {
  const { measure, shape } = query;
  if (!clues.has('share') || measure === 'marginRate') return false;
  const ofWhole = clues.says(
    `(?:of|des?|du|d|dans|in) (?:(?:the|my|our|all|total|mon|ma|mes|nos|notre|le|la|les|l) )*(?:${WHOLE})`,
  );
  const endsInFate =
    clues.says(`(?:${FATE})(?! (?:by|par|are|is|were|was|sont|est)(?: |$))`) &&
    !clues.says(`(?:${WHOLE}) (?:i |we )?(?:have )?(?:${FATE}) \\S+`) &&
    !clues.says('_ (?:a |a t elle |a t il )?(?:sell|sold|vendu)');
  const isPlain = measure === 'revenue' || measure === 'saleCount' || ofWhole;
  return (
    (clues.says('rate|taux') ||
      !isPlain ||
      (shape.kind === 'share' && endsInFate)) &&
    'I can give a part of the whole, such as “what share of sales is Zara”, but not that rate.'
  );
};

/** "Brands that have not sold" are not the brands with something in stock. */
const groupsWithNone: Doubt = (clues, query) =>
  Boolean(groupingOf(query)) &&
  clues.says(
    '(?:have|has|did|do|does|ont|a) (?:\\S+ )?(?:not|pas|unsold)(?! (?:stock|items|pieces|articles))(?!.* (?:paid|due|payee?s?)(?: |$))',
  ) &&
  'I cannot list those that have none.';

/** Each piece is sold once, so none sells more often than another. */
const popularPiece: Doubt = (clues, { shape }) =>
  shape.kind === 'records' &&
  (clues.has('popular', 'unpopular') ||
    clues.says('well|(?:se vend|sells?|selling) (?:bien|the most|le plus)')) &&
  'Each piece is sold once. Ask for the best selling brands, or the most expensive piece sold.';

/** "Who" is the staff only in a question about selling. */
const whoElse: Doubt = (clues, query) =>
  groupingOf(query) === 'staff' &&
  !clues.has('staff', 'sell', 'sale', 'bestSeller', 'revenue', 'discount') &&
  !clues.hasFilter('staff') &&
  !clues.says('took|taken|encaisse') &&
  'Do you mean a consignor, a customer or a staff member? Ask with one of those words.';

/** A refund is counted for the person who made the sale. */
const refundedBy: Doubt = (clues, query) =>
  refunds.includes(query.measure) &&
  uses(query, 'staff') &&
  !clues.says('(?:on|of|sur|des) .*(?:sales|ventes)') &&
  'I know who made each sale, but do not add up who gave each refund.';

/** A price is of one sale or piece, never of a day's or a customer's total. */
const otherPrice: Doubt = (clues, query) =>
  measures[query.measure].source === 'sales' &&
  Boolean(query.filters.price) &&
  (Boolean(groupingOf(query) && !clues.has('sale', 'piece')) ||
    (query.measure === 'saleCount' &&
      clues.hasFilter('title', 'brand', 'size', 'condition'))) &&
  'I could not tell what that amount applies to.';

/** "Cash vs card, this month vs last" would add cash and card together. */
const twoComparisons: Doubt = (_clues, { shape, filters }) =>
  shape.kind === 'comparison' &&
  filterNames(filters).some(name => {
    const values = filters[name];
    return name !== 'title' && Array.isArray(values) && values.length > 1;
  }) &&
  'I can compare one way at a time.';

/** Credit notes are both given and spent, and the difference answers neither question. */
const creditNotes: Doubt = (clues, { measure, filters }) =>
  filters.method?.join() === 'credit_note' &&
  (takings.includes(measure) || measure === 'saleCount') &&
  !(measure !== 'revenue' && clues.has('pay', 'payment', 'sale')) &&
  'Ask for “refunds by credit note”, or “sales paid by credit note”.';

/** These are what waits now, not what was done or is on its way. */
const notWaiting: Doubt = (clues, { measure }) =>
  ((toDo.includes(measure) &&
    clues.says('did|was|were|ete|reprinted|relabell?ed|collected|came')) ||
    (measure === 'parcelsReady' &&
      clues.says(
        'coming|going|(?:i|we) waiting|waiting (?:for|on)(?! (?:me|us|collection|pick))',
      )) ||
    (measure === 'pendingSales' && clues.says('orders?|commandes?'))) &&
  'I count what is waiting now: items to receive, parcels ready, labels to reprint and pending sales.';

/** The period of "sold, that came in in January" is not the sale's. */
const twoEvents: Doubt = (clues, { measure }) =>
  measure === 'piecesSold' &&
  clues.has('sell') &&
  clues.says('(?:came|come|brought) in|rentree?s?') &&
  'I can count pieces sold, or pieces entered, but not both at once.';

/** What the shop keeps is its commission only on consigned pieces. */
const keptOfWhat: Doubt = (clues, { measure, filters }) =>
  measure === 'commission' &&
  !filters.consignor &&
  !filters.ownership &&
  !clues.has('consignor') &&
  !clues.says('commissions?') &&
  clues.says('keep') &&
  'Do you mean the margin, or the commission? Ask with one of those words.';

/** Where the subject is right, but the figure may not be the one that is wanted. */
export const figureDoubts: Doubt[] = [
  otherUnit,
  sumForList,
  otherWhole,
  groupsWithNone,
  popularPiece,
  whoElse,
  refundedBy,
  otherPrice,
  twoComparisons,
  creditNotes,
  notWaiting,
  twoEvents,
  keptOfWhat,
];
