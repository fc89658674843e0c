import {
  type BrowserContext,
  expect,
  type Page,
  test as base,
} from '@playwright/test';

import { startInbox } from '../../server/test/smtp-inbox';

import { type Account, createShop } from './api';
import { launchServer } from './server';
import { signInAs } from './sign-in';

export { expect };

export const phone = { width: 390, height: 844 };
export const tablet = { width: 1180, height: 820 };

interface WorkerFixtures {
  /** More settings for the server, through `test.use` at the top of a file. */
  serverEnv: Record<string, string>;
  inbox: Awaited<ReturnType<typeof startInbox>>;
  server: Awaited<ReturnType<typeof launchServer>>;
}

interface TestFixtures {
  /** A fresh shop's owner. Asking for it signs `page` in. */
  owner: Account;
  /** Another device, with its own storage, signed in as this account. */
  newDevice: (account: Account) => Promise<Page>;
  /** Page errors and requests to other origins. Any that are left fail the test. */
  faults: string[];
  /** Saves a picture of a page, under `SHOTS_DIR` or the test's results. */
  shot: (name: string, page?: Page) => Promise<void>;
}

function watch(context: BrowserContext, origin: string, faults: string[]) {
  context.on('weberror', error =>
    faults.push(error.error().stack ?? String(error.error())),
  );
  context.on('request', request => {
    const url = new URL(request.url());
    if (/^(https?|wss?):$/.test(url.protocol) && url.origin !== origin) {
      faults.push(`A request left the origin: ${url.href}`);
    }
  });
  // The content security policy stops most such requests before they are made.
  context.on('console', message => {
    if (
      message.type() === 'error' &&
      /Content Security Policy/.test(message.text())
    ) {
      faults.push(message.text().slice(0, 300));
    }
  });
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  serverEnv: [{}, { scope: 'worker', option: true }],

  inbox: [
    // eslint-disable-next-line no-empty-pattern -- Playwright needs the pattern
    async ({}, provide) => {
      const inbox = await startInbox();
      await provide(inbox);
      await inbox.close();
    },
    { scope: 'worker' },
  ],

  server: [
    async ({ inbox, serverEnv }, provide) => {
      const server = await launchServer({
        SMTP_URL: inbox.url,
        MAIL_FROM: 'till@example.com',
        SUPPORT_EMAIL: 'support@example.com',
        ...serverEnv,
      });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ server }, provide) => provide(`${server.url}/app/`),

  faults: [
    async ({ context, server }, provide) => {
      const faults: string[] = [];
      watch(context, server.url, faults);
      await provide(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],

  async owner({ page, server }, provide) {
    const owner = await createShop(server.url);
    await signInAs(page, owner);
    await provide(owner);
  },

  async newDevice({ browser, server, faults }, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async account => {
      const context = await browser.newContext();
      contexts.push(context);
      watch(context, server.url, faults);
      const page = await context.newPage();
      await signInAs(page, account);
      return page;
    });
    for (const context of contexts) await context.close();
  },

  shot: ({ page }, provide, info) =>
    provide(async (name, shown = page) => {
      const folder = process.env.SHOTS_DIR ?? info.outputDir;
      await shown.screenshot({
        path: `${folder}/${name}.png`,
        animations: 'disabled',
      });
    }),
});
