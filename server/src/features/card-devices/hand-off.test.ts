import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { cardShop, skip } from '../../../test/card-shop';
import { ok, testServer } from '../../../test/test-server';

const server = testServer();
const ios = {
  link: 'payapp://pay?a={amount}&back={callback}',
  successField: 'state',
  successValue: 'ok',
  referenceField: 'tx',
};

async function handedOff() {
  const owner = await server.newShop();
  const shop = cardShop(owner);
  const app = await shop.addDevice({
    method: 'tap',
    link: 'hand_off',
    handOff: { ios },
  });
  const sale = await shop.sell(app);
  const start = (platform = 'ios') =>
    owner.post(`/card-payments/${sale.paymentId}/hand-off`, { platform });
  expect((await start('android')).status).toBe(400);
  const { token } = await ok(start());
  const callBack = query =>
    server.as().get(`/hand-off/${token}/answer?${query}`);
  return { owner, shop, app, sale, token, start, callBack };
}

test('a callback pays the sale, wakes the till and is marked unverified', async () => {
  const { owner, shop, sale, callBack } = await handedOff();
  const watching = shop.reaches(sale, 'paid');
  const page = await callBack('state=ok&tx=T9');
  expect(page.body).toContain('Payment accepted');
  expect(await watching).toMatchObject({ status: 'paid', providerRef: 'T9' });

  const period = (await watching).paidAt.slice(0, 7);
  expect(
    await ok(owner.get(`/accounting/card-reconciliation?period=${period}`)),
  ).toMatchObject({ unverified: 1 });
});

test('the payment app is opened once', async () => {
  const { start } = await handedOff();
  expect((await start()).body.error.code).toBe('already_sent');
});

test('a token is spent by its first clear result', async () => {
  const { shop, sale, callBack } = await handedOff();
  await callBack('something=else');
  expect((await shop.readSale(sale)).payments[0].status).toBe('unknown');
  await callBack('state=failed');
  expect((await callBack('state=ok')).body).toContain('Card declined');
  expect(await shop.readSale(sale)).toMatchObject({
    status: 'failed',
    toReturn: 0,
  });
});

test('an approval after a timeout, a cancel and cash is money to return', async () => {
  const { owner, shop, sale, token } = await handedOff();
  skip(server, 61);
  await shop.reaches(sale, 'unknown');
  await shop.confirm(sale, 'cancelled');
  await ok(
    owner.post(`/sales/${sale.saleId}/payments`, {
      id: randomUUID(),
      method: 'cash',
    }),
  );

  for (let repeat = 0; repeat < 2; repeat += 1) {
    await ok(
      server.as().post(`/hand-off/${token}/answer`, { query: 'state=ok' }),
    );
  }
  expect(await shop.readSale(sale)).toMatchObject({
    status: 'paid',
    toReturn: 2500,
  });
});

test('a token opens nothing else, and a wrong one nothing at all', async () => {
  const { shop, sale, token } = await handedOff();
  expect((await server.as(token).get('/sales')).status).toBe(401);
  expect(
    (await server.as().get(`/hand-off/${token.slice(0, -4)}AAAA/success`))
      .status,
  ).toBe(404);
  expect((await shop.readSale(sale)).status).toBe('pending');
});

test('a kind of callback that the template never gave out proves nothing', async () => {
  const { shop, sale, token } = await handedOff();
  await server.as().get(`/hand-off/${token}/success`);
  expect((await shop.readSale(sale)).status).toBe('pending');
});

test('an app’s reference is kept as short plain text, with no card number', async () => {
  const { shop, sale, callBack } = await handedOff();
  const page = await callBack(
    `state=ok&tx=<b>%004111111111111111${'x'.repeat(500)}`,
  );
  expect(page.body).not.toContain('<b>');
  expect((await shop.readSale(sale)).providerRef).toMatch(
    /^<b>••••1111x{1,89}$/,
  );
});

test('a refund is keyed in the payment app', async () => {
  const { owner, app, sale, callBack } = await handedOff();
  await callBack('state=ok');
  const refund = {
    id: randomUUID(),
    itemIds: [sale.itemId],
    method: 'tap',
    deviceId: app.id,
  };
  const { refunds } = await ok(
    owner.post(`/sales/${sale.saleId}/refunds`, refund),
  );
  expect(refunds).toMatchObject([{ link: 'keyed', status: 'open' }]);
});
