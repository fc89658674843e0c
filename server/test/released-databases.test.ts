import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';

import { sqlitePath } from '../src/db/open-database';
import { checkJournal } from '../src/features/journal/check';
import { checkRegisterChain } from '../src/features/police-register/check';

import { createTestDatabase } from './test-database';
import { ok, startServer } from './test-server';
import { pay, refusal, tillOf } from './till';

const folder = new URL('fixtures/', import.meta.url);
const unpack = name => gunzipSync(readFileSync(new URL(name, folder)));
const ending = process.env.TEST_DATABASE_URL ? '.sql.gz' : '.db.gz';
const releases = readdirSync(folder)
  .filter(name => name.endsWith(ending))
  .map(name => name.slice(0, -ending.length));

async function load(
  release,
  { DATA_DIR, DATABASE_URL }: Record<string, string>,
) {
  const bytes = unpack(release + ending);
  if (!DATABASE_URL) return writeFileSync(sqlitePath(DATA_DIR), bytes);
  const client = new pg.Client(DATABASE_URL);
  await client.connect();
  await client.query(bytes.toString()).finally(() => client.end());
}

/** Pieces that changed together come in any order. */
const inIdOrder = reply =>
  reply.items
    ? {
        ...reply,
        items: reply.items.toSorted((a, b) => a.id.localeCompare(b.id)),
      }
    : reply;

/** Release 0.1 gave no fee to a card payment that named no device. */
const withoutFees = reply =>
  JSON.parse(JSON.stringify(reply), (name, value) =>
    ['fee', 'fees', 'net'].includes(name) ? undefined : value,
  );

function expectUsualFees({ devices: sources }, { devices }) {
  for (const { deviceId, method, payments, gross, fees } of sources) {
    const device = devices.find(one =>
      deviceId ? one.id === deviceId : one.method === method,
    );
    const unrounded = (gross * (device?.feePercent ?? 0)) / 100;
    expect(Math.abs(fees - unrounded)).toBeLessThanOrEqual(payments / 2);
  }
}

async function finishWhatWasUnderWay(owner, { creditNote, pending, lent }) {
  const till = tillOf(owner);
  expect(
    await till.answer(pending, { id: pending.paymentId }, 'paid'),
  ).toMatchObject({ status: 'paid', total: 3300 });
  expect(
    await till.sell(
      await till.stock(creditNote.left),
      pay('credit_note', { code: creditNote.code }),
    ),
  ).toMatchObject({ status: 'paid' });
  expect(await refusal(till.attempt.sell([lent]))).toBe('409 item_unavailable');
  await ok(owner.post(`/pop-ups/${lent.popUpId}/end`));
  expect((await till.sell([lent])).status).toBe('paid');
}

test.each(releases)(
  'the database of %s opens whole, and trades on',
  async release => {
    const { now, token, email, password, photo, replies, underWay } =
      JSON.parse(unpack(`${release}.json.gz`).toString());
    vi.useFakeTimers({ now: new Date(now), toFake: ['Date'] });
    const { env, remove } = await createTestDatabase();
    await load(release, env);
    const server = await startServer(env);
    onTestFinished(async () => {
      await server.close();
      vi.useRealTimers();
      await remove();
    });

    const owner = server.as(token);
    for (const [url, { cursor, latest, now: _, ...reply }] of Object.entries(
      replies,
    )) {
      const found = await ok(owner.get(url));
      const kept = url.startsWith('/accounting/card-')
        ? withoutFees(reply)
        : reply;
      expect(inIdOrder(found), url).toMatchObject(inIdOrder(kept));
      if (url.startsWith('/accounting/card-reconciliation'))
        expectUsualFees(found, await ok(owner.get('/card-devices')));
      if (cursor === undefined) continue;
      // An upgrade may have news for a device, whose cursor must still be good.
      expect(found.latest).toBeGreaterThanOrEqual(latest);
      const news = await ok(owner.get(`/sync?since=${cursor}`));
      const caughtUp = new Map(
        [...reply.consignors, ...news.consignors].map(one => [
          one.id,
          one.number,
        ]),
      );
      expect([...caughtUp.values()].sort()).toEqual(
        found.consignors.map((_, at) => String(at + 1)).sort(),
      );
    }
    const picture = await owner.get(`/photos/${photo}`);
    expect(picture.headers['content-type']).toMatch(/^image/);
    // It is the only picture that a kept database holds.
    expect(
      await server.ctx.db.selectFrom('photoUsage').select('bytes').execute(),
    ).toEqual([{ bytes: picture.bytes.length }]);

    const { shop } = await ok(
      server.as().post('/auth/signin', { email, password }),
    );
    const till = tillOf(owner);
    const last = Math.max(
      ...replies['/sales?limit=1000'].sales.map(sale => sale.number),
    );
    expect((await till.sell(await till.stock(1000))).number).toBe(last + 1);
    if (underWay) await finishWhatWasUnderWay(owner, underWay);
    for (const check of [checkJournal, checkRegisterChain]) {
      expect(await check(server.ctx.db, shop.id)).toMatchObject({
        brokenAt: null,
      });
    }
  },
);
