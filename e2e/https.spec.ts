import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import net, { type AddressInfo } from 'node:net';
import path from 'node:path';

import { startSimulator } from '@consign/caisse-ap/simulator';

import { runCommand } from '../server/test/server-process';

import { press, shown } from './stock-steps';
import { createShop, newEmail, password } from './support/api';
import { findChromium } from './support/chromium';
import { expect, phone, test } from './support/fixtures';
import { cartOfOne, paymentsOf } from './till-steps';

async function freePort(): Promise<number> {
  const probe = net.createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** Runs the guide's own Caddyfile, with loopback in place of the shop's network. */
async function startCaddy(home: string, serverUrl: string) {
  const origin = `https://127.0.0.1:${await freePort()}`;
  const guide = readFileSync('docs/https.md', 'utf8');
  const caddyfile = /```caddyfile\n(.*?)```/s
    .exec(guide)![1]
    .replace('https://192.168.1.10 {', `${origin} {\nbind 127.0.0.1`)
    .replaceAll('192.168.1.10', '127.0.0.1')
    .replace('127.0.0.1:8080', new URL(serverUrl).host);
  expect(caddyfile).toMatch(/admin off\s+skip_install_trust/);
  writeFileSync(path.join(home, 'Caddyfile'), caddyfile);
  const caddy = spawn('caddy', ['run'], {
    cwd: home,
    env: { PATH: process.env.PATH, HOME: home },
  });
  let log = '';
  caddy.stderr.on('data', text => (log += text));
  return {
    origin,
    root: path.join(home, '.local/share/caddy/pki/authorities/local/root.crt'),
    ready: () =>
      expect.poll(() => log).toContain('certificate obtained successfully'),
    stop: () => caddy.kill('SIGKILL'),
  };
}

/** As a device's owner installs it: in the browser's own store, not the system's. */
function installRoot(home: string, root: string) {
  const folder = path.join(home, '.pki/nssdb');
  mkdirSync(folder, { recursive: true });
  const certutil = (...args) =>
    execFileSync('certutil', ['-d', `sql:${folder}`, ...args]);
  certutil('-N', '--empty-password');
  certutil('-A', '-n', 'Shop', '-t', 'C,,', '-i', root);
}

test('the HTTPS guide gives a till that sells, a bridge that pays, and no shop for a visitor', async ({
  playwright,
  server,
}, info) => {
  const home = info.outputPath('home');
  mkdirSync(home);
  const stops: (() => unknown)[] = [];
  try {
    const owner = await createShop(server.url);
    const caddy = await startCaddy(home, server.url);
    stops.push(caddy.stop);
    await caddy.ready();

    const terminal = await startSimulator();
    stops.push(terminal.close);
    const { pairingCode } = await owner.post('/card-devices', {
      id: randomUUID(),
      name: 'Counter terminal',
      method: 'terminal',
      link: 'bridge',
    });
    function runBridge(...more: string[]) {
      const flags = `--server ${caddy.origin} --code ${pairingCode} --terminal 127.0.0.1:${terminal.address.port}`;
      const bridge = runCommand(['bridge', ...flags.split(' '), ...more], {
        DATA_DIR: path.join(home, 'data'),
      });
      stops.push(bridge.kill);
      return bridge;
    }
    await runBridge().says(/Add --root-certificate/);
    await runBridge('--root-certificate', caddy.root).says(/Connected/);

    installRoot(home, caddy.root);
    const browser = await playwright.chromium.launch({
      executablePath: findChromium(),
      env: { ...process.env, HOME: home },
    });
    stops.push(() => browser.close());
    const page = await browser.newPage({
      baseURL: `${caddy.origin}/app/`,
      viewport: phone,
    });
    await page.goto('./');
    await page.getByLabel('E-mail').fill(newEmail());
    await page.getByLabel('Password', { exact: true }).fill(password);
    await press(page, 'Create shop');
    await expect(shown(page, /takes no new shops/)).toBeVisible();
    await press(page, 'Try a practice shop');
    await expect(shown(page, /sign in first/)).toBeVisible();
    await page.getByLabel('E-mail').fill(owner.user.email);
    await press(page, 'Sign in');
    await expect(shown(page, 'Sales today')).toBeVisible();

    for (const method of ['Cash', 'Terminal']) {
      const { till } = await cartOfOne(page, owner, {
        title: `${method} cape`,
      });
      await till.payBy(method);
      await till.press('New sale');
    }
    expect(await paymentsOf(owner)).toEqual([['terminal paid'], ['cash paid']]);

    await page.goto('settings');
    await press(page, 'Try a practice shop');
    await press(page, 'Start practising');
    await expect(shown(page, 'Practice')).toBeVisible({
      timeout: 100_000,
    });
  } finally {
    for (const stop of stops.reverse()) await stop();
  }
});

test('the Android app trusts a root that its user installs, and no plain HTTP', () => {
  const main = 'app/android/app/src/main';
  const read = (file: string, xpath: string) =>
    String(
      execFileSync('xmllint', ['--xpath', xpath, `${main}/${file}`]),
    ).trim();
  const name = read(
    'AndroidManifest.xml',
    'string(//application/@*[local-name()="networkSecurityConfig"])',
  );
  expect(
    read(
      `res/${name.slice(1)}.xml`,
      '//base-config[@cleartextTrafficPermitted="false"]//certificates/@src',
    ).split(/\s+/),
  ).toEqual(['src="system"', 'src="user"']);
});
