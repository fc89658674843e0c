import { writeOds } from 'hucre/ods';
import { writeXlsx } from 'hucre/xlsx';

import { choose, chooseFile, press, row, shown } from './stock-steps';
import { expect, test } from './support/fixtures';
import { tillOn } from './till-steps';

const people = Array.from({ length: 350 }, (_, at) => [
  at + 1,
  `Martin-${at.toString(26).replace(/\d/g, digit => 'qrstuvwxyz'.charAt(Number(digit)))}`,
  'Anne',
  `anne${at}@example.com`,
  at % 2 ? 0.4 : 0.35,
  12.5,
]);
const pieces = Array.from({ length: 4000 }, (_, at) => [
  `D-${at}`,
  at === 0 ? 'Trench Burberry' : `Robe ${at}`,
  20,
  `Anne ${people[at % 350]![1]}`,
  new Date('2025-10-03'),
  'Beige',
]);

test('a shop moves in from its spreadsheets, and sells a piece', async ({
  page,
  owner,
  shot,
}) => {
  test.slow();
  const consignors = await writeOds({
    sheets: [
      {
        name: 'Déposants',
        rows: [
          ['N°', 'Nom', 'Prénom', 'E-mail', 'Commission', 'Solde'],
          ...people,
        ],
      },
    ],
  });
  const stock = await writeXlsx({
    sheets: [
      {
        name: 'Articles',
        rows: [
          ['Réf', 'Article', 'Prix', 'Déposant', 'Date de dépôt', 'Couleur'],
          ...pieces,
        ],
      },
    ],
  });
  const slowly = { timeout: 60_000 };

  await page.goto('consignors');
  await press(page, 'Import consignors');
  await chooseFile(page, 'déposants.ods', Buffer.from(consignors));
  await expect(shown(page, '€4,375.00')).toBeVisible();
  await shot('consignors-preview');
  await press(page, 'Import 350 consignors');
  await expect(shown(page, '350 consignors imported.')).toBeVisible();

  await press(page, 'Import stock');
  await chooseFile(page, 'articles.xlsx', Buffer.from(stock));
  await expect(shown(page, '1 column is not read')).toBeVisible(slowly);
  await shot('stock-preview');
  await press(page, 'Import 4,000 pieces');
  await press(page, 'See plans');
  await choose(page, /^Shop/);
  await press(page, 'Save');
  await press(page, 'Import 4,000 pieces');
  await expect(
    shown(page, '4,000 pieces imported, worth €80,000.00.'),
  ).toBeVisible(slowly);

  const till = tillOn(page);
  await till.open({ title: 'Robe 3999' });
  await till.add({ sku: 'D-0', title: 'Trench Burberry' });
  await till.payBy('Cash');
  await expect(row(page, /^New sale/)).toBeVisible();
  expect(await owner.get('/consignors')).toMatchObject({
    toPay: 437_500,
    dueLater: 1300,
  });
});
