import { readdirSync, readFileSync } from 'node:fs';

import { startOAuthMock } from '../server/test/oauth-mock';

import { startDovecot } from './dovecot';
import { createShop } from './support/api';
import { expect, test as base } from './support/fixtures';
import { launchServer } from './support/server';

const address = 'shop@example.com';
const password = 'abcdefghijklmnop';

const test = base.extend<
  object,
  {
    mail: {
      oauth: Awaited<ReturnType<typeof startOAuthMock>>;
      imap: Awaited<ReturnType<typeof startDovecot>>;
    };
  }
>({
  mail: [
    // eslint-disable-next-line no-empty-pattern -- Playwright needs the pattern
    async ({}, provide) => {
      const oauth = await startOAuthMock(address);
      const imap = await startDovecot({
        address,
        password,
        oauthUrl: oauth.url,
      });
      await provide({ oauth, imap });
      await imap.stop();
      oauth.close();
    },
    { scope: 'worker' },
  ],
  // Every mail host is one of the two local servers.
  server: [
    async ({ mail: { oauth, imap } }, provide) => {
      const server = await launchServer({
        MAILBOXES: 'on',
        GMAIL_IMAP_URL: imap.tlsUrl,
        OUTLOOK_IMAP_URL: imap.startTlsUrl,
        NODE_EXTRA_CA_CERTS: imap.certificateFile,
        OUTLOOK_LOGIN_URL: oauth.url,
        OUTLOOK_CLIENT_ID: 'test-client',
      });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
});

// The last test stops the IMAP server.
test.describe.configure({ mode: 'serial' });

/** In HTML and Latin-1, as French carriers often write. */
const letter = (from: string, subject: string, html: string) =>
  Buffer.from(
    [
      `From: ${from}`,
      `To: ${address}`,
      `Subject: =?utf-8?B?${Buffer.from(subject).toString('base64')}?=`,
      'MIME-Version: 1.0',
      'Content-Type: text/html; charset=iso-8859-1',
      'Content-Transfer-Encoding: 8bit',
      '',
      html,
    ].join('\r\n'),
    'latin1',
  );

for (const url of ['tlsUrl', 'startTlsUrl'] as const) {
  test(`no password goes to a server whose certificate is not trusted (${url})`, async ({
    mail: { imap },
  }) => {
    const wary = await launchServer({
      MAILBOXES: 'on',
      GMAIL_IMAP_URL: imap[url],
    });
    try {
      const owner = await createShop(wary.url);
      await owner.put('/mailbox', {
        provider: 'gmail',
        address,
        appPassword: password,
      });
      await expect
        .poll(async () => (await owner.get('/mailbox')).mailbox.state)
        .toBe('unreachable');
      expect(imap.log()).not.toContain(address);
    } finally {
      await wary.stop();
    }
  });
}

test('Gmail is linked with an app password and read without being changed', async ({
  page,
  owner,
  server,
  mail: { imap },
  shot,
}) => {
  imap.deliver(
    letter(
      'noreply@mondialrelay.fr',
      'Votre colis est en route',
      '<p>Votre colis n° <b>48213377</b> a été pris en charge. Private-remark</p>',
    ),
  );
  imap.deliver(
    letter(
      'friend@example.com',
      'Lunch',
      '<p>Your parcel 99999999 is on the way</p>',
    ),
  );

  await page.goto('parcels');
  await page.getByRole('button', { name: 'Link mailbox' }).click();
  await expect(
    page.getByText('An app password opens the whole mailbox'),
  ).toBeVisible();
  const link = page.getByRole('button', { name: 'Link mailbox' }).last();
  await page.getByLabel('E-mail address').fill(address);
  await page.getByLabel('App password').fill('wrongwrongwrongg');
  await link.click();
  await expect(
    page.getByText('The mailbox refused the sign-in.'),
  ).toBeVisible();
  await shot('mailbox-form');
  await page.getByLabel('App password').fill('abcd efgh ijkl mnop');
  await link.click();
  await page.getByRole('button', { name: 'My parcels' }).last().click();
  await expect(page.getByText('Mondial Relay 48213377')).toBeVisible();

  imap.deliver(
    letter(
      'noreply@mondialrelay.fr',
      'Votre colis 48213377 est disponible',
      '<p>Point Relais® :</p><p>Épicerie du Marché</p>',
    ),
  );
  await page.getByRole('button', { name: 'Refresh' }).click();
  await expect(page.getByText('Épicerie du Marché')).toBeVisible();
  await shot('parcels');
  expect((await owner.get('/parcels')).parcels).toMatchObject([
    { status: 'ready' },
  ]);

  expect(imap.files()).toHaveLength(3);
  expect(imap.files().filter(name => /:2,\w*S/.test(name))).toEqual([]);
  const stored = readdirSync(server.dataDir, { withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => readFileSync(`${server.dataDir}/${entry.name}`, 'latin1'))
    .join('');
  expect(
    ['48213377', password, 'Private-remark'].filter(text =>
      stored.includes(text),
    ),
  ).toEqual(['48213377']);
});

test('Outlook is linked with a code, and its parcels stay when it stops answering', async ({
  page,
  owner: _,
  mail: { oauth, imap },
  shot,
}) => {
  await page.goto('settings/mailbox');
  await page.getByRole('radio', { name: 'Outlook' }).click();
  await page.getByLabel('E-mail address').fill(address);
  await page.getByRole('button', { name: 'Link mailbox' }).click();
  await expect(page.getByText('ABCD-1234')).toBeVisible();
  await shot('mailbox-code');
  oauth.state.answer = 'granted';
  await page.getByRole('button', { name: 'My parcels' }).last().click();
  await expect(page.getByText('Mondial Relay 48213377')).toBeVisible();

  const signIns = imap.log().match(/Login: .*/g);
  expect(signIns?.filter(line => !line.includes(', TLS,'))).toEqual([]);

  await imap.stop();
  await page.getByRole('button', { name: 'Refresh' }).click();
  await expect(page.getByText('This is what was last saved.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await expect(page.getByText('Mondial Relay 48213377')).toBeVisible();
});
