import { randomUUID } from 'node:crypto';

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
      `piece ${coat.sku}, “Coat”, which is in stock at €50.00`,
    );
  }
  expect((await ok(upload(owner, `${changed}\n`))).count).toBe(0);
  expect((await ok(upload(owner, rows('Coat,40'), 'addRepeats=1'))).count).toBe(
    1,
  );
  expect(await stock(owner)).toHaveLength(7);
});

it('adds a look-alike beside its listed twin or a piece entered by hand, and asks about a sold one', async () => {
  const owner = await server.newShop();
  const till = tillOf(owner);
  await till.stock({ title: 'Hat', salePrice: 900 });
  const [, sold] = (await ok(upload(owner, 'Title,Price\nCoat,50\nTee,5')))
    .items;
  await till.sell([sold]);
  const later = 'Title,Price\nCoat,50\nCoat,70\nHat,8\nTee,4';
  expect(await ok(upload(owner, later))).toMatchObject({
    count: 2,
    lookAlikes: [{ row: 5 }],
    problems: [{ row: 5, message: expect.stringContaining(sold.sku) }],
  });
  expect((await ok(upload(owner, later, 'addRows=5'))).items).toMatchObject([
    { title: 'Tee' },
  ]);
});

const deposit = (heading, ...lines) =>
  [`Article;Taille;Prix;${heading}`, ...lines].join('\n');

it.each([
  ['a title', deposit('Qui', 'Trench beige;38;90;Anne', 'Robe;36;45;Anne')],
  [
    'a whole title',
    deposit('Qui', 'Imperméable;38;90;Anne', 'Robe;36;45;Anne'),
  ],
  [
    'a title and its price',
    deposit('Qui', 'Trenhc;38;80;Anne', 'Robe;36;45;Anne'),
  ],
  ['a size', deposit('Qui', 'Trench;40;90;Anne')],
  [
    'the consignor’s heading',
    deposit('Déposant', 'Trench;38;90;Anne', 'Robe;36;45;Anne'),
  ],
])('mending %s doubles nothing', async (_, mended) => {
  const owner = await server.newShop();
  await ok(
    upload(owner, deposit('Qui', 'Trench;38;90;Anne', 'Robe;36;45;Anne')),
  );
  const result = await ok(upload(owner, mended, 'createConsignors=1'));
  expect([result.count, result.lookAlikes[0].row]).toEqual([0, 2]);
  expect((await ok(owner.get('/consignors'))).consignors).toEqual([]);
});

it('adds a new delivery, and each consignor’s own “Réf 1”', async () => {
  const owner = await server.newShop();
  for (const line of [
    '1;Robe;20;Anne',
    '1;Jupe;20;Béa',
    '1;Robe;25;Chloé',
    '2;Sac;20;Anne',
  ]) {
    const text = `Réf;Article;Prix;Déposant\n${line}`;
    expect((await ok(upload(owner, text, 'createConsignors=1'))).count).toBe(1);
  }
});

it('keeps a piece’s date, commission and label, and sells it at that commission', async () => {
  const owner = await server.newShop();
  const text =
    'Réf;Article;Prix;Déposant;Vendeur;Date de dépôt;Commission\nA1;Robe;100;Anne;Léa;03/10/2025;25%\n;Sac;100;Anne;;;';
  await ok(upload(owner, text, 'createConsignors=1&preview=1'));
  expect((await ok(owner.get('/consignors'))).consignors).toEqual([]);
  const { items } = await ok(upload(owner, text, 'createConsignors=1'));
  expect(items).toMatchObject([
    { depositedOn: '2025-10-03', commissionPct: 25, labelPrintedPrice: 10_000 },
    { depositedOn: null, commissionPct: null, labelPrintedPrice: null },
  ]);
  const [line] = (await ok(owner.get('/register-lines'))).registerLines;
  expect(line.seller.name).toBe('Anne');
  const sale = await tillOf(owner).sell(items);
  expect(sale.lines.map(({ commission }) => commission)).toEqual([2500, 4000]);
});

it('counts every attempt of an import that is sent again under its id', async () => {
  const owner = await server.newShop();
  const id = randomUUID();
  await ok(upload(owner, file, `id=${id}`));
  expect(await ok(upload(owner, file, `id=${id}`))).toMatchObject({
    count: 4,
    total: 6500,
  });
  expect((await stock(owner)).map(item => item.importId)).toEqual([
    id,
    id,
    id,
    id,
  ]);
});

const withRefs = (owner, lines, query = '') =>
  ok(
    upload(
      owner,
      ['Réf;Article;Prix;Déposant;Date de dépôt', ...lines].join('\n'),
      `createConsignors=1&${query}`,
    ),
  );

it.each([
  ['7001;Robe soie;50;Anne', '7001;Robe soie;40;Béa'],
  ['7001;Robe;50;Anne', '7001;Robe soie;40;Béa'],
  ['1;Robe soie;50;Anne', '1;Robe soie;40;Béa'],
  [';Robe soie;50;Anne', ';Robe soie;50;Béa'],
  ['1;Robe;50;Anne', '1;Robe;40;Béa'],
  [';Robe;50;Anne', ';Robe;50;Béa'],
  [';Robe;50;Anne', '7001;Robe;50;Béa'],
])('asks whether %s became %s', async (first, second) => {
  const owner = await server.newShop();
  await withRefs(owner, [first]);
  expect(await withRefs(owner, [second])).toMatchObject({
    count: 0,
    lookAlikes: [{ row: 2 }],
  });
  expect((await withRefs(owner, [second], 'addRows=2')).count).toBe(1);
});

it('asks about a row of a mended file whose consignor and price both changed', async () => {
  const owner = await server.newShop();
  await withRefs(owner, [';Jean;20;Anne', ';Robe;50;Anne']);
  expect(
    await withRefs(owner, [';Jean;20;Anne', ';Robe;40;Béa']),
  ).toMatchObject({ count: 0, lookAlikes: [{ row: 3 }] });
});

it('asks nothing of another consignor’s pieces of another price or day', async () => {
  const owner = await server.newShop();
  await withRefs(owner, [';Jean;20;Anne', ';Robe soie;50;Anne;03/10/2025']);
  expect(
    await withRefs(owner, [';Jean;25;Béa', ';Robe soie;50;Béa;04/11/2025']),
  ).toMatchObject({ count: 2, lookAlikes: [] });
});

const typeMarie = (owner, fields = {}) =>
  ok(
    owner.post('/consignors', {
      id: randomUUID(),
      name: 'Marie Martin',
      commissionPct: 40,
      ...fields,
    }),
  );
const numbered = (owner, lines, query = 'createConsignors=1') =>
  ok(
    upload(
      owner,
      ['N° déposant;Déposant;Article;Prix', ...lines].join('\n'),
      query,
    ),
  );
const [dress, bag] = ['12;Marie Martin;Robe;40', '57;Marie Martin;Sac;1200'];

it.each([
  [dress, bag],
  [bag, dress],
])('tells namesakes apart by their numbers: %s, %s', async (...lines) => {
  const owner = await server.newShop();
  const marie = await typeMarie(owner, { number: '12' });
  const { problems } = await numbered(owner, lines, 'preview=1');
  expect(problems[0].message).toContain('the number “57”');
  const { notes } = await numbered(owner, lines);
  expect(notes[0].message).toContain('Another consignor is named');
  expect(await stock(owner, `consignorId=${marie.id}`)).toMatchObject([
    { title: 'Robe' },
  ]);
  expect(await numbered(owner, [...lines, ''])).toMatchObject({
    count: 0,
    problems: [],
  });
  const { consignors } = await ok(owner.get('/consignors'));
  expect(consignors.map(({ number }) => number).sort()).toEqual(['12', '57']);
});

it('tells a namesake from one whom an earlier file numbered', async () => {
  const owner = await server.newShop();
  await numbered(owner, [dress]);
  expect((await numbered(owner, [bag])).newConsignors).toHaveLength(1);
});

it('waits for the owner’s word when one typed by hand has another number', async () => {
  const owner = await server.newShop();
  const { id } = await typeMarie(owner, { number: '12' });
  expect(await numbered(owner, [bag])).toMatchObject({
    count: 0,
    problems: [{ message: expect.stringContaining('no. 12 here, not no. 57') }],
  });
  const { items } = await numbered(owner, [bag], 'mapping=consignorNumber:');
  expect(items).toMatchObject([{ consignorId: id }]);
});

it('gives a newcomer the number that only a later row holds', async () => {
  const owner = await server.newShop();
  expect((await numbered(owner, [';Marie Martin;Jupe;9', bag])).count).toBe(2);
  const { consignors } = await ok(owner.get('/consignors'));
  expect(consignors).toMatchObject([{ number: '57' }]);
});

it.each([
  ['two numbers, neither hers', {}, [dress, bag], [2, 3]],
  [
    'no number beside two',
    { number: '12' },
    [';Marie Martin;Jupe;9', dress, bag],
    [2],
  ],
])('does not guess between namesakes: %s', async (_, fields, lines, rows) => {
  const owner = await server.newShop();
  await typeMarie(owner, fields);
  const { problems } = await numbered(owner, lines);
  expect(problems.map(({ row }) => row)).toEqual(rows);
});
