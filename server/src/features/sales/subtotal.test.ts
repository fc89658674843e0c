import { expect, it } from 'vitest';

import { testServer } from '../../../test/test-server';
import { pay, tillOf } from '../../../test/till';

const server = testServer();

it('adds up by method and by status, over any number of days', async () => {
  server.setTime('2027-01-05T10:00:00Z');
  const owner = await server.newShop();
  const cashier = await server.newStaff(owner);
  const till = tillOf(owner);
  const [a, b, c, d, e] = await till.stock(1000, 6000, 700, 300, 50);
  const refunded = await till.sell([a], pay('cash'), {
    customer: { name: 'Zoé' },
  });
  const split = await till.sell([b], pay('cash', { amount: 2000 }));
  const card = pay('reader');
  await till.pay(split, card);
  await till.answer(split, card, 'paid');

  server.setTime('2027-01-19T10:00:00Z');
  await till.refund(refunded, [a]);
  await tillOf(cashier).sell([c]);
  await till.sell([d], pay('reader'));
  const voided = await till.sell([e]);
  await owner.post(`/sales/${voided.id}/void`, {});

  const expected = {
    'method=cash': [3, 2700],
    'method=reader': [1, 4000],
    'method=tap': [0, 0],
    'method=cash&day=today': [1, -300],
    'method=cash&to=2027-01-18': [2, 3000],
    'method=cash&customer=zoe': [1, 0],
    [`method=cash&userId=${cashier.user.id}`]: [1, 700],
    'status=paid': [2, 6700],
    'status=paid&method=reader': [1, 6000],
    'status=pending': [1, 300],
    'status=refunded': [1, 1000],
    'status=failed&day=yesterday': [0, 0],
  };
  for (const [query, [count, amount]] of Object.entries(expected)) {
    expect(await till.read(`/sales-subtotal?${query}`), query).toEqual({
      count,
      amount,
    });
  }
  expect((await till.read('/drawer')).expectedCash).toBe(2700);
});
