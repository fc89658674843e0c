import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { makeSku } from '@consign/domain/items/sku';

import { cashSale } from '../../../test/sync-devices';
import { ok, testServer } from '../../../test/test-server';
import { writeShop } from '../../db/shop-write';

import { saveItems } from './save-items';

const server = testServer();
const draft = (fields = {}) => ({
  id: randomUUID(),
  title: 'Wool coat',
  salePrice: 5000,
  ...fields,
});
const put = async (owner, ...items) =>
  (await ok(owner.put('/items', { items }))).items;
const list = async (owner, query = '') =>
  (await ok(owner.get(`/items?${query}`))).items;
const titles = async (owner, query) =>
  (await list(owner, query)).map(item => item.title).sort();
const mark = (item, changes) =>
  server.ctx.db
    .updateTable('items')
    .set(changes)
    .where('id', '=', item.id)
    .execute();
const newConsignor = owner =>
  ok(
    owner.post('/consignors', {
      id: randomUUID(),
      name: 'Anne Martin',
      email: 'anne@example.com',
      commissionPct: 40,
    }),
  );

describe('saving pieces', () => {
  it('fills in a SKU and never takes a status', async () => {
    const owner = await server.newShop();
    const [item] = await put(owner, draft({ status: 'sold' }));
    expect(item).toMatchObject({
      sku: makeSku(1000, 1),
      status: 'in_stock',
      ownership: 'own',
    });
    await mark(item, { status: 'sold' });
    const [edited] = await put(owner, {
      id: item.id,
      brand: 'Sézane',
      status: 'in_stock',
    });
    expect(edited).toMatchObject({
      title: 'Wool coat',
      brand: 'Sézane',
      status: 'sold',
    });
    expect(await list(owner)).toEqual([edited]);
  });

  it('saves all or none', async () => {
    const owner = await server.newShop();
    for (const [bad, status] of [
      [{ id: randomUUID(), title: 'No price' }, 400],
      [draft({ ownership: 'consigned' }), 400],
      [draft({ consignorId: randomUUID() }), 404],
      [draft({ lotId: randomUUID() }), 404],
    ]) {
      expect(
        (await owner.put('/items', { items: [draft(), bad] })).status,
      ).toBe(status);
    }
    expect(await list(owner)).toEqual([]);
  });

  it('keeps later edits when a device sends its creation again', async () => {
    const owner = await server.newShop();
    const creation = draft({ entry: { enteredAt: '2026-01-05T10:00:00Z' } });
    await put(owner, creation);
    await put(owner, { id: creation.id, salePrice: 4000 });
    expect(await put(owner, creation)).toMatchObject([
      { salePrice: 4000, createdAt: '2026-01-05T10:00:00.000Z' },
    ]);
  });

  it('refuses a SKU twice, and steps over one that a caller took', async () => {
    const owner = await server.newShop();
    const [, made] = await put(
      owner,
      draft({ sku: makeSku(1000, 1) }),
      draft(),
    );
    expect(made.sku).toBe(makeSku(1000, 2));
    const reply = await owner.put('/items', {
      items: [draft({ sku: made.sku })],
    });
    expect(reply.body.error.code).toBe('sku_taken');
  });

  it('blocks the 51st piece on Free, but no edit and no sale', async () => {
    const owner = await server.newShop();
    const [first] = await put(
      owner,
      ...Array.from({ length: 50 }, () => draft()),
    );
    const reply = await owner.put('/items', { items: [draft()] });
    expect([reply.status, reply.body.error.code]).toEqual([403, 'plan_limit']);
    await mark(first, { status: 'sold' });
    await put(owner, draft());
    await writeShop(server.ctx, { shopId: owner.shop.id }, write =>
      saveItems(write, [draft()], { waiveLimit: true }),
    );
    await put(owner, { id: first.id, size: 'M' });
    expect(await list(owner)).toHaveLength(52);
  });

  it('logs who changed a price', async () => {
    const owner = await server.newShop();
    const staff = await server.newStaff(owner);
    const [{ id }] = await put(owner, draft());
    await put(staff, { id, salePrice: 1500 });
    await put(staff, { id, salePrice: 1500, size: 'M' });
    expect(
      (await ok(owner.get(`/items/${id}/price-changes`))).priceChanges,
    ).toMatchObject([
      { oldPrice: 5000, newPrice: 1500, userId: staff.user.id },
    ]);
  });

  it('suggests the median of three sales or more', async () => {
    const owner = await server.newShop();
    const suggestions = [];
    for (const soldPrice of [1000, 1200, 2000, 1500, 1]) {
      const brand = soldPrice === 1200 ? 'SEZANE' : 'Sézane';
      const [item] = await put(owner, draft({ brand, condition: 'good' }));
      suggestions.push(item.suggestedPrice);
      await mark(item, { status: 'sold', soldPrice });
    }
    expect(suggestions).toEqual([null, null, null, 1200, 1350]);
    const [other] = await put(
      owner,
      draft({ brand: 'Sézane', condition: 'fair' }),
    );
    expect(other.suggestedPrice).toBeNull();
  });
});

describe('finding pieces', () => {
  it('matches codes, and the starts of words in any order', async () => {
    const owner = await server.newShop();
    const [coat, scarf] = await put(
      owner,
      draft({ brand: 'Sézane' }),
      draft({ title: 'Silver silk scarf', brand: 'Sézane', code: 'AB-12' }),
      draft({ title: '501 jeans', brand: 'Levi’s' }),
    );
    expect(await titles(owner, 'q=seza')).toEqual([scarf.title, coat.title]);
    expect(await titles(owner, 'q=COA%20s%C3%A9z')).toEqual([coat.title]);
    expect(await titles(owner, 'q=sil')).toEqual([scarf.title]);
    expect(await titles(owner, "q=levi's")).toEqual(['501 jeans']);
    expect(await titles(owner, 'q=AB-12')).toEqual([scarf.title]);
    expect(await titles(owner, `q=${coat.sku}`)).toEqual([coat.title]);
    expect(await titles(owner, 'q=%25')).toEqual([]);
    await put(owner, { id: coat.id, title: 'Trench' });
    await mark(scarf, { status: 'sold' });
    expect(await titles(owner, 'q=wool')).toEqual([]);
    expect(await titles(owner, 'q=seza&status=in_stock')).toEqual(['Trench']);
    expect(await titles(await server.newShop(), 'q=seza')).toEqual([]);
  });

  it('pages from the newest', async () => {
    const owner = await server.newShop();
    const [a, b, c] = await put(owner, draft(), draft(), draft());
    expect(await list(owner, 'limit=2')).toEqual([c, b]);
    expect(await list(owner, `before=${b.id}`)).toEqual([a]);
  });
});

describe('merging and giving back', () => {
  it('keeps both register lines, and the old label finds the kept piece', async () => {
    const owner = await server.newShop();
    const [kept, other] = await put(owner, draft(), draft({ size: 'M' }));
    const merge = () =>
      ok(
        owner.post(`/items/${kept.id}/merge`, {
          otherId: other.id,
          fields: { size: 'M' },
        }),
      );
    const merged = await merge();
    expect(merged.items).toMatchObject([
      { status: 'in_stock', size: 'M' },
      { status: 'merged', mergedIntoId: kept.id },
    ]);
    expect(await merge()).toEqual(merged);
    expect(await list(owner, `q=${other.sku}`)).toMatchObject([
      { id: kept.id },
    ]);
    expect((await ok(owner.get('/register-lines'))).registerLines).toHaveLength(
      2,
    );
    expect(
      (await owner.post(`/items/${other.id}/merge`, { otherId: kept.id }))
        .status,
    ).toBe(409);
  });

  it('respects who owns a piece', async () => {
    const owner = await server.newShop();
    const { id: consignorId } = await newConsignor(owner);
    const [own, consigned] = await put(owner, draft(), draft({ consignorId }));
    const merge = await owner.post(`/items/${own.id}/merge`, {
      otherId: consigned.id,
    });
    expect(merge.body.error.code).toBe('different_owners');
    expect((await owner.post(`/items/${own.id}/give-back`)).status).toBe(409);
    const { items } = await ok(owner.post(`/items/${consigned.id}/give-back`));
    expect(items[0].status).toBe('returned');
    const taken = await owner.put('/items', {
      items: [{ id: consigned.id, ownership: 'own' }],
    });
    expect(taken.status).toBe(409);
  });
});

it('writes a piece off, which frees its place in the plan until it is put back', async () => {
  const owner = await server.newShop();
  const [item, sold] = await put(
    owner,
    ...Array.from({ length: 50 }, () => draft()),
  );
  const writeOff = ({ id }, reason) =>
    owner.post(`/items/${id}/write-off`, { reason });
  expect((await ok(writeOff(item, 'stolen'))).items).toMatchObject([
    { status: 'written_off', writeOffReason: 'stolen' },
  ]);
  expect((await owner.post('/sales', cashSale(item.id))).status).toBe(409);

  await put(owner, draft());
  expect((await writeOff(item, null)).body.error.code).toBe('plan_limit');
  await ok(owner.post('/sales', cashSale(sold.id)));
  expect((await writeOff(sold, 'lost')).status).toBe(409);
  expect((await ok(writeOff(item, null))).items).toMatchObject([
    { status: 'in_stock', writeOffReason: null, writtenOffAt: null },
  ]);
});
