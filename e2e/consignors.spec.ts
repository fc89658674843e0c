import { randomUUID } from 'node:crypto';

import { downloaded, pdfText, printedPdf } from './printed';
import { button } from './stock-steps';
import type { Account } from './support/api';
import { expect, test } from './support/fixtures';

const iban = 'DE89370400440532013000';
const shopIban = 'FR1420041010050500013M02606';

async function sellFor(owner: Account, consignor, ...pieces: object[]) {
  const consigned = { ownership: 'consigned', consignorId: consignor.id };
  return owner.sellForCash(
    ...(await owner.addItems(
      ...pieces.map(piece => ({ ...piece, ...consigned })),
    )),
  );
}

test('a consignor is added, signs with a finger, and gets the contract', async ({
  page,
  owner,
  inbox,
  shot,
}) => {
  await page.goto('consignors');
  await expect(page.getByText('No consignors yet')).toBeVisible();
  await shot('consignors-empty');
  await button(page, 'Add a consignor').click();
  await page.getByLabel('Name').fill('Éloïse <b>x</b>');
  await page.getByLabel('E-mail').fill('eloise@example.com');
  await page.getByLabel('Commission').fill('37,5');
  await expect(
    page.getByText('Shop keeps 37.5%, consignor gets 62.5%'),
  ).toBeVisible();
  await page.getByLabel('IBAN').fill('DE89 3704 0044 0532 0130 01');
  await button(page, 'Save').click();
  await expect(page.getByText('This IBAN is not valid')).toBeVisible();
  await shot('consignor-form');
  await page.getByLabel('IBAN').fill('de89 3704 0044 0532 0130 00');
  await button(page, 'Save').click();

  await expect(page.getByText('DE89 3704 0044 0532 0130 00')).toBeVisible();
  await page.getByRole('button', { name: 'Sign the contract' }).click();
  await expect(page.getByText('The shop keeps 37.5%')).toBeVisible();
  await button(page, 'Sign').click();
  await expect(page.getByText('Sign in the box first')).toBeVisible();
  const pad = page.getByRole('img', { name: 'Signature pad' });
  await pad.hover({ position: { x: 40, y: 100 } });
  await page.mouse.down();
  for (let x = 50; x < 260; x += 15)
    await pad.hover({ position: { x, y: 80 + 30 * Math.sin(x) } });
  await page.mouse.up();
  await shot('contract');
  await button(page, 'Sign').click();

  await expect(page.getByText('Sent to eloise@example.com')).toBeVisible();
  const mail = await inbox.waitFor('eloise@example.com');
  expect(pdfText(mail.attachments[0].content)).toContain(
    'Signed on screen by Éloïse <b>x</b>',
  );
  const printed = await printedPdf(page, () =>
    button(page, 'Print the contract').click(),
  );
  expect(pdfText(printed)).toContain('The consignor gets 62.5%');

  await button(page, 'Edit consignor').click();
  await page.getByRole('textbox', { name: 'Commission' }).fill('40');
  await button(page, 'Save').click();
  await expect(
    page.getByText('The signed one says 37.5%, not 40%'),
  ).toBeVisible();
  const [{ id }] = (await owner.get('/consignors')).consignors;
  expect(await owner.get(`/consignors/${id}`)).toMatchObject({
    iban,
    commissionPct: 40,
  });
});

test('acceptance 11: a payout by SEPA file makes the file, pays the entries and e-mails the receipt', async ({
  page,
  owner,
  inbox,
  shot,
}) => {
  await owner.patch('/shop', { payoutDelayDays: 0, iban: shopIban });
  const camille = await owner.addConsignor({ iban });
  await owner.addConsignor({ name: 'Anne-Sophie de la Tour du Pin-Chambly' });
  await sellFor(
    owner,
    camille,
    { salePrice: 5000 },
    { title: 'Silk scarf', salePrice: 1999 },
    { title: 'Leather belt', salePrice: 1000 },
  );

  await page.goto('consignors');
  const row = page.getByRole('button', { name: /Camille Martin/ });
  await expect(row).toContainText('To pay €47.99');
  await shot('consignors');
  await row.click();
  await expect(page.getByText('Leather belt')).toBeVisible();
  await shot('consignor');
  await button(page, 'Pay out €47.99').click();
  await page.getByRole('radio', { name: /SEPA file/ }).click();
  await page.getByRole('checkbox', { name: /Leather belt/ }).click();
  await shot('new-payout');
  const file = await downloaded(page, () =>
    button(page, 'Pay €41.99 by SEPA file').click(),
  );

  expect(file.toString()).toContain('<InstdAmt Ccy="EUR">41.99</InstdAmt>');
  expect(file.toString()).toContain(iban);
  const { entries } = await owner.get(`/consignors/${camille.id}/entries`);
  expect(
    Object.fromEntries(entries.map(entry => [entry.title, entry.state])),
  ).toEqual({
    'Wool coat': 'paid',
    'Silk scarf': 'paid',
    'Leather belt': 'to_pay',
  });
  const mail = await inbox.waitFor(camille.email);
  expect(pdfText(mail.attachments[0].content)).toContain(
    'Total €69.99 €28.00 €41.99',
  );
  await expect(page.getByText(`Sent to ${camille.email}`)).toBeVisible();
  await shot('payout');

  await button(page, 'Reopen this payout').click();
  await button(page, 'Reopen').click();
  await expect(page.getByText(/^Reopened on/)).toBeVisible();
  await page.getByRole('button', { name: /^To Camille/ }).click();
  await expect(button(page, 'Pay out €47.99')).toBeVisible();
});

test('a payout whose reply is lost is found again, and paid once', async ({
  page,
  owner,
}) => {
  await owner.patch('/shop', { payoutDelayDays: 0 });
  const camille = await owner.addConsignor();
  await sellFor(owner, camille, { salePrice: 5000 });
  await page.route('**/payouts', async route => {
    await route.fetch();
    await route.abort();
  });

  await page.goto(`consignors/${camille.id}`);
  await button(page, 'Pay out €30.00').click();
  await expect(
    page.getByRole('radio', { name: /needs the consignor’s IBAN/ }),
  ).toBeDisabled();
  await page.getByRole('radio', { name: /^Cash/ }).click();
  await button(page, 'Pay €30.00 in cash').click();
  await expect(
    page.getByRole('heading', { name: 'Payout P000001' }),
  ).toBeVisible();
  expect((await owner.get('/drawer')).expectedCash).toBe(2000);
});

test('a cash payout warns when the drawer should hold less', async ({
  page,
  owner,
  shot,
}) => {
  await owner.patch('/shop', { payoutDelayDays: 0 });
  const camille = await owner.addConsignor();
  await sellFor(owner, camille, {}, { title: 'Belt', salePrice: 1000 });
  await owner.post('/drawer/moves', {
    id: randomUUID(),
    kind: 'out',
    amount: 3000,
    reason: 'To the bank',
  });

  await page.goto(`consignors/${camille.id}/payout`);
  await page.getByRole('radio', { name: /^Cash/ }).click();
  const warning = page.getByText('The drawer should hold only €30.00');
  await expect(warning).toBeVisible();
  await shot('payout-short');
  await page.getByRole('checkbox', { name: /Belt/ }).click();
  await expect(button(page, 'Pay €30.00 in cash')).toBeEnabled();
  await expect(warning).toBeHidden();
});

test('staff see a consignor’s balance, but no IBAN and no payout', async ({
  owner,
  newDevice,
}) => {
  await owner.patch('/shop', { payoutDelayDays: 0, plan: 'starter' });
  const camille = await owner.addConsignor({ iban });
  await sellFor(owner, camille, { salePrice: 5000 });
  const page = await newDevice(await owner.addStaff());

  await page.goto(`consignors/${camille.id}`);
  await expect(
    page.getByRole('button', { name: /Wool coat.*€30.00/ }),
  ).toBeVisible();
  await button(page, 'Edit consignor').click();
  await page.getByLabel('Phone').fill('01 99 00 12 34');
  await expect(page.getByText(/IBAN|DE89|Pay out/)).toHaveCount(0);
  await button(page, 'Save').click();
  await expect(page.getByText('01 99 00 12 34')).toBeVisible();
  expect((await owner.get(`/consignors/${camille.id}`)).iban).toBe(iban);
});
