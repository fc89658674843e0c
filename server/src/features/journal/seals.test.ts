import { createHash } from 'node:crypto';

import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';

import { ok, testServer } from '../../../test/test-server';
import { refusal, tillOf } from '../../../test/till';

import { sealEveryShop } from './seals';

const server = testServer();
const sha256 = text => createHash('sha256').update(text).digest('hex');

/** Sells 120 € in November, 60 € in December, and refunds the first on New Year's Eve. */
async function shopOf2027() {
  server.setTime('2027-11-30T22:30Z');
  const owner = await server.newShop({ vatMode: 'standard' });
  const till = tillOf(owner);
  const [coat, scarf, hat] = await till.stock(12_000, 6000, 1200);
  const sale = await till.sell([coat]);
  server.setTime('2027-11-30T23:30Z');
  await till.sell([scarf]);
  server.setTime('2027-12-31T12:00Z');
  await till.refund(sale, [coat]);
  const seals = async () => (await till.read('/journal/seals')).seals;
  return { owner, till, hat, seals };
}

const sealsOf2027 = [
  { period: '2027-11', amount: 12_000, vat: 2000, grandTotal: 12_000 },
  { period: '2027-12', amount: -6000, vat: -1000, grandTotal: 6000 },
  { period: '2027', amount: 6000, vat: 1000, grandTotal: 6000 },
];

test('a month is sealed before the next one’s first entry, on the shop’s clock', async () => {
  const { till, hat, seals } = await shopOf2027();
  server.setTime('2028-01-02T10:00Z');
  expect((await till.sell([hat])).number).toBe(4);
  expect(await seals()).toMatchObject(sealsOf2027);
  const { entries } = await till.read('/journal');
  expect(entries.map(entry => entry.kind).reverse()).toEqual([
    ...['sale', 'month_seal', 'sale', 'refund'],
    ...['month_seal', 'year_seal', 'sale'],
  ]);
  expect(await till.read('/journal/check')).toEqual({
    entries: 7,
    brokenAt: null,
  });
});

test('it is sealed with no sale too, once, but not by a clock that has leapt years ahead', async () => {
  const { seals } = await shopOf2027();
  await sealEveryShop({ ...server.ctx, now: () => new Date('2099-01-01') });
  expect(await seals()).toHaveLength(1);
  server.setTime('2027-12-31T23:01Z');
  await Promise.all([sealEveryShop(server.ctx), sealEveryShop(server.ctx)]);
  expect(await seals()).toMatchObject(sealsOf2027);
});

test('a year’s archive can be checked by its French notice alone', async () => {
  const { owner, till, hat } = await shopOf2027();
  server.setTime('2028-01-02T10:00Z');
  await till.sell([hat]);
  async function archive(year) {
    const { bytes } = await owner.get(`/journal/archive?year=${year}`);
    const files = Object.entries(unzipSync(bytes));
    return Object.fromEntries(files.map(([name, b]) => [name, strFromU8(b)]));
  }
  const linesOf = files =>
    files['journal.jsonl'].trim().split('\n').map(JSON.parse);

  const files = await archive(2027);
  expect(files.SHA256SUMS).toBe(
    ['NOTICE.txt', 'journal.jsonl']
      .map(name => `${sha256(files[name])}  ${name}\n`)
      .join(''),
  );
  expect(files['NOTICE.txt']).toMatch(/2027\s: total 60,00\s€, TVA 10,00\s€/);
  let previous = '';
  for (const { previousHash, seq, hashedText, hash } of linesOf(files)) {
    expect(previousHash).toBe(previous);
    expect(sha256([previous, seq, hashedText].join('\n'))).toBe(hash);
    previous = hash;
  }
  expect(linesOf(files).at(-1)).toMatchObject({
    kind: 'year_seal',
    details: sealsOf2027[2],
  });
  expect(linesOf(await archive(2028))[0]).toMatchObject({
    seq: 5,
    previousHash: linesOf(files)[3].hash,
  });
  expect(await refusal(owner.get('/journal/archive?year=2020'))).toBe(
    '404 not_found',
  );
});

test('with the clock a day back, nothing is dated before the last entry, and the owner is told', async () => {
  server.setTime('2027-03-01T10:00Z');
  const owner = await server.newShop({ vatMode: 'standard' });
  const till = tillOf(owner);
  const [coat, scarf] = await till.stock(6000, 1200);
  const first = await till.sell([coat]);
  const february = await till.read('/accounting/vat?period=2027-02');

  server.setTime('2027-02-28T10:00Z');
  expect((await till.read('/home')).serverTodos).toEqual(['clock']);
  expect((await till.sell([scarf])).paidAt).toBe(first.paidAt);
  expect(await till.read('/accounting/vat?period=2027-02')).toEqual(february);
  expect(await till.read('/home')).toMatchObject({
    today: '2027-03-01',
    total: 7200,
  });

  server.setTime('2027-03-01T11:00Z');
  expect(await till.read('/server-status')).toMatchObject({
    clockBehind: null,
    entriesHeldAt: first.paidAt,
  });
  expect((await till.read('/home')).serverTodos).toEqual(['clock']);
  await ok(owner.post('/server-status/dismiss', { warning: 'clock' }));
  expect((await till.read('/home')).serverTodos).toEqual([]);
});

test('a change of time zone cannot reopen a sealed month', async () => {
  const { owner, till, hat } = await shopOf2027();
  server.setTime('2027-12-31T23:30Z');
  await sealEveryShop(server.ctx);
  await ok(owner.patch('/shop', { timeZone: 'America/Guadeloupe' }));
  await till.sell([hat]);
  expect((await till.read('/journal')).entries[0].day).toBe('2028-01-01');
});

test('the check names an entry that an earlier version dated backwards', async () => {
  const { owner, till, hat } = await shopOf2027();
  await server.ctx.db
    .updateTable('shops')
    .set({ lastEntryAt: '', lastEntryDay: '' })
    .where('id', '=', owner.shop.id)
    .execute();
  server.setTime('1970-01-02T00:00Z');
  await till.sell([hat]);
  expect(await till.read('/journal/check')).toEqual({
    entries: 5,
    brokenAt: null,
    backdatedAt: 5,
  });
});
