import { type Measure, measures, type Query } from '../query';
import { looseVerbs } from '../vocabulary/fillers';
import { WEEKDAY } from '../vocabulary/time';

import type { Doubt } from './doubt';

const takings: Measure[] = ['revenue', 'grossRevenue', 'revenueWithoutVat'];
const partsOfSale: Measure[] = ['vat', 'discounts', 'commission', 'margin'];

const sourceOf = ({ measure }: Query) => measures[measure].source;

const SALES =
  'sales?|revenue|takings|turnover|sell|sold|ventes?|vendue?s?|ca|affaires';
const AND = '(?:and|et|plus)';
const CONSIGNOR = '(?:_|consignors?|deposante?s?)';

const saidOfPieces = `(?:items?|pieces?|articles?|stock|how many|combien) (?:\\S+ )*(?:${looseVerbs.join('|')})(?<!(?:tied|adds?) up|works? out|works?(?= out))(?! (?:me|moi|as|good|very|fair|new|size|at)(?: |$))`;

/** "Can you check the stock" is politeness, but "pieces to check" is not. */
const looseVerb: Doubt = (clues, query) =>
  (sourceOf(query) === 'stock'
    ? clues.says(saidOfPieces)
    : takings.includes(query.measure) &&
      clues.says(
        '(?:i|we|j ai|ai je|on a|avons) (?:give|gave|given|handed|donne)',
      )) && 'I understood the words, but not how they go together.';

/** "Sézane and dresses" are two sets, where two filters would keep their overlap. */
const twoSets: Doubt = (clues, { filters }) =>
  filters.brand?.length === 1 &&
  Boolean(filters.title) &&
  clues.says(
    `_ (?:${AND}|or|ou) (?!(?:in|en|size|taille) )\\S+|(?:${AND}|or|ou) _`,
  ) &&
  'Please ask about one kind of piece at a time.';

/** Takings are money that came in. */
const moneyGoingOut: Doubt = (clues, { measure }) =>
  takings.includes(measure) &&
  clues.says(
    '(?<!(?:was|were|am|are) )(?:i|we) (?:have |ve )?(?:pay|paid)|(?:j ai|on a|nous avons|ai je|avons nous|a t on) (?:paye|regle)',
  ) &&
  'Do you mean purchases, or payouts to consignors? Ask with one of those words.';

/** "How much cash do I have" is not all the cash ever taken. */
const moneyInHand: Doubt = (clues, { measure, period }) =>
  (takings.includes(measure) || measure === 'stockValue') &&
  !period &&
  !clues.has('sale', 'sell', 'revenue', 'piece', 'value') &&
  !clues.says('stock|inventory') &&
  clues.says(
    '(?:money|cash) (?:do (?:i|we) have|is (?:left|there|here)|have (?:i|we) got|(?:i|we) have)|(?:j ai|ai je|on a|reste|y a(?: t il)?) (?:en |de |d )?(?:liquide|especes|argent)',
  ) &&
  'Do you mean the cash in the register, or sales? Ask with one of those words.';

/** A consignor's pieces are sold and a customer is sold to. Only consignors are owed. */
const wrongRole: Doubt = (clues, query) => {
  const { customer } = query.filters;
  if (sourceOf(query) === 'ledger')
    return (
      (clues.has('customer') || clues.says('(?:does|do) _ owe')) &&
      'I only know what the shop owes to consignors.'
    );
  if (sourceOf(query) !== 'sales') return false;
  if (takings.includes(query.measure) && clues.says('_ (?:get|got)'))
    return 'Do you mean their sales, or their payouts? Ask with one of those words.';
  const swapped = customer
    ? clues.says(
        '(?<!(?:to|a) )_ (?:sell|sold|a vendu|a t (?:il|elle) vendu)',
      ) && Object.values(query.filters).filter(Boolean).length === 1
    : clues.says(
        `(?:${SALES}|went|go|going|gone) (?:to|a|aux) (?:the |my |our )?${CONSIGNOR}`,
      );
  return (
    swapped &&
    'I know what customers bought, and what was sold for consignors. Ask for one of those.'
  );
};

/** "Sales with a discount" asks for sales, not for the discounts. */
const conditionOnSales: Doubt = (clues, { measure, filters }) =>
  ((partsOfSale.includes(measure) &&
    clues.says(
      `(?:${SALES}) (?:\\S+ )*(?:with|avec|${AND}) (?:an? |the |une |des |la |les )?(?:vat|tva|discounts?|remises?|reductions?|commissions?|margin|marge|profit)|discounted (?:items|pieces|sales)`,
    )) ||
    (!filters.customer &&
      clues.says('(?:with|avec) (?:an? |une? )?(?:customer|cliente?)')) ||
    (measures[measure].source === 'sales' &&
      clues.says(`stock ${AND} (?:${SALES})|(?:${SALES}) ${AND} stock`))) &&
  'Please ask for one figure at a time, such as “sales” or “discounts”.';

/** "On a Saturday" and "le matin" are habits, not the latest one. */
const habit: Doubt = (clues, { period }) =>
  (clues.says(`(?:an?|any|un) ${WEEKDAY}`) ||
    (Boolean(period?.hours) &&
      clues.says(
        '(?:in the|le|l) (?:morning|afternoon|evening|matin|apres midi|soir)',
      ) &&
      clues.says('(?:do|does) (?:i|we|_)|vends?|vendons|fais|faisons'))) &&
  'I cannot pick out recurring days or hours. Try “sales by weekday” or “sales by hour”.';

/** Pieces are dated when they are entered, but people are not counted that way. */
const peopleAdded: Doubt = (clues, { measure, shape }) =>
  measure === 'piecesEntered' &&
  shape.kind === 'groupCount' &&
  !clues.has('piece', 'stock') &&
  clues.says('add|added|registered|entered|ajoutee?s?|enregistree?s?') &&
  'I can count pieces entered, but not who or what was new.';

/** What is in stock now says nothing of when it came. */
const newInStock: Doubt = (clues, { measure, period }) =>
  measure === 'piecesEntered' &&
  !period &&
  clues.says('new|nouve(?:aux|lles|autes)') &&
  'Do you mean new with tags, or entered in a period such as this week?';

/** "When are we busiest" asks for a habit, and not for one date. */
const usualTime: Doubt = (clues, { shape }) =>
  shape.kind === 'groups' &&
  shape.by === 'day' &&
  clues.has('when') &&
  clues.says('when (?:do|does|are|am|is)|vends?|vendons') &&
  'Try “busiest day of the week” or “busiest hour”.';

/** What a consignor brings is pieces, unless an amount is asked for. */
const broughtPieces: Doubt = (clues, query) =>
  sourceOf(query) === 'sales' &&
  query.shape.kind === 'records' &&
  clues.says('_ (?:\\S+ )?(?:bring|brings|brought)') &&
  'Do you mean the pieces that they deposited, or their sales? Ask with one of those words.';

/** Stock is known only as it stands. */
const pastStock: Doubt = (clues, query) =>
  sourceOf(query) === 'stock' &&
  clues.says('had|eu|did (?:i|we) have|avais|avait|avions') &&
  'I know the stock only as it stands now. Try “how many pieces did we enter”.';

/** What one "clears" or "really makes" is what is left after costs. */
const moneyKept: Doubt = (clues, { measure }) =>
  measure === 'revenue' &&
  clues.says(
    'clear|cleared|pocket|pocketed|(?:really|actually) (?:make|made|earn|earned)',
  ) &&
  'Do you mean sales, or the margin? Ask with one of those words.';

/** A piece returned to its consignor was not refunded. */
const givenBack: Doubt = (clues, { filters }) =>
  !filters.customer &&
  clues.says(
    `(?:returned|retournee?s?|retours?|returns) (?:to|a|aux?) (?:the |la |le )?${CONSIGNOR}`,
  ) &&
  'I count refunds, but not pieces given back. Stock lists those under “Given back”.';

/** "The last customer" is a person, not the last piece sold. */
const latestOfWhat: Doubt = (clues, { shape }) =>
  shape.kind === 'records' &&
  clues.says(
    '(?:last|latest|newest|recent|first|oldest|derniere?s?|premiere?s?) (?:customers?|cliente?s?|consignors?|deposante?s?|suppliers?|fournisseurs?)',
  ) &&
  'I can put sales and pieces in order of time, but not people. Try “last sale”.';

/** Where known words may point to another subject. */
export const wordingDoubts: Doubt[] = [
  looseVerb,
  twoSets,
  moneyGoingOut,
  moneyInHand,
  wrongRole,
  conditionOnSales,
  habit,
  peopleAdded,
  newInStock,
  usualTime,
  broughtPieces,
  pastStock,
  moneyKept,
  givenBack,
  latestOfWhat,
];
