import { randomUUID } from 'node:crypto';

import { startPaying, test } from './card-steps';
import { press, row, shown } from './stock-steps';
import { password } from './support/api';
import { expect } from './support/fixtures';
import { cartOfOne, salesOf, tillOn } from './till-steps';

test('a till asks once which terminal is its own, keeps it through a sign-out, and refunds on the one that took the money', async ({
  page,
  owner,
  addTerminal,
  newDevice,
  shot,
}) => {
  const front = await addTerminal('Front terminal');
  const back = await addTerminal('Back terminal');
  // A sign-out ends the owner's token, so the other till has its own.
  await owner.patch('/shop', { plan: 'pro' });
  const staff = await owner.addStaff();
  const { till } = await startPaying(page, owner);
  await expect(shown(page, 'Which terminal is at this till?')).toBeVisible();
  await shot('device-question');
  await till.press('Back terminal');
  await (await back.request(0)).answer('approve');
  await till.says('Paid');

  await page.goto('settings');
  await press(page, 'Sign out');
  await page
    .getByLabel('Sign out?')
    .getByRole('button', { name: 'Sign out' })
    .click();
  await page.getByLabel('E-mail').fill(owner.user.email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await press(page, 'Sign in');
  await expect(page.getByLabel('E-mail')).toBeHidden();
  await cartOfOne(page, staff, { title: 'Silk scarf' });
  await till.choose('Terminal');
  await expect(shown(page, 'The amount goes to Back terminal.')).toBeVisible();
  await shot('device-named');

  const other = await newDevice(staff);
  await other.goto('settings/card-devices');
  await row(other, /^Front terminal/).click();
  await press(other, 'Use it on this till');
  const [sale] = await salesOf(staff);
  await other.goto(`sales/${sale.id}`);
  await press(other, 'Refund');
  await expect(shown(other, /through Back terminal, which took/)).toBeVisible();
  await press(other, 'Refund €25.00');
  await press(other, 'Does not fit');
  await (await back.request(1)).answer('approve');
  await tillOn(other).says('Refunded to the card');
  expect(front.asked).toEqual([]);
});

test('a decline after “It shows accepted” takes the place of Paid', async ({
  onTerminal: { till, answer },
  shot,
}) => {
  await till.press('Cancel');
  await till.press('It shows accepted');
  await till.says('Paid');
  await answer('decline');
  await till.says('The device did not accept it');
  await expect(till.payment).not.toContainText('Card approved');
  await shot('device-denies');
});

for (const reloaded of [false, true]) {
  test(`a set-aside payment that is declined stops the cashier${reloaded ? ', after a reload too' : ''}`, async ({
    page,
    owner,
    onTerminal: { till, answer },
    shot,
  }) => {
    await till.press('Cancel');
    await till.press('Serve next customer');
    await expect(till.field).toBeVisible();
    if (reloaded) {
      const [{ id, payments }] = await salesOf(owner);
      const paymentId = payments[0].id;
      await owner.post(`/sales/${id}/confirm`, {
        paymentId,
        status: 'timeout',
      });
      await page.goto('about:blank');
      const listening = page.waitForResponse(/card-payments/);
      await page.goto('home');
      await listening;
    }
    await answer('decline');
    await expect(
      shown(
        page,
        'The card payment of €25.00 for Tweed cape did not go through. It is not paid.',
      ),
    ).toBeVisible();
    await shot('late-decline');
  });
}

test('a set-aside payment that is declined while the till is closed waits on Home', async ({
  page,
  owner,
  onTerminal: { till, answer },
  shot,
}) => {
  await till.press('Cancel');
  await till.press('Serve next customer');
  await expect(till.field).toBeVisible();
  await page.goto('about:blank');
  await answer('decline');
  await expect.poll(() => salesOf(owner)).toMatchObject([{ status: 'failed' }]);
  await page.goto('home');
  const word = till.button(/^A card did not go through.*Tweed cape.*€25\.00/);
  await expect(word).toBeVisible();
  await shot('late-decline-on-home');
  await word.click();
  await till.says('Card declined');
  await shot('late-decline-opened');
  await page.goto('home');
  await expect(shown(page, 'Nothing to do right now.')).toBeVisible();
});

test('a sale that the server has lost is never called uncharged', async ({
  page,
  onTerminal: { till },
}) => {
  const error = { code: 'not_found', message: 'Not found.' };
  await page.route(/\/(sales|card-payments)\/[\da-f-]{36}/, route =>
    route.fulfill({ status: 404, json: { error } }),
  );
  await page.reload();
  await till.says('The server has no record of this payment');
  await expect(till.payment).toContainText('look at the device');
  await expect(till.payment).not.toContainText('Nothing was charged');
});

test('a terminal that is typed on is named, and never said to be listened to', async ({
  page,
  owner,
}) => {
  const typed = { name: 'Old terminal', method: 'terminal', link: 'keyed' };
  await owner.post('/card-devices', { id: randomUUID(), ...typed });
  const { till } = await cartOfOne(page, owner);
  await till.choose('Terminal');
  await expect(
    shown(page, 'You will type the amount on Old terminal.'),
  ).toBeVisible();
  await till.pay.click();
  await till.says('Type this amount on the terminal');
  const [{ id, payments }] = await salesOf(owner);
  await owner.post(`/sales/${id}/confirm`, {
    paymentId: payments[0].id,
    status: 'timeout',
  });
  await page.reload();
  await till.says('No answer yet');
  await expect(till.payment).not.toContainText('We keep listening');
});
