import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { pdfBarcodes, pdfText, printedPdf } from './printed';
import { publicFile } from './public-files';
import {
  choose,
  chooseFile,
  field,
  fill,
  press,
  row,
  shown,
} from './stock-steps';
import { newEmail, password } from './support/api';
import { expect, tablet, test } from './support/fixtures';

test.use({ viewport: tablet });

const open = (page: Page, name: string) =>
  page.getByRole('navigation').getByText(name, { exact: true }).click();

async function createShop(page: Page) {
  await page.goto('');
  await page.getByLabel('E-mail').fill(newEmail());
  await page.getByLabel('Password').fill(password);
  await press(page, 'Create shop');
}

/** Prints the open piece's label, and reads it as a scanner would. */
async function printLabel(page: Page) {
  await row(page, /Print label/).click();
  const [code] = pdfBarcodes(
    await printedPdf(page, () => press(page, 'Print')),
  );
  await press(page, 'Yes, printed');
  await expect(row(page, /Print label.*Up to date/)).toBeVisible();
  return code;
}

async function scanAtTill(page: Page, code: string) {
  await open(page, 'Till');
  await expect(field(page, 'Scan or search')).toBeVisible();
  await page.keyboard.type(`${code}\n`);
}

test('a new shop labels, scans and sells a consigned piece', async ({
  page,
  shot,
}) => {
  await createShop(page);
  await open(page, 'Stock');
  await press(page, 'Add a piece');
  await fill(page, { Title: 'Wool coat', Brand: 'Sézane', 'Sale price': '50' });
  await choose(page, 'Consigned');
  await row(page, /^Consignor Choose/).click();
  await press(page, 'New consignor');
  await fill(page, { Name: 'Camille Martin', Commission: '40' });
  await press(page, 'Save');
  await expect(row(page, /Consignor Camille Martin/)).toBeVisible();
  await shot('first-form');
  await press(page, 'Save');
  const code = await printLabel(page);
  await shot('first-item');
  await open(page, 'Police register');
  await expect(
    row(page, /Wool coat, Sézane.*No\. 1.*Camille Martin/),
  ).toBeVisible();

  await scanAtTill(page, code);
  await choose(page, 'Cash');
  await shown(page, '€60').click();
  await press(page, 'Pay €50.00');
  await expect(shown(page, 'Change to give')).toBeVisible();
  await expect(shown(page, '€10.00')).toBeVisible();
  const receipt = await printedPdf(page, () => press(page, 'Print'));
  expect(pdfText(receipt)).toMatch(/Wool coat.*€50\.00/);
  await press(page, 'New sale');

  await open(page, 'Home');
  await expect(row(page, /Sales today/)).toContainText('€50.00');
  await expect(row(page, /Number of sales/)).toContainText('1');
  await open(page, 'Consignors');
  await expect(row(page, /Camille Martin/)).toContainText('€30.00');
});

test('a Shopify export is imported, and one of its pieces is scanned and sold', async ({
  page,
  shot,
}) => {
  await createShop(page);
  await open(page, 'Stock');
  await press(page, 'Import stock');
  await chooseFile(
    page,
    'shopify.csv',
    readFileSync(publicFile('shopify-apparel.csv')),
  );
  await expect(shown(page, '€1,295.00')).toBeVisible();
  await shot('first-import');
  await press(page, 'Import 22 pieces');
  await press(page, 'See the stock');
  await expect(shown(page, '22 pieces')).toBeVisible();
  await shot('first-stock');
  await field(page, 'Search stock').fill('varsity medium');
  await row(page, /Classic Varsity Top.*Medium/).click();

  await scanAtTill(page, await printLabel(page));
  await choose(page, 'Cash');
  await press(page, 'Pay €60.00');
  await press(page, 'New sale');
  await page.goto('stock');
  await expect(shown(page, '21 pieces')).toBeVisible();
});
