import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { expect, onTestFinished, test, vi } from 'vitest';

import { sqlitePath } from '../src/db/open-database';
import { checkJournal } from '../src/features/journal/check';
import { checkRegisterChain } from '../src/features/police-register/check';

import { ok, startServer } from './test-server';
import { tillOf } from './till';

const folder = new URL('fixtures/', import.meta.url);
const unpack = name => gunzipSync(readFileSync(new URL(name, folder)));
const releases = readdirSync(folder).flatMap(
  name => /^(.+)\.db\.gz$/.exec(name)?.[1] ?? [],
);

test.each(releases)(
  'the database of %s opens whole, and trades on',
  async release => {
    const { now, token, email, password, photo, replies } = JSON.parse(
      unpack(`${release}.json.gz`).toString(),
    );
    vi.useFakeTimers({ now: new Date(now), toFake: ['Date'] });
    const DATA_DIR = mkdtempSync(path.join(tmpdir(), 'consign-till-'));
    writeFileSync(sqlitePath(DATA_DIR), unpack(`${release}.db.gz`));
    const server = await startServer({ DATA_DIR, DATABASE_URL: undefined });
    onTestFinished(async () => {
      await server.close();
      vi.useRealTimers();
      rmSync(DATA_DIR, { recursive: true });
    });

    const owner = server.as(token);
    for (const [url, reply] of Object.entries(replies))
      expect(await ok(owner.get(url)), url).toMatchObject(reply);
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
    for (const check of [checkJournal, checkRegisterChain]) {
      expect(await check(server.ctx.db, shop.id)).toMatchObject({
        brokenAt: null,
      });
    }
  },
);
