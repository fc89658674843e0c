import type { Doubt } from '../language/clues';
import { filterNames } from '../language/filters';
import { type Measure, measures, type Query } from '../query';
import { unclear } from '../unclear';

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
  return swapped && unclear.countOrAmount();
};

/** "Which pieces were discounted" is not answered by a sum. */
const sumForList: Doubt = (clues, { shape }) =>
  shape.kind === 'total' &&
  clues.says(
    '(?:which|quel(?:le)?s) (?:items?|pieces?|articles?|sales|ventes)',
  ) &&
  unclear.sumOnly();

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
    unclear.otherRate()
  );
};

/** "Brands that have not sold" are not the brands with something in stock. */
const groupsWithNone: Doubt = (clues, query) =>
  Boolean(groupingOf(query)) &&
  clues.says(
    '(?:have|has|did|do|does|ont|a) (?:\\S+ )?(?:not|pas|unsold)(?! (?:stock|items|pieces|articles))(?!.* (?:paid|due|payee?s?)(?: |$))',
  ) &&
  unclear.thoseWithNone();

/** Each piece is sold once, so none sells more often than another. */
const popularPiece: Doubt = (clues, { shape }) =>
  shape.kind === 'records' &&
  (clues.has('popular', 'unpopular') ||
    clues.says('well|(?:se vend|sells?|selling) (?:bien|the most|le plus)')) &&
  unclear.soldOnce();

/** "Who" is the staff only in a question about selling. */
const whoElse: Doubt = (clues, query) =>
  groupingOf(query) === 'staff' &&
  !clues.has('staff', 'sell', 'sale', 'bestSeller', 'revenue', 'discount') &&
  !clues.hasFilter('staff') &&
  !clues.says('took|taken|encaisse') &&
  unclear.whoElse();

/** A refund is counted for the person who made the sale. */
const refundedBy: Doubt = (clues, query) =>
  refunds.includes(query.measure) &&
  uses(query, 'staff') &&
  !clues.says('(?:on|of|sur|des) .*(?:sales|ventes)') &&
  unclear.refundedBy();

/** A price is of one sale or piece, never of a day's or a customer's total. */
const otherPrice: Doubt = (clues, query) =>
  measures[query.measure].source === 'sales' &&
  Boolean(query.filters.price) &&
  (Boolean(groupingOf(query) && !clues.has('sale', 'piece')) ||
    (query.measure === 'saleCount' &&
      clues.hasFilter('title', 'brand', 'size', 'condition'))) &&
  unclear.amountOfWhat();

/** "Cash vs card, this month vs last" would add cash and card together. */
const twoComparisons: Doubt = (_clues, { shape, filters }) =>
  shape.kind === 'comparison' &&
  filterNames(filters).some(name => {
    const values = filters[name];
    return name !== 'title' && Array.isArray(values) && values.length > 1;
  }) &&
  unclear.oneComparison();

/** Credit notes are both given and spent, and the difference answers neither question. */
const creditNotes: Doubt = (clues, { measure, filters }) =>
  filters.method?.join() === 'credit_note' &&
  (takings.includes(measure) || measure === 'saleCount') &&
  !(measure !== 'revenue' && clues.has('pay', 'payment', 'sale')) &&
  unclear.creditNotes();

/** These are what waits now, not what was done or is on its way. */
const notWaiting: Doubt = (clues, { measure }) =>
  ((toDo.includes(measure) &&
    clues.says('did|was|were|ete|reprinted|relabell?ed|collected|came')) ||
    (measure === 'parcelsReady' &&
      clues.says(
        'coming|going|(?:i|we) waiting|waiting (?:for|on)(?! (?:me|us|collection|pick))',
      )) ||
    (measure === 'pendingSales' && clues.says('orders?|commandes?'))) &&
  unclear.onlyWaiting();

/** The period of "sold, that came in in January" is not the sale's. */
const twoEvents: Doubt = (clues, { measure }) =>
  measure === 'piecesSold' &&
  clues.has('sell') &&
  clues.says('(?:came|come|brought) in|rentree?s?') &&
  unclear.soldOrEntered();

/** What the shop keeps is its commission only on consigned pieces. */
const keptOfWhat: Doubt = (clues, { measure, filters }) =>
  measure === 'commission' &&
  !filters.consignor &&
  !filters.ownership &&
  !clues.has('consignor') &&
  !clues.says('commissions?') &&
  clues.says('keep') &&
  unclear.marginOrCommission();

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
