import { readFileSync } from 'node:fs';

import { strFromU8, unzipSync } from 'fflate';

import { expect, test } from './support/fixtures';

test('the owner reads the VAT, leaves a note and exports the accountant’s file', async ({
  page,
  owner,
  shot,
}) => {
  const { id: consignorId } = await owner.addConsignor();
  await owner.sellForCash(
    ...(await owner.addItems(
      { consignorId },
      { salePrice: 4000, purchasePrice: 1000 },
    )),
  );
  await page.goto('accounting');
  await expect(page.getByText('€8.33')).toBeVisible();

  await page.getByRole('button', { name: 'Add a note' }).click();
  await page
    .getByRole('textbox', { name: 'Note' })
    .fill('=1+1 is the new rail');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(
    page.getByRole('button', { name: /is the new rail/ }),
  ).toBeVisible();
  await shot('accounting');

  await page.getByRole('radio', { name: 'Year' }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /^Export \d{4}$/ }).click();
  const files = unzipSync(readFileSync(await (await download).path()));
  const text = name =>
    strFromU8(
      Object.entries(files).find(([path]) => path.endsWith(`/${name}.csv`))[1],
    );
  expect(Object.keys(files)).toHaveLength(17);
  expect(text('notes')).toContain("'=1+1 is the new rail");
  expect(text('vat-summary')).toMatch(
    /Commission,20,50.00,.*,3.33,0\r\nMargin,20,40.00,.*,5.00,0/,
  );

  await page.getByRole('button', { name: 'Earlier year' }).click();
  await expect(page.getByText('No sales in this period.')).toBeVisible();
});
