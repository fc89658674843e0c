import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { cardShop, skip } from '../../../test/card-shop';
import { ok, testServer } from '../../../test/test-server';

const server = testServer();
const pair = (code, terminal = true) =>
  server.as().post('/bridge/pair', { code, terminal });

async function bridgeFor(device) {
  const client = server.as((await ok(pair(device.pairingCode))).token);
  const ask = (wait = false) =>
    client.post('/bridge/work', { printer: false, wait });
  return {
    ...client,
    ask,
    work: async (wait?) => (await ok(ask(wait))).work,
    answer: ({ paymentId }, answer) =>
      client.post(`/bridge/payments/${paymentId}/answer`, answer),
  };
}

async function paired() {
  const owner = await server.newShop();
  const shop = cardShop(owner);
  const terminal = await shop.addDevice({ host: 'terminal.invalid' });
  return { owner, shop, terminal, bridge: await bridgeFor(terminal) };
}

test('a code has 60 bits, works once however it is typed, and lasts ten minutes', async () => {
  const shop = cardShop(await server.newShop());
  const [used, old] = [await shop.addDevice(), await shop.addDevice()];
  expect(used).toMatchObject({ online: false, paired: false });
  expect(used.pairingCode).toMatch(/^[0-9A-Z]{4}(-[0-9A-Z]{4}){2}$/);
  expect((await pair(used.pairingCode, false)).status).toBe(400);

  const tries = await Promise.all([
    pair(used.pairingCode),
    pair(used.pairingCode.toLowerCase()),
  ]);
  expect(tries.map(reply => reply.status).sort()).toEqual([200, 401]);
  expect(await shop.readDevice(used)).not.toHaveProperty('pairingCode');
  skip(server, 601);
  expect((await pair(old.pairingCode)).status).toBe(401);
});

test('a bridge is online while it calls', async () => {
  const { shop, terminal, bridge } = await paired();
  await bridge.work();
  expect((await shop.readDevice(terminal)).online).toBe(true);
  skip(server, 30);
  expect(await shop.readDevice(terminal)).toMatchObject({
    online: false,
    paired: true,
  });
});

test('a new code is unused, and its bridge offline, whatever the old bridge does', async () => {
  const { owner, shop, terminal, bridge } = await paired();
  await bridge.work();
  const state = () => shop.readDevice(terminal);
  expect(await state()).toMatchObject({ online: true, codeUnused: false });

  const renewed = await ok(
    owner.post(`/card-devices/${terminal.id}/pairing-code`),
  );
  expect(await state()).toMatchObject({ online: true, codeUnused: true });
  await bridgeFor(renewed);
  expect(await state()).toMatchObject({ online: false, codeUnused: false });
});

test('a bridge that waits for an answer is not replaced until it has reported it', async () => {
  const { owner, shop, terminal, bridge } = await paired();
  const sale = await shop.sell(terminal);
  await bridge.work();
  const { pairingCode } = await ok(
    owner.post(`/card-devices/${terminal.id}/pairing-code`),
  );
  expect((await pair(pairingCode)).body.error.code).toBe('device_busy');

  await ok(bridge.answer(sale, { status: 'paid' }));
  await ok(pair(pairingCode));
});

test('a payment is handed over at most once, without any address', async () => {
  const { owner, shop, terminal, bridge } = await paired();
  const sale = await shop.sell(terminal);
  const handed = (
    await Promise.all([bridge.work(), bridge.work(), bridge.work()])
  ).flat();
  expect(handed).toEqual([
    {
      kind: 'payment',
      id: sale.paymentId,
      liveForMs: expect.any(Number),
      request: {
        action: 'debit',
        amount: 2500,
        tillNumber: 1,
        lineEnding: false,
      },
    },
  ]);
  await ok(owner.post('/sales', sale.body));
  expect(await bridge.work()).toEqual([]);
});

test('a payment that was cancelled, cleared or too old is never handed over', async () => {
  const { shop, terminal, bridge } = await paired();
  const endings = [
    sale => shop.confirm(sale, 'cancelled'),
    () => shop.clear(terminal),
    () => skip(server, 61),
  ];
  for (const end of endings) {
    const sale = await shop.sell(terminal);
    await end(sale);
    expect(await bridge.work()).toEqual([]);
    expect(await shop.reaches(sale, 'cancelled')).toMatchObject({
      status: 'pending',
    });
    expect((await bridge.answer(sale, { status: 'paid' })).status).toBe(404);
  }
});

test('one that was handed over is unknown at 60 s, and its answer counts once', async () => {
  const { shop, terminal, bridge } = await paired();
  const sale = await shop.sell(terminal);
  await bridge.work();
  skip(server, 61);
  await shop.reaches(sale, 'unknown');
  expect((await shop.readDevice(terminal)).busyWith).not.toBeNull();

  const paid = {
    status: 'paid',
    amount: 2500,
    card: { authorisation: 'A1', lastFour: '1111' },
  };
  for (const answer of [
    paid,
    paid,
    { status: 'unknown', reason: 'link_lost' },
  ]) {
    await ok(bridge.answer(sale, answer));
  }
  expect(await shop.readSale(sale)).toMatchObject({
    status: 'paid',
    toReturn: 0,
    payments: [{ status: 'paid', providerRef: 'A1', confirmedBy: 'device' }],
  });
  expect((await shop.readDevice(terminal)).busyWith).toBeNull();
});

test('a till cannot answer in a bridged terminal’s name', async () => {
  const { shop, terminal, bridge } = await paired();
  const sale = await shop.sell(terminal);
  await bridge.work();
  const { payments } = await shop.confirm(sale, 'paid', { source: 'device' });
  expect(payments).toMatchObject([{ confirmedBy: 'hand' }]);
  expect((await shop.readDevice(terminal)).busyWith).not.toBeNull();
});

test('a bridge’s token reaches its own payments and nothing else', async () => {
  const { owner, shop, terminal, bridge } = await paired();
  const sale = await shop.sell(terminal);
  const sameShop = await bridgeFor(await shop.addDevice());
  expect(await sameShop.work()).toEqual([]);
  await bridge.work();
  for (const other of [sameShop, (await paired()).bridge]) {
    expect((await other.answer(sale, { status: 'paid' })).status).toBe(404);
  }
  expect(
    (await owner.post('/bridge/work', { printer: false, wait: false })).status,
  ).toBe(401);

  for (const { method, path } of server.routes.filter(
    route => route.access !== 'public',
  )) {
    const { status } = await bridge.send(
      method,
      path.replace(/:\w+/g, randomUUID()),
    );
    expect([method, path, status]).toEqual([method, path, 401]);
  }
});

test('pairing again, or removing the device, revokes a bridge even as it waits', async () => {
  const { owner, terminal, bridge } = await paired();
  const renewed = await ok(
    owner.post(`/card-devices/${terminal.id}/pairing-code`),
  );
  expect((await bridge.ask()).status).toBe(200);
  const next = await bridgeFor(renewed);
  expect((await bridge.ask()).status).toBe(401);

  const waiting = next.ask(true);
  await ok(owner.delete(`/card-devices/${terminal.id}`));
  expect((await waiting).status).toBe(401);
});

test('a test needs a running bridge, and is not done late', async () => {
  const { owner, terminal, bridge } = await paired();
  const job = { id: randomUUID() };
  const start = () => owner.post(`/card-devices/${terminal.id}/tests`, job);
  expect((await start()).body.error.code).toBe('bridge_offline');
  await bridge.work();
  await ok(start());
  skip(server, 16);
  expect(await bridge.work()).toEqual([]);
  expect((await ok(owner.get(`/bridge-jobs/${job.id}`))).status).toBe('lost');
});

test.each([
  ['says its address', { terminal: 'terminal.invalid:8888' }],
  ['is of an earlier release', {}],
])(
  'an edited address gets no amount and no test while a bridge that %s runs',
  async (_, said) => {
    const { owner, shop, terminal, bridge } = await paired();
    const ask = more =>
      ok(bridge.post('/bridge/work', { printer: false, wait: false, ...more }));
    await ask(said);
    await ok(
      owner.patch(`/card-devices/${terminal.id}`, { host: 'new.invalid' }),
    );
    await ask(said);
    expect((await shop.readDevice(terminal)).staleAddress).toBe(
      'terminal.invalid:8888',
    );
    const tested = await owner.post(`/card-devices/${terminal.id}/tests`, {
      id: randomUUID(),
    });
    expect(tested.body.error.code).toBe('bridge_address');
    const sale = await shop.trySale(terminal);
    expect(sale.reply.body.error.code).toBe('bridge_address');
    expect(await shop.statusOfItem(sale)).toBe('in_stock');

    await ask({ terminal: 'new.invalid:8888' });
    await shop.sell(terminal);
    expect(await bridge.work()).toHaveLength(1);
  },
);

test('a device’s link can be changed, but not under a payment', async () => {
  const { owner, shop, terminal, bridge } = await paired();
  const relink = link => owner.patch(`/card-devices/${terminal.id}`, { link });
  const sale = await shop.sell(terminal);
  expect((await relink('keyed')).body.error.code).toBe('device_busy');
  await shop.confirm(sale, 'cancelled');

  expect(await ok(relink('keyed'))).toMatchObject({
    link: 'keyed',
    online: true,
  });
  expect((await bridge.ask()).status).toBe(401);
  expect(
    (await shop.readSale(await shop.sell(terminal))).payments[0].link,
  ).toBe('keyed');

  const again = await bridgeFor(await ok(relink('bridge')));
  await shop.sell(terminal);
  expect(await again.work()).toHaveLength(1);
});
