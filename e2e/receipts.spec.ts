import type { Page } from '@playwright/test';

import { startBridge } from '@consign/bridge/bridge';
import { receiptCode } from '@consign/domain/sales/codes';

import { pdfBarcodes, pdfText, printedPdf } from './printed';
import { button } from './stock-steps';
import type { Account } from './support/api';
import { expect, phone, tablet, test } from './support/fixtures';
import { DRAWER_KICK, startPrinter } from './support/network-printer';
import { cartOfOne } from './till-steps';

async function sellAtTill(page: Page, owner: Account) {
  await cartOfOne(page, owner, {
    title: 'Robe d’été <b>x</b>',
    salePrice: 4250,
  });
  await page.getByRole('radio', { name: 'Cash' }).click();
  await page.getByRole('button', { name: 'Pay €42.50' }).click();
  await expect(button(page, 'New sale')).toBeVisible();
}

test('a receipt is printed, printed again as a copy, and e-mailed', async ({
  page,
  owner,
  inbox,
  shot,
}) => {
  await owner.patch('/shop', { language: 'fr' });
  await sellAtTill(page, owner);
  const print = () => printedPdf(page, () => button(page, 'Print').click());

  const first = await print();
  expect(pdfText(first)).toContain('Robe d’été <b>x</b> 42,50 €');
  expect(pdfText(first)).not.toContain('DUPLICATA');
  expect(pdfBarcodes(first)).toEqual([receiptCode(1)]);
  await page.keyboard.press('F7');
  await expect(page.getByText('Did the first receipt print?')).toBeVisible();
  await shot('did-it-print');
  const answer = async (name: string) =>
    pdfText(await printedPdf(page, () => button(page, name).click()));
  expect(await answer('No, it did not print')).not.toContain('DUPLICATA');
  await button(page, 'Print').click();
  expect(await answer('Yes, make a copy')).toContain('DUPLICATA');
  expect(pdfText(await print())).toContain('DUPLICATA');

  await button(page, 'E-mail').click();
  const address = page.getByLabel('Customer’s e-mail');
  await address.fill('client@example');
  await address.press('Enter');
  await expect(page.getByText('Enter an e-mail address')).toBeVisible();
  await shot('email-receipt');
  await address.fill('client@example.com');
  await address.press('Enter');
  await expect(page.getByText('Sent to client@example.com')).toBeVisible();
  await shot('receipt-sent');
  const mail = await inbox.waitFor('client@example.com');
  expect(pdfText(mail.attachments[0].content)).toContain('Total TTC 42,50 €');
});

test('a receipt still prints when the connection drops after paying', async ({
  page,
  context,
  owner,
}) => {
  await sellAtTill(page, owner);
  await context.route(/\/sales\/.*\/receipt/, route => route.abort());
  const print = () => printedPdf(page, () => button(page, 'Print').click());
  expect(pdfText(await print())).not.toContain('COPY');
  await button(page, 'Print').click();
  const copy = await printedPdf(page, () =>
    button(page, 'Yes, make a copy').click(),
  );
  expect(pdfText(copy)).toContain('COPY');
});

test('the web app prints and opens the drawer through the bridge, and a dead printer spoils no sale', async ({
  page,
  owner,
  server,
  shot,
}, info) => {
  const printer = await startPrinter();
  await page.goto('settings/printer');
  await button(page, 'Add a receipt printer').click();
  await page.getByLabel('Printer’s IP address').fill(printer.address.host);
  await button(page, 'Show the steps').click();
  const command = await page.getByText(/--code/).innerText();
  await shot('printer-setup');
  const bridge = await startBridge({
    server: server.url,
    code: /--code (\S+)/.exec(command)?.[1],
    printer: printer.address,
    dataDir: info.outputPath('bridge'),
    log() {},
  });
  try {
    await expect(
      page.getByRole('radio', { name: /Receipt printer/ }),
    ).toBeChecked();
    await page
      .getByRole('switch', { name: /Open the drawer for cash/ })
      .click();
    await page.getByRole('switch', { name: 'Print after every sale' }).click();
    await button(page, 'Print a test').click();
    await expect(page.getByText('Sent to the printer')).toBeVisible();
    await shot('printer');
    await page.setViewportSize(tablet);
    await expect(button(page, 'Open the drawer')).toBeInViewport();
    await shot('printer-tablet');
    await page.setViewportSize(phone);

    await sellAtTill(page, owner);
    await expect.poll(() => printer.jobs.length).toBe(3);
    expect(printer.jobs[1]).toBe(DRAWER_KICK);
    // Code page 858: é is 82 and € is D5.
    expect(printer.jobs[2]).toMatch(/Robe d'\x82t\x82 <b>x<\/b> +\xd542\.50/);

    await page.reload();
    await expect(button(page, 'Print')).toBeVisible();
    await printer.switchOff();
    await button(page, 'Print').click();
    await expect(page.getByText(/^Not printed\./)).toBeVisible();
    await shot('not-printed');
    expect(
      pdfText(await printedPdf(page, () => button(page, 'Use PDF').click())),
    ).toContain('Receipt 000001');
    expect(printer.jobs).toHaveLength(3);
    expect((await owner.get('/sales')).sales).toMatchObject([
      { status: 'paid', total: 4250 },
    ]);

    await printer.switchOn();
    await page.goto(`sales/${(await owner.get('/sales')).sales[0].id}/refund`);
    await button(page, 'Refund €42.50').click();
    await button(page, 'Does not fit').click();
    await expect.poll(() => printer.jobs.length).toBe(5);
    expect(printer.jobs[3]).toBe(DRAWER_KICK);
    expect(printer.jobs[4]).toContain('000002');

    await page.goto('close-register');
    await button(page, 'Cash in').click();
    await page.getByLabel('Amount').fill('20');
    await page.getByLabel('Reason').fill('Coins');
    await button(page, 'Save').click();
    await expect.poll(() => printer.jobs.slice(5)).toEqual([DRAWER_KICK]);

    // A split opens the drawer for its cash part, and not again when reopened or finished by card.
    const { till } = await cartOfOne(page, owner);
    await till.press('Split payment');
    await till.press('Done');
    await till.payBy('Cash');
    await till.says('Left to pay');
    await expect.poll(() => printer.jobs.slice(6)).toEqual([DRAWER_KICK]);
    await till.press('Other options');
    await till.press('Serve next customer');
    await till.press('Home');
    await till.press(/^Payment to check/);
    await till.payBy('Terminal');
    await till.press('Accepted');
    await expect
      .poll(() => printer.jobs.slice(7))
      .toEqual([expect.stringContaining('Tweed cape')]);

    // Of two payouts, only the one in cash opens the drawer.
    await owner.patch('/shop', { payoutDelayDays: 0 });
    for (const method of ['Transfer', 'Cash']) {
      const { id: consignorId } = await owner.addConsignor({ name: method });
      await owner.sellForCash(...(await owner.addItems({ consignorId })));
      await page.goto(`consignors/${consignorId}/payout`);
      await page.getByRole('radio', { name: RegExp(`^${method}`) }).click();
      await till.press(/^Pay €30\.00/);
      await till.says(/^Payout P/);
    }
    await expect.poll(() => printer.jobs.slice(8)).toEqual([DRAWER_KICK]);
  } finally {
    bridge.stop();
    await bridge.running;
    await printer.switchOff();
  }
});

test('a desktop browser gets the PDF in its print dialog, and Safari as a download', async ({
  page,
  owner,
}) => {
  await owner.patch('/shop', { name: 'Été' });
  await page.goto('settings/printer');
  await expect(button(page, 'Print a test')).toBeVisible();
  // Poses as an ordinary browser, and stops at the call that would open the dialog.
  await page.evaluate(`{
    Object.defineProperties(navigator, { webdriver: { value: false }, userAgent: { value: 'Chrome' } });
    const real = Object.getOwnPropertyDescriptor(HTMLIFrameElement.prototype, 'contentWindow').get;
    Object.defineProperty(HTMLIFrameElement.prototype, 'contentWindow', {
      get() {
        const { document, print } = real.call(this);
        return { print: () => (window.printed = [document.contentType, typeof print]) };
      },
    });
  }`);
  await button(page, 'Print a test').click();
  await expect
    .poll(() => page.evaluate('window.printed'))
    .toEqual(['application/pdf', 'function']);

  await page.evaluate(
    "Object.defineProperty(navigator, 'vendor', { value: 'Apple Computer, Inc.' }), null",
  );
  const inSafari = await printedPdf(page, () =>
    button(page, 'Print a test').click(),
  );
  expect(pdfText(inSafari)).toContain('Printer test');
});
