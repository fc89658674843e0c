import { randomUUID } from 'node:crypto';

import { PNG } from 'pngjs';
import { describe, expect, test } from 'vitest';

import { jpeg, segment } from '../../../test/jpeg';
import { ok, testServer } from '../../../test/test-server';
import { refusal, tillOf } from '../../../test/till';
import { writeShop } from '../../db/shop-write';

import { addDrawnPhotos } from './drawn-photos';

const server = testServer();
const descriptor = 'A'.repeat(64);
const upload = (client, url, bytes) =>
  client.put(url, bytes, { 'content-type': 'image/jpeg' });

test('a photo is stored once, in two sizes, and its descriptor is synced', async () => {
  const owner = await server.newShop();
  const id = randomUUID();
  await ok(
    upload(owner, `/photos/${id}?descriptor=${descriptor}`, jpeg('small')),
  );
  expect((await owner.get(`/photos/${id}`)).bytes).toEqual(jpeg('small'));

  await ok(upload(owner, `/photos/${id}/large`, jpeg('large')));
  await ok(upload(owner, `/photos/${id}/large`, jpeg('again')));
  await ok(
    upload(owner, `/photos/${id}?descriptor=${'B'.repeat(64)}`, jpeg('again')),
  );
  const large = await owner.get(`/photos/${id}`);
  expect([large.bytes, large.headers['content-type']]).toEqual([
    jpeg('large'),
    'image/jpeg',
  ]);
  expect((await owner.get(`/photos/${id}?size=small`)).bytes).toEqual(
    jpeg('small'),
  );
  expect((await ok(owner.get('/sync?since=0'))).photos).toEqual([
    { id, descriptor },
  ]);
});

test('neither size keeps where a photo was taken', async () => {
  const owner = await server.newShop();
  const url = `/photos/${randomUUID()}`;
  const sent = jpeg('coat', segment(0xe1, 'Exif\0\0GPS 45.76 N'));
  for (const path of [`?descriptor=${descriptor}`, '/large']) {
    await ok(upload(owner, url + path, sent));
    expect((await owner.get(url)).bytes).toEqual(jpeg('coat'));
  }
});

test('a photo is served only to its own shop', async () => {
  const [owner, other] = [await server.newShop(), await server.newShop()];
  const url = `/photos/${randomUUID()}`;
  await ok(upload(owner, `${url}?descriptor=${descriptor}`, jpeg('ours')));
  expect((await other.get(url)).status).toBe(404);
  expect((await upload(other, `${url}/large`, jpeg('theirs'))).status).toBe(
    404,
  );
  expect((await server.as().get(url)).status).toBe(401);
  expect((await ok(other.get('/sync?since=0'))).photos).toEqual([]);
});

test.each([
  ['a file that is no JPEG', descriptor, Buffer.from('<svg></svg>'), 400],
  ['a file cut short', descriptor, jpeg('coat').subarray(0, -2), 400],
  ['an empty file', descriptor, Buffer.alloc(0), 400],
  ['a short descriptor', 'AAAA', jpeg(''), 400],
  ['an oversized thumbnail', descriptor, jpeg('x'.repeat(200_000)), 413],
])('%s is refused', async (_, sent, bytes, status) => {
  const reply = await upload(
    await server.newShop(),
    `/photos/${randomUUID()}?descriptor=${sent}`,
    bytes,
  );
  expect(reply.status).toBe(status);
});

test('a drawn garment is served in its own colour', async () => {
  const owner = await server.newShop();
  const [id] = await writeShop(server.ctx, { shopId: owner.shop.id }, write =>
    addDrawnPhotos(write, [{ kind: 'tshirt', color: '#c00000' }]),
  );
  const { width, data } = PNG.sync.read(
    (await owner.get(`/photos/${id}`)).bytes,
  );
  const middle = ((width * width + width) / 2) * 4;
  expect([...data.subarray(middle, middle + 3)]).toEqual([192, 0, 0]);
});

describe('with rate limits on', () => {
  const limited = testServer({ RATE_LIMITS: 'on' });

  test('a shop that has sent its day’s photos waits until the next day', async () => {
    const owner = await limited.newShop();
    const send = () =>
      upload(
        owner,
        `/photos/${randomUUID()}?descriptor=${descriptor}`,
        jpeg(''),
      );
    await ok(send());
    await limited.ctx.db
      .updateTable('rateLimits')
      .set({ count: 9999 })
      .execute();
    await ok(send());
    expect((await send()).status).toBe(429);
    limited.setTime(Date.now() + 86_460_000);
    await ok(send());
  });
});

describe('with room for 1,000 bytes of photos a shop', () => {
  const small = testServer({ PHOTO_QUOTA_GB: '0.000001' });
  const send = (owner, path) => upload(owner, path, jpeg('x'.repeat(392)));
  const thumbnail = id => `/photos/${id}?descriptor=${descriptor}`;

  test('a full shop is refused new pictures, but no repeat, and no other shop', async () => {
    const owner = await small.newShop();
    const [first, second] = [randomUUID(), randomUUID()];
    for (let repeat = 0; repeat < 2; repeat++) {
      await ok(send(owner, thumbnail(first)));
      await ok(send(owner, `/photos/${first}/large`));
      expect(await refusal(send(owner, thumbnail(second)))).toBe(
        '413 photo_quota',
      );
    }
    expect((await ok(owner.get('/sync?since=0'))).photos).toHaveLength(1);
    await ok(send(await small.newShop(), thumbnail(second)));
  });

  test('a pop-up’s host gets its pieces’ pictures, which count as its own', async () => {
    const owner = await small.newShop({ plan: 'pro' });
    const [id, hostId] = [randomUUID(), randomUUID()];
    await ok(send(owner, thumbnail(id)));
    await ok(send(owner, `/photos/${id}/large`));
    const [piece] = await tillOf(owner).stock({ salePrice: 100, photos: [id] });
    await ok(owner.post('/me/shops', { id: hostId, name: 'Stall' }));
    const dates = { from: '2020-01-01', to: '2999-01-01' };
    await ok(
      owner.post('/pop-ups', { id, hostId, itemIds: [piece.id], ...dates }),
    );

    const host = small.as(
      (await ok(owner.post(`/me/shops/${hostId}/signin`))).token,
    );
    expect((await host.get(`/photos/${id}`)).bytes).toHaveLength(400);
    expect((await send(host, thumbnail(randomUUID()))).status).toBe(413);
  });
});
