import { randomUUID } from 'node:crypto';

import { pdfText, printedPdf } from './printed';
import { shownOn } from './shown';
import { expect, test } from './support/fixtures';

test('the drawer takes a float and a cash move, and a close keeps its difference', async ({
  page,
  owner,
  shot,
}) => {
  const { button, text } = shownOn(page);
  await page.goto('close-register');
  await button(/Opening float/).click();
  await page.getByLabel('Amount').fill('50');
  await button('Save').click();
  await expect(button(/Opening float/)).toContainText('€50.00');

  const [coat, scarf, bag] = await owner.addItems(
    { salePrice: 5450 },
    { salePrice: 1000 },
    { salePrice: 8000 },
  );
  await owner.sellForCash(coat);
  await owner.post('/sales', {
    id: randomUUID(),
    lines: [{ itemId: bag.id }],
    payment: { id: randomUUID(), method: 'terminal' },
  });
  await button('Cash out').click();
  await page.getByLabel('Amount').fill('4,50');
  await button('Save').click();
  await expect(text('This is needed')).toBeVisible();
  await page.getByLabel('Reason').fill('Stamps');
  await shot('cash-out');
  await button('Save').click();
  await expect(text('€100.00')).toBeVisible();
  await expect(button(/Payment to check/)).toBeVisible();
  await shot('drawer');

  await button('Count by notes and coins').click();
  await page.getByLabel('€20', { exact: true }).fill('4');
  await page.getByLabel('€5', { exact: true }).fill('2');
  await page.getByLabel('50 cent').fill('10');
  await shot('count');
  await button('Done').click();
  await expect(page.getByLabel('Counted cash')).toHaveValue('95.00');
  await expect(text('€5.00 short')).toBeVisible();
  await page.getByLabel('Note (optional)').fill('A note was torn');
  await shot('counted');
  await button('Close register').click();
  await shot('close-question');
  await button('Close register').click();

  await expect(text('Day report 1')).toBeVisible();
  await shot('day-report');
  const pdf = await printedPdf(page, () => button('Print day report').click());
  for (const line of [
    'Stamps (€4.50)',
    'Expected cash €100.00',
    '4 x €20.00',
    'Difference −€5.00',
    'Left as float €50.00',
  ]) {
    expect(pdfText(pdf)).toContain(line);
  }

  await owner.sellForCash(scarf);
  await page.goto('close-register');
  await expect(text('€60.00')).toBeVisible();
  await button('Past closes').click();
  await expect(button(/€5.00 short/)).toBeVisible();
  await shot('past-closes');

  await page.goto('journal');
  await button('Check that nothing was altered').click();
  await expect(text('4 entries checked')).toBeVisible();
  await expect(button(/2 sales/)).toContainText('€64.50');
  await shot('journal');
  await page.getByRole('radio', { name: 'Entries' }).click();
  await expect(text('Register closed')).toBeVisible();
  await shot('journal-entries');
});

test('a count outlasts a visit to the till and a reload, but not another till’s close', async ({
  page,
  owner,
  shot,
}) => {
  const { button, text } = shownOn(page);
  await owner.patch('/me', { name: 'Inès' });
  await owner.sellForCash(...(await owner.addItems({ salePrice: 4000 })));
  await page.goto('close-register');
  await button('Count by notes and coins').click();
  await page.getByLabel('€20', { exact: true }).fill('2');
  await button('Done').click();
  await button('Till').click();
  await page.reload();
  await button('More').click();
  await button('Close register').click();
  await expect(page.getByLabel('Counted cash')).toHaveValue('40.00');
  await button('Count by notes and coins').click();
  await expect(page.getByLabel('€20', { exact: true })).toHaveValue('2');
  await button('Done').click();

  await owner.post('/register-closes', { id: randomUUID(), countedCash: 4000 });
  await expect(text(/^Inès closed the register on /)).toBeVisible();
  await expect(page.getByLabel('Counted cash')).toHaveValue('');
  await shot('closed-elsewhere');
});
