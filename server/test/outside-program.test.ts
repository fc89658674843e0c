import { randomUUID as uuid } from 'node:crypto';

import { beforeAll, expect, test } from 'vitest';

import { CONSIGNOR_IBAN, SHOP_IBAN } from './consigning';
import { password, testServer } from './test-server';
import { pay, refusal } from './till';

// The names that other programs rely on, called as a plain HTTP client does:
// over a socket, with only the needed fields, and one set of headers throughout.

const server = testServer();
let url;
beforeAll(async () => {
  url = await server.listen();
});

const callAs =
  token =>
  async (line, body?, type = 'application/json') => {
    const [method, path] = line.split(' ');
    const reply = await fetch(url + path, {
      method,
      headers: { authorization: `Bearer ${token}`, 'content-type': type },
      body: typeof body === 'object' ? JSON.stringify(body) : body,
    });
    const isJson = reply.headers.get('content-type')?.includes('json');
    return {
      status: reply.status,
      body: await (isJson ? reply.json() : reply.text()),
    };
  };

async function openShop(settings = {}) {
  const account = { email: `${uuid()}@example.com`, password };
  const made = await callAs('')('POST /shops', { name: 'Rails', ...account });
  const signedIn = await callAs('')('POST /auth/signin', account);
  expect(signedIn.body).toEqual({ ...made.body, token: expect.any(String) });
  const call = callAs(signedIn.body.token);
  async function get(line, ...rest) {
    const { status, body } = await call(line, ...rest);
    expect(status, `${line} ${JSON.stringify(body)}`).toBe(200);
    return body;
  }
  expect(await get('PATCH /shop', settings)).toMatchObject(settings);
  async function stock(fields = {}) {
    const draft = { id: uuid(), title: 'Coat', salePrice: 5000, ...fields };
    return (await get('PUT /items', { items: [draft] })).items[0];
  }
  const cart = (items, payment) => ({
    id: uuid(),
    lines: items.map(({ id }) => ({ itemId: id })),
    payment,
  });
  return { call, get, stock, cart };
}

test('stock, the register and sync', async () => {
  const { call, get, stock } = await openShop();
  const item = await stock({ status: 'sold', source: 'manual', photos: [] });
  expect(item).toMatchObject({ status: 'in_stock', sku: expect.any(String) });
  await get('PUT /items', { items: [{ ...item, status: 'sold', size: 'M' }] });
  for (const query of [`id=${item.id}`, 'q=coa', 'status=in_stock&limit=1000'])
    expect((await get(`GET /items?${query}`)).items).toMatchObject([
      { id: item.id, size: 'M' },
    ]);
  expect((await call('GET /items?limit=1001')).status).toBe(400);

  const file = [
    'Title,Price,Quantity\nTee,5,2\nHat,,1',
    'text/csv; charset=utf-8',
  ];
  for (const [query, count] of [
    ['?preview=1', 2],
    ['', 2],
    ['', 0],
  ]) {
    const { items, problems } = await get(
      `POST /items/import${query}`,
      ...file,
    );
    expect([items.length, problems]).toMatchObject([
      count,
      [{ row: 3, message: expect.any(String) }],
    ]);
  }

  const { registerLines } = await get('GET /register-lines?limit=1000');
  expect(registerLines.map(line => line.seq)).toEqual([1, 2, 3]);
  for (const method of ['PUT', 'PATCH', 'DELETE'])
    for (const body of [undefined, { description: 'Other' }])
      expect(
        await refusal(
          call(`${method} /register-lines/${registerLines[0].id}`, body),
        ),
      ).toBe('409 append_only');
  const sync = await get('GET /sync?since=0');
  expect(sync).toMatchObject({ registerLines, more: false });
  expect((await get(`GET /sync?since=${sync.cursor}`)).items).toEqual([]);
});

test('a consigned sale, from a split payment to the payout and a refund', async () => {
  const { call, get, stock, cart } = await openShop({
    name: 'Rails',
    plan: 'shop',
    vatMode: 'standard',
    vatRate: 5.5,
    timeZone: 'Europe/Lisbon',
    payoutDelayDays: 0,
    iban: SHOP_IBAN,
  });
  const { id: consignorId } = await get('POST /consignors', {
    id: uuid(),
    name: 'Ada',
    email: 'ada@example.com',
    iban: CONSIGNOR_IBAN,
    commissionPct: 40,
  });
  const pieces = [
    await stock({ consignorId }),
    await stock({ salePrice: 1055 }),
  ];
  const card = pay('reader', { amount: 3000 });
  const request = cart(pieces, card);
  request.lines[0].discount = { percent: 20, borneBy: 'shop' };
  const sale = `/sales/${request.id}`;
  expect(
    await refusal(call('POST /sales', { ...request, expectedTotal: 1 })),
  ).toBe('409 price_changed');
  expect(
    await get('POST /sales', { ...request, expectedTotal: 5055 }),
  ).toMatchObject({
    status: 'pending',
    number: null,
    balance: 5055,
    lines: [
      { itemId: pieces[0].id, price: 4000, vat: 52, commission: 1000 },
      { itemId: pieces[1].id, price: 1055, vat: 55, commission: null },
    ],
  });
  expect(await refusal(call('POST /sales', cart(pieces, pay('cash'))))).toBe(
    '409 item_unavailable',
  );
  expect(await refusal(call(`POST ${sale}/payments`, pay('cash')))).toBe(
    '409 payment_in_progress',
  );
  expect(await refusal(call(`POST ${sale}/cancel`))).toBe(
    '409 payment_in_progress',
  );
  expect((await get('GET /sales?status=pending')).sales).toHaveLength(1);

  await get(`POST ${sale}/confirm`, {
    paymentId: card.id,
    status: 'paid',
    providerRef: 'A1',
  });
  const paid = await get(
    `POST ${sale}/payments`,
    pay('cash', { tendered: 2500 }),
  );
  expect(paid).toMatchObject({
    status: 'paid',
    number: 1,
    method: 'reader',
    providerRef: 'A1',
    balance: 0,
    change: 445,
    toReturn: 0,
    payments: [
      { ...card, status: 'paid' },
      { method: 'cash', amount: 2055 },
    ],
  });
  expect(await get('POST /sales', request)).toEqual(paid);
  for (const step of ['payments', 'cancel'])
    expect(await refusal(call(`POST ${sale}/${step}`, pay('cash')))).toBe(
      '409 sale_closed',
    );

  expect(await get(`GET /consignors/${consignorId}`)).toMatchObject({
    dueLater: 0,
    toPay: 3000,
  });
  const payout = () => ({ id: uuid(), consignorId, method: 'sepa_file' });
  const { id, amount } = await get('POST /payouts', payout());
  expect(amount).toBe(3000);
  expect(await get(`GET /payouts/${id}/file`)).toContain('>30.00</InstdAmt>');
  expect((await call('POST /payouts', payout())).status).toBe(409);

  const refund = method => ({ id: uuid(), itemIds: [pieces[0].id], method });
  expect((await call(`POST ${sale}/refunds`, refund('cash'))).status).toBe(409);
  const { refunds } = await get(`POST ${sale}/refunds`, refund('credit_note'));
  expect(refunds).toMatchObject([{ amount: 4000, status: 'paid', number: 2 }]);
  expect(
    await get(
      'POST /sales',
      cart([pieces[0]], { method: 'credit_note', code: refunds[0].code }),
    ),
  ).toMatchObject({ status: 'pending', balance: 1000 });

  const { today } = await get('GET /sales');
  expect(
    await get(
      `GET /accounting/card-reconciliation?period=${today.slice(0, 7)}`,
    ),
  ).toMatchObject({ gross: 3000, refunds: 0, fees: 0 });
});

test('a bridged device is busy until it is cleared, and an extra approval is returned', async () => {
  const { call, get, stock, cart } = await openShop();
  const device = {
    id: uuid(),
    name: 'Desk',
    method: 'terminal',
    link: 'bridge',
  };
  expect((await get('POST /card-devices', device)).pairingCode).toBeTruthy();
  expect((await get('GET /card-devices')).devices).toMatchObject([
    { id: device.id, online: false },
  ]);
  const onDevice = async () =>
    cart([await stock()], pay('terminal', { deviceId: device.id }));
  const [first, second] = [await onDevice(), await onDevice()];
  await get('POST /sales', first);
  expect(await refusal(call('POST /sales', second))).toBe('409 device_busy');
  await get(`POST /card-devices/${device.id}/clear`);
  await get('POST /sales', second);

  const sale = `/sales/${first.id}`;
  const approve = ({ id }) =>
    get(`POST ${sale}/confirm`, { paymentId: id, status: 'paid' });
  await get(`POST ${sale}/cancel`, {});
  expect(await approve(first.payment)).toMatchObject({
    status: 'failed',
    toReturn: 5000,
  });
  const back = pay('terminal');
  await get(`POST ${sale}/returns`, back);
  expect(await approve(back)).toMatchObject({ status: 'failed', toReturn: 0 });
});

test('every error has one shape, and another shop’s ids are not found', async () => {
  const { call, get, stock, cart } = await openShop();
  const other = await openShop();
  const sale = await get('POST /sales', cart([await stock()], pay('cash')));
  const tooMany = Array.from({ length: 51 }, () => ({
    id: uuid(),
    title: 'Tee',
    salePrice: 1,
  }));
  for (const [reply, expected] of [
    [call('POST /sales', '{"id":'), '400 bad_input'],
    [call('POST /sales'), '400 bad_input'],
    [
      call('POST /sales', 'id=1', 'application/x-www-form-urlencoded'),
      '400 bad_input',
    ],
    [callAs('wrong')('GET /items'), '401 unauthorized'],
    [call('PUT /items', { items: tooMany }), '403 plan_limit'],
    [call('POST /assistant/ask', { question: 'sales today' }), /^403/],
    [other.call(`GET /sales/${sale.id}`), '404 not_found'],
    [call('GET /nothing'), '404 not_found'],
    [call('PATCH /shop', { name: 'x'.repeat(300_000) }), '413 too_large'],
  ]) {
    expect(await refusal(reply)).toMatch(expected);
    expect((await reply).body.error.message).toEqual(expect.any(String));
  }
  await get('PATCH /me', { aiConsent: true });
  expect(
    (await get('POST /assistant/ask', { question: 'sales today' })).payload
      .value,
  ).toBe(5000);
});
