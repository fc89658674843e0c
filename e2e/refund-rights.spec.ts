import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { choose, press, row, shown } from './stock-steps';
import { password } from './support/api';
import { expect, test } from './support/fixtures';
import { tillOn } from './till-steps';

const payment = (method: string) => ({ id: randomUUID(), method });

async function approve(page: Page) {
  await page.getByLabel(/^Password of/).fill(password);
  await page.keyboard.press('Enter');
}

test('a cashier puts their own tap right and refunds above the limit, each with the owner’s approval', async ({
  owner,
  newDevice,
  shot,
}) => {
  await owner.patch('/shop', { plan: 'pro' });
  const sam = await owner.addStaff();
  const { id: consignorId } = await owner.addConsignor();
  const consigned = { ownership: 'consigned', consignorId };
  const sale = await sam.sellForCash(
    ...(await owner.addItems(
      { title: 'Wool coat', salePrice: 15_000, ...consigned },
      { title: 'Silk scarf', salePrice: 5000, ...consigned },
    )),
  );
  const page = await newDevice(sam);
  await page.goto(`sales/${sale.id}`);
  await press(page, 'Put right a wrong tap');
  await choose(page, 'Cheque');
  await press(page, 'Change method');
  await approve(page);
  await expect(shown(page, 'Changed to Cheque')).toBeVisible();

  await press(page, 'Refund');
  await page.getByRole('checkbox', { name: /Wool coat/ }).click();
  await expect(
    shown(page, /^Above €100.00, the owner must approve/),
  ).toBeVisible();
  await page.getByLabel('Reference (optional)').fill('0042');
  await shot('refund-limit', page);
  await press(page, 'Refund €150.00');
  await shot('refund-reason', page);
  await press(page, 'Faulty or not as described');
  await shot('refund-approval', page);
  await approve(page);
  await expect(tillOn(page).payment).toContainText('Receipt 000002');
  await shot('refund-cheque', page);
  await press(page, 'Done');

  await expect(
    row(page, /Faulty or not as described.*Approved by the owner.*Ref. 0042/),
  ).toBeVisible();
  await expect(
    shown(page, '€13.33 before refunds').locator('../..'),
  ).toContainText('€3.33');
  await expect(
    shown(page, '€120.00 before refunds').locator('../..'),
  ).toContainText('€30.00');
  await shot('sale-net', page);
});

test('an unspent gift card is found under Vouchers and refunded', async ({
  page,
  owner,
  shot,
}) => {
  await owner.sellForCash(...(await owner.addItems({ title: 'Wool coat' })));
  const { vouchers } = await owner.post('/sales', {
    id: randomUUID(),
    vouchers: [{ id: randomUUID(), amount: 4000 }],
    payment: payment('cash'),
  });
  await page.goto('sales');
  await press(page, 'Vouchers');
  await choose(page, 'Gift cards');
  await expect(row(page, /Wool coat/)).toBeHidden();
  await shot('sales-gift-cards');
  await row(page, /^Gift card.*€40.00/).click();
  await expect(shown(page, '€40.00 left to spend')).toBeVisible();
  await shot('sale-gift-card');
  await press(page, 'Refund');
  await press(page, 'Refund €40.00');
  await press(page, 'Changed their mind');
  await tillOn(page).says('Cash to hand back');
  expect((await owner.get(`/credit-notes/${vouchers[0].code}`)).balance).toBe(
    0,
  );
});

test('the owner returns card money in cash, and after the close records money that never came', async ({
  page,
  owner,
  shot,
}) => {
  async function sellByCard(title: string, ...answers: string[]) {
    const [item] = await owner.addItems({ title, salePrice: 2500 });
    const card = payment('terminal');
    const { id } = await owner.post('/sales', {
      id: randomUUID(),
      lines: [{ itemId: item.id }],
      payment: card,
    });
    for (const status of answers)
      await owner.post(`/sales/${id}/confirm`, { paymentId: card.id, status });
    return id;
  }
  await sellByCard('Tweed cape', 'declined', 'paid');
  const unpaid = await sellByCard('Wool coat', 'paid');

  await page.goto('home');
  await row(page, /^Money to return/).click();
  await shot('return-card');
  await press(page, 'Return it another way');
  await press(page, 'Return €25.00 by cash');
  await tillOn(page).says('Cash to hand back');
  await press(page, 'Done');
  await expect(row(page, /^Money to return/)).toBeHidden();

  await owner.post('/register-closes', { id: randomUUID(), countedCash: 0 });
  await page.goto(`sales/${unpaid}`);
  await press(page, 'Money not received?');
  await press(page, 'This money never came');
  await shot('never-came-question');
  await press(page, 'It never came');
  await expect(shown(page, 'Payment reversed')).toBeVisible();
  await shot('never-came');
  expect((await owner.get('/home')).total).toBe(0);
});
