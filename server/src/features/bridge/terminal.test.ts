import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import http from 'node:http';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';

import { sql } from 'kysely';
import { beforeAll, expect, onTestFinished, test } from 'vitest';

import { startBridge } from '@consign/bridge/bridge';
import { SIMULATED_CARD, startSimulator } from '@consign/caisse-ap/simulator';

import { cardShop, skip } from '../../../test/card-shop';
import { ok, testServer } from '../../../test/test-server';
import { until } from '../../../test/until';

// The server, the bridge and the simulator, joined by real sockets.

const server = testServer();
let url: string;
beforeAll(async () => {
  url = await server.listen();
});

async function runBridge(options) {
  const dataDir = mkdtempSync(path.join(tmpdir(), 'consign-bridge-'));
  const lines: string[] = [];
  const bridge = await startBridge({
    server: url,
    dataDir,
    log: line => lines.push(line),
    ...options,
  });
  onTestFinished(async () => {
    bridge.stop();
    await bridge.running;
    rmSync(dataDir, { recursive: true, force: true, maxRetries: 3 });
  });
  await until(() => lines.length);
  return { dataDir, lines };
}

async function addTerminal(shop, through = url) {
  const terminal = await startSimulator({ behaviours: ['hold'] });
  const device = await shop.addDevice();
  const bridge = await runBridge({
    server: through,
    code: device.pairingCode,
    terminal: terminal.address,
  });
  onTestFinished(() => terminal.close());
  async function show() {
    const index = terminal.asked.length;
    return {
      ...(await shop.sell(device)),
      asked: await terminal.request(index),
    };
  }
  return { terminal, device, bridge, show };
}

async function counter() {
  const owner = await server.newShop();
  const shop = cardShop(owner);
  const payCash = ({ saleId }) =>
    ok(
      owner.post(`/sales/${saleId}/payments`, {
        id: randomUUID(),
        method: 'cash',
      }),
    );
  return { owner, shop, payCash, ...(await addTerminal(shop)) };
}

test.each([
  ['approve', 'paid', { status: 'paid', providerRef: 'A41207' }, 'sold'],
  ['split', 'paid', { status: 'paid', providerRef: 'A41207' }, 'sold'],
  ['less', 'paid', { status: 'pending', balance: 1250 }, 'reserved'],
  ['decline', 'declined', { status: 'failed' }, 'in_stock'],
  ['red-key', 'cancelled', { status: 'pending' }, 'reserved'],
  ['drop', 'unknown', { status: 'pending' }, 'reserved'],
  ['rubbish', 'unknown', { status: 'pending' }, 'reserved'],
] as const)(
  '%s makes the payment %s',
  async (behaviour, status, expected, itemStatus) => {
    const { shop, device, terminal, show } = await counter();
    const sale = await show();
    await sale.asked.answer(behaviour);
    expect(await shop.reaches(sale, status)).toMatchObject(expected);
    expect(await shop.statusOfItem(sale)).toBe(itemStatus);
    expect((await shop.readDevice(device)).busyWith !== null).toBe(
      status === 'unknown',
    );
    expect(terminal.asked).toMatchObject([{ amount: 2500, refund: false }]);
  },
);

test('a terminal that is off fails its test, and cancels a payment', async () => {
  const { owner, shop, device, terminal } = await counter();
  async function tested() {
    const { id } = await ok(
      owner.post(`/card-devices/${device.id}/tests`, { id: randomUUID() }),
    );
    return (await ok(owner.get(`/bridge-jobs/${id}`))).status;
  }
  expect(await tested()).toBe('done');
  await terminal.close();
  expect(await tested()).toBe('failed');
  const { payments } = await shop.reaches(await shop.sell(device), 'cancelled');
  expect(payments).toMatchObject([{ reason: 'unreachable' }]);
});

test('an approval at 75 s, after cash was taken, is given back on the terminal', async () => {
  const { owner, shop, device, terminal, show, payCash } = await counter();
  const sale = await show();
  skip(server, 75);
  await shop.reaches(sale, 'unknown');
  await shop.confirm(sale, 'cancelled');
  await payCash(sale);
  expect((await shop.trySale(device)).reply.body.error.code).toBe(
    'device_busy',
  );
  await sale.asked.answer('approve');
  expect(await shop.reaches(sale, 'paid')).toMatchObject({ toReturn: 2500 });

  terminal.behave('approve');
  const paymentId = randomUUID();
  await ok(
    owner.post(`/sales/${sale.saleId}/returns`, {
      id: paymentId,
      method: 'terminal',
      deviceId: device.id,
    }),
  );
  expect(await shop.reaches({ paymentId }, 'paid')).toMatchObject({
    status: 'paid',
    toReturn: 0,
  });
  expect(terminal.asked[1]).toMatchObject({ amount: 2500, refund: true });
});

test('a refund goes through the terminal', async () => {
  const { owner, shop, device, terminal } = await counter();
  terminal.behave('approve');
  const sale = await shop.sell(device);
  await shop.reaches(sale, 'paid');
  const refund = {
    id: randomUUID(),
    itemIds: [sale.itemId],
    method: 'terminal',
    deviceId: device.id,
  };
  await ok(owner.post(`/sales/${sale.saleId}/refunds`, refund));
  expect(await shop.reaches({ paymentId: refund.id }, 'paid')).toMatchObject({
    status: 'refunded',
  });
  expect(terminal.asked.map(asked => asked.refund)).toEqual([false, true]);
});

test('with A cancelled and B approved, only B is paid', async () => {
  const { shop, device, show } = await counter();
  const a = await show();
  await shop.confirm(a, 'cancelled');
  await shop.clear(device);
  const b = await show();
  await b.asked.answer('approve');
  await shop.reaches(b, 'paid');
  expect(await shop.readSale(a)).toMatchObject({
    status: 'pending',
    payments: [{ status: 'cancelled' }],
  });
});

test('two tills, one amount, answers in swapped order: each gets its own', async () => {
  const { shop, show } = await counter();
  const [first, second] = [
    await show(),
    await (await addTerminal(shop)).show(),
  ];
  await second.asked.answer('approve');
  await shop.reaches(second, 'paid');
  await first.asked.answer('decline');
  expect(await shop.reaches(first, 'declined')).toMatchObject({
    status: 'failed',
  });
});

test('an approval that races a cancel is paid', async () => {
  const { shop, show } = await counter();
  const sale = await show();
  await Promise.all([
    sale.asked.answer('approve'),
    shop.confirm(sale, 'cancelled'),
  ]);
  expect(await shop.reaches(sale, 'paid')).toMatchObject({ status: 'paid' });
});

test('the card’s number is in no table, file or log line', async () => {
  const { shop, bridge, show } = await counter();
  const sale = await show();
  await sale.asked.answer('approve');
  const paid = await shop.reaches(sale, 'paid');
  expect(paid.payments[0].card).toEqual({
    authorisation: 'A41207',
    contract: '1999001',
    entry: 'contactless',
    lastFour: '1111',
  });
  const keyed = await shop.sell({ method: 'tap' });
  await shop.confirm(keyed, 'paid', { providerRef: SIMULATED_CARD });

  const { db } = server.ctx;
  const kept = [...bridge.lines];
  for (const { name } of await db.introspection.getTables()) {
    kept.push(
      JSON.stringify(
        (await sql`select * from ${sql.table(name)}`.execute(db)).rows,
      ),
    );
  }
  for (const file of readdirSync(path.join(bridge.dataDir, 'bridge'), {
    withFileTypes: true,
  })) {
    if (file.isFile())
      kept.push(
        readFileSync(path.join(bridge.dataDir, 'bridge', file.name), 'utf8'),
      );
  }
  expect(kept.join()).toContain('A41207');
  expect(kept.join()).not.toContain(SIMULATED_CARD.slice(0, 12));
});

test('a bridge prints, once, to the printer on its own command line', async () => {
  const printed: Promise<Buffer>[] = [];
  const printer = createServer(socket => void printed.push(buffer(socket)));
  await new Promise<void>(resolve => printer.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => void printer.close());
  const owner = await server.newShop();
  const id = randomUUID();
  const { pairingCode } = await ok(
    owner.post(`/bridge-printers/${id}/pairing-code`),
  );
  await runBridge({
    code: pairingCode,
    printer: {
      host: '127.0.0.1',
      port: (printer.address() as AddressInfo).port,
    },
  });
  expect((await ok(owner.get('/bridge-printers'))).printers).toEqual([
    { id, deviceName: null, online: true },
  ]);

  const bytes = Buffer.from([0x1b, 0x40, 0xe9, 0x00, 0xff]);
  const job = { id: randomUUID(), data: bytes.toString('base64') };
  for (let repeat = 0; repeat < 2; repeat += 1) {
    await ok(owner.post(`/bridge-printers/${id}/jobs`, job));
    expect((await ok(owner.get(`/bridge-jobs/${job.id}`))).status).toBe('done');
  }
  await until(() => printed.length);
  expect(await Promise.all(printed)).toEqual([bytes]);
  expect(
    (await (await server.newShop()).post(`/bridge-printers/${id}/jobs`, job))
      .status,
  ).toBe(404);
});

test('an approval of a payment that the server has lost is listed on Home, once', async () => {
  const owner = await server.newShop();
  const { device, bridge, show } = await addTerminal(cardShop(owner));
  const sale = await show();
  // As a restore from before the payment leaves it.
  await server.ctx.db
    .deleteFrom('cardRequests')
    .where('paymentId', '=', sale.paymentId)
    .execute();
  await sale.asked.answer('approve');
  await until(
    () =>
      readdirSync(path.join(bridge.dataDir, 'bridge', device.id)).length === 0,
  );

  const { approvals } = await ok(owner.get('/unmatched-approvals'));
  expect(approvals).toMatchObject([
    {
      amount: 2500,
      action: 'debit',
      deviceName: 'Counter terminal',
      words: 'A41207',
    },
  ]);
  expect((await ok(owner.get('/home'))).unmatchedApprovals).toBe(1);
  await ok(owner.post(`/unmatched-approvals/${approvals[0].id}/review`));
  await ok(
    owner.post('/unmatched-approvals', {
      key: sale.paymentId,
      words: 'A41207',
    }),
  );
  expect((await ok(owner.get('/home'))).unmatchedApprovals).toBe(0);
});

test('a bridge keeps an answer that something else on the way acknowledges', async () => {
  const strangers = [{}, { ok: true }, { received: 'another' }];
  const proxy = http.createServer((request, reply) => {
    const { method, headers, url: route } = request;
    if (route.endsWith('/answer') && strangers.length > 0)
      return void reply.end(JSON.stringify(strangers.shift()));
    const onward = http.request(url + route, { method, headers }, answer =>
      answer.pipe(reply.writeHead(answer.statusCode, answer.headers)),
    );
    request.pipe(onward.on('error', () => reply.destroy()));
    reply.on('close', () => onward.destroy());
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void proxy.close());
  const { port } = proxy.address() as AddressInfo;

  const shop = cardShop(await server.newShop());
  const { show } = await addTerminal(shop, `http://127.0.0.1:${port}`);
  const sale = await show();
  await sale.asked.answer('approve');
  expect((await shop.reaches(sale, 'paid')).status).toBe('paid');
  expect(strangers).toEqual([]);
});
