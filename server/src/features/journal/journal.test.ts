import { sql } from 'kysely';
import { expect, it } from 'vitest';

import { testServer } from '../../../test/test-server';
import { tillOf } from '../../../test/till';

const server = testServer();

async function shopWithFourEntries() {
  const owner = await server.newShop();
  const till = tillOf(owner);
  const [coat, scarf] = await till.stock(5000, 1200);
  const sale = await till.sell([coat]);
  await till.sell([scarf]);
  await till.refund(sale, [coat]);
  await till.close(1200);
  const entry = seq => sql`shop_id = ${owner.shop.id} and seq = ${seq}`;
  return { till, entry };
}

const run = statement => statement.execute(server.ctx.db);

it('chains every entry, under a grand total that a close does not reset', async () => {
  const { till } = await shopWithFourEntries();
  expect((await till.read('/journal')).entries).toMatchObject([
    { seq: 4, kind: 'close', grandTotal: 1200 },
    { seq: 3, kind: 'refund', number: 3, amount: -5000, grandTotal: 1200 },
    { seq: 2, kind: 'sale', number: 2, amount: 1200, grandTotal: 6200 },
    { seq: 1, kind: 'sale', number: 1, amount: 5000, grandTotal: 5000 },
  ]);
  expect((await till.read('/journal?before=2')).entries).toHaveLength(1);
  expect(await till.read('/journal/check')).toEqual({
    entries: 4,
    brokenAt: null,
  });
});

it('refuses a direct update or delete, and names the entry if one is forced', async () => {
  const changes = [
    [2, where => sql`update journal set amount = 1 where ${where}`],
    [3, where => sql`update journal set details = '{}' where ${where}`],
    [1, where => sql`delete from journal where ${where}`],
    [4, where => sql`delete from journal where ${where}`],
  ];
  const shops = [];
  for (const [seq, change] of changes) {
    const { till, entry } = await shopWithFourEntries();
    await expect(run(change(entry(seq)))).rejects.toThrow('append-only');
    shops.push({ till, seq, change: change(entry(seq)) });
  }

  const table = server.ctx.engine === 'postgres' ? ' on journal' : '';
  await run(sql.raw(`drop trigger journal_no_update${table}`));
  await run(sql.raw(`drop trigger journal_no_delete${table}`));
  for (const { till, seq, change } of shops) {
    await run(change);
    expect((await till.read('/journal/check')).brokenAt).toBe(seq);
  }
});
