import { randomUUID as uuid } from 'node:crypto';

import { expect, test } from 'vitest';

import { readPdf } from '../../../../packages/documents/test/samples';
import { ok, testServer } from '../../../test/test-server';
import { refusal, tillOf } from '../../../test/till';

const server = testServer();

async function shopOfAda() {
  server.setTime('2027-03-10T10:00:00Z');
  const owner = await server.newShop();
  const till = tillOf(owner);
  const ada = await till.consignor(40);
  const slip = (kind, pieces, id = uuid()) =>
    owner.post(`/consignors/${ada.id}/slips`, {
      id,
      kind,
      itemIds: pieces.map(piece => piece.id),
    });
  const printed = async ({ id }) =>
    readPdf((await owner.get(`/consignor-slips/${id}/pdf`)).bytes);
  const statuses = pieces =>
    Promise.all(pieces.map(async piece => (await till.item(piece)).status));
  return { owner, till, ada, slip, printed, statuses };
}

test('a deposit slip lists pieces, prices, commission and date as they were', async () => {
  const { owner, till, ada, slip, printed } = await shopOfAda();
  const pieces = await till.stock(
    { ...ada.piece(120_000), title: 'Leather bag' },
    ada.piece(1999),
  );
  const made = await ok(slip('deposit', pieces));
  await ok(
    owner.put('/items', { items: [{ id: pieces[0].id, salePrice: 90_000 }] }),
  );
  await ok(owner.patch(`/consignors/${ada.id}`, { commissionPct: 50 }));
  const text = await printed(made);
  for (const part of [
    'Deposit slip 1',
    'Ada Marsh',
    '10 Mar 2027',
    pieces[0].sku,
    'Leather bag',
    '€1,200.00',
    '40%',
    '€720.00',
    '€1,219.99',
    '€731.99',
  ])
    expect(text).toContain(part);
  expect(
    (await ok(owner.post(`/consignor-slips/${made.id}/mail`))).mail.to,
  ).toBe('ada@example.com');
  expect(await refusal(owner.post(`/consignor-slips/${made.id}/undo`))).toBe(
    '409 not_a_return',
  );
});

test('a piece’s own commission is the same on its slip and in its sale, even once merged, and the contract allows it', async () => {
  const { owner, till, ada, slip, printed } = await shopOfAda();
  const [twin] = await till.stock(ada.piece(10_000));
  const file = 'Title,Price,Consignor,Commission\nBag,100,Ada Marsh,25%';
  const { items } = await ok(
    owner.post('/items/import', Buffer.from(file), 'text/csv'),
  );
  await ok(owner.post(`/items/${twin.id}/merge`, { otherId: items[0].id }));

  expect(await printed(await ok(slip('deposit', [twin])))).toMatch(
    /25%\s*€75\.00/,
  );
  await till.sell([twin]);
  expect((await till.read(`/consignors/${ada.id}`)).dueLater).toBe(7500);
  expect(
    JSON.stringify(await till.read(`/consignors/${ada.id}/contract-terms`)),
  ).toMatch(/keeps 40%.*another rate was agreed for a piece/);
});

test('pieces are given back all or none, once, and come back with one undo', async () => {
  const { owner, till, ada, slip, printed, statuses } = await shopOfAda();
  const [coat, hat, sold, own] = await till.stock(
    ...[5000, 900, 700].map(ada.piece),
    100,
  );
  await till.sell([sold]);
  expect(await refusal(slip('return', [coat, sold]))).toBe(
    '409 item_unavailable',
  );
  expect(await refusal(slip('return', [coat, own]))).toBe('404 not_found');
  expect(await statuses([coat])).toEqual(['in_stock']);

  const first = await ok(slip('return', [coat, hat]));
  expect(await ok(slip('return', [coat, hat], first.id))).toEqual(first);
  expect(await refusal(slip('return', [coat]))).toBe('409 item_unavailable');
  expect(await statuses([coat, hat])).toEqual(['returned', 'returned']);
  expect(await printed(first)).toContain('has taken these pieces back');

  const undo = () => ok(owner.post(`/consignor-slips/${first.id}/undo`));
  await undo();
  expect(await printed(first)).toContain('Cancelled on 10 Mar 2027');
  await ok(slip('return', [hat]));
  await undo();
  expect(await statuses([coat, hat])).toEqual(['in_stock', 'returned']);
  expect((await till.read('/register-lines')).registerLines).toHaveLength(4);
});

test('an undo keeps to the plan’s limit', async () => {
  const { owner, till, ada, slip } = await shopOfAda();
  const { id } = await ok(slip('return', await till.stock(ada.piece(5000))));
  await till.stock(...Array(50).fill(100));
  expect(await refusal(owner.post(`/consignor-slips/${id}/undo`))).toBe(
    '403 plan_limit',
  );
});
