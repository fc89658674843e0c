import { fakeCamera, holdUpLabels } from './fake-camera';
import { shownOn } from './shown';
import { password } from './support/api';
import { expect, tablet, test } from './support/fixtures';
import { tillOn } from './till-steps';

test.use(fakeCamera);

// Worked out on paper, in cents, at 20% VAT. Nothing here comes from the app.
//
// No. Piece  Terms                Price  VAT              Consignor  Paid by
// 1   coat   Camille, 40%         10800  4320/6 = 720     6480       cash, all
//     jeans  margin, cost 1200     3150  1950/6 = 325                three at
//     scarf  standard              1349  1349/6 = 225                10% off
// 2   belt   margin, cost 2000     1800  a loss:    0                cash
// 3   dress  Hugo, 35%             8000  2800/6 = 467     5200       reader
// 4   bag    Camille, 40%         14000  5600/6 = 933     8400       4000 cash, 10000 tap
// 5   boots  margin, cost 4000     9500  5500/6 = 917                cash
// 6   coat   refunded            −10800          −720    −6480       cash
//                                 37799          2867
//
// Cash: 10000 float + 15299 + 1800 + 4000 + 9500 − 10800 = 29799

test('a Saturday on two tills ends with every figure right', async ({
  page,
  owner,
  newDevice,
  shot,
}) => {
  test.slow();
  await owner.patch('/shop', { plan: 'shop' });
  await owner.put('/drawer/float', { amount: 10_000 });
  const camille = await owner.addConsignor({ commissionPct: 40 });
  const hugo = await owner.addConsignor({
    name: 'Hugo Petit',
    commissionPct: 35,
  });
  const of = ({ id }) => ({ ownership: 'consigned', consignorId: id });
  const [coat, jeans, scarf, belt, dress, bag, boots] = await owner.addItems(
    { title: 'Wool coat', salePrice: 12_000, ...of(camille) },
    { title: '501 jeans', salePrice: 3500, purchasePrice: 1200 },
    { title: 'Silk scarf', salePrice: 1499, vatScheme: 'standard' },
    { title: 'Woven belt', salePrice: 1800, purchasePrice: 2000 },
    { title: 'Linen dress', salePrice: 8000, ...of(hugo) },
    { title: 'Leather bag', salePrice: 14_000, ...of(camille) },
    { title: 'Ankle boots', salePrice: 9500, purchasePrice: 4000 },
  );
  const samsPage = await newDevice(await owner.addStaff('Sam'));
  await samsPage.setViewportSize(tablet);
  const [front, back] = [tillOn(page), tillOn(samsPage)];
  await Promise.all([front.open(boots), back.open(boots)]);

  async function scanWithCamera(...items) {
    await holdUpLabels(owner.shop, items);
    await front.press('Use the camera');
    for (const { title } of items) {
      await expect(front.button(`Remove ${title}`)).toBeAttached();
    }
    await front.press('Close camera');
  }

  await test.step('three labels by camera, 10% off, and change from €200', async () => {
    await scanWithCamera(coat, jeans, scarf);
    await front.press(/^Add discount/);
    await front.press('10%');
    await front.press('Apply');
    await front.choose('Cash');
    await page.getByLabel('€200', { exact: true }).click();
    await front.press('Pay €152.99');
    await front.says('Change to give');
    await expect(front.payment).toContainText('€47.01');
    await front.press('New sale');
  });

  await test.step('a cart is parked while the next customer pays', async () => {
    await back.add(dress);
    await back.press('Park or resume a cart');
    await samsPage.getByLabel('Name', { exact: true }).fill('Fitting room');
    await back.press('Park');
    await back.add(belt);
    await back.payBy('Cash');
    await back.press('New sale');
    await back.press('Park or resume a cart');
    await back.press(/^(?!Delete).*Fitting room/);
  });

  await test.step('its card is declined, then accepted on the reader', async () => {
    await back.payBy('Terminal');
    await back.press('Refused');
    await back.says('Card declined');
    await back.press('Pay another way');
    await back.payBy('Reader');
    await back.press('Accepted');
    await back.press('New sale');
  });

  await test.step('a bag is split between cash and a card', async () => {
    await scanWithCamera(bag);
    await front.press('Split payment');
    await page.getByLabel('Amount to take first').fill('40');
    await page.keyboard.press('Enter');
    await front.payBy('Cash');
    await front.says('Left to pay');
    await front.payBy('Tap to pay');
    await front.press('Accepted');
    await front.press('New sale');
  });

  await test.step('a till scans while offline, and takes payment once back', async () => {
    await samsPage.context().setOffline(true);
    await back.add(boots);
    await expect(
      samsPage.getByText('Payment needs a connection'),
    ).toBeVisible();
    await expect(back.pay).toBeDisabled();
    await samsPage.context().setOffline(false);
    await back.payBy('Cash');
    await back.press('New sale');
  });

  const sam = shownOn(samsPage);
  await test.step('the coat comes back, at the other till', async () => {
    await back.press('Today’s sales');
    await sam.button(/000001/).click();
    await sam.button('Refund').click();
    await samsPage.getByRole('checkbox', { name: /Wool coat/ }).click();
    await sam.button('Refund €108.00').click();
    await sam.button('Does not fit').click();
    await samsPage.getByLabel(/^Password of/).fill(password);
    await samsPage.keyboard.press('Enter');
    await back.press('Done');
    await expect(sam.button(/Refund 000006/)).toBeVisible();
    await shot('day-sale', samsPage);
  });

  const { button, text, row } = shownOn(page);
  await test.step('Home, the ledger, VAT and the journal agree', async () => {
    await page.goto('home');
    await expect(button('Sales today: €377.99')).toBeVisible();
    await expect(button('Number of sales: 5')).toBeVisible();
    await expect(button(/Register not closed/)).toBeVisible();

    await page.goto('consignors');
    await expect(button(/Camille Martin/)).toContainText('€84.00');
    await expect(button(/Hugo Petit/)).toContainText('€52.00');

    const [{ period }] = (await owner.get('/journal/totals?by=month')).totals;
    const { rows } = await owner.get(`/accounting/vat?period=${period}`);
    expect(Object.fromEntries(rows.map(by => [by.scheme, by.vat]))).toEqual({
      commission: 1400,
      margin: 1242,
      standard: 225,
    });

    await page.goto('journal');
    await expect(row('Grand total')).toContainText('€377.99');
    await expect(
      button(/5 sales \| VAT €28.67 \| Refunds €108.00/),
    ).toBeVisible();
    await button('Check that nothing was altered').click();
    await expect(text('Intact')).toBeVisible();
    await expect(text('Altered')).toBeHidden();
  });

  await test.step('the drawer closes to the cent', async () => {
    await samsPage.goto('close-register');
    await expect(sam.row('Expected cash')).toContainText('€297.99');
    await expect(sam.row('Tap to pay')).toContainText('€100.00');
    await expect(sam.row('Reader')).toContainText('€80.00');
    await expect(sam.text('Terminal')).toBeHidden();
    await samsPage.getByLabel('Counted cash').fill('297,99');
    await shot('day-close', samsPage);
    await sam.button('Close register').click();
    await sam.button('Close register').click();
    await expect(sam.text('Day report 1')).toBeVisible();
    await expect(sam.row('Difference')).toContainText('Exact');

    await page.goto('home');
    await expect(button('Sales today: €377.99')).toBeVisible();
    await expect(button(/Register not closed/)).toBeHidden();
  });
});
