import { randomUUID } from 'node:crypto';

import { afterAll, describe, expect, test } from 'vitest';

import { startInbox } from '../../../test/smtp-inbox';
import { ok, password, testServer } from '../../../test/test-server';

import { createResetCode } from './passwords';

const inbox = await startInbox();
const server = testServer({
  SMTP_URL: inbox.url,
  MAIL_FROM: 'till@example.com',
  PUBLIC_URL: 'https://till.example.com',
  SUPPORT_EMAIL: 'support@example.com',
});
afterAll(() => inbox.close());

const newEmail = () => `${randomUUID()}@example.com`;
const invite = (owner, email = newEmail(), role = 'staff') =>
  owner.post('/invitations', { id: randomUUID(), email, role });
const accept = (code, typed = password) =>
  server.as().post('/invitations/accept', { code, password: typed });
const signIn = (email, typed) =>
  server.as().post('/auth/signin', { email, password: typed });
const linkIn = mail =>
  /https:\/\/till\.example\.com\/app\/\S+/.exec(mail.text)[0];
const codeOf = async reply => (await reply).body.error?.code;

describe('invitations', () => {
  test('the e-mailed link makes a staff user, once', async () => {
    const owner = await server.newShop({ plan: 'starter' });
    const email = newEmail();
    await ok(invite(owner, email));
    const link = linkIn(await inbox.waitFor(email));
    expect(await ok(accept(link))).toMatchObject({
      shop: { id: owner.shop.id },
      user: { email, role: 'staff' },
    });
    expect(await codeOf(accept(link))).toBe('bad_code');
    expect(await codeOf(invite(owner, email))).toBe('already_member');
    expect((await ok(owner.get('/users'))).invitations).toEqual([]);
  });

  test('each holds a seat, which is checked again on joining', async () => {
    const owner = await server.newShop();
    expect(await codeOf(invite(owner))).toBe('plan_limit');
    await ok(owner.patch('/shop', { plan: 'starter' }));
    const first = await ok(invite(owner));
    expect(await codeOf(invite(owner))).toBe('plan_limit');
    const again = await ok(invite(owner, first.email));
    expect(await codeOf(accept(first.code))).toBe('bad_code');
    expect(await ok(owner.get('/plan-usage'))).toEqual({
      item: 0,
      user: 2,
      shop: 1,
    });
    await ok(owner.patch('/shop', { plan: 'free' }));
    expect(await codeOf(accept(again.code))).toBe('plan_limit');
  });

  test('one never opens or changes an account that exists', async () => {
    const owner = await server.newShop({ plan: 'shop' });
    const other = await server.newShop();
    const { code } = await ok(invite(owner, other.user.email));
    expect(await codeOf(accept(code, 'the inviter’s guess'))).toBe(
      'wrong_password',
    );
    expect((await ok(accept(code))).user.shopIds).toEqual([
      other.shop.id,
      owner.shop.id,
    ]);
  });

  test('a withdrawn one, or a removed owner’s, no longer works', async () => {
    const owner = await server.newShop({ plan: 'shop' });
    const withdrawn = await ok(invite(owner));
    await ok(owner.delete(`/invitations/${withdrawn.id}`));
    const partner = await ok(
      accept((await ok(invite(owner, newEmail(), 'owner'))).code),
    );
    const spare = await ok(
      invite(server.as(partner.token), newEmail(), 'owner'),
    );
    await ok(owner.delete(`/users/${partner.user.id}`));
    for (const { code } of [withdrawn, spare])
      expect(await codeOf(accept(code))).toBe('bad_code');
  });
});

describe('users', () => {
  test('a removal ends the sign-in at once, and frees the address', async () => {
    const owner = await server.newShop();
    const staff = await server.newStaff(owner);
    await ok(owner.delete(`/users/${staff.user.id}`));
    expect(await codeOf(staff.get('/sync'))).toBe('user_removed');
    await ok(
      server
        .as()
        .post('/shops', { name: 'Mine', email: staff.user.email, password }),
    );
  });

  test('a role changes at once, and a shop always keeps an owner', async () => {
    const owner = await server.newShop();
    const staff = await server.newStaff(owner);
    expect(await codeOf(staff.get('/users'))).toBe('forbidden');
    expect(await codeOf(owner.delete(`/users/${owner.user.id}`))).toBe(
      'own_account',
    );
    await ok(owner.patch(`/users/${staff.user.id}`, { role: 'owner' }));
    const replies = await Promise.all([
      owner.delete(`/users/${staff.user.id}`),
      staff.delete(`/users/${owner.user.id}`),
    ]);
    expect(replies.filter(reply => reply.status === 200)).toHaveLength(1);
  });
});

describe('passwords', () => {
  test('a change needs the old one, and ends the other sign-ins', async () => {
    const owner = await server.newShop();
    const elsewhere = server.as(
      (await ok(signIn(owner.user.email, password))).token,
    );
    const change = current =>
      owner.post('/auth/password', { current, password: 'a new password' });
    expect((await change('wrong')).status).toBe(400);
    await ok(change(password));
    expect([
      (await owner.get('/me')).status,
      (await elsewhere.get('/me')).status,
    ]).toEqual([200, 401]);
    await ok(signIn(owner.user.email, 'a new password'));
  });

  test('a reset link works once, and asking tells nothing about the address', async () => {
    const owner = await server.newShop();
    const ask = email =>
      ok(
        server
          .as()
          .post(
            '/auth/reset-requests',
            { email },
            { host: 'elsewhere.example' },
          ),
      );
    expect(await ask(owner.user.email)).toEqual(await ask(newEmail()));
    const reset = {
      code: linkIn(await inbox.waitFor(owner.user.email)),
      password: 'a new password',
    };
    expect((await ok(server.as().post('/auth/reset', reset))).user.id).toBe(
      owner.user.id,
    );
    expect(await codeOf(server.as().post('/auth/reset', reset))).toBe(
      'bad_code',
    );
    expect((await owner.get('/me')).status).toBe(401);
    expect((await signIn(owner.user.email, password)).status).toBe(401);
  });
});

test('a support message is stored and e-mailed once, as text', async () => {
  const owner = await server.newShop();
  const message = { id: randomUUID(), text: '<b>Help</b>' };
  await ok(owner.post('/support-messages', message));
  await ok(owner.post('/support-messages', message));
  const mail = await inbox.waitFor('support@example.com');
  expect([mail.text.split('\n')[0], mail.html, mail.replyTo.text]).toEqual([
    message.text,
    false,
    owner.user.email,
  ]);
  expect((await ok(owner.get('/support-messages'))).messages).toMatchObject([
    message,
  ]);
  const staff = await server.newStaff(owner);
  expect((await ok(staff.get('/support-messages'))).messages).toEqual([]);
});

test('codes run out', async () => {
  const owner = await server.newShop({ plan: 'starter' });
  const invitation = await ok(invite(owner));
  const code = await createResetCode(server.ctx, owner.user.email);
  server.setTime(Date.now() + 8 * 86_400_000);
  expect(await codeOf(accept(invitation.code))).toBe('bad_code');
  expect(
    await codeOf(server.as().post('/auth/reset', { code, password })),
  ).toBe('bad_code');
});
