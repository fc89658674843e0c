import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { explain } from '@consign/domain/language/reason';
import { english } from '@consign/domain/language/translator';

import { nodeSqlite } from '../../test/node-sqlite';

import { createLocalDb } from './database';
import { searchItems } from './items';
import { migrate } from './migrations';
import { countUnsent, listUnsent } from './outbox';
import { push } from './push';
import { createReplica } from './replica';

const fixtures = path.resolve(__dirname, '../../test/fixtures');

const schemaOf = db => db.all('SELECT name FROM sqlite_schema ORDER BY name');

async function opened(bytes?: Buffer) {
  const db = createLocalDb(nodeSqlite(bytes));
  await migrate(db);
  return db;
}

// Each holds a coat with an unsent price, a sold dress and an unsent scarf.
test.each(readdirSync(fixtures))(
  '%s opens, and its unsent work is sent',
  async name => {
    const db = await opened(
      gunzipSync(readFileSync(path.join(fixtures, name))),
    );
    expect(await schemaOf(db)).toEqual(await schemaOf(await opened()));
    expect(await searchItems(db, 'coat')).toMatchObject([{ salePrice: 4500 }]);
    expect(await searchItems(db, 'dress')).toMatchObject([{ status: 'sold' }]);

    const send = jest.fn();
    await push(createReplica({ db, send }));
    expect(JSON.parse(send.mock.calls[0][0].body).items).toMatchObject([
      { salePrice: 4500 },
      { title: 'Silk scarf', sku: expect.stringMatching(/^1001/) },
    ]);
  },
);

test('every kind of unsent work from 1edec39 is kept', async () => {
  const db = await opened(
    gunzipSync(readFileSync(path.join(fixtures, 'device-1edec39.db.gz'))),
  );
  expect(await countUnsent(db)).toMatchObject({ waiting: 6, refused: 1 });
  const [{ label, reason }] = await listUnsent(db, 'refused', 1);
  expect([label, reason].map(text => explain(english, text))).toEqual([
    'Merge Linen dress into Felt hat',
    '“Linen dress” is no longer in stock.',
  ]);
  expect(await searchItems(db, 'bag')).toMatchObject([{ status: 'returned' }]);
  expect(await searchItems(db, 'hat')).toMatchObject([{ title: 'Felt hat' }]);

  const send = jest.fn(async () => ({ items: [] }));
  await push(createReplica({ db, send }));
  expect(send.mock.calls.map(([{ url }]) => url.split('/').at(-1))).toEqual([
    'items',
    'merge',
    'give-back',
    'lots',
    'register-lines',
  ]);
});

test('a database from a newer version is left alone', async () => {
  const db = await opened();
  await db.run('PRAGMA user_version = 99');
  await expect(migrate(db)).rejects.toThrow('Update the app');
});
