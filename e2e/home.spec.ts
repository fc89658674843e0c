import { button } from './stock-steps';
import { expect, phone, tablet, test } from './support/fixtures';

test.use({ viewport: phone });

const heading = (page, name) =>
  page.getByRole('heading', { name, exact: true });

test('acceptance 1: a fresh shop’s Home shows no sales and no to-do cards', async ({
  page,
  owner,
  shot,
}) => {
  expect(owner.shop.plan).toBe('free');
  await page.goto('');
  await expect(button(page, 'Sales today: €0.00')).toBeVisible();
  await expect(button(page, 'Number of sales: 0')).toBeVisible();
  await expect(page.getByText('Nothing to do right now.')).toBeVisible();
  await expect(
    page.getByRole('button', {
      name: /to pay|not closed|ready|to receive|to check/i,
    }),
  ).toHaveCount(0);
  await expect(button(page, 'Add your first piece')).toBeVisible();
  await shot('home-empty');
});

test('a shop that has stock but no name is still asked for one', async ({
  page,
  owner,
}) => {
  await owner.patch('/shop', { name: 'My shop' });
  await owner.addItems({});
  await page.goto('home');
  await expect(page.getByLabel('Sync: Up to date')).toBeVisible();
  await expect(button(page, 'Name your shop')).toBeVisible();
  await owner.patch('/shop', { name: 'Second Spring' });
  await expect(heading(page, 'First steps')).toBeHidden();
});

test('Home follows the day’s sales, and each card opens its screen', async ({
  page,
  owner,
  shot,
}) => {
  await owner.patch('/shop', { payoutDelayDays: 0 });
  const consignor = await owner.addConsignor();
  const pieces = await owner.addItems(
    { ownership: 'consigned', consignorId: consignor.id },
    { salePrice: 1499 },
  );
  await page.goto('home');
  await expect(button(page, 'Number of sales: 0')).toBeVisible();

  await owner.sellForCash(...pieces);
  await expect(button(page, 'Sales today: €64.99')).toBeVisible();
  await expect(button(page, 'Number of sales: 1')).toBeVisible();
  await expect(
    page.getByRole('button', { name: /Register not closed/ }),
  ).toBeVisible();
  await shot('home');

  await page
    .getByRole('button', { name: /1 consignor to pay.*€30\.00/ })
    .click();
  await expect(page).toHaveURL(/\/app\/consignors\?due=now$/);
  await button(page, 'Back to Home').click();
  await expect(heading(page, 'Home')).toBeVisible();
});

test('every screen has an address, and the browser’s Back follows the tabs', async ({
  page,
  owner,
  shot,
}) => {
  const { id } = await owner.addConsignor();
  await page.goto('home');
  await button(page, 'More').click();
  await expect(page).toHaveURL(/\/app\/more$/);
  await shot('more');
  await button(page, 'Consignors').click();
  await page.getByRole('button', { name: /Camille Martin/ }).click();
  await expect(page).toHaveURL(new RegExp(`/app/consignors/${id}$`));
  await page.goBack();
  await expect(heading(page, 'Consignors')).toBeVisible();
  await page.goBack();
  await expect(heading(page, 'More')).toBeVisible();
  await page.goBack();
  await expect(heading(page, 'Home')).toBeVisible();

  await page.goto(`consignors/${id}`);
  await expect(heading(page, 'Camille Martin')).toBeVisible();
  await shot('pushed');
  await button(page, 'Back to Consignors').click();
  await expect(heading(page, 'Consignors')).toBeVisible();

  await page.goto('no/such/screen');
  await expect(heading(page, 'Home')).toBeVisible();
});

test('on a tablet the sidebar replaces the tabs, and a form asks before losing its draft', async ({
  page,
  owner,
  shot,
}) => {
  await page.setViewportSize(tablet);
  await page.goto('home');
  await expect(page.getByRole('navigation')).toContainText(owner.shop.name);
  await expect(button(page, 'More')).toHaveCount(0);
  await button(page, 'Consignors').click();
  await expect(button(page, 'Consignors')).toHaveAttribute(
    'aria-current',
    'page',
  );
  await expect(button(page, /^Back/)).toHaveCount(0);
  await shot('tablet');
  await button(page, 'Settings').click();
  await expect(heading(page, 'Settings')).toBeVisible();
  await page.goBack();
  await expect(heading(page, 'Consignors')).toBeVisible();

  await page
    .getByRole('button', { name: /(New|Add).* consignor/ })
    .first()
    .click();
  const name = page.getByRole('textbox', { name: 'Name' });
  await name.fill('Inès');
  await shot('tablet-form');
  await page.keyboard.press('Escape');
  await expect(heading(page, 'Discard changes?')).toBeVisible();
  await shot('tablet-dialog');
  await button(page, 'Keep editing').click();
  await expect(name).toHaveValue('Inès');
  await button(page, 'Cancel').click();
  await button(page, 'Discard').click();
  await expect(name).toHaveCount(0);
  await expect(page).toHaveURL(/\/app\/consignors$/);
});

test('the sidebar keeps a section’s place and a count, and a modal gives the focus back', async ({
  page,
  owner,
}) => {
  const sale = await owner.sellForCash(...(await owner.addItems({})));
  await page.setViewportSize(tablet);
  await page.goto('home');
  const section = (name: string) =>
    page.getByRole('navigation').getByRole('button', { name, exact: true });
  const counted = page.getByRole('textbox', { name: 'Counted cash' });
  await section('Close register').click();
  await counted.fill('45');

  await section('Sales').click();
  await button(page, /Wool coat/).press('Enter');
  await button(page, 'Refund').press('Enter');
  await expect(button(page, 'Refund €50.00')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Refund')).toBeFocused();

  await section('Till').click();
  await expect(heading(page, 'Till')).toBeVisible();
  await page.goBack();
  await expect(heading(page, 'Receipt 000001')).toBeVisible();
  await expect(page).toHaveURL(new RegExp(`/sales/${sale.id}$`));
  await section('Close register').click();
  await expect(counted).toHaveValue('45.00');
  await section('Sales').click();
  await expect(heading(page, 'Sales')).toBeVisible();
});

test('Find searches pieces, consignors, receipts and screens', async ({
  page,
  owner,
  shot,
}) => {
  await owner.addConsignor({ name: 'Sézanne Roux' });
  const [sold] = await owner.addItems(
    { title: 'Wool coat', brand: 'Sézane' },
    { title: 'Mohair cardigan', brand: 'Sézane' },
  );
  await owner.sellForCash(sold);
  await page.goto('home');
  await button(page, 'Find').click();
  const sheet = page.getByRole('dialog', { name: 'Find' });
  const field = sheet.getByRole('textbox', { name: 'Search the shop' });
  await expect(field).toBeFocused();

  await field.fill('seza');
  await expect(
    sheet.getByRole('button', { name: /Wool coat.*Sold/ }),
  ).toBeVisible();
  await expect(
    sheet.getByRole('button', { name: /Mohair cardigan/ }),
  ).toBeVisible();
  await shot('find');
  await field.fill('#1');
  await expect(
    sheet.getByRole('button', { name: /Receipt 000001/ }),
  ).toBeVisible();
  await field.fill('consig');
  await expect(
    sheet.getByRole('button', { name: 'Consignors', exact: true }),
  ).toBeVisible();
  await field.fill('roux');
  await sheet.getByRole('button', { name: 'Sézanne Roux' }).click();
  await expect(heading(page, 'Sézanne Roux')).toBeVisible();

  await button(page, 'Find').click();
  await expect(button(sheet, 'roux')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(sheet).toHaveCount(0);
});
