import { newEmail, password } from './support/api';
import { expect, test } from './support/fixtures';

test('a new account leads to Home, and outlasts a reload', async ({
  page,
  shot,
}) => {
  await page.goto('');
  await page.getByLabel('E-mail').fill(newEmail());
  await page.getByLabel('Password').fill('short');
  await page.getByRole('button', { name: 'Create shop' }).click();
  await expect(page.getByText('Use at least 8 characters')).toBeVisible();
  await shot('sign-in');

  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Create shop' }).click();
  await expect(page).toHaveURL(/\/app\/home$/);
  await page.reload();
  await expect(page.getByText('Till', { exact: true })).toBeVisible();
  await shot('home');
});
