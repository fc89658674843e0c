import { execFile } from 'node:child_process';
import { randomUUID as uuid } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { sql } from 'kysely';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { apiAt, createShop, password } from '../../e2e/support/api';
import { readConfig } from '../src/config';
import { startSession } from '../src/features/accounts/sessions';
import { withContext } from '../src/operations/with-context';

import { bundleCommand } from './bundled-command';
import { launch } from './server-process';
import { startInbox } from './smtp-inbox';
import { createTestDatabase } from './test-database';
import { pay } from './till';

let command;
beforeAll(async () => {
  command = await bundleCommand();
});
afterAll(() => command.remove());

async function newDatabase() {
  const { env, remove } = await createTestDatabase();
  onTestFinished(remove);
  return env;
}

async function serve(env) {
  const server = await launch(env, [command.file]);
  onTestFinished(() => server.stop());
  return server;
}

const run = (env, ...args) =>
  promisify(execFile)(process.execPath, [command.file, ...args], {
    env: { PATH: process.env.PATH, ...env },
  });

async function stockedShop(url, count) {
  const owner = await createShop(url);
  await owner.patch('/shop', { plan: 'shop' });
  const { id: consignorId } = await owner.addConsignor();
  return {
    owner,
    pieces: await owner.addItems(...Array(count).fill({ consignorId })),
  };
}

const cashSale = itemId => ({
  id: uuid(),
  lines: [{ itemId }],
  payment: pay('cash'),
});

/** 16 tills enter and sell pieces until the server goes; `after` acknowledged sales, `then` runs. */
async function trade(api, acknowledged, after, then) {
  const goal = acknowledged.size + after;
  let ending;
  async function till() {
    for (let n = 0; n < 500; n++) {
      const draft = { id: uuid(), title: 'Scarf', salePrice: 1500 };
      const sale = { ...cashSale(draft.id), newItems: [draft] };
      const reply = await api.send('POST', '/sales', sale).catch(() => null);
      if (!reply) return;
      expect(reply.status).toBe(200);
      acknowledged.set(sale.id, reply.body.number);
      if (acknowledged.size >= goal) ending ??= then();
    }
  }
  await Promise.all(Array.from({ length: 16 }, till));
  return ending;
}

const savedSales = env =>
  withContext(readConfig(env), async ({ db }) => {
    const sales = await db
      .selectFrom('sales')
      .select(['id', 'number'])
      .orderBy('number')
      .execute();
    const sold = await db.selectFrom('items').select('saleId').execute();
    expect(sold.map(item => item.saleId).sort()).toEqual(
      sales.map(sale => sale.id).sort(),
    );
    expect(sales.map(sale => sale.number)).toEqual(
      sales.map((_, index) => index + 1),
    );
    return new Map(sales.map(sale => [sale.id, sale.number]));
  });

// CI sets 50 rounds; a few keep `npm test` quick.
const rounds = Number(process.env.KILL_ROUNDS ?? 4);

test(
  `${rounds} rounds of kill -9 under load lose no acknowledged sale and break no chain`,
  { timeout: 900_000 },
  async () => {
    const env = await newDatabase();
    const acknowledged = new Map();
    let token;
    for (let round = 0; round < rounds; round++) {
      const server = await serve(env);
      token ??= (await createShop(server.url)).token;
      await trade(
        apiAt(server.url, token),
        acknowledged,
        1 + ((round * 37) % 60),
        () => server.stop('SIGKILL'),
      );
    }
    const saved = await savedSales(env);
    expect(
      [...acknowledged].filter(([id, number]) => saved.get(id) !== number),
    ).toEqual([]);
    const { stdout } = await run(env, 'check');
    expect(stdout.match(/whole/g)).toHaveLength(2);
  },
);

test('a shutdown under load answers every sale that it saved', async () => {
  const env = await newDatabase();
  const server = await serve(env);
  const acknowledged = new Map();
  expect(
    await trade(await createShop(server.url), acknowledged, 40, server.stop),
  ).toBe(0);
  expect(await savedSales(env)).toEqual(acknowledged);
});

test('two servers on one database sell each piece once, count each answer once and send each mail once', async () => {
  const inbox = await startInbox();
  onTestFinished(inbox.close);
  const env = {
    ...(await newDatabase()),
    SMTP_URL: inbox.url,
    MAIL_FROM: 'till@example.com',
  };
  const servers = [await serve(env), await serve(env)];
  const { owner, pieces } = await stockedShop(servers[0].url, 30);
  const onBoth = (route, bodyOf) =>
    Promise.all(
      servers.map(({ url }) =>
        apiAt(url, owner.token).send('POST', route, bodyOf()),
      ),
    );

  for (const [n, piece] of pieces.entries()) {
    const method = n % 2 ? 'cash' : 'terminal';
    const replies = await onBoth('/sales', () => ({
      ...cashSale(piece.id),
      payment: pay(method),
    }));
    expect(replies.map(reply => reply.status).sort()).toEqual([200, 409]);
    const sale = replies.find(reply => reply.status === 200).body;
    if (method === 'cash') continue;
    const confirmed = await onBoth(`/sales/${sale.id}/confirm`, () => ({
      paymentId: sale.payments[0].id,
      status: 'paid',
    }));
    expect(confirmed.map(({ body }) => [body.number, body.toReturn])).toEqual(
      [1, 2].map(() => [n + 1, 0]),
    );
    const mail = { id: uuid(), email: `customer${n}@example.com` };
    await onBoth(`/sales/${sale.id}/receipts`, () => mail);
  }
  expect(
    (await owner.get(`/consignors/${pieces[0].consignorId}`)).dueLater,
  ).toBe(30 * 3000);
  for (let n = 0; n < 30; n += 2)
    await inbox.waitFor(`customer${n}@example.com`);
  await Promise.all(servers.map(server => server.stop()));
  for (let n = 0; n < 30; n += 2)
    expect(inbox.received(`customer${n}@example.com`)).toHaveLength(1);
});

test('a backup taken while the shop trades restores with its photos and keys', async () => {
  const [env, target] = [await newDatabase(), await newDatabase()];
  const folder = path.join((await newDatabase()).DATA_DIR, 'monday');
  const server = await serve(env);
  const { shop, user, ...practice } = await apiAt(server.url).post(
    '/practice-shops',
  );
  let { token } = practice;
  const photoOf = async url => {
    const [item] = (await apiAt(url, token).get('/items?limit=1')).items;
    return apiAt(url, token).get(`/photos/${item.photos[0]}`);
  };
  const photo = await photoOf(server.url);
  writeFileSync(path.join(env.DATA_DIR, 'secret.key'), 'ab'.repeat(32));
  const acknowledged = new Map();
  let before;
  await trade(await createShop(server.url), acknowledged, 20, async () => {
    before = [...acknowledged.keys()];
    await run(env, 'backup', folder).finally(server.stop);
  });

  await expect(run(env, 'restore', folder)).rejects.toThrow('is not empty');
  await run(target, 'restore', folder);
  expect((await run(target, 'check')).stdout.match(/whole/g)).toHaveLength(2);
  const sales = await withContext(readConfig(target), ({ db }) =>
    db.selectFrom('sales').select('id').execute(),
  );
  expect(sales.map(sale => sale.id)).toEqual(expect.arrayContaining(before));
  expect(readFileSync(path.join(target.DATA_DIR, 'secret.key'), 'utf8')).toBe(
    'ab'.repeat(32),
  );
  const restored = await serve(target);
  // A restore ends every sign-in, and a practice shop has no password.
  const who = { shopId: shop.id, userId: user.id };
  ({ token } = await withContext(readConfig(target), ({ db, now }) =>
    startSession(db, who, now()),
  ));
  expect(await photoOf(restored.url)).toBe(photo);
});

test('the check command names an altered entry, and the reset command lets a user back in', async () => {
  const env = await newDatabase();
  const { url } = await serve(env);
  const { owner, pieces } = await stockedShop(url, 3);
  for (const piece of pieces) await owner.sellForCash(piece);
  await withContext(readConfig(env), async ({ db, engine }) => {
    await sql
      .raw(
        `drop trigger journal_no_update ${engine === 'postgres' ? 'on journal' : ''}`,
      )
      .execute(db);
    await db
      .updateTable('journal')
      .set({ amount: 1 })
      .where('seq', '=', 2)
      .execute();
  });
  await expect(run(env, 'check')).rejects.toMatchObject({
    code: 1,
    stdout: expect.stringContaining('sales journal: ALTERED at entry 2'),
  });

  const code = (await run(env, 'reset-password', owner.user.email)).stdout
    .trim()
    .split('\n')
    .at(-1);
  await apiAt(url).post('/auth/reset', { code, password: `new ${password}` });
  const signedIn = await apiAt(url).post('/auth/signin', {
    email: owner.user.email,
    password: `new ${password}`,
  });
  expect(signedIn.shop.id).toBe(owner.shop.id);
});
