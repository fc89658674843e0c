import { randomUUID } from 'node:crypto';

import { unzipSync } from 'fflate';

import { downloaded, pdfText, printedPdf } from './printed';
import { button } from './stock-steps';
import { expect, phone, test } from './support/fixtures';

test('a batch ends with a deposit slip, and pieces go back on a return slip that can be undone', async ({
  page,
  owner,
  inbox,
  shot,
}) => {
  const camille = await owner.addConsignor();
  const [own] = await owner.addItems({ title: 'Shop’s own hat' });
  await page.goto(`consignors/${camille.id}`);
  await button(page, 'Add a piece').click();
  for (const [title, price] of [
    ['Leather bag', '1200'],
    ['Silk scarf', '45'],
    ['Wool coat', '80'],
  ]) {
    await page.getByRole('textbox', { name: 'Title' }).fill(title);
    await page.getByRole('textbox', { name: 'Sale price' }).fill(price);
    await button(page, 'Save and add another').click();
    await expect(page.getByText(`${title} is in stock.`)).toBeVisible();
  }
  await button(page, 'Done').click();
  await expect(
    page
      .getByRole('dialog', { name: 'Batch finished' })
      .getByRole('button', { name: 'Print 3 labels' }),
  ).toBeVisible();
  await shot('batch-done');
  await page.getByRole('button', { name: /Deposit slip for Camille/ }).click();
  await button(page, 'Make the slip for 3 pieces').click();
  const deposit = await printedPdf(page, () =>
    page.getByRole('button', { name: 'Print the slip' }).click(),
  );
  expect(pdfText(deposit)).toContain('Leather bag €1,200.00 40% €720.00');
  await page.getByRole('button', { name: 'E-mail it' }).click();
  const mail = await inbox.waitFor(camille.email);
  expect(pdfText(mail.attachments[0].content)).toContain(
    '3 pieces €1,325.00 €795.00',
  );

  const statuses = async () =>
    Object.fromEntries(
      (await owner.get('/items')).items.map(item => [item.title, item.status]),
    );
  const [scarf] = (await owner.get('/items?q=scarf')).items;
  await page.goto(`consignors/${camille.id}`);
  await button(page, 'Give pieces back').click();
  const field = page.getByLabel('Scan or search their pieces');
  await page.getByRole('checkbox', { name: /Wool coat/ }).click();
  for (const { sku } of [scarf, scarf, own]) {
    await field.fill(sku);
    await field.press('Enter');
    await expect(field).toHaveValue('');
  }
  await expect(
    page.getByText('is not among this consignor’s pieces'),
  ).toBeVisible();
  await shot('give-back');
  await button(page, 'Give back 2 pieces').click();
  await expect(page.getByText('2 pieces given back')).toBeVisible();
  await shot('return-slip');
  expect(await statuses()).toMatchObject({
    'Leather bag': 'in_stock',
    'Silk scarf': 'returned',
    'Wool coat': 'returned',
  });
  await page.getByRole('button', { name: 'Undo this return' }).click();
  await button(page, 'Put back in stock').click();
  await expect(page.getByText('these pieces went back on sale')).toBeVisible();
  expect(Object.values(await statuses())).not.toContain('returned');
});

test('opening balances are typed, a namesake is warned of, and everyone is paid in one step', async ({
  page,
  owner,
  shot,
}) => {
  await owner.patch('/shop', { iban: 'FR1420041010050500013M02606' });
  const iban = 'DE89370400440532013000';
  const camille = await owner.addConsignor({ iban });
  for (const name of ['Ana Roy', 'Ben Adam']) {
    const { id } = await owner.addConsignor({
      name,
      iban: name === 'Ana Roy' ? iban : null,
    });
    await owner.post(`/consignors/${id}/entries`, {
      id: randomUUID(),
      kind: 'opening',
      amount: 2500,
    });
  }
  await page.goto(`consignors/${camille.id}`);
  await button(page, 'Adjust the balance').click();
  await page.getByRole('radio', { name: 'Opening balance' }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('120');
  await shot('adjustment');
  await button(page, 'Save').click();
  await expect(button(page, 'Pay out €120.00')).toBeVisible();

  await page.goto('consignors');
  await button(page, 'New consignor').click();
  await page
    .getByRole('textbox', { name: 'Name', exact: true })
    .fill('ROY Ana');
  await button(page, 'Save').click();
  await expect(
    page.getByText('There is already a consignor named Ana Roy'),
  ).toBeVisible();
  await button(page, 'This is someone else').click();
  await expect(page.getByText('Consignor number')).toBeVisible();

  await page.goto('consignors');
  await button(page, 'Pay everyone who is due').click();
  await expect(page.getByRole('checkbox')).toHaveCount(3);
  await shot('pay-everyone');
  const zip = await downloaded(page, () =>
    button(page, 'Pay €170.00 to 3 consignors').click(),
  );
  expect(Object.keys(unzipSync(zip))).toEqual([
    'sepa-P000001.xml',
    'sepa-P000003.xml',
  ]);
  await expect(page.getByText('3 consignors paid')).toBeVisible();
  await shot('payout-run');
  expect((await owner.get('/consignors')).toPay).toBe(0);
});

test('on a phone held sideways, the terms stay in view beside the pad', async ({
  page,
  owner,
  shot,
}) => {
  const { id } = await owner.addConsignor();
  await page.setViewportSize({ width: phone.height, height: phone.width });
  await page.goto(`consignors/${id}/contract`);
  await expect(page.getByText('This contract is between')).toBeInViewport({
    ratio: 1,
  });
  await expect(page.getByRole('img', { name: 'Signature pad' })).toBeInViewport(
    { ratio: 1 },
  );
  await shot('contract-sideways');
});
