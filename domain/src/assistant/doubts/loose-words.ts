import type { Clues, Doubt } from '../language/clues';
import { hasPeriod, type Measure, measures, type Query } from '../query';
import { unclear } from '../unclear';
import { type LooseKind, looseWords } from '../vocabulary/fillers';

type Fits = (query: Query, clues: Clues) => boolean;

const among =
  (...fitting: Measure[]): Fits =>
  ({ measure }) =>
    fitting.includes(measure);

const refunds: Measure[] = ['refundTotal', 'refundCount', 'piecesRefunded'];
const people = ['consignor', 'customer', 'staff', 'supplier'] as const;
const isNow: Fits = ({ measure }) => !hasPeriod(measure);

const fits: Record<LooseKind, Fits> = {
  granting: among('discounts', ...refunds),
  charging: among('vat', 'commission'),
  accruing: among('vat', 'commission', 'margin'),
  // Whoever else gets something, it is not the shop's takings.
  getting: ({ measure }, clues) =>
    measures[measure].source !== 'sales' ||
    measure === 'consignorShare' ||
    !clues.says(
      '(?:_|who|they|she|he|elle|ils|elles|consignors?|deposante?s?|customers?|cliente?s?|staff) (?:have |has |a |ont |a t (?:il|elle) )?(?:get|gets|got|getting|obtenu|percu|touche)',
    ),
  handling: among('saleCount', 'payoutTotal', 'payoutCount', ...refunds),
  completing: among('saleCount'),
  needing: among(
    'toPay',
    'vat',
    'drawerCash',
    'labelsToReprint',
    'ordersToReceive',
    'parcelsReady',
  ),
  faring: (_, clues) =>
    clues.says('how (?:did|is|are) .*(?:go|going)|went through'),
  grading: ({ filters }) => Boolean(filters.condition),
  belonging: ({ filters }) => Boolean(filters.consignor ?? filters.ownership),
  present: (query, clues) => isNow(query, clues) || query.period !== null,
  lasting: isNow,
  running: ({ shape }) => shape.kind === 'total',
  differing: ({ shape }) =>
    shape.kind === 'groupCount' || shape.kind === 'groups',
  ranking: ({ shape }) => shape.kind === 'groups',
  // Each question stands alone, so "she" must be someone that it names.
  someone: (_, clues) =>
    clues.has(...people, 'who') || clues.hasFilter(...people),
};

/** A word that was passed over, beside a figure whose meaning it could change. */
export const looseWord: Doubt = (clues, query) => {
  const word = (Object.keys(looseWords) as LooseKind[])
    .filter(kind => !fits[kind](query, clues))
    .flatMap(kind => looseWords[kind])
    .find(each => clues.passedOver.includes(each));
  return word !== undefined && unclear.looseWord({ word });
};
