import type { Page } from '@playwright/test';

import { apiAt } from './support/api';
import { expect, test } from './support/fixtures';
import { signInAs } from './support/sign-in';

async function openAssistant(page: Page) {
  await page.goto('home');
  await page
    .getByRole('button', { name: 'Find' })
    .or(page.getByRole('tab', { name: 'Find' }))
    .click();
  await page.getByRole('radio', { name: 'Ask' }).click();
}

async function ask(page: Page, question: string) {
  await page.getByLabel('Your question').fill(question);
  await page.getByRole('button', { name: 'Send question' }).click();
}

test('acceptance 9: after consent, yesterday’s sales come as a number with a link', async ({
  page,
  server,
  shot,
}) => {
  const signedIn = await apiAt(server.url).post('/practice-shops');
  const shop = apiAt(server.url, signedIn.token);
  const { net } = await shop.get('/sales-summary?day=yesterday');
  expect(net).not.toBe(0);
  await signInAs(page, signedIn);
  const sent: string[] = [];
  page.on('request', request => {
    if (request.url().includes('/assistant/')) sent.push(request.url());
  });

  await openAssistant(page);
  await ask(page, 'how much did I sell yesterday');
  await shot('assistant-consent');
  await page.getByRole('button', { name: 'Not now' }).click();
  await expect(page.getByRole('button', { name: 'Not now' })).toBeHidden();
  expect(sent).toEqual([]);

  await page.getByRole('button', { name: 'Send question' }).click();
  await page.getByRole('button', { name: 'Allow' }).click();
  const amount = `€${(net / 100).toLocaleString('en', { minimumFractionDigits: 2 })}`;
  await expect(
    page.getByRole('status').filter({ hasText: amount }),
  ).toBeVisible();
  await expect(page.getByText('The assistant can be wrong')).toBeVisible();
  await shot('assistant-number');

  await page.getByRole('button', { name: 'Open screen' }).click();
  await expect(page).toHaveURL(/\/sales\?day=yesterday$/);
  await expect(
    page.getByText(amount).filter({ visible: true }).first(),
  ).toBeVisible();
});

test('acceptance 10: a dismissed payout is not made', async ({
  page,
  owner,
  shot,
}) => {
  await owner.patch('/shop', { payoutDelayDays: 0 });
  await owner.patch('/me', { aiConsent: true });
  const ada = await owner.addConsignor({
    name: 'Ada Marsh',
    commissionPct: 40,
  });
  await owner.sellForCash(
    ...(await owner.addItems({
      title: 'Coat',
      salePrice: 5000,
      ownership: 'consigned',
      consignorId: ada.id,
    })),
  );

  await openAssistant(page);
  await expect(
    page.getByRole('button', { name: 'Turn off the assistant' }),
  ).toBeVisible();
  await shot('assistant-start');
  await ask(page, 'create a payout for Ada');
  await expect(page.getByText('Pay Ada Marsh €30.00')).toBeVisible();
  await shot('assistant-proposal');
  await page.getByRole('button', { name: 'Dismiss' }).click();
  await expect(page.getByRole('button', { name: 'Confirm' })).toBeHidden();
  expect((await owner.get('/payouts')).payouts).toEqual([]);

  await ask(page, 'pay Ada');
  await page.getByRole('button', { name: 'Confirm' }).click();
  await expect(
    page.getByText('Payout of €30.00 to Ada Marsh recorded.'),
  ).toBeVisible();
  expect((await owner.get('/payouts')).payouts).toHaveLength(1);
});

test('the assistant draws a chart, and says when it fails or is offline', async ({
  page,
  context,
  owner,
}) => {
  await owner.patch('/me', { aiConsent: true });
  await owner.sellForCash(
    ...(await owner.addItems({ title: 'Coat', salePrice: 5000 })),
  );
  await openAssistant(page);
  await expect(
    page.getByRole('button', { name: 'Turn off the assistant' }),
  ).toBeVisible();

  await page.route(
    '**/assistant/ask',
    route =>
      route.fulfill({
        status: 500,
        json: { error: { code: 'internal', message: 'Failed' } },
      }),
    { times: 1 },
  );
  await ask(page, 'sales per day over the last 7 days');
  await expect(page.getByText("Couldn't answer, try again")).toBeVisible();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(
    page.getByRole('img', { name: /Bar chart. Highest: €50.00/ }),
  ).toBeVisible();

  await context.setOffline(true);
  await expect(
    page.getByText('The assistant needs a connection'),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Send question' }),
  ).toBeDisabled();
});

test('Open screen shows the figure under filters that Sales lacks, and the receipts behind it', async ({
  page,
  owner,
  shot,
}) => {
  await owner.patch('/me', { aiConsent: true });
  const pieces = await owner.addItems(
    { title: 'Coat', brand: 'Zara', salePrice: 6000, purchasePrice: 0 },
    { title: 'Dress', brand: 'Zara', salePrice: 1200, purchasePrice: 0 },
    { title: 'Scarf', brand: 'Maje', salePrice: 9000, purchasePrice: 0 },
  );
  for (const piece of pieces) await owner.sellForCash(piece);
  await openAssistant(page);
  await expect(
    page.getByRole('button', { name: 'Turn off the assistant' }),
  ).toBeVisible();
  await ask(page, 'VAT on Zara today');
  await page.getByRole('button', { name: 'Open screen' }).click();
  await expect(page).toHaveURL(/\/answers\//);
  await page.reload();
  await expect(
    page.getByRole('status').filter({ hasText: 'VAT on sales, Zara' }),
  ).toContainText('€12.00');
  await expect(page.getByRole('button', { name: /^Receipt \d/ })).toContainText(
    ['€2.00', '€10.00'],
  );
  await shot('answer');
  await page.getByRole('button', { name: /^Receipt 1/ }).click();
  await expect(page).toHaveURL(/\/sales\/[\da-f-]+$/);
});
