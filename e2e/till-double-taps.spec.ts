import type { Locator, Page } from '@playwright/test';

import { holdWithDeposits } from './hold-steps';
import { expect, phone, tablet, test } from './support/fixtures';
import { paymentsOf, salesOf, tillOn } from './till-steps';

/** Taps one spot twice, 200 ms apart by the page's clock, and lets the screen change in between. */
async function doubleTap(page: Page, control: Locator) {
  await control.tap({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  const tap = () => page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.clock.pauseAt((await page.evaluate<number>('Date.now()')) + 1000);
  await tap();
  for (let step = 0; step < 4; step++) {
    await page.waitForTimeout(25);
    await page.clock.runFor(50);
  }
  await tap();
  await page.clock.runFor(400);
  await page.clock.resume();
}

for (const [name, viewport] of Object.entries({ phone, tablet })) {
  test.describe(`on a ${name}`, () => {
    test.use({ viewport, hasTouch: true, isMobile: true });

    test('a double tap on any control does what one tap does', async ({
      page,
      owner,
    }) => {
      test.slow();
      const items = await owner.addItems(
        ...Array.from({ length: 11 }, (_, n) => ({
          title: `Dress ${n}`,
          salePrice: 1000,
        })),
      );
      const till = tillOn(page);
      const twice = (label: string | RegExp) =>
        doubleTap(page, till.button(label).last());
      const choose = (label: string) =>
        doubleTap(
          page,
          page.getByRole('radio', { name: label, exact: true }).last(),
        );
      const toPay = (amount: string) =>
        expect(till.pay).toHaveText(`Pay ${amount}`);
      const dialogs = page.getByRole('dialog');
      await page.clock.install();
      await till.open(items[0]);

      await till.add(items[0], items[1], items[2]);
      await twice('Remove Dress 0');
      await toPay('€20.00');
      await twice('Undo');
      await toPay('€30.00');

      // On a phone, the lowest result lies where Pay then appears.
      await till.field.fill('dress');
      await twice(/^Dress 3\b/);
      await till.field.fill('dress');
      await twice('Clear text');
      await toPay('€40.00');

      for (const opener of [
        'Search by photo',
        'Other options',
        /^Dress 1\b/,
        /^Add discount/,
        'Split payment',
        'Other',
        'More ways to pay',
      ]) {
        await twice(opener);
        await expect(dialogs).toHaveCount(1);
        await twice(/^(Cancel|Close)$/);
        await expect(dialogs).toHaveCount(0);
      }
      await twice('Park or resume a cart');
      await twice('Park');
      await twice(/^Parked carts/);
      await twice(/^Cart of/);
      await twice('Split payment');
      await twice('Done');
      await toPay('€20.00 of €40.00');
      expect(await salesOf(owner)).toEqual([]);

      for (const method of ['Tap to pay', 'Reader', 'Cash'])
        await choose(method);
      await twice('€50');
      await expect(page.getByText('Change €30.00')).toBeVisible();
      await twice(/^Pay €/);
      await till.says('Left to pay');
      await choose('Terminal');
      for (const [button, headline] of [
        [/^Pay €/, /^Type this amount/],
        ['Cancel', 'Payment cancelled'],
        [/^Pay €/, /^Type this amount/],
        ['Refused', 'Card declined'],
        [/^Pay €/, /^Type this amount/],
        ['Add a slip number', 'Card slip'],
        ['Done', /^Type this amount/],
        ['Accepted', 'Paid'],
        ['E-mail', /receipt/i],
        ['Cancel', 'Paid'],
      ] as const) {
        await twice(button);
        await till.says(headline);
      }
      await twice('New sale');
      await expect(till.cart).toContainText('The cart is empty');

      await till.add(items[5]);
      for (const [button, headline] of [
        [/^Pay €/, /^Type this amount/],
        ['Refused', 'Card declined'],
        ['Try another card', /^Type this amount/],
        ['Refused', 'Card declined'],
        ['Pay another way', 'Till'],
        [/^Pay €/, /^Type this amount/],
        ['Cancel', 'Payment cancelled'],
        ['Back to the cart', 'Till'],
      ] as const) {
        await twice(button);
        await till.says(headline);
      }
      await toPay('€10.00');
      expect(await paymentsOf(owner)).toEqual(
        expect.arrayContaining([
          [
            'cash paid',
            'terminal cancelled',
            'terminal declined',
            'terminal paid',
          ],
        ]),
      );
      expect((await paymentsOf(owner)).flat()).toHaveLength(7);
    });

    test('double taps refund one deposit of a released hold, and leave the other', async ({
      page,
      owner,
    }) => {
      const { holdId } = await holdWithDeposits(owner, [5000, 3000]);
      const till = tillOn(page);
      await page.clock.install();
      await page.goto(`holds/${holdId}`);
      for (const label of [
        'Release',
        'Keep as a credit note',
        'Refund this deposit',
        'Refund €30.00',
        'Changed their mind',
        'Done',
      ])
        await doubleTap(page, till.button(label).last());
      await expect(page.getByText(/still has €50.00/)).toBeVisible();
      await expect(page.getByRole('dialog')).toHaveCount(0);
      expect((await owner.get('/drawer')).expectedCash).toBe(5000);
    });
  });
}
