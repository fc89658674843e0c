import { startSimulator } from '@consign/caisse-ap/simulator';

import { runCommand } from '../server/test/server-process';

import { choose, press, shown } from './stock-steps';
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

    const editAddress = async host => {
      await press(page, 'Edit');
      await page.getByLabel('IP address').fill(host);
      await press(page, 'Save');
    };
    await editAddress('127.0.0.2');
    await expect(shown(page, /^The bridge still uses 127.0.0.1/)).toBeVisible();
    await expect(shown(page, 'Test the connection')).toBeHidden();
    await shot('devices-old-address');
    await editAddress('127.0.0.1');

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
