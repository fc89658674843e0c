import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';

import { startOAuthMock } from '../../../test/oauth-mock';
import { ok, testServer } from '../../../test/test-server';
import { SignInRefused } from '../../outside/mailbox/mailbox';

import { openSecret } from './sealed-secret';
import { countParcelsReady } from './todo';

// The IMAP adapter itself meets a real Dovecot in e2e/parcels.spec.ts.
const read = vi.hoisted(() => vi.fn());
vi.mock('../../outside/mailbox/imap-mailbox', () => ({
  imapMailbox: (_url, login) => ({ read: from => read(login, from) }),
}));

const address = 'shop@example.com';
const oauth = await startOAuthMock(address);
afterAll(oauth.close);

const localImap = oauth.url.replace('http', 'imap');
const server = testServer({
  MAILBOXES: 'on',
  GMAIL_IMAP_URL: localImap,
  OUTLOOK_IMAP_URL: localImap,
  OUTLOOK_LOGIN_URL: oauth.url,
  OUTLOOK_CLIENT_ID: 'test-client',
});

const gmail = {
  provider: 'gmail',
  address,
  appPassword: 'abcd efgh ijkl mnop',
};
const notice = (status, pickupPoint = null) => ({
  carrier: 'DPD',
  tracking: '25007811402233',
  status,
  pickupPoint,
  updatedAt: new Date().toISOString(),
});
const reading = (...notices) => ({ notices, cursor: '1:9', more: false });

const reaches = (owner, state) =>
  vi.waitUntil(
    async () => {
      const { mailbox } = await ok(owner.get('/mailbox'));
      return mailbox.state === state && mailbox;
    },
    { timeout: 20_000 },
  );
const parcelsOf = async owner => (await ok(owner.get('/parcels'))).parcels;
const rowOf = owner =>
  server.ctx.db
    .selectFrom('mailboxes')
    .selectAll()
    .where('shopId', '=', owner.shop.id)
    .executeTakeFirst();

async function linked(...notices) {
  const owner = await server.newShop();
  read.mockResolvedValue(reading(...notices));
  await ok(owner.put('/mailbox', gmail));
  await reaches(owner, 'linked');
  return owner;
}

beforeEach(() => void read.mockReset());

describe('a Gmail mailbox', { timeout: 60_000 }, () => {
  it('is read from where it was left, and a later notice updates its parcel', async () => {
    const owner = await linked(notice('in_transit'));
    read.mockResolvedValue(reading(notice('ready', 'Corner News')));
    await ok(owner.post('/mailbox/refresh'));
    await reaches(owner, 'linked');

    expect(read).toHaveBeenLastCalledWith(
      { user: address, pass: 'abcdefghijklmnop' },
      expect.objectContaining({ cursor: '1:9' }),
    );
    const parcels = await parcelsOf(owner);
    expect(parcels).toMatchObject([
      { status: 'ready', pickupPoint: 'Corner News' },
    ]);
    expect(await countParcelsReady(server.ctx.db, owner.shop.id)).toBe(1);
    await ok(owner.post(`/parcels/${parcels[0].id}/collect`));
    expect(
      (await ok(owner.post(`/parcels/${parcels[0].id}/reopen`))).status,
    ).toBe('ready');
    await ok(owner.post(`/parcels/${parcels[0].id}/collect`));
    expect(await countParcelsReady(server.ctx.db, owner.shop.id)).toBe(0);
  });

  it('keeps its secret sealed for its own shop and key, until it is unlinked', async () => {
    const owner = await linked();
    const { config } = server.ctx;
    const { secret } = await rowOf(owner);
    expect(Buffer.from(secret, 'base64').toString('latin1')).not.toContain(
      'abcdefgh',
    );
    await expect(openSecret(config, 'another shop', secret)).rejects.toThrow(
      SignInRefused,
    );
    await expect(
      openSecret(
        { ...config, SECRET_KEY: 'a'.repeat(64) },
        owner.shop.id,
        secret,
      ),
    ).rejects.toThrow(/key has changed/);

    expect(
      (await (await server.newStaff(owner)).delete('/mailbox')).status,
    ).toBe(403);
    await ok(owner.delete('/mailbox'));
    expect(await rowOf(owner)).toBeUndefined();
  });

  it('keeps its parcels while unreachable, and stops trying once refused', async () => {
    const owner = await linked(notice('ready'));
    read.mockRejectedValue(new Error('Timed out'));
    await ok(owner.post('/mailbox/refresh'));
    await reaches(owner, 'unreachable');
    expect(await parcelsOf(owner)).toHaveLength(1);

    read.mockRejectedValue(new SignInRefused('Refused.'));
    await ok(owner.post('/mailbox/refresh'));
    await reaches(owner, 'refused');
    expect(await rowOf(owner)).toMatchObject({ secret: null, nextTryAt: null });
  });

  it('is not linked with an ordinary password, nor by a practice shop', async () => {
    const owner = await server.newShop();
    expect(
      (await owner.put('/mailbox', { ...gmail, appPassword: 'hunter2!' }))
        .status,
    ).toBe(400);
    await server.ctx.db
      .updateTable('shops')
      .set({ practice: 1 })
      .where('id', '=', owner.shop.id)
      .execute();
    expect((await owner.put('/mailbox', gmail)).status).toBe(409);
  });
});

describe('an Outlook mailbox', { timeout: 60_000 }, () => {
  it('shows the code to the owner alone, then reads with fresh tokens', async () => {
    const owner = await server.newShop();
    read.mockResolvedValue(reading());
    await ok(owner.put('/mailbox', { provider: 'outlook', address }));
    expect((await reaches(owner, 'waiting')).signIn.userCode).toBe('ABCD-1234');
    expect(
      (await reaches(await server.newStaff(owner), 'waiting')).signIn,
    ).toBeNull();

    oauth.state.answer = 'granted';
    await reaches(owner, 'linked');
    await ok(owner.post('/mailbox/refresh'));
    await reaches(owner, 'linked');
    expect(read.mock.calls.map(([login]) => login.accessToken)).toEqual([
      'access-1',
      'access-2',
    ]);
  });

  it('says so when the code runs out', async () => {
    const owner = await server.newShop();
    oauth.state.answer = 'expired_token';
    await ok(owner.put('/mailbox', { provider: 'outlook', address }));
    expect((await reaches(owner, 'refused')).problem).toMatch(/ran out/);
  });
});
