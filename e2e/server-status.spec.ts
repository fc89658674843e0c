import path from 'node:path';

import { launch, runCommand } from '../server/test/server-process';

import { press, row, shown } from './stock-steps';
import { createShop, password } from './support/api';
import { expect, tablet, test } from './support/fixtures';
import { signInAs } from './support/sign-in';
import { tillOn } from './till-steps';

test.use({ serverEnv: { SIGN_UPS: 'on' } });

test('a visitor confirms their address from Home', async ({
  page,
  server,
  inbox,
  shot,
}) => {
  await createShop(server.url);
  const visitor = await createShop(server.url);
  await signInAs(page, visitor);
  await page.goto('./');
  await press(page, 'Confirm your e-mail address');
  await press(page, 'Send the code');
  const { text } = await inbox.waitFor(visitor.user.email);
  await page.getByLabel('Code', { exact: true }).fill(/\d{8}/.exec(text)[0]);
  await expect(shown(page, /^Sent to/)).toBeVisible();
  await shot('confirm-email');
  await press(page, 'Confirm');
  await expect(shown(page, 'Nothing to do right now.')).toBeVisible();
});

test('after a restore from the daily backup, the owner signs in again and is told what to check', async ({
  browser,
  shot,
}, info) => {
  const [before, after] = ['before', 'after'].map(name =>
    info.outputPath(name),
  );
  let server = await launch({ DATA_DIR: before });
  const page = await browser.newPage({ baseURL: `${server.url}/app/` });
  try {
    const owner = await createShop(server.url);
    const [first, coat] = await owner.addItems({}, { title: 'Wool coat' });
    await owner.sellForCash(first);
    await signInAs(page, owner);
    await page.goto('settings/server');
    await expect(shown(page, 'The same disk')).toBeVisible();
    const lastAt = async () =>
      (await owner.get('/server-status')).backup.lastAt;
    await expect.poll(lastAt, { timeout: 60_000 }).not.toBeNull();
    const name = `backup-${(await lastAt()).replace(/:|\.000/g, '')}`;
    await owner.sellForCash(coat);
    await page.goto(`stock/${coat.id}`);
    await expect(shown(page, /^Sold/)).toBeVisible();
    await server.stop();

    const env = { DATA_DIR: after, PORT: new URL(server.url).port };
    const folder = path.join(before, 'backups', name);
    expect(await runCommand(['restore', folder], env).exited).toBe(0);
    server = await launch(env);
    await page.goto('./');
    await expect(shown(page, /Your sign-in has ended/)).toBeVisible();
    await page.getByLabel('Password', { exact: true }).fill(password);
    await press(page, 'Sign in');
    await expect(shown(page, /^Backup restored/)).toBeVisible();
    await shot('home-restored', page);
    await press(page, /^Backup restored/);
    await expect(shown(page, /is no longer on the server/)).toBeVisible();
    await shot('restored', page);
    await page.setViewportSize(tablet);
    await shot('restored-tablet', page);
    await press(page, 'I have checked these');
    await expect(shown(page, /is no longer on the server/)).toBeHidden();

    const till = tillOn(page);
    await till.open(coat);
    await till.add(coat);
    await till.payBy('Cash');
    await till.says('Paid');
    await page.goto('sync');
    await expect(row(page, /^Wool coat.*Sold again on/)).toBeVisible();
    await shot('lost-sales', page);

    await page.goto('journal');
    await page.getByRole('radio', { name: 'Years' }).click();
    const download = page.waitForEvent('download');
    await press(page, /^Download the \d+ archive/);
    expect((await download).suggestedFilename()).toMatch(/^archive-\d+\.zip$/);
  } finally {
    await page.close();
    await server.stop();
  }
});
