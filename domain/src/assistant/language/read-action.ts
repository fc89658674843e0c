import { type ActionRequest, type PriceChange, Unclear } from '../query';
import { unclear } from '../unclear';

import { Clues, type ShopContext } from './clues';
import { filterNames, toCents } from './filters';
import { Sentence, words } from './sentence';

const POLITE =
  '(?:(?:please|can you|could you|would you|i (?:want|need|d like|would like) to|let|lets|go ahead and|peux tu|pouvez vous|je (?:veux|voudrais|souhaite)|il faut|merci de) )*';
const opening = (verbs: string) => new RegExp(`^${POLITE}(?:${verbs})(?= |$)`);

const payOut = opening(
  '(?:create|make|prepare|propose|record|send|do|start|issue|set up)(?: an?| the| new)*(?= (?:\\S+ )?(?:pay ?out|payment))|pay(?: out)?(?! ?outs)|settle(?: up)?(?: with)?|(?:cree[rz]?|fai(?:s|re|tes)|prepare[rz]?|enregistre[rz]?) (?:un|le)(?= (?:versement|reversement|paiement|virement))|paye[rz]?|paie|regle[rz]?|(?:re)?verse[rz]?',
);
const lower = opening(
  'lower|drop|reduce|cut|mark ?down|mark(?= .* down)|discount|knock|take(?= \\d.* off)|baisse[rz]?|redui(?:s|re|sez)|diminue[rz]?|solde[rz](?= )',
);
const raise = opening('raise|increase|mark up|put up|augmente[rz]?|monte[rz]?');
const set = opening(
  'set|change|update|reprice|price(?! of| for)|put|mets|mettre|mettez|passe[rz]?|change[rz]|modifie[rz]?|fixe[rz]?',
);

const AMOUNT = '(\\d{1,6}(?:\\.\\d{1,2})?)';
const byPercent = words(`(?:by |de )?${AMOUNT} %(?: off)?`);
const toPrice = words(`(?:to|at|a) ${AMOUNT}(?: €|$)`);
const byAmount = words(`(?:by|de) ${AMOUNT}(?: €|$)|${AMOUNT} € off`);

function readPayout(
  sentence: Sentence,
  question: string,
  shop: ShopContext,
): ActionRequest {
  const onlyConsignors = {
    brand: [],
    staff: [],
    customer: [],
    supplier: [],
    consignor: shop.names.consignor,
  };
  const clues = new Clues(sentence.text, question, {
    ...shop,
    names: onlyConsignors,
  });
  clues.take('payout', 'payment', 'consignor', 'per', 'owe', 'toPay', 'what');
  const { consignor = [], method = [], ...others } = clues.filters;
  const later = clues.periods.some(period => period.from !== shop.today);
  const [unknown] = clues.unknown;
  if (unknown) throw new Unclear(unclear.noSuchConsignor({ name: unknown }));
  if (
    clues.numbers.length > 0 ||
    clues.unused.length > 0 ||
    later ||
    filterNames(others).length > 0 ||
    consignor.length > 1 ||
    method.length > 1
  ) {
    throw new Unclear(unclear.onePayout());
  }
  return {
    kind: 'payout',
    consignor: consignor[0] ?? null,
    method: method[0] ?? null,
  };
}

function takeChange(
  sentence: Sentence,
  direction: -1 | 0 | 1,
): PriceChange | null {
  const percent = direction ? sentence.take(byPercent) : null;
  if (percent) return { byPercent: (direction * toCents(percent[1])) / 100 };
  const price = sentence.take(toPrice);
  if (price) return { to: toCents(price[1]), ...(direction && { direction }) };
  const amount = direction ? sentence.take(byAmount) : null;
  return amount && { byCents: direction * toCents(amount[1] ?? amount[2]) };
}

function readPriceChange(
  sentence: Sentence,
  change: PriceChange,
  question: string,
  shop: ShopContext,
): ActionRequest {
  sentence.takeAll(words('down|everything'));
  const clues = new Clues(sentence.text, question, shop);
  clues.take(
    'price',
    'retail',
    'piece',
    'stock',
    'brand',
    'size',
    'condition',
    'consignor',
    'per',
  );
  if (
    clues.unused.length > 0 ||
    clues.periods.length > 0 ||
    clues.hasFilter('method', 'staff', 'customer') ||
    clues.unknown.some(word =>
      /^(not|except|but|without|sauf|sans|pas|hors)$/.test(word),
    )
  ) {
    throw new Unclear(unclear.whichPieces());
  }
  // Other words are looked for in titles: the user sees the pieces before confirming.
  const title = [
    ...(clues.filters.title ?? []),
    ...[...clues.unknown, ...clues.numbers].map(word => [String(word)]),
  ];
  const filters = {
    ...clues.filters,
    title: title.length > 0 ? title : undefined,
  };
  if (filterNames(filters).length === 0) throw new Unclear(unclear.noPieces());
  return { kind: 'price_change', filters, change };
}

/** An order such as "pay Marie" or "lower the coats by 20%"; null for anything else. */
export function readAction(
  text: string,
  question: string,
  shop: ShopContext,
): ActionRequest | null {
  const sentence = new Sentence(text);
  if (sentence.take(payOut)) return readPayout(sentence, question, shop);

  const direction = sentence.take(lower)
    ? -1
    : sentence.take(raise)
      ? 1
      : sentence.take(set)
        ? 0
        : null;
  const change = direction === null ? null : takeChange(sentence, direction);
  return change && readPriceChange(sentence, change, question, shop);
}
