import type { Page } from '@playwright/test';

import { button, shown } from './stock-steps';
import { apiAt, password } from './support/api';
import { expect, tablet, test } from './support/fixtures';

/** Opens the form from Stock, once the device holds the shop. */
async function addPieceOffline(page: Page, title: string) {
  await page.goto('home');
  await expect(button(page, 'Sync: Up to date')).toBeVisible();
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.context().setOffline(true);
  await page.goto('stock/form');
  await page.getByLabel('Title').fill(title);
  await page.getByLabel('Sale price').fill('20');
  await button(page, 'Save').click();
  await expect(page.getByLabel('Sale price')).toBeHidden();
  await page.goto('sync');
  await expect(shown(page, 'Offline, 1 to send')).toBeVisible();
}

const titlesIn = async owner =>
  (await owner.get('/items?limit=1000')).items.map(item => item.title);

test.describe('with the app installed', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a piece refused for the plan is kept, and goes in after an upgrade', async ({
    page,
    owner,
    shot,
  }) => {
    await addPieceOffline(page, 'Silk scarf');
    await shot('sync-offline');
    await owner.addItems(...Array(50).fill({}));
    await page.context().setOffline(false);

    await button(page, 'Not now').click();
    await expect(shown(page, '1 refused')).toBeVisible();
    await shot('sync-refused');
    await page.getByRole('button', { name: /Add Silk scarf/ }).click();
    await button(page, 'See plans').click();
    await page.getByRole('radio', { name: /Starter/ }).click();
    await expect(page.getByText('50 of 3,000')).toBeVisible();
    await shot('plan');
    await button(page, 'Save').click();
    await expect(shown(page, 'Up to date')).toBeVisible();
    expect(await titlesIn(owner)).toContain('Silk scarf');
  });

  test('an ended sign-in loses nothing', async ({ page, owner, server }) => {
    await addPieceOffline(page, 'Silk scarf');
    await owner.post('/auth/signout');
    await page.context().setOffline(false);

    await expect(page.getByText('Your sign-in has ended')).toBeVisible();
    await expect(page.getByLabel('E-mail')).toHaveValue(owner.user.email);
    await page.getByLabel('Password').fill(password);
    await button(page, 'Sign in').click();
    await expect(shown(page, 'Up to date')).toBeVisible();
    const { token } = await apiAt(server.url).post('/auth/signin', {
      email: owner.user.email,
      password,
    });
    expect(await titlesIn(apiAt(server.url, token))).toEqual(['Silk scarf']);
  });

  test('leaving a practice shop keeps a real shop’s unsent work', async ({
    page,
    owner,
  }) => {
    await addPieceOffline(page, 'Silk scarf');
    await owner.post('/auth/signout');
    await page.context().setOffline(false);
    await button(page, 'Try a practice shop').click();
    await expect(shown(page, 'Practice').first()).toBeVisible();
    await page.goto('settings');
    await button(page, 'Leave the practice shop').click();
    await button(page, 'Leave').click();

    await page.getByLabel('E-mail').fill(owner.user.email);
    await page.getByLabel('Password').fill(password);
    await button(page, 'Sign in').click();
    await expect(button(page, 'Sync: Up to date')).toBeVisible();
    await page.goto('stock');
    await expect(shown(page, 'Silk scarf')).toBeVisible();
  });

  test('a piece refused for the plan goes in once a sale has made room', async ({
    page,
    owner,
  }) => {
    await addPieceOffline(page, 'Silk scarf');
    const [first] = await owner.addItems(...Array(50).fill({}));
    await page.context().setOffline(false);
    await button(page, 'Not now').click();
    await owner.sellForCash(first);
    await page.getByRole('button', { name: /Add Silk scarf/ }).click();
    await button(page, 'Try again').click();
    await expect(shown(page, 'Up to date')).toBeVisible();
    expect(await titlesIn(owner)).toContain('Silk scarf');
  });

  test('signing out warns of unsent work, then clears the device', async ({
    page,
    owner,
    shot,
  }) => {
    await owner.addItems({ title: 'Tweedjacket' });
    await addPieceOffline(page, 'Silkscarf');
    expect(await storedText(page)).toMatch(/Tweedjacket/);
    await page.goto('settings');
    await button(page, 'Sign out').click();
    await expect(page.getByText('1 change not sent')).toBeVisible();
    await shot('sign-out');
    await button(page, 'Sign out anyway').click();
    await expect(button(page, 'Sign in')).toBeVisible();
    expect(await storedText(page)).not.toMatch(
      /Tweedjacket|Silkscarf|Second Spring/i,
    );
  });

  test('a new version waits for Home, and for a yes', async ({
    page,
    owner,
  }) => {
    await owner.addItems({});
    await page.setViewportSize(tablet);
    await page.goto('till');
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await page.getByLabel('Scan or search').fill('half typed');
    // Under another address, the same worker counts as a new version.
    await page.evaluate(async () => {
      const { installing } =
        await navigator.serviceWorker.register('/app/sw.js?next');
      await new Promise(done =>
        installing.addEventListener('statechange', done),
      );
    });
    await expect(page.getByLabel('Scan or search')).toHaveValue('half typed');
    await expect(button(page, 'Update now')).toBeHidden();

    await page.getByText('Home', { exact: true }).click();
    const reloaded = page.waitForEvent('load', { timeout: 60_000 });
    await button(page, 'Update now').click();
    await reloaded;
    await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
  });
});

/** All that the browser keeps for the app, as text. */
const storedText = (page: Page) =>
  page.evaluate(async () => {
    let text = JSON.stringify(localStorage);
    const read = async folder => {
      for await (const entry of folder.values()) {
        if (entry.kind === 'directory') await read(entry);
        else text += await (await entry.getFile()).text();
      }
    };
    await read(await navigator.storage.getDirectory());
    return text.match(/[a-z ]{8,}/gi).join('\n');
  });

test('a removed user’s device erases the shop', async ({
  owner,
  newDevice,
}) => {
  await owner.patch('/shop', { plan: 'starter' });
  await owner.addItems({ title: 'Tweedjacket' });
  const staff = await owner.addStaff();
  const till = await newDevice(staff);
  await till.goto('stock');
  await expect(till.getByText('Tweedjacket')).toBeVisible();

  await owner.delete(`/users/${staff.user.id}`);
  await expect(till.getByText('You were removed from this shop')).toBeVisible();
  expect(await storedText(till)).not.toMatch(/Tweedjacket/i);
});

test('a second tab waits, and can take over', async ({ page, owner, shot }) => {
  await owner.addItems({ title: 'Wool coat' });
  await page.goto('stock');
  await expect(page.getByText('Wool coat')).toBeVisible();
  const second = await page.context().newPage();
  await second.goto('stock');
  await expect(second.getByText('Open in another tab')).toBeVisible();
  await shot('second-tab', second);

  await button(second, 'Continue here').click();
  await expect(second.getByText('Wool coat')).toBeVisible();
  await expect(page.getByText('Open in another tab')).toBeVisible();
});

test('without HTTPS the page says what is needed', async ({ page }) => {
  await page.addInitScript(() =>
    Object.defineProperty(window, 'isSecureContext', { value: false }),
  );
  await page.goto('');
  await expect(page.getByText('This needs HTTPS')).toBeVisible();
});
