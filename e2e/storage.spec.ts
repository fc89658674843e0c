import type { Page } from '@playwright/test';

import { button, shown } from './stock-steps';
import { createShop } from './support/api';
import { expect, test } from './support/fixtures';
import { signInAs } from './support/sign-in';

async function addPiece(page: Page, title: string) {
  await button(page, 'Add a piece').click();
  await page.getByLabel('Title').fill(title);
  await page.getByLabel('Sale price').fill('20');
  await button(page, 'Save').click();
}

/** Leaves a scarf in the outbox, by keeping the server from hearing of pieces. */
async function withUnsentScarf(page: Page, owner) {
  await owner.addItems({ title: 'Wool coat' });
  await page.goto('stock');
  await expect(shown(page, 'Wool coat')).toBeVisible();
  await page.route('**/items', route => route.abort());
  await page.route('**/sync?*', route => route.abort());
  await addPiece(page, 'Silk scarf');
  await expect(page.getByLabel('Sale price')).toBeHidden();
  await page.goto('sync');
  await expect(shown(page, 'Add Silk scarf')).toBeVisible();
}

const titlesIn = async owner =>
  (await owner.get('/items')).items.map(item => item.title).sort();

/** A page of the same site that is not the app. */
const leaveApp = (page: Page) => page.goto('../health');

test('a file that is still held stops the start, and nothing is deleted', async ({
  page,
  owner,
  shot,
}) => {
  await withUnsentScarf(page, owner);
  await expect(
    page.getByText(/1 change is only in this browser/),
  ).toBeVisible();
  await shot('storage-unprotected');
  await leaveApp(page);

  // Only a worker can hold a file as SQLite does. This one takes an unused file of the pool.
  const holder = await page.context().newPage();
  await holder.route('**/holder.js', route =>
    route.fulfill({
      contentType: 'text/javascript',
      body: `(async () => {
        const root = await navigator.storage.getDirectory();
        const pool = await root.getDirectoryHandle('.opsqlite-opfs-sahpool');
        const files = await Array.fromAsync((await pool.getDirectoryHandle('.opaque')).values());
        while (!(self.held = await files[0].createSyncAccessHandle().catch(() => null)));
        postMessage('held');
      })()`,
    }),
  );
  await holder.route('**/holder', route =>
    route.fulfill({ contentType: 'text/html', body: '' }),
  );
  await holder.goto('../holder');
  await holder.evaluate(
    () =>
      new Promise(
        held =>
          ((globalThis.worker = new Worker('holder.js')).onmessage = () =>
            held(true)),
      ),
  );

  await page.unrouteAll();
  await page.goto('stock');
  await expect(
    page.getByText(/still in use, and nothing was lost/),
  ).toBeVisible();
  await shot('storage-held');
  await holder.close();
  await button(page, 'Try again').click();
  await expect.poll(() => titlesIn(owner)).toEqual(['Silk scarf', 'Wool coat']);
});

test('the database starts no worker of its own, on which Firefox can hang', async ({
  page,
  owner,
}) => {
  await page.context().route('**/sqlite.worker*.js', async route => {
    const response = await route.fetch();
    const hangs = 'self.Worker = function () { for (;;); };';
    await route.fulfill({ response, body: hangs + (await response.text()) });
  });
  await owner.addItems({ title: 'Wool coat' });
  await page.goto('stock');
  await expect(shown(page, 'Wool coat')).toBeVisible();
});

for (const fault of ['fails', 'hangs']) {
  test(`when loading SQLite ${fault}, the app says so and can try again`, async ({
    page,
    context,
    owner,
  }) => {
    await owner.addItems({ title: 'Wool coat' });
    await context.route('**/sqlite3*.wasm', async route => {
      if (fault === 'fails') await route.abort();
    });
    await page.clock.install();
    const asked = context.waitForEvent('request', request =>
      /sqlite3.*\.wasm$/.test(request.url()),
    );
    await page.goto('stock');
    await asked;
    if (fault === 'hangs') await page.clock.fastForward('01:00');
    await expect(page.getByText(/Part of the app did not load/)).toBeVisible();

    await context.unrouteAll();
    await button(page, 'Try again').click();
    await expect(shown(page, 'Wool coat')).toBeVisible();
  });
}

test('long pages reach the database whole, whatever their letters', async ({
  page,
  owner,
}) => {
  const pieces = (count: number, title: string) =>
    owner.addItems(
      ...Array.from({ length: count }, (_, at) => ({
        title: `${title} ${at}`,
      })),
    );
  await pieces(30, 'Kimono 着物 d’été 👘');
  await page.goto('stock');
  await expect(shown(page, '30 pieces')).toBeVisible();
  await expect(
    page.getByText(/^Kimono 着物 d’été 👘 \d+$/).first(),
  ).toBeVisible();
  // A shorter page, in the buffer that the first one filled.
  await pieces(20, 'Châle');
  await expect(shown(page, '50 pieces')).toBeVisible();
  await expect(page.getByText(/^Châle \d+$/).first()).toBeVisible();
});

test.describe('when the browser evicts the site’s files', () => {
  const evict = async (page: Page, server, storageTypes: string) => {
    const browser = await page.context().newCDPSession(page);
    await browser.send('Storage.clearDataForOrigin', {
      origin: server.url,
      storageTypes,
    });
  };
  const notice = (page: Page) =>
    page.getByText(/with 1 change that was not sent/).filter({ visible: true });

  test('while the shop is open, it says what was lost and carries on', async ({
    page,
    owner,
    server,
    shot,
  }) => {
    await withUnsentScarf(page, owner);
    await evict(page, server, 'all');
    await expect(notice(page)).toBeVisible();
    await page.unrouteAll();
    await expect(shown(page, 'Up to date')).toBeVisible();
    await shot('storage-evicted');
    await page.goto('stock');
    await expect(shown(page, 'Wool coat')).toBeVisible();
    await button(page, 'OK').click();
    await expect(notice(page)).toBeHidden();
  });

  test('while it is closed, the next start says so', async ({
    page,
    owner,
    server,
  }) => {
    await withUnsentScarf(page, owner);
    await leaveApp(page);
    await evict(page, server, 'file_systems');
    await page.unrouteAll();
    await page.goto('stock');
    await expect(notice(page)).toBeVisible();
    await expect(shown(page, 'Wool coat')).toBeVisible();
  });
});

const denyFiles = (page: Page) =>
  page.context().route('**/sqlite.worker*.js', async route => {
    const response = await route.fetch();
    const denied =
      'navigator.storage.getDirectory = () => Promise.reject(new Error());';
    await route.fulfill({ response, body: denied + (await response.text()) });
  });

test('a first start that was cut short leaves room for the shop', async ({
  page,
  server,
}) => {
  const owner = await createShop(server.url);
  await owner.addItems({ title: 'Wool coat' });
  await leaveApp(page);
  await page.evaluate(async () => {
    let folder = await navigator.storage.getDirectory();
    for (const name of ['.opsqlite-opfs-sahpool', '.opaque'])
      folder = await folder.getDirectoryHandle(name, { create: true });
    await folder.getFileHandle('first', { create: true });
  });
  await signInAs(page, owner);
  await page.goto('stock');
  await expect(shown(page, 'Wool coat')).toBeVisible();
  await expect(page.getByText(/^Online only/)).toBeHidden();
});

test('signing out warns of unsent work in files that the browser withholds', async ({
  page,
  owner,
}) => {
  await withUnsentScarf(page, owner);
  await denyFiles(page);
  await page.goto('settings');
  await button(page, 'Sign out').click();
  await expect(page.getByText('1 change not sent')).toBeVisible();
});

test('with no file storage the shop works online, and claims no save that the server lacks', async ({
  page,
  owner,
  shot,
}) => {
  await denyFiles(page);
  await owner.addItems({ title: 'Wool coat' });
  await page.goto('stock');
  await expect(page.getByText(/^Online only/)).toBeVisible();
  await expect(shown(page, 'Wool coat')).toBeVisible();
  await shot('storage-memory');

  await page.route('**/items', route => route.abort());
  await addPiece(page, 'Silk scarf');
  await expect(
    page.getByText(/the server did not confirm the change/),
  ).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Save').click();
  await expect(page.getByLabel('Sale price')).toBeHidden();
  expect(await titlesIn(owner)).toEqual(['Silk scarf', 'Wool coat']);
});
