import { pdfBarcodes, pdfText, printedPdf } from './printed';
import { choose, fill, press, row, shown } from './stock-steps';
import { expect, test } from './support/fixtures';

test('acceptance 7: a piece printed at €20 and lowered to €15 is listed for reprint', async ({
  page,
  owner,
  shot,
}) => {
  const [item] = await owner.addItems(
    { salePrice: 2000 },
    { title: 'Hat', labelPrintedPrice: 5000 },
  );
  await page.goto(`stock/${item.id}`);
  await row(page, /Print label/).click();
  await expect(
    page.getByRole('img', { name: /Label of Wool coat/ }),
  ).toBeVisible();
  await shot('label-print');
  expect(pdfText(await printedPdf(page, () => press(page, 'Print')))).toContain(
    '€20.00',
  );
  await press(page, 'Yes, printed');
  await press(page, 'Edit');
  await fill(page, { 'Sale price': '15' });
  await press(page, 'Save');
  await expect(shown(page, '€20.00 to €15.00')).toBeVisible();

  await page.goto('labels');
  await expect(row(page, /Wool coat.*€15\.00.*€20\.00/)).toBeVisible();
  await row(page, /^Format/).click();
  await choose(page, /A4 sheet of 24/);
  await shot('labels');
  const pdf = await printedPdf(page, () => press(page, 'Reprint 1 label'));
  expect(pdfText(pdf)).toContain('€15.00');
  expect(pdfBarcodes(pdf)).toEqual([item.sku]);
  await shot('labels-printed');
  await press(page, 'Not printed');
  await printedPdf(page, () => press(page, 'Reprint 1 label'));
  await press(page, 'Yes, printed');
  await expect(shown(page, /Nothing to reprint/)).toBeVisible();
});

test.describe('installed', () => {
  test.use({ serviceWorkers: 'allow' });

  test('acceptance 5: offline, a piece is added and labelled, and Pay is disabled', async ({
    page,
    context,
    owner,
  }) => {
    await page.goto('stock');
    await expect(shown(page, 'No pieces yet')).toBeVisible();
    await page.evaluate('navigator.serviceWorker.ready.then(() => null)');
    await context.setOffline(true);
    await page.reload();
    await press(page, 'Add a piece');
    await fill(page, { Title: 'Silk scarf', 'Sale price': '14.99' });
    await press(page, 'Save');
    await expect(page).toHaveURL(/stock\/[\da-f-]{36}$/);
    await page.reload();
    await row(page, /Print label/).click();
    const [sku] = pdfBarcodes(
      await printedPdf(page, () => press(page, 'Print')),
    );
    await press(page, 'Yes, printed');
    await expect(row(page, /Print label.*Up to date/)).toBeVisible();

    await page.goto('till');
    await fill(page, { 'Scan or search': sku });
    await page.keyboard.press('Enter');
    await expect(row(page, /^Pay €14\.99/)).toBeDisabled();
    await expect(shown(page, 'Payment needs a connection')).toBeVisible();
    expect((await owner.get('/items')).items).toEqual([]);

    await context.setOffline(false);
    await expect
      .poll(async () => (await owner.get('/items')).items)
      .toMatchObject([{ sku, labelPrintedPrice: 1499 }]);
    expect((await owner.get('/register-lines')).registerLines).toMatchObject([
      { seq: 1, sku },
    ]);
  });
});
