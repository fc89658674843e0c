import { randomUUID as uuid } from 'node:crypto';
import { once } from 'node:events';
import { renameSync } from 'node:fs';
import net from 'node:net';

import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { sqlitePath } from '../src/db/open-database';
import { checkJournal } from '../src/features/journal/check';

import { createTestDatabase } from './test-database';
import { ok, startServer } from './test-server';
import { pay, refusal, tillOf } from './till';

async function shopOn(env = {}) {
  const server = await startServer({ LOG_LEVEL: 'silent', ...env });
  onTestFinished(() => server.close());
  const owner = await server.newShop({ plan: 'shop' });
  const till = tillOf(owner);
  const ada = await till.consignor(40);
  const pieces = await till.stock(...Array(400).fill(ada.piece(5000)));

  /** Every table agrees that exactly this many one-piece sales took place. */
  async function expectSales(count) {
    const { db } = server.ctx;
    const rows = async table =>
      (await sql`select 1 from ${sql.raw(table)}`.execute(db)).rows.length;
    for (const table of [
      'sales',
      'payments',
      'sale_lines',
      'ledger_entries',
      "items where status <> 'in_stock'",
    ]) {
      expect(await rows(table), table).toBe(count);
    }
    expect(await checkJournal(db, owner.shop.id)).toEqual({
      entries: count,
      brokenAt: null,
    });
  }
  return { ctx: server.ctx, owner, till, pieces, expectSales };
}

/** Makes the database run out of room, and gives what makes room again. */
async function fillDisk({ db, engine }) {
  const run = statement => sql.raw(statement).execute(db);
  if (engine === 'sqlite') {
    await run('pragma max_page_count = 1');
    return () => run('pragma max_page_count = 1000000');
  }
  // PostgreSQL has no such limit, so it is made to raise the same error mid-sale.
  await run(
    `create function no_room() returns trigger language plpgsql as $$ begin raise disk_full; end $$`,
  );
  await run(
    'create trigger no_room before insert on ledger_entries execute function no_room()',
  );
  return () => run('drop function no_room cascade');
}

test('a full disk gives a clear error and no half-written sale', async () => {
  const { ctx, till, pieces, expectSales } = await shopOn();
  const makeRoom = await fillDisk(ctx);
  const outcomes = [];
  for (let n = 0; n < 80; n += 4) {
    outcomes.push(
      ...(await Promise.all(
        pieces
          .slice(n, n + 4)
          .map(piece => refusal(till.attempt.sell([piece]))),
      )),
    );
  }
  const sold = outcomes.filter(outcome => outcome.startsWith('200')).length;
  expect(
    outcomes.filter(outcome => outcome === '503 storage_full'),
  ).toHaveLength(80 - sold);
  expect(sold).toBeLessThan(80);
  await expectSales(sold);

  await makeRoom();
  expect((await till.sell([pieces[80]])).number).toBe(sold + 1);
});

/** Stands between the server and PostgreSQL, so that the link can be cut. */
async function cuttableLink(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set<net.Socket>();
  let cut = false;
  const link = net.createServer(near => {
    if (cut) return near.resetAndDestroy();
    const far = net.connect(Number(port), hostname);
    for (const socket of [near, far]) sockets.add(socket.on('error', () => {}));
    near.pipe(far).pipe(near);
  });
  await once(link.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void link.close());
  return {
    url: Object.assign(new URL(databaseUrl), { port: link.address().port })
      .href,
    setCut(value) {
      cut = value;
      for (const socket of sockets) socket.destroy();
    },
  };
}

test('a lost database gives a clear error, and the same sale goes through once it is back', async () => {
  const { env, remove } = await createTestDatabase();
  onTestFinished(remove);
  const link = env.DATABASE_URL && (await cuttableLink(env.DATABASE_URL));
  const file = sqlitePath(env.DATA_DIR);
  const setLost = lost =>
    link
      ? link.setCut(lost)
      : renameSync(...(lost ? [file, `${file}.away`] : [`${file}.away`, file]));
  const { owner, pieces, expectSales } = await shopOn({
    ...env,
    DATABASE_URL: link?.url,
  });
  const sale = {
    id: uuid(),
    lines: [{ itemId: pieces[0].id }],
    payment: pay('cash'),
  };

  setLost(true);
  expect(await refusal(owner.post('/sales', sale))).toBe(
    '503 database_unavailable',
  );
  setLost(false);
  await expectSales(0);
  expect(await ok(owner.post('/sales', sale))).toMatchObject({
    status: 'paid',
    number: 1,
  });
});
