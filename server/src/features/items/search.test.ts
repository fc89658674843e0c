import { randomUUID as uuid } from 'node:crypto';

import { beforeAll, expect, test } from 'vitest';

import {
  searchClause,
  searchItems,
  selectItems,
} from '../../../../app/src/db/items';
import { reindexItems } from '../../../../app/src/db/store-records';
import { newDevice } from '../../../test/sync-devices';
import { ok, testServer } from '../../../test/test-server';

import { reindexSearchWords } from './reindex';

const server = testServer();
let owner;
let device;

beforeAll(async () => {
  owner = await server.newShop();
  const consignor = async name =>
    (
      await ok(
        owner.post('/consignors', {
          id: uuid(),
          name,
          email: '',
          commissionPct: 40,
        }),
      )
    ).id;
  const anne = await consignor('Anne-Sophie Lefèvre');
  const robert = await consignor('Robert Petit');
  const items = [
    { title: 'Boucles d’oreilles', code: '036000291452' },
    { title: 'Jean', code: 'AB-1042' },
    { title: 'T-shirt', brand: 'H&M', consignorId: anne },
    { title: 'Robe noire', consignorId: anne },
    { title: 'Robe rouge', sku: '77001234' },
    { title: 'Veste', consignorId: robert },
  ].map(piece => ({ id: uuid(), salePrice: 1000, ...piece }));
  await ok(owner.put('/items', { items }));
  device = await newDevice(owner);
  await device.sync();
});

async function expectFound(typed: string, titles: string[]) {
  const [clause, ...params] = searchClause(typed);
  for (const items of [
    (await ok(owner.get(`/items?q=${encodeURIComponent(typed)}`))).items,
    await searchItems(device.db, typed),
    await selectItems(device.db, `WHERE ${clause}`, params),
  ])
    expect(items.map(item => item.title).sort()).toEqual(titles);
}

test.each([
  ['oreilles', ['Boucles d’oreilles']],
  ['jeans', ['Jean']],
  ['tshirt hm', ['T-shirt']],
  ['robes', ['Robe noire', 'Robe rouge']],
  ['robe', ['Robe noire', 'Robe rouge']],
  ['lefev', ['Robe noire', 'T-shirt']],
  ['sophie robe', ['Robe noire']],
  ['robert', ['Veste']],
  ['77001', ['Robe rouge']],
  ['ab-10', ['Jean']],
  ['ab-1042', ['Jean']],
  ['0036000291452', ['Boucles d’oreilles']],
  ['%', []],
  ['" NEAR(*', []],
])('the server, the till and Stock all find %j', expectFound);

test('the till lists a whole code, then words, then starts of codes, each piece once', async () => {
  const shop = await server.newShop();
  for (const piece of [
    { title: 'Label 5012', code: '5012' },
    { title: 'Older 5012' },
    { title: 'Newer 5012', code: '50129' },
    { title: 'Start', code: '50121' },
  ]) {
    const items = [{ id: uuid(), salePrice: 1000, ...piece }];
    await ok(shop.put('/items', { items }));
  }
  const till = await newDevice(shop);
  await till.sync();
  const inOrder = ['Label 5012', 'Newer 5012', 'Older 5012', 'Start'];
  for (const limit of [1, 3, 4, 50]) {
    const found = await searchItems(till.db, '5012', { limit });
    expect(found.map(item => item.title)).toEqual(inOrder.slice(0, limit));
  }
});

test('pieces indexed by an earlier release get the new words', async () => {
  const { db } = server.ctx;
  const words = ' boucles doreilles';
  await db
    .updateTable('items')
    .set({ words })
    .where('title', 'like', 'Boucles%')
    .execute();
  await db.deleteFrom('itemWords').where('word', '=', 'oreilles').execute();
  await db
    .insertInto('shopsToReindex')
    .values({ shopId: owner.shop.id, afterSku: '' })
    .execute();
  await device.db.run('DELETE FROM item_words');
  await expectFound('oreilles', []);

  await reindexSearchWords(server.ctx);
  await reindexItems(device.db);
  await expectFound('oreilles', ['Boucles d’oreilles']);
  expect(await db.selectFrom('shopsToReindex').selectAll().execute()).toEqual(
    [],
  );
});
