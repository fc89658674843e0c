import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { ok, testServer } from '../../../test/test-server';

import { keepOutcome } from './outcomes';

const server = testServer();

const cashIn = (owner, key, amount = 5000) =>
  owner.post(
    '/drawer/moves',
    { id: randomUUID(), kind: 'in', amount, reason: 'Coins' },
    { 'x-write-key': key },
  );
const ask = (owner, key) => ok(owner.post('/write-outcomes', { key }));

test('a saved write gives its reply again, to its own shop only, and stores it unreadable', async () => {
  const [owner, stranger] = [await server.newShop(), await server.newShop()];
  const key = randomUUID();
  const reply = await ok(cashIn(owner, key));
  expect(await ask(stranger, key)).toEqual({ state: 'not_saved' });
  expect(await ask(owner, key)).toEqual({ state: 'saved', reply });
  const rows = await server.ctx.db
    .selectFrom('writeOutcomes')
    .selectAll()
    .execute();
  expect(JSON.stringify(rows)).not.toMatch(new RegExp(`Coins|${key}`));
});

test('a write that was said not to be saved is refused when it arrives late', async () => {
  const owner = await server.newShop();
  const key = randomUUID();
  expect(await ask(owner, key)).toEqual({ state: 'not_saved' });
  expect((await cashIn(owner, key)).body.error.code).toBe('write_key_used');
  expect((await ok(owner.get('/drawer'))).moves).toEqual([]);
});

test('a refused write is not saved', async () => {
  const owner = await server.newShop();
  const key = randomUUID();
  const headers = { 'x-write-key': key };
  await owner.post(`/sales/${randomUUID()}/cancel`, {}, headers);
  expect(await ask(owner, key)).toEqual({ state: 'not_saved' });
});

test('a write under way is running, and uncertain if it never ends', async () => {
  const owner = await server.newShop();
  const key = randomUUID();
  await new Promise<void>(started => {
    void keepOutcome(server.ctx, { shopId: owner.shop.id, key }, () => {
      started();
      return new Promise(() => {});
    });
  });
  expect(await ask(owner, key)).toEqual({ state: 'running' });
  server.setTime(Date.now() + 600_000);
  expect(await ask(owner, key)).toEqual({ state: 'uncertain' });
});
