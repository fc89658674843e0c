import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { simpleParser } from 'mailparser';
import { afterAll, expect, test } from 'vitest';

import { startInbox } from '../../../test/smtp-inbox';
import { ok, startServer, testServer } from '../../../test/test-server';
import { writeShop } from '../../db/shop-write';

import { DAILY_MAIL_CAP, queueMail } from './outbox';
import { drainOutbox, mailerFor } from './worker';

const inbox = await startInbox();
const server = testServer({
  SMTP_URL: inbox.url,
  MAIL_FROM: 'Till <till@example.com>',
});
afterAll(() => inbox.close());

const queue = (owner, mail, on = server) =>
  writeShop(on.ctx, { shopId: owner.shop.id }, write =>
    queueMail(write, { subject: 'Reçu', text: 'Merci', ...mail }),
  );
const stateOf = (owner, mail) =>
  expect.poll(() => ok(owner.get(`/mails/${mail.id}`)), { timeout: 60_000 });

test('a mail arrives from the shop, and typed text cannot add a header', async () => {
  const owner = await server.newShop({
    name: 'Été "A" <b>x</b>',
    email: 'shop@example.com',
  });
  const mail = await queue(owner, {
    to: 'ana@example.com',
    subject: 'Reçu\r\nBcc: eve@example.com',
    text: '=1+1 <b>x</b> 12,50 €',
  });

  const got = await inbox.waitFor('ana@example.com');
  expect(got.recipients).toEqual(['ana@example.com']);
  expect(got.from?.value).toEqual([
    { name: 'Été "A" <b>x</b>', address: 'till@example.com' },
  ]);
  expect(got.replyTo?.text).toBe('shop@example.com');
  expect(got.subject).toBe('Reçu Bcc: eve@example.com');
  expect(got.text?.trim()).toBe('=1+1 <b>x</b> 12,50 €');
  expect(got.html).toBe(false);
  await stateOf(owner, mail).toMatchObject({ status: 'sent' });
  const row = await server.ctx.db
    .selectFrom('mails')
    .select('content')
    .where('id', '=', mail.id)
    .executeTakeFirst();
  expect(row).toEqual({ content: null });
});

test('a mail server that is busy is tried again, and one that refuses is not', async () => {
  const owner = await server.newShop();
  inbox.refusals.set('busy@example.com', 451).set('gone@example.com', 550);
  const busy = await queue(owner, { to: 'busy@example.com' });
  const gone = await queue(owner, { to: 'gone@example.com' });
  await stateOf(owner, gone).toMatchObject({ status: 'failed' });
  await stateOf(owner, busy).toMatchObject({
    status: 'queued',
    problem: expect.any(String),
  });

  inbox.refusals.clear();
  server.setTime(server.ctx.now().getTime() + 3_600_000);
  await stateOf(owner, busy).toMatchObject({ status: 'sent', problem: null });
  expect(inbox.received('gone@example.com')).toEqual([]);
});

test('workers that run at once send each mail once', async () => {
  const owner = await server.newShop();
  const mails = [];
  for (let i = 0; i < 12; i++)
    mails.push(await queue(owner, { to: 'many@example.com' }));
  await Promise.all(
    [1, 2, 3].map(() => drainOutbox(server.ctx, mailerFor(server.ctx.config))),
  );
  for (const mail of mails)
    await stateOf(owner, mail).toMatchObject({ status: 'sent' });
  expect(inbox.received('many@example.com')).toHaveLength(12);
});

test('a practice shop sends nothing', async () => {
  const owner = await server.newShop();
  const mail = await writeShop(server.ctx, { shopId: owner.shop.id }, write => {
    write.setShop({ practice: 1 });
    return queueMail(write, {
      to: 'no@example.com',
      subject: 'x',
      text: 'x',
      forAccount: true,
    });
  });
  await drainOutbox(server.ctx, mailerFor(server.ctx.config));
  await stateOf(owner, mail).toMatchObject({ status: 'practice' });
  expect(inbox.received('no@example.com')).toEqual([]);
});

test('the daily cap holds back one shop until its next day', async () => {
  const owner = await server.newShop();
  await writeShop(
    server.ctx,
    { shopId: owner.shop.id },
    ({ db, shopId, today, now }) =>
      db
        .insertInto('mails')
        .values(
          Array.from({ length: DAILY_MAIL_CAP }, (_, i) => ({
            shopId,
            id: String(i),
            recipient: '',
            status: 'sent' as const,
            tries: 1,
            nextTryAt: now,
            day: today,
            createdAt: now,
          })),
        )
        .execute(),
  );
  const to = 'cap@example.com';
  expect((await queue(owner, { to })).status).toBe('capped');
  expect((await queue(owner, { to, forAccount: true })).status).toBe('queued');
  expect((await queue(await server.newShop(), { to })).status).toBe('queued');
  server.setTime(server.ctx.now().getTime() + 26 * 3_600_000);
  expect((await queue(owner, { to })).status).toBe('queued');
});

test('with no mail server, a mail is saved as a file', async () => {
  const plain = await startServer();
  try {
    const owner = await plain.newShop();
    const mail = await queue(owner, { to: 'ana@example.com' }, plain);
    await stateOf(owner, mail).toMatchObject({ status: 'saved', sentAt: null });
    const folder = path.join(plain.ctx.config.DATA_DIR, 'mail');
    const [file] = await readdir(folder);
    const saved = await simpleParser(await readFile(path.join(folder, file)));
    expect(saved.subject).toBe('Reçu');
  } finally {
    await plain.close();
  }
});
