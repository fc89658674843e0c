import { randomUUID } from 'node:crypto';

import { afterAll, expect, test } from 'vitest';

import { readPdf } from '../../../../packages/documents/test/samples';
import {
  addConsignor,
  balanceOf,
  CONSIGNOR_IBAN,
  refundWhole,
  sellFor,
  SHOP_IBAN,
} from '../../../test/consigning';
import { startInbox } from '../../../test/smtp-inbox';
import { ok, testServer } from '../../../test/test-server';

const inbox = await startInbox();
const server = testServer({ SMTP_URL: inbox.url });
afterAll(() => inbox.close());

/** A shop whose shares are due at once, and a consignor who is owed €30. */
async function owedThirty(fields = {}) {
  const owner = await server.newShop({
    name: 'Été & Co',
    payoutDelayDays: 0,
    iban: SHOP_IBAN,
  });
  const ana = await addConsignor(owner, { iban: CONSIGNOR_IBAN, ...fields });
  const sale = await sellFor(owner, ana, 5000, '=1+1 <b>x</b>');
  const pay = (method, more = {}, client = owner) =>
    client.post('/payouts', {
      id: randomUUID(),
      consignorId: ana.id,
      method,
      ...more,
    });
  const toPay = async () => (await balanceOf(owner, ana)).toPay;
  const due = async () =>
    (await ok(owner.get(`/consignors/${ana.id}/due-entries`))).entries;
  return { owner, ana, sale, pay, toPay, due };
}

test('a SEPA payout makes its file, marks the entries paid and e-mails the receipt', async () => {
  const { owner, ana, pay } = await owedThirty();
  await sellFor(owner, ana, 1999);
  const payout = await ok(pay('sepa_file'));
  expect(payout).toMatchObject({ amount: 4199, number: 1 });
  const { entries } = await ok(owner.get(`/consignors/${ana.id}/entries`));
  expect(entries.map(entry => entry.state)).toEqual(['paid', 'paid']);

  const file = (await owner.get(`/payouts/${payout.id}/file`)).body;
  expect(file).toMatch(/^[ -~]+$/);
  expect(file.match(/<CtrlSum>41\.99</g)).toHaveLength(2);
  expect(file).toContain('<InstdAmt Ccy="EUR">41.99</InstdAmt>');
  expect(file).toContain(
    `<Dbtr><Nm>Ete + Co</Nm></Dbtr><DbtrAcct><Id><IBAN>${SHOP_IBAN}<`,
  );
  expect(file).toContain(
    `<Cdtr><Nm>Eloise Gross</Nm></Cdtr><CdtrAcct><Id><IBAN>${CONSIGNOR_IBAN}<`,
  );
  await ok(
    owner.patch(`/consignors/${ana.id}`, { name: 'Renamed', iban: null }),
  );
  expect((await owner.get(`/payouts/${payout.id}/file`)).body).toBe(file);

  const mail = await inbox.waitFor(ana.email);
  const receipt = await readPdf(mail.attachments[0].content);
  expect(mail.text).toContain(
    '€41.99 by bank transfer to the account ending in 3000',
  );
  expect(receipt).toMatch(/=1\+1 <b>x<\/b> \(\d+\) €50\.00 €20\.00 €30\.00/);
  expect(receipt).toContain('Total €69.99 €28.00 €41.99');
  expect(mail.text + receipt).not.toContain(CONSIGNOR_IBAN);
  await expect
    .poll(
      async () => (await ok(owner.get(`/payouts/${payout.id}`))).receiptSentAt,
      { timeout: 60_000 },
    )
    .not.toBeNull();

  await ok(owner.post(`/payouts/${payout.id}/receipt`));
  expect((await inbox.waitFor(ana.email, 2)).subject).toBe(
    'Payout receipt P000001 - Été & Co',
  );
});

test('a SEPA payout without an IBAN on either side pays nothing', async () => {
  const { owner, ana, pay, toPay } = await owedThirty({ iban: null });
  expect((await pay('sepa_file')).status).toBe(400);
  await ok(owner.patch(`/consignors/${ana.id}`, { iban: CONSIGNOR_IBAN }));
  await ok(owner.patch('/shop', { iban: null }));
  expect((await pay('sepa_file')).status).toBe(400);
  expect(await toPay()).toBe(3000);
});

test('cash leaves the drawer once, however often the request is repeated', async () => {
  const { owner, pay } = await owedThirty();
  const id = randomUUID();
  await ok(pay('cash', { id }));
  expect(await ok(pay('transfer', { id }))).toMatchObject({
    method: 'cash',
    amount: 3000,
  });
  expect(await ok(owner.get('/drawer'))).toMatchObject({ expectedCash: 2000 });
  expect((await owner.post(`/payouts/${id}/reopen`)).status).toBe(409);
  expect((await owner.get(`/payouts/${id}/file`)).status).toBe(404);
});

test('devices that race pay an entry once', async () => {
  const { pay, due, toPay } = await owedThirty();
  const entryIds = (await due()).map(entry => entry.id);
  const replies = await Promise.all([
    pay('cash'),
    pay('transfer', { entryIds }),
    pay('sepa_file'),
    pay('cash', { entryIds }),
  ]);
  expect(replies.map(reply => reply.status).sort()).toEqual([
    200, 409, 409, 409,
  ]);
  expect(await toPay()).toBe(0);
});

test('only entries that are due, and this consignor’s, can be chosen', async () => {
  const { owner, ana, pay, due } = await owedThirty();
  const other = await addConsignor(owner);
  await sellFor(owner, other, 1000);
  await sellFor(owner, ana, 2000);
  await ok(owner.patch('/shop', { payoutDelayDays: 14 }));
  await sellFor(owner, ana, 9000);
  for (const { id } of [other, ana]) {
    const [latest] = (await ok(owner.get(`/consignors/${id}/entries`))).entries;
    expect((await pay('cash', { entryIds: [latest.id] })).body.error.code).toBe(
      'entry_not_due',
    );
  }
  expect((await pay('cash', { expectedAmount: 3000 })).body.error.code).toBe(
    'amount_changed',
  );
  const [first] = await due();
  expect(
    await ok(pay('cash', { entryIds: [first.id, first.id] })),
  ).toMatchObject({ amount: 3000 });
  expect(await balanceOf(owner, ana)).toEqual({ dueLater: 5400, toPay: 1200 });
});

test('a refund after a payout is carried forward, and the next payout takes it in', async () => {
  const { owner, ana, sale, pay, toPay, due } = await owedThirty();
  await ok(pay('transfer'));
  await refundWhole(owner, sale);
  await sellFor(owner, ana, 5000);
  expect((await pay('cash')).body.error.code).toBe('nothing_due');
  await sellFor(owner, ana, 1000);
  const entryIds = (await due())
    .filter(entry => entry.amount > 0)
    .map(entry => entry.id);
  expect(await ok(pay('cash', { entryIds }))).toMatchObject({ amount: 600 });
  expect(await toPay()).toBe(0);
});

test('a rejected transfer is reopened once, and its file is withdrawn', async () => {
  const { owner, pay, toPay } = await owedThirty();
  const { id } = await ok(pay('sepa_file'));
  await ok(owner.post(`/payouts/${id}/reopen`));
  expect(await toPay()).toBe(3000);
  expect((await owner.get(`/payouts/${id}/file`)).status).toBe(409);
  expect(
    await readPdf((await owner.get(`/payouts/${id}/receipt`)).bytes),
  ).toMatch(/did not go through.*€30\.00/);

  expect(await ok(pay('sepa_file'))).toMatchObject({ amount: 3000, number: 2 });
  await ok(owner.post(`/payouts/${id}/reopen`));
  expect(await toPay()).toBe(0);
});

test('an e-mail that fails, or no address at all, leaves the payout paid', async () => {
  const { owner, ana, pay, toPay } = await owedThirty();
  inbox.refusals.set(ana.email, 550);
  const { id } = await ok(pay('cash'));
  await expect
    .poll(() => ok(owner.get(`/payouts/${id}`)), { timeout: 60_000 })
    .toMatchObject({ receipt: { status: 'failed' }, receiptSentAt: null });
  expect(await toPay()).toBe(0);

  const offline = await owedThirty({ email: '' });
  expect(await ok(offline.pay('cash'))).toMatchObject({
    amount: 3000,
    receipt: null,
  });
});

test('staff can neither make a payout nor read its file', async () => {
  const { owner, pay } = await owedThirty();
  const staff = await server.newStaff(owner);
  expect((await pay('cash', {}, staff)).status).toBe(403);
  const { id } = await ok(pay('sepa_file'));
  expect((await staff.get(`/payouts/${id}/file`)).status).toBe(403);
});

test('cash stops at €1,000 a day for a consignor, however it is cut', async () => {
  const owner = await server.newShop();
  const consignor = await addConsignor(owner);
  const owe = amount =>
    ok(
      owner.post(`/consignors/${consignor.id}/entries`, {
        id: randomUUID(),
        amount,
        reason: 'Owed',
      }),
    );
  const pay = method =>
    owner.post('/payouts', {
      id: randomUUID(),
      consignorId: consignor.id,
      method,
    });
  await owe(100_000);
  await ok(pay('cash'));
  await owe(1);
  expect((await pay('cash')).body.error.code).toBe('cash_limit');
  expect((await ok(pay('transfer'))).amount).toBe(1);
});
