import { choose, chooseFile, press, row, shown } from './stock-steps';
import { expect, test } from './support/fixtures';

test('a file above the plan’s limit goes in after an upgrade', async ({
  page,
  owner,
}) => {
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
  expect((await owner.get('/items?limit=100')).items).toHaveLength(60);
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
    await expect(shown(page, /save it as “CSV UTF-8”/)).toBeVisible();
    await row(page, /^Encoding/).click();
    await choose(page, /Windows/);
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
