import { randomUUID } from 'node:crypto';

import { accountAt, apiAt, password } from './support/api';
import { expect, test } from './support/fixtures';
import { signInAs } from './support/sign-in';
import { cartOfOne, paymentsOf, salesOf, statusOf, tillOn } from './till-steps';

const TYPE_IT = /^Type this amount/;

for (const method of ['Tap to pay', 'Terminal', 'Reader']) {
  test(`acceptance 6: a declined card fails the sale and the piece stays in stock (${method})`, async ({
    page,
    owner,
  }) => {
    const { item, till } = await cartOfOne(page, owner);
    await till.payBy(method);
    await till.says(TYPE_IT);
    expect(await salesOf(owner)).toMatchObject([{ status: 'pending' }]);

    await till.press('Refused');
    await till.says('Card declined');
    expect(await salesOf(owner)).toMatchObject([{ status: 'failed' }]);
    expect(await statusOf(owner, item)).toBe('in_stock');

    await till.press('Try another card');
    await till.press('Add a slip number');
    await page.getByRole('textbox', { name: 'Slip number' }).fill('A41207');
    await till.press('Done');
    await till.press('Accepted');
    await till.says('Paid');
    expect(await salesOf(owner)).toMatchObject([
      { status: 'paid', providerRef: 'A41207' },
      { status: 'failed' },
    ]);
  });
}

test('Reload and Back bring the same payment back at each stage', async ({
  page,
  owner,
}) => {
  const { till } = await cartOfOne(page, owner);
  async function comesBack(headline) {
    await till.says(headline);
    await page.goBack();
    await expect(page).toHaveURL(/payment/);
    await page.reload();
    await till.says(headline);
    await page.goto('till');
    await till.says(headline);
  }
  await till.payBy('Terminal');
  await comesBack(TYPE_IT);
  await till.press('Cancel');
  await comesBack('Payment cancelled');
  await till.payBy('Cash');
  await till.says('Paid');
  await page.reload();
  await till.says('Paid');
  await till.press('New sale');
  await expect(till.cart).toContainText('The cart is empty');
  expect(await paymentsOf(owner)).toEqual([
    ['terminal cancelled', 'cash paid'],
  ]);
});

test('a label scanned during a payment changes and confirms nothing', async ({
  page,
  owner,
}) => {
  const [other] = await owner.addItems({ title: 'Belt' });
  const { till } = await cartOfOne(page, owner);
  await till.payBy('Reader');
  await till.button('Accepted').focus();
  await till.scan(other.sku);
  await page.keyboard.press('Enter');
  await till.press('Cancel');
  await till.press('Back to the cart');
  await expect(till.cart).not.toContainText('Belt');
  expect(await paymentsOf(owner)).toEqual([['reader cancelled']]);
});

test('lost replies are asked for again: one sale, one charge, one ledger entry', async ({
  page,
  owner,
}) => {
  const consignor = await owner.addConsignor();
  const { till } = await cartOfOne(page, owner, { consignorId: consignor.id });
  const lost = { sale: 0, confirm: 0 };
  for (const [name, url] of [
    ['sale', '**/sales'],
    ['confirm', '**/confirm'],
  ]) {
    await page.route(url, async route => {
      const response = await route.fetch();
      await (lost[name]++ < 2 ? route.abort() : route.fulfill({ response }));
    });
  }
  await till.payBy('Terminal');
  await till.says('Connection lost');
  await till.press('Accepted');
  await till.says('Paid');
  await expect.poll(() => lost).toEqual({ sale: 3, confirm: 3 });
  expect(await paymentsOf(owner)).toEqual([['terminal paid']]);
  expect((await owner.get(`/consignors/${consignor.id}`)).dueLater).toBe(3000);
});

test('a result that could not be sent outlives the app, and is sent from any screen', async ({
  page,
  owner,
}) => {
  const { item, till } = await cartOfOne(page, owner);
  await till.payBy('Terminal');
  await page.route('**/confirm', route => route.abort());
  await till.press('Accepted');
  await till.says('Connection lost');
  await expect(till.payment).toContainText('Do not charge the card again');
  await page.goto('about:blank');
  await page.unroute('**/confirm');
  expect(await statusOf(owner, item)).toBe('reserved');

  await page.goto('home');
  await expect.poll(() => statusOf(owner, item)).toBe('sold');
});

test('after 60 s the sale stays pending, waits on Home and can switch method', async ({
  page,
  owner,
}) => {
  await page.clock.install();
  const { item, till } = await cartOfOne(page, owner);
  await till.payBy('Tap to pay');
  await till.says(TYPE_IT);
  await page.clock.fastForward(61_000);
  await till.says('No answer yet');
  await expect.poll(() => paymentsOf(owner)).toEqual([['tap unknown']]);

  await till.press('Serve next customer');
  await expect(till.cart).toContainText('The cart is empty');
  await till.scan(item.sku);
  await expect(
    page.getByText('is held by a sale that is not finished'),
  ).toBeVisible();
  await page.goto('home');
  await till.press(/^Payment to check Tweed cape/);
  await expect(till.payment).toContainText('Tweed cape');
  await till.press('Not paid: try again');
  await till.says(TYPE_IT);
  await page.clock.fastForward(61_000);
  await till.press('Pay another way');
  await till.payBy('Cash');
  await till.says('Paid');
});

test('a sale is split across a credit note, cash and a card', async ({
  page,
  owner,
}) => {
  const [returned] = await owner.addItems({ title: 'Belt', salePrice: 1000 });
  const earlier = await owner.sellForCash(returned);
  const { refunds } = await owner.post(`/sales/${earlier.id}/refunds`, {
    id: randomUUID(),
    itemIds: [returned.id],
    method: 'credit_note',
  });
  const { till } = await cartOfOne(page, owner);
  await till.scan(refunds[0].code);
  await expect(till.button('Pay €40.00')).toBeVisible();
  await till.press('Split payment');
  await page.getByLabel('Amount to take first').fill('15');
  await till.press('Done');
  await till.press('€20');
  await till.press('Pay €15.00 of €40.00');
  await till.says('Left to pay');
  await expect(till.payment).toContainText('Give €5.00 change');

  await till.payBy('Reader');
  await till.press('Refused');
  await till.says('Card declined');
  await till.press('Pay €25.00');
  await till.press('Accepted');
  await till.says('Paid');
  expect((await paymentsOf(owner))[0]).toEqual([
    'credit_note paid',
    'cash paid',
    'reader declined',
    'reader paid',
  ]);
});

test('the paid part of an abandoned sale is given back', async ({
  page,
  owner,
}) => {
  const { item, till } = await cartOfOne(page, owner);
  await till.press('Split payment');
  await till.press('Done');
  await till.payBy('Terminal');
  await till.press('Accepted');
  await till.press('Cancel the sale');
  await till.says('Cancel this sale?');
  await till.press('Cancel the sale');
  await till.says('Money to return');
  await till.press('Return €25.00 by terminal');
  await till.says('Refund this amount on the terminal');
  await till.press('Accepted');
  await till.says('Refunded to the card');
  expect(await salesOf(owner)).toMatchObject([
    { status: 'failed', toReturn: 0 },
  ]);
  expect(await statusOf(owner, item)).toBe('in_stock');
});

test('in a practice shop, the pretend device declines, drops the link and approves late', async ({
  page,
  server,
}) => {
  const owner = accountAt(
    server.url,
    await apiAt(server.url).post('/practice-shops'),
  );
  await signInAs(page, owner);
  const { till } = await cartOfOne(page, owner);
  await till.payBy('Terminal');
  await till.press('Decline');
  await till.press('Try another card');
  await till.press('Drop the link');
  await till.says('The link broke');
  await till.press('Not paid: try again');
  await till.press('Answer late');
  await till.press('Not paid: pay another way');
  await till.payBy('Cash');

  await till.says('Charged twice: return €50.00');
  await till.press('Return €50.00 by terminal');
  await till.press('Approve');
  await till.says('Refunded to the card');
  expect((await salesOf(owner))[0]).toMatchObject({
    status: 'paid',
    toReturn: 0,
  });
});

test('another till can look at a keyed payment, and leave it as it is', async ({
  page,
  owner,
  newDevice,
}) => {
  const { till } = await cartOfOne(page, owner);
  await till.payBy('Terminal');
  await till.says(TYPE_IT);
  const otherPage = await newDevice(owner);
  const other = tillOn(otherPage);
  await otherPage.goto('home');
  await other.press(/Payment to check/);
  await other.press('Serve next customer');
  await expect(other.cart).toContainText('The cart is empty');

  await till.press('Accepted');
  await till.says('Paid');
  expect(await paymentsOf(owner)).toEqual([['terminal paid']]);
});

test('Pay pressed twice asks for one card payment', async ({ page, owner }) => {
  const { till } = await cartOfOne(page, owner);
  await till.choose('Terminal');
  await page.keyboard.press('F9');
  await page.keyboard.press('F9');
  await till.says(TYPE_IT);
  expect(await paymentsOf(owner)).toEqual([['terminal open']]);
});

test('Pay pressed twice for a split’s first part leaves the rest to pay', async ({
  page,
  owner,
}) => {
  await page.clock.install();
  const { till } = await cartOfOne(page, owner);
  await till.press('Split payment');
  await till.press('Done');
  await expect(till.button('Pay €25.00 of €50.00')).toBeEnabled();
  // With the clock held, both presses fall in the same moment.
  await page.clock.pauseAt(Date.now() + 5000);
  await page.keyboard.press('F9');
  await till.says('Left to pay');
  await page.keyboard.press('F9');
  await page.clock.resume();
  await till.payBy('Reader');
  await till.press('Accepted');
  await till.says('Paid');
  expect(await paymentsOf(owner)).toEqual([['cash paid', 'reader paid']]);
});

test('a cart with an approved discount and a piece with no label outlives a decline', async ({
  page,
  owner,
}) => {
  await owner.patch('/shop', { plan: 'shop' });
  await signInAs(page, await owner.addStaff());
  const { till } = await cartOfOne(page, owner);
  await till.field.fill('Brass brooch');
  await till.press('Sell a piece with no label');
  await page.getByLabel('Price', { exact: true }).fill('10');
  await till.press('Add');
  await till.press('Add discount');
  await till.press('50%');
  await till.press('Apply');
  await till.payBy('Reader');
  await page.getByLabel(/^Password of/).fill(password);
  await page.keyboard.press('Enter');
  await till.press('Refused');
  await till.press('Try another card');
  await till.press('Accepted');
  await till.says('Paid');
  expect(await salesOf(owner)).toMatchObject([
    { status: 'paid', total: 3000 },
    { status: 'failed' },
  ]);
  expect((await owner.get('/register-lines')).registerLines).toHaveLength(2);
});
