import { writeOds } from 'hucre/ods';
import { writeXlsx } from 'hucre/xlsx';
import { expect, it } from 'vitest';

import { ok, testServer } from '../../../test/test-server';

const server = testServer();
const preview = (owner, bytes, query = '', path = '/items/import') =>
  owner.post(
    `${path}?preview=1&createConsignors=1&${query}`,
    Buffer.from(bytes),
    {
      'content-type': 'text/csv',
    },
  );

const sheets = [
  { name: 'Vide', rows: [] },
  {
    name: 'Déposants',
    rows: [
      ['Nom', 'Téléphone', 'Solde'],
      ['Anne', 612345678, 12.345],
    ],
  },
  {
    name: 'Articles',
    rows: [
      ['Mon stock'],
      [
        'Article',
        'Prix',
        'EAN',
        'Déposant',
        'Date de dépôt',
        'Commission',
        'Vendu',
      ],
      [
        'Robe "été", longue',
        19.99,
        3760001234567,
        'Anne',
        new Date('2025-02-01'),
        0.35,
        false,
      ],
      ['Sac', 30, null, 'Anne', null, null, true],
      ['Pull', 8, 1234567890123456e3, null, null, null, false],
    ],
  },
];

it.each([
  ['.xlsx', writeXlsx],
  ['.ods', writeOds],
])('reads the fitting sheet of an %s workbook', async (_, write) => {
  const owner = await server.newShop();
  const bytes = await write({ sheets });
  expect(await ok(preview(owner, bytes))).toMatchObject({
    items: [
      {
        title: 'Robe "été", longue',
        salePrice: 1999,
        code: '3760001234567',
        depositedOn: '2025-02-01',
        commissionPct: 35,
      },
    ],
    problems: [
      { row: 4 },
      { row: 5, message: expect.stringContaining('shortened') },
    ],
    columns: { sheet: 1, encoding: null },
  });
  expect(
    await ok(preview(owner, bytes, '', '/consignors/import')),
  ).toMatchObject({
    consignors: [{ name: 'Anne', phone: '0612345678', openingBalance: 1235 }],
  });
  expect((await ok(preview(owner, bytes, 'sheet=0'))).count).toBe(0);
});

it('reads merged cells and padded numbers as they show', async () => {
  const rows = [
    ['Déposant', 'Article', 'Prix', 'Réf'],
    ['Anne', 'Robe', 5, 42],
    [null, 'Sac', 6],
  ];
  const merges = [{ startRow: 1, endRow: 2, startCol: 0, endCol: 0 }];
  const cells = new Map([['1,3', { value: 42, style: { numFmt: '00000' } }]]);
  const bytes = await writeXlsx({
    sheets: [{ name: 'Stock', rows, merges, cells }],
  });
  expect(await ok(preview(await server.newShop(), bytes))).toMatchObject({
    consigned: 2,
    items: [{ code: '00042' }, {}],
  });
});

it('names the fault of a workbook that it cannot read', async () => {
  const owner = await server.newShop();
  const rows = Array.from({ length: 500 }, (_, at) => [
    `${at}${'x'.repeat(30_000)}`,
  ]);
  for (const [bytes, fault] of [
    [(await writeXlsx({ sheets })).slice(0, 900), 'is damaged'],
    [Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'old .xls'],
    [
      await writeXlsx({ sheets: [{ name: 'Long', rows }] }),
      '12 MB once unpacked',
    ],
  ])
    expect((await preview(owner, bytes)).body.error.message).toContain(fault);
});

it('remembers Excel’s encoding for the shop, and still reads UTF-8', async () => {
  const owner = await server.newShop();
  const text = 'Désignation;Prix\nÉcharpe;5';
  const excel = Buffer.from(text, 'latin1');
  expect((await preview(owner, excel)).body.error.code).toBe('file_encoding');
  for (const [bytes, query] of [
    [excel, 'encoding=windows-1252'],
    [excel],
    [text],
  ])
    expect((await ok(preview(owner, bytes, query))).items).toMatchObject([
      { title: 'Écharpe' },
    ]);
  expect((await preview(await server.newShop(), excel)).status).toBe(400);
});
