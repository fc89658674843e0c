import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { ok, testServer } from '../../../test/test-server';

const server = testServer();
const lot = (splitMode, costs) => ({
  id: randomUUID(),
  supplier: 'House clearance',
  totalCost: 10000,
  splitMode,
  items: costs.map(purchasePrice => ({
    id: randomUUID(),
    title: 'Chair',
    salePrice: 6000,
    purchasePrice,
  })),
});

it('splits a lot equally, once, with the supplier in the register', async () => {
  const owner = await server.newShop();
  const draft = lot('equal', [null, null, null]);
  const { items } = await ok(owner.post('/lots', draft));
  expect(items.map(item => item.purchasePrice)).toEqual([3334, 3333, 3333]);
  expect(items[0]).toMatchObject({ lotId: draft.id, source: 'lot' });
  expect((await ok(owner.post('/lots', draft))).items).toHaveLength(3);
  expect((await ok(owner.get('/lots'))).lots).toHaveLength(1);
  const { registerLines } = await ok(owner.get('/register-lines'));
  expect(registerLines.map(line => line.sellerIdentity)).toEqual(
    Array(3).fill('House clearance'),
  );
});

it('takes a manual split only if it adds up to the cent', async () => {
  const owner = await server.newShop();
  const short = await owner.post('/lots', lot('manual', [7000, 2999]));
  expect([short.status, short.body.error.message]).toEqual([
    400,
    '€0.01 of the total is left to share out.',
  ]);
  expect((await ok(owner.get('/lots'))).lots).toEqual([]);
  const { items } = await ok(owner.post('/lots', lot('manual', [7000, 3000])));
  expect(items.map(item => item.purchasePrice)).toEqual([7000, 3000]);
});
