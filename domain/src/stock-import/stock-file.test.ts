import { expect, it } from 'vitest';

import { textFile } from '../../test/text-file';
import { reportOn } from '../csv/records';

import { readStockFile } from './stock-file';

const anne = {
  id: '6f1c1f0e-52f5-4a43-9d57-0c4f0a1b2c3d',
  name: 'Anne Mérel',
  number: '12',
  email: 'anne@example.com',
  commissionPct: 40,
};
const newcomer = (name, number) => ({
  ...anne,
  id: `new ${name} ${number}`.trim(),
  name,
  number,
});

async function read(lines, options?) {
  const file = await readStockFile(
    textFile(lines),
    { known: [anne], newcomer, isNumberedByFile: () => true },
    { today: '2027-01-06', isOwner: true, ...options },
  );
  return { ...file, ...reportOn(file) };
}

const worth = ({ rows }) => [
  rows.reduce((sum, row) => sum + row.quantity, 0),
  rows.reduce((sum, row) => sum + row.quantity * row.salePrice, 0),
];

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
      brand: 'Sézane',
      size: '38',
      condition: 'very_good',
      purchasePrice: 4000,
      salePrice: 125050,
      code: '0042',
      consignorId: anne.id,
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
  expect(rows.map(row => [row.title, row.brand, row.size])).toEqual([
    ['Top, Red', 'Acme', 'S'],
    ['Top, Blue', 'Acme', 'M'],
    ['Hat', 'Acme', ''],
  ]);
  expect(notes).toMatchObject([{ row: 1 }, { row: 4 }]);
  expect(problems).toMatchObject([{ row: 6, message: 'It has no title.' }]);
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
  ['Coat,-5', 'cannot be below 0'],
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
  expect(problems).toMatchObject([
    { row: 3, message: expect.stringContaining(cause) },
  ]);
});

it('asks for columns that it cannot guess, and takes the answer', async () => {
  const lines = ['Ding;Preis', 'Mantel;5'];
  const guessed = await read(lines);
  expect(guessed.problems[0].message).toContain('“Title” or “Sale price”');
  expect(guessed.columns.samples).toEqual(['Mantel', '5']);
  const { rows } = await read(lines, { mapping: 'title:0,salePrice:1' });
  expect(rows).toMatchObject([{ title: 'Mantel', salePrice: 500 }]);
  await expect(read(lines, { mapping: 'title:9' })).rejects.toThrow(
    'does not fit',
  );
});

const titles = ({ rows }) => rows.map(row => row.title);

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
  expect(file.problems).toMatchObject([
    { row: 3, message: expect.stringContaining(`“${yes}”`) },
  ]);
});

it('puts a piece of unknown status on sale only when told to', async () => {
  const lines = ['Article;Prix;Statut', 'Robe;10;En vente', 'Sac;20;Pressing'];
  expect((await read(lines)).problems).toMatchObject([
    { row: 3, message: expect.stringContaining('“Pressing” is not known') },
  ]);
  expect(titles(await read(lines, { anyStatus: true }))).toEqual([
    'Robe',
    'Sac',
  ]);
});

it.each(['Payé', 'Réglé', 'Sorti', 'Retirée'])(
  'never puts on sale a piece that is %s',
  async status => {
    const file = await read(['Article;Prix;Statut', `Sac;20;${status}`], {
      anyStatus: true,
    });
    expect(file.rows).toEqual([]);
  },
);

it('finds the consignor’s column, or says that the pieces become the shop’s', async () => {
  const under = heading =>
    read([`Article;Prix;${heading}`, 'Robe;10;Anne Mérel']);
  expect(await under('Nom du déposant')).toMatchObject({
    rows: [{ consignorId: anne.id }],
    notes: [],
  });
  expect((await under('Qui')).notes).toMatchObject([
    { row: 1, message: expect.stringContaining('the shop’s own') },
  ]);
});

it('refuses a size that the spreadsheet turned into a date', async () => {
  const sizes = ['10/12', '6-9 mois', '10-Dec', '06-août', '10/12/2026'];
  const file = await read([
    'Title;Price;Size',
    ...sizes.map(size => `Top;5;${size}`),
  ]);
  expect(file.rows.map(row => row.size)).toEqual(sizes.slice(0, 2));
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

// The rows are made up. The headings are those of each program's export.
it.each([
  [
    'Square',
    [
      'Token,Item Name,Variation Name,SKU,Categories,GTIN,Price,Archived,Default Unit Cost,Current Quantity Rue Haute,New Quantity Rue Haute,Tax - TVA (20%)',
      'A1,Trench,Regular,T-1,Manteaux,,90.00,N,30.00,1,,Y',
      'A2,Robe,Regular,R-1,Robes,,45.00,N,10.00,0,,Y',
      'A3,Chaussettes,38,C-38,Accessoires,,5.00,N,1.00,3,,Y',
      'A4,Pull,Regular,P-1,Pulls,,30.00,Y,8.00,1,,Y',
    ],
    [4, 10_500],
  ],
  [
    'SumUp',
    [
      'Item name,Variations,Option set 1,Price,On sale in Online Store?,Regular price (before sale),Track inventory? (Yes/No),Quantity,Low stock threshold,SKU,Barcode',
      'Jean,,,,No,,,,,,',
      ',38,,20.00,,,Yes,2,1,J38,',
      ',40,,20.00,,,Yes,0,1,J40,',
    ],
    [2, 4000],
  ],
  [
    'Loyverse',
    [
      'Handle,SKU,Name,Option 1 name,Option 1 value,Cost,Track stock,Available for sale [Shop],Price [Shop],In stock [Shop],Low stock [Shop]',
      'tee,1,Tee,Size,S,2,Y,Y,8.00,2.000000,1',
      'tee,2,,,M,2,Y,Y,9.00,1,1',
      'hat,3,Hat,,,2,Y,N,5.00,1,',
    ],
    [3, 2500],
  ],
  [
    'WooCommerce',
    [
      'Type,UGS,Nom,Publié,Description,En stock ?,Stock,Tarif promo,Tarif régulier',
      'simple,A,Robe,1,Longue,1,3,,10',
      'simple,B,Jupe,1,Courte,1,,15,20',
      'simple,C,Sac,1,Cuir,0,,,50',
    ],
    [4, 4500],
  ],
  [
    'PrestaShop',
    [
      'Product ID;Active (0/1);Name *;Price tax excluded;Price tax included;Reference #;Quantity;Description',
      '1;1;Lampe;20,00;24,00;L1;2;Laiton',
      '2;0;Vase;10,00;12,00;V1;1;Verre',
    ],
    [2, 4800],
  ],
])('reads an export of %s unaided', async (_, lines, expected) => {
  expect(worth(await read(lines))).toEqual(expected);
});

it('reads a shop’s own deposit sheet, and names what it leaves unread', async () => {
  const lines = [
    'Nom;Article;Marque;Prix;Date de dépôt;Rendu le;Couleur;Vide',
    'Déposante Une;Trench;Burberry;90;03/10/2026;;Beige',
    'Déposante Une;Jupe;Maje;30;03/10/2026;12/12/2026',
    'Déposante Deux;Robe d’été;Sézane;45,50;02/11/2026;',
  ];
  const offered = await read(lines);
  expect([offered.rows.length, offered.newConsignors.size]).toEqual([0, 2]);
  const file = await read(lines, { createConsignors: true });
  expect(file.rows).toMatchObject([
    {
      title: 'Trench',
      consignorId: 'new Déposante Une',
      depositedOn: '2026-10-03',
    },
    {
      salePrice: 4550,
      consignorId: 'new Déposante Deux',
      depositedOn: '2026-11-02',
    },
  ]);
  expect(file.columns.unread).toEqual([6]);
});

it('takes “Nom” for the title when the articles are codes', async () => {
  expect((await read(['Article;Nom;Prix', 'A12;Robe;5'])).rows).toMatchObject([
    { title: 'Robe', code: 'A12', consignorId: null },
  ]);
});

it.each([
  ['Déposant', 'MEREL Anne'],
  ['Déposant', '012'],
  ['N° déposant', '12'],
  ['Nom;Prénom', 'Mérel;Anne'],
  ['N° déposant;Nom', '12;Mérel'],
  ['Déposant;Vendeur', 'Anne Mérel;Léa'],
])('finds the consignor under %s: %s', async (heading, cells) => {
  const { rows } = await read([`Article;Prix;${heading}`, `Robe;10;${cells}`]);
  expect(rows).toMatchObject([{ consignorId: anne.id, sellerName: '' }]);
});

it.each([
  ['Commission', ['40', '40', '35'], [40, 40, 35]],
  ['Commission', ['0.4', '', '35 %'], [40, null, 35]],
  ['% déposant', ['60', '50', '62,5'], [40, 50, 37.5]],
  ['Commission', ['40', '20', '12'], [null, null, null]],
  ['Commission (€)', ['40', '40', '35'], [null, null, null]],
])(
  'reads rates under %s, and never amounts: %j',
  async (heading, cells, rates) => {
    const { rows } = await read([
      `Article;Prix;${heading};Déposant`,
      ...[100, 50, 30].map(
        (price, at) => `Robe;${price};${cells[at]};Anne Mérel`,
      ),
    ]);
    expect(rows.map(row => row.commissionPct)).toEqual(rates);
  },
);

const priced = (heading, pairs, options?) =>
  read(
    [
      `Déposant;Désignation;Prix;${heading}`,
      ...pairs
        .split(' ')
        .map(pair => `Anne Mérel;Robe;${pair.replace('/', ';')}`),
    ],
    options,
  );
const ratesOf = ({ rows }) => rows.map(row => row.commissionPct);

it.each([
  ['Part déposant', '50/30 100/70 20/10 20/10 50/30'],
  ['Part déposant', '30/18 30/18'],
  ['Part déposant', '45/30 70/40 85/50'],
  ['Commission', '50/20 100/30 20/10 20/10 50/20'],
  ['Commission', '30/12 30/12'],
  ['Commission', '99/40 49/20'],
  ['Commission', '80/40'],
])('says that %s may hold euros in %s', async (heading, pairs) => {
  const file = await priced(heading, pairs);
  expect(ratesOf(file)).toEqual(pairs.split(' ').map(() => null));
  expect(file.notes).toMatchObject([
    { row: 1, message: expect.stringContaining(`“${heading}” is not read`) },
  ]);
});

it('finds euros in a column that starts far down the file', async () => {
  const file = await priced('Commission', `${'50/ '.repeat(150)}30/12 45/18`);
  expect(ratesOf(file).slice(-2)).toEqual([null, null]);
});

it.each([
  ['Commission', '50/40 100/50 20/40', [40, 50, 40]],
  ['Commission', '20/40 25/50 20/40', [40, 50, 40]],
  ['Commission', '100/40 100/50 100/40', [40, 50, 40]],
  ['Commission', '1200/40 900/50 1000/40', [40, 50, 40]],
  ['Commission', '30/0,3 40/0,4 50/0,5', [30, 40, 50]],
  ['Commission', '95/38 190/38 600/38', [38, 38, 38]],
  ['Part déposant', '30/60 30/60', [40, 40]],
])('reads %s as rates in %s', async (heading, pairs, rates) => {
  const file = await priced(heading, pairs);
  expect([ratesOf(file), file.notes]).toEqual([rates, []]);
});

it.each(['50/40 100/50 80/40', '90/40 120/50 90/40', '100/40 200/50 100/40'])(
  'says so when it reads rates that would make sense as euros: %s',
  async pairs => {
    const file = await priced('Commission', pairs);
    expect(ratesOf(file)).toEqual([40, 50, 40]);
    expect(file.notes[0].message).toContain('is read as percentages');
  },
);

it('takes the user’s word that a column holds rates', async () => {
  const file = await priced('Commission', '80/40', { mapping: 'commission:3' });
  expect([ratesOf(file), file.notes]).toEqual([[40], []]);
});

it('lets only the owner lower a piece’s commission', async () => {
  const lines = [
    'Article;Prix;Commission %;Déposant',
    'Robe;10;0;12',
    'Sac;10;50;12',
  ];
  expect(titles(await read(lines, { isOwner: false }))).toEqual(['Sac']);
});

it('asks which way round an English date is', async () => {
  const lines = ['Title,Price,Date received', 'Coat,5,03/10/2026'];
  expect((await read(lines)).problems[0].message).toContain('order of dates');
  expect((await read(lines, { dateOrder: 'month-first' })).rows).toMatchObject([
    { depositedOn: '2026-03-10' },
  ]);
});

it('reads a code that was saved as a number with decimals', async () => {
  const codes = ['3760001234567.0', '4521,00', '12.10'];
  const { rows } = await read([
    'Article;Prix;Réf',
    ...codes.map(code => `Robe;10;${code}`),
  ]);
  expect(rows.map(row => row.code)).toEqual(['3760001234567', '4521', '12.10']);
});
