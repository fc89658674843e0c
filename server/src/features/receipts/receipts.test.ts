import { randomUUID } from 'node:crypto';

import { afterAll, expect, test } from 'vitest';

import { readPdf } from '../../../../packages/documents/test/samples';
import { addConsignor, refundWhole, sellFor } from '../../../test/consigning';
import { startInbox } from '../../../test/smtp-inbox';
import { ok, testServer } from '../../../test/test-server';

const inbox = await startInbox();
const server = testServer({ SMTP_URL: inbox.url });
afterAll(() => inbox.close());

async function soldOne() {
  const owner = await server.newShop({ language: 'fr' });
  const sale = await sellFor(
    owner,
    await addConsignor(owner),
    12_345,
    'Été =1+1 <b>x</b>',
  );
  const issue = (body = {}) =>
    owner.post(`/sales/${sale.id}/receipts`, { id: randomUUID(), ...body });
  return { owner, sale, issue };
}

test('an e-mailed receipt arrives as text and as a PDF, once', async () => {
  const { issue } = await soldOne();
  const request = { id: randomUUID(), email: 'Client@Example.com' };
  const { mail } = await ok(issue(request));
  expect((await ok(issue(request))).mail.id).toBe(mail.id);

  const got = await inbox.waitFor('client@example.com');
  expect(got.subject).toBe('Ticket 000001 - Second Spring');
  expect(got.html).toBe(false);
  expect(got.text).toContain('Été =1+1 <b>x</b>: 123,45\u00a0€');
  expect(await readPdf(got.attachments[0].content)).toContain(
    'Été =1+1 <b>x</b> 123,45 €',
  );
  expect(got.text).not.toContain('DUPLICATA');
});

test('all but the first are copies, and a refund has an original of its own', async () => {
  const { owner, sale, issue } = await soldOne();
  const first = { id: randomUUID() };
  expect((await ok(issue(first))).copy).toBe(false);
  expect((await ok(issue(first))).copy).toBe(false);
  expect((await ok(issue())).copy).toBe(true);
  await ok(issue({ email: 'again@example.com' }));
  expect((await inbox.waitFor('again@example.com')).text).toContain(
    'DUPLICATA',
  );

  const [note] = (await refundWhole(owner, sale, 'credit_note')).refunds;
  expect(
    (await ok(issue({ refundId: note.id, email: 'note@example.com' }))).copy,
  ).toBe(false);
  expect((await inbox.waitFor('note@example.com')).text).toContain(note.code);
  expect((await issue({ refundId: randomUUID() })).status).toBe(404);
});

test('a refused e-mail leaves the sale as it was, and is listed until it is sent again', async () => {
  const { owner, sale, issue } = await soldOne();
  expect((await issue({ email: 'a@example.com, b@example.com' })).status).toBe(
    400,
  );
  inbox.refusals.set('gone@example.com', 550);
  const { mail } = await ok(issue({ email: 'gone@example.com' }));
  await expect
    .poll(() => ok(owner.get(`/mails/${mail.id}`)), { timeout: 60_000 })
    .toMatchObject({ status: 'failed' });
  expect(await ok(owner.get(`/sales/${sale.id}`))).toEqual(sale);

  const unsent = async () => (await ok(owner.get('/unsent-receipts'))).receipts;
  expect(await unsent()).toMatchObject([
    { saleId: sale.id, mail: { to: 'gone@example.com' } },
  ]);
  await ok(issue({ email: 'found@example.com' }));
  expect(await unsent()).toEqual([]);
});

test('the first receipt that a customer really gets is no copy', async () => {
  const { owner, sale, issue } = await soldOne();
  const handedOver = async () =>
    (await ok(owner.get(`/sales/${sale.id}/receipt`))).handedOver;
  inbox.refusals.set('typo@example.com', 550);
  await ok(issue({ email: 'typo@example.com' }));
  await expect.poll(handedOver, { timeout: 60_000 }).toBe('no');

  expect((await ok(issue({ byDialog: true }))).copy).toBe(false);
  expect(await handedOver()).toBe('unsure');
  expect((await ok(issue({ email: 'right@example.com' }))).copy).toBe(false);
  expect(await handedOver()).toBe('yes');
  expect((await ok(issue({ email: 'x@example.com', copy: false }))).copy).toBe(
    true,
  );
});

test('a copy names the shop as it was at the sale', async () => {
  const { owner, sale, issue } = await soldOne();
  await ok(owner.patch('/shop', { name: 'Never on a receipt' }));
  await ok(
    owner.patch('/shop', { name: 'Third Spring', registrationNumber: '123' }),
  );
  const later = await sellFor(owner, await addConsignor(owner), 500);
  await ok(owner.patch('/shop', { name: 'Fourth Spring' }));
  const identityOf = async ({ id }) =>
    (await ok(owner.get(`/sales/${id}/receipt`))).identity;
  expect(await identityOf(sale)).toMatchObject({
    name: 'Second Spring',
    registrationNumber: '',
  });
  expect(await identityOf(later)).toMatchObject({
    name: 'Third Spring',
    registrationNumber: '123',
  });
  await ok(issue({ email: 'old@example.com' }));
  expect((await inbox.waitFor('old@example.com')).text).toMatch(
    /^Second Spring/,
  );
});
