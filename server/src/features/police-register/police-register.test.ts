import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';
import { expect, it } from 'vitest';

import { hashedText } from '@consign/domain/police-register/lines';

import { ok, testServer } from '../../../test/test-server';

const server = testServer();
const lines = async owner =>
  (await ok(owner.get('/register-lines'))).registerLines;
const check = owner => ok(owner.get('/register-lines/check'));
const enter = (owner, fields = {}) =>
  ok(
    owner.put('/items', {
      items: [{ id: randomUUID(), title: 'Coat', salePrice: 5000, ...fields }],
    }),
  );

async function shopWithLines() {
  const owner = await server.newShop();
  await Promise.all([enter(owner), enter(owner), enter(owner)]);
  return owner;
}

it('writes a line at entry, with the consignor as seller, and none at an edit', async () => {
  const owner = await server.newShop();
  const consignor = await ok(
    owner.post('/consignors', {
      id: randomUUID(),
      name: 'Anne',
      email: 'anne@example.com',
      address: '1 rue Haute',
      commissionPct: 40,
    }),
  );
  const { items } = await enter(owner, {
    brand: 'Sézane',
    consignorId: consignor.id,
  });
  await enter(owner, { id: items[0].id, title: 'Trench' });
  expect(await lines(owner)).toMatchObject([
    {
      seq: 1,
      description: 'Coat, Sézane',
      sellerIdentity: 'Anne, 1 rue Haute',
      paidBy: 'deposit',
      estimatedValue: 5000,
    },
  ]);
});

it('refuses every change to a line, over HTTP and in SQL', async () => {
  const owner = await shopWithLines();
  const before = await lines(owner);
  const url = `/register-lines/${before[0].id}`;
  for (const reply of [
    await owner.put(url, { note: 'x' }),
    await owner.patch(url, {}),
    await owner.delete(url),
  ]) {
    expect(reply.status).toBe(409);
  }
  const { db, engine } = server.ctx;
  for (const statement of [
    "update register_lines set note = 'x'",
    'delete from register_lines',
    engine === 'postgres'
      ? 'truncate register_lines'
      : 'replace into register_lines select * from register_lines',
  ]) {
    await expect(sql.raw(statement).execute(db)).rejects.toThrow('append-only');
  }
  expect(await lines(owner)).toEqual(before);
});

it('adds a correction once, as a new line', async () => {
  const owner = await shopWithLines();
  const [first] = await lines(owner);
  const fix = {
    id: randomUUID(),
    correctsId: first.id,
    note: 'Price missing',
    purchasePrice: 900,
  };
  const line = await ok(owner.post('/register-lines', fix));
  expect(line).toMatchObject({
    seq: 4,
    itemId: first.itemId,
    description: 'Coat',
    purchasePrice: 900,
  });
  expect(await ok(owner.post('/register-lines', fix))).toEqual(line);
  expect((await lines(owner))[0]).toEqual(first);
  expect(await check(owner)).toEqual({ entries: 4, brokenAt: null });
  const stranger = await server.newShop();
  expect((await stranger.post('/register-lines', fix)).status).toBe(404);
  const clash = await owner.put('/items', {
    items: [{ id: fix.id, title: 'Hat', salePrice: 1 }],
  });
  expect(clash.status).toBe(409);
});

it('finds a line that was altered or removed behind the triggers', async () => {
  const { db, engine } = server.ctx;
  for (const change of ['update', 'delete']) {
    const on = engine === 'postgres' ? 'on register_lines' : '';
    await sql.raw(`drop trigger register_lines_no_${change} ${on}`).execute(db);
  }
  for (const [change, seq] of [
    [db.updateTable('registerLines').set({ purchasePrice: 1 }), 2],
    [db.updateTable('registerLines').set({ seller: '{' }), 1],
    [db.deleteFrom('registerLines'), 2],
    [db.deleteFrom('registerLines'), 3],
  ]) {
    const owner = await shopWithLines();
    await change
      .where('shopId', '=', owner.shop.id)
      .where('seq', '=', seq)
      .execute();
    expect(await check(owner)).toEqual({ entries: 3, brokenAt: seq });
  }
});

it('holds a company, its representative and a piece’s marks, in the shop’s language and under the hash', async () => {
  const owner = await server.newShop({ language: 'fr' });
  const consignor = await ok(
    owner.post('/consignors', {
      id: randomUUID(),
      name: 'Odile Garnier',
      commissionPct: 40,
      capacity: 'Gérante',
      company: 'Brocante SARL',
      companyAddress: '3 rue Haute',
    }),
  );
  await enter(owner, {
    consignorId: consignor.id,
    condition: 'very_good',
    entry: { marks: 'N° 4417' },
  });
  const [line] = await lines(owner);
  expect(line).toMatchObject({
    description: 'Coat, Très bon état, N° 4417',
    sellerIdentity: 'Brocante SARL, 3 rue Haute, Odile Garnier, Gérante',
  });
  expect(
    hashedText({ ...line, seller: { ...line.seller, capacity: '' } }),
  ).not.toBe(hashedText(line));
  expect(await check(owner)).toEqual({ entries: 1, brokenAt: null });
});

it('drops a gift’s estimated value once the piece was paid for', async () => {
  const owner = await server.newShop();
  await enter(owner, { entry: { paidBy: 'cash', estimatedValue: 900 } });
  const { items } = await enter(owner, {
    entry: { paidBy: 'gift', estimatedValue: 900 },
  });
  await ok(
    owner.post('/register-lines', {
      id: randomUUID(),
      correctsId: items[0].id,
      note: 'Bought',
      paidBy: 'cash',
    }),
  );
  expect((await lines(owner)).map(line => line.estimatedValue)).toEqual([
    null,
    900,
    null,
  ]);
});
