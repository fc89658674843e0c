import { expect, it } from 'vitest';

import { describeQuery } from '../describe';
import { interpret } from '../interpret';

const named = (...names) => names.map(name => ({ id: name, name }));
const shop = {
  today: '2027-03-18',
  names: {
    brand: named('Sézane'),
    consignor: named('Camille Martin', 'Rose Petit'),
    staff: named('Manon'),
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
  'which brands haven’t sold',
  'quelles marques n’ont pas été vendues',
  'most popular item',
  'article le plus vendu',
  'what % of Camille’s items have sold',
  'what percentage of Sézane is still in stock',
  'refund rate for Sézane',
  'refund rate by brand',
  'percentage discount on Sézane',
  'what commission do we charge',
  'how much in credit notes',
  'combien de dépôts ce mois-ci',
  'combien de commandes en attente',
  'how many pieces did we sell that came in in January',
  'how many payouts are due',
  'how much are the items to receive',
  'how much do I owe suppliers',
  'how many refunds did Manon do',
  'who paid cash',
  'how much cash is there',
  'how much did April spend',
  'who came in today',
  'which items were discounted',
  'how many single item sales',
  'sale with the most items',
  '2nd best customer',
  'cash vs card this month vs last month',
  'how much do I keep',
  'how much did I pocket last month',
  'how much can I sell my stock for',
  'how many orders did I place',
  'how many labels did I reprint',
  'how many parcels are coming',
  'how many sales of coats over 100 euros',
  'how many customers spent more than 100 euros',
  'how much went to consignors in February',
  'when are we busiest',
  'when did Camille last bring something',
  'how many items have we ever had',
  'combien d’articles retournés à Camille',
  'how many pieces were returned to Camille',
  'last customer',
  'derniers déposants',
  'what does Alice have in the shop',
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
  [
    'what percent of the items we sold were Sézane',
    'Share of pieces sold, Sézane, all time',
  ],
  [
    'what percentage of customers pay by card',
    'Share of number of sales, by card, all time',
  ],
  [
    'how much do coats go for',
    'Average price of a piece sold, titled “coat” or “manteau”, all time',
  ],
  [
    'how much is a Sézane coat',
    'Stock value at sale prices, latest first, Sézane, titled “coat” or “manteau”',
  ],
  ['average sale price', 'Average price of a piece sold, all time'],
  ['average price paid for Sézane', 'Average purchase price, Sézane, all time'],
  ['credit notes issued in February', 'Refunds, by credit note, February 2027'],
  [
    'sales paid by credit note',
    'Sales before refunds, by credit note, all time',
  ],
  ['répartition des paiements', 'Sales by payment method, all time'],
  ['who was paid the most', 'Payouts by consignor, highest first, all time'],
  [
    'which brand sells the most units',
    'Pieces sold by brand, highest first, all time',
  ],
  [
    'which brand has the most returns',
    'Number of refunds by brand, highest first, all time',
  ],
  [
    'which consignor has the most items',
    'Pieces in stock by consignor, highest first',
  ],
  ['top 10 items', 'Pieces sold, highest first, all time'],
  ['how many shoes', 'Pieces in stock, titled “shoe” or the like'],
  ['solde de Mme Martin', 'Owed to consignors, consignor Camille Martin'],
  ['consignors to pay', 'To pay now by consignor'],
  [
    'combien de déposants à payer',
    'Number of consignors with any “to pay now”',
  ],
  [
    'qu’est-ce que Camille a encore en boutique',
    'Pieces in stock, latest first, consignor Camille Martin',
  ],
  ['how many pieces are on hold', 'Reserved pieces'],
  ['ventes de la semaine du 8 mars', 'Sales, 8 to 14 March'],
])('still answers: %s', (question, reading) => {
  const meaning = interpret(question, shop);
  expect(
    meaning.kind === 'query' && describeQuery(meaning.query, shop.today),
  ).toBe(reading);
});
