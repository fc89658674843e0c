import { expect, it } from 'vitest';

import { describeQuery } from '../describe';
import { interpret } from '../interpret';

const named = (...names) => names.map(name => ({ id: name, name }));
const shop = {
  today: '2027-03-18',
  names: {
    brand: named('Sézane'),
    consignor: named('Camille Martin', 'Rose Petit'),
    staff: [],
    customer: named('Alice Fontaine'),
    supplier: [],
  },
};

// Model-written. Every word of these is known, and each invites the wrong figure.
it.each([
  'how many items are gone',
  'combien de pièces à donner',
  'how much did I give Camille last month',
  'how much did Camille get in February',
  'how much did I pay last month',
  'combien j’ai payé en espèces en février',
  'how much cash do I have',
  'how much do customers owe',
  'how much did I sell to Camille',
  'how much did Alice sell',
  'ventes avec remise en février',
  'sales in February and VAT',
  'sales with a customer',
  'stock and sales for Sézane',
  'sales up from last month?',
  'sell-through last month',
  'how much do we sell on a Saturday',
  'combien je vends le matin',
  'how many consignors did we add this month',
  'how many new items in stock',
  'ventes robes, jupes',
  'red and blue dresses in stock',
  'how many Sézane and dresses in stock',
  'ventes de rose',
])('refuses: %s', question => {
  expect(interpret(question, shop).kind).toBe('unclear');
});

it.each([
  ['can you check how many Sézane we have', 'Pieces in stock, Sézane'],
  ['how much of the stock is mine', 'Pieces in stock, own pieces'],
  ['ventes avec TVA en février', 'Sales, February 2027'],
  ['how much was I paid by card', 'Sales, by card, all time'],
  ['how much did I sell to Alice', 'Sales, customer Alice Fontaine, all time'],
  ['ventes de Rose', 'Sales, consignor Rose Petit, all time'],
])('still answers: %s', (question, reading) => {
  const meaning = interpret(question, shop);
  expect(
    meaning.kind === 'query' && describeQuery(meaning.query, shop.today),
  ).toBe(reading);
});
