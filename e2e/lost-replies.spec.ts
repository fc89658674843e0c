import type { Page } from '@playwright/test';

import { shopDay } from '@consign/domain/time/shop-time';

import { holdWithDeposits } from './hold-steps';
import { shownOn } from './shown';
import { chooseFile, fill } from './stock-steps';
import { newEmail, password } from './support/api';
import { expect, test } from './support/fixtures';
import { cartOfOne, salesOf } from './till-steps';

/** Lets the server save each write, and loses its first reply. */
async function loseReplies(page: Page, { thenOffline = false } = {}) {
  const lost: string[] = [];
  const sent = new Set<string>();
  let offline = false;
  await page.route(
    url => !url.pathname.startsWith('/app/'),
    async route => {
      if (offline) return route.abort();
      const request = route.request();
      const { pathname, search } = new URL(request.url());
      const write = `${request.method()} ${pathname}`;
      const retry = sent.has(write + request.postData());
      const reads = /^GET|write-outcomes|\/devices$|refresh$|preview/;
      if (retry || reads.test(write + search)) return route.continue();
      sent.add(write + request.postData());
      await route.fetch();
      lost.push(write.replace(/[\da-f-]{36}/g, ':id'));
      offline = thenOffline;
      await route.abort();
    },
  );
  return {
    lost,
    reconnect() {
      offline = thenOffline = false;
      return page.unrouteAll({ behavior: 'ignoreErrors' });
    },
  };
}

async function sign(page: Page, y: number) {
  const pad = page.getByRole('img', { name: 'Signature pad' });
  await pad.hover({ position: { x: 40, y } });
  await page.mouse.down();
  for (let x = 50; x < 260; x += 30)
    await pad.hover({ position: { x, y: y + 20 * Math.sin(x) } });
  await page.mouse.up();
}

test('every kind of write loses its reply, is saved once, and is shown as saved', async ({
  page,
  owner,
}) => {
  test.setTimeout(300_000);
  const { button, text } = shownOn(page);
  const press = (name: string | RegExp) => button(name).click();
  const sees = (shown: string | RegExp) => expect(text(shown)).toBeVisible();
  await owner.patch('/shop', {
    plan: 'pro',
    payoutDelayDays: 0,
    address: '4 rue des Lilas, Lyon',
  });
  const { item, till } = await cartOfOne(page, owner);
  const { lost } = await loseReplies(page);

  await test.step('a sale, and its receipt', async () => {
    await till.payBy('Cash');
    await press('E-mail');
    await page.getByLabel('Customer’s e-mail').fill('lost@example.com');
    await press('Send');
    await sees('Sent to lost@example.com');
    await press('New sale');
    expect(await salesOf(owner)).toMatchObject([{ status: 'paid' }]);
  });

  await test.step('a piece, through the outbox', async () => {
    await page.goto('stock/form');
    await fill(page, { Title: 'Felt hat', 'Sale price': '15' });
    await press('Save');
    await expect.poll(() => lost).toContain('PUT /items');
    await page.goto('settings');
    await sees('Up to date');
    expect((await owner.get('/items?q=felt')).items).toHaveLength(1);
  });

  await test.step('an import', async () => {
    await page.goto('import');
    await chooseFile(
      page,
      'stock.csv',
      Buffer.from('Title,Price,Qty\nTee,5,3'),
    );
    await press('Import 3 pieces');
    await sees(/^3 pieces imported/);
  });

  await test.step('a consignor, their contract and their payout', async () => {
    await page.goto('consignors');
    await press('Add a consignor');
    await fill(page, { Name: 'Éloïse' });
    await press('Save');
    await press(/Sign the contract/);
    await sign(page, 80);
    await press('Sign');
    await sees('Contract signed');
    const { consignors } = await owner.get('/consignors');
    expect(consignors).toHaveLength(1);
    const consignorId = consignors[0].id;
    await owner.sellForCash(...(await owner.addItems({ consignorId })));
    await page.goto(`consignors/${consignorId}/payout`);
    await page.getByRole('radio', { name: /^Cash/ }).click();
    await press(/^Pay €/);
    await expect(page).toHaveURL(/payouts\//);
    expect((await owner.get('/drawer')).moves).toHaveLength(1);
  });

  await test.step('a refund', async () => {
    const sale = (await salesOf(owner)).find(
      ({ lines }) => lines[0].itemId === item.id,
    );
    await page.goto(`sales/${sale.id}`);
    await press('Refund');
    await press(/^Refund €50/);
    await press('Does not fit');
    await press('Done');
    expect((await owner.get(`/sales/${sale.id}`)).refunds).toHaveLength(1);
  });

  await test.step('a cash move and a close', async () => {
    await page.goto('close-register');
    await press('Cash in');
    await fill(page, { Amount: '20', Reason: 'Coins' });
    await press('Save');
    await sees('Coins');
    await fill(page, { 'Counted cash': '40' });
    await press('Close register');
    await page
      .getByLabel('Close the register?')
      .getByRole('button', { name: 'Close register' })
      .click();
    await sees('Day report 1');
    expect((await owner.get('/register-closes')).closes).toHaveLength(1);
  });

  await test.step('an order', async () => {
    await page.goto('to-receive');
    await press('Add an order');
    await fill(page, { Title: 'Silk scarf', 'Price paid': '12' });
    await press('Save');
    await expect(button(/Silk scarf/)).toHaveCount(1);
  });

  await test.step('a note, changed in place', async () => {
    await page.goto('accounting');
    await press('Add a note');
    await fill(page, { Note: 'New rail' });
    await press('Save');
    await expect(button(/New rail/)).toBeVisible();
  });

  await test.step('a card device, added and removed', async () => {
    await page.goto('settings/card-devices');
    await press('Add a terminal');
    await fill(page, { Name: 'Counter terminal' });
    await press('Save');
    await expect(page.getByLabel('Name', { exact: true })).toBeHidden();
    const { devices } = await owner.get('/card-devices');
    expect(devices).toHaveLength(1);
    await page.goto(`settings/card-devices/${devices[0].id}`);
    await press(/^Remove/);
    await press('Remove');
    await expect(page).not.toHaveURL(new RegExp(devices[0].id));
  });

  await test.step('settings, an invitation, a shop and a password', async () => {
    await page.goto('settings');
    await press(/^Shop details/);
    await fill(page, { Name: 'La Seconde Main' });
    await press('Save');
    await expect(button(/La Seconde Main/)).toBeVisible();
    await press('Change password');
    await page.getByLabel('Current password').fill(password);
    await page.getByLabel('New password').fill('another password');
    await press('Save');
    await sees('Password changed');

    await page.goto('settings/users');
    await press('Invite a user');
    await fill(page, { 'E-mail': newEmail() });
    await press('Invite');
    await sees(/\/app\/join\?code=/);

    await page.goto('shops');
    await press(/^Add a shop/);
    await fill(page, { 'Shop name': 'Market stall' });
    await press('Save');
    await expect(page.getByRole('radio', { name: /Market stall/ })).toHaveCount(
      1,
    );
  });

  expect(lost).toEqual([
    'POST /sales',
    'POST /sales/:id/receipts',
    'PUT /items',
    'POST /items/import',
    'POST /consignors',
    'POST /consignors/:id/contracts',
    'POST /payouts',
    'POST /sales/:id/refunds',
    'POST /drawer/moves',
    'POST /register-closes',
    'POST /marketplace/orders',
    'PUT /accounting/notes',
    'POST /card-devices',
    'DELETE /card-devices/:id',
    'PATCH /shop',
    'POST /auth/password',
    'POST /invitations',
    'POST /me/shops',
  ]);
});

test('so do holds, promotions, invoices, slips, balances, PINs and the other imports', async ({
  page,
  owner,
}) => {
  test.setTimeout(200_000);
  const { button, text } = shownOn(page);
  const press = (name: string | RegExp) => button(name).click();
  const sees = (shown: string | RegExp) => expect(text(shown)).toBeVisible();
  await owner.patch('/shop', {
    plan: 'pro',
    payoutDelayDays: 0,
    address: '4 rue des Lilas, Lyon',
    registrationNumber: '111',
  });
  const { id: consignorId } = await owner.addConsignor();
  const [sold] = await owner.addItems({ consignorId }, { consignorId });
  const sale = await owner.sellForCash(sold);
  const { till } = await cartOfOne(page, owner);
  const { lost } = await loseReplies(page);

  await test.step('a hold, made and released', async () => {
    await till.press('Park or resume a cart');
    await fill(page, { Name: 'Nina' });
    await till.press(/^Hold for a customer/);
    await till.press('Hold');
    await expect(till.cart).toContainText('The cart is empty');
    const { holds } = await owner.get('/holds');
    expect(holds).toHaveLength(1);
    await page.goto(`holds/${holds[0].id}`);
    await press('Release');
    await page
      .getByLabel('Release this hold?')
      .getByRole('button', { name: /^Release/ })
      .click();
    await sees(/^This hold was released/);
  });

  await test.step('a promotion', async () => {
    await page.goto('promotions');
    await press('New promotion');
    await fill(page, { Name: 'Winter sale', Reduction: '30' });
    await press('Save');
    await press('Yes, every piece');
    await expect(button(/^Winter sale/)).toBeVisible();
    expect((await owner.get('/promotions')).promotions).toHaveLength(1);
  });

  await test.step('an invoice', async () => {
    await page.goto(`sales/${sale.id}`);
    await press('Make an invoice');
    await fill(page, { 'Name or company': 'Roy', Address: '2 rue Basse' });
    await press('Save');
    await expect(button(/^Invoice F000001/)).toBeVisible();
    await expect(page.getByLabel('Name or company')).toBeHidden();
  });

  await test.step('a slip, an adjustment and paying everyone', async () => {
    await page.goto(`consignors/${consignorId}`);
    await press('Give pieces back');
    await page.getByRole('checkbox', { name: /Wool coat/ }).click();
    await press('Give back 1 piece');
    await sees(/1 piece given back/);

    const { toPay } = await owner.get(`/consignors/${consignorId}`);
    await page.goto(`consignors/${consignorId}`);
    await press('Adjust the balance');
    await page.getByRole('radio', { name: 'Opening balance' }).click();
    await fill(page, { Amount: '10' });
    await press('Save');
    await expect(
      button(`Pay out €${(toPay / 100 + 10).toFixed(2)}`),
    ).toBeVisible();

    await page.goto('pay-everyone');
    await press(/^Pay €.* to 1 consignor$/);
    await sees(/1 consignor paid/);
  });

  await test.step('a PIN', async () => {
    await page.goto('settings');
    await press(/^Your PIN/);
    await page.getByLabel('New PIN, four digits').fill('4821');
    await page.getByLabel('Your password').fill(password);
    await press('Save');
    await sees('PIN saved');
  });

  await test.step('consignors and a statement, from files', async () => {
    await page.goto('import/consignors');
    await chooseFile(page, 'people.csv', Buffer.from('Name,Balance\nLéa,5'));
    await press('Import 1 consignor');
    await sees('1 consignor imported.');

    await page.goto('accounting/cards');
    const chooser = page.waitForEvent('filechooser');
    await press('Load a statement');
    const day = shopDay(Date.now(), 'Europe/Paris');
    await (
      await chooser
    ).setFiles({
      name: 'statement.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(`Date,Amount\n${day},12.00`),
    });
    await sees('€12.00');
    await press('Load');
    await sees('Only on a statement: 1');
  });

  expect(lost).toEqual([
    'POST /holds',
    'POST /holds/:id/release',
    'POST /promotions',
    'POST /sales/:id/invoices',
    'POST /consignors/:id/slips',
    'POST /consignors/:id/entries',
    'POST /payout-runs',
    'PUT /me/pin',
    'POST /consignors/import',
    'POST /accounting/card-statements',
  ]);
});

test('a corrected retry is told that the first values stand', async ({
  page,
  owner,
  shot,
}) => {
  const { button, text } = shownOn(page);
  await owner.put('/drawer/float', { amount: 10_000 });
  await owner.patch('/shop', { address: '4 rue des Lilas, Lyon' });
  const consignor = await owner.addConsignor();
  const forms = [
    {
      name: 'Cash out of €50.00',
      save: 'Save',
      async open() {
        await page.goto('close-register');
        await button('Cash out').click();
        await fill(page, { Amount: '50', Reason: 'Stamps' });
      },
      correct: () => fill(page, { Amount: '5' }),
    },
    {
      name: 'New order',
      save: 'Save',
      async open() {
        await page.goto('to-receive');
        await button('Add an order').click();
        await fill(page, { Title: 'Silk scarf', 'Price paid': '50' });
      },
      correct: () => fill(page, { 'Price paid': '5' }),
    },
    {
      name: 'Contract',
      save: 'Sign',
      async open() {
        await page.goto(`consignors/${consignor.id}/contract`);
        await sign(page, 60);
      },
      correct: () => sign(page, 100),
    },
  ];
  for (const [place, form] of forms.entries()) {
    await form.open();
    const network = await loseReplies(page, { thenOffline: true });
    await button(form.save).click();
    await expect(
      text(new RegExp(`^${form.name}.*: not known yet`)),
    ).toBeVisible();
    await shot(`not-known-${place}`);
    await form.correct();
    await network.reconnect();
    await button(form.save).click();
    await expect(
      text(new RegExp(`already saved, and stands: ${form.name}`)),
    ).toBeVisible();
    await shot(`first-values-stand-${place}`);
  }
  expect((await owner.get('/drawer')).moves).toMatchObject([{ amount: -5000 }]);
  expect((await owner.get('/marketplace/orders')).orders).toMatchObject([
    { itemDraft: { purchasePrice: 5000 } },
  ]);
});

test('a write stays not known through a reload, and one that never arrived says so', async ({
  page,
  owner,
  shot,
}) => {
  const { button, text } = shownOn(page);
  async function cashIn(Amount: string) {
    await button('Cash in').click();
    await fill(page, { Amount, Reason: 'Coins' });
    await button('Save').click();
    await expect(
      page.getByRole('dialog').getByText(/not known yet/),
    ).toBeVisible();
  }
  await page.goto('close-register');
  let network = await loseReplies(page, { thenOffline: true });
  await cashIn('50');
  await page.goto('till');
  await expect(text(/^Cash in of €50.00: not known yet/)).toBeVisible();
  await shot('not-known-at-the-till');
  await network.reconnect();
  await expect(text('Cash in of €50.00: saved after all.')).toBeVisible();
  await button('OK').click();

  await page.goto('close-register');
  await expect(text('Coins')).toBeVisible();
  network = await loseReplies(page);
  await page.route(/drawer\/moves|write-outcomes/, route => route.abort());
  await cashIn('70');
  await network.reconnect();
  await expect(
    text('Cash in of €70.00: not saved. Enter it again.'),
  ).toBeVisible();
  await fill(page, { Amount: '7' });
  await button('Save').click();
  await expect(text('€7.00')).toBeVisible();
  expect((await owner.get('/drawer')).expectedCash).toBe(5700);
});

test('a refusal shows its reason, and is no lost reply', async ({
  page,
  owner: _,
}) => {
  const { button, text } = shownOn(page);
  const error = { code: 'storage_full', message: 'The disk is full.' };
  await page.route('**/drawer/moves', route =>
    route.fulfill({ status: 503, json: { error } }),
  );
  await page.goto('close-register');
  await button('Cash in').click();
  await fill(page, { Amount: '5', Reason: 'Coins' });
  await button('Save').click();
  await expect(text('The disk is full.')).toBeVisible();
  await expect(text(/not known/)).toBeHidden();
});

test('a close whose reply was lost does not stand in for the next', async ({
  page,
  owner,
}) => {
  const { button, text } = shownOn(page);
  async function close(counted: string) {
    await fill(page, { 'Counted cash': counted });
    await page
      .getByRole('main')
      .getByRole('button', { name: 'Close register', exact: true })
      .click();
    await page
      .getByLabel('Close the register?')
      .getByRole('button', { name: 'Close register' })
      .click();
  }
  await page.setViewportSize({ width: 1180, height: 820 });
  await owner.sellForCash(...(await owner.addItems({})));
  await page.goto('till');
  await button('Close register').click();
  await expect(text('Expected cash')).toBeVisible();
  const network = await loseReplies(page, { thenOffline: true });
  await close('50');
  await expect(text(/not known yet/)).toBeVisible();
  await button('Till').click();
  await network.reconnect();
  await expect(text('Close register: saved after all.')).toBeVisible();

  await owner.sellForCash(...(await owner.addItems({ salePrice: 2000 })));
  await button('Close register').click();
  await expect(text('€20.00')).toBeVisible();
  await close('20');
  await expect(text('Day report 2')).toBeVisible();
  expect((await owner.get('/register-closes')).closes).toMatchObject([
    { countedCash: 2000, difference: 0 },
    { countedCash: 5000, difference: 0 },
  ]);
});

test('a release that is known late still offers each deposit’s refund', async ({
  page,
  owner,
}) => {
  const { button, text } = shownOn(page);
  const { holdId } = await holdWithDeposits(owner, [5000, 3000]);
  await page.goto(`holds/${holdId}`);
  await button('Release').click();
  const network = await loseReplies(page, { thenOffline: true });
  await button('Refund it').click();
  await expect(text(/not known yet/)).toBeVisible();
  await network.reconnect();
  await expect(text(/still has €80.00/)).toBeVisible();

  await loseReplies(page);
  await page
    .getByRole('button', { name: 'Refund this deposit' })
    .first()
    .click();
  for (const label of ['Refund €50.00', 'Changed their mind', 'Done'])
    await button(label).click();
  await expect(text(/still has €30.00/)).toBeVisible();
  expect((await owner.get('/drawer')).expectedCash).toBe(3000);
});

test('a receipt e-mail that fails later shows on Home and on its sale', async ({
  page,
  owner,
  inbox,
  shot,
}) => {
  const { button, text } = shownOn(page);
  const email = newEmail();
  inbox.refusals.set(email, 550);
  const sale = await owner.sellForCash(...(await owner.addItems({})));
  const { mail } = await owner.post(`/sales/${sale.id}/receipts`, {
    id: sale.id,
    email,
  });
  await expect
    .poll(() => owner.get(`/mails/${mail.id}`))
    .toMatchObject({ status: 'failed' });
  await page.goto('home');
  await button(/Receipt not e-mailed/).click();
  await expect(text(new RegExp(`^Not sent to ${email}`))).toBeVisible();
  await shot('receipt-not-sent');
});
