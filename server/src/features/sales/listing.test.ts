import { beforeAll, expect, it } from 'vitest';

import { testServer } from '../../../test/test-server';
import { pay, tillOf } from '../../../test/till';

import { vatByScheme } from './reports';

const server = testServer();
let owner, cashier, till;

const totals = async query =>
  (await till.read(`/sales?${query}`)).sales.map(sale => sale.total);

beforeAll(async () => {
  server.setTime('2027-01-31T22:30:00Z');
  owner = await server.newShop();
  cashier = await server.newStaff(owner);
  till = tillOf(owner);
  const [a, b, c, d] = await till.stock(
    1200,
    { salePrice: 2400, vatScheme: 'standard' },
    { salePrice: 3600, purchasePrice: 600 },
    4800,
  );
  const customer = { name: 'Zoé 100% Martin', email: 'zoe@example.com' };
  const january = await till.sell([a], pay('cash'), { customer });
  const card = pay('reader');
  const straddling = await till.sell([b], card);

  // Half past midnight in Paris.
  server.setTime('2027-01-31T23:30:00Z');
  await till.answer(straddling, card, 'paid');
  server.setTime('2027-02-01T09:00:00Z');
  await tillOf(cashier).sell([c]);
  await till.refund(january, [a]);
  await till.sell([d], pay('tap'));
});

it('dates a sale by the shop’s day on which it was paid', async () => {
  expect(await totals('day=yesterday')).toEqual([1200]);
  expect(await totals('day=today')).toEqual([4800, 3600, 2400]);
  expect((await till.read('/journal/totals?by=month')).totals).toMatchObject([
    { period: '2027-02', count: 2, gross: 6000, refunds: 1200, net: 4800 },
    { period: '2027-01', count: 1, gross: 1200, refunds: 0, net: 1200 },
  ]);
  expect(await till.read('/journal/totals?by=year')).toMatchObject({
    totals: [{ period: '2027', net: 6000 }],
    grandTotal: 6000,
  });
});

it('filters by range, method, status, staff and customer', async () => {
  expect(await totals('from=2027-01-01&to=2027-01-31')).toEqual([1200]);
  expect(await totals('method=cash')).toEqual([3600, 1200]);
  expect(await totals('status=paid')).toEqual([3600, 2400]);
  expect(await totals('status=pending')).toEqual([4800]);
  expect(await totals('status=refunded')).toEqual([1200]);
  expect(await totals(`userId=${cashier.user.id}`)).toEqual([3600]);
  expect(await totals('customer=ZOE%20100%25')).toEqual([1200]);
  expect(await totals('customer=z%25m')).toEqual([]);
  expect((await till.read('/customers?q=mart')).customers).toHaveLength(1);
});

it('pages without a gap or a repeat', async () => {
  const first = await till.read('/sales?limit=3');
  const second = await till.read(`/sales?limit=3&after=${first.next}`);
  expect([...first.sales, ...second.sales].map(sale => sale.total)).toEqual([
    4800, 3600, 2400, 1200,
  ]);
  expect(second.next).toBeNull();
});

it('sums lines to the same figures as the running totals', async () => {
  const summary = query => till.read(`/sales-summary?${query}`);
  const all = await summary('');
  const parts = await Promise.all(
    [owner, cashier].map(({ user }) => summary(`userId=${user.id}`)),
  );
  for (const name of Object.keys(all).filter(key => key !== 'latestRefunds')) {
    expect(parts[0][name] + parts[1][name], name).toBe(all[name]);
  }
  expect(await summary('day=today&customer=zoe')).toMatchObject({
    net: -1200,
    latestRefunds: [{ number: 4, value: 1200 }],
  });
  expect((await summary('day=yesterday')).latestRefunds).toEqual([]);
});

it('gives VAT by scheme, with refunds in their own period', async () => {
  const vat = range => vatByScheme(server.ctx.db, owner.shop.id, range);
  expect(await vat({ from: '2027-02-01', to: '2027-02-28' })).toMatchObject([
    { scheme: 'margin', net: 2400, vat: 300, withoutCost: 0 },
    { scheme: 'standard', net: 2400, vat: 400 },
  ]);
  expect(await vat({})).toMatchObject([
    { scheme: 'margin', net: 3600, vat: 500, withoutCost: 1 },
    { scheme: 'standard', vat: 400 },
  ]);
});
