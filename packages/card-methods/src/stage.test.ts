import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { cardShop, skip } from '../../../server/test/card-shop';
import { ok, testServer } from '../../../server/test/test-server';

import { isNeeded, stageOf } from './stage';

const server = testServer();
const till = { attempts: {}, outbox: { waiting: [], cutOff: false } };

/** Gives a first try up, starts a second, has the first approved, and stops the second. */
async function overtaken(owner, saleId, path, body = {}) {
  const shop = cardShop(owner);
  const [first, second] = [randomUUID(), randomUUID()];
  function start(id) {
    skip(server, 1);
    return ok(
      owner.post(`/sales/${saleId}/${path}`, {
        id,
        method: 'terminal',
        ...body,
      }),
    );
  }
  const confirm = (paymentId, status) =>
    shop.confirm({ saleId, paymentId }, status);
  await start(first);
  await confirm(first, 'cancelled');
  expect(stageOf(await start(second), till).name).toBe('waiting');

  const sale = await confirm(first, 'paid');
  const { name, transfer } = stageOf(sale, till);
  expect([name, transfer.id]).toEqual(['unanswered', second]);
  expect(isNeeded(sale, transfer)).toBe(false);
  return stageOf(await confirm(second, 'cancelled'), till).name;
}

test('a payment, return or refund overtaken by a late approval is to be stopped', async () => {
  const owner = await server.newShop();
  const shop = cardShop(owner);
  const sale = await shop.sell({ method: 'terminal' });
  await shop.confirm(sale, 'cancelled');
  expect(await overtaken(owner, sale.saleId, 'payments')).toBe('paid');

  await shop.confirm(sale, 'paid');
  expect(await overtaken(owner, sale.saleId, 'returns')).toBe('given_back');

  const itemIds = [sale.itemId];
  expect(await overtaken(owner, sale.saleId, 'refunds', { itemIds })).toBe(
    'given_back',
  );
});
