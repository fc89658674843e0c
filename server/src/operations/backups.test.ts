import { randomUUID as uuid } from 'node:crypto';
import {
  cpSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';

import {
  addConsignor,
  CONSIGNOR_IBAN,
  sellFor,
  SHOP_IBAN,
} from '../../test/consigning';
import { createTestDatabase } from '../../test/test-database';
import { ok, password, startServer } from '../../test/test-server';
import { refusal, tillOf } from '../../test/till';
import { readConfig } from '../config';
import { sqlitePath } from '../db/open-database';
import { backUpIfDue } from '../features/server-status/daily-backup';

import { backUpNow } from './back-up-now';
import { listSeries } from './backup-series';
import { checkChains } from './check-chains';
import { findDataFolder } from './data-folder';
import { checkNoUnfinishedRestore, restore } from './restore';

const DAY = 86_400_000;

function newFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'consign-till-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

async function serve(env = {}) {
  const server = await startServer(env);
  onTestFinished(server.close);
  return server;
}

async function restored(folder) {
  const { env, remove } = await createTestDatabase();
  onTestFinished(remove);
  await restore(readConfig(env), folder);
  return serve(env);
}

/** A shop that owes a consignor, and its backup. */
async function backedUpShop() {
  const server = await serve();
  const owner = await server.newShop({
    plan: 'shop',
    payoutDelayDays: 0,
    iban: SHOP_IBAN,
  });
  const staff = await server.newStaff(owner);
  const consignor = await addConsignor(owner, { iban: CONSIGNOR_IBAN });
  await sellFor(owner, consignor, 5000);
  const folder = path.join(newFolder(), 'monday');
  await backUpNow(server.ctx.config, folder);

  async function signIn(on) {
    const body = { email: owner.user.email, password };
    return on.as((await ok(on.as().post('/auth/signin', body))).token);
  }
  /** Trades for a moment, and gives every number and id that was handed out. */
  async function numbersGiven(on) {
    const client = await signIn(on);
    const till = tillOf(client);
    const given = [];
    for (const piece of await till.stock(100, 200, 300)) {
      const { number } = await till.sell([piece]);
      const device = await ok(client.post('/devices', { id: uuid() }));
      given.push(`receipt ${number}`, piece.sku, `device ${device.number}`);
    }
    const { number } = await addConsignor(client);
    given.push(
      `consignor ${number}`,
      `close ${(await till.close(0)).report.seq}`,
    );
    const payout = { id: uuid(), consignorId: consignor.id };
    await ok(client.post('/payouts', { ...payout, method: 'sepa_file' }));
    const { body } = await client.get(`/payouts/${payout.id}/file`);
    return [...given, /<MsgId>(.{1,35})<\/MsgId>/.exec(body)[1]];
  }
  return { server, owner, staff, folder, signIn, numbersGiven };
}

test('no number is given twice, however often and wherever one backup is restored', async () => {
  const { server, folder, numbersGiven } = await backedUpShop();
  const elsewhere = path.join(newFolder(), 'copy');
  cpSync(folder, elsewhere, { recursive: true });
  vi.useFakeTimers({ toFake: ['Date'] });
  onTestFinished(() => void vi.useRealTimers());

  const given = await numbersGiven(server);
  for (let n = 0; n < 2; n++)
    given.push(...(await numbersGiven(await restored(folder))));
  // The copy knows nothing of those two restores.
  vi.setSystemTime(Date.now() + DAY);
  given.push(...(await numbersGiven(await restored(elsewhere))));
  expect(new Set(given).size).toBe(48);
});

test('a restore is in the journal, ends every sign-in, and is on the owner’s list until checked', async () => {
  const { owner, staff, folder, signIn } = await backedUpShop();
  const { cursor } = await ok(owner.get('/sync?since=0'));
  await ok(owner.delete(`/users/${staff.user.id}`));
  const server = await restored(folder);
  for (const { token } of [owner, staff])
    expect(await refusal(server.as(token).get('/me'))).toBe('401 unauthorized');

  const client = await signIn(server);
  expect(await refusal(client.get(`/sync?since=${cursor}`))).toBe(
    '409 cursor_ahead',
  );
  const [entry, sale] = (await ok(client.get('/journal'))).entries;
  expect(entry).toMatchObject({ kind: 'restore', grandTotal: 5000 });
  expect(await checkChains(server.ctx.config, () => {})).toBe(true);
  const { lostPeriod } = await ok(client.get('/server-status'));
  expect(lostPeriod.until).toBe(entry.at);
  expect([sale.at <= lostPeriod.from, lostPeriod.from < entry.at]).toEqual([
    true,
    true,
  ]);
  expect((await ok(client.get('/home'))).serverTodos).toEqual(['restore']);
  await ok(client.post('/server-status/dismiss', { warning: 'restore' }));
  expect((await ok(client.get('/home'))).serverTodos).toEqual([]);
});

test('a restore brings back neither a withdrawn consent nor the questions that it erased', async () => {
  const server = await serve();
  const owner = await server.newShop();
  const question = { question: 'sales today' };
  await ok(owner.patch('/me', { aiConsent: true }));
  await ok(owner.post('/assistant/ask', question));
  const folder = await backUpNow(server.ctx.config);
  await ok(owner.patch('/me', { aiConsent: false }));

  const after = await restored(folder);
  const { email } = owner.user;
  const { token } = await ok(
    after.as().post('/auth/signin', { email, password }),
  );
  expect(await refusal(after.as(token).post('/assistant/ask', question))).toBe(
    '403 forbidden',
  );
  expect(
    await after.ctx.db.selectFrom('assistantTurns').selectAll().execute(),
  ).toEqual([]);
});

test('a backup that is copied into place by hand is not served', async () => {
  const { folder } = await backedUpShop();
  const DATA_DIR = newFolder();
  cpSync(folder, DATA_DIR, { recursive: true });
  expect(() => checkNoUnfinishedRestore(readConfig({ DATA_DIR }))).toThrow(
    'is a backup',
  );
  checkNoUnfinishedRestore((await restored(folder)).ctx.config);
});

test('a backup takes the key, and none of the other things in the data folder', async () => {
  const server = await serve();
  await server.newShop();
  const { config } = server.ctx;
  for (const name of ['secret.key', 'holiday.mp4'])
    writeFileSync(path.join(config.DATA_DIR, name), name);
  const { ctx } = await restored(await backUpNow(config));
  const names = readdirSync(ctx.config.DATA_DIR);
  expect(names).toContain('secret.key');
  expect(names).not.toContain('holiday.mp4');
});

test.skipIf(process.env.TEST_DATABASE_URL)(
  'a damaged file gives no backup',
  async () => {
    const { folder } = await backedUpShop();
    // A table that the command does not read by itself.
    const file = new Sqlite(sqlitePath(folder));
    const start = file
      .prepare("select pgoffset from dbstat where name = 'sales'")
      .pluck()
      .get();
    file.close();
    const bytes = readFileSync(sqlitePath(folder));
    writeFileSync(sqlitePath(folder), bytes.fill(0xff, start, start + 100));

    const parent = newFolder();
    await expect(
      backUpNow(readConfig({ DATA_DIR: folder }), path.join(parent, 'tuesday')),
    ).rejects.toThrow(/Error: The database is damaged|SQLITE_CORRUPT/);
    expect(readdirSync(parent)).toEqual([]);
  },
);

test('a backup made while a till sells holds one whole moment', async () => {
  const server = await serve();
  const till = tillOf(await server.newShop({ plan: 'pro' }));
  // Its pictures make the file long enough to be copied in several steps.
  await ok(server.as().post('/practice-shops'));
  const folder = path.join(newFolder(), 'saturday');
  let isDone = false;
  const backup = backUpNow(server.ctx.config, folder).finally(
    () => (isDone = true),
  );
  while (!isDone) await till.sell(await till.stock(100));
  await backup;
  const { ctx } = await restored(folder);
  expect(await checkChains(ctx.config, () => {})).toBe(true);
}, 60_000);

test('a clock at 1970 fails the check, and stops a restore', async () => {
  const { server, folder } = await backedUpShop();
  vi.useFakeTimers({ toFake: ['Date'], now: 0 });
  onTestFinished(() => void vi.useRealTimers());
  const lines = [];
  expect(await checkChains(server.ctx.config, line => lines.push(line))).toBe(
    false,
  );
  expect(lines.at(-1)).toContain('clock: WRONG');
  await expect(restored(folder)).rejects.toThrow('clock is before');
});

test('a backup is made daily, once there is a shop, and can be restored', async () => {
  const server = await serve();
  const { ctx } = server;
  await backUpIfDue(ctx);
  await expect(backUpNow(ctx.config)).rejects.toThrow('no shop here');
  const owner = await server.newShop();
  const backup = async () => (await ok(owner.get('/server-status'))).backup;
  expect(await backup()).toMatchObject({ lastAt: null });

  await backUpIfDue(ctx);
  server.setTime(Date.now() + DAY / 2);
  await backUpIfDue(ctx);
  const [first, ...others] = await listSeries(ctx.config);
  expect(others).toEqual([]);
  expect(await backup()).toEqual({
    lastAt: first.madeAt.toISOString(),
    onSameDisk: true,
    problem: null,
  });
  expect(
    await checkChains((await restored(first.folder)).ctx.config, () => {}),
  ).toBe(true);

  server.setTime(Date.now() + DAY);
  await backUpIfDue(ctx);
  const [second] = await listSeries(ctx.config);
  expect(second.madeAt > first.madeAt).toBe(true);
  expect(readdirSync(second.folder)).not.toContain('backups');
  const staff = await server.newStaff(owner);
  expect((await ok(staff.get('/server-status'))).backup).toBeNull();
});

test('the series keeps days, weeks and months, and nothing else is touched', async () => {
  const BACKUP_DIR = newFolder();
  const server = await serve({ BACKUP_DIR });
  server.setTime('2027-06-30T12:00Z');
  await server.newShop();
  for (let daysAgo = 2; daysAgo < 200; daysAgo++) {
    const day = new Date(Date.parse('2027-06-30') - daysAgo * DAY);
    const name = `backup-${day.toISOString().slice(0, 10)}T120000Z`;
    mkdirSync(path.join(BACKUP_DIR, name));
  }
  for (const name of ['mine', 'backup-2027-06-01T110000Z.unfinished-abc'])
    mkdirSync(path.join(BACKUP_DIR, name));
  await backUpIfDue(server.ctx);
  expect(
    readdirSync(BACKUP_DIR).map(name => name.slice(12, 17) || name),
  ).toEqual([
    ...['05-01', '05-31', '06-09', '06-16', '06-23', '06-24'],
    ...['06-25', '06-26', '06-27', '06-28', '06-30', 'mine'],
  ]);
});

test('a backup that fails is on Home, until one works', async () => {
  const BACKUP_DIR = path.join(newFolder(), 'usb');
  writeFileSync(BACKUP_DIR, '');
  const server = await serve({ BACKUP_DIR, LOG_LEVEL: 'silent' });
  const owner = await server.newShop();
  await backUpIfDue(server.ctx);
  expect((await ok(owner.get('/home'))).serverTodos).toEqual(['backup']);
  expect((await ok(owner.get('/server-status'))).backup.problem).toEqual({
    code: 'serverStatus.backupFolderClosed',
  });
  rmSync(BACKUP_DIR);
  server.setTime(Date.now() + 11 * 60_000);
  await backUpIfDue(server.ctx);
  expect((await ok(owner.get('/home'))).serverTodos).toEqual([]);
});

test('a version that is too old for its data says so', async () => {
  const { ctx } = await serve();
  await sql`insert into kysely_migration values ('9999-later', '2099-01-01T00:00:00.000Z')`.execute(
    ctx.db,
  );
  await expect(checkChains(ctx.config, () => {})).rejects.toThrow(
    'saved by a newer version',
  );
});

test('the installed command finds an earlier version’s data, and then from anywhere', async () => {
  const [home, program, shop, stray] = [1, 2, 3, 4].map(newFolder);
  const dataIn = folder => path.join(folder, 'data');
  const sqliteIn = folder =>
    serve({ DATA_DIR: dataIn(folder), DATABASE_URL: undefined });
  await (await sqliteIn(shop)).newShop();
  await sqliteIn(stray);
  const from = current => findDataFolder({ current, home, program }, false);

  expect(from(stray)).toBe(path.join(home, '.consign-till/data'));
  expect(from(shop)).toBe(dataIn(shop));
  expect([stray, home].map(from)).toEqual([dataIn(shop), dataIn(shop)]);
  mkdirSync(path.join(program, 'server/src'), { recursive: true });
  expect(from(stray)).toBe(dataIn(program));
});
