import { execFileSync } from 'node:child_process';

import type { Garment } from '@consign/domain/photos/garments/draw';

import {
  atEntry,
  photograph,
  seeded,
  tunedOn,
} from '../domain/test/photo-recall';

import { fakeCamera, holdUpLabels } from './fake-camera';
import { choosePhoto, jpegOf } from './photo-files';
import { button } from './stock-steps';
import { expect, phone, test } from './support/fixtures';

test.use({ ...fakeCamera, viewport: phone, serviceWorkers: 'allow' });

const pieces: Record<string, Garment> = {
  'Red dress': { kind: 'dress', color: '#b02a37' },
  'Red coat': { kind: 'coat', color: '#b02a37' },
  'Green dress': { kind: 'dress', color: '#2f6b4a' },
};

test('photos taken offline are found by photo, sent later without their metadata, and reach another till', async ({
  page,
  context,
  owner,
  newDevice,
  shot,
}) => {
  test.slow();
  const random = seeded(3);
  const second = await newDevice(owner);
  const isFound = async (till, title) => {
    await button(till, 'Search by photo').click();
    const popup = till.getByRole('dialog', { name: 'Search by photo' });
    await choosePhoto(
      till,
      'Choose a photo',
      jpegOf(photograph(pieces[title], tunedOn, random)),
    );
    await expect(popup.getByRole('button', { name: /€/ })).toHaveCount(3);
    await expect(
      popup.getByRole('button', { name: /€/ }).first(),
    ).toContainText(title);
    return popup;
  };

  await page.goto('home');
  await page.evaluate('navigator.serviceWorker.ready.then(() => {})');
  await page.reload();
  await expect(button(page, 'Sync: Up to date')).toBeVisible();
  await context.setOffline(true);
  await button(page, 'Stock').click();
  for (const [title, garment] of Object.entries(pieces)) {
    await page
      .getByRole('button', { name: /^(New|Add a) piece/ })
      .first()
      .click();
    await page.getByRole('textbox', { name: 'Title' }).fill(title);
    await page.getByRole('textbox', { name: 'Sale price' }).fill('40');
    const file = jpegOf(photograph(garment, atEntry, random), [
      '-resize',
      '2000',
      '-set',
      'comment',
      'taken at home',
    ]);
    expect(file.includes('taken at home')).toBe(true);
    await choosePhoto(page, 'Choose photos', file);
    await expect(button(page, 'Photo 1').locator('img')).toBeAttached();
    await shot('photo-form');
    await button(page, 'Save').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await button(page, 'Stock').click();
  }
  await button(page, 'Till').click();
  const popup = await isFound(page, 'Red coat');
  await shot('photo-results');
  await popup.getByRole('button', { name: /Red coat/ }).click();
  await expect(button(page, 'Pay €40.00')).toBeVisible();
  expect((await owner.get('/items')).items).toEqual([]);

  await context.setOffline(false);
  await button(page, 'Home').click();
  await expect(button(page, 'Sync: Up to date')).toBeVisible();
  const [item] = (await owner.get('/items')).items;
  const reply = await page.request.get(`/photos/${item.photos[0]}`, {
    headers: { authorization: `Bearer ${owner.token}` },
  });
  const stored = await reply.body();
  expect(stored.includes('taken at home')).toBe(false);
  expect(
    execFileSync('identify', ['-format', '%wx%h', '-'], {
      input: stored,
    }).toString(),
  ).toBe('1440x1440');

  await second.goto(new URL('stock/' + item.id, page.url()).href);
  await expect(button(second, 'Photo 1 of 1').locator('img')).toBeAttached();
  await shot('photo-item', second);
  await button(second, 'Till').click();
  await isFound(second, 'Green dress');
});

test('a file that is no picture is named, and text search stays one press away', async ({
  page,
  owner,
  shot,
}) => {
  await owner.addItems({});
  await page.goto('till');
  await button(page, 'Search by photo').click();
  await shot('photo-start');
  await choosePhoto(page, 'Choose a photo', Buffer.from('not a picture'));
  await expect(page.getByRole('alert')).toContainText(
    '“photo.jpg” cannot be read',
  );
  await button(page, 'Search by text').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('the camera reads one label after another, and Find opens a scanned piece', async ({
  page,
  owner,
  shot,
}) => {
  const items = await owner.addItems(
    { title: 'Wool coat', salePrice: 12_000 },
    { title: 'Silk scarf', salePrice: 1499 },
  );
  await holdUpLabels(owner.shop, items);
  await page.goto('home');
  await expect(button(page, 'Sync: Up to date')).toBeVisible();
  await button(page, 'Till').click();
  await button(page, 'Use the camera').click();
  await expect(button(page, 'Pay €134.99')).toBeVisible();
  await shot('camera');
  await button(page, 'Close camera').click();

  await holdUpLabels(owner.shop, [items[1]]);
  await button(page, 'Find').click();
  await button(page.getByRole('dialog'), 'Use the camera').click();
  await expect(page.getByRole('heading', { name: 'Silk scarf' })).toBeVisible();
});

test('a refused camera falls back to text', async ({ page, owner }) => {
  await owner.addItems({});
  await page.addInitScript(
    "navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('Denied', 'NotAllowedError'))",
  );
  await page.goto('till');
  await button(page, 'Use the camera').click();
  await expect(page.getByText(/The camera is not allowed/)).toBeVisible();
  await expect(
    page.getByRole('textbox', { name: 'Scan or search' }),
  ).toBeFocused();
});
