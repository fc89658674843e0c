import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { cardShop } from '../../../test/card-shop';
import { ok, testServer } from '../../../test/test-server';

const server = testServer();

async function openShop() {
  server.setTime('2027-01-05T09:00:00Z');
  const owner = await server.newShop();
  const shop = cardShop(owner);
  return {
    owner,
    shop,
    month: (period = '2027-01') =>
      ok(owner.get(`/accounting/card-reconciliation?period=${period}`)),
    load: (csv, query = '') =>
      owner.post(
        `/accounting/card-statements?period=2027-01${query}`,
        Buffer.from(csv),
        { 'content-type': 'text/csv' },
      ),
    async paid(device, price, more = {}) {
      const sale = await shop.sell(device, price);
      await shop.confirm(sale, 'paid', more);
      return sale;
    },
  };
}

test('a month adds up by day and device, with fees rounded on each payment', async () => {
  const { owner, shop, month, paid } = await openShop();
  const terminal = await shop.addDevice({
    link: 'direct',
    host: 'terminal.invalid',
    feePercent: 1.75,
    feeFixed: 10,
  });
  const refunded = await paid(terminal, 1999, { source: 'device' });
  await paid(terminal, 1999, { source: 'device' });
  await shop.sell({ method: 'cash' }, 9000);
  await shop.confirm(await shop.sell({ method: 'tap' }, 8000), 'declined');
  await shop.sell({ method: 'tap' }, 7000);

  server.setTime('2027-01-06T09:00:00Z');
  await paid({ method: 'reader' }, 500);
  const paymentId = randomUUID();
  await ok(
    owner.post(`/sales/${refunded.saleId}/refunds`, {
      id: paymentId,
      itemIds: [refunded.itemId],
      method: 'terminal',
      deviceId: terminal.id,
    }),
  );
  await shop.confirm({ ...refunded, paymentId }, 'paid', { source: 'device' });

  expect(await month()).toMatchObject({
    gross: 4498,
    refunds: 1999,
    fees: 90,
    net: 2409,
    days: [
      {
        day: '2027-01-05',
        deviceName: 'Counter terminal',
        gross: 3998,
        fees: 90,
        handConfirmed: 0,
      },
      { day: '2027-01-05', deviceName: 'Tap to pay', gross: 0, unsettled: 1 },
      {
        day: '2027-01-06',
        deviceName: 'Counter terminal',
        refunds: 1999,
        net: -1999,
      },
      { day: '2027-01-06', deviceName: 'Reader', gross: 500, handConfirmed: 1 },
    ],
    unsettledPayments: [{ amount: 7000, paid: false }],
    comparison: null,
  });
  expect(
    (await ok(owner.get('/accounting/card-days/2027-01-06'))).entries,
  ).toHaveLength(2);
  const staff = await server.newStaff(owner);
  expect(
    (await staff.get('/accounting/card-reconciliation?period=2027-01')).status,
  ).toBe(403);
});

test('00:30 on 1 February belongs to February', async () => {
  const { month, paid } = await openShop();
  server.setTime('2027-01-31T23:30:00Z');
  await paid({ method: 'tap' }, 500);
  expect([(await month()).gross, (await month('2027-02')).gross]).toEqual([
    0, 500,
  ]);
});

test('a second charge counts, and so does giving it back; a voided tap does not', async () => {
  const { owner, shop, month, paid } = await openShop();
  const sale = await shop.sell({ method: 'tap' }, 2500);
  await shop.confirm(sale, 'cancelled');
  await ok(
    owner.post(`/sales/${sale.saleId}/payments`, {
      id: randomUUID(),
      method: 'cash',
    }),
  );
  await shop.confirm(sale, 'paid');
  const paymentId = randomUUID();
  await ok(
    owner.post(`/sales/${sale.saleId}/returns`, {
      id: paymentId,
      method: 'tap',
    }),
  );
  await shop.confirm({ ...sale, paymentId }, 'paid');
  await ok(
    owner.post(`/sales/${(await paid({ method: 'tap' }, 900)).saleId}/void`),
  );
  expect(await month()).toMatchObject({ gross: 2500, refunds: 2500, net: 0 });
});

test('a first fee reaches back, a changed one does not, and a removed device stays', async () => {
  const { owner, shop, month, paid } = await openShop();
  const reader = await shop.addDevice({
    name: 'Pocket',
    method: 'reader',
    link: 'keyed',
  });
  await paid(reader, 10_000);
  await ok(owner.patch(`/card-devices/${reader.id}`, { feePercent: 1 }));
  await ok(owner.patch(`/card-devices/${reader.id}`, { feePercent: 2 }));
  await paid(reader, 10_000);
  await ok(owner.delete(`/card-devices/${reader.id}`));
  expect((await month()).devices).toMatchObject([
    { deviceName: 'Pocket', fees: 300 },
  ]);
});

test('a statement is matched, loaded once, and can be removed', async () => {
  const { owner, month, load, paid } = await openShop();
  await paid({ method: 'terminal' }, 2500, { providerRef: 'A1' });
  await paid({ method: 'terminal' }, 1200);
  const missing = await paid({ method: 'terminal' }, 700);
  const csv =
    'Date,Amount,Reference,Fee\n2027-01-07 18:00,25.00,A1,0.40\n2027-01-05 10:01,12.00,B2,0.20\n2027-01-05 10:02,70.00,C3,1.00';

  expect(await ok(load(csv, '&preview=1'))).toMatchObject({
    rowCount: 3,
    total: 10_700,
  });
  expect((await month()).statements).toEqual([]);
  await ok(load(csv));
  await ok(load(csv));
  const { statements, comparison } = await month();
  expect(statements).toHaveLength(1);
  expect(comparison).toMatchObject({
    matched: 2,
    fees: 160,
    onlyInTill: [{ saleId: missing.saleId, amount: 700 }],
    onlyInStatement: [{ row: 4, amount: 7000 }],
  });

  const path = `/accounting/card-statements/${statements[0].id}`;
  expect((await (await server.newShop()).delete(path)).status).toBe(404);
  await ok(owner.delete(path));
  expect((await month()).comparison).toBeNull();
});

test('a statement that was sorted and saved again is not counted twice', async () => {
  const { month, load } = await openShop();
  await ok(load('Date,Amount\n2027-01-05,5\n2027-01-06,7'));
  await ok(load('January\n\nDate;Amount\n06/01/2027;7,00\n05/01/2027;5,00'));
  expect((await month()).comparison.total).toBe(1200);
});

test.each([
  ['', 'empty'],
  ['Colour,Size\nred,38', 'No column was found'],
  ['Date,Amount\n2026-06-01,5', 'no card payment in January 2027'],
])('the file %j is refused with its cause', async (csv, cause) => {
  const { status, body } = await (await openShop()).load(csv);
  expect([status, body.error.message]).toEqual([
    400,
    expect.stringContaining(cause),
  ]);
});

test('a status is classed once, and for that shop alone', async () => {
  const { month, load } = await openShop();
  const csv = (day: number) =>
    `Date,Amount,Status\n2027-01-0${day},5,Remisé\n2027-01-0${day},7,OK`;
  await ok(load(csv(5), '&meanings=status:remise%3Dpaid'));
  await ok(load(csv(6)));
  expect((await month()).comparison.total).toBe(2400);
  expect(await ok((await openShop()).load(csv(6), '&preview=1'))).toMatchObject(
    {
      total: 700,
      words: [{ word: 'Remisé', meaning: null, total: 500 }],
    },
  );
});

test('a payment that was not put to a device pays that device’s fee of the day', async () => {
  const { owner, shop, month, paid } = await openShop();
  await paid({ method: 'terminal' }, 10_000);
  const first = await shop.addDevice({ link: 'keyed', feePercent: 1 });
  const second = await shop.addDevice({
    link: 'direct',
    host: 'terminal.invalid',
    feePercent: 3,
  });
  expect((await month()).fees).toBe(100);

  const typed = await shop.sell(second, 10_000);
  await shop.confirm(typed, 'cancelled');
  const paymentId = randomUUID();
  await ok(
    owner.post(`/sales/${typed.saleId}/payments`, {
      id: paymentId,
      method: 'terminal',
    }),
  );
  await shop.confirm({ ...typed, paymentId }, 'paid');
  expect((await month()).fees).toBe(400);

  const mistaken = await shop.sell({ method: 'cash' }, 10_000);
  await ok(
    owner.post(`/sales/${mistaken.saleId}/corrections`, {
      paymentId: mistaken.paymentId,
      method: 'terminal',
    }),
  );
  expect((await month()).fees).toBe(500);

  server.setTime('2027-01-06T09:00:00Z');
  await ok(owner.patch(`/card-devices/${first.id}`, { feePercent: 2 }));
  await paid({ method: 'terminal' }, 10_000);
  expect((await month()).fees).toBe(700);
});
