import { randomUUID as uuid } from 'node:crypto';

import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { expect, test } from 'vitest';

import { sum } from '@consign/domain/money/arithmetic';

import { ok, testServer } from '../../../test/test-server';
import { pay, tillOf } from '../../../test/till';

const server = testServer();

async function exported(owner, query) {
  const { bytes } = await owner.get(`/accounting/export?${query}`);
  const files = Object.entries(unzipSync(bytes)).map(([name, content]) => [
    /([\w-]+)\.csv$/.exec(name)[1],
    Papa.parse(strFromU8(content), { header: true, skipEmptyLines: true }).data,
  ]);
  return Object.fromEntries(files);
}

const total = (rows, column) =>
  sum(rows.map(row => Math.round(Number(row[column].replace(',', '.')) * 100)));

test('VAT and the export follow each period, refunds included', async () => {
  server.setTime('2027-01-20T10:00:00Z');
  const owner = await server.newShop();
  const till = tillOf(owner);
  const ada = await till.consignor(40);
  const [consigned, margin, standard, noCost, late] = await till.stock(
    ada.piece(5000),
    { salePrice: 4000, purchasePrice: 1000, title: '=1+1' },
    { salePrice: 1200, purchasePrice: 300, vatScheme: 'standard' },
    600,
    { salePrice: 900, purchasePrice: 700 },
  );
  const sale = await till.sell([consigned, margin, standard, noCost]);
  await ok(
    owner.put('/accounting/notes', {
      id: uuid(),
      period: '2027-01',
      text: '@rail; <b>x</b>',
    }),
  );
  // 00:30 on 1 February in Paris.
  server.setTime('2027-01-31T23:30:00Z');
  await till.refund(sale, [margin]);
  await till.sell([late]);

  const vatOf = period => till.read(`/accounting/vat?period=${period}`);
  const january = await vatOf('2027-01');
  expect(january).toMatchObject({
    gross: 10_800,
    refunds: 0,
    vat: 333 + 500 + 200 + 100,
  });
  expect(
    january.rows.map(row => [row.scheme, row.vat, row.withoutCost]),
  ).toEqual([
    ['commission', 333, 0],
    ['margin', 600, 1],
    ['standard', 200, 0],
  ]);
  expect(await vatOf('2027-02')).toMatchObject({
    net: 900 - 4000,
    vat: 33 - 500,
  });
  expect(await vatOf('2027-Q1')).toMatchObject({ net: 7700, vat: 666 });

  const first = await exported(owner, 'period=2027-01');
  expect(first.sales.map(row => row.Piece)).toContain("'=1+1");
  expect(first.sales[3].Remark).toContain('Cost not known');
  expect(first.notes).toEqual([{ Month: '2027-01', Note: "'@rail; <b>x</b>" }]);
  expect(total(first.purchases, 'Cost')).toBe(2000);
  expect(total(first['consignor-ledger'], 'Owed')).toBe(3000);
  // Stock is as it stood at the period's end, whatever has happened since.
  expect(first['stock-value'].map(row => row.SKU)).toEqual([late.sku]);

  const second = await exported(owner, 'period=2027-02&language=fr');
  expect(second.remboursements).toMatchObject([
    { Date: '2027-02-01 00:30', 'Prix TTC': '-40,00', TVA: '-5,00' },
  ]);
  expect(second['valeur-du-stock'].map(row => row.Référence)).toEqual([
    margin.sku,
  ]);
  expect(second.achats).toEqual([]);
});

test('a long export misses no row and its files agree', async () => {
  server.setTime('2027-06-10T10:00:00Z');
  const owner = await server.newShop({ plan: 'shop', payoutDelayDays: 0 });
  const till = tillOf(owner);
  const ada = await till.consignor(35);
  const pieces = await till.stock(
    ...Array.from({ length: 1000 }, (_, n) =>
      n % 2 ? ada.piece(999 + n) : 500 + n,
    ),
  );
  for (let n = 0; n < 1000; n += 2) {
    const payment = pay(n % 10 ? 'cash' : 'reader');
    const sale = await till.sell(pieces.slice(n, n + 2), payment);
    if (sale.status === 'pending') await till.answer(sale, payment, 'paid');
    if (n % 100 === 2) await till.refund(sale, [pieces[n + 1]]);
  }
  const payout = await ok(
    owner.post('/payouts', {
      id: uuid(),
      consignorId: ada.id,
      method: 'transfer',
    }),
  );
  await till.close((await till.expectedCash()) - 500);

  const files = await exported(owner, 'period=2027');
  const { net, vat } = await till.read('/accounting/vat?period=2027');
  const lines = [...files.sales, ...files.refunds];
  expect(lines).toHaveLength(1010);
  expect([
    total(lines, 'Price'),
    total(files.payments, 'Amount'),
    total(files.journal, 'Amount'),
  ]).toEqual([net, net, net]);
  expect([total(lines, 'VAT'), total(files['vat-summary'], 'VAT')]).toEqual([
    vat,
    vat,
  ]);
  expect([
    total(files['consignor-ledger'], 'Owed'),
    total(files.payouts, 'Amount'),
  ]).toEqual([payout.amount, payout.amount]);
  // The reference that the bank statement shows.
  expect([
    files.payouts[0].Payout,
    files['consignor-ledger'][0]['Paid by payout'],
  ]).toEqual(['P000001', 'P000001']);
  expect(total(files.closes, 'Difference')).toBe(-500);
  const cards = await till.read(
    '/accounting/card-reconciliation?period=2027-06',
  );
  expect(total(files['card-reconciliation'], 'Gross')).toBe(cards.gross);
});

test('a note can be changed and deleted', async () => {
  const owner = await server.newShop();
  const note = { id: uuid(), period: '2027-03', text: 'First' };
  const notes = async () =>
    (await ok(owner.get('/accounting/notes?period=2027-Q1'))).notes;
  await ok(owner.put('/accounting/notes', note));
  await ok(owner.put('/accounting/notes', { ...note, text: 'Second' }));
  expect(await notes()).toMatchObject([{ text: 'Second' }]);
  await ok(owner.delete(`/accounting/notes/${note.id}`));
  expect(await notes()).toEqual([]);
});
