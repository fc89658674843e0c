import { randomUUID } from 'node:crypto';

import { pdfBarcodes, printedPdf } from './printed';
import { expect, phone, tablet, test } from './support/fixtures';
import { cartOfOne, paymentsOf, salesOf, statusOf, tillOn } from './till-steps';

const day = (fromNow: number) =>
  new Date(Date.now() + fromNow * 86_400_000).toISOString().slice(0, 10);

test('a consignor’s balance, a cheque and a transfer pay one sale', async ({
  page,
  owner,
  shot,
}) => {
  await owner.patch('/shop', { payoutDelayDays: 0 });
  const { id: consignorId, name } = await owner.addConsignor();
  const [sold] = await owner.addItems({ title: 'Belt', consignorId });
  await owner.sellForCash(sold);
  const { till } = await cartOfOne(page, owner);

  await till.press('More ways to pay');
  await shot('tenders');
  await till.press('Consignor balance');
  await till.choose(name);
  await expect(page.getByText(`${name} has €30.00 to spend`)).toBeVisible();
  await shot('balance');
  await till.press('Pay €30.00 of €50.00');
  await till.says('Left to pay');

  await till.press('Other options');
  await till.press('Split payment');
  await till.press('Done');
  await till.press('More ways to pay');
  await till.press('Cheque');
  await till.press('Add a reference');
  await page.getByLabel('Cheque number').fill('0042117');
  await till.press('Done');
  await shot('cheque');
  await till.press('Pay €10.00 of €20.00');
  await expect(till.payment).toContainText('€40.00 of €50.00 is paid');
  await page.keyboard.press('F5');
  await till.button('Transfer').press('Enter');
  await till.press('Pay €10.00');
  await till.says('Paid');
  await till.press('New sale');

  const [sale] = await salesOf(owner);
  expect(sale.payments).toMatchObject([
    { method: 'consignor_balance', amount: 3000 },
    { method: 'cheque', amount: 1000, providerRef: '0042117' },
    { method: 'transfer', amount: 1000 },
  ]);
  expect(sale.till).toBeGreaterThan(1000);
  await expect(page.getByRole('radio', { name: 'Cash' })).toBeChecked();
});

test('a gift card is sold by card after a decline, and spent by scanning it', async ({
  page,
  owner,
  shot,
}) => {
  const [item] = await owner.addItems({ title: 'Belt', salePrice: 3000 });
  const till = tillOn(page);
  await till.open(item);
  await till.press('Other options');
  await till.press('Sell a gift card');
  await page.getByLabel('Amount', { exact: true }).fill('50');
  await till.press('Done');
  await shot('gift-card');
  await till.payBy('Terminal');
  await till.press('Refused');
  await till.press('Try another card');
  await till.press('Accepted');
  await till.says('Paid');
  await shot('gift-card-paid');
  await till.press('New sale');
  await expect(till.cart).toContainText('The cart is empty');

  const [{ vouchers }] = await salesOf(owner);
  await till.add(item);
  await till.scan(vouchers[0].code);
  await till.press('Pay €30.00 by credit note');
  await expect(till.payment).toContainText('€20.00 stays on credit note');
});

test('a hold takes a deposit, stops the other till, and is collected by its slip', async ({
  page,
  owner,
  newDevice,
  shot,
}) => {
  const [belt] = await owner.addItems({ title: 'Belt', salePrice: 1000 });
  const { item, till } = await cartOfOne(page, owner, { salePrice: 20_000 });
  await till.press('Park or resume a cart');
  await page.getByLabel('Name', { exact: true }).fill('Inès');
  await shot('park');
  await till.press(/^Hold for a customer/);
  await page.getByLabel('Deposit now').fill('50');
  await shot('hold');
  await till.press('Hold');
  await expect(till.cart).toContainText('Hold for Inès');
  await till.payBy('Terminal');
  await till.press('Accepted');
  await expect(till.payment).toContainText(
    'On hold for Inès: €150.00 left to pay',
  );
  const slip = await printedPdf(page, () => till.press('Print the slip'));

  const otherPage = await newDevice(owner);
  await otherPage.setViewportSize(tablet);
  const other = tillOn(otherPage);
  await other.open(belt);
  await other.add(belt);
  await other.scan(item.sku);
  await other.says('“Tweed cape” is on hold for Inès');
  await shot('held', otherPage);
  await other.press('Cancel');

  await other.scan(pdfBarcodes(slip)[0]);
  await expect(other.pay).toHaveText('Pay €150.00');
  await other.press('Same customer');
  await expect(other.pay).toHaveText('Pay €160.00');
  await shot('collect', otherPage);
  await other.payBy('Reader');
  await other.press('Refused');
  await other.press('Back to the cart');
  await other.payBy('Cash');
  await other.says('Paid');
  expect((await paymentsOf(owner))[0]).toEqual([
    'credit_note paid',
    'cash paid',
  ]);
  expect((await owner.get('/drawer')).expectedCash).toBe(16_000);
});

test('a scanned hold is released, and one paid in full is collected from its own screen', async ({
  page,
  owner,
}) => {
  const [belt, coat, hat] = await owner.addItems(
    { title: 'Belt' },
    { title: 'Coat', salePrice: 120_000 },
    { title: 'Hat' },
  );
  const holdOf = item =>
    owner.post('/holds', {
      id: randomUUID(),
      itemIds: [item.id],
      name: 'Inès',
      until: day(3),
    });
  await holdOf(belt);
  const hold = await holdOf(coat);
  const till = tillOn(page);
  await till.open(hat);
  await till.scan(belt.sku);
  await till.press('Release the hold');
  await expect(page.getByText('The hold for Inès is released')).toBeVisible();
  expect(await statusOf(owner, belt)).toBe('in_stock');

  for (const [amount, method] of [
    ['200', 'Cash'],
    ['1000', 'Terminal'],
  ]) {
    await page.goto(`till?deposit=${hold.id}`);
    await page.getByLabel('Deposit now').fill(amount);
    await till.press('Done');
    await till.payBy(method);
    // The cash limit looks at the whole hold.
    await till.press(method === 'Cash' ? 'Not a French resident' : 'Accepted');
    await till.says('Paid');
  }
  await page.goto(`holds/${hold.id}`);
  await till.press(/^Collect/);
  await till.press('Pay €1,200.00 by credit note');
  await till.says('Paid');
  expect(await statusOf(owner, coat)).toBe('sold');
});

test('a promotion applies by itself, and an agreed price stays with its pieces', async ({
  page,
  owner,
  shot,
}) => {
  await owner.post('/promotions', {
    id: randomUUID(),
    name: 'Winter sale',
    percent: 30,
    from: day(-1),
    to: day(1),
    brand: 'Sézane',
  });
  const [coat, belt, scarf] = await owner.addItems(
    { title: 'Coat', salePrice: 4500 },
    { title: 'Belt', salePrice: 3000 },
    { title: 'Scarf', brand: 'Sezane', salePrice: 5000 },
  );
  const till = tillOn(page);
  await till.open(coat);
  await till.add(coat, belt);
  await till.press('Add discount');
  await till.choose('Agreed price');
  await page.getByLabel('The customer pays').fill('80');
  await till.press('Apply');
  await expect(page.getByText('Cannot be above €75.00')).toBeVisible();
  await page.getByLabel('The customer pays').fill('60');
  await till.press('Apply');
  await expect(till.cart).toContainText('Agreed at €60.00');

  await till.add(scarf);
  await expect(till.button(/^Scarf/)).toContainText(
    /Winter sale.*€35.00€50.00−30%/,
  );
  await shot('promotion');
  await till.press('Pay €95.00');
  await till.says('Paid');
  expect((await salesOf(owner))[0].lines).toMatchObject([
    { price: 3600 },
    { price: 2400 },
    { price: 3500 },
  ]);
});

for (const [device, size] of Object.entries({ phone, tablet })) {
  test.describe(`on a ${device}`, () => {
    test.beforeEach(({ page }) => page.setViewportSize(size));

    test('the shop still bears its discount once a piece joins an agreed cart', async ({
      page,
      owner,
      shot,
    }) => {
      const { id: consignorId } = await owner.addConsignor();
      const [coat, belt, pin] = await owner.addItems(
        { title: 'Coat', salePrice: 10_000, consignorId },
        { title: 'Belt', salePrice: 2000 },
        { title: 'Pin', salePrice: 500 },
      );
      const till = tillOn(page);
      await till.open(coat);
      await till.add(coat, belt);
      await till.press(/^Coat/);
      await till.choose('Amount');
      await page.getByLabel('Amount off').fill('20');
      await page.getByRole('switch', { name: /The shop bears it/ }).click();
      await till.press('Apply');
      await till.press(/^Add discount/);
      await till.choose('Agreed price');
      await page.getByLabel('The customer pays').fill('90');
      await till.press('Apply');
      await expect(till.cart).toContainText('Agreed at €90.00');
      await till.add(pin);

      await till.press(/^Coat/);
      await expect(page.getByText(/the shop bears €20.00/)).toBeVisible();
      await shot(`two-bearers-${device}`);
      await till.press('Apply');
      await till.press('Pay €95.00');
      await till.says('Paid');
      expect((await salesOf(owner))[0].lines[0]).toMatchObject({
        price: 7200,
        consignorShare: 5520,
      });
    });
  });
}
