import { randomUUID as uuid } from 'node:crypto';

import { expect, it } from 'vitest';

import { ok, password, testServer } from '../../../test/test-server';
import { pay, refusal, tillOf } from '../../../test/till';
import { writeShop } from '../../db/shop-write';
import { createResetCode } from '../team/passwords';

import { approverOf } from './approvals';

const server = testServer();

/** An owner with PIN 4821, and Sam, who has 7305. */
async function openShop() {
  const owner = await server.newShop({ plan: 'shop' });
  const { code } = await ok(
    owner.post('/invitations', { id: uuid(), email: `${uuid()}@example.com` }),
  );
  const joined = await ok(
    server.as().post('/invitations/accept', { code, name: 'Sam', password }),
  );
  const sam = { ...joined, ...server.as(joined.token) };
  await ok(owner.put('/me/pin', { pin: '4821', password }));
  await ok(sam.put('/me/pin', { pin: '7305', password }));
  const asOwner = { userId: owner.user.id, pin: '4821' };
  const asSam = { userId: sam.user.id, pin: '7305' };
  return { owner, sam, asOwner, asSam };
}

it('hands a till over with that user’s name and rights, and no more', async () => {
  const { owner, asOwner, asSam } = await openShop();
  expect(await ok(owner.put('/auth/cashier', asSam))).toMatchObject({
    name: 'Sam',
    role: 'staff',
  });
  expect(await refusal(owner.patch('/shop', { name: 'Mine' }))).toBe(
    '403 forbidden',
  );
  const till = tillOf(owner);
  expect(await till.sell(await till.stock(500))).toMatchObject({
    userId: asSam.userId,
  });

  await ok(owner.put('/auth/cashier', asOwner));
  await ok(owner.patch('/shop', { name: 'Mine' }));
});

it('never makes a sign-in out of a PIN', async () => {
  const { owner, sam, asOwner } = await openShop();
  expect((await server.as().put('/auth/cashier', asOwner)).status).toBe(401);
  await ok(sam.put('/auth/cashier', asOwner));
  expect(await refusal(sam.post(`/me/shops/${owner.shop.id}/signin`))).toBe(
    '403 forbidden',
  );
  expect(
    await refusal(sam.put('/me/pin', { pin: '0000', password: '4821' })),
  ).toBe('403 wrong_credentials');
  const stranger = await server.newShop();
  expect(await refusal(stranger.put('/auth/cashier', asOwner))).toBe(
    '404 not_found',
  );
});

it('stores a PIN hashed, and locks it after five misses until the password is given', async () => {
  const { owner, sam, asOwner } = await openShop();
  const rows = await server.ctx.db
    .selectFrom('pins')
    .select('pinHash')
    .execute();
  for (const { pinHash } of rows) expect(pinHash).toMatch(/^\$argon2id\$/);

  const guess = () =>
    refusal(sam.put('/auth/cashier', { ...asOwner, pin: '0000' }));
  const lock = async () =>
    expect(
      (await Promise.all(Array.from({ length: 8 }, guess))).filter(
        code => code === '403 wrong_pin',
      ),
    ).toHaveLength(4);
  await lock();
  expect(await refusal(sam.put('/auth/cashier', asOwner))).toBe(
    '403 pin_locked',
  );
  expect(
    (await ok(sam.get('/cashiers'))).cashiers.map(({ pin }) => pin),
  ).toEqual(['locked', 'set']);

  await ok(sam.put('/auth/cashier', { userId: asOwner.userId, password }));
  await lock();
  await ok(
    server.as().post('/auth/signin', { email: owner.user.email, password }),
  );
  await ok(sam.put('/auth/cashier', asOwner));
});

it('asks for a sign-in, and erases nothing, when the cashier is removed', async () => {
  const { owner, asSam } = await openShop();
  const { token } = await ok(
    server.as().post('/auth/signin', { email: owner.user.email, password }),
  );
  await ok(server.as(token).put('/auth/cashier', asSam));
  await ok(owner.delete(`/users/${asSam.userId}`));
  expect(await refusal(server.as(token).get('/me'))).toBe('401 unauthorized');
});

it('shuts out staff who knew the owner’s password, once it is reset', async () => {
  const { owner, sam } = await openShop();
  const userId = owner.user.id;
  await ok(sam.put('/auth/cashier', { userId, password }));
  await ok(sam.put('/me/pin', { pin: '9137', password }));
  const code = await createResetCode(server.ctx, owner.user.email);
  await ok(server.as().post('/auth/reset', { code, password: 'a new one!' }));
  expect(await refusal(sam.get('/me'))).toBe('401 unauthorized');

  const { token } = await ok(
    server.as().post('/auth/signin', { email: sam.user.email, password }),
  );
  expect(
    await refusal(
      server.as(token).put('/auth/cashier', { userId, pin: '9137' }),
    ),
  ).toBe('403 no_pin');
});

it('lets an owner’s PIN approve a discount', async () => {
  const { sam, asOwner, asSam } = await openShop();
  const [coat] = await tillOf(sam).stock(5000);
  const wanted = { itemIds: [coat.id], discount: 2500 };
  expect(
    await refusal(sam.post('/discount-approvals', { ...wanted, owner: asSam })),
  ).toBe('403 forbidden');
  const { approvalId } = await ok(
    sam.post('/discount-approvals', { ...wanted, owner: asOwner }),
  );
  const sale = {
    id: uuid(),
    lines: [{ itemId: coat.id }],
    discount: { amount: 2500 },
    payment: pay('cash'),
  };
  expect(await refusal(sam.post('/sales', sale))).toBe('403 discount_ceiling');
  expect(await ok(sam.post('/sales', { ...sale, approvalId }))).toMatchObject({
    total: 2500,
  });
});

it('keeps an approval to its cashier, kind, sale, amount and quarter of an hour', async () => {
  const { owner, sam, asOwner } = await openShop();
  const scope = { kind: 'refund', saleId: uuid(), amount: 15_000 };
  const { approvalId } = await ok(
    sam.post('/approvals', { ...scope, owner: asOwner }),
  );
  const approver = (change, { user } = sam) =>
    writeShop(server.ctx, { shopId: owner.shop.id, userId: user.id }, write =>
      approverOf(write, approvalId, { ...scope, ...change }),
    );
  expect(await approver({})).toBe(owner.user.id);
  expect(await approver({}, owner)).toBeNull();
  for (const change of [
    { kind: 'correction' },
    { saleId: uuid() },
    { amount: 15_001 },
  ])
    expect(await approver(change)).toBeNull();
  server.setTime(Date.now() + 16 * 60_000);
  expect(await approver({})).toBeNull();
});

it('saves a queued edit under its maker, but never lets staff name an owner', async () => {
  const { owner, sam } = await openShop();
  const [{ id }] = await tillOf(owner).stock(5000);
  const reprice = (sender, salePrice, maker) =>
    ok(
      sender.put(
        '/items',
        { items: [{ id, salePrice }] },
        { 'x-made-by': maker.user.id },
      ),
    );
  await reprice(owner, 4500, sam);
  await reprice(sam, 500, owner);
  const { priceChanges } = await ok(owner.get(`/items/${id}/price-changes`));
  expect(priceChanges.map(change => change.userId)).toEqual([
    sam.user.id,
    sam.user.id,
  ]);
});
