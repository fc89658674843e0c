import { randomUUID as uuid } from 'node:crypto';

import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { expect, test } from 'vitest';

import { moveCash } from '@consign/domain/drawer/routes';
import { sum } from '@consign/domain/money/arithmetic';

import { expectOnScreen } from '../../../test/answer-on-screen';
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

const payOut = (owner, consignor, method) =>
  ok(owner.post('/payouts', { id: uuid(), consignorId: consignor.id, method }));

test('the file’s cash adds up to what the register expected', async () => {
  server.setTime('2027-03-10T10:00:00Z');
  const owner = await server.newShop({ payoutDelayDays: 0 });
  const till = tillOf(owner);
  const ada = await till.consignor(40);
  const [coat, scarf] = await till.stock(ada.piece(5000), 1500);
  await till.refund(await till.sell([coat, scarf]), [scarf]);
  for (const [kind, amount, reason] of [
    ['in', 2000, 'Coins'],
    ['out', 700, 'Stamps'],
  ])
    await ok(owner.post(moveCash.path, { id: uuid(), kind, amount, reason }));
  await payOut(owner, ada, 'cash');
  await till.close(3300);

  const files = await exported(owner, 'period=2027-03');
  expect(
    total(files.payments, 'Amount') + total(files['cash-moves'], 'Amount'),
  ).toBe(3300);
  expect(files['cash-moves']).toContainEqual(
    expect.objectContaining({
      Type: 'Cash out',
      Amount: '-7.00',
      Reason: 'Stamps',
    }),
  );
  expect(files.closes).toMatchObject([
    {
      'Cash taken': '65.00',
      'Cash given back': '-15.00',
      'Cash payouts': '-30.00',
      'Cash in': '20.00',
      'Cash out': '-7.00',
      'Expected cash': '33.00',
    },
  ]);
});

test('a past month’s file never changes: each reversal is in the month when it happens', async () => {
  server.setTime('2027-03-31T15:00:00Z');
  const owner = await server.newShop({ payoutDelayDays: 0 });
  const till = tillOf(owner);
  const ada = await till.consignor(40);
  const own = salePrice => ({ salePrice, purchasePrice: 100 });
  const [coat, mistaken, voided, kept, twin] = await till.stock(
    ada.piece(5000),
    ...[1000, 2000, 3000, 3000].map(own),
  );
  await till.sell([coat], pay('cheque'));
  const cash = pay('cash');
  const sales = [await till.sell([mistaken], cash), await till.sell([voided])];
  const payout = await payOut(owner, ada, 'transfer');
  server.setTime('2027-04-01T08:00:00Z');
  const march = await exported(owner, 'period=2027-03');

  await ok(owner.post(`/payouts/${payout.id}/reopen`));
  await payOut(owner, ada, 'transfer');
  await till.correct(sales[0], cash, 'cheque');
  await till.undo(sales[1]);
  await ok(owner.put('/items', { items: [{ id: kept.id, salePrice: 2500 }] }));
  await ok(owner.post(`/items/${kept.id}/merge`, { otherId: twin.id }));
  expect(await exported(owner, 'period=2027-03')).toEqual(march);

  const april = await exported(owner, 'period=2027-04');
  expect(april.payouts.map(row => [row.Payout, row.Amount])).toEqual([
    ['P000002', '30.00'],
    ['P000001', '-30.00'],
  ]);
  expect(april['payment-methods']).toEqual([
    { Method: 'Cash', Amount: '-30.00' },
    { Method: 'Cheque', Amount: '10.00' },
  ]);
  expect(total(april.payments, 'Amount')).toBe(-2000);
  expect(total(april.purchases, 'Cost')).toBe(-100);
  const year = await exported(owner, 'period=2027');
  expect([
    total(year.payouts, 'Amount'),
    total(year.payments, 'Amount'),
    total(year['payment-methods'], 'Amount'),
    total(year.sales, 'Price'),
  ]).toEqual([3000, 6000, 6000, 6000]);
});

test('a written-off piece leaves the stock’s value, and one entered by mistake was never bought', async () => {
  server.setTime('2027-03-10T10:00:00Z');
  const owner = await server.newShop();
  const [, stolen, typo, lost, lateTypo] = await tillOf(owner).stock(
    ...[100, 200, 400, 800, 1600].map(purchasePrice => ({
      salePrice: 5000,
      purchasePrice,
    })),
  );
  const writeOff = ({ id }, reason) =>
    ok(owner.post(`/items/${id}/write-off`, { reason }));
  const costs = async period => {
    const files = await exported(owner, `period=${period}`);
    return {
      bought: total(files.purchases, 'Cost'),
      held: total(files['stock-value'], 'Cost'),
    };
  };
  await writeOff(stolen, 'stolen');
  await writeOff(typo, 'mistake');
  server.setTime('2027-04-02T10:00:00Z');
  await writeOff(lost, 'lost');
  await writeOff(lateTypo, 'mistake');

  expect(await costs('2027-03')).toEqual({ bought: 2700, held: 2500 });
  expect(await costs('2027-04')).toEqual({ bought: -1600, held: 100 });
  expect(await costs('2027')).toEqual({ bought: 1100, held: 100 });
});

test('a piece corrected in a later month is corrected in that month’s file', async () => {
  server.setTime('2027-03-10T10:00:00Z');
  const owner = await server.newShop();
  const till = tillOf(owner);
  const ada = await till.consignor(40);
  const [dearer, found, real, adas, noCost] = await till.stock(
    ...[100, 200, 400, 800, null].map(purchasePrice => ({
      salePrice: 5000,
      purchasePrice,
    })),
  );
  const writeOff = ({ id }, reason) =>
    ok(owner.post(`/items/${id}/write-off`, { reason }));
  const edit = ({ id }, fields) =>
    ok(owner.put('/items', { items: [{ id, ...fields }] }));
  await writeOff(found, 'lost');
  await writeOff(real, 'mistake');
  await edit(dearer, { purchasePrice: 110 });
  // 00:30 on 1 April in Paris.
  server.setTime('2027-03-31T22:30:00Z');
  const march = await exported(owner, 'period=2027-03');
  expect(march.purchases.map(row => row.Cost)).toEqual([
    '1.10',
    '2.00',
    '8.00',
    '',
  ]);

  await edit(dearer, { purchasePrice: 130 });
  await edit(dearer, { purchasePrice: 150, title: 'Renamed' });
  await writeOff(found, null);
  await writeOff(real, null);
  await edit(adas, { consignorId: ada.id });
  await edit(noCost, { purchasePrice: 1600 });
  expect(await exported(owner, 'period=2027-03')).toEqual(march);

  const april = await exported(owner, 'period=2027-04');
  expect(
    april.purchases.map(row => [row.SKU, row.Source, row.Cost]).sort(),
  ).toEqual([
    [dearer.sku, 'Correction', '0.40'],
    [real.sku, 'Correction', '4.00'],
    [adas.sku, 'Correction', '-8.00'],
    [noCost.sku, 'Correction', '16.00'],
  ]);
  expect(total(april['stock-value'], 'Cost')).toBe(2350);
  const year = await exported(owner, 'period=2027');
  expect(total(year.purchases, 'Cost')).toBe(2350);
});

test('Home, Sales, Accounting, the file and the assistant agree on tenders and vouchers', async () => {
  server.setTime('2027-05-10T10:00:00Z');
  const owner = await server.newShop({
    address: '2 rue Royale, Lyon',
    registrationNumber: '12345678900011',
  });
  await ok(owner.patch('/me', { aiConsent: true }));
  const till = tillOf(owner);
  const ada = await till.consignor(40);
  await ok(
    owner.post(`/consignors/${ada.id}/entries`, {
      id: uuid(),
      kind: 'opening',
      amount: 4000,
    }),
  );
  const [gift, cheque, transfer, balance, held] = await till.stock(
    3000,
    1100,
    1200,
    1300,
    { salePrice: 20_000, purchasePrice: 900 },
  );
  const [{ code }] = (await till.voucher(5000)).vouchers;
  await till.sell([gift], pay('credit_note', { code }));
  await till.refund(
    await till.sell([cheque], pay('cheque')),
    [cheque],
    pay('credit_note'),
  );
  const invoiced = await till.sell([transfer], pay('transfer'));
  await ok(
    owner.post(`/sales/${invoiced.id}/invoices`, {
      id: uuid(),
      name: 'Atelier Roy',
      address: '1 rue Neuve, Lyon',
    }),
  );
  await till.sell([balance], pay('consignor_balance', { consignorId: ada.id }));
  await till.voucher(6000, pay('cheque'), await till.hold([held]));

  const net = 3000 + 1200 + 1300;
  expect(await till.read('/home')).toMatchObject({ total: net, count: 4 });
  expect(await till.read('/sales-summary?day=today')).toMatchObject({
    net,
    count: 4,
  });
  expect(await till.read('/accounting/money?period=2027-05')).toEqual({
    methods: Object.entries({
      cash: 5000,
      cheque: 7100,
      transfer: 1200,
      consignor_balance: 1300,
      credit_note: 1900,
    }).map(([method, amount]) => ({ method, amount })),
    creditNotes: {
      opening: 0,
      sold: 11_000,
      issued: 1100,
      spent: 3000,
      cancelled: 0,
      outstanding: 9100,
    },
  });
  const files = await exported(owner, 'period=2027-05');
  expect(total([...files.sales, ...files.refunds], 'Price')).toBe(net);
  expect([
    total(files.payments, 'Amount'),
    total(files['payment-methods'], 'Amount'),
  ]).toEqual([net + 11_000, net + 11_000]);
  expect(total(files['credit-notes'], 'Amount')).toBe(9100);
  expect(
    files['credit-notes-outstanding']
      .map(row => `${row.Kind} ${row.Balance}`)
      .sort(),
  ).toEqual(['Credit note 11.00', 'Deposit 60.00', 'Gift card 20.00']);
  expect(JSON.stringify(files)).not.toContain(code);
  expect(total(files['consignor-ledger'], 'Owed')).toBe(2700);
  expect(files.invoices).toMatchObject([
    { Invoice: 'F000001', Customer: 'Atelier Roy', Amount: '12.00' },
  ]);

  for (const [question, value] of Object.entries({
    'sales today': net,
    'how many sales today': 4,
    'cash taken today': 5000,
    'how many cash sales today': 0,
    'cash sales today': 0,
    'sales by cheque today': 1100,
    'how much by cheque today': 7100,
    'sales by transfer today': 1200,
    'how much do I owe Ada': 2700,
    'how many pieces are on hold': 1,
    'stock value at cost': 900,
  })) {
    const { payload, screenLink } = await ok(
      owner.post('/assistant/ask', { question }),
    );
    expect(payload.value, question).toBe(value);
    await expectOnScreen(owner, screenLink, payload, question);
  }
});
