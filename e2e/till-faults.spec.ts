import { randomUUID } from 'node:crypto';

import { expect, test } from './support/fixtures';
import { cartOfOne, paymentsOf, salesOf, tillOn } from './till-steps';

const belt = { title: 'Belt', salePrice: 1000 };

/** A new sale reaches the server, and nothing about it comes back. */
const loseSaleReplies = page =>
  page.route(/\/sales(\/[\w-]+)?$/, async route => {
    if (route.request().method() === 'POST') await route.fetch();
    await route.abort();
  });

async function creditNoteOf(owner, amount: number) {
  const [item] = await owner.addItems({ title: 'Hat', salePrice: amount });
  const sale = await owner.sellForCash(item);
  const { refunds } = await owner.post(`/sales/${sale.id}/refunds`, {
    id: randomUUID(),
    itemIds: [item.id],
    method: 'credit_note',
  });
  return refunds[0].code;
}

test('a cash sale whose reply was lost shows its change at the next Pay, after a reload too', async ({
  page,
  owner,
  shot,
}) => {
  const { till } = await cartOfOne(page, owner);
  await till.press('€100');
  await loseSaleReplies(page);
  await till.pay.click();
  await till.says('Connection lost');
  await till.press('Back to the till');
  await page.reload();
  await expect(
    page.getByText(/^Not known yet whether the payment of €50.00/),
  ).toBeVisible();

  await page.unrouteAll({ behavior: 'wait' });
  await expect(
    page.getByText('The payment of €50.00 did reach the server'),
  ).toBeVisible();
  await shot('doubt');
  await till.pay.click();
  await till.says('Change to give');
  await expect(till.payment).toContainText('€50.00 paid with €100.00');
  await shot('recovered');
  await till.press('New sale');
  await expect(till.cart).toContainText('The cart is empty');
  expect(await paymentsOf(owner)).toEqual([['cash paid']]);
});

test('a credit note spent before a slow reply stays out of the next cart', async ({
  page,
  owner,
}) => {
  const code = await creditNoteOf(owner, 8000);
  const { till } = await cartOfOne(page, owner);
  await till.scan(code);
  await page.route('**/sales', async route => {
    const response = await route.fetch();
    // The till reads the note again before it hears of the sale.
    await (await page.waitForResponse(/credit-notes/)).finished();
    await page.waitForTimeout(200);
    await route.fulfill({ response });
  });
  await till.press('Pay €50.00 by credit note');
  await till.says('Paid');
  await till.press('New sale');
  await expect(till.cart).toContainText('The cart is empty');
  await expect(till.cart).not.toContainText('Credit note');
});

test('a piece added after a lost reply is never taken for paid', async ({
  page,
  owner,
}) => {
  const [other] = await owner.addItems(belt);
  const { till } = await cartOfOne(page, owner);
  await loseSaleReplies(page);
  await till.pay.click();
  await till.press('Back to the till');
  await till.add(other);
  await page.unrouteAll({ behavior: 'wait' });
  await till.press('Pay €60.00');
  await till.says(/^What is still in the cart/);
  await till.press('OK');
  await till.press('New sale');
  await expect(till.pay).toHaveText('Pay €10.00');
  expect(await salesOf(owner)).toMatchObject([{ total: 5000 }]);
});

test('Pay gives the reason of a refusal, and a scan made meanwhile is not lost in silence', async ({
  page,
  owner,
}) => {
  const [other] = await owner.addItems(belt);
  const { till } = await cartOfOne(page, owner);
  const error = { code: 'storage_full', message: 'The server’s disk is full.' };
  await page.route(
    '**/sales',
    route => route.fulfill({ status: 507, json: { error } }),
    { times: 1 },
  );
  await till.pay.click();
  await expect(page.getByText(error.message)).toBeVisible();
  await till.press('OK');

  const warning = page
    .getByRole('main')
    .getByText(`${other.sku} was scanned during a payment`);
  await page.route('**/sales', async route => {
    await till.scan(other.sku);
    await expect(warning).toBeVisible();
    await route.continue();
  });
  await till.pay.click();
  await till.press('New sale');
  await expect(warning).toBeVisible();
  await till.add(other);
  await expect(warning).toBeHidden();
  expect(await salesOf(owner)).toMatchObject([{ total: 5000 }]);
});

test('an unknown label’s warning outlasts the next scan, and our labels need no Enter', async ({
  page,
  owner,
  shot,
}) => {
  const { id: consignorId, name } = await owner.addConsignor();
  const [first, second] = await owner.addItems(
    { ...belt, consignorId },
    { title: 'Hat' },
  );
  const till = tillOn(page);
  await till.open(first);
  await till.scan('99990000000');
  await page.keyboard.type(first.sku);
  await expect(till.cart).toContainText(`${first.sku} | ${name}`);
  await expect(
    page.getByText('No piece has the code 99990000000'),
  ).toBeVisible();
  await shot('missed-scan');

  await till.pay.click();
  await till.says('Paid');
  await page.keyboard.type(second.sku);
  await expect(till.button('Remove Hat')).toBeVisible();
});

test('change and a slip number outlive a reload, and only the till that took the cash gives change', async ({
  page,
  owner,
  newDevice,
}) => {
  const { till } = await cartOfOne(page, owner);
  await till.press('Split payment');
  await till.press('Done');
  await till.press('€30');
  await till.pay.click();
  await till.says('Left to pay');
  await page.reload();
  await expect(till.payment).toContainText('Give €5.00 change');
  await till.payBy('Terminal');
  await till.press('Add a slip number');
  await page.getByRole('textbox', { name: 'Slip number' }).fill('A41207');
  await till.press('Done');
  await page.reload();
  await expect(till.button('Slip A41207')).toBeVisible();
  await till.press('Cancel');
  await till.says('Payment cancelled');

  const otherPage = await newDevice(owner);
  const other = tillOn(otherPage);
  await otherPage.goto(page.url());
  await other.press('€50');
  await other.pay.click();
  await other.says('Change to give');
  await till.says('Paid');
  await expect(till.payment).toContainText(
    'The till that took the cash gives the change.',
  );
});

test('what depends on the cart follows it', async ({ page, owner }) => {
  const code = await creditNoteOf(owner, 800);
  const [other, cheap] = await owner.addItems(belt, {
    title: 'Pin',
    salePrice: 300,
  });
  const { till } = await cartOfOne(page, owner);
  await till.add(other);
  await till.press('€100');
  await till.field.fill('belt');
  await expect(page.getByText('1 in stock')).toBeVisible();
  await till.field.fill('');
  await expect(page.getByText('Change €40.00')).toBeVisible();

  await till.press('Split payment');
  await till.press('Done');
  await till.press(/^First part/);
  await till.press('Do not split');
  await till.press('Split payment');
  await till.press('Done');
  await till.press('Add discount');
  await till.choose('Amount');
  await page.getByLabel('Amount off').fill('12');
  await till.press('Apply');
  await till.press('Other options');
  await till.press('Name the customer');
  await page.getByLabel('Name', { exact: true }).fill('Inès');
  await till.press('Done');
  await expect(till.button('Pay €30.00 of €48.00')).toBeVisible();

  await till.press('Remove Tweed cape');
  await expect(
    page.getByText('Removed, with the cart’s discount of €12.00'),
  ).toBeVisible();
  await expect(till.button('Pay €10.00')).toBeVisible();
  await expect(till.cart).not.toContainText('First part');
  await till.press('Remove Belt');
  await expect(till.cart).toContainText('Inès');

  await till.add(other);
  await till.scan(code);
  await expect(till.button('Pay €2.00')).toBeVisible();
  await owner.post('/sales', {
    id: randomUUID(),
    lines: [{ itemId: cheap.id }],
    payment: { method: 'credit_note', code },
  });
  await expect(till.button('Pay €5.00')).toBeVisible();
});

test('an exchange parks the open cart, unless it is the same customer’s', async ({
  page,
  owner,
}) => {
  const [sold] = await owner.addItems(belt);
  const sale = await owner.sellForCash(sold);
  const { till } = await cartOfOne(page, owner);
  await page.goto(`sales/${sale.id}`);
  await till.press('Exchange');
  await till.press(/^Take back for/);
  await expect(till.cart).toContainText('Credit note');
  await expect(till.cart).not.toContainText('Tweed cape');
  await till.press('Same customer');
  await expect(till.button('Pay €40.00')).toBeVisible();
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true, isMobile: true });

  test('the Search key adds a lone match, and never the first of several', async ({
    page,
    owner,
  }) => {
    const [dress] = await owner.addItems(
      { title: 'Black dress' },
      { title: 'Black coat' },
    );
    const till = tillOn(page);
    await till.open(dress);
    await till.field.fill('black');
    await till.field.press('Enter');
    await expect(till.field).not.toBeFocused();
    await expect(page.getByText('2 in stock')).toBeVisible();
    await till.field.fill('black dress');
    await till.field.press('Enter');
    await expect(till.cart).toContainText('1 piece');
    await expect(till.cart).toContainText('Black dress');
  });
});

test('on a phone held sideways, the cart and Pay are both in sight', async ({
  page,
  owner,
  shot,
}) => {
  await page.setViewportSize({ width: 844, height: 390 });
  const { till } = await cartOfOne(page, owner);
  await shot('sideways');
  await expect(till.button('Remove Tweed cape')).toBeInViewport({ ratio: 1 });
  await expect(till.pay).toBeInViewport({ ratio: 1 });
  await till.payBy('Terminal');
  await expect(till.button('Accepted')).toBeInViewport({ ratio: 1 });
  await expect(page.getByText(/^Type this amount/)).toBeInViewport();
  await shot('sideways-card');
});
