import { defineReasons } from '../language/reason';
import type { Translator } from '../language/translator';

import { anyOf, measureName, partName, quoted } from './names';
import type { Filters, Grouping, Measure, NameKind } from './query';

type OfMeasure = { measure: Measure };
type Choice = { kind: NameKind; name: string };

const figure = (i18n: Translator, { measure }: OfMeasure) => ({
  figure: measureName(i18n, measure),
});

const choice = (i18n: Translator, { kind, name }: Choice) =>
  ({
    brand: i18n.t('the brand {name}', { name }),
    consignor: i18n.t('the consignor {name}', { name }),
    staff: i18n.t('the staff member {name}', { name }),
    customer: i18n.t('the customer {name}', { name }),
    supplier: i18n.t('the supplier {name}', { name }),
  })[kind];

/** Why a question gets no figure. The server words these, so the app never loads them. */
export const unclear = defineReasons('unclear', {
  unknownWords: (i18n, p: { words: string[] }) =>
    i18n.t(
      'I did not understand {words}, and it could change the answer. If it is a brand or a name, the shop has no record of it.',
      { words: p.words.map(word => quoted(i18n, word)).join(', ') },
    ),
  looseWord: (i18n, p: { word: string }) =>
    i18n.t(
      'I could not tell what “{word}” means here, and it could change the answer.',
      p,
    ),
  noFigure: (i18n, p: { words: string }) =>
    i18n.t('I have no figure for “{words}”.', p),
  noSuchConsignor: (i18n, p: { name: string }) =>
    i18n.t('I know no consignor called “{name}”.', p),
  colourOrName: (i18n, p: { name: string }) =>
    i18n.t(
      'Do you mean the colour, or {name}? Ask again with the whole name.',
      p,
    ),
  whichOne: (i18n, p: { choices: Choice[] }) =>
    i18n.t('Do you mean {choices}? Ask again with those words.', {
      choices: anyOf(
        i18n,
        p.choices.map(each => choice(i18n, each)),
      ),
    }),
  notBy: (i18n, p: OfMeasure & { part: keyof Filters | Grouping }) =>
    i18n.t('I cannot give “{figure}” by {part}.', {
      figure: figure(i18n, p).figure,
      part: partName(i18n, p.part),
    }),
  notForPeriod: (i18n, p: OfMeasure) =>
    i18n.t(
      'I cannot give “{figure}” for a period, only as it stands now.',
      figure(i18n, p),
    ),
  notForHours: (i18n, p: OfMeasure) =>
    i18n.t('I cannot give “{figure}” for part of a day.', figure(i18n, p)),
  notByCustomerAndMethod: (i18n, p: OfMeasure) =>
    i18n.t(
      'I cannot give “{figure}” by customer and payment method at once.',
      figure(i18n, p),
    ),
  notBought: (i18n, p: OfMeasure) =>
    i18n.t(
      'I cannot give “{figure}” for a consignor, whose pieces the shop does not buy.',
      figure(i18n, p),
    ),
  notThatMethod: (i18n, p: OfMeasure) =>
    i18n.t(
      'I cannot give “{figure}” for that payment method.',
      figure(i18n, p),
    ),
  notListed: (i18n, p: OfMeasure) =>
    i18n.t('I cannot give “{figure}” piece by piece.', figure(i18n, p)),
  notAsShare: (i18n, p: OfMeasure) =>
    i18n.t('I cannot give “{figure}” as that percentage.', figure(i18n, p)),
  whatIAnswer: i18n =>
    i18n.t(
      'I answer questions about your sales, stock, purchases, consignors and customers, and explain the main tasks.',
    ),
  salesOrCommission: i18n =>
    i18n.t(
      'Do you mean their sales, or your commission on them? Ask with one of those words.',
    ),
  averageOverWhat: i18n =>
    i18n.t('An average over what? Try “per day” or “per sale”.'),
  noSubject: i18n => i18n.t('I could not tell which figure you want.'),
  twoSubjects: i18n => i18n.t('Please ask for one figure at a time.'),
  priceOrCost: i18n =>
    i18n.t('Ask for its price, or for the stock’s value at cost.'),
  countOrAmount: i18n =>
    i18n.t('I could not tell whether you want a count or an amount.'),
  sumOnly: i18n => i18n.t('I can add those up, but not list them.'),
  otherRate: i18n =>
    i18n.t(
      'I can give a part of the whole, such as “what share of sales is Zara”, but not that rate.',
    ),
  thoseWithNone: i18n => i18n.t('I cannot list those that have none.'),
  soldOnce: i18n =>
    i18n.t(
      'Each piece is sold once. Ask for the best selling brands, or the most expensive piece sold.',
    ),
  whoElse: i18n =>
    i18n.t(
      'Do you mean a consignor, a customer or a staff member? Ask with one of those words.',
    ),
  refundedBy: i18n =>
    i18n.t(
      'I know who made each sale, but do not add up who gave each refund.',
    ),
  amountOfWhat: i18n => i18n.t('I could not tell what that amount applies to.'),
  oneComparison: i18n => i18n.t('I can compare one way at a time.'),
  creditNotes: i18n =>
    i18n.t('Ask for “refunds by credit note”, or “sales paid by credit note”.'),
  onlyWaiting: i18n =>
    i18n.t(
      'I count what is waiting now: items to receive, parcels ready, labels to reprint and pending sales.',
    ),
  soldOrEntered: i18n =>
    i18n.t('I can count pieces sold, or pieces entered, but not both at once.'),
  marginOrCommission: i18n =>
    i18n.t(
      'Do you mean the margin, or the commission? Ask with one of those words.',
    ),
  oneKind: i18n => i18n.t('Please ask about one kind of piece at a time.'),
  purchasesOrPayouts: i18n =>
    i18n.t(
      'Do you mean purchases, or payouts to consignors? Ask with one of those words.',
    ),
  cashOrSales: i18n =>
    i18n.t(
      'Do you mean the cash in the register, or sales? Ask with one of those words.',
    ),
  onlyConsignorsOwed: i18n =>
    i18n.t('I only know what the shop owes to consignors.'),
  wrongRole: i18n =>
    i18n.t(
      'I know what customers bought, and what was sold for consignors. Ask for one of those.',
    ),
  figureWithCondition: i18n =>
    i18n.t(
      'Please ask for one figure at a time, such as “sales” or “discounts”.',
    ),
  habit: i18n =>
    i18n.t(
      'I cannot pick out recurring days or hours. Try “sales by weekday” or “sales by hour”.',
    ),
  peopleAdded: i18n =>
    i18n.t('I can count pieces entered, but not who or what was new.'),
  newOrEntered: i18n =>
    i18n.t(
      'Do you mean new with tags, or entered in a period such as this week?',
    ),
  usualTime: i18n => i18n.t('Try “busiest day of the week” or “busiest hour”.'),
  depositedOrSold: i18n =>
    i18n.t(
      'Do you mean the pieces that they deposited, or their sales? Ask with one of those words.',
    ),
  pastStock: i18n =>
    i18n.t(
      'I know the stock only as it stands now. Try “how many pieces did we enter”.',
    ),
  salesOrMargin: i18n =>
    i18n.t('Do you mean sales, or the margin? Ask with one of those words.'),
  givenBack: i18n =>
    i18n.t(
      'I count refunds, but not pieces given back. Stock lists those under “Given back”.',
    ),
  latestPeople: i18n =>
    i18n.t(
      'I can put sales and pieces in order of time, but not people. Try “last sale”.',
    ),
  nobody: i18n => i18n.t('I know nobody of that name.'),
  badNumber: i18n => i18n.t('I could not make out that number.'),
  bestOrWorst: i18n =>
    i18n.t('Please ask for the best or the worst, one at a time.'),
  badPeriod: i18n => i18n.t('I could not make out that period.'),
  oneSplit: i18n => i18n.t('I can split a figure one way at a time.'),
  oneOrder: i18n => i18n.t('I can sort a list one way at a time.'),
  listOnly: i18n => i18n.t('I can list those, but not add them up.'),
  openTheSale: i18n =>
    i18n.t('Ask for the sale itself, then open it to see the rest.'),
  onePayout: i18n =>
    i18n.t(
      'I can prepare one payout at a time, of all that is due. To pay a part, open the consignor’s record.',
    ),
  whichPieces: i18n => i18n.t('I could not tell which pieces you mean.'),
  noPieces: i18n =>
    i18n.t('Say which pieces: a label number, a brand, or words of the title.'),
  oneRange: i18n => i18n.t('I can apply one range at a time.'),
  badDate: i18n => i18n.t('I could not make out that date.'),
  hoursOfOneDay: i18n =>
    i18n.t('I can give a morning or an afternoon for one day only.'),
  futureDate: i18n => i18n.t('That date has not come yet.'),
  backwardPeriod: i18n => i18n.t('That period ends before it starts.'),
  paymentIsWhole: i18n =>
    i18n.t(
      'A payment covers a whole sale, so I cannot split pieces, VAT or margin by payment method.',
    ),
  wordsDoNotFit: i18n =>
    i18n.t('I understood the words, but not how they go together.'),
  salesOrPayouts: i18n =>
    i18n.t(
      'Do you mean sales, or payouts to consignors? Ask with one of those words.',
    ),
});
