import type { Page } from '@playwright/test';

import { button, shown } from './stock-steps';
import { newEmail, password } from './support/api';
import { expect, test } from './support/fixtures';

const row = (page: Page, name: string) => page.getByRole('button', { name });

test('the owner sets the shop up', async ({ page, owner, shot }) => {
  await page.goto('settings');
  await expect(shown(page, 'Up to date')).toBeVisible();
  await shot('settings');
  await row(page, 'Shop details').click();
  await page.getByLabel('Name', { exact: true }).fill('La Seconde Main');
  await page.getByLabel('Address').fill('4 rue des Lilas\n69001 Lyon');
  await page.getByRole('radio', { name: 'Français' }).click();
  await shot('shop-details');
  await row(page, 'Time zone').click();
  await page.getByPlaceholder('Search').fill('reunion');
  await page.getByText('Indian/Reunion').click();
  await button(page, 'Save').click();
  await expect(row(page, 'La Seconde Main')).toBeVisible();

  await row(page, 'VAT and payouts').click();
  await page.getByRole('radio', { name: /Standard/ }).click();
  await page.getByLabel('VAT rate').fill('5,5');
  await page.getByLabel('IBAN').fill('FR14 2004 1010 0505 0001 3M02 607');
  await button(page, 'Save').click();
  await expect(page.getByText('This IBAN is not valid')).toBeVisible();
  await shot('money-rules');
  await page.getByLabel('IBAN').fill('FR14 2004 1010 0505 0001 3M02 606');
  await button(page, 'Save').click();
  await expect(page.getByLabel('IBAN')).toBeHidden();

  expect(await owner.get('/shop')).toMatchObject({
    name: 'La Seconde Main',
    language: 'fr',
    timeZone: 'Indian/Reunion',
    vatMode: 'standard',
    vatRate: 5.5,
    iban: 'FR1420041010050500013M02606',
  });
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    'FR14',
  );
});

test('the owner upgrades, invites a user who joins, and removes them', async ({
  page,
  owner,
  browser,
  inbox,
  shot,
}) => {
  const email = newEmail();
  await page.goto('settings/users');
  await button(page, 'Upgrade to invite a user').click();
  await page.getByRole('radio', { name: /Starter/ }).click();
  await button(page, 'Save').click();
  async function invite(address: string) {
    await button(page, 'Invite a user').click();
    await page.getByLabel('E-mail').fill(address);
    await shot('invite');
    await button(page, 'Invite').click();
  }
  await invite(email);
  const link = await page.getByText('/app/join?code=').innerText();
  await shot('invited');
  await button(page, 'Done').click();
  // The invitation holds the last seat.
  await invite(newEmail());
  await button(page, 'Not now').click();
  expect((await inbox.waitFor(email)).text).toContain(link.split('=')[1]);

  const staff = await (await browser.newContext()).newPage();
  await staff.goto(link);
  await staff.getByLabel('Your name').fill('Sam');
  await staff.getByLabel('Password').fill(password);
  await shot('join', staff);
  await button(staff, 'Join').click();
  await expect(staff).toHaveURL(/\/app\/home$/);
  await staff.goto('settings');
  await expect(
    staff.getByText('Only the owner can change these.'),
  ).toBeVisible();

  await expect(row(page, 'Sam')).toBeVisible();
  await shot('users');
  await row(page, 'Sam').click();
  await button(page, 'Make an owner').click();
  const question = page.getByLabel('Make Sam an owner?');
  await expect(question).toBeVisible();
  expect((await owner.get('/users')).users[1].role).toBe('staff');
  await button(question, 'Make an owner').click();
  await expect(row(page, 'Sam')).toContainText('Owner');
  await row(page, 'Sam').click();
  await button(page, 'Remove from the shop').click();
  await button(page, 'Remove').click();
  await expect(
    staff.getByText('You were removed from this shop'),
  ).toBeVisible();
  expect((await owner.get('/users')).users).toHaveLength(1);
  await staff.context().close();
});

test('a password is changed, then reset by e-mail', async ({
  page,
  owner,
  inbox,
  shot,
}) => {
  await page.goto('settings');
  await button(page, 'Change password').click();
  await page.getByLabel('Current password').fill('not this one');
  await page.getByLabel('New password').fill('soon forgotten');
  await button(page, 'Save').click();
  await expect(
    page.getByText('This is not your current password.'),
  ).toBeVisible();
  await page.getByLabel('Current password').fill(password);
  await button(page, 'Save').click();
  await expect(page.getByText('Password changed')).toBeVisible();
  await button(page, 'Sign out').click();
  await page
    .getByLabel('Sign out?')
    .getByRole('button', { name: 'Sign out' })
    .click();

  await button(page, 'Forgot your password?').click();
  await page.getByLabel('E-mail').fill(owner.user.email);
  await button(page, 'Send the code').click();
  const mail = await inbox.waitFor(owner.user.email);
  await page
    .getByLabel('Code', { exact: true })
    .fill(/code:\n(\S+)/.exec(mail.text)[1]);
  await page.getByLabel('New password').fill('a new password');
  await shot('reset');
  await button(page, 'Save password').click();
  await expect(page).toHaveURL(/\/app\/home$/);
});

test('a message to support is kept and e-mailed', async ({
  page,
  owner,
  inbox,
  shot,
}) => {
  await page.goto('settings/support');
  await button(page, 'Write to support').click();
  await page.getByLabel('Message').fill('How do I refund half a lot?');
  await shot('support-write');
  await button(page, 'Send').click();
  await expect(page.getByText('Sent to support@example.com')).toBeVisible();
  await shot('support');
  expect((await inbox.waitFor('support@example.com')).replyTo.text).toBe(
    owner.user.email,
  );
});
