import { randomUUID } from 'node:crypto';

import { pdfBarcodes, pdfText, printedPdf } from './printed';
import { button } from './stock-steps';
import { expect, tablet, test } from './support/fixtures';

test('a sale gets its invoice, its gift card a slip, and its refund a credit invoice', async ({
  page,
  owner,
  shot,
}) => {
  const [item] = await owner.addItems({ title: 'Veste', salePrice: 4250 });
  const sale = await owner.post('/sales', {
    id: randomUUID(),
    lines: [{ itemId: item.id }],
    vouchers: [{ id: randomUUID(), amount: 5000 }],
    payment: { id: randomUUID(), method: 'cash' },
  });
  await page.goto(`sales/${sale.id}`);
  await button(page, 'Hand over the gift card').click();
  await shot('gift-card');
  const card = await printedPdf(page, () =>
    button(page.getByRole('dialog'), 'Print').click(),
  );
  expect(pdfBarcodes(card)).toEqual([sale.vouchers[0].code]);
  await page.keyboard.press('Escape');

  await button(page, 'Make an invoice').click();
  await page.getByLabel('Name or company').fill('شركة النور');
  await page.getByLabel('Address').fill('2 rue Basse\n59000 Lille');
  await button(page, 'Save').click();
  await expect(page.getByText(/must carry the shop’s address/)).toBeVisible();
  await shot('invoice-form');
  await owner.patch('/shop', {
    address: '1 rue Haute',
    registrationNumber: '111',
  });
  await button(page, 'Save').click();
  const invoice = await printedPdf(page, () =>
    button(page, /^Invoice F000001/).click(),
  );
  expect(pdfText(invoice)).toContain('Total €92.50');
  expect(pdfText(invoice)).toContain('النور');

  await owner.post(`/sales/${sale.id}/refunds`, {
    id: randomUUID(),
    itemIds: [item.id],
    method: 'credit_note',
  });
  await page.setViewportSize(tablet);
  await expect(button(page, /^Credit invoice F000002/)).toContainText(
    '−€42.50',
  );
  await shot('invoices-tablet');
});
