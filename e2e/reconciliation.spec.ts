import { randomUUID } from 'node:crypto';

import { shopDay } from '@consign/domain/time/shop-time';

import { choose, press, row, shown } from './stock-steps';
import { expect, test } from './support/fixtures';

test('a month of card payments is checked against the provider’s statement', async ({
  page,
  owner,
  shot,
}) => {
  await page.goto('accounting/cards');
  await expect(shown(page, /^No card payments in/)).toBeVisible();
  const device = await owner.post('/card-devices', {
    id: randomUUID(),
    name: 'Pocket reader',
    method: 'reader',
    link: 'keyed',
    feePercent: 1,
  });
  async function sell(salePrice: number, providerRef?: string) {
    const [item] = await owner.addItems({ salePrice });
    const payment = { id: randomUUID(), method: 'reader', deviceId: device.id };
    const sale = await owner.post('/sales', {
      id: randomUUID(),
      lines: [{ itemId: item.id }],
      payment,
    });
    if (providerRef)
      await owner.post(`/sales/${sale.id}/confirm`, {
        paymentId: payment.id,
        status: 'paid',
        providerRef,
      });
  }
  await sell(12_000, 'A1');
  await sell(3500, 'A2');
  await sell(900);

  await page.reload();
  await expect(
    row(
      page,
      /Pocket reader.*Fees €1\.55.*2 confirmed by hand \| 1 not settled.*€153\.45/s,
    ),
  ).toBeVisible();
  await shot('reconciliation');

  const day = shopDay(new Date(), 'Europe/Paris');
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Load a statement');
  await (
    await chooser
  ).setFiles({
    name: 'relevé.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(
      `Date;Somme;Référence;Statut\r\n${day};120,00;A1;Accepté\r\n${day};53,00;A2;Remisé\r\n${day};35,00;A2;Non abouti\r\n`,
    ),
  });
  await expect(
    shown(page, /No column was found for “Amount before fees”/),
  ).toBeVisible();
  await row(page, /^Amount before fees/).click();
  await choose(page, /Somme/);
  await expect(
    row(page, /^Non abouti: 1 row, €35\.00.*Not counted/),
  ).toBeVisible();
  await press(page, 'Load');
  await expect(shown(page, /say first what each one means/)).toBeVisible();
  await shot('statement-to-class');
  await row(page, /^Remisé: 1 row, €53\.00/).click();
  await choose(page, 'Card payment');
  await expect(shown(page, '€173.00')).toBeVisible();
  await shot('statement');
  await press(page, 'Load');

  await expect(shown(page, 'Only on a statement: 1')).toBeVisible();
  await expect(row(page, /A2.*€35\.00/)).toBeVisible();
  await row(page, /A2.*€35\.00/).scrollIntoViewIfNeeded();
  await shot('reconciliation-differences');
  await row(page, /Pocket reader.*Gross/s).click();
  await expect(row(page, /A1 \| Fee €1\.20/)).toBeVisible();
  await shot('card-day');
});
