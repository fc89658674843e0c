import { expect, it } from 'vitest';

import { readStockFile } from './stock-file';

const anne = {
  id: '6f1c1f0e-52f5-4a43-9d57-0c4f0a1b2c3d',
  name: 'Anne Mérel',
  email: 'anne@example.com',
};
const read = (lines, options?) =>
  readStockFile(Buffer.from(lines.join('\n')), [anne], options);

it('reads English and French headings alike', async () => {
  const english = await read([
    'Item name,Brand,Size,Condition,Cost,Price (€),Qty,SKU,Consignor',
    'Coat,Sézane,38,Very good,40,"1,250.50",2,\'0042,anne@example.com',
  ]);
  const french = await read([
    'Désignation;Marque;Taille;État;Prix d’achat;Prix de vente TTC;Qté;Réf.;Déposant',
    'Coat;Sézane;38;Très bon état;40,00 €;1 250,50 €;2;0042;ANNE MEREL',
  ]);
  expect(french.rows).toEqual(english.rows);
  expect(english.rows).toMatchObject([
    {
      quantity: 2,
      fields: {
        brand: 'Sézane',
        size: '38',
        condition: 'very_good',
        purchasePrice: 4000,
        salePrice: 125050,
        code: '0042',
        consignorId: anne.id,
      },
    },
  ]);
});

it('makes each Shopify variant a piece', async () => {
  const { rows, problems, notes } = await read([
    'Handle,Title,Vendor,Option1 Name,Option1 Value,Option2 Name,Option2 Value,Variant Price',
    'top,Top,Acme,Color,Red,Size,S,10',
    'top,,,,Blue,,M,12',
    'top,,,,,,,',
    'hat,Hat,Acme,Title,Default Title,,,5',
    'lost,,,,Red,,,5',
  ]);
  expect(
    rows.map(({ fields }) => [fields.title, fields.brand, fields.size]),
  ).toEqual([
    ['Top, Red', 'Acme', 'S'],
    ['Top, Blue', 'Acme', 'M'],
    ['Hat', 'Acme', ''],
  ]);
  expect(notes).toMatchObject([{ row: 1 }, { row: 4 }]);
  expect(problems).toEqual([{ row: 6, message: 'It has no title.' }]);
});

it('leaves out every variant of an archived Shopify product', async () => {
  const { rows, problems } = await read([
    'Handle,Title,Option1 Name,Option1 Value,Variant Price,Status',
    'top,Top,Size,S,10,archived',
    'top,,,M,12,',
  ]);
  expect([rows, problems]).toMatchObject([[], [{ row: 2 }, { row: 3 }]]);
});

it.each([
  [',5', 'no title'],
  ['Coat,', 'no sale price'],
  ['Coat,ask', '“ask” is not an amount'],
  ['Coat,-5', 'Sale price: Cannot be below 0'],
  ['Coat,5,0', 'quantity is 0'],
  ['Coat,5,1.5', 'whole number'],
  ['Coat,5,1,3.76E+12', 'shortened its code'],
  ['Coat,5,1,,Bob', 'No consignor is named “Bob”'],
  ['Coat,5,1,,,Vendu', 'status is “Vendu”'],
  ['Coat,5,50,1,,,In stock', 'more cells'],
  ['Coat,5,1,,,Récupéré', 'status is “Récupéré”'],
  ['Total,500', 'a total'],
  ['TOTAL (2 articles),500', 'a total'],
])('lists the row %j with its cause', async (line, cause) => {
  const { rows, problems } = await read([
    'Title,Price,Quantity,Barcode,Consignor,Status',
    'Hat,5',
    line,
  ]);
  expect(rows).toHaveLength(1);
  expect(problems).toEqual([
    { row: 3, message: expect.stringContaining(cause) },
  ]);
});

it('asks for columns that it cannot guess, and takes the answer', async () => {
  const lines = ['Ding;Preis', 'Mantel;5'];
  const guessed = await read(lines);
  expect(guessed.problems[0].message).toContain('“Title” or “Sale price”');
  expect(guessed.columns.samples).toEqual(['Mantel', '5']);
  const { rows } = await read(lines, { mapping: 'title:0,salePrice:1' });
  expect(rows).toMatchObject([{ fields: { title: 'Mantel', salePrice: 500 } }]);
  await expect(read(lines, { mapping: 'title:9' })).rejects.toThrow(
    'does not fit',
  );
});

const titles = ({ rows }) => rows.map(({ fields }) => fields.title);

it.each([
  ['Sold?', 'FALSE', 'TRUE'],
  ['Vendu', 'non', 'x'],
  ['Date de vente', '', '03/01/2027'],
  ['État', 'Bon', 'Vendu'],
])('leaves out what the column %s marks as sold', async (heading, no, yes) => {
  const file = await read([
    `Article;Prix;${heading}`,
    `Total look Maje;10;${no}`,
    `Sac;20;${yes}`,
  ]);
  expect(titles(file)).toEqual(['Total look Maje']);
  expect(file.problems).toEqual([
    { row: 3, message: expect.stringContaining(`“${yes}”`) },
  ]);
});

it('says when it puts a piece of unknown status on sale', async () => {
  const { notes } = await read([
    'Article;Prix;Statut;Déposant',
    'Robe;10;En vente',
    'Sac;20;Pressing',
  ]);
  expect(notes).toEqual([
    { row: 3, message: expect.stringContaining('“Pressing” is not known') },
  ]);
});

it('finds the consignor’s column, or says that the pieces become the shop’s', async () => {
  const under = heading =>
    read([`Article;Prix;${heading}`, 'Robe;10;Anne Mérel']);
  expect(await under('Nom du déposant')).toMatchObject({
    rows: [{ fields: { consignorId: anne.id } }],
    notes: [],
  });
  expect((await under('Qui')).notes).toEqual([
    { row: 1, message: expect.stringContaining('the shop’s own') },
  ]);
});

it('refuses a size that the spreadsheet turned into a date', async () => {
  const sizes = ['10/12', '6-9 mois', '10-Dec', '06-août', '10/12/2026'];
  const file = await read([
    'Title;Price;Size',
    ...sizes.map(size => `Top;5;${size}`),
  ]);
  expect(file.rows.map(({ fields }) => fields.size)).toEqual(sizes.slice(0, 2));
  expect(file.problems.map(({ row }) => row)).toEqual([4, 5, 6]);
});

it('lists the pieces at the top of a file without headings', async () => {
  const file = await read(
    ['Mon stock', 'Robe;12,50', 'Sac;30;cuir', 'Pull;8'],
    {
      mapping: 'title:0,salePrice:1',
    },
  );
  expect(titles(file)).toEqual(['Pull']);
  expect(file.problems.map(({ row }) => row)).toEqual([2, 3]);
});
