import { newItem } from '@consign/domain/items/drafts';

import { createLocalDb } from '@app/db/database';
import { migrate } from '@app/db/migrations';
import { countRecords, readRecords } from '@app/db/record-source';
import { storeItems } from '@app/db/store-records';
import { labelLists } from '@app/features/labels/label-lists';

import { nodeSqlite } from '../../../test/node-sqlite';

import { stockSource, suggestedPrice, usedValues } from './stock-queries';

async function deviceWith(...pieces) {
  const db = createLocalDb(nodeSqlite());
  await migrate(db);
  const items = pieces.map((fields, index) => ({
    ...newItem(
      { id: `id${index}`, title: `Piece ${index}`, salePrice: 2000 },
      { shopId: 'shop', sku: `900${index}`, now: '2027-01-10T12:00:00.000Z' },
    ),
    ...fields,
  }));
  await storeItems(db, items);
  return db;
}

const titles = async (db, source, limit = 10, offset = 0) =>
  (await readRecords(db, source, limit, offset)).map(item => item.title);

test('filters combine, and days are the shop’s', async () => {
  const db = await deviceWith(
    {
      title: 'Coat',
      brand: 'Sézane',
      size: 'M',
      createdAt: '2027-01-31T23:30:00.000Z',
    },
    { title: 'Hat', brand: 'SEZANE', consignorId: 'anne', code: 'A-1' },
    { title: 'Bag', brand: 'Chloé', size: 'M', status: 'sold' },
  );
  const found = (filters, text = '') =>
    titles(db, stockSource(filters, text, 'Europe/Paris'));
  expect(await found({})).toEqual(['Coat', 'Hat']);
  expect(await found({ status: 'all', size: 'M' })).toEqual(['Coat', 'Bag']);
  expect(await found({ brand: 'sezane', consignorId: 'anne' })).toEqual([
    'Hat',
  ]);
  expect(await found({ from: '2027-02-01' })).toEqual(['Coat']);
  expect(await found({ to: '2027-01-31' })).toEqual(['Hat']);
  expect(await found({ status: 'nonsense', from: 'soon' }, 'co sez')).toEqual([
    'Coat',
  ]);
  expect(await found({}, 'A-1')).toEqual(['Hat']);
  expect(await found({}, '"*')).toEqual([]);
  expect(await usedValues(db, 'brand')).toHaveLength(2);
  expect(await usedValues(db, 'size')).toEqual(['M']);
});

test('an imported piece is dated by its deposit', async () => {
  const db = await deviceWith(
    { title: 'Old', depositedOn: '2026-03-01' },
    { title: 'Recent', depositedOn: '2027-01-02' },
    { title: 'Undated' },
  );
  const found = filters => titles(db, stockSource(filters, '', 'Europe/Paris'));
  expect(await found({ to: '2026-03-01' })).toEqual(['Old']);
  expect(await found({ from: '2027-01-02' })).toEqual(['Undated', 'Recent']);
  expect(await found({ from: '2026-03-02', to: '2027-01-09' })).toEqual([
    'Recent',
  ]);
});

test('pages follow each other without a gap or a repeat', async () => {
  const db = await deviceWith(...Array(7).fill({}));
  const source = stockSource({}, '', 'UTC');
  const pages = await Promise.all(
    [0, 3, 6].map(offset => titles(db, source, 3, offset)),
  );
  expect(pages.flat()).toEqual([6, 5, 4, 3, 2, 1, 0].map(n => `Piece ${n}`));
  expect(await countRecords(db, source)).toBe(7);
});

test('only pieces on sale are listed for a label, through their own index', async () => {
  const db = await deviceWith(
    { title: 'Lowered', labelPrintedPrice: 2500 },
    { title: 'New' },
    { labelPrintedPrice: 2000 },
    { labelPrintedPrice: 2500, status: 'sold' },
  );
  expect(await titles(db, labelLists.changed)).toEqual(['Lowered']);
  expect(await titles(db, labelLists.unprinted)).toEqual(['New']);
  const plan = await db.all(
    `EXPLAIN QUERY PLAN SELECT n FROM items WHERE ${labelLists.changed.where}`,
  );
  expect(JSON.stringify(plan)).toContain('items_reprint');
});

test('a suggestion needs three sales of a named brand, and leaves refunds out', async () => {
  const sold = (brand, soldPrice) => ({
    brand,
    soldPrice,
    status: 'sold',
    condition: 'good',
  });
  const db = await deviceWith(
    ...[1000, 1200, 1500, 2000].flatMap(price => [
      sold('Sézane', price),
      sold('', price),
    ]),
    { brand: 'Sézane', condition: 'good' },
  );
  expect(await suggestedPrice(db, 'SEZANE', 'good')).toBe(1350);
  expect(await suggestedPrice(db, 'Sézane', 'fair')).toBeNull();
  expect(await suggestedPrice(db, '', 'good')).toBeNull();
});
