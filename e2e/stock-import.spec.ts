import { choose, chooseFile, press, row, shown } from './stock-steps';
import { expect, test } from './support/fixtures';

test('a file above the plan’s limit goes in after an upgrade', async ({
  page,
  owner,
}) => {
  await owner.addItems({ title: 'Entered by hand' });
  await page.goto('import');
  await chooseFile(page, 'stock.csv', Buffer.from('Title,Price,Qty\nTee,5,60'));
  await press(page, 'Import 60 pieces');
  await press(page, 'See plans');
  await choose(page, /Starter/);
  await press(page, 'Save');
  await expect(shown(page, /The Free plan allows/)).toBeHidden();
  await press(page, 'Import 60 pieces');
  await press(page, 'Print their labels');
  await expect(row(page, /Print 60 labels/)).toBeVisible();
  expect((await owner.get('/items?limit=100')).items).toHaveLength(61);
});

test('a French Excel file is previewed, its mapping corrected, and imported once', async ({
  page,
  owner,
  shot,
}) => {
  const file = Buffer.from(
    'Désignation;Marque;Montant;Qté\r\nManteau;Sézane;120,50;1\r\nFoulard;Hermès;80;2\r\nSac;;à voir;1\r\n',
    'latin1',
  );
  await page.goto('import');
  await shot('import-start');
  for (const again of [false, true]) {
    await chooseFile(page, 'stock.csv', file);
    if (!again) {
      await expect(shown(page, 'Was this file saved by Excel?')).toBeVisible();
      await shot('import-encoding');
      await press(page, 'Read it as Excel’s');
    }
    await row(page, /^Sale price/).click();
    await choose(page, /Montant/);
    await expect(
      shown(page, '“à voir” is not an amount in euros.'),
    ).toBeVisible();
    if (again) break;
    await shot('import-preview');
    await press(page, 'Import 3 pieces');
    await expect(
      shown(page, '3 pieces imported, worth €280.50.'),
    ).toBeVisible();
    await shot('import-done');
    await page.reload();
  }
  await expect(shown(page, /already brought in 3 pieces/)).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Nothing to import' }),
  ).toBeDisabled();
  expect((await owner.get('/items?q=hermes')).items).toHaveLength(2);
});

test('a second file adds its consignors, and no look-alike until the owner has chosen', async ({
  page,
  owner,
  shot,
}) => {
  const file = (...lines: string[]) =>
    Buffer.from(['Nom;Article;Prix', ...lines].join('\n'));
  await page.goto('import');
  await chooseFile(page, 'dépôt.csv', file('Anne;Trench;90', 'Anne;Robe;45'));
  await page.getByRole('switch', { name: /Add 1 new consignor/ }).click();
  await press(page, 'Import 2 pieces');
  await expect(shown(page, /^2 pieces imported/)).toBeVisible();

  await page.reload();
  await chooseFile(
    page,
    'dépôt.csv',
    file('Anne;Trench beige;90', 'Anne;Robe;30', 'Anne;Sac;8'),
  );
  const verdict = (number: number, name: string) =>
    page
      .getByRole('radiogroup', { name: `Row ${number}` })
      .getByRole('radio', { name })
      .click();
  await verdict(2, 'Known piece');
  await expect(row(page, /Choose for 1 row first/)).toBeDisabled();
  await shot('import-look-alikes');
  await verdict(3, 'New piece');
  await press(page, 'Import 2 pieces');
  await expect(shown(page, '2 pieces imported, worth €38.00.')).toBeVisible();
  expect((await owner.get('/items')).items).toHaveLength(4);
});

test('an import whose reply is lost still gives its count', async ({
  page,
  owner,
}) => {
  await page.goto('import');
  await chooseFile(page, 'stock.csv', Buffer.from('Title,Price,Qty\nTee,5,3'));
  await expect(row(page, /Import 3 pieces/)).toBeEnabled();
  await page.route(
    '**/items/import*',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await press(page, 'Import 3 pieces');
  await expect(shown(page, '3 pieces imported, worth €15.00.')).toBeVisible();
  expect((await owner.get('/items')).items).toHaveLength(3);
});
