import { expect, test } from 'vitest';

import { testServer } from '../../test/test-server';

import { insertRows, updateRows } from './insert-rows';
import { prepared } from './prepared';
import { writeShop } from './shop-write';

const server = testServer();

test('writes that arrive together succeed or fail each on its own', async () => {
  const { shop } = await server.newShop();
  const addNote = (n, fails) =>
    writeShop(server.ctx, { shopId: shop.id }, async write => {
      const note = {
        shopId: shop.id,
        id: String(n),
        period: '',
        text: '',
        createdAt: '',
      };
      await write.db.insertInto('accountantNotes').values(note).execute();
      write.nextVersion();
      if (fails) throw new Error('refused');
    });
  const fails = [true, false, true, false, false, true];
  const results = await Promise.allSettled(
    fails.map((each, n) => addNote(n, each)),
  );
  expect(results.map(result => result.status === 'rejected')).toEqual(fails);
  const notes = await server.ctx.db
    .selectFrom('accountantNotes')
    .select('id')
    .orderBy('id')
    .execute();
  expect(notes.map(note => note.id)).toEqual(['1', '3', '4']);
  expect(
    await writeShop(
      server.ctx,
      { shopId: shop.id },
      async write => write.shop.version,
    ),
  ).toBe(3);
});

test('a prepared query takes new values and lists of any length', async () => {
  const { db } = server.ctx;
  const ids = [
    (await server.newShop()).shop.id,
    (await server.newShop()).shop.id,
  ];
  const count = prepared((on, { value, among }) =>
    on
      .selectFrom('shops')
      .select('id')
      .where(among('id', 'ids'))
      .where('name', 'like', value('pattern')),
  );
  const found = async input => (await count(db, input)).rows.length;
  expect(await found({ ids, pattern: 'Second%' })).toBe(2);
  expect(await found({ ids: [ids[0]], pattern: 'Second%' })).toBe(1);
  expect(await found({ ids: [], pattern: 'Second%' })).toBe(0);
  expect(await found({ ids, pattern: 'Third%' })).toBe(0);
  await expect(found({ ids })).rejects.toThrow('No value for pattern');
});

test('a prepared query cannot be built from a value’s text', () => {
  const search = prepared((on, { value }) =>
    on
      .selectFrom('shops')
      .select('id')
      .where('name', 'like', `${value('prefix')}%`),
  );
  expect(() => search(server.ctx.db, { prefix: 'S' })).toThrow('placeholder');
});

test('writes in a transaction give their row counts, and fail where they are made', async () => {
  const { shop } = await server.newShop();
  await writeShop(server.ctx, { shopId: shop.id }, async ({ db, shopId }) => {
    const note = id => ({ shopId, id, period: '', text: '', createdAt: '' });
    const table = 'accountantNotes';
    expect(await insertRows(db, table, ['a', 'b'].map(note))).toBe(2);
    const again = ['b', 'c'].map(note);
    expect(await insertRows(db, table, again, { skipKnown: true })).toBe(1);
    expect(await updateRows(db, table, { shopId }, { text: 'x' })).toBe(3);
    const none = { shopId, id: 'z' };
    expect(await updateRows(db, table, none, { text: 'x' })).toBe(0);
    const unnamed = { shopId, id: undefined };
    await expect(updateRows(db, table, unnamed, { text: 'y' })).rejects.toThrow(
      'No value',
    );
  });
});
