import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { blankFields } from '@consign/domain/items/concurrent-edits';
import { MAX_PHOTOS } from '@consign/domain/items/schemas';

import { listClashes } from '../../../../app/src/db/clashes';
import { getItems } from '../../../../app/src/db/items';
import { listUnsent, overruleCorrection } from '../../../../app/src/db/outbox';
import {
  saveCorrections,
  saveItems,
  saveMerge,
} from '../../../../app/src/db/stock-writes';
import { cashSale, draft, newDevice } from '../../../test/sync-devices';
import { ok, testServer } from '../../../test/test-server';

const server = testServer();

/** Two devices that hold the same pieces. Whichever syncs last was the one offline. */
async function twoDevices(...drafts) {
  const owner = await server.newShop();
  await ok(owner.put('/items', { items: drafts }));
  const [a, b] = [await newDevice(owner), await newDevice(owner)];
  const syncInOrder = async () => {
    for (const device of [a, b, a]) await device.sync();
  };
  await syncInOrder();
  const onServer = async id =>
    (await ok(owner.get(`/items?id=${id}`))).items[0];
  return {
    owner,
    a,
    b,
    syncInOrder,
    onServer,
    ids: drafts.map(({ id }) => id),
  };
}

const listed = async device =>
  (await listClashes(device.db)).map(({ own }) => own);

describe('one piece', () => {
  test('photos added on both are all kept, and a removed one goes', async () => {
    const {
      a,
      b,
      ids: [id],
      syncInOrder,
      onServer,
    } = await twoDevices(draft({ photos: ['old', 'blurred'] }));
    await saveItems(a, [{ id, photos: ['old', 'blurred', 'a'] }]);
    await saveItems(b, [{ id, photos: ['old', 'b'] }]);
    await syncInOrder();
    expect((await onServer(id)).photos).toEqual(['old', 'a', 'b']);
    expect(await listed(b)).toEqual([]);
  });

  test('a photo that no longer fits is listed', async () => {
    const photos = Array.from({ length: MAX_PHOTOS - 1 }, (_, n) => `p${n}`);
    const {
      a,
      b,
      ids: [id],
      syncInOrder,
    } = await twoDevices(draft({ photos }));
    await saveItems(a, [{ id, photos: [...photos, 'a'] }]);
    await saveItems(b, [{ id, photos: [...photos, 'b'] }]);
    await syncInOrder();
    expect(await listed(b)).toEqual([{ photos: ['b'] }]);
  });

  test('of two prices the server’s stays, and the other can still be used', async () => {
    const {
      a,
      b,
      ids: [id],
      syncInOrder,
      onServer,
    } = await twoDevices(draft());
    await saveItems(b, [{ id, salePrice: 2000, size: 'M' }]);
    await saveItems(a, [{ id, salePrice: 1500 }]);
    await syncInOrder();
    expect(await onServer(id)).toMatchObject({ salePrice: 1500, size: 'M' });
    expect(await listed(b)).toEqual([{ salePrice: 2000 }]);

    await saveItems(b, [{ id, salePrice: 2000 }]);
    await b.sync();
    expect((await onServer(id)).salePrice).toBe(2000);
    expect(await listed(b)).toEqual([]);
  });

  test('a form that was open meanwhile undoes nothing', async () => {
    const {
      a,
      b,
      ids: [id],
      syncInOrder,
      onServer,
    } = await twoDevices(draft());
    await saveItems(a, [{ id, salePrice: 1500 }]);
    await syncInOrder();
    await saveItems(b, [{ id, salePrice: 2000, base: { salePrice: 5000 } }]);
    expect(await getItems(b.db, [id])).toMatchObject([{ salePrice: 1500 }]);
    await b.sync();
    expect((await onServer(id)).salePrice).toBe(1500);
    expect(await listed(b)).toEqual([{ salePrice: 2000 }]);
  });

  test('an edit that is sent again does not undo a later one', async () => {
    const {
      owner,
      b,
      ids: [id],
      onServer,
    } = await twoDevices(draft());
    await saveItems(b, [{ id, salePrice: 2000 }]);
    b.fates.push('replyLost');
    await expect(b.sync()).rejects.toThrow();
    await ok(owner.put('/items', { items: [{ id, salePrice: 5000 }] }));
    await b.sync();
    expect((await onServer(id)).salePrice).toBe(5000);
  });

  test('nothing reprices a sold piece', async () => {
    const {
      owner,
      b,
      ids: [id],
      onServer,
    } = await twoDevices(draft());
    await saveItems(b, [{ id, salePrice: 2000 }]);
    await ok(owner.post('/sales', cashSale(id)));
    await b.sync();
    expect(await listed(b)).toEqual([{ salePrice: 2000 }]);
    expect(
      (await owner.put('/items', { items: [{ id, salePrice: 1 }] })).status,
    ).toBe(409);
    expect(await onServer(id)).toMatchObject({
      salePrice: 5000,
      status: 'sold',
    });
  });

  test.each([
    ['before', ['a', 'b']],
    ['after', ['b', 'a']],
  ])(
    'edits to a record that is merged away %s them reach the kept one',
    async (_, order) => {
      const shop = await twoDevices(
        draft({ photos: ['kept'] }),
        draft({ salePrice: 4000 }),
      );
      const [keptId, otherId] = shop.ids;
      await saveMerge(shop.a, keptId, { otherId, fields: {} });
      await saveItems(shop.b, [
        { id: otherId, brand: 'Sézane', photos: ['new'], salePrice: 3000 },
      ]);
      for (const name of order) await shop[name].sync();
      expect(await shop.onServer(keptId)).toMatchObject({
        brand: 'Sézane',
        photos: ['kept', 'new'],
        salePrice: 5000,
      });
      expect(await listed(shop[order[1]])).toEqual([{ salePrice: 3000 }]);
    },
  );

  test('an offline merge keeps an edit made to the kept record', async () => {
    const {
      a,
      b,
      ids: [id, otherId],
      syncInOrder,
      onServer,
    } = await twoDevices(draft(), draft({ title: 'Twin' }));
    await saveMerge(b, id, { otherId, fields: { title: 'Twin' } });
    await saveItems(a, [{ id, title: 'Cashmere coat' }]);
    await syncInOrder();
    expect((await onServer(id)).title).toBe('Cashmere coat');
    expect(await listed(b)).toEqual([{ title: 'Twin' }]);
  });
});

test.each([
  ['offline', false],
  ['with the first entry in view', true],
])('a second check of one order, %s, overwrites nothing', async (_, online) => {
  const { owner, a, b, syncInOrder, onServer } = await twoDevices();
  const order = draft({ base: blankFields, purchasePrice: 1000 });
  await saveItems(a, [order]);
  if (online) await syncInOrder();
  await saveItems(b, [
    {
      ...order,
      salePrice: 3000,
      purchasePrice: 900,
      size: 'M',
      entry: { paidBy: 'card' },
    },
  ]);
  await syncInOrder();
  expect(await onServer(order.id)).toMatchObject({
    salePrice: 5000,
    purchasePrice: 1000,
    size: 'M',
  });
  expect(await listed(b)).toEqual([
    { purchasePrice: 900 },
    { salePrice: 3000 },
  ]);
  const { registerLines } = await ok(owner.get('/register-lines'));
  expect(registerLines.map(line => line.paidBy)).toEqual([null, 'card']);
});

describe('one register line', () => {
  async function corrected(ofA, ofB) {
    const shop = await twoDevices(draft());
    const fix = details => [
      {
        id: randomUUID(),
        correctsId: shop.ids[0],
        note: 'Completed',
        ...details,
      },
    ];
    await saveCorrections(shop.a, fix(ofA));
    await saveCorrections(shop.b, fix(ofB));
    await shop.syncInOrder();
    const lines = async () =>
      (await ok(shop.owner.get('/register-lines'))).registerLines;
    return { ...shop, lines };
  }

  test('two corrections end in one line that has both details', async () => {
    const seller = {
      name: '',
      address: '',
      documentType: '',
      documentNumber: '',
      documentDate: '',
      documentIssuer: '',
    };
    const { lines, b } = await corrected(
      { seller: { ...seller, name: 'Odile' }, paidBy: 'cash' },
      { seller: { ...seller, address: '3 rue Haute' }, paidBy: null },
    );
    const [, first, second] = await lines();
    expect(second).toMatchObject({
      correctsId: first.id,
      paidBy: 'cash',
      sellerIdentity: 'Odile, 3 rue Haute',
    });
    expect(await b.records('register_lines')).toContainEqual(second);
  });

  test('the same detail is listed, and can overrule the first', async () => {
    const { lines, b } = await corrected(
      { paidBy: 'cash' },
      { paidBy: 'card' },
    );
    const [refused] = await listUnsent(b.db, 'refused', 9);
    expect(refused.code).toBe('line_corrected');
    await b.db.transaction(tx => overruleCorrection(tx, refused.id));
    await b.sync();
    expect((await lines()).map(line => line.paidBy)).toEqual([
      null,
      'cash',
      'card',
    ]);
  });
});

test('a device three years slow dates its entries by the server, even once its clock is reset', async () => {
  const owner = await server.newShop();
  const device = await newDevice(owner);
  device.skew.ms = -3 * 365 * 86_400_000;
  const start = Date.now() - 1000;
  await saveItems(device, [draft()]);
  device.skew.ms = -Date.now();
  await saveItems(device, [draft()]);
  await device.sync();
  const { registerLines } = await ok(owner.get('/register-lines'));
  expect(
    registerLines.map(line => Date.parse(line.enteredAt) >= start),
  ).toEqual([true, true]);
});

test('a server whose clock is at 1970 does not pass that date on to devices', async () => {
  const { owner, a } = await twoDevices(draft());
  server.setTime('1970-01-02T00:00Z');
  await a.sync();
  for (const device of [a, await newDevice(owner)]) {
    await saveItems(device, [draft()]);
    await device.sync();
  }
  const { registerLines } = await ok(owner.get('/register-lines'));
  const dates = registerLines.map(line => line.enteredAt);
  expect(dates).toEqual([dates[0], dates[0], dates[0]]);
});
