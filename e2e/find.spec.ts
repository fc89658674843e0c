import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

// The service worker would answer in place of the held request.
test.use({ serviceWorkers: 'block' });

/** Opens Find, whose sheet does not arrive until what this gives is called. */
async function openSlowly(page: Page) {
  const { promise, release } = held();
  await page.route('**/FindSheet-*.js', async route => {
    await promise;
    await route.continue();
  });
  await page.goto('stock');
  await expect(page.getByText('Camel wool coat')).toBeVisible();
  await page
    .getByRole('button', { name: 'Find' })
    .or(page.getByRole('tab', { name: 'Find' }))
    .click();
  return release;
}

function held() {
  let release = () => {};
  const promise = new Promise<void>(resolve => (release = resolve));
  return { promise, release };
}

test('keys typed while Find first loads are kept, in order', async ({
  page,
  owner,
}) => {
  await owner.addItems({ title: 'Camel wool coat', salePrice: 5000 });
  const release = await openSlowly(page);
  await page.keyboard.type('ca');
  release();
  await page.keyboard.type('mel wool coat', { delay: 40 });
  const sheet = page.getByRole('dialog', { name: 'Find' });
  await expect(sheet.getByLabel('Search the shop')).toHaveValue(
    'camel wool coat',
  );
  await expect(sheet.getByRole('button', { name: /€50.00/ })).toBeVisible();
});

test('a label scanned while Find first loads opens its piece', async ({
  page,
  owner,
}) => {
  const [coat] = await owner.addItems({ title: 'Camel wool coat' });
  const release = await openSlowly(page);
  await page.keyboard.type(`${coat.sku}\n`);
  await expect(page).toHaveURL(new RegExp(`/stock/${coat.id}$`));
  release();
});
