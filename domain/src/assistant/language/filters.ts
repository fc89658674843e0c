import { daysBetween, unitsBefore } from '../../time/calendar';
import { type Bounds, type Filters, Unclear } from '../query';
import { unclear } from '../unclear';
import {
  colorWords,
  conditionWords,
  kindWords,
  methodWords,
  ownershipWords,
  titleWordGroups,
  withNarrowerKinds,
  withPlurals,
} from '../vocabulary/pieces';
import { COUNT, countOf, UNIT, unitOf } from '../vocabulary/time';

import { type Sentence, words } from './sentence';

const AMOUNT = '(\\d{1,7}(?:\\.\\d{1,2})?)';
export const toCents = (amount = ''): number =>
  Math.round(Number(amount) * 100);

const MORE =
  'over|above|more than|greater than|higher than|exceeding|>|plus de|plus d|au dessus de|superieure?s? a';
const LESS =
  'under|below|less than|cheaper than|lower than|<|moins de|moins d|en dessous de|inferieure?s? a';
const PRICED =
  '(?:(?:priced|costing|cost|costs|worth|coutent|coute|valent) )?(?:at |a |de )?';
// A bare number is a price only when nothing that it could count follows it.
const EUROS = `${AMOUNT}(?: €|(?<! 20\\d\\d)(?= (?:in|on|this|last|en|do|are|_)(?: |$)|$))`;

const priceRules: [RegExp, (first: number, second: number) => Bounds][] = [
  [
    words(`${PRICED}(?:between|entre) ${AMOUNT}(?: €)? (?:and|et) ${AMOUNT} €`),
    (min, max) => ({ min, max }),
  ],
  [
    words(`${PRICED}(?:from |de )?${AMOUNT}(?: €)? (?:to|a) ${AMOUNT} €`),
    (min, max) => ({ min, max }),
  ],
  [words(`${PRICED}(?:at least|au moins) ${EUROS}`), min => ({ min })],
  [
    words(
      `${PRICED}${AMOUNT} € (?:or more|and (?:over|above|up)|ou plus|et plus)`,
    ),
    min => ({ min }),
  ],
  [words(`${PRICED}(?:at most|up to|jusqu a) ${AMOUNT} €`), max => ({ max })],
  [
    words(
      `${PRICED}${AMOUNT} € (?:or less|or under|and (?:under|below)|ou moins|et moins)`,
    ),
    max => ({ max }),
  ],
  [words(`${PRICED}(?:${MORE}) ${EUROS}`), amount => ({ min: amount + 1 })],
  [words(`${PRICED}(?:${LESS}) ${EUROS}`), amount => ({ max: amount - 1 })],
  [
    words(`(?:priced(?: at)?|at|a) ${AMOUNT} €`),
    amount => ({ min: amount, max: amount }),
  ],
];

const SPAN = `${COUNT} ${UNIT}(?: old)?`;
const STOCK_WORD =
  '(?<=(?:stock|unsold|sitting|here|rayon|shelf|shelves|shop|invendus?|invendues?|vente) )';

const ageRules: [RegExp, (days: number) => Bounds][] = [
  [words(`(?:for |depuis )?(?:at least|au moins) ${SPAN}`), min => ({ min })],
  [
    words(`(?:for |depuis )?${SPAN} (?:or more|or longer|or older|ou plus)`),
    min => ({ min }),
  ],
  [
    words(
      `(?:older than|(?:for )?(?:more|longer) than|for over|(?:depuis |de )?plus d(?:e)?|plus (?:vieux|anciens?) que) ${SPAN}`,
    ),
    days => ({ min: days + 1 }),
  ],
  [
    words(`(?:${STOCK_WORD}over|over(?= \\S+ \\S+ old)) ${SPAN}`),
    days => ({ min: days + 1 }),
  ],
  [
    words(
      `(?:newer than|younger than|(?:for )?(?:less than|under)|(?:depuis |de )?moins d(?:e)?) ${SPAN}`,
    ),
    days => ({ max: days - 1 }),
  ],
  [
    words(
      `(?<=(?:not|pas) (?:been |ete )?(?:sold|vendue?s?) )(?:in|for|after|depuis) ${SPAN}`,
    ),
    min => ({ min }),
  ],
  [words(`${STOCK_WORD}(?:for|after) ${SPAN}`), min => ({ min })],
];

const SIZE =
  '(?:x{0,3}[sl]|m|[2-5]xl|[wt]?\\d{1,3}(?:\\.5)?|small|medium|large)';
const sizes = words(
  `(?:sizes?|tailles?|pointures?) (${SIZE}(?: (?:and|or|et|ou|vs) ${SIZE})*)(?! (?:ai|a|an|annee|est)(?: |$))`,
);
const bareSize = words(
  '(x{1,3}[sl]|w[2-4]\\d)|(?<=(?:in|en) )([sml])(?=$| (?:in|en|do)(?: |$))',
);
const sizeLetters: Record<string, string> = {
  small: 's',
  medium: 'm',
  large: 'l',
};
const sku = words(
  '(?:(?:sku|item|piece|article|ref|reference|number|no|numero) )*(\\d{6,20})',
);

const compile = <T>(list: [T, string][]) =>
  list.map(([value, source]) => ({ value, pattern: words(source) }));
const methods = compile(methodWords);
const conditions = compile(conditionWords);
const ownerships = compile(ownershipWords);
const titles = compile(
  titleWordGroups.map((group): [string[], string] => [
    withNarrowerKinds(group),
    group.flatMap(withPlurals).join('|'),
  ]),
);

const anyOf = (groups: string[][]) =>
  `(?:${groups.flat().flatMap(withPlurals).join('|')})`;
// A "trench coat" is one kind of piece, but "robes, jupes" are two.
const kindAfterKinds = words(
  `${anyOf(kindWords)}(?<=[sx]) ${anyOf(kindWords)}`,
);
const joinedTitles = words(
  `${anyOf(titleWordGroups)} (?:and|or|et|ou) (?:en )?${anyOf(titleWordGroups)}|${anyOf(colorWords)} ${anyOf(colorWords)}`,
);

function takeValues<T>(
  sentence: Sentence,
  list: { value: T; pattern: RegExp }[],
): T[] | undefined {
  const found = list.filter(
    ({ pattern }) => sentence.takeAll(pattern).length > 0,
  );
  return found.length > 0 ? found.map(({ value }) => value) : undefined;
}

function takeSizes(sentence: Sentence): string[] | undefined {
  const found = [
    ...sentence.takeAll(sizes).flatMap(([, list = '']) => list.split(/ \w+ /)),
    ...sentence.takeAll(bareSize).map(([, long, short]) => long ?? short ?? ''),
  ];
  return found.length > 0
    ? found.map(size => sizeLetters[size] ?? size)
    : undefined;
}

function takeBounds(found: Bounds[]): Bounds | undefined {
  const bounds: Bounds = Object.assign({}, ...found);
  if (
    Object.keys(bounds).length < found.flatMap(Object.keys).length ||
    (bounds.min ?? 0) > (bounds.max ?? Infinity)
  ) {
    throw new Unclear(unclear.oneRange());
  }
  return found.length > 0 ? bounds : undefined;
}

/** Filters that hold numbers. They go before periods, which would take them for dates. */
export function takeNumberFilters(sentence: Sentence, today: string): Filters {
  return {
    age: takeBounds(
      ageRules.flatMap(([pattern, bounds]) =>
        sentence
          .takeAll(pattern)
          .map(([, count, unit]) =>
            bounds(
              daysBetween(
                unitsBefore(today, unitOf(unit), countOf(count)),
                today,
              ),
            ),
          ),
      ),
    ),
    price: takeBounds(
      priceRules.flatMap(([pattern, bounds]) =>
        sentence
          .takeAll(pattern)
          .map(([, first, second]) => bounds(toCents(first), toCents(second))),
      ),
    ),
    size: takeSizes(sentence),
    sku: sentence.take(sku)?.[1],
  };
}

export function takeWordFilters(sentence: Sentence): Filters {
  sentence.take(words('t shirts?'), 'tshirt');
  const either =
    /(?:s|x) (?:and|or|et|ou|vs|versus) /.test(sentence.text) ||
    sentence.has(kindAfterKinds) ||
    sentence.has(joinedTitles);
  const filters = {
    method: takeValues(sentence, methods),
    condition: takeValues(sentence, conditions),
    ownership: takeValues(sentence, ownerships),
    title: takeValues(sentence, titles),
  };
  // "Wool coats" are both at once, but "coats and jackets" are not.
  if (either && (filters.title?.length ?? 0) > 1)
    throw new Unclear(unclear.oneKind());
  return filters;
}

export const filterNames = (filters: Filters): (keyof Filters)[] =>
  (Object.keys(filters) as (keyof Filters)[]).filter(
    name => filters[name] !== undefined,
  );
