import { expect, test } from 'vitest';

import {
  creditCode,
  frenchShop,
  readPages,
  readPdf,
  refundedSale,
  sampleSale,
  shop,
} from '../../test/samples';
import { slipPdf } from '../slip/pdf';

import { receiptSlip } from './receipt';

const printed = async (sale, from = shop, options = {}) =>
  readPdf(await slipPdf(receiptSlip(sale, from, { copy: false, ...options })));

test('a receipt shows the shop, its number and time, the lines, payments and change', async () => {
  const text = await printed(sampleSale());
  for (const part of [
    'Friperie de l’Étoile 12 rue des Lilas 75011 Paris',
    'SIRET 000 000 000 00000',
    'Receipt 000412 1 Feb 2027 00:30',
    '=1+1 <b>x</b> * €35.00',
    'Écharpe Łódź €14.99',
    'Discount −€1.50',
    'Total €89.99 Card …4242 €50.00 Cash €50.00 Change €10.01',
  ]) {
    expect(text).toContain(part);
  }
  expect(text).not.toMatch(/COPY|PRACTICE/);
});

test('VAT is shown for standard lines only, and the others carry the legal mention', async () => {
  const sale = sampleSale();
  const text = await printed(sale);
  expect(text).toContain('VAT 20% on €11.24 €2.25');
  expect(text).toContain("Régime particulier - Biens d'occasion");
  expect(text).not.toMatch(/€3\.00|€3\.25/);
  expect(await printed({ ...sale, lines: sale.lines.slice(2) })).not.toContain(
    'Régime',
  );
});

test('a French copy from a practice shop says all three', async () => {
  const text = await printed(
    sampleSale(),
    { ...frenchShop, practice: true },
    { copy: true },
  );
  expect(text).toContain('BOUTIQUE D’ESSAI');
  expect(text).toContain('Ticket 000412 DUPLICATA 01/02/2027 00:30');
  expect(text).toContain('Total TTC 89,99 €');
});

test('a refund’s receipt negates its own lines, and the sale’s mentions it', async () => {
  const text = await printed(refundedSale(), shop, { refundId: 'cash' });
  expect(text).toContain('Refund 000413');
  expect(text).toContain(
    'Total −€13.49 Cash −€13.49 VAT 20% on −€11.24 −€2.25',
  );
  expect(text).not.toContain('Robe');
  expect(await printed(refundedSale())).toContain('Refund 000413 −€13.49');
});

test('a credit note’s code is on the note alone', async () => {
  expect(await printed(refundedSale(), shop, { refundId: 'note' })).toContain(
    `Credit note €45.00 ${creditCode}`,
  );
  expect(await printed(refundedSale())).not.toContain(creditCode);
  const [, payment] = sampleSale().payments;
  const spent = sampleSale({
    payments: [{ ...payment, method: 'credit_note', code: creditCode }],
  });
  expect(await printed(spent)).not.toContain(creditCode);
});

test('a credit note given back on an abandoned sale is printed, though nothing has a number', async () => {
  const [, , cash] = sampleSale().payments;
  const back = {
    ...cash,
    kind: 'return',
    id: 'back',
    method: 'credit_note',
    code: creditCode,
    amount: 2000,
  };
  const abandoned = sampleSale({
    status: 'failed',
    number: null,
    paidAt: null,
    returns: [back],
  });
  expect(await printed(abandoned, shop, { refundId: 'back' })).toContain(
    `Credit note €20.00 ${creditCode}`,
  );
});

test('a sale that is not paid has no receipt', () => {
  const pending = sampleSale({ status: 'pending', number: null, paidAt: null });
  expect(() => receiptSlip(pending, shop, { copy: false })).toThrow(
    /no receipt/,
  );
});

test('a long receipt runs on over pages and loses no line', async () => {
  const [first] = sampleSale().lines;
  const lines = Array.from({ length: 60 }, (_, i) => ({
    ...first,
    title: `Piece ${i}.`,
  }));
  const pages = await readPages(
    await slipPdf(receiptSlip(sampleSale({ lines }), shop, { copy: false })),
  );
  expect(pages.length).toBeGreaterThan(1);
  expect(pages.join(' ').match(/Piece \d+\./g)).toHaveLength(60);
});

test('an exempt shop prints its own mention, and no VAT or margin line', async () => {
  const lines = sampleSale().lines.map(piece => ({
    ...piece,
    vat: 0,
    vatRate: 0,
  }));
  const text = await printed(sampleSale({ lines }), frenchShop);
  expect(text).toContain('TVA non applicable, art. 293 B du CGI');
  expect(text).not.toMatch(/TVA 0|Régime|récupérable|\*/);
});

test('a receipt ends with the shop’s footer and the software’s version', async () => {
  expect(
    await printed(sampleSale(), { ...shop, receiptFooter: 'No returns' }),
  ).toMatch(/No returns Consign Till \d+\.\d+\.\d+$/);
});

test('a receipt names its till and the cashier’s first name', async () => {
  expect(await printed(sampleSale())).toContain(
    'Till 1001 | Served by Camille Robe',
  );
});

test('a promoted piece shows its reference price, which may be below its label’s', async () => {
  const promotion = { name: 'Soldes', percent: 30, referencePrice: 4000 };
  const [first] = sampleSale().lines;
  const lines = [
    { ...first, title: 'Robe', promotion, price: 3150, discount: 1850 },
  ];
  const text = await printed(sampleSale({ lines }));
  expect(text).toMatch(/Robe €35\.00 .* Soldes: was €40\.00 Discount −€3\.50/);
});

test('a gift card’s code is on the card alone, and its sale shows no VAT', async () => {
  const vouchers = [
    { id: 'gift', amount: 5000, balance: 5000, code: creditCode, holdId: null },
  ];
  const sale = sampleSale({ lines: [], vouchers });
  const receipt = await printed(sale);
  expect(receipt).toContain('Gift card €50.00');
  expect(receipt).not.toMatch(new RegExp(`VAT|Régime|${creditCode}`));
  expect(await printed(sale, shop, { voucherId: 'gift' })).toContain(
    `€50.00 ${creditCode}`,
  );
});
