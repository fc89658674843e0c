import { beforeAll, expect, it } from 'vitest';

import { ok, testServer } from '../../../test/test-server';

const server = testServer();
let owner;
const ask = async question =>
  (await ok(owner.post('/assistant/ask', { question }))).payload;

beforeAll(async () => {
  server.setTime('2027-01-20T09:00Z');
  owner = await server.newShop({ plan: 'shop' });
  await ok(owner.patch('/me', { aiConsent: true }));
  // They are 10, 0, 200, 100 and 40 days old.
  const file = [
    'Article;Prix;Déposant;Date de dépôt;Prix d’achat',
    'Pull;10;Anne;10/01/2027',
    'Jupe;10;Anne;',
    'Trench;10;Anne;04/07/2026',
    'Robe;10;Anne;12/10/2026',
    'Sac;10;;11/12/2026;4',
  ];
  await ok(
    owner.post(
      '/items/import?createConsignors=1',
      Buffer.from(file.join('\n')),
      {
        'content-type': 'text/csv',
      },
    ),
  );
});

it.each([
  ['how many pieces are older than 90 days', 2],
  ['how many pieces were deposited this month', 2],
  ['how many pieces did we add in October', 1],
  ['average time in stock', 70],
  // As in the accountant's file.
  ['how much did I spend on stock this month', 400],
])('%s', async (question, value) => {
  expect((await ask(question)).value).toBe(value);
});

it('lists the oldest pieces by their deposit', async () => {
  const { rows } = await ask('oldest pieces in stock');
  expect(rows.map(({ label }) => label).join()).toBe(
    'Trench,Robe,Sac,Pull,Jupe',
  );
  expect(rows[0].detail).toContain('200 days ago');
});
