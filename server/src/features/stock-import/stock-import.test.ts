import { expect, it } from 'vitest';

import { ok, testServer } from '../../../test/test-server';
import { tillOf } from '../../../test/till';

const server = testServer();
const upload = (owner, text, query = '') =>
  owner.post(`/items/import?${query}`, Buffer.from(text), {
    'content-type': 'text/csv',
  });
const stock = async (owner, query = '') =>
  (await ok(owner.get(`/items?limit=1000&${query}`))).items;
const file =
  'Title,Price,Qty,Barcode\nCoat,50,1,A-1\nTee,5,2,\nTee,5,1,\nHat,ask,1,\n';

it('previews without saving, then makes pieces with register lines', async () => {
  const owner = await server.newShop();
  const preview = await ok(upload(owner, file, 'preview=1'));
  expect(preview).toMatchObject({
    count: 4,
    total: 6500,
    problems: [{ row: 5 }],
  });
  expect(await stock(owner)).toEqual([]);
  expect((await ok(upload(owner, file))).items).toHaveLength(4);
  expect(await stock(owner, 'q=A-1')).toMatchObject([{ title: 'Coat' }]);
  expect((await ok(owner.get('/register-lines'))).registerLines).toHaveLength(
    4,
  );
});

it('never doubles the stock with the same file, even at once or mapped anew', async () => {
  const owner = await server.newShop();
  await Promise.all([ok(upload(owner, file)), ok(upload(owner, file))]);
  for (const query of ['', 'mapping=code:', 'addRepeats=1']) {
    expect(await ok(upload(owner, file, query))).toMatchObject({
      items: [],
      alreadyImported: 4,
    });
  }
  expect(await stock(owner)).toHaveLength(4);
});

it('adds only the mended row of a file saved again, unless told otherwise', async () => {
  const owner = await server.newShop();
  await ok(upload(owner, file));
  const mended = file.replace('ask', '9').replaceAll(',', ';');
  expect(await ok(upload(owner, mended))).toMatchObject({
    items: [{ title: 'Hat' }],
    repeatedRows: [2, 3, 4],
  });
  expect((await ok(upload(owner, mended, 'addRepeats=1'))).count).toBe(4);
});

it('imports nothing beyond the plan, and a long file in pages', async () => {
  const owner = await server.newShop();
  const long = `Title,Price\n${'Tee,5\n'.repeat(450)}`;
  expect((await upload(owner, long)).body.error.code).toBe('plan_limit');
  expect(await stock(owner)).toEqual([]);
  await ok(owner.patch('/shop', { plan: 'starter' }));
  const { items, count } = await ok(upload(owner, long, 'limit=3'));
  expect([items.length, count]).toEqual([3, 450]);
  expect(await ok(owner.get('/register-lines/check'))).toEqual({
    entries: 450,
    brokenAt: null,
  });
});

it('leaves out a row that carries the SKU of one of the shop’s pieces', async () => {
  const owner = await server.newShop();
  const [{ sku }] = (await ok(upload(owner, 'Title,Price\nCoat,50'))).items;
  expect(
    await ok(upload(owner, `SKU,Title,Price\n${sku},Coat,50\n7,Hat,5`)),
  ).toMatchObject({
    items: [{ title: 'Hat' }],
    problems: [{ row: 2, message: expect.stringContaining(sku) }],
  });
});

it('makes no second piece of a row that was repriced or mended, and says why', async () => {
  const owner = await server.newShop();
  const rows = (...lines) =>
    ['Title,Price,Qty,Condition,Barcode', ...lines].join('\n');
  const [coat] = (
    await ok(
      upload(owner, rows('Coat,50', 'Tee,5,2', 'Hat,9,,nice', 'Bga,8,,,B1')),
    )
  ).items;
  const changed = rows('Coat,40', 'Tee,4,3', 'Hat,9,,good', 'Bag,8,,,B1');
  for (const query of ['preview=1', '']) {
    const result = await ok(upload(owner, changed, query));
    expect(result).toMatchObject({
      items: [{ title: 'Tee', salePrice: 400 }],
      repeatedRows: [2, 3, 4, 5],
    });
    expect(result.problems[0].message).toContain(
      `piece ${coat.sku} from an earlier file, in stock at €50.00`,
    );
  }
  expect((await ok(upload(owner, `${changed}\n`))).count).toBe(0);
  expect((await ok(upload(owner, rows('Coat,40'), 'addRepeats=1'))).count).toBe(
    1,
  );
  expect(await stock(owner)).toHaveLength(7);
});

it('adds a look-alike beside its listed twin, a piece entered by hand, or one that has sold', async () => {
  const owner = await server.newShop();
  const till = tillOf(owner);
  await till.stock({ title: 'Hat', salePrice: 900 });
  const [, sold] = (await ok(upload(owner, 'Title,Price\nCoat,50\nTee,5')))
    .items;
  await till.sell([sold]);
  expect(
    await ok(upload(owner, 'Title,Price\nCoat,50\nCoat,70\nHat,8\nTee,4')),
  ).toMatchObject({
    count: 3,
    problems: [],
    notes: [{ row: 5, message: expect.stringContaining(sold.sku) }],
  });
});
