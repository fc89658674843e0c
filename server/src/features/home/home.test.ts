import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { ok, testServer } from '../../../test/test-server';
import { pay, tillOf } from '../../../test/till';

const server = testServer();

test('a fresh shop has nothing to do', async () => {
  const owner = await server.newShop();
  expect(await ok(owner.get('/home'))).toMatchObject({
    total: 0,
    count: 0,
    unsettled: [],
    consignorsToPay: { count: 0, amount: 0 },
    registerOpenSince: null,
    parcelsReady: 0,
    itemsToReceive: 0,
  });
});

test('the figures start again at the shop’s midnight, and the to-dos stay', async () => {
  server.setTime('2027-01-05T22:30:00Z');
  const owner = await server.newShop({ payoutDelayDays: 1 });
  const till = tillOf(owner);
  const consignor = await ok(
    owner.post('/consignors', {
      id: randomUUID(),
      name: 'Camille',
      commissionPct: 40,
    }),
  );
  const [coat, scarf] = await till.stock(
    { salePrice: 5000, ownership: 'consigned', consignorId: consignor.id },
    1499,
  );
  await till.sell([coat]);
  const waiting = await till.sell([scarf], pay('reader'));
  const stays = {
    unsettled: [{ saleId: waiting.id, reason: 'pending', amount: 1499 }],
    registerOpenSince: expect.stringMatching(/^2027-01-05/),
  };
  expect(await till.read('/home')).toMatchObject({
    ...stays,
    today: '2027-01-05',
    total: 5000,
    count: 1,
    consignorsToPay: { count: 0 },
  });

  server.setTime('2027-01-05T23:30:00Z');
  expect(await till.read('/home')).toMatchObject({
    ...stays,
    today: '2027-01-06',
    total: 0,
    count: 0,
    consignorsToPay: { count: 1, amount: 3000 },
  });
});
