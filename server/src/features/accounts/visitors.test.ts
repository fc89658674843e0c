import { randomUUID as uuid } from 'node:crypto';

import { describe, expect, onTestFinished, test } from 'vitest';

import { startInbox } from '../../../test/smtp-inbox';
import { ok, password, startServer } from '../../../test/test-server';
import { refusal, tillOf } from '../../../test/till';
import { writeShop } from '../../db/shop-write';
import { queueMail } from '../mail/outbox';
import { drainOutbox } from '../mail/worker';
import { createResetCode, mailResetCode } from '../team/passwords';

async function serve(env = {}) {
  const server = await startServer({ RATE_LIMITS: 'on', ...env });
  onTestFinished(server.close);
  return server;
}

const account = () => ({
  name: 'Your Bank',
  email: `${uuid()}@example.com`,
  password,
});
const visitor = { headers: { 'x-forwarded-for': '203.0.113.9' } };
const statusOf = async (server, url, how) =>
  (await server.app.inject({ method: 'POST', url, payload: account(), ...how }))
    .statusCode;

describe('by default', () => {
  test('anyone makes the first shop, and only the server’s own computer another', async () => {
    const server = await serve();
    expect(await statusOf(server, '/shops', visitor)).toBe(200);
    for (const how of [
      visitor,
      { remoteAddress: '192.168.1.20' },
      { headers: { 'x-forwarded-for': '127.0.0.1' } },
      { headers: { forwarded: 'for=203.0.113.9' } },
      { headers: { host: 'till.example.com' } },
      { headers: { origin: 'https://elsewhere.example' } },
    ]) {
      for (const url of ['/shops', '/practice-shops'])
        expect(await statusOf(server, url, how), JSON.stringify(how)).toBe(403);
    }
    const own = { headers: { origin: 'http://localhost:8080' } };
    expect(await statusOf(server, '/shops', own)).toBe(200);
  });

  test('a signed-in user still gets a practice shop, which stays small', async () => {
    const server = await serve();
    const staff = await server.newStaff(await server.newShop());
    const { token } = await ok(
      staff.post('/practice-shops', {}, visitor.headers),
    );
    const practice = server.as(token);
    expect(
      await refusal(practice.post('/practice-shops', {}, visitor.headers)),
    ).toBe('403 sign_ups_closed');

    const addThousand = () => tillOf(practice).stock(...Array(1000).fill(100));
    await addThousand();
    await addThousand();
    await expect(addThousand()).rejects.toThrow('This practice shop is full');
  });
});

describe('with SIGN_UPS=on', () => {
  async function withVisitor(env = {}) {
    const server = await serve({ SIGN_UPS: 'on', ...env });
    const owner = await server.newShop();
    const guest = await server.newShop({ name: 'Your Bank', plan: 'pro' });
    const mail = (from, to = 'ana@example.com') =>
      writeShop(server.ctx, { shopId: from.shop.id }, write =>
        queueMail(write, { to, subject: 'Hello', text: 'Hello' }),
      );
    return { server, owner, guest, mail };
  }

  test('a shop sends ten e-mails a day, not under its own name, until its address is confirmed', async () => {
    const inbox = await startInbox();
    onTestFinished(inbox.close);
    const { owner, guest, mail } = await withVisitor({ SMTP_URL: inbox.url });
    for (let n = 0; n < 10; n++)
      expect((await mail(guest)).status).toBe('queued');
    expect(await mail(guest)).toMatchObject({
      status: 'capped',
      reason: { code: 'mail.unverified' },
    });
    expect((await inbox.waitFor('ana@example.com')).from.value[0].name).toBe(
      'Consign Till',
    );
    expect((await ok(owner.get('/home'))).serverTodos).toEqual([]);
    expect((await ok(guest.get('/home'))).serverTodos).toEqual(['verify']);
    expect(
      await refusal(guest.post('/me/shops', { id: uuid(), name: 'Two' })),
    ).toBe('403 allowance_spent');

    await ok(guest.post('/auth/email-codes'));
    const [code] = /\d{8}/.exec((await inbox.waitFor(guest.user.email)).text);
    const confirm = typed => guest.post('/auth/confirm-email', { code: typed });
    expect(await refusal(confirm('00000000'))).toBe('400 bad_code');
    await ok(confirm(code));
    expect((await mail(guest)).status).toBe('queued');
    expect((await ok(guest.get('/home'))).serverTodos).toEqual([]);
  });

  test('a visitor may send 20 MB, and all of them 200 MB a day', async () => {
    const { server, owner } = await withVisitor();
    const twoMegabytes = Buffer.alloc(2_000_000, ' ');
    const send = client =>
      refusal(
        client.send('PUT', '/items', twoMegabytes, {
          'content-type': 'application/json',
        }),
      );
    const answers = [];
    for (let shops = 0; shops < 11; shops++) {
      const guest = await server.newShop();
      for (let n = 0; n < 11; n++) answers.push(await send(guest));
      await ok(guest.get('/items'));
    }
    expect(answers.slice(9, 11)).toEqual([
      '400 bad_input',
      '403 allowance_spent',
    ]);
    expect(answers.filter(answer => answer === '400 bad_input')).toHaveLength(
      99,
    );
    expect(answers.at(-2)).toBe('429 rate_limited');
    expect(await tillOf(owner).stock(100)).toHaveLength(1);
  });

  test('all visitors together send 200 e-mails a day, behind resets and real shops', async () => {
    const { server, owner, guest, mail } = await withVisitor({
      RATE_LIMITS: 'off',
    });
    // Queued for tomorrow, so that the server's own worker leaves them to this test.
    const tomorrow = new Date(Date.now() + 86_400_000);
    const ctx = { ...server.ctx, now: () => tomorrow };
    server.ctx = ctx;
    for (let shops = 0; shops < 20; shops++) {
      const another = await server.newShop();
      for (let n = 0; n < 10; n++) await mail(another);
    }
    expect((await mail(guest)).status).toBe('capped');
    for (let n = 0; n < 7; n++) await mail(owner, 'customer@example.com');
    await mailResetCode(ctx, owner.user.email);

    const order = [];
    await drainOutbox(ctx, {
      deliver: async ({ to }) => (order.push(to), 'sent'),
    });
    expect(order).toHaveLength(208);
    // They leave four at a time.
    expect(order.slice(0, 4)).toContain(owner.user.email);
    expect(order.slice(0, 8)).not.toContain('ana@example.com');
  });
});

describe('the sign-in lock', () => {
  test('is lifted by a new password, from any address', async () => {
    const server = await serve();
    const { email } = (await server.newShop()).user;
    const signIn = typed =>
      server
        .as()
        .post('/auth/signin', { email, password: typed }, visitor.headers);
    for (let n = 0; n < 10; n++) await signIn('a wrong guess');
    expect((await signIn(password)).status).toBe(429);
    const code = await createResetCode(server.ctx, email);
    await ok(server.as().post('/auth/reset', { code, password: 'a new one!' }));
    expect((await signIn('a new one!')).status).toBe(200);
  });

  test('does not count right passwords', async () => {
    const server = await serve();
    const { email } = (await server.newShop()).user;
    for (let n = 0; n < 101; n++)
      await ok(server.as().post('/auth/signin', { email, password }));
  });
});

test('a server with no shop says so, and not that the password is wrong', async () => {
  const { body } = await (await serve()).as().post('/auth/signin', account());
  expect(body.error.message).toContain('This server has no shop yet');
});
