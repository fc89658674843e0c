import { randomUUID } from 'node:crypto';

import { pdfBarcodes, pdfText, printedPdf } from './printed';
import { accessFaults, shownOn } from './shown';
import { expect, test } from './support/fixtures';
import { tillOn } from './till-steps';

/** A sale whose card payments, if any, were confirmed by hand. */
async function sell(account, items, payments, extra = {}) {
  const id = randomUUID();
  const lines = items.map(item => ({ itemId: item.id }));
  let sale;
  for (const part of payments) {
    const payment = { id: randomUUID(), ...part };
    sale = await (sale
      ? account.post(`/sales/${id}/payments`, payment)
      : account.post('/sales', { id, lines, payment, ...extra }));
    sale = await account.post(`/sales/${id}/confirm`, {
      paymentId: payment.id,
      status: part.status ?? 'paid',
    });
  }
  return sale;
}

test('acceptance 4: a consigned €50 piece sold for cash leaves €30 due later', async ({
  page,
  owner,
}) => {
  const { button, text } = shownOn(page);
  const camille = await owner.addConsignor({ commissionPct: 40 });
  const [coat] = await owner.addItems({
    salePrice: 5000,
    ownership: 'consigned',
    consignorId: camille.id,
  });
  await page.goto('till');
  await page.getByLabel('Scan or search').fill(coat.sku);
  await expect(text('Wool coat')).toBeVisible();
  await page.keyboard.press('Enter');
  await page.getByRole('radio', { name: 'Cash' }).click();
  await button('Pay €50.00').click();
  await expect(button('New sale')).toBeVisible();

  await page.goto(`consignors/${camille.id}`);
  await expect(text('Due later').locator('..')).toContainText('€30.00');
  await page.goto(`stock/${coat.id}`);
  await expect(text('Sold')).toBeVisible();
  expect(await owner.get(`/consignors/${camille.id}`)).toMatchObject({
    dueLater: 3000,
    toPay: 0,
  });
});

test('the list follows its link, its filters and its search', async ({
  page,
  owner,
  shot,
}) => {
  const { button, text } = shownOn(page);
  await page.goto('sales');
  await expect(text('No sales yet')).toBeVisible();

  const [coat, scarf, jeans, boots, bag] = await owner.addItems(
    { title: 'Wool coat', salePrice: 12_000 },
    { title: 'Silk scarf', salePrice: 1499 },
    { title: '501 jeans', salePrice: 3500 },
    { title: 'Ankle boots', salePrice: 9500 },
    { title: 'Leather bag', salePrice: 14_000 },
  );
  const customer = { name: 'Zoé Martin' };
  const first = await sell(owner, [coat, scarf], [{ method: 'tap' }], {
    customer,
  });
  await owner.sellForCash(jeans);
  await sell(owner, [boots], [{ method: 'reader', status: 'declined' }]);
  await sell(owner, [bag], [{ method: 'terminal', status: 'timeout' }]);
  await owner.post(`/sales/${first.id}/refunds`, {
    id: randomUUID(),
    itemIds: [scarf.id],
    method: 'credit_note',
  });

  // This device's clock is a day ahead, and must not matter.
  await page.clock.setSystemTime(Date.now() + 86_400_000);
  await page.goto('sales?day=yesterday&method=nonsense');
  await expect(text('No sale matches these filters.')).toBeVisible();
  await button('Yesterday').click();
  await shot('sales-dates');
  await page.getByRole('radio', { name: 'Today' }).click();
  await expect(page).toHaveURL(/day=today/);
  await expect(text('€155.00')).toBeVisible();
  await expect(text('Payment to check')).toBeVisible();
  await expect(text('Yesterday')).toBeHidden();
  await shot('sales');

  await button('Method').click();
  await page.getByRole('radio', { name: 'Tap to pay' }).click();
  await expect(text('Tap to pay, less refunds').locator('..')).toContainText(
    '€134.99',
  );
  await button('Method: Tap to pay').click();
  await page.getByRole('radio', { name: 'All' }).click();

  await button('Status').click();
  await page.getByRole('radio', { name: 'Failed' }).click();
  await expect(text('501 jeans')).toBeHidden();
  await expect(text('Ankle boots')).toBeVisible();
  await expect(text('Failed sales').locator('..')).toContainText('€95.00');

  const search = page.getByLabel('Customer or receipt number');
  await search.fill('zoe');
  await button('Show all sales').click();
  await expect(search).toHaveValue('');
  await search.fill('3');
  await expect(text('501 jeans')).toBeHidden();
  await button(/Wool coat and 1 more/).click();
  await expect(text('Receipt 000001')).toBeVisible();
  await shot('sale');
  await button(/Refund 000003/).click();
  await expect(text('Left to spend')).toBeVisible();
  await shot('sale-credit-note');
});

test('a split sale is refunded in parts, to cash and then to the card', async ({
  page,
  owner,
  shot,
}) => {
  const { button, text } = shownOn(page);
  const items = await owner.addItems(
    { title: 'Wool coat', salePrice: 5000 },
    { title: 'Silk scarf', salePrice: 1000 },
  );
  const sale = await sell(owner, items, [
    { method: 'cash', amount: 3500 },
    { method: 'terminal' },
  ]);
  await page.goto(`sales/${sale.id}`);
  await button('Refund').click();
  await page.getByRole('checkbox', { name: /Wool coat/ }).click();
  await expect(text(/€35.00 now, then €15.00/)).toBeVisible();
  await shot('refund');
  await button('Refund €50.00').click();
  await button('Does not fit').click();
  await shot('refund-rest');
  await button(/€15.00/).click();
  await button('Accepted').click();
  await shot('refund-done');
  await button('Done').click();

  await expect(text('Money returned')).toBeVisible();
  await shot('sale-refunded');
  expect(await owner.get(`/sales/${sale.id}`)).toMatchObject({
    toReturn: 0,
    refundable: [{ method: 'terminal', amount: 1000 }],
  });
  expect((await owner.get('/drawer')).expectedCash).toBe(0);
});

test('an exchange spends the returned piece’s price on the next sale', async ({
  page,
  owner,
  shot,
}) => {
  const { button } = shownOn(page);
  const [small, large] = await owner.addItems(
    { title: 'Small cardigan', salePrice: 4000 },
    { title: 'Large cardigan', salePrice: 5500 },
  );
  const sale = await owner.sellForCash(small);
  await page.goto(`sales/${sale.id}`);
  await button('Exchange').click();
  await shot('exchange');
  await button('Take back for €40.00 of credit').click();

  await page.getByLabel('Scan or search').fill('large');
  await button(/Large cardigan/).click();
  await shot('exchange-till');
  await button('Pay €15.00').click();
  await expect(button('New sale')).toBeVisible();
  const { sales } = await owner.get('/sales');
  expect(sales).toMatchObject([
    { status: 'paid', lines: [{ itemId: large.id }], method: 'credit_note' },
    { status: 'refunded' },
  ]);
});

test('what an exchange leaves unspent is printed as a credit note, which pays later', async ({
  page,
  owner,
  shot,
}) => {
  const till = tillOn(page);
  const [coat, scarf, belt] = await owner.addItems(
    { salePrice: 4000 },
    { title: 'Silk scarf', salePrice: 1500 },
    { title: 'Belt', salePrice: 3000 },
  );
  const sale = await owner.sellForCash(coat);
  await till.open(belt);
  await page.goto(`sales/${sale.id}/exchange`);
  await till.press('Take back for €40.00 of credit');
  await expect(page.getByText('€40.00 of credit. Scan')).toBeVisible();
  await till.add(scarf);
  await till.press('Pay €15.00 by credit note');
  await expect(till.payment).toContainText('€25.00 stays on credit note');
  await shot('exchange-rest');
  const note = await printedPdf(page, () => till.press('Print the note'));
  expect(pdfText(note)).toContain('Left to spend €25.00');

  await till.press('New sale');
  await expect(till.field).toBeVisible();
  await till.scan(pdfBarcodes(note)[0]);
  await till.add(belt);
  await expect(till.button('Pay €5.00')).toBeEnabled();
  await till.press(/^Credit note/);
  const kept = await printedPdf(page, () =>
    till.press('Print it and take it out'),
  );
  expect(pdfBarcodes(kept)).toEqual(pdfBarcodes(note));
  await expect(till.button('Pay €30.00')).toBeEnabled();
});

test('a piece that another till has just refunded is not refunded again', async ({
  page,
  owner,
}) => {
  const till = tillOn(page);
  const [coat] = await owner.addItems({});
  const { id } = await owner.sellForCash(coat);
  await page.route('**/refunds', async route => {
    await owner.post(`/sales/${id}/refunds`, {
      id: randomUUID(),
      itemIds: [coat.id],
      method: 'cash',
    });
    await route.continue();
  });
  await page.goto(`sales/${id}/refund`);
  await till.press('Refund €50.00');
  await till.press('Does not fit');
  await till.says('Not refunded');
  expect((await owner.get(`/sales/${id}`)).refunds).toHaveLength(1);
  expect((await owner.get('/drawer')).expectedCash).toBe(0);
});

test('the owner puts a wrong tap right', async ({ page, owner, shot }) => {
  const { button, text } = shownOn(page);
  const sale = await owner.sellForCash(...(await owner.addItems({})));
  await page.goto(`sales/${sale.id}`);
  await button('Put right a wrong tap').click();
  await page.getByRole('radio', { name: 'Reader' }).click();
  await shot('put-right');
  await button('Change method').click();
  await expect(text('Confirmed by hand')).toBeVisible();
  expect((await owner.get('/drawer')).expectedCash).toBe(0);

  await button('Put right a wrong tap').click();
  await button('Void this sale').click();
  await button('Void sale').click();
  await expect(text(/This sale was voided/)).toBeVisible();
  await expect(button('Refund')).toBeHidden();
  await shot('sale-voided');
});

test('another till’s late approval shows up, and is returned from the sale', async ({
  page,
  owner,
  shot,
}) => {
  const { button, text } = shownOn(page);
  const sale = await sell(owner, await owner.addItems({}), [
    { method: 'terminal', status: 'cancelled' },
    { method: 'cash' },
  ]);
  await page.goto(`sales/${sale.id}`);
  await expect(text('Cancelled')).toBeVisible();
  await owner.post(`/sales/${sale.id}/confirm`, {
    paymentId: sale.payments[0].id,
    status: 'paid',
  });
  await expect(text('€50.00 must go back to the customer.')).toBeVisible();
  await shot('sale-to-return');
  await button('Settle').click();
  await button(/^Return €50.00/).click();
  await button('Accepted').click();
  await button('Done').click();
  await expect(text('Money returned')).toBeVisible();
  await expect(button('Settle')).toBeHidden();
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the sales and drawer screens pass axe, ${colorScheme}`, async ({
    page,
    owner,
  }) => {
    await page.emulateMedia({ colorScheme });
    const [coat, scarf, bag] = await owner.addItems({}, {}, {});
    await sell(owner, [bag], [{ method: 'tap', status: 'timeout' }]);
    const close = await owner.post('/register-closes', {
      id: randomUUID(),
      countedCash: 100,
    });
    const { id } = await owner.sellForCash(coat, scarf);
    const screens = {
      sales: 'Payment to check',
      [`sales/${id}`]: 'Put right a wrong tap',
      [`sales/${id}/refund`]: 'Credit note',
      [`sales/${id}/put-right`]: 'Void this sale',
      'close-register': 'Expected cash',
      [`closes/${close.id}`]: '€1.00 over',
      journal: /^1 sale/,
      'settings/printer': 'Print a test',
    };
    for (const [url, loaded] of Object.entries(screens)) {
      await page.goto(url);
      await expect(shownOn(page).text(loaded)).toBeVisible();
      expect.soft(await accessFaults(page), url).toEqual([]);
    }
  });
}
