import { randomUUID } from 'node:crypto';

import { printedPdf } from './printed';
import { choose, field, fill, press, row, shown } from './stock-steps';
import { expect, test } from './support/fixtures';

test('acceptance 2: the 51st piece on Free is blocked with an upgrade prompt', async ({
  page,
  owner,
  shot,
}) => {
  await owner.addItems(...Array(50).fill({}));
  await page.goto('stock');
  await expect(shown(page, '50 pieces')).toBeVisible();
  await press(page, 'Add a piece');
  await fill(page, { Title: 'One too many', 'Sale price': '10' });
  await press(page, 'Save');
  await expect(page.getByRole('dialog', { name: /upgrade/ })).toContainText(
    'The Free plan allows 50 pieces',
  );
  await shot('stock-limit');
  await press(page, 'Not now');
  await expect(field(page, 'Title')).toHaveValue('One too many');
  expect((await owner.get('/items')).items).toHaveLength(50);
});

test('acceptance 8: three sales at 10, 12 and 20 suggest €12', async ({
  page,
  owner,
  shot,
}) => {
  const like = { brand: 'Sézane', condition: 'good' };
  const sold = await owner.addItems(
    ...[1000, 1200, 2000].map(salePrice => ({ ...like, salePrice })),
  );
  await owner.sellForCash(...sold);
  await page.goto('stock');
  await press(page, 'Add a piece');
  await fill(page, { Title: 'Silk blouse', Brand: 'sezane' });
  await choose(page, 'Good');
  await row(page, /suggested price.*€12\.00/).click();
  await expect(field(page, 'Sale price')).toHaveValue('12.00');
  await shot('stock-form');
  await press(page, 'Save');
  await expect(
    page.getByRole('heading', { name: 'Silk blouse' }),
  ).toBeVisible();
  await shot('stock-item');
  await expect
    .poll(async () => (await owner.get('/items?q=silk')).items)
    .toMatchObject([{ salePrice: 1200, suggestedPrice: 1200 }]);
});

test('a batch keeps brand, size, condition and seller, and filters live in the URL', async ({
  page,
  owner,
  shot,
}) => {
  await page.goto('stock');
  await expect(shown(page, 'No pieces yet')).toBeVisible();
  await shot('stock-empty');
  await press(page, 'Add the first piece');
  await fill(page, {
    Title: 'Jeans',
    Brand: 'Levi’s',
    Size: 'W29',
    'Sale price': '35,5',
    'Seller’s name': 'Ana Roy',
  });
  await choose(page, 'Very good');
  await press(page, 'Save and add another');
  await expect(field(page, 'Title')).toBeFocused();
  await expect(field(page, 'Sale price')).toHaveValue('');
  await shot('stock-batch');
  await fill(page, { Title: 'Denim jacket', 'Sale price': '60' });
  await press(page, 'Save');
  await expect(
    row(page, /Denim jacket.*Levi’s \| W29 \| Very good/),
  ).toBeVisible();
  await expect
    .poll(async () =>
      (await owner.get('/register-lines')).registerLines.map(
        line => line.sellerIdentity,
      ),
    )
    .toEqual(['Ana Roy', 'Ana Roy']);

  await owner.addItems({ brand: 'Sézane' });
  await expect(shown(page, '3 pieces')).toBeVisible();
  await shot('stock-list');
  await press(page, 'Brand');
  await choose(page, 'Sézane');
  await expect(page).toHaveURL(/stock\?brand=S/);
  await page.reload();
  await expect(shown(page, '1 piece')).toBeVisible();
  await press(page, 'Reset');
  await field(page, 'Search stock').pressSequentially('jack');
  await expect(shown(page, '1 piece')).toBeVisible();
  await expect(row(page, /Denim jacket/)).toBeVisible();
});

test('a batch takes the consignor added from it and no other, and prints each label once', async ({
  page,
  owner,
}) => {
  await page.goto('stock/form');
  await choose(page, 'Consigned');
  async function openNewConsignor() {
    await row(page, /^Consignor /).click();
    await press(page, 'New consignor');
    await expect(field(page, 'Name')).toBeVisible();
  }
  await openNewConsignor();
  await owner.addConsignor({ name: 'Added at another till' });
  await page.waitForResponse(
    async reply =>
      reply.url().includes('/sync') &&
      (await reply.text()).includes('another till'),
  );
  await fill(page, { Name: 'Ana Roy' });
  await press(page, 'Save');
  await expect(row(page, /^Consignor.*Ana Roy/)).toBeVisible();

  for (const Title of ['Jeans', 'Belt']) {
    await fill(page, { Title, 'Sale price': '10' });
    await press(page, 'Save and add another');
    await press(page, 'Print 1 label');
    await printedPdf(page, () => press(page, 'Print'));
    await press(page, 'Yes, printed');
    await expect(shown(page, `${Title} is in stock.`)).toBeVisible();
    await expect(row(page, /^Print/)).toBeHidden();
  }
});

test('two records merge, the old label finds the kept one, and it is given back', async ({
  page,
  owner,
  shot,
}) => {
  const { id: consignorId } = await owner.addConsignor();
  const [kept, other] = await owner.addItems(
    { consignorId },
    { consignorId, title: 'Camel coat', size: 'M', salePrice: 4500 },
  );
  await page.goto('stock');
  await press(page, 'Select pieces');
  await page.getByRole('checkbox', { name: /Wool coat/ }).click();
  await page.getByRole('checkbox', { name: /Camel coat/ }).click();
  await shot('stock-select');
  await press(page, 'Merge two');
  await choose(page, '€45.00');
  await shot('stock-merge');
  await press(page, 'Merge');
  await expect
    .poll(async () => (await owner.get(`/items?id=${kept.id}`)).items)
    .toMatchObject([{ title: 'Wool coat', size: 'M', salePrice: 4500 }]);

  await page.goto('stock');
  await field(page, 'Search stock').fill(other.sku);
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL(new RegExp(kept.id));
  await press(page, 'Give back to consignor');
  await press(page, 'Give back');
  await expect
    .poll(async () => (await owner.get('/items?status=returned')).items)
    .toHaveLength(1);
});

test('a lot is split equally, or by hand to the cent', async ({
  page,
  owner,
  shot,
}) => {
  await page.goto('lots');
  await press(page, 'Enter a lot');
  await fill(page, { Supplier: 'House clearance', 'Total cost': '100' });
  for (const [index, title] of ['Lamp', 'Vase', 'Rug'].entries()) {
    if (index > 0) await press(page, 'Add a piece');
    await field(page, 'Title').nth(index).fill(title);
    await field(page, 'Sale price').nth(index).fill('60');
  }
  await expect(shown(page, /cost €33\.3[34]/)).toHaveText([
    /33\.34/,
    /33\.33/,
    /33\.33/,
  ]);
  await choose(page, 'Manual');
  for (const [index, cost] of ['50', '30', '19.99'].entries()) {
    await field(page, 'Cost').nth(index).fill(cost);
  }
  await press(page, 'Save');
  await expect(
    shown(page, '€0.01 of the total is left to share out.'),
  ).toHaveCount(2);
  await shot('lot-form');
  await field(page, 'Cost').nth(2).fill('20');
  await press(page, 'Save');
  await expect(row(page, /Rug.*Cost €20\.00/)).toBeVisible();
  await shot('lot');
  await expect
    .poll(async () =>
      (await owner.get('/items')).items.map(item => item.purchasePrice),
    )
    .toEqual([2000, 3000, 5000]);
});

test('a price that lost to another device’s is shown on the piece, and can still be used', async ({
  page,
  owner,
}) => {
  const [{ id }] = await owner.addItems({});
  await page.goto(`stock/${id}`);
  await press(page, 'Edit');
  await fill(page, { 'Sale price': '20' });
  await owner.put('/items', { items: [{ id, salePrice: 1500 }] });
  await press(page, 'Save');
  await row(page, /Not applied: €20.00. Now: €15.00/).click();
  await press(page, 'Use €20.00');
  await expect(shown(page, 'Changes not applied')).toBeHidden();
  await expect
    .poll(async () => (await owner.get('/items')).items[0].salePrice)
    .toBe(2000);
});

test('a lot’s other piece takes up a changed cost, and a piece is written off', async ({
  page,
  owner,
}) => {
  const items = ['Belt', 'Gloves'].map(title => ({
    id: randomUUID(),
    title,
    salePrice: 900,
  }));
  await owner.post('/lots', {
    id: randomUUID(),
    supplier: 'Fair',
    totalCost: 1000,
    splitMode: 'equal',
    items,
  });
  await page.goto(`stock/${items[0].id}`);
  await press(page, 'Edit');
  await fill(page, { 'Purchase price': '2' });
  await press(page, 'Save');
  await expect(
    shown(page, '€3.00 of the total is left to share out.'),
  ).toBeVisible();
  await press(page, 'Adjust the other pieces');
  await press(page, 'Write off');
  await press(page, 'Stolen');
  await expect(row(page, /Put back in stock/)).toBeVisible();
  await expect
    .poll(async () => (await owner.get('/items')).items)
    .toMatchObject([
      { title: 'Gloves', purchasePrice: 800 },
      { title: 'Belt', purchasePrice: 200, status: 'written_off' },
    ]);
});
