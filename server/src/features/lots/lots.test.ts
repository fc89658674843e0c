import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { flushWritesFor } from '../../../../app/src/db/flush';
import { countUnsent } from '../../../../app/src/db/outbox';
import { saveLot } from '../../../../app/src/db/stock-writes';
import {
  cashSale,
  draft as piece,
  newDevice,
} from '../../../test/sync-devices';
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

it('enters a lot that the plan held back, though one of its pieces has sold since', async () => {
  const owner = await server.newShop();
  const device = await newDevice(owner);
  await device.sync();
  const draft = lot('manual', [7000, 3000]);
  await saveLot(device, draft);
  await ok(
    owner.put('/items', { items: Array.from({ length: 50 }, () => piece()) }),
  );
  const { id } = draft.items[0];
  await ok(
    owner.post('/sales', cashSale(id, await flushWritesFor(device, [id]))),
  );

  await ok(owner.patch('/shop', { plan: 'starter' }));
  await device.sync();
  await device.sync();
  expect(await countUnsent(device.db)).toEqual({ waiting: 0, refused: 0 });
  const inLot = (await device.records('items'))
    .filter(item => item.lotId === draft.id)
    .map(item => `${item.status} ${item.purchasePrice}`);
  expect(inLot.sort()).toEqual(['in_stock 3000', 'sold 7000']);
  expect((await ok(owner.get('/register-lines/check'))).entries).toBe(52);
});

it('refuses a lot that lists a piece bought otherwise', async () => {
  const owner = await server.newShop();
  const draft = lot('equal', [null]);
  await ok(owner.put('/items', { items: draft.items }));
  expect((await owner.post('/lots', draft)).body.error.code).toBe('id_taken');
});
