import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { addDays } from '@consign/domain/time/shop-time';

import { listClashes } from '../../../../app/src/db/clashes';
import { listLostSales } from '../../../../app/src/db/lost-records';
import {
  countOnlyHere,
  countUnsent,
  listUnsent,
  retryWrites,
  selectWriteIds,
} from '../../../../app/src/db/outbox';
import { push } from '../../../../app/src/db/push';
import { startOver } from '../../../../app/src/db/start-over';
import * as writes from '../../../../app/src/db/stock-writes';
import { cashSale, draft, newDevice } from '../../../test/sync-devices';
import { ok, password, startServer } from '../../../test/test-server';
import { readConfig } from '../../config';
import { backUp } from '../../operations/backup';
import { restore } from '../../operations/restore';

/** A shop and its device, on a server that can be put back to an earlier moment. */
async function restorableShop() {
  const folder = mkdtempSync(path.join(tmpdir(), 'consign-till-'));
  const envFor = name => ({
    DATA_DIR: path.join(folder, name),
    DATABASE_URL: undefined,
  });
  let server = await startServer(envFor('first'));
  onTestFinished(async () => {
    await server.close();
    rmSync(folder, { recursive: true });
  });
  const owner = await server.newShop();
  const backup = path.join(folder, 'backup');
  return {
    owner,
    device: await newDevice(owner),
    backUp: () => backUp(readConfig(envFor('first')), backup, new Date()),
    async restore() {
      await server.close();
      await restore(readConfig(envFor('second')), backup);
      server = await startServer(envFor('second'));
      const { email } = owner.user;
      const { token } = await ok(
        server.as().post('/auth/signin', { email, password }),
      );
      Object.assign(owner, server.as(token));
    },
  };
}

const sendBack = async device => {
  await device.db.transaction(async tx =>
    retryWrites(tx, await selectWriteIds(tx, "state = 'refused'")),
  );
  await device.sync();
};

const comparable = items =>
  items
    .map(({ updatedAt, writtenOffAt, ...item }) => item)
    .sort((a, b) => a.sku.localeCompare(b.sku));

test('a device offers back all that only it holds, and shows the sales that it saw', async () => {
  const { owner, device, ...server } = await restorableShop();
  const [old, sold, twin, stolen] = await writes.saveItems(device, [
    draft(),
    draft({ title: 'Dress' }),
    draft(),
    draft(),
  ]);
  await device.sync();
  await server.backUp();

  const consignorId = randomUUID();
  await ok(
    owner.post('/consignors', {
      id: consignorId,
      name: 'Camille',
      commissionPct: 40,
    }),
  );
  await device.sync();
  const [bag, coat] = await writes.saveItems(device, [
    draft({ title: 'Bag', consignorId }),
    draft({ purchasePrice: 700, entry: { paidBy: 'cash', marks: 'No. 17' } }),
  ]);
  await writes.saveItems(device, [
    { id: old.id, salePrice: 900 },
    { id: coat.id, title: 'Renamed', purchasePrice: 800 },
  ]);
  await writes.saveLot(device, {
    id: randomUUID(),
    supplier: 'Fair',
    totalCost: 1001,
    splitMode: 'equal',
    items: [draft(), draft()],
  });
  await writes.saveCorrections(device, [
    { id: randomUUID(), correctsId: old.id, note: 'Cash', paidBy: 'cash' },
  ]);
  await writes.saveMerge(device, old.id, { otherId: twin.id, fields: {} });
  await writes.saveWriteOff(device, stolen.id, 'stolen');
  await writes.saveGiveBack(device, bag.id);
  await device.sync();
  const unsold = async () =>
    comparable(
      (await ok(owner.get('/items'))).items.filter(item => item.id !== sold.id),
    );
  const contents = async () =>
    (await ok(owner.get('/register-lines'))).registerLines
      .map(({ seq, hash, ...line }) => line)
      .sort((a, b) => a.id.localeCompare(b.id));
  await ok(owner.post('/sales', cashSale(sold.id)));
  await device.sync();
  const [items, lines] = [await unsold(), await contents()];

  await server.restore();
  await device.sync();
  expect((await ok(owner.get('/items'))).items).toHaveLength(4);
  expect(await device.records('items')).toHaveLength(8);
  expect(await device.records('register_lines')).toHaveLength(9);
  expect(await listUnsent(device.db, 'offered', 99)).toHaveLength(9);
  expect(await listLostSales(device.db)).toMatchObject([
    { title: 'Dress', soldPrice: 5000, soldAgainAt: null },
  ]);

  await sendBack(device);
  expect(await countUnsent(device.db)).toEqual({ waiting: 0, refused: 0 });
  // The lost sale, which signing out must warn of.
  expect(await countOnlyHere(device.db)).toBe(1);
  expect(await unsold()).toEqual(items);
  expect(await contents()).toEqual(lines);
  expect(await ok(owner.get('/register-lines/check'))).toEqual({
    entries: 9,
    brokenAt: null,
  });

  await ok(owner.post('/sales', cashSale(sold.id)));
  await device.sync();
  expect(await listLostSales(device.db)).toMatchObject([
    { title: 'Dress', soldAgainAt: expect.any(String) },
  ]);
});

test('work that was sent but never confirmed, or not sent at all, survives a restore', async () => {
  const { owner, device, ...server } = await restorableShop();
  await writes.saveItems(device, [draft({ title: 'Kept' })]);
  await device.sync();
  await server.backUp();
  const [lost] = await writes.saveItems(device, [draft({ title: 'Lost' })]);
  await device.sync();
  await writes.saveItems(device, [draft({ title: 'Sent' })]);
  await push(device);
  await writes.saveItems(device, [{ id: lost.id, title: 'Lost, then edited' }]);

  await server.restore();
  await device.sync();
  await sendBack(device);
  const { items } = await ok(owner.get('/items'));
  expect(items.map(item => item.title).sort()).toEqual([
    'Kept',
    'Lost, then edited',
    'Sent',
  ]);
});

test('a hold and a promotion are offered back, and an edit to a piece changed since is listed', async () => {
  const { owner, device, ...server } = await restorableShop();
  const [{ id }, held] = await writes.saveItems(device, [draft(), draft()]);
  await device.sync();
  await server.backUp();
  const from = new Date().toISOString().slice(0, 10);
  const until = addDays(from, 7);
  await ok(
    owner.post('/holds', {
      id: randomUUID(),
      itemIds: [held.id],
      name: 'Nina',
      until,
    }),
  );
  await ok(
    owner.post('/promotions', {
      id: randomUUID(),
      name: 'Sales',
      percent: 30,
      from,
      to: until,
    }),
  );
  await writes.saveItems(device, [{ id, salePrice: 900 }]);
  await device.sync();

  await server.restore();
  await ok(owner.put('/items', { items: [{ id, salePrice: 1200 }] }));
  await device.sync();
  expect(await listClashes(device.db)).toMatchObject([
    { own: { salePrice: 900 } },
  ]);
  await sendBack(device);
  expect(await countOnlyHere(device.db)).toBe(1);
  expect(await device.records('holds')).toMatchObject([
    { name: 'Nina', itemIds: [held.id] },
  ]);
  expect(await device.records('promotions')).toMatchObject([{ percent: 30 }]);
});

test('downloading again from a server that lost nothing offers nothing', async () => {
  const { owner, device } = await restorableShop();
  const [{ id }] = await writes.saveItems(device, [draft()]);
  await device.sync();
  await ok(owner.put('/items', { items: [{ id, salePrice: 1 }] }));
  await startOver(device);
  await device.sync();
  expect(await countUnsent(device.db)).toEqual({ waiting: 0, refused: 0 });
  expect(await device.db.all('SELECT 1 FROM set_aside')).toEqual([]);
});
