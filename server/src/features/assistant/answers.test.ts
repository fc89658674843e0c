import { randomUUID as uuid } from 'node:crypto';

import { beforeAll, expect, it } from 'vitest';

import { ok, testServer } from '../../../test/test-server';
import { pay, tillOf } from '../../../test/till';

const server = testServer();
let owner;
const ask = question => ok(owner.post('/assistant/ask', { question }));

// The figures below are worked out from this story, not from the code.
beforeAll(async () => {
  server.setTime('2026-12-01T09:00Z');
  owner = await server.newShop({ plan: 'shop' });
  await ok(owner.patch('/me', { aiConsent: true, name: 'Odile' }));
  const staff = await server.newStaff(owner);
  await ok(staff.patch('/me', { name: 'Sam' }));
  const till = tillOf(owner);
  const ada = await till.consignor(40);
  const [coat, dress, jeans, scarf, bag, voided] = await till.stock(
    { ...ada.piece(5000), title: 'Wool coat', brand: 'Sézane', size: 'M' },
    {
      title: 'Robe longue',
      brand: 'sezane',
      salePrice: 4000,
      purchasePrice: 1000,
      condition: 'good',
    },
    {
      title: '501 jeans',
      brand: 'Levi’s',
      salePrice: 3000,
      purchasePrice: 600,
    },
    { title: 'Écharpe', salePrice: 1500, purchasePrice: 300 },
    { ...ada.piece(10000), title: 'Leather bag' },
    { title: 'T-shirt', salePrice: 20000, purchasePrice: 100 },
    {
      title: 'Jacket',
      brand: 'Jean Paul Gaultier',
      size: 'm',
      salePrice: 9000,
      purchasePrice: 2000,
    },
  );

  server.setTime('2026-12-05T10:00Z');
  await till.sell([coat, dress], pay('cash'), {
    customer: { name: 'Nina Roy', email: 'nina@example.com' },
  });
  server.setTime('2026-12-24T10:00Z');
  await ok(
    owner.post('/payouts', {
      id: uuid(),
      consignorId: ada.id,
      method: 'transfer',
    }),
  );

  // 00:30 on 1 January in Paris.
  server.setTime('2026-12-31T23:30Z');
  await ok(
    owner.post('/lots', {
      id: uuid(),
      supplier: 'Friperie Nord',
      totalCost: 2400,
      splitMode: 'equal',
      items: [{ id: uuid(), title: 'Blue jeans', salePrice: 2500 }],
    }),
  );
  const card = pay('terminal', { amount: 3500 });
  const split = await till.sell([jeans, scarf], card);
  await till.answer(split, card, 'paid');
  await till.pay(split, pay('cash'));

  server.setTime('2027-01-05T14:00Z');
  await tillOf(staff).sell([{ ...bag, discount: { amount: 1000 } }]);
  await till.refund(split, [scarf], pay('credit_note'));
  await till.undo(await till.sell([voided]));
  server.setTime('2027-01-06T10:00Z');
}, 60_000);

it.each([
  ['how much did I sell yesterday', 7500],
  ['sales yesterday afternoon', 7500],
  ['sales yesterday morning', 0],
  ['Combien j’ai vendu en décembre ?', 9000],
  ['takings this year before refunds', 13500],
  ['how many sales have we made', 3],
  ['how many pieces did I sell this month', 2],
  ['average basket', 7500],
  ['items per sale', 1.67],
  ['average daily sales in January', 2000],
  ['how much did we refund', 1500],
  ['how many refunds this week', 1],
  ['VAT in December', 833],
  ['margin last month', 5000],
  ['commission this year', 3600],
  ['discounts', 1000],
  ['cash taken on 1 January', 1000],
  ['card sales', 3500],
  ['how many card payments', 1],
  ['what percentage of sales were by Sam', 42.9],
  ['how much did Sam sell', 9000],
  ['Sezane sales', 9000],
  ['how many sales of Sézane', 1],
  ['how many dresses did I sell', 1],
  ['how many sales over €50', 2],
  ['how much did Nina spend', 9000],
  ['how many customers do I have', 1],
  ['biggest sale this year', 9000],
  ['cheapest item sold', 3000],
  ['how many items in stock', 4],
  ['how many jeans do I have', 1],
  ['how many scarves in stock', 1],
  ['how many t-shirts in stock', 1],
  ['pieces in size M in stock', 1],
  ['stock value', 33000],
  ['stock value at cost', 4800],
  ['how many pieces have been in stock for more than 30 days', 3],
  ['average time in stock', 28],
  ['how much did I spend on stock in December', 4000],
  ['how much did I buy from Friperie Nord', 2400],
  ['how many pieces did we add on 1 January', 1],
  ['how many lots this year', 1],
  ['how much do I owe Ada', 5400],
  ['how much is to pay', 0],
  ['how much did I pay out last month', 3000],
  ['how many consignors', 1],
  ['how many labels to reprint', 0],
  ['how many sales are pending', 0],
])('%s', async (question, value) => {
  expect((await ask(question)).payload).toMatchObject({ value });
});

it.each([
  ['sales by month', 'chart', { 'December 2026': 9000, 'January 2027': 12000 }],
  ['sales by hour on 1 January', 'chart', { '00:00 to 00:59': 4500 }],
  [
    'purchases by month',
    'chart',
    { 'December 2026': 4000, 'January 2027': 2400 },
  ],
  ['cash vs card this year', 'list', { Cash: 10000, Card: 3500 }],
  ['sales per staff member', 'list', { Odile: 12000, Sam: 9000 }],
  ['best customers', 'list', { 'Nina Roy': 9000 }],
  ['busiest day of the week', 'list', { Tuesday: 1, Friday: 1, Saturday: 1 }],
  [
    'this month compared to last month',
    'list',
    { '1 to 6 January': 12000, 'December 2026': 9000 },
  ],
  [
    'what did I sell this year',
    'list',
    { 'Leather bag': 9000, '501 jeans': 3000 },
  ],
  ['who do I owe', 'list', { 'Ada Marsh': 5400 }],
  ['purchases by supplier', 'list', { 'Friperie Nord': 2400 }],
  ['list payouts', 'list', { 'Ada Marsh': 3000 }],
])('%s', async (question, answerType, expected) => {
  const answer = await ask(question);
  expect(answer.answerType).toBe(answerType);
  expect(answer.payload.rows.map(row => [row.label, row.value])).toEqual(
    Object.entries(expected),
  );
});

it('says how it read the question, and links to the filtered screen', async () => {
  expect(await ask('how much did I sell yesterday')).toMatchObject({
    answerType: 'number',
    payload: { reading: 'Sales, 5 January' },
    screenLink: 'sales?day=yesterday',
    proposedAction: null,
  });
  expect((await ask('stock older than 30 days in size m')).screenLink).toBe(
    'stock?status=in_stock&size=M&to=2026-12-06',
  );
});

it('gives examples, and no figure, for what it does not understand', async () => {
  const { payload } = await ask('how many Gucci bags did I sell');
  expect(payload).toMatchObject({
    understood: false,
    note: expect.stringContaining('“gucci”'),
  });
  expect(payload.value).toBeUndefined();
  for (const example of payload.examples)
    expect((await ask(example)).payload.understood).toBe(true);
});

it('answers in the asker’s language, and understands its own French examples', async () => {
  const demander = question =>
    ok(
      owner.send('POST', '/assistant/ask', JSON.stringify({ question }), {
        'content-type': 'application/json',
        'accept-language': 'fr-FR',
      }),
    );
  expect((await demander('sales by month')).payload).toMatchObject({
    reading: 'Ventes par mois, depuis le début',
    rows: [{ label: 'décembre 2026' }, { label: 'janvier 2027' }],
  });
  const { note, examples } = (await demander('ventes de Gucci')).payload;
  expect(note).toContain('Je n’ai pas compris');
  for (const example of examples)
    expect((await demander(example)).payload.understood, example).toBe(true);
  expect((await demander(examples.at(-1))).payload.rows[0].label).toContain(
    'Ouvrez Ventes',
  );
});
