import { button } from './stock-steps';
import { expect, test } from './support/fixtures';

test.use({ locale: 'fr-FR' });

test('the screens follow the device until the user chooses, on every device of theirs', async ({
  page,
  owner,
  newDevice,
}) => {
  await page.goto('settings');
  await expect(page.locator('html')).toHaveAttribute('lang', 'fr');
  await button(page, /^Langue/).click();
  await page.getByRole('radio', { name: 'English' }).click();
  await expect(button(page, /^Language/)).toBeVisible();
  await page.reload();
  await expect(button(page, /^Language/)).toBeVisible();

  const other = await newDevice(owner);
  await other.goto(page.url());
  await expect(button(other, /^Language/)).toBeVisible();
});
