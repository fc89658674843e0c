import { describe, expect, test } from 'vitest';

import { ok, password, testServer } from '../../../test/test-server';

describe('accounts', () => {
  const server = testServer();
  const signIn = (email, typed = password) =>
    server.as().post('/auth/signin', { email, password: typed });

  test('a new shop is on Free, and its owner signs in whatever the letter case', async () => {
    const owner = await server.newShop();
    expect(owner.shop).toMatchObject({
      plan: 'free',
      vatMode: 'margin',
      practice: false,
    });
    const again = await ok(signIn(` ${owner.user.email.toUpperCase()}`));
    expect(again.user).toMatchObject({
      role: 'owner',
      shopIds: [owner.shop.id],
    });
    expect((await signIn(owner.user.email, 'wrong password')).status).toBe(401);
    expect((await signIn('nobody@example.com')).status).toBe(401);
  });

  test('an e-mail has one account', async () => {
    const { user } = await server.newShop();
    const twice = await server
      .as()
      .post('/shops', { name: 'Again', email: user.email, password });
    expect([twice.status, twice.body.error.code]).toEqual([409, 'email_taken']);
  });

  test('passwords and tokens are stored hashed', async () => {
    const { token } = await server.newShop();
    const users = await server.ctx.db.selectFrom('users').selectAll().execute();
    const sessions = await server.ctx.db
      .selectFrom('sessions')
      .selectAll()
      .execute();
    expect(users[0].passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2/);
    expect(JSON.stringify(sessions)).not.toContain(token.split('.')[1]);
  });

  test('signing out revokes that token alone', async () => {
    const owner = await server.newShop();
    const other = server.as((await ok(signIn(owner.user.email))).token);
    await ok(owner.post('/auth/signout'));
    expect((await owner.get('/me')).status).toBe(401);
    expect((await other.get('/me')).status).toBe(200);
  });

  test('only the owner changes settings or sees the IBAN', async () => {
    const owner = await server.newShop({
      iban: 'fr14 2004 1010 0505 0001 3m02 606',
      vatRate: 5.5,
    });
    expect(owner.shop).toMatchObject({
      iban: 'FR1420041010050500013M02606',
      vatRate: 5.5,
    });
    const staff = await server.newStaff(owner);
    expect(await ok(staff.get('/shop'))).not.toHaveProperty('iban');
    expect((await staff.patch('/shop', { plan: 'pro' })).body.error.code).toBe(
      'forbidden',
    );
  });

  test('a sign-in lasts while it is used, and ends after 60 idle days', async () => {
    const [busy, idle] = [await server.newShop(), await server.newShop()];
    const inDays = days => server.setTime(Date.now() + days * 86_400_000);
    inDays(40);
    await ok(busy.get('/me'));
    inDays(61);
    expect((await busy.get('/me')).status).toBe(200);
    expect((await idle.get('/me')).status).toBe(401);
  });

  test('a rename beside a withdrawal of consent keeps both', async () => {
    const owner = await server.newShop();
    await ok(owner.patch('/me', { aiConsent: true }));
    await Promise.all([
      owner.patch('/me', { aiConsent: false }),
      owner.patch('/me', { name: 'Sam' }),
    ]);
    expect(await ok(owner.get('/me'))).toMatchObject({
      name: 'Sam',
      aiConsent: false,
    });
  });
});

describe('rate limits', () => {
  const server = testServer({ RATE_LIMITS: 'on' });

  test('ten wrong passwords stop sign-ins for a quarter of an hour', async () => {
    const { user } = await server.newShop();
    const signIn = typed =>
      server.as().post('/auth/signin', { email: user.email, password: typed });
    for (let i = 0; i < 10; i++)
      expect((await signIn('a wrong guess')).status).toBe(401);
    const refused = await signIn(password);
    expect(refused.status).toBe(429);
    expect(Number(refused.headers['retry-after'])).toBeGreaterThan(0);
    server.setTime(Date.now() + 16 * 60_000);
    expect((await signIn(password)).status).toBe(200);
  });
});

describe('closed sign-ups', () => {
  const server = testServer({ SIGN_UPS: 'off' });

  test('refuse a new shop', () =>
    expect(server.newShop()).rejects.toThrow('sign_ups_closed'));
});
