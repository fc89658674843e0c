import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { setTimeout } from 'node:timers/promises';

import { expect } from '@playwright/test';

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

export const ENTER = '\ue007';

/** Debian's WebKitGTK on a virtual display. Playwright drives only its own build, so this speaks WebDriver. */
export async function startWebKit(home: string) {
  const port = await freePort();
  const driver = spawn(
    'xvfb-run',
    ['-a', '-s', '-screen 0 1400x1100x24', 'WebKitWebDriver', `--port=${port}`],
    {
      detached: true,
      stdio: 'ignore',
      env: { PATH: process.env.PATH, HOME: home, LANG: 'en_GB.UTF-8' },
    },
  );
  let base = `http://127.0.0.1:${port}`;
  async function send(path: string, body?: object) {
    const reply = await fetch(
      base + path,
      body && { method: 'POST', body: JSON.stringify(body) },
    );
    const { value } = await reply.json();
    if (!reply.ok) throw new Error(`${path}: ${value.error} ${value.message}`);
    return value;
  }
  const until = (work: () => Promise<unknown>) =>
    expect(work).toPass({ timeout: 40_000 });
  const stop = () => process.kill(-driver.pid);

  try {
    await until(() => send('/status'));
    const { sessionId } = await send('/session', { capabilities: {} });
    base += `/session/${sessionId}`;
  } catch (error) {
    stop();
    throw error;
  }

  const run = (script: string) => send('/execute/sync', { script, args: [] });
  const pageText = () => run('return document.body.innerText');

  /** Acts on the last control of that name, once it is there and can be reached. */
  const onControl = (name: string, action: string, body = {}) =>
    until(async () => {
      const value = `(//*[@aria-label="${name}"] | //*[@role or self::button][normalize-space()="${name}"])[last()]`;
      const [id] = Object.values(
        await send('/element', { using: 'xpath', value }),
      );
      await send(`/element/${id}/${action}`, body);
    }).catch(async cause => {
      throw new Error(`“${name}” is out of reach in:\n${await pageText()}`, {
        cause,
      });
    });

  return {
    stop,
    run,
    goto: (url: string) => send('/url', { url }),
    reload: () => send('/refresh', {}),
    resize: (size: { width: number; height: number }) =>
      send('/window/rect', size),
    press: (name: string) => onControl(name, 'click'),
    type: (name: string, text: string) => onControl(name, 'value', { text }),
    shows: (text: string) =>
      until(async () => expect(await pageText()).toContain(text)),
    async screenshot() {
      // It paints late, and a popup fades in.
      await setTimeout(700);
      return Buffer.from(await send('/screenshot'), 'base64');
    },
  };
}
