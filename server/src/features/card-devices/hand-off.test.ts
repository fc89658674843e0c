import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { cardShop, skip } from '../../../test/card-shop';
import { ok, testServer } from '../../../test/test-server';
import { pay, tillOf } from '../../../test/till';

const server = testServer();
const ios = {
  link: 'payapp://pay?a={amount}&back={callback}',
  successField: 'state',
  successValue: 'ok',
  failureValues: 'failed',
  referenceField: 'tx',
};

async function handedOff(till?) {
  const owner = await server.newShop();
  const shop = cardShop(owner);
  const app = await shop.addDevice({
    method: 'tap',
    link: 'hand_off',
    handOff: { ios },
  });
  const sale = await shop.sell(app);
  const start = (platform = 'ios') =>
    owner.post(`/card-payments/${sale.paymentId}/hand-off`, { platform, till });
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

test('pending is unknown, in the app’s words, and the approval after it pays', async () => {
  const { owner, shop, sale, callBack } = await handedOff();
  const page = await callBack('state=pending&message=<Bank>+is+slow');
  expect(page.body).toContain('pending · &#60;Bank&#62; is slow');
  expect(await ok(owner.get(`/card-payments/${sale.paymentId}`))).toMatchObject(
    {
      status: 'unknown',
      words: 'pending · <Bank> is slow',
    },
  );
  await callBack('state=ok');
  expect(await shop.readSale(sale)).toMatchObject({
    status: 'paid',
    toReturn: 0,
  });
});

test('a second card’s approval after a decline is money to return, and spends the token', async () => {
  const { shop, sale, callBack } = await handedOff();
  expect((await callBack('state=failed')).body).toContain(
    'The payment app did not take it',
  );
  expect((await callBack('state=ok')).body).toContain('Money to return');
  expect((await callBack('state=failed')).body).toContain('Payment accepted');
  expect(await shop.readSale(sale)).toMatchObject({
    status: 'failed',
    toReturn: 2500,
  });
});

test.each([
  ['', 'state=failed'],
  ['', 'state=ok'],
  ['ok', 'state=pending'],
])(
  'an earlier release’s template with the paid value %j leaves %s unknown',
  async (successValue, query) => {
    const { owner, shop, app, sale, callBack } = await handedOff();
    const old = {
      link: ios.link,
      successField: 'state',
      successValue,
      referenceField: '',
    };
    const { db } = server.ctx;
    await db
      .updateTable('cardRequests')
      .set({ template: JSON.stringify(old) })
      .where('paymentId', '=', sale.paymentId)
      .execute();
    await db
      .updateTable('cardDevices')
      .set({ handOff: JSON.stringify({ ios: old }) })
      .where('id', '=', app.id)
      .execute();
    await callBack(query);
    expect((await shop.readSale(sale)).payments[0].status).toBe('unknown');
    await ok(owner.patch(`/card-devices/${app.id}`, { name: 'Renamed' }));
  },
);

test.each([
  ['phone_app', 'href="consigntill://"', '/app/'],
  ['installed_web_app', 'from your home screen', 'href'],
  ['tab', 'href="/app/payment/', 'consigntill:'],
])(
  'the page leads back to a till of the kind %s',
  async (till, shown, hidden) => {
    const { callBack } = await handedOff(till);
    const { body } = await callBack('state=ok');
    expect(body).toContain(shown);
    expect(body).not.toContain(hidden);
  },
);

test.each([
  '/hand-off',
  '/hand-off?message=Call+us',
  '/hand-off/x/answer',
  '/hand-off/x/y',
])('%s gives a page that says what to do', async path => {
  const { status, body } = await server.as().get(path);
  expect(status).toBe(404);
  expect(body).toContain('<h1>The till does not know this payment</h1>');
  expect(body).not.toContain('Call us');
});

test('a trial shows the answer and its reading, and sells nothing', async () => {
  const { owner, shop, app } = await handedOff();
  const { token } = await ok(
    owner.post(`/card-devices/${app.id}/trial`, { platform: 'ios' }),
  );
  expect((await shop.readDevice(app)).trial.result).toBeNull();
  await server.as().get(`/hand-off?state=ok&tx=T9&echo=${token}`);
  expect((await shop.readDevice(app)).trial.result).toMatchObject({
    status: 'paid',
    reference: 'T9',
    fields: [
      { name: 'state', value: 'ok' },
      { name: 'tx', value: 'T9' },
      { name: 'echo', value: '…' },
    ],
  });
  expect((await ok(owner.get('/home'))).total).toBe(0);

  const handOff = { ios: { ...ios, successValue: 'paid' } };
  expect(
    (await ok(owner.patch(`/card-devices/${app.id}`, { handOff }))).trial,
  ).toBeNull();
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

  const till = tillOf(owner);
  expect(await till.unsettled()).toContainEqual(['contradiction', 2500]);
  const back = pay('tap');
  await till.answer(
    await till.giveBack({ id: sale.saleId }, back),
    back,
    'paid',
  );
  expect(await till.unsettled()).toEqual([]);
});

test('a cashier’s “accepted” is doubted after a decline, and no longer after the next card’s approval', async () => {
  const { owner, shop, sale, callBack } = await handedOff();
  await shop.confirm(sale, 'paid');
  expect((await callBack('state=failed')).body).toContain(
    'The payment app did not take it',
  );
  expect(await tillOf(owner).unsettled()).toEqual([['contradiction', 2500]]);
  await callBack('state=ok');
  expect(await tillOf(owner).unsettled()).toEqual([]);
  expect((await shop.readSale(sale)).payments).toMatchObject([
    { status: 'paid', confirmedBy: 'callback' },
  ]);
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
