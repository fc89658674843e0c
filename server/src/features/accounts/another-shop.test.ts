import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { ok, testServer } from '../../../test/test-server';

const server = testServer();

test('a second shop takes the first one’s rules, but not its address, phone or SIRET', async () => {
  const owner = await server.newShop({
    plan: 'pro',
    vatRate: 5.5,
    address: '4 rue des Lilas',
    phone: '04 00 00 00 00',
    registrationNumber: '12345678900012',
  });
  const id = randomUUID();
  await ok(owner.post('/me/shops', { id, name: 'Stall' }));
  expect((await ok(owner.post(`/me/shops/${id}/signin`))).shop).toMatchObject({
    vatRate: 5.5,
    address: '',
    phone: '',
    registrationNumber: '',
  });
});
