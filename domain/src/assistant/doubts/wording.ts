import type { Clues, Doubt } from '../language/clues';
import { type Measure, measures, type Query } from '../query';
import { unclear } from '../unclear';
import { looseWords } from '../vocabulary/fillers';
import { WEEKDAY } from '../vocabulary/time';

const takings: Measure[] = ['revenue', 'grossRevenue', 'revenueWithoutVat'];
const partsOfSale: Measure[] = ['vat', 'discounts', 'commission', 'margin'];

const sourceOf = ({ measure }: Query) => measures[measure].source;

const SALES =
  'sales?|revenue|takings|turnover|sell|sold|ventes?|vendue?s?|ca|affaires';
const AND = '(?:and|et|plus)';
const CONSIGNOR = '(?:_|consignors?|deposante?s?)';

/** "Sézane and dresses" are two sets, where two filters would keep their overlap. */
const twoSets: Doubt = (clues, { filters }) =>
  filters.brand?.length === 1 &&
  Boolean(filters.title) &&
  clues.says(
    `_ (?:${AND}|or|ou) (?!(?:in|en|size|taille) )\\S+|(?:${AND}|or|ou) _`,
  ) &&
  unclear.oneKind();

/** Takings are money that came in. */
const moneyGoingOut: Doubt = (clues, { measure }) =>
  takings.includes(measure) &&
  clues.says(
    '(?<!(?:was|were|am|are) )(?:i|we) (?:have |ve )?(?:pay|paid)|(?:j ai|on a|nous avons|ai je|avons nous|a t on) (?:paye|regle)|(?:take|took|taken|pris) (?:\\S+ )?(?:from|dans) (?:the|la) (?:cash|caisse)',
  ) &&
  unclear.purchasesOrPayouts();

/** "How much cash do I have" is not all the cash ever taken. */
const moneyInHand: Doubt = (clues, { measure, period }) =>
  (takings.includes(measure) || measure === 'stockValue') &&
  !period &&
  !clues.has('sale', 'sell', 'revenue', 'piece', 'value') &&
  !clues.says('stock|inventory') &&
  clues.says(
    '(?:money|cash) (?:do (?:i|we) have|is (?:left|there|here)|have (?:i|we) got|(?:i|we) have)|(?:j ai|ai je|on a|reste|y a(?: t il)?) (?:en |de |d )?(?:liquide|especes|argent)',
  ) &&
  unclear.cashOrSales();

/** A consignor's pieces are sold and a customer is sold to. Only consignors are owed. */
const wrongRole: Doubt = (clues, query) => {
  const { customer } = query.filters;
  if (sourceOf(query) === 'ledger')
    return (
      (clues.has('customer') || clues.says('(?:does|do) _ owe')) &&
      unclear.onlyConsignorsOwed()
    );
  if (sourceOf(query) !== 'sales') return false;
  const swapped = customer
    ? clues.says(
        '(?<!(?:to|a) )_ (?:sell|sold|a vendu|a t (?:il|elle) vendu)',
      ) && Object.values(query.filters).filter(Boolean).length === 1
    : clues.says(
        `(?:${SALES}|went|go|going|gone) (?:to|a|aux) (?:the |my |our )?${CONSIGNOR}`,
      );
  return swapped && unclear.wrongRole();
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
  unclear.figureWithCondition();

/** "On a Saturday" and "le matin" are habits, not the latest one. */
const habit: Doubt = (clues, { period }) =>
  (clues.says(`(?:an?|any|un) ${WEEKDAY}`) ||
    (Boolean(period?.hours) &&
      clues.says(
        '(?:in the|le|l) (?:morning|afternoon|evening|matin|apres midi|soir)',
      ) &&
      clues.says('(?:do|does) (?:i|we|_)|vends?|vendons|fais|faisons'))) &&
  unclear.habit();

/** Pieces are dated when they are entered, but people are not counted that way. */
const peopleAdded: Doubt = (clues, { measure, shape }) =>
  measure === 'piecesEntered' &&
  shape.kind === 'groupCount' &&
  !clues.has('piece', 'stock') &&
  clues.says('add|added|registered|entered|ajoutee?s?|enregistree?s?') &&
  unclear.peopleAdded();

/** What is in stock now says nothing of when it came. */
const newInStock: Doubt = (clues, { measure, period }) =>
  measure === 'piecesEntered' &&
  !period &&
  clues.says('new|nouve(?:aux|lles|autes)') &&
  unclear.newOrEntered();

/** "When are we busiest" asks for a habit, and not for one date. */
const usualTime: Doubt = (clues, { shape }) =>
  shape.kind === 'groups' &&
  shape.by === 'day' &&
  clues.has('when') &&
  clues.says('when (?:do|does|are|am|is)|vends?|vendons') &&
  unclear.usualTime();

/** What a consignor brings is pieces, unless an amount is asked for. */
const broughtPieces: Doubt = (clues, query) =>
  sourceOf(query) === 'sales' &&
  query.shape.kind === 'records' &&
  clues.says('_ (?:\\S+ )?(?:bring|brings|brought)') &&
  unclear.depositedOrSold();

/** Stock is known only as it stands. */
const pastStock: Doubt = (clues, query) =>
  sourceOf(query) === 'stock' &&
  clues.says('had|eu|did (?:i|we) have|avais|avait|avions') &&
  unclear.pastStock();

/** What one "clears" or "really makes" is what is left after costs. */
const moneyKept: Doubt = (clues, { measure }) =>
  measure === 'revenue' &&
  clues.says(
    'clear|cleared|pocket|pocketed|(?:really|actually) (?:make|made|earn|earned)',
  ) &&
  unclear.salesOrMargin();

const namesSales = (clues: Clues) =>
  clues.has('sale', 'sell', 'revenue', 'bestSeller');

/** What one "makes on" a piece is its price to some, and what is left after its cost to others. */
const madeOnPieces: Doubt = (clues, { measure }) =>
  measure === 'revenue' &&
  !clues.has('sale', 'revenue') &&
  (clues.has('piece') ||
    clues.hasFilter(
      'title',
      'sku',
      'brand',
      'size',
      'condition',
      'ownership',
    )) &&
  clues.says(
    '(?:i|we) (?:have |ve )?(?:make|made|making|earn|earned|earning)|(?:make|made|earn|earned) (?:me|us|on|off)|gagne\\w*',
  ) &&
  unclear.salesOrMargin();

/** A consignor's money is their share or their payouts, unless their sales are asked for. */
const consignorsMoney: Doubt = (clues, { measure, shape }) =>
  takings.includes(measure) &&
  (clues.has('consignor') || clues.hasFilter('consignor')) &&
  !namesSales(clues) &&
  !(
    shape.kind === 'groups' &&
    !clues.has('earn', 'pay', 'payment') &&
    clues.passedOver.every(word => !looseWords.getting.includes(word))
  ) &&
  !clues.says('(?:bring|brings|brought) in|generated?|rapporte\\w*') &&
  unclear.salesOrPayouts();

/** Transfers come in from customers and go out to consignors. */
const transferOfWhat: Doubt = (clues, query) =>
  sourceOf(query) === 'sales' &&
  Boolean(query.filters.method?.includes('transfer')) &&
  !namesSales(clues) &&
  !clues.has('refund', 'customer') &&
  unclear.salesOrPayouts();

/** A piece returned to its consignor was not refunded. */
const givenBack: Doubt = (clues, { filters }) =>
  !filters.customer &&
  clues.says(
    `(?:returned|retournee?s?|retours?|returns) (?:to|a|aux?) (?:the |la |le )?${CONSIGNOR}`,
  ) &&
  unclear.givenBack();

/** "The last customer" is a person, not the last piece sold. */
const latestOfWhat: Doubt = (clues, { shape }) =>
  shape.kind === 'records' &&
  clues.says(
    '(?:last|latest|newest|recent|first|oldest|derniere?s?|premiere?s?) (?:customers?|cliente?s?|consignors?|deposante?s?|suppliers?|fournisseurs?)',
  ) &&
  unclear.latestPeople();

/** Where known words may point to another subject. */
export const wordingDoubts: Doubt[] = [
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
  madeOnPieces,
  consignorsMoney,
  transferOfWhat,
  givenBack,
  latestOfWhat,
];
