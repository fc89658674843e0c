import { expect, test } from 'vitest';

import { testServer } from '../../test/test-server';

import { prepared, preparedWrite } from './prepared';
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

test('a prepared query takes new values, nulls and lists of any length', async () => {
  const { db } = server.ctx;
  const ids = [
    (await server.newShop()).shop.id,
    (await server.newShop()).shop.id,
  ];
  const change = prepared((on, input) =>
    on
      .updateTable('shops')
      .set(input.set)
      .where('id', 'in', input.ids)
      .returning(['iban', 'phone']),
  );
  const rowsAfter = async input => (await change(db, input)).rows;
  expect(await rowsAfter({ ids, set: { iban: 'A' } })).toEqual(
    [1, 2].map(() => ({ iban: 'A', phone: '' })),
  );
  expect(await rowsAfter({ ids: [ids[0]], set: { iban: null } })).toEqual([
    { iban: null, phone: '' },
  ]);
  expect(await rowsAfter({ ids: [ids[1]], set: { iban: 'B' } })).toEqual([
    { iban: 'B', phone: '' },
  ]);
  expect(
    await rowsAfter({ ids: [ids[1]], set: { iban: undefined, phone: '1' } }),
  ).toEqual([{ iban: 'B', phone: '1' }]);
});

test.each(['last', 'before a read'])(
  'a prepared write that fails %s fails its transaction with its own error',
  async place => {
    const { shop } = await server.newShop();
    const insertNote = preparedWrite((db, note) =>
      db.insertInto('accountantNotes').values(note),
    );
    const notes = db =>
      db
        .selectFrom('accountantNotes')
        .select('id')
        .where('shopId', '=', shop.id)
        .execute();
    const addNotes = ids =>
      writeShop(server.ctx, { shopId: shop.id }, async ({ db, shopId }) => {
        const blank = { shopId, period: '', text: '', createdAt: '' };
        for (const id of ids) await insertNote(db, { id, ...blank });
        if (place !== 'last') await notes(db);
      });
    await expect(addNotes(['a', 'a', 'b'])).rejects.toThrow(/unique/i);
    await addNotes(['c']);
    expect(await notes(server.ctx.db)).toEqual([{ id: 'c' }]);
  },
);
