import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { english } from '../language/translator';

import { describeQuery } from './describe';
import { interpret } from './interpret';

const named = (...names) => names.map(name => ({ id: name, name }));
const shop = {
  // A Wednesday.
  today: '2027-01-06',
  names: {
    brand: named('Sézane', 'Levi’s', 'Only', 'A.P.C.', 'H&M'),
    consignor: named(
      'Marie Dupont',
      'Paul Martin',
      'Paul Roy',
      'May Chen',
      'Léa Petit',
    ),
    staff: named('Sam', 'Léa'),
    customer: named('Marie Curie'),
    supplier: named('Friperie du Nord'),
  },
};

function reading(question) {
  const meaning = interpret(question, shop);
  return meaning.kind === 'query'
    ? describeQuery(english, meaning.query, shop.today)
    : meaning;
}

// All of these questions are model-written.
describe('periods', () => {
  it.each([
    ['avant-hier', '4 January'],
    ['last Wednesday', '30 December 2026'],
    ['on Monday', '4 January'],
    ['last week', '28 December 2026 to 3 January'],
    ['du week-end dernier', '2 to 3 January'],
    ['ce mois-ci', '1 to 6 January'],
    ['in May', 'May 2026'],
    ['on 20 January', '20 January 2026'],
    ['on the 28th', '28 December 2026'],
    ['on 05/12/2026', '5 December 2026'],
    ['du 1er au 15 décembre', '1 to 15 December 2026'],
    ['from Dec 20 to Jan 3', '20 December 2026 to 3 January'],
    ['from 1 to 15 January', '1 to 6 January'],
    ['for the week of 16 December', '14 to 20 December 2026'],
    ['des 30 derniers jours', '8 December 2026 to 6 January'],
    ['for Q4', '1 October 2026 to 31 December 2026'],
    ['de l’année dernière', '2026'],
    ['depuis le début de l’année', '1 to 6 January'],
    ['till Monday', 'up to 4 January'],
    ['at the till today', '6 January'],
    ['before December', 'up to 30 November 2026'],
    [
      'for November and December combined',
      '1 November 2026 to 31 December 2026',
    ],
    ['this morning', '6 January, 0:00 to 12:00'],
    ['on Black Friday', '27 November 2026'],
    ['yesterdya', '5 January'],
  ])('%s', (said, period) => {
    expect(reading(`sales ${said}`)).toBe(`Sales, ${period}`);
  });
});

describe('figures', () => {
  it.each([
    ['Ça fait combien de ventes hier ?', 'Number of sales, 5 January'],
    ['combien j’ai vendu de pièces hier', 'Pieces sold, 5 January'],
    [
      'combien de liquide ai-je encaissé hier',
      'Money taken, by cash, 5 January',
    ],
    ['CA HT de 2026', 'Sales without VAT, 2026'],
    ['What does the average customer spend?', 'Average sale, all time'],
    [
      'How many items do I sell a day?',
      'Pieces sold, average per day, all time',
    ],
    ['How much VAT do I owe for December?', 'VAT on sales, December 2026'],
    [
      'Which brand is most profitable?',
      'Margin by brand, highest first, all time',
    ],
    [
      'How much has Marie earned?',
      'Consignors’ share of sales, consignor Marie Dupont, all time',
    ],
    [
      'How much did I earn from Marie?',
      'Commission, consignor Marie Dupont, all time',
    ],
    ['How much did Marie spend?', 'Sales, customer Marie Curie, all time'],
    ['How much did May sell?', 'Sales, consignor May Chen, all time'],
    ['what do I owe Léa', 'Owed to consignors, consignor Léa Petit'],
    ['how much can Paul Roy be paid today', 'To pay now, consignor Paul Roy'],
    [
      'how many levis jeans in size 32',
      'Pieces in stock, Levi’s, titled “jean”, size 32',
    ],
    ['any APC or H&M in stock?', 'Pieces in stock by brand, A.P.C. or H&M'],
    ['how many Only pieces are left', 'Pieces in stock, Only'],
    ['how many items under 20 euros', 'Pieces in stock, at €19.99 or less'],
    ['How much money is tied up in stock?', 'Stock value at cost'],
    [
      'articles en stock depuis plus de 90 jours',
      'Pieces in stock, in stock for 91 days or more',
    ],
    ['Combien d’articles ai-je rentrés hier ?', 'Pieces entered, 5 January'],
    [
      'what did I spend at Friperie du Nord',
      'Purchases, supplier Friperie du Nord, all time',
    ],
  ])('%s', (question, expected) => {
    expect(reading(question)).toBe(expected);
  });
});

describe('a list', () => {
  it.each([
    ['mon dernier achat', 1],
    ['mes derniers achats', undefined],
    ['derniers remboursements', undefined],
    ['cheapest dress', 1],
    ['cheapest dresses', undefined],
    ['ma plus grosse vente des 30 derniers jours', 1],
  ])('is of one record only in the singular: %s', (question, limit) => {
    expect(interpret(question, shop)).toMatchObject({
      query: { shape: { kind: 'records', limit } },
    });
  });
});

describe('what could give a wrong number', () => {
  it.each([
    'sales excluding Sézane',
    'how many sales were not cash',
    'only the sales of Gucci',
    'how much will I sell tomorrow',
    'sales on 31 February',
    'sales on Monday 5 January',
    'sales in 2030',
    'sales on Saturdays',
    'ventes le samedi',
    'stock value last month',
    'net profit last year',
    'sales and refunds yesterday',
    'how much VAT was paid by card',
    'who made the biggest sale',
    'how many pieces bought in December are still unsold',
    'how much do I owe Paul',
    'how much did Léa sell',
    'who owes me money',
    'how much do I owe Marie Martin',
    'pay Marie €20',
    'lower everything by 20%',
    'constructor',
    '?',
  ])('%s', question => {
    expect(interpret(question, shop).kind).toBe('unclear');
  });

  it('refuses any question that has a word it does not know', () => {
    const known = 'how much did Sam sell by card in December'.split(' ');
    fc.assert(
      fc.property(
        fc.nat(known.length),
        fc.stringMatching(/^zq[a-z]{1,8}$/),
        (at, word) => {
          expect(
            interpret(known.toSpliced(at, 0, word).join(' '), shop).kind,
          ).toBe('unclear');
        },
      ),
    );
  });

  it('never throws, whatever the words', () => {
    const word = fc.constantFrom(
      ...'how many sales stock owe pay lower by to from since last 0 31 999 2026 99/99 0000-00-00 € % ago years days week February size top average per Marie and vs'.split(
        ' ',
      ),
    );
    fc.assert(
      fc.property(
        fc.array(fc.oneof(word, word, word, fc.string())),
        said => void reading(said.join(' ')),
      ),
      { numRuns: 1000 },
    );
  });
});

describe('tasks and actions', () => {
  it.each([
    ['How do I refund a sale?', 'Refund or exchange'],
    ['comment payer un déposant', 'Pay a consignor'],
    ['I want to add an item', 'Enter pieces'],
    ['how to cash up at the end of the day', 'Close the register'],
    ['open the police register', 'Police register'],
  ])('%s', (question, title) => {
    expect(interpret(question, shop).guide.text(english).title).toBe(title);
  });

  it.each([
    [
      'payer Marie en espèces',
      { kind: 'payout', consignor: { name: 'Marie Dupont' }, method: 'cash' },
    ],
    ['create a payout', { kind: 'payout', consignor: null }],
    [
      'set the price of 10000017 to 15,50',
      { filters: { sku: '10000017' }, change: { to: 1550 } },
    ],
    [
      'mark down items older than 90 days by 20%',
      { filters: { age: { min: 91 } }, change: { byPercent: -20 } },
    ],
  ])('%s', (question, request) => {
    expect(interpret(question, shop)).toMatchObject({
      kind: 'action',
      request,
    });
  });
});
