import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { makeSku } from '@consign/domain/items/sku';

import { downloadStock, fetchByCodes } from '../../../../app/src/db/first-sync';
import { flushWritesFor } from '../../../../app/src/db/flush';
import {
  findItemByCode,
  getItems,
  searchItems,
} from '../../../../app/src/db/items';
import { writeMeta } from '../../../../app/src/db/meta';
import { erase } from '../../../../app/src/db/migrations';
import {
  countUnsent,
  discardWrite,
  listUnsent,
} from '../../../../app/src/db/outbox';
import { pull } from '../../../../app/src/db/pull';
import {
  saveCorrections,
  saveItems,
  saveLot,
  saveMerge,
} from '../../../../app/src/db/stock-writes';
import { cashSale, draft, newDevice } from '../../../test/sync-devices';
import { ok, testServer } from '../../../test/test-server';

const server = testServer();

const drafts = (count: number) => Array.from({ length: count }, () => draft());

async function shopWithDevice(settings?) {
  const owner = await server.newShop(settings);
  const device = await newDevice(owner);
  await device.sync();
  return { owner, device };
}

/** A Free shop that filled up while the device, offline, added a piece. */
async function overTheLimit() {
  const { owner, device } = await shopWithDevice();
  const [piece] = await saveItems(device, [draft({ title: 'One too many' })]);
  const { items } = await ok(owner.put('/items', { items: drafts(50) }));
  await device.sync();
  return { owner, device, piece, items };
}

describe('the server', () => {
  test('pages the changes, and never sends an IBAN', async () => {
    const iban = 'FR1420041010050500013M02606';
    const owner = await server.newShop({ plan: 'shop', iban });
    await ok(
      owner.post('/consignors', {
        id: randomUUID(),
        name: 'Camille',
        email: '',
        commissionPct: 40,
        iban,
      }),
    );
    for (let batch = 0; batch < 3; batch++)
      await ok(owner.put('/items', { items: drafts(700) }));

    const first = await ok(owner.get('/sync?since=0'));
    const last = await ok(owner.get(`/sync?since=${first.cursor}`));
    expect([first.more, last.more]).toEqual([true, false]);
    expect(first.items.length + last.items.length).toBe(2100);
    expect(first.registerLines.length + last.registerLines.length).toBe(2100);
    expect(first.consignors).toHaveLength(1);
    expect(JSON.stringify(first)).not.toContain(iban);
    expect(await ok(owner.get(`/sync?since=${last.cursor}`))).toMatchObject({
      items: [],
      more: false,
      cursor: last.cursor,
    });
  });

  test('gives each device one number', async () => {
    const owner = await server.newShop();
    const [a, b] = [randomUUID(), randomUUID()];
    const numbers = [];
    for (const id of [a, b, a])
      numbers.push((await ok(owner.post('/devices', { id }))).number);
    expect(numbers).toEqual([1001, 1002, 1001]);
  });
});

describe('a device', () => {
  test('merges its edit with another’s, and cannot bring a sold piece back', async () => {
    const { owner, device } = await shopWithDevice();
    const [{ id }] = await saveItems(device, [draft()]);
    await device.sync();
    await saveItems(device, [{ id, title: 'Blue coat', salePrice: 5000 }]);
    await ok(owner.put('/items', { items: [{ id, salePrice: 4000 }] }));
    await ok(owner.post('/sales', cashSale(id)));

    const expected = [{ title: 'Blue coat', salePrice: 4000, status: 'sold' }];
    await pull(device);
    expect(await getItems(device.db, [id])).toMatchObject(expected);
    await device.sync();
    expect((await ok(owner.get('/items'))).items).toMatchObject(expected);
  });

  test('finds pieces by words, SKU and an old label', async () => {
    const { device } = await shopWithDevice();
    const [dress, twin] = await saveItems(device, [
      draft({ title: 'Robe d’été', brand: 'Sézane', code: 'A-17' }),
      draft({ title: 'Dress', code: 'A-17' }),
    ]);
    const found = async (text: string) =>
      (await searchItems(device.db, text)).map(item => item.id);
    expect(await found('seza rob')).toEqual([dress.id]);
    expect(await found(twin.sku.slice(0, -1))).toEqual([twin.id]);
    expect(await found('" OR * (')).toEqual([]);
    expect(await found('!')).toEqual([]);
    expect(
      (await findItemByCode(device.db, 'A-17', { except: [dress.id] })).id,
    ).toBe(twin.id);

    await saveMerge(device, dress.id, {
      otherId: twin.id,
      fields: { title: 'Linen skirt' },
    });
    expect((await findItemByCode(device.db, twin.sku)).id).toBe(dress.id);
    expect([
      await found('robe'),
      await found('dress'),
      await found('linen'),
    ]).toEqual([[], [], [dress.id]]);
  });

  test('enters a lot and a correction offline, as the server then does', async () => {
    const { owner, device } = await shopWithDevice();
    const items = drafts(3);
    await saveLot(device, {
      id: randomUUID(),
      supplier: 'Fair',
      totalCost: 10000,
      splitMode: 'equal',
      items,
    });
    await saveCorrections(device, [
      {
        id: randomUUID(),
        correctsId: items[0].id,
        note: 'Paid in cash',
        paidBy: 'cash',
      },
    ]);
    const offline = await device.records('register_lines');
    await device.sync();
    expect(await device.records('register_lines')).toMatchObject(offline);
    expect(
      (await ok(owner.get('/register-lines'))).registerLines.map(
        line => line.purchasePrice,
      ),
    ).toEqual([3334, 3333, 3333, 3334]);
    expect(await device.records('lots')).toHaveLength(1);
  });

  test('refuses SQL that changes a register line, sent or not', async () => {
    const { device } = await shopWithDevice();
    await saveItems(device, [draft()]);
    for (let round = 0; round < 2; round++) {
      const before = await device.records('register_lines');
      for (const sql of [
        "UPDATE register_lines SET data = '{}'",
        'UPDATE register_lines SET seq = 9',
        'DELETE FROM register_lines',
        'INSERT OR REPLACE INTO register_lines SELECT * FROM register_lines',
      ]) {
        await expect(device.db.run(sql)).rejects.toThrow('cannot be changed');
      }
      expect(await device.records('register_lines')).toEqual(before);
      await device.sync();
    }
  });

  test('downloads again after a restore, and keeps its unsent work', async () => {
    const { owner, device } = await shopWithDevice();
    await ok(owner.put('/items', { items: drafts(2) }));
    await device.sync();
    await saveItems(device, [draft()]);
    await writeMeta(device.db, 'cursor', 1_000_000);
    await pull(device);
    expect(await device.records('items')).toHaveLength(3);
    await device.sync();
    expect(
      (await device.records('register_lines')).map(line => line.seq).sort(),
    ).toEqual([1, 2, 3]);
  });

  test('is empty once erased', async () => {
    const { device } = await shopWithDevice();
    await saveItems(device, [draft()]);
    await erase(device.db);
    expect(
      await device.db.all(
        "SELECT name FROM sqlite_schema WHERE name NOT LIKE 'sqlite%'",
      ),
    ).toEqual([]);
  });
});

describe('a new device', () => {
  async function shopWithHistory() {
    const owner = await server.newShop({ plan: 'shop' });
    const [sold, later] = [draft({ title: 'Sold coat' }), draft()];
    await ok(owner.put('/items', { items: [sold, later] }));
    await ok(owner.post('/sales', cashSale(sold.id)));
    for (let batch = 0; batch < 3; batch++)
      await ok(owner.put('/items', { items: drafts(700) }));
    return { owner, sold, later, device: await newDevice(owner) };
  }

  test('takes the stock first, resumes it, and misses nothing that changes meanwhile', async () => {
    const { owner, later, device } = await shopWithHistory();
    device.fates.push('fine', 'lost');
    await expect(pull(device)).rejects.toThrow();
    expect(await device.records('items')).toHaveLength(2000);
    const stockAt = await downloadStock(device);
    expect(await device.records('items')).toHaveLength(2101);

    await ok(owner.put('/items', { items: [{ id: later.id, salePrice: 1 }] }));
    const history = await ok(owner.get(`/sync?stockAt=${stockAt}`));
    expect(history.items.map(item => item.title)).toEqual(['Sold coat']);
    await pull(device);
    expect(await getItems(device.db, [later.id])).toMatchObject([
      { salePrice: 1 },
    ]);
    expect(await device.records('items')).toHaveLength(2102);
    expect(await searchItems(device.db, 'coat', { limit: 1 })).toMatchObject([
      { status: 'in_stock' },
    ]);
  });

  test('asks the server for a label that has not come yet', async () => {
    const { owner, sold, device } = await shopWithHistory();
    const [{ sku }] = (await ok(owner.get(`/items?id=${sold.id}`))).items;
    await fetchByCodes(device, [sku]);
    expect(await findItemByCode(device.db, sku)).toMatchObject({
      status: 'sold',
    });
  });
});

describe('a piece that the plan refuses', () => {
  test('stays, holds nothing else up, and goes in after an upgrade', async () => {
    const { owner, device, piece, items } = await overTheLimit();
    await expect(saveItems(device, [draft()])).rejects.toMatchObject({
      code: 'plan_limit',
    });
    await saveItems(device, [
      { id: piece.id, size: 'M' },
      { id: items[0].id, size: 'L' },
    ]);
    await device.sync();
    expect(await listUnsent(device.db, 'refused', 9)).toMatchObject([
      {
        label: { code: 'write.add', params: { title: 'One too many' } },
        code: 'plan_limit',
      },
    ]);
    expect(
      (await ok(owner.get(`/items?id=${items[0].id}`))).items[0].size,
    ).toBe('L');

    await ok(owner.patch('/shop', { plan: 'starter' }));
    await device.sync();
    await device.sync();
    expect((await ok(owner.get(`/items?id=${piece.id}`))).items).toMatchObject([
      { sku: piece.sku, size: 'M' },
    ]);
    expect(await countUnsent(device.db)).toEqual({ waiting: 0, refused: 0 });
  });

  test('still sells', async () => {
    const { owner, device, piece } = await overTheLimit();
    await saveItems(device, [{ id: piece.id, salePrice: 1234 }]);
    const sale = await ok(
      owner.post(
        '/sales',
        cashSale(piece.id, await flushWritesFor(device, [piece.id])),
      ),
    );
    expect(sale.total).toBe(1234);
    await device.sync();
    await device.sync();
    expect(await countUnsent(device.db)).toEqual({ waiting: 0, refused: 0 });
    expect(await getItems(device.db, [piece.id])).toMatchObject([
      { status: 'sold', sku: piece.sku },
    ]);
  });

  test('can be discarded, with its edits and its unsent register line', async () => {
    const { device, piece } = await overTheLimit();
    await saveItems(device, [{ id: piece.id, size: 'M' }]);
    const [refused] = await listUnsent(device.db, 'refused', 1);
    await device.db.transaction(tx => discardWrite(tx, refused.id));
    expect(await searchItems(device.db, 'many')).toEqual([]);
    expect(await device.records('register_lines')).toHaveLength(50);
    expect(await countUnsent(device.db)).toEqual({ waiting: 0, refused: 0 });
  });
});

test('a label from another shop never scans as a piece made later', async () => {
  const { owner, device } = await shopWithDevice({ plan: 'shop' });
  // The last rows wear what would be the server's and the device's first SKUs.
  const codes = [makeSku(1000, 1), makeSku(1001, 1)];
  const rows = [
    ...Array.from({ length: 600 }, (_, n) => `Tee ${n},5,`),
    ...codes.map(code => `Old coat,50,${code}`),
  ];
  const file = Buffer.from(['Title,Price,Barcode', ...rows].join('\n'));
  await ok(owner.post('/items/import', file, { 'content-type': 'text/csv' }));
  await device.sync();
  await saveItems(device, drafts(1));
  for (const code of codes)
    expect(await findItemByCode(device.db, code)).toMatchObject({
      title: 'Old coat',
    });
});
