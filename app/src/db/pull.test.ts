import { newItem } from '@consign/domain/items/drafts';

import { nodeSqlite } from '../../test/node-sqlite';
import { Unreachable } from '../api/errors';

import { createLocalDb } from './database';
import { searchItems, selectItems } from './items';
import { readMeta, writeMeta } from './meta';
import { migrate } from './migrations';
import { pull } from './pull';
import { createReplica } from './replica';

const PAGES = 8;

const piece = (id: string, title: string) =>
  newItem(
    { id, title, salePrice: 1000 },
    { shopId: 'shop', sku: '9001', now: '2027-01-10T12:00:00.000Z' },
  );

/** Each page brings a new piece, and a new title for the same old one. */
const pageAfter = (since: number) => ({
  items: [piece(`new${since}`, 'Hat'), piece('old', `Coat v${since}`)],
  registerLines: [],
  consignors: [],
  lots: [],
  holds: [],
  promotions: [],
  photos: [],
  shop: { effectivePlan: 'shop' },
  now: '2027-01-10T12:00:00.000Z',
  cursor: since + 1,
  more: since + 1 < PAGES,
});

/** Its disk is slower than its network. */
async function slowDevice(answer = pageAfter) {
  const driver = nodeSqlite();
  const db = createLocalDb({
    ...driver,
    execute: (sql, params) =>
      new Promise(setImmediate).then(() => driver.execute(sql, params)),
  });
  await migrate(db);
  await writeMeta(db, 'stock', { stockAt: 0, after: null });
  const send = async ({ url }) => answer(Number(/since=(\d+)/.exec(url)[1]));
  return createReplica({ db, send, clock: Date.now });
}

test('pages that come while one is stored share a commit, and the last word wins', async () => {
  const device = await slowDevice();
  const cursors = [];
  await pull(device, page => cursors.push(page.cursor));
  expect(cursors).toEqual([1, 4, 7, 8]);
  expect(await selectItems(device.db, '')).toHaveLength(PAGES + 1);
  expect(await searchItems(device.db, 'coat')).toMatchObject([
    { title: 'Coat v7' },
  ]);
  expect(await searchItems(device.db, 'v6')).toEqual([]);
});

test('a broken download resumes with no gap', async () => {
  let cut = true;
  const device = await slowDevice(since => {
    if (cut && since === 3) throw new Unreachable();
    return pageAfter(since);
  });
  await expect(pull(device)).rejects.toThrow('No connection');
  expect(await readMeta(device.db, 'filled')).toBeNull();
  cut = false;
  await pull(device);
  expect(await selectItems(device.db, '')).toHaveLength(PAGES + 1);
});

test('no page is stored after one that could not be', async () => {
  const device = await slowDevice(since => ({
    ...pageAfter(since),
    lots: since === 2 ? [{ id: 'a lot with no date' }] : [],
  }));
  await expect(pull(device)).rejects.toMatchObject({
    code: 'SQLITE_CONSTRAINT_NOTNULL',
  });
  expect(await readMeta(device.db, 'cursor')).toBe(1);
});

test('a read does not wait for long work that lets it join, and a write does', async () => {
  const { db } = await slowDevice();
  let finish;
  const started = new Promise(
    begin =>
      void db.transaction(
        () => new Promise(resolve => begin((finish = resolve))),
        { readsJoin: true },
      ),
  );
  await started;
  const written = writeMeta(db, 'cursor', 7);
  expect(await readMeta(db, 'cursor')).toBeNull();
  finish();
  await written;
  expect(await readMeta(db, 'cursor')).toBe(7);
});
