import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { PRACTICE_PIN } from '@consign/domain/cashiers/schemas';
import { sum } from '@consign/domain/money/arithmetic';

import { ok, testServer } from '../../../test/test-server';
import { checkJournal } from '../journal/check';
import { checkRegisterChain } from '../police-register/check';

import { removeExpired } from './remove-expired';

const server = testServer();

// Just after midnight on a Monday, and a Saturday evening across a clock change.
test.each(['2027-01-10T23:05:00Z', '2027-04-03T18:00:00Z'])(
  'a practice shop made at %s is believable and whole',
  async now => {
    server.setTime(now);
    const { token, shop } = await ok(server.as().post('/practice-shops'));
    const owner = server.as(token);
    expect(shop.practice).toBe(true);

    const { items } = await ok(owner.get('/items?limit=1000'));
    expect(items.length).toBeGreaterThan(200);
    expect(items.every(item => item.photos.length === 1)).toBe(true);
    expect(
      items.filter(item => item.status === 'in_stock').length,
    ).toBeGreaterThan(100);

    const { sales } = await ok(owner.get('/sales?limit=1000'));
    const ages = sales.map(
      sale => (server.ctx.now() - Date.parse(sale.createdAt)) / 86_400_000,
    );
    expect(Math.min(...ages)).toBeGreaterThanOrEqual(0);
    expect(Math.max(...ages)).toBeGreaterThan(80);

    const { consignors } = await ok(owner.get('/consignors'));
    expect(sum(consignors.map(each => each.toPay))).toBeGreaterThan(0);
    expect(await checkJournal(server.ctx.db, shop.id)).toMatchObject({
      brokenAt: null,
    });
    expect(await checkRegisterChain(server.ctx.db, shop.id)).toEqual({
      entries: items.length,
      brokenAt: null,
    });
  },
);

test('each cashier of a practice shop has the PIN that the app shows', async () => {
  const { token } = await ok(server.as().post('/practice-shops'));
  const till = server.as(token);
  const { cashiers } = await ok(till.get('/cashiers'));
  expect(cashiers).toHaveLength(2);
  for (const { id } of cashiers)
    await ok(till.put('/auth/cashier', { userId: id, pin: PRACTICE_PIN }));
});

test('practice shops are erased after two weeks, and real shops never', async () => {
  const { db } = server.ctx;
  const real = await server.newShop();
  const { token } = await ok(server.as().post('/practice-shops'));
  await removeExpired(server.ctx);
  await ok(server.as(token).get('/shop'));

  server.setTime(server.ctx.now().getTime() + 15 * 86_400_000);
  await removeExpired(server.ctx);
  expect((await server.as(token).get('/shop')).status).toBe(401);
  expect(await db.selectFrom('users').select('id').execute()).toEqual([
    { id: real.user.id },
  ]);
  expect(await db.selectFrom('registerLines').select('id').execute()).toEqual(
    [],
  );
  await expect(sql`delete from shops`.execute(db)).rejects.toThrow();
});

test('a French practice shop has French pieces, and some of all that the counter does', async () => {
  const french = { 'accept-language': 'fr' };
  const { token, shop } = await ok(
    server.as().post('/practice-shops', {}, french),
  );
  const read = url => ok(server.as(token).get(url));
  expect(shop).toMatchObject({ language: 'fr', name: 'Boutique d’essai' });
  const titles = (await read('/items?limit=1000')).items.map(
    item => item.title,
  );
  expect(titles.join()).toMatch(/Manteau en laine/);
  expect(titles.join()).not.toMatch(/wool|silk|bag|dress|hat\b/i);

  const { sales } = await read('/sales?limit=1000');
  expect(sales.map(sale => sale.method)).toEqual(
    expect.arrayContaining(['cheque', 'transfer', 'consignor_balance']),
  );
  expect(sales.flatMap(sale => sale.vouchers)).toHaveLength(2);
  expect((await read('/holds')).holds).toHaveLength(2);
  expect((await read('/home')).overdueHolds).toBe(1);
  expect((await read('/promotions')).promotions).toHaveLength(1);
  expect((await read('/items?q=Maje&status=in_stock')).items).not.toEqual([]);
  expect((await read('/journal/seals')).seals.length).toBeGreaterThan(1);
  expect((await read('/cashiers')).cashiers.map(each => each.pin)).toEqual([
    'set',
    'set',
  ]);
  const customer = { id: randomUUID(), name: 'Zoé', address: '2 rue Basse' };
  await ok(server.as(token).post(`/sales/${sales[0].id}/invoices`, customer));
});
