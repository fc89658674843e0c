import { emptyChain, nextLink } from '@consign/domain/chain/hash-chain';
import { newItem } from '@consign/domain/items/drafts';
import {
  correctionLine,
  entryLine,
  hashedText,
} from '@consign/domain/police-register/lines';

import { createLocalDb } from '@app/db/database';
import { migrate } from '@app/db/migrations';
import { readRecords } from '@app/db/record-source';
import {
  storeConsignors,
  storeItems,
  storeRegisterLines,
} from '@app/db/store-records';
import { wholeBytes } from '@app/device/file-to-save';

import { nodeSqlite } from '../../../test/node-sqlite';

import { completionsFor } from './consignor-lines';
import { exportRegister } from './export-register';
import { checkHeldChain, indexLines, linesMatching } from './register-queries';

const shop = { language: 'fr', timeZone: 'Europe/Paris' };

const pieceOf = (day: number) =>
  newItem(
    {
      id: `id${day}`,
      title: 'Manteau',
      condition: 'very_good',
      salePrice: 5000,
      purchasePrice: 1250,
    },
    {
      shopId: 'shop',
      sku: `900${day}`,
      now: `2027-01-0${day}T23:30:00.000Z`,
    },
  );
const lineOf = (day: number) => entryLine(pieceOf(day));

/** Three numbered lines, and one that has not reached the server. */
async function device(alter = lines => lines) {
  const db = createLocalDb(nodeSqlite());
  await migrate(db);
  let head = emptyChain;
  const lines = [1, 2, 3]
    .map(lineOf)
    .map(line => ({ ...line, ...(head = nextLink(head, hashedText(line))) }));
  await storeRegisterLines(db, [lineOf(4), ...alter(lines)], null);
  return db;
}

test('the device finds an altered or missing line in its own copy', async () => {
  expect(await checkHeldChain(await device())).toEqual({
    entries: 3,
    brokenAt: null,
  });
  const altered = await device(([a, b, c]) => [
    a,
    { ...b, purchasePrice: 1 },
    c,
  ]);
  expect((await checkHeldChain(altered)).brokenAt).toBe(2);
  expect(
    (await checkHeldChain(await device(lines => lines.slice(1)))).brokenAt,
  ).toBe(1);
});

const csvRows = async (db, options) => {
  const { bytes } = await exportRegister(db, shop, {
    format: 'csv',
    days: {},
    ...options,
  });
  return new TextDecoder().decode(await wholeBytes(bytes)).split('\r\n');
};

test('an export keeps to the shop’s days and language, with unsent lines last', async () => {
  const db = await device();
  expect(await csvRows(db, { days: { from: '2027-01-04' } })).toEqual([
    expect.stringContaining('N°;Entrée;Référence'),
    expect.stringContaining(
      '3;2027-01-04 00:30;9003;Manteau, Très bon état;;;;12,50;;;Manque',
    ),
    expect.stringContaining('Pas encore numérotée'),
    '',
  ]);
  await expect(csvRows(db, { days: { to: '2027-01-01' } })).rejects.toThrow(
    'No line',
  );
});

test('an export for a period has the later corrections of its lines', async () => {
  const db = await device();
  const later = '2027-03-01T12:00:00.000Z';
  const first = correctionLine(lineOf(1), { id: 'fix1', note: 'Prix' }, later);
  const second = correctionLine(first, { id: 'fix2', note: 'Nom' }, later);
  await storeRegisterLines(db, [first, second], null);
  const rows = await csvRows(db, { days: { to: '2027-01-02' } });
  expect(rows.slice(1, -1).map(row => row.split(';')[2])).toEqual([
    '9001',
    '9001',
    '9001',
  ]);
});

test('an export made without the server says what it may lack', async () => {
  const rows = await csvRows(await device(), {
    staleSince: '2027-01-05T10:00:00.000Z',
  });
  expect(rows.at(-2)).toContain('5 janv. 2027, 11:00');
});

test('lines are found by number, SKU or words, whatever their accents', async () => {
  const db = await device();
  const found = async text =>
    (await readRecords(db, linesMatching(text, await indexLines(db)), 9)).map(
      line => line.sku,
    );
  expect(await found('2')).toEqual(['9002']);
  expect(await found('9003')).toEqual(['9003']);
  await storeRegisterLines(
    db,
    [{ ...lineOf(5), sellerIdentity: 'Hélène Roux' }],
    null,
  );
  expect(await found('helene mant')).toEqual(['9005']);
  expect(await found('" OR *')).toEqual([]);
});

test('a consignor’s record completes their lines, and nobody else’s', async () => {
  const db = await device(() => []);
  const consignor = {
    id: 'c',
    name: 'Odile',
    address: '3 rue Haute',
    documentType: 'Passeport',
  };
  const pieces = [5, 6].map(day => ({ ...pieceOf(day), consignorId: 'c' }));
  await storeConsignors(db, [consignor]);
  await storeItems(db, pieces);
  await storeRegisterLines(
    db,
    [
      entryLine(pieces[0], {}, { name: 'Odile' }),
      entryLine(pieces[1], {}, { name: 'Marc' }),
    ],
    null,
  );
  const [fix, ...others] = await completionsFor(db, 'c');
  expect(others).toEqual([]);
  expect(fix).toMatchObject({
    correctsId: 'id5',
    seller: { address: '3 rue Haute', documentType: 'Passeport' },
  });
  await storeRegisterLines(
    db,
    [correctionLine(lineOf(5), { ...fix, id: 'fix', note: '' }, '')],
    null,
  );
  expect(await completionsFor(db, 'c')).toEqual([]);
});
