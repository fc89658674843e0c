import { startSimulator } from '@consign/caisse-ap/simulator';

import { runCommand } from '../server/test/server-process';

import { choose, press, row, shown } from './stock-steps';
import { expect, test } from './support/fixtures';

test('an owner adds a terminal, runs the command shown, tests it and removes it', async ({
  page,
  owner,
  server,
  shot,
}) => {
  const terminal = await startSimulator();
  await page.goto('settings/card-devices');
  await expect(shown(page, /You can already take cards/)).toBeVisible();
  await shot('devices-none');
  await press(page, 'Add a terminal');
  await page.getByLabel('Name', { exact: true }).fill('Counter terminal');
  await choose(page, /Sent through a shop computer/);
  await press(page, 'Save');
  await expect(
    shown(page, 'Enter the address that the terminal shows'),
  ).toBeVisible();
  await shot('devices-form');
  await page.getByLabel('IP address').fill('127.0.0.1');
  await press(page, 'If your provider gave other settings');
  await page
    .getByLabel('Port', { exact: true })
    .fill(String(terminal.address.port));
  await page.getByLabel('Share of each payment').fill('1,75');
  await press(page, 'Save');

  const command = await shown(page, /^npm run bridge -- /).innerText();
  await shot('devices-pairing');
  const bridge = runCommand(['bridge', ...command.split(' ').slice(4)], {
    DATA_DIR: server.dataDir,
  });
  try {
    await expect(shown(page, 'Online')).toBeVisible();
    await press(page, 'Test the connection');
    await expect(shown(page, /It is ready for payments/)).toBeVisible();
    await shot('devices-online');
    expect((await owner.get('/card-devices')).devices).toMatchObject([
      { feePercent: 1.75, online: true },
    ]);
    await terminal.close();
    await press(page, 'Test the connection');
    await expect(shown(page, /Counter terminal does not answer/)).toBeVisible();

    await press(page, 'Remove device');
    await press(page, 'Remove');
    await expect(shown(page, /You can already take cards/)).toBeVisible();
    expect(await bridge.exited).toBe(1);
    expect(bridge.output()).toContain('This bridge was removed or replaced');
  } finally {
    await Promise.all([bridge.kill(), terminal.close()]);
  }
});

test('a payment app’s link is checked, and each till keeps its own choice', async ({
  page,
  owner,
  newDevice,
  shot,
}) => {
  await page.goto('settings/card-devices');
  await press(page, 'Add a payment app');
  await page.getByLabel('Name', { exact: true }).fill('Pay app');
  await choose(page, /Opens your payment app/);
  await page
    .getByLabel('Link for iPhone')
    .fill('javascript:{amount}{callback}');
  await press(page, 'Save');
  await expect(shown(page, 'A javascript: link cannot be used')).toBeVisible();
  await shot('devices-hand-off');
  await page
    .getByLabel('Link for iPhone')
    .fill('payapp://pay?c={cents}&y={success}&n={failure}');
  await press(page, 'Save');
  await expect(row(page, /^Pay app.*Phones only/)).toBeVisible();

  await press(page, 'Add a reader');
  await page.getByLabel('Name', { exact: true }).fill('Pocket reader');
  await press(page, 'Save');
  await row(page, /^On this till Pocket reader/).click();
  await choose(page, 'No device');
  await shot('devices-list');
  await page.reload();
  await expect(row(page, /^On this till No device/)).toBeVisible();

  const other = await newDevice(owner);
  await other.goto('settings/card-devices');
  await expect(row(other, /^On this till Pocket reader/)).toBeVisible();
});
