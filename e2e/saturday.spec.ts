import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';

import { downloaded, pdfBarcodes, pdfText, printedPdf } from './printed';
import { shownOn } from './shown';
import { accountAt, password } from './support/api';
import { expect, tablet, test } from './support/fixtures';
import { tillOn } from './till-steps';

// Worked out on paper, in cents, at 20% VAT. Nothing here comes from the app.
// Camille leaves the shop 40% and starts with 3000 to spend; Hugo leaves it 35%.
//
// No. What       Terms                  Price  VAT            Owed   Paid by
//  1  belt       margin, cost 1000       2500  1500/6 =  250         cash
//  2  gift card  5000                                                terminal
//  3  coat       Camille, 4500           3600  1440/6 =  240   2160  cheque, both
//     skirt      standard, 3000          2400  2400/6 =  400         agreed at 6000
//  4  deposit    5000, on the bag                                    reader
//  5  scarf      Hugo, 5000 −30% −50%    1750   613/6 =  102   1137  gift card
//  6  boots      margin, cost 2000       5000  3000/6 =  500         3000 balance, 2000 transfer
//  7  bag        Hugo, held             20000  7000/6 = 1167  13000  5000 deposit, 15000 cash
//  8  jacket     margin, cost 6000      12000  6000/6 = 1000         cash, first tapped
//     hat        margin, cost 2000       1800  a loss:     0         as a cheque
//  9  trunk      standard              120000          20000         tap to pay
// 10  skirt      refunded               −2400           −400         credit note
// 11  jacket     refunded              −12000          −1000         cash
//                                      154650          22259
//
// Cash:  2500 + 15000 + 13800 − 12000 = 19300, and a float of 10000
// Notes: 1750 + 5000 spent − 2400 issued = 4350; 3250 + 2400 = 5650 outstanding
// The methods add up to 164650: the sales, and 10000 of gift card and deposit.
const byMethod = {
  Cash: '193.00',
  'Tap to pay': '1200.00',
  Terminal: '50.00',
  Reader: '50.00',
  Cheque: '60.00',
  Transfer: '20.00',
  'Consignor balance': '30.00',
  'Credit note': '43.50',
};

const pins = { ines: '4821', sam: '7705' };

/** Some columns of a sheet of the accountant's file. No cell of this day holds a comma. */
function columnsOf(zip: Uint8Array, name: string, ...headings: string[]) {
  const [, bytes] = Object.entries(unzipSync(zip)).find(([path]) =>
    path.endsWith(`/${name}.csv`),
  );
  const [head, ...rows] = strFromU8(bytes)
    .trim()
    .split('\r\n')
    .map(line => line.split(','));
  return rows.map(row => headings.map(h => row[head.indexOf(h)]).join(' '));
}

async function typePin(page: Page, pin: string) {
  await expect(page.getByLabel(/^PIN of/)).toBeFocused();
  await page.keyboard.type(pin);
}

test('a Saturday at the counter ends with the close and the accounts worked out on paper', async ({
  page,
  server,
  owner,
  newDevice,
  shot,
}) => {
  test.slow();
  await owner.patch('/shop', {
    plan: 'shop',
    address: '1 rue Haute',
    registrationNumber: '111',
  });
  await owner.patch('/me', { name: 'Inès', aiConsent: true });
  await owner.put('/me/pin', { pin: pins.ines, password });
  const sam = await owner.addStaff('Sam');
  await sam.put('/me/pin', { pin: pins.sam, password });
  await owner.put('/drawer/float', { amount: 10_000 });
  const camille = await owner.addConsignor({ commissionPct: 40 });
  const hugo = await owner.addConsignor({ name: 'Hugo', commissionPct: 35 });
  await owner.post(`/consignors/${camille.id}/entries`, {
    id: randomUUID(),
    kind: 'opening',
    amount: 3000,
  });
  const { today } = await owner.get('/home');
  await owner.post('/promotions', {
    id: randomUUID(),
    name: 'Winter sale',
    percent: 30,
    from: today,
    to: today,
    brand: 'Sézane',
  });
  const [belt, coat, skirt, bag, scarf, boots, jacket, hat, trunk] =
    await owner.addItems(
      { title: 'Belt', salePrice: 2500, purchasePrice: 1000 },
      { title: 'Coat', salePrice: 4500, consignorId: camille.id },
      { title: 'Skirt', salePrice: 3000, vatScheme: 'standard' },
      { title: 'Bag', salePrice: 20_000, consignorId: hugo.id },
      {
        title: 'Scarf',
        salePrice: 5000,
        consignorId: hugo.id,
        brand: 'Sézane',
      },
      { title: 'Boots', salePrice: 5000, purchasePrice: 2000 },
      { title: 'Jacket', salePrice: 12_000, purchasePrice: 6000 },
      { title: 'Hat', salePrice: 1800, purchasePrice: 2000 },
      { title: 'Trunk', salePrice: 120_000, vatScheme: 'standard' },
    );
  // The phone's sign-in is about to be handed to Sam, so the desk has its own.
  const ines = accountAt(
    server.url,
    await owner.post('/auth/signin', { email: owner.user.email, password }),
  );
  const desk = await newDevice(ines);
  await desk.setViewportSize(tablet);
  const [front, back] = [tillOn(page), tillOn(desk)];
  const [onPhone, onDesk] = [shownOn(page), shownOn(desk)];
  await Promise.all([front.open(trunk), back.open(trunk)]);

  await test.step('a plain sale is scan, method, Pay', async () => {
    await front.add(belt);
    await shot('saturday-plain');
    await front.payBy('Cash');
    await front.says('Paid');
    await front.press('New sale');
  });

  const giftCard = await test.step('a gift card is sold by card', async () => {
    await front.press('Other options');
    await front.press('Sell a gift card');
    await page.getByLabel('Amount', { exact: true }).fill('50');
    await front.press('Done');
    await front.payBy('Terminal');
    await front.press('Accepted');
    await front.press('Hand over the gift card');
    const slip = await printedPdf(page, () => front.press('Print'));
    await page.keyboard.press('Escape');
    await front.press('New sale');
    return pdfBarcodes(slip)[0];
  });

  await test.step('Sam takes over the cart, agrees a price and takes a cheque', async () => {
    await front.add(coat, skirt);
    await front.press('Inès: change cashier');
    await typePin(page, pins.sam);
    await expect(front.button('Sam: change cashier')).toBeVisible();
    await front.press('Add discount');
    await front.choose('Agreed price');
    await page.getByLabel('The customer pays').fill('60');
    await front.press('Apply');
    await front.press('More ways to pay');
    await front.press('Cheque');
    await shot('saturday-agreed');
    await front.press('Pay €60.00');
    await front.press('New sale');
  });

  const holdSlip =
    await test.step('a bag is held, with a deposit', async () => {
      await front.add(bag);
      await front.press('Park or resume a cart');
      await page.getByLabel('Name', { exact: true }).fill('Nina Roy');
      await front.press(/^Hold for a customer/);
      await page.getByLabel('Deposit now').fill('50');
      await front.press('Hold');
      await expect(front.cart).toContainText('Hold for Nina Roy');
      await front.payBy('Reader');
      await front.press('Accepted');
      const slip = await printedPdf(page, () => front.press('Print the slip'));
      await front.press('New sale');
      return pdfBarcodes(slip)[0];
    });

  await test.step('the gift card buys a promoted scarf, with 50% more off by Inès’s PIN', async () => {
    await front.add(scarf);
    await expect(front.button(/^Scarf/)).toContainText(/€35.00€50.00−30%/);
    await front.press('Add discount');
    await page.getByLabel('Percent off', { exact: true }).fill('50');
    await front.press('Apply');
    await expect(front.pay).toHaveText('Pay €17.50');
    await front.scan(giftCard);
    await front.press('Pay €17.50 by credit note');
    await typePin(page, pins.ines);
    await expect(front.payment).toContainText('€32.50 stays on credit note');
    await shot('saturday-paid');
    const receipt = pdfText(await printedPdf(page, () => front.press('Print')));
    for (const printed of ['Sam', 'Winter sale', '€50.00', 'Consign Till'])
      expect(receipt).toContain(printed);
    expect(receipt).not.toContain('COPY');
    await front.press('New sale');
  });

  await test.step('at the desk, Camille spends her balance and transfers the rest', async () => {
    await back.add(boots);
    await shot('saturday-plain-tablet', desk);
    await back.press('More ways to pay');
    await back.press('Consignor balance');
    await back.choose(camille.name);
    await back.press('Pay €30.00 of €50.00');
    await back.says('Left to pay');
    await back.press('More ways to pay');
    await back.press('Transfer');
    await shot('saturday-rest-tablet', desk);
    await back.press('Pay €20.00');
    await back.press('New sale');
  });

  await test.step('the desk cannot sell the held bag, and collects it by its slip', async () => {
    await back.scan(bag.sku);
    await back.says('“Bag” is on hold for Nina Roy');
    await back.press('Cancel');
    await back.scan(holdSlip);
    await expect(back.pay).toHaveText('Pay €150.00');
    await shot('saturday-collect-tablet', desk);
    await back.payBy('Cash');
    await back.press('New sale');
  });

  await test.step('Sam taps Cheque for cash, and is stopped from taking €1,200 in cash', async () => {
    await front.add(jacket, hat);
    await front.press('More ways to pay');
    await front.press('Cheque');
    await front.press('Pay €138.00');
    await front.press('New sale');
    await front.add(trunk);
    await front.payBy('Cash');
    await front.press('Pay another way');
    await front.payBy('Tap to pay');
    await front.press('Accepted');
    await front.press('New sale');
  });

  async function openSale(number: RegExp) {
    await page.goto('sales');
    await onPhone.button(number).click();
  }

  await test.step('the trunk gets an invoice', async () => {
    await openSale(/000009/);
    await front.press('Make an invoice');
    await page.getByLabel('Name or company').fill('Hôtel du Nord');
    await page.getByLabel('Address').fill('2 rue Basse');
    await front.press('Save');
    await expect(onPhone.button(/^Invoice F000001/)).toBeVisible();
  });

  await test.step('Sam gives a credit note alone, and cash with Inès’s PIN', async () => {
    await openSale(/000003/);
    await onPhone.button('Refund').click();
    await page.getByRole('checkbox', { name: /Skirt/ }).click();
    await page.getByRole('radio', { name: /^Credit note/ }).click();
    await front.press(/€24.00$/);
    await front.press('Does not fit');
    await expect(front.payment).toContainText('000010');
    await front.press('Done');

    await openSale(/000008/);
    await front.press('Put right a wrong tap');
    await front.choose('Cash');
    await front.press('Change method');
    await typePin(page, pins.ines);
    await expect(onPhone.text('Changed to Cash')).toBeVisible();
    await onPhone.button('Refund').click();
    await page.getByRole('checkbox', { name: /Jacket/ }).click();
    await front.press('Refund €120.00');
    await front.press('Faulty or not as described');
    await typePin(page, pins.ines);
    await front.says('Cash to hand back');
    await front.press('Done');
  });

  await test.step('Home, Sales and the assistant agree', async () => {
    await desk.goto('home');
    await expect(onDesk.button('Sales today: €1,546.50')).toBeVisible();
    await expect(onDesk.button('Number of sales: 7')).toBeVisible();
    await shot('saturday-home-tablet', desk);
    await desk.goto('sales?day=today');
    await expect(onDesk.text('€1,546.50')).toBeVisible();
    await shot('saturday-sales-tablet', desk);
    const answers = {
      'How much did I sell today?': 154_650,
      'How many sales today?': 7,
      'How much VAT this month?': 22_259,
      'How much do I owe Camille?': 2160,
      'How much do I owe Hugo?': 14_137,
    };
    for (const [question, value] of Object.entries(answers)) {
      const { payload } = await ines.post('/assistant/ask', { question });
      expect(payload, question).toMatchObject({ value });
    }
    const { sales } = await ines.get('/sales');
    const soldBySam = sales.filter(sale => sale.userId === sam.user.id);
    expect(soldBySam.map(sale => sale.number).sort()).toEqual([3, 4, 5, 8, 9]);
  });

  await test.step('Sam closes the drawer to the cent', async () => {
    expect((await owner.send('GET', '/payouts')).status).toBe(403);
    await page.goto('close-register');
    await page.getByLabel('Counted cash').fill('293');
    await onPhone.button('Close register').click();
    await onPhone.button('Close register').click();
    await expect(onPhone.row('Difference')).toContainText('Exact');
    await shot('saturday-close');
    const report = pdfText(
      await printedPdf(page, () => front.press('Print day report')),
    ).replace(/(?<=\d),/g, '');
    for (const line of [
      'Closed by Sam',
      'Sales, less refunds €1546.50',
      'VAT €222.59',
      'Gift cards sold €50.00',
      'Deposits taken €50.00',
      'Expected cash €293.00',
      ...Object.entries(byMethod).map(([name, sum]) => `${name} €${sum}`),
    ]) {
      expect(report).toContain(line);
    }
  });

  await test.step('the accountant’s file and the year’s archive hold the same sums', async () => {
    await desk.goto('accounting');
    await expect(onDesk.row('Outstanding at the end')).toContainText('€56.50');
    await shot('saturday-accounting-tablet', desk);
    const zip = await downloaded(desk, () => back.press(/^Export .*\d{4}$/));
    const read = (name: string, ...headings: string[]) =>
      columnsOf(zip, name, ...headings);
    expect(read('vat-summary', 'VAT scheme', 'Net sales', 'VAT')).toEqual([
      'Commission 253.50 15.09',
      'Margin 93.00 7.50',
      'Standard 1200.00 200.00',
    ]);
    expect(read('payment-methods', 'Method', 'Amount')).toEqual(
      Object.entries(byMethod).map(entry => entry.join(' ')),
    );
    expect(read('refunds', 'Receipt', 'Price')).toEqual([
      '10 -24.00',
      '11 -120.00',
    ]);
    expect(read('credit-notes-outstanding', 'Kind', 'Balance')).toEqual([
      'Gift card 32.50',
      'Credit note 24.00',
    ]);
    expect(read('consignor-ledger', 'Consignor', 'Owed').sort()).toEqual([
      'Camille Martin -30.00',
      'Camille Martin 21.60',
      'Camille Martin 30.00',
      'Hugo 11.37',
      'Hugo 130.00',
    ]);
    expect(read('card-reconciliation', 'Method', 'Gross').sort()).toEqual([
      'Reader 50.00',
      'Tap to pay 1200.00',
      'Terminal 50.00',
    ]);
    expect(read('invoices', 'Invoice', 'Receipt', 'Amount')).toEqual([
      'F000001 9 1200.00',
    ]);
    expect(read('closes', 'Expected cash', 'Difference')).toEqual([
      '293.00 0.00',
    ]);

    await desk.goto('journal');
    await back.choose('Years');
    const archive = unzipSync(
      await downloaded(desk, () => back.press(/^Download the \d{4} archive/)),
    );
    const entries = strFromU8(archive['journal.jsonl']).trim().split('\n');
    expect(JSON.parse(entries.at(-1))).toMatchObject({
      kind: 'close',
      grandTotal: 154_650,
    });
  });
});
