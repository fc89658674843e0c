import { randomUUID } from 'node:crypto';

import { afterAll, expect, test } from 'vitest';

import { readPdf } from '../../../../packages/documents/test/samples';
import { startInbox } from '../../../test/smtp-inbox';
import { ok, testServer } from '../../../test/test-server';
import { refusal, tillOf } from '../../../test/till';

const inbox = await startInbox();
const server = testServer({ SMTP_URL: inbox.url });
afterAll(() => inbox.close());

const identity = { address: '1 rue Haute, Lille', registrationNumber: '111' };

async function shopWithSale(settings = {}) {
  const owner = await server.newShop({
    ...identity,
    vatMode: 'standard',
    ...settings,
  });
  const till = tillOf(owner);
  const sell = async () => till.sell(await till.stock(1200, 3600));
  const invoice = (sale, body = {}) =>
    owner.post(`/sales/${sale.id}/invoices`, {
      id: randomUUID(),
      name: 'Atelier Nord',
      address: '2 rue Basse, Lille',
      ...body,
    });
  const refundFirst = sale =>
    ok(
      owner.post(`/sales/${sale.id}/refunds`, {
        id: randomUUID(),
        itemIds: [sale.lines[0].itemId],
        method: 'cash',
      }),
    );
  const listed = async sale =>
    (await ok(owner.get(`/sales/${sale.id}/invoices`))).invoices;
  const text = async ({ id }) =>
    readPdf((await owner.get(`/invoices/${id}/file`)).bytes);
  return {
    owner,
    sale: await sell(),
    sell,
    invoice,
    refundFirst,
    listed,
    text,
  };
}

test('a sale has one invoice, which never changes and adds nothing to sales', async () => {
  const { owner, sale, invoice, text } = await shopWithSale();
  const before = await ok(owner.get('/home'));
  const request = {
    id: randomUUID(),
    registrationNumber: '222',
    email: 'nord@example.com',
  };
  const { invoices } = await ok(invoice(sale, request));
  expect(invoices).toMatchObject([{ number: 1, credits: null, total: 4800 }]);
  expect((await ok(invoice(sale, request))).invoices).toHaveLength(1);
  expect(await refusal(invoice(sale))).toBe('409 already_invoiced');
  expect(await ok(owner.get('/home'))).toEqual(before);

  await ok(owner.patch('/shop', { name: 'Renamed' }));
  const printed = await text(invoices[0]);
  for (const part of [
    'Second Spring 1 rue Haute, Lille · SIRET 111',
    'Invoice F000001',
    'Atelier Nord 2 rue Basse, Lille SIRET 222',
    '€10.00 20% €12.00',
    'VAT 20% on €40.00 = €8.00',
    'receipt 000001',
    'fixed charge of €40',
  ]) {
    expect(printed).toContain(part);
  }
  const mail = await inbox.waitFor('nord@example.com');
  expect(await readPdf(mail.attachments[0].content)).toBe(printed);
});

test('each refund gives a credit invoice in the same series, before or after the invoice', async () => {
  const { sale, sell, invoice, refundFirst, listed, text } =
    await shopWithSale();
  await ok(invoice(sale));
  await refundFirst(sale);
  const other = await sell();
  await refundFirst(other);
  await ok(invoice(other));
  const all = [...(await listed(sale)), ...(await listed(other))];
  expect(all.map(each => [each.number, each.credits, each.total])).toEqual([
    [1, null, 4800],
    [2, 1, 1200],
    [3, null, 4800],
    [4, 3, 1200],
  ]);
  expect(await text(all[1])).toMatch(
    /Credit invoice F000002 .* Total −€12.00 VAT 20% on −€10.00 = −€2.00 It corrects invoice F000001/,
  );
});

test('an invoice shows no VAT on the margin, nor for an exempt shop', async () => {
  for (const [settings, mention] of [
    [{ vatMode: 'margin' }, 'Régime particulier'],
    [{ vatRate: 0 }, 'art. 293 B du CGI'],
  ] as const) {
    const { sale, invoice, text } = await shopWithSale(settings);
    const printed = await text((await ok(invoice(sale))).invoices[0]);
    expect(printed).toContain(mention);
    expect(printed).not.toMatch(/\d%/);
  }
});

test('a shop with no SIRET is told what its invoice lacks', async () => {
  const { sale, invoice, listed } = await shopWithSale({
    registrationNumber: '',
  });
  expect(await refusal(invoice(sale))).toBe('400 bad_input');
  expect(await listed(sale)).toEqual([]);
});
