import { apiAt } from './support/api';
import { expect, test } from './support/fixtures';
import { signInAs } from './support/sign-in';

async function practiceShop(page, server) {
  const signedIn = await apiAt(server.url).post('/practice-shops');
  await signInAs(page, signedIn);
  return apiAt(server.url, signedIn.token);
}

test('acceptance 12: a checked order is in stock, with its register line', async ({
  page,
  server,
  shot,
}) => {
  const shop = await practiceShop(page, server);
  const { orders } = await shop.get('/marketplace/orders');
  const { id } = orders.find(
    order => order.itemDraft.title === 'Wool wrap coat',
  );

  await page.goto('to-receive');
  await expect(
    page.getByRole('button', {
      name: /Wool wrap coat.*Maje.*38.*Very good.*€66.00/,
    }),
  ).toBeVisible();
  await shot('to-receive');
  const buttons = page.getByRole('group', { name: 'Wool wrap coat' });
  await buttons.getByRole('button', { name: 'Check' }).click();
  await expect(page.getByLabel('Title')).toHaveValue('Wool wrap coat');
  await page.getByLabel('Sale price').fill('129');
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect
    .poll(async () => (await shop.get(`/items?id=${id}`)).items)
    .toMatchObject([
      {
        status: 'in_stock',
        source: 'marketplace',
        purchasePrice: 6600,
        salePrice: 12900,
      },
    ]);
  const { registerLines } = await shop.get('/register-lines?limit=1000');
  expect(registerLines.filter(line => line.itemId === id)).toMatchObject([
    { purchasePrice: 6600, seller: { name: 'Atelier Seconde Vie' } },
  ]);

  await page.goto('to-receive');
  await buttons.getByRole('button', { name: 'Received' }).click();
  await expect(buttons).toBeHidden();

  await page.getByRole('button', { name: /Wool wrap coat/ }).click();
  await page.getByRole('button', { name: 'Request the invoice' }).click();
  await page.getByRole('button', { name: 'Check and confirm' }).click();
  const number = page.getByLabel('Invoice number');
  await expect(number).toHaveValue('F-7041');
  // Typed quickly or scanned, a long number is not taken for a stray label.
  await number.clear();
  await page.keyboard.type('2027000412');
  await page.keyboard.press('Tab');
  await expect(number).toHaveValue('2027000412');
  await number.fill('F-7041');
  await shot('invoice');
  await page.getByRole('button', { name: 'Confirm', exact: true }).click();
  await expect(page.getByText('Checked and confirmed.')).toBeVisible();
  await shot('order');
});

test('a reply is sent, and an accepted offer shows in To receive', async ({
  page,
  server,
  shot,
}) => {
  await practiceShop(page, server);
  await page.goto('messages');
  await page.getByRole('button', { name: /Dotted midi dress/ }).click();
  await page.getByLabel('Your reply').fill('Agreed, thank you');
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByLabel('Your reply')).toHaveValue('');
  await expect(page.getByText('Agreed, thank you')).toBeVisible();
  await shot('conversation');
  await page.getByRole('button', { name: 'Accept offer' }).click();
  await page.getByRole('button', { name: 'Accept', exact: true }).click();
  await page.getByRole('button', { name: 'See it in To receive' }).click();
  await expect(
    page.getByRole('group', { name: 'Dotted midi dress' }),
  ).toBeVisible();
});

test('a real shop is told that there is no marketplace, and adds an order by hand', async ({
  page,
  owner,
  shot,
}) => {
  await page.goto('to-receive');
  await expect(
    page.getByText('There is no marketplace to link yet'),
  ).toBeVisible();
  await page.getByRole('button', { name: 'Add an order' }).first().click();
  await page.getByLabel('Title').fill('Silk scarf');
  await page.getByLabel('Price paid').fill('12,50');
  await shot('order-form');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(
    page.getByRole('button', { name: /Silk scarf.*€12.50/ }),
  ).toBeVisible();
  expect((await owner.get('/marketplace/orders')).orders).toHaveLength(1);
});

test('saved orders show with a retry when the marketplace is down, and can be checked offline', async ({
  page,
  context,
  server,
}) => {
  await practiceShop(page, server);
  // A device can add pieces offline only once it has synced.
  await page.goto('stock');
  await expect(page.getByText(/€\d/).first()).toBeVisible();
  const error = { code: 'marketplace_unreachable', message: 'Down' };
  await page.route(
    '**/marketplace/refresh',
    route => route.fulfill({ status: 424, json: { error } }),
    { times: 1 },
  );
  await page.goto('to-receive');
  const banner = page.getByText('This is what was last saved.');
  await expect(banner).toBeVisible();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(banner).toBeHidden();

  const check = page
    .getByRole('group', { name: 'Wool wrap coat' })
    .getByRole('button', { name: 'Check' });
  await check.click();
  await page.getByLabel('Sale price').fill('129');
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText('In stock, receipt to confirm')).toBeVisible();
  await expect(check).toBeHidden();
});
