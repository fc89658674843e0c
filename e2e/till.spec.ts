import { pdfBarcodes, pdfText, printedPdf } from './printed';
import { expect, tablet, test } from './support/fixtures';
import { signInAs } from './support/sign-in';
import { salesOf, statusOf, tillOn } from './till-steps';

const coat = {
  title: 'Wool coat',
  brand: 'Sézane',
  size: '38',
  salePrice: 6000,
};
const scarf = { title: 'Silk scarf', salePrice: 1500 };

test('a cash sale: scan, tender, Pay, change and a receipt that opens the sale', async ({
  page,
  owner,
}) => {
  const [item, next] = await owner.addItems(coat, scarf);
  const till = tillOn(page);
  // The device's clock is a day out.
  await page.clock.install({ time: Date.now() + 86_400_000 });
  await till.open(item);

  await till.add(item);
  await till.scan(item.sku);
  await expect(
    page.getByText('“Wool coat” is already in the cart'),
  ).toBeVisible();
  await till.press('€100');
  await till.pay.dblclick();
  await till.says('Change to give');
  await expect(till.payment).toContainText('€40.00');

  const sales = await salesOf(owner);
  expect(sales).toMatchObject([{ status: 'paid', total: 6000, change: 4000 }]);
  expect(Date.parse(sales[0].paidAt)).toBeLessThan(Date.now() + 1000);
  expect((await owner.get('/drawer')).expectedCash).toBe(6000);
  const receipt = await printedPdf(page, () => till.press('Print'));
  expect(pdfText(receipt)).toContain('Wool coat');

  // A scan on the last screen starts the next sale.
  await till.add(next);
  await expect(till.button('Pay €15.00')).toBeEnabled();
  await till.scan(item.sku);
  await expect(page.getByText(/“Wool coat” was sold on/)).toBeVisible();
  await till.scan(pdfBarcodes(receipt)[0]);
  await expect(page).toHaveURL(new RegExp(`sales/${sales[0].id}`));
});

test('a piece is found by words in any order, and by a scanner on AZERTY wherever the focus is', async ({
  page,
  owner,
}) => {
  const [item, other, third] = await owner.addItems(coat, scarf, {
    title: 'Belt',
  });
  const till = tillOn(page);
  await till.open(item);
  const azerty = (sku: string) =>
    sku.replace(/\d/g, digit => `à&é"'(-è_ç`[Number(digit)]);

  await till.field.fill('38 seza');
  await page.getByRole('button', { name: /Wool coat/ }).click();
  await expect(till.cart).toContainText('Wool coat');

  await till.field.fill(azerty(other.sku));
  await till.field.press('Enter');
  await expect(till.cart).toContainText('Silk scarf');

  // With the focus on Pay, the scanner's Enter must not press it.
  await till.pay.focus();
  const session = await page.context().newCDPSession(page);
  for (const digit of third.sku) {
    const key = azerty(digit);
    await session.send('Input.dispatchKeyEvent', {
      type: 'keyDown',
      key,
      text: key,
      code: `Digit${digit}`,
    });
  }
  await page.keyboard.press('Enter');
  await expect(till.button('Pay €125.00')).toBeEnabled();
  await expect(till.field).toHaveValue('');
  expect(await salesOf(owner)).toEqual([]);

  await till.scan('99990000000');
  await expect(
    page.getByText('No piece has the code 99990000000'),
  ).toBeVisible();
});

test('the cart survives a reload, undoes a removal, parks and resumes', async ({
  page,
  owner,
}) => {
  const [item, other] = await owner.addItems(coat, scarf);
  const till = tillOn(page);
  await till.open(item);
  await till.add(item, other);
  await till.press('Remove Wool coat');
  await expect(till.button('Pay €15.00')).toBeVisible();
  await till.press('Undo');
  await till.press('Other options');
  await till.press('Name the customer');
  await page.getByLabel('Name', { exact: true }).fill('Inès');
  await till.press('Done');
  await expect(till.cart).toContainText('Inès');
  await page.reload();
  await expect(till.button('Pay €75.00')).toBeVisible();

  await till.press('Park or resume a cart');
  await till.press('Park');
  await expect(till.cart).toContainText('The cart is empty');
  await till.add(other);
  await expect(page.getByText('also in the parked cart “Inès”')).toBeVisible();
  await till.pay.click();
  await till.press('New sale');

  await till.press(/^Parked carts/);
  await till.press(/^Inès/);
  await expect(till.cart).toContainText('Sold');
  await till.pay.click();
  await till.press('Take it out of the cart');
  await till.press('Pay €60.00');
  await till.says('Paid');
  expect((await salesOf(owner))[0]).toMatchObject({
    total: 6000,
    customer: { name: 'Inès' },
  });
});

test('staff give discounts up to the ceiling, and the owner approves more', async ({
  page,
  owner,
}) => {
  await owner.patch('/shop', { plan: 'shop' });
  const consignor = await owner.addConsignor();
  const [item] = await owner.addItems({
    ...coat,
    salePrice: 5000,
    consignorId: consignor.id,
  });
  await signInAs(page, await owner.addStaff());
  const till = tillOn(page);
  await till.open(item);
  await till.add(item);

  await till.press(/^Wool coat/);
  await till.choose('Amount');
  await page.getByLabel('Amount off').fill('19,99');
  await page.getByRole('switch', { name: /The shop bears it/ }).click();
  await till.press('Apply');
  await expect(till.cart).toContainText('Ask the owner to approve');
  await till.press('Pay €30.01');
  await page.getByLabel(/^Password of/).fill('correct horse battery');
  await page.keyboard.press('Enter');
  await till.says('Paid');
  expect((await owner.get(`/consignors/${consignor.id}`)).dueLater).toBe(3000);
});

test('a price changed elsewhere is shown before any charge', async ({
  page,
  owner,
}) => {
  const [item] = await owner.addItems(coat);
  const till = tillOn(page);
  await till.open(item);
  await till.add(item);
  await page.route('**/sales', async route => {
    await owner.put('/items', { items: [{ id: item.id, salePrice: 4500 }] });
    await route.continue();
  });
  await till.press('Pay €60.00');
  await till.says('A price has changed');
  await till.press('OK');
  await expect(till.cart).toContainText('New price');
  expect(await salesOf(owner)).toEqual([]);
  await till.press('Pay €45.00');
  await till.says('Paid');
});

test('of two tills selling one piece, the loser is told which before any charge', async ({
  page,
  owner,
  newDevice,
}) => {
  const [item, other] = await owner.addItems(coat, scarf);
  const [first, second] = [tillOn(page), tillOn(await newDevice(owner))];
  for (const till of [first, second]) {
    await till.open(item);
    await till.add(item);
  }
  await second.add(other);
  await first.payBy('Terminal');
  await first.says('Type this amount on the terminal');
  await second.payBy('Reader');
  await second.says(/Wool coat/);
  expect(await salesOf(owner)).toHaveLength(1);
  expect(await statusOf(owner, other)).toBe('in_stock');

  // Any till can settle it.
  await second.press('Open the other sale');
  await second.press('Accepted');
  await first.says('Paid');
});

test('offline, the cart works and Pay waits for the connection', async ({
  page,
  owner,
  context,
}) => {
  const [item] = await owner.addItems(coat);
  const till = tillOn(page);
  await till.open(item);
  await context.setOffline(true);
  await till.add(item);
  await expect(page.getByText('Payment needs a connection')).toBeVisible();
  await expect(till.pay).toBeDisabled();
  await context.setOffline(false);
  await till.pay.click();
  await till.says('Paid');
});

test('a piece with no label sells on a full plan, with its register line', async ({
  page,
  owner,
}) => {
  const [item] = await owner.addItems(...Array(50).fill(coat));
  const till = tillOn(page);
  await till.open(item);
  await till.field.fill('Brass brooch');
  await till.press('Sell a piece with no label');
  await page.getByLabel('Price', { exact: true }).fill('1200');
  await till.press('Add');
  await till.press('Pay €1,200.00');
  await till.press('Pay another way');
  expect(await salesOf(owner)).toEqual([]);
  await till.pay.click();
  await till.press('Not a French resident');
  await till.says('Paid');
  const { registerLines } = await owner.get('/register-lines');
  expect(registerLines.at(-1).description).toContain('Brass brooch');
});

test.describe('on a desktop', () => {
  test.use({ viewport: tablet });

  test('a whole sale works by keyboard alone', async ({ page, owner }) => {
    const [item] = await owner.addItems(coat, { ...coat, title: 'Wool hat' });
    const till = tillOn(page);
    const { keyboard } = page;
    await till.open(item);

    await keyboard.type('wool');
    await expect(page.getByText('2 in stock')).toBeVisible();
    await keyboard.press('ArrowDown');
    await keyboard.press('Enter');
    await expect(till.cart).toContainText('Wool coat');
    await keyboard.press('F7');
    await expect(page.getByLabel('Percent off')).toBeFocused();
    await keyboard.type('10\n');
    await expect(till.button('Pay €54.00')).toBeEnabled();
    await expect(page.getByText('F9')).toBeVisible();
    await keyboard.press('F3');
    await keyboard.press('F9');
    await till.says('Type this amount on the terminal');
    await keyboard.press('F6');
    await till.says('Paid');
    await keyboard.press('F8');
    await expect(till.field).toBeFocused();
    expect(await salesOf(owner)).toMatchObject([
      { total: 5400, method: 'terminal' },
    ]);
  });
});
