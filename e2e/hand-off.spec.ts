import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { pastedSetup } from '@consign/domain/card-devices/setup-line';

import { guideLines } from '../server/test/guide-lines';

import { startPaying } from './card-steps';
import { choose, press, row, shown } from './stock-steps';
import { expect, phone, test } from './support/fixtures';
import { salesOf } from './till-steps';

test.use({
  viewport: phone,
  userAgent:
    'Mozilla/5.0 (Linux; Android 15) Chrome/140.0.0.0 Mobile Safari/537.36',
});

/** No payment app is installed here: this notes the links that would open one. */
async function playPaymentApp(page: Page) {
  const opened: string[] = [];
  await page.exposeFunction('open', (link: string) => opened.push(link));
  return {
    opened,
    async answer(query: string) {
      const tab = await page.context().newPage();
      const callback = new URL(opened.at(-1)).searchParams.get('callback');
      await tab.goto(`${callback}?${query}`);
      return tab;
    },
  };
}

test('an owner pastes a line from the guide, adds their key and tries it', async ({
  page,
  owner,
  shot,
}) => {
  const app = await playPaymentApp(page);
  await page.goto('settings/card-devices');
  await press(page, 'Add a payment app');
  await page.getByLabel('Name', { exact: true }).fill('Pay app');
  await choose(page, /Opens your payment app/);
  await page.getByLabel('Set-up line').fill(guideLines.SumUp.slice(0, 200));
  await press(page, 'Save');
  await expect(
    shown(page, 'Paste the whole line from the guide'),
  ).toBeVisible();
  await page.getByLabel('Set-up line').fill(guideLines.SumUp);
  await page.getByLabel('Your key').fill('my-key');
  await shot('hand-off-form');
  await press(page, 'Save');

  await press(page, 'Try it');
  await press(page, 'Open the app');
  await expect
    .poll(() => app.opened)
    .toEqual([expect.stringMatching(/key=my-key&.*total=1\.00&/)]);
  await expect(shown(page, /^If Pay app does not open/)).toBeVisible();
  await (
    await app.answer('smp-status=failed&smp-failure-cause=invalid-token')
  ).close();
  await expect(shown(page, 'Unclear')).toBeVisible();
  await expect(shown(page, 'invalid-token')).toBeVisible();
  await shot('hand-off-trial');
  await (await app.answer('smp-status=success&smp-tx-code=T9')).close();
  await expect(shown(page, /Refund the €1.00 there/)).toBeVisible();
  expect(await salesOf(owner)).toEqual([]);

  await press(page, 'Edit');
  await choose(page, /Typed by hand/);
  await press(page, 'Save');
  await expect(row(page, 'Try it')).toBeHidden();
  expect((await owner.get('/card-devices')).devices).toMatchObject([
    { link: 'keyed' },
  ]);
});

test('a phone’s browser opens the payment app once, shows its words, and takes its later approval', async ({
  page,
  owner,
  shot,
}) => {
  const app = await playPaymentApp(page);
  await owner.post('/card-devices', {
    id: randomUUID(),
    name: 'Pay app',
    method: 'tap',
    link: 'hand_off',
    handOff: pastedSetup.parse({ line: guideLines.SumUp, key: 'my-key' }),
  });
  const { till } = await startPaying(page, owner, { method: 'Tap to pay' });
  await expect.poll(() => app.opened).toHaveLength(1);
  expect(new URL(app.opened[0]).searchParams.get('total')).toBe('25.00');
  await till.says('Opening the payment app');
  await shot('hand-off-opening');

  await page.reload();
  await till.says('No answer yet');
  await (
    await app.answer('smp-status=pending&smp-message=Bank+is+slow')
  ).close();
  await expect(till.payment).toContainText(
    'The payment app says: pending · Bank is slow',
  );
  await shot('hand-off-unclear');

  const tab = await app.answer('smp-status=success&smp-tx-code=T9');
  await expect(tab.getByRole('heading')).toHaveText('Payment accepted');
  await shot('hand-off-callback', tab);
  await tab.close();
  await till.says('Paid');
  expect(await salesOf(owner)).toMatchObject([
    { providerRef: 'T9', payments: [{ confirmedBy: 'callback' }] },
  ]);
  expect(app.opened).toHaveLength(1);
});

test('an app that fails on its set-up is quoted, after a reload too, and its later approval is money to return', async ({
  page,
  owner,
}) => {
  const app = await playPaymentApp(page);
  const line = guideLines['Viva.com Terminal'];
  await owner.post('/card-devices', {
    id: randomUUID(),
    name: 'Pay app',
    method: 'tap',
    link: 'hand_off',
    handOff: pastedSetup.parse({ line, key: '' }),
  });
  const { till } = await startPaying(page, owner, { method: 'Tap to pay' });
  await expect.poll(() => app.opened).toHaveLength(1);
  await (await app.answer('status=fail&message=Wrong+merchant')).close();
  await till.says('The payment app did not take it');
  await page.reload();
  await expect(till.payment).toContainText(
    'The payment app says: fail · Wrong merchant',
  );
  await (await app.answer('status=success')).close();
  await till.says('Money to return');
});
