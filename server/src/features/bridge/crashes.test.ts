import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { SIMULATED_CARD, startSimulator } from '@consign/caisse-ap/simulator';

import { bundleCommand } from '../../../test/bundled-command';
import { cardShop } from '../../../test/card-shop';
import { runCommand } from '../../../test/server-process';
import { createTestDatabase } from '../../../test/test-database';
import { ok, password } from '../../../test/test-server';
import { until } from '../../../test/until';

// The server and the bridge as real processes, killed without warning.

let bundle;
beforeAll(async () => {
  bundle = await bundleCommand();
});
afterAll(() => bundle.remove());

function clientAt(url, token?) {
  const send = method => async (route, body?) => {
    const reply = await fetch(url + route, {
      method,
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': 'application/json',
        connection: 'close',
      },
      body: JSON.stringify(body),
    });
    return { status: reply.status, body: await reply.json() };
  };
  return { get: send('GET'), post: send('POST'), put: send('PUT') };
}

async function openShop() {
  const database = await createTestDatabase();
  const terminal = await startSimulator({ behaviours: ['hold'] });
  const commands: ReturnType<typeof runCommand>[] = [];
  onTestFinished(async () => {
    await Promise.all([
      terminal.close(),
      ...commands.map(command => command.kill()),
    ]);
    await database.remove();
  });
  function run(args, env = {}) {
    const command = runCommand(
      args,
      {
        ...database.env,
        LOG_LEVEL: 'debug',
        ...env,
      },
      [bundle.file],
    );
    commands.push(command);
    return command;
  }
  async function startServer(port = '0') {
    const command = run([], { PORT: port });
    const [, url] = await command.says(/open at (\S+)\/app/);
    return { ...command, url, restart: () => startServer(new URL(url).port) };
  }

  const server = await startServer();
  const account = {
    name: 'Second Spring',
    email: 'owner@example.com',
    password,
  };
  const { token } = await ok(clientAt(server.url).post('/shops', account));
  const shopAt = url => cardShop(clientAt(url, token));
  const shop = shopAt(server.url);
  const device = await shop.addDevice();
  const address = `127.0.0.1:${terminal.address.port}`;
  const startBridge = () =>
    run([
      'bridge',
      '--server',
      server.url,
      '--code',
      device.pairingCode,
      '--terminal',
      address,
    ]);
  const answersDir = path.join(database.env.DATA_DIR, 'bridge', device.id);
  const printed = () => commands.map(command => command.output()).join();
  return {
    server,
    startServer,
    shopAt,
    shop,
    device,
    terminal,
    startBridge,
    answersDir,
    printed,
  };
}

const paidOnce = {
  status: 'paid',
  toReturn: 0,
  payments: [{ status: 'paid', amount: 2500 }],
};

test('killing the server at each step charges once and loses nothing', async () => {
  const { shop, device, terminal, startBridge, ...rest } = await openShop();
  let { server } = rest;

  // Saved, but not yet handed over.
  const sale = await shop.sell(device);
  await server.kill();
  server = await server.restart();
  const bridge = startBridge();
  const asked = await terminal.request(0);

  // On the terminal's screen.
  await server.kill();
  server = await server.restart();
  expect((await shop.readSale(sale)).status).toBe('pending');

  // Approved while there is no server to tell.
  await server.kill();
  await asked.answer('approve');
  await bridge.says(/Result: paid/);
  server = await server.restart();
  await shop.reaches(sale, 'paid');

  // Just recorded.
  await server.kill();
  await server.restart();
  expect(await shop.readSale(sale)).toMatchObject(paidOnce);
  expect(terminal.asked).toHaveLength(1);
  expect(rest.printed()).not.toContain(SIMULATED_CARD);
});

test('killing the bridge at each step never sends again, or loses a saved answer', async () => {
  const { server, shop, device, terminal, startBridge, answersDir } =
    await openShop();

  // Waiting for work: it goes offline, and the payment waits for it.
  let bridge = startBridge();
  await bridge.says(/Connected/);
  await bridge.kill();
  await until(async () => !(await shop.readDevice(device)).online);
  const lost = await shop.sell(device);
  bridge = startBridge();

  // On the terminal's screen: its line dies with it, so the result is unknown.
  await terminal.request(0);
  await bridge.kill();
  bridge = startBridge();
  expect((await shop.reaches(lost, 'unknown')).payments).toMatchObject([
    { reason: 'link_lost' },
  ]);
  await shop.clear(device);

  // Answer saved, but not reported.
  const sale = await shop.sell(device);
  const asked = await terminal.request(1);
  await server.kill();
  await asked.answer('approve');
  await bridge.says(/Result: paid/);
  await bridge.kill();
  const file = path.join(answersDir, `${sale.paymentId}.json`);
  const saved = readFileSync(file, 'utf8');
  expect(saved).not.toContain(SIMULATED_CARD);
  await server.restart();
  bridge = startBridge();
  await shop.reaches(sale, 'paid');

  // Reported, but not yet forgotten.
  await bridge.kill();
  writeFileSync(file, saved);
  startBridge();
  await until(() => readdirSync(answersDir).length === 0);
  expect(await shop.readSale(sale)).toMatchObject(paidOnce);
  expect(terminal.asked).toHaveLength(2);
});

test('a till on one server drives a bridge on another, and two bridges share no payment', async () => {
  const { startServer, shopAt, device, terminal, startBridge } =
    await openShop();
  const till = shopAt((await startServer()).url);
  await startBridge().says(/Connected/);
  await startBridge().says(/Connected/);
  terminal.behave('approve');

  for (let count = 1; count <= 3; count += 1) {
    expect(await till.reaches(await till.sell(device), 'paid')).toMatchObject(
      paidOnce,
    );
    expect(terminal.asked).toHaveLength(count);
  }
});
