import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { cardShop, skip } from '../../../test/card-shop';
import { ok, testServer } from '../../../test/test-server';

const server = testServer();
const direct = { link: 'direct', host: 'terminal.invalid' };
const device = fields => ({
  id: randomUUID(),
  name: 'Till',
  method: 'terminal',
  ...fields,
});

test('a device is added once, changed and removed, by the owner only', async () => {
  const owner = await server.newShop();
  const staff = await server.newStaff(owner);
  const body = device({ link: 'keyed', feePercent: 1.5 });
  const path = `/card-devices/${body.id}`;
  expect((await staff.post('/card-devices', body)).status).toBe(403);

  const added = await ok(owner.post('/card-devices', body));
  expect(
    await ok(owner.post('/card-devices', { ...body, name: 'Other' })),
  ).toEqual(added);
  await ok(owner.patch(path, { feeFixed: 10 }));
  expect((await ok(staff.get('/card-devices'))).devices).toEqual([
    { ...added, feeFixed: 10 },
  ]);

  expect((await (await server.newShop()).delete(path)).status).toBe(404);
  await ok(owner.delete(path));
  expect((await ok(owner.get('/card-devices'))).devices).toEqual([]);
  expect((await cardShop(owner).trySale(added)).reply.status).toBe(404);
});

test.each([
  { method: 'tap', link: 'bridge' },
  { link: 'hand_off' },
  { method: 'tap', link: 'hand_off' },
  { link: 'direct' },
  { ...direct, host: 'a; b' },
  { ...direct, host: '127.0.0.999' },
  { ...direct, port: 0 },
])('%j is bad input', async fields => {
  const owner = await server.newShop();
  expect((await owner.post('/card-devices', device(fields))).status).toBe(400);
});

test('a real shop has no stand-in, and a practice shop no real device', async () => {
  const real = await server.newShop();
  const practice = server.as(
    (await ok(server.as().post('/practice-shops'))).token,
  );
  const standIns = (await ok(practice.get('/card-devices'))).devices;
  expect(standIns.map(({ link }) => link)).toEqual([
    'stand_in',
    'stand_in',
    'stand_in',
  ]);

  expect(
    (await real.post('/card-devices', device({ link: 'stand_in' }))).status,
  ).toBe(403);
  expect((await cardShop(real).trySale(standIns[0])).reply.status).toBe(404);
  const keyed = await cardShop(real).addDevice({ link: 'keyed' });
  expect(
    (await real.patch(`/card-devices/${keyed.id}`, { link: 'stand_in' }))
      .status,
  ).toBe(403);

  for (const fields of [
    direct,
    { link: 'bridge' },
    { method: 'tap', link: 'hand_off' },
  ]) {
    expect((await practice.post('/card-devices', device(fields))).status).toBe(
      403,
    );
  }
  expect(
    (await practice.post(`/bridge-printers/${randomUUID()}/pairing-code`))
      .status,
  ).toBe(403);
});

test('a busy device refuses a sale before any piece is reserved, until it answers', async () => {
  const owner = await server.newShop();
  const shop = cardShop(owner);
  const terminal = await shop.addDevice(direct);
  const first = await shop.sell(terminal);
  await shop.confirm(first, 'cancelled');

  const second = await shop.trySale(terminal);
  expect(second.reply).toMatchObject({
    status: 409,
    body: { error: { code: 'device_busy', details: { saleId: first.saleId } } },
  });
  expect(await shop.statusOfItem(second)).toBe('in_stock');
  expect((await owner.delete(`/card-devices/${terminal.id}`)).status).toBe(409);

  await shop.confirm(first, 'cancelled', {
    source: 'device',
    reason: 'stopped',
  });
  await ok(owner.post('/sales', second.body));
});

test('a late answer to a cleared payment leaves the next one holding the device', async () => {
  const shop = cardShop(await server.newShop());
  const terminal = await shop.addDevice(direct);
  const first = await shop.sell(terminal);
  await shop.clear(terminal);
  const second = await shop.sell(terminal);

  await shop.confirm(first, 'paid', { source: 'device' });
  expect((await shop.readDevice(terminal)).busyWith.paymentId).toBe(
    second.paymentId,
  );
});

test('a device takes only its own kind of payment', async () => {
  const shop = cardShop(await server.newShop());
  const terminal = await shop.addDevice(direct);
  expect(
    (await shop.trySale({ ...terminal, method: 'tap' })).reply.status,
  ).toBe(400);
});

test('a till that dies mid-payment leaves it unknown after 60 s', async () => {
  const shop = cardShop(await server.newShop());
  const sale = await shop.sell(await shop.addDevice(direct));
  skip(server, 61);
  expect(await shop.reaches(sale, 'unknown')).toMatchObject({
    status: 'pending',
  });
  expect(await shop.statusOfItem(sale)).toBe('reserved');
});

test('settling an old payment never frees the device of a newer one', async () => {
  const owner = await server.newShop();
  const shop = cardShop(owner);
  const terminal = await shop.addDevice();
  const clear = ({ paymentId }) =>
    ok(owner.post(`/card-devices/${terminal.id}/clear`, { paymentId }));
  const old = await shop.sell(terminal);
  await clear(old);
  const newer = await shop.sell(terminal);

  expect((await clear(old)).busyWith.paymentId).toBe(newer.paymentId);
  expect((await shop.readSale(newer)).payments[0].status).toBe('open');
  await clear(newer);
  expect((await shop.readDevice(terminal)).busyWith).toBeNull();
});

test.each([
  ['at once', []],
  ['after a declined card', ['declined']],
])(
  'an approval %s of a payment since put right to cash raises a check',
  async (_, before) => {
    const owner = await server.newShop();
    const shop = cardShop(owner);
    const sale = await shop.sell(await shop.addDevice(direct));
    await shop.confirm(sale, 'paid');
    for (const status of before)
      await shop.confirm(sale, status, { source: 'device' });
    const { saleId, paymentId } = sale;
    await ok(
      owner.post(`/sales/${saleId}/corrections`, { paymentId, method: 'cash' }),
    );

    const late = await shop.confirm(sale, 'paid', { source: 'device' });
    expect(late.payments).toMatchObject([
      { method: 'cash', check: { status: 'paid', reviewed: false } },
    ]);
  },
);
