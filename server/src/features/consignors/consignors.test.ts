import { randomUUID } from 'node:crypto';

import { afterAll, expect, test } from 'vitest';

import { readPdf } from '../../../../packages/documents/test/samples';
import {
  addConsignor,
  balanceOf,
  CONSIGNOR_IBAN,
  refundWhole,
  sellFor,
} from '../../../test/consigning';
import { startInbox } from '../../../test/smtp-inbox';
import { ok, testServer } from '../../../test/test-server';

const inbox = await startInbox();
const server = testServer({ SMTP_URL: inbox.url });
afterAll(() => inbox.close());

const signature = [
  [20, 100, 200, 40, 400, 200],
  [450, 90],
];

test('creating twice changes nothing, and bad fields are refused', async () => {
  const owner = await server.newShop();
  const ana = await addConsignor(owner, {
    iban: 'de89 3704 0044 0532 0130 00',
  });
  expect(ana).toMatchObject({
    iban: CONSIGNOR_IBAN,
    dueLater: 0,
    toPay: 0,
    contractSignedAt: null,
  });
  expect(await addConsignor(owner, { id: ana.id, name: 'Other' })).toEqual(ana);
  for (const bad of [
    { iban: 'DE89370400440532013001' },
    { commissionPct: 101 },
    { email: 'a@' },
    { name: ' ' },
  ]) {
    expect((await owner.patch(`/consignors/${ana.id}`, bad)).status).toBe(400);
  }
  expect(
    await ok(owner.patch(`/consignors/${ana.id}`, { phone: '01' })),
  ).toEqual({ ...ana, phone: '01' });
});

test('a share is due later, then to pay from midnight in the shop', async () => {
  server.setTime('2027-03-01T15:00:00Z');
  const owner = await server.newShop();
  const ana = await addConsignor(owner);
  await sellFor(owner, ana, 5000);
  server.setTime('2027-03-14T22:50:00Z');
  expect(await balanceOf(owner, ana)).toEqual({ dueLater: 3000, toPay: 0 });
  server.setTime('2027-03-14T23:00:01Z');
  expect(await balanceOf(owner, ana)).toEqual({ dueLater: 0, toPay: 3000 });
  const { entries } = await ok(owner.get(`/consignors/${ana.id}/entries`));
  expect(entries).toMatchObject([
    { amount: 3000, state: 'to_pay', dueDate: '2027-03-15' },
  ]);
});

test('the list is by name, and one consignor’s debt does not lower the total to pay', async () => {
  const owner = await server.newShop({ payoutDelayDays: 0 });
  const zoe = await addConsignor(owner, { name: 'Zoé' });
  const emma = await addConsignor(owner, { name: 'émma' });
  await sellFor(owner, zoe, 1000);
  const sale = await sellFor(owner, emma, 5000);
  await ok(
    owner.post('/payouts', {
      id: randomUUID(),
      consignorId: emma.id,
      method: 'transfer',
    }),
  );
  await refundWhole(owner, sale);
  expect(await ok(owner.get('/consignors'))).toMatchObject({
    toPay: 600,
    consignors: [
      { name: 'émma', toPay: -3000 },
      { name: 'Zoé', toPay: 600 },
    ],
  });
});

test('staff never read or change an IBAN, nor change a commission', async () => {
  const owner = await server.newShop();
  const staff = await server.newStaff(owner);
  const { id } = await addConsignor(owner, { iban: CONSIGNOR_IBAN });
  const url = `/consignors/${id}`;
  const terms = await ok(staff.get(`${url}/contract-terms`));
  const seen = [
    terms,
    await ok(staff.get(url)),
    await ok(staff.get('/consignors')),
    await ok(staff.get('/sync?since=0')),
    await ok(owner.get('/sync?since=0')),
    await addConsignor(staff, { id }),
    await ok(staff.patch(url, { phone: '01', commissionPct: 40 })),
    await ok(
      staff.post(`${url}/contracts`, { id: randomUUID(), terms, signature }),
    ),
    await readPdf((await staff.get(`${url}/contract`)).bytes),
  ];
  expect(JSON.stringify(seen)).not.toMatch(/iban|DE89/i);

  for (const change of [
    { iban: null },
    { iban: 'NL91ABNA0417164300' },
    { commissionPct: 10 },
  ]) {
    expect((await staff.patch(url, change)).status).toBe(403);
  }
  await expect(addConsignor(staff, { iban: CONSIGNOR_IBAN })).rejects.toThrow(
    /^403/,
  );
  expect(await ok(owner.get(url))).toMatchObject({
    iban: CONSIGNOR_IBAN,
    commissionPct: 40,
  });
});

test('a contract is e-mailed, and keeps the text that was signed', async () => {
  const owner = await server.newShop({ language: 'fr' });
  const ana = await addConsignor(owner, {
    name: '=1+1 <b>x</b>',
    commissionPct: 37.5,
  });
  const url = `/consignors/${ana.id}`;
  expect((await owner.get(`${url}/contract`)).status).toBe(409);
  const body = {
    id: randomUUID(),
    terms: await ok(owner.get(`${url}/contract-terms`)),
    signature,
  };
  const signed = await ok(owner.post(`${url}/contracts`, body));
  expect(signed.contractSignature).toMatch(/^data:image\/svg\+xml,/);
  expect((await ok(owner.post(`${url}/contracts`, body))).contractMail.id).toBe(
    signed.contractMail.id,
  );

  const mail = await inbox.waitFor(ana.email);
  expect(mail.text).toContain('Bonjour =1+1 <b>x</b>,');
  const mailed = await readPdf(mail.attachments[0].content);
  expect(mailed).toContain('La boutique conserve 37,5 %');
  expect(mailed).toContain('Signé sur écran par =1+1 <b>x</b>');

  await ok(owner.patch(url, { name: 'Renamed', commissionPct: 50 }));
  await ok(owner.patch('/shop', { name: 'Renamed', language: 'en' }));
  expect(await readPdf((await owner.get(`${url}/contract`)).bytes)).toBe(
    mailed,
  );
  const stale = await owner.post(`${url}/contracts`, {
    ...body,
    id: randomUUID(),
  });
  expect(stale.body.error.code).toBe('terms_changed');
});

test('a signature must be real strokes within the pad', async () => {
  const owner = await server.newShop();
  const url = `/consignors/${(await addConsignor(owner)).id}`;
  const terms = await ok(owner.get(`${url}/contract-terms`));
  for (const bad of [
    [],
    [[5, 5]],
    [[0, 0, 300]],
    [[0, 0, 300, 500]],
    '<svg/>',
  ]) {
    const reply = await owner.post(`${url}/contracts`, {
      id: randomUUID(),
      terms,
      signature: bad,
    });
    expect(reply.status).toBe(400);
  }
});

test('numbers follow the highest one, reach devices, and are never shared', async () => {
  const owner = await server.newShop();
  const numbers = [];
  for (const number of [undefined, '041', 'D-7', undefined])
    numbers.push((await addConsignor(owner, { number })).number);
  expect(numbers).toEqual(['1', '041', 'D-7', '42']);
  const { consignors } = await ok(owner.get('/sync?since=0'));
  expect(consignors.map(({ number }) => number)).toEqual(numbers);
  const twin = {
    id: randomUUID(),
    name: 'Twin',
    commissionPct: 40,
    number: 'D-7',
  };
  for (const reply of [
    await owner.post('/consignors', twin),
    await owner.patch(`/consignors/${consignors[0].id}`, { number: '42' }),
  ])
    expect(reply.body.error.code).toBe('number_taken');
});

test('an opening balance and an adjustment are ledger entries that a payout settles', async () => {
  const owner = await server.newShop();
  const consignor = await addConsignor(owner);
  const url = `/consignors/${consignor.id}/entries`;
  const opening = { id: randomUUID(), kind: 'opening', amount: 12_000 };
  await ok(owner.post(url, opening));
  await ok(owner.post(url, opening));
  const post = body => owner.post(url, { ...body, id: randomUUID() });
  expect((await post(opening)).body.error.code).toBe('already_opened');
  expect((await post({ amount: -500 })).status).toBe(400);
  await ok(post({ amount: -500, reason: 'Dry cleaning' }));
  expect(await balanceOf(owner, consignor)).toEqual({
    dueLater: 0,
    toPay: 11_500,
  });

  const payout = await ok(
    owner.post('/payouts', {
      id: randomUUID(),
      consignorId: consignor.id,
      method: 'transfer',
    }),
  );
  expect(payout.amount).toBe(11_500);
  expect((await ok(owner.get(url))).entries).toContainEqual(
    expect.objectContaining({
      kind: 'adjustment',
      title: 'Dry cleaning',
      saleId: null,
      state: 'paid',
    }),
  );
});

test('staff cannot agree less than the shop’s usual commission', async () => {
  const owner = await server.newShop({ plan: 'shop' });
  const staff = await server.newStaff(owner);
  const status = async commissionPct =>
    (
      await staff.post('/consignors', {
        id: randomUUID(),
        name: 'Ada',
        commissionPct,
      })
    ).status;
  expect([await status(0), await status(39.99)]).toEqual([403, 403]);
  for (const commissionPct of [30, 30, 0])
    await addConsignor(owner, { commissionPct });
  expect([await status(0), await status(30)]).toEqual([403, 200]);
});

test('no contract is offered or signed until the shop has a name', async () => {
  const owner = await server.newShop({ name: 'My shop' });
  const url = `/consignors/${(await addConsignor(owner)).id}`;
  expect((await owner.get(`${url}/contract-terms`)).body.error.code).toBe(
    'shop_unnamed',
  );
  await ok(owner.patch('/shop', { name: 'Chez Ada' }));
  const terms = await ok(owner.get(`${url}/contract-terms`));
  await ok(owner.patch('/shop', { name: 'Ma boutique' }));
  const signing = await owner.post(`${url}/contracts`, {
    id: randomUUID(),
    terms,
    signature,
  });
  expect(signing.body.error.code).toBe('shop_unnamed');
});
